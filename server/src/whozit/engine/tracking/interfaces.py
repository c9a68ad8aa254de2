"""The boundary between tracking and the rest of the engine."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

from whozit.engine.outline import Outline
from whozit.engine.request import Target

# Frames are scaled down, never up, to this long side before selection and tracking.
ANALYSIS_LONG_SIDE = 960


class FrameSequence(Protocol):
    """Upright, square-pixel SDR frames at analysis size, with thread-safe random access.

    A read blocks until the frame has been decoded, and raises the decoder's error if it failed.
    """

    @property
    def timestamps(self) -> Sequence[float]:
        """Source time of each frame in seconds, strictly increasing."""

    @property
    def size(self) -> tuple[int, int]:
        """Width and height in pixels."""

    def read_rgb(self, index: int) -> NDArray[np.uint8]:
        """Return shape [height, width, 3]."""

    def read_luma(self, index: int) -> NDArray[np.uint8]:
        """Return shape [height, width]."""


class Tracker(Protocol):
    def track(
        self,
        frames: FrameSequence,
        target_index: int,
        target: Target,
        on_progress: Callable[[float], None],
    ) -> list[Outline]:
        """Return the outline to paint in each frame, margin included.

        `target_index` is the frame on screen at `target.time_seconds`. `on_progress` is called on
        the calling thread. Raises ProcessingError with `no_target` or `lost_track`.
        """


class Extent(StrEnum):
    WHOLE = "whole"
    PART = "part"


@dataclass(frozen=True)
class Candidate:
    extent: Extent
    outline: Outline


class Selector(Protocol):
    def list_candidates(self, image: NDArray[np.uint8], x: float, y: float) -> list[Candidate]:
        """Return the whole subject at the tap, then a smaller part of it if there is one.

        `image` is RGB of any size. The list is empty when the tap hits only background.
        Thread-safe.
        """
