"""The app's colors."""

import numpy as np

from whozit.engine.request import MaskColor
from whozit.engine.video.picture import RGB8_TO_YUV

YuvColor = tuple[int, ...]

PAGE_COLOR = "#0b0d12"
MASK_COLORS = {
    MaskColor.SKY: "#38bdf8",
    MaskColor.PINK: "#f472b6",
    MaskColor.YELLOW: "#facc15",
    MaskColor.GREEN: "#4ade80",
    MaskColor.BLACK: PAGE_COLOR,
}


def get_accent_color(mask_color: MaskColor) -> str:
    """Return the color of the game's cards, which matches the mask unless that is black."""
    return MASK_COLORS[MaskColor.SKY if mask_color is MaskColor.BLACK else mask_color]


def convert_to_yuv(hex_color: str) -> YuvColor:
    rgb = np.array([*bytes.fromhex(hex_color.removeprefix("#")), 1])
    return tuple(round(value) for value in RGB8_TO_YUV @ rgb)
