import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatTimecode } from '@/lib/time-format';
import type { TimeRange } from '@/lib/trim-range';

import { getAdjustableProps } from './adjustable-props';
import { useLayoutSize } from './use-layout-size';

interface ScrubberProps {
  label: string;
  range: TimeRange;
  /** Seconds. The drag writes it on the UI thread. */
  position: SharedValue<number>;
  /** The position as of the last render, for screen readers. */
  positionSeconds: number;
  stepSeconds: number;
  thumbStyle: ViewStyle & { width: number };
  onBegin: () => void;
  onScrub: (timeSeconds: number) => void;
  onEnd: (timeSeconds: number) => void;
  /** The track. */
  children: ReactNode;
}

/** Moves a thumb along a track by tap, drag or screen reader action. */
export function Scrubber(props: ScrubberProps) {
  const { label, position, positionSeconds, thumbStyle, onBegin, onScrub, onEnd } = props;
  const { start, end } = props.range;
  const [{ width }, handleLayout] = useLayoutSize();
  const thumbWidth = thumbStyle.width;
  const travel = Math.max(width - thumbWidth, 1);

  function moveThumb({ x }: { x: number }) {
    'worklet';
    const timeSeconds = start + clamp((x - thumbWidth / 2) / travel, 0, 1) * (end - start);
    position.set(timeSeconds);
    scheduleOnRN(onScrub, timeSeconds);
  }

  const pan = Gesture.Pan()
    .withTestId(label)
    .minDistance(0)
    .onBegin((event) => {
      scheduleOnRN(onBegin);
      moveThumb(event);
    })
    .onUpdate(moveThumb)
    .onFinalize(() => scheduleOnRN(onEnd, position.get()));

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp((position.get() - start) / (end - start), 0, 1) * travel }],
  }));

  const adjustableProps = getAdjustableProps({
    label,
    valueText: formatTimecode(positionSeconds, 1),
    step: props.stepSeconds,
    onAdjust(deltaSeconds) {
      const timeSeconds = clamp(positionSeconds + deltaSeconds, start, end);
      position.set(timeSeconds);
      onEnd(timeSeconds);
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View className="h-12 justify-center" onLayout={handleLayout} {...adjustableProps}>
        {props.children}
        <Animated.View style={[{ position: 'absolute', left: 0 }, thumbStyle, offsetStyle]} />
      </View>
    </GestureDetector>
  );
}
