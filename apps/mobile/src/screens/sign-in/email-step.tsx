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
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useIsTallScreen } from '@/components/ui/use-is-tall-screen';
import { isPlausibleEmail, normalizeEmail } from '@/lib/email';
import { useAndroidBack } from '@/navigation/use-android-back';
import { useIsOnline, useServices, useStores } from '@/stores/context';

import { ProviderButtons } from './provider-buttons';
import { sendCode, type SentCode } from './send-code';
import { describeSendError, INVALID_EMAIL_MESSAGE, OFFLINE_MESSAGE } from './sign-in-errors';

interface EmailStepProps {
  email: string;
  onEmailChange: (email: string) => void;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailStep({ email, onEmailChange, onCodeSent }: EmailStepProps) {
  const { api } = useServices();
  const { session, ageGate } = useStores();
  const hasExpired = useStore(session, (state) => state.hasExpired);
  const returnToWelcome = useStore(ageGate, (state) => state.resetAnswer);
  const isOnline = useIsOnline();
  const isTallScreen = useIsTallScreen();
  const hasBanner = !isOnline || hasExpired;
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  useAndroidBack(true, returnToWelcome);

  async function submitEmail() {
    if (!isOnline || isSending) return;
    const address = normalizeEmail(email);
    if (!isPlausibleEmail(address)) return setErrorMessage(INVALID_EMAIL_MESSAGE);
    setIsSending(true);
    try {
      onCodeSent(await sendCode(api, address));
    } catch (error) {
      setErrorMessage(describeSendError(error));
      setIsSending(false);
    }
  }

  return (
    <Screen
      header={<ScreenHeader onBack={returnToWelcome} />}
      contentClassName={isTallScreen ? 'gap-5' : 'gap-3'}
    >
      {isTallScreen && !hasBanner && <SilhouetteGroup size={96} />}
      <View className="gap-1">
        <Text role="heading" variant="heading" className="text-center">
          Sign in to Whozit
        </Text>
        <Text variant="callout" tone="secondary" className="text-center">
          New here? This creates your account.
        </Text>
      </View>
      <OfflineBanner message={OFFLINE_MESSAGE} />
      {hasExpired && <Banner message="Your session ended. Sign in again to see your videos." />}
      <View className="gap-3">
        <TextField
          label="Email"
          placeholder="name@example.com"
          value={email}
          error={errorMessage}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={(text) => {
            onEmailChange(text);
            setErrorMessage(undefined);
          }}
          onSubmitEditing={submitEmail}
        />
        <Button
          label="Email me a code"
          busy={isSending}
          disabled={!isOnline}
          onPress={submitEmail}
        />
      </View>
      <View aria-hidden className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-outline" />
        <Text variant="caption" tone="secondary">
          or
        </Text>
        <View className="h-px flex-1 bg-outline" />
      </View>
      <ProviderButtons disabled={!isOnline || isSending} />
      <View className="grow justify-end">
        <Text variant="caption" tone="secondary" className="text-center">
          By continuing, you agree to these terms.
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}
