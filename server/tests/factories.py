"""Builds the rows and credentials that tests arrange."""

from datetime import timedelta
from functools import cache
from uuid import uuid4

from sqlalchemy import func, select

from meguri.accounts.models import Account
from meguri.accounts.passwords import hash_password
from meguri.accounts.web_sessions import SESSION_COOKIE, issue_web_session_token
from meguri.auth.service import start_device_session

PASSWORD = "correct horse battery"
SECRET_KEY = "test-secret-key-of-32-characters"

hash_password_once = cache(hash_password)


def create_account(context, *, email=None, display_name="Hiyori", is_paid_member=True):
    account = Account(
        email=email or f"{uuid4().hex}@example.com",
        display_name=display_name,
        password_hash=hash_password_once(PASSWORD),
        is_paid_member=is_paid_member,
    )
    with context.create_session() as session:
        session.add(account)
        session.commit()
    return account


def create_tokens(context, account):
    with context.create_session() as session:
        return start_device_session(session, context.settings, account)


def create_auth_headers(context, account):
    return {"Authorization": f"Bearer {create_tokens(context, account).access_token}"}


def sign_in_browser(client, context, account):
    """Give `client` the account page's session cookie."""
    with context.create_session() as session:
        token = issue_web_session_token(session, account)
    client.cookies.set(SESSION_COOKIE, token, domain="testserver.local")


def count_rows(context, model):
    with context.create_session() as session:
        return session.scalar(select(func.count()).select_from(model))


def age_tokens(context, model, **duration):
    """Move the expiry of every `model` row back, as if `duration` had passed."""
    with context.create_session() as session:
        for row in session.scalars(select(model)):
            row.expires_at -= timedelta(**duration)
        session.commit()
