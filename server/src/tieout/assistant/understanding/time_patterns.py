"""Finds the single time phrases of a question, such as "30 Sept", "Q2" and "last year"."""

import calendar
import re
from collections.abc import Callable, Sequence
from dataclasses import replace
from datetime import date
from typing import NoReturn

from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.time_phrases import Clock, TimePhrase, TimeUnit, find_latest_month
from tieout.ledger.periods import MonthRange, add_months, get_last_day

MONTH_NUMBERS = {
    name.lower(): number
    for names in (calendar.month_name, calendar.month_abbr)
    for number, name in enumerate(names)
    if name
} | {"sept": 9}
_ORDINALS = {"first": 1, "1st": 1, "second": 2, "2nd": 2, "third": 3, "3rd": 3, "fourth": 4, "4th": 4}
_UNIT_LENGTHS = {"month": 1, "period": 1, "quarter": 3, "half": 6, "half year": 6, "year": 12, "fy": 12}
_UNITS_BY_LENGTH = {1: TimeUnit.MONTH, 3: TimeUnit.QUARTER, 6: TimeUnit.HALF, 12: TimeUnit.YEAR}

_MONTH = rf"(?P<month>{'|'.join(MONTH_NUMBERS)})(?<!may(?= (?:i|we|be|you|have|know)\b))"
_YEAR = r"(?P<year>(?:19|20)\d\d)"
_UNIT = r"(?P<unit>month|quarter|half year|half|year|fy|period)"
_ORDINAL = rf"(?P<number>{'|'.join(_ORDINALS)})"
_DAY = r"(?P<day>[0-3]?\d)(?:st|nd|rd|th)?"

TIME_WORDS = frozenset(
    {*MONTH_NUMBERS, *_ORDINALS, "quarter", "month", "year", "half", "previous", "prior", "preceding", "past"}
    | {"calendar", "trailing", "rolling", "today", "beginning", "inception", "corresponding", "onwards"}
    | {"since", "between", "current", "last", "ytd", "qtd", "mtd", "ttm", "ltm", "running", "ongoing"}
)

_Match = re.Match[str]


def _build_month(month: date, *, has_year: bool = True, day: int | None = None) -> TimePhrase:
    return TimePhrase(TimeUnit.MONTH, MonthRange(month, month), has_year, day)


def _expand_year(digits: str) -> int:
    return int(digits) if len(digits) == 4 else 2000 + int(digits)


def _read_numeric_date(match: _Match, clock: Clock) -> TimePhrase | None:
    fields = match.groupdict()
    month_number, day, year = int(fields["month"]), fields.get("day"), fields.get("year")
    if day and month_number > 12:
        month_number, day = int(day), fields["month"]
    if not 1 <= month_number <= 12:
        return None
    month = (
        date(_expand_year(year), month_number, 1) if year else find_latest_month(month_number, clock.month)
    )
    return _build_month(month, has_year=bool(year), day=int(day) if day else None)


def _read_named_month(match: _Match, clock: Clock) -> TimePhrase:
    fields = match.groupdict()
    month_number = MONTH_NUMBERS[fields["month"]]
    year, day = fields.get("year"), fields.get("day")
    latest_month = find_latest_month(month_number, clock.month)
    is_short_year = day and not year and match.start("day") > match.start("month") and match[0][-1].isdigit()
    if day and is_short_year and int(day) < get_last_day(latest_month).day:
        # "Oct 25" is a year when it can be a recent one.
        year, day = (day, None) if -7 < _expand_year(day) - clock.month.year < 2 else (None, day)
    month = date(_expand_year(year), month_number, 1) if year else latest_month
    return _build_month(month, has_year=bool(year), day=int(day) if day else None)


def _read_last_named_month(match: _Match, clock: Clock) -> TimePhrase:
    return _build_month(find_latest_month(MONTH_NUMBERS[match["month"]], add_months(clock.month, -1)))


def _read_next_named_month(match: _Match, clock: Clock) -> TimePhrase:
    return _build_month(find_latest_month(MONTH_NUMBERS[match["month"]], add_months(clock.month, 12)))


def _read_year_pair(match: _Match, clock: Clock) -> TimePhrase | None:
    first_year = _expand_year(match["first"])
    if (first_year + 1) % 100 != int(match["second"]) % 100:
        return None
    if clock.calendar.start_month == 1:
        message = (
            f"This company's fiscal year is the calendar year. Ask for {first_year} or {first_year + 1}."
        )
        raise UnanswerableError(Outcome.NEEDS_CLARIFICATION, message)
    # An assessment year follows the fiscal year that it assesses.
    return TimePhrase(TimeUnit.YEAR, clock.get_year_range(first_year - match[0].startswith("ay")))


def _read_year_by_end(match: _Match, clock: Clock) -> TimePhrase:
    fiscal_year = _expand_year(match["year"]) - (clock.calendar.start_month != 1)
    return TimePhrase(TimeUnit.YEAR, clock.get_year_range(fiscal_year))


def _read_calendar_year(match: _Match, clock: Clock) -> TimePhrase:
    digits = match.groupdict().get("year")
    year = _expand_year(digits) if digits else clock.month.year - match[0].startswith(("last", "previous"))
    return TimePhrase(TimeUnit.YEAR, clock.clip_range(MonthRange(date(year, 1, 1), date(year, 12, 1))))


def _read_numbered_unit(match: _Match, clock: Clock) -> TimePhrase | None:
    length = {"q": 3, "h": 6, "p": 1}[match["unit"][0]]
    number = _ORDINALS.get(match["number"]) or int(match["number"])
    if not 1 <= number * length <= 12:
        return None
    first = add_months(clock.calendar.get_year_start(clock.month), (number - 1) * length)
    months = MonthRange(first, add_months(first, length - 1))
    return TimePhrase(_UNITS_BY_LENGTH[length], months, has_year=False)


def _read_first_units(match: _Match, clock: Clock) -> TimePhrase | None:
    length = int(match["count"]) * _UNIT_LENGTHS[match.groupdict().get("unit") or "month"]
    first = clock.calendar.get_year_start(clock.month)
    months = MonthRange(first, add_months(first, length - 1))
    return TimePhrase(TimeUnit.SPAN, months, has_year=False) if 1 <= length <= 12 else None


def _read_trailing_units(match: _Match, clock: Clock) -> TimePhrase | None:
    fields = match.groupdict()
    count, length = int(fields.get("count") or 12), _UNIT_LENGTHS[fields.get("unit") or "month"]
    if count == 0:
        return None
    # "The last 2 quarters" include the running one, whereas "the last 1 year" is twelve months.
    first = (
        clock.get_unit_range(length, 1 - count).first if count > 1 else add_months(clock.month, 1 - length)
    )
    return TimePhrase(TimeUnit.SPAN, MonthRange(first, clock.month))


def _read_current_unit(match: _Match, clock: Clock) -> TimePhrase:
    length = _UNIT_LENGTHS[match["unit"]]
    return TimePhrase(_UNITS_BY_LENGTH[length], clock.get_unit_range(length))


def _read_enclosing_unit(match: _Match, clock: Clock) -> TimePhrase:
    return replace(_read_current_unit(match, clock), is_enclosing=True)


def _read_earlier_unit(match: _Match, clock: Clock) -> TimePhrase:
    length = _UNIT_LENGTHS[match["unit"]]
    is_before_last = re.search(r"before last|last to last|last last", match[0])
    count = 2 if is_before_last else int(match.groupdict().get("count") or 1)
    is_relative = not is_before_last and not match[0].startswith("last")
    return TimePhrase(
        _UNITS_BY_LENGTH[length],
        clock.get_unit_range(length, -count),
        step_month_count=count * length if is_relative else 0,
    )


def _read_following_unit(match: _Match, clock: Clock) -> TimePhrase:
    length = 3 if "quarter" in match[0] else 1
    return TimePhrase(_UNITS_BY_LENGTH[length], clock.get_unit_range(length, 1), step_month_count=-length)


def _read_year_ago(match: _Match, clock: Clock) -> TimePhrase:
    unit = match.groupdict().get("unit")
    is_specific = unit in ("month", "quarter", "half")
    length = _UNIT_LENGTHS[unit] if unit and is_specific else 1
    time_unit = _UNITS_BY_LENGTH[length] if is_specific else TimeUnit.SAME
    return TimePhrase(time_unit, clock.get_unit_range(length).shift(-12), step_month_count=12)


def _read_to_date(match: _Match, clock: Clock) -> TimePhrase:
    length = {"y": 12, "f": 12, "q": 3, "m": 1}[match[0][0]]
    unit = TimeUnit.YEAR_TO_DATE if length == 12 else _UNITS_BY_LENGTH[length]
    return TimePhrase(unit, clock.get_unit_range(length))


def _read_unit_end(match: _Match, clock: Clock) -> TimePhrase:
    length = _UNIT_LENGTHS[match["unit"]]
    current = clock.get_unit_range(length)
    months = current if current.month_count == length else clock.get_unit_range(length, -1)
    return TimePhrase(_UNITS_BY_LENGTH[length], months)


def _refuse_part_of_month(match: _Match, clock: Clock) -> NoReturn:
    raise UnanswerableError(
        Outcome.UNSUPPORTED, "I work in whole months. Ask for the month or for its end instead."
    )


def _read_now(match: _Match, clock: Clock) -> TimePhrase:
    return TimePhrase(TimeUnit.NOW, MonthRange(clock.month, clock.month))


def _read_same(match: _Match, clock: Clock) -> TimePhrase:
    return TimePhrase(TimeUnit.SAME, MonthRange(clock.month, clock.month))


_CURRENT = r"(?:this|current|present|running|ongoing|latest)"
_EARLIER = r"(?:last|previous|prior|preceding|past|earlier)"
_READERS: list[tuple[str, Callable[[_Match, Clock], TimePhrase | None]]] = [
    (rf"(?:early|mid|middle of|late|\w+ (?:half|week) of) {_MONTH}", _refuse_part_of_month),
    (r"(?:(?:fy|ay|year) )?(?P<first>(?:20)?\d\d)[-/](?P<second>(?:20)?\d\d)", _read_year_pair),
    (r"(?:fy|ay|year) (?P<first>(?:20)?\d\d)(?: to | |)(?P<second>(?:20)?\d\d)", _read_year_pair),
    (r"(?P<first>20\d\d) (?P<second>\d\d)", _read_year_pair),
    (r"(?P<day>\d\d?)[-/.](?P<month>\d\d?)[-/.](?P<year>(?:19|20)?\d\d)", _read_numeric_date),
    (rf"{_YEAR}[-/](?P<month>\d\d?)(?:[-/](?P<day>\d\d?))?", _read_numeric_date),
    (r"(?P<month>\d\d?)[-/.](?P<year>20\d\d|2\d)", _read_numeric_date),
    (r"(?P<day>2[89]|3[01])[-/.](?P<month>\d\d?)", _read_numeric_date),
    (r"fy (?P<year>(?:19|20)?\d\d)", _read_year_by_end),
    (r"(?:cy|calendar year|calendar) (?P<year>(?:20)?\d\d)", _read_calendar_year),
    (r"(?:this|current|last|previous) calendar year", _read_calendar_year),
    (rf"(?:the )?(?:same|corresponding|this) (?:{_UNIT}|time|date|point)s? (?:of |in )?(?:the )?"
     rf"(?:{_EARLIER} (?:year|fy)|(?:a |one )?year (?:ago|earlier|before|back))", _read_year_ago),
    (rf"{_EARLIER} (?:year|fy) (?:same|corresponding) (?:{_UNIT}|time)s?", _read_year_ago),
    (r"(?:a|one|1) year (?:ago|earlier|back|before)|year ago|12 months (?:ago|back)", _read_year_ago),
    (rf"(?:{_EARLIER}|trailing|rolling|recent|latest) (?P<count>\d\d?) {_UNIT}s?", _read_trailing_units),
    (r"ttm|ltm", _read_trailing_units),
    (rf"first (?P<count>\d\d?) {_UNIT}s?", _read_first_units),
    (r"(?P<count>[369])m", _read_first_units),
    (rf"(?P<count>\d\d?) {_UNIT}s? (?:ago|back|earlier)", _read_earlier_unit),
    (r"(?P<unit>q|h|p|quarter |half )(?P<number>\d\d?)", _read_numbered_unit),
    (rf"(?P<unit>period) (?P<number>\d\d?)(?! {_MONTH}\b)", _read_numbered_unit),
    (rf"{_ORDINAL} (?:fy )?(?P<unit>quarter|half)(?: year)?", _read_numbered_unit),
    (rf"(?<!top ){_DAY} (?:of )?{_MONTH}(?: (?P<year>(?:19|20)\d\d|2\d))?", _read_named_month),
    (rf"{_MONTH} (?:the )?{_DAY}(?: {_YEAR})?(?! (?:biggest|largest|highest|top))", _read_named_month),
    (rf"(?:next|coming) {_MONTH}", _read_next_named_month),
    (rf"(?:last|previous) {_MONTH}", _read_last_named_month),
    (rf"(?:this )?{_MONTH}(?: month)?(?: end)?(?: of)? {_YEAR}", _read_named_month),
    (rf"(?:this )?{_MONTH}", _read_named_month),
    (rf"(?:last to last|last last) {_UNIT}", _read_earlier_unit),
    (rf"{_UNIT} before last", _read_earlier_unit),
    (rf"{_UNIT} (?:gone by|before this(?: one)?)", _read_earlier_unit),
    (rf"{_EARLIER} (?:full |complete |completed |fy )?{_UNIT}s?", _read_earlier_unit),
    (rf"(?:a |one )?{_UNIT} (?:before|earlier|ago|prior)(?: that| it|$)", _read_earlier_unit),
    (r"following (?:month|quarter)|(?:month|quarter) after(?: that)?$", _read_following_unit),
    (r"[yqm]td|(?:year|fy|quarter|month) (?:to|till) date", _read_to_date),
    (rf"{_CURRENT} (?:whole |entire |full |fy )?{_UNIT}s?", _read_current_unit),
    (r"that (?:whole |entire |full )?(?P<unit>quarter|year|fy)", _read_enclosing_unit),
    (rf"(?:that|same|those|said) (?:same )?(?:{_UNIT}|time|date|range|duration)s?", _read_same),
    (r"(?:till|to|up to|until|as of|as on|as at) (?:date|now|today|present)", _read_now),
    (r"(?:so|thus) far|right now|(?<!^)now|now$|today", _read_now),
    (r"(?:year )?(?P<year>19[89]\d|20[0-4]\d)", _read_calendar_year),
]  # fmt: skip
# Tried last and only when no other phrase was found, because "year end" in "last year end" adds nothing.
_FALLBACK_READERS: list[tuple[str, Callable[[_Match, Clock], TimePhrase | None]]] = [
    (r"(?P<unit>quarter|half year|year|fy) end", _read_unit_end),
    (r"(?P<unit>half year)", _read_unit_end),
    (
        r"(?:the|full|whole|entire) (?P<unit>month|quarter|year|fy)(?! (?:with|wise|end))",
        _read_enclosing_unit,
    ),
]


def find_time_phrases(words: Sequence[str], clock: Clock) -> list[TimePhrase]:
    """Return the phrases in the order of `words`. Earlier patterns take their words first."""
    phrases = _apply_readers(_READERS, words, clock)
    if all(phrase.unit is TimeUnit.NOW for phrase in phrases):
        phrases += _apply_readers(_FALLBACK_READERS, words, clock)
    return sorted(phrases, key=lambda phrase: phrase.start)


def _apply_readers(
    readers: list[tuple[str, Callable[[_Match, Clock], TimePhrase | None]]],
    words: Sequence[str],
    clock: Clock,
) -> list[TimePhrase]:
    remaining_words = list(words)
    phrases = []
    for pattern, read_phrase in readers:
        text = " ".join(remaining_words)
        for match in re.finditer(rf"(?<!\S)(?:{pattern})(?!\S)", text):
            if phrase := read_phrase(match, clock):
                start = text.count(" ", 0, match.start())
                end = start + match[0].count(" ") + 1
                phrases.append(replace(phrase, start=start, end=end))
                remaining_words[start:end] = ["_"] * (end - start)
    return phrases
