import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenMessage } from '@/components/ui/screen-message';
import { Silhouette } from '@/components/ui/silhouette';

export function NotFoundScreen() {
  return (
    <Screen footer={<Button label="Go to Whozit" onPress={() => router.replace('/')} />}>
      <ScreenMessage
        illustration={<Silhouette size={112} />}
        title="Nothing to see here"
        message="This link doesn’t lead anywhere in Whozit."
      />
    </Screen>
  );
}
