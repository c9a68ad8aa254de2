"""Masks for the frames between two keyframes.

Optical flow carries both keyframes' masks to a frame, and their union is painted. Where the two
disagree, flow has missed something, so the model runs on that frame instead.
"""

import math
from collections.abc import Iterator
from dataclasses import replace

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.detection import Detection, Detector
from whozit.engine.tracking.following import Span
from whozit.engine.tracking.geometry import Box, Size, place_window, resize
from whozit.engine.tracking.interfaces import FrameSequence
from whozit.engine.tracking.model.network import Floats
from whozit.engine.tracking.optical_flow import warp_logits
from whozit.engine.tracking.outlining import MARGIN, PAINT_LOGIT
from whozit.engine.tracking.soft_mask import SoftMask

FLOW_PIXEL_COUNT = 224 * 224
MIN_FLOW_SIDE = 48
# Room around the subject, in long sides of the subject.
FLOW_PADDING = 0.2
# The share of the two masks that lies beyond the other's margin.
MAX_DISAGREEMENT = 0.1


class Interpolator:
    """Thread-safe."""

    def __init__(self, detector: Detector, frames: FrameSequence) -> None:
        self._detector = detector
        self._frames = frames

    def iterate_masks(self, span: Span) -> Iterator[tuple[int, SoftMask]]:
        """Yield the index and mask of each frame strictly between the keyframes."""
        first, second = span.start, span.end
        indexes = span.inner_indexes
        if not indexes:
            return
        middle_index = indexes[len(indexes) // 2]
        middle_mask, disagreement = self._warp_both(first, second, middle_index)
        if disagreement > MAX_DISAGREEMENT:
            window = self._detector.fit_window(middle_mask.box or first.box)
            middle = self._detector.detect(middle_index, window, span.bank)
            if middle and middle.mask.measure_overlap(middle_mask) > 0:
                yield middle_index, middle.paint
                yield from self.iterate_masks(replace(span, end=middle))
                yield from self.iterate_masks(replace(span, start=middle))
                return
        yield middle_index, middle_mask
        for index in indexes:
            if index != middle_index:
                yield index, self._warp_both(first, second, index)[0]

    def _warp_both(self, first: Detection, second: Detection, index: int) -> tuple[SoftMask, float]:
        """Return the union of the masks warped to frame `index`, and their disagreement."""
        frame_size = self._frames.size
        extent = np.maximum(first.box.size, second.box.size)
        size = np.maximum(extent + 2 * FLOW_PADDING * extent.max(), MIN_FLOW_SIDE)
        weight = (index - first.index) / (second.index - first.index)
        center = (1 - weight) * first.box.center + weight * second.box.center
        window = place_window(center, size, frame_size)
        scale = min(math.sqrt(FLOW_PIXEL_COUNT / math.prod(window.size)), 2)
        width, height = (max(round(side * scale), MIN_FLOW_SIDE) for side in window.size)
        luma = self._crop_luma(index, window, (width, height))
        forward, backward = (
            self._warp(keyframe, place_window(keyframe.box.center, size, frame_size), luma)
            for keyframe in (first, second)
        )
        tolerance = MARGIN * math.hypot(*frame_size) * scale
        disagreement = _measure_disagreement(forward, backward, tolerance)
        return SoftMask(window, np.maximum(forward, backward)), disagreement

    def _warp(self, keyframe: Detection, window: Box, luma: NDArray[np.uint8]) -> Floats:
        """Move the logits in `window` of the keyframe to where that content is in `luma`."""
        size = (luma.shape[1], luma.shape[0])
        keyframe_luma = self._crop_luma(keyframe.index, window, size)
        return warp_logits(keyframe.paint.resample(window, size), keyframe_luma, luma)

    def _crop_luma(self, index: int, window: Box, size: Size) -> NDArray[np.uint8]:
        return resize(self._frames.read_luma(index)[window.slices], size)


def _measure_disagreement(first: Floats, second: Floats, tolerance: float) -> float:
    masks = [first > PAINT_LOGIT, second > PAINT_LOGIT]
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * round(tolerance) + 1,) * 2)
    missed_counts = [
        np.count_nonzero(mask & (cv2.dilate(other.view(np.uint8), kernel) == 0))
        for mask, other in (masks, masks[::-1])
    ]
    return int(sum(missed_counts)) / max(int((masks[0] | masks[1]).sum()), 1)
