"""Reading request bodies from clients that are slow or that disconnect."""

import socket
from collections.abc import Iterator
from contextlib import suppress
from wsgiref.types import WSGIEnvironment

from flask import request
from werkzeug.exceptions import ClientDisconnected

MAX_JSON_BYTES = 256 * 1024
BLOCK_BYTES = 256 * 1024


def set_socket_timeout(environ: WSGIEnvironment, timeout_sec: float) -> None:
    """Bound each read and write. gunicorn's own `timeout` does not apply to threads."""
    if client_socket := environ.get("gunicorn.socket"):
        client_socket.settimeout(timeout_sec)


def discard_request_body(environ: WSGIEnvironment) -> None:
    """Stop gunicorn from waiting for the unread body. The connection ends after the response."""
    if client_socket := environ.get("gunicorn.socket"):
        with suppress(OSError):
            client_socket.shutdown(socket.SHUT_RD)


def iterate_request_body() -> Iterator[bytes]:
    """Yield the body in blocks. It ends early if the client disconnects or times out."""
    try:
        while block := request.stream.read(BLOCK_BYTES):
            yield block
    except (ClientDisconnected, OSError):
        discard_request_body(request.environ)
