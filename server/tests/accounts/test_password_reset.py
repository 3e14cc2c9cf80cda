from fastapi.testclient import TestClient

from meguri.accounts.models import MailToken
from tests.factories import age_tokens, create_account, create_tokens, sign_in_browser
from tests.mail import request_reset_link
from tests.pages import get_text, submit_form
from tests.sign_in import list_editions, redeem_code, refresh_tokens, request_code, submit_sign_in

NEW_PASSWORD = "a brand new password"


def submit_new_password(client, link, password=NEW_PASSWORD):
    return submit_form(client, link, {"password": password})


def reset_password(client, context, account):
    return submit_new_password(client, request_reset_link(client, context, account.email))


def test_reset_replaces_password(client, context, account):
    response = reset_password(client, context, account)

    assert "Your password is changed." in get_text(response)
    assert submit_sign_in(client, account.email, NEW_PASSWORD).status_code == 303
    assert submit_sign_in(client, account.email).status_code == 422


def test_reset_revokes_app_tokens(client, context, account):
    tokens = create_tokens(context, account)

    reset_password(client, context, account)

    assert list_editions(client, tokens.access_token).status_code == 401
    assert refresh_tokens(client, tokens.refresh_token).status_code == 401


def test_reset_revokes_unredeemed_code(client, context, account):
    code = request_code(client, account.email)

    reset_password(client, context, account)

    assert redeem_code(client, code).status_code == 401


def test_reset_signs_out_other_browser(client, context, account):
    other_browser = TestClient(client.app)
    sign_in_browser(other_browser, context, account)
    assert other_browser.get("/account").url.path == "/account"

    reset_password(client, context, account)

    assert other_browser.get("/account").url.path == "/account/sign-in"


def test_reset_keeps_other_account_signed_in(client, context, account):
    tokens = create_tokens(context, create_account(context))

    reset_password(client, context, account)

    assert refresh_tokens(client, tokens.refresh_token).status_code == 200


def test_link_is_single_use(client, context, account):
    link = request_reset_link(client, context, account.email)
    submit_new_password(client, link)

    assert submit_new_password(client, link, "yet another password").status_code == 410


def test_link_survives_being_opened_and_short_password(client, context, account):
    link = request_reset_link(client, context, account.email)
    client.get(link)

    assert submit_new_password(client, link, "short").status_code == 422
    assert submit_new_password(client, link).status_code == 200


def test_link_expires_after_one_hour(client, context, account):
    link = request_reset_link(client, context, account.email)
    age_tokens(context, MailToken, hours=1)

    assert submit_new_password(client, link).status_code == 410


def test_token_is_refused_for_another_purpose(client, context, account):
    link = request_reset_link(client, context, account.email)

    assert client.get(link.replace("reset-password", "verify")).status_code == 410


def test_unknown_address_gets_same_reply_and_no_mail(client, context, account):
    registered = submit_form(client, "/account/forgot-password", {"email": account.email})
    unknown = submit_form(client, "/account/forgot-password", {"email": "nobody@example.com"})

    assert unknown.text.replace("nobody@", "hiyori@") == registered.text
    assert [message.recipient for message in context.mail_sender.messages] == [account.email]
