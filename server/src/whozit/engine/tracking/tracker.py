"""The tracker: from a tap to an outline for every frame."""

from collections import deque
from collections.abc import Callable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.outline import Outline
from whozit.engine.request import Target
from whozit.engine.tracking.cuts import CutFinder
from whozit.engine.tracking.detection import Detector
from whozit.engine.tracking.following import Follower, Span
from whozit.engine.tracking.interfaces import FrameSequence
from whozit.engine.tracking.interpolation import Interpolator
from whozit.engine.tracking.model.network import VideoSegmenter
from whozit.engine.tracking.outlining import trace_outline
from whozit.engine.tracking.propagation import Propagation
from whozit.engine.tracking.selection import SubjectSelector

MAX_PENDING_SPAN_COUNT = 16


class ModelTracker:
    def __init__(
        self, selector: SubjectSelector, segmenter: VideoSegmenter, thread_count: int
    ) -> None:
        self._selector = selector
        self._segmenter = segmenter
        self._thread_count = thread_count

    def track(
        self,
        frames: FrameSequence,
        target_index: int,
        target: Target,
        on_progress: Callable[[float], None],
    ) -> list[Outline]:
        selection = self._selector.select(frames.read_rgb(target_index), target.x, target.y)
        if selection is None:
            raise ProcessingError(FailureCode.NO_TARGET, "the tap hit nothing, or only background")
        detector = Detector(self._segmenter, frames, target_index, selection.whole)
        return self._outline_spans(detector, frames, _iterate_spans(detector, frames, on_progress))

    def _outline_spans(
        self, detector: Detector, frames: FrameSequence, spans: Iterator[Span]
    ) -> list[Outline]:
        """Fill each span on other threads while this one finds the next keyframes."""
        interpolator = Interpolator(detector, frames)
        outlines: dict[int, Outline] = {}
        pending: deque[Future[dict[int, Outline]]] = deque()

        def outline_span(span: Span) -> dict[int, Outline]:
            masks = [*interpolator.iterate_masks(span), (span.end.index, span.end.paint)]
            return {index: trace_outline(mask, frames.size) for index, mask in masks}

        with ThreadPoolExecutor(self._thread_count) as executor:
            for span in spans:
                pending.append(executor.submit(outline_span, span))
                if len(pending) > MAX_PENDING_SPAN_COUNT:
                    outlines.update(pending.popleft().result())
            for future in pending:
                outlines.update(future.result())
        return [outlines.get(index, Outline()) for index in range(len(frames.timestamps))]


def _iterate_spans(
    detector: Detector, frames: FrameSequence, on_progress: Callable[[float], None]
) -> Iterator[Span]:
    """Track forward from the tapped frame, then backward."""
    frame_count = len(frames.timestamps)
    target_index = detector.prompted.index

    def report_frame(index: int) -> None:
        visited_count = index - target_index if index > target_index else frame_count - index
        on_progress(visited_count / frame_count)

    follower = Follower(detector, frames, CutFinder(frames))
    for stop in (frame_count - 1, 0):
        yield from Propagation(detector, follower, stop, report_frame).iterate_spans()
