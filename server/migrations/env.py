"""Alembic's environment. The `alembic` command connects to DATABASE_URL."""

from alembic import context
from sqlalchemy import Connection

import whozit.api.rate_limits
import whozit.projects.models  # noqa: F401 (with its imports, registers all other tables)
from whozit.config import DatabaseSettings
from whozit.database import Base, create_database_engine


def is_own_object(name: str | None, type_: str, _parent_names: object) -> bool:
    """Celery's SQLAlchemy transport manages its own tables."""
    return not (type_ == "table" and name is not None and name.startswith("kombu_"))


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_own_object)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as own_connection:
        run_migrations(own_connection)
