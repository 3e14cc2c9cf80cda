"""Typed, read-only access to the catalog's two SQLite databases."""

import sqlite3
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from pathlib import Path
from typing import Annotated, Any, ClassVar, Literal, TypeVar

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    NonNegativeInt,
    PositiveInt,
    ValidationError,
)
from pydantic.alias_generators import to_camel

from meguri.editions.errors import SourceError
from meguri.editions.schemas import CircleId

OptionalText = Annotated[str, BeforeValidator(lambda value: "" if value is None else value)]
RequiredText = Annotated[str, Field(min_length=1)]


class SourceRecord(BaseModel):
    """One row of `table_name`. Each field's alias is its column name."""

    model_config = ConfigDict(
        alias_generator=to_camel, coerce_numbers_to_str=True, str_strip_whitespace=True
    )

    table_name: ClassVar[str]
    key_columns: ClassVar[tuple[str, ...]] = ("id",)


class InfoRecord(SourceRecord):
    table_name = "ComiketInfoWC"
    key_columns = ("comiketNo",)

    comiket_no: int = Field(gt=0, lt=100_000)
    comiket_name: str = Field(min_length=1, max_length=200)
    table_width: PositiveInt = Field(alias="map2SizeW")
    table_height: PositiveInt = Field(alias="map2SizeH")


class DateRecord(SourceRecord):
    table_name = "ComiketDateWC"

    id: int
    year: int
    month: int
    day: int


class MapRecord(SourceRecord):
    table_name = "ComiketMapWC"

    id: int
    name: RequiredText
    filename: RequiredText
    width: PositiveInt = Field(alias="w2")
    height: PositiveInt = Field(alias="h2")


class AreaRecord(SourceRecord):
    table_name = "ComiketAreaWC"

    id: int
    simple_name: OptionalText


class BlockRecord(SourceRecord):
    table_name = "ComiketBlockWC"

    id: int
    name: OptionalText
    area_id: int


class LayoutRecord(SourceRecord):
    table_name = "ComiketLayoutWC"
    key_columns = ("blockId", "spaceNo")

    block_id: int
    space_no: int
    x: NonNegativeInt = Field(alias="xpos2")
    y: NonNegativeInt = Field(alias="ypos2")
    layout: Literal[1, 2, 3, 4]
    map_id: int


class CircleRecord(SourceRecord):
    table_name = "ComiketCircleWC"

    id: int
    update_id: CircleId
    day: int | None
    block_id: int | None
    space_no: int | None
    space_no_sub: int | None
    circle_name: OptionalText
    circle_kana: OptionalText
    pen_name: OptionalText
    book_name: OptionalText
    url: OptionalText
    description: OptionalText


RecordT = TypeVar("RecordT", bound=SourceRecord)


class CatalogDatabase:
    def __init__(self, connection: sqlite3.Connection, filename: str) -> None:
        self._connection = connection
        self.filename = filename

    def select(
        self, table_name: str, columns: str, condition: str = "1", parameters: Sequence[object] = ()
    ) -> list[Any]:
        try:
            statement = f"SELECT {columns} FROM {table_name} WHERE {condition}"
            return self._connection.execute(statement, parameters).fetchall()
        except sqlite3.Error as error:
            raise SourceError(f"{self.filename}: cannot read {table_name}: {error}") from error

    def read_records(self, record_type: type[RecordT]) -> list[RecordT]:
        """Validate every row of the record type's table, and refuse a repeated key."""
        columns = [field.alias or name for name, field in record_type.model_fields.items()]
        records: dict[str, RecordT] = {}
        for row in self.select(record_type.table_name, ", ".join(columns)):
            values = dict(zip(columns, row, strict=True))
            key = ", ".join(f"{column}={values[column]}" for column in record_type.key_columns)
            location = f"{record_type.table_name} row {key}"
            if key in records:
                raise SourceError(f"{location}: the key occurs more than once")
            try:
                records[key] = record_type.model_validate(values)
            except ValidationError as error:
                detail = error.errors()[0]
                raise SourceError(
                    f"{location}: {detail['loc'][0]} is {detail['input']!r}. {detail['msg']}"
                ) from error
        return list(records.values())


@contextmanager
def open_catalog_database(path: Path) -> Iterator[CatalogDatabase]:
    try:
        connection = sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True)
    except sqlite3.Error as error:
        raise SourceError(f"{path}: {error}") from error
    with closing(connection):
        yield CatalogDatabase(connection, path.name)
