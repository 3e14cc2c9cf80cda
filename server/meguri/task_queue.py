"""The Celery side of `AppContext.enqueue_task`."""

from collections.abc import Mapping, Sequence

from celery import Celery

from meguri.config import Settings
from meguri.context import AppContext, Task


def get_task_name(task: Task) -> str:
    return f"{task.__module__}.{task.__name__}"


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("meguri", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        task_default_queue="meguri",
        task_ignore_result=True,
        # Every task is safe to repeat, so one interrupted by a shutdown is delivered again.
        task_acks_late=True,
        # Otherwise mail could wait behind an edition import while another process is idle.
        worker_prefetch_multiplier=1,
    )
    return celery_app


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)

    def enqueue(
        self, context: AppContext, task: Task, args: Sequence[object], kwargs: Mapping[str, object]
    ) -> None:
        """Send `task` to a worker, which runs it with its own context."""
        self._celery_app.send_task(get_task_name(task), args=tuple(args), kwargs=dict(kwargs))
