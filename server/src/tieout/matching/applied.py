"""Applies a statement to a reconciliation, and reads what was applied."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tieout.attachments.models import Attachment
from tieout.auth.models import User
from tieout.errors import RuleViolationError
from tieout.ledger.money import ZERO
from tieout.matching.item_edits import delete_items
from tieout.matching.items import Item, save_items
from tieout.matching.models import AppliedStatement, Direction
from tieout.matching.presentation import summarize_proposal, write_summary_note
from tieout.matching.proposal import Proposal, build_proposal
from tieout.matching.schemas import AppliedStatementSummary, FlagCode, ScopeKind
from tieout.matching.scopes import GROUP_SCOPE_KEY
from tieout.reconciliations.models import Reconciliation
from tieout.reconciliations.queries import list_notes
from tieout.reconciliations.service import add_note, record_edit, set_supporting_balance


def apply_statement(
    session: Session,
    reconciliation: Reconciliation,
    maker: User,
    attachment_id: UUID,
    direction: Direction | None,
) -> None:
    """`reconciliation` is locked by lock_for_action. Applying again replaces the earlier result."""
    proposal = build_proposal(session, reconciliation, attachment_id, direction)
    if flag := proposal.blocking_flag:
        raise RuleViolationError(flag.message, code=flag.code)
    record_edit(session, reconciliation, maker)
    previous_items, items = set(proposal.previous_items), set(proposal.items)
    removed_ids = {item.id for item in previous_items} - {item.id for item in items}
    delete_items(session, reconciliation, removed_ids)
    save_items(session, reconciliation, items - previous_items)
    _save_applied_statement(session, reconciliation, proposal)
    if proposal.scope.kind is ScopeKind.GROUP:
        set_supporting_balance(session, reconciliation, maker, proposal.period.closing_balance)
        _add_summary_note(session, reconciliation, maker, proposal)


def _save_applied_statement(session: Session, reconciliation: Reconciliation, proposal: Proposal) -> None:
    replaced_rows = delete(AppliedStatement).where(AppliedStatement.reconciliation_id == reconciliation.id)
    if proposal.scope.kind is not ScopeKind.GROUP:
        replaced_rows = replaced_rows.where(AppliedStatement.scope_key == proposal.scope.key)
    session.execute(replaced_rows)
    session.add(
        AppliedStatement(
            reconciliation_id=reconciliation.id,
            scope_key=proposal.scope.key,
            attachment_id=proposal.attachment.id,
            scope_name=proposal.scope.name,
            account_number=proposal.statement.account_number,
            direction=proposal.direction,
            ledger_balance=reconciliation.ledger_balance,
            carried_amount=_sum_carried_items(proposal.items, reconciliation, proposal.scope.key),
            closing_balance=proposal.period.closing_balance,
            opening_gap=proposal.opening_gap,
            line_count=len(proposal.period.lines),
            matched_line_count=proposal.matched_line_count,
        )
    )


def _add_summary_note(
    session: Session, reconciliation: Reconciliation, maker: User, proposal: Proposal
) -> None:
    """The note lets the work be submitted, so a statement that may be another account's gets none."""
    summary = summarize_proposal(proposal, reconciliation)
    if summary.unexplained_amount != 0 or any(flag.code is FlagCode.OTHER_ACCOUNT for flag in summary.flags):
        return
    body = write_summary_note(summary, reconciliation.company.currency)
    if all(note.body != body for note in list_notes(session, reconciliation.id)):
        add_note(session, reconciliation, maker, body)


def list_applied_statements(
    session: Session, reconciliation: Reconciliation, items: list[Item]
) -> list[AppliedStatementSummary]:
    """`items` are the reconciliation's, from load_items."""
    query = (
        select(AppliedStatement, Attachment.file_name)
        .join(Attachment)
        .where(AppliedStatement.reconciliation_id == reconciliation.id)
        .order_by(AppliedStatement.applied_at)
    )
    return [
        AppliedStatementSummary(
            attachment_id=applied.attachment_id,
            file_name=file_name,
            is_for_group=applied.scope_key == GROUP_SCOPE_KEY,
            scope_name=applied.scope_name,
            direction=applied.direction,
            closing_balance=applied.closing_balance,
            opening_gap=applied.opening_gap,
            line_count=applied.line_count,
            matched_line_count=applied.matched_line_count,
            is_outdated=_is_outdated(applied, reconciliation, items),
        )
        for applied, file_name in session.execute(query)
    ]


def find_supporting_statement(statements: list[AppliedStatementSummary]) -> AppliedStatementSummary | None:
    """Return the statement that the supporting balance stands on, if its result still holds."""
    return next((applied for applied in statements if applied.is_for_group and not applied.is_outdated), None)


def _is_outdated(applied: AppliedStatement, reconciliation: Reconciliation, items: list[Item]) -> bool:
    is_balance_replaced = (
        applied.scope_key == GROUP_SCOPE_KEY and applied.closing_balance != reconciliation.supporting_balance
    )
    return (
        is_balance_replaced
        or applied.ledger_balance != reconciliation.ledger_balance
        or applied.carried_amount != _sum_carried_items(items, reconciliation, applied.scope_key)
    )


def _sum_carried_items(items: list[Item], reconciliation: Reconciliation, scope_key: str) -> Decimal:
    """Cleared items count too, so that clearing one by hand leaves the statement's result current."""
    carried_items = [item for item in items if item.origin_month < reconciliation.month]
    return sum(
        (item.amount for item in carried_items if scope_key in (GROUP_SCOPE_KEY, item.scope_key)), ZERO
    )
