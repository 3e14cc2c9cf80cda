"""Errors that services raise. Each carries its HTTP status and `ErrorResponse.code`."""

from typing import Any

from meguri.schemas import ErrorResponse


class AppError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers or {}


class UnauthorizedError(AppError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, {"WWW-Authenticate": "Bearer"})


class MembershipRequiredError(AppError):
    status_code = 403
    code = "membership_required"


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(AppError):
    status_code = 413
    code = "payload_too_large"


class InvalidRequestError(AppError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit exceeded; retry after {retry_after_seconds} s",
            {"Retry-After": str(retry_after_seconds)},
        )
        self.retry_after_seconds = retry_after_seconds


class InternalError(AppError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(AppError):
    status_code = 503
    code = "service_unavailable"


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI `responses` for `status_codes`."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
