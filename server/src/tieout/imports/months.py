"""Reads the month of a Period cell, and the date range in a report's title."""

import re
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from datetime import date

from tieout.imports.names import clean_text
from tieout.ledger.periods import get_last_day, get_month_of
from tieout.tables.cells import UnreadableValueError, quote_value
from tieout.tables.dates import DateParser, find_month_number, is_date

_MONTH_NAME = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*"
_YEAR = r"(?:19|20)[0-9]{2}"
_MONTH_PATTERNS = (
    re.compile(rf"(?P<year>{_YEAR})[-/. ]?m?(?P<month>[0-9]{{1,2}}|{_MONTH_NAME})"),
    re.compile(rf"(?P<month>[0-9]{{1,2}})[-/. ](?P<year>{_YEAR})"),
    re.compile(rf"(?P<month>{_MONTH_NAME})[-/.,' ]*(?P<year>{_YEAR}|[0-9]{{2}})"),
)
_DAY = r"[0-9]{1,2}(?:st|nd|rd|th)?"
_DATE_OR_MONTH = re.compile(
    rf"(?<![0-9a-z])(?:{_YEAR}[-/.][0-9]{{1,2}}[-/.][0-9]{{1,2}}"
    rf"|[0-9]{{1,2}}[-/.][0-9]{{1,2}}[-/.](?:{_YEAR}|[0-9]{{2}})"
    rf"|{_DAY}[-/. ]?{_MONTH_NAME}[-/., ]*(?:{_YEAR}|[0-9]{{2}})"
    rf"|{_MONTH_NAME}\.? {_DAY}(?:, ?| )(?:{_YEAR}|[0-9]{{2}})"
    rf"|{_MONTH_NAME}[-, ]+{_YEAR}|{_MONTH_NAME}-[0-9]{{2}})(?![0-9:])"
)
# QuickBooks states the year once: "December 1-31, 2026" or "January through December 2026".
_SHORT_RANGE = re.compile(
    rf"(?P<first_month>{_MONTH_NAME})(?P<first_day> [0-9]{{1,2}})? ?(?:-|through) ?"
    rf"(?P<last_month>{_MONTH_NAME})? ?(?P<last_day>[0-9]{{1,2}})?,? (?P<year>{_YEAR})"
)
_RANGE_WORDS = re.compile(
    r"\b(as (at|of|on)|end(ed|ing| of)|to|through|till|upto|period|for|month|balance)\b"
)
_PRINT_WORDS = re.compile(r"\b(print(ed)?|generated|exported|created|run|downloaded|time|page)\b|[0-9]:[0-9]")


@dataclass(frozen=True, slots=True)
class ReportRange:
    # None when the title states only the closing date.
    first_day: date | None
    last_day: date


def find_month(cell: str) -> date | None:
    """Return the month of text such as 2026-12, 12/2026 or Dec-26."""
    text = clean_text(cell).lower()
    for pattern in _MONTH_PATTERNS:
        if match := pattern.fullmatch(text):
            year = int(match["year"]) + (2000 if len(match["year"]) == 2 else 0)
            month = int(match["month"]) if match["month"].isdigit() else find_month_number(match["month"])
            return date(year, month, 1) if month and month <= 12 else None
    return None


def parse_month(cell: str, date_parser: DateParser) -> date:
    month = find_month(cell)
    if month is not None:
        return month
    if not is_date(cell) or (day := date_parser.parse(cell)) is None:
        raise UnreadableValueError(f"{quote_value(cell)} is not a month such as 2026-12.")
    return get_month_of(day)


def list_date_spans(text: str) -> list[tuple[date, date]]:
    """Return the first and last day of each date or month that `text` mentions."""
    mentions = _DATE_OR_MONTH.findall(text.lower())
    parser = DateParser.detect(mentions)
    spans = []
    for mention in mentions:
        if month := find_month(mention):
            spans.append((month, get_last_day(month)))
            continue
        try:
            day = parser.parse(mention)
        except UnreadableValueError:
            continue
        if day is not None:
            spans.append((day, day))
    return spans


def find_report_range(title_rows: Iterable[list[str]]) -> ReportRange | None:
    """Return the range that the title states. The date on which the report was printed is not part of it."""
    phrases = [_expand_short_range(phrase) for cells in title_rows for phrase in _join_captions(cells)]
    range_phrases = [
        phrase
        for phrase in phrases
        if not _PRINT_WORDS.search(phrase)
        and (
            _RANGE_WORDS.search(phrase)
            or phrase.startswith("from")
            or find_month(phrase)
            or len(list_date_spans(phrase)) == 2
        )
    ]
    has_explicit_start = any(phrase.startswith("from") for phrase in range_phrases)
    for text in [" ".join(range_phrases)] if has_explicit_start else range_phrases:
        if spans := list_date_spans(text):
            is_range = len(spans) > 1 and spans[0][0] < spans[1][1]
            return ReportRange(spans[0][0], spans[1][1]) if is_range else ReportRange(None, spans[0][1])
    return None


def _expand_short_range(phrase: str) -> str:
    match = _SHORT_RANGE.fullmatch(phrase)
    if match is None:
        return phrase
    first = [match["first_month"], match["first_day"], match["year"]]
    last = [match["last_month"] or match["first_month"], match["last_day"], match["year"]]
    return clean_text(" ".join(filter(None, [*first, "to", *last])))


def is_day_first_by_title(date_cells: list[str], title_rows: Iterable[list[str]]) -> bool:
    """Return False if more of `date_cells` fall in the title's range when the month is read first."""
    report_range = find_report_range(title_rows)
    if report_range is None:
        return True
    day_first_count = _count_dates_in_range(date_cells, DateParser(is_day_first=True), report_range)
    return day_first_count >= _count_dates_in_range(date_cells, DateParser(is_day_first=False), report_range)


def _count_dates_in_range(cells: list[str], parser: DateParser, report_range: ReportRange) -> int:
    first_day = report_range.first_day or get_month_of(report_range.last_day)
    count = 0
    for cell in cells:
        with suppress(UnreadableValueError):
            count += first_day <= (parser.parse(cell) or date.min) <= report_range.last_day
    return count


def _join_captions(cells: list[str]) -> list[str]:
    """Join a caption such as "As at" or "To:" to the cell that follows it."""
    phrases: list[str] = []
    for text in filter(None, (clean_text(line).lower() for cell in cells for line in cell.splitlines())):
        if phrases and re.search(
            r"(:|\b(as (at|of|on)|from|to|period|ended|ending|printed|on))$", phrases[-1]
        ):
            phrases[-1] += f" {text}"
        else:
            phrases.append(text)
    return phrases
