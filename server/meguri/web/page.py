"""Per-request state of an HTML page: language, cookies and CSRF token."""

import hmac
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse, RedirectResponse, Response

from meguri.config import Settings
from meguri.errors import AppError
from meguri.i18n import LANGUAGES, Language, translate
from meguri.templating import render_template
from meguri.tokens import generate_token

CSRF_COOKIE = "meguri_csrf"
LANGUAGE_COOKIE = "meguri_language"
PREFERENCE_COOKIE_LIFETIME = timedelta(days=365)


class CsrfError(AppError):
    status_code = 403
    code = "csrf_token_invalid"


class Page:
    def __init__(self, request: Request) -> None:
        self.request = request
        self.settings: Settings = request.app.state.context.settings
        self.language = self._select_language()
        self._csrf_nonce = self.get_cookie(CSRF_COOKIE) or generate_token()

    @property
    def csrf_token(self) -> str:
        """A signature of the CSRF cookie, which another site can neither read nor compute."""
        key = self.settings.secret_key.get_secret_value().encode()
        return hmac.new(key, f"csrf:{self._csrf_nonce}".encode(), "sha256").hexdigest()

    @property
    def ip_address(self) -> str:
        """The client's address, which uvicorn takes from X-Forwarded-For of a trusted proxy."""
        return self.request.client.host if self.request.client else "unknown"

    def translate(self, key: str, /, **values: object) -> str:
        return translate(self.language, key, **values)

    def render(
        self, template_name: str, /, *, status_code: int = 200, **values: object
    ) -> HTMLResponse:
        html = render_template(
            template_name,
            self.language,
            csrf_token=self.csrf_token,
            language_switch_url=self._get_language_switch_url(),
            **values,
        )
        response = HTMLResponse(html, status_code)
        self.set_cookie(response, CSRF_COOKIE, self._csrf_nonce, PREFERENCE_COOKIE_LIFETIME)
        self._store_language(response)
        return response

    def redirect(self, url: str) -> RedirectResponse:
        response = RedirectResponse(url, status_code=303)
        self._store_language(response)
        return response

    def get_cookie(self, name: str) -> str | None:
        return self.request.cookies.get(self._get_cookie_name(name))

    def set_cookie(self, response: Response, name: str, value: str, lifetime: timedelta) -> None:
        response.set_cookie(
            self._get_cookie_name(name),
            value,
            max_age=int(lifetime.total_seconds()),
            secure=self.settings.is_https,
            httponly=True,
            samesite="lax",
        )

    def delete_cookie(self, response: Response, name: str) -> None:
        self.set_cookie(response, name, "", timedelta(0))

    def _get_cookie_name(self, name: str) -> str:
        # Browsers keep sibling subdomains from setting a cookie with this prefix.
        return f"__Host-{name}" if self.settings.is_https else name

    def _select_language(self) -> Language:
        """Prefer `?lang=`, then the last such choice, then the browser's languages in order."""
        accepted = self.request.headers.get("accept-language", "").lower().split(",")
        candidates = [
            self.request.query_params.get("lang"),
            self.get_cookie(LANGUAGE_COOKIE),
            *(tag.strip()[:2] for tag in accepted),
        ]
        return next((known for tag in candidates for known in LANGUAGES if tag == known), "en")

    def _store_language(self, response: Response) -> None:
        if "lang" in self.request.query_params:
            self.set_cookie(response, LANGUAGE_COOKIE, self.language, PREFERENCE_COOKIE_LIFETIME)

    def _get_language_switch_url(self) -> str | None:
        """Return None for the result of a form, which a link cannot reproduce."""
        if self.request.method != "GET":
            return None
        other_language = "ja" if self.language == "en" else "en"
        return f"?{self.request.url.include_query_params(lang=other_language).query}"


async def get_page(request: Request) -> Page:
    return Page(request)


PageDep = Annotated[Page, Depends(get_page)]


async def verify_csrf_token(page: PageDep) -> None:
    """Router dependency: refuse a POST whose `csrf_token` field does not match its cookie."""
    if page.request.method != "POST":
        return
    submitted_token = str((await page.request.form()).get("csrf_token", ""))
    if not hmac.compare_digest(submitted_token.encode(), page.csrf_token.encode()):
        raise CsrfError("csrf_token is missing or does not match its cookie")
