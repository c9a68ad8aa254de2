import { useEffect, useState } from 'react';

import { BillingError, type Plan } from '@/services/billing/billing';
import { useServices } from '@/stores/context';

type PlansState =
  { status: 'loaded'; plans: Plan[] } | { status: 'loading' | 'unreachable' | 'unsupported' };

export function usePlans(): { plansState: PlansState; reloadPlans: () => void } {
  const { billing } = useServices();
  const [plansState, setPlansState] = useState<PlansState>({ status: 'loading' });
  const isLoading = plansState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (plans) => setPlansState({ status: 'loaded', plans }),
      (error: unknown) => {
        const isUnsupported = error instanceof BillingError && error.isPermanent;
        setPlansState({ status: isUnsupported ? 'unsupported' : 'unreachable' });
      },
    );
  }, [billing, isLoading]);

  return { plansState, reloadPlans: () => setPlansState({ status: 'loading' }) };
}
