"""Creating and dropping a database on a running PostgreSQL server."""

import psycopg
from psycopg import sql

from whozit.database import CONNECT_TIMEOUT_SEC, parse_database_url


def create_missing_database(database_url: str) -> None:
    name = parse_database_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(parse_database_url(database_url).database or "")
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def _connect_to_server(database_url: str) -> psycopg.Connection:
    url = parse_database_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SEC,
    )
