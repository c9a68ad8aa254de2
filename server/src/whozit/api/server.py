"""Serves the API with gunicorn."""

import logging
from collections.abc import Callable
from typing import Any

from flask import Flask
from gunicorn.app.base import BaseApplication
from gunicorn.config import Config
from gunicorn.glogging import Logger

from whozit.config import ApiSettings
from whozit.live.relay import start_relay

# Threads that sockets, uploads and previews can never occupy.
RESERVED_THREAD_COUNT = 48
# Longer than a reverse proxy's usual idle timeout of 60 s, so that the proxy closes first.
KEEPALIVE_SEC = 75
GRACEFUL_TIMEOUT_SEC = 10
# Covers loading the model in a new process.
PROCESS_TIMEOUT_SEC = 120


class _PropagatingLogger(Logger):
    """Sends gunicorn's messages to the root logger's handlers."""

    def setup(self, cfg: Config) -> None:
        self.error_log.propagate = True
        self.error_log.setLevel(logging.getLogger().level)


class _Application(BaseApplication):
    def __init__(self, settings: ApiSettings, create_app: Callable[[], Flask]) -> None:
        self._settings = settings
        self._create_app = create_app
        super().__init__()

    def load_config(self) -> None:
        settings = self._settings
        capped_thread_count = settings.max_sockets + settings.max_uploads + settings.max_previews
        options = {
            "bind": f"{settings.api_host}:{settings.api_port}",
            "workers": settings.api_process_count,
            "worker_class": "gthread",
            "threads": capped_thread_count + RESERVED_THREAD_COUNT,
            "keepalive": KEEPALIVE_SEC,
            "timeout": PROCESS_TIMEOUT_SEC,
            "graceful_timeout": GRACEFUL_TIMEOUT_SEC,
            "logger_class": _PropagatingLogger,
            "control_socket_disable": True,
        }
        for name, value in options.items():
            self.cfg.set(name, value)

    def load(self) -> Any:
        app = self._create_app()
        start_relay(app, self._settings.database_url)
        return app


def serve_api(settings: ApiSettings, create_app: Callable[[], Flask]) -> None:
    """Serve until SIGTERM. `create_app` runs in each process after the fork, as ONNX requires."""
    _Application(settings, create_app).run()
