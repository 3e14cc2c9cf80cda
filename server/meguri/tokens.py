"""Opaque, expiring tokens, of which the database stores only the hash."""

import hashlib
import secrets
from datetime import datetime, timedelta
from typing import Self

from sqlalchemy import String, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from meguri.database import get_utc_now


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


class HashedToken:
    """Mixin for a table with one token per row."""

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    def issue(self, session: Session, lifetime: timedelta) -> str:
        """Add this row to `session` and return its token, which cannot be read again."""
        token = generate_token()
        self.token_hash = hash_token(token)
        self.expires_at = get_utc_now() + lifetime
        session.add(self)
        return token

    @classmethod
    def find_unexpired(cls, session: Session, token: str) -> Self | None:
        return session.scalar(
            select(cls).where(cls.token_hash == hash_token(token), cls.expires_at > get_utc_now())
        )
