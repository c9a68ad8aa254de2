import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  adjustRange,
  centerViewport,
  followRange,
  type TimeRange,
  type TrimPart,
} from '@/lib/trim-range';

export interface TrimCallbacks {
  onDragStart: () => void;
  onChange: (range: TimeRange, part: TrimPart) => void;
  onDragEnd: (range: TimeRange) => void;
}

export type TrimControls = ReturnType<typeof useTrimControls>;

/** Holds the selection on the UI thread, and the span of the source that the filmstrip shows. */
export function useTrimControls(
  initialRange: TimeRange,
  sourceSeconds: number,
  { onDragStart, onChange, onDragEnd }: TrimCallbacks,
) {
  const liveRange = useSharedValue(initialRange);
  const dragOrigin = useSharedValue(initialRange);
  const [viewport, setViewport] = useState(() => centerViewport(initialRange, sourceSeconds));
  const liveViewportStart = useSharedValue(viewport.start);

  function finishDrag(range: TimeRange, isOverviewDrag: boolean) {
    const newViewport = isOverviewDrag
      ? centerViewport(range, sourceSeconds)
      : followRange(viewport, range, sourceSeconds);
    liveViewportStart.set(newViewport.start);
    setViewport(newViewport);
    onDragEnd(range);
  }

  function beginDrag() {
    'worklet';
    dragOrigin.set(liveRange.get());
    scheduleOnRN(onDragStart);
  }

  function updateDrag(part: TrimPart, deltaSeconds: number) {
    'worklet';
    const previousRange = liveRange.get();
    const range = adjustRange(dragOrigin.get(), { part, deltaSeconds }, sourceSeconds);
    if (range.start === previousRange.start && range.end === previousRange.end) return;
    liveRange.set(range);
    scheduleOnRN(onChange, range, part);
  }

  function createPartGesture(part: TrimPart, pixelsPerSecond: number) {
    return Gesture.Pan()
      .withTestId(`trim-${part}`)
      .minDistance(0)
      .onBegin(beginDrag)
      .onUpdate(({ translationX }) => updateDrag(part, translationX / pixelsPerSecond))
      .onFinalize(() => scheduleOnRN(finishDrag, liveRange.get(), false));
  }

  /** Centers the selection on the finger, anywhere in the source. */
  function createOverviewGesture(pixelsPerSecond: number) {
    function moveSelection({ x }: { x: number }) {
      'worklet';
      const { start, end } = dragOrigin.get();
      updateDrag('selection', x / pixelsPerSecond - (start + end) / 2);
      liveViewportStart.set(centerViewport(liveRange.get(), sourceSeconds).start);
    }
    return Gesture.Pan()
      .withTestId('trim-overview')
      .minDistance(0)
      .onBegin((event) => {
        beginDrag();
        moveSelection(event);
      })
      .onUpdate(moveSelection)
      .onFinalize(() => scheduleOnRN(finishDrag, liveRange.get(), true));
  }

  /** Applies a screen reader's increment or decrement. */
  function adjustPart(part: TrimPart, deltaSeconds: number) {
    const range = adjustRange(liveRange.get(), { part, deltaSeconds }, sourceSeconds);
    liveRange.set(range);
    onChange(range, part);
    finishDrag(range, false);
  }

  return {
    liveRange,
    viewport,
    liveViewportStart,
    createPartGesture,
    createOverviewGesture,
    adjustPart,
  };
}
