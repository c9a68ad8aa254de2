import type { Point, Rectangle } from './frame-geometry';

/** Closed polygons of [x, y] vertices, 0-1 in the upright frame, filled by the even-odd rule. */
export type Polygons = number[][][];

export function getVertices(polygons: Polygons): Point[] {
  return polygons.flat().map(([x = 0, y = 0]) => ({ x, y }));
}

export function toSvgPath(polygons: Polygons, frame: Rectangle): string {
  const formatVertex = ({ x, y }: Point) =>
    `${(frame.x + x * frame.width).toFixed(2)} ${(frame.y + y * frame.height).toFixed(2)}`;
  return polygons
    .map((polygon) => `M${getVertices([polygon]).map(formatVertex).join('L')}Z`)
    .join('');
}
