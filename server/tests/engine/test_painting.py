import av
import cv2
import numpy as np
import pytest

from tests.engine.color_tracker import create_box_outline
from whozit.engine.outline import Outline
from whozit.engine.rendering.composition import extract_content, project_outline
from whozit.engine.rendering.painting import paint_polygons
from whozit.engine.video.geometry import FULL_FRAME, Orientation, Rectangle, Size
from whozit.engine.video.picture import Picture

SIZE = Size(128, 96)
COLOR = (200, 60, 180)
TRIANGLE = Outline([np.float32([(0.113, 0.21), (0.87, 0.333), (0.41, 0.9)])])
BEYOND_THE_EDGES = create_box_outline(-0.02, 0.5, 1.02, 1.02)
WITH_A_HOLE = Outline(
    [
        *create_box_outline(0.1, 0.1, 0.9, 0.9).polygons,
        *create_box_outline(0.3, 0.3, 0.7, 0.7).polygons,
    ]
)
OUTLINES = [TRIANGLE, BEYOND_THE_EDGES, WITH_A_HOLE]


def create_noise(size=SIZE):
    shape = (size.height * 3 // 2, size.width)
    return Picture(np.random.default_rng(0).integers(16, 235, shape, np.uint8))


def paint_outline(picture, outline):
    paint_polygons(picture, project_outline(outline, FULL_FRAME, SIZE), COLOR)
    return picture


def list_plane_masks(mask):
    """A chroma sample belongs to the mask if any of its four pixels does."""
    chroma_mask = mask.reshape(SIZE.height // 2, 2, SIZE.width // 2, 2).any(axis=(1, 3))
    return [mask, chroma_mask, chroma_mask]


@pytest.mark.parametrize("outline", OUTLINES)
def test_every_covered_sample_is_opaque_in_all_planes(outline):
    picture = paint_outline(create_noise(), outline)

    masks = list_plane_masks(outline.rasterize(*SIZE))
    for plane, mask, value in zip(picture.planes, masks, COLOR, strict=True):
        assert (plane[mask] == value).all()


@pytest.mark.parametrize("outline", [*OUTLINES, Outline(), create_box_outline(2, 2, 3, 3)])
def test_samples_beyond_the_edge_are_unchanged(outline):
    picture = paint_outline(create_noise(), outline)

    with_edge = cv2.dilate(outline.rasterize(*SIZE).astype(np.uint8), None, iterations=3)
    masks = list_plane_masks(with_edge.astype(bool))
    for plane, original, mask in zip(picture.planes, create_noise().planes, masks, strict=True):
        assert (plane[~mask] == original[~mask]).all()


def test_edge_is_antialiased():
    picture = paint_outline(create_noise().dim(0), TRIANGLE)

    assert len(np.unique(picture.planes[0])) > 20


def test_crop_at_the_sources_scale_copies_samples_exactly():
    source = create_noise(Size(1280, 720))
    frame = av.VideoFrame.from_ndarray(source.buffer, "yuv420p")
    window = Rectangle(280 / 1280, 0, 720 / 1280, 1)

    picture = extract_content(frame, Orientation(), window, Size(720, 720)).picture

    for plane, expected in zip(
        picture.planes, source.get_regions(280, 0, picture.size), strict=True
    ):
        assert np.array_equal(plane, expected)
