"""The collaborators that an entry point hands to routes, tasks and commands."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Concatenate, ParamSpec, Protocol

from limits.strategies import RateLimiter
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from meguri.config import Settings
from meguri.database import create_database_engine
from meguri.events.publisher import EventPublisher
from meguri.mail.sender import MailSender

P = ParamSpec("P")

# A task is a module-level function whose first parameter is the AppContext.
Task = Callable[..., None]


class TaskQueue(Protocol):
    def enqueue(
        self,
        context: "AppContext",
        task: Task,
        args: Sequence[object],
        kwargs: Mapping[str, object],
    ) -> None: ...


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    mail_sender: MailSender
    task_queue: TaskQueue
    rate_limiter: RateLimiter
    event_publisher: EventPublisher

    @cached_property
    def engine(self) -> Engine:
        return create_database_engine(self.settings)

    def create_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False)

    def enqueue_task(
        self, task: Callable[Concatenate["AppContext", P], None], *args: P.args, **kwargs: P.kwargs
    ) -> None:
        """Run `task` in the background. `args` and `kwargs` must be JSON-serializable."""
        self.task_queue.enqueue(self, task, args, kwargs)
