"""Reads and writes checklists under optimistic concurrency."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from pydantic import TypeAdapter
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from meguri.checklists.models import Checklist, ChecklistEntry, ChecklistExport
from meguri.checklists.schemas import ChecklistEntryRequest, ChecklistEntryResponse
from meguri.errors import AppError
from meguri.events.publisher import EventPublisher

ENTRY_LIST = TypeAdapter(list[ChecklistEntryResponse])


class ChecklistChangedError(AppError):
    status_code = 412
    code = "checklist_changed"


class ChecklistKey(NamedTuple):
    account_id: str
    edition_id: str


@dataclass(frozen=True)
class ChecklistSnapshot:
    revision: int
    entries: list[ChecklistEntryResponse]
    is_export_recorded: bool = False


def read_checklist(
    session: Session, key: ChecklistKey, export_id: str | None = None
) -> ChecklistSnapshot:
    """Return the entries of one revision, and whether `export_id` was committed by then."""
    # The shared lock keeps a write from committing between the statements below.
    revision = session.scalar(
        select(Checklist.revision).filter_by(**key._asdict()).with_for_update(read=True)
    )
    if revision is None:
        return ChecklistSnapshot(revision=0, entries=[])
    rows = session.execute(
        select(
            ChecklistEntry.circle_id,
            ChecklistEntry.color_index,
            ChecklistEntry.memo,
            ChecklistEntry.updated_at,
        )
        .filter_by(**key._asdict())
        .order_by(ChecklistEntry.circle_id)
    ).all()
    export = session.get(ChecklistExport, (*key, export_id)) if export_id else None
    session.commit()
    entries = ENTRY_LIST.validate_python(rows, from_attributes=True, by_alias=False, by_name=True)
    return ChecklistSnapshot(revision, entries, is_export_recorded=export is not None)


def replace_checklist(
    session: Session,
    event_publisher: EventPublisher,
    key: ChecklistKey,
    entries: Sequence[ChecklistEntryRequest | ChecklistEntryResponse],
    *,
    expected_revision: int,
    export_id: str | None = None,
) -> int:
    """Replace every entry in one transaction, and return the new revision."""
    key_values = key._asdict()
    revision = _increment_revision(session, key, expected_revision)
    session.execute(delete(ChecklistEntry).filter_by(**key_values))
    if entries:
        session.connection().execute(
            insert(ChecklistEntry), [key_values | vars(entry) for entry in entries]
        )
    if export_id:
        session.merge(ChecklistExport(**key_values, export_id=export_id))
    session.commit()
    event_publisher.publish_checklist_changed(key.account_id, key.edition_id, revision)
    return revision


def _increment_revision(session: Session, key: ChecklistKey, expected_revision: int) -> int:
    """Lock the checklist and advance its revision, or raise if it is not `expected_revision`."""
    key_values = key._asdict()
    if expected_revision == 0:
        # An upsert takes an exclusive lock at once. A failed plain INSERT takes a shared one.
        session.execute(
            insert(Checklist)
            .values(**key_values, revision=0)
            .on_duplicate_key_update(revision=Checklist.revision)
        )
    result = session.connection().execute(
        update(Checklist)
        .filter_by(**key_values, revision=expected_revision)
        .values(revision=expected_revision + 1)
    )
    if result.rowcount == 0:
        session.rollback()
        raise ChecklistChangedError(
            f"The checklist is not at revision {expected_revision}; fetch and merge it first"
        )
    return expected_revision + 1
