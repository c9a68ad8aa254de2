"""The three ways to sign in."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from whozit.accounts import codes, sessions, users
from whozit.accounts.identity_tokens import hash_nonce
from whozit.accounts.interfaces import IdentityVerifier, VerifiedIdentity
from whozit.accounts.models import UsedNonceRow
from whozit.accounts.schemas import (
    AppleSignInRequest,
    AuthProvider,
    CodeDelivery,
    CodeSignInRequest,
    IdentitySignInRequest,
    SignInRequest,
    SignInResponse,
)
from whozit.api.errors import ApiError, ErrorCode
from whozit.services import Services

# At least the lifetime of an identity token: 1 hour at Google, up to 1 day at Apple.
NONCE_RETENTION = timedelta(days=2)


def request_code(services: Services, email: str, client_address: str) -> CodeDelivery:
    _count_address_request(services, client_address)
    with services.database.begin() as session:
        code = codes.issue_code(session, services.settings.secret_key, email)
        # With `MAX_ATTEMPTS`, this also bounds the guesses per email.
        hourly_limit = services.settings.codes_per_email_per_hour
        services.rate_limiter.count_request(session, f"code:{email}", hourly_limit)
    try:
        services.adapters.code_sender.send_code(email, code)
    except ApiError:
        with services.database.begin() as session:
            codes.delete_code(session, email)  # Allows an immediate retry.
        raise
    return CodeDelivery(
        resend_after_sec=codes.RESEND_INTERVAL.seconds, expires_in_sec=codes.CODE_LIFETIME.seconds
    )


def sign_in_with_code(
    services: Services, request: CodeSignInRequest, client_address: str
) -> SignInResponse:
    _check_request(services, request, client_address)
    codes.redeem_code(services.database, services.settings.secret_key, request.email, request.code)
    verified = VerifiedIdentity(request.email, request.email, is_email_authoritative=True)
    return _create_session(services, AuthProvider.EMAIL, verified)


def sign_in_with_apple(
    services: Services, request: AppleSignInRequest, client_address: str
) -> SignInResponse:
    _check_request(services, request, client_address)
    verified = _redeem_identity_token(services, services.adapters.apple_verifier, request)
    refresh_token = None
    if request.authorization_code:
        apple_grants = services.adapters.apple_grants
        refresh_token = apple_grants.fetch_refresh_token(request.authorization_code)
    return _create_session(services, AuthProvider.APPLE, verified, refresh_token)


def sign_in_with_google(
    services: Services, request: IdentitySignInRequest, client_address: str
) -> SignInResponse:
    _check_request(services, request, client_address)
    verified = _redeem_identity_token(services, services.adapters.google_verifier, request)
    return _create_session(services, AuthProvider.GOOGLE, verified)


def _count_address_request(services: Services, client_address: str) -> None:
    hourly_limit = services.settings.sign_in_requests_per_address_per_hour
    with services.database.begin() as session:
        services.rate_limiter.count_request(session, f"sign-in:{client_address}", hourly_limit)


def _check_request(services: Services, request: SignInRequest, client_address: str) -> None:
    if not request.age_confirmed:
        raise ApiError(ErrorCode.AGE_CONFIRMATION_REQUIRED, "ageConfirmed must be true")
    _count_address_request(services, client_address)


def _redeem_identity_token(
    services: Services, verifier: IdentityVerifier, request: IdentitySignInRequest
) -> VerifiedIdentity:
    verified = verifier.verify_token(request.identity_token, request.nonce)
    with services.database.begin() as session:
        stored_digest = session.scalar(
            insert(UsedNonceRow)
            .values(
                nonce_digest=hash_nonce(request.nonce),
                expires_at=datetime.now(UTC) + NONCE_RETENTION,
            )
            .on_conflict_do_nothing()
            .returning(UsedNonceRow.nonce_digest)
        )
    if stored_digest is None:
        raise ApiError(ErrorCode.IDENTITY_TOKEN_INVALID, "The nonce has been used before")
    return verified


def _create_session(
    services: Services,
    provider: AuthProvider,
    verified: VerifiedIdentity,
    refresh_token: str | None = None,
) -> SignInResponse:
    with services.database.begin() as session:
        identity = users.get_or_create_identity(session, provider, verified)
        identity.refresh_token = refresh_token or identity.refresh_token
        token = sessions.issue_token(session, services.settings.secret_key, identity.user_id)
        account = users.get_account(session, identity.user_id)
    return SignInResponse(token=token, user=account.user, entitlement=account.entitlement)
