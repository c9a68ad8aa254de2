"""Caps on slow requests, so that they cannot occupy all threads of a process."""

import threading
from collections import Counter
from collections.abc import Hashable, Iterator
from contextlib import contextmanager

from whozit.api.errors import ApiError, ErrorCode

RETRY_AFTER_SEC = 2


class ConcurrencyLimiter:
    def __init__(self, max_count: int, max_count_per_key: int) -> None:
        self._max_count = max_count
        self._max_count_per_key = max_count_per_key
        self._counts: Counter[Hashable] = Counter()
        self._lock = threading.Lock()

    @contextmanager
    def acquire_slot(self, key: Hashable) -> Iterator[None]:
        """Hold a slot for the block, or raise `server_busy` at once."""
        with self._lock:
            if (
                self._counts.total() >= self._max_count
                or self._counts[key] >= self._max_count_per_key
            ):
                raise ApiError(
                    ErrorCode.SERVER_BUSY,
                    "Too many concurrent requests of this kind",
                    retry_after_sec=RETRY_AFTER_SEC,
                )
            self._counts[key] += 1
        try:
            yield
        finally:
            with self._lock:
                self._counts -= Counter([key])
