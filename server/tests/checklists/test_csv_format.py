import pytest

from meguri.checklists.csv_format import ChecklistCsvError, parse_checklist_csv
from tests.checklists.requests import HEADER, format_circle, format_csv


def parse_entries(content):
    entries = parse_checklist_csv(content).entries
    return [(entry.circle_id, entry.color_index, entry.memo) for entry in entries]


def parse_notices(content):
    notices = parse_checklist_csv(content).notices
    return [(notice.kind, notice.line_number, notice.dropped_text) for notice in notices]


@pytest.mark.parametrize("line_ending", ["\r", "\n", "\r\n"])
@pytest.mark.parametrize(
    "encoding", ["utf-8", "utf-8-sig", "cp932", "euc_jp", "iso2022_jp", "utf-16"]
)
def test_encodings_and_line_endings(encoding, line_ending):
    row = format_circle(501, 3, f'新刊, "2冊"{line_ending}差し入れ')

    content = format_csv(row, "Circle,502,4", line_ending=line_ending, encoding=encoding)

    assert parse_entries(content) == [(501, 3, '新刊, "2冊"\n差し入れ'), (502, 4, "")]


@pytest.mark.parametrize("encoding", ["cp932", "euc_jp", "iso2022_jp"])
def test_one_japanese_memo_in_a_long_ascii_file(encoding):
    rows = [format_circle(circle_id) for circle_id in range(1, 500)]

    content = format_csv(*rows, format_circle(501, 1, "新刊"), encoding=encoding)

    assert parse_entries(content)[-1] == (501, 1, "新刊")


@pytest.mark.parametrize("memo", ["←`", "㈱✨✨", "ωaaa", "café"])
def test_utf_8_memo_that_is_also_valid_in_another_encoding(memo):
    assert parse_entries(format_csv(format_circle(501, 1, memo))) == [(501, 1, memo)]


@pytest.mark.parametrize(
    ("encoding", "memo"),
    [("cp932", "①髙橋さんの分"), ("euc_jis_2004", "①新刊"), ("iso2022_jp_ext", "新刊ｾｯﾄ")],
)
def test_characters_outside_the_standard_character_set(encoding, memo):
    content = format_csv(format_circle(501, 1, memo), encoding=encoding)

    assert parse_entries(content) == [(501, 1, memo)]


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_file_saved_by_a_spreadsheet(delimiter):
    text = f"My list,,,,\n,,,,\n{HEADER},,,\n,,,,\n\n{format_circle('501.0', ' 2', 'memo')},,,\n"

    assert parse_entries(text.replace(",", delimiter).encode()) == [(501, 2, "memo")]


def test_title_row_gives_no_notice():
    assert parse_notices(format_csv(HEADER, header="My list")) == []


def test_circles_that_a_sort_moved_above_the_header_are_read():
    rows = [format_circle(circle_id) for circle_id in range(1, 2001)]

    assert len(parse_entries("\r\n".join([*rows, HEADER]).encode())) == 2000


def test_other_record_types_are_ignored():
    content = format_csv("Color,1,4a94ff,4a94ff,必須", "LastSelect,1,501", "MacPrintInfo,x")

    assert (parse_entries(content), parse_notices(content)) == ([], [])


def test_row_of_an_unexpected_type_gives_only_a_notice():
    content = format_csv("Circel,501,1,,")

    assert parse_entries(content) == []
    assert parse_notices(content) == [("other_record", 2, "Circel, 501, 1")]


def test_circle_with_no_space_is_an_entry():
    assert parse_entries(format_csv("Circle,507,2,,,×,×,×,XX")) == [(507, 2, "")]


@pytest.mark.parametrize(("color", "expected_kind"), [(0, "memo_only"), (10, "high_color")])
def test_color_outside_1_to_9_becomes_9_with_a_notice(color, expected_kind):
    content = format_csv(format_circle(501, color, "memo"))

    assert parse_entries(content) == [(501, 9, "memo")]
    assert parse_notices(content) == [(expected_kind, 2, "")]


def test_long_memo_is_truncated_to_500_code_points_with_a_notice():
    content = format_csv(format_circle(501, 1, "🔥" * 500 + "rest"))

    assert parse_entries(content) == [(501, 1, "🔥" * 500)]
    assert parse_notices(content) == [("long_memo", 2, "rest")]


def test_memo_past_the_csv_modules_field_limit_is_truncated():
    assert parse_entries(format_csv(format_circle(501, 1, "a" * 200_000))) == [(501, 1, "a" * 500)]


def test_unknown_row_gives_only_a_notice():
    content = format_csv("UnKnown,豆電球,マメデンキュウ,豆ねこ,次回こそ,3")

    assert parse_entries(content) == []
    assert parse_notices(content) == [("unknown_circle", 2, "次回こそ")]


def test_first_row_of_a_repeated_circle_wins_with_a_notice():
    content = format_csv(format_circle(501, 1, "two\nlines"), format_circle(501, 2, "second"))

    assert parse_entries(content) == [(501, 1, "two\nlines")]
    assert parse_notices(content) == [("duplicate", 4, "second")]


def test_apostrophe_in_another_programs_file_is_kept():
    assert parse_entries(format_csv(format_circle(501, 1, "'=1"))) == [(501, 1, "'=1")]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", ("header", None)),
        (b"Circle,501,1", ("header", None)),
        (format_csv(format_circle(501, 1, "café"), encoding="cp1252"), ("encoding", None)),
        (b"PK\x03\x04\x81\x00\xff\x81", ("encoding", None)),
        (format_csv(header="Header,ComicMarketCD-ROMCatalog,Other"), ("edition", 1)),
        (format_csv(HEADER.replace("101", "100")), ("edition", 2)),
        (format_csv("\ufeff" + HEADER.replace("101", "100")), ("edition", 2)),
        (format_csv("Circle,abc,1"), ("circle_id", 2)),
        (format_csv("Circle,9999999999,1"), ("circle_id", 2)),
        (format_csv("Circle,501"), ("color", 2)),
        (format_csv('Circle,501,1,"open', "Circle,502,1"), ("quoting", 2)),
        (format_csv(*["UnKnown,x"] * 40_001), ("row_count", 40_002)),
    ],
    ids=lambda value: value[0] if isinstance(value, tuple) else "",
)
def test_invalid_file_names_its_cause_and_line(content, expected):
    with pytest.raises(ChecklistCsvError) as error:
        parse_checklist_csv(content)

    assert (error.value.reason, error.value.line_number) == expected
