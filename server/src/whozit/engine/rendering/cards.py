"""The frames of the question card and of the countdown, drawn over a masked still."""

import math
from collections.abc import Iterator

import cv2
import numpy as np

from whozit.engine.rendering.clip import Still
from whozit.engine.rendering.overlay import Overlay
from whozit.engine.rendering.painting import paint_polygons
from whozit.engine.rendering.typesetting import DIAL_DIAMETER, RING_RADIUS, RING_WIDTH, Artwork
from whozit.engine.video.geometry import Rectangle, Size
from whozit.engine.video.picture import Picture, Plane

BACKDROP_BRIGHTNESS = 0.5
FADE_FRAME_COUNT = 6
# Each digit grows from this scale during this fraction of its second.
DIGIT_START_SCALE = 0.6
DIGIT_GROWTH_FRACTION = 0.2
ARC_VERTEX_COUNT = 96
CAP_VERTEX_COUNT = 12
# Card positions as fractions of the free space in the safe area, most preferred first.
CARD_ALIGNMENTS = [(x, y) for x in (0.5, 0.15, 0.85, 0, 1) for y in (0.5, 0, 1)]
# A later alignment must uncover this much more of the subject than the one before it.
ALIGNMENT_PENALTY = 0.015
PLACEMENT_REDUCTION = 8
MAX_ROW_WEIGHT = 30


def generate_question_card(still: Still, artwork: Artwork, frame_count: int) -> Iterator[Picture]:
    """The card is complete from the first frame, which apps use as the cover, and fades out."""
    card, _ = _compose_card(still, artwork.question_card, artwork.safe_area)
    for position in range(frame_count):
        yield _fade_picture(card, still.picture, frame_count - position)


def generate_countdown(still: Still, artwork: Artwork, frame_count: int) -> Iterator[Picture]:
    card, corner = _compose_card(still, artwork.countdown_card, artwork.safe_area)
    center = np.add(corner, artwork.scale * DIAL_DIAMETER / 2)
    for position in range(frame_count):
        second, remainder = divmod(position * len(artwork.digits), frame_count)
        growth = min(1, remainder / frame_count / DIGIT_GROWTH_FRACTION)
        picture = card.copy()
        digit_scale = 1 - (1 - DIGIT_START_SCALE) * (1 - growth) ** 3
        artwork.digits[second].scale_by(digit_scale).draw_onto(picture, *center)
        arc = _build_arc(1 - position / frame_count) * artwork.scale + center
        paint_polygons(picture, [arc], artwork.accent_color)
        yield _fade_picture(picture, still.picture, position + 1)


def _compose_card(
    still: Still, card: Overlay, safe_area: Rectangle
) -> tuple[Picture, tuple[int, int]]:
    """Return the card over the dimmed still, and the card's top-left corner."""
    picture = still.picture.dim(BACKDROP_BRIGHTNESS)
    paint_polygons(picture, still.polygons, still.mask_color)
    left, top = _position_card(still, card.size, safe_area)
    card.draw_onto(picture, left + card.size.width / 2, top + card.size.height / 2)
    return picture, (left, top)


def _position_card(still: Still, card_size: Size, safe_area: Rectangle) -> tuple[int, int]:
    """Return the even left and top at which the card covers the least of the subject."""
    frame_size = np.array(still.picture.size)
    origin = np.ceil(frame_size * safe_area[:2] / 2) * 2
    free_space = frame_size * np.add(safe_area[:2], safe_area[2:]) - origin - card_size
    positions = (origin + free_space * CARD_ALIGNMENTS // 2 * 2).astype(int)

    weights = np.zeros(frame_size[::-1] // PLACEMENT_REDUCTION, np.float32)
    polygons = [(polygon / PLACEMENT_REDUCTION).astype(np.int32) for polygon in still.polygons]
    cv2.fillPoly(weights, polygons, (1,))
    # The top of a silhouette, usually the head, matters most, however narrow it is.
    widths = weights.sum(axis=1)
    rows = np.flatnonzero(widths)
    weights[rows] *= (np.geomspace(MAX_ROW_WEIGHT, 1, len(rows)) / widths[rows])[:, np.newaxis]
    width, height = (side // PLACEMENT_REDUCTION for side in card_size)
    costs = [
        weights[y : y + height, x : x + width].sum() / max(weights.sum(), 1)
        + rank * ALIGNMENT_PENALTY
        for rank, (x, y) in enumerate(positions // PLACEMENT_REDUCTION)
    ]
    left, top = positions[np.argmin(costs)].tolist()
    return left, top


def _fade_picture(card: Picture, plain: Picture, frames_from_clip: int) -> Picture:
    if frames_from_clip >= FADE_FRAME_COUNT:
        return card
    opacity = frames_from_clip / FADE_FRAME_COUNT
    blend = cv2.addWeighted(card.buffer, opacity, plain.buffer, 1 - opacity, 0)
    return Picture(np.asarray(blend, np.uint8))


def _build_arc(fraction: float) -> Plane:
    """Return a round-capped arc around the origin, clockwise from the top, in design lengths."""
    cap_radius = RING_WIDTH / 2
    # The caps must not overlap, since the even-odd rule would leave the overlap unfilled.
    sweep = fraction * (math.tau - 2 * cap_radius / RING_RADIUS)
    directions = -1j * np.exp(1j * np.linspace(0, sweep, ARC_VERTEX_COUNT))
    cap = cap_radius * np.exp(1j * np.linspace(0, math.pi, CAP_VERTEX_COUNT))
    vertices = np.concatenate(
        [
            directions * (RING_RADIUS + cap_radius),
            directions[-1] * (RING_RADIUS + cap),
            directions[::-1] * (RING_RADIUS - cap_radius),
            directions[0] * (RING_RADIUS - cap),
        ]
    )
    return np.column_stack([vertices.real, vertices.imag])
