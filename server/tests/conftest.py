import os

import pytest
from fastapi.testclient import TestClient

from dev.server.databases import create_database, drop_database
from dev.server.stand_ins import create_stand_in_context
from meguri.config import Settings
from meguri.main import create_app
from meguri.migration import upgrade_database
from meguri.models import metadata
from tests.factories import SECRET_KEY, create_account, create_auth_headers

DEFAULT_TEST_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/meguri_test"


@pytest.fixture(scope="session")
def database_url():
    url = os.environ.get("TEST_DATABASE_URL", DEFAULT_TEST_DATABASE_URL)
    drop_database(url)
    create_database(url)
    upgrade_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        archive_directory=tmp_path / "archives",
        public_url="http://testserver",
        mail_from="no-reply@example.com",
        allowed_redirect_uris=["meguri://auth/callback"],
    )


@pytest.fixture
def context(settings):
    """An AppContext with stand-ins, on a database that is emptied after the test."""
    context = create_stand_in_context(settings)
    yield context
    with context.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    context.engine.dispose()


@pytest.fixture
def session(context):
    with context.create_session() as session:
        yield session


@pytest.fixture
def client(context):
    with TestClient(create_app(context)) as client:
        yield client


@pytest.fixture
def account(context):
    """A paid member."""
    return create_account(context, email="hiyori@example.com")


@pytest.fixture
def auth_headers(context, account):
    return create_auth_headers(context, account)
