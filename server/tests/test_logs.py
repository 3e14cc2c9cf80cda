import pytest
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from meguri.logs import format_exception


def format_raised(exception_info):
    return format_exception((exception_info.type, exception_info.value, exception_info.tb))


@pytest.fixture
def memo():
    return "two copies for my sister"


def test_database_error_is_logged_by_number_without_values(session, memo):
    with pytest.raises(DBAPIError) as exception_info:
        session.execute(text("SELECT FROM :memo"), {"memo": memo})

    assert memo in str(exception_info.value)
    assert memo not in format_raised(exception_info)
    assert format_raised(exception_info).endswith("ProgrammingError: MySQL error 1064")


def test_validation_error_is_logged_without_input(memo):
    with pytest.raises(ValidationError) as exception_info:
        TypeAdapter(int).validate_python(memo)

    assert memo not in format_raised(exception_info)


def test_other_error_is_logged_with_message(tmp_path):
    with pytest.raises(FileNotFoundError) as exception_info:
        (tmp_path / "missing.zip").read_bytes()

    assert "FileNotFoundError: [Errno 2] No such file" in format_raised(exception_info)
