"""Real recordings, from a dataset that is not part of the repository."""

import json
from pathlib import Path

import av
import cv2
import numpy as np
import pytest

from tests.engine.color_tracker import FixedTracker
from tests.engine.media_inspection import read_duration, read_frames, read_samples, render
from whozit.engine.request import Shape
from whozit.engine.video.audio import SAMPLE_RATE

FORMATS_DIRECTORY = Path(__file__).parents[4] / "shared" / "data" / "formats"
MANIFEST_PATH = FORMATS_DIRECTORY / "sources.json"
RECORDINGS = json.loads(MANIFEST_PATH.read_text()) if MANIFEST_PATH.exists() else []
SEGMENT_SECONDS = 0.3
COMPARISON_SIZE = (72, 72)
UNMASKED_ROWS = np.r_[:28, 44:72]

pytestmark = pytest.mark.skipif(not RECORDINGS, reason=f"{FORMATS_DIRECTORY} is absent")


def read_first_frame(path):
    """Return the upright frame as FFmpeg itself converts it, without tone mapping."""
    with av.open(path) as container:
        frame = next(container.decode(video=0))
        return np.rot90(frame.to_ndarray(format="rgb24"), frame.rotation // 90)


@pytest.mark.parametrize("recording", RECORDINGS, ids=lambda recording: recording["file"])
def test_recording_renders_upright_with_its_colors_and_length(tmp_path, recording):
    source = tmp_path / recording["file"]
    source.symlink_to(FORMATS_DIRECTORY / recording["file"])

    output = render(source, 0, SEGMENT_SECONDS, tracker=FixedTracker(), shape=Shape.SQUARE)

    assert read_duration(output) == pytest.approx(SEGMENT_SECONDS, abs=1 / 24)
    assert len(read_samples(output)) / SAMPLE_RATE == pytest.approx(SEGMENT_SECONDS, abs=0.05)
    upright = read_first_frame(source)
    side = min(upright.shape[:2])
    top, left = ((length - side) // 2 for length in upright.shape[:2])
    crop = upright[top : top + side, left : left + side]
    expected = cv2.resize(crop, COMPARISON_SIZE, interpolation=cv2.INTER_AREA)[UNMASKED_ROWS]
    actual = read_frames(output, COMPARISON_SIZE)[0][UNMASKED_ROWS]
    if recording["ffprobe"]["color_transfer"] in ("arib-std-b67", "smpte2084"):
        assert np.corrcoef(actual.mean(axis=2).ravel(), expected.mean(axis=2).ravel())[0, 1] > 0.9
    else:
        assert cv2.absdiff(actual, expected).mean() < 4
