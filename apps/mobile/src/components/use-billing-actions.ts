import { useState } from 'react';

import { describeError } from '@/lib/error-messages';
import { BillingError } from '@/services/billing/billing';
import { useStores } from '@/stores/context';

import type { BannerProps } from './ui/banner';

type BillingAction = 'purchase' | 'restore' | 'manage';

const NOTHING_TO_RESTORE_NOTICE: BannerProps = {
  tone: 'secondary',
  title: 'Nothing to restore',
  message: 'The store has no current Whozit subscription for you.',
};

function createErrorNotice(action: BillingAction, error: unknown): BannerProps | null {
  const code = error instanceof BillingError ? error.code : null;
  if (code === 'pending') {
    return {
      tone: 'accent',
      title: 'Waiting for approval',
      message: 'Your plan starts once the store approves the payment. You can leave this screen.',
    };
  }
  if (code === 'cancelled') {
    return action === 'purchase'
      ? { tone: 'secondary', message: 'Purchase cancelled. You weren’t charged.' }
      : null;
  }
  return { tone: 'danger', message: describeError(error) };
}

/** Runs one store action at a time and turns its outcome into a notice or a toast. */
export function useBillingActions(onSubscribed?: () => void) {
  const { account, toast } = useStores();
  const [activeAction, setActiveAction] = useState<BillingAction | null>(null);
  const [notice, setNotice] = useState<BannerProps | null>(null);

  async function runAction(action: BillingAction, operation: () => Promise<void>): Promise<void> {
    setNotice(null);
    setActiveAction(action);
    try {
      await operation();
    } catch (error) {
      setNotice(createErrorNotice(action, error));
    } finally {
      setActiveAction(null);
    }
  }

  function reportSubscribed(message: string): void {
    toast.getState().showToast(message);
    onSubscribed?.();
  }

  return {
    activeAction,
    notice,
    purchasePlan: (planId: string) =>
      runAction('purchase', async () => {
        await account.getState().purchasePlan(planId);
        reportSubscribed('Your plan is active');
      }),
    restorePurchases: () =>
      runAction('restore', async () => {
        if (await account.getState().restorePurchases()) reportSubscribed('Your plan is restored');
        else setNotice(NOTHING_TO_RESTORE_NOTICE);
      }),
    manageSubscription: () => runAction('manage', account.getState().manageSubscription),
  };
}
