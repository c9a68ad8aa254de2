from fractions import Fraction

import av
import numpy as np
import pytest

from dev.clips import AudioTrack, VideoTrack, generate_tone, write_clip
from tests.engine.color_tracker import ColorTracker, find_red_pixels
from tests.engine.media_inspection import (
    draw_numbered_frame,
    find_onsets,
    read_duration,
    read_frame_number,
    read_frames,
    read_samples,
    render,
)
from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.request import Target

SHORT_GOP = VideoTrack(options={"preset": "veryfast", "crf": "14", "g": "20"})
BEEP_AT_1500_MS = AudioTrack(generate_samples=lambda times: generate_tone(times) * (times >= 1.5))


class RecordingTracker(ColorTracker):
    def track(self, frames, target_index, target, on_progress):
        self.timestamps = frames.timestamps
        self.tapped_number = read_frame_number(frames.read_rgb(target_index))
        return super().track(frames, target_index, target, on_progress)


def write_numbered_clip(path, seconds=2, frame_rate=30, timestamps=None, **options):
    timestamps = timestamps or [index / frame_rate for index in range(round(seconds * frame_rate))]
    numbers = {time: number for number, time in enumerate(timestamps)}
    return write_clip(
        path,
        seconds,
        size=(192, 192),
        frame_rate=frame_rate,
        timestamps=timestamps,
        draw_frame=lambda time: draw_numbered_frame(numbers[time]),
        **{"video": SHORT_GOP, "audio_tracks": [BEEP_AT_1500_MS]} | options,
    )


def read_masked_numbers(path):
    """Return the source frame of each output frame, after checking that it has its own mask."""
    frames = read_frames(path, (192, 192))
    assert not any(find_red_pixels(frame).any() for frame in frames)
    return [read_frame_number(frame) for frame in frames]


def read_frame_rate(path):
    with av.open(path) as container:
        return container.streams.video[0].average_rate


def cut_without_reencoding(source_path, start_seconds):
    """Hide the frames before `start_seconds` behind an edit list, as phones do."""
    path = source_path.with_name("cut.mp4")
    with av.open(source_path) as source, av.open(path, "w") as output:
        streams = [output.add_stream_from_template(stream) for stream in source.streams]
        for packet in source.demux():
            if packet.size:
                offset = round(start_seconds / packet.time_base)
                packet.pts, packet.dts = packet.pts - offset, packet.dts - offset
                packet.stream = streams[packet.stream_index]
                output.mux(packet)
    return path


@pytest.mark.parametrize(
    ("source_rate", "expected_rate"),
    [(10, 24), (24000 / 1001, 24), (25, 25), (30000 / 1001, Fraction(30000, 1001)), (120, 60)],
)
def test_frame_rate_is_the_sources_within_24_to_60(tmp_path, source_rate, expected_rate):
    source = write_numbered_clip(tmp_path / "source.mp4", 1, source_rate)

    output = render(source, 0, 0.5)

    assert read_frame_rate(output) == expected_rate
    assert read_duration(output) == pytest.approx(0.5, abs=1 / float(expected_rate))


@pytest.mark.parametrize("start", [0.5, 0.516, 0.517, 0.53])
def test_timestamp_jitter_drops_and_repeats_no_frame(tmp_path, start):
    timestamps = [index / 30 + 0.003 * (index % 5 in (1, 2)) for index in range(60)]
    source = write_numbered_clip(tmp_path / "source.mp4", timestamps=timestamps)

    assert read_masked_numbers(render(source, start, start + 1)) == list(range(15, 45))


def test_variable_frame_rate_holds_a_frame_through_a_pause(tmp_path):
    timestamps = [index / 30 for index in (*range(10), *range(25, 60))]
    source = write_numbered_clip(tmp_path / "source.mp4", timestamps=timestamps)

    output = render(source, 0, 2)

    assert read_masked_numbers(output) == [*range(10), *[9] * 15, *range(10, 45)]
    assert find_onsets(read_samples(output)) == pytest.approx([1.5], abs=0.01)


def test_240_fps_source_tracks_only_the_frames_shown_and_the_tapped_one(tmp_path):
    source = write_numbered_clip(tmp_path / "source.mp4", 0.5, 240)
    tracker = RecordingTracker()

    output = render(source, 0, 0.5, target=Target(41 / 240, 0.5, 0.5), tracker=tracker)

    assert read_masked_numbers(output) == list(range(0, 120, 4))
    assert (len(tracker.timestamps), tracker.tapped_number) == (31, 41)


@pytest.mark.parametrize(
    ("time", "expected_number"), [(0, 0), (0.033, 1), (0.06, 1), (0.067, 2), (0.967, 29), (1, 29)]
)
def test_tap_selects_the_frame_on_screen(tmp_path, time, expected_number):
    source = write_numbered_clip(tmp_path / "source.mp4", 1)
    tracker = RecordingTracker()

    render(source, 0, 1, target=Target(time, 0.5, 0.5), tracker=tracker)

    assert tracker.tapped_number == expected_number


@pytest.mark.parametrize("cut_seconds", [0.5, 0.51, 0.53])
def test_edit_list_starts_on_the_frame_that_a_player_shows(tmp_path, cut_seconds):
    source = cut_without_reencoding(write_numbered_clip(tmp_path / "source.mp4"), cut_seconds)

    output = render(source, 0, 1.2)

    assert read_masked_numbers(output) == list(range(15, 51))
    assert find_onsets(read_samples(output)) == pytest.approx([1], abs=0.033)


def test_video_that_starts_after_its_audio_stays_in_sync(tmp_path):
    timestamps = [index / 30 for index in range(15, 60)]
    source = write_numbered_clip(tmp_path / "source.mp4", timestamps=timestamps)

    output = render(source, 0, 2)

    assert read_masked_numbers(output) == [0] * 15 + list(range(45))
    assert find_onsets(read_samples(output)) == pytest.approx([1.5], abs=0.01)


def test_stream_that_does_not_start_at_zero_is_counted_from_its_first_frame(tmp_path):
    timestamps = [100 + index / 30 for index in range(30)]
    source = write_numbered_clip(tmp_path / "source.mkv", timestamps=timestamps, audio_tracks=[])

    assert read_masked_numbers(render(source, 0.5, 1)) == list(range(15, 30))


def test_header_without_a_duration(tmp_path):
    source = write_numbered_clip(tmp_path / "source.mkv", container_options={"live": "1"})
    with av.open(source) as container:
        assert container.duration is None

    output = render(source, 1, 1.9)

    assert np.diff(read_masked_numbers(output)).tolist() == [1] * 26
    assert find_onsets(read_samples(output)) == pytest.approx([0.5], abs=0.04)


def test_trim_that_starts_just_before_an_open_gop_keyframe(tmp_path):
    parameters = "open-gop=1:keyint=20:bframes=3:b-adapt=0:scenecut=0"
    video = VideoTrack(options={"preset": "veryfast", "crf": "14", "x264-params": parameters})
    source = write_numbered_clip(tmp_path / "source.mp4", video=video)

    assert read_masked_numbers(render(source, 39 / 30, 45 / 30)) == list(range(39, 45))


@pytest.mark.parametrize("name", ["source.mp4", "source.mkv"])
def test_trim_may_end_one_frame_after_the_source(tmp_path, name):
    source = write_numbered_clip(tmp_path / name, audio_tracks=[])

    assert read_masked_numbers(render(source, 1.5, 2.033)) == [*range(45, 60), 59]


def test_last_frame_is_held_while_the_audio_continues(tmp_path):
    timestamps = [index / 30 for index in range(50)]
    source = write_numbered_clip(tmp_path / "source.mp4", 2, timestamps=timestamps)

    assert read_masked_numbers(render(source, 1.5, 2)) == [*range(45, 50), *[49] * 10]


@pytest.mark.parametrize("name", ["source.mp4", "source.mkv"])
@pytest.mark.parametrize(("start", "end"), [(1, 2.1), (10, 15)])
def test_trim_beyond_the_source_is_too_short(tmp_path, name, start, end):
    source = write_numbered_clip(tmp_path / name)

    with pytest.raises(ProcessingError) as raised:
        render(source, start, end)

    assert raised.value.code == FailureCode.TOO_SHORT


def test_trim_shorter_than_a_frame_gives_one_frame(tmp_path):
    source = write_numbered_clip(tmp_path / "source.mp4")

    assert read_masked_numbers(render(source, 1, 1.001)) == [30]


def test_late_trim_of_a_30_minute_file_never_decodes_its_middle(tmp_path):
    source = write_numbered_clip(tmp_path / "source.mp4", 1800, 0.5, audio_tracks=[])
    with av.open(source) as container:
        entries = container.streams.video[0].index_entries
        start, end = entries[100].pos, entries[800].pos
    with source.open("r+b") as file:
        file.seek(start)
        file.write(b"\xff" * (end - start))

    assert read_masked_numbers(render(source, 1797.5, 1798.5)) == [898] * 12 + [899] * 12
