"""The reasons for which the engine refuses a video."""

from enum import StrEnum


class FailureCode(StrEnum):
    NO_TARGET = "no_target"
    LOST_TRACK = "lost_track"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    UNSUPPORTED_FORMAT = "unsupported_format"
    INTERNAL = "internal"


class ProcessingError(Exception):
    """A refusal. `code` is reported to the user; the message is for logs."""

    def __init__(self, code: FailureCode, message: str) -> None:
        super().__init__(message)
        self.code = code
