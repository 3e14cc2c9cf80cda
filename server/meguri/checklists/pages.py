"""The account page's checklist view, CSV download and CSV upload."""

import math
from dataclasses import dataclass
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, UploadFile
from fastapi.responses import Response
from sqlalchemy.orm import Session

from meguri.accounts.models import Account
from meguri.accounts.web_sessions import WebAccountDep, get_web_paid_member
from meguri.checklists import uploads
from meguri.checklists.csv_format import (
    ChecklistCsvError,
    format_checklist_csv,
    parse_checklist_csv,
)
from meguri.checklists.schemas import MAX_ENTRY_COUNT, ChecklistEntryResponse
from meguri.checklists.service import ChecklistChangedError, ChecklistKey, read_checklist
from meguri.config import Settings
from meguri.dependencies import EventPublisherDep, SessionDep, SettingsDep
from meguri.editions.circle_lookup import LocatedCircle, find_circles
from meguri.editions.models import Edition
from meguri.editions.schemas import format_edition_id
from meguri.editions.service import get_archive_path, get_edition
from meguri.errors import PayloadTooLargeError
from meguri.web.forms import FormField
from meguri.web.page import PageDep, verify_csrf_token

MAX_FILE_SIZE = 10 * 1024 * 1024
MULTIPART_OVERHEAD = 16 * 1024
ENTRIES_PER_PAGE = 200
MAX_QUOTED_VALUE_LENGTH = 40

router = APIRouter(
    prefix="/account/checklists/{edition_id}",
    include_in_schema=False,
    dependencies=[Depends(verify_csrf_token)],
)
PAID_MEMBERS_ONLY = [Depends(get_web_paid_member)]


@dataclass(frozen=True)
class ChecklistScope:
    """The signed-in account's checklist for the edition in the path."""

    account: Account
    edition: Edition
    settings: Settings

    @property
    def key(self) -> ChecklistKey:
        return ChecklistKey(self.account.id, self.edition.id)

    @property
    def url(self) -> str:
        return router.prefix.format(edition_id=self.edition.id)

    def find_circles(self, circle_ids: set[int]) -> dict[int, LocatedCircle]:
        """Catalog data is paid content, so a lapsed member gets only their own fields."""
        if not (self.account.is_paid_member and circle_ids):
            return {}
        data_archive_path = get_archive_path(self.settings, self.edition.archives["data"])
        return find_circles(data_archive_path, circle_ids)


def get_scope(
    edition_id: str, account: WebAccountDep, session: SessionDep, settings: SettingsDep
) -> ChecklistScope:
    return ChecklistScope(account, get_edition(session, edition_id), settings)


ScopeDep = Annotated[ChecklistScope, Depends(get_scope)]


def read_entries_in_venue_order(
    scope: ChecklistScope, session: Session
) -> tuple[list[ChecklistEntryResponse], dict[int, LocatedCircle]]:
    entries = read_checklist(session, scope.key).entries
    circles = scope.find_circles({entry.circle_id for entry in entries})
    indexes = {circle_id: index for index, circle_id in enumerate(circles)}
    return sorted(entries, key=lambda entry: indexes.get(entry.circle_id, len(indexes))), circles


@router.get("")
def show_checklist(
    page: PageDep,
    scope: ScopeDep,
    session: SessionDep,
    page_number: int = 1,
    notice: Literal["merged", "expired"] | None = None,
) -> Response:
    entries, circles = read_entries_in_venue_order(scope, session)
    page_count = max(1, math.ceil(len(entries) / ENTRIES_PER_PAGE))
    page_number = min(max(page_number, 1), page_count)
    return page.render(
        "checklists/entries.html",
        scope=scope,
        notice=notice,
        entry_count=len(entries),
        entries=entries[(page_number - 1) * ENTRIES_PER_PAGE : page_number * ENTRIES_PER_PAGE],
        circles=circles,
        page_number=page_number,
        page_count=page_count,
    )


@router.get("/download")
def download_csv(scope: ScopeDep, session: SessionDep, excel: bool = False) -> Response:
    """Excel needs a byte-order mark to recognize UTF-8, which the catalog's format lacks."""
    text = format_checklist_csv(scope.edition.number, *read_entries_in_venue_order(scope, session))
    filename = f"checklist-{scope.edition.id}{'-excel' if excel else ''}.csv"
    return Response(
        text.encode("utf-8-sig" if excel else "utf-8"),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )


@router.post(
    "/upload",
    dependencies=PAID_MEMBERS_ONLY,
    max_body_size=MAX_FILE_SIZE + MULTIPART_OVERHEAD,
)
def submit_upload(
    page: PageDep, scope: ScopeDep, session: SessionDep, file: UploadFile | None = None
) -> Response:
    def render_error(reason: str, **values: object) -> Response:
        message = page.translate(f"checklists.error_{reason}", **values)
        return page.render("checklists/refused.html", status_code=422, scope=scope, message=message)

    if file is None or not file.filename:
        return render_error("no_file")
    content = file.file.read()
    if len(content) > MAX_FILE_SIZE:
        raise PayloadTooLargeError(f"The file exceeds {MAX_FILE_SIZE} bytes")
    try:
        checklist_csv = parse_checklist_csv(content)
    except ChecklistCsvError as error:
        return render_error(
            error.reason,
            line=error.line_number,
            value=error.value[:MAX_QUOTED_VALUE_LENGTH],
            limit=MAX_ENTRY_COUNT,
        )
    if checklist_csv.edition_number != scope.edition.number:
        other_edition = session.get(Edition, format_edition_id(checklist_csv.edition_number))
        format_name = f"ComicMarket{checklist_csv.edition_number}"
        return render_error(
            "other_edition",
            file_edition=f"{other_edition.title} ({format_name})" if other_edition else format_name,
            edition=scope.edition.title,
        )
    uploads.store_upload(session, scope.key, file.filename, checklist_csv)
    return page.redirect(f"{scope.url}/preview")


@router.get("/preview", dependencies=PAID_MEMBERS_ONLY)
def show_preview(
    page: PageDep, scope: ScopeDep, session: SessionDep, stale: bool = False
) -> Response:
    preview = uploads.preview_upload(session, scope.key)
    if preview is None:
        return page.redirect(f"{scope.url}?notice=expired")
    return page.render(
        "checklists/preview.html",
        scope=scope,
        preview=preview,
        is_stale=stale,
        entry_limit=MAX_ENTRY_COUNT,
        circles=scope.find_circles({entry.circle_id for entry in preview.checklist_csv.entries}),
    )


@router.post("/confirm", dependencies=PAID_MEMBERS_ONLY)
def submit_confirmation(
    page: PageDep,
    scope: ScopeDep,
    session: SessionDep,
    event_publisher: EventPublisherDep,
    version: FormField,
) -> Response:
    preview = uploads.preview_upload(session, scope.key)
    if preview is None:
        return page.redirect(f"{scope.url}?notice=expired")
    try:
        uploads.confirm_upload(session, event_publisher, scope.key, preview, version)
    except ChecklistChangedError:
        return page.redirect(f"{scope.url}/preview?stale=true")
    return page.redirect(f"{scope.url}?notice=merged")


@router.post("/cancel")
def submit_cancellation(page: PageDep, scope: ScopeDep, session: SessionDep) -> Response:
    uploads.discard_upload(session, scope.key)
    return page.redirect("/account")
