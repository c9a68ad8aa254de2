import time
from dataclasses import replace
from functools import cache
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx
import pytest
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from tests.backend.support.certificates import issue_certificate
from whozit.accounts.apple_grants import HttpAppleGrantClient
from whozit.accounts.identity_tokens import APPLE, GOOGLE, OpenIdVerifier, hash_nonce
from whozit.accounts.key_sets import RemoteKeySet
from whozit.config import AppleSettings

AUDIENCE = "app.whozit.client"
ISSUERS = {"apple": APPLE, "google": GOOGLE}


@cache
def get_signing_key(key_id):
    return RSAKey.generate_key(2048, {"kid": key_id})


class FakeProviders:
    """Apple's and Google's endpoints behind an in-memory transport, and a clock for the cache."""

    def __init__(self):
        self.published_key_ids = ["first"]
        self.is_down = False
        self.clock_sec = 0
        self.key_request_count = 0
        self.forms = {}
        self.client_secret_key = issue_certificate("Sign in with Apple")

    def handle_request(self, request):
        if self.is_down:
            return httpx.Response(503)
        if request.method == "POST":
            self.forms[request.url.path] = dict(parse_qsl(request.content.decode()))
            return httpx.Response(200, json={"refresh_token": "refresh-1"})
        self.key_request_count += 1
        keys = KeySet([get_signing_key(key_id) for key_id in self.published_key_ids])
        headers = {"Cache-Control": "public, max-age=600"}
        return httpx.Response(200, json=keys.as_dict(private=False), headers=headers)

    def build_request(self, provider, key_id="first", signing_key_id=None, /, **overrides):
        """Return a sign-in body. An override of None removes the claim."""
        nonce = uuid4().hex
        claims = {
            "iss": ISSUERS[provider].names[0],
            "aud": AUDIENCE,
            "sub": "subject-1",
            "iat": int(time.time()) - 600,
            "exp": int(time.time()) + 600,
            "nonce": hash_nonce(nonce),
            **overrides,
        }
        token = jwt.encode(
            {"alg": "RS256", "kid": key_id},
            {name: value for name, value in claims.items() if value is not None},
            get_signing_key(signing_key_id or key_id),
        )
        return {"identityToken": token, "nonce": nonce, "ageConfirmed": True}


@pytest.fixture
def providers(services, tmp_path):
    """Give the API its production verifiers, connected to fake providers."""
    providers = FakeProviders()
    http_client = httpx.Client(transport=httpx.MockTransport(providers.handle_request))

    def create_verifier(issuer):
        keys = RemoteKeySet(issuer.key_set_url, http_client, lambda: providers.clock_sec)
        return OpenIdVerifier(issuer, [AUDIENCE], keys)

    key_path = tmp_path / "apple.p8"
    key_path.write_bytes(providers.client_secret_key.encode_key())
    apple_settings = AppleSettings(
        services_id=AUDIENCE,
        team_id="TEAM",
        key_id="KEY",
        private_key_file=key_path,
        callback_url="https://api.example.com/auth/apple/callback",
    )
    services.adapters = replace(
        services.adapters,
        apple_verifier=create_verifier(APPLE),
        google_verifier=create_verifier(GOOGLE),
        apple_grants=HttpAppleGrantClient(apple_settings, http_client),
    )
    return providers


@pytest.fixture
def sign_in(client, providers):
    def send_request(provider, *key_ids, **claims):
        body = providers.build_request(provider, *key_ids, **claims)
        return client.post(f"/auth/{provider}", json=body)

    return send_request
