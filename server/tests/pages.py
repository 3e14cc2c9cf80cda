"""Reads and submits HTML pages as a browser would."""

import html
import re

BROWSER_HEADERS = {"Accept": "text/html"}


def get_csrf_token(client):
    page = client.get("/account/sign-in")
    return re.search(r'name="csrf_token" value="([^"]+)"', page.text).group(1)


def submit_form(client, url, data=None, **options):
    """POST `data` with a valid CSRF token. `options` go to `client.post`."""
    fields = {"csrf_token": get_csrf_token(client), **(data or {})}
    return client.post(url, data=fields, headers=BROWSER_HEADERS, **options)


def get_link_url(response, text):
    """Return the target of the link whose text is `text`."""
    return html.unescape(re.search(f'href="([^"]*)">{text}</a>', response.text).group(1))


def get_text(response):
    """Return the text of a page without its markup."""
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())
