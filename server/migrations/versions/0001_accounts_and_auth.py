"""Create accounts, and the tables of their tokens and sessions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.schema import SchemaItem

revision = "0001"
down_revision = None


def create_table(name: str, *items: SchemaItem) -> None:
    op.create_table(name, *items, mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin")


def create_token_table(name: str, *items: SchemaItem) -> None:
    create_table(
        name,
        sa.Column("token_hash", sa.String(64), primary_key=True),
        sa.Column("expires_at", DATETIME(fsp=6), nullable=False),
        sa.Index(f"ix_{name}_expires_at", "expires_at"),
        *items,
    )


def define_reference(table: str, column: str, target: str) -> list[SchemaItem]:
    return [
        sa.Column(column, sa.String(36), nullable=False),
        sa.ForeignKeyConstraint(
            [column], [target], name=f"fk_{table}_{column}", ondelete="CASCADE"
        ),
        sa.Index(f"ix_{table}_{column}", column),
    ]


def upgrade() -> None:
    create_table(
        "accounts",
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("email", sa.String(254), nullable=False),
        sa.Column("display_name", sa.String(50), nullable=False),
        sa.Column("password_hash", sa.String(255), nullable=False),
        sa.Column("is_paid_member", sa.Boolean(), nullable=False),
        sa.Column("created_at", DATETIME(fsp=6), nullable=False),
        sa.UniqueConstraint("email", name="uq_accounts_email"),
    )
    create_token_table(
        "mail_tokens",
        sa.Column("email", sa.String(254), nullable=False),
        sa.Column("purpose", sa.String(20), nullable=False),
        sa.Index("ix_mail_tokens_email", "email"),
    )
    create_token_table(
        "web_sessions", *define_reference("web_sessions", "account_id", "accounts.id")
    )
    create_token_table(
        "authorization_codes",
        *define_reference("authorization_codes", "account_id", "accounts.id"),
        sa.Column("code_challenge", sa.String(43), nullable=False),
    )
    create_table(
        "device_sessions",
        sa.Column("id", sa.String(36), primary_key=True),
        *define_reference("device_sessions", "account_id", "accounts.id"),
        sa.Column("created_at", DATETIME(fsp=6), nullable=False),
    )
    create_token_table(
        "refresh_tokens",
        *define_reference("refresh_tokens", "device_session_id", "device_sessions.id"),
        sa.Column("predecessor_hash", sa.String(64)),
    )


def downgrade() -> None:
    op.drop_table("refresh_tokens")
    op.drop_table("device_sessions")
    op.drop_table("authorization_codes")
    op.drop_table("web_sessions")
    op.drop_table("mail_tokens")
    op.drop_table("accounts")
