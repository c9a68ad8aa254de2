import { clamp } from 'react-native-reanimated';

export const MIN_CLIP_SECONDS = 5;
export const MAX_CLIP_SECONDS = 25;
const DEFAULT_CLIP_SECONDS = 10;
const LAST_FRAME_MARGIN_SECONDS = 0.1;

/** The longest span of the filmstrip: one drag then takes a centered clip from 5 to 25 s. */
export const MAX_VIEWPORT_SECONDS = 45;
const VIEWPORT_MARGIN_SECONDS = 1;

/** Seconds in the source. */
export interface TimeRange {
  start: number;
  end: number;
}

export type TrimPart = 'start' | 'end' | 'selection';
export type TrimLimit = 'minimum' | 'maximum';

function roundTo(value: number, stepsPerUnit: number): number {
  'worklet';
  return Math.round(value * stepsPerUnit) / stepsPerUnit;
}

/** Rounds to milliseconds, so that floating-point error never crosses a limit. */
export function getDuration(range: TimeRange): number {
  return roundTo(range.end - range.start, 1000);
}

/** Selects a source that fits as a whole, and the start of a longer one. */
export function createInitialRange(sourceSeconds: number): TimeRange {
  return {
    start: 0,
    end: sourceSeconds <= MAX_CLIP_SECONDS ? sourceSeconds : DEFAULT_CLIP_SECONDS,
  };
}

/** Moves one handle or the whole selection, in tenths of a second, as far as the limits allow. */
export function adjustRange(
  range: TimeRange,
  change: { part: TrimPart; deltaSeconds: number },
  sourceSeconds: number,
): TimeRange {
  'worklet';
  const { start, end } = range;
  if (change.part === 'end') {
    const requestedEnd = roundTo(end + change.deltaSeconds, 10);
    const latestEnd = Math.min(start + MAX_CLIP_SECONDS, sourceSeconds);
    return { start, end: clamp(requestedEnd, start + MIN_CLIP_SECONDS, latestEnd) };
  }
  const requestedStart = roundTo(start + change.deltaSeconds, 10);
  if (change.part === 'start') {
    const earliestStart = Math.max(end - MAX_CLIP_SECONDS, 0);
    return { start: clamp(requestedStart, earliestStart, end - MIN_CLIP_SECONDS), end };
  }
  const duration = end - start;
  const movedStart = clamp(requestedStart, 0, sourceSeconds - duration);
  return { start: movedStart, end: movedStart + duration };
}

/** Returns the times at which a subject can be tapped. The clip has no frame at its very end. */
export function getTargetRange(range: TimeRange): TimeRange {
  return { start: range.start, end: range.end - LAST_FRAME_MARGIN_SECONDS };
}

export function getReachedLimit(range: TimeRange): TrimLimit | null {
  const duration = getDuration(range);
  if (duration <= MIN_CLIP_SECONDS) return 'minimum';
  return duration >= MAX_CLIP_SECONDS ? 'maximum' : null;
}

/** Returns the span of the source that the filmstrip shows when it is centered on `range`. */
export function centerViewport(range: TimeRange, sourceSeconds: number): TimeRange {
  'worklet';
  const span = Math.min(sourceSeconds, MAX_VIEWPORT_SECONDS);
  const start = clamp((range.start + range.end - span) / 2, 0, sourceSeconds - span);
  return { start, end: start + span };
}

/** Keeps `viewport` until a handle comes close to one of its edges. */
export function followRange(
  viewport: TimeRange,
  range: TimeRange,
  sourceSeconds: number,
): TimeRange {
  const isNearStart = viewport.start > 0 && range.start < viewport.start + VIEWPORT_MARGIN_SECONDS;
  const isNearEnd =
    viewport.end < sourceSeconds && range.end > viewport.end - VIEWPORT_MARGIN_SECONDS;
  return isNearStart || isNearEnd ? centerViewport(range, sourceSeconds) : viewport;
}
