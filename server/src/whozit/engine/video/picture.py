"""The engine's one image format: 8-bit YUV 4:2:0, BT.709, limited range."""

from typing import Any, Self, cast

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.video.geometry import Size

# A two-dimensional array of samples. OpenCV's stubs do not preserve the element type.
Plane = NDArray[Any]
Matrix = NDArray[np.floating[Any]]

BT709_LUMA_WEIGHTS = (0.2126, 0.0722)
BLACK = (16, 128, 128)


def build_rgb_to_yuv_matrix(
    luma_weights: tuple[float, float], bit_depth: int = 8, is_full_range: bool = False
) -> Matrix:
    """Return the 4x4 affine map from R'G'B' in 0-1 to sample values.

    `luma_weights` holds the weights of red and blue.
    """
    red, blue = luma_weights
    luma = np.array([red, 1 - red - blue, blue])
    step = 1 << (bit_depth - 8)
    maximum = (1 << bit_depth) - 1
    luma_range, chroma_range = (maximum, maximum) if is_full_range else (219 * step, 224 * step)
    matrix = np.eye(4)
    matrix[0] = *(luma * luma_range), 0 if is_full_range else 16 * step
    matrix[1] = *(((0, 0, 1) - luma) / (2 - 2 * blue) * chroma_range), 128 * step
    matrix[2] = *(((1, 0, 0) - luma) / (2 - 2 * red) * chroma_range), 128 * step
    return matrix


RGB_TO_YUV = build_rgb_to_yuv_matrix(BT709_LUMA_WEIGHTS)
RGB8_TO_YUV = (RGB_TO_YUV @ np.diag([1 / 255, 1 / 255, 1 / 255, 1]))[:3]
YUV_TO_RGB8 = 255 * np.linalg.inv(RGB_TO_YUV)[:3]


class Picture:
    """Three planes that are views of one contiguous I420 buffer. Both dimensions are even."""

    def __init__(self, buffer: NDArray[np.uint8]) -> None:
        """`buffer` has shape [height * 3 / 2, width]."""
        height, width = buffer.shape[0] * 2 // 3, buffer.shape[1]
        chroma = buffer[height:].reshape(2, height // 2, width // 2)
        self.buffer = buffer
        self.size = Size(width, height)
        self.planes: tuple[Plane, Plane, Plane] = (buffer[:height], chroma[0], chroma[1])

    @classmethod
    def allocate(cls, size: Size) -> Self:
        return cls(np.empty((size.height * 3 // 2, size.width), np.uint8))

    def copy(self) -> "Picture":
        return Picture(self.buffer.copy())

    def dim(self, brightness: float) -> "Picture":
        """Return a copy blended with black; `brightness` is 0-1."""
        dimmed = Picture.allocate(self.size)
        for plane, destination, black in zip(self.planes, dimmed.planes, BLACK, strict=True):
            cv2.convertScaleAbs(plane, destination, brightness, black * (1 - brightness))
        return dimmed

    def get_regions(self, left: int, top: int, size: Size) -> list[Plane]:
        """Return a writable view of each plane. All arguments are even luma coordinates."""
        right, bottom = left + size.width, top + size.height
        return [
            plane[top // step : bottom // step, left // step : right // step]
            for plane, step in zip(self.planes, (1, 2, 2), strict=True)
        ]

    def convert_to_rgb(self) -> NDArray[np.uint8]:
        """Return shape [height, width, 3]. OpenCV's own I420 conversion assumes BT.601."""
        luma, *chroma = self.planes
        yuv = cv2.merge([luma, *(cv2.resize(plane, self.size) for plane in chroma)])
        return cast(NDArray[np.uint8], cv2.transform(yuv, YUV_TO_RGB8))
