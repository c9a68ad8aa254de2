"""The presentation times of a source's frames, read from its packets without decoding."""

import math
from bisect import bisect_right
from dataclasses import dataclass
from itertools import pairwise
from statistics import fmean, median_low

from av.container import InputContainer
from av.stream import Stream

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.video.container import create_format_error, open_container
from whozit.engine.video.source import MAX_DURATION_SECONDS, Source, check_duration

# Players and Matroska round times to a millisecond, which can put them just before their frame.
TIME_TOLERANCE_SECONDS = 0.001
# Packets are stored in decoding order, so frames of a range can follow a later frame's packet.
REORDER_MARGIN_SECONDS = 1.0
MAX_MISSING_TAIL_SECONDS = 1.0
# One frame at 30 fps, for sources whose own frames are shorter than a player's precision.
MIN_END_TOLERANCE_SECONDS = 1 / 30


@dataclass(frozen=True)
class FrameIndex:
    """Consecutive frames in presentation order.

    `pts_values` are in the stream's time base and `timestamps` in the player's seconds. Decoding
    starts with a seek to `seek_pts`, or at the start of the file if it is None. `end_seconds` is a
    lower bound of the source's duration, exact if the index reaches the end of the file.
    """

    source: Source
    pts_values: list[int]
    timestamps: list[float]
    seek_pts: int | None
    end_seconds: float

    def find_frame(self, time_seconds: float) -> int:
        """Return the frame on screen at `time_seconds`, or the first if it has not yet begun."""
        return max(0, bisect_right(self.timestamps, time_seconds + TIME_TOLERANCE_SECONDS) - 1)

    def check_time(self, time_seconds: float) -> None:
        """Raise ProcessingError with `too_short` for a time over one frame past the end."""
        frame_seconds = max(self.estimate_frame_interval(), MIN_END_TOLERANCE_SECONDS)
        if time_seconds > self.end_seconds + frame_seconds + TIME_TOLERANCE_SECONDS:
            raise ProcessingError(
                FailureCode.TOO_SHORT,
                f"the source ends at {self.end_seconds:.3f} s, before {time_seconds:.3f} s",
            )

    def estimate_frame_interval(self) -> float:
        """Return the typical interval in seconds, ignoring dropped frames and pauses."""
        intervals = [later - earlier for earlier, later in pairwise(self.timestamps)]
        middle = median_low(intervals)
        return fmean(interval for interval in intervals if abs(interval - middle) <= middle / 3)


def read_frame_index(
    source: Source, start_seconds: float = 0, end_seconds: float = math.inf
) -> FrameIndex:
    """Index at least the frames on screen from `start_seconds` to `end_seconds`."""
    scan_end_seconds = min(end_seconds, MAX_DURATION_SECONDS) + REORDER_MARGIN_SECONDS
    seek_pts = _find_seek_pts(source, start_seconds)
    pts_values: set[int] = set()
    media_end_seconds = 0.0
    with open_container(source.path, rewrite_edit_list=source.rewrite_edit_list) as container:
        video = container.streams[source.video_stream_index]
        if seek_pts is not None:
            container.seek(seek_pts, stream=video)
        for packet in container.demux():
            if packet.pts is None or packet.is_discard:
                continue
            packet_end = float(packet.time_base * (packet.pts + (packet.duration or 0)))
            media_end_seconds = max(media_end_seconds, packet_end - source.origin_seconds)
            if packet.stream_index != video.index:
                continue
            pts_values.add(packet.pts)
            if _convert_to_seconds(source, video, packet.dts or 0) > scan_end_seconds:
                break
        else:
            _check_tail(source, media_end_seconds)
        ordered = sorted(pts_values)
        timestamps = [_convert_to_seconds(source, video, pts) for pts in ordered]
    if len(timestamps) < 2:
        raise create_format_error(
            f"the video track has {len(timestamps)} frames, expected 2 or more"
        )
    check_duration(timestamps[-1])
    last_frame_end = 2 * timestamps[-1] - timestamps[-2]
    duration = max(
        min(last_frame_end, media_end_seconds), source.declared_seconds or media_end_seconds
    )
    return FrameIndex(source, ordered, timestamps, seek_pts, duration)


def _convert_to_seconds(source: Source, video: Stream, pts: int) -> float:
    return float(video.time_base * pts) - source.origin_seconds


def _check_tail(source: Source, media_end_seconds: float) -> None:
    if (source.declared_seconds or 0) > media_end_seconds + MAX_MISSING_TAIL_SECONDS:
        raise create_format_error(
            f"the source is truncated at {media_end_seconds:.1f} of {source.declared_seconds} s"
        )


def _find_seek_pts(source: Source, start_seconds: float) -> int | None:
    """Return a seek target that yields the frame at `start_seconds` and at least one other.

    A seek compares decoding times, so it can land on a keyframe that is presented too late.
    """
    with open_container(source.path, rewrite_edit_list=source.rewrite_edit_list) as container:
        video = container.streams[source.video_stream_index]
        start_pts = math.floor((start_seconds + source.origin_seconds) / video.time_base)
        backoff_seconds = 0
        while backoff_seconds < start_seconds:
            seek_pts = start_pts - math.ceil(backoff_seconds / float(video.time_base))
            if _is_usable_seek(container, video, seek_pts, start_pts):
                return seek_pts
            backoff_seconds = max(1, 2 * backoff_seconds)
    return None


def _is_usable_seek(
    container: InputContainer, video: Stream, seek_pts: int, start_pts: int
) -> bool:
    container.seek(seek_pts, stream=video)
    packets = (packet for packet in container.demux(video) if packet.pts is not None)
    first, second = next(packets, None), next(packets, None)
    return bool(first and second and first.is_keyframe and (first.pts or 0) <= start_pts)
