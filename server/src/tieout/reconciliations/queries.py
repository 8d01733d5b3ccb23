"""Reads reconciliations, their notes and their events."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session, aliased

from tieout.auth.models import User
from tieout.errors import NotFoundError
from tieout.ledger.context import LedgerContext
from tieout.ledger.models import GlGroup
from tieout.reconciliations.models import Reconciliation, ReconciliationEvent, ReconciliationNote
from tieout.reconciliations.rules import calculate_difference, is_waiting_for_user
from tieout.reconciliations.schemas import ReconciliationSummary

_Maker = aliased(User)
_Checker = aliased(User)
_SUMMARIES_ADAPTER = TypeAdapter(list[ReconciliationSummary])


def get_reconciliation(
    session: Session, user: User, reconciliation_id: UUID, *, should_lock: bool = False
) -> Reconciliation:
    query = select(Reconciliation).where(
        Reconciliation.id == reconciliation_id, Reconciliation.company_id.in_(user.company_ids)
    )
    if should_lock:
        query = query.with_for_update(key_share=True).execution_options(populate_existing=True)
    reconciliation = session.scalar(query)
    if reconciliation is None:
        raise NotFoundError("This reconciliation is not available.")
    return reconciliation


def list_reconciliations(session: Session, user: User, context: LedgerContext) -> list[ReconciliationSummary]:
    query = (
        select(
            Reconciliation.id,
            Reconciliation.status,
            Reconciliation.ledger_balance,
            Reconciliation.supporting_balance,
            Reconciliation.return_reason,
            Reconciliation.version,
            Reconciliation.gl_group_id,
            Reconciliation.maker_id,
            Reconciliation.checker_id,
            Reconciliation.contributor_ids.contains([user.id]).label("is_contributor"),
            GlGroup.code,
            GlGroup.name,
            GlGroup.type,
            _Maker.display_name.label("maker_name"),
            _Checker.display_name.label("checker_name"),
        )
        .join(Reconciliation.gl_group)
        .outerjoin(_Maker, Reconciliation.maker_id == _Maker.id)
        .outerjoin(_Checker, Reconciliation.checker_id == _Checker.id)
        .where(Reconciliation.company_id == context.company.id, Reconciliation.month == context.month)
        .order_by(GlGroup.code, GlGroup.name)
    )
    result = session.execute(query)
    column_names = tuple(result.keys())
    rows = [dict(zip(column_names, values, strict=True)) for values in result.all()]
    # Validating plain dicts in one call takes half the time of constructing a model for each row.
    return _SUMMARIES_ADAPTER.validate_python(
        [
            {
                **row,
                "gl_group": {
                    "id": row["gl_group_id"],
                    "code": row["code"],
                    "name": row["name"],
                    "type": row["type"],
                    "category": row["type"].category,
                },
                "difference": calculate_difference(row["ledger_balance"], row["supporting_balance"]),
                "maker": _describe_user(row["maker_id"], row["maker_name"]),
                "checker": _describe_user(row["checker_id"], row["checker_name"]),
                "is_waiting_for_user": is_waiting_for_user(user.role, row["status"], row["is_contributor"]),
            }
            for row in rows
        ]
    )


def _describe_user(user_id: UUID | None, display_name: str) -> dict[str, object] | None:
    return None if user_id is None else {"id": user_id, "display_name": display_name}


def list_notes(session: Session, reconciliation_id: UUID) -> list[ReconciliationNote]:
    query = select(ReconciliationNote).where(ReconciliationNote.reconciliation_id == reconciliation_id)
    return list(session.scalars(query.order_by(ReconciliationNote.created_at)))


def list_events(session: Session, reconciliation_id: UUID) -> list[ReconciliationEvent]:
    query = select(ReconciliationEvent).where(ReconciliationEvent.reconciliation_id == reconciliation_id)
    return list(session.scalars(query.order_by(ReconciliationEvent.id)))
