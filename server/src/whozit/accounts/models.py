from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from whozit.accounts.schemas import AuthProvider
from whozit.database import Base


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Set only when control of the mailbox is proven, because sign-ins are linked by it.
    email: Mapped[str | None] = mapped_column(unique=True)
    age_confirmed_at: Mapped[datetime]
    created_at: Mapped[datetime]

    identities: Mapped[list["IdentityRow"]] = relationship(viewonly=True)


class IdentityRow(Base):
    """One way to sign in. For the provider `email`, the subject is the address."""

    __tablename__ = "identities"

    provider: Mapped[AuthProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(UserRow.id, ondelete="CASCADE"), index=True)
    email: Mapped[str | None]
    refresh_token: Mapped[str | None]


class SessionRow(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(UserRow.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthCodeRow(Base):
    __tablename__ = "auth_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    attempts: Mapped[int]


class UsedNonceRow(Base):
    __tablename__ = "used_nonces"

    nonce_digest: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
