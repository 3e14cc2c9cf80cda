from typer.testing import CliRunner

from meguri.cli import app
from meguri.editions.service import list_editions
from tests.editions.sources import publish_edition, write_sources


def run_import(context, sources, *options):
    arguments = [
        *("edition", "import"),
        *("--text-database", str(sources.text_database)),
        *("--image-database", str(sources.image_database)),
        *("--items", str(sources.items)),
    ]
    return CliRunner().invoke(app, [*arguments, *options], obj=context)


def test_import_shows_progress_and_counts_skipped_circles(context, tmp_path):
    result = run_import(context, write_sources(tmp_path))

    assert result.exit_code == 0
    assert "Encoding cuts" in result.stdout
    assert "Published E101 (Comic Fair 101)" in result.stdout
    assert "6 circles (1 with no space skipped)" in result.stdout


def test_invalid_source_exits_with_one_line(context, session, tmp_path):
    result = run_import(context, write_sources(tmp_path, text_sql="DELETE FROM ComiketInfoWC"))

    assert result.exit_code == 1
    assert result.stderr == "Error: ComiketInfoWC: expected 1 row, found 0\n"
    assert list_editions(session) == []


def test_unwritable_archive_directory_exits_with_one_line(context, tmp_path):
    context.settings.archive_directory.touch()

    result = run_import(context, write_sources(tmp_path))

    assert result.exit_code == 1
    assert result.stderr.endswith("Nothing was published.\n")


def test_background_import_publishes_through_the_task_queue(context, session, tmp_path):
    result = run_import(context, write_sources(tmp_path), "--background")

    assert "Queued the import" in result.stdout
    assert [edition.id for edition in list_editions(session)] == ["E101"]


def test_list_prints_one_line_per_edition(context):
    publish_edition(context)

    result = CliRunner().invoke(app, ["edition", "list"], obj=context)

    assert result.stdout == "E101\tComic Fair 101\t6 circles\n"
