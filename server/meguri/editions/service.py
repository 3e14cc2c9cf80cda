"""Reads published editions."""

from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from meguri.config import Settings
from meguri.editions.models import Edition, EditionArchive
from meguri.editions.schemas import ArchiveInfo, EditionArchives, EditionResponse
from meguri.errors import NotFoundError

VERSION_LENGTH = 16


def list_editions(session: Session) -> Sequence[Edition]:
    return session.scalars(select(Edition).order_by(Edition.number.desc())).unique().all()


def get_edition(session: Session, edition_id: str) -> Edition:
    edition = session.get(Edition, edition_id)
    if edition is None:
        raise NotFoundError(f"Edition {edition_id!r} is not published")
    return edition


def get_archive_path(settings: Settings, archive: EditionArchive) -> Path:
    return settings.archive_directory / archive.edition_id / f"{archive.kind}-{archive.sha256}.zip"


def describe_edition(edition: Edition) -> EditionResponse:
    archives = {
        kind: ArchiveInfo(
            size=archive.size,
            unpacked_size=archive.unpacked_size,
            sha256=archive.sha256,
            version=archive.sha256[:VERSION_LENGTH],
        )
        for kind, archive in edition.archives.items()
    }
    return EditionResponse(
        id=edition.id,
        title=edition.title,
        days=len(edition.dates),
        dates=edition.dates,
        circle_count=edition.circle_count,
        archives=EditionArchives(**archives),
    )
