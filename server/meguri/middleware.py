"""Plain ASGI middleware, which adds no cost per chunk of an archive download."""

import time
from collections.abc import Iterable
from urllib.parse import urlsplit
from uuid import uuid4

import structlog
from fastapi import Request
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from meguri.config import Settings
from meguri.error_handlers import convert_status_to_error, create_error_response
from meguri.errors import InternalError

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs one line per request, without the query string, where mailed links hold a token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            finally:
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=status_code,
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )


def get_csp_sources(uris: Iterable[str]) -> list[str]:
    """Return the origin of each web URI, and the scheme of each deep link."""
    return [
        f"{parts.scheme}://{parts.netloc}"
        if parts.scheme in ("http", "https")
        else f"{parts.scheme}:"
        for parts in map(urlsplit, uris)
    ]


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        # Browsers apply form-action to the redirect that follows the sign-in form, too.
        form_sources = " ".join(["'self'", *get_csp_sources(settings.allowed_redirect_uris)])
        self.headers = {
            "Cache-Control": "no-store",
            "Content-Security-Policy": (
                "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
                f"img-src 'self'; form-action {form_sources}; base-uri 'none'; "
                "frame-ancestors 'none'"
            ),
            "Referrer-Policy": "no-referrer",
            "X-Content-Type-Options": "nosniff",
            "X-Frame-Options": "DENY",
        }
        if settings.is_https:
            self.headers["Strict-Transport-Security"] = "max-age=31536000"

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                if scope["path"].startswith("/static/"):
                    headers["Cache-Control"] = "no-cache"
                for name, value in self.headers.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


class ErrorShapeMiddleware:
    """Covers the failures that exception handlers do not see.

    These are unexpected exceptions, and the plain-text responses that Starlette itself sends
    for an oversized body or a bad Range header.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_started = False
        is_replaced = False

        async def send_with_error_shape(message: Message) -> None:
            nonlocal is_started, is_replaced
            if message["type"] == "http.response.start":
                is_started = True
                headers = Headers(raw=message["headers"])
                is_plain_text = headers.get("content-type", "").startswith("text/plain")
                is_replaced = message["status"] >= 400 and is_plain_text
                if is_replaced:
                    error = convert_status_to_error(message["status"])
                    if "content-range" in headers:
                        error.headers["Content-Range"] = headers["content-range"]
                    await create_error_response(Request(scope), error)(scope, receive, send)
            if not is_replaced:
                await send(message)

        try:
            await self.app(scope, receive, send_with_error_shape)
        except Exception:
            if is_started:
                raise
            logger.exception("unexpected_error")
            response = create_error_response(Request(scope), InternalError("Unexpected error"))
            await response(scope, receive, send)
