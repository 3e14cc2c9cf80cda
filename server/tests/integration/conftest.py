"""A production deployment on loopback: Redis, SMTP, a Celery worker and two web servers."""

import os
import sys
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller

from tests.factories import SECRET_KEY
from tests.integration.processes import (
    find_free_port,
    run_process,
    run_redis,
    run_web_server,
    wait_until,
)


class SmtpInbox:
    def __init__(self):
        self.messages = []
        self.remaining_refusals = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.remaining_refusals:
            self.remaining_refusals -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def wait_for_message(self, recipient):
        return wait_until(lambda: [item for item in self.messages if item["To"] == recipient])[0]


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(SmtpInbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def inbox(smtp_server):
    return smtp_server.handler


@pytest.fixture(scope="session")
def redis_url(tmp_path_factory):
    port = find_free_port()
    with run_redis(port, tmp_path_factory.mktemp("redis")):
        yield f"redis://127.0.0.1:{port}/0"


@pytest.fixture(scope="session")
def environment(database_url, redis_url, smtp_server, tmp_path_factory):
    return {
        **os.environ,
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "ARCHIVE_DIRECTORY": str(tmp_path_factory.mktemp("archives")),
        "REDIS_URL": redis_url,
        "PUBLIC_URL": "http://meguri.example.com",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_server.port),
        "MAIL_SECURITY": "none",
        "MAIL_FROM": "no-reply@example.com",
    }


@pytest.fixture(scope="session")
def worker(environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
    args = [sys.executable, "-m", "celery", "--app=meguri.worker", "worker", "--concurrency=1"]
    with run_process(args, log_path, env=environment):
        yield SimpleNamespace(log_path=log_path)


@pytest.fixture(scope="session")
def web_servers(environment, tmp_path_factory):
    directory = tmp_path_factory.mktemp("web")
    with (
        run_web_server(environment, directory / "first.log") as first,
        run_web_server(environment, directory / "second.log") as second,
    ):
        yield first, second
