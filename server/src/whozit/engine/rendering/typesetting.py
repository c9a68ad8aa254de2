"""The game's artwork, typeset by Typst from cards.typ."""

import json
import unicodedata
from dataclasses import dataclass
from importlib.resources import files
from typing import cast

import typst

from whozit.engine.rendering.fonts import list_font_families, load_fonts
from whozit.engine.rendering.overlay import Overlay
from whozit.engine.rendering.palette import YuvColor, convert_to_yuv
from whozit.engine.request import GameOptions, Shape
from whozit.engine.video.geometry import Rectangle, Size

# Lengths are in pixels of an output with this short side.
DESIGN_SHORT_SIDE = 1080
MAX_CARD_WIDTH = 940
DIAL_DIAMETER = 270
RING_RADIUS = 108
RING_WIDTH = 20
POINTS_PER_INCH = 72

# Social apps cover the top 14%, the bottom 35% and the outer 6% of a tall video.
SAFE_AREAS = {
    Shape.TALL: Rectangle(0.06, 0.14, 0.88, 0.51),
    Shape.SQUARE: Rectangle(0.06, 0.06, 0.88, 0.88),
    Shape.WIDE: Rectangle(0.06, 0.08, 0.88, 0.84),
}


@dataclass(frozen=True)
class Artwork:
    """`digits` is in countdown order. `scale` converts design lengths to output pixels."""

    question_card: Overlay
    countdown_card: Overlay
    digits: list[Overlay]
    scale: float
    safe_area: Rectangle
    accent_color: YuvColor


def typeset_artwork(game: GameOptions, shape: Shape, size: Size, accent_color: str) -> Artwork:
    options = {
        "question": game.question,
        "is_right_to_left": _is_right_to_left(game.question),
        "font_families": list_font_families(game.question),
        "countdown_seconds": game.countdown_seconds,
        "accent_color": accent_color,
        "max_width": MAX_CARD_WIDTH,
        "dial_diameter": DIAL_DIAMETER,
        "ring_radius": RING_RADIUS,
        "ring_width": RING_WIDTH,
    }
    scale = min(size) / DESIGN_SHORT_SIDE
    compiler = typst.Compiler(
        files(__package__).joinpath("cards.typ").read_bytes(),
        font_paths=load_fonts(),
        ignore_system_fonts=True,
        sys_inputs={"options": json.dumps(options)},
    )
    pages = cast(list[bytes], compiler.compile(format="png", ppi=POINTS_PER_INCH * scale))
    question_card, countdown_card, *digits = map(Overlay.from_png, pages)
    accent = convert_to_yuv(accent_color)
    return Artwork(question_card, countdown_card, digits, scale, SAFE_AREAS[shape], accent)


def _is_right_to_left(text: str) -> bool:
    """The first strong character sets the paragraph's direction (UAX #9, rule P2)."""
    classes = map(unicodedata.bidirectional, text)
    return next((name for name in classes if name in ("L", "R", "AL")), "L") != "L"
