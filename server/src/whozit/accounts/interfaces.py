"""What sign-in needs from mail servers and identity providers. Failures raise `ApiError`."""

from dataclasses import dataclass
from typing import Protocol


class CodeSender(Protocol):
    def send_code(self, email: str, code: str) -> None: ...


@dataclass(frozen=True)
class VerifiedIdentity:
    """`is_email_authoritative` means that the issuer hosts the mailbox, so it may link accounts."""

    subject: str
    email: str | None
    is_email_authoritative: bool


class IdentityVerifier(Protocol):
    def verify_token(self, identity_token: str, nonce: str) -> VerifiedIdentity: ...


class AppleGrantClient(Protocol):
    """Neither method raises: Apple's outage must block neither sign-in nor account deletion."""

    def fetch_refresh_token(self, authorization_code: str) -> str | None: ...

    def revoke_refresh_token(self, refresh_token: str) -> None: ...
