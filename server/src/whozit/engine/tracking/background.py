"""Tells sky, walls and floors from subjects, by how a mask meets the edges of the frame."""

import numpy as np
from numpy.typing import NDArray

EDGE_DEPTH = 0.01
MIN_CORNER_REGION_AREA = 0.1
MIN_GROUND_WIDTH = 0.7
MIN_GROUND_CONTACT = 0.4
# A head rises above shoulders that fill the frame by more than this fraction of their width.
MAX_GROUND_RISE = 0.2


def is_background(pixels: NDArray[np.bool_]) -> bool:
    """`pixels` is a mask of the whole frame."""
    depth = max(round(EDGE_DEPTH * min(pixels.shape)), 1)
    sides = np.stack([pixels[:, :depth].any(axis=1), pixels[:, -depth:].any(axis=1)])
    touched_sides = [side for side in sides if side.any()]
    if not touched_sides:
        return False
    fills_top_corner = any(side[:depth].any() for side in touched_sides)
    if fills_top_corner and pixels.mean() >= MIN_CORNER_REGION_AREA:
        return True
    mask_width = np.count_nonzero(pixels.any(axis=0))
    rise = min(side.argmax() for side in touched_sides) - pixels.any(axis=1).argmax()
    is_level = rise <= MAX_GROUND_RISE * mask_width
    is_wide = mask_width >= MIN_GROUND_WIDTH * pixels.shape[1]
    reaches_bottom = pixels[-depth:].any(axis=0).mean() >= MIN_GROUND_CONTACT
    return bool(is_level and is_wide and (reaches_bottom or len(touched_sides) == 2))
