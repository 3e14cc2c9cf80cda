"""Builds an edition's three archives from its source files."""

import math
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path

from pydantic import BaseModel
from pydantic_core import to_json

from meguri.editions import image_reader
from meguri.editions.archive_writer import ArchiveFile, ArchiveWriter, create_archive
from meguri.editions.catalog_database import CatalogDatabase, open_catalog_database
from meguri.editions.catalog_reader import Catalog, read_catalog
from meguri.editions.items_csv import parse_items_csv
from meguri.editions.schemas import (
    MANIFEST_NAME,
    ArchiveKind,
    CutsManifest,
    DataManifest,
    ItemRow,
    ItemsManifest,
    format_edition_id,
)

FORMAT_VERSION = 1
PAGE_SIZE = 100

# Receives a step's name, its completed count and its total count.
ProgressCallback = Callable[[str, int, int], None]


@dataclass(frozen=True)
class EditionSources:
    text_database: Path
    image_database: Path
    items: Path


@dataclass(frozen=True)
class BuiltEdition:
    id: str
    catalog: Catalog
    archives: dict[ArchiveKind, ArchiveFile]
    cut_count: int
    source_cuts_size: int
    item_count: int
    skipped_item_count: int


async def build_edition(
    sources: EditionSources, output_directory: Path, report_progress: ProgressCallback
) -> BuiltEdition:
    """Write the archives to `output_directory`. Raises SourceError for an invalid source."""
    report_progress("Reading the catalog", 0, 1)
    catalog = read_catalog(sources.text_database)
    edition_id = format_edition_id(catalog.edition_number)
    placed_ids = {circle.id for circle in catalog.circles}
    all_items = parse_items_csv(
        sources.items.read_bytes(), placed_ids.union(catalog.skipped_circle_ids)
    )
    items = [item for item in all_items if item.circle_id in placed_ids]

    with open_catalog_database(sources.image_database) as images:
        image_reader.check_edition_number(images, catalog.edition_number)
        hall_images = {
            area_id: image_reader.read_hall_image(images, name)
            for area_id, name in catalog.hall_image_names.items()
        }
        report_progress("Reading the catalog", 1, 1)
        async with create_archive(output_directory / "cuts.zip") as writer:
            cut_paths, source_cuts_size = await _write_cuts(
                writer, edition_id, catalog, images, report_progress
            )
            cuts_archive = await writer.finish()
    for circle in catalog.circles:
        circle.cut_path = cut_paths.get(circle.id)

    report_progress("Writing data and items", 0, 2)
    async with create_archive(output_directory / "data.zip") as writer:
        await _write_data(writer, edition_id, catalog, hall_images)
        data_archive = await writer.finish()
    report_progress("Writing data and items", 1, 2)
    async with create_archive(output_directory / "items.zip") as writer:
        await _write_items(writer, edition_id, items)
        items_archive = await writer.finish()
    report_progress("Writing data and items", 2, 2)

    return BuiltEdition(
        id=edition_id,
        catalog=catalog,
        archives={"data": data_archive, "cuts": cuts_archive, "items": items_archive},
        cut_count=len(cut_paths),
        source_cuts_size=source_cuts_size,
        item_count=len(items),
        skipped_item_count=len(all_items) - len(items),
    )


async def _write_cuts(
    writer: ArchiveWriter,
    edition_id: str,
    catalog: Catalog,
    images: CatalogDatabase,
    report_progress: ProgressCallback,
) -> tuple[dict[int, str], int]:
    """Return the path of each circle's cut, and the total size of the source images."""
    row_ids = image_reader.find_cut_row_ids(images)
    image_ids = {
        circle_id: image_id
        for circle_id, image_id in catalog.cut_image_ids.items()
        if image_id in row_ids
    }
    manifest = CutsManifest(
        format_version=FORMAT_VERSION, edition_id=edition_id, cut_count=len(image_ids)
    )
    await writer.add_json(MANIFEST_NAME, to_json(manifest))
    cut_paths = {}
    source_size = 0
    for cut in image_reader.encode_cuts(images, image_ids, row_ids):
        await writer.add_image(cut.path, cut.content)
        cut_paths[cut.circle_id] = cut.path
        source_size += cut.source_size
        report_progress("Encoding cuts", len(cut_paths), len(image_ids))
    return cut_paths, source_size


async def _write_data(
    writer: ArchiveWriter, edition_id: str, catalog: Catalog, hall_images: dict[int, bytes]
) -> None:
    manifest = DataManifest(
        format_version=FORMAT_VERSION,
        edition_id=edition_id,
        title=catalog.title,
        dates=catalog.dates,
        circle_count=len(catalog.circles),
        page_count=_count_pages(catalog.circles),
        areas=catalog.areas,
        blocks=catalog.blocks,
    )
    await writer.add_json(MANIFEST_NAME, to_json(manifest))
    await _write_pages(writer, "circles", catalog.circles)
    for area in catalog.areas:
        await writer.add_image(area.map_image_path, hall_images[area.id])


async def _write_items(writer: ArchiveWriter, edition_id: str, items: list[ItemRow]) -> None:
    manifest = ItemsManifest(
        format_version=FORMAT_VERSION,
        edition_id=edition_id,
        item_count=len(items),
        page_count=_count_pages(items),
    )
    await writer.add_json(MANIFEST_NAME, to_json(manifest))
    await _write_pages(writer, "items", items)


async def _write_pages(writer: ArchiveWriter, directory: str, rows: Sequence[BaseModel]) -> None:
    for page_index in range(_count_pages(rows)):
        page = rows[page_index * PAGE_SIZE : (page_index + 1) * PAGE_SIZE]
        await writer.add_json(f"{directory}/{page_index}.json", to_json(page))


def _count_pages(rows: Sequence[BaseModel]) -> int:
    return math.ceil(len(rows) / PAGE_SIZE)
