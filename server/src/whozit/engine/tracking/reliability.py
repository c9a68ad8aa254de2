"""Decides whether a track is good enough to deliver."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import groupby

import numpy as np

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.request import Target
from whozit.engine.tracking.detection import Detection
from whozit.engine.tracking.geometry import Size, place_window

MIN_VISIBLE_FRACTION = 0.15
MAX_DOUBTFUL_SECONDS = 1.0
# A subject that is occluded or leaves shrinks first. One that vanishes at this fraction of its
# recent area or more, away from the frame's edges, has been lost while still in view.
MIN_VANISHING_AREA = 0.6
RECENT_SECONDS = 1.0
MAX_VANISHED_SECONDS = 0.2
MIN_RECALL_OBJECT_SCORE = 3.0
MIN_RECALL_TAP_LOGIT = -2.0
TAP_REGION_PIXELS = 9


@dataclass(frozen=True)
class Evidence:
    """What is known of the subject in one frame. `can_leave` is true at an edge or at a cut."""

    area: float
    is_doubtful: bool
    can_leave: bool


def check_reliability(
    evidence: Mapping[int, Evidence], timestamps: Sequence[float], target_index: int
) -> None:
    """Raise `lost_track` unless the track is reliable. `evidence` has the masked frames."""
    visible_fraction = len(evidence) / len(timestamps)
    if visible_fraction < MIN_VISIBLE_FRACTION:
        raise _refuse(f"the subject is visible in only {visible_fraction:.0%} of the frames")

    def classify_frame(index: int) -> str:
        if index not in evidence:
            return "absent"
        is_doubtful = evidence[index].is_doubtful and not evidence[index].can_leave
        return "doubtful" if is_doubtful else "tracked"

    for state, group in groupby(range(len(timestamps)), classify_frame):
        indexes = list(group)
        start, end = timestamps[indexes[0]], timestamps[indexes[-1]]
        if state == "doubtful" and end - start > MAX_DOUBTFUL_SECONDS:
            raise _refuse(f"the mask is doubtful from {start:.2f} s to {end:.2f} s")
        if state == "absent" and end - start > MAX_VANISHED_SECONDS:
            last_index = indexes[0] - 1 if indexes[0] > target_index else indexes[-1] + 1
            if _has_vanished(evidence, timestamps, last_index):
                raise _refuse(
                    f"the subject vanished in full view at {timestamps[last_index]:.2f} s"
                )


def check_identity(
    prompted: Detection, recalled: Detection | None, target: Target, frame_size: Size
) -> None:
    """Raise `lost_track` if the subject that a pass ended on is clearly not at the tap."""
    if recalled is None or recalled.object_score < MIN_RECALL_OBJECT_SCORE:
        return
    tap = np.multiply((target.x, target.y), frame_size)
    region = place_window(tap, TAP_REGION_PIXELS, frame_size)
    was_selected = prompted.mask.resample(region, region.size).min() > 0
    if was_selected and recalled.mask.resample(region, region.size).max() < MIN_RECALL_TAP_LOGIT:
        raise _refuse("the mask has moved to a subject that was not tapped")


def _has_vanished(
    evidence: Mapping[int, Evidence], timestamps: Sequence[float], last_index: int
) -> bool:
    recent_area = max(
        item.area
        for index, item in evidence.items()
        if abs(timestamps[index] - timestamps[last_index]) <= RECENT_SECONDS
    )
    last = evidence[last_index]
    return not last.can_leave and last.area >= MIN_VANISHING_AREA * recent_area


def _refuse(reason: str) -> ProcessingError:
    return ProcessingError(FailureCode.LOST_TRACK, reason)
