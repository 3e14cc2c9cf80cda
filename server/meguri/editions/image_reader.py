"""Streams cuts and hall images from the catalog's image database."""

import io
import os
from collections.abc import Iterator, Mapping
from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple

from PIL import Image, ImageChops

from meguri.editions.catalog_database import CatalogDatabase
from meguri.editions.errors import SourceError

CUT_TABLE = "ComiketCircleImage"
HALL_IMAGE_TABLE = "ComiketCommonImage"

WEBP_QUALITY = 80
# libwebp's effort level, from 0 (fastest) to 6 (smallest).
WEBP_METHOD = 2
# The number of cuts in memory at once.
BATCH_SIZE = 128
# A hall image is converted in strips, because each intermediate copy of it takes up to 31 MB.
STRIP_HEIGHT = 100

# Pillow reports a damaged file as any of these, depending on the decoder.
DECODE_ERRORS = (OSError, SyntaxError, ValueError, Image.DecompressionBombError)


class SourceCut(NamedTuple):
    circle_id: int
    image_id: int
    content: bytes


class EncodedCut(NamedTuple):
    circle_id: int
    path: str
    content: bytes
    source_size: int


def check_edition_number(database: CatalogDatabase, edition_number: int) -> None:
    """Refuse another edition's image database, whose IDs would join to the wrong circles."""
    for table_name in (CUT_TABLE, HALL_IMAGE_TABLE):
        for (number,) in database.select(table_name, "DISTINCT comiketNo"):
            if number != edition_number:
                raise SourceError(
                    f"{database.filename}: {table_name} has comiketNo {number}, "
                    f"but the text database has {edition_number}"
                )


def read_hall_image(database: CatalogDatabase, name: str) -> bytes:
    """Return the hall image as a PNG with a transparent background, which the app can tint."""
    location = f"{HALL_IMAGE_TABLE} row name={name}"
    rows = database.select(
        HALL_IMAGE_TABLE, "CAST(image AS BLOB)", "name = ? AND length(image) > 0", [name]
    )
    if not rows:
        raise SourceError(f"{location}: the hall image is missing")
    output = io.BytesIO()
    try:
        with Image.open(io.BytesIO(rows[0][0]), formats=["PNG"]) as image:
            _remove_white_background(image).save(output, "PNG")
    except DECODE_ERRORS as error:
        raise SourceError(f"{location}: image is not a valid PNG") from error
    return output.getvalue()


def _remove_white_background(image: Image.Image) -> Image.Image:
    result = Image.new("RGBA", image.size)
    for top in range(0, image.height, STRIP_HEIGHT):
        strip = image.crop((0, top, image.width, min(top + STRIP_HEIGHT, image.height)))
        result.paste(_convert_white_to_alpha(strip), (0, top))
    return result


def _convert_white_to_alpha(image: Image.Image) -> Image.Image:
    """Return the most transparent image that looks like `image` on a white background."""
    background = Image.new("RGBA", image.size, "white")
    red, green, blue, _ = Image.alpha_composite(background, image.convert("RGBA")).split()
    whiteness = ImageChops.darker(ImageChops.darker(red, green), blue)
    premultiplied = [ImageChops.subtract(band, whiteness) for band in (red, green, blue)]
    return Image.merge("RGBa", [*premultiplied, ImageChops.invert(whiteness)]).convert("RGBA")


def find_cut_row_ids(database: CatalogDatabase) -> dict[int, int]:
    """Map each image ID that has a cut to its SQLite rowid, which is always indexed."""
    return dict(database.select(CUT_TABLE, "id, rowid", "length(cutImage) > 0"))


def encode_cuts(
    database: CatalogDatabase, image_ids: Mapping[int, int], row_ids: Mapping[int, int]
) -> Iterator[EncodedCut]:
    """Yield the cut of each circle in `image_ids`, ordered by circle ID."""
    ordered_ids = sorted(image_ids.items())
    # Pillow releases the GIL while it decodes and encodes, so threads use every core.
    with ThreadPoolExecutor(max_workers=os.cpu_count()) as executor:
        for start in range(0, len(ordered_ids), BATCH_SIZE):
            batch = (
                SourceCut(circle_id, image_id, _read_cut(database, row_ids[image_id]))
                for circle_id, image_id in ordered_ids[start : start + BATCH_SIZE]
            )
            yield from executor.map(_encode_cut, batch)


def _read_cut(database: CatalogDatabase, row_id: int) -> bytes:
    rows = database.select(CUT_TABLE, "CAST(cutImage AS BLOB)", "rowid = ?", [row_id])
    content: bytes = rows[0][0]
    return content


def _encode_cut(cut: SourceCut) -> EncodedCut:
    output = io.BytesIO()
    try:
        with Image.open(io.BytesIO(cut.content), formats=["PNG"]) as image:
            image.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD)
    except DECODE_ERRORS as error:
        raise SourceError(
            f"{CUT_TABLE} row id={cut.image_id}: cutImage is not a valid PNG"
        ) from error
    webp = output.getvalue()
    extension, content = ("webp", webp) if len(webp) < len(cut.content) else ("png", cut.content)
    return EncodedCut(cut.circle_id, f"cuts/{cut.circle_id}.{extension}", content, len(cut.content))
