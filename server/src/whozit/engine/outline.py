"""A mask as polygons: independent of resolution, and small enough to keep for every frame."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

SUBPIXEL_BITS = 4


@dataclass(frozen=True, eq=False)
class Outline:
    """Closed polygons, filled by the even-odd rule. No polygon means that the subject is absent.

    Each polygon has shape [vertex_count, 2] and holds x, y in the upright frame, where 0 and 1 are
    the frame's edges. Vertices of a subject that touches an edge can lie slightly beyond it.
    """

    polygons: Sequence[NDArray[np.float32]] = ()

    def get_bounds(self) -> tuple[float, float, float, float] | None:
        """Return left, top, right and bottom, clipped to 0-1, or None for an absent subject."""
        if not self.polygons:
            return None
        vertices = np.concatenate(self.polygons).clip(0, 1)
        left, top = vertices.min(axis=0).tolist()
        right, bottom = vertices.max(axis=0).tolist()
        return left, top, right, bottom

    def rasterize(self, width: int, height: int) -> NDArray[np.bool_]:
        """Return the pixels of a `width` x `height` frame that the outline covers."""
        mask = np.zeros((height, width), np.uint8)
        polygons = [
            np.rint((polygon * (width, height) - 0.5) * (1 << SUBPIXEL_BITS)).astype(np.int32)
            for polygon in self.polygons
        ]
        cv2.fillPoly(mask, polygons, (1,), shift=SUBPIXEL_BITS)
        return mask.view(np.bool_)
