"""Each module gets its own database and processes; each test gets its own user."""

import pytest
import socketio
from sqlalchemy import make_url

from dev.databases import create_missing_database, drop_database
from tests.backend.support.api import WAIT_TIMEOUT_SEC, create_database_url
from tests.backend.support.processes import Deployment, find_free_port
from tests.backend.support.tcp_proxy import TcpProxy
from whozit.config import ApiSettings, DatabaseSettings
from whozit.migration import migrate_database


@pytest.fixture(scope="module")
def empty_database_url():
    url = create_database_url()
    yield url
    drop_database(url)


@pytest.fixture(scope="module")
def database_proxy(empty_database_url):
    url = make_url(empty_database_url)
    with TcpProxy((url.host, url.port or 5432)) as proxy:
        yield proxy
        proxy.shutdown()


@pytest.fixture(scope="module")
def deployment(request, empty_database_url, database_proxy, tmp_path_factory):
    """Starts the module's `ROLES` with its `SETTINGS`."""
    create_missing_database(empty_database_url)
    migrate_database(DatabaseSettings(database_url=empty_database_url, celery_broker_url=None))
    host, port = database_proxy.server_address
    proxied_url = make_url(empty_database_url).set(host=host, port=port)
    settings = ApiSettings(
        database_url=proxied_url.render_as_string(hide_password=False),
        celery_broker_url=None,
        media_directory=tmp_path_factory.mktemp("media"),
        secret_key="test-secret-key-" * 2,
        api_port=find_free_port(),
        **{"api_process_count": 1, **request.module.SETTINGS},
    )
    deployment = Deployment(settings)
    try:
        deployment.start_roles(*request.module.ROLES)
        yield deployment
    finally:
        deployment.stop()


@pytest.fixture
def client(deployment):
    return deployment.client


@pytest.fixture
def open_socket(deployment):
    """Connect, and return the client with the list of events that it receives."""
    clients = []

    def connect_client(auth):
        client = socketio.Client(reconnection=False, handle_sigint=False)
        clients.append(client)
        events = []
        client.on("project_status", events.append)
        client.on("connect_error", events.append)
        try:
            client.connect(
                str(deployment.client.base_url),
                auth=auth,
                transports=["websocket"],
                wait_timeout=WAIT_TIMEOUT_SEC,
            )
        except socketio.exceptions.ConnectionError:
            events.append("refused")
        return client, events

    yield connect_client
    for client in clients:
        client.disconnect()
