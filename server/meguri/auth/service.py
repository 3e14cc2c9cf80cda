"""Authorization codes, device sessions and refresh token rotation.

Each write locks the account row first. That makes a code single-use under concurrent requests,
and keeps a password reset from missing a session that is being created.
"""

from datetime import timedelta

from authlib.oauth2.rfc7636.challenge import compare_s256_code_challenge
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from meguri.accounts.models import Account
from meguri.auth.access_tokens import ACCESS_TOKEN_LIFETIME, encode_access_token
from meguri.auth.models import AuthorizationCode, DeviceSession, RefreshToken
from meguri.auth.schemas import TokenResponse
from meguri.config import Settings
from meguri.errors import UnauthorizedError

AUTHORIZATION_CODE_LIFETIME = timedelta(seconds=60)
# Longer than the interval between two editions, when the app may not be opened at all.
REFRESH_TOKEN_LIFETIME = timedelta(days=365)


def issue_authorization_code(session: Session, account: Account, code_challenge: str) -> str:
    row = AuthorizationCode(account_id=account.id, code_challenge=code_challenge)
    code = row.issue(session, AUTHORIZATION_CODE_LIFETIME)
    session.commit()
    return code


def redeem_authorization_code(
    session: Session, settings: Settings, code: str, code_verifier: str
) -> TokenResponse:
    row = AuthorizationCode.find_unexpired(session, code)
    account = _lock_account(session, row.account_id) if row else None
    # The second lookup sees a redemption that committed while this one waited for the lock.
    if row is None or account is None or AuthorizationCode.find_unexpired(session, code) is None:
        raise UnauthorizedError("code is invalid, expired or already used")
    if not compare_s256_code_challenge(code_verifier, row.code_challenge):
        raise UnauthorizedError("codeVerifier does not match code_challenge")
    session.delete(row)
    return start_device_session(session, settings, account)


def start_device_session(session: Session, settings: Settings, account: Account) -> TokenResponse:
    device_session = DeviceSession(account_id=account.id)
    session.add(device_session)
    session.flush()
    return _issue_tokens(session, settings, account, device_session.id, predecessor_hash=None)


def rotate_refresh_token(session: Session, settings: Settings, refresh_token: str) -> TokenResponse:
    """Issue a successor of `refresh_token`, which stays valid until a successor is used.

    A client whose reply was lost can therefore repeat the request.
    """
    row = RefreshToken.find_unexpired(session, refresh_token)
    account = _lock_account(session, row.device_session.account_id) if row else None
    if row is None or account is None or not RefreshToken.find_unexpired(session, refresh_token):
        raise UnauthorizedError("refreshToken is invalid, expired or revoked")
    session.execute(
        delete(RefreshToken).where(
            RefreshToken.device_session_id == row.device_session_id,
            RefreshToken.token_hash != row.token_hash,
            RefreshToken.predecessor_hash.is_distinct_from(row.token_hash),
        )
    )
    return _issue_tokens(session, settings, account, row.device_session_id, row.token_hash)


def revoke_device_session(session: Session, refresh_token: str) -> None:
    """End the session of `refresh_token`. An unknown token is already signed out."""
    row = RefreshToken.find_unexpired(session, refresh_token)
    if row is not None:
        _lock_account(session, row.device_session.account_id)
        session.execute(delete(DeviceSession).where(DeviceSession.id == row.device_session_id))
        session.commit()


def get_device_account(session: Session, device_session_id: str) -> Account:
    account = session.scalar(
        select(Account).join(DeviceSession).where(DeviceSession.id == device_session_id)
    )
    if account is None:
        raise UnauthorizedError("The access token is revoked")
    return account


def _lock_account(session: Session, account_id: str) -> Account | None:
    return session.get(Account, account_id, with_for_update=True)


def _issue_tokens(
    session: Session,
    settings: Settings,
    account: Account,
    device_session_id: str,
    predecessor_hash: str | None,
) -> TokenResponse:
    row = RefreshToken(device_session_id=device_session_id, predecessor_hash=predecessor_hash)
    refresh_token = row.issue(session, REFRESH_TOKEN_LIFETIME)
    session.commit()
    return TokenResponse(
        user_id=account.id,
        display_name=account.display_name,
        is_paid_member=account.is_paid_member,
        access_token=encode_access_token(settings, device_session_id),
        refresh_token=refresh_token,
        expires_in=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
    )
