"""Encoding: sections of H.264 video and one AAC track, each to its own file."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from fractions import Fraction
from itertools import count
from pathlib import Path

import av
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc

from whozit.engine.video.audio import SAMPLE_RATE, Samples
from whozit.engine.video.geometry import Size
from whozit.engine.video.picture import Picture

X264_OPTIONS = {
    "preset": "superfast",
    # Covers 1080p60 and 62.5 Mbit/s. With a constant quantizer, x264's own choice ignores the bit
    # rate and declares as little as 17.5 Mbit/s.
    "level": "4.2",
    # A constant quantizer bounds the error on any footage, which CRF does not, and needs no
    # lookahead. At 23, foliage falls below 38 dB PSNR. `stitchable` makes the parameter sets
    # independent of the content, so that sections can be joined without re-encoding.
    "x264-params": "qp=22:pbratio=1:bframes=1:b-adapt=0:scenecut=0:weightp=0:stitchable=1",
}
# With one consecutive B-frame, a frame is decoded at most this many frames before it is presented.
REORDER_DEPTH = 1
KEYFRAME_INTERVAL_SECONDS = 4
# Each thread holds frames of its own, and a game runs two encoders at once.
THREAD_COUNT = 4
AUDIO_BIT_RATE_PER_CHANNEL = 96_000

PictureWriter = Callable[[Picture], None]


@contextmanager
def open_video_encoder(path: Path, size: Size, frame_rate: Fraction) -> Iterator[PictureWriter]:
    """Yield a function that appends one frame. A picture may be modified after the call."""
    with av.open(path, "w", format="mp4") as container:
        stream = container.add_stream("libx264", frame_rate, X264_OPTIONS)
        codec = stream.codec_context
        codec.width, codec.height = size
        codec.pix_fmt = "yuv420p"
        codec.gop_size = round(KEYFRAME_INTERVAL_SECONDS * frame_rate)
        codec.thread_type = "FRAME"
        codec.thread_count = THREAD_COUNT
        codec.color_range = ColorRange.MPEG
        codec.colorspace = Colorspace.ITU709
        codec.color_primaries = ColorPrimaries.BT709
        codec.color_trc = ColorTrc.BT709
        frame_numbers = count()

        def write_picture(picture: Picture) -> None:
            frame = av.VideoFrame.from_numpy_buffer(picture.buffer, "yuv420p")
            frame.pts = next(frame_numbers)
            container.mux(stream.encode(frame))

        yield write_picture
        container.mux(stream.encode())


def encode_audio(samples: Samples, path: Path) -> None:
    layout = "mono" if len(samples) == 1 else "stereo"
    with av.open(path, "w", format="mp4") as container:
        stream = container.add_stream("aac", SAMPLE_RATE, {"aac_coder": "fast"}, layout=layout)
        stream.codec_context.bit_rate = AUDIO_BIT_RATE_PER_CHANNEL * len(samples)
        frame = av.AudioFrame.from_ndarray(samples, "fltp", layout)
        frame.sample_rate = SAMPLE_RATE
        frame.pts = 0
        container.mux(stream.encode(frame))
        container.mux(stream.encode())
