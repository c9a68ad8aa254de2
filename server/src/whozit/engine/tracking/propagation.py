"""Tracks in one direction: follows the subject, and finds it again after it disappears."""

from collections.abc import Callable, Iterator
from copy import copy
from itertools import pairwise

from whozit.engine.tracking.detection import Detection, Detector
from whozit.engine.tracking.following import Follower, MemoryBank
from whozit.engine.tracking.soft_mask import SoftMask

Span = tuple[Detection, Detection]

SEARCH_INTERVAL_SECONDS = 0.2
MAX_LOOK_ALIKES_PER_FRAME = 2
MIN_IDENTITY_OVERLAP = 0.3


class Propagation:
    """One pass from the tapped frame to `stop`, the first or the last frame."""

    def __init__(
        self, detector: Detector, follower: Follower, stop: int, on_frame: Callable[[int], None]
    ) -> None:
        self._detector = detector
        self._follower = follower
        self._stop = stop
        self._direction = 1 if stop > detector.prompted.index else -1
        self._on_frame = on_frame
        self._bank = MemoryBank()
        self._last = self._last_confident = detector.prompted
        self._look_alikes: list[Detection] = []

    def iterate_spans(self) -> Iterator[Span]:
        """Yield pairs of keyframes between which the subject stays visible."""
        while True:
            for detection in self._follower.follow(self._last, self._stop, self._bank):
                yield self._last, detection
                self._advance(detection)
            path = self._search()
            if not path:
                return
            yield from pairwise([path[0], *path])
            self._bank.admit(path[-1])
            self._advance(path[-1])

    def _advance(self, detection: Detection) -> None:
        self._last = detection
        if detection.is_confident:
            self._last_confident = detection
        self._on_frame(detection.index)

    def _search(self) -> list[Detection]:
        """Return the keyframes from the subject's return to the frame where it was recognized."""
        self._look_alikes = []
        step = self._follower.count_frames(SEARCH_INTERVAL_SECONDS) * self._direction
        indexes = range(self._stop, self._last.index, -step)[::-1]
        for attempt, index in enumerate(indexes):
            self._on_frame(index)
            excluded: list[SoftMask] = []
            candidate = self._detect_nearby(index) if attempt < 10 else None
            while len(excluded) <= MAX_LOOK_ALIKES_PER_FRAME:
                if candidate is None or not candidate.is_confident:
                    candidate = self._detector.search(index, self._bank.list_memories(), excluded)
                if candidate is None or not candidate.is_confident:
                    break
                if path := self._trace_back(candidate):
                    return path
                self._look_alikes.insert(0, candidate)
                excluded.append(candidate.paint)
                candidate = None
        return []

    def _detect_nearby(self, index: int) -> Detection | None:
        window = self._detector.fit_window(self._last.box, self._last_confident.mask.window.long_side)
        return self._detector.detect(index, window, self._bank.list_memories())

    def _trace_back(self, candidate: Detection) -> list[Detection]:
        """Follow `candidate` back in time. Return nothing if that shows it to be someone else."""
        path = [candidate]
        bank = copy(self._bank)
        for known in [*self._look_alikes, self._last_confident]:
            path += self._follower.follow(path[-1], known.index, bank)
            if path[-1].index != known.index:
                break
            is_same = path[-1].mask.measure_overlap(known.mask) >= MIN_IDENTITY_OVERLAP
            if is_same != (known is self._last_confident):
                return []
        return path[::-1]
