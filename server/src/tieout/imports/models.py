from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tieout.auth.models import User
from tieout.database import Base, CreationTime, UuidPrimaryKey
from tieout.imports.schemas import ImportKind
from tieout.ledger.group_types import GroupType


class ImportRecord(Base):
    """A completed import."""

    __tablename__ = "import_records"

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    kind: Mapped[ImportKind]
    file_name: Mapped[str]
    # None for an import from the CLI.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    first_date: Mapped[date]
    last_date: Mapped[date]
    # The number of accounts of a trial balance, or of ledger entries.
    row_count: Mapped[int]
    total_debits: Mapped[Decimal] = mapped_column(Numeric(26, 2))
    total_credits: Mapped[Decimal] = mapped_column(Numeric(26, 2))
    confirmations: Mapped[list[str]] = mapped_column(ARRAY(Text))
    has_changes: Mapped[bool]
    created_at: Mapped[CreationTime]

    actor: Mapped[User | None] = relationship(lazy="joined")


class ColumnMapping(Base):
    """Corrected column roles, reused for the company's later files with the same header."""

    __tablename__ = "column_mappings"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    kind: Mapped[ImportKind] = mapped_column(primary_key=True)
    header_hash: Mapped[str] = mapped_column(primary_key=True)
    # One ColumnRole value for each column.
    roles: Mapped[list[str]] = mapped_column(ARRAY(Text))


class AccountAlias(Base):
    """The former identity key of a renamed account, which older files still use."""

    __tablename__ = "account_aliases"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    identity_key: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[int] = mapped_column(ForeignKey("ledger_accounts.id"))


class AccountSource(Base):
    """What the last trial balance stated about an account.

    A file changes an account only where it differs from this, so it keeps the administrator's edits.
    """

    __tablename__ = "account_sources"

    account_id: Mapped[int] = mapped_column(ForeignKey("ledger_accounts.id"), primary_key=True)
    type: Mapped[GroupType | None]
    gl_group_name: Mapped[str]
