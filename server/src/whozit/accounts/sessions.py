"""Session tokens: JWTs that are valid only while their row exists."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from whozit.accounts.models import SessionRow
from whozit.database import Database
from whozit.live.notifications import publish_revocation

SESSION_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID


def issue_token(session: Session, secret_key: SecretStr, user_id: UUID) -> str:
    row = SessionRow(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(row)
    session.flush()
    claims = {"jti": str(row.id), "exp": row.expires_at}
    return jwt.encode(claims, _load_key(secret_key), ALGORITHM)


def authenticate_token(database: Database, secret_key: SecretStr, token: str) -> Caller | None:
    """Return None for a token that is malformed, forged, expired or revoked."""
    try:
        claims = jwt.decode(
            token, _load_key(secret_key), [ALGORITHM], options={"require": ["exp", "jti"]}
        )
    except (jwt.InvalidTokenError, UnicodeError):
        return None
    session_id = UUID(claims["jti"])
    with database() as session:
        user_id = session.scalar(select(SessionRow.user_id).where(SessionRow.id == session_id))
    return Caller(user_id, session_id) if user_id else None


def revoke_session(database: Database, caller: Caller) -> None:
    with database.begin() as session:
        session.execute(delete(SessionRow).where(SessionRow.id == caller.session_id))
        publish_revocation(session, caller.session_id)


def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
