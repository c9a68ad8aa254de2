"""What a user may do now. The state is derived from dates on every read, and never stored."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from whozit.api.errors import ApiError, ErrorCode
from whozit.billing.models import BillingPeriodRow, SubscriptionRow
from whozit.billing.schemas import Entitlement, EntitlementState, PlanName

# A purchase counts at once, also when the store's clock is ahead of ours.
CLOCK_SKEW = timedelta(minutes=1)

NO_ENTITLEMENT = Entitlement(
    plan=PlanName.NONE,
    state=EntitlementState.NONE,
    period_start=None,
    period_end=None,
    grace_end=None,
    will_renew=None,
    allowance_total=0,
    allowance_used=0,
    allowance_remaining=0,
    store_transaction_id=None,
)


def get_entitlement(session: Session, user_id: UUID) -> Entitlement:
    now = datetime.now(UTC)
    period = _find_current_period(session, user_id, now)
    if period is None:
        return NO_ENTITLEMENT
    state = _get_state(period, now)
    return Entitlement(
        plan=period.plan,
        state=state,
        period_start=period.starts_at,
        period_end=period.revoked_at or period.ends_at,
        grace_end=period.grace_ends_at if state is EntitlementState.GRACE else None,
        will_renew=period.will_renew,
        allowance_total=period.allowance_total,
        allowance_used=period.allowance_used,
        allowance_remaining=_count_remaining(period, now),
        store_transaction_id=period.store_transaction_id,
    )


def require_allowance(session: Session, user_id: UUID) -> BillingPeriodRow:
    """Return the period that pays for the next video, or raise a 402 error."""
    now = datetime.now(UTC)
    period = _find_current_period(session, user_id, now)
    if period is None or _get_state(period, now) is EntitlementState.EXPIRED:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "No trial or subscription is active")
    if _count_remaining(period, now) == 0:
        raise ApiError(ErrorCode.ALLOWANCE_EXHAUSTED, "This period's allowance is used up")
    return period


def _find_current_period(session: Session, user_id: UUID, now: datetime) -> BillingPeriodRow | None:
    """Take each subscription's latest started period, and of those the most useful one.

    The App Store bills a renewal up to a day early; it does not count until it starts.
    """
    periods = session.scalars(
        select(BillingPeriodRow)
        .join(SubscriptionRow)
        .where(SubscriptionRow.user_id == user_id, BillingPeriodRow.starts_at <= now + CLOCK_SKEW)
        .ext(distinct_on(BillingPeriodRow.subscription_id))
        .order_by(BillingPeriodRow.subscription_id, BillingPeriodRow.starts_at.desc())
    )
    return max(
        periods,
        key=lambda period: (
            _count_remaining(period, now) > 0,
            _get_state(period, now) is not EntitlementState.EXPIRED,
            period.starts_at,
        ),
        default=None,
    )


def _get_state(period: BillingPeriodRow, now: datetime) -> EntitlementState:
    if period.revoked_at is not None:
        return EntitlementState.EXPIRED
    if now < period.ends_at:
        return EntitlementState.TRIAL if period.is_trial else EntitlementState.ACTIVE
    if period.grace_ends_at is not None and now < period.grace_ends_at:
        return EntitlementState.GRACE
    return EntitlementState.EXPIRED


def _count_remaining(period: BillingPeriodRow, now: datetime) -> int:
    if _get_state(period, now) is EntitlementState.EXPIRED:
        return 0
    return max(0, period.allowance_total - period.allowance_used)
