"""Runs the real server with stand-ins for Redis, Celery and SMTP: `python -m dev.server`."""

from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import TypeAdapter
from sqlalchemy.exc import OperationalError

from dev.server.databases import create_database
from dev.server.settings import DevSettings, get_reachable_host
from dev.server.stand_ins import create_stand_in_context
from meguri.accounts import service as accounts
from meguri.accounts.models import MAX_DISPLAY_NAME_LENGTH
from meguri.cli import app as operator_app
from meguri.commands import exit_on_error, get_app_context
from meguri.config import load_settings
from meguri.errors import InvalidRequestError
from meguri.logs import configure_logging
from meguri.main import create_app
from meguri.migration import upgrade_database
from meguri.schemas import CamelModel

TEST_LOGINS_PATH = Path(__file__).parent.parent / "testLogins.json"
DATABASE_UNREACHABLE_EXIT_CODE = 3

app = typer.Typer(help=__doc__, no_args_is_help=True, add_completion=False)
app.add_typer(operator_app, name="cli")


class TestLogin(CamelModel):
    email: str
    password: str
    display_name: str
    is_paid_member: bool


@app.callback()
def provide_context(typer_context: typer.Context) -> None:
    typer_context.obj = create_stand_in_context(load_settings(DevSettings))


@app.command("prepare")
def prepare_database(typer_context: typer.Context) -> None:
    """Create and migrate the database, and add the test logins that it lacks."""
    context = get_app_context(typer_context)
    try:
        create_database(context.settings.database_url)
    except OperationalError as error:
        typer.echo(f"Cannot use the database at DATABASE_URL: {error.orig}", err=True)
        raise typer.Exit(DATABASE_UNREACHABLE_EXIT_CODE) from error
    upgrade_database(context.settings.database_url)
    logins = TypeAdapter(list[TestLogin]).validate_json(TEST_LOGINS_PATH.read_bytes())
    with context.create_session() as session:
        for login in logins:
            if accounts.find_account(session, login.email) is None:
                accounts.create_account(session, **login.model_dump(by_alias=False))


@app.command("create-account")
def create_account(
    typer_context: typer.Context,
    email: Annotated[str, typer.Option()],
    password: Annotated[str, typer.Option()],
    is_paid_member: Annotated[bool, typer.Option("--paid")] = False,
) -> None:
    """Create an account without sending mail."""
    display_name = email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH]
    with exit_on_error(), get_app_context(typer_context).create_session() as session:
        if accounts.find_account(session, email) is not None:
            raise InvalidRequestError(f"An account already has the email address {email!r}")
        accounts.create_account(
            session, email, display_name, password, is_paid_member=is_paid_member
        )


@app.command("serve")
def serve_app(
    typer_context: typer.Context,
    host: str = "127.0.0.1",
    port: int = 8000,
    preview_origins: Annotated[list[str] | None, typer.Option("--preview-origin")] = None,
) -> None:
    """Serve the app. Mailed links are printed on stdout."""
    context = get_app_context(typer_context)
    settings = context.settings
    origins = [origin.removesuffix("/") for origin in preview_origins or []]
    settings.allowed_redirect_uris += [f"{origin}/auth-callback.html" for origin in origins]
    if "public_url" not in settings.model_fields_set:
        settings.public_url = f"http://{get_reachable_host(host)}:{port}"
    configure_logging(settings.log_level)
    server_app = CORSMiddleware(
        create_app(context),
        allow_origins=origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "X-Export-Id", "Content-Range", "Retry-After"],
    )
    uvicorn.run(server_app, host=host, port=port, log_config=None, timeout_graceful_shutdown=2)


if __name__ == "__main__":
    app(prog_name="python -m dev.server")
