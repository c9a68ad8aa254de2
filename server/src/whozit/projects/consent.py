"""The statement that a user accepts before any part of a video leaves the phone."""

from typing import Literal

from pydantic import Field, StrictBool

from whozit.api.errors import ApiError, ErrorCode
from whozit.api.schemas import Schema

# Projects store the version, so a changed wording needs a new entry; never edit an old one.
CONSENT_STATEMENTS = {
    1: (
        "I have rights to this video; any private person shown has agreed; "
        "the hidden person is an adult."
    ),
}


class Consent(Schema):
    accepted: StrictBool
    statement_version: Literal[1] = Field(description=f"Version 1: {CONSENT_STATEMENTS[1]}")


def require_consent(consent: Consent) -> None:
    if not consent.accepted:
        raise ApiError(ErrorCode.CONSENT_REQUIRED, "consent.accepted must be true")
