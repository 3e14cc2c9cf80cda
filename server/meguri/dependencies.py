"""Annotated aliases through which routes receive the parts of the AppContext."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from anyio import CancelScope
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from meguri.config import Settings
from meguri.context import AppContext
from meguri.events.publisher import EventPublisher


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: ContextDep) -> Settings:
    return context.settings


async def get_event_publisher(context: ContextDep) -> EventPublisher:
    return context.event_publisher


@asynccontextmanager
async def open_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Open a session once the pool has a database connection free for it.

    Requests wait on the event loop. If they waited for the pool inside worker threads, they
    could occupy every thread while the requests that hold a connection wait for a thread.
    """
    context = await get_context(connection)
    async with connection.app.state.session_semaphore:
        session = context.create_session()
        try:
            yield session
        finally:
            with CancelScope(shield=True):
                await run_in_threadpool(session.close)


async def get_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    async with open_session(connection) as session:
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
EventPublisherDep = Annotated[EventPublisher, Depends(get_event_publisher)]
# The "function" scope closes the session before the response is sent, so a slow download
# holds no database connection.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
