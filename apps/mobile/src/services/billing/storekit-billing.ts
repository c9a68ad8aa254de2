import type { ApiClient } from '@whozit/api-client';

import { BillingError, type Billing, type Plan } from './billing';
import type { StoreKitModule } from './storekit-module';

function rejectAsUnavailable(cause: unknown): never {
  throw new BillingError('unavailable', { cause });
}

/** Prices and trials come from the App Store; each product's allowance comes from the server. */
export function createStoreKitBilling(
  storeKit: StoreKitModule,
  api: Pick<ApiClient, 'listPlans'>,
): Billing {
  async function loadPlans(): Promise<Plan[]> {
    const { plans } = await api.listPlans();
    const products = await storeKit.getProducts(plans.map(({ productId }) => productId));
    if (products.length === 0) throw new Error('The App Store returned no products');

    return plans.flatMap(({ productId, plan, allowance, trialAllowance }) => {
      const product = products.find(({ id }) => id === productId);
      if (!product || plan === 'none') return [];
      const trial = product.freeTrial && { duration: product.freeTrial, allowance: trialAllowance };
      return {
        id: productId,
        period: plan,
        price: product.displayPrice,
        allowance,
        trialEligible: Boolean(trial),
        trial,
      };
    });
  }

  const getCurrentReceipt = () => storeKit.getCurrentTransaction().catch(rejectAsUnavailable);

  return {
    getPlans: () => loadPlans().catch(rejectAsUnavailable),
    async purchase(planId) {
      const result = await storeKit.purchase(planId).catch(rejectAsUnavailable);
      if (result.status !== 'purchased') throw new BillingError(result.status);
      return result.transaction;
    },
    async restore() {
      const didSync = await storeKit.syncTransactions().catch(rejectAsUnavailable);
      if (!didSync) throw new BillingError('cancelled');
      return getCurrentReceipt();
    },
    getCurrentReceipt,
    openManagement: () => storeKit.showManageSubscriptions().catch(rejectAsUnavailable),
  };
}
