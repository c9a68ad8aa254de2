import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { getAdjustableProps } from '@/components/video/adjustable-props';
import { Filmstrip } from '@/components/video/filmstrip';
import { useLayoutSize } from '@/components/video/use-layout-size';
import { formatTimecode } from '@/lib/time-format';
import type { TimeRange, TrimPart } from '@/lib/trim-range';
import type { SourceVideo } from '@/services/media/source-video';
import { colors, radii } from '@/theme/tokens';

import type { TrimControls } from './use-trim-controls';

const HANDLE_WIDTH = 18;
const TOUCH_WIDTH = 44;
// Most of a handle's touch area lies outside, so that a short selection can still be dragged.
const TOUCH_OVERLAP = 6;
const TOUCH_OVERHANG = TOUCH_WIDTH - HANDLE_WIDTH - TOUCH_OVERLAP;
const BORDER_WIDTH = 3;

const PART_LABELS = { start: 'Clip start', end: 'Clip end', selection: 'Clip position' };

interface TrimTrackProps {
  source: SourceVideo;
  range: TimeRange;
  playhead: SharedValue<number>;
  controls: TrimControls;
}

export function TrimTrack({ source, range, playhead, controls }: TrimTrackProps) {
  const { liveRange, viewport, liveViewportStart } = controls;
  const [{ width }, handleLayout] = useLayoutSize();
  const pixelsPerSecond = width / (viewport.end - viewport.start);
  const stripLeft = TOUCH_OVERHANG + HANDLE_WIDTH;

  const edges = useDerivedValue(() => {
    const { start, end } = liveRange.get();
    const left = clamp((start - liveViewportStart.get()) * pixelsPerSecond, 0, width);
    const right = clamp((end - liveViewportStart.get()) * pixelsPerSecond, 0, width);
    return { left, right };
  });
  const leftShadeStyle = useAnimatedStyle(() => ({ left: 0, width: edges.get().left }));
  const rightShadeStyle = useAnimatedStyle(() => ({ right: 0, left: edges.get().right }));
  const selectionStyle = useAnimatedStyle(() => {
    const { left, right } = edges.get();
    return { left: stripLeft + left, width: right - left };
  });
  const startStyle = useAnimatedStyle(() => ({ transform: [{ translateX: edges.get().left }] }));
  const endStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: stripLeft + edges.get().right - TOUCH_OVERLAP }],
  }));
  const playheadStyle = useAnimatedStyle(() => {
    const { left, right } = edges.get();
    const x = (playhead.get() - liveViewportStart.get()) * pixelsPerSecond;
    return { transform: [{ translateX: clamp(x, left, right - BORDER_WIDTH) }] };
  });

  function getPartProps(part: TrimPart) {
    return getAdjustableProps({
      label: PART_LABELS[part],
      valueText: formatTimecode(part === 'end' ? range.end : range.start, 1),
      step: 1,
      onAdjust: (deltaSeconds) => controls.adjustPart(part, deltaSeconds),
    });
  }

  return (
    // Android delivers no touch outside a parent, so the track includes the handles' overhang.
    <View className="h-16" style={{ marginHorizontal: -TOUCH_OVERHANG }}>
      <View
        testID="trim-filmstrip"
        className="flex-1"
        style={{ marginHorizontal: stripLeft, marginVertical: BORDER_WIDTH }}
        onLayout={handleLayout}
      >
        <Filmstrip source={source} {...viewport} />
        <Animated.View style={[styles.shade, leftShadeStyle]} />
        <Animated.View style={[styles.shade, rightShadeStyle]} />
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
      <GestureDetector gesture={controls.createPartGesture('selection', pixelsPerSecond)}>
        <Animated.View style={[styles.selection, selectionStyle]} {...getPartProps('selection')} />
      </GestureDetector>
      <GestureDetector gesture={controls.createPartGesture('start', pixelsPerSecond)}>
        <Animated.View style={[styles.touchArea, startStyle]} {...getPartProps('start')}>
          <View style={[styles.handle, styles.startHandle]}>
            <ChevronLeft size={16} strokeWidth={3.5} color={colors['on-accent']} />
          </View>
        </Animated.View>
      </GestureDetector>
      <GestureDetector gesture={controls.createPartGesture('end', pixelsPerSecond)}>
        <Animated.View style={[styles.touchArea, endStyle]} {...getPartProps('end')}>
          <View style={[styles.handle, styles.endHandle]}>
            <ChevronRight size={16} strokeWidth={3.5} color={colors['on-accent']} />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const fullHeight = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  shade: { ...fullHeight, backgroundColor: colors.page, opacity: 0.7 },
  playhead: { ...fullHeight, width: BORDER_WIDTH, backgroundColor: colors.white },
  selection: {
    ...fullHeight,
    borderColor: colors.accent,
    borderTopWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
  },
  touchArea: { ...fullHeight, left: 0, width: TOUCH_WIDTH },
  handle: {
    ...fullHeight,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  startHandle: {
    right: TOUCH_OVERLAP,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
  },
  endHandle: {
    left: TOUCH_OVERLAP,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
  },
});
