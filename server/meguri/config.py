"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import EmailStr, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32

LogLevel = Literal["INFO", "WARNING", "ERROR"]
PublicUrl = Annotated[str, Field(pattern=r"^https?://[^/?#\s]+/?$")]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^mysql\+pymysql://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    archive_directory: Path = Path("/var/lib/meguri/archives")
    redis_url: str = Field(default="redis://127.0.0.1:6379/0", pattern=r"^rediss?://", repr=False)
    public_url: PublicUrl
    allowed_redirect_uris: Annotated[list[str], NoDecode] = ["meguri://auth/callback"]
    log_level: LogLevel = "INFO"

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    @field_validator("allowed_redirect_uris", mode="before")
    @classmethod
    def split_redirect_uris(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, value: str) -> str:
        return value.removesuffix("/")

    @property
    def is_https(self) -> bool:
        return self.public_url.startswith("https://")


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None
