import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { getAdjustableProps } from '@/components/video/adjustable-props';
import { Filmstrip } from '@/components/video/filmstrip';
import { useLayoutSize } from '@/components/video/use-layout-size';
import { formatTimecode } from '@/lib/time-format';
import type { TimeRange } from '@/lib/trim-range';
import type { SourceVideo } from '@/services/media/source-video';
import { colors, radii } from '@/theme/tokens';

import type { TrimControls } from './use-trim-controls';

const MIN_MARKER_WIDTH = 16;
const ADJUSTMENT_STEP_COUNT = 20;

interface SourceOverviewProps {
  source: SourceVideo;
  range: TimeRange;
  controls: TrimControls;
}

/** The whole of a long source; a tap or drag moves the selection there. */
export function SourceOverview({ source, range, controls }: SourceOverviewProps) {
  const { liveRange } = controls;
  const [{ width }, handleLayout] = useLayoutSize();
  const pixelsPerSecond = width / source.durationSeconds;

  const markerStyle = useAnimatedStyle(() => {
    const { start, end } = liveRange.get();
    const markerWidth = Math.max((end - start) * pixelsPerSecond, MIN_MARKER_WIDTH);
    const center = ((start + end) / 2) * pixelsPerSecond;
    return { width: markerWidth, left: clamp(center - markerWidth / 2, 0, width - markerWidth) };
  });

  const adjustableProps = getAdjustableProps({
    label: 'Position in the whole video',
    valueText: formatTimecode(range.start),
    step: source.durationSeconds / ADJUSTMENT_STEP_COUNT,
    onAdjust: (deltaSeconds) => controls.adjustPart('selection', deltaSeconds),
  });

  return (
    <View>
      <GestureDetector gesture={controls.createOverviewGesture(pixelsPerSecond)}>
        <View className="h-11 justify-center" onLayout={handleLayout} {...adjustableProps}>
          <View className="h-7 opacity-60">
            <Filmstrip source={source} start={0} end={source.durationSeconds} />
          </View>
          <Animated.View style={[styles.marker, markerStyle]} />
        </View>
      </GestureDetector>
      <View className="flex-row justify-between gap-4">
        <Text variant="caption" tone="secondary" className="shrink">
          Drag to move through the video
        </Text>
        <Text variant="caption" tone="secondary">
          {formatTimecode(source.durationSeconds)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    height: 36,
    borderWidth: 3,
    borderRadius: radii.xs,
    borderColor: colors.accent,
  },
});
