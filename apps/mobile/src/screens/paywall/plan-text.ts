import { formatCount } from '@/lib/plural';
import type { Plan } from '@/services/billing/billing';

export const PERIOD_TEXT = {
  monthly: { name: 'Monthly', unit: 'month' },
  yearly: { name: 'Yearly', unit: 'year' },
} satisfies Record<Plan['period'], object>;

export function describeAllowance({ allowance, period }: Plan): string {
  return `${formatCount(allowance, 'video')} a ${PERIOD_TEXT[period].unit}`;
}

export function describeTrial({ trial }: Plan): string {
  if (!trial) return 'No free trial';
  return `${formatCount(trial.duration.count, trial.duration.unit)} free, with ${formatCount(trial.allowance, 'video')}`;
}

/** The renewal disclosure that the stores require beside the purchase button. */
export function describeBillingTerms({ price, period, trial }: Plan): string {
  const charge = `${price} a ${PERIOD_TEXT[period].unit}`;
  const opening = trial
    ? `Free for ${formatCount(trial.duration.count, trial.duration.unit)}, then ${charge}`
    : charge;
  return `${opening}. Renews automatically until you cancel.`;
}

export function getPurchaseLabel(
  plan: Plan | undefined,
  currentPeriod: Plan['period'] | null,
): string {
  if (!plan) return 'Subscribe';
  if (plan.period === currentPeriod) return 'Already subscribed';
  if (currentPeriod) return `Switch to ${plan.period}`;
  return plan.trialEligible ? 'Start free trial' : 'Subscribe';
}
