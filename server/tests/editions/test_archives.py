import io
from unittest.mock import Mock

from PIL import Image, ImageChops

from meguri.editions.image_reader import read_hall_image
from tests.editions.sources import (
    create_line_art_png,
    create_noise_png,
    download_archive,
    encode_png,
    publish_edition,
    read_json,
)


def measure_difference(transparent_png, opaque_png):
    """Return the largest channel difference once `transparent_png` is drawn on white."""
    image = Image.open(io.BytesIO(transparent_png))
    flattened = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    return max(ImageChops.difference(flattened, Image.open(io.BytesIO(opaque_png))).tobytes())


def test_data_manifest_describes_the_edition(context, client, auth_headers):
    publish_edition(context)

    manifest = read_json(download_archive(client, auth_headers, "data"), "manifest.json")

    assert manifest | {"areas": manifest["areas"][:1], "blocks": manifest["blocks"][:1]} == {
        "formatVersion": 1,
        "editionId": "E101",
        "title": "Comic Fair 101",
        "dates": ["2026-12-30", "2026-12-31"],
        "circleCount": 6,
        "pageCount": 1,
        "areas": [
            {
                "id": 1,
                "day": 1,
                "district": "東",
                "hall": "7",
                "mapImagePath": "maps/1.png",
                "mapWidth": 300,
                "mapHeight": 200,
            }
        ],
        "blocks": [{"id": 1, "areaId": 1, "code": "A", "order": 1}],
    }


def test_circle_row_holds_everything_but_the_email_address(context, client, auth_headers):
    publish_edition(context)

    circles = read_json(download_archive(client, auth_headers, "data"), "circles/0.json")

    assert circles[2] == {
        "id": 501,
        "blockId": 1,
        "day": 1,
        "spaceNo": 12,
        "side": "b",
        "name": "こもれび通信",
        "nameReading": "コモレビツウシン",
        "author": "森野ひより",
        "publication": "こもれび日記",
        "supplement": "新刊あります",
        "webUrl": "https://example.com/komorebi",
        "mapX": 50,
        "mapY": 60,
        "mapW": 40,
        "mapH": 38,
        "layout": 4,
        "cutPath": "cuts/501.webp",
    }


def test_each_area_gets_the_hall_image_of_its_day(context, client, auth_headers):
    publish_edition(context)

    archive = download_archive(client, auth_headers, "data")

    assert measure_difference(archive.read("maps/2.png"), create_noise_png("LWMP1E123")) <= 1
    assert measure_difference(archive.read("maps/4.png"), create_noise_png("LWMP2E123")) <= 1


def test_white_in_a_hall_image_becomes_transparent():
    source = Image.new("L", (3, 1))
    source.putdata([255, 102, 0])
    database = Mock(select=Mock(return_value=[(encode_png(source),)]))

    image = Image.open(io.BytesIO(read_hall_image(database, "LWMP1E7")))

    assert [image.getpixel((x, 0)) for x in range(3)] == [
        (0, 0, 0, 0),
        (0, 0, 0, 153),
        (0, 0, 0, 255),
    ]


def test_each_cut_takes_the_smaller_of_webp_and_png(context, client, auth_headers):
    publish_edition(context)

    archive = download_archive(client, auth_headers, "cuts")

    assert Image.open(io.BytesIO(archive.read("cuts/501.webp"))).format == "WEBP"
    assert archive.read("cuts/502.png") == create_line_art_png()


def test_cuts_archive_holds_only_the_cuts_of_placed_circles(context, client, auth_headers):
    publish_edition(context)

    archive = download_archive(client, auth_headers, "cuts")

    assert archive.namelist() == ["manifest.json", "cuts/501.webp", "cuts/502.png"]
    assert read_json(archive, "manifest.json")["cutCount"] == 2


def test_missing_image_or_image_row_gives_no_cut_path(context, client, auth_headers):
    publish_edition(context)

    circles = read_json(download_archive(client, auth_headers, "data"), "circles/0.json")

    assert [circle["id"] for circle in circles if circle["cutPath"] is None] == [506, 504, 503, 505]


def test_items_of_a_circle_with_no_space_are_skipped(context, client, auth_headers):
    result = publish_edition(context)

    items = read_json(download_archive(client, auth_headers, "items"), "items/0.json")

    assert [item["title"] for item in items] == ["こもれび日記 5", "こもれび日記 4"]
    assert result.edition.skipped_item_count == 1


def test_pages_hold_at_most_100_rows(context, client, auth_headers):
    rows = "".join(f"501,Volume {number},1,500,\n" for number in range(201))
    publish_edition(context, items=f"circle_id,title,is_new,price,format\n{rows}")

    archive = download_archive(client, auth_headers, "items")

    assert read_json(archive, "manifest.json")["pageCount"] == 3
    assert [len(read_json(archive, f"items/{index}.json")) for index in range(3)] == [100, 100, 1]
