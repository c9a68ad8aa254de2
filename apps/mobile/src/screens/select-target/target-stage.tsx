import type { VideoPlayer } from 'expo-video';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { FrameImage } from '@/components/video/frame-image';
import { TargetOverlay } from '@/components/video/target-overlay';
import { useLayoutSize } from '@/components/video/use-layout-size';
import { VideoSurface } from '@/components/video/video-surface';
import { fitRectangle, movePoint, normalizePoint, type Point } from '@/lib/frame-geometry';
import { useServices, useStores } from '@/stores/context';
import { getChosenOutline } from '@/stores/draft-store';
import { maskColors } from '@/theme/tokens';

import { useZoom } from './use-zoom';

const FRAME_CENTER = { x: 0.5, y: 0.5 };

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Mark the center', offset: null },
  { name: 'moveLeft', label: 'Move the mark left', offset: { x: -0.1, y: 0 } },
  { name: 'moveRight', label: 'Move the mark right', offset: { x: 0.1, y: 0 } },
  { name: 'moveUp', label: 'Move the mark up', offset: { x: 0, y: -0.1 } },
  { name: 'moveDown', label: 'Move the mark down', offset: { x: 0, y: 0.1 } },
];

function describeTap(tap: Point | null): string {
  if (!tap) return 'Nothing marked';
  return `Marked ${Math.round(tap.x * 100)}% from the left, ${Math.round(tap.y * 100)}% from the top`;
}

/** The frame to tap, with the tap's dot and the mask preview. Pinching zooms in. */
export function TargetStage({ aspectRatio, player }: { aspectRatio: number; player: VideoPlayer }) {
  const { media } = useServices();
  const draft = useStore(useStores().draft);
  const { frame, tap } = draft;
  const [size, handleLayout] = useLayoutSize();
  const frameRectangle = fitRectangle(size, aspectRatio);
  const { zoomGesture, zoomStyle, removeZoom } = useZoom(size);

  function markSubject(point: Point | null) {
    if (!frame || !point) return;
    media.playHaptic('selection');
    draft.setTap(point);
  }

  function handleTap(stagePoint: Point) {
    markSubject(normalizePoint(stagePoint, frameRectangle));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const offset = ACCESSIBILITY_ACTIONS.find(
      ({ name }) => name === nativeEvent.actionName,
    )?.offset;
    markSubject(offset ? movePoint(tap ?? FRAME_CENTER, offset) : FRAME_CENTER);
  }

  const tapGesture = Gesture.Tap()
    .withTestId('target-tap')
    .maxDistance(12)
    .onStart(({ x, y }) => scheduleOnRN(handleTap, removeZoom({ x, y })));

  return (
    <GestureDetector gesture={Gesture.Race(zoomGesture, tapGesture)}>
      <View
        accessible
        role="button"
        aria-label="Video frame"
        aria-busy={!frame}
        aria-valuetext={describeTap(tap)}
        accessibilityActions={ACCESSIBILITY_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        className="min-h-40 flex-1 overflow-hidden bg-black"
        onLayout={handleLayout}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <VideoSurface player={player} />
          {frame && <FrameImage uri={frame.uri} rectangle={frameRectangle} />}
          {tap && (
            <TargetOverlay
              size={size}
              frame={frameRectangle}
              tap={tap}
              polygons={getChosenOutline(draft)}
              maskColor={maskColors[draft.options.maskColor]}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
