import { useNavigation } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LegalLinks } from '@/components/legal-links';
import { SilhouetteGroup } from '@/components/silhouette-group';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useIsTallScreen } from '@/components/ui/use-is-tall-screen';
import { useBillingActions } from '@/components/use-billing-actions';
import { getRenewingPlan } from '@/lib/entitlement';
import { navigateBack } from '@/navigation/navigate-back';
import type { Plan } from '@/services/billing/billing';
import { useIsOnline, useStores } from '@/stores/context';

import { PaywallBenefits } from './paywall-benefits';
import { PlanCard } from './plan-card';
import { describeBillingTerms, getPurchaseLabel } from './plan-text';

/** Shows skeletons while `plans` is empty. */
export function PlanOffer({ plans }: { plans: Plan[] }) {
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  // The user may have left while the store was working.
  const closePaywall = () => navigation.isFocused() && navigateBack();
  const { activeAction, notice, purchasePlan, restorePurchases } = useBillingActions(closePaywall);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const currentPeriod = useStore(useStores().account, ({ account }) =>
    getRenewingPlan(account?.entitlement),
  );
  const selectedPlan =
    plans.find(({ id }) => id === selectedPlanId) ??
    plans.find(({ period }) => period !== currentPeriod) ??
    plans[0];
  const isTallScreen = useIsTallScreen();
  const isLocked = !isOnline || activeAction !== null;

  const restoreButton = (
    <Button
      label="Restore"
      variant="link"
      size="compact"
      busy={activeAction === 'restore'}
      disabled={isLocked}
      onPress={restorePurchases}
    />
  );
  const footer = (
    <>
      {notice && <Banner {...notice} />}
      {selectedPlan && (
        <Text variant="caption" tone="secondary" className="text-center">
          {describeBillingTerms(selectedPlan)}
        </Text>
      )}
      <Button
        label={getPurchaseLabel(selectedPlan, currentPeriod)}
        busy={activeAction === 'purchase'}
        disabled={isLocked || !selectedPlan || selectedPlan.period === currentPeriod}
        onPress={() => selectedPlan && purchasePlan(selectedPlan.id)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader backIcon={X} backLabel="Close" trailing={restoreButton} />}
      footer={footer}
      contentClassName="justify-center gap-5"
    >
      <OfflineBanner message="Connect to the internet to subscribe." />
      <View className="gap-3">
        {isTallScreen && <SilhouetteGroup size={84} />}
        <Text role="heading" variant="heading" className="text-center">
          Keep them guessing
        </Text>
        <PaywallBenefits />
      </View>
      <View role="radiogroup" aria-label="Plans" aria-busy={!selectedPlan} className="gap-2.5">
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            isCurrent={plan.period === currentPeriod}
            selected={plan === selectedPlan}
            disabled={activeAction !== null}
            onPress={() => setSelectedPlanId(plan.id)}
          />
        ))}
        {!selectedPlan &&
          [0, 1].map((index) => <Skeleton key={index} className="h-[98px] rounded-md" />)}
      </View>
      <View>
        <Text variant="caption" tone="secondary" className="text-center">
          Cancel in your store settings at least 24 hours before a trial or period ends. Unused
          videos don’t carry over.
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}
