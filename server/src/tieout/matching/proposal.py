"""Works out what applying a statement to a reconciliation would do. It writes nothing."""

from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tieout.attachments.models import Attachment, ExtractionStatus, OwnerType
from tieout.attachments.queries import STATEMENT_ADAPTER
from tieout.errors import NotFoundError, RuleViolationError
from tieout.ledger.entries import build_date_condition
from tieout.ledger.models import LedgerAccount, LedgerEntry
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange
from tieout.matching import flags
from tieout.matching.comparison import Comparison, compare_lines, select_carried_items, update_items
from tieout.matching.items import Item, load_items
from tieout.matching.lines import sum_amounts
from tieout.matching.models import AppliedStatement, Direction
from tieout.matching.period import PeriodStatement, cut_to_period, suggest_direction
from tieout.matching.schemas import ProposalFlag, ScopeKind
from tieout.matching.scopes import Scope, load_scopes, select_scope
from tieout.reconciliations.models import Reconciliation
from tieout.statements.statement import Statement


@dataclass(frozen=True, slots=True)
class Proposal:
    attachment: Attachment
    statement: Statement
    direction: Direction
    period: PeriodStatement
    scope: Scope
    flags: list[ProposalFlag]
    # The scope's items before and after applying, including cleared ones.
    previous_items: list[Item]
    items: list[Item]
    # None when a flag or missing entries prevent matching.
    comparison: Comparison | None = None
    opening_gap: Decimal | None = None

    @property
    def blocking_flag(self) -> ProposalFlag | None:
        return next((flag for flag in self.flags if flag.is_blocking), None)

    @property
    def matched_line_count(self) -> int:
        return len(self.period.lines) - len(self.comparison.unmatched_lines) if self.comparison else 0


def build_proposal(
    session: Session, reconciliation: Reconciliation, attachment_id: UUID, direction: Direction | None
) -> Proposal:
    month = reconciliation.month
    attachment, statement = _load_statement(session, reconciliation, attachment_id)
    group, parts = load_scopes(session, reconciliation)
    found_scope = select_scope(
        group, parts, statement.heading, cut_to_period(statement, month, Direction.AS_PRINTED)
    )
    scope = found_scope or group
    direction = direction or suggest_direction(
        statement, month, reconciliation.gl_group.type, scope.entries, scope.opening_balance
    )
    previous_account_number = _find_previous_account_number(session, reconciliation, scope)
    possible_flags = (
        flags.find_period_flag(statement, month, [entry.date for entry in scope.entries]),
        flags.create_unknown_scope_flag(group.name) if found_scope is None else None,
        flags.find_account_number_flag(statement.account_number, previous_account_number, scope.name),
    )
    items = [
        item
        for item in load_items(session, reconciliation)
        if scope.kind is ScopeKind.GROUP or item.scope_key == scope.key
    ]
    proposal = Proposal(
        attachment=attachment,
        statement=statement,
        direction=direction,
        period=cut_to_period(statement, month, direction),
        scope=scope,
        flags=[flag for flag in possible_flags if flag],
        previous_items=items,
        items=items,
    )
    if proposal.blocking_flag:
        return proposal
    # Without entries, every line would falsely appear to be missing from the books.
    if not scope.entries and (scope.entry_gap != 0 or not _has_entries(session, reconciliation)):
        return replace(proposal, flags=[*proposal.flags, flags.create_no_entries_flag(month)])
    return _add_comparison(proposal, reconciliation)


def _add_comparison(proposal: Proposal, reconciliation: Reconciliation) -> Proposal:
    scope, period = proposal.scope, proposal.period
    carried_items = select_carried_items(proposal.previous_items, reconciliation.month)
    comparison = compare_lines(scope.entries, period.lines, carried_items)
    # An unmatched entry from before the statement begins belongs to the opening balance, and is no item.
    first_day = proposal.statement.first_day or date.min
    earlier_entries = [entry for entry in comparison.unmatched_entries if entry.date < first_day]
    comparison = replace(
        comparison,
        unmatched_entries=[entry for entry in comparison.unmatched_entries if entry.date >= first_day],
    )
    opening_gap = None
    if scope.opening_balance is not None:
        carried_total = sum((item.amount for item in carried_items), ZERO)
        opening_gap = (
            scope.opening_balance + sum_amounts(earlier_entries) - period.opening_balance - carried_total
        )
    line_count = len(period.lines)
    result_flags = flags.iterate_result_flags(
        scope,
        opening_gap,
        line_count,
        line_count - len(comparison.unmatched_lines),
        reconciliation.company.currency,
    )
    return replace(
        proposal,
        flags=[*proposal.flags, *result_flags],
        items=update_items(
            proposal.previous_items, comparison, reconciliation.id, reconciliation.month, scope.key
        ),
        comparison=comparison,
        opening_gap=opening_gap,
    )


def _load_statement(
    session: Session, reconciliation: Reconciliation, attachment_id: UUID
) -> tuple[Attachment, Statement]:
    attachment = session.get(Attachment, attachment_id)
    owner = attachment and (attachment.owner_type, attachment.owner_id)
    if attachment is None or owner != (OwnerType.RECONCILIATION, reconciliation.id):
        raise NotFoundError("This file is not attached to the reconciliation.")
    if attachment.extraction_status is ExtractionStatus.PENDING:
        raise RuleViolationError(
            "The file is still being read. Try again shortly.", code="extraction_pending"
        )
    if attachment.statement is None:
        cause = attachment.extraction_error or attachment.statement_error
        raise RuleViolationError(cause or "No statement was found in this file.", code="not_a_statement")
    return attachment, STATEMENT_ADAPTER.validate_python(attachment.statement.content)


def _find_previous_account_number(
    session: Session, reconciliation: Reconciliation, scope: Scope
) -> str | None:
    query = (
        select(AppliedStatement.account_number)
        .join(Reconciliation)
        .where(
            Reconciliation.gl_group_id == reconciliation.gl_group_id,
            Reconciliation.month < reconciliation.month,
            AppliedStatement.scope_key == scope.key,
            AppliedStatement.account_number.is_not(None),
        )
        .order_by(Reconciliation.month.desc())
    )
    return session.scalar(query.limit(1))


def _has_entries(session: Session, reconciliation: Reconciliation) -> bool:
    """Whether any entries of the company were imported for the month."""
    query = exists().where(
        LedgerAccount.company_id == reconciliation.company_id,
        LedgerEntry.account_id == LedgerAccount.id,
        build_date_condition(MonthRange(reconciliation.month, reconciliation.month)),
    )
    return session.scalars(select(query)).one()
