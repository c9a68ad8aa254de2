"""Generated video clips for tests: a red disc that moves over a textured background, with a tone.

Usage: python -m dev.clips OUTPUT.mp4 [--seconds 6] [--width 640] [--height 360]
"""

import math
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from fractions import Fraction
from functools import cache
from pathlib import Path
from typing import Any, cast

import av
import click
import cv2
import numpy as np
from av.audio.stream import AudioStream
from av.container import OutputContainer
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc
from av.video.stream import VideoStream
from numpy.typing import NDArray

Image = NDArray[np.uint8]

SUBJECT_RGB = (220, 30, 30)
# As a fraction of the frame's short side.
SUBJECT_RADIUS = 0.16
TIME_BASE = Fraction(1, 90000)


def locate_subject(time_seconds: float) -> tuple[float, float]:
    """Return the center of the default scene's disc, 0-1. It is at (0.5, 0.5) at time 0."""
    return 0.5 + 0.05 * math.sin(time_seconds), 0.5 + 0.1 * math.sin(1.3 * time_seconds)


@cache
def _draw_background(width: int, height: int) -> Image:
    cells = np.random.default_rng(0).integers((40, 90, 90), (90, 190, 190), (9, 16, 3), np.uint8)
    return cast(Image, cv2.resize(cells, (width, height), interpolation=cv2.INTER_CUBIC))


def draw_scene(width: int, height: int, center: tuple[float, float] | None) -> Image:
    """Return an RGB frame with the disc at `center`, or without it."""
    image = _draw_background(width, height).copy()
    if center:
        position = (round(center[0] * width), round(center[1] * height))
        cv2.circle(image, position, round(SUBJECT_RADIUS * min(width, height)), SUBJECT_RGB, -1)
    return image


def generate_tone(seconds: NDArray[np.float64]) -> NDArray[np.float64]:
    return 0.2 * np.sin(2 * np.pi * 220 * seconds)


@dataclass(frozen=True)
class AudioTrack:
    """`generate_samples` maps times in seconds to amplitudes, the same on every channel."""

    codec: str = "aac"
    layout: str = "stereo"
    sample_rate: int = 44100
    precedes_video: bool = False
    generate_samples: Callable[[NDArray[np.float64]], NDArray[np.float64]] = generate_tone


@dataclass(frozen=True)
class VideoTrack:
    """How frames are stored. `rotation` is counterclockwise and precedes the mirroring."""

    codec: str = "libx264"
    options: Mapping[str, str] = field(default_factory=lambda: {"preset": "veryfast", "crf": "14"})
    pixel_format: str = "yuv420p"
    colorspace: Colorspace = Colorspace.ITU709
    color_range: ColorRange = ColorRange.MPEG
    primaries: ColorPrimaries = ColorPrimaries.BT709
    transfer: ColorTrc = ColorTrc.BT709
    is_tagged: bool = True
    rotation: int = 0
    is_mirrored: bool = False
    pixel_aspect_ratio: Fraction = Fraction(1)


def write_clip(
    path: Path,
    seconds: float = 6,
    *,
    size: tuple[int, int] = (640, 360),
    frame_rate: float = 30,
    timestamps: Sequence[float] | None = None,
    draw_frame: Callable[[float], Image] | None = None,
    video: VideoTrack | None = None,
    audio_tracks: Sequence[AudioTrack] = (AudioTrack(),),
    metadata: Mapping[str, str] | None = None,
    container_options: Mapping[str, str] | None = None,
) -> Path:
    """Write a clip in the container that `path`'s extension names, and return `path`.

    `size` is that of the stored frames. `timestamps` replaces the constant `frame_rate`.
    `draw_frame` returns the stored RGB frame at a time, in place of the default scene.
    """
    video = video or VideoTrack()
    timestamps = timestamps or [index / frame_rate for index in range(round(seconds * frame_rate))]
    draw_frame = draw_frame or (lambda time: draw_scene(*size, locate_subject(time)))
    with av.open(path, "w", container_options=container_options) as container:
        container.metadata.update(metadata or {})
        audio_streams = _add_audio_streams(container, audio_tracks, precedes_video=True)
        stream = _add_video_stream(container, video, size, frame_rate)
        audio_streams += _add_audio_streams(container, audio_tracks, precedes_video=False)
        packets = [
            packet
            for audio_stream, track in audio_streams
            for packet in _encode_audio(audio_stream, track, seconds)
        ]
        for time in timestamps:
            frame = av.VideoFrame.from_ndarray(draw_frame(time), "rgb24").reformat(
                format=video.pixel_format,
                dst_colorspace=video.colorspace,
                dst_color_range=video.color_range,
                threads=1,
            )
            frame.time_base, frame.pts = TIME_BASE, round(time / TIME_BASE)
            frame.duration = round(1 / frame_rate / TIME_BASE)
            packets += stream.encode(frame)
        packets += stream.encode()
        container.mux(sorted(packets, key=lambda packet: packet.time_base * (packet.dts or 0)))
    return path


def _add_video_stream(
    container: OutputContainer, video: VideoTrack, size: tuple[int, int], frame_rate: float
) -> VideoStream:
    rate = Fraction(frame_rate).limit_denominator(1001)
    stream = cast(VideoStream, container.add_stream(video.codec, rate, video.options))
    codec = stream.codec_context
    codec.width, codec.height = size
    codec.pix_fmt = video.pixel_format
    codec.time_base = TIME_BASE
    codec.sample_aspect_ratio = video.pixel_aspect_ratio
    if video.is_tagged:
        codec.colorspace = video.colorspace
        codec.color_range = video.color_range
        codec.color_primaries = video.primaries
        codec.color_trc = video.transfer
    if video.rotation or video.is_mirrored:
        stream.set_display_rotation(video.rotation, hflip=video.is_mirrored)
    return stream


def _add_audio_streams(
    container: OutputContainer, tracks: Iterable[AudioTrack], precedes_video: bool
) -> list[tuple[AudioStream, AudioTrack]]:
    return [
        (
            cast(
                AudioStream,
                container.add_stream(track.codec, track.sample_rate, layout=track.layout),
            ),
            track,
        )
        for track in tracks
        if track.precedes_video == precedes_video
    ]


def _encode_audio(stream: AudioStream, track: AudioTrack, seconds: float) -> "list[av.Packet[Any]]":
    times = np.arange(round(seconds * track.sample_rate)) / track.sample_rate
    channel_count = stream.codec_context.layout.nb_channels
    samples = np.tile(track.generate_samples(times).astype(np.float32), (channel_count, 1))
    frame = av.AudioFrame.from_ndarray(samples, "fltp", track.layout)
    frame.sample_rate, frame.pts = track.sample_rate, 0
    frame.time_base = Fraction(1, track.sample_rate)
    return [*stream.encode(frame), *stream.encode()]


@click.command()
@click.argument("output", type=click.Path(dir_okay=False, path_type=Path))
@click.option("--seconds", default=6.0)
@click.option("--width", default=640)
@click.option("--height", default=360)
def main(output: Path, seconds: float, width: int, height: int) -> None:
    """Write the default scene. A tap on the center of the frame always hits the disc."""
    write_clip(output, seconds, size=(width, height))


if __name__ == "__main__":
    main()
