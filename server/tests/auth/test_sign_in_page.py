import pytest
from fastapi.testclient import TestClient

from tests.factories import PASSWORD
from tests.pages import BROWSER_HEADERS, get_csrf_token, get_link_url, get_text
from tests.sign_in import build_start_url, get_redirect_parameters, submit_sign_in


def test_sign_in_redirects_to_app_with_code_and_state(client, account):
    response = submit_sign_in(client, account.email, state="a b&c=日")

    parameters = get_redirect_parameters(response)
    assert response.status_code == 303
    assert response.headers["location"].startswith("meguri://auth/callback?code=")
    assert parameters["state"] == "a b&c=日"


@pytest.mark.parametrize("email", ["  Hiyori@EXAMPLE.com ", "　ｈｉｙｏｒｉ＠example.com"])
def test_sign_in_ignores_case_width_and_spaces_of_email(client, account, email):
    assert submit_sign_in(client, email).status_code == 303


def test_wrong_password_keeps_email_and_shows_error(client, account):
    response = submit_sign_in(client, account.email, "wrong password")

    assert response.status_code == 422
    assert "The email or password is incorrect." in get_text(response)
    assert 'value="hiyori@example.com"' in response.text
    assert "wrong password" not in response.text


def test_unknown_email_gets_same_reply_as_wrong_password(client, account):
    known = submit_sign_in(client, account.email, "wrong password")
    unknown = submit_sign_in(client, "nobody@example.com", "wrong password")

    assert unknown.status_code == known.status_code
    assert unknown.text.replace("nobody@", "hiyori@") == known.text


def test_empty_form_shows_error_for_each_field(client):
    text = get_text(submit_sign_in(client, "", ""))

    assert "Enter an email address" in text
    assert "Enter your password." in text


def test_submitted_email_is_escaped(client):
    response = submit_sign_in(client, '"><b>bold</b>')

    assert "<b>" not in response.text


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://other.example.com/"},
        {"redirect_uri": "meguri://auth/callback/extra"},
        {"redirect_uri": None},
        {"state": None},
        {"code_challenge": None},
        {"code_challenge": "short"},
        {"code_challenge_method": "plain"},
    ],
)
def test_invalid_authorization_request_is_refused(client, account, overrides):
    page = client.get(build_start_url(**overrides), headers=BROWSER_HEADERS)
    submission = submit_sign_in(client, account.email, **overrides)

    assert (page.status_code, submission.status_code) == (400, 400)
    assert "This sign-in link is not valid" in get_text(page)


def test_sign_in_without_csrf_token_is_refused(client, account):
    client.get(build_start_url())

    response = client.post(build_start_url(), data={"email": account.email, "password": PASSWORD})

    assert (response.status_code, response.json()["code"]) == (403, "csrf_token_invalid")


def test_csrf_token_of_another_browser_is_refused(client, account):
    client.get(build_start_url())
    other_token = get_csrf_token(TestClient(client.app))
    fields = {"email": account.email, "password": PASSWORD, "csrf_token": other_token}

    assert client.post(build_start_url(), data=fields).status_code == 403


def test_content_security_policy_allows_redirect_to_app(client):
    policy = client.get(build_start_url()).headers["content-security-policy"]

    assert "form-action 'self' meguri:;" in policy


@pytest.mark.parametrize("text", ["Create an account", r"Forgot your password\?"])
def test_linked_page_leads_back_to_app_sign_in(client, text):
    linked_page = client.get(get_link_url(client.get(build_start_url()), text))

    assert get_link_url(linked_page, "Back to sign-in") == build_start_url()


def test_linked_page_never_leads_back_to_another_site(client):
    page = client.get("/account/sign-up", params={"return_to": "https://other.example.com/"})

    assert get_link_url(page, "Back to sign-in") == "/account/sign-in"
