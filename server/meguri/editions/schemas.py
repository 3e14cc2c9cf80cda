"""The edition list, and the JSON files inside the archives."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from meguri.schemas import CamelModel

MANIFEST_NAME = "manifest.json"
MAX_CIRCLE_ID = 2**31 - 1

ArchiveKind = Literal["data", "cuts", "items"]
CircleId = Annotated[int, Field(ge=1, le=MAX_CIRCLE_ID, description="The catalog's updateId.")]


def format_edition_id(edition_number: int) -> str:
    return f"E{edition_number}"


class ArchiveInfo(CamelModel):
    size: int
    unpacked_size: int
    sha256: str
    version: str = Field(description="Changes only when the archive's content changes.")


class EditionArchives(CamelModel):
    data: ArchiveInfo
    cuts: ArchiveInfo
    items: ArchiveInfo


class EditionResponse(CamelModel):
    id: str
    title: str
    days: int
    dates: list[date] = Field(description="The date of each day, from day 1.")
    circle_count: int
    archives: EditionArchives


class AreaRow(CamelModel):
    """One hall map on one day."""

    id: int
    day: int
    district: str
    hall: str
    map_image_path: str
    map_width: int
    map_height: int


class BlockRow(CamelModel):
    """One block in one area."""

    id: int
    area_id: int
    code: str = Field(description="One NFKC character. A/a and ア/あ are different blocks.")
    order: int


class CircleRow(CamelModel):
    """One side of one space. The map rectangle covers the whole table, in map pixels."""

    id: CircleId
    block_id: int
    day: int
    space_no: int
    side: Literal["a", "b"]
    name: str
    name_reading: str
    author: str
    publication: str
    supplement: str
    web_url: str | None
    map_x: int
    map_y: int
    map_w: int
    map_h: int
    layout: Literal[1, 2, 3, 4] = Field(description="Side a is: 1 left, 2 bottom, 3 right, 4 top.")
    cut_path: str | None = Field(description="A file in the cuts archive.")


class ItemRow(CamelModel):
    id: str = Field(description="Stays the same while the circle, title and format do.")
    circle_id: CircleId
    title: str
    is_new: bool
    price: int = Field(ge=0, description="In yen.")
    format: str | None


class Manifest(CamelModel):
    format_version: int
    edition_id: str


class DataManifest(Manifest):
    title: str
    dates: list[date]
    circle_count: int
    page_count: int
    areas: list[AreaRow]
    blocks: list[BlockRow]


class CutsManifest(Manifest):
    cut_count: int


class ItemsManifest(Manifest):
    item_count: int
    page_count: int
