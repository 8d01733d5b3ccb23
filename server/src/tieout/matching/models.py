from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from tieout.database import Base, CreationTime


class ItemSource(StrEnum):
    LEDGER = "ledger"
    STATEMENT = "statement"
    MANUAL = "manual"


class ClearedBy(StrEnum):
    STATEMENT = "statement"
    MAKER = "maker"


class Direction(StrEnum):
    """How a statement's amounts convert to the GL group's natural sign."""

    AS_PRINTED = "as_printed"
    REVERSED = "reversed"


class ReconcilingItem(Base):
    """An item's state in one period. A later period's copy has the same `id`, and never changes this row."""

    __tablename__ = "reconciling_items"

    reconciliation_id: Mapped[UUID] = mapped_column(ForeignKey("reconciliations.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    origin_month: Mapped[date]
    source: Mapped[ItemSource]
    item_date: Mapped[date]
    description: Mapped[str]
    reference: Mapped[str]
    party: Mapped[str]
    voucher: Mapped[str]
    # The item's contribution to the difference.
    amount: Mapped[Decimal]
    # The Scope.key of the statement that found it.
    scope_key: Mapped[str]
    cleared_by: Mapped[ClearedBy | None]


class AppliedStatement(Base):
    """The statement last applied to a reconciliation, or to one party or account of it."""

    __tablename__ = "applied_statements"

    reconciliation_id: Mapped[UUID] = mapped_column(ForeignKey("reconciliations.id"), primary_key=True)
    scope_key: Mapped[str] = mapped_column(primary_key=True)
    attachment_id: Mapped[UUID] = mapped_column(ForeignKey("attachments.id", ondelete="CASCADE"), index=True)
    scope_name: Mapped[str]
    account_number: Mapped[str | None]
    direction: Mapped[Direction]
    # The group's balance when the statement was applied.
    ledger_balance: Mapped[Decimal]
    # The total of the items that earlier periods had carried into the scope by then.
    carried_amount: Mapped[Decimal] = mapped_column(Numeric(24, 2))
    closing_balance: Mapped[Decimal]
    opening_gap: Mapped[Decimal | None] = mapped_column(Numeric(24, 2))
    line_count: Mapped[int]
    matched_line_count: Mapped[int]
    applied_at: Mapped[CreationTime]
