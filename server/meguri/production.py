"""Builds the AppContext from the environment, with Redis, Celery and SMTP."""

import redis
from limits.storage import storage_from_string
from limits.strategies import MovingWindowRateLimiter

from meguri.config import Settings
from meguri.context import AppContext
from meguri.events.publisher import RedisEventPublisher
from meguri.mail.sender import SmtpMailSender
from meguri.task_queue import CeleryTaskQueue

REDIS_TIMEOUT_SECONDS = 2


def create_production_context(settings: Settings) -> AppContext:
    redis_client = redis.Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    rate_limit_storage = storage_from_string(
        settings.redis_url,
        key_prefix="meguri:limits",
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return AppContext(
        settings=settings,
        mail_sender=SmtpMailSender(settings),
        task_queue=CeleryTaskQueue(settings),
        rate_limiter=MovingWindowRateLimiter(rate_limit_storage),
        event_publisher=RedisEventPublisher(redis_client, settings.redis_url),
    )
