import av
import pytest

from dev.clips import draw_scene
from tests.engine.color_tracker import find_red_pixels

WOMAN_POINTS = {"head": (0.32, 0.35), "torso": (0.245, 0.42), "legs": (0.27, 0.57)}
DOG_POINT = (0.47, 0.62)


@pytest.fixture(scope="module")
def woman_and_dog(find_shared_file):
    with av.open(find_shared_file("data/clips/woman_and_dog.mp4")) as container:
        return next(container.decode(video=0)).to_ndarray(format="rgb24")


@pytest.mark.parametrize("tap", WOMAN_POINTS.values(), ids=WOMAN_POINTS)
def test_any_tap_on_a_person_selects_all_of_her_and_not_her_dog(selector, woman_and_dog, tap):
    mask = selector.list_candidates(woman_and_dog, *tap)[0].outline.rasterize(1000, 1000)

    points = [*WOMAN_POINTS.values(), DOG_POINT]
    assert [mask[round(y * 1000), round(x * 1000)] for x, y in points] == [True, True, True, False]


def test_tap_on_the_pavement_gives_no_candidate(selector, woman_and_dog):
    assert selector.list_candidates(woman_and_dog, 0.75, 0.85) == []


def test_plain_object_is_selected_without_its_backdrop(selector):
    image = draw_scene(640, 360, (0.5, 0.5))

    mask = selector.list_candidates(image, 0.5, 0.5)[0].outline.rasterize(640, 360)

    disc = find_red_pixels(image)
    assert mask[disc].all()
    assert mask.sum() < 1.5 * disc.sum()


def test_tap_on_the_last_pixel_of_a_tiny_image_gives_no_candidate(selector):
    assert selector.list_candidates(draw_scene(2, 2, None), 1, 1) == []
