import type { EntitlementState } from '@whozit/api-client';

export const MONTHLY_PRODUCT_ID = 'app.whozit.monthly';
export const YEARLY_PRODUCT_ID = 'app.whozit.yearly';

export interface DevSubscription {
  subscriptionId: string;
  productId: string;
  state: Exclude<EntitlementState, 'none'>;
  /** The same value means the same billing period and usage. */
  purchasedAtMs: number;
}

/** Only the development server accepts this format. */
export function formatDevReceipt({
  subscriptionId,
  productId,
  state,
  purchasedAtMs,
}: DevSubscription): string {
  return `dev:${subscriptionId}:${productId}:${state}:${purchasedAtMs}`;
}
