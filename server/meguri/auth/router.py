from fastapi import APIRouter

from meguri.auth import service
from meguri.auth.schemas import RefreshTokenRequest, TokenRequest, TokenResponse
from meguri.dependencies import SessionDep, SettingsDep
from meguri.errors import describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/token", responses=describe_errors(401))
def redeem_code(body: TokenRequest, session: SessionDep, settings: SettingsDep) -> TokenResponse:
    """Exchange the single-use code from `/auth/start` for tokens."""
    return service.redeem_authorization_code(session, settings, body.code, body.code_verifier)


@router.post("/refresh", responses=describe_errors(401))
def refresh_tokens(
    body: RefreshTokenRequest, session: SessionDep, settings: SettingsDep
) -> TokenResponse:
    """Rotate the refresh token. The previous one stays valid until its successor is used."""
    return service.rotate_refresh_token(session, settings, body.refresh_token)


@router.post("/revoke", status_code=204)
def revoke_tokens(body: RefreshTokenRequest, session: SessionDep) -> None:
    """Sign out: revoke every access and refresh token of this sign-in."""
    service.revoke_device_session(session, body.refresh_token)
