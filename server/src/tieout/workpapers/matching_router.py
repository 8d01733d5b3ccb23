from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tieout.auth.access import CurrentUser
from tieout.dependencies import DatabaseSession
from tieout.matching import applied, item_edits
from tieout.matching.models import Direction
from tieout.matching.presentation import summarize_proposal
from tieout.matching.proposal import build_proposal
from tieout.matching.schemas import ApplyStatementRequest, ItemRequest, StatementProposal
from tieout.reconciliations.queries import get_reconciliation
from tieout.reconciliations.rules import ReconciliationAction
from tieout.reconciliations.service import lock_for_action
from tieout.workpapers.detail import ReconciliationDetail, build_detail

router = APIRouter(prefix="/reconciliations/{reconciliation_id}", tags=["reconciliations"])


@router.get("/statement-proposal")
def get_statement_proposal(
    session: DatabaseSession,
    user: CurrentUser,
    reconciliation_id: UUID,
    attachment_id: Annotated[UUID, Query(alias="attachmentId")],
    direction: Direction | None = None,
) -> StatementProposal:
    """Any role can inspect the matches, before or after the statement is applied."""
    reconciliation = get_reconciliation(session, user, reconciliation_id)
    return summarize_proposal(
        build_proposal(session, reconciliation, attachment_id, direction), reconciliation
    )


@router.post("/apply-statement")
def apply_statement(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID, request: ApplyStatementRequest
) -> ReconciliationDetail:
    reconciliation = lock_for_action(
        session, user, reconciliation_id, ReconciliationAction.EDIT, request.version
    )
    applied.apply_statement(session, reconciliation, user, request.attachment_id, request.direction)
    return build_detail(session, user, reconciliation)


@router.post("/items")
def add_reconciling_item(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID, request: ItemRequest
) -> ReconciliationDetail:
    reconciliation = lock_for_action(
        session, user, reconciliation_id, ReconciliationAction.EDIT, request.version
    )
    item_edits.add_item(session, reconciliation, user, request)
    return build_detail(session, user, reconciliation)


@router.patch("/items/{item_id}")
def update_reconciling_item(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID, item_id: UUID, request: ItemRequest
) -> ReconciliationDetail:
    reconciliation = lock_for_action(
        session, user, reconciliation_id, ReconciliationAction.EDIT, request.version
    )
    item_edits.update_item(session, reconciliation, user, item_id, request)
    return build_detail(session, user, reconciliation)


@router.delete("/items/{item_id}")
def remove_reconciling_item(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID, item_id: UUID, version: int
) -> ReconciliationDetail:
    """A carried item moves to `clearedItems`. Its earlier periods do not change."""
    reconciliation = lock_for_action(session, user, reconciliation_id, ReconciliationAction.EDIT, version)
    item_edits.remove_item(session, reconciliation, user, item_id)
    return build_detail(session, user, reconciliation)
