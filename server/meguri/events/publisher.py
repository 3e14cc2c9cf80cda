"""Delivers events to the WebSocket clients of every server process."""

from abc import ABC, abstractmethod
from collections.abc import AsyncIterator, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager

import redis
import redis.asyncio
import structlog

from meguri.events.schemas import ChecklistChangedEvent, EditionPublishedEvent

EDITIONS_CHANNEL = "meguri:events:editions"

logger = structlog.get_logger()


def get_account_channel(account_id: str) -> str:
    return f"meguri:events:account:{account_id}"


class EventPublisher(ABC):
    """Publish only after the commit, so that a notified client reads the new state."""

    def publish_edition_published(self, edition_id: str) -> None:
        event = EditionPublishedEvent(edition_id=edition_id)
        self.publish_message(EDITIONS_CHANNEL, event.model_dump_json())

    def publish_checklist_changed(self, account_id: str, edition_id: str, revision: int) -> None:
        event = ChecklistChangedEvent(edition_id=edition_id, revision=revision)
        self.publish_message(get_account_channel(account_id), event.model_dump_json())

    @abstractmethod
    def publish_message(self, channel: str, message: str) -> None: ...

    @abstractmethod
    def subscribe(self, channels: Sequence[str]) -> AbstractAsyncContextManager[AsyncIterator[str]]:
        """Yield an iterator of every message published to `channels` after entry."""


class RedisEventPublisher(EventPublisher):
    def __init__(self, client: redis.Redis, redis_url: str) -> None:
        self._client = client
        self._redis_url = redis_url

    def publish_message(self, channel: str, message: str) -> None:
        try:
            self._client.publish(channel, message)
        except redis.RedisError as error:
            # An event is only a hint, and the write that it announces is already committed.
            logger.warning("event_not_published", channel=channel, reason=str(error))

    @asynccontextmanager
    async def subscribe(self, channels: Sequence[str]) -> AsyncIterator[AsyncIterator[str]]:
        # A subscription occupies a connection, so a shared pool would cap the client count.
        async with (
            redis.asyncio.Redis.from_url(self._redis_url, decode_responses=True) as client,
            client.pubsub() as subscription,
        ):
            await subscription.subscribe(*channels)
            replies = subscription.listen()
            for _ in channels:
                await anext(replies)  # Redis confirms each channel.
            yield (reply["data"] async for reply in replies if reply["type"] == "message")
