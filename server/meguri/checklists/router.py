from typing import Annotated

from fastapi import APIRouter, Depends, Header, Response

from meguri.auth.dependencies import PaidMemberDep
from meguri.auth.routing import PaidMemberBodyRoute
from meguri.checklists import service
from meguri.checklists.schemas import (
    MAX_EXPORT_ID_LENGTH,
    ChecklistEntryResponse,
    ChecklistRequest,
)
from meguri.checklists.service import ChecklistKey
from meguri.dependencies import EventPublisherDep, SessionDep
from meguri.editions.service import get_edition
from meguri.errors import AppError, describe_errors

MAX_BODY_SIZE = 32 * 1024 * 1024
ETAG_HEADER = {"ETag": {"description": 'The revision, as in "3"', "schema": {"type": "string"}}}
EXPORT_ID_HEADER = {
    "X-Export-Id": {
        "description": "The request's X-Export-Id, if that export was committed",
        "schema": {"type": "string"},
    }
}

router = APIRouter(
    prefix="/editions/{edition_id}/checklist",
    tags=["checklists"],
    responses=describe_errors(401, 403, 404),
    route_class=PaidMemberBodyRoute,
)


class PreconditionRequiredError(AppError):
    status_code = 428
    code = "precondition_required"


def get_checklist_key(edition_id: str, account: PaidMemberDep, session: SessionDep) -> ChecklistKey:
    return ChecklistKey(account.id, get_edition(session, edition_id).id)


ChecklistKeyDep = Annotated[ChecklistKey, Depends(get_checklist_key)]
ExportIdHeader = Annotated[str | None, Header(min_length=1, max_length=MAX_EXPORT_ID_LENGTH)]
# A compressing proxy turns the ETag "3" into W/"3".
IfMatchHeader = Annotated[str | None, Header(pattern=r'^(W/)?"[0-9]{1,9}"$')]


@router.get("", responses={200: {"headers": ETAG_HEADER | EXPORT_ID_HEADER}})
def get_checklist(
    key: ChecklistKeyDep,
    session: SessionDep,
    response: Response,
    x_export_id: ExportIdHeader = None,
) -> list[ChecklistEntryResponse]:
    """Return the caller's checklist. Send X-Export-Id to learn whether that export arrived."""
    snapshot = service.read_checklist(session, key, x_export_id)
    response.headers["ETag"] = f'"{snapshot.revision}"'
    if x_export_id and snapshot.is_export_recorded:
        response.headers["X-Export-Id"] = x_export_id
    return snapshot.entries


@router.put(
    "",
    status_code=204,
    max_body_size=MAX_BODY_SIZE,
    responses={204: {"headers": ETAG_HEADER}, **describe_errors(412, 413, 428)},
)
def replace_checklist(
    entries: ChecklistRequest,
    key: ChecklistKeyDep,
    session: SessionDep,
    event_publisher: EventPublisherDep,
    response: Response,
    if_match: IfMatchHeader = None,
    x_export_id: ExportIdHeader = None,
) -> None:
    """Replace the caller's checklist, provided that it is still at the If-Match revision."""
    if if_match is None:
        raise PreconditionRequiredError("If-Match must hold the ETag of the last fetched checklist")
    revision = service.replace_checklist(
        session,
        event_publisher,
        key,
        entries,
        expected_revision=int(if_match.removeprefix("W/").strip('"')),
        export_id=x_export_id,
    )
    response.headers["ETag"] = f'"{revision}"'
