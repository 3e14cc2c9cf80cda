"""Accounts, passwords, membership and the tokens of mailed links."""

from datetime import timedelta

from limits.strategies import RateLimiter
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from meguri.accounts import rate_limits
from meguri.accounts.models import Account, MailToken, MailTokenPurpose, WebSession
from meguri.accounts.passwords import hash_password, verify_password
from meguri.accounts.validation import normalize_email
from meguri.auth.models import AuthorizationCode, DeviceSession
from meguri.errors import AppError, NotFoundError

MAIL_TOKEN_LIFETIMES = {
    MailTokenPurpose.SIGN_UP: timedelta(hours=24),
    MailTokenPurpose.PASSWORD_RESET: timedelta(hours=1),
}


class InvalidMailTokenError(AppError):
    status_code = 410
    code = "mail_token_invalid"

    def __init__(self, purpose: MailTokenPurpose) -> None:
        super().__init__(f"The {purpose} token is invalid, expired or already used")
        self.purpose = purpose


def find_account(session: Session, email: str) -> Account | None:
    return session.scalar(select(Account).where(Account.email == normalize_email(email)))


def create_account(
    session: Session, email: str, display_name: str, password: str, *, is_paid_member: bool = False
) -> Account:
    account = Account(
        email=normalize_email(email),
        display_name=display_name,
        password_hash=hash_password(password),
        is_paid_member=is_paid_member,
    )
    session.add(account)
    session.commit()
    return account


def authenticate_account(
    session: Session, limiter: RateLimiter, email: str, password: str, ip_address: str
) -> Account | None:
    """Return the account, locked until the caller commits, or None for wrong credentials.

    The lock keeps a concurrent password reset from missing the session that the caller creates.
    """
    email = normalize_email(email)
    rate_limits.count_sign_in_attempt(limiter, email, ip_address)
    password_hash = session.scalar(select(Account.password_hash).where(Account.email == email))
    if not verify_password(password_hash, password):
        rate_limits.count_sign_in_failure(limiter, ip_address)
        return None
    rate_limits.clear_sign_in_attempts(limiter, email)
    return session.scalar(
        select(Account)
        .where(Account.email == email, Account.password_hash == password_hash)
        .with_for_update()
    )


def set_membership(session: Session, email: str, *, is_paid_member: bool) -> Account:
    account = find_account(session, email)
    if account is None:
        raise NotFoundError(f"No account has the email address {email!r}")
    account.is_paid_member = is_paid_member
    session.commit()
    return account


def delete_account(session: Session, account: Account) -> None:
    """Foreign keys cascade the deletion to the account's sessions and checklists."""
    session.execute(delete(MailToken).where(MailToken.email == account.email))
    session.delete(account)
    session.commit()


def issue_mail_token(session: Session, email: str, purpose: MailTokenPurpose) -> str:
    token = MailToken(email=email, purpose=purpose).issue(session, MAIL_TOKEN_LIFETIMES[purpose])
    session.commit()
    return token


def get_mail_token(session: Session, token: str, purpose: MailTokenPurpose) -> MailToken:
    """Look `token` up without consuming it."""
    mail_token = MailToken.find_unexpired(session, token)
    if mail_token is None or mail_token.purpose != purpose:
        raise InvalidMailTokenError(purpose)
    return mail_token


def complete_sign_up(session: Session, token: str, display_name: str, password: str) -> Account:
    email = _consume_mail_token(session, token, MailTokenPurpose.SIGN_UP)
    if find_account(session, email) is not None:
        raise InvalidMailTokenError(MailTokenPurpose.SIGN_UP)
    return create_account(session, email, display_name, password)


def reset_password(session: Session, limiter: RateLimiter, token: str, password: str) -> Account:
    """Set the password, revoke every session, and lift the address's sign-in limit."""
    email = _consume_mail_token(session, token, MailTokenPurpose.PASSWORD_RESET)
    account = session.scalar(select(Account).where(Account.email == email).with_for_update())
    if account is None:
        raise InvalidMailTokenError(MailTokenPurpose.PASSWORD_RESET)
    account.password_hash = hash_password(password)
    for model in (AuthorizationCode, DeviceSession, WebSession):
        session.execute(delete(model).where(model.account_id == account.id))
    rate_limits.clear_sign_in_attempts(limiter, email)
    session.commit()
    return account


def _consume_mail_token(session: Session, token: str, purpose: MailTokenPurpose) -> str:
    """Delete `token` and every other token sent to its address, and return the address."""
    mail_token = get_mail_token(session, token, purpose)
    is_same_address = MailToken.email == mail_token.email
    remaining_tokens = session.scalars(select(MailToken).where(is_same_address).with_for_update())
    if mail_token not in remaining_tokens.all():
        raise InvalidMailTokenError(purpose)
    session.execute(delete(MailToken).where(is_same_address))
    return mail_token.email
