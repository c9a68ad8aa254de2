import pytest

from whozit.engine.game_rules import normalize_question


def test_whitespace_is_trimmed_and_collapsed():
    assert normalize_question("\ufeff Who\n is\tthis? ") == "Who is this?"


def test_length_is_counted_in_code_points_after_trimming():
    assert normalize_question(f" {'😀' * 80} ") == "😀" * 80


@pytest.mark.parametrize("text", ["", " \n", "a" * 81, "👍🏿" * 41])
def test_question_outside_the_length_limits_is_refused(text):
    with pytest.raises(ValueError, match="expected 1 to 80"):
        normalize_question(text)


@pytest.mark.parametrize("text", ["a\x00", "a\x1b", "a\ud83d"])
def test_control_characters_and_surrogates_are_refused(text):
    with pytest.raises(ValueError, match="control character"):
        normalize_question(text)
