"""The Celery worker: `celery --app meguri.worker worker`, and `beat` for the schedule."""

from celery import signals
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError

from meguri.accounts.tasks import purge_expired_tokens, send_password_reset_mail, send_sign_up_mail
from meguri.checklists.uploads import purge_expired_uploads
from meguri.config import Settings, load_settings
from meguri.context import Task
from meguri.editions.publishing import purge_superseded_archives
from meguri.editions.tasks import run_edition_import
from meguri.logs import configure_logging
from meguri.mail.sender import MailDeliveryError
from meguri.production import create_production_context
from meguri.task_queue import create_celery_app, get_task_name

HOURLY_TASKS: list[Task] = [purge_expired_tokens, purge_superseded_archives, purge_expired_uploads]
TASKS: list[Task] = [send_sign_up_mail, send_password_reset_mail, run_edition_import, *HOURLY_TASKS]

context = create_production_context(load_settings(Settings))
app = create_celery_app(context.settings)


def register_task(task: Task) -> None:
    # The delay before a retry doubles from 1 s to 10 min, with jitter: about an hour in all.
    @app.task(
        name=get_task_name(task),
        autoretry_for=(MailDeliveryError, OperationalError),
        retry_backoff=True,
        max_retries=20,
    )
    def run_task(*args: object, **kwargs: object) -> None:
        task(context, *args, **kwargs)


@signals.setup_logging.connect
def configure_worker_logging(**signal_arguments: object) -> None:
    configure_logging(context.settings.log_level)


for task in TASKS:
    register_task(task)
for task in HOURLY_TASKS:
    app.add_periodic_task(crontab(minute="0"), app.signature(get_task_name(task)))
