import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from meguri.checklists.router import MAX_BODY_SIZE
from meguri.events.publisher import get_account_channel
from tests.checklists.requests import CHECKLIST_PATH, create_entry, put_checklist
from tests.editions.sources import publish_edition
from tests.factories import create_account, create_auth_headers


@pytest.fixture(autouse=True)
def edition(context):
    publish_edition(context)


def test_checklist_starts_empty_at_revision_0(client, auth_headers):
    response = client.get(CHECKLIST_PATH, headers=auth_headers)

    assert (response.json(), response.headers["ETag"]) == ([], '"0"')


def test_put_replaces_every_entry(client, auth_headers):
    put_checklist(client, auth_headers, [create_entry(501), create_entry(502)])

    put_checklist(client, auth_headers, [create_entry(502, colorIndex=7)], revision=1)

    assert client.get(CHECKLIST_PATH, headers=auth_headers).json() == [
        create_entry(502, colorIndex=7)
    ]


def test_every_put_increments_the_revision(client, auth_headers):
    put_checklist(client, auth_headers, [])

    response = put_checklist(client, auth_headers, [], revision=1)

    assert (response.status_code, response.headers["ETag"]) == (204, '"2"')


def test_put_accepts_a_circle_that_the_data_lacks(client, auth_headers):
    assert put_checklist(client, auth_headers, [create_entry(999_999)]).status_code == 204


def test_put_leaves_other_editions_alone(context, client, auth_headers):
    publish_edition(context, edition_number=100)

    put_checklist(client, auth_headers, [create_entry(501)])

    assert client.get("/editions/E100/checklist", headers=auth_headers).json() == []


@pytest.mark.parametrize("memo", ["\"a\" 'b' \\ %s", "a\x00b\x1a", "🔥" * 500, " a\r\nb\t "])
def test_memo_round_trips(client, auth_headers, memo):
    put_checklist(client, auth_headers, [create_entry(501, memo=memo)])

    assert client.get(CHECKLIST_PATH, headers=auth_headers).json()[0]["memo"] == memo


def test_updated_at_is_returned_in_utc(client, auth_headers):
    put_checklist(client, auth_headers, [create_entry(501, updatedAt="2026-12-30T09:00:00+09:00")])

    [entry] = client.get(CHECKLIST_PATH, headers=auth_headers).json()
    assert entry["updatedAt"] == "2026-12-30T00:00:00Z"


@pytest.mark.parametrize("stale_revision", [0, 2])
def test_stale_put_changes_nothing(client, auth_headers, stale_revision):
    put_checklist(client, auth_headers, [create_entry(501)])

    response = put_checklist(client, auth_headers, [], revision=stale_revision)

    assert (response.status_code, response.json()["code"]) == (412, "checklist_changed")
    assert client.get(CHECKLIST_PATH, headers=auth_headers).json() == [create_entry(501)]


def test_put_requires_if_match(client, auth_headers):
    response = client.put(CHECKLIST_PATH, json=[], headers=auth_headers)

    assert (response.status_code, response.json()["code"]) == (428, "precondition_required")


@pytest.mark.parametrize(("if_match", "expected_status"), [('W/"0"', 204), ("*", 422)])
def test_if_match_forms(client, auth_headers, if_match, expected_status):
    response = client.put(CHECKLIST_PATH, json=[], headers=auth_headers | {"If-Match": if_match})

    assert response.status_code == expected_status


def test_exactly_one_of_concurrent_first_exports_wins(client, auth_headers):
    def export_circle(circle_id):
        return put_checklist(client, auth_headers, [create_entry(circle_id)]).status_code

    with ThreadPoolExecutor(8) as executor:
        statuses = list(executor.map(export_circle, range(1, 9)))

    assert sorted(statuses) == [204] + [412] * 7
    assert client.get(CHECKLIST_PATH, headers=auth_headers).json() == [
        create_entry(statuses.index(204) + 1)
    ]


def test_export_id_is_reported_after_later_writes(client, auth_headers):
    put_checklist(client, auth_headers, [], export_id="first")
    put_checklist(client, auth_headers, [], revision=1, export_id="second")

    response = client.get(CHECKLIST_PATH, headers=auth_headers | {"X-Export-Id": "first"})

    assert response.headers["X-Export-Id"] == "first"


def test_export_id_of_a_refused_put_is_not_reported(client, auth_headers):
    put_checklist(client, auth_headers, [], export_id="first")
    put_checklist(client, auth_headers, [], export_id="stale")

    response = client.get(CHECKLIST_PATH, headers=auth_headers | {"X-Export-Id": "stale"})

    assert "X-Export-Id" not in response.headers


def test_export_id_may_be_sent_again(client, auth_headers):
    put_checklist(client, auth_headers, [], export_id="first")

    assert put_checklist(client, auth_headers, [], revision=1, export_id="first").status_code == 204


def test_only_a_committed_put_is_announced(context, client, account, auth_headers):
    put_checklist(client, auth_headers, [])
    put_checklist(client, auth_headers, [])

    assert context.event_publisher.messages[1:] == [
        (
            get_account_channel(account.id),
            '{"type":"checklistChanged","editionId":"E101","revision":1}',
        )
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("circleId", 0),
        ("circleId", 2**31),
        ("colorIndex", 0),
        ("colorIndex", 10),
        ("memo", "🔥" * 501),
        ("memo", "\ud83d"),
        ("updatedAt", "2026-12-30T09:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+09:00"),
    ],
    ids=lambda value: json.dumps(value)[:30],
)
def test_invalid_field_is_named(client, auth_headers, field, value):
    response = put_checklist(client, auth_headers, [create_entry(501, **{field: value})])

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"body.0.{field}: ")


def test_duplicate_circle_is_named(client, auth_headers):
    response = put_checklist(client, auth_headers, [create_entry(501), create_entry(501)])

    assert response.status_code == 422
    assert "circleId 501 occurs more than once" in response.json()["message"]


@pytest.mark.parametrize(("entry_count", "expected_status"), [(40_000, 204), (40_001, 422)])
def test_entry_count_limit(client, auth_headers, entry_count, expected_status):
    entries = [create_entry(index + 1) for index in range(entry_count)]

    assert put_checklist(client, auth_headers, entries).status_code == expected_status


def test_body_without_a_token_is_refused_unparsed(client):
    response = client.put(CHECKLIST_PATH, content="[", headers={"Content-Type": "application/json"})

    assert response.status_code == 401


def test_body_of_an_unpaid_account_is_refused_unparsed(context, client):
    auth_headers = create_auth_headers(context, create_account(context, is_paid_member=False))

    response = client.put(
        CHECKLIST_PATH, content="[", headers=auth_headers | {"Content-Type": "application/json"}
    )

    assert response.status_code == 403


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_past_the_size_limit_is_refused(client, auth_headers, is_chunked):
    body = b" " * (MAX_BODY_SIZE + 1)

    response = client.put(
        CHECKLIST_PATH, content=iter([body]) if is_chunked else body, headers=auth_headers
    )

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
