from uuid import UUID

from fastapi import APIRouter

from tieout.auth.access import CurrentUser
from tieout.dependencies import DatabaseSession
from tieout.ledger.context import RequestedContext
from tieout.matching.items import store_carried_items
from tieout.reconciliations import queries, service
from tieout.reconciliations.rules import ReconciliationAction
from tieout.reconciliations.schemas import (
    NoteRequest,
    ReconciliationSummary,
    ReturnRequest,
    SupportingBalanceRequest,
    VersionedRequest,
)
from tieout.workpapers.detail import ReconciliationDetail, build_detail

router = APIRouter(prefix="/reconciliations", tags=["reconciliations"])


@router.get("")
def list_reconciliations(
    session: DatabaseSession, user: CurrentUser, context: RequestedContext
) -> list[ReconciliationSummary]:
    return queries.list_reconciliations(session, user, context)


@router.get("/{reconciliation_id}")
def get_reconciliation(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID
) -> ReconciliationDetail:
    return build_detail(session, user, queries.get_reconciliation(session, user, reconciliation_id))


@router.patch("/{reconciliation_id}")
def set_supporting_balance(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID, request: SupportingBalanceRequest
) -> ReconciliationDetail:
    reconciliation = service.lock_for_action(
        session, user, reconciliation_id, ReconciliationAction.EDIT, request.version
    )
    service.set_supporting_balance(session, reconciliation, user, request.supporting_balance)
    return build_detail(session, user, reconciliation)


@router.post("/{reconciliation_id}/notes")
def add_note(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID, request: NoteRequest
) -> ReconciliationDetail:
    reconciliation = service.lock_for_action(session, user, reconciliation_id, ReconciliationAction.EDIT)
    service.add_note(session, reconciliation, user, request.body)
    return build_detail(session, user, reconciliation)


@router.post("/{reconciliation_id}/submit")
def submit_reconciliation(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID, request: VersionedRequest
) -> ReconciliationDetail:
    reconciliation = service.lock_for_action(
        session, user, reconciliation_id, ReconciliationAction.SUBMIT, request.version
    )
    store_carried_items(session, reconciliation)
    service.submit_work(session, reconciliation, user)
    return build_detail(session, user, reconciliation)


@router.post("/{reconciliation_id}/approve")
def approve_reconciliation(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID, request: VersionedRequest
) -> ReconciliationDetail:
    reconciliation = service.lock_for_action(
        session, user, reconciliation_id, ReconciliationAction.APPROVE, request.version
    )
    service.approve_work(session, reconciliation, user)
    return build_detail(session, user, reconciliation)


@router.post("/{reconciliation_id}/return")
def return_reconciliation(
    session: DatabaseSession, user: CurrentUser, reconciliation_id: UUID, request: ReturnRequest
) -> ReconciliationDetail:
    reconciliation = service.lock_for_action(
        session, user, reconciliation_id, ReconciliationAction.RETURN, request.version
    )
    service.return_work(session, reconciliation, user, request.reason)
    return build_detail(session, user, reconciliation)
