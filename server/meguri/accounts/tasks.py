"""Background tasks for accounts.

The mail tasks look the address up and issue the token themselves. A request therefore does the
same work for every address, and no token passes through the queue.
"""

from urllib.parse import urlencode

from sqlalchemy import delete, exists, select

from meguri.accounts.models import MailToken, MailTokenPurpose, WebSession
from meguri.accounts.service import find_account, issue_mail_token
from meguri.auth.models import AuthorizationCode, DeviceSession, RefreshToken
from meguri.context import AppContext
from meguri.database import get_utc_now
from meguri.i18n import Language
from meguri.mail.messages import compose_message


def send_sign_up_mail(context: AppContext, email: str, language: Language) -> None:
    with context.create_session() as session:
        if find_account(session, email) is None:
            token = issue_mail_token(session, email, MailTokenPurpose.SIGN_UP)
            link = _build_link(context, "/account/verify", lang=language, token=token)
            message = compose_message(email, "sign_up", language, link)
        else:
            link = _build_link(context, "/account/forgot-password", lang=language)
            message = compose_message(email, "already_registered", language, link)
    context.mail_sender.send(message)


def send_password_reset_mail(context: AppContext, email: str, language: Language) -> None:
    with context.create_session() as session:
        if find_account(session, email) is None:
            return
        token = issue_mail_token(session, email, MailTokenPurpose.PASSWORD_RESET)
    link = _build_link(context, "/account/reset-password", lang=language, token=token)
    context.mail_sender.send(compose_message(email, "password_reset", language, link))


def purge_expired_tokens(context: AppContext) -> None:
    """Delete expired tokens, and the device sessions that have no refresh token left."""
    with context.create_session() as session:
        for model in (AuthorizationCode, MailToken, RefreshToken, WebSession):
            session.execute(delete(model).where(model.expires_at <= get_utc_now()))
            session.commit()
        has_token = exists().where(RefreshToken.device_session_id == DeviceSession.id)
        for device_session_id in session.scalars(select(DeviceSession.id).where(~has_token)).all():
            session.execute(delete(DeviceSession).where(DeviceSession.id == device_session_id))
        session.commit()


def _build_link(context: AppContext, path: str, **query: str) -> str:
    # The Host header is never used: a forged one would send the token to another site.
    return f"{context.settings.public_url}{path}?{urlencode(query)}"
