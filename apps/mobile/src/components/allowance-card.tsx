import type { EntitlementState } from '@whozit/api-client';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { describeRenewal, formatAllowance, getPlanLabel, hasSubscription } from '@/lib/entitlement';
import { useStores } from '@/stores/context';

import { Button } from './ui/button';
import { Card } from './ui/card';
import { Chip } from './ui/chip';
import { ProgressBar } from './ui/progress-bar';
import { Skeleton } from './ui/skeleton';
import { Text } from './ui/text';
import type { TintTone } from './ui/tint';

const STATE_TONES: Record<EntitlementState, TintTone> = {
  trial: 'accent',
  active: 'success',
  grace: 'warning',
  expired: 'danger',
  none: 'secondary',
};

/** The remaining allowance and the subscription's state. */
export function AllowanceCard() {
  const { account, hasLoadError } = useStore(useStores().account);
  if (!account) return hasLoadError ? null : <Skeleton className="h-[108px] rounded-lg" />;

  const { entitlement } = account;
  const { state, allowanceRemaining, allowanceTotal, allowanceUsed } = entitlement;
  const isSubscribed = hasSubscription(entitlement);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title">{formatAllowance(entitlement)}</Text>
        <Chip label={getPlanLabel(entitlement)} tone={STATE_TONES[state]} />
      </View>
      {isSubscribed ? (
        <>
          <ProgressBar
            label="Videos left"
            fraction={allowanceRemaining / Math.max(allowanceTotal, 1)}
          />
          <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
            <Text variant="caption" tone="secondary">
              {allowanceUsed} of {allowanceTotal} used
            </Text>
            <Text
              variant="caption"
              tone={state === 'grace' ? 'warning' : 'secondary'}
              className="shrink"
            >
              {describeRenewal(entitlement)}
            </Text>
          </View>
        </>
      ) : (
        <View className="flex-row items-center gap-3">
          <Text variant="callout" tone="secondary" className="flex-1">
            {describeRenewal(entitlement)}
          </Text>
          <Button
            label="See plans"
            variant="secondary"
            size="compact"
            onPress={() => router.navigate('/paywall')}
          />
        </View>
      )}
    </Card>
  );
}
