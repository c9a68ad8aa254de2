import { isApiError } from '@whozit/api-client';

import { BillingError } from '@/services/billing/billing';

import { formatCount } from './plural';

/** The user's wording for an error that has no more specific text on its screen. */
export function describeError(error: unknown): string {
  if (isApiError(error, 'network', 'timeout'))
    return 'We couldn’t reach Whozit. Check your connection and try again.';
  if (isApiError(error, 'rate_limited')) {
    const minuteCount = Math.ceil((error.details.retryAfterSec ?? 60) / 60);
    return `That’s too many tries. Wait ${formatCount(minuteCount, 'minute')} and try again.`;
  }
  if (isApiError(error, 'receipt_invalid'))
    return 'We couldn’t confirm that purchase with the store. Try Restore purchases in a moment.';
  if (error instanceof BillingError) {
    return error.isPermanent
      ? 'Plans aren’t sold on this device.'
      : 'We couldn’t reach the store. Try again in a moment.';
  }
  return 'Something went wrong on our side. Try again in a moment.';
}
