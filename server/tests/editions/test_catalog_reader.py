from datetime import date

import pytest

from meguri.editions.catalog_reader import format_hall, normalize_web_url, read_catalog
from meguri.editions.errors import SourceError
from tests.editions.sources import write_sources


@pytest.fixture
def catalog(tmp_path):
    return read_catalog(write_sources(tmp_path).text_database)


def test_dates_are_ordered_by_day(catalog):
    assert catalog.dates == [date(2026, 12, 30), date(2026, 12, 31)]


def test_areas_are_ordered_by_day_then_district_then_first_block(catalog):
    assert [(area.id, area.day, area.district, area.hall) for area in catalog.areas] == [
        (1, 1, "東", "7"),
        (2, 1, "東", "1-3"),
        (3, 1, "南", "1-2"),
        (4, 2, "東", "1-3"),
    ]


def test_blocks_exist_only_on_days_when_they_hold_circles(catalog):
    assert [(block.id, block.area_id, block.code, block.order) for block in catalog.blocks] == [
        (1, 1, "A", 1),
        (2, 2, "ア", 3),
        (3, 3, "a", 2),
        (4, 4, "ア", 3),
    ]


def test_circles_are_in_venue_order_under_their_update_id(catalog):
    assert [circle.id for circle in catalog.circles] == [506, 502, 501, 504, 503, 505]


def test_circle_with_no_space_is_skipped(catalog):
    assert catalog.skipped_circle_ids == [507]


def test_null_text_becomes_empty(catalog):
    circle = catalog.circles[1]

    assert (circle.name_reading, circle.supplement, circle.web_url) == ("", "", None)


@pytest.mark.parametrize(
    ("map_name", "expected"),
    [("東123", "1-3"), ("西１２", "1-2"), ("東7", "7"), ("東13", "1,3"), ("会議棟", "会議棟")],
)
def test_format_hall(map_name, expected):
    assert format_hall(map_name) == expected


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("http://example.com/~a?b=1", "http://example.com/~a?b=1"),
        ("www.example.com/a", "https://www.example.com/a"),
        ("http://", None),
        ("なし", None),
        ("javascript:alert(document.title)", None),
    ],
)
def test_normalize_web_url(url, expected):
    assert normalize_web_url(url) == expected


@pytest.mark.parametrize(
    ("text_sql", "expected_message"),
    [
        ("DROP TABLE ComiketLayoutWC", "cannot read ComiketLayoutWC: no such table"),
        ("ALTER TABLE ComiketCircleWC DROP COLUMN updateId", "no such column: updateId"),
        ("DELETE FROM ComiketInfoWC", "ComiketInfoWC: expected 1 row, found 0"),
        ("DELETE FROM ComiketDateWC WHERE id = 1", r"ComiketDateWC: .* found IDs \[2\]"),
        ("UPDATE ComiketDateWC SET day = 32 WHERE id = 2", "ComiketDateWC row id=2: day"),
        ("UPDATE ComiketCircleWC SET day = 0", "no circle has a space"),
        ("UPDATE ComiketCircleWC SET id = 1 WHERE id = 2", "id=1: the key occurs more than once"),
        ("UPDATE ComiketCircleWC SET updateId = NULL WHERE id = 3", "id=3: updateId is None"),
        ("UPDATE ComiketCircleWC SET updateId = 501 WHERE id = 3", "id=3: .* updateId=501"),
        ("UPDATE ComiketCircleWC SET spaceNoSub = 1 WHERE id = 2", "id=2: row id=1 also has day"),
        ("UPDATE ComiketCircleWC SET spaceNoSub = 2 WHERE id = 2", "id=2: spaceNoSub is 2"),
        ("UPDATE ComiketCircleWC SET day = 3 WHERE id = 4", "id=4: ComiketDateWC has no row 3"),
        ("UPDATE ComiketCircleWC SET spaceNo = 9 WHERE id = 4", "id=4: ComiketLayoutWC has no"),
        ("DELETE FROM ComiketBlockWC WHERE id = 2", "id=3: ComiketBlockWC has no row 2"),
        ("UPDATE ComiketLayoutWC SET layout = 7", "row blockId=1, spaceNo=1: layout is 7"),
        ("UPDATE ComiketBlockWC SET name = 'AB' WHERE id = 1", "ComiketBlockWC row id=1: name"),
        ("UPDATE ComiketAreaWC SET simpleName = NULL", "ComiketAreaWC row id=2: simpleName"),
    ],
)
def test_invalid_source_names_its_table_or_row(tmp_path, text_sql, expected_message):
    sources = write_sources(tmp_path, text_sql=text_sql)

    with pytest.raises(SourceError, match=expected_message):
        read_catalog(sources.text_database)


def test_file_that_is_not_sqlite_is_named(tmp_path):
    with pytest.raises(SourceError, match=r"items\.csv: .* file is not a database"):
        read_catalog(write_sources(tmp_path).items)
