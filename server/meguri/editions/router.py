from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from meguri.auth.dependencies import get_paid_member
from meguri.dependencies import SessionDep, SettingsDep
from meguri.editions import service
from meguri.editions.schemas import ArchiveKind, EditionResponse
from meguri.errors import describe_errors

router = APIRouter(
    prefix="/editions",
    tags=["editions"],
    dependencies=[Depends(get_paid_member)],
    responses=describe_errors(401, 403),
)


class ArchiveResponse(FileResponse):
    # Each chunk costs a thread hop, which limits throughput at the default of 64 KiB.
    chunk_size = 1024 * 1024


@router.get("")
def list_editions(session: SessionDep) -> list[EditionResponse]:
    """List the published editions, newest first."""
    return [service.describe_edition(edition) for edition in service.list_editions(session)]


@router.head("/{edition_id}/{kind}", include_in_schema=False)
@router.get(
    "/{edition_id}/{kind}",
    response_class=ArchiveResponse,
    responses={
        200: {"description": "The whole archive", "content": {"application/zip": {}}},
        206: {"description": "The requested range", "content": {"application/zip": {}}},
        **describe_errors(404, 416),
    },
)
def download_archive(
    edition_id: str, kind: ArchiveKind, session: SessionDep, settings: SettingsDep
) -> ArchiveResponse:
    """Download a ZIP archive. Supports HEAD, Range and If-Range; the ETag is its SHA-256."""
    archive = service.get_edition(session, edition_id).archives[kind]
    return ArchiveResponse(
        service.get_archive_path(settings, archive),
        media_type="application/zip",
        filename=f"{edition_id}-{kind}.zip",
        headers={"ETag": f'"{archive.sha256}"'},
    )
