"""The pages that mailed links open. Only a POST consumes a token: mail scanners follow links."""

from fastapi import APIRouter, Depends
from fastapi.responses import Response

from meguri.accounts import service
from meguri.accounts.models import MailTokenPurpose
from meguri.accounts.validation import is_valid_display_name, is_valid_password
from meguri.accounts.web_sessions import start_web_session
from meguri.dependencies import ContextDep, SessionDep
from meguri.web.forms import FormError, FormField, check_fields, render_form
from meguri.web.page import PageDep, verify_csrf_token

router = APIRouter(
    prefix="/account", include_in_schema=False, dependencies=[Depends(verify_csrf_token)]
)


@router.get("/verify")
def show_verification(page: PageDep, session: SessionDep, token: str = "") -> Response:
    email = service.get_mail_token(session, token, MailTokenPurpose.SIGN_UP).email
    return render_form(page, "accounts/verify.html", email=email, display_name="")


@router.post("/verify")
def submit_verification(
    page: PageDep,
    session: SessionDep,
    token: str = "",
    display_name: FormField = "",
    password: FormField = "",
) -> Response:
    email = service.get_mail_token(session, token, MailTokenPurpose.SIGN_UP).email
    display_name = display_name.strip()
    try:
        check_fields(
            display_name=(is_valid_display_name(display_name), "accounts.display_name_invalid"),
            password=(is_valid_password(password), "accounts.password_invalid"),
        )
    except FormError as error:
        return render_form(
            page, "accounts/verify.html", error, email=email, display_name=display_name
        )
    account = service.complete_sign_up(session, token, display_name, password)
    return start_web_session(page, session, account, "/account?notice=created")


@router.get("/reset-password")
def show_password_reset(page: PageDep, session: SessionDep, token: str = "") -> Response:
    email = service.get_mail_token(session, token, MailTokenPurpose.PASSWORD_RESET).email
    return render_form(page, "accounts/reset_password.html", email=email)


@router.post("/reset-password")
def submit_password_reset(
    page: PageDep,
    context: ContextDep,
    session: SessionDep,
    token: str = "",
    password: FormField = "",
) -> Response:
    email = service.get_mail_token(session, token, MailTokenPurpose.PASSWORD_RESET).email
    if not is_valid_password(password):
        error = FormError(password="accounts.password_invalid")
        return render_form(page, "accounts/reset_password.html", error, email=email)
    service.reset_password(session, context.rate_limiter, token, password)
    return page.redirect("/account/sign-in?notice=password_changed")
