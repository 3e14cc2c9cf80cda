from contextlib import contextmanager
from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect

from meguri.auth.access_tokens import decode_access_token, encode_access_token
from meguri.events import router
from tests.factories import create_account, create_tokens


@contextmanager
def connect(client, access_token):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"accessToken": access_token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


@pytest.fixture
def tokens(context, account):
    return create_tokens(context, account)


def test_client_is_told_of_published_edition(client, context, tokens):
    with connect(client, tokens.access_token) as websocket:
        context.event_publisher.publish_edition_published("E101")

        assert websocket.receive_json() == {"type": "editionPublished", "editionId": "E101"}


def test_client_is_told_of_own_checklist_only(client, context, account, tokens):
    with connect(client, tokens.access_token) as websocket:
        context.event_publisher.publish_checklist_changed(create_account(context).id, "E100", 7)
        context.event_publisher.publish_checklist_changed(account.id, "E101", 3)

        assert websocket.receive_json() == {
            "type": "checklistChanged",
            "editionId": "E101",
            "revision": 3,
        }


@pytest.mark.parametrize("text", ['{"accessToken": "x"}', '{"accessToken": "\\ud800"}', "{}", "?"])
def test_invalid_first_message_closes_with_4401(client, text):
    with client.websocket_connect("/events") as websocket:
        websocket.send_text(text)

        assert receive_close_code(websocket) == 4401


def test_binary_first_message_closes_with_4401(client):
    with client.websocket_connect("/events") as websocket:
        websocket.send_bytes(b"\xff")

        assert receive_close_code(websocket) == 4401


def test_token_in_url_is_ignored_until_timeout(client, tokens, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    with client.websocket_connect(f"/events?accessToken={tokens.access_token}") as websocket:
        assert receive_close_code(websocket) == 4401


def test_revoked_session_gets_no_further_event(client, context, tokens):
    with connect(client, tokens.access_token) as websocket:
        client.post("/auth/revoke", json={"refreshToken": tokens.refresh_token})
        context.event_publisher.publish_edition_published("E101")

        assert receive_close_code(websocket) == 4401


def test_connection_closes_when_access_token_expires(client, settings, tokens):
    claims = decode_access_token(settings, tokens.access_token)
    access_token = encode_access_token(settings, claims.device_session_id, timedelta(seconds=3))

    with connect(client, access_token) as websocket:
        assert receive_close_code(websocket) == 4401
