from datetime import datetime
from uuid import uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from meguri.database import Base, get_utc_now
from meguri.tokens import HashedToken


class AuthorizationCode(HashedToken, Base):
    __tablename__ = "authorization_codes"

    account_id: Mapped[str] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    code_challenge: Mapped[str] = mapped_column(String(43))


class DeviceSession(Base):
    """One sign-in of the app. Deleting it revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[str] = mapped_column(String(36), primary_key=True, default=lambda: str(uuid4()))
    account_id: Mapped[str] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class RefreshToken(HashedToken, Base):
    __tablename__ = "refresh_tokens"

    device_session_id: Mapped[str] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), index=True
    )
    predecessor_hash: Mapped[str | None] = mapped_column(String(64))

    device_session: Mapped[DeviceSession] = relationship(lazy="joined")
