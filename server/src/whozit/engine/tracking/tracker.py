"""The tracker: from a tap to an outline for every frame."""

from collections import deque
from collections.abc import Callable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor

from whozit.engine.outline import Outline
from whozit.engine.request import Target
from whozit.engine.tracking.cuts import CutFinder
from whozit.engine.tracking.detection import Detection, Detector
from whozit.engine.tracking.following import Follower, Span
from whozit.engine.tracking.geometry import Box
from whozit.engine.tracking.interfaces import FrameSequence
from whozit.engine.tracking.interpolation import Interpolator
from whozit.engine.tracking.model.network import VideoSegmenter
from whozit.engine.tracking.outlining import trace_outline
from whozit.engine.tracking.prompting import resolve_target
from whozit.engine.tracking.propagation import Propagation
from whozit.engine.tracking.reliability import Evidence, check_identity, check_reliability
from whozit.engine.tracking.selection import SubjectSelector

MAX_PENDING_SPAN_COUNT = 8
# A subject within this fraction of the frame's long side from an edge can be gone a frame later.
EXIT_DISTANCE = 0.03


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
        subject = resolve_target(self._selector, frames.read_rgb(target_index), target)
        detector = Detector(self._segmenter, frames, target_index, subject)
        interpolator = Interpolator(detector, frames)
        cuts = CutFinder(frames)
        evidence: dict[int, Evidence] = {}
        outlines: dict[int, Outline] = {}
        pending: deque[Future[dict[int, Outline]]] = deque()

        def outline_span(span: Span) -> dict[int, Outline]:
            masks = {**interpolator.compute_masks(span), span.end.index: span.end.paint}
            return {index: trace_outline(mask, frames.size) for index, mask in masks.items()}

        # Other threads fill in each span while this one finds the next keyframes.
        with ThreadPoolExecutor(self._thread_count, "interpolation") as executor:
            for span in _iterate_spans(detector, frames, cuts, target, on_progress):
                indexes = [*span.inner_indexes, span.end.index]
                evidence.update(dict.fromkeys(indexes, _gather_evidence(span.end, frames, cuts)))
                pending.append(executor.submit(outline_span, span))
                if len(pending) > MAX_PENDING_SPAN_COUNT:
                    outlines.update(pending.popleft().result())
            for future in pending:
                outlines.update(future.result())
        check_reliability(evidence, frames.timestamps, target_index)
        return [outlines.get(index, Outline()) for index in range(len(frames.timestamps))]


def _iterate_spans(
    detector: Detector,
    frames: FrameSequence,
    cuts: CutFinder,
    target: Target,
    on_progress: Callable[[float], None],
) -> Iterator[Span]:
    """Track forward from the tapped frame, then backward."""
    frame_count = len(frames.timestamps)
    visited_indexes = range(detector.prompted.index, detector.prompted.index + 1)

    def report_frame(index: int) -> None:
        nonlocal visited_indexes
        visited_indexes = range(
            min(visited_indexes.start, index), max(visited_indexes.stop, index + 1)
        )
        on_progress(len(visited_indexes) / frame_count)

    follower = Follower(detector, frames, cuts)
    for stop in (frame_count - 1, 0):
        propagation = Propagation(detector, follower)
        yield from propagation.iterate_spans(stop, report_frame)
        if propagation.last.bank.list_anchors():
            recalled = detector.recall(propagation.last.bank)
            check_identity(detector.prompted, recalled, target, frames.size)


def _gather_evidence(detection: Detection, frames: FrameSequence, cuts: CutFinder) -> Evidence:
    frame = Box.cover_frame(frames.size)
    is_at_edge = min(detection.box.list_insets(frame)) <= EXIT_DISTANCE * frame.long_side
    can_leave = is_at_edge or cuts.is_beside_cut(detection.index)
    return Evidence(detection.mask.area, not detection.is_confident, can_leave)
