"""What happens around every request: timeout, security headers and the access log."""

import logging
import time

from flask import Flask, Response, g, request

from whozit.api.body import set_socket_timeout
from whozit.api.context import get_services

logger = logging.getLogger("whozit.access")


def register_hooks(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)


def _start_request() -> None:
    g.start_time = time.monotonic()
    set_socket_timeout(request.environ, get_services().settings.client_timeout_sec)


def _finish_request(response: Response) -> Response:
    response.headers["Cache-Control"] = "private, no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    # The route pattern is logged instead of the URL, which could hold anything that a client sent.
    logger.info(
        "Request",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "project_id": (request.view_args or {}).get("project_id"),
            "status": response.status_code,
            "duration_ms": round((time.monotonic() - g.start_time) * 1000, 1),
        },
    )
    return response
