import type { Entitlement } from '@whozit/api-client';
import { format } from 'date-fns/format';

import { formatCount } from './plural';

export function hasSubscription(entitlement: Entitlement | undefined): boolean {
  return ['trial', 'active', 'grace'].includes(entitlement?.state ?? 'none');
}

export function canCreateProject(entitlement: Entitlement | undefined): boolean {
  return hasSubscription(entitlement) && (entitlement?.allowanceRemaining ?? 0) > 0;
}

/** The plan that the store will bill again, and that it therefore does not sell a second time. */
export function getRenewingPlan(entitlement: Entitlement | undefined): 'monthly' | 'yearly' | null {
  if (!entitlement || !hasSubscription(entitlement) || entitlement.willRenew === false) return null;
  return entitlement.plan === 'none' ? null : entitlement.plan;
}

export function formatAllowance({ allowanceRemaining }: Entitlement): string {
  return `${formatCount(allowanceRemaining, 'video')} left`;
}

export function getPlanLabel({ state, plan }: Entitlement): string {
  const labels = {
    trial: 'Free trial',
    active: plan === 'yearly' ? 'Yearly plan' : 'Monthly plan',
    grace: 'Payment due',
    expired: 'Plan ended',
    none: 'No plan',
  };
  return labels[state];
}

/** Says what happens next to the subscription, and when. */
export function describeRenewal({ state, periodEnd, graceEnd, willRenew }: Entitlement): string {
  if (state === 'none' || !periodEnd) return 'Choose a plan to start making videos.';
  const endDate = format(graceEnd ?? periodEnd, 'MMM d, yyyy');
  const descriptions = {
    trial: `Trial ends ${endDate}`,
    active: `${willRenew === false ? 'Ends' : 'Renews'} ${endDate}`,
    grace: `Update your payment method by ${endDate} to keep your plan.`,
    expired: 'Subscribe again to make more videos.',
  };
  return descriptions[state];
}
