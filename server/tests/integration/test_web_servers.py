import json
from contextlib import ExitStack

import httpx2
import pytest
from redis import Redis
from websockets.exceptions import ConnectionClosed

from tests.editions.sources import publish_edition
from tests.factories import create_account, create_tokens
from tests.integration.processes import (
    TIMEOUT_SECONDS,
    find_free_port,
    open_events,
    run_cli,
    run_redis,
    run_web_server,
    wait_until,
)
from tests.sign_in import submit_sign_in


def create_client(web_server):
    return httpx2.Client(base_url=web_server.url, timeout=TIMEOUT_SECONDS)


def export_checklist(web_server, access_token):
    headers = {"Authorization": f"Bearer {access_token}", "If-Match": '"0"', "X-Export-Id": "a"}
    with create_client(web_server) as client:
        return client.put("/editions/E101/checklist", json=[], headers=headers)


def get_health(web_server):
    with create_client(web_server) as client:
        return client.get("/health")


@pytest.fixture
def access_token(context, account):
    publish_edition(context)
    return create_tokens(context, account).access_token


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def web_server_without_redis(environment, redis_port, tmp_path):
    variables = {**environment, "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0"}
    with run_web_server(variables, tmp_path / "web.log") as web_server:
        yield web_server


def test_health_succeeds_with_mysql_and_redis(web_servers):
    assert get_health(web_servers[0]).json() == {"status": "ok"}


def test_sign_in_limit_is_shared_between_servers(web_servers, context):
    email = create_account(context).email

    with create_client(web_servers[0]) as first, create_client(web_servers[1]) as second:
        for client in [first, second] * 5:
            submit_sign_in(client, email, "wrong password")
        response = submit_sign_in(first, email)

    assert response.status_code == 429


def test_export_is_announced_to_120_clients_of_other_server(web_servers, access_token):
    with ExitStack() as stack:
        clients = [
            stack.enter_context(open_events(web_servers[0], access_token)) for _ in range(120)
        ]
        export_checklist(web_servers[1], access_token)
        events = [json.loads(client.recv(TIMEOUT_SECONDS)) for client in clients]

    assert events == [{"type": "checklistChanged", "editionId": "E101", "revision": 1}] * 120


def test_disconnected_client_leaves_no_subscription(web_servers, access_token, redis_url):
    with Redis.from_url(redis_url) as redis:
        with open_events(web_servers[0], access_token):
            assert redis.pubsub_channels("meguri:events:*") != []

        assert wait_until(lambda: redis.pubsub_channels("meguri:events:*") == [])


def test_export_succeeds_without_redis(web_server_without_redis, access_token):
    assert export_checklist(web_server_without_redis, access_token).status_code == 204


def test_sign_in_is_unavailable_without_redis(web_server_without_redis, account):
    with create_client(web_server_without_redis) as client:
        assert submit_sign_in(client, account.email).status_code == 503


def test_health_follows_redis(web_server_without_redis, redis_port, tmp_path):
    assert get_health(web_server_without_redis).json()["code"] == "service_unavailable"

    with run_redis(redis_port, tmp_path):
        assert get_health(web_server_without_redis).status_code == 200


def test_events_close_with_1013_when_redis_stops(
    web_server_without_redis, redis_port, access_token, tmp_path
):
    with (
        run_redis(redis_port, tmp_path) as redis_process,
        open_events(web_server_without_redis, access_token) as websocket,
    ):
        redis_process.terminate()

        with pytest.raises(ConnectionClosed, match="received 1013"):
            websocket.recv(TIMEOUT_SECONDS)


def test_health_fails_without_database(environment, database_url, tmp_path):
    variables = {**environment, "DATABASE_URL": f"{database_url}_missing"}

    with run_web_server(variables, tmp_path / "web.log") as web_server:
        assert get_health(web_server).status_code == 503


def test_cli_refuses_to_start_without_secret_key(environment):
    result = run_cli({**environment, "SECRET_KEY": ""}, "membership", "grant", "a@example.com")

    assert result.returncode == 1
    assert result.stderr == "Invalid environment. SECRET_KEY: Field required\n"
