"""Every route of the server."""

from fastapi import APIRouter

from meguri.accounts.account_pages import router as account_pages_router
from meguri.accounts.mail_link_pages import router as mail_link_pages_router
from meguri.accounts.mail_request_pages import router as mail_request_pages_router
from meguri.auth.pages import router as auth_pages_router
from meguri.auth.router import router as auth_router
from meguri.checklists.pages import router as checklist_pages_router
from meguri.checklists.router import router as checklists_router
from meguri.editions.router import router as editions_router
from meguri.errors import describe_errors
from meguri.events.router import router as events_router
from meguri.health import router as health_router

router = APIRouter(
    responses=describe_errors(422), generate_unique_id_function=lambda route: route.name
)
router.include_router(health_router)
router.include_router(auth_router)
router.include_router(auth_pages_router)
router.include_router(account_pages_router)
router.include_router(mail_request_pages_router)
router.include_router(mail_link_pages_router)
router.include_router(checklist_pages_router)
router.include_router(events_router)
# Precedes editions_router, whose /editions/{edition_id}/{kind} also matches its path.
router.include_router(checklists_router)
router.include_router(editions_router)
