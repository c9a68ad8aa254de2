"""Verification of App Store signed transactions and server notifications."""

from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from typing import TypeVar

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from whozit.api.errors import ApiError, ErrorCode
from whozit.billing.receipts import VerifiedRenewal, VerifiedTransaction
from whozit.config import AppStoreSettings

Decoded = TypeVar("Decoded")


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        root_certificates = [settings.root_certificate_file.read_bytes()]
        # App Review and TestFlight buy in the sandbox, against the production server.
        self._production, self._sandbox = (
            SignedDataVerifier(
                root_certificates,
                settings.online_checks,
                environment,
                settings.bundle_id,
                settings.app_id,
            )
            for environment in (Environment.PRODUCTION, Environment.SANDBOX)
        )

    def verify_receipt(self, receipt: str) -> VerifiedTransaction:
        return self._decode_in_any_environment(
            lambda verifier: _decode_transaction(verifier, receipt)
        )

    def verify_notification(self, signed_payload: str) -> VerifiedTransaction | None:
        return self._decode_in_any_environment(
            lambda verifier: _decode_notification(verifier, signed_payload)
        )

    def _decode_in_any_environment(
        self, decode_with: Callable[[SignedDataVerifier], Decoded]
    ) -> Decoded:
        try:
            try:
                return decode_with(self._production)
            except VerificationException:
                return decode_with(self._sandbox)
        except VerificationException as error:
            is_retryable = error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
            code = ErrorCode.SERVICE_UNAVAILABLE if is_retryable else ErrorCode.RECEIPT_INVALID
            raise ApiError(code, f"App Store verification: {error.status.name}") from error


def _decode_transaction(verifier: SignedDataVerifier, receipt: str) -> VerifiedTransaction:
    payload = verifier.verify_and_decode_signed_transaction(receipt)
    if not (
        payload.transactionId
        and payload.productId
        and payload.purchaseDate
        and payload.expiresDate
        and payload.signedDate
    ):
        raise ApiError(ErrorCode.RECEIPT_INVALID, "The transaction is not a subscription period")
    starts_at = _parse_timestamp(payload.purchaseDate)
    if payload.environment is Environment.SANDBOX:
        # The sandbox renews for free every few minutes. A period is identified by `starts_at`, so
        # all renewals of a calendar month extend one period and share its allowance.
        starts_at = datetime(starts_at.year, starts_at.month, 1, tzinfo=UTC)
    return VerifiedTransaction(
        subscription_id=f"apple:{payload.rawEnvironment}:{payload.originalTransactionId}",
        transaction_id=payload.transactionId,
        product_id=payload.productId,
        is_trial=payload.offerDiscountType is OfferDiscountType.FREE_TRIAL,
        starts_at=starts_at,
        ends_at=_parse_timestamp(payload.expiresDate),
        revoked_at=_parse_optional_timestamp(payload.revocationDate),
        signed_at=_parse_timestamp(payload.signedDate),
    )


def _decode_notification(
    verifier: SignedDataVerifier, signed_payload: str
) -> VerifiedTransaction | None:
    """The notification type is irrelevant: the enclosed data states the current facts."""
    data = verifier.verify_and_decode_notification(signed_payload).data
    if data is None or data.signedTransactionInfo is None:
        return None
    transaction = _decode_transaction(verifier, data.signedTransactionInfo)
    if data.signedRenewalInfo is None:
        return transaction
    payload = verifier.verify_and_decode_renewal_info(data.signedRenewalInfo)
    renewal = VerifiedRenewal(
        signed_at=_parse_optional_timestamp(payload.signedDate) or transaction.signed_at,
        will_renew=payload.autoRenewStatus is AutoRenewStatus.ON,
        grace_ends_at=_parse_optional_timestamp(payload.gracePeriodExpiresDate),
    )
    return replace(transaction, renewal=renewal)


def _parse_timestamp(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


def _parse_optional_timestamp(milliseconds: int | None) -> datetime | None:
    return None if milliseconds is None else _parse_timestamp(milliseconds)
