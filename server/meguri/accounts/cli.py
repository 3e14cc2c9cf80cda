"""`meguri membership`."""

import typer

from meguri.accounts.service import set_membership
from meguri.commands import exit_on_error, get_app_context

app = typer.Typer(help="Grant or revoke paid membership.", no_args_is_help=True)


@app.command("grant")
def grant_membership(typer_context: typer.Context, email: str) -> None:
    """Make the account of EMAIL a paid member."""
    with exit_on_error(), get_app_context(typer_context).create_session() as session:
        account = set_membership(session, email, is_paid_member=True)
    typer.echo(f"Granted membership to {account.email}.")


@app.command("revoke")
def revoke_membership(typer_context: typer.Context, email: str) -> None:
    """End the membership of EMAIL from its next request on. Its checklists are kept."""
    with exit_on_error(), get_app_context(typer_context).create_session() as session:
        account = set_membership(session, email, is_paid_member=False)
    typer.echo(f"Revoked membership from {account.email}.")
