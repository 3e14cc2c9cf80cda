import asyncio
import hashlib
import random
import zipfile

import pytest

from meguri.editions.archive_writer import FLUSH_THRESHOLD_BYTES, create_archive

DATA_DESCRIPTOR_FLAG = 0x08
IMAGES = {
    f"cuts/{index}.png": random.Random(index).randbytes(FLUSH_THRESHOLD_BYTES // 2 + index)
    for index in range(5)
}


@pytest.fixture
def archive_file(tmp_path):
    async def write_archive():
        async with create_archive(tmp_path / "archive.zip") as writer:
            for name, content in IMAGES.items():
                await writer.add_image(name, content)
            return await writer.finish()

    return asyncio.run(write_archive())


def test_entries_survive_several_buffer_flushes(archive_file):
    with zipfile.ZipFile(archive_file.path) as archive:
        assert {name: archive.read(name) for name in archive.namelist()} == IMAGES


def test_size_and_hash_describe_the_file(archive_file):
    content = archive_file.path.read_bytes()

    assert archive_file.size == len(content)
    assert archive_file.sha256 == hashlib.sha256(content).hexdigest()


def test_entries_use_no_data_descriptors(archive_file):
    with zipfile.ZipFile(archive_file.path) as archive:
        assert not any(entry.flag_bits & DATA_DESCRIPTOR_FLAG for entry in archive.infolist())
