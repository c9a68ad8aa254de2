"""Finding, creating and describing users."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from whozit.accounts.interfaces import VerifiedIdentity
from whozit.accounts.models import IdentityRow, UserRow
from whozit.accounts.schemas import Account, AuthProvider, User
from whozit.api.errors import ApiError, ErrorCode
from whozit.billing.entitlements import get_entitlement
from whozit.database import acquire_advisory_lock


def get_user(session: Session, user_id: UUID, *, lock: bool = False) -> UserRow:
    """With `lock`, other changes to the account wait until the transaction ends."""
    user = session.get(UserRow, user_id, with_for_update=lock)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account has been deleted")
    return user


def get_account(session: Session, user_id: UUID) -> Account:
    user = get_user(session, user_id)
    providers = {identity.provider for identity in user.identities}
    provider_email = next((identity.email for identity in user.identities if identity.email), None)
    return Account(
        user=User(
            id=user.id,
            email=user.email or provider_email,
            auth_providers=[provider for provider in AuthProvider if provider in providers],
            age_confirmed_at=user.age_confirmed_at,
            created_at=user.created_at,
        ),
        entitlement=get_entitlement(session, user_id),
    )


def get_or_create_identity(
    session: Session, provider: AuthProvider, verified: VerifiedIdentity
) -> IdentityRow:
    """A new identity joins the user with the same authoritative email, or else a new user."""
    email = verified.email if verified.is_email_authoritative else None
    # Serializes parallel first sign-ins, which have no row to lock yet.
    acquire_advisory_lock(session, email or verified.subject)
    identity = session.get(IdentityRow, (provider, verified.subject))
    if identity is None:
        user = _get_or_create_user(session, email)
        identity = IdentityRow(
            provider=provider, subject=verified.subject, user_id=user.id, email=verified.email
        )
        session.add(identity)
    return identity


def _get_or_create_user(session: Session, email: str | None) -> UserRow:
    user = session.scalar(select(UserRow).where(UserRow.email == email)) if email else None
    if user is None:
        now = datetime.now(UTC)
        user = UserRow(email=email, age_confirmed_at=now, created_at=now)
        session.add(user)
        session.flush()
    return user
