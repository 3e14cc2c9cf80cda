"""Gives every failure one shape: an ErrorResponse, or an error page for a browser."""

from http import HTTPStatus

import redis
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from kombu.exceptions import OperationalError as BrokerError
from starlette.exceptions import HTTPException

from meguri.accounts.service import InvalidMailTokenError
from meguri.accounts.web_sessions import SignInRequiredError
from meguri.errors import (
    AppError,
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from meguri.i18n import load_strings
from meguri.schemas import ErrorResponse
from meguri.web.page import Page

MAX_REPORTED_VALIDATION_ERRORS = 5
OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.RedisError,
    BrokerError,
)

logger = structlog.get_logger()


def create_error_response(request: Request, error: AppError) -> Response:
    response: Response
    if "text/html" in request.headers.get("accept", ""):
        has_own_text = f"errors.{error.code}" in load_strings()
        fallback_code = "internal_error" if error.status_code >= 500 else "invalid_request"
        code = error.code if has_own_text else fallback_code
        response = Page(request).render(
            "error.html", status_code=error.status_code, code=code, path=request.url.path
        )
    else:
        body = ErrorResponse(code=error.code, message=error.message)
        response = JSONResponse(body.model_dump(), error.status_code)
    response.headers.update(error.headers)
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> Response:
        return create_error_response(request, error)

    @app.exception_handler(SignInRequiredError)
    async def redirect_to_sign_in(request: Request, error: SignInRequiredError) -> Response:
        return Page(request).redirect("/account/sign-in")

    @app.exception_handler(InvalidMailTokenError)
    async def show_expired_link(request: Request, error: InvalidMailTokenError) -> Response:
        return Page(request).render(
            "accounts/link_expired.html", status_code=error.status_code, purpose=error.purpose
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # The rejected input is left out: it may be a secret, or a lone surrogate.
        problems = (
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return create_error_response(request, InvalidRequestError("; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        app_error = convert_status_to_error(error.status_code, error.detail)
        app_error.headers.update(error.headers or {})
        return create_error_response(request, app_error)

    async def handle_outage(request: Request, error: Exception) -> Response:
        logger.error("dependency_unavailable", exc_info=error)
        return create_error_response(request, ServiceUnavailableError("Try again later"))

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_outage)


def convert_status_to_error(status_code: int, message: str | None = None) -> AppError:
    """Return the AppError for a failure that the framework detected."""
    if status_code == PayloadTooLargeError.status_code:
        return PayloadTooLargeError("The request body exceeds the size limit of this route")
    status = HTTPStatus(status_code)
    error = AppError(message or status.phrase)
    error.status_code = status_code
    error.code = status.name.lower()
    return error
