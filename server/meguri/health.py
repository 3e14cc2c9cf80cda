"""The health check for load balancers and monitoring."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from meguri.dependencies import ContextDep, SessionDep
from meguri.errors import ServiceUnavailableError, describe_errors
from meguri.schemas import CamelModel

router = APIRouter(tags=["operation"])


class HealthResponse(CamelModel):
    status: Literal["ok"] = "ok"


@router.get("/health", responses=describe_errors(503))
def check_health(context: ContextDep, session: SessionDep) -> HealthResponse:
    """Succeed only if MySQL and Redis answer."""
    session.execute(text("SELECT 1"))
    if not context.rate_limiter.storage.check():
        raise ServiceUnavailableError("Redis is unreachable")
    return HealthResponse()
