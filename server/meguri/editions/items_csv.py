"""Reads the operator's items CSV."""

import hashlib
import json
import re
import unicodedata
from collections.abc import Container

from meguri.csv_reader import (
    CsvError,
    CsvErrorReason,
    CsvRow,
    normalize_keyword,
    parse_integer,
    read_csv,
)
from meguri.editions.errors import SourceError
from meguri.editions.schemas import ItemRow

COLUMNS = ("circle_id", "title", "is_new", "price", "format")
MAX_PRICE = 10_000_000

NEW_KEYWORDS = {"true", "1", "yes", "y", "new", "新刊", "○", "〇"}
BACK_KEYWORDS = {"false", "0", "no", "n", "back", "既刊", "×", ""}
FREE_KEYWORDS = {"free", "無料", "無料配布", "無配"}
# CP932 stores the yen sign at the code of the backslash.
CURRENCY_PATTERN = re.compile(r"^(?:[¥\\]|jpy)|(?:円|¥|yen|jpy)$")

CSV_ERROR_MESSAGES: dict[CsvErrorReason, str] = {
    "encoding": "the file is not UTF-8, Shift_JIS, EUC-JP or ISO-2022-JP. Save it as CSV UTF-8",
    "header": f"no header row found. Expected the columns {', '.join(COLUMNS)}",
    "quoting": "a quoted field is not closed, or has text after its closing quote",
}


def parse_items_csv(content: bytes, circle_ids: Container[int]) -> list[ItemRow]:
    """Return the items sorted by circle, new items first, whatever the order of the rows."""
    items = []
    line_numbers: dict[str, int] = {}
    try:
        header, rows = read_csv(content, _is_header)
        column_indexes = _find_column_indexes(header)
        for row in rows:
            values = {name: row.get_field(index).strip() for name, index in column_indexes.items()}
            if row.line_number < header.line_number and parse_integer(values["circle_id"]) is None:
                continue  # A title row.
            if _has_unquoted_comma(row, header, column_indexes):
                raise _create_error(
                    row.line_number, "a value is split in two. Quote values that contain a comma"
                )
            item = _parse_item(values, row.line_number, circle_ids)
            first_line_number = line_numbers.setdefault(item.id, row.line_number)
            if first_line_number != row.line_number:
                raise _create_error(
                    row.line_number,
                    f"line {first_line_number} has the same circle_id, title and format",
                )
            items.append(item)
    except CsvError as error:
        raise _create_error(error.line_number, CSV_ERROR_MESSAGES[error.reason]) from error
    return sorted(items, key=lambda item: (item.circle_id, not item.is_new, item.title, item.id))


def _normalize_column_name(name: str) -> str:
    return re.sub(r"[\s_-]", "", normalize_keyword(name))


def _is_header(row: CsvRow) -> bool:
    names = set(map(_normalize_column_name, row.fields))
    return len(names.intersection(map(_normalize_column_name, COLUMNS))) >= 2


def _find_column_indexes(header: CsvRow) -> dict[str, int]:
    names = [_normalize_column_name(field) for field in header.fields]
    for column in COLUMNS:
        count = names.count(_normalize_column_name(column))
        if count != 1:
            raise _create_error(header.line_number, f"expected 1 {column} column, found {count}")
    return {column: names.index(_normalize_column_name(column)) for column in COLUMNS}


def _has_unquoted_comma(row: CsvRow, header: CsvRow, column_indexes: dict[str, int]) -> bool:
    extra_fields = row.fields[len(header.fields) :]
    if "".join(extra_fields).strip():
        return True
    # An unquoted ¥1,000 would read as ¥1. Digits after a price are plausible only in a column
    # other than format, in a row that is no longer than the header.
    price_index = column_indexes["price"]
    if not extra_fields and column_indexes["format"] != price_index + 1:
        return False
    joined_price = f"{row.get_field(price_index)},{row.get_field(price_index + 1)}"
    return _parse_price(joined_price) is not None


def _parse_item(values: dict[str, str], line_number: int, circle_ids: Container[int]) -> ItemRow:
    def create_value_error(column: str, expected: str) -> SourceError:
        return _create_error(line_number, f"{column} is {values[column]!r}, expected {expected}")

    circle_id = parse_integer(values["circle_id"])
    if circle_id is None or circle_id not in circle_ids:
        raise create_value_error("circle_id", "the updateId of a circle in this edition")
    if not values["title"]:
        raise create_value_error("title", "the item's title")
    is_new_keyword = normalize_keyword(values["is_new"])
    if is_new_keyword not in NEW_KEYWORDS and is_new_keyword not in BACK_KEYWORDS:
        raise create_value_error("is_new", "TRUE, 1 or 新刊, or else FALSE, 0 or 既刊")
    price = _parse_price(values["price"])
    if price is None or price > MAX_PRICE:
        raise create_value_error("price", f"whole yen from 0 to {MAX_PRICE:,}, such as ¥1,000")
    return ItemRow(
        id=_derive_item_id(circle_id, values["title"], values["format"]),
        circle_id=circle_id,
        title=values["title"],
        is_new=is_new_keyword in NEW_KEYWORDS,
        price=price,
        format=values["format"] or None,
    )


def _parse_price(value: str) -> int | None:
    keyword = normalize_keyword(value)
    return 0 if keyword in FREE_KEYWORDS else parse_integer(CURRENCY_PATTERN.sub("", keyword))


def _derive_item_id(circle_id: int, title: str, item_format: str) -> str:
    """Hash only what identifies the item, so that purchases survive a price or order change."""
    identity = [unicodedata.normalize("NFKC", text) for text in (title, item_format)]
    return f"{circle_id}-{hashlib.sha256(json.dumps(identity).encode()).hexdigest()[:12]}"


def _create_error(line_number: int | None, message: str) -> SourceError:
    location = "Items CSV" if line_number is None else f"Items CSV line {line_number}"
    return SourceError(f"{location}: {message}")
