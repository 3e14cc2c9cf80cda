from datetime import date

from sqlalchemy import JSON, BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, attribute_keyed_dict, mapped_column, relationship

from meguri.database import Base

EDITION_ID_TYPE = String(16)


class EditionArchive(Base):
    """The current archive of one kind. Its file is named after its hash."""

    __tablename__ = "edition_archives"

    edition_id: Mapped[str] = mapped_column(
        ForeignKey("editions.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[str] = mapped_column(String(8), primary_key=True)
    sha256: Mapped[str] = mapped_column(String(64))
    size: Mapped[int] = mapped_column(BigInteger)
    unpacked_size: Mapped[int] = mapped_column(BigInteger)


class Edition(Base):
    __tablename__ = "editions"

    id: Mapped[str] = mapped_column(EDITION_ID_TYPE, primary_key=True)
    number: Mapped[int]
    title: Mapped[str] = mapped_column(String(200))
    iso_dates: Mapped[list[str]] = mapped_column(JSON)
    circle_count: Mapped[int]

    # One joined statement reads an edition and its archives from the same publication.
    archives: Mapped[dict[str, EditionArchive]] = relationship(
        collection_class=attribute_keyed_dict("kind"), lazy="joined", viewonly=True
    )

    @property
    def dates(self) -> list[date]:
        return [date.fromisoformat(iso_date) for iso_date in self.iso_dates]
