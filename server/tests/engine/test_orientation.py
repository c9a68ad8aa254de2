from fractions import Fraction

import av
import cv2
import numpy as np
import pytest

from dev.clips import VideoTrack, draw_scene, write_clip
from tests.engine.color_tracker import find_red_pixels
from tests.engine.media_inspection import find_color_pixels, read_frames, render
from whozit.engine.request import Shape, Target

SUBJECT_CENTER = (0.25, 0.3)
TARGET = Target(0, *SUBJECT_CENTER)


def write_stored_frame(path, stored, video):
    stored = np.ascontiguousarray(stored)
    size = stored.shape[1::-1]
    return write_clip(path, 0.2, size=size, draw_frame=lambda _: stored, video=video)


def assert_matches_outside_subject(frame, upright):
    assert not find_red_pixels(frame).any()
    is_masked = find_color_pixels(frame)
    is_subject = cv2.erode(find_red_pixels(upright).view(np.uint8), None).view(bool)
    assert is_masked[is_subject].all()
    assert np.median(np.abs(frame.astype(int) - upright)[~is_masked]) <= 3


@pytest.mark.parametrize("is_mirrored", [False, True])
@pytest.mark.parametrize("rotation", [0, 90, 180, 270])
def test_rotated_and_mirrored_source_is_cropped_and_masked_upright(tmp_path, rotation, is_mirrored):
    upright = draw_scene(320, 180, SUBJECT_CENTER)
    stored = np.rot90(np.fliplr(upright) if is_mirrored else upright, -rotation // 90)
    video = VideoTrack(rotation=rotation, is_mirrored=is_mirrored)
    source = write_stored_frame(tmp_path / "source.mp4", stored, video)

    output = render(source, 0, 0.2, target=TARGET)

    # The disc and its margin start at x = 48, so the crop shifts there from the center.
    assert_matches_outside_subject(read_frames(output)[0], upright[:, 48:228])
    with av.open(output) as container:
        assert next(container.decode(video=0)).rotation == 0


def test_odd_dimensions_give_an_even_output(tmp_path):
    video = VideoTrack(codec="libvpx-vp9", options={"lossless": "1", "cpu-used": "8"})
    upright = draw_scene(321, 181, SUBJECT_CENTER)
    source = write_stored_frame(tmp_path / "source.mkv", upright, video)

    output = render(source, 0, 0.2, target=TARGET, shape=Shape.WIDE)

    assert_matches_outside_subject(read_frames(output, (321, 181))[0], upright)


@pytest.mark.parametrize("rotation", [0, 90])
def test_non_square_pixels_are_stretched(tmp_path, rotation):
    upright = draw_scene(320, 180, SUBJECT_CENTER)
    stored = np.rot90(upright, -rotation // 90)[:, ::2]
    video = VideoTrack(rotation=rotation, pixel_aspect_ratio=Fraction(2))
    source = write_stored_frame(tmp_path / "source.mp4", stored, video)

    output = render(source, 0, 0.2, target=TARGET, shape=Shape.WIDE)

    assert_matches_outside_subject(read_frames(output, (320, 180))[0], upright)
