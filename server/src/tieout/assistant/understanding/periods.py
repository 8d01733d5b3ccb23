"""Turns time references into the ranges that an operation needs."""

from collections.abc import Sequence

from tieout.assistant.understanding.ranges import TimeReference
from tieout.assistant.understanding.time_phrases import MONTH_COUNTS, Clock, TimeUnit
from tieout.ledger.comparisons import ComparisonMode, select_comparison
from tieout.ledger.history import BalanceHistory
from tieout.ledger.periods import MonthRange, add_months

_UNIT_LENGTHS = {unit: count for unit, count in MONTH_COUNTS.items() if count > 1}
_MODE_LENGTHS = {ComparisonMode.MOM: 1, ComparisonMode.QOQ: 3, ComparisonMode.YOY: 12}


def list_ranges(times: Sequence[TimeReference], clock: Clock, *, is_balance: bool) -> list[MonthRange]:
    """Return the distinct ranges that `times` name, in their order."""
    named_times = _list_named_times(times)
    ranges = []
    for time in named_times:
        others = [other for other in named_times if other is not time and not other.step_month_count]
        if time.step_month_count and others and time.unit in (others[0].unit, TimeUnit.SAME, TimeUnit.MONTH):
            ranges.append(_step_back(others[0], time))
        elif time.unit is TimeUnit.SAME and not is_balance:
            ranges.append(clock.get_year_to_date(clock.month).shift(-12))
        else:
            ranges.append(_get_range(time, clock, is_balance))
    return list(dict.fromkeys(ranges))


def select_comparison_ranges(
    times: Sequence[TimeReference],
    mode: ComparisonMode | None,
    clock: Clock,
    history: BalanceHistory,
    *,
    is_balance: bool,
) -> tuple[MonthRange, MonthRange]:
    """Return two ranges. When the question names only one or none, the variance rules give the rest."""
    named_times = _list_named_times(times)
    if len(named_times) > 1:
        first, second = named_times[:2]
        if second.unit is TimeUnit.YEAR and second.is_base and first.unit is not TimeUnit.YEAR:
            # "Q2 vs last year" compares like with like.
            months = _get_range(first, clock, is_balance)
            return months, months.shift(-12)
        ranges = list_ranges(times, clock, is_balance=is_balance)
        if len(ranges) > 1:
            return ranges[0], ranges[1]
    time = named_times[0] if named_times else None
    if time is not None and time.endpoints is not None and mode is None:
        return _align_endpoints(*time.endpoints, is_balance)
    is_past = time is not None and time.months.last < clock.month
    if time and is_past and (time.is_base or time.unit is TimeUnit.SAME or _names_present(times)):
        return _compare_with_present(time, mode, clock, is_balance)
    if time is None or (
        time.months.month_count == 1 and time.unit not in _UNIT_LENGTHS and not time.is_cumulative
    ):
        month = time.months.last if time else clock.month
        comparison = select_comparison(
            history, month, mode or ComparisonMode.MOM, is_profit_and_loss=not is_balance
        )
        return comparison.current, comparison.prior
    return _compare_with_previous(time, mode, clock, is_balance)


def _align_endpoints(first: MonthRange, last: MonthRange, is_balance: bool) -> tuple[MonthRange, MonthRange]:
    """A change "since last year" compares the running year with as many months of the last."""
    if is_balance or not 1 < last.month_count < first.month_count:
        return first, last
    return MonthRange(first.first, add_months(first.first, last.month_count - 1)), last


def _names_present(times: Sequence[TimeReference]) -> bool:
    return any(time.unit is TimeUnit.NOW for time in times)


def _list_named_times(times: Sequence[TimeReference]) -> list[TimeReference]:
    return [
        time
        for time in times
        if time.unit is not TimeUnit.NOW and (time.unit is not TimeUnit.SAME or time.step_month_count)
    ]


def _get_range(time: TimeReference, clock: Clock, is_balance: bool) -> MonthRange:
    if time.is_cumulative and time.unit in (TimeUnit.MONTH, TimeUnit.QUARTER) and not is_balance:
        return clock.get_year_to_date(time.months.last)
    return time.months


def _step_back(base: TimeReference, time: TimeReference) -> MonthRange:
    months = base.months.shift(-time.step_month_count)
    if time.unit is base.unit and time.unit in _UNIT_LENGTHS:
        return MonthRange(months.first, add_months(months.first, _UNIT_LENGTHS[time.unit] - 1))
    return months


def _compare_with_present(
    base: TimeReference, mode: ComparisonMode | None, clock: Clock, is_balance: bool
) -> tuple[MonthRange, MonthRange]:
    """Compare `base` with the active month, quarter or year."""
    is_year_earlier = base.unit in (TimeUnit.SAME, TimeUnit.YEAR) and not base.is_at_end
    if is_year_earlier and (base.unit is TimeUnit.SAME or base.months == clock.get_unit_range(12, -1)):
        current = clock.get_unit_range(1 if is_balance or mode is ComparisonMode.YOY else 12)
        return current, current.shift(-12)
    current = clock.get_unit_range(_UNIT_LENGTHS.get(base.unit, 1))
    if base.unit is TimeUnit.QUARTER and not is_balance:
        return current, MonthRange(base.months.first, add_months(base.months.first, current.month_count - 1))
    return current, base.months


def _compare_with_previous(
    time: TimeReference, mode: ComparisonMode | None, clock: Clock, is_balance: bool
) -> tuple[MonthRange, MonthRange]:
    current = _get_range(time, clock, is_balance)
    if is_balance and mode in (None, ComparisonMode.QOQ):
        opening_month = add_months(current.first, -1)
        return current, MonthRange(opening_month, opening_month)
    is_year_to_date = time.is_cumulative and time.unit is TimeUnit.MONTH and not is_balance
    length = 12 if is_year_to_date else _UNIT_LENGTHS.get(time.unit, current.month_count)
    return current, current.shift(-(_MODE_LENGTHS[mode] if mode else length))
