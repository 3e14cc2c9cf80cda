import csv
import io

import pytest
from sqlalchemy import select, update

from meguri.accounts.models import Account
from meguri.checklists.models import ChecklistUpload
from meguri.checklists.uploads import purge_expired_uploads
from meguri.database import get_utc_now
from tests.checklists.requests import (
    CHECKLIST_PATH,
    HEADER,
    PAGE_PATH,
    confirm_preview,
    create_entry,
    format_circle,
    format_csv,
    put_checklist,
    upload_csv,
)
from tests.editions.sources import publish_edition
from tests.factories import PASSWORD, sign_in_browser
from tests.pages import get_text, submit_form

MAX_FILE_SIZE = 10 * 1024 * 1024


@pytest.fixture(autouse=True)
def signed_in_browser(context, client, account):
    publish_edition(context)
    sign_in_browser(client, context, account)


def fetch_entries(client, auth_headers):
    entries = client.get(CHECKLIST_PATH, headers=auth_headers).json()
    return [(entry["circleId"], entry["colorIndex"], entry["memo"]) for entry in entries]


def download_rows(client):
    return list(csv.reader(io.StringIO(client.get(f"{PAGE_PATH}/download").text, newline="")))


def update_all(session, model, **values):
    session.execute(update(model).values(**values))
    session.commit()


def test_account_page_summarizes_each_edition(context, client, auth_headers):
    publish_edition(context, edition_number=100)
    put_checklist(client, auth_headers, [create_entry(501), create_entry(502)])

    text = get_text(client.get("/account"))

    assert "Comic Fair 101 Dec 30 – Dec 31, 2026 2 circles" in text
    assert "Comic Fair 100 Dec 30 – Dec 31, 2026 No circles yet" in text


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "East A-01a Day 1 月曜の喫茶室 1 East A-12b Day 1 こもれび通信 1 Circle 7 Not in"),
        ("ja", "東A-01a 1日目 月曜の喫茶室 1 東A-12b 1日目 こもれび通信 1 サークルID 7 現在の"),
    ],
)
def test_checklist_is_shown_in_venue_order(client, auth_headers, language, expected):
    put_checklist(client, auth_headers, [create_entry(7), create_entry(501), create_entry(506)])

    assert expected in get_text(client.get(PAGE_PATH, params={"lang": language}))


def test_long_checklist_is_paged(client, auth_headers):
    put_checklist(client, auth_headers, [create_entry(index + 1) for index in range(201)])

    text = get_text(client.get(PAGE_PATH, params={"page_number": 2}))

    assert "Circle 201 " in text
    assert "Circle 200 " not in text


def test_upload_writes_nothing_before_confirmation(client, auth_headers):
    preview = upload_csv(client, format_csv(format_circle(501)))

    assert "Added 1 Changed 0 Already listed 0" in get_text(preview)
    assert fetch_entries(client, auth_headers) == []


def test_confirmation_merges_by_circle_id(client, auth_headers):
    put_checklist(client, auth_headers, [create_entry(501, memo="old"), create_entry(502)])
    preview = upload_csv(client, format_csv(format_circle(501, 2, "new"), format_circle(503, 3)))

    response = confirm_preview(client, preview)

    assert "Your checklist is updated" in get_text(response)
    assert fetch_entries(client, auth_headers) == [(501, 2, "new"), (502, 1, ""), (503, 3, "")]


def test_confirmation_is_announced(context, client):
    confirm_preview(client, upload_csv(client, format_csv(format_circle(501))))

    assert context.event_publisher.messages[-1][1] == (
        '{"type":"checklistChanged","editionId":"E101","revision":1}'
    )


def test_empty_memo_in_the_file_keeps_the_current_memo(client, auth_headers):
    put_checklist(client, auth_headers, [create_entry(501, memo="mine")])

    confirm_preview(client, upload_csv(client, format_csv("Circle,501,4")))

    assert fetch_entries(client, auth_headers) == [(501, 4, "mine")]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (format_circle(501, 1, "theirs"), "こもれび通信 Current memo mine From the file theirs"),
        ("UnKnown,豆電球,,,次回こそ,3", "are skipped. 1 豆電球 Line 2 Not imported 次回こそ"),
        (format_circle(502, 0, "memo"), "Memo-only rows"),
        (format_circle(502, 12), "黒猫郵便局 Line 2 · Color 12"),
        (format_circle(502, 1, "x" * 500 + "rest"), "黒猫郵便局 Line 2 Not imported rest"),
        ("Circel,502,1", "skipped. 1 Line 2 Not imported Circel, 502, 1"),
        (format_circle(999, name="未掲載"), "未掲載 Not in the current catalog data"),
    ],
    ids=["replaced", "unknown", "memo-only", "high-color", "long-memo", "typo", "not-in-data"],
)
def test_preview_lists_what_is_not_imported_as_written(client, auth_headers, row, expected):
    put_checklist(client, auth_headers, [create_entry(501, memo="mine")])

    assert expected in get_text(upload_csv(client, format_csv(row)))


def test_markup_in_a_file_stays_text(client):
    preview = upload_csv(client, format_csv(format_circle(999, 1, "<b>memo", "<b>name")))

    assert "<b>" not in preview.text
    assert "<b>memo" in get_text(preview)


def test_export_after_the_preview_requires_a_new_confirmation(client, auth_headers):
    preview = upload_csv(client, format_csv(format_circle(501, 2, "file")))
    put_checklist(client, auth_headers, [create_entry(501, memo="phone")])

    response = confirm_preview(client, preview)

    assert "changed in the meantime" in get_text(response)
    assert fetch_entries(client, auth_headers) == [(501, 1, "phone")]


def test_confirming_a_replaced_upload_writes_nothing(client, auth_headers):
    first_preview = upload_csv(client, format_csv(format_circle(501)))
    upload_csv(client, format_csv(format_circle(502)))

    confirm_preview(client, first_preview)

    assert fetch_entries(client, auth_headers) == []


def test_cancelled_upload_cannot_be_confirmed(client, auth_headers):
    preview = upload_csv(client, format_csv(format_circle(501)))
    submit_form(client, f"{PAGE_PATH}/cancel")

    response = confirm_preview(client, preview)

    assert "already merged, cancelled or has expired" in get_text(response)
    assert fetch_entries(client, auth_headers) == []


@pytest.mark.parametrize(("is_expired", "expected_count"), [(True, 0), (False, 1)])
def test_purge_deletes_only_expired_uploads(context, client, session, is_expired, expected_count):
    upload_csv(client, format_csv(format_circle(501)))
    if is_expired:
        update_all(session, ChecklistUpload, expires_at=get_utc_now())

    purge_expired_uploads(context)

    assert len(session.scalars(select(ChecklistUpload)).all()) == expected_count


def test_merge_past_the_entry_limit_is_refused(client, auth_headers, monkeypatch):
    monkeypatch.setattr("meguri.checklists.uploads.MAX_ENTRY_COUNT", 1)
    put_checklist(client, auth_headers, [create_entry(501)])
    preview = upload_csv(client, format_csv(format_circle(502)))

    response = confirm_preview(client, preview)

    assert "would exceed" in get_text(preview)
    assert response.status_code == 422


def test_other_editions_file_is_refused_by_name(context, client):
    publish_edition(context, edition_number=100)

    response = upload_csv(client, format_csv(header=HEADER.replace("101", "100")))

    assert response.status_code == 422
    assert "is for Comic Fair 100 (ComicMarket100), not Comic Fair 101" in get_text(response)


def test_invalid_row_is_refused_with_its_line_and_value(client):
    response = upload_csv(client, format_csv("Circle,501,red"))

    assert "Line 2 has “red” as its color" in get_text(response)


def test_form_without_a_file_asks_for_one(client):
    assert "Choose a CSV file first" in get_text(submit_form(client, f"{PAGE_PATH}/upload"))


@pytest.mark.parametrize("size", [MAX_FILE_SIZE + 1, MAX_FILE_SIZE * 2])
def test_file_over_10_mb_is_refused(client, size):
    response = upload_csv(client, b"x" * size)

    assert response.status_code == 413
    assert "up to 10 MB" in get_text(response)


def test_upload_requires_the_csrf_token(client):
    response = client.post(f"{PAGE_PATH}/upload", files={"file": ("list.csv", format_csv())})

    assert response.status_code == 403


def test_download_is_in_the_catalogs_format(client, auth_headers):
    put_checklist(client, auth_headers, [create_entry(501, colorIndex=3, memo="2冊")])

    assert client.get(f"{PAGE_PATH}/download").content.decode() == (
        "Header,ComicMarketCD-ROMCatalog,ComicMarket101,UTF-8,Meguri\r\n"
        "Circle,501,3,,,水,東,Ａ,12,,こもれび通信,コモレビツウシン,森野ひより,こもれび日記,"
        "https://example.com/komorebi,,新刊あります,2冊,,,,1,,,,\r\n"
    )


def test_download_for_excel_starts_with_a_byte_order_mark(client):
    assert client.get(f"{PAGE_PATH}/download?excel=true").content.startswith(b"\xef\xbb\xbfHeader")


@pytest.mark.parametrize("memo", ["=1+1", "+81", "-1冊", "@name", " =1", "＝1"])
def test_downloaded_formula_stays_text(client, auth_headers, memo):
    put_checklist(client, auth_headers, [create_entry(501, memo=memo)])

    assert download_rows(client)[1][17] == f"'{memo}"


def test_download_restores_every_memo_unchanged(client, auth_headers):
    memos = ["=1+1", "'=1+1", "'quoted'", ' "a", b ', "a\nb", "a\x00b", "🔥", "=" * 500]
    entries = [create_entry(index + 1, memo=memo) for index, memo in enumerate(memos)]
    put_checklist(client, auth_headers, entries)
    content = client.get(f"{PAGE_PATH}/download").content
    put_checklist(client, auth_headers, [], revision=1)

    confirm_preview(client, upload_csv(client, content))

    assert [memo for _, _, memo in fetch_entries(client, auth_headers)] == memos


def test_uploading_a_download_changes_nothing(client, auth_headers):
    put_checklist(client, auth_headers, [create_entry(501, memo="=a\r\nb\rc")])

    preview = upload_csv(client, client.get(f"{PAGE_PATH}/download").content)

    assert "would not change your checklist" in get_text(preview)


def test_lapsed_member_downloads_own_fields_but_no_catalog_data(client, session, auth_headers):
    put_checklist(client, auth_headers, [create_entry(501, memo="mine")])
    update_all(session, Account, is_paid_member=False)

    assert list(filter(None, download_rows(client)[1])) == ["Circle", "501", "1", "mine"]


def test_lapsed_member_cannot_upload(client, session):
    update_all(session, Account, is_paid_member=False)

    assert upload_csv(client, format_csv(format_circle(501))).status_code == 403


@pytest.mark.parametrize("suffix", ["", "/download", "/preview"])
def test_signed_out_browser_is_sent_to_sign_in(client, suffix):
    client.cookies.clear()

    assert client.get(PAGE_PATH + suffix).url.path == "/account/sign-in"


@pytest.mark.parametrize(
    "table_name", ["checklists", "checklist_entries", "checklist_exports", "checklist_uploads"]
)
def test_deleting_the_account_deletes_its_checklist_data(client, session, auth_headers, table_name):
    put_checklist(client, auth_headers, [create_entry(501)], export_id="first")
    upload_csv(client, format_csv(format_circle(502)))

    submit_form(client, "/account/delete", {"password": PASSWORD})

    assert session.execute(select(Account.metadata.tables[table_name])).all() == []
