"""Short-lived JWTs that name a device session."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt

from meguri.config import Settings
from meguri.database import get_utc_now
from meguri.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessTokenClaims:
    device_session_id: str
    expires_at: datetime


def encode_access_token(
    settings: Settings, device_session_id: str, lifetime: timedelta = ACCESS_TOKEN_LIFETIME
) -> str:
    payload = {"sid": device_session_id, "exp": get_utc_now() + lifetime}
    return jwt.encode(payload, _load_key(settings), ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> AccessTokenClaims:
    try:
        payload = jwt.decode(
            access_token,
            _load_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The access token is invalid or expired") from error
    return AccessTokenClaims(payload["sid"], datetime.fromtimestamp(payload["exp"], UTC))


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)
