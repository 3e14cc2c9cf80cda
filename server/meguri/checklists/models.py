from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, ForeignKeyConstraint, SmallInteger, String
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from meguri.checklists.schemas import MAX_EXPORT_ID_LENGTH, MAX_MEMO_LENGTH
from meguri.database import TABLE_OPTIONS, Base
from meguri.editions.models import EDITION_ID_TYPE

MAX_FILENAME_LENGTH = 255


def define_child_table_args() -> Any:
    checklist_reference = ForeignKeyConstraint(
        ["account_id", "edition_id"],
        ["checklists.account_id", "checklists.edition_id"],
        ondelete="CASCADE",
    )
    return (checklist_reference, TABLE_OPTIONS)


class Checklist(Base):
    """Exists from the first write. Its row lock guards the entries and exports."""

    __tablename__ = "checklists"

    account_id: Mapped[str] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    edition_id: Mapped[str] = mapped_column(ForeignKey("editions.id"), primary_key=True, index=True)
    revision: Mapped[int]


class ChecklistEntry(Base):
    __tablename__ = "checklist_entries"
    __table_args__ = define_child_table_args()

    account_id: Mapped[str] = mapped_column(String(36), primary_key=True)
    edition_id: Mapped[str] = mapped_column(EDITION_ID_TYPE, primary_key=True)
    circle_id: Mapped[int] = mapped_column(primary_key=True)
    color_index: Mapped[int] = mapped_column(SmallInteger)
    memo: Mapped[str] = mapped_column(String(MAX_MEMO_LENGTH))
    updated_at: Mapped[datetime]


class ChecklistExport(Base):
    """A committed export. A phone that lost the reply may ask about it at any later time."""

    __tablename__ = "checklist_exports"
    __table_args__ = define_child_table_args()

    account_id: Mapped[str] = mapped_column(String(36), primary_key=True)
    edition_id: Mapped[str] = mapped_column(EDITION_ID_TYPE, primary_key=True)
    export_id: Mapped[str] = mapped_column(String(MAX_EXPORT_ID_LENGTH), primary_key=True)


class ChecklistUpload(Base):
    """A parsed CSV that awaits confirmation. A new upload replaces it."""

    __tablename__ = "checklist_uploads"

    account_id: Mapped[str] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    edition_id: Mapped[str] = mapped_column(ForeignKey("editions.id"), primary_key=True, index=True)
    upload_id: Mapped[str] = mapped_column(String(36))
    filename: Mapped[str] = mapped_column(String(MAX_FILENAME_LENGTH))
    # Compressed so that the largest upload fits the server's max_allowed_packet.
    compressed_json: Mapped[bytes] = mapped_column(MEDIUMBLOB)
    expires_at: Mapped[datetime] = mapped_column(index=True)
