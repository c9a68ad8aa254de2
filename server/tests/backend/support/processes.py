"""The API, workers and scheduler as real processes."""

import socket
from contextlib import contextmanager
from functools import partial

import httpx

from dev.processes import kill_process, start_process
from dev.stand_ins import CircleSelector, create_dev_adapters
from tests.backend.support.api import WAIT_TIMEOUT_SEC, wait_until
from tests.backend.support.processors import run_script
from whozit.api.server import serve_api
from whozit.app import create_app
from whozit.jobs.scheduler import run_scheduler
from whozit.jobs.worker import run_worker
from whozit.logs import configure_logging
from whozit.services import Services


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until_healthy(client):
    def is_healthy():
        try:
            return client.get("/health").is_success
        except httpx.TransportError:
            return False

    wait_until(is_healthy)


def create_http_client(port):
    """Connections are not reused, so that a restarted server needs no special handling."""
    return httpx.Client(
        base_url=f"http://127.0.0.1:{port}",
        timeout=WAIT_TIMEOUT_SEC,
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    )


def run_role(role, settings):
    configure_logging("INFO")
    if role == "api":
        adapters = create_dev_adapters(CircleSelector())
        serve_api(settings, lambda: create_app(Services(settings, adapters)))
    elif role == "worker":
        run_worker(settings, lambda: run_script)
    else:
        run_scheduler(settings)


class Deployment:
    def __init__(self, settings):
        self.settings = settings
        self.client = create_http_client(settings.api_port)
        self.processes = {}

    def start_roles(self, *roles):
        for role in roles:
            self.processes[role] = start_process(role, partial(run_role, role, self.settings))
        if "api" in roles:
            wait_until_healthy(self.client)

    def restart_role(self, role):
        kill_process(self.processes[role])
        self.start_roles(role)

    @contextmanager
    def override_settings(self, role, **changes):
        settings = self.settings
        self.settings = settings.model_copy(update=changes)
        self.restart_role(role)
        try:
            yield
        finally:
            self.settings = settings
            self.restart_role(role)

    def stop(self):
        for process in self.processes.values():
            kill_process(process)
