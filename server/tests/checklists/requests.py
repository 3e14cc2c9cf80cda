"""Sends the requests of a phone and of the account page."""

import json
import re

from tests.pages import submit_form

CHECKLIST_PATH = "/editions/E101/checklist"
PAGE_PATH = "/account/checklists/E101"
HEADER = "Header,ComicMarketCD-ROMCatalog,ComicMarket101,UTF-8,Web 1.0"


def create_entry(circle_id, **fields):
    return {
        "circleId": circle_id,
        "colorIndex": 1,
        "memo": "",
        "updatedAt": "2026-12-30T01:02:03.456000Z",
    } | fields


def put_checklist(client, auth_headers, entries, *, revision=0, export_id=None):
    headers = auth_headers | {"If-Match": f'"{revision}"', "Content-Type": "application/json"}
    if export_id:
        headers["X-Export-Id"] = export_id
    return client.put(CHECKLIST_PATH, content=json.dumps(entries), headers=headers)


def format_circle(circle_id, color=1, memo="", name=""):
    """Return a Circle row with `name` in field 11 and `memo` in field 18."""
    quoted_memo = memo.replace('"', '""')
    return f'Circle,{circle_id},{color},,,,,,,,{name},,,,,,,"{quoted_memo}"'


def format_csv(*rows, header=HEADER, line_ending="\r\n", encoding="utf-8"):
    return line_ending.join([header, *rows, ""]).encode(encoding)


def upload_csv(client, content):
    return submit_form(client, f"{PAGE_PATH}/upload", files={"file": ("list.csv", content)})


def confirm_preview(client, preview):
    version = re.search(r'name="version" value="([^"]+)"', preview.text).group(1)
    return submit_form(client, f"{PAGE_PATH}/confirm", {"version": version})
