"""A tracker for the generated clips, whose subject is the only red region."""

import cv2
import numpy as np

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.outline import Outline

MARGIN_PIXELS = 3


def find_red_pixels(rgb):
    red, green, blue = cv2.split(rgb)
    return cv2.subtract(red, cv2.max(green, blue)) > 90


class ColorTracker:
    """Refuses a tap that misses the subject, so that a wrong frame or orientation fails a test."""

    def track(self, frames, target_index, target, on_progress):
        width, height = frames.size
        tapped = find_red_pixels(frames.read_rgb(target_index))
        if not tapped[int(target.y * height), int(target.x * width)]:
            raise ProcessingError(FailureCode.NO_TARGET, "the tapped pixel is not red")
        outlines = []
        for index in range(len(frames.timestamps)):
            outlines.append(trace_outline(find_red_pixels(frames.read_rgb(index))))
            on_progress(len(outlines) / len(frames.timestamps))
        return outlines


class FixedTracker:
    """Reads every frame and returns the same rectangle, for footage without a red subject."""

    def track(self, frames, target_index, target, on_progress):
        for index in range(len(frames.timestamps)):
            frames.read_luma(index)
        return [create_box_outline(0.45, 0.45, 0.55, 0.55)] * len(frames.timestamps)


def create_box_outline(left, top, right, bottom):
    return Outline([np.float32([(left, top), (right, top), (right, bottom), (left, bottom)])])


def trace_outline(mask):
    padded = np.pad(mask, MARGIN_PIXELS).astype(np.uint8)
    dilated = cv2.dilate(padded, None, iterations=MARGIN_PIXELS)
    contours, _ = cv2.findContours(dilated, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return Outline(
        [
            np.float32((contour[:, 0] + 0.5 - MARGIN_PIXELS) / mask.shape[::-1])
            for contour in contours
        ]
    )
