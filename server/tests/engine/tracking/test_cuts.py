import numpy as np

from tests.engine.tracking.scenes import build_scene
from whozit.engine.tracking.cuts import CutFinder


def test_shot_ends_at_a_cut_in_both_directions():
    cuts = CutFinder(build_scene([200] * 5) + build_scene([200] * 5, seed=1))

    assert (cuts.clamp_to_shot(0, 9), cuts.clamp_to_shot(9, 0)) == (4, 5)


def test_fast_pan_is_not_a_cut():
    scene = build_scene([200] * 10)
    scene.images = [np.roll(image, 70 * index, axis=1) for index, image in enumerate(scene.images)]

    assert CutFinder(scene).clamp_to_shot(0, 9) == 9


def test_light_switched_off_is_not_a_cut():
    scene = build_scene([200] * 10)
    scene.images[5:] = [image // 2 for image in scene.images[5:]]

    assert CutFinder(scene).clamp_to_shot(0, 9) == 9
