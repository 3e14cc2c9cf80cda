"""Sends the requests of a phone and of the account page."""

import json

CHECKLIST_PATH = "/editions/E101/checklist"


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
