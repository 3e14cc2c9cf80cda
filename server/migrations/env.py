from alembic import context

from meguri.config import DatabaseSettings, load_settings
from meguri.database import create_database_engine
from meguri.models import metadata

database_url = context.config.attributes.get("database_url")
settings = (
    DatabaseSettings(database_url=database_url) if database_url else load_settings(DatabaseSettings)
)
engine = create_database_engine(settings)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
