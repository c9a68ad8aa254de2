"""Mask logits together with the window of the frame that they describe."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.geometry import Box, Size, resize
from whozit.engine.tracking.model.network import Floats

BACKGROUND_LOGIT = -10.0


@dataclass(frozen=True, eq=False)
class SoftMask:
    """`logits` is stretched over `window`; everything outside the window is background."""

    window: Box
    logits: Floats

    @cached_property
    def box(self) -> Box | None:
        return self.find_box(0)

    @cached_property
    def area(self) -> float:
        """Frame pixels with a positive logit."""
        return float((self.logits > 0).mean() * np.prod(self.window.size))

    def find_box(self, threshold: float) -> Box | None:
        """Return the frame pixels that bound the logits above `threshold`."""
        x, y, width, height = cv2.boundingRect((self.logits > threshold).view(np.uint8))
        if width == 0:
            return None
        scale = np.divide(self.window.size, self.logits.shape[::-1])
        origin = (self.window.left, self.window.top)
        start = np.floor(scale * (x, y)).astype(int) + origin
        stop = np.minimum(np.ceil(scale * (x + width, y + height)).astype(int), self.window.size)
        return Box(*start.tolist(), *(stop + origin).tolist())

    def resample(self, window: Box, size: Size) -> Floats:
        """Return the logits of another window, on a grid of `size`."""
        cell_size = np.divide(self.window.size, self.logits.shape[::-1])
        scale = np.divide(window.size, size) / cell_size
        shift = (window.left - self.window.left, window.top - self.window.top) / cell_size
        # One replicated cell keeps the values at the window's edge from fading to background.
        padded = np.pad(self.logits, 1, mode="edge")
        matrix = np.column_stack([np.diag(scale), shift + scale / 2 + 0.5])
        flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
        logits = cv2.warpAffine(padded, matrix, size, flags=flags, borderValue=(BACKGROUND_LOGIT,))
        return np.asarray(logits, np.float32)

    def compute_probabilities(self, side: int) -> Floats:
        """Return the sigmoid of the logits, on a `side` x `side` grid over the window."""
        return resize((1 + np.tanh(self.logits / 2)) / 2, (side, side))

    def translate(self, shift: NDArray[np.float64]) -> "SoftMask":
        x, y = np.rint(shift).astype(int).tolist()
        window = self.window
        moved = Box(window.left + x, window.top + y, window.right + x, window.bottom + y)
        return SoftMask(moved, self.logits)

    def measure_overlap(self, other: "SoftMask") -> float:
        """Return the intersection of the masks over the smaller one, 0-1."""
        own = self.logits > 0
        intersection = own & (other.resample(self.window, self.logits.shape[::-1]) > 0)
        intersection_area = intersection.mean() * np.prod(self.window.size)
        return min(float(intersection_area / max(min(self.area, other.area), 1)), 1)
