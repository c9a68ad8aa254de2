"""Follows a visible subject from keyframe to keyframe, at a spacing that adapts to its motion."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.cuts import CutFinder
from whozit.engine.tracking.detection import Detection, Detector
from whozit.engine.tracking.geometry import Box, place_window
from whozit.engine.tracking.interfaces import FrameSequence
from whozit.engine.tracking.memory_bank import MemoryBank

MIN_INTERVAL_SECONDS = 0.08
MAX_INTERVAL_SECONDS = 0.3
INTERVAL_FACTOR = 1.5
# Overlap of consecutive masks, after allowing for the subject's velocity: the interval grows above
# the first value and shrinks below the second. Below the third, the subject is not the same.
STEADY_OVERLAP = 0.8
UNSTEADY_OVERLAP = 0.6
MIN_CONTINUITY = 0.2
# A window shrinks at most to this fraction per keyframe, so that scale changes gradually.
MIN_WINDOW_SHRINKAGE = 0.85


@dataclass(frozen=True)
class Span:
    """Two keyframes between which the subject stays visible, and the memories up to `end`."""

    start: Detection
    end: Detection
    bank: MemoryBank

    @property
    def inner_indexes(self) -> range:
        first, last = sorted([self.start.index, self.end.index])
        return range(first + 1, last)


class Follower:
    def __init__(self, detector: Detector, frames: FrameSequence, cuts: CutFinder) -> None:
        self._detector = detector
        self._frames = frames
        self.cuts = cuts
        timestamps = frames.timestamps
        self._frame_seconds = (timestamps[-1] - timestamps[0]) / max(len(timestamps) - 1, 1) or 1

    def count_frames(self, seconds: float) -> int:
        return max(round(seconds / self._frame_seconds), 1)

    def follow(self, start: Detection, stop: int, bank: MemoryBank) -> Iterator[Span]:
        """Yield the spans from `start`, up to `stop`, a cut, or the last visible frame."""
        current = start
        velocity = np.zeros(2)
        interval = MIN_INTERVAL_SECONDS
        while True:
            frame_count = self.count_frames(interval)
            offset = min(max(stop - current.index, -frame_count), frame_count)
            index = self.cuts.clamp_to_shot(current.index, current.index + offset)
            step = abs(index - current.index)
            if step == 0:
                return
            shift = velocity * step
            window = self._predict_window(current, shift)
            detection = self._detector.detect(index, window, bank)
            if detection is None or not _is_continuation(current, detection, shift, step):
                if step == 1:
                    return
                interval = step // 2 * self._frame_seconds
                continue
            interval = _adapt_interval(interval, current, detection)
            velocity = (detection.box.center - current.box.center) / step
            bank = self._detector.memorize(detection, bank)
            yield Span(current, detection, bank)
            current = detection

    def _predict_window(self, current: Detection, shift: NDArray[np.float64]) -> Box:
        min_side = current.mask.window.long_side * MIN_WINDOW_SHRINKAGE
        side = self._detector.fit_window(current.box, min_side).long_side
        return place_window(current.box.center + shift, side, self._frames.size)


def _is_continuation(
    current: Detection, detection: Detection, shift: NDArray[np.float64], step: int
) -> bool:
    if current.is_confident and not detection.is_confident and step > 2:
        return False
    predicted = current.mask.translate(shift)
    overlap = max(detection.mask.measure_overlap(mask) for mask in (current.mask, predicted))
    return overlap >= MIN_CONTINUITY


def _adapt_interval(interval: float, current: Detection, detection: Detection) -> float:
    aligned = current.mask.translate(detection.box.center - current.box.center)
    areas = sorted([current.mask.area, detection.mask.area])
    overlap = detection.mask.measure_overlap(aligned) * areas[0] / areas[1]
    if overlap >= STEADY_OVERLAP and detection.is_confident:
        interval *= INTERVAL_FACTOR
    elif overlap < UNSTEADY_OVERLAP:
        interval /= INTERVAL_FACTOR
    return min(max(interval, MIN_INTERVAL_SECONDS), MAX_INTERVAL_SECONDS)
