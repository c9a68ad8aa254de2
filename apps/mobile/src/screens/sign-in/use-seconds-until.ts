import { useEffect, useState } from 'react';

/** Counts down to an epoch time. It reads the clock, since timers stop while the user reads email. */
export function useSecondsUntil(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const secondsLeft = Math.max(Math.ceil((deadlineMs - nowMs) / 1000), 0);

  useEffect(() => {
    if (secondsLeft === 0) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [secondsLeft]);

  return secondsLeft;
}
