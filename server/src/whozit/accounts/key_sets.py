"""An identity provider's published signing keys."""

import logging
import threading
import time
from collections.abc import Callable

import httpx
from joserfc.jwk import KeySet
from werkzeug.http import parse_cache_control_header

from whozit.api.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

DEFAULT_MAX_AGE_SEC = 3600
# Bounds the requests that tokens with invented key ids can cause.
MIN_REFRESH_INTERVAL_SEC = 10


class RemoteKeySet:
    def __init__(
        self, url: str, http_client: httpx.Client, get_time: Callable[[], float] = time.monotonic
    ) -> None:
        self._url = url
        self._http_client = http_client
        self._get_time = get_time
        self._lock = threading.Lock()
        self._key_set: KeySet | None = None
        self._expiry_time = self._next_refresh_time = get_time()

    def get_key_set(self, key_id: object) -> KeySet:
        """Return the cached keys, refreshed if they are stale or lack `key_id`."""
        with self._lock:
            now = self._get_time()
            has_key = self._key_set and any(key.kid == key_id for key in self._key_set)
            if (now >= self._expiry_time or not has_key) and now >= self._next_refresh_time:
                self._refresh_keys()
            if self._key_set is None:
                raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"Cannot fetch {self._url}")
            return self._key_set

    def _refresh_keys(self) -> None:
        """On failure, the previous keys stay in use."""
        try:
            response = self._http_client.get(self._url).raise_for_status()
            self._key_set = KeySet.import_key_set(response.json())
            max_age = parse_cache_control_header(response.headers.get("Cache-Control")).max_age
            self._expiry_time = self._get_time() + (max_age or DEFAULT_MAX_AGE_SEC)
        except (httpx.HTTPError, ValueError, KeyError):
            logger.exception("Key set refresh failed", extra={"url": self._url})
        self._next_refresh_time = self._get_time() + MIN_REFRESH_INTERVAL_SEC
