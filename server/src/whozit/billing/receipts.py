"""Subscription data whose store signature has been verified."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedRenewal:
    signed_at: datetime
    will_renew: bool
    grace_ends_at: datetime | None


@dataclass(frozen=True)
class VerifiedTransaction:
    """One billing period, as the store saw it at `signed_at`."""

    subscription_id: str
    transaction_id: str
    product_id: str
    is_trial: bool
    starts_at: datetime
    ends_at: datetime
    revoked_at: datetime | None
    signed_at: datetime
    renewal: VerifiedRenewal | None = None


class ReceiptVerifier(Protocol):
    """Both methods raise `ApiError` with `receipt_invalid` or `service_unavailable`."""

    def verify_receipt(self, receipt: str) -> VerifiedTransaction: ...

    def verify_notification(self, signed_payload: str) -> VerifiedTransaction | None:
        """Return None for an authentic notification that concerns no subscription."""
