import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScreenMessage } from '@/components/ui/screen-message';
import { navigateBack } from '@/navigation/navigate-back';

import { PlanOffer } from './plan-offer';
import { usePlans } from './use-plans';

export function PaywallScreen() {
  const { plansState, reloadPlans } = usePlans();
  const closeHeader = <ScreenHeader backIcon={X} backLabel="Close" />;

  if (plansState.status === 'unreachable') {
    return (
      <Screen header={closeHeader} footer={<Button label="Retry" onPress={reloadPlans} />}>
        <ScreenMessage
          icon={CloudOff}
          tone="warning"
          title="Can’t reach the store"
          message="We couldn’t load the plans. Check your connection and try again. You haven’t been charged."
        />
      </Screen>
    );
  }
  if (plansState.status === 'unsupported') {
    return (
      <Screen
        header={closeHeader}
        footer={<Button label="Go back" variant="secondary" onPress={navigateBack} />}
      >
        <ScreenMessage
          icon={Smartphone}
          tone="secondary"
          title="Plans aren’t sold on this device"
          message="A plan bought on an iPhone works here too when you sign in with the same account."
        />
      </Screen>
    );
  }
  return <PlanOffer plans={plansState.status === 'loaded' ? plansState.plans : []} />;
}
