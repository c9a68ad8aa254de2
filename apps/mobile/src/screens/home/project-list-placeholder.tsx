import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SilhouetteGroup } from '@/components/silhouette-group';
import { Button } from '@/components/ui/button';
import { ScreenMessage } from '@/components/ui/screen-message';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsTallScreen } from '@/components/ui/use-is-tall-screen';
import { useStores } from '@/stores/context';

interface ProjectListPlaceholderProps {
  isRetrying: boolean;
  onRetry: () => void;
}

/** What the list shows without rows: empty, failed to load, or loading. */
export function ProjectListPlaceholder({ isRetrying, onRetry }: ProjectListPlaceholderProps) {
  const { isLoaded, hasLoadError } = useStore(useStores().projects);
  const isTallScreen = useIsTallScreen();

  if (isLoaded) {
    return (
      <ScreenMessage
        illustration={<SilhouetteGroup size={isTallScreen ? 104 : 68} />}
        title="No videos yet"
        message="Pick a clip, tap someone to hide them, and see who can guess."
      >
        <Button label="New video" icon={Plus} onPress={() => router.navigate('/create/pick')} />
      </ScreenMessage>
    );
  }
  if (hasLoadError) {
    return (
      <ScreenMessage
        icon={CloudOff}
        tone="secondary"
        title="Couldn’t load your videos"
        message="Nothing is lost. Check your connection, then try again."
      >
        <Button label="Try again" variant="secondary" busy={isRetrying} onPress={onRetry} />
      </ScreenMessage>
    );
  }
  return (
    <View accessible aria-busy aria-label="Loading your videos" className="gap-2.5">
      <Skeleton className="mb-1 mt-2 h-[22px] w-28 rounded-xs" />
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} className="h-[102px] rounded-lg" />
      ))}
    </View>
  );
}
