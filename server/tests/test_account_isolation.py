"""No route returns or changes one account's data for another account."""

import pytest
from fastapi.routing import APIRoute, iter_route_contexts

from meguri.routes import router
from tests.checklists.requests import (
    CHECKLIST_PATH,
    PAGE_PATH,
    confirm_preview,
    create_entry,
    format_circle,
    format_csv,
    put_checklist,
    upload_csv,
)
from tests.editions.sources import publish_edition
from tests.factories import create_account, create_auth_headers, sign_in_browser
from tests.pages import get_text, submit_form

# Part of every value that the owner stores.
MARKER = "confidential"
OWNER_ENTRY = create_entry(501, memo=f"{MARKER} memo")

# Every route is enumerated, so that a new one is covered without an edit here.
ROUTES = sorted(
    (method, route.path)
    for route in iter_route_contexts(router.routes)
    if isinstance(route.original_route, APIRoute)
    for method in route.methods
)


@pytest.fixture
def owner(context):
    publish_edition(context)
    return create_account(context, email=f"{MARKER}@example.com", display_name=MARKER)


@pytest.fixture
def owner_headers(context, owner):
    return create_auth_headers(context, owner)


@pytest.fixture(autouse=True)
def owner_preview(context, client, owner, owner_headers, account):
    """Store the owner's checklist and pending upload, then sign the browser in as `account`."""
    put_checklist(client, owner_headers, [OWNER_ENTRY], export_id=MARKER)
    sign_in_browser(client, context, owner)
    preview = upload_csv(client, format_csv(format_circle(502, 1, f"{MARKER} upload")))
    assert MARKER in preview.text
    sign_in_browser(client, context, account)
    return preview


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_route_reveals_nothing_of_another_account(client, owner, auth_headers, method, path):
    url = path.format(edition_id="E101", kind="data")

    if method == "POST" and url.startswith("/account"):
        response = submit_form(client, url, {"version": "1"})
    else:
        headers = auth_headers | {"X-Export-Id": MARKER, "If-Match": '"0"'}
        response = client.request(method, url, headers=headers, json=[])

    output = f"{response.headers} {response.text}"
    assert response.status_code < 500
    assert MARKER not in output
    assert owner.id not in output


def test_account_page_counts_only_its_own_entries(client):
    assert "No circles yet" in get_text(client.get("/account"))


def test_export_leaves_another_accounts_checklist_alone(client, auth_headers, owner_headers):
    put_checklist(client, auth_headers, [create_entry(503)])

    response = client.get(CHECKLIST_PATH, headers=owner_headers)
    assert (response.json(), response.headers["ETag"]) == ([OWNER_ENTRY], '"1"')


def test_another_accounts_upload_cannot_be_confirmed(
    client, auth_headers, owner_headers, owner_preview
):
    confirm_preview(client, owner_preview)

    assert client.get(CHECKLIST_PATH, headers=auth_headers).json() == []
    assert client.get(CHECKLIST_PATH, headers=owner_headers).json() == [OWNER_ENTRY]


def test_another_accounts_upload_cannot_be_cancelled(context, client, owner):
    submit_form(client, f"{PAGE_PATH}/cancel")

    sign_in_browser(client, context, owner)
    assert f"{MARKER} upload" in client.get(f"{PAGE_PATH}/preview").text
