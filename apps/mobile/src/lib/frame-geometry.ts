import { clamp } from 'react-native-reanimated';

const SUBJECT_MARGIN = 0.05;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rectangle = Point & Size;

/** Returns the largest rectangle of `aspectRatio` that fits in `container`, centered. */
export function fitRectangle(container: Size, aspectRatio: number): Rectangle {
  const width = Math.min(container.width, container.height * aspectRatio);
  const height = width / aspectRatio;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

/** Maps a point of the container to 0-1 in `frame`. Returns null for a point on the letterbox. */
export function normalizePoint(point: Point, frame: Rectangle): Point | null {
  const x = (point.x - frame.x) / frame.width;
  const y = (point.y - frame.y) / frame.height;
  return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? { x, y } : null;
}

/** Moves a normalized point without leaving the frame. */
export function movePoint(point: Point, offset: Point): Point {
  return { x: clamp(point.x + offset.x, 0, 1), y: clamp(point.y + offset.y, 0, 1) };
}

/** Returns the smallest shift of a centered crop that holds the subject with a margin, all in 0-1. */
function getCropStart(cropSpan: number, subjectValues: number[]): number {
  const subjectStart = Math.min(...subjectValues) - SUBJECT_MARGIN;
  const subjectEnd = Math.max(...subjectValues) + SUBJECT_MARGIN;
  const start =
    subjectEnd - subjectStart > cropSpan
      ? (subjectStart + subjectEnd - cropSpan) / 2
      : clamp((1 - cropSpan) / 2, subjectEnd - cropSpan, subjectStart);
  return clamp(start, 0, 1 - cropSpan);
}

/**
 * Positions a frame so that it fills `container`, shifted from the center only as far as needed to
 * show `subjectPoints` (0-1 in the frame). This approximates the framing of the finished video.
 */
export function coverRectangle(
  container: Size,
  aspectRatio: number,
  subjectPoints: Point[],
): Rectangle {
  const width = Math.max(container.width, container.height * aspectRatio);
  const height = width / aspectRatio;
  const xValues = subjectPoints.map(({ x }) => x);
  const yValues = subjectPoints.map(({ y }) => y);
  const left = getCropStart(container.width / width, xValues);
  const top = getCropStart(container.height / height, yValues);
  return { x: -left * width, y: -top * height, width, height };
}
