"""The Celery worker: `celery --app meguri.worker worker`, and `beat` for the schedule."""



from meguri.config import Settings, load_settings
from meguri.context import Task
from meguri.production import create_production_context
from meguri.task_queue import create_celery_app

HOURLY_TASKS: list[Task] = []
TASKS: list[Task] = [*HOURLY_TASKS]

context = create_production_context(load_settings(Settings))
app = create_celery_app(context.settings)
