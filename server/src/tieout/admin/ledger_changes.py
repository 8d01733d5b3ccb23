"""Changes that an administrator makes to a company's ledger outside an import."""

import hashlib
from collections.abc import Iterable, Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tieout.auth.models import User
from tieout.companies.models import Company
from tieout.companies.service import lock_company, set_company_fields
from tieout.errors import RuleViolationError
from tieout.insights.jobs import REGENERATE_INSIGHTS_JOB
from tieout.jobs.queue import enqueue_job
from tieout.ledger.group_types import GroupType
from tieout.ledger.models import GlGroup, LedgerAccount
from tieout.reconciliations.ledger_sync import BalanceChange, SignedOffWorkError, apply_ledger_change
from tieout.reconciliations.models import Reconciliation, ReconciliationEvent
from tieout.reconciliations.rules import FROZEN_STATUSES

MAX_GROUP_NAME_LENGTH = 200
MAX_GROUP_CODE_LENGTH = 40


def has_signed_off_work(session: Session, company: Company) -> bool:
    condition = exists().where(
        Reconciliation.company_id == company.id, Reconciliation.status.in_(FROZEN_STATUSES)
    )
    return session.scalars(select(condition)).one()


def update_company(
    session: Session, company: Company, actor: User, name: str, currency: str, fiscal_year_start_month: int
) -> None:
    lock_company(session, company.id)
    previous_calendar_and_currency = (company.fiscal_year_start_month, company.currency)
    set_company_fields(session, company, name, currency, fiscal_year_start_month)
    is_reinterpreted = (company.fiscal_year_start_month, company.currency) != previous_calendar_and_currency
    if is_reinterpreted and has_signed_off_work(session, company):
        raise RuleViolationError("The currency and fiscal year cannot change once work has been submitted.")
    synchronize_reconciliations(session, company.id, actor, confirmed_digest="")


def set_group_fields(session: Session, group: GlGroup, code: str, name: str, group_type: GroupType) -> None:
    code, name = code.strip(), " ".join(name.split())
    if not 1 <= len(name) <= MAX_GROUP_NAME_LENGTH:
        raise RuleViolationError(
            f"A name needs 1 to {MAX_GROUP_NAME_LENGTH} characters.", code="invalid_name"
        )
    if len(code) > MAX_GROUP_CODE_LENGTH:
        raise RuleViolationError(
            f"A code has at most {MAX_GROUP_CODE_LENGTH} characters.", code="invalid_code"
        )
    other_names = session.scalars(
        select(GlGroup.name).where(GlGroup.company_id == group.company_id, GlGroup.id != group.id)
    )
    # An import can create groups that share a name. They can keep it.
    if name != group.name and name.casefold() in map(str.casefold, other_names):
        raise RuleViolationError(f'Another GL group is named "{name}".', code="invalid_name")
    group.code, group.name, group.type = code, name, group_type


def move_accounts(
    session: Session, source: GlGroup, destination: GlGroup, account_ids: Sequence[int]
) -> list[str]:
    """Map the accounts of `source` that are in `account_ids` to `destination`, and return their names."""
    statement = (
        update(LedgerAccount)
        .where(LedgerAccount.gl_group_id == source.id, LedgerAccount.id.in_(account_ids))
        .values(gl_group_id=destination.id)
    )
    account_names = sorted(session.scalars(statement.returning(LedgerAccount.name)))
    if not account_names:
        raise RuleViolationError("Select the accounts to move.")
    _delete_group_if_unused(session, source.id)
    return account_names


def _delete_group_if_unused(session: Session, gl_group_id: UUID) -> None:
    """Delete a group that has no account and no history. Otherwise it would stay on the list at zero."""
    has_accounts = exists().where(LedgerAccount.gl_group_id == gl_group_id)
    has_events = exists().where(
        Reconciliation.gl_group_id == gl_group_id, ReconciliationEvent.reconciliation_id == Reconciliation.id
    )
    if session.scalar(select(has_accounts | has_events)):
        return
    # A foreign key refuses the deletion if a maker started work in the meantime.
    with suppress(IntegrityError), session.begin_nested():
        session.execute(delete(Reconciliation).where(Reconciliation.gl_group_id == gl_group_id))
        session.execute(delete(GlGroup).where(GlGroup.id == gl_group_id))


def synchronize_reconciliations(
    session: Session, company_id: UUID, actor: User, confirmed_digest: str
) -> int:
    """Apply a ledger change and return how many reconciliations it reopened.

    Raises SignedOffWorkError, after which the caller rolls back, unless `confirmed_digest` is the digest of
    exactly the work that reopens. So a confirmation never covers work that was signed off after it was shown.
    """
    changes = apply_ledger_change(session, company_id, actor, should_reopen=True)
    reopening_changes = [change for change in changes if change.is_reopening]
    if reopening_changes and calculate_changes_digest(reopening_changes) != confirmed_digest:
        raise SignedOffWorkError(reopening_changes)
    enqueue_job(session, REGENERATE_INSIGHTS_JOB, {"company_id": str(company_id)})
    return len(reopening_changes)


def calculate_changes_digest(changes: Iterable[BalanceChange]) -> str:
    return hashlib.sha256(repr(sorted(map(repr, changes))).encode()).hexdigest()
