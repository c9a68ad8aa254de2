import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsOnline, useStores } from '@/stores/context';

const POLL_INTERVAL_MS = 3000;
const MAX_POLL_INTERVAL_MS = 30_000;
const SLOW_RESPONSE_MS = 2000;

/**
 * Polls a project while its screen is focused. The interval doubles after each slow or failed
 * response. Returns true while the server is slow.
 */
export function useStatusPolling(projectId: string, isEnabled: boolean): boolean {
  const { projects } = useStores();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isSlow, setIsSlow] = useState(false);
  const shouldPoll = isEnabled && isFocused && isOnline;

  useEffect(() => {
    if (!shouldPoll) return;
    let isStopped = false;
    let intervalMs = POLL_INTERVAL_MS;
    let timer = setTimeout(pollStatus, intervalMs);

    async function pollStatus() {
      const startTime = Date.now();
      const isHealthy = await projects
        .getState()
        .refreshProject(projectId)
        .then(
          () => Date.now() - startTime < SLOW_RESPONSE_MS,
          () => false,
        );
      if (isStopped) return;
      setIsSlow(!isHealthy);
      intervalMs = isHealthy ? POLL_INTERVAL_MS : Math.min(intervalMs * 2, MAX_POLL_INTERVAL_MS);
      timer = setTimeout(pollStatus, intervalMs);
    }

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [projects, projectId, shouldPoll]);

  return shouldPoll && isSlow;
}
