import io

from PIL import Image

from meguri.editions.catalog_database import open_catalog_database
from meguri.editions.image_reader import STRIP_HEIGHT, read_hall_image
from tests.editions.sources import encode_png, write_sources


def test_hall_image_taller_than_a_strip_keeps_every_row(tmp_path):
    source = Image.linear_gradient("L").resize((1, STRIP_HEIGHT * 2 + 1))
    image_sql = f"UPDATE ComiketCommonImage SET image = x'{encode_png(source).hex()}'"
    sources = write_sources(tmp_path, image_sql=image_sql)

    with open_catalog_database(sources.image_database) as database:
        image = Image.open(io.BytesIO(read_hall_image(database, "LWMP1E7")))

    assert list(image.getchannel("A").tobytes()) == [255 - value for value in source.tobytes()]
