"""The pages that ask for an address and mail a link to it: sign-up and forgotten password."""

from fastapi import APIRouter, Depends
from fastapi.responses import Response

from meguri.accounts.models import MailTokenPurpose
from meguri.accounts.rate_limits import count_mail_request
from meguri.accounts.tasks import send_password_reset_mail, send_sign_up_mail
from meguri.accounts.validation import is_valid_email, normalize_email
from meguri.context import AppContext
from meguri.dependencies import ContextDep
from meguri.errors import RateLimitedError
from meguri.web.forms import FormError, FormField, check_fields, render_form
from meguri.web.page import Page, PageDep, verify_csrf_token

FORM_TEMPLATE = "accounts/request_mail.html"
MAIL_TASKS = {
    MailTokenPurpose.SIGN_UP: send_sign_up_mail,
    MailTokenPurpose.PASSWORD_RESET: send_password_reset_mail,
}

router = APIRouter(
    prefix="/account", include_in_schema=False, dependencies=[Depends(verify_csrf_token)]
)


@router.get("/sign-up")
def show_sign_up(page: PageDep) -> Response:
    return render_mail_form(page, MailTokenPurpose.SIGN_UP)


@router.post("/sign-up")
def submit_sign_up(page: PageDep, context: ContextDep, email: FormField = "") -> Response:
    return submit_mail_form(page, context, MailTokenPurpose.SIGN_UP, email)


@router.get("/forgot-password")
def show_forgot_password(page: PageDep) -> Response:
    return render_mail_form(page, MailTokenPurpose.PASSWORD_RESET)


@router.post("/forgot-password")
def submit_forgot_password(page: PageDep, context: ContextDep, email: FormField = "") -> Response:
    return submit_mail_form(page, context, MailTokenPurpose.PASSWORD_RESET, email)


def render_mail_form(
    page: Page,
    purpose: MailTokenPurpose,
    error: FormError | RateLimitedError | None = None,
    email: str = "",
) -> Response:
    return render_form(
        page, FORM_TEMPLATE, error, purpose=purpose, email=email, sign_in_url=get_sign_in_url(page)
    )


def submit_mail_form(
    page: Page, context: AppContext, purpose: MailTokenPurpose, email: str
) -> Response:
    """Reply without reading the database, so that the reply cannot reveal a registered address."""
    email = normalize_email(email)
    try:
        check_fields(email=(is_valid_email(email), "accounts.email_invalid"))
        count_mail_request(context.rate_limiter, email, page.ip_address)
    except (FormError, RateLimitedError) as error:
        return render_mail_form(page, purpose, error, email)
    context.enqueue_task(MAIL_TASKS[purpose], email, page.language)
    return page.render(
        "accounts/mail_sent.html", purpose=purpose, email=email, sign_in_url=get_sign_in_url(page)
    )


def get_sign_in_url(page: Page) -> str:
    """Return to the app's sign-in page if the user came from it, and never to another site."""
    return_to = page.request.query_params.get("return_to", "")
    return return_to if return_to.startswith("/auth/start?") else "/account/sign-in"
