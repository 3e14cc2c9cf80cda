import pytest

from meguri.accounts.rate_limits import count_sign_in_failure
from tests.factories import PASSWORD, create_account
from tests.mail import request_reset_link
from tests.pages import get_text, submit_form
from tests.sign_in import submit_sign_in


def fail_sign_in(client, email, count):
    for _ in range(count):
        assert submit_sign_in(client, email, "wrong password").status_code == 422


@pytest.mark.parametrize("email", ["hiyori@example.com", "nobody@example.com"])
def test_sign_in_is_refused_after_10_failures(client, account, email):
    fail_sign_in(client, email, 10)

    response = submit_sign_in(client, email.upper())

    assert response.status_code == 429
    assert 0 < int(response.headers["retry-after"]) <= 900
    assert "Too many attempts. Try again in 15 minutes." in get_text(response)


def test_failures_do_not_block_another_account(client, context, account):
    fail_sign_in(client, account.email, 10)

    assert submit_sign_in(client, create_account(context).email).status_code == 303


def test_success_clears_failures(client, account):
    fail_sign_in(client, account.email, 9)
    submit_sign_in(client, account.email)

    assert submit_sign_in(client, account.email).status_code == 303


def test_password_reset_lifts_limit(client, context, account):
    fail_sign_in(client, account.email, 10)

    submit_form(client, request_reset_link(client, context, account.email), {"password": PASSWORD})

    assert submit_sign_in(client, account.email).status_code == 303


def test_sign_in_is_refused_after_100_failures_from_one_ip_address(client, context, account):
    for _ in range(99):
        count_sign_in_failure(context.rate_limiter, "testclient")
    fail_sign_in(client, "nobody@example.com", 1)

    assert submit_sign_in(client, account.email).status_code == 429


def test_one_address_gets_at_most_5_messages(client, context, account):
    for _ in range(5):
        submit_form(client, "/account/forgot-password", {"email": account.email})

    response = submit_form(client, "/account/sign-up", {"email": account.email})

    assert response.status_code == 429
    assert len(context.mail_sender.messages) == 5


def test_one_ip_address_requests_at_most_50_messages(client):
    status_codes = [
        submit_form(client, "/account/forgot-password", {"email": f"{n}@example.com"}).status_code
        for n in range(51)
    ]

    assert status_codes == [200] * 50 + [429]
