import { requireOptionalNativeModule } from 'expo';

import type { TrialDuration } from './billing';

/** The native module in modules/storekit. A transaction is an App Store JWS. */
export interface StoreKitModule {
  getProducts(
    productIds: string[],
  ): Promise<{ id: string; displayPrice: string; freeTrial?: TrialDuration }[]>;
  purchase(
    productId: string,
  ): Promise<{ status: 'purchased'; transaction: string } | { status: 'pending' | 'cancelled' }>;
  getCurrentTransaction(): Promise<string | null>;
  syncTransactions(): Promise<boolean>;
  showManageSubscriptions(): Promise<void>;
}

/** Null on Android, where the module is not built. */
export function loadStoreKitModule(): StoreKitModule | null {
  return requireOptionalNativeModule<StoreKitModule>('WhozitStoreKit');
}
