"""The API in this process, on a PostgreSQL database of its own."""

from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import text

from dev.api_client import ApiUser
from dev.databases import create_missing_database, drop_database
from dev.stand_ins import CircleSelector, create_dev_adapters
from tests.backend.support.api import create_client, create_database_url
from tests.backend.support.processors import write_result
from whozit.config import ApiSettings, DatabaseSettings
from whozit.database import Base
from whozit.jobs.processing import process_project
from whozit.migration import migrate_database
from whozit.services import Services


@pytest.fixture(scope="session")
def database_url():
    url = create_database_url()
    create_missing_database(url)
    migrate_database(DatabaseSettings(database_url=url, celery_broker_url=None))
    yield url
    drop_database(url)


@pytest.fixture
def settings(database_url, tmp_path):
    return ApiSettings(
        database_url=database_url,
        celery_broker_url=None,
        media_directory=tmp_path / "media",
        secret_key="test-secret-key-" * 2,
    )


@pytest.fixture
def adapters():
    return create_dev_adapters(CircleSelector())


@pytest.fixture
def services(settings, adapters):
    services = Services(settings, adapters)
    with services.database.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
        session.execute(text("DELETE FROM kombu_message"))
    yield services
    services.engine.dispose()


@pytest.fixture
def client(services):
    return create_client(services)


@pytest.fixture
def run_sql(services):
    """Execute a statement, and return its rows if it has any."""

    def execute_statement(statement, **parameters):
        with services.database.begin() as session:
            result = session.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
def list_media(settings):
    """List every file and directory under the two storage areas."""
    root = settings.media_directory
    return lambda: sorted(str(path.relative_to(root)) for path in root.glob("*/**/*"))


@pytest.fixture
def user(client):
    return ApiUser(client)


@pytest.fixture
def subscriber(client):
    user = ApiUser(client)
    user.verify_purchase()
    return user


@pytest.fixture
def source_path(tmp_path):
    path = tmp_path / "source.mp4"
    path.write_bytes(bytes(range(250)) * 4)
    return path


@pytest.fixture
def run_job(services):
    def run_processor(project_id, processor=write_result):
        process_project(services, processor, UUID(project_id))

    return run_processor


@pytest.fixture
def submit_project(subscriber, source_path):
    return partial(subscriber.submit_video, source_path)


@pytest.fixture
def finish_project(submit_project, run_job):
    def submit_and_process(**overrides):
        project_id = submit_project(**overrides)
        run_job(project_id)
        return project_id

    return submit_and_process
