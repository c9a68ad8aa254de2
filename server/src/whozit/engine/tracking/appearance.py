"""Compares the colors of masked regions. It sees no shapes and no faces."""

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.model.network import Floats
from whozit.engine.tracking.soft_mask import SoftMask

LAB_BIN_COUNTS = [6, 12, 12]
LAB_RANGES = [0, 256, 68, 188, 68, 188]


def compute_color_histogram(image: NDArray[np.uint8], mask: SoftMask) -> Floats:
    """Return the smoothed distribution of the colors under `mask`."""
    lab = cv2.cvtColor(image[mask.window.slices], cv2.COLOR_RGB2LAB).clip(
        LAB_RANGES[::2], np.subtract(LAB_RANGES[1::2], 1)
    )
    pixels = mask.resample(mask.window, mask.window.size) > 0
    counts = cv2.calcHist(
        [lab.astype(np.uint8)], [0, 1, 2], pixels.view(np.uint8), LAB_BIN_COUNTS, LAB_RANGES
    )
    histogram = np.asarray(counts, np.float32).reshape(LAB_BIN_COUNTS)
    for axis in range(3):
        histogram = np.apply_along_axis(np.convolve, axis, histogram, [1, 2, 1], "same")
    return histogram / np.float32(max(histogram.sum(), 1))


def measure_color_similarity(first: Floats, second: Floats) -> float:
    """Return the Bhattacharyya coefficient of two histograms, 0-1."""
    return float(np.sqrt(first * second).sum())
