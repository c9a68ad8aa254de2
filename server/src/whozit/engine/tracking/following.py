"""Follows a visible subject from keyframe to keyframe, at a spacing that adapts to its motion."""

from collections.abc import Iterator

import numpy as np

from whozit.engine.tracking.cuts import CutFinder
from whozit.engine.tracking.detection import Detection, Detector
from whozit.engine.tracking.geometry import Box, place_window
from whozit.engine.tracking.interfaces import FrameSequence
from whozit.engine.tracking.model.network import Memory

MIN_INTERVAL_SECONDS = 0.08
MAX_INTERVAL_SECONDS = 0.3
INTERVAL_FACTOR = 1.5
# Overlap of consecutive masks, after allowing for the subject's velocity: the interval grows above
# the first value and shrinks below the second. Below the third, the subject is not the same.
STEADY_OVERLAP = 0.8
UNSTEADY_OVERLAP = 0.6
MIN_CONTINUITY = 0.2
CONFIDENT_MEMORY_COUNT = 3
# A window shrinks at most to this fraction per keyframe, so that scale changes gradually.
MIN_WINDOW_SHRINKAGE = 0.85


class MemoryBank:
    """The latest detection, and the confident ones before it."""

    def __init__(self) -> None:
        self._confident: list[Memory] = []

    def admit(self, detection: Detection) -> None:
        if detection.is_confident:
            self._confident = [detection.memory, *self._confident][:CONFIDENT_MEMORY_COUNT]

    def list_memories(self, latest: Detection | None = None) -> list[Memory]:
        if latest is None or latest.object_score < 0:
            return list(self._confident)
        earlier = [memory for memory in self._confident if memory is not latest.memory]
        return [latest.memory, *earlier][:CONFIDENT_MEMORY_COUNT]


class Follower:
    def __init__(self, detector: Detector, frames: FrameSequence, cuts: CutFinder) -> None:
        self._detector = detector
        self._frames = frames
        self._cuts = cuts
        timestamps = frames.timestamps
        self._frame_seconds = (timestamps[-1] - timestamps[0]) / max(len(timestamps) - 1, 1) or 1

    def count_frames(self, seconds: float) -> int:
        return max(round(seconds / self._frame_seconds), 1)

    def follow(self, start: Detection, stop: int, bank: MemoryBank) -> Iterator[Detection]:
        """Yield the keyframes after `start`, up to `stop`, a cut, or the last visible frame."""
        current = start
        velocity = np.zeros(2)
        interval = MIN_INTERVAL_SECONDS
        while True:
            frame_count = self.count_frames(interval)
            offset = min(max(stop - current.index, -frame_count), frame_count)
            index = self._cuts.clamp_to_shot(current.index, current.index + offset)
            step = abs(index - current.index)
            if step == 0:
                return
            shift = velocity * step
            window = self._predict_window(current, shift)
            detection = self._detector.detect(index, window, bank.list_memories(current))
            if not _is_continuation(current, detection, shift, step):
                if step == 1:
                    return
                interval = step // 2 * self._frame_seconds
                continue
            assert detection is not None
            interval = _adapt_interval(interval, current, detection)
            velocity = (detection.box.center - current.box.center) / step
            bank.admit(detection)
            current = detection
            yield detection

    def _predict_window(self, current: Detection, shift: np.typing.NDArray[np.float64]) -> Box:
        min_side = current.mask.window.long_side * MIN_WINDOW_SHRINKAGE
        side = self._detector.fit_window(current.box, min_side).long_side
        return place_window(current.box.center + shift, side, self._frames.size)


def _is_continuation(
    current: Detection, detection: Detection | None, shift: np.typing.NDArray[np.float64], step: int
) -> bool:
    if detection is None:
        return False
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
