import pytest

from dev.api_client import ApiUser
from tests.backend.support.api import wait_until
from tests.backend.support.processes import wait_until_healthy
from tests.backend.support.processors import ScriptedSource

ROLES = ("worker", "api")
SETTINGS = {}


@pytest.fixture
def project_id(subscriber):
    return subscriber.create_project(sourceSizeBytes=10)


def test_owner_follows_a_job_until_the_socket_closes(subscriber, open_socket, tmp_path):
    source = ScriptedSource(tmp_path, "wait")
    content = source.path.read_bytes()
    project_id = subscriber.create_project(sourceSizeBytes=len(content))
    socket, events = open_socket({"token": subscriber.token})

    subscriber.send_chunk(project_id, content, 0, len(content))
    wait_until(lambda: {"id": project_id, "status": "rendering", "progress": 0.5} in events)
    source.release()
    wait_until(lambda: not socket.connected and len(events) == 4)

    assert {event["status"] for event in events} == {"queued", "tracking", "rendering", "ready"}


def test_other_users_receive_nothing(user, subscriber, project_id, open_socket):
    user.verify_purchase()
    own_project_id = user.create_project(sourceSizeBytes=10)
    _, events = open_socket({"token": user.token})

    subscriber.send_chunk(project_id, b"1", 0, 10)
    user.send_chunk(own_project_id, b"1", 0, 10)
    wait_until(lambda: events)

    assert [event["id"] for event in events] == [own_project_id]


@pytest.mark.parametrize("auth", [None, {}, {"token": "a.b.c"}, {"token": 5}, "token"], ids=str)
def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    _, events = open_socket(auth)

    assert events == [{"message": "unauthorized"}, "refused"]


def test_socket_without_a_project_in_progress_is_refused(subscriber, open_socket):
    _, events = open_socket({"token": subscriber.token})

    assert events == [{"message": "no_project_in_progress"}, "refused"]


def test_sign_out_closes_only_that_sessions_socket(client, subscriber, project_id, open_socket):
    other_device = ApiUser(client, subscriber.email)
    revoked_socket, revoked_events = open_socket({"token": other_device.token})
    _, events = open_socket({"token": subscriber.token})

    other_device.send_request("POST", "/auth/sign-out")
    subscriber.send_chunk(project_id, b"1", 0, 10)
    wait_until(lambda: events and not revoked_socket.connected)

    assert revoked_events == []


def test_account_deletion_closes_the_socket(subscriber, project_id, open_socket):
    socket, _ = open_socket({"token": subscriber.token})
    assert socket.connected

    subscriber.send_request("DELETE", "/account")

    wait_until(lambda: not socket.connected)


def test_relay_reconnects_after_a_database_restart(
    client, database_proxy, subscriber, project_id, open_socket
):
    old_socket, _ = open_socket({"token": subscriber.token})
    database_proxy.is_down = True
    wait_until(lambda: not database_proxy.connections)
    database_proxy.is_down = False
    wait_until(lambda: not old_socket.connected)
    wait_until_healthy(client)

    _, events = open_socket({"token": subscriber.token})
    subscriber.send_chunk(project_id, b"1", 0, 10)

    assert wait_until(lambda: events)[0]["status"] == "uploading"
