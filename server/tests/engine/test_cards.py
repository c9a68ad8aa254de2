import cv2
import numpy as np
import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from whozit.engine.game_rules import normalize_question
from whozit.engine.rendering.cards import generate_countdown, generate_question_card
from whozit.engine.rendering.clip import Still
from whozit.engine.rendering.typesetting import typeset_artwork
from whozit.engine.request import GameOptions, Shape
from whozit.engine.video.geometry import Size
from whozit.engine.video.picture import BLACK, Picture

TALL_SIZE = Size(720, 1280)
LONGEST_QUESTIONS = [
    "Can you guess which of my coworkers absolutely refused to leave the dance floor?",
    *(character * 80 for character in "W谁한ก😀ش"),
]
# Two characters of each script: without a font, both would be drawn as the same empty box.
CHARACTER_PAIRS = ["ñß", "жя", "λω", "شع", "אש", "कह", "กฮ", "谁猜", "あカ", "한글", "😀🎉"]


def typeset_question(question):
    return typeset_artwork(GameOptions(question, 3), Shape.TALL, TALL_SIZE, "#38bdf8")


def get_card_samples(question):
    return typeset_question(question).question_card.samples


def create_black_still(polygons=()):
    return Still(Picture.allocate(TALL_SIZE).dim(0), polygons, BLACK)


def list_card_pictures(question, still):
    artwork = typeset_question(question)
    countdown = list(generate_countdown(still, artwork, 12))
    return [next(generate_question_card(still, artwork, 12)), countdown[-1]]


def assert_within_the_safe_area(picture):
    rows, columns = np.nonzero(picture.planes[0] > BLACK[0])
    assert 0.14 * TALL_SIZE.height <= rows.min() < rows.max() <= 0.65 * TALL_SIZE.height
    assert 0.06 * TALL_SIZE.width <= columns.min() < columns.max() <= 0.94 * TALL_SIZE.width


@pytest.mark.parametrize("pair", CHARACTER_PAIRS)
def test_each_script_has_glyphs(pair):
    assert not np.array_equal(get_card_samples(pair[0]), get_card_samples(pair[1]))


def test_emoji_are_in_color():
    samples = get_card_samples("❤️")

    assert (samples[..., 2] > 190).sum() > 500


@pytest.mark.parametrize("sequence", ["👍🏿", "🇧🇷", "👩‍🚀"])
def test_emoji_sequence_is_one_glyph(sequence):
    assert get_card_samples(sequence * 4).shape == get_card_samples("😀" * 4).shape


@pytest.mark.parametrize("markup", ["%", "\\", "'", ":", "{}", "<b>", "#panic()", "//", '"', "$"])
def test_markup_characters_are_drawn_as_text(markup):
    assert get_card_samples(f"Who is{markup}").shape[1] > get_card_samples("Who is").shape[1]


@pytest.mark.parametrize("question", LONGEST_QUESTIONS)
def test_longest_questions_stay_on_the_card(question):
    samples = get_card_samples(question)

    is_opaque = samples[..., 3] == 1
    rim = is_opaque & ~cv2.erode(is_opaque.view(np.uint8), None, iterations=4).view(bool)
    assert samples[..., 0][rim].min() > 200


@pytest.mark.parametrize("subject_top", [200, 600])
@pytest.mark.parametrize("question", ["?", *LONGEST_QUESTIONS[:3]])
def test_tall_cards_avoid_the_controls_of_social_apps(question, subject_top):
    subject = np.array([(0, 0), (400, 0), (400, 250), (0, 250)]) + np.array([0, subject_top])

    for picture in list_card_pictures(question, create_black_still([subject])):
        assert_within_the_safe_area(picture)


@pytest.mark.parametrize("subject_top", [190, 450, 720])
def test_question_card_moves_off_the_subject(subject_top):
    subject = np.array([(300, 0), (420, 0), (420, 100), (300, 100)]) + np.array([0, subject_top])

    picture, _ = list_card_pictures("Who is this?", create_black_still([subject]))

    assert (picture.planes[0][subject_top : subject_top + 100, 300:420] == BLACK[0]).all()


def test_countdown_shows_a_different_digit_each_second():
    digits = typeset_question("Who?").digits

    assert len({digit.samples.tobytes() for digit in digits}) == 3


@settings(max_examples=25, derandomize=True, deadline=None)
@given(st.text(st.characters(exclude_categories=["Cc", "Cs"]), min_size=1, max_size=80))
def test_any_valid_question_can_be_drawn(text):
    assume(text.replace("\ufeff", "").strip())

    for picture in list_card_pictures(normalize_question(text), create_black_still()):
        assert_within_the_safe_area(picture)


def test_invisible_question_gives_an_empty_card():
    assert get_card_samples("\u200b")[..., 3].any()
