"""Calls every registered route as one account, and looks for the data of another."""

import pytest
from fastapi.testclient import TestClient

from tests.checklists.requests import (
    CHECKLIST_PATH,
    PAGE_PATH,
    create_entry,
    format_circle,
    format_csv,
    put_checklist,
    upload_csv,
)
from tests.editions.sources import publish_edition
from tests.factories import PASSWORD, create_account, create_auth_headers, sign_in_browser
from tests.pages import get_csrf_token
from tests.routes import list_routes

MARKER = "private"


@pytest.fixture
def owner(client, context):
    """An account whose name, address, memo, export ID and pending upload contain MARKER."""
    publish_edition(context)
    account = create_account(context, email=f"{MARKER}@example.com", display_name=MARKER)
    browser = TestClient(client.app)
    sign_in_browser(browser, context, account)
    browser.headers.update(create_auth_headers(context, account))
    put_checklist(browser, {}, [create_entry(1, memo=f"{MARKER} memo")], export_id=MARKER)
    upload_csv(browser, format_csv(format_circle(1, memo=f"{MARKER} upload")))
    return browser


def call_every_route(client, context):
    """Yield each route's path and response, signed in both ways as a fresh account."""
    for method, path in list_routes(client.app):
        account = create_account(context)
        sign_in_browser(client, context, account)
        headers = {**create_auth_headers(context, account), "X-Export-Id": MARKER}
        if method == "PUT":
            body = {"json": []}
            headers |= {"If-Match": '"0"', "X-Export-Id": "own"}
        elif method == "POST":
            fields = {"csrf_token": get_csrf_token(client), "password": PASSWORD, "version": "1"}
            body = {"data": fields}
        else:
            body = {}
        yield path, client.request(method, path, headers=headers, **body)


def contains_marker(response):
    headers = [value for name, value in response.headers.items() if name != "cache-control"]
    return MARKER in response.text or any(MARKER in value for value in headers)


@pytest.mark.parametrize(
    "path", [CHECKLIST_PATH, "/account", PAGE_PATH, f"{PAGE_PATH}/download", f"{PAGE_PATH}/preview"]
)
def test_owner_sees_own_data(owner, path):
    assert contains_marker(owner.get(path))


def test_no_route_returns_data_of_another_account(client, context, owner):
    leaking_paths = [
        path for path, response in call_every_route(client, context) if contains_marker(response)
    ]

    assert leaking_paths == []


def test_no_route_changes_data_of_another_account(client, context, owner):
    paths = [CHECKLIST_PATH, f"{PAGE_PATH}/preview"]
    expected_texts = [owner.get(path).text for path in paths]

    list(call_every_route(client, context))

    assert [owner.get(path).text for path in paths] == expected_texts
