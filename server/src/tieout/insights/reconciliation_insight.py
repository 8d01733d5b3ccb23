"""Writes the insight of a reconciliation: its difference, its movement and what is unusual."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tieout.insights.hints import Difference, describe_abnormal_side, list_hints
from tieout.insights.models import Insight
from tieout.insights.reconciling_items import describe_items, describe_stale_item, describe_statement
from tieout.insights.schemas import InsightSummary
from tieout.insights.store import InsightSubject, get_current_insight
from tieout.ledger.comparisons import ComparisonMode
from tieout.ledger.entries import Entry, build_date_condition, build_group_condition, load_entries
from tieout.ledger.models import LedgerEntry
from tieout.ledger.money import format_money
from tieout.ledger.periods import MonthRange, add_months, format_month
from tieout.matching.applied import find_supporting_statement, list_applied_statements
from tieout.matching.items import calculate_unexplained_amount, load_items, summarize_open_items
from tieout.matching.schemas import AppliedStatementSummary, ItemSummary
from tieout.reconciliations.models import Reconciliation
from tieout.variances.analysis import VarianceAnalysis, analyze_mode
from tieout.variances.explanation import describe_entry_coverage, list_explanation_sentences
from tieout.variances.facts import VarianceFacts

_CANDIDATE_MONTH_COUNT = 3
_MAX_CANDIDATE_COUNT = 20


@dataclass(frozen=True, slots=True)
class _Inputs:
    ledger_balance: Decimal
    supporting_balance: Decimal | None
    previous_difference: Decimal | None
    open_items: list[ItemSummary]
    statement: AppliedStatementSummary | None


def get_reconciliation_insight(session: Session, reconciliation: Reconciliation) -> InsightSummary | None:
    return get_current_insight(session, load_reconciliation_subject(session, reconciliation))


def load_reconciliation_subject(session: Session, reconciliation: Reconciliation) -> InsightSubject:
    items = load_items(session, reconciliation)
    return create_reconciliation_subject(
        session,
        reconciliation,
        summarize_open_items(items, reconciliation),
        list_applied_statements(session, reconciliation, items),
    )


def create_reconciliation_subject(
    session: Session,
    reconciliation: Reconciliation,
    open_items: list[ItemSummary],
    applied_statements: list[AppliedStatementSummary],
) -> InsightSubject:
    inputs = _Inputs(
        reconciliation.ledger_balance,
        reconciliation.supporting_balance,
        _load_previous_difference(session, reconciliation),
        open_items,
        find_supporting_statement(applied_statements),
    )
    return InsightSubject(
        reconciliation.company,
        Insight.reconciliation_id,
        reconciliation.id,
        inputs,
        write_text=lambda: _write_text(session, reconciliation, inputs),
    )


def _load_previous_difference(session: Session, reconciliation: Reconciliation) -> Decimal | None:
    if not reconciliation.difference:
        return None
    return session.scalar(
        select(Reconciliation.ledger_balance - Reconciliation.supporting_balance).where(
            Reconciliation.gl_group_id == reconciliation.gl_group_id,
            Reconciliation.month == add_months(reconciliation.month, -1),
        )
    )


def _write_text(session: Session, reconciliation: Reconciliation, inputs: _Inputs) -> str:
    analysis = analyze_mode(
        session, reconciliation.company, reconciliation.gl_group, reconciliation.month, ComparisonMode.MOM
    )
    findings = _describe_difference(session, reconciliation, inputs, analysis.facts)
    if abnormal_side := describe_abnormal_side(analysis.facts, inputs.ledger_balance):
        findings.append(abnormal_side)
    return " ".join([*findings, *_describe_movement(analysis, is_brief=len(findings) > 1)])


def _describe_difference(
    session: Session, reconciliation: Reconciliation, inputs: _Inputs, facts: VarianceFacts
) -> list[str]:
    items, statement = inputs.open_items, inputs.statement
    amount = calculate_unexplained_amount(reconciliation.difference, items)
    if inputs.supporting_balance is None or amount is None:
        return []
    sentences = [describe_statement(statement)] if statement else []
    if items:
        sentences.append(describe_items(items, amount, facts.currency))
    elif amount:
        magnitude = format_money(abs(amount), facts.currency)
        sentences.append(
            f"The ledger is {magnitude} {'above' if amount > 0 else 'below'} the supporting balance."
        )
    else:
        sentences.append("The ledger agrees with the supporting balance.")
    if amount:
        difference = Difference(
            facts=facts,
            ledger_balance=inputs.ledger_balance,
            supporting_balance=inputs.supporting_balance,
            unexplained_amount=amount,
            previous_difference=inputs.previous_difference,
            opening_gap=statement.opening_gap if statement else None,
            candidate_entries=_load_candidate_entries(session, reconciliation, amount),
        )
        sentences.extend(list_hints(difference))
    return [*sentences, *filter(None, [describe_stale_item(items, facts.currency)])]


def _describe_movement(analysis: VarianceAnalysis, *, is_brief: bool) -> list[str]:
    facts = analysis.facts
    month_name = format_month(facts.comparison.current.last)
    sentences = list_explanation_sentences(analysis)
    if facts.variance.change is None:
        # The first sentence names the periods to import.
        return sentences[:1]
    if not facts.is_balance:
        # The card shows the year-to-date balance, so the monthly figures need their range.
        sentences[0] = f"For {month_name} alone: {sentences[0]}"
    if not is_brief:
        return sentences
    # A gap in the entries can itself be the cause of a difference, so it is never dropped.
    has_gap = facts.entry_gaps and not facts.ranges_without_entries
    return [sentences[0], *filter(None, [describe_entry_coverage(facts) if has_gap else None])]


def _load_candidate_entries(session: Session, reconciliation: Reconciliation, amount: Decimal) -> list[Entry]:
    months = MonthRange(add_months(reconciliation.month, 1 - _CANDIDATE_MONTH_COUNT), reconciliation.month)
    query = (
        select(LedgerEntry)
        .where(
            build_group_condition(reconciliation.company, reconciliation.gl_group),
            build_date_condition(months),
            (func.abs(LedgerEntry.amount) == abs(amount)) | (func.abs(LedgerEntry.amount) * 2 == abs(amount)),
        )
        .order_by(LedgerEntry.entry_date.desc(), LedgerEntry.id.desc())
        .limit(_MAX_CANDIDATE_COUNT)
    )
    return load_entries(session, reconciliation.gl_group, query)
