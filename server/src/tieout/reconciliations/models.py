from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Numeric, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tieout.auth.models import User
from tieout.companies.models import Company
from tieout.database import Base, CreationTime, UuidPrimaryKey, get_current_time
from tieout.ledger.models import GlGroup
from tieout.reconciliations.rules import ReconciliationStatus, calculate_difference


class EventKind(StrEnum):
    STARTED = "started"
    SUPPORTING_BALANCE_CHANGED = "supporting_balance_changed"
    LEDGER_BALANCE_CHANGED = "ledger_balance_changed"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    RETURNED = "returned"
    REOPENED = "reopened"


class Reconciliation(Base):
    __tablename__ = "reconciliations"
    __table_args__ = (UniqueConstraint("gl_group_id", "month"), Index(None, "company_id", "month"))

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    gl_group_id: Mapped[UUID] = mapped_column(ForeignKey("gl_groups.id"))
    month: Mapped[date]
    # A copy of LedgerBalance, so that a ledger change and a sign-off contend for the same row lock.
    ledger_balance: Mapped[Decimal]
    supporting_balance: Mapped[Decimal | None]
    status: Mapped[ReconciliationStatus] = mapped_column(default=ReconciliationStatus.NOT_STARTED)
    maker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    checker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Everyone who edited or submitted it. They can never review it.
    contributor_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    return_reason: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    company: Mapped[Company] = relationship()
    gl_group: Mapped[GlGroup] = relationship()
    maker: Mapped[User | None] = relationship(foreign_keys=maker_id)
    checker: Mapped[User | None] = relationship(foreign_keys=checker_id)

    @property
    def difference(self) -> Decimal | None:
        return calculate_difference(self.ledger_balance, self.supporting_balance)


class ReconciliationEvent(Base):
    """A change of status or balance, with the balances after it. A trigger makes the table append-only."""

    __tablename__ = "reconciliation_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    reconciliation_id: Mapped[UUID] = mapped_column(ForeignKey("reconciliations.id"), index=True)
    # None for an import from the CLI.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[EventKind]
    from_status: Mapped[ReconciliationStatus]
    to_status: Mapped[ReconciliationStatus]
    ledger_balance: Mapped[Decimal]
    supporting_balance: Mapped[Decimal | None]
    # The former value of the balance that this event changed.
    previous_balance: Mapped[Decimal | None]
    note: Mapped[str | None]
    at: Mapped[CreationTime]

    actor: Mapped[User | None] = relationship(lazy="joined")


class ReconciliationNote(Base):
    __tablename__ = "reconciliation_notes"

    id: Mapped[UuidPrimaryKey]
    reconciliation_id: Mapped[UUID] = mapped_column(ForeignKey("reconciliations.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    # None until a supporting balance is set. The difference of two amounts needs one more digit.
    explained_difference: Mapped[Decimal | None] = mapped_column(Numeric(19, 2))
    created_at: Mapped[CreationTime]

    author: Mapped[User] = relationship(lazy="joined")
