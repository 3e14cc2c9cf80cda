"""Builds the OpenAPI document from which the app generates its types."""

import json
from pathlib import Path
from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from meguri.editions import schemas as edition_schemas
from meguri.events import schemas as event_schemas

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

# Models that no HTTP route names: WebSocket messages and the contents of archives.
EXTRA_SCHEMAS: list[type[BaseModel]] = [
    event_schemas.AuthenticationMessage,
    event_schemas.ReadyEvent,
    event_schemas.EditionPublishedEvent,
    event_schemas.ChecklistChangedEvent,
    edition_schemas.DataManifest,
    edition_schemas.CutsManifest,
    edition_schemas.ItemsManifest,
    edition_schemas.CircleRow,
    edition_schemas.ItemRow,
]


def build_openapi_document(router: APIRouter) -> dict[str, Any]:
    document = get_openapi(title="Meguri", version="1.0.0", routes=router.routes)
    _, extra_schemas = models_json_schema(
        [(model, "serialization") for model in EXTRA_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = extra_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def format_openapi_document(router: APIRouter) -> str:
    return json.dumps(build_openapi_document(router), indent=2, ensure_ascii=False) + "\n"
