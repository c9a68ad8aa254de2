import { isApiError } from '@whozit/api-client';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAndroidBack } from '@/navigation/use-android-back';
import { useIsOnline, useServices, useStores } from '@/stores/context';

import { CODE_LENGTH, CodeInput } from './code-input';
import { ResendButton } from './resend-button';
import { sendCode, type SentCode } from './send-code';
import { describeSendError, describeVerifyError, OFFLINE_MESSAGE } from './sign-in-errors';

interface CodeStepProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onBack: () => void;
}

export function CodeStep({ sentCode, onCodeSent, onBack }: CodeStepProps) {
  const { api, media } = useServices();
  const { session, toast } = useStores();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const [activeRequest, setActiveRequest] = useState<'verify' | 'resend' | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  useAndroidBack(true, onBack);

  async function verifyCode(enteredCode: string) {
    setActiveRequest('verify');
    try {
      await session.getState().signInWithCode(sentCode.email, enteredCode);
    } catch (error) {
      media.playHaptic('error');
      setErrorMessage(describeVerifyError(error));
      // After a connection failure the digits stay, because they may be right.
      if (isApiError(error, 'code_invalid', 'code_expired', 'code_locked')) setCode('');
      setActiveRequest(null);
    }
  }

  function changeCode(enteredCode: string) {
    if (activeRequest || enteredCode === code) return;
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH && isOnline) void verifyCode(enteredCode);
  }

  async function resendCode() {
    setActiveRequest('resend');
    setErrorMessage(undefined);
    try {
      const resentCode = await sendCode(api, sentCode.email);
      onCodeSent(resentCode);
      setCode('');
      if (resentCode.isNew) toast.getState().showToast('New code sent');
    } catch (error) {
      setErrorMessage(describeSendError(error));
    } finally {
      setActiveRequest(null);
    }
  }

  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      contentClassName="gap-5"
      footer={
        <Button
          label="Sign in"
          busy={activeRequest === 'verify'}
          disabled={!isOnline || code.length < CODE_LENGTH}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="heading">
          Check your email
        </Text>
        <Text tone="secondary">Enter the 6-digit code we sent to</Text>
        <Text variant="headline">{sentCode.email}</Text>
      </View>
      <OfflineBanner message={OFFLINE_MESSAGE} />
      <View className="gap-2">
        <CodeInput code={code} hasError={Boolean(errorMessage)} onChange={changeCode} />
        {errorMessage && <FieldError message={errorMessage} />}
        <ResendButton
          key={sentCode.resendAtMs}
          resendAtMs={sentCode.resendAtMs}
          busy={activeRequest === 'resend'}
          disabled={!isOnline || activeRequest !== null}
          onPress={resendCode}
        />
      </View>
      {!sentCode.isNew && (
        <Banner message="We sent you a code less than a minute ago, so we didn’t send another." />
      )}
    </Screen>
  );
}
