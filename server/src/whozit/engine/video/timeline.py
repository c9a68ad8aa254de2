"""Which source frame each frame of the constant-rate output shows."""

from dataclasses import dataclass
from fractions import Fraction

from whozit.engine.video.frame_index import FrameIndex

MIN_FRAME_RATE = 24
MAX_FRAME_RATE = 60
FRAME_RATES = [
    *map(Fraction, range(MIN_FRAME_RATE, MAX_FRAME_RATE + 1)),
    Fraction(30000, 1001),
    Fraction(60000, 1001),
]


@dataclass(frozen=True)
class Timeline:
    """`frame_numbers` holds a position in the FrameIndex for each output frame.

    `start_seconds` is the source time of the first output frame, and so of the first audio sample.
    """

    frame_rate: Fraction
    start_seconds: float
    frame_numbers: list[int]

    @property
    def duration_seconds(self) -> float:
        return float(len(self.frame_numbers) / self.frame_rate)


def plan_timeline(index: FrameIndex, start_seconds: float, end_seconds: float) -> Timeline:
    """Raises ProcessingError with `too_short` if the source ends over a frame before the trim."""
    index.check_time(end_seconds)
    source_interval = index.estimate_frame_interval()
    frame_rate = min(FRAME_RATES, key=lambda rate: abs(rate - 1 / source_interval))
    output_interval = float(1 / frame_rate)
    frame_count = max(1, round((end_seconds - start_seconds) * frame_rate))

    # Align the output with the first frame and sample mid-frame. Otherwise jitter in the source's
    # timestamps would drop and repeat frames.
    first_frame = index.find_frame(start_seconds)
    if abs(start_seconds - index.timestamps[first_frame]) < output_interval:
        start_seconds = index.timestamps[first_frame]
    phase_seconds = min(source_interval, output_interval) / 2
    later_frames = [
        index.find_frame(start_seconds + phase_seconds + position * output_interval)
        for position in range(1, frame_count)
    ]
    return Timeline(frame_rate, start_seconds, [first_frame, *later_frames])
