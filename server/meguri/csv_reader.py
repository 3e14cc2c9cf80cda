"""Reads CSV files as the catalog's tools and spreadsheets save them."""

import csv
import io
import re
import unicodedata
from collections.abc import Callable, Iterator
from itertools import islice
from typing import Literal, NamedTuple

from bs4 import UnicodeDammit

# The checklist format's four encodings, strictest first: a short memo is too little text for
# statistical detection. The Japanese codecs are supersets that add characters such as ｱ and ①.
ENCODINGS = ["iso2022_jp_ext", "utf-8", "euc_jis_2004", "cp932"]
# Excel's "Unicode Text", which starts with a byte-order mark.
UTF_16_ENCODINGS = ["utf-16le", "utf-16be"]
DELIMITERS = ",;\t"
HEADER_SEARCH_ROW_COUNT = 50_000

# A spreadsheet may add thousands separators and zero decimals: 1000, 1,000, 1 000, 1000.00.
INTEGER_PATTERN = re.compile(r"([0-9]{1,12}|[1-9][0-9]{0,2}(?:[, ][0-9]{3}){1,3})(?:[.,]0{1,2})?")

# The default of 131,072 characters would report a long field as a quoting error.
csv.field_size_limit(2**31 - 1)

CsvErrorReason = Literal["encoding", "header", "quoting"]


class CsvError(Exception):
    def __init__(self, reason: CsvErrorReason, line_number: int | None = None) -> None:
        super().__init__(reason, line_number)
        self.reason = reason
        self.line_number = line_number


class CsvRow(NamedTuple):
    line_number: int
    fields: list[str]

    def get_field(self, index: int) -> str:
        """Return the field at `index`, or "" if the row is shorter."""
        return self.fields[index] if index < len(self.fields) else ""


def read_csv(
    content: bytes, is_header: Callable[[CsvRow], bool]
) -> tuple[CsvRow, Iterator[CsvRow]]:
    """Return the header row, and every other non-blank row.

    Rows above the header are included: they may be titles, or records of a sorted spreadsheet.
    The delimiter is the one that splits a row into fields that `is_header` accepts.
    """
    text = _decode_text(content)
    for delimiter in DELIMITERS:
        leading_rows = islice(_split_rows(text, delimiter, strict=False), HEADER_SEARCH_ROW_COUNT)
        header = next(filter(is_header, leading_rows), None)
        if header is not None:
            rows = _split_rows(text, delimiter, strict=True)
            return header, (row for row in rows if row.line_number != header.line_number)
    raise CsvError("header")


def normalize_keyword(value: str) -> str:
    """Fold the width, case and surrounding spaces of a column name or enumerated value."""
    # Concatenating files leaves a byte-order mark before each later header.
    return unicodedata.normalize("NFKC", value).removeprefix("\ufeff").strip().casefold()


def parse_integer(value: str) -> int | None:
    """Return the non-negative integer in `value`, or None if it holds anything else."""
    match = INTEGER_PATTERN.fullmatch(normalize_keyword(value))
    return int(re.sub("[, ]", "", match[1])) if match else None


def _decode_text(content: bytes) -> str:
    decoded = UnicodeDammit(content, user_encodings=ENCODINGS)
    if not decoded.unicode_markup:
        raise CsvError("header")
    is_supported = decoded.original_encoding in ENCODINGS + UTF_16_ENCODINGS
    if not is_supported or decoded.contains_replacement_characters:
        raise CsvError("encoding")
    return decoded.unicode_markup


def _split_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[CsvRow]:
    # newline=None converts CR and CRLF to LF, inside quoted fields too.
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, strict=strict)
    line_number = 1
    try:
        for fields in reader:
            if "".join(fields).strip():
                yield CsvRow(line_number, fields)
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise CsvError("quoting", line_number) from error
