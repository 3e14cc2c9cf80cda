from typing import Annotated, Literal

from authlib.oauth2.rfc7636.challenge import CODE_VERIFIER_PATTERN
from pydantic import BaseModel, Field

from meguri.schemas import CamelModel

OpaqueToken = Annotated[str, Field(max_length=512)]


class AuthorizationRequest(BaseModel):
    """The query string of `/auth/start`."""

    redirect_uri: str
    state: str = Field(min_length=1, max_length=512)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]


class TokenRequest(CamelModel):
    code: OpaqueToken
    code_verifier: str = Field(pattern=CODE_VERIFIER_PATTERN.pattern)


class RefreshTokenRequest(CamelModel):
    refresh_token: OpaqueToken


class TokenResponse(CamelModel):
    user_id: str
    display_name: str
    is_paid_member: bool
    access_token: str
    refresh_token: str
    expires_in: int = Field(description="Lifetime of accessToken in seconds")
