"""Probing: what the header of a source file says, checked against the engine's limits."""

from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Disposition, Stream
from av.video.stream import VideoStream

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.video.container import (
    MAX_LONG_SIDE,
    MAX_SHORT_SIDE,
    create_format_error,
    open_container,
)
from whozit.engine.video.geometry import Orientation, Size

MIN_SIDE = 16
MAX_DURATION_SECONDS = 30 * 60
# Phones report the container's duration, which can exceed that of both of its tracks.
MAX_CONTAINER_OVERHANG_SECONDS = 0.5
# A file cut from a stream keeps the stream's clock; players then count from its first sample.
MAX_INITIAL_GAP_SECONDS = 1.0
# This Dolby Vision profile has no base layer that can be shown without Dolby's processing.
INCOMPATIBLE_DOLBY_VISION_PROFILE = 5
IMAGE_DISPOSITIONS = Disposition.attached_pic | Disposition.still_image


@dataclass(frozen=True)
class Source:
    """`origin_seconds` is the container's time at which a player shows 0:00.

    `display_size` is upright, in square pixels. `declared_seconds` is the duration according to
    the header, or None if it gives none.
    """

    path: Path
    video_stream_index: int
    audio_stream_index: int | None
    orientation: Orientation
    display_size: Size
    origin_seconds: float
    declared_seconds: float | None
    rewrite_edit_list: bool


def probe_source(path: Path) -> Source:
    """Raises ProcessingError with `unsupported_format` or `too_long`."""
    with open_container(path) as container:
        video = _select_video_stream(container)
        audio = _select_audio_stream(container)
        _check_completeness(video, path.stat().st_size)
        side_data = video.codec_context.coded_side_data
        if side_data.get("dovi_conf", bytes(3))[2] == INCOMPATIBLE_DOLBY_VISION_PROFILE:
            raise create_format_error("Dolby Vision profile 5 has no compatible base layer")
        matrix = side_data.get("display_matrix")
        orientation = Orientation.from_display_matrix(matrix) if matrix else Orientation()
        start_seconds = (container.start_time or 0) / av.time_base
        origin_seconds = start_seconds if start_seconds > MAX_INITIAL_GAP_SECONDS else 0.0
        end_seconds = _get_declared_end(container, [video, audio] if audio else [video])
        declared_seconds = None if end_seconds is None else end_seconds - origin_seconds
        check_duration(declared_seconds or 0)
        return Source(
            path=path,
            video_stream_index=video.index,
            audio_stream_index=audio.index if audio else None,
            orientation=orientation,
            display_size=orientation.transpose_size(_compute_square_pixel_size(video)),
            origin_seconds=origin_seconds,
            declared_seconds=declared_seconds,
            rewrite_edit_list=not _has_edit_within_frame(path, video),
        )


def check_duration(duration_seconds: float) -> None:
    if round(duration_seconds) > MAX_DURATION_SECONDS:
        raise ProcessingError(
            FailureCode.TOO_LONG,
            f"the source lasts {duration_seconds:.0f} s, the limit is {MAX_DURATION_SECONDS} s",
        )


def _is_default(stream: Stream) -> bool:
    return Disposition.default in stream.disposition


def _select_video_stream(container: InputContainer) -> VideoStream:
    streams = [
        stream
        for stream in container.streams.video
        if stream.codec_context is not None and not stream.disposition & IMAGE_DISPOSITIONS
    ]
    if not streams:
        raise create_format_error("the source has no decodable video track")
    return max(streams, key=_is_default)


def _select_audio_stream(container: InputContainer) -> Stream | None:
    """Skip tracks without a decoder, such as the spatial audio of recent iPhones."""
    streams = [stream for stream in container.streams.audio if stream.codec_context is not None]
    return max(streams, key=_is_default, default=None)


def _check_completeness(video: VideoStream, file_size: int) -> None:
    if len(video.index_entries) == 0:
        return
    last_entry = video.index_entries[len(video.index_entries) - 1]
    if last_entry.pos + last_entry.size > file_size:
        raise create_format_error(f"the source is truncated at byte {file_size}")


def _compute_square_pixel_size(video: VideoStream) -> Size:
    pixel_aspect_ratio = float(video.sample_aspect_ratio or 1)
    size = Size(round(video.codec_context.width * pixel_aspect_ratio), video.codec_context.height)
    if not MIN_SIDE <= min(size) <= MAX_SHORT_SIDE or max(size) > MAX_LONG_SIDE:
        raise create_format_error(
            f"the frame size is {size.width}x{size.height}, "
            f"expected {MIN_SIDE}x{MIN_SIDE} to {MAX_LONG_SIDE}x{MAX_SHORT_SIDE}"
        )
    return size


def _get_declared_end(container: InputContainer, streams: list[Stream]) -> float | None:
    container_end = container.duration / av.time_base if container.duration else None
    stream_ends = [
        float(stream.time_base * ((stream.start_time or 0) + stream.duration))
        for stream in streams
        if stream.duration
    ]
    if not stream_ends:
        return container_end
    end = max(stream_ends)
    return max(end, min(container_end or 0, end + MAX_CONTAINER_OVERHANG_SECONDS))


def _has_edit_within_frame(path: Path, video: VideoStream) -> bool:
    """Return whether the track's only edit starts part of the way through a frame.

    A cut without re-encoding usually does. A player shows the rest of that frame, whereas FFmpeg's
    rewritten index drops it and shows all later frames early by a constant.
    """
    if "mov" not in video.container.format.name:
        return False
    with open_container(path, rewrite_edit_list=False) as container:
        entries = container.streams[video.index].index_entries
        timestamps = {entry.pos: entry.timestamp for entry in entries}
    shifts = {timestamps.get(entry.pos, 0) - entry.timestamp for entry in video.index_entries}
    return len(shifts) == 1 and 0 < video.time_base * shifts.pop() < 1
