"""Tracks in one direction: follows the subject, and finds it again after it disappears."""

from collections.abc import Callable, Iterator
from itertools import chain, takewhile

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.tracking.cuts import CutFinder
from whozit.engine.tracking.detection import Detection, Detector
from whozit.engine.tracking.following import Follower, Span
from whozit.engine.tracking.memory_bank import MemoryBank
from whozit.engine.tracking.soft_mask import SoftMask

SEARCH_INTERVAL_SECONDS = 0.3
# For this long, the place where the subject disappeared gets a close look of its own.
NEARBY_SEARCH_SECONDS = 1.5
MAX_CANDIDATES_PER_FRAME = 3
MIN_IDENTITY_OVERLAP = 0.3
MIN_COLOR_SIMILARITY = 0.6
# A candidate with a lower object score must also lead the model back to the tapped subject.
CERTAIN_OBJECT_SCORE = 3.0


class Propagation:
    """One pass from the tapped frame to `stop`, the first or the last frame."""

    def __init__(
        self,
        detector: Detector,
        follower: Follower,
        cuts: CutFinder,
        stop: int,
        on_frame: Callable[[int], None],
    ) -> None:
        self._detector = detector
        self._follower = follower
        self._cuts = cuts
        self._stop = stop
        self._direction = 1 if stop > detector.prompted.index else -1
        self._on_frame = on_frame
        self.bank = MemoryBank()
        self._last = self._last_confident = detector.prompted

    def iterate_spans(self) -> Iterator[Span]:
        """Yield every span in which the subject is visible. A later span overrides earlier ones."""
        returns = [Span(self._last, self._last, self.bank)]
        while returns:
            yield from returns[1:]
            found = returns[0]
            for span in chain([found], self._follower.follow(found.end, self._stop, found.bank)):
                self._last, self.bank = span.end, span.bank
                if span.end.is_confident:
                    self._last_confident = span.end
                self._on_frame(span.end.index)
                yield span
            returns = self._search()

    def _search(self) -> list[Span]:
        """Return the frame where the subject is recognized, then the spans back to its return."""
        look_alikes: list[Detection] = []
        step = self._follower.count_frames(SEARCH_INTERVAL_SECONDS) * self._direction
        for index in reversed(range(self._stop, self._last.index, -step)):
            self._on_frame(index)
            excluded: list[SoftMask] = []
            while len(excluded) < MAX_CANDIDATES_PER_FRAME:
                candidate = self._find_candidate(index, excluded)
                if candidate is None:
                    break
                excluded.append(candidate.paint)
                if not self._resembles_subject(candidate):
                    continue
                self._check_same_shot(index)
                if spans := self._trace_back(candidate, look_alikes):
                    return spans
                look_alikes = [candidate, *look_alikes[: 2 * MAX_CANDIDATES_PER_FRAME]]
        return []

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
        return _is_same(
            self._detector.recall(self._detector.memorize(candidate, MemoryBank())), prompted
        )

    def _check_same_shot(self, index: int) -> None:
        """After a cut, nothing tells the subject from a look-alike, so neither is assumed."""
        if self._cuts.clamp_to_shot(self._last.index, index) != index:
            message = f"frame {index}, after a cut, shows the subject or a look-alike"
            raise ProcessingError(FailureCode.LOST_TRACK, message)

    def _find_candidate(self, index: int, excluded: list[SoftMask]) -> Detection | None:
        """Return the most certain of several looks, as each misses returns that another finds."""
        banks = [MemoryBank(), self.bank.keep_best_views()] if self.bank.entries else [self.bank]
        candidates = [self._detector.search(index, bank, excluded) for bank in banks]
        absent_frame_count = abs(index - self._last.index)
        if not excluded and absent_frame_count < self._follower.count_frames(NEARBY_SEARCH_SECONDS):
            min_side = self._last_confident.mask.window.long_side
            window = self._detector.fit_window(self._last.box, min_side)
            candidates.append(self._detector.detect(index, window, self.bank))
        confident = [candidate for candidate in candidates if candidate and candidate.is_confident]
        return max(confident, key=lambda candidate: candidate.object_score, default=None)

    def _trace_back(self, candidate: Detection, look_alikes: list[Detection]) -> list[Span]:
        """Follow `candidate` back in time. Return nothing if that shows it to be someone else.

        It is someone else if it leads to a known look-alike, or if it was already in view,
        elsewhere, when the subject was last seen.
        """
        spans = [
            Span(
                candidate,
                candidate,
                self._detector.memorize(candidate, self.bank.keep_best_views()),
            )
        ]
        for known in [*look_alikes, self._last_confident]:
            spans += self._follower.follow(spans[-1].end, known.index, spans[-1].bank)
            earliest = spans[-1].end
            if earliest.index != known.index:
                break
            if _is_same(earliest, known) != (known is self._last_confident):
                # A doubtful keyframe may have slipped onto an occluder, which proves nothing.
                confident = list(takewhile(lambda span: span.end.is_confident, spans))
                return confident if len(confident) < len(spans) else []
        return spans


def _is_same(detection: Detection | None, known: Detection) -> bool:
    """Compare two detections in one frame."""
    return (
        detection is not None and detection.mask.measure_overlap(known.mask) >= MIN_IDENTITY_OVERLAP
    )
