import json

import pytest
from typer.testing import CliRunner

from dev.server.__main__ import TEST_LOGINS_PATH, app
from meguri.accounts.models import Account
from meguri.accounts.service import find_account
from tests.factories import count_rows
from tests.integration.processes import find_free_port
from tests.sign_in import submit_sign_in


@pytest.fixture
def run_command(context, database_url):
    return lambda *args, url=database_url: CliRunner().invoke(app, args, env={"DATABASE_URL": url})


def test_prepare_adds_logins_that_can_sign_in(run_command, client):
    run_command("prepare")

    status_codes = [
        submit_sign_in(client, login["email"], login["password"]).status_code
        for login in json.loads(TEST_LOGINS_PATH.read_text())
    ]

    assert status_codes == [303, 303, 303]


def test_prepare_can_be_repeated(run_command, context):
    run_command("prepare")

    assert run_command("prepare").exit_code == 0
    assert count_rows(context, Account) == 3


def test_prepare_exits_with_3_if_database_is_unreachable(run_command):
    result = run_command("prepare", url=f"mysql+pymysql://root@127.0.0.1:{find_free_port()}/meguri")

    assert result.exit_code == 3
    assert len(result.stderr.splitlines()) == 1


def test_create_account_adds_paid_member(run_command, session):
    run_command("create-account", "--email", "a@example.com", "--password", "12345678", "--paid")

    assert find_account(session, "a@example.com").is_paid_member is True
