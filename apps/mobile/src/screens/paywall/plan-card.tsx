import { cx } from 'class-variance-authority';
import { View } from 'react-native';

import { RadioCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/services/billing/billing';

import { describeAllowance, describeTrial, PERIOD_TEXT } from './plan-text';

interface PlanCardProps {
  plan: Plan;
  isCurrent: boolean;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, isCurrent, ...radioProps }: PlanCardProps) {
  const { name, unit } = PERIOD_TEXT[plan.period];
  return (
    <RadioCard className="flex-row gap-3 p-3.5" {...radioProps}>
      <View
        className={cx(
          'mt-0.5 size-[22px] rounded-full',
          radioProps.selected ? 'border-[7px] border-accent' : 'border-2 border-secondary',
        )}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="headline">{name}</Text>
          <Text variant="title">
            {plan.price}
            <Text variant="caption" tone="secondary" className="font-normal tracking-normal">
              {' '}
              / {unit}
            </Text>
          </Text>
        </View>
        <Text variant="callout" tone="secondary">
          {describeAllowance(plan)}
        </Text>
        <Text variant="caption" tone={isCurrent || plan.trialEligible ? 'success' : 'secondary'}>
          {isCurrent ? 'Your current plan' : describeTrial(plan)}
        </Text>
      </View>
    </RadioCard>
  );
}
