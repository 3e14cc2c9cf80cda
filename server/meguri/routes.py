"""Every route of the server."""

from fastapi import APIRouter

from meguri.auth.router import router as auth_router
from meguri.errors import describe_errors

router = APIRouter(
    responses=describe_errors(422), generate_unique_id_function=lambda route: route.name
)
router.include_router(auth_router)
