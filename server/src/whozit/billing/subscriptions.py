"""Recording verified transactions, which can arrive repeatedly and in any order."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from whozit.accounts.users import get_user
from whozit.api.errors import ApiError, ErrorCode
from whozit.billing.models import BillingPeriodRow, SubscriptionRow
from whozit.billing.receipts import VerifiedRenewal, VerifiedTransaction
from whozit.billing.schemas import Plan


def record_purchase(
    session: Session, plans: Sequence[Plan], transaction: VerifiedTransaction, user_id: UUID
) -> None:
    """Record `transaction`, and move its subscription to `user_id`."""
    get_user(session, user_id, lock=True)
    record_transaction(session, plans, transaction).user_id = user_id


def record_transaction(
    session: Session, plans: Sequence[Plan], transaction: VerifiedTransaction
) -> SubscriptionRow:
    plan = next((plan for plan in plans if plan.product_id == transaction.product_id), None)
    if plan is None:
        raise ApiError(ErrorCode.RECEIPT_INVALID, f"Unknown product {transaction.product_id!r}")
    subscription = _lock_subscription(session, transaction.subscription_id)
    period = session.scalar(
        select(BillingPeriodRow).filter_by(
            subscription_id=subscription.id, starts_at=transaction.starts_at
        )
    )
    if period is None:
        period = BillingPeriodRow(subscription_id=subscription.id, starts_at=transaction.starts_at)
        _apply_transaction(period, plan, transaction)
        session.add(period)
    # A receipt that was signed before a refund still verifies, so older data never wins.
    elif transaction.signed_at > period.signed_at:
        _apply_transaction(period, plan, transaction)
    if transaction.renewal:
        _apply_renewal(period, transaction.renewal)
    return subscription


def _lock_subscription(session: Session, subscription_id: str) -> SubscriptionRow:
    session.execute(insert(SubscriptionRow).values(id=subscription_id).on_conflict_do_nothing())
    return session.get_one(SubscriptionRow, subscription_id, with_for_update=True)


def _apply_transaction(
    period: BillingPeriodRow, plan: Plan, transaction: VerifiedTransaction
) -> None:
    period.store_transaction_id = transaction.transaction_id
    period.plan = plan.plan
    period.is_trial = transaction.is_trial
    period.ends_at = transaction.ends_at
    period.revoked_at = transaction.revoked_at
    period.signed_at = transaction.signed_at
    period.allowance_total = plan.trial_allowance if transaction.is_trial else plan.allowance


def _apply_renewal(period: BillingPeriodRow, renewal: VerifiedRenewal) -> None:
    if period.renewal_signed_at is None or renewal.signed_at > period.renewal_signed_at:
        period.renewal_signed_at = renewal.signed_at
        period.will_renew = renewal.will_renew
        period.grace_ends_at = renewal.grace_ends_at
