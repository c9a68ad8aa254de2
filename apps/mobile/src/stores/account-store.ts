import { isApiError, type Account } from '@whozit/api-client';
import { createStore } from 'zustand';

import { hasSubscription } from '@/lib/entitlement';
import { BillingError } from '@/services/billing/billing';
import type { Services } from '@/services/services';
import { defineUserRecord } from '@/services/user-records';

import { requireUserId, type SessionStore } from './session-store';

const accountRecord = defineUserRecord<Account>('account.v1');
/** True from the start of a purchase until the server has its receipt. */
const unverifiedPurchaseRecord = defineUserRecord<boolean>('unverified-purchase.v1');

interface AccountState {
  /** The user and entitlement; null until read from the cache or the server. */
  account: Account | null;
  hasLoadError: boolean;
  restoreAccount: () => Promise<void>;
  /** Never rejects; a failure keeps the last known account. */
  refreshAccount: () => Promise<void>;
  /** Sends a renewal, or a purchase that the server has not seen. Never rejects. */
  resendReceipt: () => Promise<void>;
  purchasePlan: (planId: string) => Promise<void>;
  /** Resolves to false if the store has no current subscription. */
  restorePurchases: () => Promise<boolean>;
  manageSubscription: () => Promise<void>;
}

export function createAccountStore(
  { api, billing }: Pick<Services, 'api' | 'billing'>,
  session: SessionStore,
) {
  return createStore<AccountState>()((set, get) => {
    let verificationCount = 0;

    function saveAccount(account: Account): void {
      set({ account, hasLoadError: false });
      void accountRecord.write(account.user.id, account);
    }

    async function verifyReceipt(receipt: string): Promise<void> {
      const entitlement = await api.verifyEntitlement(receipt);
      const { user } = get().account ?? (await api.getAccount());
      verificationCount++;
      saveAccount({ user, entitlement });
      await unverifiedPurchaseRecord.write(user.id, false);
    }

    return {
      account: null,
      hasLoadError: false,

      async restoreAccount() {
        const account = await accountRecord.read(requireUserId(session));
        if (!get().account && account?.user.id === session.getState().userId) set({ account });
      },

      async refreshAccount() {
        // Closing the store's sheet foregrounds the app, so this request races the verification.
        const initialVerificationCount = verificationCount;
        try {
          const account = await api.getAccount();
          if (verificationCount === initialVerificationCount) saveAccount(account);
        } catch (error) {
          if (!isApiError(error, 'cancelled', 'unauthorized')) set({ hasLoadError: true });
        }
      },

      async resendReceipt() {
        const { account } = get();
        if (!account) return;
        // Verifying moves a subscription to this account, so another account's needs an explicit Restore.
        const ownsSubscription =
          account.entitlement.state !== 'none' ||
          (await unverifiedPurchaseRecord.read(account.user.id));
        if (!ownsSubscription) return;
        try {
          const receipt = await billing.getCurrentReceipt();
          if (receipt) await verifyReceipt(receipt);
        } catch {
          // Repeated whenever the app returns to the foreground or reconnects.
        }
      },

      async purchasePlan(planId) {
        const userId = requireUserId(session);
        await unverifiedPurchaseRecord.write(userId, true);
        try {
          await verifyReceipt(await billing.purchase(planId));
        } catch (error) {
          const wasCancelled = error instanceof BillingError && error.code === 'cancelled';
          if (wasCancelled) await unverifiedPurchaseRecord.write(userId, false);
          throw error;
        }
      },

      async restorePurchases() {
        const receipt = await billing.restore();
        if (receipt) await verifyReceipt(receipt);
        return receipt !== null && hasSubscription(get().account?.entitlement);
      },

      async manageSubscription() {
        const previousReceipt = await billing.getCurrentReceipt();
        await billing.openManagement();
        const receipt = await billing.getCurrentReceipt();
        await (receipt && receipt !== previousReceipt
          ? verifyReceipt(receipt)
          : get().refreshAccount());
      },
    };
  });
}

export type AccountStore = ReturnType<typeof createAccountStore>;
