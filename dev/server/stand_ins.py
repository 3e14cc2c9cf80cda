"""In-process replacements for Celery, Redis and SMTP."""

import asyncio
import json
import re
from collections.abc import AsyncIterator, Callable, Mapping, Sequence
from contextlib import asynccontextmanager

from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from meguri.config import Settings
from meguri.context import AppContext, Task
from meguri.events.publisher import EventPublisher
from meguri.mail.sender import MailMessage


class InlineTaskQueue:
    def enqueue(
        self, context: AppContext, task: Task, args: Sequence[object], kwargs: Mapping[str, object]
    ) -> None:
        # The JSON round trip rejects the arguments that a worker could not receive.
        task(context, *json.loads(json.dumps(args)), **json.loads(json.dumps(kwargs)))


def find_links(text: str) -> list[str]:
    return re.findall(r"https?://\S+", text)


class MailOutbox:
    """Keeps each message, and prints its links."""

    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send(self, message: MailMessage) -> None:
        self.messages.append(message)
        for link in find_links(message.text):
            print(f"Mail to {message.recipient}: {link}", flush=True)


class InMemoryEventPublisher(EventPublisher):
    """Reaches the subscribers of this process only."""

    def __init__(self) -> None:
        self.messages: list[tuple[str, str]] = []
        self._listeners: list[Callable[[str, str], None]] = []

    def publish_message(self, channel: str, message: str) -> None:
        self.messages.append((channel, message))
        for listener in tuple(self._listeners):
            listener(channel, message)

    @asynccontextmanager
    async def subscribe(self, channels: Sequence[str]) -> AsyncIterator[AsyncIterator[str]]:
        loop = asyncio.get_running_loop()
        queue: asyncio.Queue[str] = asyncio.Queue()

        def enqueue_message(channel: str, message: str) -> None:
            if channel in channels:
                loop.call_soon_threadsafe(queue.put_nowait, message)

        async def read_messages() -> AsyncIterator[str]:
            while True:
                yield await queue.get()

        self._listeners.append(enqueue_message)
        try:
            yield read_messages()
        finally:
            self._listeners.remove(enqueue_message)


def create_stand_in_context(settings: Settings) -> AppContext:
    return AppContext(
        settings=settings,
        mail_sender=MailOutbox(),
        task_queue=InlineTaskQueue(),
        rate_limiter=MovingWindowRateLimiter(MemoryStorage()),
        event_publisher=InMemoryEventPublisher(),
    )
