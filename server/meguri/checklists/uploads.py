"""Holds an uploaded CSV until its owner confirms or cancels the merge."""

import zlib
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from meguri.checklists.csv_format import ChecklistCsv
from meguri.checklists.csv_merge import CsvMerge, merge_csv_entries
from meguri.checklists.models import MAX_FILENAME_LENGTH, ChecklistUpload
from meguri.checklists.schemas import MAX_ENTRY_COUNT
from meguri.checklists.service import (
    ChecklistChangedError,
    ChecklistKey,
    read_checklist,
    replace_checklist,
)
from meguri.context import AppContext
from meguri.database import get_utc_now
from meguri.errors import InvalidRequestError
from meguri.events.publisher import EventPublisher

UPLOAD_LIFETIME = timedelta(days=1)


@dataclass(frozen=True)
class UploadPreview:
    upload_id: str
    filename: str
    revision: int
    checklist_csv: ChecklistCsv
    merge: CsvMerge

    @property
    def version(self) -> str:
        """Identifies both inputs of the merge, so that a confirmation applies what was shown."""
        return f"{self.upload_id}:{self.revision}"

    @property
    def exceeds_entry_limit(self) -> bool:
        return len(self.merge.entries) > MAX_ENTRY_COUNT


def store_upload(
    session: Session, key: ChecklistKey, filename: str, checklist_csv: ChecklistCsv
) -> None:
    statement = insert(ChecklistUpload).values(
        **key._asdict(),
        upload_id=str(uuid4()),
        filename=filename[:MAX_FILENAME_LENGTH],
        compressed_json=zlib.compress(checklist_csv.model_dump_json().encode()),
        expires_at=get_utc_now() + UPLOAD_LIFETIME,
    )
    session.execute(statement.on_duplicate_key_update(statement.inserted))
    session.commit()


def preview_upload(session: Session, key: ChecklistKey) -> UploadPreview | None:
    """Merge the pending upload into the current checklist, and write nothing."""
    now = get_utc_now()
    upload = session.scalar(
        select(ChecklistUpload).filter_by(**key._asdict()).where(ChecklistUpload.expires_at > now)
    )
    if upload is None:
        return None
    checklist_csv = ChecklistCsv.model_validate_json(zlib.decompress(upload.compressed_json))
    snapshot = read_checklist(session, key)
    merge = merge_csv_entries(snapshot.entries, checklist_csv.entries, now)
    return UploadPreview(upload.upload_id, upload.filename, snapshot.revision, checklist_csv, merge)


def confirm_upload(
    session: Session,
    event_publisher: EventPublisher,
    key: ChecklistKey,
    preview: UploadPreview,
    confirmed_version: str,
) -> None:
    """Write `preview`, or raise ChecklistChangedError if the user confirmed a different one."""
    if confirmed_version != preview.version:
        raise ChecklistChangedError("The checklist or the upload changed after the preview")
    if preview.exceeds_entry_limit:
        raise InvalidRequestError(f"A checklist holds at most {MAX_ENTRY_COUNT} entries")
    replace_checklist(
        session, event_publisher, key, preview.merge.entries, expected_revision=preview.revision
    )
    discard_upload(session, key)


def discard_upload(session: Session, key: ChecklistKey) -> None:
    session.execute(delete(ChecklistUpload).filter_by(**key._asdict()))
    session.commit()


def purge_expired_uploads(context: AppContext) -> None:
    with context.create_session() as session, session.begin():
        session.execute(delete(ChecklistUpload).where(ChecklistUpload.expires_at <= get_utc_now()))
