from alembic import command
from sqlalchemy import inspect

from whozit.migration import create_alembic_config, migrate_database


def test_migrations_match_the_models(services):
    with services.engine.connect() as connection:
        command.check(create_alembic_config(connection))


def test_migrating_again_keeps_the_data(settings, subscriber):
    migrate_database(settings)

    assert subscriber.get_entitlement()["state"] == "active"


def test_downgrade_removes_every_table(services):
    with services.engine.connect() as connection, connection.begin() as transaction:
        command.downgrade(create_alembic_config(connection), "base")
        table_names = set(inspect(connection).get_table_names())
        transaction.rollback()

    assert table_names == {"alembic_version", "kombu_message", "kombu_queue"}
