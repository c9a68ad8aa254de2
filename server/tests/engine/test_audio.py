import av
import numpy as np
import pytest

from dev.clips import AudioTrack, generate_tone, write_clip
from tests.engine.media_inspection import find_onsets, read_samples, render
from whozit.engine.video.audio import SAMPLE_RATE, read_audio
from whozit.engine.video.source import probe_source


def generate_beep(times):
    return 2 * generate_tone(times) * (times >= 1.25)


def create_track(**options):
    return AudioTrack(generate_samples=generate_beep, **options)


def write_source(path, *tracks):
    return write_clip(path, 1.6, size=(96, 96), audio_tracks=tracks)


@pytest.mark.parametrize(
    ("name", "track"),
    [
        ("stereo.mp4", create_track()),
        ("audio_first.mp4", create_track(precedes_video=True)),
        ("mono.3gp", create_track(layout="mono", sample_rate=8000)),
        ("surround.mp4", create_track(layout="5.1", sample_rate=48000)),
        ("pcm.mov", create_track(codec="pcm_s16le")),
        ("unspecified_layout.mkv", create_track(codec="pcm_s16le", layout="5.1")),
        ("opus.mkv", create_track(codec="libopus", sample_rate=48000)),
    ],
)
def test_audio_keeps_its_timing_and_level(tmp_path, name, track):
    samples = read_samples(render(write_source(tmp_path / name, track), 1, 1.5))

    assert find_onsets(samples) == pytest.approx([0.25], abs=0.01)
    assert np.abs(samples[round(0.3 * SAMPLE_RATE) :]).max() == pytest.approx(0.4, abs=0.1)


def test_source_without_audio_gives_a_silent_track(tmp_path):
    samples = read_samples(render(write_source(tmp_path / "source.mp4"), 1, 1.5))

    assert len(samples) / SAMPLE_RATE == pytest.approx(0.5, abs=0.03)
    assert not samples.any()


@pytest.mark.parametrize("spatial_position", [0, 1])
def test_undecodable_spatial_track_is_skipped(tmp_path, spatial_position):
    tracks = [create_track()]
    tracks.insert(spatial_position, AudioTrack(codec="alac"))
    source = write_source(tmp_path / "source.mov", *tracks)
    source.write_bytes(source.read_bytes().replace(b"alac", b"apac"))
    with av.open(source) as container:
        assert container.streams.audio[spatial_position].codec_context is None

    assert find_onsets(read_samples(render(source, 1, 1.5))) == pytest.approx([0.25], abs=0.01)


def test_damaged_packets_become_silence_without_shifting_later_audio(tmp_path):
    source = write_source(tmp_path / "source.mp4", create_track())
    with av.open(source) as container:
        spans = [(entry.pos, entry.size) for entry in container.streams.audio[0].index_entries]
    with source.open("r+b") as file:
        for position, size in spans[20:30]:
            file.seek(position)
            file.write(bytes(size))

    samples = read_audio(probe_source(source), 0, 1.5)

    assert find_onsets(samples[0]) == pytest.approx([1.25], abs=0.01)


def test_rounded_timestamps_cause_no_clicks(tmp_path):
    source = write_source(tmp_path / "source.mkv", AudioTrack(codec="pcm_s16le"))

    samples = read_audio(probe_source(source), 0.2, 1)

    assert np.abs(np.diff(samples[0])).max() < 0.007
