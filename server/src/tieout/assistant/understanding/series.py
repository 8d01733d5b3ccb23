"""Builds the queries that split one measure: trends, averages, rankings, counts and entries."""

from dataclasses import replace

from tieout.assistant.query import Dimension, Measure, Metric, Operation, Order, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.adjustments import get_measure_account_ids
from tieout.assistant.understanding.controls import (
    get_comparison_ranges,
    get_limit,
    get_mode,
    get_order,
    is_change,
)
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.terms import OWED_ACTIONS, Kind, has_term, list_values
from tieout.assistant.understanding.time_phrases import Clock
from tieout.ledger.comparisons import ComparisonMode
from tieout.ledger.metrics.totals import TYPE_TOTALS, Total
from tieout.ledger.metrics.vouchers import Flow

PERIOD_DIMENSIONS = {"trend": Dimension.MONTH, "quarterly": Dimension.QUARTER, "yearly": Dimension.YEAR}
_RANK_OFFSETS = {"second": 1, "2nd": 1, "third": 2, "3rd": 2}
_EXTREME_WORDS = ("highest", "lowest", "maximum", "minimum", "max", "min")
_DOCUMENT_STEMS = {"bill", "invoice", "payment", "receipt"}


def build_series(query: Query, scope: Scope, clock: Clock) -> Query | None:
    """Build a trend, an average, a ranking or a list of entries."""
    is_ranking = scope.has_operation("top", "bottom")
    dimension = _find_dimension(query.measures[0], scope)
    rank_offset = max((_RANK_OFFSETS.get(term.words[0], 0) for term in scope.frame.controls), default=0)
    if rank_offset and dimension not in (Dimension.PARTY, Dimension.LEDGER):
        raise UnanswerableError(Outcome.UNSUPPORTED, "Ask for the top few instead.")
    query = replace(query, order=get_order(scope), limit=get_limit(scope), rank_offset=rank_offset)
    if scope.has_operation("count"):
        return _build_count(query, dimension, scope)
    if _is_about_entries(scope):
        return replace(query, operation=Operation.ENTRIES, order=query.order if is_ranking else Order.LATEST)
    if scope.has_operation("average"):
        _validate_average(query.measures[0], dimension, scope)
        return replace(query, operation=Operation.AVERAGE)
    if dimension in (Dimension.MONTH, Dimension.QUARTER, Dimension.YEAR):
        is_single_month = len(query.ranges) == 1 and query.ranges[0].month_count == 1
        if is_single_month and dimension is Dimension.MONTH and not is_ranking:
            return None
        is_ranking = is_ranking or has_term(scope.frame.controls, Kind.DIMENSION, "month", "quarter")
        return replace(
            query, operation=Operation.RANK if is_ranking else Operation.TREND, dimension=dimension
        )
    if dimension is None:
        return None
    if is_change(scope) and not scope.has_operation("explain"):
        return _build_movers(query, dimension, scope, clock)
    return (
        None
        if scope.has_operation("explain")
        else replace(query, operation=Operation.RANK, dimension=dimension)
    )


def _validate_average(measure: Measure, dimension: Dimension | None, scope: Scope) -> None:
    """An average is per month, so "average invoice" and "average per quarter" must not be given it."""
    is_monthly = any("month" in term.text for term in scope.frame.controls)
    is_per_document = _names_document(scope) and measure.metric is not Metric.ACCOUNTS and not is_monthly
    is_compared = scope.has_operation("compare") or has_term(scope.frame.controls, Kind.CONNECTIVE, "versus")
    if is_compared:
        raise UnanswerableError(Outcome.UNSUPPORTED, "I cannot compare with an average. Ask for each figure.")
    if is_per_document or dimension not in (None, Dimension.MONTH):
        message = "I can work out monthly averages only."
        raise UnanswerableError(Outcome.UNSUPPORTED, message, [f"Monthly average of {measure.label}"])


def _build_count(query: Query, dimension: Dimension | None, scope: Scope) -> Query:
    if dimension is Dimension.PARTY:
        return replace(query, operation=Operation.COUNT_PARTIES, dimension=dimension)
    if not scope.has_operation("entries") and not _names_document(scope):
        raise UnanswerableError(Outcome.UNSUPPORTED, "I can count vouchers, vendors and customers only.")
    return replace(query, operation=Operation.COUNT_ENTRIES)


def _build_movers(query: Query, dimension: Dimension, scope: Scope, clock: Clock) -> Query:
    measure = query.measures[0]
    if dimension is not Dimension.LEDGER or not get_measure_account_ids(measure, scope):
        message = "I can rank changes by ledger only. Ask why a ledger changed to see the parties behind it."
        raise UnanswerableError(Outcome.UNSUPPORTED, message)
    return replace(query, operation=Operation.MOVERS, ranges=get_comparison_ranges(measure, scope, clock))


def _names_document(scope: Scope) -> bool:
    return any(stem in _DOCUMENT_STEMS for term in scope.frame.segments[0] for stem in term.stems)


def _is_about_entries(scope: Scope) -> bool:
    terms = [term for segment in scope.frame.segments for term in segment]
    is_listing = scope.has_operation("top", "bottom", "list") and not has_term(terms, Kind.ROLE)
    is_listing = is_listing and not has_term(scope.frame.controls, Kind.DIMENSION)
    is_owed = has_term(terms, Kind.ACTION, *OWED_ACTIONS)
    names_entries = scope.has_operation("entries") and not scope.has_operation("sum")
    return (
        names_entries
        or scope.has_operation("latest")
        or (_names_document(scope) and is_listing and not is_owed)
    )


def _find_dimension(measure: Measure, scope: Scope) -> Dimension | None:
    named = list_values(scope.frame.controls, Kind.DIMENSION)
    for value in ("month", "quarter"):
        if value in named:
            return Dimension(value)
    for operation, dimension in PERIOD_DIMENSIONS.items():
        if scope.has_operation(operation):
            return dimension
    is_many_months = any(time.months.month_count > 2 for time in scope.frame.times)
    if (get_mode(scope) is ComparisonMode.MOM and is_many_months) or _asks_for_peak(measure, scope):
        return Dimension.MONTH
    terms = scope.frame.segments[0]
    is_split = scope.has_operation("top", "bottom", "breakdown") or _has_split_word(scope)
    is_listing = scope.has_operation("list", "count") or has_term(terms, Kind.ROLE, "any")
    if has_term(terms, Kind.ROLE) and not measure.party_name and (is_split or is_listing):
        return Dimension.PARTY
    if not is_split and not (is_listing and (named or measure.metric in TYPE_TOTALS)):
        return None
    if measure.metric in (Flow.TDS_DEDUCTED, Flow.TDS_DEPOSITED):
        return Dimension.PARTY if measure.tds_section else Dimension.SECTION
    if "gst" in measure.metric:
        return Dimension.COMPONENT
    is_by_party = measure.metric in (Total.PAYABLES, Total.RECEIVABLES, Flow.SPEND, Flow.PAID, Flow.RECEIVED)
    return (
        Dimension.PARTY
        if is_by_party and not measure.party_name and "ledger" not in named
        else Dimension.LEDGER
    )


def _asks_for_peak(measure: Measure, scope: Scope) -> bool:
    """Whether months are ranked, as in "peak sales" and "lowest bank balance this year"."""
    frame = scope.frame
    if has_term(frame.controls, Kind.DIMENSION) or get_limit(scope) or scope.has_operation("list"):
        return False
    words = {term.text for term in frame.controls}
    is_balance_over_time = measure.is_balance and any(time.months.month_count > 1 for time in frame.times)
    is_extreme = not words.isdisjoint(_EXTREME_WORDS) and not has_term(frame.segments[0], Kind.ROLE)
    return "peak" in words or (is_balance_over_time and is_extreme)


def _has_split_word(scope: Scope) -> bool:
    """Whether the question says "sectionwise" or "each vendor"."""
    controls = scope.frame.controls
    has_parts = has_term(controls, Kind.DIMENSION) or has_term(scope.frame.segments[0], Kind.ROLE)
    return any(term.text.endswith("wise") for term in controls) or (
        has_parts and scope.has_operation("separate")
    )
