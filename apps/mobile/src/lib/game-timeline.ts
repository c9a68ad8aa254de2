const QUESTION_CARD_SECONDS = 3;

export interface GamePart {
  label: string;
  startSeconds: number;
  durationSeconds: number;
}

/** Returns the four parts of a guessing game in playing order. */
export function getGameParts(clipSeconds: number, countdownSeconds: number): GamePart[] {
  const countdownStart = QUESTION_CARD_SECONDS + clipSeconds;
  const revealStart = countdownStart + countdownSeconds;
  return [
    { label: 'Question', startSeconds: 0, durationSeconds: QUESTION_CARD_SECONDS },
    { label: 'Masked', startSeconds: QUESTION_CARD_SECONDS, durationSeconds: clipSeconds },
    { label: 'Countdown', startSeconds: countdownStart, durationSeconds: countdownSeconds },
    { label: 'Reveal', startSeconds: revealStart, durationSeconds: clipSeconds },
  ];
}

export function getGameDuration(clipSeconds: number, countdownSeconds: number): number {
  return QUESTION_CARD_SECONDS + 2 * clipSeconds + countdownSeconds;
}
