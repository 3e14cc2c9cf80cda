from fastapi.testclient import TestClient

from meguri.main import create_app
from tests.factories import sign_in_browser
from tests.routes import list_routes

PUBLIC_API_PATHS = {"/auth/token", "/auth/refresh", "/auth/revoke", "/health"}


def test_every_other_api_route_requires_access_token(client):
    public_paths = {
        path
        for method, path in list_routes(client.app, is_api=True)
        if client.request(method, path).status_code != 401
    }

    assert public_paths == PUBLIC_API_PATHS


def test_every_form_requires_csrf_token(client, context, account):
    sign_in_browser(client, context, account)
    paths = [path for method, path in list_routes(client.app, is_api=False) if method == "POST"]

    assert {client.post(path).json()["code"] for path in paths} == {"csrf_token_invalid"}


def test_pages_carry_security_headers(client):
    headers = client.get("/account/sign-in").headers

    assert headers["content-security-policy"].startswith("default-src 'none';")
    assert headers["cache-control"] == "no-store"
    assert headers["referrer-policy"] == "no-referrer"
    assert headers["x-content-type-options"] == "nosniff"
    assert headers["x-frame-options"] == "DENY"


def test_https_deployment_sets_hsts_and_secure_cookies(context, settings):
    settings.public_url = "https://testserver"

    headers = TestClient(create_app(context)).get("/account/sign-in").headers

    cookie, *attributes = headers["set-cookie"].split("; ")
    assert headers["strict-transport-security"] == "max-age=31536000"
    assert cookie.startswith("__Host-meguri_csrf=")
    assert {"HttpOnly", "SameSite=lax", "Secure"} <= set(attributes)
