"""Framing: the output's size, and the window of the source that each output frame shows."""

from collections.abc import Sequence

import numpy as np

from whozit.engine.outline import Outline
from whozit.engine.rendering.panning import plan_positions
from whozit.engine.request import Shape
from whozit.engine.video.geometry import Rectangle, Size

ASPECT_RATIOS = {Shape.TALL: (9, 16), Shape.SQUARE: (1, 1), Shape.WIDE: (16, 9)}
MIN_SHORT_SIDE = 720
MAX_SHORT_SIDE = 1080
# A faster pan, in window lengths per second, is a jump; the window is widened instead.
MAX_PAN_SPEED = 3.0
ZOOM_STEP = 1.1


def compute_output_size(display_size: Size, shape: Shape) -> Size:
    """Return the largest even size with the exact aspect ratio, within the limits."""
    width_units, height_units = ASPECT_RATIOS[shape]
    short_units = min(width_units, height_units)
    crop_unit = min(display_size.width // width_units, display_size.height // height_units)
    unit = max(MIN_SHORT_SIDE // short_units, min(crop_unit, MAX_SHORT_SIDE // short_units))
    unit -= unit % 2
    return Size(unit * width_units, unit * height_units)


def plan_windows(
    outlines: Sequence[Outline], display_size: Size, output_size: Size, frame_rate: float
) -> list[Rectangle]:
    """Return for each frame a window with the output's aspect ratio that contains the mask.

    In order of preference: the center crop, a constant shift, a pan, and a zoomed-out window that
    extends beyond the frame.
    """
    frame = np.array(display_size, np.float64)
    bounds = np.array([outline.get_bounds() or [np.nan] * 4 for outline in outlines])
    starts, ends = bounds[:, :2] * frame, bounds[:, 2:] * frame
    mask_size = np.nan_to_num(ends - starts).max(axis=0)

    # Scales are in source pixels per output pixel.
    crop_scale, whole_frame_scale = sorted(frame / output_size)
    mask_scale = (mask_size / output_size).max()
    # Rounding the output size down must not cause resampling, so crop the remainder instead.
    is_native_scale = MIN_SHORT_SIDE <= crop_scale * min(output_size) <= MAX_SHORT_SIDE
    scale = 1.0 if is_native_scale and mask_scale <= 1 else crop_scale
    if mask_scale > scale + 1e-9:
        scale = min(mask_scale * ZOOM_STEP, whole_frame_scale)
    while True:
        window = np.multiply(output_size, scale)
        positions = np.column_stack(
            [
                plan_positions(
                    starts[:, axis], ends[:, axis], window[axis], frame[axis], frame_rate
                )
                for axis in range(2)
            ]
        )
        speeds = np.abs(np.diff(positions, axis=0)) / window * frame_rate
        if speeds.max(initial=0) <= MAX_PAN_SPEED:
            return [Rectangle(*(position / frame), *(window / frame)) for position in positions]
        scale = min(scale * ZOOM_STEP, whole_frame_scale)
