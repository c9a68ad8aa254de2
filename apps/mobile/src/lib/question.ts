export const MAX_QUESTION_LENGTH = 80;

export type QuestionError = 'empty' | 'too_long';

/** Replaces control characters, which the server refuses, with spaces, and trims. */
export function normalizeQuestion(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ').trim();
}

/** Counts Unicode code points, as the server does. */
export function getQuestionLength(text: string): number {
  return [...normalizeQuestion(text)].length;
}

export function validateQuestion(text: string): QuestionError | null {
  const length = getQuestionLength(text);
  if (length === 0) return 'empty';
  return length > MAX_QUESTION_LENGTH ? 'too_long' : null;
}
