"""The account page, with its sign-in, sign-out and deletion."""

from typing import Literal

from fastapi import APIRouter, Depends
from fastapi.responses import Response

from meguri.accounts import service
from meguri.accounts.sign_in_form import check_sign_in_form, render_sign_in_form
from meguri.accounts.web_sessions import WebAccountDep, end_web_session, start_web_session
from meguri.checklists.summaries import summarize_checklists
from meguri.dependencies import ContextDep, SessionDep
from meguri.errors import RateLimitedError
from meguri.web.forms import FormError, FormField, check_fields, render_form
from meguri.web.page import PageDep, verify_csrf_token

router = APIRouter(include_in_schema=False, dependencies=[Depends(verify_csrf_token)])


@router.get("/")
def redirect_to_account(page: PageDep) -> Response:
    return page.redirect("/account")


@router.get("/account")
def show_account(
    page: PageDep,
    account: WebAccountDep,
    session: SessionDep,
    notice: Literal["created"] | None = None,
) -> Response:
    checklists = summarize_checklists(session, account)
    return page.render(
        "accounts/account.html", account=account, notice=notice, checklists=checklists
    )


@router.get("/account/sign-in")
def show_sign_in(
    page: PageDep, notice: Literal["signed_out", "password_changed", "deleted"] | None = None
) -> Response:
    return render_sign_in_form(page, notice=notice)


@router.post("/account/sign-in")
def submit_sign_in(
    page: PageDep,
    context: ContextDep,
    session: SessionDep,
    email: FormField = "",
    password: FormField = "",
) -> Response:
    try:
        account = check_sign_in_form(page, session, context.rate_limiter, email, password)
    except (FormError, RateLimitedError) as error:
        return render_sign_in_form(page, error, email=email)
    return start_web_session(page, session, account, "/account")


@router.post("/account/sign-out")
def submit_sign_out(page: PageDep, session: SessionDep) -> Response:
    return end_web_session(page, session, "/account/sign-in?notice=signed_out")


@router.get("/account/delete")
def show_deletion(page: PageDep, account: WebAccountDep) -> Response:
    return render_form(page, "accounts/delete.html", account=account)


@router.post("/account/delete")
def submit_deletion(
    page: PageDep,
    account: WebAccountDep,
    context: ContextDep,
    session: SessionDep,
    password: FormField = "",
) -> Response:
    try:
        check_fields(password=(bool(password), "accounts.password_missing"))
        if not service.authenticate_account(
            session, context.rate_limiter, account.email, password, page.ip_address
        ):
            raise FormError(password="accounts.password_incorrect")
    except (FormError, RateLimitedError) as error:
        return render_form(page, "accounts/delete.html", error, account=account)
    service.delete_account(session, account)
    return end_web_session(page, session, "/account/sign-in?notice=deleted")
