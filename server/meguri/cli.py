"""The operator's command line."""

from pathlib import Path

import typer

from meguri.accounts.cli import app as membership_app
from meguri.commands import exit_on_error
from meguri.config import DatabaseSettings, load_settings
from meguri.editions.cli import app as edition_app
from meguri.migration import upgrade_database
from meguri.openapi import OPENAPI_PATH, format_openapi_document
from meguri.routes import router

app = typer.Typer(help="Operate the Meguri catalog service.", no_args_is_help=True)
database_app = typer.Typer(help="Manage the database schema.", no_args_is_help=True)
openapi_app = typer.Typer(help="Describe the HTTP API.", no_args_is_help=True)

app.add_typer(database_app, name="database")
app.add_typer(edition_app, name="edition")
app.add_typer(membership_app, name="membership")
app.add_typer(openapi_app, name="openapi")


@database_app.command("upgrade")
def upgrade_schema() -> None:
    """Apply every pending migration."""
    with exit_on_error():
        upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@openapi_app.command("export")
def export_openapi(output: Path = OPENAPI_PATH) -> None:
    """Write the OpenAPI document. Needs no settings or database."""
    output.write_text(format_openapi_document(router), encoding="utf-8")
    typer.echo(f"Wrote {output}")
