import av
import cv2
import numpy as np
import pytest

from dev.clips import draw_scene, write_clip
from tests.engine.color_tracker import find_red_pixels
from tests.engine.media_inspection import (
    find_color_pixels,
    find_onsets,
    read_duration,
    read_frames,
    read_samples,
    render,
)
from whozit.engine.request import GameOptions, Target
from whozit.engine.video.audio import SAMPLE_RATE

FRAME_RATE = 24
CARD_RGB = (0xF3, 0xF5, 0xFA)
QUESTION, MASKED, COUNTDOWN, REVEAL = (
    slice(start * FRAME_RATE, end * FRAME_RATE)
    for start, end in ((0, 3), (3, 13), (13, 18), (18, 28))
)


def write_source(directory, seconds, locate_subject):
    return write_clip(
        directory / "source.mp4",
        seconds,
        size=(320, 180),
        frame_rate=FRAME_RATE,
        draw_frame=lambda time: draw_scene(320, 180, locate_subject(time)),
    )


@pytest.fixture(scope="module")
def game_path(tmp_path_factory):
    """The subject crosses the frame, so that the square window has to pan."""
    source = write_source(
        tmp_path_factory.mktemp("game"), 10, lambda time: (0.15 + 0.07 * time, 0.5)
    )
    return render(source, 0, 10, target=Target(5, 0.5, 0.5), game=GameOptions("Who is this?", 5))


@pytest.fixture(scope="module")
def frames(game_path):
    return read_frames(game_path)


def has_card(frame):
    return find_color_pixels(frame, CARD_RGB).mean() > 0.02


def test_acceptance_check_8_game_result(game_path, frames):
    assert read_duration(game_path) == pytest.approx(28)
    assert len(frames) == 28 * FRAME_RATE
    assert all(has_card(frame) for frame in frames[QUESTION][:-6])
    assert all(find_color_pixels(frame).any() and not has_card(frame) for frame in frames[MASKED])
    assert all(has_card(frame) for frame in frames[COUNTDOWN][6:])
    assert all(find_red_pixels(frame).any() and not has_card(frame) for frame in frames[REVEAL])


def test_no_frame_before_the_reveal_shows_the_subject(frames):
    assert not any(find_red_pixels(frame).any() for frame in frames[: REVEAL.start])


def test_thumbnail_is_a_masked_frame(game_path):
    thumbnail = cv2.imread(game_path.with_name("thumbnail.jpg"), cv2.IMREAD_COLOR_RGB)

    assert not find_red_pixels(thumbnail).any()
    assert find_color_pixels(thumbnail).mean() > 0.05
    assert not has_card(thumbnail)


def test_reveal_repeats_the_masked_frames_with_the_same_framing(frames):
    for masked, revealed in zip(frames[MASKED], frames[REVEAL], strict=True):
        is_near_subject = cv2.dilate(find_red_pixels(revealed).view(np.uint8), None, iterations=8)
        assert cv2.absdiff(masked, revealed)[is_near_subject == 0].max() <= 20


def test_countdown_ring_shrinks_steadily(frames):
    accent_areas = [find_color_pixels(frame).sum() for frame in frames[COUNTDOWN][12::24]]

    assert (np.diff(accent_areas) < 0).all()


def test_frames_are_evenly_spaced_across_the_sections(game_path):
    with av.open(game_path) as container:
        times = [
            packet.pts * packet.time_base for packet in container.demux(video=0) if packet.size
        ]

    assert [time * FRAME_RATE for time in sorted(times)] == list(range(28 * FRAME_RATE))


def test_audio_plays_with_both_clips_and_ticks_each_second(game_path):
    samples = read_samples(game_path)

    assert find_onsets(samples[: 13 * SAMPLE_RATE]) == pytest.approx([3], abs=0.01)
    assert find_onsets(samples[13 * SAMPLE_RATE :]) == pytest.approx(range(6), abs=0.01)


def test_mute_until_reveal_leaves_only_the_ticks_before_the_reveal(tmp_path):
    source = write_source(tmp_path, 1, lambda _: (0.5, 0.5))

    samples = read_samples(
        render(source, 0, 1, game=GameOptions("Who?", 3, mute_until_reveal=True))
    )

    assert not samples[: round(3.9 * SAMPLE_RATE)].any()
    assert find_onsets(samples) == pytest.approx([4, 5, 6, 7], abs=0.01)


def test_cover_shows_the_mask_when_the_subject_enters_later_and_leaves(tmp_path):
    source = write_source(tmp_path, 1, lambda time: (0.5, 0.5) if 0.3 < time < 0.7 else None)

    output = render(source, 0, 1, target=Target(0.5, 0.5, 0.5), game=GameOptions("Who?", 3))

    assert find_color_pixels(read_frames(output)[0]).mean() > 0.05


def test_longest_game_lasts_63_seconds(tmp_path):
    source = write_source(tmp_path, 25, lambda _: (0.5, 0.5))

    output = render(source, 0, 25, game=GameOptions("Who?", 10))

    assert read_duration(output) == pytest.approx(63)
