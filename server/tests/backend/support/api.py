import os
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx
from sqlalchemy import make_url

from whozit.app import create_app

DEFAULT_SERVER_URL = "postgresql://postgres@127.0.0.1:5432/postgres"
# Only a failing test waits this long.
WAIT_TIMEOUT_SEC = 120


def create_database_url():
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    return url.set(database=f"whozit_test_{uuid4().hex}").render_as_string(hide_password=False)


def create_client(services, remote_address="127.0.0.1"):
    transport = httpx.WSGITransport(create_app(services), remote_addr=remote_address)
    return httpx.Client(transport=transport, base_url="http://testserver")


def get_error(response):
    return response.status_code, response.json()["code"]


def run_in_parallel(function, count):
    """Call `function` with each index at the same moment, and return the results."""
    barrier = threading.Barrier(count)

    def call_after_barrier(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(call_after_barrier, range(count)))


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SEC
    while not (value := predicate()):
        assert time.monotonic() < deadline, f"Condition not met within {WAIT_TIMEOUT_SEC} s"
        time.sleep(0.05)
    return value


def wait_for_status(user, project_id, *statuses):
    """Return the project once it has one of `statuses`, and ignore errors until then."""

    def get_matching_project():
        project = user.send_request("GET", f"/projects/{project_id}").json()
        return project if project.get("status") in statuses else None

    return wait_until(get_matching_project)


def read_printed_code(capsys):
    return capsys.readouterr().out.split()[-1]
