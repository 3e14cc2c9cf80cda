"""What the account page shows of each edition's checklist."""

from collections import defaultdict
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from meguri.accounts.models import Account
from meguri.checklists.models import ChecklistEntry
from meguri.editions.models import Edition
from meguri.editions.service import list_editions


@dataclass(frozen=True)
class ChecklistSummary:
    edition: Edition
    counts_by_color: dict[int, int]

    @property
    def entry_count(self) -> int:
        return sum(self.counts_by_color.values())


def summarize_checklists(session: Session, account: Account) -> list[ChecklistSummary]:
    """Summarize every edition for a paid member, and otherwise only the non-empty checklists."""
    counts: defaultdict[str, dict[int, int]] = defaultdict(dict)
    for edition_id, color_index, count in session.execute(
        select(ChecklistEntry.edition_id, ChecklistEntry.color_index, func.count())
        .where(ChecklistEntry.account_id == account.id)
        .group_by(ChecklistEntry.edition_id, ChecklistEntry.color_index)
        .order_by(ChecklistEntry.color_index)
    ):
        counts[edition_id][color_index] = count
    return [
        ChecklistSummary(edition, counts[edition.id])
        for edition in list_editions(session)
        if account.is_paid_member or counts[edition.id]
    ]
