"""Six-digit sign-in codes."""

import math
import secrets
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from werkzeug.security import check_password_hash, generate_password_hash

from whozit.accounts.models import AuthCodeRow
from whozit.api.errors import ApiError, ErrorCode
from whozit.database import Database

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPTS = 5
# No work factor protects a million possibilities; the secret key in the hash input does.
HASH_METHOD = "pbkdf2:sha256:10000"


def issue_code(session: Session, secret_key: SecretStr, email: str) -> str:
    """Replace the code of `email`, or raise `resend_too_soon`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    now = datetime.now(UTC)
    values = {
        "code_hash": generate_password_hash(_add_secret(secret_key, code), HASH_METHOD),
        "sent_at": now,
        "expires_at": now + CODE_LIFETIME,
        "attempts": 0,
    }
    stored_email = session.scalar(
        insert(AuthCodeRow)
        .values(email=email, **values)
        .on_conflict_do_update(
            index_elements=[AuthCodeRow.email],
            set_=values,
            where=AuthCodeRow.sent_at <= now - RESEND_INTERVAL,
        )
        .returning(AuthCodeRow.email)
    )
    if stored_email is None:
        remaining = session.get_one(AuthCodeRow, email).sent_at + RESEND_INTERVAL - now
        raise ApiError(
            ErrorCode.RESEND_TOO_SOON,
            f"A code was sent within the last {RESEND_INTERVAL.seconds} s",
            retry_after_sec=math.ceil(min(remaining, RESEND_INTERVAL).total_seconds()),
        )
    return code


def delete_code(session: Session, email: str) -> None:
    session.execute(delete(AuthCodeRow).where(AuthCodeRow.email == email))


def redeem_code(database: Database, secret_key: SecretStr, email: str, code: str) -> None:
    """Consume the code, or count a failed attempt and raise. The row lock serializes guesses."""
    locked_error = ApiError(ErrorCode.CODE_LOCKED, f"{MAX_ATTEMPTS} attempts have failed")
    with database.begin() as session:
        row = session.get(AuthCodeRow, email, with_for_update=True)
        if row is None or row.expires_at <= datetime.now(UTC):
            raise ApiError(ErrorCode.CODE_EXPIRED, "No valid code exists for this email")
        if row.attempts >= MAX_ATTEMPTS:
            raise locked_error
        if check_password_hash(row.code_hash, _add_secret(secret_key, code)):
            session.delete(row)
            return
        row.attempts += 1
    if row.attempts >= MAX_ATTEMPTS:
        raise locked_error
    raise ApiError(
        ErrorCode.CODE_INVALID, "The code is wrong", attempts_left=MAX_ATTEMPTS - row.attempts
    )


def _add_secret(secret_key: SecretStr, code: str) -> str:
    return f"{secret_key.get_secret_value()}:{code}"
