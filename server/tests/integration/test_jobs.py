import json
import subprocess
import sys
from urllib.parse import urlsplit

import httpx2
import pytest

from dev.server.stand_ins import find_links
from meguri.accounts.models import WebSession
from meguri.accounts.tasks import purge_expired_tokens
from meguri.task_queue import CeleryTaskQueue
from tests.editions.sources import write_sources
from tests.factories import PASSWORD, age_tokens, count_rows, create_tokens, sign_in_browser
from tests.integration.processes import TIMEOUT_SECONDS, open_events, run_cli, wait_until
from tests.pages import get_text, submit_form

pytestmark = pytest.mark.usefixtures("context", "worker")


@pytest.fixture
def browser(web_servers):
    with httpx2.Client(
        base_url=web_servers[0].url, follow_redirects=True, timeout=TIMEOUT_SECONDS
    ) as browser:
        yield browser


def get_link_path(message):
    [link] = find_links(message.get_body("plain").get_content())
    return urlsplit(link)._replace(scheme="", netloc="").geturl()


def test_worker_mails_working_sign_up_link(browser, inbox):
    submit_form(browser, "/account/sign-up?lang=ja", {"email": "mailed@example.com"})

    message = inbox.wait_for_message("mailed@example.com")

    fields = {"display_name": "湊", "password": PASSWORD}
    assert message["From"] == "Meguri <no-reply@example.com>"
    assert message["Subject"] == "Meguri: メールアドレスの確認"
    assert "登録を完了する</a>" in message.get_body("html").get_content()
    assert "湊 mailed@example.com" in get_text(submit_form(browser, get_link_path(message), fields))


def test_worker_retries_refused_mail(browser, inbox):
    inbox.remaining_refusals = 2

    submit_form(browser, "/account/sign-up", {"email": "retried@example.com"})

    link_path = get_link_path(inbox.wait_for_message("retried@example.com"))
    assert inbox.remaining_refusals == 0
    assert browser.get(link_path).status_code == 200


def test_logs_are_json_without_token_or_password(browser, inbox, web_servers, worker):
    submit_form(browser, "/account/sign-up", {"email": "logged@example.com"})
    link_path = get_link_path(inbox.wait_for_message("logged@example.com"))

    submit_form(browser, link_path, {"display_name": "Minato", "password": PASSWORD})

    web_log = web_servers[0].log_path.read_text()
    logs = web_log + worker.log_path.read_text()
    assert "/account/verify" in {json.loads(line).get("path") for line in web_log.splitlines()}
    assert link_path.partition("token=")[2] not in logs
    assert PASSWORD not in logs


def test_background_import_is_announced(environment, web_servers, context, account, tmp_path):
    sources = write_sources(tmp_path)

    with open_events(web_servers[0], create_tokens(context, account).access_token) as websocket:
        run_cli(
            environment,
            *("edition", "import", "--background"),
            *("--text-database", sources.text_database),
            *("--image-database", sources.image_database),
            *("--items", sources.items),
        )
        event = json.loads(websocket.recv(TIMEOUT_SECONDS))

    assert event == {"type": "editionPublished", "editionId": "E101"}


def test_worker_purges_expired_tokens(client, context, settings, account, redis_url):
    sign_in_browser(client, context, account)
    age_tokens(context, WebSession, days=14)
    task_queue = CeleryTaskQueue(settings.model_copy(update={"redis_url": redis_url}))

    task_queue.enqueue(context, purge_expired_tokens, [], {})

    assert wait_until(lambda: count_rows(context, WebSession) == 0)


def test_purges_are_scheduled(environment):
    script = (
        "from meguri.worker import app; app.finalize(); "
        "print(*(entry['task'] for entry in app.conf.beat_schedule.values()))"
    )

    output = subprocess.check_output([sys.executable, "-c", script], env=environment, text=True)

    assert output.split() == [
        "meguri.accounts.tasks.purge_expired_tokens",
        "meguri.editions.publishing.purge_superseded_archives",
        "meguri.checklists.uploads.purge_expired_uploads",
    ]
