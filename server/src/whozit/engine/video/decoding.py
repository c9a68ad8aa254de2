"""Decoding selected frames of a source."""

from collections.abc import Generator, Sequence
from typing import cast

from av.video.frame import VideoFrame
from av.video.stream import VideoStream

from whozit.engine.video.container import DECODER_OPTIONS, create_format_error, open_container
from whozit.engine.video.frame_index import FrameIndex

# Each thread holds frames of its own, so memory use grows with the count.
THREAD_COUNT = 4
# A packet can yield no frame, for example before the first keyframe.
MAX_SUBSTITUTION_SECONDS = 0.5


def decode_frames(
    index: FrameIndex, frame_numbers: Sequence[int]
) -> Generator[VideoFrame, None, None]:
    """Yield one frame for each of the nondecreasing `frame_numbers`.

    A packet that yields no frame is represented by the preceding frame, the same on every call.
    A packet that the decoder rejects raises ProcessingError with `unsupported_format`.
    """
    source = index.source
    with open_container(source.path, rewrite_edit_list=source.rewrite_edit_list) as container:
        video = cast(VideoStream, container.streams[source.video_stream_index])
        video.codec_context.options = dict(DECODER_OPTIONS)
        video.codec_context.thread_type = "AUTO"
        video.codec_context.thread_count = THREAD_COUNT
        if index.seek_pts is not None:
            container.seek(index.seek_pts, stream=video)
        frames = ((frame.pts, frame) for frame in container.decode(video) if frame.pts is not None)
        current = next(frames, None)
        if current is None:
            raise create_format_error("the video track yields no frame")
        following = next(frames, None)
        for frame_number in frame_numbers:
            expected_pts = index.pts_values[frame_number]
            while following is not None and following[0] <= expected_pts:
                current, following = following, next(frames, None)
            pts, frame = current
            if video.time_base * abs(expected_pts - pts) > MAX_SUBSTITUTION_SECONDS:
                raise create_format_error(
                    f"the frame at {index.timestamps[frame_number]:.3f} s cannot be decoded"
                )
            yield frame
