"""The connection to PostgreSQL, and the base class of all tables."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import (
    URL,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Text,
    create_engine,
    func,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

Database = sessionmaker[Session]

POOL_SIZE = 12
CONNECT_TIMEOUT_SEC = 5


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_use_lifo=True,
        pool_pre_ping=True,
        # Keeps email addresses and questions out of exception messages, and so out of logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC, "options": "-c timezone=UTC"},
    )


def create_database(engine: Engine) -> Database:
    return sessionmaker(engine, expire_on_commit=False)


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Wait for other transactions that hold `key`, and hold it until this one ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key))))
