"""Reads and writes the web catalog's checklist CSV."""

import csv
import io
import re
from collections.abc import Iterable, Mapping
from typing import Literal

from pydantic import BaseModel

from meguri.checklists.schemas import (
    MAX_COLOR_INDEX,
    MAX_ENTRY_COUNT,
    MAX_MEMO_LENGTH,
    ChecklistEntryResponse,
)
from meguri.csv_reader import (
    CsvError,
    CsvErrorReason,
    CsvRow,
    normalize_keyword,
    parse_integer,
    read_csv,
)
from meguri.editions.circle_lookup import LocatedCircle
from meguri.editions.schemas import MAX_CIRCLE_ID

FORMAT_NAME = "ComicMarketCD-ROMCatalog"
PROGRAM_NAME = "Meguri"

# Zero-based field indexes.
HEADER_FORMAT, HEADER_EDITION, HEADER_PROGRAM = 1, 2, 4
CIRCLE_ID, CIRCLE_COLOR, CIRCLE_NAME, CIRCLE_MEMO = 1, 2, 10, 17
UNKNOWN_NAME, UNKNOWN_MEMO = 1, 4

# Records that hold no circle. A row of any other unexpected type gets a notice.
IGNORED_RECORD_TYPES = {"header", "color", "lastselect", "macprintinfo"}

WEEKDAYS = "月火水木金土日"
# The catalog writes Latin block codes full-width.
FULL_WIDTH_LETTERS = {code: code + 0xFEE0 for code in range(ord("A"), ord("z") + 1)}
# Text that a spreadsheet would evaluate. Apostrophes are included so that escaping is reversible.
FORMULA_PATTERN = re.compile(r"['\s]*[=+\-@＝＋－＠]")

ChecklistCsvErrorReason = CsvErrorReason | Literal["edition", "circle_id", "color", "row_count"]
NoticeKind = Literal[
    "unknown_circle", "duplicate", "long_memo", "memo_only", "high_color", "other_record"
]


class ChecklistCsvError(Exception):
    def __init__(
        self, reason: ChecklistCsvErrorReason, line_number: int | None = None, value: str = ""
    ) -> None:
        super().__init__(f"invalid checklist CSV ({reason}): line {line_number}, value {value!r}")
        self.reason = reason
        self.line_number = line_number
        self.value = value


class CsvEntry(BaseModel):
    circle_id: int
    color_index: int
    memo: str
    circle_name: str


class CsvNotice(BaseModel):
    """A row that is not imported exactly as written."""

    kind: NoticeKind
    line_number: int
    circle_name: str = ""
    circle_id: int | None = None
    color_index: int | None = None
    dropped_text: str = ""


class ChecklistCsv(BaseModel):
    edition_number: int
    entries: list[CsvEntry]
    notices: list[CsvNotice]


def parse_checklist_csv(content: bytes) -> ChecklistCsv:
    """Return one valid entry per circle, and a notice for each row that was adjusted or skipped."""
    entries: dict[int, CsvEntry] = {}
    notices: list[CsvNotice] = []
    try:
        header, rows = read_csv(content, _is_header)
        edition_number = _parse_edition_number(header)
        is_escaped = header.get_field(HEADER_PROGRAM).strip() == PROGRAM_NAME
        record_count = 0
        for row in rows:
            record_type = normalize_keyword(row.fields[0])
            if record_type == "header" and _parse_edition_number(row) != edition_number:
                raise ChecklistCsvError("edition", row.line_number, row.get_field(HEADER_EDITION))
            if record_type in IGNORED_RECORD_TYPES:
                continue
            record_count += 1
            if record_count > MAX_ENTRY_COUNT:
                raise ChecklistCsvError("row_count", row.line_number)
            if record_type == "circle":
                _add_circle(_unescape_row(row) if is_escaped else row, entries, notices)
            elif record_type == "unknown":
                notices.append(_create_unknown_notice(row))
            elif row.line_number > header.line_number:  # Other rows above it are titles.
                notices.append(_create_other_record_notice(row))
    except CsvError as error:
        raise ChecklistCsvError(error.reason, error.line_number) from error
    return ChecklistCsv(
        edition_number=edition_number, entries=list(entries.values()), notices=notices
    )


def format_checklist_csv(
    edition_number: int,
    entries: Iterable[ChecklistEntryResponse],
    circles: Mapping[int, LocatedCircle],
) -> str:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(["Header", FORMAT_NAME, f"ComicMarket{edition_number}", "UTF-8", PROGRAM_NAME])
    for entry in entries:
        # Keys are the format's field numbers, counted from 1.
        fields = {1: "Circle", 2: entry.circle_id, 3: entry.color_index, 18: entry.memo}
        if entry.circle_id in circles:
            fields |= _describe_circle(circles[entry.circle_id])
        writer.writerow(_escape_formula(str(fields.get(number, ""))) for number in range(1, 27))
    return output.getvalue()


def _is_header(row: CsvRow) -> bool:
    return [normalize_keyword(field) for field in row.fields[: HEADER_FORMAT + 1]] == [
        "header",
        FORMAT_NAME.casefold(),
    ]


def _parse_edition_number(header: CsvRow) -> int:
    value = header.get_field(HEADER_EDITION)
    match = re.fullmatch("comicmarket([0-9]{1,5})", normalize_keyword(value))
    if match is None:
        raise ChecklistCsvError("edition", header.line_number, value)
    return int(match[1])


def _add_circle(row: CsvRow, entries: dict[int, CsvEntry], notices: list[CsvNotice]) -> None:
    circle_id = parse_integer(row.get_field(CIRCLE_ID))
    if circle_id is None or not 1 <= circle_id <= MAX_CIRCLE_ID:
        raise ChecklistCsvError("circle_id", row.line_number, row.get_field(CIRCLE_ID))
    color_index = parse_integer(row.get_field(CIRCLE_COLOR))
    if color_index is None:
        raise ChecklistCsvError("color", row.line_number, row.get_field(CIRCLE_COLOR))
    memo = row.get_field(CIRCLE_MEMO)
    entry = CsvEntry(
        circle_id=circle_id,
        color_index=color_index if 1 <= color_index <= MAX_COLOR_INDEX else MAX_COLOR_INDEX,
        memo=memo[:MAX_MEMO_LENGTH],
        circle_name=row.get_field(CIRCLE_NAME).strip(),
    )

    def add_notice(kind: NoticeKind, dropped_text: str = "") -> None:
        notices.append(
            CsvNotice(
                kind=kind,
                line_number=row.line_number,
                circle_name=entry.circle_name,
                circle_id=circle_id,
                color_index=color_index,
                dropped_text=dropped_text,
            )
        )

    if circle_id in entries:
        add_notice("duplicate", memo)
        return
    entries[circle_id] = entry
    if color_index != entry.color_index:
        add_notice("memo_only" if color_index == 0 else "high_color")
    if memo != entry.memo:
        add_notice("long_memo", memo[MAX_MEMO_LENGTH:])


def _create_unknown_notice(row: CsvRow) -> CsvNotice:
    return CsvNotice(
        kind="unknown_circle",
        line_number=row.line_number,
        circle_name=row.get_field(UNKNOWN_NAME).strip(),
        dropped_text=row.get_field(UNKNOWN_MEMO),
    )


def _create_other_record_notice(row: CsvRow) -> CsvNotice:
    text = ", ".join(field for field in row.fields if field.strip())
    return CsvNotice(kind="other_record", line_number=row.line_number, dropped_text=text)


def _describe_circle(located: LocatedCircle) -> dict[int, object]:
    circle = located.circle
    return {
        6: WEEKDAYS[located.date.weekday()],
        7: located.district,
        8: located.block_code.translate(FULL_WIDTH_LETTERS),
        9: circle.space_no,
        11: circle.name,
        12: circle.name_reading,
        13: circle.author,
        14: circle.publication,
        15: circle.web_url or "",
        17: circle.supplement,
        22: int(circle.side == "b"),
    }


def _escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def _unescape_row(row: CsvRow) -> CsvRow:
    fields = [
        field.removeprefix("'") if FORMULA_PATTERN.match(field) else field for field in row.fields
    ]
    return CsvRow(row.line_number, fields)
