"""The limits of a guessing game, shared by the API and the command line."""

import unicodedata

MAX_QUESTION_LENGTH = 80
COUNTDOWN_SECONDS_CHOICES = (3, 5, 10)
QUESTION_CARD_SECONDS = 3


def normalize_question(text: str) -> str:
    """Return `text` trimmed, with each run of whitespace replaced by one space.

    Length is counted in code points, as the app counts it. Raises ValueError for a question that
    is empty, too long, or holds a control character or an unpaired surrogate.
    """
    # JavaScript's trim() also removes U+FEFF, which str.split() does not treat as whitespace.
    question = " ".join(text.replace("\ufeff", "").split())
    if not 1 <= len(question) <= MAX_QUESTION_LENGTH:
        raise ValueError(
            f"question has {len(question)} characters, expected 1 to {MAX_QUESTION_LENGTH}"
        )
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in question):
        raise ValueError("question contains a control character or an unpaired surrogate")
    return question
