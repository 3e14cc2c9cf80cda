from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from meguri.accounts.models import Account, MailToken
from meguri.accounts.service import find_account
from meguri.tokens import hash_token
from tests.factories import PASSWORD, age_tokens, count_rows
from tests.mail import get_last_link, request_sign_up_link
from tests.pages import get_text, submit_form
from tests.sign_in import submit_sign_in


def finish_sign_up(client, link, display_name="Minato", password=PASSWORD):
    return submit_form(client, link, {"display_name": display_name, "password": password})


def test_sign_up_creates_unpaid_account_and_opens_its_page(client, context):
    link = request_sign_up_link(client, context, " New@Example.com ")

    text = get_text(finish_sign_up(client, link, display_name=" 湊🎨 "))

    assert "Your account is ready." in text
    assert "湊🎨 new@example.com No paid membership" in text


def test_new_account_can_sign_in_to_app(client, context):
    finish_sign_up(client, request_sign_up_link(client, context))

    assert submit_sign_in(client, "new@example.com").status_code == 303


def test_password_is_stored_as_argon2_hash(client, context, session):
    finish_sign_up(client, request_sign_up_link(client, context))

    assert find_account(session, "new@example.com").password_hash.startswith("$argon2id$")


def test_no_account_exists_before_verification(client, context):
    client.get(request_sign_up_link(client, context))

    assert count_rows(context, Account) == 0


def test_opening_link_does_not_consume_it(client, context):
    link = request_sign_up_link(client, context)
    client.get(link)

    assert finish_sign_up(client, link).status_code == 200


def test_link_is_single_use_under_concurrent_requests(client, context):
    link = request_sign_up_link(client, context)

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: finish_sign_up(client, link), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


def test_using_link_invalidates_other_links_for_address(client, context):
    first_link = request_sign_up_link(client, context)
    finish_sign_up(client, request_sign_up_link(client, context))

    assert client.get(first_link).status_code == 410


def test_link_expires_after_24_hours(client, context):
    link = request_sign_up_link(client, context)
    age_tokens(context, MailToken, hours=24)

    assert "This link no longer works" in get_text(finish_sign_up(client, link))


def test_token_is_stored_only_as_hash(client, context, session):
    token = request_sign_up_link(client, context).partition("token=")[2]

    assert session.scalar(select(MailToken.token_hash)) == hash_token(token)


def test_link_uses_public_url_instead_of_host_header(client, context):
    client.base_url = "http://other-host"

    assert request_sign_up_link(client, context).startswith("http://testserver/account/verify?")


def test_reply_does_not_reveal_registered_address(client, account):
    registered = submit_form(client, "/account/sign-up", {"email": account.email})
    unknown = submit_form(client, "/account/sign-up", {"email": "nobody@example.com"})

    assert unknown.text.replace("nobody@", "hiyori@") == registered.text


def test_registered_address_is_mailed_a_notice_without_token(client, context, account):
    submit_form(client, "/account/sign-up", {"email": account.email})

    assert context.mail_sender.messages[0].subject == "Meguri: You already have an account"
    assert get_last_link(context) == "http://testserver/account/forgot-password?lang=en"


def test_mail_uses_language_of_page(client, context):
    submit_form(client, "/account/sign-up?lang=ja", {"email": "new@example.com"})

    assert context.mail_sender.messages[0].subject == "Meguri: メールアドレスの確認"


@pytest.mark.parametrize(
    "email",
    ["", "name", "a@example.com\r\nBcc: b@example.com", "A <a@example.com>", "a" * 250 + "@b.com"],
)
def test_invalid_email_is_refused(client, context, email):
    response = submit_form(client, "/account/sign-up", {"email": email})

    assert "Enter an email address" in get_text(response)
    assert context.mail_sender.messages == []


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"password": "1234567"}, "Use 8 to 128 characters."),
        ({"password": "x" * 129}, "Use 8 to 128 characters."),
        ({"display_name": "  "}, "Enter a name of up to 50 characters"),
        ({"display_name": "x" * 51}, "Enter a name of up to 50 characters"),
        ({"display_name": "a\0b"}, "Enter a name of up to 50 characters"),
    ],
)
def test_invalid_field_shows_error_and_keeps_link_usable(client, context, fields, expected_error):
    link = request_sign_up_link(client, context)

    response = finish_sign_up(client, link, **fields)

    assert expected_error in get_text(response)
    assert finish_sign_up(client, link).status_code == 200
