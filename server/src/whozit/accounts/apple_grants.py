"""Apple requires that deleting an account revokes its Sign in with Apple grant."""

import logging
from datetime import UTC, datetime, timedelta

import httpx
import jwt

from whozit.config import AppleSettings

logger = logging.getLogger(__name__)

APPLE_ORIGIN = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class HttpAppleGrantClient:
    def __init__(self, settings: AppleSettings, http_client: httpx.Client) -> None:
        self._settings = settings
        self._http_client = http_client
        self._private_key = jwt.Key.load(settings.private_key_file.read_bytes(), "ES256")

    def fetch_refresh_token(self, authorization_code: str) -> str | None:
        response = self._post_form(
            "/auth/token",
            grant_type="authorization_code",
            code=authorization_code,
            redirect_uri=self._settings.callback_url,
        )
        return response.json().get("refresh_token") if response else None

    def revoke_refresh_token(self, refresh_token: str) -> None:
        self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    def _post_form(self, path: str, **fields: str) -> httpx.Response | None:
        form = {
            "client_id": self._settings.services_id,
            "client_secret": self._create_client_secret(),
            **fields,
        }
        try:
            return self._http_client.post(APPLE_ORIGIN + path, data=form).raise_for_status()
        except httpx.HTTPError:
            logger.exception("Request to Apple failed", extra={"path": path})
            return None

    def _create_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._settings.team_id,
            "sub": self._settings.services_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", {"kid": self._settings.key_id})
