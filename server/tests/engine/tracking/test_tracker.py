import numpy as np
import pytest

from tests.engine.tracking.scenes import (
    HEIGHT,
    TORSO_Y,
    WIDTH,
    YELLOW,
    build_scene,
    list_exposed_frames,
    list_frames_hiding_other,
    track_scene,
)
from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.outline import Outline
from whozit.engine.request import Target

EXIT_POSITIONS = [*np.linspace(360, 530, 14), *[None] * 10]


def test_subject_is_hidden_before_and_after_the_tapped_frame(tracker):
    scene = build_scene(np.linspace(140, 300, 24))

    assert list_exposed_frames(scene, track_scene(tracker, scene, tap_index=12)) == []


def test_both_sides_of_a_subject_behind_a_pole_are_hidden(tracker):
    scene = build_scene(np.linspace(160, 320, 28), pole=slice(232, 248))

    assert list_exposed_frames(scene, track_scene(tracker, scene)) == []


def test_subject_is_hidden_again_after_full_occlusion(tracker):
    scene = build_scene(np.linspace(130, 350, 36), pole=slice(195, 285))

    assert list_exposed_frames(scene, track_scene(tracker, scene)) == []


def test_subject_is_hidden_again_after_returning_at_the_opposite_edge(tracker):
    scene = build_scene([*EXIT_POSITIONS, *np.linspace(-50, 130, 16)])

    assert list_exposed_frames(scene, track_scene(tracker, scene)) == []


def test_nothing_is_painted_while_the_subject_is_off_screen(tracker):
    masks = track_scene(tracker, build_scene(EXIT_POSITIONS))

    assert not np.any(masks[-10:])


def test_mask_does_not_move_to_a_twin_when_the_subject_leaves(tracker):
    scene = build_scene(EXIT_POSITIONS, np.linspace(200, 280, len(EXIT_POSITIONS)))

    assert list_frames_hiding_other(scene, track_scene(tracker, scene)) == []


def test_subject_is_found_again_while_a_twin_stays_in_view(tracker):
    positions = [*EXIT_POSITIONS, *np.linspace(530, 370, 14)]
    scene = build_scene(positions, np.linspace(180, 240, len(positions)))

    assert list_exposed_frames(scene, track_scene(tracker, scene)) == []


def test_mask_does_not_move_to_another_person_after_a_cut(tracker):
    other_shot = build_scene([None] * 12, [200] * 12, (YELLOW, (240, 240, 240)), seed=1)
    scene = build_scene(np.linspace(160, 200, 12)) + other_shot

    assert not np.any(track_scene(tracker, scene)[12:])


def test_look_alike_after_a_cut_is_refused(tracker):
    scene = build_scene(np.linspace(160, 200, 12)) + build_scene([200] * 12, seed=1)

    with pytest.raises(ProcessingError) as refusal:
        track_scene(tracker, scene)

    assert refusal.value.code == FailureCode.LOST_TRACK


def test_tap_on_a_blank_wall_is_refused(tracker):
    scene = build_scene([None] * 3)

    with pytest.raises(ProcessingError) as refusal:
        tracker.track(scene, 0, Target(0, 0.5, 0.3), lambda fraction: None)

    assert refusal.value.code == FailureCode.NO_TARGET


def test_previewed_part_is_tracked_instead_of_the_whole_subject(tracker, selector):
    scene = build_scene(np.linspace(200, 240, 10))
    _, part = selector.list_candidates(scene.images[0], 200 / WIDTH, TORSO_Y / HEIGHT)

    last_mask = track_scene(tracker, scene, outline=part.outline)[-1]

    assert last_mask[TORSO_Y, 240]
    assert not last_mask[190:].any()


def test_outline_that_matches_no_candidate_is_tracked_as_given(tracker):
    scene = build_scene([200] * 3)
    head = np.float32([[180, 67], [220, 67], [220, 105], [180, 105]]) / (WIDTH, HEIGHT)

    first_mask = track_scene(tracker, scene, outline=Outline([head]))[0]

    assert first_mask[87, 200]
    assert not first_mask[TORSO_Y, 200]


def test_progress_rises_to_completion(tracker):
    fractions = []

    tracker.track(build_scene([200] * 8), 4, Target(0, 200 / WIDTH, 0.5), fractions.append)

    assert fractions == sorted(fractions)
    assert fractions[-1] == 1
