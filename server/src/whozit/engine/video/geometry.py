"""Sizes, rectangles and the orientation of stored frames."""

import struct
from dataclasses import dataclass
from typing import NamedTuple, Self


class Size(NamedTuple):
    width: int
    height: int


class Rectangle(NamedTuple):
    """A region in which 0 and 1 are the edges of the frame."""

    left: float
    top: float
    width: float
    height: float


FULL_FRAME = Rectangle(0, 0, 1, 1)


def round_to_even(value: float) -> int:
    return 2 * round(value / 2)


@dataclass(frozen=True)
class Orientation:
    """The steps from a stored frame to the upright one: transposition first, then the flips."""

    is_transposed: bool = False
    is_flipped_horizontally: bool = False
    is_flipped_vertically: bool = False

    @classmethod
    def from_display_matrix(cls, matrix: bytes) -> Self:
        """Read FFmpeg's 3x3 matrix, which maps stored (p, q) to (ap + cq, bp + dq)."""
        a, b, _, c, d = struct.unpack_from("=5i", matrix)
        if abs(b) > abs(a):
            return cls(True, c < 0, b < 0)
        return cls(False, a < 0, d < 0)

    def transpose_size(self, size: Size) -> Size:
        """Convert a stored size to the upright size, or the reverse."""
        return Size(size.height, size.width) if self.is_transposed else size

    def map_to_stored(self, upright: Rectangle) -> Rectangle:
        left, top, width, height = upright
        if self.is_flipped_horizontally:
            left = 1 - left - width
        if self.is_flipped_vertically:
            top = 1 - top - height
        if self.is_transposed:
            return Rectangle(top, left, height, width)
        return Rectangle(left, top, width, height)
