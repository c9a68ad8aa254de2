"""Builds the production collaborators from the environment."""

from collections.abc import Callable

import httpx
from flask import Flask

from whozit.accounts.apple_grants import HttpAppleGrantClient
from whozit.accounts.identity_tokens import APPLE, GOOGLE, OpenIdVerifier
from whozit.accounts.key_sets import RemoteKeySet
from whozit.accounts.mail import SmtpCodeSender
from whozit.app import create_app
from whozit.billing.app_store import AppStoreVerifier
from whozit.config import (
    ApiSettings,
    AppleSettings,
    AppStoreSettings,
    GoogleSettings,
    SmtpSettings,
)
from whozit.engine.tracking.interfaces import Selector
from whozit.services import Adapters, Services

HTTP_TIMEOUT_SEC = 5


def create_production_app(
    settings: ApiSettings,
    smtp: SmtpSettings,
    apple: AppleSettings,
    google: GoogleSettings,
    app_store: AppStoreSettings,
    load_selector: Callable[[], Selector],
) -> Flask:
    http_client = httpx.Client(timeout=HTTP_TIMEOUT_SEC)
    apple_keys = RemoteKeySet(APPLE.key_set_url, http_client)
    google_keys = RemoteKeySet(GOOGLE.key_set_url, http_client)
    adapters = Adapters(
        code_sender=SmtpCodeSender(smtp),
        apple_verifier=OpenIdVerifier(APPLE, [apple.services_id], apple_keys),
        google_verifier=OpenIdVerifier(GOOGLE, google.client_ids, google_keys),
        apple_grants=HttpAppleGrantClient(apple, http_client),
        receipt_verifier=AppStoreVerifier(app_store),
        selector=load_selector(),
    )
    return create_app(Services(settings, adapters))
