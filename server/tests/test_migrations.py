from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from meguri.migration import create_alembic_config, upgrade_database
from meguri.models import metadata


def list_schema_differences(engine):
    with engine.connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), metadata)


def test_migrations_match_models(context):
    assert list_schema_differences(context.engine) == []


def test_migrations_run_down_and_up_again(context, database_url):
    command.downgrade(create_alembic_config(database_url), "base")
    remaining_tables = inspect(context.engine).get_table_names()
    upgrade_database(database_url)

    assert remaining_tables == ["alembic_version"]
    assert list_schema_differences(context.engine) == []


def test_every_table_compares_text_exactly(session):
    collations = session.scalars(
        text(
            "SELECT DISTINCT table_collation FROM information_schema.tables "
            "WHERE table_schema = DATABASE() AND table_name != 'alembic_version'"
        )
    )

    assert collations.all() == ["utf8mb4_bin"]
