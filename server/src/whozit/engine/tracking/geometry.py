"""Rectangles in the pixels of an analysis frame, and the windows that the model sees."""

from dataclasses import dataclass
from typing import Self, TypeVar

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

Scalar = TypeVar("Scalar", bound=np.generic)
Size = tuple[int, int]


@dataclass(frozen=True)
class Box:
    left: int
    top: int
    right: int
    bottom: int

    @classmethod
    def cover_frame(cls, frame_size: Size) -> Self:
        return cls(0, 0, *frame_size)

    @property
    def size(self) -> Size:
        return self.right - self.left, self.bottom - self.top

    @property
    def long_side(self) -> int:
        return max(self.size)

    @property
    def center(self) -> NDArray[np.float64]:
        return np.array([(self.left + self.right) / 2, (self.top + self.bottom) / 2])

    @property
    def slices(self) -> tuple[slice, slice]:
        return slice(self.top, self.bottom), slice(self.left, self.right)

    def expand(self, margin: int, frame_size: Size) -> "Box":
        """Add `margin` on every side, without leaving the frame."""
        return Box(
            max(self.left - margin, 0),
            max(self.top - margin, 0),
            min(self.right + margin, frame_size[0]),
            min(self.bottom + margin, frame_size[1]),
        )

    def list_insets(self, outer: "Box") -> list[int]:
        """Return the distances to the left, top, right and bottom edges of `outer`."""
        return [
            self.left - outer.left,
            self.top - outer.top,
            outer.right - self.right,
            outer.bottom - self.bottom,
        ]


def place_window(center: NDArray[np.float64], size: ArrayLike, frame_size: Size) -> Box:
    """Return a box around `center`, moved into the frame and cut to the frame's size.

    `size` is a width and a height, or one number for a square.
    """
    size = np.minimum(np.rint(size).astype(int), frame_size)
    origin = np.clip(np.rint(center - size / 2), 0, frame_size - size).astype(int)
    return Box(*origin.tolist(), *(origin + size).tolist())


def resize(image: NDArray[Scalar], size: Size) -> NDArray[Scalar]:
    return np.asarray(cv2.resize(np.asarray(image), size), image.dtype)


def crop_square(image: NDArray[Scalar], window: Box, side: int) -> NDArray[Scalar]:
    """Stretch `window` of `image` to `side` x `side` pixels."""
    return resize(image[window.slices], (side, side))
