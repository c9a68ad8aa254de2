import { Canvas, Circle, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useDerivedValue, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import type { Point, Rectangle, Size } from '@/lib/frame-geometry';
import { toSvgPath, type Polygons } from '@/lib/outline';
import { colors } from '@/theme/tokens';

const DOT_RADIUS = 7;
const PULSE_RADIUS = 28;
const PULSE_DURATION_MS = 1400;

interface TargetOverlayProps {
  size: Size;
  /** Where the video frame lies in the canvas. */
  frame: Rectangle;
  tap?: Point | null;
  polygons?: Polygons;
  maskColor: string;
}

function TapDot({ center }: { center: Point }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const radius = useDerivedValue(() => DOT_RADIUS + progress.get() * (PULSE_RADIUS - DOT_RADIUS));
  const opacity = useDerivedValue(() => 0.7 * (1 - progress.get()));
  return (
    <>
      <Circle c={center} r={radius} opacity={opacity} color={colors.white} />
      <Circle c={center} r={DOT_RADIUS + 4} opacity={0.35} color={colors.black} />
      <Circle c={center} r={DOT_RADIUS + 2.5} color={colors.white} />
      <Circle c={center} r={DOT_RADIUS - 1} color={colors.accent} />
    </>
  );
}

/** Draws the mask and the tap's dot over a video frame. */
export function TargetOverlay({ size, frame, tap, polygons, maskColor }: TargetOverlayProps) {
  return (
    <Canvas style={{ position: 'absolute', pointerEvents: 'none', ...size }}>
      {polygons && <Path path={toSvgPath(polygons, frame)} fillType="evenOdd" color={maskColor} />}
      {tap && (
        <TapDot center={{ x: frame.x + tap.x * frame.width, y: frame.y + tap.y * frame.height }} />
      )}
    </Canvas>
  );
}
