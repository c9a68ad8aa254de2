"""The tracker's frames, decoded in the background and spooled to disk."""

import os
import threading
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from pathlib import Path
from tempfile import TemporaryFile

import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.interfaces import ANALYSIS_LONG_SIDE, FrameSequence
from whozit.engine.video.decoding import decode_frames
from whozit.engine.video.frame_index import FrameIndex
from whozit.engine.video.geometry import FULL_FRAME, Size
from whozit.engine.video.picture import Picture
from whozit.engine.video.sampling import sample_picture


@contextmanager
def open_analysis_frames(
    index: FrameIndex, frame_numbers: Sequence[int], work_directory: Path
) -> Iterator[FrameSequence]:
    """Decode the increasing `frame_numbers` on a thread that ends with the block."""
    with TemporaryFile(dir=work_directory) as spool:
        frames = _SpooledFrames(index, frame_numbers, spool.fileno())
        thread = threading.Thread(target=frames.fill_spool, name="analysis-decoder", daemon=True)
        thread.start()
        try:
            yield frames
        finally:
            frames.cancel_decoding()
            thread.join()


def _compute_analysis_size(display_size: Size) -> Size:
    scale = min(1, ANALYSIS_LONG_SIDE / max(display_size))
    return Size(*(max(2, round(side * scale) // 2 * 2) for side in display_size))


class _SpooledFrames:
    def __init__(self, index: FrameIndex, frame_numbers: Sequence[int], descriptor: int) -> None:
        self.timestamps = [index.timestamps[number] for number in frame_numbers]
        self.size = _compute_analysis_size(index.source.display_size)
        self._index = index
        self._frame_numbers = frame_numbers
        self._descriptor = descriptor
        self._condition = threading.Condition()
        self._spooled_count = 0
        self._error: Exception | None = None

    def fill_spool(self) -> None:
        orientation = self._index.source.orientation
        try:
            with (
                closing(decode_frames(self._index, self._frame_numbers)) as frames,
                open(self._descriptor, "wb", closefd=False) as spool,
            ):
                for frame in frames:
                    spool.write(
                        sample_picture(frame, orientation, FULL_FRAME, self.size).buffer.data
                    )
                    spool.flush()
                    with self._condition:
                        if self._error:
                            return
                        self._spooled_count += 1
                        self._condition.notify_all()
        except Exception as error:
            self._fail_reads(error)

    def cancel_decoding(self) -> None:
        self._fail_reads(RuntimeError("the frame sequence is closed"))

    def read_rgb(self, index: int) -> NDArray[np.uint8]:
        return Picture(self._read_rows(index, self.size.height * 3 // 2)).convert_to_rgb()

    def read_luma(self, index: int) -> NDArray[np.uint8]:
        return self._read_rows(index, self.size.height)

    def _fail_reads(self, error: Exception) -> None:
        with self._condition:
            self._error = error
            self._condition.notify_all()

    def _read_rows(self, index: int, row_count: int) -> NDArray[np.uint8]:
        if not 0 <= index < len(self.timestamps):
            raise IndexError(f"index is {index}, expected 0 to {len(self.timestamps) - 1}")
        with self._condition:
            self._condition.wait_for(lambda: self._error or index < self._spooled_count)
            if self._error:
                raise self._error
        width, height = self.size
        rows = np.empty((row_count, width), np.uint8)
        os.preadv(self._descriptor, [rows.data], index * width * height * 3 // 2)
        return rows
