"""Stand-ins for the mail server, Apple, Google, the App Store and the mask preview."""

import re
from datetime import UTC, datetime, timedelta

import numpy as np
from numpy.typing import NDArray

from whozit.accounts.interfaces import VerifiedIdentity
from whozit.api.errors import ApiError, ErrorCode
from whozit.billing.receipts import VerifiedRenewal, VerifiedTransaction
from whozit.engine.outline import Outline
from whozit.engine.tracking.interfaces import Candidate, Extent, Selector
from whozit.services import Adapters

RECEIPT_PATTERN = re.compile(
    r"dev:([\w-]{1,100}):([\w.]{1,100}):(trial|active|grace|expired):([0-9]{1,13})"
)
TRIAL_LENGTH = timedelta(days=7)
GRACE_LENGTH = timedelta(days=16)


class ConsoleCodeSender:
    def send_code(self, email: str, code: str) -> None:
        print(f"Sign-in code for {email}: {code}", flush=True)


class DevIdentityVerifier:
    """Accepts `dev:<email>`."""

    def verify_token(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        match = re.fullmatch(r"dev:(.{1,64}@.{1,255})", identity_token.lower())
        if match is None:
            raise ApiError(ErrorCode.IDENTITY_TOKEN_INVALID, "Expected 'dev:<email>'")
        return VerifiedIdentity(match[1], match[1], is_email_authoritative=True)


class DevAppleGrantClient:
    def fetch_refresh_token(self, authorization_code: str) -> str | None:
        return f"dev-refresh-token:{authorization_code}"

    def revoke_refresh_token(self, refresh_token: str) -> None:
        print(f"Revoked Apple grant {refresh_token}", flush=True)


class DevReceiptVerifier:
    """Accepts `dev:<subscription id>:<product id>:<state>:<purchase time in ms>`.

    The purchase time identifies the period: a later one opens a new period with a new allowance.
    """

    def verify_receipt(self, receipt: str) -> VerifiedTransaction:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise ApiError(ErrorCode.RECEIPT_INVALID, f"Expected {RECEIPT_PATTERN.pattern}")
        subscription_id, product_id, state, purchase_ms = match.groups()
        now = datetime.now(UTC)
        starts_at = datetime.fromtimestamp(int(purchase_ms) / 1000, UTC)
        paid_length = timedelta(days=365 if product_id.endswith("yearly") else 30)
        ends_at = {"trial": starts_at + TRIAL_LENGTH, "active": starts_at + paid_length}
        return VerifiedTransaction(
            subscription_id=f"dev:{subscription_id}",
            transaction_id=f"{subscription_id}-{purchase_ms}",
            product_id=product_id,
            is_trial=state == "trial",
            starts_at=starts_at,
            ends_at=ends_at.get(state, now),
            revoked_at=None,
            signed_at=now,
            renewal=VerifiedRenewal(
                signed_at=now,
                will_renew=state != "expired",
                grace_ends_at=now + GRACE_LENGTH if state == "grace" else None,
            ),
        )

    def verify_notification(self, signed_payload: str) -> VerifiedTransaction | None:
        return self.verify_receipt(signed_payload)


class CircleSelector:
    """Offers a large and a small circle around any tap."""

    def list_candidates(self, image: NDArray[np.uint8], x: float, y: float) -> list[Candidate]:
        height, width = image.shape[:2]
        angles = np.linspace(0, 2 * np.pi, 48, endpoint=False)
        circle = np.column_stack([np.cos(angles) / width, np.sin(angles) / height])
        circle *= min(width, height)
        return [
            Candidate(extent, Outline([(circle * radius + (x, y)).astype(np.float32)]))
            for extent, radius in ((Extent.WHOLE, 0.2), (Extent.PART, 0.08))
        ]


def create_dev_adapters(selector: Selector) -> Adapters:
    return Adapters(
        code_sender=ConsoleCodeSender(),
        apple_verifier=DevIdentityVerifier(),
        google_verifier=DevIdentityVerifier(),
        apple_grants=DevAppleGrantClient(),
        receipt_verifier=DevReceiptVerifier(),
        selector=selector,
    )
