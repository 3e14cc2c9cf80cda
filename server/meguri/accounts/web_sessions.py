"""Cookie sign-in for the account page."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.responses import Response
from sqlalchemy import delete
from sqlalchemy.orm import Session

from meguri.accounts.models import Account, WebSession
from meguri.auth.dependencies import check_membership
from meguri.dependencies import SessionDep
from meguri.tokens import hash_token
from meguri.web.page import Page, PageDep

SESSION_COOKIE = "meguri_session"
WEB_SESSION_LIFETIME = timedelta(days=14)


class SignInRequiredError(Exception):
    """The request has no valid session cookie. It is redirected to the sign-in page."""


def issue_web_session_token(session: Session, account: Account) -> str:
    token = WebSession(account_id=account.id).issue(session, WEB_SESSION_LIFETIME)
    session.commit()
    return token


def start_web_session(page: Page, session: Session, account: Account, url: str) -> Response:
    """Sign the browser in as `account` and redirect it to `url`."""
    _delete_current_session(page, session)
    token = issue_web_session_token(session, account)
    response = page.redirect(url)
    page.set_cookie(response, SESSION_COOKIE, token, WEB_SESSION_LIFETIME)
    return response


def end_web_session(page: Page, session: Session, url: str) -> Response:
    """Sign the browser out and redirect it to `url`."""
    _delete_current_session(page, session)
    session.commit()
    response = page.redirect(url)
    page.delete_cookie(response, SESSION_COOKIE)
    return response


def _delete_current_session(page: Page, session: Session) -> None:
    if token := page.get_cookie(SESSION_COOKIE):
        session.execute(delete(WebSession).where(WebSession.token_hash == hash_token(token)))


def get_web_account(page: PageDep, session: SessionDep) -> Account:
    token = page.get_cookie(SESSION_COOKIE)
    web_session = WebSession.find_unexpired(session, token) if token else None
    account = session.get(Account, web_session.account_id) if web_session else None
    if account is None:
        raise SignInRequiredError
    return account


WebAccountDep = Annotated[Account, Depends(get_web_account)]


async def get_web_paid_member(account: WebAccountDep) -> Account:
    return check_membership(account)


WebPaidMemberDep = Annotated[Account, Depends(get_web_paid_member)]
