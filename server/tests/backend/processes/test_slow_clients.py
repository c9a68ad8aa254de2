"""Idle sockets and stalled uploads against gunicorn."""

import select
import socket
from contextlib import ExitStack

import pytest

from dev.api_client import ApiUser
from tests.backend.support.api import WAIT_TIMEOUT_SEC, wait_until
from whozit.api.server import RESERVED_THREAD_COUNT
from whozit.projects.uploads import MAX_CHUNK_BYTES

ROLES = ("api",)
# The timeout never passes during a test, so only the caps can keep threads free.
SETTINGS = {"max_sockets": 3, "max_uploads": 6, "client_timeout_sec": 10 * WAIT_TIMEOUT_SEC}
MORE_THAN_ALL_THREADS = RESERVED_THREAD_COUNT + 30
WEBSOCKET_REQUEST = (
    "GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nHost: localhost\r\n"
    "Connection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n"
    "Sec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==\r\n\r\n"
)


def build_partial_upload(user, project_id):
    return (
        f"PUT /projects/{project_id}/source HTTP/1.1\r\nHost: localhost\r\n"
        f"Authorization: Bearer {user.token}\r\n"
        "Content-Range: bytes 0-999/1000\r\nContent-Length: 1000\r\n\r\npartial"
    )


def read_status(connection):
    return int(connection.recv(4096).split()[1])


def wait_for_responses(connections, count):
    wait_until(lambda: len(select.select(connections, [], [], 0)[0]) >= count)
    return [read_status(connection) for connection in select.select(connections, [], [], 0)[0]]


@pytest.fixture
def send_and_stall(deployment):
    with ExitStack() as stack:

        def send_request(request):
            address = ("127.0.0.1", deployment.settings.api_port)
            connection = stack.enter_context(socket.create_connection(address, WAIT_TIMEOUT_SEC))
            connection.sendall(request.encode())
            return connection

        yield send_request


def test_idle_sockets_cannot_use_up_the_threads(client, send_and_stall):
    statuses = [
        read_status(send_and_stall(WEBSOCKET_REQUEST)) for _ in range(MORE_THAN_ALL_THREADS)
    ]

    assert statuses == [101] * 3 + [503] * (MORE_THAN_ALL_THREADS - 3)
    assert client.get("/health").is_success


def test_closed_socket_frees_its_slot(send_and_stall):
    def open_and_close_socket():
        with send_and_stall(WEBSOCKET_REQUEST) as connection:
            return read_status(connection) == 101

    for _ in range(2 * SETTINGS["max_sockets"]):
        assert wait_until(open_and_close_socket)


def test_stalled_uploads_cannot_use_up_the_threads(client, send_and_stall):
    users = [ApiUser(client) for _ in range(3)]
    for user in users:
        user.verify_purchase()
    requests = [build_partial_upload(user, user.create_project()) for user in users]

    connections = [send_and_stall(requests[index % 3]) for index in range(MORE_THAN_ALL_THREADS)]

    assert set(wait_for_responses(connections, MORE_THAN_ALL_THREADS - 6)) == {503}
    assert client.get("/health").is_success


def test_one_users_stalled_uploads_leave_room_for_another(subscriber, user, send_and_stall):
    request = build_partial_upload(subscriber, subscriber.create_project())
    wait_for_responses([send_and_stall(request) for _ in range(10)], 6)
    user.verify_purchase()
    project_id = user.create_project()

    assert wait_until(lambda: user.send_chunk(project_id, bytes(1000), 0, 1000).is_success)


def test_dropped_connection_confirms_nothing(subscriber, send_and_stall):
    project_id = subscriber.create_project()
    connection = send_and_stall(build_partial_upload(subscriber, project_id))

    connection.shutdown(socket.SHUT_WR)

    assert read_status(connection) == 400
    assert subscriber.get_project(project_id)["confirmedBytes"] == 0


def test_chunk_of_the_maximum_size_is_accepted(subscriber):
    project_id = subscriber.create_project(sourceSizeBytes=MAX_CHUNK_BYTES)

    response = subscriber.send_chunk(project_id, bytes(MAX_CHUNK_BYTES), 0, MAX_CHUNK_BYTES)

    assert response.json()["status"] == "queued"


class TestWithShortTimeout:
    @pytest.fixture(scope="class", autouse=True)
    @classmethod
    def shorten_timeout(cls, deployment):
        with deployment.override_settings("api", client_timeout_sec=1):
            yield

    def test_stalled_upload_times_out(self, subscriber, send_and_stall):
        connection = send_and_stall(build_partial_upload(subscriber, subscriber.create_project()))

        assert read_status(connection) == 400

    def test_stalled_json_body_times_out(self, send_and_stall):
        request = "POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Length: 100\r\n\r\n{"

        assert read_status(send_and_stall(request)) == 400

    def test_silent_socket_is_closed(self, send_and_stall):
        connection = send_and_stall(WEBSOCKET_REQUEST)

        assert wait_until(lambda: connection.recv(4096) == b"")
