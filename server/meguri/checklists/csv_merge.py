"""Merges an uploaded CSV into a checklist by circle ID. It never removes an entry or a memo."""

import re
from dataclasses import dataclass, field
from datetime import datetime

from meguri.checklists.csv_format import CsvEntry
from meguri.checklists.schemas import ChecklistEntryResponse


@dataclass(frozen=True)
class EntryChange:
    circle_name: str
    previous: ChecklistEntryResponse | None
    entry: ChecklistEntryResponse

    @property
    def replaces_memo(self) -> bool:
        return self.previous is not None and self.previous.memo not in ("", self.entry.memo)


@dataclass
class CsvMerge:
    entries: list[ChecklistEntryResponse] = field(default_factory=list)
    added: list[EntryChange] = field(default_factory=list)
    changed: list[EntryChange] = field(default_factory=list)
    unchanged_count: int = 0


def merge_csv_entries(
    current_entries: list[ChecklistEntryResponse], csv_entries: list[CsvEntry], now: datetime
) -> CsvMerge:
    merge = CsvMerge()
    entries = {entry.circle_id: entry for entry in current_entries}
    for csv_entry in csv_entries:
        previous = entries.get(csv_entry.circle_id)
        memo = _merge_memo(previous.memo, csv_entry.memo) if previous else csv_entry.memo
        if previous and (previous.color_index, previous.memo) == (csv_entry.color_index, memo):
            merge.unchanged_count += 1
            continue
        entry = entries[csv_entry.circle_id] = ChecklistEntryResponse(
            circle_id=csv_entry.circle_id,
            color_index=csv_entry.color_index,
            memo=memo,
            updated_at=now,
        )
        changes = merge.changed if previous else merge.added
        changes.append(EntryChange(csv_entry.circle_name, previous, entry))
    merge.entries = list(entries.values())
    return merge


def _merge_memo(current_memo: str, csv_memo: str) -> str:
    # The CSV reader converts every line ending to LF, which is no edit of the memo.
    is_same = re.sub("\r\n?", "\n", current_memo) == csv_memo
    return current_memo if is_same or not csv_memo.strip() else csv_memo
