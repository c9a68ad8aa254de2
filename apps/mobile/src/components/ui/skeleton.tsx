import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { cx } from 'class-variance-authority';

import { colors } from '@/theme/tokens';

const PULSE_DURATION_MS = 900;

/** A pulsing placeholder; `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View aria-hidden className={cx('overflow-hidden', className)}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.raised }, pulseStyle]}
      />
    </View>
  );
}
