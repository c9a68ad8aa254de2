import numpy as np
import pytest

from whozit.engine.tracking.background import is_background

BACKGROUNDS = {
    "sky": [np.s_[:30]],
    "floor": [np.s_[60:]],
    "hedge across the frame": [np.s_[40:60]],
    "wall on one side": [np.s_[:, :30]],
}
SUBJECTS = {
    "standing person": [np.s_[20:90, 40:60]],
    "person entering": [np.s_[20:, :15]],
    "selfie with shoulders across the frame": [np.s_[65:], np.s_[15:65, 30:70]],
    "close-up cut at the top and bottom": [np.s_[:, 25:75]],
}


def build_mask(regions):
    pixels = np.zeros((100, 100), bool)
    for region in regions:
        pixels[region] = True
    return pixels


@pytest.mark.parametrize("regions", BACKGROUNDS.values(), ids=BACKGROUNDS)
def test_scenery_is_background(regions):
    assert is_background(build_mask(regions))


@pytest.mark.parametrize("regions", SUBJECTS.values(), ids=SUBJECTS)
def test_subject_is_not_background(regions):
    assert not is_background(build_mask(regions))
