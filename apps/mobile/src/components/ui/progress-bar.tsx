import { cx } from 'class-variance-authority';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii, type ColorName } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
  tone?: ColorName;
  className?: string;
}

export function ProgressBar({ fraction, label, tone = 'accent', className }: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cx('h-1.5 overflow-hidden rounded-full bg-outline', className)}
    >
      <Animated.View
        style={[
          { height: '100%', borderRadius: radii.xs, backgroundColor: colors[tone] },
          widthStyle,
        ]}
      />
    </View>
  );
}
