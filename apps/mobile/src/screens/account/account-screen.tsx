import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useStore } from 'zustand';

import { AllowanceCard } from '@/components/allowance-card';
import { Banner } from '@/components/ui/banner';
import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBillingActions } from '@/components/use-billing-actions';
import { useIsOnline, useStores } from '@/stores/context';

import { ProfileSummary } from './profile-summary';
import { RetentionSheet } from './retention-sheet';
import { SettingsGroup } from './settings-group';

export function AccountScreen() {
  const signOut = useStore(useStores().session, (state) => state.signOut);
  const isOnline = useIsOnline();
  const { activeAction, notice, manageSubscription, restorePurchases } = useBillingActions();
  const [overlay, setOverlay] = useState<'retention' | 'sign-out' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const isBillingLocked = !isOnline || activeAction !== null;

  return (
    <Screen
      hasTabBar
      contentClassName="gap-3"
      header={
        <Text role="heading" variant="heading" className="px-screen py-3">
          Account
        </Text>
      }
    >
      <OfflineBanner message="Connect to change your plan or delete your account." />
      <ProfileSummary />
      <AllowanceCard />
      {notice && <Banner {...notice} />}
      <SettingsGroup
        items={[
          {
            icon: CreditCard,
            label: 'Manage subscription',
            disabled: isBillingLocked,
            busy: activeAction === 'manage',
            onPress: manageSubscription,
          },
          {
            icon: RefreshCw,
            label: 'Restore purchases',
            disabled: isBillingLocked,
            busy: activeAction === 'restore',
            onPress: restorePurchases,
          },
        ]}
      />
      <SettingsGroup
        items={[
          { icon: Lock, label: 'How videos are kept', onPress: () => setOverlay('retention') },
          {
            icon: ShieldCheck,
            label: 'Privacy Policy',
            onPress: () => router.navigate('/privacy'),
          },
          { icon: FileText, label: 'Terms of Use', onPress: () => router.navigate('/terms') },
        ]}
      />
      <SettingsGroup
        items={[
          { icon: LogOut, label: 'Sign out', onPress: () => setOverlay('sign-out') },
          {
            icon: Trash,
            label: 'Delete account',
            destructive: true,
            disabled: !isOnline,
            onPress: () => router.navigate('/delete-account'),
          },
        ]}
      />
      <RetentionSheet visible={overlay === 'retention'} onClose={closeOverlay} />
      <ConfirmationDialog
        visible={overlay === 'sign-out'}
        title="Sign out?"
        message="Finished videos stay in your account. Drafts and unfinished uploads are removed from this phone."
        confirmLabel="Yes, sign out"
        onConfirm={() => {
          closeOverlay();
          void signOut();
        }}
        onCancel={closeOverlay}
      />
    </Screen>
  );
}
