from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from meguri.config import DatabaseSettings, load_settings
from meguri.database import UtcDateTime, create_database_engine
from meguri.models import metadata


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write UtcDateTime as its SQL type, so that a migration imports nothing from the app."""
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


database_url = context.config.attributes.get("database_url")
settings = (
    DatabaseSettings(database_url=database_url) if database_url else load_settings(DatabaseSettings)
)
engine = create_database_engine(settings)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
