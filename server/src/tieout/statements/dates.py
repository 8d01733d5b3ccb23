"""Reads the dates of a statement's transactions, and the range that it prints."""

from contextlib import suppress
from datetime import date, timedelta
from typing import NamedTuple

from tieout.statements.printed_facts import YEARLESS_DATE_PATTERN, list_date_ranges, list_printed_dates
from tieout.statements.rows import TransactionRow
from tieout.statements.statement import InvalidStatementError
from tieout.statements.values import describe_row, parse_column
from tieout.tables.cells import UnreadableValueError
from tieout.tables.dates import DateParser

# A card lists a purchase under its own date, and interest may be dated just after the range.
_MAX_POSTING_DELAY = timedelta(days=20)
_MAX_VALUE_DELAY = timedelta(days=3)


class StatementDates(NamedTuple):
    # One for each row.
    dates: list[date]
    # None when no printed range holds the rows.
    first_day: date | None
    last_day: date | None


def read_dates(rows: list[TransactionRow], surrounding_text: str) -> StatementDates:
    """The day comes first, unless a date or the printed range shows otherwise."""
    printed_dates = list_printed_dates(surrounding_text)
    cells = [f"{row.date} 2000" if _lacks_year(row.date) else row.date for row in rows]
    parser = DateParser.detect([*cells, *printed_dates])
    result = _read_in_order(rows, surrounding_text, _YearCompletingParser(parser, printed_dates))
    if result.last_day is None and parser.is_day_first:
        month_first_parser = _YearCompletingParser(DateParser(is_day_first=False), printed_dates)
        with suppress(InvalidStatementError, UnreadableValueError):
            month_first_result = _read_in_order(rows, surrounding_text, month_first_parser)
            if month_first_result.last_day is not None:
                return month_first_result
    return result


class _YearCompletingParser:
    """Takes the year of a date such as "03 Dec" from `latest_day`, the latest date that is printed whole."""

    def __init__(self, parser: DateParser, printed_dates: list[str]) -> None:
        self._parser = parser
        self._printed_dates = printed_dates

    def parse(self, cell: str, latest_day: date | None = None) -> date:
        if _lacks_year(cell):
            # A month of slack allows for a statement that is dated before its last line.
            limit = (latest_day or self._find_printed_day()) + timedelta(days=31)
            day = self.parse(f"{cell} 2000")
            year = limit.year - ((day.month, day.day) > (limit.month, limit.day))
            cell = f"{cell} {year}"
        parsed_day = self._parser.parse(cell)
        if parsed_day is None:
            raise UnreadableValueError("The date is missing.")
        return parsed_day

    def _find_printed_day(self) -> date:
        if not self._printed_dates:
            raise UnreadableValueError("The dates have no year, and the file prints none.")
        return max(map(self.parse, self._printed_dates))


def _lacks_year(cell: str) -> bool:
    return bool(YEARLESS_DATE_PATTERN.fullmatch(cell))


def _read_in_order(rows: list[TransactionRow], text: str, parser: _YearCompletingParser) -> StatementDates:
    date_ranges = _parse_date_ranges(text, parser)
    latest_day = max((last_day for _, last_day in date_ranges), default=None)
    dates = parse_column(rows, lambda row: parser.parse(row.date, latest_day))
    return StatementDates(dates, *_select_date_range(date_ranges, rows, dates))


def _parse_date_ranges(text: str, date_parser: _YearCompletingParser) -> list[tuple[date, date]]:
    date_ranges = []
    for first_text, last_text in list_date_ranges(text):
        # A range elsewhere in the text, such as an offer's, may be in another date order.
        with suppress(UnreadableValueError):
            last_day = date_parser.parse(last_text)
            date_ranges.append((date_parser.parse(first_text, last_day), last_day))
    if len(date_ranges) > 1:
        # One file may hold the statements of several consecutive months.
        date_ranges.append((min(date_ranges)[0], max(date_ranges)[1]))
    return date_ranges


def _select_date_range(
    date_ranges: list[tuple[date, date]], rows: list[TransactionRow], dates: list[date]
) -> tuple[date, date] | tuple[None, None]:
    """Return the printed range that is the statement's own, which is one that holds its lines."""
    stray_rows_by_range = {
        (first_day, last_day): [
            row
            for row, day in zip(rows, dates, strict=True)
            if not first_day - _MAX_POSTING_DELAY <= day <= last_day + _MAX_VALUE_DELAY
        ]
        for first_day, last_day in date_ranges
        if first_day <= last_day
    }
    if not stray_rows_by_range:
        return None, None
    date_range, stray_rows = min(stray_rows_by_range.items(), key=lambda item: len(item[1]))
    if not stray_rows:
        return date_range
    if len(stray_rows) * 5 > len(rows):
        return None, None
    # A misread date would move its line to another period, and so change the period's balance.
    raise InvalidStatementError(f"{describe_row(stray_rows[0])} is outside the statement’s date range.")
