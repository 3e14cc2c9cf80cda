"""Helpers for the Typer commands of every feature."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError

from meguri.config import Settings, load_settings
from meguri.context import AppContext
from meguri.errors import AppError
from meguri.production import create_production_context


def get_app_context(typer_context: typer.Context) -> AppContext:
    """Return the context that the entry point passed as `obj`, or else the production one."""
    if isinstance(typer_context.obj, AppContext):
        return typer_context.obj
    return create_production_context(load_settings(Settings))


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Turn an expected failure into one line on stderr and exit code 1."""
    try:
        yield
    except AppError as error:
        message = error.message
    except OperationalError as error:
        message = f"Database operation failed: {error.orig}"
    except BrokerError as error:
        message = f"Cannot reach Redis at REDIS_URL: {error}"
    else:
        return
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)
