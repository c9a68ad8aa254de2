"""Turns logits into the outline that is painted: cleaned, enlarged by a margin and smoothed."""

import math

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.outline import Outline
from whozit.engine.tracking.geometry import Box, Size
from whozit.engine.tracking.soft_mask import BACKGROUND_LOGIT, SoftMask

# Below 0, so that doubtful pixels (hair, blurred limbs) are hidden too.
PAINT_LOGIT = -1.0
# Lengths are fractions of the frame's diagonal.
MARGIN = 0.007
CLOSING_RADIUS = 0.004
SMOOTHING_RADIUS = 0.003
# Areas are fractions of the largest part.
MAX_SPECK_AREA = 0.004
MAX_PINHOLE_AREA = 0.02


def trace_outline(mask: SoftMask, frame_size: Size) -> Outline:
    box = mask.find_box(PAINT_LOGIT)
    if box is None:
        return Outline()
    diagonal = math.hypot(*frame_size)
    region = box.expand(2, frame_size)
    # The padding lets the margin extend past the frame, so smoothing opens no gap at its edge.
    padding = math.ceil((MARGIN + CLOSING_RADIUS) * diagonal) + 2
    pixels = _drop_specks(mask.resample(region, region.size) > PAINT_LOGIT)
    pixels = _dilate(np.pad(pixels, padding), (MARGIN + CLOSING_RADIUS) * diagonal)
    pixels = ~_dilate(~pixels, CLOSING_RADIUS * diagonal)

    contours, hierarchy = cv2.findContours(
        pixels.view(np.uint8), cv2.RETR_CCOMP, cv2.CHAIN_APPROX_NONE
    )
    areas = [cv2.contourArea(contour) for contour in contours]
    origin = np.array([region.left, region.top]) - padding + 0.5
    polygons = []
    for index, contour in enumerate(contours):
        is_hole = hierarchy[0, index, 3] >= 0
        if is_hole and areas[index] <= MAX_PINHOLE_AREA * max(areas):
            continue
        vertices = _smooth_polygon(contour[:, 0] + origin, SMOOTHING_RADIUS * diagonal)
        polygons.append((vertices / frame_size).astype(np.float32))
    return Outline(polygons)


def remove_margin(outline: Outline, frame_size: Size) -> SoftMask:
    """Return approximately the mask from which `trace_outline` made `outline`."""
    is_outside = _dilate(~outline.rasterize(*frame_size), MARGIN * math.hypot(*frame_size))
    logits = np.where(is_outside, BACKGROUND_LOGIT, -BACKGROUND_LOGIT).astype(np.float32)
    return SoftMask(Box.cover_frame(frame_size), logits)


def _drop_specks(pixels: NDArray[np.bool_]) -> NDArray[np.bool_]:
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(pixels.view(np.uint8))
    areas = statistics[:, cv2.CC_STAT_AREA]
    areas[0] = 0
    is_kept = areas > MAX_SPECK_AREA * areas.max()
    return np.take(is_kept, labels.astype(np.intp))


def _dilate(pixels: NDArray[np.bool_], radius: float) -> NDArray[np.bool_]:
    distances = cv2.distanceTransform((~pixels).view(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5)
    return distances <= radius


def _smooth_polygon(vertices: NDArray[np.float64], radius: float) -> NDArray[np.float64]:
    """Blur a closed pixel contour along its length, and keep every second vertex."""
    reach = math.ceil(3 * radius)
    wrapped = np.pad(vertices, ((reach, reach), (0, 0)), mode="wrap")
    smoothed = cv2.GaussianBlur(wrapped, (1, 2 * reach + 1), radius)
    return np.asarray(smoothed[reach:-reach:2], np.float64)
