from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field

from meguri.editions.schemas import CircleId
from meguri.schemas import CamelModel

MAX_COLOR_INDEX = 9
MAX_MEMO_LENGTH = 500
MAX_ENTRY_COUNT = 40_000
MAX_EXPORT_ID_LENGTH = 64

# Within the range of MySQL's DATETIME.
MIN_UPDATED_AT = datetime(1000, 1, 1, tzinfo=UTC)
MAX_UPDATED_AT = datetime(9999, 1, 1, tzinfo=UTC)


class ChecklistEntryRequest(CamelModel):
    circle_id: CircleId
    color_index: int = Field(ge=1, le=MAX_COLOR_INDEX)
    memo: str = Field(max_length=MAX_MEMO_LENGTH, description="Length is in code points.")
    updated_at: AwareDatetime = Field(ge=MIN_UPDATED_AT, le=MAX_UPDATED_AT)


class ChecklistEntryResponse(CamelModel):
    circle_id: int
    color_index: int
    memo: str
    updated_at: datetime


def check_unique_circle_ids(entries: list[ChecklistEntryRequest]) -> list[ChecklistEntryRequest]:
    circle_ids: set[int] = set()
    for entry in entries:
        if entry.circle_id in circle_ids:
            raise ValueError(f"circleId {entry.circle_id} occurs more than once")
        circle_ids.add(entry.circle_id)
    return entries


ChecklistRequest = Annotated[
    list[ChecklistEntryRequest],
    Field(max_length=MAX_ENTRY_COUNT, fail_fast=True),
    AfterValidator(check_unique_circle_ids),
]
