"""Assembles the detail of a reconciliation for one user."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Session

from tieout.attachments.models import OwnerType
from tieout.attachments.queries import list_attachments
from tieout.attachments.schemas import AttachmentSummary, EvidenceSummary
from tieout.auth.models import User
from tieout.auth.schemas import UserReference
from tieout.insights.reconciliation_insight import create_reconciliation_subject
from tieout.insights.schemas import InsightSummary
from tieout.insights.store import get_current_insight
from tieout.ledger.periods import FiscalCalendar
from tieout.ledger.schemas import GlGroupSummary
from tieout.matching.applied import list_applied_statements
from tieout.matching.items import (
    calculate_unexplained_amount,
    load_items,
    summarize_items,
    summarize_open_items,
)
from tieout.matching.schemas import AppliedStatementSummary, ItemSummary
from tieout.reconciliations.models import Reconciliation
from tieout.reconciliations.queries import list_events, list_notes
from tieout.reconciliations.rules import ReconciliationAction, is_waiting_for_user, list_allowed_actions
from tieout.reconciliations.schemas import EventSummary, NoteSummary, ReconciliationSummary


class ReconciliationDetail(ReconciliationSummary):
    company_id: UUID
    fiscal_year: int
    period: int
    updated_at: datetime
    allowed_actions: list[ReconciliationAction]
    notes: list[NoteSummary]
    events: list[EventSummary]
    insight: InsightSummary | None
    attachments: list[EvidenceSummary]
    reconciling_items: list[ItemSummary] = Field(description="The open items, oldest first.")
    cleared_items: list[ItemSummary] = Field(description="The carried items that cleared in this period.")
    unexplained_amount: Decimal | None = Field(description="The difference less the open items.")
    applied_statements: list[AppliedStatementSummary]


def build_detail(session: Session, user: User, reconciliation: Reconciliation) -> ReconciliationDetail:
    calendar = FiscalCalendar(reconciliation.company.fiscal_year_start_month)
    is_contributor = user.id in reconciliation.contributor_ids
    allowed_actions = list_allowed_actions(user.role, reconciliation.status, is_contributor)
    items = load_items(session, reconciliation)
    open_items = summarize_open_items(items, reconciliation)
    applied_statements = list_applied_statements(session, reconciliation, items)
    insight_subject = create_reconciliation_subject(session, reconciliation, open_items, applied_statements)
    return ReconciliationDetail(
        id=reconciliation.id,
        company_id=reconciliation.company_id,
        fiscal_year=calendar.get_fiscal_year(reconciliation.month),
        period=calendar.get_period(reconciliation.month),
        gl_group=GlGroupSummary.model_validate(reconciliation.gl_group),
        status=reconciliation.status,
        ledger_balance=reconciliation.ledger_balance,
        supporting_balance=reconciliation.supporting_balance,
        difference=reconciliation.difference,
        maker=_build_user_reference(reconciliation.maker),
        checker=_build_user_reference(reconciliation.checker),
        return_reason=reconciliation.return_reason,
        is_waiting_for_user=is_waiting_for_user(user.role, reconciliation.status, is_contributor),
        version=reconciliation.version,
        updated_at=reconciliation.updated_at,
        insight=get_current_insight(session, insight_subject),
        allowed_actions=allowed_actions,
        notes=[NoteSummary.model_validate(note) for note in list_notes(session, reconciliation.id)],
        events=[EventSummary.model_validate(event) for event in list_events(session, reconciliation.id)],
        reconciling_items=open_items,
        cleared_items=summarize_items([item for item in items if item.cleared_by], reconciliation),
        unexplained_amount=calculate_unexplained_amount(reconciliation.difference, open_items),
        applied_statements=applied_statements,
        attachments=_list_evidence(
            session, user, reconciliation, ReconciliationAction.EDIT in allowed_actions
        ),
    )


def _list_evidence(
    session: Session, user: User, reconciliation: Reconciliation, can_edit: bool
) -> list[EvidenceSummary]:
    attachments = list_attachments(session, OwnerType.RECONCILIATION, [reconciliation.id])[reconciliation.id]
    return [
        EvidenceSummary(
            **dict(AttachmentSummary.model_validate(attachment)),
            can_remove=can_edit and attachment.uploaded_by_id == user.id,
        )
        for attachment in attachments
    ]


def _build_user_reference(user: User | None) -> UserReference | None:
    return None if user is None else UserReference.model_validate(user)
