"""Decides which range a question takes from the previous one."""

from dataclasses import replace

from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.frames import Frame
from tieout.assistant.understanding.ranges import TimeReference
from tieout.assistant.understanding.terms import (
    OWED_ACTIONS,
    Kind,
    Term,
    has_term,
    is_measure_term,
)
from tieout.assistant.understanding.time_phrases import MONTH_COUNTS, Clock, TimeUnit, find_latest_month
from tieout.ledger.periods import MonthRange, add_months, format_month_range

_WHOLE_WORDS = ("whole", "full", "entire", "all", "complete")
_PAST_WORDS = ("was", "were", "did")
_COMPARISON_OPERATIONS = ("compare", "change", "increase", "decrease", "difference", "explain")


def inherit_range(frame: Frame, terms: list[Term], previous: Frame) -> Frame:
    """After "sales in Q2", a new question in the past tense, "what were the expenses?", stays in Q2."""
    is_past = any(word in _PAST_WORDS for term in terms for word in term.words)
    return (
        replace(frame, times=previous.times)
        if is_past and not frame.times and len(previous.times) == 1
        else frame
    )


def is_comparison(term: Term) -> bool:
    is_operation = term.matches(Kind.OPERATION, *_COMPARISON_OPERATIONS)
    return is_operation or term.kind is Kind.MODE or term.matches(Kind.CONNECTIVE, "versus")


def inherit_times(
    frame: Frame, terms: list[Term], previous: Frame, clock: Clock
) -> tuple[TimeReference, ...]:
    if _asks_for_present_balance(terms):
        return frame.times
    times = [time for time in frame.times if time.unit is not TimeUnit.SAME or time.step_month_count]
    if not times:
        return previous.times
    base = next((time for time in reversed(previous.times) if time.unit is not TimeUnit.NOW), None)
    if len(times) > 1 or base is None:
        return tuple(times)
    time = _inherit_year(times[0], base, clock)
    if time.is_enclosing:
        # After August, "the whole quarter" is July to September.
        return (replace(time, months=clock.get_enclosing_range(base.months.last, MONTH_COUNTS[time.unit])),)
    words = {word for term in terms for word in term.words}
    is_part_of_year = base.unit in (TimeUnit.MONTH, TimeUnit.QUARTER, TimeUnit.HALF)
    if time.unit is TimeUnit.YEAR and is_part_of_year and "same" in words and words.isdisjoint(_WHOLE_WORDS):
        # After July, "the same for last year" is last year's July.
        year_count = (MonthRange(base.months.first, time.months.first).month_count + 10) // 12
        return (replace(base, months=base.months.shift(12 * year_count)),)
    if any(map(is_comparison, frame.controls)) and time.is_base and not any(map(is_measure_term, terms)):
        return (replace(base, is_base=False), time)
    is_same_unit = (
        time.unit in (base.unit, TimeUnit.SAME) or time.step_month_count == 12 > time.months.month_count
    )
    if time.step_month_count and is_same_unit and time.unit is not TimeUnit.YEAR:
        # "And the month before?" counts back from the month that was asked about.
        return (
            replace(
                base, months=base.months.shift(-time.step_month_count), endpoints=None, step_month_count=0
            ),
        )
    if time.step_month_count and time.unit is base.unit:
        return (replace(time, months=base.months.shift(-12)) if base.months.month_count == 12 else time,)
    return (time,)


def _inherit_year(time: TimeReference, base: TimeReference, clock: Clock) -> TimeReference:
    """After "Q1 last year", "and Q2?" is last year's too. After "last year", it can be either."""
    if time.has_year or base.months.first >= clock.calendar.get_year_start(clock.month):
        return time
    if base.unit is TimeUnit.YEAR:
        months = _move_into_fiscal_year(time, base, clock)
        if months != time.months:
            choices = [format_month_range(months), format_month_range(time.months)]
            raise UnanswerableError(Outcome.NEEDS_CLARIFICATION, "Which year do you mean?", choices)
    elif time.unit is base.unit is TimeUnit.MONTH and base.months.last <= add_months(clock.month, -12):
        nearest_month = find_latest_month(time.months.first.month, add_months(base.months.last, 6))
        return replace(time, months=MonthRange(nearest_month, nearest_month))
    elif time.unit is base.unit is not TimeUnit.MONTH:
        return replace(time, months=_move_into_fiscal_year(time, base, clock))
    return time


def _move_into_fiscal_year(time: TimeReference, base: TimeReference, clock: Clock) -> MonthRange:
    year_end = add_months(clock.calendar.get_year_start(base.months.last), 11)
    first_month = find_latest_month(time.months.first.month, year_end)
    month_count = MONTH_COUNTS.get(time.unit, time.months.month_count)
    return MonthRange(first_month, add_months(first_month, month_count - 1))


def _asks_for_present_balance(terms: list[Term]) -> bool:
    """After last year's purchases, "what do we owe them?" is about now."""
    words = {word for term in terms for word in term.words}
    is_present = not words.isdisjoint(("do", "does", "still", "currently", "current")) and "then" not in words
    is_owed = has_term(terms, Kind.ACTION, *OWED_ACTIONS)
    return is_present and is_owed and not has_term(terms, Kind.TIME)
