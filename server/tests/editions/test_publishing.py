import os
import time

import pytest

from meguri.editions.errors import SourceError
from meguri.editions.publishing import RETENTION_PERIOD, purge_superseded_archives
from meguri.events.publisher import EDITIONS_CHANNEL
from tests.editions.sources import ITEMS_CSV, publish_edition

REPRICED_ITEMS_CSV = ITEMS_CSV.replace("500", "600")


def get_versions(client, auth_headers):
    [edition] = client.get("/editions", headers=auth_headers).json()
    return {kind: archive["version"] for kind, archive in edition["archives"].items()}


def list_paths(context):
    return sorted(context.settings.archive_directory.rglob("*"))


def expire_all_files(context):
    expired_time = time.time() - RETENTION_PERIOD.total_seconds() - 60
    for path in list_paths(context):
        os.utime(path, (expired_time, expired_time))


def test_publishing_announces_the_edition(context):
    publish_edition(context)

    assert context.event_publisher.messages == [
        (EDITIONS_CHANNEL, '{"type":"editionPublished","editionId":"E101"}')
    ]


def test_unchanged_sources_announce_nothing_new(context):
    publish_edition(context)

    result = publish_edition(context)

    assert not result.is_changed
    assert len(context.event_publisher.messages) == 1


def test_shifted_row_numbers_change_no_archive(context):
    publish_edition(context)

    result = publish_edition(
        context,
        text_sql="UPDATE ComiketCircleWC SET id = 100 - id",
        image_sql="UPDATE ComiketCircleImage SET id = 100 - id",
    )

    assert not result.is_changed


def test_price_change_gives_only_the_items_a_new_version(context, client, auth_headers):
    publish_edition(context)
    previous_versions = get_versions(client, auth_headers)

    publish_edition(context, items=REPRICED_ITEMS_CSV)

    versions = get_versions(client, auth_headers)
    assert [kind for kind in versions if versions[kind] != previous_versions[kind]] == ["items"]


@pytest.mark.parametrize(
    ("image_sql", "expected_message"),
    [
        (
            "UPDATE ComiketCircleImage SET cutImage = substr(cutImage, 1, 200) WHERE id = 1",
            "ComiketCircleImage row id=1: cutImage is not a valid PNG",
        ),
        (
            "DELETE FROM ComiketCommonImage WHERE name = 'LWMP2E123'",
            "ComiketCommonImage row name=LWMP2E123: the hall image is missing",
        ),
        ("UPDATE ComiketCommonImage SET image = 'text'", "name=LWMP1E7: image is not a valid PNG"),
        ("UPDATE ComiketCircleImage SET comiketNo = 100", "has comiketNo 100"),
        ("DROP TABLE ComiketCircleImage", "cannot read ComiketCircleImage"),
    ],
)
def test_invalid_image_database_publishes_nothing(
    context, client, auth_headers, image_sql, expected_message
):
    publish_edition(context)
    previous_state = (get_versions(client, auth_headers), list_paths(context))

    with pytest.raises(SourceError, match=expected_message):
        publish_edition(context, image_sql=image_sql, items=REPRICED_ITEMS_CSV)

    assert (get_versions(client, auth_headers), list_paths(context)) == previous_state


def test_failure_on_the_last_archive_rolls_back_the_others(context, client, auth_headers):
    sha256 = publish_edition(context, items=REPRICED_ITEMS_CSV).edition.archives["items"].sha256
    publish_edition(context)
    previous_versions = get_versions(client, auth_headers)
    blocked_path = context.settings.archive_directory / "E101" / f"items-{sha256}.zip"
    blocked_path.unlink()
    blocked_path.mkdir()

    with pytest.raises(IsADirectoryError):
        publish_edition(
            context, text_sql="UPDATE ComiketCircleWC SET penName = 'x'", items=REPRICED_ITEMS_CSV
        )

    assert get_versions(client, auth_headers) == previous_versions


def test_importing_again_restores_lost_files(context):
    publish_edition(context)
    expected_paths = list_paths(context)
    expected_paths[-1].unlink()

    publish_edition(context)

    assert list_paths(context) == expected_paths


def test_purge_deletes_only_the_superseded_archive(context):
    publish_edition(context)
    [superseded_path] = context.settings.archive_directory.rglob("items-*")
    publish_edition(context, items=REPRICED_ITEMS_CSV)
    expire_all_files(context)
    expected_paths = [path for path in list_paths(context) if path != superseded_path]

    purge_superseded_archives(context)

    assert list_paths(context) == expected_paths


def test_retention_period_starts_when_an_archive_is_superseded(context):
    publish_edition(context)
    expire_all_files(context)
    publish_edition(context, items=REPRICED_ITEMS_CSV)

    purge_superseded_archives(context)

    assert len(list(context.settings.archive_directory.rglob("items-*"))) == 2


def test_purge_deletes_only_the_staging_directory_of_a_killed_import(context):
    archive_directory = context.settings.archive_directory
    (archive_directory / "staging-killed").mkdir(parents=True)
    expire_all_files(context)
    (archive_directory / "staging-running").mkdir()

    purge_superseded_archives(context)

    assert list_paths(context) == [archive_directory / "staging-running"]
