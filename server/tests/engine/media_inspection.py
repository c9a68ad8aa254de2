"""Rendering generated clips and reading the results."""

from pathlib import Path
from tempfile import TemporaryDirectory

import av
import numpy as np

from dev.clips import draw_scene
from tests.engine.color_tracker import ColorTracker
from whozit.engine.pipeline import render_video
from whozit.engine.request import RenderRequest, Shape, Target
from whozit.engine.video.audio import SAMPLE_RATE

SKY_RGB = (0x38, 0xBD, 0xF8)
BARCODE_BIT_COUNT = 12


def render(source_path, start, end, *, target=None, tracker=None, on_progress=None, **options):
    """Render to output.mp4 and thumbnail.jpg in the directory of `source_path`, by default."""
    options = {
        "shape": Shape.SQUARE,
        "output_path": source_path.with_name("output.mp4"),
        "thumbnail_path": source_path.with_name("thumbnail.jpg"),
    } | options
    with TemporaryDirectory() as work_directory:
        request = RenderRequest(
            source_path=source_path,
            trim_start_seconds=start,
            trim_end_seconds=end,
            target=target or Target(start, 0.5, 0.5),
            work_directory=Path(work_directory),
            **options,
        )
        render_video(request, tracker or ColorTracker(), on_progress or (lambda *_: None))
    return request.output_path


def read_frames(path, size=(180, 180)):
    with av.open(path) as container:
        return [
            frame.to_ndarray(format="rgb24", width=size[0], height=size[1], threads=1)
            for frame in container.decode(video=0)
        ]


def read_samples(path):
    """Return the first audio channel."""
    with av.open(path) as container:
        return np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])


def read_duration(path):
    with av.open(path) as container:
        return container.duration / av.time_base


def find_onsets(samples, threshold=0.1):
    """Return the times at which sound starts after at least 0.2 s of silence."""
    loud_times = np.flatnonzero(np.abs(samples) > threshold) / SAMPLE_RATE
    return loud_times[np.diff(loud_times, prepend=-1) > 0.2].tolist()


def find_color_pixels(rgb, color=SKY_RGB):
    return np.abs(rgb.astype(int) - color).max(axis=2) <= 8


def draw_numbered_frame(number, side=192):
    """Return a square frame with `number` as a barcode along its top edge.

    The disc always covers the center, but moves so far that a neighboring frame's mask misses it.
    """
    image = draw_scene(side, side, (0.4 + 0.1 * (number % 3), 0.5))
    bits = (number >> np.arange(BARCODE_BIT_COUNT)) & 1
    image[: side // 8] = 255 * np.repeat(bits, side // BARCODE_BIT_COUNT)[:, np.newaxis]
    return image


def read_frame_number(rgb):
    cells = rgb[2, :, 1].reshape(BARCODE_BIT_COUNT, -1).mean(axis=1)
    return int((cells > 128) @ (1 << np.arange(BARCODE_BIT_COUNT)))
