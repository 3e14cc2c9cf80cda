"""The ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from anyio import Semaphore
from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from meguri.context import AppContext
from meguri.error_handlers import add_error_handlers
from meguri.middleware import ErrorShapeMiddleware, RequestLogMiddleware, SecurityHeadersMiddleware
from meguri.routes import router

# A route that takes more passes its own `max_body_size`.
DEFAULT_MAX_BODY_SIZE = 16 * 1024
STATIC_DIRECTORY = Path(__file__).parent / "static"


def create_app(context: AppContext) -> FastAPI:
    """Create the app from the settings, mail sender, task queue, rate limiter and publisher."""

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        engine = context.engine
        yield
        engine.dispose()

    app = FastAPI(title="Meguri", openapi_url=None, lifespan=manage_lifespan)
    app.state.context = context
    app.state.session_semaphore = Semaphore(context.settings.database_pool_size)
    app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    add_error_handlers(app)
    # The middleware added last runs first.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_SIZE)
    app.add_middleware(ErrorShapeMiddleware)
    app.add_middleware(SecurityHeadersMiddleware, settings=context.settings)
    app.add_middleware(RequestLogMiddleware)
    return app
