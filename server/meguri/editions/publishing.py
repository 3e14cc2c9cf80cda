"""Imports and publishes editions, and purges the archives that they supersede."""

import asyncio
import shutil
import time
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from meguri.context import AppContext
from meguri.editions.archive_builder import (
    BuiltEdition,
    EditionSources,
    ProgressCallback,
    build_edition,
)
from meguri.editions.models import Edition, EditionArchive
from meguri.editions.service import get_archive_path

STAGING_PREFIX = "staging-"
# How long an unreferenced file stays: a request or an import may be about to use it, and a
# database restored from the last daily backup may still name it.
RETENTION_PERIOD = timedelta(days=2)


@dataclass(frozen=True)
class ImportResult:
    edition: BuiltEdition
    is_changed: bool


def import_edition(
    context: AppContext, sources: EditionSources, report_progress: ProgressCallback
) -> ImportResult:
    """Build the three archives, then publish all of them or none."""
    archive_directory = context.settings.archive_directory
    archive_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(prefix=STAGING_PREFIX, dir=archive_directory) as staging_directory:
        edition = asyncio.run(build_edition(sources, Path(staging_directory), report_progress))
        is_changed = _publish_edition(context, edition)
    if is_changed:
        context.event_publisher.publish_edition_published(edition.id)
    return ImportResult(edition, is_changed)


def purge_superseded_archives(context: AppContext) -> None:
    """Delete old unreferenced archives, and the staging directories of killed imports."""
    settings = context.settings
    with context.create_session() as session:
        current_paths = {
            get_archive_path(settings, archive)
            for archive in session.scalars(select(EditionArchive))
        }
    cutoff_time = time.time() - RETENTION_PERIOD.total_seconds()
    # Only published editions are swept, so a wrong or empty database deletes no archive.
    for directory in {path.parent for path in current_paths}:
        for path in set(directory.glob("*-*.zip")) - current_paths:
            if path.stat().st_mtime < cutoff_time:
                path.unlink()
    for path in settings.archive_directory.glob(f"{STAGING_PREFIX}*"):
        if path.stat().st_mtime < cutoff_time:
            shutil.rmtree(path)


def _publish_edition(context: AppContext, edition: BuiltEdition) -> bool:
    """Switch to the new archives in one transaction, and return whether any of them differs."""
    catalog = edition.catalog
    values = {
        "number": catalog.edition_number,
        "title": catalog.title,
        "iso_dates": [date.isoformat() for date in catalog.dates],
        "circle_count": len(catalog.circles),
    }
    is_changed = False
    with context.create_session() as session, session.begin():
        # The upsert locks the edition's row, which serializes concurrent imports.
        session.execute(
            insert(Edition).values(id=edition.id, **values).on_duplicate_key_update(values)
        )
        for kind, file in edition.archives.items():
            previous = session.get(EditionArchive, (edition.id, kind))
            is_changed |= previous is None or previous.sha256 != file.sha256
            if previous is not None:
                previous_path = get_archive_path(context.settings, previous)
                if previous_path.exists():
                    previous_path.touch()  # Starts its retention period.
            archive = EditionArchive(
                edition_id=edition.id,
                kind=kind,
                sha256=file.sha256,
                size=file.size,
                unpacked_size=file.unpacked_size,
            )
            path = get_archive_path(context.settings, archive)
            path.parent.mkdir(exist_ok=True)
            file.path.replace(path)
            session.merge(archive)
    return is_changed
