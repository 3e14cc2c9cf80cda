import pytest

from meguri.accounts.models import Account, WebSession
from meguri.accounts.web_sessions import SESSION_COOKIE
from meguri.models import metadata
from tests.factories import (
    PASSWORD,
    age_tokens,
    count_rows,
    create_account,
    create_tokens,
    sign_in_browser,
)
from tests.mail import request_reset_link
from tests.pages import get_text, submit_form
from tests.sign_in import list_editions, request_code


@pytest.fixture
def browser(client, context, account):
    sign_in_browser(client, context, account)
    return client


def test_account_page_redirects_to_sign_in_in_requested_language(client):
    response = client.get("/account?lang=ja")

    assert response.url.path == "/account/sign-in"
    assert '<html lang="ja">' in response.text


def test_sign_in_opens_account_page(client, account):
    fields = {"email": account.email, "password": PASSWORD}

    response = submit_form(client, "/account/sign-in", fields)

    assert "Hiyori hiyori@example.com Paid member" in get_text(response)


def test_wrong_password_starts_no_session(client, context, account):
    submit_form(client, "/account/sign-in", {"email": account.email, "password": "wrong"})

    assert count_rows(context, WebSession) == 0


def test_display_name_is_escaped(client, context):
    sign_in_browser(client, context, create_account(context, display_name="<i>name</i>"))

    assert "&lt;i&gt;name&lt;/i&gt;" in client.get("/account").text


def test_session_expires_after_14_days(browser, context):
    age_tokens(context, WebSession, days=14)

    assert browser.get("/account").url.path == "/account/sign-in"


def test_sign_out_invalidates_cookie_on_server(browser):
    cookie = f"{SESSION_COOKIE}={browser.cookies[SESSION_COOKIE]}"

    submit_form(browser, "/account/sign-out")

    assert browser.get("/account", headers={"Cookie": cookie}).url.path == "/account/sign-in"


def test_deletion_removes_every_row_of_account(browser, context, account):
    tokens = create_tokens(context, account)
    request_code(browser, account.email)
    request_reset_link(browser, context, account.email)

    response = submit_form(browser, "/account/delete", {"password": PASSWORD})

    assert "Your account has been deleted." in get_text(response)
    assert list_editions(browser, tokens.access_token).status_code == 401
    assert [table.name for table in metadata.sorted_tables if count_rows(context, table)] == []


def test_deletion_keeps_other_accounts(browser, context):
    tokens = create_tokens(context, create_account(context))

    submit_form(browser, "/account/delete", {"password": PASSWORD})

    assert list_editions(browser, tokens.access_token).status_code == 200


def test_deletion_requires_password(browser, context):
    response = submit_form(browser, "/account/delete", {"password": "wrong password"})

    assert "That password is incorrect." in get_text(response)
    assert count_rows(context, Account) == 1
