"""The engine, the declarative base and shared column types."""

from datetime import UTC, datetime

from sqlalchemy import Dialect, Engine, MetaData, TypeDecorator, create_engine
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase

from meguri.config import DatabaseSettings

# The default collation treats A/a and あ/ア as equal, and the default charset may lack emoji.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC with microseconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map = {datetime: UtcDateTime}  # noqa: RUF012
    __table_args__ = TABLE_OPTIONS


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        settings.database_url,
        # REPEATABLE READ takes gap locks, which deadlock concurrent first inserts.
        isolation_level="READ COMMITTED",
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"charset": "utf8mb4"},
    )
