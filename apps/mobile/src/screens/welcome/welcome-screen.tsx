import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/wordmark';
import { useStores } from '@/stores/context';

import { WelcomeDemo } from './welcome-demo';

export function WelcomeScreen() {
  const { confirmAge, declineAge } = useStore(useStores().ageGate);
  const [isDeclineDialogVisible, setIsDeclineDialogVisible] = useState(false);

  return (
    <Screen
      contentClassName="gap-4"
      footer={
        <View className="gap-1">
          <Button label="I’m 18 or over" onPress={confirmAge} />
          <Button
            label="I’m under 18"
            variant="ghost"
            size="compact"
            onPress={() => setIsDeclineDialogVisible(true)}
          />
        </View>
      }
    >
      <View className="pt-1">
        <Wordmark />
      </View>
      <WelcomeDemo />
      <View className="gap-2 pt-1">
        <Text role="heading" variant="heading">
          Tap to hide.{'\n'}Let them guess.
        </Text>
        <Text tone="secondary">
          Hide a person or object in your video with one tap. For adults only.
        </Text>
      </View>
      <ConfirmationDialog
        visible={isDeclineDialogVisible}
        title="Are you under 18?"
        message="Whozit is for adults only. If you confirm, you won’t be able to use it on this phone."
        confirmLabel="Yes, I’m under 18"
        cancelLabel="Go back"
        destructive
        onConfirm={declineAge}
        onCancel={() => setIsDeclineDialogVisible(false)}
      />
    </Screen>
  );
}
