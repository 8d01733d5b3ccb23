"""Answers about the reconciliations of a month."""

from collections import Counter
from collections.abc import Callable
from decimal import Decimal

from tieout.assistant.answers.evaluation import evaluate_measure
from tieout.assistant.answers.writer import MAX_TABLE_ROW_COUNT, AnswerWriter, build_figure, count_nouns
from tieout.assistant.query import CloseFilter, Query
from tieout.assistant.schemas import AnswerTable, AnswerTableRow, MessageContent
from tieout.auth.models import User
from tieout.ledger.context import LedgerContext
from tieout.ledger.metrics.results import (
    FigureUnit,
    MetricUnavailableError,
    MissingPeriodError,
    Source,
    join_words,
)
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, format_month
from tieout.reconciliations.queries import list_reconciliations
from tieout.reconciliations.rules import ReconciliationStatus
from tieout.reconciliations.schemas import ReconciliationSummary

_Predicate = Callable[[ReconciliationSummary], bool]

# The reconciliations that a filter selects, and the words that follow their number: singular, plural.
_FILTERS: dict[CloseFilter, tuple[_Predicate, str, str]] = {
    CloseFilter.WAITING: (lambda row: row.is_waiting_for_user, "is waiting for you", "are waiting for you"),
    CloseFilter.DIFFERENCES: (lambda row: bool(row.difference), "has a difference", "have a difference"),
    CloseFilter.OPEN: (
        lambda row: row.status is not ReconciliationStatus.APPROVED,
        "is not approved yet",
        "are not approved yet",
    ),
}


def answer_close_status(writer: AnswerWriter, user: User, query: Query) -> MessageContent:
    ledger = writer.ledger
    month = query.ranges[-1].last if query.ranges else writer.month
    months = MonthRange(month, month)
    rows = list_reconciliations(ledger.session, user, LedgerContext(ledger.company, month))
    if not rows:
        raise MissingPeriodError([month])
    if query.measures:
        gl_group_ids = {
            source.gl_group_id for source in evaluate_measure(ledger, query.measures[0], months).sources
        }
        rows = [row for row in rows if row.gl_group.id in gl_group_ids]
    if query.measures and len(rows) == 1:
        selected_rows, sentences = rows, [_describe_reconciliation(writer, rows[0], format_month(month))]
    elif query.close_filter is CloseFilter.STATUS:
        selected_rows = [row for row in rows if row.status is not ReconciliationStatus.APPROVED] or rows
        sentences = [_describe_progress(rows, format_month(month))]
    else:
        selected_rows, sentences = _apply_filter(rows, query.close_filter, format_month(month))
    selected_rows = sorted(
        selected_rows, key=lambda row: (-abs(row.difference or ZERO), -abs(row.ledger_balance))
    )
    shown_rows = selected_rows[:MAX_TABLE_ROW_COUNT]
    if len(selected_rows) > len(shown_rows):
        sentences.append(f"These are the {len(shown_rows)} largest.")
    table_rows = [_build_table_row(row) for row in shown_rows]
    count = build_figure("Reconciliations listed", Decimal(len(selected_rows)), FigureUnit.COUNT)
    return writer.build_answer(
        sentences,
        [count, *(build_figure(row.label, row.value) for row in table_rows)],
        (Source(row.gl_group.id, months, row.ledger_balance) for row in shown_rows),
        headline=None,
        table=AnswerTable(title=format_month(month), rows=table_rows),
    )


def _format_status(status: ReconciliationStatus) -> str:
    return status.replace("_", " ")


def _apply_filter(
    rows: list[ReconciliationSummary], close_filter: CloseFilter, month_label: str
) -> tuple[list[ReconciliationSummary], list[str]]:
    status_words = close_filter.replace("_", " ")
    is_selected, singular, plural = _FILTERS.get(close_filter) or (
        lambda row: row.status.value == close_filter.value,
        f"is {status_words}",
        f"are {status_words}",
    )
    selected_rows = list(filter(is_selected, rows))
    caveats = []
    unset_count = sum(row.difference is None for row in rows)
    if close_filter is CloseFilter.DIFFERENCES and unset_count:
        caveats.append(f"There is no supporting balance yet on {unset_count} of {len(rows)}.")
    if not selected_rows:
        caveats = caveats or [_describe_progress(rows, month_label)]
        raise MetricUnavailableError(" ".join([f"No reconciliation for {month_label} {singular}.", *caveats]))
    predicate = singular if len(selected_rows) == 1 else plural
    return selected_rows, [
        f"{count_nouns(len(selected_rows), 'reconciliation')} for {month_label} {predicate}.",
        *caveats,
    ]


def _describe_progress(rows: list[ReconciliationSummary], month_label: str) -> str:
    counts = Counter(row.status for row in rows)
    states = [
        f"{counts[status]} {_format_status(status)}"
        for status in reversed(ReconciliationStatus)
        if counts[status]
    ]
    return f"{month_label} has {count_nouns(len(rows), 'reconciliation')}: {join_words(states)}."


def _describe_reconciliation(writer: AnswerWriter, row: ReconciliationSummary, month_label: str) -> str:
    if row.difference is None:
        state = "has no supporting balance yet"
    else:
        state = (
            f"has a difference of {writer.format_value(row.difference)}"
            if row.difference
            else "has no difference"
        )
    reason = (
        f" The checker wrote: “{row.return_reason}”" if row.status is ReconciliationStatus.RETURNED else ""
    )
    status = _format_status(row.status)
    return f"The {month_label} reconciliation of {row.gl_group.name} is {status} and {state}.{reason}"


def _build_table_row(row: ReconciliationSummary) -> AnswerTableRow:
    amount_name = "difference" if row.difference else "ledger balance"
    return AnswerTableRow(
        label=row.gl_group.name,
        value=row.difference or row.ledger_balance,
        unit=FigureUnit.CURRENCY,
        detail=f"{_format_status(row.status).capitalize()} · {amount_name}",
        reconciliation_id=row.id,
    )
