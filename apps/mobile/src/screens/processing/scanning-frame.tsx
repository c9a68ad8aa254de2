import type { Project } from '@whozit/api-client';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { Silhouette } from '@/components/ui/silhouette';
import { FrameImage } from '@/components/video/frame-image';
import { TargetOverlay } from '@/components/video/target-overlay';
import { useLayoutSize } from '@/components/video/use-layout-size';
import { coverRectangle, type Size } from '@/lib/frame-geometry';
import { getVertices } from '@/lib/outline';
import { getUploadPaths } from '@/services/media/private-files';
import { useServices, useStores } from '@/stores/context';
import { getChosenOutline } from '@/stores/draft-store';
import { colors, maskColors } from '@/theme/tokens';

const BAND_WIDTH = 90;
const SWEEP_DURATION_MS = 2400;

function ScanBand({ width, height }: Size) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.quad) };
    progress.set(withRepeat(withTiming(1, timing), -1));
  }, [progress]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * (width + BAND_WIDTH) - BAND_WIDTH }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
      <Svg width={BAND_WIDTH} height={height}>
        <Defs>
          <LinearGradient id="scanBand">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.45} />
          </LinearGradient>
        </Defs>
        <Rect width={BAND_WIDTH} height={height} fill="url(#scanBand)" />
        <Rect x={BAND_WIDTH - 2} width={2} height={height} fill={colors.accent} />
      </Svg>
    </Animated.View>
  );
}

/** The tapped frame under a moving band, or the silhouette when another phone has that frame. */
export function ScanningFrame({ project, isPaused }: { project: Project; isPaused: boolean }) {
  const { files } = useServices().media;
  const { session, draft } = useStores();
  const userId = useStore(session, (state) => state.userId);
  const polygons = useStore(draft, (state) =>
    state.projectId === project.id ? getChosenOutline(state) : undefined,
  );
  const isMotionReduced = useReducedMotion();
  const [frameUri, setFrameUri] = useState<string | null>(null);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [size, handleLayout] = useLayoutSize();
  const tap = { x: project.targetX, y: project.targetY };
  const frame = coverRectangle(size, aspectRatio ?? 1, polygons ? getVertices(polygons) : [tap]);

  useEffect(() => {
    if (userId) void files.getUri(getUploadPaths(userId, project.id).frame).then(setFrameUri);
  }, [files, userId, project.id]);

  return (
    <View
      aria-hidden
      className="min-h-28 flex-1 overflow-hidden rounded-lg bg-card"
      onLayout={handleLayout}
    >
      {frameUri && (
        <FrameImage
          uri={frameUri}
          rectangle={frame}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      )}
      {aspectRatio === null ? (
        <View className="absolute inset-0 items-center justify-center bg-card">
          <Silhouette size={size.height / 2} />
        </View>
      ) : (
        <TargetOverlay
          size={size}
          frame={frame}
          tap={polygons ? null : tap}
          polygons={polygons}
          maskColor={maskColors[project.maskColor]}
        />
      )}
      {!isPaused && !isMotionReduced && <ScanBand {...size} />}
    </View>
  );
}
