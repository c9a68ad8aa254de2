"""Masks for the frames between two keyframes.

Optical flow carries each keyframe's mask toward the other, frame by frame. In the middle of the
span their union is painted. If the two disagree there, flow has missed something, such as a fast
limb, so the model runs on the middle frame and each half is filled in the same way.
"""

import math
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import islice

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.detection import Detection, Detector
from whozit.engine.tracking.following import Span
from whozit.engine.tracking.geometry import Box, Size, place_window, resize
from whozit.engine.tracking.interfaces import FrameSequence
from whozit.engine.tracking.optical_flow import warp_logits
from whozit.engine.tracking.outlining import MARGIN, PAINT_LOGIT
from whozit.engine.tracking.soft_mask import SoftMask

FLOW_PIXEL_COUNT = 224 * 224
MIN_FLOW_SIDE = 48
MAX_FLOW_ZOOM = 2
# Room around the subject, in long sides of the subject.
FLOW_PADDING = 0.2
# The fraction of the span over which a keyframe's mask is carried.
CARRY_FRACTION = 0.7
# The share of the two masks that may lie beyond the other's margin.
MAX_DISAGREEMENT = 0.04


class Interpolator:
    """Thread-safe."""

    def __init__(self, detector: Detector, frames: FrameSequence) -> None:
        self._detector = detector
        self._frames = frames

    def compute_masks(self, span: Span) -> dict[int, SoftMask]:
        """Return the mask of each frame strictly between the keyframes, by index."""
        indexes = span.inner_indexes
        if not indexes:
            return {}
        first, last = sorted([span.start, span.end], key=lambda keyframe: keyframe.index)
        carry_count = math.ceil(CARRY_FRACTION * len(indexes))
        forward = self._carry_mask(first, last, indexes[:carry_count])
        backward = self._carry_mask(last, first, indexes[::-1][:carry_count])
        middle_index = indexes[len(indexes) // 2]
        masks = dict(islice(forward, middle_index - first.index))
        backward_masks = dict(islice(backward, last.index - middle_index))

        middle = self._detect_if_disputed(
            span, middle_index, masks[middle_index], backward_masks[middle_index]
        )
        if middle:
            return {
                **self.compute_masks(replace(span, end=middle)),
                middle_index: middle.paint,
                **self.compute_masks(replace(span, start=middle)),
            }
        masks.update(forward)
        backward_masks.update(backward)
        for index, mask in backward_masks.items():
            masks[index] = _unite(masks[index], mask) if index in masks else mask
        return masks

    def _detect_if_disputed(
        self, span: Span, index: int, forward: SoftMask, backward: SoftMask
    ) -> Detection | None:
        margin = MARGIN * math.hypot(*self._frames.size)
        if _measure_disagreement(forward, backward, margin) <= MAX_DISAGREEMENT:
            return None
        union = _unite(forward, backward)
        window = self._detector.fit_window(union.box or span.start.box)
        detection = self._detector.detect(index, window, span.bank)
        return detection if detection and detection.mask.measure_overlap(union) > 0 else None

    def _carry_mask(
        self, source: Detection, destination: Detection, indexes: Sequence[int]
    ) -> Iterator[tuple[int, SoftMask]]:
        """Warp the mask of `source` through `indexes`, in a window that moves with the subject."""
        extent = np.maximum(source.box.size, destination.box.size)
        window_size = np.maximum(extent + 2 * FLOW_PADDING * extent.max(), MIN_FLOW_SIDE)
        window = place_window(source.box.center, window_size, self._frames.size)
        zoom = min(math.sqrt(FLOW_PIXEL_COUNT / math.prod(window.size)), MAX_FLOW_ZOOM)
        width, height = (max(round(side * zoom), MIN_FLOW_SIDE) for side in window.size)
        logits = source.paint.resample(window, (width, height))
        luma = self._crop_luma(source.index, window, (width, height))
        for index in indexes:
            # Summed before dividing, so that both directions round to the same window.
            center = (
                abs(destination.index - index) * source.box.center
                + abs(index - source.index) * destination.box.center
            ) / abs(destination.index - source.index)
            window = place_window(center, window_size, self._frames.size)
            previous_luma, luma = luma, self._crop_luma(index, window, (width, height))
            logits = warp_logits(logits, previous_luma, luma)
            yield index, SoftMask(window, logits)

    def _crop_luma(self, index: int, window: Box, size: Size) -> NDArray[np.uint8]:
        return resize(self._frames.read_luma(index)[window.slices], size)


def _unite(first: SoftMask, second: SoftMask) -> SoftMask:
    return SoftMask(first.window, np.maximum(first.logits, second.logits))


def _measure_disagreement(first: SoftMask, second: SoftMask, margin: float) -> float:
    radius = round(margin * first.logits.shape[1] / first.window.size[0])
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * radius + 1,) * 2)
    masks = [first.logits > PAINT_LOGIT, second.logits > PAINT_LOGIT]
    missed_count = sum(
        int((mask & (cv2.dilate(other.view(np.uint8), kernel) == 0)).sum())
        for mask, other in (masks, masks[::-1])
    )
    return missed_count / max(int((masks[0] | masks[1]).sum()), 1)
