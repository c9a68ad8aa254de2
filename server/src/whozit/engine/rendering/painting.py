"""Filling polygons with one opaque color."""

from collections.abc import Sequence

import cv2
import numpy as np

from whozit.engine.outline import SUBPIXEL_BITS
from whozit.engine.rendering.palette import YuvColor
from whozit.engine.video.geometry import Size
from whozit.engine.video.picture import Picture, Plane

# Room for the antialiased edge around the polygons' bounding box, in luma samples.
EDGE_MARGIN = 4
OPAQUE = 255


def paint_polygons(picture: Picture, polygons: Sequence[Plane], color: YuvColor) -> None:
    """Fill `polygons`, whose vertices are in pixels from the picture's top-left corner.

    Every sample that the polygons touch is replaced, in the chroma planes too. Antialiasing only
    adds to the outside, so that nothing under the mask shows through its edge.
    """
    if not polygons:
        return
    vertices = np.concatenate(polygons)
    start = ((vertices.min(axis=0) - EDGE_MARGIN) // 2 * 2).clip(0, picture.size).astype(int)
    end = ((vertices.max(axis=0) + EDGE_MARGIN) // 2 * 2 + 2).clip(0, picture.size).astype(int)
    size = Size(*(end - start).tolist())
    if 0 in size:
        return
    local_polygons = [polygon - start for polygon in polygons]
    luma_alpha = _compute_alpha(local_polygons, size)
    # Halving averages 2x2 blocks; the gain makes a block with one opaque sample opaque.
    chroma_coverage = cv2.resize(luma_alpha, (size.width // 2, size.height // 2))
    chroma_alpha = cv2.convertScaleAbs(chroma_coverage, alpha=4)
    regions = picture.get_regions(start[0], start[1], size)
    _blend_color(regions[:1], luma_alpha, color[:1])
    _blend_color(regions[1:], chroma_alpha, color[1:])


def _compute_alpha(polygons: Sequence[Plane], size: Size) -> Plane:
    fixed_point = [
        np.rint((polygon - 0.5) * (1 << SUBPIXEL_BITS)).astype(np.int32) for polygon in polygons
    ]
    alpha = np.zeros(size[::-1], np.uint8)
    cv2.polylines(alpha, fixed_point, True, (OPAQUE,), 2, cv2.LINE_AA, SUBPIXEL_BITS)
    return cv2.fillPoly(alpha, fixed_point, (OPAQUE,), cv2.LINE_8, SUBPIXEL_BITS)


def _blend_color(regions: Sequence[Plane], alpha: Plane, values: YuvColor) -> None:
    is_opaque = alpha == OPAQUE
    edge = np.divmod(np.flatnonzero((alpha > 0) & ~is_opaque), alpha.shape[1])
    weights = alpha[edge] / OPAQUE
    for region, value in zip(regions, values, strict=True):
        region[edge] = np.rint(region[edge] * (1 - weights) + value * weights)
        np.copyto(region, value, where=is_opaque)
