import { Pressable } from 'react-native';

import { usePlayback } from '@/components/video/use-playback';
import { VideoSurface } from '@/components/video/video-surface';
import type { GamePart } from '@/lib/game-timeline';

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
      {/* Screen readers use the Play button instead. */}
      <Pressable aria-hidden className="min-h-44 flex-1 bg-black" onPress={playback.togglePaused}>
        <VideoSurface player={playback.player} />
      </Pressable>
      <PlayerControls playback={playback} durationSeconds={durationSeconds} parts={parts} />
    </>
  );
}
