"""Carries a mask from one picture to another."""

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.model.network import Floats


def warp_logits(logits: Floats, source_luma: NDArray[np.uint8], luma: NDArray[np.uint8]) -> Floats:
    """Move `logits` from their content in `source_luma` to that in `luma`. All have one shape."""
    estimator = cv2.DISOpticalFlow.create(cv2.DISOpticalFlow_PRESET_FAST)
    estimator.setFinestScale(1)
    flow = estimator.calc(luma, source_luma, np.empty(0, np.float32))
    flags = cv2.INTER_LINEAR | cv2.WARP_RELATIVE_MAP
    warped = cv2.remap(logits, flow, np.empty(0), flags, borderMode=cv2.BORDER_REPLICATE)
    return np.asarray(warped, np.float32)
