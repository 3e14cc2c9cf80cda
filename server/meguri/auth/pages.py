"""The sign-in page that the app opens in a browser session."""

from typing import Annotated

from authlib.common.urls import add_params_to_uri
from fastapi import APIRouter, Depends
from fastapi.responses import Response
from pydantic import ValidationError

from meguri.accounts.sign_in_form import check_sign_in_form, render_sign_in_form
from meguri.auth.schemas import AuthorizationRequest
from meguri.auth.service import issue_authorization_code
from meguri.dependencies import ContextDep, SessionDep
from meguri.errors import AppError, RateLimitedError
from meguri.web.forms import FormError, FormField
from meguri.web.page import Page, PageDep, verify_csrf_token

router = APIRouter(
    prefix="/auth", include_in_schema=False, dependencies=[Depends(verify_csrf_token)]
)


class InvalidSignInLinkError(AppError):
    code = "invalid_sign_in_link"


async def parse_authorization_request(page: PageDep) -> AuthorizationRequest:
    try:
        authorization = AuthorizationRequest.model_validate(dict(page.request.query_params))
    except ValidationError as error:
        names = ", ".join(str(item["loc"][0]) for item in error.errors())
        raise InvalidSignInLinkError(f"Missing or invalid parameters: {names}") from error
    if authorization.redirect_uri not in page.settings.allowed_redirect_uris:
        raise InvalidSignInLinkError("redirect_uri is not in ALLOWED_REDIRECT_URIS")
    return authorization


AuthorizationDep = Annotated[AuthorizationRequest, Depends(parse_authorization_request)]


@router.get("/start", dependencies=[Depends(parse_authorization_request)])
def show_app_sign_in(page: PageDep) -> Response:
    return render_sign_in_form(page, return_to=get_return_url(page))


@router.post("/start")
def submit_app_sign_in(
    page: PageDep,
    authorization: AuthorizationDep,
    context: ContextDep,
    session: SessionDep,
    email: FormField = "",
    password: FormField = "",
) -> Response:
    try:
        account = check_sign_in_form(page, session, context.rate_limiter, email, password)
    except (FormError, RateLimitedError) as error:
        return render_sign_in_form(page, error, email=email, return_to=get_return_url(page))
    code = issue_authorization_code(session, account, authorization.code_challenge)
    parameters = {"code": code, "state": authorization.state}
    return page.redirect(add_params_to_uri(authorization.redirect_uri, parameters))


def get_return_url(page: Page) -> str:
    """Leave `lang` out, so that a language chosen on the next page stays in effect."""
    return f"/auth/start?{page.request.url.remove_query_params('lang').query}"
