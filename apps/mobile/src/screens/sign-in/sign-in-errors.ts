import { isApiError } from '@whozit/api-client';

import { describeError } from '@/lib/error-messages';

export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
export const OFFLINE_MESSAGE = 'Connect to the internet to sign in.';

export function describeSendError(error: unknown): string {
  if (isApiError(error, 'validation_failed')) return INVALID_EMAIL_MESSAGE;
  if (isApiError(error, 'email_delivery_failed'))
    return 'We couldn’t send the email. Check the address and try again.';
  return describeError(error);
}

export function describeVerifyError(error: unknown): string {
  if (isApiError(error, 'code_expired')) return 'That code has expired. Send a new one.';
  if (isApiError(error, 'code_locked'))
    return 'Too many wrong tries, so that code is locked. Send a new one.';
  if (!isApiError(error, 'code_invalid')) return describeError(error);
  const { attemptsLeft } = error.details;
  if (!attemptsLeft) return 'That code isn’t right.';
  return `That code isn’t right. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`;
}
