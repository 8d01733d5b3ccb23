"""Records a change to a locked reconciliation: its event, its version and its live update."""

from decimal import Decimal

from sqlalchemy.orm import Session

from tieout.auth.models import User
from tieout.database import get_current_time
from tieout.notifications.publish import LiveUpdate, publish_update
from tieout.reconciliations.models import EventKind, Reconciliation, ReconciliationEvent
from tieout.reconciliations.rules import ReconciliationStatus


def record_event(
    session: Session,
    reconciliation: Reconciliation,
    actor: User | None,
    kind: EventKind,
    to_status: ReconciliationStatus,
    *,
    previous_balance: Decimal | None = None,
    note: str | None = None,
) -> None:
    """Append the event and move `reconciliation` to `to_status`."""
    session.add(
        ReconciliationEvent(
            reconciliation_id=reconciliation.id,
            actor=actor,
            kind=kind,
            from_status=reconciliation.status,
            to_status=to_status,
            ledger_balance=reconciliation.ledger_balance,
            supporting_balance=reconciliation.supporting_balance,
            previous_balance=previous_balance,
            note=note,
        )
    )
    reconciliation.status = to_status


def increment_version(reconciliation: Reconciliation) -> None:
    reconciliation.version += 1
    reconciliation.updated_at = get_current_time()


def publish_change(session: Session, reconciliation: Reconciliation) -> None:
    update = LiveUpdate(
        type="reconciliation_changed",
        company_id=reconciliation.company_id,
        reconciliation_id=reconciliation.id,
    )
    publish_update(session, update)
