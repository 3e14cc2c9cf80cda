"""Shared handling of HTML forms."""

import math
from typing import Annotated

from fastapi import Form
from fastapi.responses import HTMLResponse

from meguri.errors import RateLimitedError
from meguri.web.page import Page

FormField = Annotated[str, Form()]


class FormError(Exception):
    """Maps each rejected field, or "form" for the whole form, to the string key of its error."""

    def __init__(self, **string_keys: str) -> None:
        super().__init__(f"Rejected fields: {', '.join(string_keys)}")
        self.string_keys = string_keys


def check_fields(**results: tuple[bool, str]) -> None:
    """Raise FormError unless every field's (is_valid, string_key) pair is valid."""
    string_keys = {field: key for field, (is_valid, key) in results.items() if not is_valid}
    if string_keys:
        raise FormError(**string_keys)


def render_form(
    page: Page,
    template_name: str,
    error: FormError | RateLimitedError | None = None,
    /,
    **values: object,
) -> HTMLResponse:
    """Render a form, with `error` as the template's `errors` and as the status code."""
    if error is None:
        return page.render(template_name, status_code=200, errors={}, **values)
    if isinstance(error, FormError):
        errors = {field: page.translate(key) for field, key in error.string_keys.items()}
        return page.render(template_name, status_code=422, errors=errors, **values)
    minute_count = math.ceil(error.retry_after_seconds / 60)
    errors = {"form": page.translate("accounts.rate_limited", count=minute_count)}
    response = page.render(template_name, status_code=429, errors=errors, **values)
    response.headers.update(error.headers)
    return response
