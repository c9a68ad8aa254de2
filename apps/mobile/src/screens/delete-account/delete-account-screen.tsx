import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useBillingActions } from '@/components/use-billing-actions';
import { describeError } from '@/lib/error-messages';
import { useIsOnline, useStores } from '@/stores/context';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen() {
  const { session, toast } = useStores();
  const isOnline = useIsOnline();
  const { notice, manageSubscription } = useBillingActions();
  const [typedText, setTypedText] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function deleteAccount() {
    setErrorMessage(undefined);
    setIsDeleting(true);
    try {
      await session.getState().deleteAccount();
      toast
        .getState()
        .showToast('Account deleted. Cancel any subscription in your store settings.');
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsDeleting(false);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      contentClassName="gap-4"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          busy={isDeleting}
          disabled={!isOnline || typedText.trim() !== CONFIRMATION_WORD}
          onPress={deleteAccount}
        />
      }
    >
      <OfflineBanner message="Connect to the internet to delete your account." />
      <View className="gap-1">
        <Text variant="title">This can’t be undone</Text>
        <Text variant="callout" tone="secondary">
          Your account and all of its videos are deleted right away. Copies you saved to Photos stay
          on your phone.
        </Text>
      </View>
      <Banner
        tone="warning"
        title="Billing doesn’t stop by itself"
        message="If you have a subscription, cancel it in your store settings."
        action={{ label: 'Open store settings', onPress: manageSubscription }}
      />
      {notice && <Banner {...notice} />}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        error={errorMessage}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={isDeleting}
        onChangeText={setTypedText}
      />
    </Screen>
  );
}
