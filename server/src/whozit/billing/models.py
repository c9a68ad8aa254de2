from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from whozit.billing.schemas import PlanName
from whozit.database import Base


class SubscriptionRow(Base):
    __tablename__ = "subscriptions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class BillingPeriodRow(Base):
    """A period and its usage. It has no user id, and outlives account deletion."""

    __tablename__ = "billing_periods"
    __table_args__ = (UniqueConstraint("subscription_id", "starts_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    subscription_id: Mapped[str] = mapped_column(ForeignKey(SubscriptionRow.id))
    store_transaction_id: Mapped[str]
    plan: Mapped[PlanName]
    is_trial: Mapped[bool]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    signed_at: Mapped[datetime]
    # The store signs renewal information separately from the transaction.
    grace_ends_at: Mapped[datetime | None]
    will_renew: Mapped[bool | None]
    renewal_signed_at: Mapped[datetime | None]
    allowance_total: Mapped[int]
    allowance_used: Mapped[int] = mapped_column(default=0)
