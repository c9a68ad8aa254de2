"""Tracks in one direction: follows the subject, and recovers it whenever it disappears."""

from collections.abc import Callable, Iterator
from itertools import chain

from whozit.engine.tracking.detection import Detector
from whozit.engine.tracking.following import Follower, Span
from whozit.engine.tracking.memory_bank import MemoryBank
from whozit.engine.tracking.recovery import Recovery

MIN_REVISITED_SECONDS = 0.3


class Propagation:
    """One pass from the tapped frame. `last` is the farthest span so far."""

    def __init__(self, detector: Detector, follower: Follower) -> None:
        self._detector = detector
        self._follower = follower
        self._last_confident = detector.prompted
        self.last = Span(detector.prompted, detector.prompted, MemoryBank())

    def iterate_spans(self, stop: int, on_frame: Callable[[int], None]) -> Iterator[Span]:
        """Yield every span in which the subject is visible. A later span overrides earlier ones."""
        spans = [self.last]
        while spans:
            found, *earlier = spans
            yield from earlier
            for span in chain([found], self._follower.follow(found.end, stop, found.bank)):
                yield span
                if span.end.is_confident:
                    yield from self._revisit_doubt(span)
                    self._last_confident = span.end
                self.last = span
                on_frame(span.end.index)
            recovery = Recovery(self._detector, self._follower, self.last, self._last_confident)
            spans = recovery.find_return(stop, on_frame)

    def _revisit_doubt(self, span: Span) -> Iterator[Span]:
        """After a long doubt, track back over it from the confident end of `span`."""
        doubt_frame_count = abs(span.start.index - self._last_confident.index)
        is_long = doubt_frame_count > self._follower.count_frames(MIN_REVISITED_SECONDS)
        if is_long and not span.start.is_confident:
            yield from self._follower.follow(span.end, self._last_confident.index, span.bank)
