from typer.testing import CliRunner

from meguri.cli import app
from meguri.openapi import OPENAPI_PATH


def test_committed_document_is_current(tmp_path):
    output_path = tmp_path / "openapi.json"

    CliRunner().invoke(app, ["openapi", "export", "--output", str(output_path)])

    assert output_path.read_bytes() == OPENAPI_PATH.read_bytes(), "Run `meguri openapi export`"
