"""Brings a database to the current schema."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from whozit.config import DatabaseSettings
from whozit.database import create_database_engine
from whozit.jobs.queue import JobQueue

PROJECT_FILE = Path(__file__).parents[2] / "pyproject.toml"


def create_alembic_config(connection: Connection) -> Config:
    return Config(toml_file=PROJECT_FILE, attributes={"connection": connection})


def migrate_database(settings: DatabaseSettings) -> None:
    engine = create_database_engine(settings.database_url)
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), "head")
    engine.dispose()
    JobQueue(settings).declare_queue()
