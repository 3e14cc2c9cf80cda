"""Create checklists with their entries, exports and pending CSV uploads."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.mysql import DATETIME, MEDIUMBLOB
from sqlalchemy.schema import SchemaItem

revision = "0003"
down_revision = "0002"


def create_keyed_table(name: str, *items: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("account_id", sa.String(36), primary_key=True),
        sa.Column("edition_id", sa.String(16), primary_key=True),
        *items,
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def define_account_and_edition_references(table: str) -> list[SchemaItem]:
    return [
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=f"fk_{table}_account_id", ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["edition_id"], ["editions.id"], name=f"fk_{table}_edition_id"),
        sa.Index(f"ix_{table}_edition_id", "edition_id"),
    ]


def define_checklist_reference(table: str) -> SchemaItem:
    return sa.ForeignKeyConstraint(
        ["account_id", "edition_id"],
        ["checklists.account_id", "checklists.edition_id"],
        name=f"fk_{table}_account_id",
        ondelete="CASCADE",
    )


def upgrade() -> None:
    create_keyed_table(
        "checklists",
        sa.Column("revision", sa.Integer(), nullable=False),
        *define_account_and_edition_references("checklists"),
    )
    create_keyed_table(
        "checklist_entries",
        sa.Column("circle_id", sa.Integer(), primary_key=True),
        sa.Column("color_index", sa.SmallInteger(), nullable=False),
        sa.Column("memo", sa.String(500), nullable=False),
        sa.Column("updated_at", DATETIME(fsp=6), nullable=False),
        define_checklist_reference("checklist_entries"),
    )
    create_keyed_table(
        "checklist_exports",
        sa.Column("export_id", sa.String(64), primary_key=True),
        define_checklist_reference("checklist_exports"),
    )
    create_keyed_table(
        "checklist_uploads",
        sa.Column("upload_id", sa.String(36), nullable=False),
        sa.Column("filename", sa.String(255), nullable=False),
        sa.Column("compressed_json", MEDIUMBLOB(), nullable=False),
        sa.Column("expires_at", DATETIME(fsp=6), nullable=False),
        sa.Index("ix_checklist_uploads_expires_at", "expires_at"),
        *define_account_and_edition_references("checklist_uploads"),
    )


def downgrade() -> None:
    for table in ("checklist_uploads", "checklist_exports", "checklist_entries", "checklists"):
        op.drop_table(table)
