"""The sign-in form, shared by the app's sign-in page and the account page."""

from fastapi.responses import HTMLResponse
from limits.strategies import RateLimiter
from sqlalchemy.orm import Session

from meguri.accounts.models import Account
from meguri.accounts.service import authenticate_account
from meguri.accounts.validation import is_valid_email, normalize_email
from meguri.errors import RateLimitedError
from meguri.web.forms import FormError, check_fields, render_form
from meguri.web.page import Page


def render_sign_in_form(
    page: Page,
    error: FormError | RateLimitedError | None = None,
    *,
    email: str = "",
    return_to: str | None = None,
    notice: str | None = None,
) -> HTMLResponse:
    """`return_to` is the URL to which the sign-up and password reset pages link back."""
    return render_form(
        page, "accounts/sign_in.html", error, email=email, return_to=return_to, notice=notice
    )


def check_sign_in_form(
    page: Page, session: Session, limiter: RateLimiter, email: str, password: str
) -> Account:
    check_fields(
        email=(is_valid_email(normalize_email(email)), "accounts.email_invalid"),
        password=(bool(password), "accounts.password_missing"),
    )
    account = authenticate_account(session, limiter, email, password, page.ip_address)
    if account is None:
        raise FormError(form="accounts.credentials_incorrect")
    return account
