"""The imported books. Account-level amounts are debit-positive; LedgerBalance is in the natural sign."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Integer, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tieout.database import Base, UuidPrimaryKey
from tieout.ledger.group_types import Category, GroupType


class GlGroup(Base):
    __tablename__ = "gl_groups"

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    # Empty when the accounting system has no codes.
    code: Mapped[str]
    name: Mapped[str]
    type: Mapped[GroupType]

    @property
    def category(self) -> Category:
        return self.type.category

    def create_transient_copy(self) -> "GlGroup":
        """Return a copy that belongs to no session, so that it stays readable in a cache."""
        return GlGroup(id=self.id, company_id=self.company_id, code=self.code, name=self.name, type=self.type)


class LedgerAccount(Base):
    """A row of the trial balance."""

    __tablename__ = "ledger_accounts"
    __table_args__ = (UniqueConstraint("company_id", "identity_key"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    gl_group_id: Mapped[UUID] = mapped_column(ForeignKey("gl_groups.id"), index=True)
    # The normalized code, or the normalized name of an account without a code.
    identity_key: Mapped[str]
    code: Mapped[str]
    name: Mapped[str]
    # True for an account under a debtors or creditors heading: its name is then a party's name.
    is_party: Mapped[bool] = mapped_column(default=False)


class ImportedPeriod(Base):
    """A month that has a trial balance. A month without a row is missing, not zero."""

    __tablename__ = "imported_periods"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    month: Mapped[date] = mapped_column(primary_key=True)


class AccountBalance(Base):
    __tablename__ = "account_balances"

    account_id: Mapped[int] = mapped_column(ForeignKey("ledger_accounts.id"), primary_key=True)
    month: Mapped[date] = mapped_column(primary_key=True)
    amount: Mapped[Decimal]


class LedgerBalance(Base):
    """A GL group's closing balance, derived from AccountBalance by rebuild_ledger_balances."""

    __tablename__ = "ledger_balances"
    __table_args__ = (Index(None, "company_id", "month"),)

    gl_group_id: Mapped[UUID] = mapped_column(
        ForeignKey("gl_groups.id", ondelete="CASCADE"), primary_key=True
    )
    month: Mapped[date] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    closing_balance: Mapped[Decimal]


class Party(Base):
    """A vendor or customer named by ledger entries."""

    __tablename__ = "parties"
    __table_args__ = (UniqueConstraint("company_id", "name"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[str]


class LedgerEntry(Base):
    """A line of a voucher. It belongs to its account's company.

    The table has no foreign keys, because their per-row checks would dominate the time of a large
    COPY. Only the import writes it.
    """

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(None, "account_id", "entry_date"),
        Index(None, "party_id", "account_id", "entry_date", postgresql_where=text("party_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    account_id: Mapped[int]
    entry_date: Mapped[date]
    party_id: Mapped[int | None]
    amount: Mapped[Decimal]
    voucher: Mapped[str]
    narration: Mapped[str | None]
    reference: Mapped[str | None]
    tds_section: Mapped[str | None]
    # The distinct accounts of all lines of the voucher. They classify it as a bill, a payment or
    # a set-off without a self-join, and stay valid when a GL group's type changes.
    voucher_account_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer))
