"""Carries a mask from one picture to another."""

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.model.network import Floats


def warp_logits(logits: Floats, source_luma: NDArray[np.uint8], luma: NDArray[np.uint8]) -> Floats:
    """Move `logits` from their content in `source_luma` to that in `luma`. All have one shape."""
    estimator = cv2.DISOpticalFlow.create(cv2.DISOpticalFlow_PRESET_FAST)
    estimator.setFinestScale(1)
    estimator.setVariationalRefinementIterations(2)
    flow = estimator.calc(luma, source_luma, np.empty(0, np.float32))
    # Absolute coordinates: with WARP_RELATIVE_MAP, OpenCV 5.1 returns wrong values and NaN.
    rows, columns = np.indices(luma.shape, np.float32)
    x, y = flow[..., 0] + columns, flow[..., 1] + rows
    warped = cv2.remap(logits, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    return np.asarray(warped, np.float32)
