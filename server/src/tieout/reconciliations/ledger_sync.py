"""Brings reconciliations in line with the ledger after an import or a change of mapping or type."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tieout.auth.models import User
from tieout.errors import RuleViolationError
from tieout.ledger.balances import rebuild_ledger_balances
from tieout.ledger.models import GlGroup, ImportedPeriod, LedgerBalance
from tieout.ledger.money import ZERO
from tieout.ledger.periods import format_month
from tieout.notifications.publish import LiveUpdate, publish_update
from tieout.reconciliations.changes import increment_version, record_event
from tieout.reconciliations.models import EventKind, Reconciliation
from tieout.reconciliations.rules import FROZEN_STATUSES, ReconciliationStatus

_CLOSING_BALANCE = func.coalesce(LedgerBalance.closing_balance, ZERO)


@dataclass(frozen=True, slots=True)
class BalanceChange:
    gl_group_name: str
    month: date
    previous_status: ReconciliationStatus
    previous_balance: Decimal
    new_balance: Decimal

    @property
    def is_reopening(self) -> bool:
        return self.previous_status in FROZEN_STATUSES


class SignedOffWorkError(RuleViolationError):
    code = "signed_off_work"

    def __init__(self, changes: list[BalanceChange]) -> None:
        names = ", ".join(f"{change.gl_group_name} ({format_month(change.month)})" for change in changes)
        super().__init__(f"This would change the ledger balance under submitted or approved work: {names}.")
        self.changes = changes


def apply_ledger_change(
    session: Session, company_id: UUID, actor: User | None, *, should_reopen: bool
) -> list[BalanceChange]:
    """Derive group balances, update existing reconciliations and create the missing ones.

    The caller holds lock_company and must roll back on SignedOffWorkError, which is raised when
    frozen work would change and `should_reopen` is false.
    """
    rebuild_ledger_balances(session, company_id)
    outdated_rows = _lock_outdated_reconciliations(session, company_id)
    changes = [
        BalanceChange(
            name, reconciliation.month, reconciliation.status, reconciliation.ledger_balance, balance
        )
        for reconciliation, name, balance in outdated_rows
    ]
    reopening_changes = [change for change in changes if change.is_reopening]
    if reopening_changes and not should_reopen:
        raise SignedOffWorkError(reopening_changes)
    for reconciliation, _, balance in outdated_rows:
        _set_ledger_balance(session, reconciliation, actor, balance)
    _create_missing_reconciliations(session, company_id)
    publish_update(session, LiveUpdate(type="ledger_changed", company_id=company_id))
    return changes


def _lock_outdated_reconciliations(
    session: Session, company_id: UUID
) -> list[tuple[Reconciliation, str, Decimal]]:
    query = (
        select(Reconciliation, GlGroup.name, _CLOSING_BALANCE)
        .join(Reconciliation.gl_group)
        .outerjoin(
            LedgerBalance,
            and_(LedgerBalance.gl_group_id == GlGroup.id, LedgerBalance.month == Reconciliation.month),
        )
        .where(Reconciliation.company_id == company_id, Reconciliation.ledger_balance != _CLOSING_BALANCE)
        .order_by(Reconciliation.month, GlGroup.code, GlGroup.name)
        .with_for_update(of=Reconciliation, key_share=True)
        .execution_options(populate_existing=True)
    )
    return [(reconciliation, name, balance) for reconciliation, name, balance in session.execute(query)]


def _set_ledger_balance(
    session: Session, reconciliation: Reconciliation, actor: User | None, ledger_balance: Decimal
) -> None:
    previous_balance = reconciliation.ledger_balance
    reconciliation.ledger_balance = ledger_balance
    if reconciliation.status in FROZEN_STATUSES:
        kind, to_status = EventKind.REOPENED, ReconciliationStatus.IN_PROGRESS
        reconciliation.checker = None
    else:
        kind, to_status = EventKind.LEDGER_BALANCE_CHANGED, reconciliation.status
    record_event(session, reconciliation, actor, kind, to_status, previous_balance=previous_balance)
    increment_version(reconciliation)


def _create_missing_reconciliations(session: Session, company_id: UUID) -> None:
    """Create a reconciliation for each group in every imported month since its first balance."""
    known_groups = (
        select(LedgerBalance.gl_group_id, func.min(LedgerBalance.month).label("first_month"))
        .where(LedgerBalance.company_id == company_id)
        .group_by(LedgerBalance.gl_group_id)
        .subquery()
    )
    rows = (
        select(
            func.gen_random_uuid(),
            ImportedPeriod.company_id,
            known_groups.c.gl_group_id,
            ImportedPeriod.month,
            _CLOSING_BALANCE,
        )
        .select_from(ImportedPeriod)
        .join(known_groups, known_groups.c.first_month <= ImportedPeriod.month)
        .outerjoin(
            LedgerBalance,
            and_(
                LedgerBalance.gl_group_id == known_groups.c.gl_group_id,
                LedgerBalance.month == ImportedPeriod.month,
            ),
        )
        .where(ImportedPeriod.company_id == company_id)
    )
    column_names = ["id", "company_id", "gl_group_id", "month", "ledger_balance"]
    session.execute(insert(Reconciliation).from_select(column_names, rows).on_conflict_do_nothing())
