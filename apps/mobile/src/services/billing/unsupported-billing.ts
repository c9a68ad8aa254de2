import { BillingError, type Billing } from './billing';

function rejectAsUnsupported(): Promise<never> {
  return Promise.reject(new BillingError('unavailable', { isPermanent: true }));
}

/** For Android: Google Play offers no purchase API without its billing library. */
export const unsupportedBilling: Billing = {
  getPlans: rejectAsUnsupported,
  purchase: rejectAsUnsupported,
  restore: rejectAsUnsupported,
  getCurrentReceipt: () => Promise.resolve(null),
  openManagement: rejectAsUnsupported,
};
