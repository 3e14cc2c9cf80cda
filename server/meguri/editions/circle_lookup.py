"""Looks up circles in a published data archive. The database holds no circle rows."""

import zipfile
from collections.abc import Set
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from pydantic import TypeAdapter

from meguri.editions.schemas import MANIFEST_NAME, CircleRow, DataManifest

CIRCLE_PAGE = TypeAdapter(list[CircleRow])


@dataclass(frozen=True)
class LocatedCircle:
    circle: CircleRow
    date: date
    district: str
    block_code: str


def find_circles(data_archive_path: Path, circle_ids: Set[int]) -> dict[int, LocatedCircle]:
    """Return those of `circle_ids` that the archive holds, in venue order."""
    circles = {}
    with zipfile.ZipFile(data_archive_path) as archive:
        manifest = DataManifest.model_validate_json(archive.read(MANIFEST_NAME))
        districts = {area.id: area.district for area in manifest.areas}
        blocks = {block.id: block for block in manifest.blocks}
        for page_index in range(manifest.page_count):
            for circle in CIRCLE_PAGE.validate_json(archive.read(f"circles/{page_index}.json")):
                if circle.id in circle_ids:
                    block = blocks[circle.block_id]
                    circles[circle.id] = LocatedCircle(
                        circle, manifest.dates[circle.day - 1], districts[block.area_id], block.code
                    )
    return circles
