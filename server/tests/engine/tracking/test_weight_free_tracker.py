from dev.weight_free_tracker import WeightFreeTracker
from tests.engine.tracking.scenes import TORSO_Y, build_scene, track_scene


def test_tapped_region_is_followed_without_the_model():
    scene = build_scene(range(200, 260, 5))

    last_mask = track_scene(WeightFreeTracker(), scene)[-1]

    assert last_mask[TORSO_Y, 255]
    assert not last_mask[TORSO_Y, 180]
