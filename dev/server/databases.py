"""Creates and drops the local databases of development and tests."""

from sqlalchemy import NullPool, create_engine, make_url


def create_database(database_url: str) -> None:
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {} CHARACTER SET utf8mb4")


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS {}")


def _execute_on_server(database_url: str, statement_template: str) -> None:
    url = make_url(database_url)
    if not url.database:
        raise ValueError("database_url names no database")
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.connect() as connection:
        connection.exec_driver_sql(statement_template.format(quoted_name))
