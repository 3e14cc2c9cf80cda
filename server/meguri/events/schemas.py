from typing import Literal

from meguri.schemas import CamelModel


class AuthenticationMessage(CamelModel):
    """The client's first WebSocket message."""

    access_token: str


class ReadyEvent(CamelModel):
    type: Literal["ready"] = "ready"


class EditionPublishedEvent(CamelModel):
    type: Literal["editionPublished"] = "editionPublished"
    edition_id: str


class ChecklistChangedEvent(CamelModel):
    type: Literal["checklistChanged"] = "checklistChanged"
    edition_id: str
    revision: int
