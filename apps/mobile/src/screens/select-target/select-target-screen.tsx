import { Redirect, router } from 'expo-router';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { StepHeader } from '@/components/create/step-header';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Filmstrip } from '@/components/video/filmstrip';
import { seekPlayer, setPlayerScrubbing } from '@/components/video/player-control';
import { Scrubber } from '@/components/video/scrubber';
import { getTargetRange } from '@/lib/trim-range';
import type { SourceVideo } from '@/services/media/source-video';
import { useStores } from '@/stores/context';
import { isDraftComplete } from '@/stores/draft-store';
import { colors, radii } from '@/theme/tokens';

import { ConsentCard } from './consent-card';
import { TargetStage } from './target-stage';
import { TargetStatus } from './target-status';

const THUMB_STYLE = {
  width: 10,
  height: 48,
  borderWidth: 2,
  borderRadius: radii.xs,
  borderColor: colors.page,
  backgroundColor: colors.white,
};

export function SelectTargetScreen() {
  const source = useStore(useStores().draft, (state) => state.source);
  return source ? <TargetEditor source={source} /> : <Redirect href="/create/pick" />;
}

function TargetEditor({ source }: { source: SourceVideo }) {
  const draft = useStore(useStores().draft);
  const { range, positionSeconds, frame, loadFrame } = draft;
  const position = useSharedValue(positionSeconds);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [failedPosition, setFailedPosition] = useState<number | null>(null);
  // The player shows only the drag. The user taps the exported frame, which the server also gets.
  const player = useVideoPlayer(source.uri, (newPlayer) => {
    setPlayerScrubbing(newPlayer, true);
    seekPlayer(newPlayer, positionSeconds);
  });

  useEffect(() => {
    if (!frame && !isScrubbing) loadFrame().catch(() => setFailedPosition(positionSeconds));
  }, [frame, isScrubbing, positionSeconds, loadFrame]);

  function beginScrub() {
    setIsScrubbing(true);
    draft.setPosition(positionSeconds);
  }

  function endScrub(timeSeconds: number) {
    seekPlayer(player, timeSeconds);
    draft.setPosition(timeSeconds);
    setIsScrubbing(false);
  }

  const footer = (
    <Button
      label="Next"
      disabled={!isDraftComplete(draft)}
      onPress={() => router.navigate('/create/options')}
    />
  );
  return (
    <Screen padded={false} header={<StepHeader title="Select target" />} footer={footer}>
      <TargetStage aspectRatio={source.aspectRatio} player={player} />
      <View className="gap-2 px-screen pt-2">
        <TargetStatus hasFrameFailed={!frame && failedPosition === positionSeconds} />
        <Scrubber
          label="Frame"
          range={getTargetRange(range)}
          position={position}
          positionSeconds={positionSeconds}
          stepSeconds={0.5}
          thumbStyle={THUMB_STYLE}
          onBegin={beginScrub}
          onScrub={(timeSeconds) => seekPlayer(player, timeSeconds)}
          onEnd={endScrub}
        >
          <View className="h-10">
            <Filmstrip source={source} {...range} />
          </View>
        </Scrubber>
        <ConsentCard />
      </View>
    </Screen>
  );
}
