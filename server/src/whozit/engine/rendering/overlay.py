"""Images with transparency, drawn over pictures."""

from dataclasses import dataclass

import cv2
import numpy as np

from whozit.engine.video.geometry import Size, round_to_even
from whozit.engine.video.picture import RGB8_TO_YUV, Picture, Plane


@dataclass(frozen=True)
class Overlay:
    """`samples` has shape [height, width, 4]: Y, U and V premultiplied by alpha, and alpha in 0-1.

    Both dimensions are even.
    """

    samples: Plane

    @classmethod
    def from_png(cls, png: bytes) -> "Overlay":
        bgra = np.asarray(cv2.imdecode(np.frombuffer(png, np.uint8), cv2.IMREAD_UNCHANGED))
        bgra = np.pad(bgra, [(0, bgra.shape[0] % 2), (0, bgra.shape[1] % 2), (0, 0)])
        yuv = cv2.transform(cv2.cvtColor(bgra, cv2.COLOR_BGRA2RGB), RGB8_TO_YUV)
        alpha = bgra[..., 3:] / np.float32(255)
        return cls(np.concatenate([yuv * alpha, alpha], axis=2))

    @property
    def size(self) -> Size:
        return Size(self.samples.shape[1], self.samples.shape[0])

    def scale_by(self, factor: float) -> "Overlay":
        size = [round_to_even(side * factor) for side in self.size]
        return Overlay(cv2.resize(self.samples, size))

    def draw_onto(self, picture: Picture, center_x: float, center_y: float) -> None:
        """The overlay must lie within `picture`."""
        width, height = self.size
        left, top = round_to_even(center_x - width / 2), round_to_even(center_y - height / 2)
        halved = cv2.resize(self.samples, (width // 2, height // 2))
        for channel, region in enumerate(picture.get_regions(left, top, self.size)):
            samples = halved if channel else self.samples
            region[:] = np.rint(region * (1 - samples[..., 3]) + samples[..., channel])
