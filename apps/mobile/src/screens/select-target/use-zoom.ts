import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Point, Size } from '@/lib/frame-geometry';
import { NO_ZOOM, panZoom, scaleZoom, toContentPoint } from '@/lib/zoom';

/** Two-finger zoom and pan of content that fills a view of `size`. One finger is left to scroll. */
export function useZoom(size: Size) {
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = Gesture.Pinch()
    .withTestId('target-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), { factor: scaleChange, x: focalX, y: focalY }, size));
    });
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    // A view scales about its center, while `zoom` positions its top left corner.
    const translateX = x + ((scale - 1) * size.width) / 2;
    const translateY = y + ((scale - 1) * size.height) / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  function removeZoom(point: Point): Point {
    'worklet';
    return toContentPoint(zoom.get(), point);
  }

  return { zoomGesture: Gesture.Simultaneous(pinch, pan), zoomStyle, removeZoom };
}
