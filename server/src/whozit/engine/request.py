"""What callers ask of the engine, and what they get back."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from whozit.engine.outline import Outline


class Shape(StrEnum):
    TALL = "tall"
    SQUARE = "square"
    WIDE = "wide"


class MaskColor(StrEnum):
    SKY = "sky"
    PINK = "pink"
    YELLOW = "yellow"
    GREEN = "green"
    BLACK = "black"


class Stage(StrEnum):
    TRACKING = "tracking"
    RENDERING = "rendering"


# Receives the stage and its completed fraction, 0-1, on the calling thread. An exception raised
# by the callback aborts the run and propagates, which is how a job is cancelled.
ProgressCallback = Callable[[Stage, float], None]


@dataclass(frozen=True)
class Target:
    """A tap at `time_seconds` of the source; `x` and `y` are 0-1 in the upright frame.

    `outline` is the candidate that the user chose in the mask preview. Without it, the whole
    subject is tracked.
    """

    time_seconds: float
    x: float
    y: float
    outline: Outline | None = None


@dataclass(frozen=True)
class GameOptions:
    question: str
    countdown_seconds: int
    mute_until_reveal: bool = False


@dataclass(frozen=True)
class RenderRequest:
    """Temporary files go to `work_directory`, which the caller creates and removes."""

    source_path: Path
    trim_start_seconds: float
    trim_end_seconds: float
    target: Target
    shape: Shape
    output_path: Path
    work_directory: Path
    thumbnail_path: Path | None = None
    game: GameOptions | None = None
    mask_color: MaskColor = MaskColor.SKY


@dataclass(frozen=True)
class RenderResult:
    width: int
    height: int
    duration_seconds: float
