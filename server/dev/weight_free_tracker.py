"""A tracker without model weights: GrabCut at the tap, carried along by optical flow.

It keeps the app working when the checkpoint is unavailable. It selects a region of similar color
rather than a whole subject, and drifts on long clips.
"""

from collections.abc import Callable
from itertools import pairwise

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.outline import Outline
from whozit.engine.request import Target
from whozit.engine.tracking.geometry import Box, Size, resize
from whozit.engine.tracking.interfaces import Candidate, Extent, FrameSequence
from whozit.engine.tracking.model.network import Floats
from whozit.engine.tracking.optical_flow import warp_logits
from whozit.engine.tracking.outlining import trace_outline
from whozit.engine.tracking.soft_mask import BACKGROUND_LOGIT, SoftMask

WORKING_SIDE = 320
CERTAIN_RADIUS = 4
PROBABLE_RADIUS = 24
SEARCH_RADIUS = 110
ITERATION_COUNT = 3


class WeightFreeTracker:
    def list_candidates(self, image: NDArray[np.uint8], x: float, y: float) -> list[Candidate]:
        logits = _segment(image, x, y)
        if logits is None:
            return []
        return [Candidate(Extent.WHOLE, _trace(logits, (image.shape[1], image.shape[0])))]

    def track(
        self,
        frames: FrameSequence,
        target_index: int,
        target: Target,
        on_progress: Callable[[float], None],
    ) -> list[Outline]:
        target_logits = _segment(frames.read_rgb(target_index), target.x, target.y)
        if target_logits is None:
            raise ProcessingError(FailureCode.NO_TARGET, "GrabCut found no region at the tap")
        frame_count = len(frames.timestamps)
        outlines = {target_index: _trace(target_logits, frames.size)}
        for indexes in (range(target_index, frame_count), range(target_index, -1, -1)):
            logits = target_logits
            for source_index, index in pairwise(indexes):
                source_luma = _shrink(frames.read_luma(source_index))
                logits = warp_logits(logits, source_luma, _shrink(frames.read_luma(index)))
                outlines[index] = _trace(logits, frames.size)
                on_progress(len(outlines) / frame_count)
        return [outlines[index] for index in range(frame_count)]


def _shrink(image: NDArray[np.uint8]) -> NDArray[np.uint8]:
    return resize(image, (WORKING_SIDE, WORKING_SIDE))


def _trace(logits: Floats, frame_size: Size) -> Outline:
    return trace_outline(SoftMask(Box.cover_frame(frame_size), logits), frame_size)


def _segment(image: NDArray[np.uint8], x: float, y: float) -> Floats | None:
    tap = (round(x * (WORKING_SIDE - 1)), round(y * (WORKING_SIDE - 1)))
    labels = np.full((WORKING_SIDE, WORKING_SIDE), cv2.GC_BGD, np.uint8)
    cv2.circle(labels, tap, SEARCH_RADIUS, (cv2.GC_PR_BGD,), cv2.FILLED)
    cv2.circle(labels, tap, PROBABLE_RADIUS, (cv2.GC_PR_FGD,), cv2.FILLED)
    cv2.circle(labels, tap, CERTAIN_RADIUS, (cv2.GC_FGD,), cv2.FILLED)
    background_model, foreground_model = np.zeros((2, 1, 65))
    cv2.grabCut(
        _shrink(image),
        labels,
        (0, 0, 0, 0),
        background_model,
        foreground_model,
        ITERATION_COUNT,
        cv2.GC_INIT_WITH_MASK,
    )
    is_foreground = np.isin(labels, [cv2.GC_FGD, cv2.GC_PR_FGD])
    _, regions = cv2.connectedComponents(is_foreground.view(np.uint8))
    is_subject = regions == regions[tap[1], tap[0]]
    if is_subject.sum() <= (2 * CERTAIN_RADIUS + 1) ** 2:
        return None
    return np.where(is_subject, -BACKGROUND_LOGIT, BACKGROUND_LOGIT).astype(np.float32)
