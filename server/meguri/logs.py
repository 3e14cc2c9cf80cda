"""Writes every log record, the libraries' included, to stderr as one line of JSON."""

import logging
import traceback

import structlog
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from pymysql import MySQLError
from sqlalchemy.exc import StatementError
from structlog.typing import ExcInfo, Processor

# The messages of these exceptions can quote a row or a request body, and so a memo.
VALUE_QUOTING_ERRORS = (
    MySQLError,
    StatementError,
    UnicodeError,
    ValidationError,
    ValidationException,
)


def format_exception(exc_info: ExcInfo) -> str:
    """Format the stack and type of an exception, and its message unless that may quote data."""
    error_class, error, stack = exc_info
    driver_error = error.orig if isinstance(error, StatementError) else error
    if isinstance(driver_error, MySQLError) and driver_error.args:
        message = f"MySQL error {driver_error.args[0]}"
    elif isinstance(error, VALUE_QUOTING_ERRORS):
        message = "(message withheld)"
    else:
        message = str(error)
    return f"{''.join(traceback.format_tb(stack))}{error_class.__name__}: {message}"


def configure_logging(level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_logger_name,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors, processor=structlog.processors.JSONRenderer()
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)

    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # uvicorn's access log holds query strings. RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").propagate = False
