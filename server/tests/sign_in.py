"""Drives the app's sign-in flow."""

from urllib.parse import parse_qsl, urlencode, urlsplit

from tests.factories import PASSWORD
from tests.pages import submit_form

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def build_start_url(**overrides):
    parameters = {
        "redirect_uri": "meguri://auth/callback",
        "state": "state-1",
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
        **overrides,
    }
    return f"/auth/start?{urlencode({k: v for k, v in parameters.items() if v is not None})}"


def submit_sign_in(client, email, password=PASSWORD, **overrides):
    fields = {"email": email, "password": password}
    return submit_form(client, build_start_url(**overrides), fields, follow_redirects=False)


def get_redirect_parameters(response):
    return dict(parse_qsl(urlsplit(response.headers["location"]).query))


def request_code(client, email):
    return get_redirect_parameters(submit_sign_in(client, email))["code"]


def redeem_code(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/auth/token", json={"code": code, "codeVerifier": code_verifier})


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def list_editions(client, access_token):
    return client.get("/editions", headers={"Authorization": f"Bearer {access_token}"})
