"""Finds a subject again after it has disappeared, and tells it from look-alikes."""

from collections.abc import Callable
from itertools import takewhile

import cv2
import numpy as np

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.tracking.detection import Detection, Detector
from whozit.engine.tracking.following import Follower, Span
from whozit.engine.tracking.memory_bank import MemoryBank
from whozit.engine.tracking.soft_mask import SoftMask

SEARCH_INTERVAL_SECONDS = 0.3
# For this long, the place where the subject disappeared gets a close look of its own.
NEARBY_SEARCH_SECONDS = 1.5
MAX_CANDIDATES_PER_FRAME = 3
MAX_LOOK_ALIKE_COUNT = 6
MIN_IDENTITY_OVERLAP = 0.3
MIN_COLOR_SIMILARITY = 0.6
MIN_RETURN_OBJECT_SCORE = 1.0
# A candidate with a lower object score must also lead the model back to the tapped subject.
CERTAIN_OBJECT_SCORE = 3.0
# A mask in several pieces can be the model wavering between people, so the search waits.
MIN_LARGEST_PIECE = 0.8


class Recovery:
    """One search, for a subject last masked in `last` and last certain in `last_confident`."""

    def __init__(
        self, detector: Detector, follower: Follower, last: Span, last_confident: Detection
    ) -> None:
        self._detector = detector
        self._follower = follower
        self._last = last.end
        self._bank = last.bank
        self._last_confident = last_confident
        self._look_alikes: list[Detection] = []

    def find_return(self, stop: int, on_frame: Callable[[int], None]) -> list[Span]:
        """Return the frame where the subject is recognized, then the spans back to its return."""
        direction = 1 if stop > self._last.index else -1
        step = self._follower.count_frames(SEARCH_INTERVAL_SECONDS) * direction
        for index in reversed(range(stop, self._last.index, -step)):
            on_frame(index)
            if spans := self._recognize(index):
                return spans
        return []

    def _recognize(self, index: int) -> list[Span]:
        excluded: list[SoftMask] = []
        while len(excluded) < MAX_CANDIDATES_PER_FRAME:
            candidate = self._find_candidate(index, excluded)
            if candidate is None:
                break
            excluded.append(candidate.paint)
            if not self._resembles_subject(candidate):
                continue
            if self._follower.cuts.clamp_to_shot(self._last.index, index) != index:
                # After a cut, nothing tells the subject from a look-alike, so neither is assumed.
                message = f"frame {index}, after a cut, shows the subject or a look-alike"
                raise ProcessingError(FailureCode.LOST_TRACK, message)
            if spans := self._trace_back(candidate):
                return spans
            self._look_alikes = [candidate, *self._look_alikes][:MAX_LOOK_ALIKE_COUNT]
        return []

    def _find_candidate(self, index: int, excluded: list[SoftMask]) -> Detection | None:
        """Return the most certain of several looks, as each misses returns that another finds."""
        banks = [MemoryBank(), self._bank.keep_best_views()] if self._bank.entries else [self._bank]
        candidates = [self._detector.search(index, bank, excluded) for bank in banks]
        absent_frame_count = abs(index - self._last.index)
        if not excluded and absent_frame_count < self._follower.count_frames(NEARBY_SEARCH_SECONDS):
            min_side = self._last_confident.mask.window.long_side
            window = self._detector.fit_window(self._last.box, min_side)
            candidates.append(self._detector.detect(index, window, self._bank))
        clear = [candidate for candidate in candidates if candidate and _is_clear(candidate)]
        return max(clear, key=lambda candidate: candidate.object_score, default=None)

    def _resembles_subject(self, candidate: Detection) -> bool:
        prompted = self._detector.prompted
        color_similarity = max(
            self._detector.compare_colors(candidate, reference)
            for reference in (prompted, self._last_confident)
        )
        if color_similarity < MIN_COLOR_SIMILARITY:
            return False
        if candidate.object_score >= CERTAIN_OBJECT_SCORE:
            return True
        recalled = self._detector.recall(self._detector.memorize(candidate, MemoryBank()))
        return recalled is not None and _is_same(recalled, prompted)

    def _trace_back(self, candidate: Detection) -> list[Span]:
        """Follow `candidate` back in time. Return nothing if that shows it to be someone else.

        It is someone else if it leads to a known look-alike, or if it was already in view,
        elsewhere, when the subject was last seen.
        """
        # Memories from before the gap expect the subject elsewhere, and lower every later score.
        spans = [Span(candidate, candidate, self._detector.memorize(candidate, MemoryBank()))]
        for known in [*self._look_alikes, self._last_confident]:
            spans += self._follower.follow(spans[-1].end, known.index, spans[-1].bank)
            earliest = spans[-1].end
            if earliest.index != known.index:
                break
            if _is_same(earliest, known) != (known is self._last_confident):
                # A doubtful keyframe may have slipped onto an occluder, which proves nothing.
                confident = list(takewhile(lambda span: span.end.is_confident, spans))
                return confident if len(confident) < len(spans) else []
        return spans


def _is_clear(candidate: Detection) -> bool:
    _, labels = cv2.connectedComponents((candidate.mask.logits > 0).view(np.uint8))
    piece_areas = np.bincount(labels.ravel().astype(np.intp))[1:]
    return (
        candidate.is_confident
        and candidate.object_score >= MIN_RETURN_OBJECT_SCORE
        and bool(piece_areas.max() >= MIN_LARGEST_PIECE * piece_areas.sum())
    )


def _is_same(first: Detection, second: Detection) -> bool:
    """Compare two detections in one frame."""
    return first.mask.measure_overlap(second.mask) >= MIN_IDENTITY_OVERLAP
