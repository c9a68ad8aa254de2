"""Decoding the source's audio onto the output's clock."""

import math
from collections.abc import Iterator
from contextlib import suppress
from typing import cast

import av
import numpy as np
from av.audio.frame import AudioFrame
from av.audio.stream import AudioStream
from av.container import InputContainer
from numpy.typing import NDArray

from whozit.engine.video.container import open_container
from whozit.engine.video.source import Source

# Shape [channel_count, sample_count] with one or two channels, at SAMPLE_RATE.
Samples = NDArray[np.float32]

SAMPLE_RATE = 48000
# A decoder needs the preceding packets to reconstruct the first samples.
PREROLL_SECONDS = 0.5
# Smaller deviations are rounded timestamps; following them would cause clicks.
MAX_DRIFT_SAMPLES = SAMPLE_RATE // 100


def read_audio(source: Source, start_seconds: float, duration_seconds: float) -> Samples:
    """Return exactly `duration_seconds` of audio, silent wherever the source has none."""
    sample_count = round(duration_seconds * SAMPLE_RATE)
    if source.audio_stream_index is None:
        return np.zeros((1, sample_count), np.float32)
    start_seconds += source.origin_seconds
    with open_container(source.path) as container:
        stream = cast(AudioStream, container.streams[source.audio_stream_index])
        is_mono = stream.codec_context.layout.nb_channels == 1
        samples = np.zeros((1 if is_mono else 2, sample_count), np.float32)
        if start_seconds > PREROLL_SECONDS:
            container.seek(math.floor((start_seconds - PREROLL_SECONDS) * av.time_base))
        cursor: int | None = None
        for frame in _decode_resampled(container, stream, "mono" if is_mono else "stereo"):
            position = round(((frame.time or 0) - start_seconds) * SAMPLE_RATE)
            if cursor is None or abs(position - cursor) > MAX_DRIFT_SAMPLES:
                cursor = position
            if cursor >= sample_count:
                break
            chunk = frame.to_ndarray()[:, max(0, -cursor) : sample_count - cursor]
            samples[:, max(0, cursor) :][:, : chunk.shape[1]] = chunk
            cursor += frame.samples
    return np.nan_to_num(samples).clip(-1, 1)


def _decode_resampled(
    container: InputContainer, stream: AudioStream, layout: str
) -> Iterator[AudioFrame]:
    resamplers: dict[tuple[str, str, int], av.AudioResampler] = {}
    for packet in container.demux(stream):
        frames = []
        # A damaged packet becomes silence, as in a player.
        with suppress(av.FFmpegError):
            frames = packet.decode()
        for frame in frames:
            input_format = (frame.format.name, frame.layout.name, frame.sample_rate)
            if input_format not in resamplers:
                # rematrix_maxval normalizes a surround downmix so that it cannot clip.
                resamplers[input_format] = av.AudioResampler(
                    "fltp", layout, SAMPLE_RATE, options={"rematrix_maxval": "1"}
                )
            yield from resamplers[input_format].resample(frame)
