import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenMessage } from '@/components/ui/screen-message';
import { Silhouette } from '@/components/ui/silhouette';
import { useEntryRoute } from '@/navigation/use-entry-route';

export function NotFoundScreen() {
  const entryRoute = useEntryRoute();
  return (
    <Screen footer={<Button label="Go to Whozit" onPress={() => router.dismissTo(entryRoute)} />}>
      <ScreenMessage
        illustration={<Silhouette size={112} />}
        title="Nothing to see here"
        message="This link doesn’t lead anywhere in Whozit."
      />
    </Screen>
  );
}
