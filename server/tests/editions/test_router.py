import hashlib

import pytest

from tests.editions.sources import download_archive, publish_edition
from tests.factories import create_account, create_auth_headers

PATHS = [
    "/editions",
    *(f"/editions/E101/{name}" for name in ("data", "cuts", "items", "checklist")),
]


@pytest.fixture(autouse=True)
def edition(context):
    publish_edition(context)


def test_editions_are_listed_newest_first(context, client, auth_headers):
    publish_edition(context, edition_number=99)
    publish_edition(context, edition_number=102)

    editions = client.get("/editions", headers=auth_headers).json()

    assert [edition["id"] for edition in editions] == ["E102", "E101", "E99"]


def test_edition_has_its_title_dates_and_circle_count(client, auth_headers):
    [edition] = client.get("/editions", headers=auth_headers).json()

    assert edition["title"] == "Comic Fair 101"
    assert (edition["days"], edition["dates"]) == (2, ["2026-12-30", "2026-12-31"])
    assert edition["circleCount"] == 6


@pytest.mark.parametrize("kind", ["data", "cuts", "items"])
def test_archive_matches_its_listed_sizes_and_hash(client, auth_headers, kind):
    info = client.get("/editions", headers=auth_headers).json()[0]["archives"][kind]

    response = client.get(f"/editions/E101/{kind}", headers=auth_headers)

    entries = download_archive(client, auth_headers, kind).infolist()
    assert info["size"] == len(response.content)
    assert info["unpackedSize"] == sum(entry.file_size for entry in entries)
    assert info["sha256"] == hashlib.sha256(response.content).hexdigest()
    assert response.headers["ETag"] == f'"{info["sha256"]}"'


def test_head_returns_the_size_without_a_body(client, auth_headers):
    size = len(client.get("/editions/E101/data", headers=auth_headers).content)

    response = client.head("/editions/E101/data", headers=auth_headers)

    assert (response.headers["Content-Length"], response.content) == (str(size), b"")


def test_range_with_the_current_etag_resumes(client, auth_headers):
    whole = client.get("/editions/E101/data", headers=auth_headers)
    headers = auth_headers | {"Range": "bytes=100-199", "If-Range": whole.headers["ETag"]}

    response = client.get("/editions/E101/data", headers=headers)

    assert (response.status_code, response.content) == (206, whole.content[100:200])


def test_range_with_a_superseded_etag_returns_the_whole_new_archive(context, client, auth_headers):
    etag = client.head("/editions/E101/data", headers=auth_headers).headers["ETag"]
    result = publish_edition(context, text_sql="UPDATE ComiketCircleWC SET penName = 'x'")
    headers = auth_headers | {"Range": "bytes=100-", "If-Range": etag}

    response = client.get("/editions/E101/data", headers=headers)

    assert response.status_code == 200
    assert hashlib.sha256(response.content).hexdigest() == result.edition.archives["data"].sha256


def test_range_past_the_end_is_refused(client, auth_headers):
    response = client.get("/editions/E101/data", headers=auth_headers | {"Range": "bytes=9999999-"})

    assert response.status_code == 416


@pytest.mark.parametrize("path", ["/editions/E999/data", "/editions/e101/checklist"])
def test_unknown_edition_is_not_found(client, auth_headers, path):
    response = client.get(path, headers=auth_headers)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("path", PATHS)
def test_request_without_a_token_is_unauthorized(client, path):
    assert client.get(path).status_code == 401


@pytest.mark.parametrize("path", PATHS)
def test_unpaid_account_is_forbidden(context, client, path):
    headers = create_auth_headers(context, create_account(context, is_paid_member=False))

    response = client.get(path, headers=headers)

    assert (response.status_code, response.json()["code"]) == (403, "membership_required")
