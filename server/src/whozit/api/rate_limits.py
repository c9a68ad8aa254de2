"""Fixed-window rate limits in PostgreSQL, shared by all API processes."""

import hmac
import math
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from whozit.api.errors import ApiError, ErrorCode
from whozit.database import Base

WINDOW = timedelta(hours=1)


class RateLimitRow(Base):
    __tablename__ = "rate_limits"

    key_digest: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimiter:
    """Keys are stored as HMACs, so that the table holds no email or IP address."""

    def __init__(self, secret_key: SecretStr) -> None:
        self._secret = secret_key.get_secret_value().encode()

    def count_request(self, session: Session, key: str, hourly_limit: int) -> None:
        """Count one request when `session` commits, or raise `rate_limited`."""
        now = datetime.now(UTC)
        is_expired = RateLimitRow.expires_at <= now
        request_count, expires_at = session.execute(
            insert(RateLimitRow)
            .values(
                key_digest=hmac.digest(self._secret, key.encode(), "sha256").hex(),
                request_count=1,
                expires_at=now + WINDOW,
            )
            .on_conflict_do_update(
                index_elements=[RateLimitRow.key_digest],
                set_={
                    "request_count": case((is_expired, 1), else_=RateLimitRow.request_count + 1),
                    "expires_at": case((is_expired, now + WINDOW), else_=RateLimitRow.expires_at),
                },
            )
            .returning(RateLimitRow.request_count, RateLimitRow.expires_at)
        ).one()
        if request_count > hourly_limit:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"The limit is {hourly_limit} requests per hour",
                retry_after_sec=math.ceil((expires_at - now).total_seconds()),
            )
