"""The production entry point: `uvicorn meguri.asgi:app`."""

from meguri.config import Settings, load_settings
from meguri.logs import configure_logging
from meguri.main import create_app
from meguri.production import create_production_context

settings = load_settings(Settings)
configure_logging(settings.log_level)
app = create_app(create_production_context(settings))
