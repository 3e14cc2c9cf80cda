"""Writes tiny source files in the catalog's formats."""

import io
import json
import random
import sqlite3
import zipfile
from contextlib import closing
from functools import cache

from PIL import Image

from meguri.editions.archive_builder import EditionSources
from meguri.editions.publishing import import_edition

TEXT_DATABASE_SCRIPT = """
CREATE TABLE ComiketInfoWC (comiketNo, comiketName, map2SizeW, map2SizeH);
INSERT INTO ComiketInfoWC VALUES ({n}, 'Comic Fair {n}', 40, 38);

CREATE TABLE ComiketDateWC (comiketNo, id, year, month, day, weekday);
INSERT INTO ComiketDateWC VALUES ({n}, 2, 2026, 12, 31, 5), ({n}, 1, 2026, 12, 30, 4);

CREATE TABLE ComiketMapWC (comiketNo, id, name, filename, w2, h2);
INSERT INTO ComiketMapWC VALUES
  ({n}, 1, '東123', 'E123', 400, 200), ({n}, 2, '東７', 'E7', 300, 200),
  ({n}, 3, '南12', 'S12', 200, 100);

CREATE TABLE ComiketAreaWC (comiketNo, id, name, simpleName, mapId);
INSERT INTO ComiketAreaWC VALUES
  ({n}, 1, '東123壁', '東', 1), ({n}, 2, '東7', '東', 2), ({n}, 3, '南1', '南', 3);

CREATE TABLE ComiketBlockWC (comiketNo, id, name, areaId);
INSERT INTO ComiketBlockWC VALUES
  ({n}, 1, 'Ａ', 2), ({n}, 2, 'ａ', 3), ({n}, 3, 'ア', 1), ({n}, 4, 'イ', 1);

CREATE TABLE ComiketLayoutWC (comiketNo, blockId, spaceNo, xpos2, ypos2, layout, mapId);
INSERT INTO ComiketLayoutWC VALUES
  ({n}, 1, 1, 10, 20, 2, 2), ({n}, 1, 12, 50, 60, 4, 2), ({n}, 2, 1, 10, 20, 1, 3),
  ({n}, 3, 5, 10, 20, 3, 1), ({n}, 4, 1, 90, 20, 3, 1);

CREATE TABLE ComiketCircleWC (comiketNo, id, updateId, day, blockId, spaceNo, spaceNoSub,
  circleName, circleKana, penName, bookName, url, mailAddr, description);
INSERT INTO ComiketCircleWC VALUES
  ({n}, 1, 501, 1, 1, 12, 1, 'こもれび通信', 'コモレビツウシン', '森野ひより', 'こもれび日記',
   'https://example.com/komorebi', 'private@example.com', '新刊あります'),
  ({n}, 2, 502, 1, 1, 12, 0, '黒猫郵便局', NULL, NULL, NULL, NULL, NULL, NULL),
  ({n}, 3, 503, 1, 2, 1, 0, '豆電球', '', '', '', '', '', ''),
  ({n}, 4, 504, 1, 3, 5, 0, 'きつね雨', '', '', '', '', '', ''),
  ({n}, 5, 505, 2, 3, 5, 0, 'シロクマ堂', '', '', '', '', '', ''),
  ({n}, 6, 506, 1, 1, 1, 0, '月曜の喫茶室', '', '', '', '', '', ''),
  ({n}, 7, 507, 0, 0, 0, 0, '抽選漏れ', '', '', '', '', '', '');
"""

ITEMS_CSV = """circle_id,title,is_new,price,format
501,こもれび日記 5,TRUE,500,B5
501,こもれび日記 4,FALSE,300,
507,委託本,TRUE,700,A5
"""


def encode_png(image):
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


@cache
def create_noise_png(seed):
    """Return a cut that is smaller as WebP."""
    return encode_png(Image.frombytes("RGB", (32, 32), random.Random(seed).randbytes(32 * 32 * 3)))


@cache
def create_line_art_png():
    """Return a cut that is smaller as PNG."""
    return encode_png(Image.frombytes("1", (208, 300), bytes([0b10101010]) * 26 * 300))


def execute_sql(path, script):
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript(f"PRAGMA synchronous = OFF; {script}")


def write_sources(directory, *, edition_number=101, text_sql="", image_sql="", items=ITEMS_CSV):
    """Write a valid edition, then apply `text_sql` and `image_sql` to its two databases."""
    directory.mkdir(parents=True, exist_ok=True)
    sources = EditionSources(directory / "text.db", directory / "image.db", directory / "items.csv")
    sources.text_database.unlink(missing_ok=True)
    sources.image_database.unlink(missing_ok=True)
    execute_sql(sources.text_database, TEXT_DATABASE_SCRIPT.format(n=edition_number) + text_sql)
    cuts = {1: create_noise_png(1), 2: create_line_art_png(), 7: create_noise_png(7)}
    hall_names = ["LWMP1E123", "LWMP2E123", "LWMP1E7", "LWMP1S12"]
    statements = [
        "CREATE TABLE ComiketCircleImage (comiketNo, id, cutImage)",
        "CREATE TABLE ComiketCommonImage (comiketNo, name, image)",
        f"INSERT INTO ComiketCircleImage VALUES ({edition_number}, 3, NULL)",
        *(
            f"INSERT INTO ComiketCircleImage VALUES ({edition_number}, {image_id}, x'{png.hex()}')"
            for image_id, png in cuts.items()
        ),
        *(
            "INSERT INTO ComiketCommonImage VALUES "
            f"({edition_number}, '{name}', x'{create_noise_png(name).hex()}')"
            for name in hall_names
        ),
        image_sql,
    ]
    execute_sql(sources.image_database, ";".join(statements))
    sources.items.write_text(items, encoding="utf-8")
    return sources


def publish_edition(context, **source_options):
    sources = write_sources(context.settings.archive_directory.parent / "sources", **source_options)
    return import_edition(context, sources, lambda *progress: None)


def download_archive(client, auth_headers, kind):
    response = client.get(f"/editions/E101/{kind}", headers=auth_headers)
    return zipfile.ZipFile(io.BytesIO(response.content))


def read_json(archive, name):
    return json.loads(archive.read(name))
