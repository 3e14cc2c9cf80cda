import pytest

from meguri.editions.errors import SourceError
from meguri.editions.items_csv import parse_items_csv

HEADER = "circle_id,title,is_new,price,format\n"
CIRCLE_IDS = {501, 502}


def parse_items(text, encoding="utf-8"):
    return parse_items_csv(text.encode(encoding), CIRCLE_IDS)


def test_row_becomes_an_item():
    [item] = parse_items(f"{HEADER}501,こもれび日記 5,TRUE,500,B5")

    assert item.model_dump(exclude={"id"}) == {
        "circleId": 501,
        "title": "こもれび日記 5",
        "isNew": True,
        "price": 500,
        "format": "B5",
    }


def test_item_id_survives_reordering_and_a_price_change():
    before = parse_items(f"{HEADER}501,A,1,500,B5\n501,B,1,300,\n")

    after = parse_items(f"{HEADER}501,B,1,400,\n501,A,1,500,B5\n")

    assert [item.id for item in after] == [item.id for item in before]


def test_one_title_in_two_formats_is_two_items():
    items = parse_items(f"{HEADER}501,A,1,500,B5\n501,A,1,300,PDF\n")

    assert len({item.id for item in items}) == 2


def test_items_are_grouped_by_circle_with_new_ones_first():
    items = parse_items(f"{HEADER}502,A,1,0,\n501,B,0,0,\n501,C,1,0,\n")

    assert [item.title for item in items] == ["C", "B", "A"]


@pytest.mark.parametrize(
    "text",
    [
        "Price,FORMAT,Title,Is New, circleId ,notes\n500,B5,新刊セット,1,501,ignored\n",
        "頒布物一覧,,,,\n,,,,\n" + HEADER + "\n501, 新刊セット ,1,500,B5\n,,,,\n",
        "501,新刊セット,1,500,B5\r" + HEADER,
        HEADER + "501,新刊セット,1,500,B5,,\n",
        "circle_id;title;is_new;price;format\r\n501;新刊セット;1;500;B5\r\n",
    ],
)
def test_spreadsheet_layouts_read_like_a_clean_file(text):
    assert parse_items(text, "cp932") == parse_items(f"{HEADER}501,新刊セット,1,500,B5")


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("¥1,000", 1000),
        ("￥１，０００", 1000),
        ("\\1,000", 1000),
        ("1000円", 1000),
        ("1000.00", 1000),
        ("無料配布", 0),
    ],
)
def test_price_spellings(value, expected):
    assert parse_items(f'{HEADER}501,A,1,"{value}",')[0].price == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [("TRUE", True), ("1", True), ("新刊", True), ("false", False), ("既刊", False), ("", False)],
)
def test_is_new_spellings(value, expected):
    assert parse_items(f"{HEADER}501,A,{value},500,")[0].is_new is expected


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ("999,A,1,500,", "line 2: circle_id is '999'"),
        ("501,,1,500,", "line 2: title is ''"),
        ("501,A,maybe,500,", "line 2: is_new is 'maybe'"),
        ("501,A,1,,", "line 2: price is ''"),
        ("501,A,1,-500,", "line 2: price is '-500'"),
        ("501,A,1,1.000,", r"line 2: price is '1\.000'"),
        ("501,A,1,500,B5,32p", "line 2: a value is split in two"),
        ("501,A,1,500,\n501,A,1,600,", "line 3: line 2 has the same circle_id, title and format"),
        ('501,"A,1,500,\n502,B,1,500,', "line 2: a quoted field is not closed"),
    ],
)
def test_invalid_row_is_named(rows, expected_message):
    with pytest.raises(SourceError, match=expected_message):
        parse_items(HEADER + rows)


@pytest.mark.parametrize(
    "text",
    [
        HEADER + "501,A,1,¥1,000",
        HEADER + "501,A,1,¥1,000,",
        "circle_id,title,is_new,price,format,,\n501,A,1,1,500円,B5",
        "circle_id,title,is_new,format,price,notes\n501,A,1,B5,¥1,000,",
    ],
)
def test_unquoted_price_with_a_thousands_separator_is_refused(text):
    with pytest.raises(SourceError, match="line 2: a value is split in two"):
        parse_items(text)


def test_number_in_the_column_after_the_price_is_not_part_of_it():
    [item] = parse_items("title,is_new,format,price,circle_id\nA,1,B5,500,501")

    assert item.price == 500


def test_missing_column_is_named():
    with pytest.raises(SourceError, match="line 1: expected 1 price column, found 0"):
        parse_items("circle_id,title,is_new,format\n")


def test_empty_file_is_refused():
    with pytest.raises(SourceError, match="no header row found"):
        parse_items("")
