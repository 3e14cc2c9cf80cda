"""Converts the catalog's text database into archive rows in venue order."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from itertools import groupby
from pathlib import Path
from typing import TypeVar

from meguri.editions.catalog_database import (
    AreaRecord,
    BlockRecord,
    CatalogDatabase,
    CircleRecord,
    DateRecord,
    InfoRecord,
    LayoutRecord,
    MapRecord,
    open_catalog_database,
)
from meguri.editions.errors import SourceError
from meguri.editions.schemas import AreaRow, BlockRow, CircleRow

MAX_DAY_COUNT = 4
WEB_URL_PATTERN = re.compile(r"(https?://)?[\w-]+(?:\.[\w-]+)+(?::\d+)?(?:[/?#]\S*)?", re.I)

KeyT = TypeVar("KeyT")
ValueT = TypeVar("ValueT")


@dataclass
class Catalog:
    edition_number: int
    title: str
    dates: list[date]
    areas: list[AreaRow] = field(default_factory=list)
    blocks: list[BlockRow] = field(default_factory=list)
    circles: list[CircleRow] = field(default_factory=list)
    # Circle ID -> ComiketCircleImage.id.
    cut_image_ids: dict[int, int] = field(default_factory=dict)
    # Area ID -> ComiketCommonImage.name.
    hall_image_names: dict[int, str] = field(default_factory=dict)
    skipped_circle_ids: list[int] = field(default_factory=list)


@dataclass(frozen=True)
class Placement:
    """A circle joined to the records that locate it."""

    circle: CircleRecord
    day: int
    district: str
    hall_map: MapRecord
    block: BlockRecord
    layout: LayoutRecord


def read_catalog(text_database_path: Path) -> Catalog:
    with open_catalog_database(text_database_path) as database:
        info = _read_info(database)
        catalog = Catalog(info.comiket_no, info.comiket_name, _read_dates(database))
        placed_circles = []
        for circle in database.read_records(CircleRecord):
            if circle.day and circle.block_id:
                placed_circles.append(circle)
            else:
                catalog.skipped_circle_ids.append(circle.update_id)
        if not placed_circles:
            raise SourceError("ComiketCircleWC: no circle has a space")
        _check_unique_circles(placed_circles)
        placements = _join_placements(database, placed_circles, len(catalog.dates))
    _append_rows(catalog, _sort_in_venue_order(placements), info)
    return catalog


def format_hall(map_name: str) -> str:
    """Return the halls that a map covers: "東123" gives "1-3", and "東7" gives "7"."""
    halls = [int(digit) for digit in re.findall(r"\d", map_name)]
    if len(halls) > 1 and halls == list(range(halls[0], halls[-1] + 1)):
        return f"{halls[0]}-{halls[-1]}"
    return ",".join(map(str, halls)) or map_name


def normalize_web_url(url: str) -> str | None:
    """Return `url` as an HTTP(S) address, or None if it is not one."""
    match = WEB_URL_PATTERN.fullmatch(url)
    if match is None:
        return None
    return url if match[1] else f"https://{url}"


def _read_info(database: CatalogDatabase) -> InfoRecord:
    records = database.read_records(InfoRecord)
    if len(records) != 1:
        raise SourceError(f"ComiketInfoWC: expected 1 row, found {len(records)}")
    return records[0]


def _read_dates(database: CatalogDatabase) -> list[date]:
    records = sorted(database.read_records(DateRecord), key=lambda record: record.id)
    ids = [record.id for record in records]
    if not 1 <= len(ids) <= MAX_DAY_COUNT or ids != list(range(1, len(ids) + 1)):
        raise SourceError(
            f"ComiketDateWC: expected 1 to {MAX_DAY_COUNT} rows numbered from 1, found IDs {ids}"
        )
    dates = []
    for record in records:
        try:
            dates.append(date(record.year, record.month, record.day))
        except ValueError as error:
            raise SourceError(f"ComiketDateWC row id={record.id}: {error}") from error
    return dates


def _check_unique_circles(circles: list[CircleRecord]) -> None:
    first_row_ids: dict[str, int] = {}
    for circle in circles:
        space = (
            f"day={circle.day}, blockId={circle.block_id}, "
            f"spaceNo={circle.space_no}, spaceNoSub={circle.space_no_sub}"
        )
        for key in (f"updateId={circle.update_id}", space):
            first_row_id = first_row_ids.setdefault(key, circle.id)
            if first_row_id != circle.id:
                raise SourceError(
                    f"ComiketCircleWC row id={circle.id}: row id={first_row_id} also has {key}"
                )


def _join_placements(
    database: CatalogDatabase, circles: list[CircleRecord], day_count: int
) -> list[Placement]:
    maps = {record.id: record for record in database.read_records(MapRecord)}
    areas = {record.id: record for record in database.read_records(AreaRecord)}
    blocks: dict[int | None, BlockRecord] = {
        record.id: record for record in database.read_records(BlockRecord)
    }
    layouts: dict[tuple[int, int | None], LayoutRecord] = {
        (record.block_id, record.space_no): record for record in database.read_records(LayoutRecord)
    }
    placements = []
    for circle in circles:
        location = f"ComiketCircleWC row id={circle.id}"
        if circle.day is None or not 1 <= circle.day <= day_count:
            raise SourceError(f"{location}: ComiketDateWC has no row {circle.day}")
        if circle.space_no_sub not in (0, 1):
            raise SourceError(f"{location}: spaceNoSub is {circle.space_no_sub}, expected 0 or 1")
        block = _get_record(blocks, circle.block_id, "ComiketBlockWC", location)
        layout = _get_record(layouts, (block.id, circle.space_no), "ComiketLayoutWC", location)
        hall_map = _get_record(maps, layout.map_id, "ComiketMapWC", location)
        area = _get_record(areas, block.area_id, "ComiketAreaWC", location)
        if not area.simple_name:
            raise SourceError(f"ComiketAreaWC row id={area.id}: simpleName is empty")
        placements.append(Placement(circle, circle.day, area.simple_name, hall_map, block, layout))
    return placements


def _get_record(
    records: Mapping[KeyT, ValueT], key: KeyT, table_name: str, location: str
) -> ValueT:
    if key not in records:
        raise SourceError(f"{location}: {table_name} has no row {key}")
    return records[key]


def _sort_in_venue_order(placements: list[Placement]) -> list[Placement]:
    district_orders: dict[str, int] = {}
    map_orders: dict[int, int] = {}
    for placement in sorted(placements, key=lambda placement: placement.block.id):
        district_orders.setdefault(placement.district, placement.block.id)
        map_orders.setdefault(placement.hall_map.id, placement.block.id)
    return sorted(
        placements,
        key=lambda placement: (
            placement.day,
            district_orders[placement.district],
            map_orders[placement.hall_map.id],
            placement.hall_map.id,
            placement.block.id,
            placement.layout.space_no,
            placement.circle.space_no_sub,
        ),
    )


def _append_rows(catalog: Catalog, placements: list[Placement], info: InfoRecord) -> None:
    for (day, district, hall_map), area_placements in groupby(
        placements, key=lambda placement: (placement.day, placement.district, placement.hall_map)
    ):
        area_id = len(catalog.areas) + 1
        catalog.hall_image_names[area_id] = f"LWMP{day}{hall_map.filename}"
        catalog.areas.append(
            AreaRow(
                id=area_id,
                day=day,
                district=district,
                hall=format_hall(hall_map.name),
                map_image_path=f"maps/{area_id}.png",
                map_width=hall_map.width,
                map_height=hall_map.height,
            )
        )
        for block, block_placements in groupby(area_placements, lambda placement: placement.block):
            block_id = len(catalog.blocks) + 1
            catalog.blocks.append(_create_block_row(block, block_id, area_id))
            for placement in block_placements:
                catalog.circles.append(_create_circle_row(placement, block_id, info))
                catalog.cut_image_ids[placement.circle.update_id] = placement.circle.id


def _create_block_row(block: BlockRecord, block_id: int, area_id: int) -> BlockRow:
    code = unicodedata.normalize("NFKC", block.name)
    if len(code) != 1:
        raise SourceError(
            f"ComiketBlockWC row id={block.id}: name is {block.name!r}, expected one character"
        )
    return BlockRow(id=block_id, area_id=area_id, code=code, order=block.id)


def _create_circle_row(placement: Placement, block_id: int, info: InfoRecord) -> CircleRow:
    circle, layout = placement.circle, placement.layout
    return CircleRow(
        id=circle.update_id,
        block_id=block_id,
        day=placement.day,
        space_no=layout.space_no,
        side="b" if circle.space_no_sub else "a",
        name=circle.circle_name,
        name_reading=circle.circle_kana,
        author=circle.pen_name,
        publication=circle.book_name,
        supplement=circle.description,
        web_url=normalize_web_url(circle.url),
        map_x=layout.x,
        map_y=layout.y,
        map_w=info.table_width,
        map_h=info.table_height,
        layout=layout.layout,
        cut_path=None,
    )
