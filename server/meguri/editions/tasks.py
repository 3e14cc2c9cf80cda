from pathlib import Path

import structlog

from meguri.context import AppContext
from meguri.editions.archive_builder import EditionSources
from meguri.editions.errors import SourceError
from meguri.editions.publishing import import_edition

logger = structlog.get_logger()


def run_edition_import(
    context: AppContext, text_database: str, image_database: str, items: str
) -> None:
    """Import an edition from absolute paths on the worker's file system."""
    sources = EditionSources(Path(text_database), Path(image_database), Path(items))
    try:
        result = import_edition(context, sources, _log_completed_step)
    except SourceError as error:
        logger.error("edition_import_failed", reason=error.message)
        raise
    logger.info(
        "edition_imported",
        edition_id=result.edition.id,
        is_changed=result.is_changed,
        circle_count=len(result.edition.catalog.circles),
        skipped_circle_count=len(result.edition.catalog.skipped_circle_ids),
        skipped_item_count=result.edition.skipped_item_count,
    )


def _log_completed_step(step: str, completed_count: int, total_count: int) -> None:
    if completed_count == total_count:
        logger.info("edition_import_step_completed", step=step)
