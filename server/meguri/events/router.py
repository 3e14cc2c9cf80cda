"""The WebSocket that announces published editions and changed checklists."""

from collections.abc import AsyncIterator
from contextlib import suppress

import structlog
from anyio import create_task_group, fail_after
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from meguri.auth.access_tokens import AccessTokenClaims, decode_access_token
from meguri.auth.service import get_device_account
from meguri.context import AppContext
from meguri.database import get_utc_now
from meguri.dependencies import ContextDep, open_session
from meguri.error_handlers import OUTAGE_ERRORS
from meguri.errors import UnauthorizedError
from meguri.events.publisher import EDITIONS_CHANNEL, get_account_channel
from meguri.events.schemas import AuthenticationMessage, ReadyEvent

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()
logger = structlog.get_logger()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    """The access token comes in the first message, because a URL would be logged."""
    await websocket.accept()
    try:
        await serve_client(websocket, context)
    except* WebSocketDisconnect:
        logger.debug("event_client_disconnected")
    except* (UnauthorizedError, ValidationError, TimeoutError):
        await close_websocket(websocket, UNAUTHORIZED_CLOSE_CODE)
    except* OUTAGE_ERRORS as errors:
        logger.error("dependency_unavailable", exc_info=errors.exceptions[0])
        await close_websocket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def serve_client(websocket: WebSocket, context: AppContext) -> None:
    """Forward events until the client disconnects or its access token expires."""
    with fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        message = AuthenticationMessage.model_validate_json(await receive_text(websocket))
    claims = decode_access_token(context.settings, message.access_token)
    channels = [EDITIONS_CHANNEL, get_account_channel(await get_account_id(websocket, claims))]
    async with (
        context.event_publisher.subscribe(channels) as events,
        create_task_group() as task_group,
    ):
        await websocket.send_text(ReadyEvent().model_dump_json())
        task_group.start_soon(forward_events, websocket, claims, events)
        with fail_after((claims.expires_at - get_utc_now()).total_seconds()):
            while True:
                await receive_text(websocket)


async def forward_events(
    websocket: WebSocket, claims: AccessTokenClaims, events: AsyncIterator[str]
) -> None:
    async for event in events:
        await get_account_id(websocket, claims)  # Raises if the session was revoked meanwhile.
        await websocket.send_text(event)


async def get_account_id(websocket: WebSocket, claims: AccessTokenClaims) -> str:
    async with open_session(websocket) as session:
        account = await run_in_threadpool(get_device_account, session, claims.device_session_id)
        return account.id


async def receive_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, return "" for a binary frame instead of failing."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def close_websocket(websocket: WebSocket, code: int) -> None:
    if websocket.client_state == websocket.application_state == WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(code)
