from datetime import datetime
from enum import StrEnum
from uuid import uuid4

from sqlalchemy import Enum, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from meguri.database import Base, get_utc_now
from meguri.tokens import HashedToken

MAX_EMAIL_LENGTH = 254
MAX_DISPLAY_NAME_LENGTH = 50


class Account(Base):
    """A row exists only once its email address is verified."""

    __tablename__ = "accounts"

    # Phones key their data by this ID, so it must never be reused, even after a restore.
    id: Mapped[str] = mapped_column(String(36), primary_key=True, default=lambda: str(uuid4()))
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    display_name: Mapped[str] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH))
    password_hash: Mapped[str] = mapped_column(String(255))
    is_paid_member: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class MailTokenPurpose(StrEnum):
    SIGN_UP = "sign_up"
    PASSWORD_RESET = "password_reset"


class MailToken(HashedToken, Base):
    """Proves that its holder received mail at `email`."""

    __tablename__ = "mail_tokens"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), index=True)
    purpose: Mapped[MailTokenPurpose] = mapped_column(
        Enum(MailTokenPurpose, native_enum=False, length=20)
    )


class WebSession(HashedToken, Base):
    """A browser signed in to the account page."""

    __tablename__ = "web_sessions"

    account_id: Mapped[str] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
