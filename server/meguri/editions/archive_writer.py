"""Writes reproducible ZIP archives in constant memory."""

import asyncio
import hashlib
import io
import os
import zipfile
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import aiofiles
from aiofiles.threadpool.binary import AsyncBufferedIOBase

FLUSH_THRESHOLD_BYTES = 1024 * 1024
# A fixed timestamp makes an archive's hash depend on its content alone.
ENTRY_TIMESTAMP = (2000, 1, 1, 0, 0, 0)
ENTRY_FILE_MODE = 0o100644


@dataclass(frozen=True)
class ArchiveFile:
    path: Path
    size: int
    unpacked_size: int
    sha256: str


class TailBuffer(io.BytesIO):
    """The unwritten end of a file, addressed by offsets from the start of that file.

    `zipfile` seeks back to complete an entry's header. On an unseekable stream it would append
    data descriptors instead, which Java's ZipInputStream rejects for stored entries.
    """

    start_offset = 0

    def tell(self) -> int:
        return self.start_offset + super().tell()

    def seek(self, offset: int, whence: int = os.SEEK_SET, /) -> int:
        super().seek(offset - self.start_offset if whence == os.SEEK_SET else offset, whence)
        return self.tell()

    def drain(self) -> bytes:
        content = self.getvalue()
        self.start_offset += len(content)
        super().seek(0)
        self.truncate()
        return content


class ArchiveWriter:
    def __init__(self, path: Path, file: AsyncBufferedIOBase, buffer: TailBuffer) -> None:
        self._path = path
        self._file = file
        self._buffer = buffer
        self._digest = hashlib.sha256()
        self.zip_file = zipfile.ZipFile(buffer, "w")

    async def add_json(self, name: str, content: bytes) -> None:
        await self._add_entry(name, content, zipfile.ZIP_DEFLATED)

    async def add_image(self, name: str, content: bytes) -> None:
        """Store `content` as it is: deflating an image only costs the phone time."""
        await self._add_entry(name, content, zipfile.ZIP_STORED)

    async def finish(self) -> ArchiveFile:
        """Write the central directory and sync the file to disk."""
        self.zip_file.close()
        await self._flush_buffer()
        await self._file.flush()
        await asyncio.to_thread(os.fsync, self._file.fileno())
        return ArchiveFile(
            path=self._path,
            size=self._buffer.tell(),
            unpacked_size=sum(entry.file_size for entry in self.zip_file.infolist()),
            sha256=self._digest.hexdigest(),
        )

    async def _add_entry(self, name: str, content: bytes, compression: int) -> None:
        entry = zipfile.ZipInfo(name, ENTRY_TIMESTAMP)
        entry.external_attr = ENTRY_FILE_MODE << 16
        self.zip_file.writestr(entry, content, compression)
        if self._buffer.tell() - self._buffer.start_offset >= FLUSH_THRESHOLD_BYTES:
            await self._flush_buffer()

    async def _flush_buffer(self) -> None:
        content = self._buffer.drain()
        self._digest.update(content)
        await self._file.write(content)


@asynccontextmanager
async def create_archive(path: Path) -> AsyncIterator[ArchiveWriter]:
    async with aiofiles.open(path, "wb") as file:
        writer = ArchiveWriter(path, file, TailBuffer())
        with writer.zip_file:
            yield writer
