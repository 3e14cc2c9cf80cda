import pytest

from meguri.config import Settings, load_settings


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql+pymysql://meguri@localhost/meguri")
    monkeypatch.setenv("SECRET_KEY", "k" * 32)
    monkeypatch.setenv("PUBLIC_URL", "https://meguri.example.com")
    monkeypatch.setenv("MAIL_FROM", "no-reply@example.com")


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "MAIL_FROM"])
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(Settings)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "REDIS_URL"])
def test_invalid_variable_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "changethis")

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(Settings)

    assert "changethis" not in str(exit_info.value)


def test_redirect_uris_are_comma_separated(monkeypatch):
    monkeypatch.setenv("ALLOWED_REDIRECT_URIS", "meguri://auth/callback, https://example.com/a")

    uris = load_settings(Settings).allowed_redirect_uris

    assert uris == ["meguri://auth/callback", "https://example.com/a"]


def test_public_url_loses_trailing_slash(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://example.com/")

    assert load_settings(Settings).public_url == "https://example.com"
