import { useEventListener } from 'expo';
import { Redirect, router } from 'expo-router';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { StepHeader } from '@/components/create/step-header';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { MuteButton, PlayButton } from '@/components/video/playback-buttons';
import { usePlayback } from '@/components/video/use-playback';
import { VideoSurface } from '@/components/video/video-surface';
import { getReachedLimit, type TimeRange, type TrimPart } from '@/lib/trim-range';
import type { SourceVideo } from '@/services/media/source-video';
import { useServices, useStores } from '@/stores/context';

import { DurationReadout } from './duration-readout';
import { TrimTimeline } from './trim-timeline';

// A player can report a time slightly before the one that it was asked to seek to.
const SEEK_ERROR_SECONDS = 0.25;

export function TrimScreen() {
  const source = useStore(useStores().draft, (state) => state.source);
  return source ? <TrimEditor source={source} /> : <Redirect href="/create/pick" />;
}

function TrimEditor({ source }: { source: SourceVideo }) {
  const { media } = useServices();
  const { draft } = useStores();
  const range = useStore(draft, (state) => state.range);
  const playback = usePlayback(source.uri);

  useEventListener(playback.player, 'timeUpdate', ({ currentTime }) => {
    const isOutside = currentTime >= range.end || currentTime < range.start - SEEK_ERROR_SECONDS;
    if (playback.isRunning && isOutside) playback.seek(range.start);
  });

  function handleChange(newRange: TimeRange, part: TrimPart) {
    const { range: previousRange, setRange } = draft.getState();
    const limit = getReachedLimit(newRange);
    if (limit && limit !== getReachedLimit(previousRange)) media.playHaptic('limit');
    setRange(newRange);
    playback.seek(part === 'end' ? newRange.end : newRange.start);
  }

  return (
    <Screen
      padded={false}
      header={<StepHeader title="Trim" />}
      footer={<Button label="Next" onPress={() => router.navigate('/create/target')} />}
    >
      <View className="min-h-40 flex-1 bg-black">
        <VideoSurface player={playback.player} />
      </View>
      <View className="gap-3 px-screen pb-2 pt-3">
        <View className="flex-row items-center gap-2">
          <PlayButton playback={playback} />
          <DurationReadout range={range} />
          <MuteButton playback={playback} />
        </View>
        <TrimTimeline
          source={source}
          range={range}
          playhead={playback.position}
          onDragStart={playback.beginScrub}
          onChange={handleChange}
          onDragEnd={({ start }) => playback.endScrub(start)}
        />
      </View>
    </Screen>
  );
}
