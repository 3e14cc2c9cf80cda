import pytest
from fastapi.testclient import TestClient

from meguri.main import create_app
from tests.pages import BROWSER_HEADERS, get_text

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_returns_error_response(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()) == (
        404,
        {"code": "not_found", "message": "Not Found"},
    )


def test_wrong_method_returns_error_response(client):
    response = client.get("/auth/token")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_browser_gets_error_page(client):
    response = client.get("/unknown", headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "Page not found" in get_text(response)


def test_validation_error_names_field_without_its_value(client):
    response = client.post("/auth/refresh", json={"refreshToken": ["secret-value"]})

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.refreshToken: Input should be a valid string",
    }


@pytest.mark.parametrize("content", [b'{"refreshToken": "\\ud800"}', b"{", b""])
def test_malformed_body_is_refused(client, content):
    response = client.post("/auth/refresh", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize(
    "content", [b" " * 20_000, iter([b" " * 20_000])], ids=["sized", "chunked"]
)
def test_oversized_body_is_refused(client, content):
    response = client.post("/auth/refresh", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_oversized_form_gets_error_page(client):
    response = client.post(
        "/account/sign-in", data={"email": "x" * 20_000}, headers=BROWSER_HEADERS
    )

    assert response.status_code == 413
    assert "That is too large to send" in get_text(response)


def test_unexpected_exception_reveals_no_details(context):
    app = create_app(context)

    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = TestClient(app).get("/failure")

    assert (response.status_code, response.json()) == (
        500,
        {"code": "internal_error", "message": "Unexpected error"},
    )
    assert response.headers["x-content-type-options"] == "nosniff"
