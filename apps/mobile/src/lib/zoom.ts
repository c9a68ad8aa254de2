import { clamp } from 'react-native-reanimated';

import type { Point, Size } from './frame-geometry';

const MAX_SCALE = 4;

/** Content is drawn `scale` times as large, with its top left corner at `x`, `y` of the view. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

export function toContentPoint(zoom: Zoom, viewPoint: Point): Point {
  'worklet';
  return { x: (viewPoint.x - zoom.x) / zoom.scale, y: (viewPoint.y - zoom.y) / zoom.scale };
}

/** Moves the content as far as it still covers the view. */
export function panZoom(zoom: Zoom, offset: Point, view: Size): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + offset.x, view.width * (1 - zoom.scale), 0),
    y: clamp(zoom.y + offset.y, view.height * (1 - zoom.scale), 0),
  };
}

/** Scales the content about the pinch's focal point. */
export function scaleZoom(zoom: Zoom, pinch: Point & { factor: number }, view: Size): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * pinch.factor, 1, MAX_SCALE);
  const focus = toContentPoint(zoom, pinch);
  return panZoom({ scale, x: -focus.x * scale, y: -focus.y * scale }, pinch, view);
}
