import struct
import threading

import av
import cv2
import numpy as np
import pytest

from dev.clips import VideoTrack, draw_scene, write_clip
from tests.engine.media_inspection import read_duration, render
from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.video.audio import SAMPLE_RATE
from whozit.engine.video.encoding import encode_audio

SIZE = (96, 96)


def write_empty_file(path):
    path.touch()


def write_text(path):
    path.write_text("This is not a video.\n" * 100)


def write_random_bytes(path):
    path.write_bytes(np.random.default_rng(0).bytes(100_000))


def write_jpeg(path):
    path.write_bytes(cv2.imencode(".jpg", draw_scene(*SIZE, (0.5, 0.5)))[1].tobytes())


def write_single_frame(path):
    write_clip(path, size=SIZE, timestamps=[0], audio_tracks=[])


def write_audio_only(path):
    encode_audio(np.zeros((1, 6 * SAMPLE_RATE), np.float32), path)


def write_hls_playlist(path):
    write_clip(path.with_name("segment.ts"), size=SIZE)
    path.write_text("#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\nsegment.ts\n#EXT-X-ENDLIST\n")


def write_concat_playlist(path):
    write_clip(path.with_name("other.mp4"), size=SIZE)
    path.write_text("ffconcat version 1.0\nfile other.mp4\n")


def write_other_container(path):
    write_clip(path.with_suffix(".ts"), size=SIZE).rename(path)


def keep_first_half(clip_path, path):
    content = clip_path.read_bytes()
    path.write_bytes(content[: len(content) // 2])


def write_truncated_before_header(path):
    keep_first_half(write_clip(path, size=SIZE), path)


def write_truncated_after_header(path):
    keep_first_half(write_clip(path, size=SIZE, container_options={"movflags": "faststart"}), path)


def write_truncated_matroska(path):
    keep_first_half(write_clip(path.with_suffix(".mkv"), size=SIZE), path)


def write_damaged_frames(path):
    write_clip(path, size=SIZE, audio_tracks=[])
    with av.open(path) as container:
        entries = container.streams.video[0].index_entries
        start, end = entries[60].pos, entries[120].pos
    content = path.read_bytes()
    path.write_bytes(content[:start] + b"\xff" * (end - start) + content[end:])


def write_oversized_frames(path):
    write_clip(path, size=(8208, 16), frame_rate=0.5, audio_tracks=[])


def write_oversized_header(path):
    """Motion JPEG frames state their own size, which a decoder would allocate."""
    video = VideoTrack(codec="mjpeg", options={}, pixel_format="yuvj420p", is_tagged=False)
    content = write_clip(path, size=SIZE, frame_rate=1, video=video, audio_tracks=[]).read_bytes()
    path.write_bytes(content.replace(struct.pack(">BHH", 8, *SIZE), b"\x08\x3e\x80\x3e\x80"))


@pytest.mark.parametrize(
    "write_file",
    [
        write_empty_file,
        write_text,
        write_random_bytes,
        write_jpeg,
        write_single_frame,
        write_audio_only,
        write_hls_playlist,
        write_concat_playlist,
        write_other_container,
        write_truncated_before_header,
        write_truncated_after_header,
        write_truncated_matroska,
        write_damaged_frames,
        write_oversized_frames,
        write_oversized_header,
    ],
)
def test_bad_file_is_unsupported_and_leaves_nothing(tmp_path, write_file):
    source = tmp_path / "source.mp4"
    write_file(source)
    files, threads = set(tmp_path.iterdir()), set(threading.enumerate())

    with pytest.raises(ProcessingError) as raised:
        render(source, 0, 5)

    assert raised.value.code == FailureCode.UNSUPPORTED_FORMAT
    assert set(tmp_path.iterdir()) == files
    assert set(threading.enumerate()) <= threads


def write_dolby_vision_clip(path, profile):
    """Replace the sample entry's `btrt` box by a `dvcC` box of the same size."""
    content = write_clip(path, 0.2, size=SIZE, audio_tracks=[]).read_bytes()
    start = content.rindex(b"btrt")
    # Version 1.0; then the profile, level 4, and the flags for an RPU and a base layer.
    box = struct.pack(">4sBBH8x", b"dvcC", 1, 0, profile << 9 | 4 << 3 | 0b101)
    path.write_bytes(content[:start] + box + content[start + len(box) :])
    return path


def test_dolby_vision_profile_5_is_unsupported(tmp_path):
    source = write_dolby_vision_clip(tmp_path / "source.mp4", profile=5)

    with pytest.raises(ProcessingError, match="profile 5") as raised:
        render(source, 0, 0.2)

    assert raised.value.code == FailureCode.UNSUPPORTED_FORMAT


def test_dolby_vision_with_a_compatible_base_layer_is_accepted(tmp_path):
    source = write_dolby_vision_clip(tmp_path / "source.mp4", profile=9)

    assert read_duration(render(source, 0, 0.2)) == pytest.approx(0.2)


def test_source_over_30_minutes_is_too_long(tmp_path):
    source = write_clip(tmp_path / "source.mp4", 1900, size=SIZE, frame_rate=0.1, audio_tracks=[])

    with pytest.raises(ProcessingError) as raised:
        render(source, 0, 5)

    assert raised.value.code == FailureCode.TOO_LONG


def test_missing_source_is_not_blamed_on_its_format(tmp_path):
    with pytest.raises(FileNotFoundError):
        render(tmp_path / "missing.mp4", 0, 5)


def test_metadata_that_is_not_utf8_is_ignored(tmp_path):
    source = write_clip(tmp_path / "source.mp4", 0.5, size=SIZE, metadata={"title": "marker"})
    content = source.read_bytes().replace(b"marker", b"\xff\xfe\xfd\xfc\xfb\xfa")
    source.write_bytes(content.replace(b"VideoHandler", b"Video\xff\xfendler"))

    assert read_duration(render(source, 0, 0.5)) == pytest.approx(0.5)


@pytest.mark.parametrize("name", ["source", "concat:a|b %d é.mp4"])
def test_file_name_does_not_affect_how_the_source_is_read(tmp_path, name):
    source = write_clip(tmp_path / "source.mp4", 0.5, size=SIZE).rename(tmp_path / name)

    assert read_duration(render(source, 0, 0.5)) == pytest.approx(0.5)
