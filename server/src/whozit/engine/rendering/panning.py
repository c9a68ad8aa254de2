"""The position of the crop window along one axis."""

import cv2
import numpy as np
from numpy.typing import NDArray

Positions = NDArray[np.float64]

# A pan keeps up to this fraction of the window between the mask and the window's edge.
PREFERRED_MARGIN = 0.15
# Coarse to fine: wide kernels set the overall motion, narrow ones fit it to the constraints.
SMOOTHING_SECONDS = (1.0, 0.5, 0.25, 0.12, 0.06)
SMOOTHING_ITERATIONS = 20


def plan_positions(
    mask_starts: Positions,
    mask_ends: Positions,
    window_length: float,
    frame_length: float,
    frame_rate: float,
) -> Positions:
    """Return the window's start in each frame, such that it contains the mask. All in pixels.

    `mask_starts` and `mask_ends` are NaN where the subject is absent, and differ by at most
    `window_length`. A window longer than the frame is centered on it.
    """
    slack = frame_length - window_length
    if slack <= 0:
        return np.full(len(mask_starts), slack / 2)
    upper = np.fmin(mask_starts, slack)
    lower = np.fmin(np.fmax(mask_ends - window_length, 0), upper)
    if lower.max() <= upper.min():
        # An even position crops the chroma planes without resampling.
        position = np.clip(slack // 4 * 2, np.ceil(lower.max() / 2) * 2, upper.min() // 2 * 2)
        return np.full(len(lower), np.clip(position, lower.max(), upper.min()))

    free_length = window_length - (mask_ends - mask_starts)
    margin = np.fmin(PREFERRED_MARGIN * window_length, free_length / 2)
    preferred_lower = np.fmax(mask_ends + margin - window_length, 0).clip(0, slack)
    preferred_upper = np.fmin(mask_starts - margin, slack).clip(0, slack)
    positions = (preferred_lower + preferred_upper) / 2
    for sigma_seconds in SMOOTHING_SECONDS:
        for _ in range(SMOOTHING_ITERATIONS):
            constrained = positions.clip(preferred_lower, preferred_upper)
            positions = _smooth_positions(constrained, sigma_seconds * frame_rate)
    return np.asarray(positions.clip(lower, upper), np.float64)


def _smooth_positions(positions: Positions, sigma: float) -> Positions:
    row = positions[np.newaxis]
    smoothed = cv2.GaussianBlur(row, (0, 1), sigma, borderType=cv2.BORDER_REPLICATE)
    return np.asarray(smoothed[0], np.float64)
