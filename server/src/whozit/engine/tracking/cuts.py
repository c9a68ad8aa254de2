"""Finds hard cuts between shots."""

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.interfaces import FrameSequence

THUMBNAIL_SIZE = (32, 32)
# A cut changes the picture by at least this many luma levels on average, and by this many times
# more than the frames before and after it do. A fast pan changes all of them alike.
MIN_CUT_DIFFERENCE = 12.0
MIN_CUT_CONTRAST = 3.0
# Pictures that correlate this well differ only in exposure, as under a flash.
MAX_CUT_CORRELATION = 0.75
NEIGHBOR_OFFSETS = (-2, -1, 1, 2)


class CutFinder:
    def __init__(self, frames: FrameSequence) -> None:
        self._frames = frames
        self._thumbnails: dict[int, NDArray[np.float32]] = {}

    def clamp_to_shot(self, start: int, stop: int) -> int:
        """Return the index nearest to `stop`, in either direction, in the shot of `start`."""
        direction = 1 if stop > start else -1
        for index in range(start, stop, direction):
            if self._is_shot_start(max(index, index + direction)):
                return index
        return stop

    def is_beside_cut(self, index: int) -> bool:
        """Return whether frame `index` is the first or the last at a cut."""
        return self._is_shot_start(index) or self._is_shot_start(index + 1)

    def _is_shot_start(self, index: int) -> bool:
        if not 0 < index < len(self._frames.timestamps):
            return False
        difference = self._measure_difference(index)
        if difference < MIN_CUT_DIFFERENCE:
            return False
        neighbors = [
            self._measure_difference(index + offset)
            for offset in NEIGHBOR_OFFSETS
            if 0 < index + offset < len(self._frames.timestamps)
        ]
        before, after = self._get_thumbnail(index - 1), self._get_thumbnail(index)
        correlation = cv2.matchTemplate(before, after, cv2.TM_CCOEFF_NORMED).item()
        is_sudden = difference >= MIN_CUT_CONTRAST * max(neighbors, default=0)
        return is_sudden and correlation < MAX_CUT_CORRELATION

    def _measure_difference(self, index: int) -> float:
        return float(np.abs(self._get_thumbnail(index) - self._get_thumbnail(index - 1)).mean())

    def _get_thumbnail(self, index: int) -> NDArray[np.float32]:
        if index not in self._thumbnails:
            luma = self._frames.read_luma(index)[::3, ::3]
            thumbnail = cv2.resize(luma, THUMBNAIL_SIZE, interpolation=cv2.INTER_AREA)
            self._thumbnails[index] = thumbnail.astype(np.float32)
        return self._thumbnails[index]
