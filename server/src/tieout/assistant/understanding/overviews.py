"""Questions about the month as a whole: its close, its summary and its largest changes."""

from dataclasses import replace

from tieout.assistant.query import CloseFilter, Measure, Operation, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.confidence import OFF_TOPIC_MESSAGE
from tieout.assistant.understanding.controls import (
    get_limit,
    get_mode,
    get_order,
)
from tieout.assistant.understanding.ledger_measures import resolve_ledger_measure
from tieout.assistant.understanding.measures import resolve_measure
from tieout.assistant.understanding.periods import list_ranges, select_comparison_ranges
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.terms import Kind, Term, has_term, is_measure_term, list_values
from tieout.assistant.understanding.time_phrases import Clock
from tieout.assistant.understanding.total_measures import build_ratio_measure, build_total_measure
from tieout.ledger.metrics.ratios import Ratio
from tieout.ledger.metrics.totals import Total

HELP_MESSAGE = (
    "Ask me about a ledger or its entries, a vendor or customer, GST, TDS, profit or a ratio, for any "
    "month, quarter or year. I can compare periods, rank, show a trend, explain a change, say where the "
    "close stands and read a file that you attach. Every figure is computed and shows its sources."
)
_BALANCE_SHEET_TOTALS = (Total.ASSETS, Total.LIABILITIES, Total.NET_WORTH, Total.WORKING_CAPITAL)
_KEY_RATIOS = (
    Ratio.GROSS_MARGIN,
    Ratio.NET_MARGIN,
    Ratio.CURRENT_RATIO,
    Ratio.QUICK_RATIO,
    Ratio.DEBT_TO_EQUITY,
)
# A status is more specific than "open", and anything is more specific than the whole close.
_CLOSE_FILTER_PRECEDENCE = (
    CloseFilter.WAITING,
    CloseFilter.DIFFERENCES,
    CloseFilter.NOT_STARTED,
    CloseFilter.IN_PROGRESS,
    CloseFilter.SUBMITTED,
    CloseFilter.RETURNED,
    CloseFilter.APPROVED,
    CloseFilter.OPEN,
    CloseFilter.STATUS,
)
_CLOSE_WORDS = ("pending", "left", "remaining")


def build_overview_query(scope: Scope, clock: Clock) -> Query | None:
    """Return None when the question is about measures of its own."""
    frame = scope.frame
    terms = [term for segment in frame.segments for term in segment if is_measure_term(term)]
    query = Query(Operation.SUMMARY, (), tuple(list_ranges(frame.times, clock, is_balance=False)), frame)
    if close_filter := _find_close_filter(terms, scope):
        measures = _list_close_measures(terms, scope)
        if measures is not None:
            return replace(
                query, operation=Operation.CLOSE_STATUS, measures=measures, close_filter=close_filter
            )
    if any(term.value != "any" or term.kind is not Kind.ROLE for term in terms):
        return None
    if (
        frame.segments
        and not frame.controls
        and (measure := resolve_ledger_measure(frame.segments[0], scope))
    ):
        return replace(query, operation=Operation.VALUE, measures=(measure,))
    return _build_general_query(query, scope, clock)


def _find_close_filter(terms: list[Term], scope: Scope) -> CloseFilter | None:
    filters = {CloseFilter(value) for value in list_values(scope.frame.controls, Kind.CLOSE)}
    is_pending = any(term.text in _CLOSE_WORDS or (filters and term.value == "outstanding") for term in terms)
    is_bare = all(term.kind is Kind.ACTION for term in terms)
    if scope.has_operation("difference") and (filters or not (terms or scope.frame.times[1:])):
        filters.add(CloseFilter.DIFFERENCES)
    if is_pending and (filters or (is_bare and len(terms) == 1)):
        filters.add(CloseFilter.OPEN)
    return next((close_filter for close_filter in _CLOSE_FILTER_PRECEDENCE if close_filter in filters), None)


def _list_close_measures(terms: list[Term], scope: Scope) -> tuple[Measure, ...] | None:
    """Return the ledgers whose reconciliations are asked about, or None when the close is only mentioned."""
    subjects = tuple(
        term for term in terms if term.kind is not Kind.ACTION or term.value in ("payable", "receivable")
    )
    subjects = tuple(term for term in subjects if not term.matches(Kind.ROLE, "any"))
    if not subjects:
        return ()
    if (
        has_term(subjects, Kind.PARTY)
        or has_term(subjects, Kind.RATIO)
        or has_term(terms, Kind.ACTION, "deducted")
    ):
        return None
    if not has_term(scope.frame.controls, Kind.CLOSE, "status", "differences") or has_term(
        terms, Kind.ACTION, "balance"
    ):
        return None
    if has_term(subjects, Kind.TAX):
        subjects = (*subjects, Term(Kind.ACTION, "balance", ("balance",)))
    return (resolve_measure(subjects, scope),)


def _build_general_query(query: Query, scope: Scope, clock: Clock) -> Query:
    if scope.has_operation("change", "increase", "decrease") or get_mode(scope):
        history = scope.ledger.snapshot.history
        ranges = select_comparison_ranges(
            scope.frame.times, get_mode(scope), clock, history, is_balance=False
        )
        return replace(
            query, operation=Operation.MOVERS, ranges=ranges, order=get_order(scope), limit=get_limit(scope)
        )
    if scope.has_operation("balance_sheet"):
        return replace(
            query, operation=Operation.VALUE, measures=tuple(map(build_total_measure, _BALANCE_SHEET_TOTALS))
        )
    if scope.has_operation("ratios") or any(term.text == "ratios" for term in scope.frame.controls):
        return replace(
            query, operation=Operation.VALUE, measures=tuple(map(build_ratio_measure, _KEY_RATIOS))
        )
    if scope.has_operation("summary") and len(query.ranges) <= 1:
        return query
    if scope.has_operation("help"):
        raise UnanswerableError(Outcome.NEEDS_CLARIFICATION, HELP_MESSAGE)
    if scope.has_operation("greeting"):
        is_thanks = any(term.text.startswith(("th", "ty", "cheers")) for term in scope.frame.controls)
        message = "You are welcome." if is_thanks else "Hello. What would you like to know about the books?"
        raise UnanswerableError(Outcome.NEEDS_CLARIFICATION, message)
    if scope.frame.times or scope.frame.controls:
        raise UnanswerableError(Outcome.NEEDS_CLARIFICATION, "Which ledger, party or figure do you mean?")
    raise UnanswerableError(Outcome.UNSUPPORTED, OFF_TOPIC_MESSAGE)
