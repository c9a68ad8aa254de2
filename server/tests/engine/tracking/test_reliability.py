from types import SimpleNamespace

import numpy as np
import pytest

from whozit.engine.errors import ProcessingError
from whozit.engine.request import Target
from whozit.engine.tracking.geometry import Box
from whozit.engine.tracking.reliability import Evidence, check_identity, check_reliability
from whozit.engine.tracking.soft_mask import SoftMask

EVIDENCE = {
    "#": Evidence(area=1000, is_doubtful=False, can_leave=False),
    "-": Evidence(area=100, is_doubtful=False, can_leave=False),
    "|": Evidence(area=1000, is_doubtful=False, can_leave=True),
    "?": Evidence(area=1000, is_doubtful=True, can_leave=False),
}


def find_refusal(frames, target_index=0):
    """`frames` has a key of EVIDENCE, or a dot for an absent subject, for each quarter second."""
    evidence = {index: EVIDENCE[key] for index, key in enumerate(frames) if key != "."}
    try:
        check_reliability(evidence, [index / 4 for index in range(len(frames))], target_index)
    except ProcessingError as error:
        return f"{error.code}: {error}"
    return None


@pytest.mark.parametrize(
    "frames",
    ["####|..........|####", "####-..........#####", "####???####"],
    ids=["exit and return", "gradual occlusion", "brief doubt"],
)
def test_explained_gap_is_delivered(frames):
    assert find_refusal(frames) is None


def test_subject_that_vanishes_in_full_view_is_refused():
    assert find_refusal("#####.....") == "lost_track: the subject vanished in full view at 1.00 s"


def test_subject_that_vanishes_before_the_tap_is_refused():
    assert "vanished in full view at 1.25 s" in find_refusal(".....#####", target_index=9)


def test_long_doubt_is_refused():
    assert find_refusal("##??????##") == "lost_track: the mask is doubtful from 0.50 s to 1.75 s"


def test_subject_that_is_almost_never_in_view_is_refused():
    assert "visible in only 10%" in find_refusal("#|" + "." * 18)


def build_detection(columns):
    logits = np.full((100, 100), -10, np.float32)
    logits[:, columns] = 10
    return SimpleNamespace(mask=SoftMask(Box(0, 0, 100, 100), logits), object_score=8)


def test_track_that_ends_on_the_neighbor_is_refused():
    pair, neighbor = build_detection(slice(10, 90)), build_detection(slice(50, 90))

    with pytest.raises(ProcessingError, match="not tapped"):
        check_identity(pair, neighbor, Target(0, 0.25, 0.5), (100, 100))
