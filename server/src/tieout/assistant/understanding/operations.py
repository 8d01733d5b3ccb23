"""Decides what to do with a question's measures, and builds the query."""

from dataclasses import replace
from itertools import pairwise

from tieout.assistant.query import Dimension, Measure, Metric, Operation, Order, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.adjustments import apply_adjustments, get_measure_account_ids
from tieout.assistant.understanding.measures import resolve_measure
from tieout.assistant.understanding.overviews import build_overview_query, get_limit, get_mode, get_order
from tieout.assistant.understanding.periods import list_ranges, select_comparison_ranges
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.terms import Kind, has_term, list_values
from tieout.assistant.understanding.time_phrases import Clock
from tieout.assistant.understanding.total_measures import MARGINS, build_ratio_measure, build_total_measure
from tieout.ledger.comparisons import ComparisonMode
from tieout.ledger.metrics.ratios import Ratio
from tieout.ledger.metrics.totals import TYPE_TOTALS, Total
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.periods import MonthRange, add_months

MAX_VALUE_COUNT = 12

_CHANGE_OPERATIONS = ("change", "increase", "decrease", "difference")
_PERIOD_DIMENSIONS = {"trend": Dimension.MONTH, "quarterly": Dimension.QUARTER, "yearly": Dimension.YEAR}
_RANK_OFFSETS = {"second": 1, "2nd": 1, "third": 2, "3rd": 2}
_DOCUMENT_STEMS = {"bill", "invoice", "payment", "receipt"}


def build_query(scope: Scope, clock: Clock) -> Query:
    if overview := build_overview_query(scope, clock):
        return overview
    frame = scope.frame
    measures = [apply_adjustments(resolve_measure(segment, scope), scope) for segment in frame.segments]
    measures = _apply_percent(list(dict.fromkeys(measures)), scope)
    ranges = list_ranges(frame.times, clock, is_balance=measures[0].is_balance)
    # What is "brought forward from last year" is that year's closing balance.
    if (
        scope.has_operation("opening")
        and measures[0].is_balance
        and not any(time.is_base for time in frame.times)
    ):
        starts = [months.first for months in ranges] or [clock.calendar.get_year_start(clock.month)]
        ranges = [MonthRange(month, month).shift(-1) for month in starts]
    if len(measures) * len(ranges) > MAX_VALUE_COUNT or len(measures) > MAX_VALUE_COUNT:
        raise UnanswerableError(Outcome.UNSUPPORTED, "That is too many figures at once. Ask for fewer.")
    query = Query(Operation.VALUE, tuple(measures), tuple(ranges), frame)
    if len(measures) > 1:
        return _combine_measures(query, scope)
    return (
        _build_series(query, scope, clock)
        or _build_comparison(query, scope, clock)
        or _combine_ranges(query, scope)
    )


def _is_change(scope: Scope) -> bool:
    return scope.has_operation(*_CHANGE_OPERATIONS, "explain") or get_mode(scope) is not None


def _is_percent(scope: Scope) -> bool:
    return scope.has_operation("percent") or has_term(scope.frame.controls, Kind.CONNECTIVE, "divided")


def _apply_percent(measures: list[Measure], scope: Scope) -> list[Measure]:
    """Read "GP %" as the margin, and "rent %" and "Apex's share" as a division by the obvious base."""
    is_division = has_term(scope.frame.controls, Kind.CONNECTIVE, "divided") and len(measures) == 2
    if is_division:
        is_margin = measures[0].metric in MARGINS and measures[1].metric is Total.REVENUE
        return [build_ratio_measure(MARGINS[Total(measures[0].metric)])] if is_margin else measures
    is_percent_change = _is_change(scope) and not _is_percent_after_subject(scope)
    if not _is_percent(scope) or is_percent_change or scope.has_operation("top", "bottom", "breakdown"):
        return measures
    if all(measure.metric in MARGINS or isinstance(measure.metric, Ratio) for measure in measures):
        return [
            build_ratio_measure(MARGINS[Total(measure.metric)]) if measure.metric in MARGINS else measure
            for measure in measures
        ]
    is_comparison = scope.has_operation("compare") or has_term(
        scope.frame.controls, Kind.CONNECTIVE, "versus"
    )
    if len(measures) > 1 or is_comparison:
        return measures
    (measure,) = measures
    if measure.metric is Flow.SPEND and measure.party_name:
        return [measure, Measure(Flow.SPEND, "Billed by vendors")]
    bases = {Metric.OWED_TO_VENDOR: Total.PAYABLES, Metric.OWED_BY_CUSTOMER: Total.RECEIVABLES}
    if measure.metric not in bases and (measure.is_balance or measure.metric is Total.REVENUE):
        raise UnanswerableError(Outcome.NEEDS_CLARIFICATION, f"{measure.label} as a percentage of what?")
    return [
        measure,
        build_total_measure(next((bases[key] for key in bases if key is measure.metric), Total.REVENUE)),
    ]


def _is_percent_after_subject(scope: Scope) -> bool:
    """Whether the question says "GP percent" or "NP ratio", and not "percent change"."""
    ends = {term.end for segment in scope.frame.segments for term in segment if term.value in MARGINS}
    change_starts = {term.start for term in scope.frame.controls if term.value in _CHANGE_OPERATIONS}
    percents = [term for term in scope.frame.controls if term.value == "percent"]
    return any(term.start in ends and term.end not in change_starts for term in percents)


def _combine_measures(query: Query, scope: Scope) -> Query:
    connectives = list_values(scope.frame.controls, Kind.CONNECTIVE)
    measures = query.measures
    has_ratio = any(isinstance(measure.metric, Ratio) for measure in measures)
    is_pair = len(measures) == 2 and len(query.ranges) <= 1 and not has_ratio
    if _is_percent(scope) and is_pair and "versus" not in connectives:
        return replace(query, operation=Operation.SHARE)
    if ("minus" in connectives or scope.has_operation("difference")) and is_pair:
        return replace(query, operation=Operation.DIFFERENCE)
    is_series = scope.has_operation(*_PERIOD_DIMENSIONS, "top", "bottom", "breakdown", "average", "count")
    if (
        is_series
        or (_is_change(scope) and "versus" not in connectives)
        or {"minus", "divided"} & set(connectives)
    ):
        labels = [measure.label for measure in measures]
        raise UnanswerableError(
            Outcome.NEEDS_CLARIFICATION, "I can do that for one figure at a time. Which first?", labels
        )
    is_separate = scope.has_operation("compare", "separate") or "versus" in connectives
    is_sum = (
        "plus" in connectives
        or scope.has_operation("sum")
        or all(m.metric is Metric.ACCOUNTS for m in measures)
    )
    if is_sum and not is_separate and len(query.ranges) <= 1 and _can_add(measures, scope):
        return replace(query, operation=Operation.SUM)
    return query


def _can_add(measures: tuple[Measure, ...], scope: Scope) -> bool:
    """Only like figures that do not overlap have a sum."""
    if all(
        isinstance(measure.metric, Flow | Metric) and measure.metric is not Metric.ACCOUNTS
        for measure in measures
    ):
        qualifiers = {
            (not m.party_name, not m.tds_section, not m.gst_component, not m.account_ids) for m in measures
        }
        return len({measure.metric for measure in measures}) == 1 and len(qualifiers) == 1
    if not all(measure.metric is Metric.ACCOUNTS or measure.metric in TYPE_TOTALS for measure in measures):
        return False
    account_ids = [key for measure in measures for key in get_measure_account_ids(measure, scope)]
    categories = {scope.ledger.snapshot.accounts[key].type.category for key in account_ids}
    return len(categories) == 1 and len(account_ids) == len(set(account_ids))


def _build_series(query: Query, scope: Scope, clock: Clock) -> Query | None:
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
    if _is_change(scope) and not scope.has_operation("explain"):
        return _build_movers(query, dimension, scope, clock)
    return (
        None
        if scope.has_operation("explain")
        else replace(query, operation=Operation.RANK, dimension=dimension)
    )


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
    return replace(query, operation=Operation.MOVERS, ranges=_get_comparison_ranges(measure, scope, clock))


def _names_document(scope: Scope) -> bool:
    return any(stem in _DOCUMENT_STEMS for term in scope.frame.segments[0] for stem in term.stems)


def _is_about_entries(scope: Scope) -> bool:
    terms = [term for segment in scope.frame.segments for term in segment]
    is_listing = scope.has_operation("top", "bottom", "list") and not has_term(terms, Kind.ROLE)
    is_listing = is_listing and not has_term(scope.frame.controls, Kind.DIMENSION)
    is_owed = has_term(terms, Kind.ACTION, "outstanding", "payable", "receivable")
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
    for operation, dimension in _PERIOD_DIMENSIONS.items():
        if scope.has_operation(operation):
            return dimension
    is_many_months = any(time.months.month_count > 2 for time in scope.frame.times)
    if get_mode(scope) is ComparisonMode.MOM and is_many_months:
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


def _has_split_word(scope: Scope) -> bool:
    """Whether the question says "sectionwise" or "each vendor"."""
    controls = scope.frame.controls
    has_parts = has_term(controls, Kind.DIMENSION) or has_term(scope.frame.segments[0], Kind.ROLE)
    return any(term.text.endswith("wise") for term in controls) or (
        has_parts and scope.has_operation("separate")
    )


def _get_comparison_ranges(measure: Measure, scope: Scope, clock: Clock) -> tuple[MonthRange, MonthRange]:
    history = scope.ledger.snapshot.history
    return select_comparison_ranges(
        scope.frame.times, get_mode(scope), clock, history, is_balance=measure.is_balance
    )


def _build_comparison(query: Query, scope: Scope, clock: Clock) -> Query | None:
    is_versus = scope.has_operation("compare") or (
        has_term(scope.frame.controls, Kind.CONNECTIVE, "versus")
        and (len(query.ranges) > 1 or any(time.is_base for time in scope.frame.times))
    )
    if not (is_versus or _is_change(scope)) or len(query.ranges) > 2:
        return None
    if scope.has_operation("explain"):
        operation = Operation.EXPLAIN
    else:
        operation = Operation.CHANGE if _is_change(scope) else Operation.COMPARE
    ranges = _get_comparison_ranges(query.measures[0], scope, clock)
    is_percent = _is_percent(scope) and not isinstance(query.measures[0].metric, Ratio)
    return replace(query, operation=operation, ranges=ranges, is_percent=is_percent)


def _combine_ranges(query: Query, scope: Scope) -> Query:
    measure, ranges = query.measures[0], sorted(query.ranges, key=lambda months: months.first)
    is_additive = not measure.is_balance and not isinstance(measure.metric, Ratio)
    is_disjoint = all(add_months(a.last, 1) <= b.first for a, b in pairwise(ranges))
    if (
        len(ranges) > 1
        and is_additive
        and is_disjoint
        and (scope.has_operation("sum") or has_term(scope.frame.controls, Kind.CONNECTIVE, "plus"))
        and not scope.has_operation("separate")
    ):
        return replace(query, operation=Operation.SUM)
    return query
