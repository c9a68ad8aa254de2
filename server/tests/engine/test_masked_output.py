import threading

import av
import cv2
import numpy as np
import pytest

from dev.clips import VideoTrack, draw_scene, locate_subject, write_clip
from tests.engine.color_tracker import FixedTracker, find_red_pixels
from tests.engine.media_inspection import find_color_pixels, read_duration, read_frames, render
from whozit.engine.errors import ProcessingError
from whozit.engine.rendering.palette import MASK_COLORS
from whozit.engine.request import GameOptions, MaskColor, Shape, Stage, Target

METADATA = {
    "location": "+48.8577+002.2950/",
    "make": "ExamplePhoneMaker",
    "title": "Private title",
    "creation_time": "2020-02-03T04:05:06Z",
}


class Cancelled(BaseException):
    pass


@pytest.fixture
def source(tmp_path):
    return write_clip(tmp_path / "source.mp4", 1, size=(320, 180), metadata=METADATA)


def read_planes(path):
    with av.open(path) as container:
        return np.array([frame.to_ndarray() for frame in container.decode(video=0)])


@pytest.mark.parametrize(
    ("shape", "expected_size"),
    [(Shape.TALL, (720, 1280)), (Shape.SQUARE, (720, 720)), (Shape.WIDE, (1280, 720))],
)
def test_subject_is_hidden_in_every_frame_of_each_shape(source, shape, expected_size):
    output = render(source, 0.2, 0.7, shape=shape)

    with av.open(output) as container:
        frames = [frame.to_ndarray(format="rgb24") for frame in container.decode(video=0)]
    assert [frame.shape[1::-1] for frame in frames] == [expected_size] * 15
    assert not any(find_red_pixels(frame).any() for frame in frames)
    assert all(find_color_pixels(frame).mean() > 0.04 for frame in frames)


def test_output_format(source):
    output = render(source, 0, 1)

    with av.open(output) as container:
        video, audio = (stream.codec_context for stream in container.streams)
        assert (video.name, video.profile, video.pix_fmt) == ("h264", "High", "yuv420p")
        assert video.level == 42
        assert (video.colorspace, video.color_primaries, video.color_trc) == (1, 1, 1)
        assert video.color_range == av.video.reformatter.ColorRange.MPEG
        assert audio.name == "aac"
        assert [stream.start_time for stream in container.streams] == [0, 0]
    assert read_duration(output) == pytest.approx(1)
    content = output.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


def test_no_source_metadata_survives(source):
    output = render(source, 0, 0.2)

    with av.open(source) as container:
        assert {"location", "title", "creation_time"} <= set(container.metadata)
    with av.open(output) as container:
        assert set(container.metadata) == {"major_brand", "minor_version", "compatible_brands"}
        assert not any("creation_time" in stream.metadata for stream in container.streams)
    assert b"Private title" not in output.read_bytes()


@pytest.mark.parametrize("grain", [0, 4, 12])
def test_pixels_outside_the_mask_keep_38_db(tmp_path, grain):
    generator = np.random.default_rng(0)

    def draw_frame(time):
        noise = generator.normal(0, grain, (720, 720, 1))
        return (draw_scene(720, 720, locate_subject(time)) + noise).clip(0, 255).astype(np.uint8)

    video = VideoTrack(options={"preset": "ultrafast", "crf": "14"})
    source = write_clip(
        tmp_path / "source.mp4", 0.2, size=(720, 720), draw_frame=draw_frame, video=video
    )

    output = render(source, 0, 0.2, tracker=FixedTracker())

    for expected, actual in zip(read_planes(source), read_planes(output), strict=True):
        assert cv2.PSNR(expected[:300], actual[:300]) >= 38


@pytest.mark.parametrize("mask_color", list(MaskColor))
def test_mask_has_the_chosen_color(source, mask_color):
    frame = read_frames(render(source, 0, 0.1, mask_color=mask_color))[0]

    expected = list(bytes.fromhex(MASK_COLORS[mask_color][1:]))
    assert frame[90, 90].tolist() == pytest.approx(expected, abs=4)


def test_padding_does_not_show_the_subject(tmp_path):
    def draw_frame(_):
        image = draw_scene(320, 180, None)
        image[50:130, 20:300] = (220, 30, 30)
        return image

    source = write_clip(tmp_path / "source.mp4", 0.2, size=(320, 180), draw_frame=draw_frame)

    frame = read_frames(render(source, 0, 0.2, shape=Shape.TALL), (180, 320))[0].astype(int)

    assert (frame[..., 0] <= frame[..., 1] + 15).all()
    assert frame[:60].mean() > 30
    assert not find_color_pixels(frame)[:, [0, -1]].any()


def test_progress_rises_to_one_in_each_stage_on_the_calling_thread(source):
    reports = []

    def record_progress(stage, fraction):
        assert threading.current_thread() is threading.main_thread()
        reports.append((list(Stage).index(stage), fraction))

    render(source, 0, 0.5, on_progress=record_progress)

    assert reports == sorted(reports)
    assert {(0, 0), (0, 1), (1, 0), (1, 1)} < set(reports)


@pytest.mark.parametrize(
    ("stage", "fraction"),
    [(Stage.TRACKING, 0.1), (Stage.RENDERING, 0.02), (Stage.RENDERING, 0.6), (Stage.RENDERING, 1)],
)
def test_cancellation_leaves_no_output_and_no_thread(source, stage, fraction):
    def cancel_job(current_stage, current_fraction):
        if current_stage is stage and current_fraction >= fraction:
            raise Cancelled

    threads = set(threading.enumerate())

    with pytest.raises(Cancelled):
        render(source, 0, 1, game=GameOptions("Who?", 3), on_progress=cancel_job)

    assert list(source.parent.iterdir()) == [source]
    assert set(threading.enumerate()) <= threads


def test_refusal_by_the_tracker_leaves_no_output(source):
    with pytest.raises(ProcessingError, match="not red"):
        render(source, 0, 1, target=Target(0, 0.05, 0.05))

    assert list(source.parent.iterdir()) == [source]


def test_unwritable_output_leaves_no_thumbnail(source):
    with pytest.raises(FileNotFoundError):
        render(source, 0, 0.1, output_path=source.parent / "missing" / "output.mp4")

    assert list(source.parent.iterdir()) == [source]
