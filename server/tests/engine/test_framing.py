import av
import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.engine.color_tracker import create_box_outline
from whozit.engine.outline import Outline
from whozit.engine.rendering.composition import extract_content, pad_picture
from whozit.engine.rendering.framing import compute_output_size, plan_windows
from whozit.engine.request import Shape
from whozit.engine.video.geometry import Orientation, Size

FULL_HD = Size(1920, 1080)
TOLERANCE = 1e-6

sizes = st.builds(Size, st.integers(16, 2200), st.integers(16, 2200))
intervals = st.lists(st.floats(0, 1), min_size=2, max_size=2).map(sorted)
boxes = st.builds(lambda x, y: create_box_outline(x[0], y[0], x[1], y[1]), intervals, intervals)
outline_lists = st.lists(boxes | st.just(Outline()), min_size=1, max_size=6)


def plan_for_centers(centers, width=0.1, shape=Shape.SQUARE):
    """Return left, top, width and height of each window, in pixels. None is an absent subject."""
    outlines = [
        Outline() if x is None else create_box_outline(x - width / 2, 0.2, x + width / 2, 0.8)
        for x in centers
    ]
    windows = plan_windows(outlines, FULL_HD, compute_output_size(FULL_HD, shape), 30)
    return np.array(windows) * (*FULL_HD, *FULL_HD)


@pytest.mark.parametrize(
    ("display_size", "shape", "expected"),
    [
        ((1920, 1080), Shape.WIDE, (1920, 1080)),
        ((1920, 1080), Shape.SQUARE, (1080, 1080)),
        ((1920, 1080), Shape.TALL, (720, 1280)),
        ((3840, 2160), Shape.TALL, (1080, 1920)),
        ((886, 1920), Shape.TALL, (882, 1568)),
        ((885, 1921), Shape.SQUARE, (884, 884)),
        ((320, 180), Shape.WIDE, (1280, 720)),
    ],
)
def test_output_size(display_size, shape, expected):
    assert compute_output_size(Size(*display_size), shape) == expected


@pytest.mark.parametrize("centers", [[0.4, 0.5, None, 0.6], [None]])
def test_center_crop_is_used_when_the_mask_fits(centers):
    assert np.allclose(plan_for_centers(centers), (420, 0, 1080, 1080))


def test_smallest_constant_shift_is_used_when_the_center_does_not_fit():
    # The mask starts at x = 0.1, which is 192 pixels.
    assert np.allclose(plan_for_centers([0.15, 0.3, 0.5]), (192, 0, 1080, 1080))


def test_pan_is_smooth_although_the_mask_jitters():
    jitter = np.random.default_rng(0).normal(0, 0.004, 150)

    windows = plan_for_centers(np.linspace(0.12, 0.88, 150) + jitter, shape=Shape.TALL)

    assert np.allclose(windows[:, 1:], (0, 607.5, 1080))
    assert windows[-1, 0] - windows[0, 0] > 1000
    assert np.abs(np.diff(windows[:, 0], n=2)).max() < 2


def test_pan_crosses_the_frame_while_the_subject_is_absent():
    windows = plan_for_centers([0.05] * 30 + [None] * 45 + [0.95] * 30)

    assert np.allclose(windows[:, 2], 1080)
    assert np.abs(np.diff(windows[:, 0])).max() < 40


def test_window_zooms_out_rather_than_jump():
    windows = plan_for_centers([0.1] * 30 + [0.9] * 30)

    assert windows[0, 2] > 1500


def test_window_zooms_out_only_as_far_as_a_wide_mask_needs():
    _, top, width, height = plan_for_centers([0.5], width=0.5, shape=Shape.TALL)[0]

    assert 960 <= width <= 1100
    assert top == pytest.approx((1080 - height) / 2)


@settings(max_examples=150, derandomize=True, deadline=None)
@given(outline_lists, sizes, st.sampled_from(Shape))
def test_window_always_holds_the_mask_at_the_exact_aspect_ratio(outlines, display_size, shape):
    output_size = compute_output_size(display_size, shape)

    windows = plan_windows(outlines, display_size, output_size, 30)

    for outline, (left, top, width, height) in zip(outlines, windows, strict=True):
        aspect_ratio = width * display_size.width / (height * display_size.height)
        assert aspect_ratio == pytest.approx(output_size.width / output_size.height)
        if bounds := outline.get_bounds():
            assert left - TOLERANCE <= bounds[0] <= bounds[2] <= left + width + TOLERANCE
            assert top - TOLERANCE <= bounds[1] <= bounds[3] <= top + height + TOLERANCE


@settings(max_examples=80, derandomize=True, deadline=None)
@given(boxes, sizes, st.sampled_from(Shape), st.builds(Orientation, *[st.booleans()] * 3))
def test_any_window_of_any_source_fills_the_output(outline, display_size, shape, orientation):
    output_size = compute_output_size(display_size, shape)
    [window] = plan_windows([outline], display_size, output_size, 30)
    frame = av.VideoFrame.solid(*orientation.transpose_size(display_size), "white")

    picture = pad_picture(
        extract_content(frame, orientation, window, output_size).picture, output_size
    )

    assert picture.size == output_size
    assert picture.planes[0].min() > 160
