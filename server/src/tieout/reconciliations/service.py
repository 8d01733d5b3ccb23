"""The actions of makers and checkers. Each takes a reconciliation locked by lock_for_action."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from tieout.auth.access import require_role
from tieout.auth.models import User
from tieout.errors import RuleViolationError, StaleVersionError
from tieout.reconciliations.changes import increment_version, publish_change, record_event
from tieout.reconciliations.models import EventKind, Reconciliation, ReconciliationNote
from tieout.reconciliations.queries import get_reconciliation, list_notes
from tieout.reconciliations.rules import (
    ROLE_BY_ACTION,
    ReconciliationAction,
    ReconciliationStatus,
    find_violation,
    validate_return_reason,
    validate_submission,
)


def lock_for_action(
    session: Session,
    user: User,
    reconciliation_id: UUID,
    action: ReconciliationAction,
    expected_version: int | None = None,
) -> Reconciliation:
    """Lock the row and check access, role, version and status, in that order.

    The version is compared under the lock, so of two writes with one version exactly one succeeds.
    """
    reconciliation = get_reconciliation(session, user, reconciliation_id, should_lock=True)
    require_role(user, ROLE_BY_ACTION[action])
    if expected_version is not None and expected_version != reconciliation.version:
        raise StaleVersionError("Changed by someone else.")
    violation = find_violation(action, reconciliation.status, user.id in reconciliation.contributor_ids)
    if violation is not None:
        raise violation
    return reconciliation


def record_edit(session: Session, reconciliation: Reconciliation, maker: User) -> None:
    """Record that `maker` changed a balance, note, file or item. The first edit starts the work."""
    if reconciliation.status is ReconciliationStatus.NOT_STARTED:
        record_event(session, reconciliation, maker, EventKind.STARTED, ReconciliationStatus.IN_PROGRESS)
    _assign_maker(reconciliation, maker)
    _save_change(session, reconciliation)


def set_supporting_balance(
    session: Session, reconciliation: Reconciliation, maker: User, supporting_balance: Decimal | None
) -> None:
    previous_balance = reconciliation.supporting_balance
    if supporting_balance == previous_balance:
        return
    record_edit(session, reconciliation, maker)
    reconciliation.supporting_balance = supporting_balance
    record_event(
        session,
        reconciliation,
        maker,
        EventKind.SUPPORTING_BALANCE_CHANGED,
        reconciliation.status,
        previous_balance=previous_balance,
    )
    # A note written before there was a difference explains the first difference.
    for note in list_notes(session, reconciliation.id):
        if note.explained_difference is None:
            note.explained_difference = reconciliation.difference


def add_note(session: Session, reconciliation: Reconciliation, maker: User, body: str) -> None:
    if not body.strip():
        raise RuleViolationError("Write the note first.", code="note_empty")
    if _repeats_last_note(session, reconciliation, maker, body.strip()):
        return
    record_edit(session, reconciliation, maker)
    session.add(
        ReconciliationNote(
            reconciliation_id=reconciliation.id,
            author=maker,
            body=body.strip(),
            explained_difference=reconciliation.difference,
        )
    )


def _repeats_last_note(session: Session, reconciliation: Reconciliation, maker: User, body: str) -> bool:
    """A note has no version check, so a retry after a lost response would store it twice."""
    notes = list_notes(session, reconciliation.id)
    if not notes:
        return False
    last_note = notes[-1]
    return (
        last_note.author_id == maker.id
        and last_note.body == body
        and last_note.explained_difference == reconciliation.difference
    )


def submit_work(session: Session, reconciliation: Reconciliation, maker: User) -> None:
    notes = list_notes(session, reconciliation.id)
    validate_submission(reconciliation.difference, [note.explained_difference for note in notes])
    record_event(session, reconciliation, maker, EventKind.SUBMITTED, ReconciliationStatus.SUBMITTED)
    _assign_maker(reconciliation, maker)
    reconciliation.checker = None
    reconciliation.return_reason = None
    _save_change(session, reconciliation)


def approve_work(session: Session, reconciliation: Reconciliation, checker: User) -> None:
    record_event(session, reconciliation, checker, EventKind.APPROVED, ReconciliationStatus.APPROVED)
    reconciliation.checker = checker
    _save_change(session, reconciliation)


def return_work(session: Session, reconciliation: Reconciliation, checker: User, reason: str) -> None:
    reason = reason.strip()
    validate_return_reason(reason)
    record_event(
        session, reconciliation, checker, EventKind.RETURNED, ReconciliationStatus.RETURNED, note=reason
    )
    reconciliation.checker = checker
    reconciliation.return_reason = reason
    _save_change(session, reconciliation)


def _assign_maker(reconciliation: Reconciliation, maker: User) -> None:
    reconciliation.maker = maker
    if maker.id not in reconciliation.contributor_ids:
        reconciliation.contributor_ids = [*reconciliation.contributor_ids, maker.id]


def _save_change(session: Session, reconciliation: Reconciliation) -> None:
    increment_version(reconciliation)
    publish_change(session, reconciliation)
