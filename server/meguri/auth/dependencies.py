"""Bearer authentication for the app's routes."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from meguri.accounts.models import Account
from meguri.auth.access_tokens import decode_access_token
from meguri.auth.service import get_device_account
from meguri.dependencies import SessionDep, SettingsDep
from meguri.errors import MembershipRequiredError, UnauthorizedError

bearer_scheme = HTTPBearer(auto_error=False)
CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def check_membership(account: Account) -> Account:
    if not account.is_paid_member:
        raise MembershipRequiredError("A paid catalog membership is required")
    return account


def get_paid_member(
    credentials: CredentialsDep, session: SessionDep, settings: SettingsDep
) -> Account:
    """Read the account on every request, so that a revocation takes effect at once."""
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer token")
    claims = decode_access_token(settings, credentials.credentials)
    return check_membership(get_device_account(session, claims.device_session_id))


PaidMemberDep = Annotated[Account, Depends(get_paid_member)]
