"""Verification of Apple's and Google's OpenID Connect identity tokens."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass

from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError

from whozit.accounts.interfaces import VerifiedIdentity
from whozit.accounts.key_sets import RemoteKeySet
from whozit.api.errors import ApiError, ErrorCode

CLOCK_SKEW_SEC = 60


@dataclass(frozen=True)
class Issuer:
    names: tuple[str, ...]
    key_set_url: str
    hosted_email_domains: tuple[str, ...]


APPLE = Issuer(
    names=("https://appleid.apple.com",),
    key_set_url="https://appleid.apple.com/auth/keys",
    hosted_email_domains=("icloud.com", "me.com", "mac.com", "privaterelay.appleid.com"),
)
GOOGLE = Issuer(
    names=("https://accounts.google.com", "accounts.google.com"),
    key_set_url="https://www.googleapis.com/oauth2/v3/certs",
    hosted_email_domains=("gmail.com", "googlemail.com"),
)


def hash_nonce(nonce: str) -> str:
    """Return the value that the app sends to the provider, so that a token alone is useless."""
    return hashlib.sha256(nonce.encode()).hexdigest()


class OpenIdVerifier:
    def __init__(self, issuer: Issuer, audiences: Sequence[str], keys: RemoteKeySet) -> None:
        self._issuer = issuer
        self._audiences = audiences
        self._keys = keys

    def verify_token(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        try:
            claims = self._decode_claims(identity_token, nonce)
        except (JoseError, ValueError, TypeError) as error:
            raise ApiError(
                ErrorCode.IDENTITY_TOKEN_INVALID, f"identityToken: {type(error).__name__}"
            ) from error
        # Apple sends `email_verified` as a boolean or as a string.
        if not claims.get("email") or claims.get("email_verified") not in (True, "true"):
            return VerifiedIdentity(claims["sub"], None, is_email_authoritative=False)
        email = claims["email"].lower()
        # `hd` marks a Google Workspace account, whose mailbox Google hosts too.
        is_hosted = email.rpartition("@")[2] in self._issuer.hosted_email_domains or "hd" in claims
        return VerifiedIdentity(claims["sub"], email, is_email_authoritative=is_hosted)

    def _decode_claims(self, identity_token: str, nonce: str) -> CodeIDToken:
        token = jwt.decode(
            identity_token,
            lambda unverified: self._keys.get_key_set(unverified.headers().get("kid")),
            algorithms=["RS256"],
        )
        claims = CodeIDToken(
            token.claims,
            token.header,
            options={
                "iss": {"essential": True, "values": list(self._issuer.names)},
                "aud": {"essential": True, "values": list(self._audiences)},
            },
            params={"nonce": hash_nonce(nonce)},
        )
        claims.validate(leeway=CLOCK_SKEW_SEC)
        return claims
