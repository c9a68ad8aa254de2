import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { usePlayback } from '@/components/video/use-playback';
import { VideoSurface } from '@/components/video/video-surface';
import type { GamePart } from '@/lib/game-timeline';
import { formatTimecode } from '@/lib/time-format';

import { PendingResult } from './pending-result';
import { PlayerControls } from './player-controls';

interface ResultPlayerProps {
  uri: string;
  durationSeconds: number;
  /** Empty for a masked clip. */
  parts: GamePart[];
  onDownloadAgain: () => void;
}

export function ResultPlayer({ uri, durationSeconds, parts, onDownloadAgain }: ResultPlayerProps) {
  const playback = usePlayback(uri);
  if (playback.hasFailed)
    return <PendingResult file={{ status: 'failed' }} onRetry={onDownloadAgain} />;
  return (
    <>
      <View className="min-h-44 flex-1 bg-black">
        {/* Screen readers use the Play button instead. */}
        <Pressable aria-hidden className="flex-1" onPress={playback.togglePaused}>
          <VideoSurface player={playback.player} />
        </Pressable>
        <View className="absolute top-2.5 self-center rounded-full bg-page">
          <Chip label="Only you can see this" tone="success" icon={Lock} />
        </View>
        <View className="absolute bottom-2.5 self-center rounded-full bg-black/70 px-2.5 py-1">
          <Text variant="micro" style={{ fontVariant: ['tabular-nums'] }}>
            {formatTimecode(Math.floor(playback.positionSeconds))} /{' '}
            {formatTimecode(durationSeconds)}
          </Text>
        </View>
      </View>
      <PlayerControls playback={playback} durationSeconds={durationSeconds} parts={parts} />
    </>
  );
}
