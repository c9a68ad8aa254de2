"""The Socket.IO endpoint. Clients only listen."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from whozit.accounts.sessions import authenticate_token
from whozit.api.body import discard_request_body, set_socket_timeout
from whozit.api.concurrency import ConcurrencyLimiter
from whozit.api.context import get_services
from whozit.api.error_handlers import create_error_response
from whozit.api.errors import ApiError
from whozit.config import ApiSettings
from whozit.projects.queries import has_project_in_progress

SOCKET_PATH = "/socket.io"
MAX_MESSAGE_BYTES = 4096


def attach_sockets(app: Flask, settings: ApiSettings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="threading",
        transports=["websocket"],
        # Authentication is by token, not by cookie, so another origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # A live client answers several pings within the socket's read timeout.
        ping_interval=settings.client_timeout_sec / 3,
    )
    socketio.on_event("connect", _accept_socket)
    app.wsgi_app = _limit_sockets(app.wsgi_app, settings)  # type: ignore[method-assign, assignment]


def _accept_socket(auth: object = None) -> None:
    services = get_services()
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    caller = authenticate_token(services.database, services.settings.secret_key, token)
    if caller is None:
        raise SocketRefusedError("unauthorized")
    # Joining first ensures that a project which ends right now still closes this socket.
    join_room(str(caller.user_id))
    join_room(str(caller.session_id))
    with services.database() as session:
        if not has_project_in_progress(session, caller.user_id):
            raise SocketRefusedError("no_project_in_progress")


def _limit_sockets(wsgi_app: WSGIApplication, settings: ApiSettings) -> WSGIApplication:
    """A WebSocket occupies a thread until it closes, even before it authenticates."""
    limiter = ConcurrencyLimiter(settings.max_sockets, settings.max_sockets)

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return wsgi_app(environ, start_response)
        set_socket_timeout(environ, settings.client_timeout_sec)
        try:
            with limiter.acquire_slot(SOCKET_PATH):
                return wsgi_app(environ, start_response)
        except ApiError as error:
            return create_error_response(error)(environ, start_response)
        finally:
            discard_request_body(environ)

    return handle_request
