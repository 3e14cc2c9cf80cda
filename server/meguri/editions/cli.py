"""`meguri edition ...`"""

from pathlib import Path
from typing import Annotated

import typer
from rich.filesize import decimal as format_size
from rich.progress import MofNCompleteColumn, Progress, TaskID
from typer.models import OptionInfo

from meguri.commands import exit_on_error, get_app_context
from meguri.context import AppContext
from meguri.editions.archive_builder import EditionSources
from meguri.editions.publishing import ImportResult, import_edition
from meguri.editions.service import list_editions
from meguri.editions.tasks import run_edition_import

app = typer.Typer(help="Publish editions.", no_args_is_help=True)


def define_file_option(help_text: str) -> OptionInfo:
    option: OptionInfo = typer.Option(
        help=help_text, exists=True, dir_okay=False, resolve_path=True
    )
    return option


@app.command("list")
def print_editions(typer_context: typer.Context) -> None:
    """Print the ID, title and circle count of each published edition, newest first."""
    with exit_on_error(), get_app_context(typer_context).create_session() as session:
        for edition in list_editions(session):
            typer.echo(f"{edition.id}\t{edition.title}\t{edition.circle_count} circles")


@app.command("import")
def import_sources(
    typer_context: typer.Context,
    text_database: Annotated[Path, define_file_option("The catalog's webcatalog<N>.db.")],
    image_database: Annotated[Path, define_file_option("The catalog's webcatalog<N>Image1.db.")],
    items: Annotated[Path, define_file_option("The items CSV.")],
    background: Annotated[
        bool, typer.Option("--background", help="Queue the import for a Celery worker.")
    ] = False,
) -> None:
    """Build an edition's three archives and publish them together."""
    context = get_app_context(typer_context)
    with exit_on_error():
        if background:
            context.enqueue_task(
                run_edition_import, str(text_database), str(image_database), str(items)
            )
            typer.echo("Queued the import. The worker logs its result.")
            return
        try:
            result = _import_with_progress(
                context, EditionSources(text_database, image_database, items)
            )
        except OSError as error:
            typer.echo(f"Error: {error}. Nothing was published.", err=True)
            raise typer.Exit(1) from error
    typer.echo(_format_summary(result))


def _import_with_progress(context: AppContext, sources: EditionSources) -> ImportResult:
    task_ids: dict[str, TaskID] = {}
    with Progress(*Progress.get_default_columns(), MofNCompleteColumn()) as progress:

        def report_progress(step: str, completed_count: int, total_count: int) -> None:
            if step not in task_ids:
                task_ids[step] = progress.add_task(step, total=total_count)
            progress.update(task_ids[step], completed=completed_count)

        return import_edition(context, sources, report_progress)


def _format_summary(result: ImportResult) -> str:
    edition = result.edition
    catalog = edition.catalog
    sizes = {kind: format_size(archive.size) for kind, archive in edition.archives.items()}
    name = f"{edition.id} ({catalog.title})"
    return "\n".join(
        [
            f"Published {name}" if result.is_changed else f"{name} is already up to date",
            f"  data:  {sizes['data']}, {len(catalog.circles):,} circles "
            f"({len(catalog.skipped_circle_ids):,} with no space skipped)",
            f"  cuts:  {sizes['cuts']}, {edition.cut_count:,} cuts "
            f"(from {format_size(edition.source_cuts_size)} of PNG)",
            f"  items: {sizes['items']}, {edition.item_count:,} items "
            f"({edition.skipped_item_count:,} of circles with no space skipped)",
        ]
    )
