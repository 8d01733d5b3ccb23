"""Combines time phrases into the ranges that a question names: "Q2 last year", "from April to June"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.time_patterns import find_time_phrases
from tieout.assistant.understanding.time_phrases import (
    Clock,
    TimePhrase,
    TimeUnit,
    find_latest_month,
)
from tieout.ledger.periods import MonthRange, add_months, get_last_day


@dataclass(frozen=True, slots=True)
class TimeReference:
    unit: TimeUnit
    months: MonthRange
    # The two ends of "from October to December" and "since October", which a change compares.
    endpoints: tuple[MonthRange, MonthRange] | None = None
    step_month_count: int = 0
    # Introduced by "compared with" or "from": the base of a comparison.
    is_base: bool = False
    # Introduced by "as on": a flow then runs from the start of the year.
    is_cumulative: bool = False
    # As in "last year end" and "the end of Q2".
    is_at_end: bool = False
    is_enclosing: bool = False
    has_year: bool = True
    start: int = 0
    end: int = 0


_YEAR_UNITS = (TimeUnit.YEAR, TimeUnit.YEAR_TO_DATE)
_ATTACHING_GAP = re.compile(r"((month|end|quarter) ?)?((of|in|for) ?)?(the)?")
_SPAN_GAP = re.compile(r"((month )?end |onwards )?(to|till|until|through|up to|up till|se)( the)?( end of)?")
_ENDED_PREFIX = re.compile(
    r"(?:(?P<count>\d\d?) months?|(?P<unit>quarter|half year|year|fy)) "
    r"(ended|ending|(?<=months )to)( on| in)?$"
)
_OPENING_PREFIX = re.compile(r"(start|beginning) of( the)?$")
_SINCE_PREFIX = re.compile(
    r"(since|starting|starting from|beginning)( the)?( (start|beginning|end) of( the)?)?$"
)
_UNTIL_PREFIX = re.compile(r"\b(till|until|up to|through|up till)( the)?( end of( the)?)?$")
_AS_ON_PREFIX = re.compile(r"\b(as (on|of|at)|by)( the)?( (end|close) of( the)?)?$")
_BASE_PREFIX = re.compile(
    r"\b(vs|versus|against|than( in| at| on| for)?|from|over|with|off|(compared?|comparison|relative) to)"
    r"( the)?( end of)?$"
)
_COMPARISON_WORDS = frozenset(
    {"vs", "versus", "against", "than", "and", "with", "from"} | {"compare", "compared", "comparison"}
)
_END_WORDS = {"end", "ended", "closing", "close"}
_ENDED_LENGTHS = {"quarter": 3, "half year": 6, "year": 12, "fy": 12}


def find_time_references(words: Sequence[str], clock: Clock) -> list[TimeReference]:
    phrases = [_extend_to_unit(phrase, words) for phrase in find_time_phrases(words, clock)]
    phrases = _attach_years(phrases, words, clock)
    phrases = _share_year(phrases, words, clock)
    references: list[TimeReference] = []
    index = 0
    while index < len(phrases):
        phrase, following = phrases[index], phrases[index + 1 : index + 2]
        if following and _is_span(phrase, following[0], words):
            references.append(_build_span(phrase, following[0], clock))
            index += 2
        else:
            references.append(_build_reference(phrase, words, clock))
            index += 1
    return references


def _join_words(words: Sequence[str], start: int, end: int) -> str:
    return " ".join(words[max(start, 0) : end])


def _extend_to_unit(phrase: TimePhrase, words: Sequence[str]) -> TimePhrase:
    """Read "the quarter ended June" and "the June quarter"."""
    if phrase.unit is not TimeUnit.MONTH:
        return phrase
    last = phrase.months.last
    if match := _ENDED_PREFIX.search(_join_words(words, phrase.start - 4, phrase.start)):
        length = max(int(match["count"] or _ENDED_LENGTHS[match["unit"]]), 1)
        months = MonthRange(add_months(last, 1 - length), last)
        return TimePhrase(TimeUnit.SPAN, months, start=phrase.start - len(match[0].split()), end=phrase.end)
    has_start = phrase.start > 0 and words[phrase.start - 1] in ("to", "through")
    if _join_words(words, phrase.end, phrase.end + 1) == "quarter" and not has_start:
        months = MonthRange(add_months(last, -2), last)
        return replace(phrase, unit=TimeUnit.QUARTER, months=months, end=phrase.end + 1)
    return phrase


def _attach_years(phrases: list[TimePhrase], words: Sequence[str], clock: Clock) -> list[TimePhrase]:
    merged: list[TimePhrase] = []
    for phrase in phrases:
        gap = _join_words(words, merged[-1].end, phrase.start) if merged else ""
        if merged and (result := _attach_year(merged[-1], phrase, gap, clock)):
            merged[-1] = replace(result, start=merged[-1].start, end=phrase.end)
        else:
            merged.append(phrase)
    return merged


def _attach_year(first: TimePhrase, second: TimePhrase, gap: str, clock: Clock) -> TimePhrase | None:
    units = {first.unit: first, second.unit: second}
    is_until = bool(_UNTIL_PREFIX.fullmatch(gap) or _AS_ON_PREFIX.fullmatch(gap))
    if first.unit in _YEAR_UNITS and second.unit is TimeUnit.MONTH and is_until:
        last = second if second.has_year else _move_into_year(second, first, clock)
        return TimePhrase(
            TimeUnit.SPAN, MonthRange(first.months.first, max(last.months.last, first.months.first))
        )
    if not _ATTACHING_GAP.fullmatch(gap):
        return None
    if gap == "of" and first.unit is TimeUnit.MONTH and first.has_year and second.months.month_count > 1:
        # "The last month of Q2".
        return TimePhrase(TimeUnit.MONTH, MonthRange(second.months.last, second.months.last))
    if TimeUnit.YEAR_TO_DATE in units and len(units) == 2:
        other = first if second.unit is TimeUnit.YEAR_TO_DATE else second
        return _build_year_to_date(other, clock)
    if TimeUnit.YEAR not in units or len(units) == 1:
        return None
    year, other = (first, second) if first.unit is TimeUnit.YEAR else (second, first)
    if other.unit is TimeUnit.NOW:
        return _build_year_to_date(year, clock)
    if other.unit is TimeUnit.QUARTER and other.step_month_count == 0 and other.has_year and gap == "of":
        # "The last quarter of FY25" is its fourth.
        return TimePhrase(TimeUnit.QUARTER, MonthRange(add_months(year.months.last, -2), year.months.last))
    return None if other.has_year else _move_into_year(other, year, clock)


def _build_year_to_date(phrase: TimePhrase, clock: Clock) -> TimePhrase:
    last = phrase.months.last
    if phrase.unit is TimeUnit.YEAR:
        last = find_latest_month(clock.month.month, add_months(phrase.months.first, 11))
        return TimePhrase(TimeUnit.YEAR_TO_DATE, MonthRange(phrase.months.first, last))
    return TimePhrase(TimeUnit.YEAR_TO_DATE, clock.get_year_to_date(last))


def _move_into_year(phrase: TimePhrase, year: TimePhrase, clock: Clock) -> TimePhrase:
    first = find_latest_month(phrase.months.first.month, add_months(year.months.first, 11))
    if year.months.last == clock.month < first and phrase.unit is TimeUnit.MONTH:
        # In December, "February this year" is the past February.
        first = add_months(first, -12) if first.year > clock.month.year else first
    months = MonthRange(first, add_months(first, phrase.months.month_count - 1))
    return replace(phrase, months=months, has_year=True)


def _share_year(phrases: list[TimePhrase], words: Sequence[str], clock: Clock) -> list[TimePhrase]:
    """Apply a year that stands apart ("last year, what was Q2 revenue") or once ("Q1 and Q2 last year")."""
    years = [phrase for phrase in phrases if phrase.unit is TimeUnit.YEAR]
    others = [phrase for phrase in phrases if phrase.unit is not TimeUnit.YEAR]
    if len(years) == 1 and others and not any(phrase.has_year for phrase in others):
        start, end = sorted((years[0].start, others[0].start))
        if _COMPARISON_WORDS.isdisjoint(words[start:end]):
            return [_move_into_year(phrase, years[0], clock) for phrase in others]
    if (
        len(phrases) == 2
        and phrases[0].unit is phrases[1].unit
        and not _is_span(phrases[0], phrases[1], words)
    ):
        first, second = phrases
        is_other_part = first.months.first.month != second.months.first.month
        if (
            not first.has_year
            and second.has_year
            and is_other_part
            and words[second.start - 1] in ("and", "vs")
        ):
            is_named = not second.step_month_count and words[second.start] not in ("last", "this", "current")
            if is_named:
                year_start = clock.calendar.get_year_start(second.months.first)
                year = TimePhrase(TimeUnit.YEAR, MonthRange(year_start, add_months(year_start, 11)))
                return [_move_into_year(first, year, clock), second]
    return phrases


def _is_span(first: TimePhrase, second: TimePhrase, words: Sequence[str]) -> bool:
    gap = _join_words(words, first.end, second.start)
    before = _join_words(words, first.start - 4, first.start).split()
    if second.unit is TimeUnit.NOW:
        return gap in ("", "onwards") and words[second.start] not in ("as", "right", "so", "thus")
    if re.fullmatch(r"(end )?and( the)?( end of)?", gap):
        return "between" in before
    return bool(_SPAN_GAP.fullmatch(gap)) and "compare" not in words


def _build_span(first: TimePhrase, second: TimePhrase, clock: Clock) -> TimeReference:
    _validate_day(first, is_start=True)
    _validate_day(second, is_start=False)
    first_months, second_months = first.months, clock.clip_range(second.months)
    if first.unit is TimeUnit.MONTH and not first.has_year:
        month = find_latest_month(first_months.first.month, second_months.last)
        first_months = MonthRange(month, month)
    elif second.unit is TimeUnit.MONTH and not second.has_year:
        month = find_latest_month(second_months.first.month, add_months(first_months.first, 11))
        second_months = MonthRange(month, month)
    months = MonthRange(
        min(first_months.first, second_months.first), max(first_months.last, second_months.last)
    )
    is_unit_to_date = second.unit is TimeUnit.NOW and first_months.last == clock.month
    return TimeReference(
        first.unit if is_unit_to_date else TimeUnit.SPAN,
        months,
        None if is_unit_to_date else (first_months, second_months),
        start=first.start,
        end=second.end,
    )


def _build_reference(phrase: TimePhrase, words: Sequence[str], clock: Clock) -> TimeReference:
    before = _join_words(words, phrase.start - 6, phrase.start)
    months = clock.clip_range(phrase.months)
    reference = TimeReference(phrase.unit, months, start=phrase.start, end=phrase.end)
    is_opening = phrase.day == 1 or bool(_OPENING_PREFIX.search(before))
    opening_month = add_months(months.first, -1)
    opening = MonthRange(opening_month, opening_month)
    is_onwards = _join_words(words, phrase.end, phrase.end + 1) in ("onwards", "onward")
    since = _SINCE_PREFIX.search(before)
    if since or is_onwards or (is_opening and "from" in before.split()):
        _validate_day(phrase, is_start=True)
        now = clock.get_unit_range(
            1 if is_opening or months.month_count not in (3, 6, 12) else months.month_count
        )
        span = MonthRange(months.first, max(months.last, clock.month))
        return replace(
            reference,
            unit=TimeUnit.SPAN,
            months=span,
            endpoints=(opening if is_opening else months, now),
            start=phrase.start - (len(since[0].split()) if since else 0),
            end=phrase.end + is_onwards,
        )
    is_base = bool(_BASE_PREFIX.search(before))
    if is_opening:
        prefix = _OPENING_PREFIX.search(before)
        start = phrase.start - (len(prefix[0].split()) if prefix else 0)
        return replace(reference, unit=TimeUnit.MONTH, months=opening, is_base=is_base, start=start)
    _validate_day(phrase, is_start=False)
    is_cumulative = bool(_UNTIL_PREFIX.search(before) or _AS_ON_PREFIX.search(before))
    return replace(
        reference,
        step_month_count=phrase.step_month_count,
        is_base=is_base,
        is_enclosing=phrase.is_enclosing,
        has_year=phrase.has_year,
        is_cumulative=is_cumulative,
        is_at_end=bool(_END_WORDS.intersection(words[max(phrase.start - 3, 0) : phrase.end + 1])),
    )


def _validate_day(phrase: TimePhrase, *, is_start: bool) -> None:
    month: date = phrase.months.last
    if phrase.day is None or phrase.day >= get_last_day(month).day or (is_start and phrase.day == 1):
        return
    raise UnanswerableError(
        Outcome.UNSUPPORTED,
        f"I work in whole months, so I have no figure for {phrase.day} {month:%B}. "
        f"Ask for {month:%B %Y} or for its end instead.",
    )
