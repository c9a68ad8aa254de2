import { cx } from 'class-variance-authority';
import { Pressable, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { MuteButton, PlayButton } from '@/components/video/playback-buttons';
import { seekPlayer } from '@/components/video/player-control';
import { Scrubber } from '@/components/video/scrubber';
import type { Playback } from '@/components/video/use-playback';
import type { GamePart } from '@/lib/game-timeline';
import { colors } from '@/theme/tokens';

const THUMB_STYLE = { width: 14, height: 14, borderRadius: 7, backgroundColor: colors.white };

// Parts begin on whole frames, so their nominal start can still show the previous part.
const PART_START_MARGIN_SECONDS = 0.05;

interface SegmentProps extends Omit<GamePart, 'label'> {
  position: SharedValue<number>;
}

function TrackSegment({ startSeconds, durationSeconds, position }: SegmentProps) {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: clamp((position.get() - startSeconds) / durationSeconds, 0, 1) }],
  }));
  return (
    <View
      className="h-1.5 overflow-hidden rounded-full bg-outline"
      style={{ flex: durationSeconds }}
    >
      <Animated.View
        style={[{ flex: 1, transformOrigin: 'left', backgroundColor: colors.accent }, fillStyle]}
      />
    </View>
  );
}

interface PlayerControlsProps {
  playback: Playback;
  durationSeconds: number;
  parts: GamePart[];
}

/** Play, seek and mute. In a game, the seek bar is split into its parts, each with a shortcut. */
export function PlayerControls({ playback, durationSeconds, parts }: PlayerControlsProps) {
  const { positionSeconds } = playback;
  const segments = parts.length > 0 ? parts : [{ startSeconds: 0, durationSeconds }];
  const currentPart = parts.findLast(({ startSeconds }) => startSeconds <= positionSeconds);

  return (
    <View className="px-screen">
      <View className="flex-row items-center gap-2.5">
        <PlayButton playback={playback} />
        <View className="flex-1">
          <Scrubber
            label="Playback position"
            range={{ start: 0, end: durationSeconds }}
            position={playback.position}
            positionSeconds={positionSeconds}
            stepSeconds={2}
            thumbStyle={THUMB_STYLE}
            onBegin={playback.beginScrub}
            onScrub={(timeSeconds) => seekPlayer(playback.player, timeSeconds)}
            onEnd={playback.endScrub}
          >
            <View className="mx-1 flex-row gap-[3px]">
              {segments.map((segment) => (
                <TrackSegment
                  key={segment.startSeconds}
                  {...segment}
                  position={playback.position}
                />
              ))}
            </View>
          </Scrubber>
        </View>
        <MuteButton playback={playback} />
      </View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {parts.map((part) => (
          <Pressable
            key={part.label}
            role="button"
            aria-label={`Go to ${part.label}`}
            aria-selected={part === currentPart}
            className="min-h-11 grow justify-center active:opacity-70"
            onPress={() => playback.endScrub(part.startSeconds + PART_START_MARGIN_SECONDS)}
          >
            <View
              className={cx(
                'items-center rounded-full p-1.5',
                part === currentPart ? 'bg-accent/15' : 'bg-card',
              )}
            >
              <Text variant="micro" tone={part === currentPart ? 'accent' : 'secondary'}>
                {part.label}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
