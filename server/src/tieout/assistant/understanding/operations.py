"""Decides what to do with a question's measures, and builds the query."""

from dataclasses import replace
from itertools import pairwise

from tieout.assistant.query import Measure, Metric, Operation, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.adjustments import apply_adjustments, get_measure_account_ids
from tieout.assistant.understanding.controls import (
    CHANGE_OPERATIONS,
    get_comparison_ranges,
    is_change,
)
from tieout.assistant.understanding.measures import resolve_measure
from tieout.assistant.understanding.overviews import build_overview_query
from tieout.assistant.understanding.periods import list_ranges
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.series import PERIOD_DIMENSIONS, build_series
from tieout.assistant.understanding.terms import Kind, has_term, list_values
from tieout.assistant.understanding.time_phrases import Clock
from tieout.assistant.understanding.total_measures import (
    MARGINS,
    VENDOR_SPEND,
    build_ratio_measure,
    build_total_measure,
)
from tieout.ledger.metrics.ratios import Ratio
from tieout.ledger.metrics.totals import TYPE_TOTALS, Total
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.periods import MonthRange, add_months

MAX_VALUE_COUNT = 12

_SHARE_BASES: dict[str, Total] = {
    Metric.OWED_TO_VENDOR: Total.PAYABLES,
    Metric.OWED_BY_CUSTOMER: Total.RECEIVABLES,
}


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
        build_series(query, scope, clock)
        or _build_comparison(query, scope, clock)
        or _combine_ranges(query, scope)
    )


def _is_percent(scope: Scope) -> bool:
    return scope.has_operation("percent") or has_term(scope.frame.controls, Kind.CONNECTIVE, "divided")


def _apply_percent(measures: list[Measure], scope: Scope) -> list[Measure]:
    """Read "GP %" as the margin, and "rent %" and "Apex's share" as a division by the obvious base."""
    is_division = has_term(scope.frame.controls, Kind.CONNECTIVE, "divided") and len(measures) == 2
    if is_division:
        is_margin = measures[0].metric in MARGINS and measures[1].metric is Total.REVENUE
        return [build_ratio_measure(MARGINS[Total(measures[0].metric)])] if is_margin else measures
    is_percent_change = is_change(scope) and not _is_percent_after_subject(scope)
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
        return [measure, VENDOR_SPEND]
    if measure.metric not in _SHARE_BASES and (measure.is_balance or measure.metric is Total.REVENUE):
        raise UnanswerableError(Outcome.NEEDS_CLARIFICATION, f"{measure.label} as a percentage of what?")
    return [measure, build_total_measure(_SHARE_BASES.get(measure.metric, Total.REVENUE))]


def _is_percent_after_subject(scope: Scope) -> bool:
    """Whether the question says "GP percent" or "NP ratio", and not "percent change"."""
    ends = {term.end for segment in scope.frame.segments for term in segment if term.value in MARGINS}
    change_starts = {term.start for term in scope.frame.controls if term.value in CHANGE_OPERATIONS}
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
    is_series = scope.has_operation(*PERIOD_DIMENSIONS, "top", "bottom", "breakdown", "average", "count")
    if (
        is_series
        or (is_change(scope) and "versus" not in connectives)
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


def _build_comparison(query: Query, scope: Scope, clock: Clock) -> Query | None:
    is_versus = scope.has_operation("compare") or (
        has_term(scope.frame.controls, Kind.CONNECTIVE, "versus")
        and (len(query.ranges) > 1 or any(time.is_base for time in scope.frame.times))
    )
    if not (is_versus or is_change(scope)) or len(query.ranges) > 2:
        return None
    if scope.has_operation("explain"):
        operation = Operation.EXPLAIN
    else:
        operation = Operation.CHANGE if is_change(scope) else Operation.COMPARE
    ranges = get_comparison_ranges(query.measures[0], scope, clock)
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
