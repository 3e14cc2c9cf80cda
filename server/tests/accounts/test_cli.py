from typer.testing import CliRunner

from meguri.cli import app
from tests.factories import create_account, create_tokens
from tests.sign_in import list_editions, refresh_tokens


def run_membership_command(context, *args):
    return CliRunner().invoke(app, ["membership", *args], obj=context)


def test_grant_applies_to_existing_tokens(client, context):
    account = create_account(context, email="free@example.com", is_paid_member=False)
    tokens = create_tokens(context, account)

    result = run_membership_command(context, "grant", " Free@Example.com")

    assert result.stdout == "Granted membership to free@example.com.\n"
    assert list_editions(client, tokens.access_token).status_code == 200


def test_revoke_applies_to_existing_tokens(client, context, account):
    tokens = create_tokens(context, account)

    run_membership_command(context, "revoke", account.email)

    assert list_editions(client, tokens.access_token).status_code == 403
    assert refresh_tokens(client, tokens.refresh_token).json()["isPaidMember"] is False


def test_unknown_email_fails_with_one_line(context):
    result = run_membership_command(context, "grant", "nobody@example.com")

    assert result.exit_code == 1
    assert result.stderr == "Error: No account has the email address 'nobody@example.com'\n"
