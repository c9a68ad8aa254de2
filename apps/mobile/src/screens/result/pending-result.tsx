import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenMessage } from '@/components/ui/screen-message';
import { Silhouette } from '@/components/ui/silhouette';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';

import type { ResultFile } from './use-result-file';

interface PendingResultProps {
  file: Exclude<ResultFile, { status: 'ready' }>;
  onRetry: () => void;
}

/** Fills the player's area while there is no file to play. */
export function PendingResult({ file, onRetry }: PendingResultProps) {
  return (
    <Card className="mx-screen grow justify-center px-4">
      {file.status === 'downloading' && (
        <>
          <Skeleton className="absolute inset-0" />
          <View className="items-center gap-4 py-6">
            <Silhouette size={72} />
            <Text variant="label">Getting your video…</Text>
            <ProgressBar label="Download" fraction={file.fraction} className="w-40" />
          </View>
        </>
      )}
      {file.status === 'offline' && (
        <ScreenMessage
          icon={WifiOff}
          tone="warning"
          title="You’re offline"
          message="This video isn’t on your phone yet. It will download when you reconnect."
        />
      )}
      {file.status === 'failed' && (
        <ScreenMessage
          icon={CloudOff}
          tone="danger"
          title="Download failed"
          message="Check your connection and free space."
        >
          <Button label="Retry" variant="secondary" onPress={onRetry} />
        </ScreenMessage>
      )}
    </Card>
  );
}
