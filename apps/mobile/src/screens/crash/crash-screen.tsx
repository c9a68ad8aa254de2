import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenMessage } from '@/components/ui/screen-message';

/** The root error boundary's content. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen footer={<Button label="Try again" onPress={() => void retry()} />}>
      <ScreenMessage
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="Your videos are safe. Try again, and if this keeps happening, close and reopen Whozit."
      />
    </Screen>
  );
}
