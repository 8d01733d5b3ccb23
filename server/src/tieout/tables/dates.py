"""Reads dates. One order of day and month holds for a file, and the day comes first by default."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from decimal import Decimal
from typing import Self

from tieout.tables.cells import SpreadsheetCell, UnreadableValueError, quote_value

MONTH_NAMES = [
    "january",
    "february",
    "march",
    "april",
    "may",
    "june",
    "july",
    "august",
    "september",
    "october",
    "november",
    "december",
]
_MIN_YEAR, _MAX_YEAR = 1950, 2100
_MAX_TEXT_LENGTH = 60
_WEEKDAY = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? ")
_TIME = re.compile(
    r"(?:t|,? )[0-9]{1,2}:[0-9]{2}(?::[0-9]{2}(?:\.[0-9]+)?)? ?(?:[ap]m)? ?(?:z|utc|[-+][0-9:]+)?$"
)
_NUMERIC_DATE = re.compile(r"([0-9]{1,2}) ?[-/. ] ?([0-9]{1,2}) ?[-/. ] ?([0-9]{4}|[0-9]{2})")
_YEAR_FIRST_DATES = (
    re.compile(r"([0-9]{4})[-/. ]([0-9]{1,2}|[a-z]{3,9})[-/. ]([0-9]{1,2})"),
    re.compile(r"((?:19|20)[0-9]{2})([01][0-9])([0-3][0-9])"),
)
_DAY = r"(?P<day>[0-9]{1,2})(?:st|nd|rd|th)?"
_YEAR = r"'?(?P<year>[0-9]{4}|[0-9]{2})"
_NAMED_MONTH_DATES = (
    re.compile(rf"{_DAY}[-/. ]*(?P<month>[a-z]{{3,9}})[-/., ]*{_YEAR}"),
    re.compile(rf"(?P<month>[a-z]{{3,9}})[-/. ]*{_DAY}[-/., ]+{_YEAR}"),
)
# Excel counts days from this date. The range of serial numbers covers 1982 to 2064.
_SERIAL_EPOCH = date(1899, 12, 30)
_SERIAL_NUMBER = re.compile(r"([345][0-9]{4})(?:\.[0-9]+)?")


def find_month_number(name: str) -> int | None:
    """Return 1 to 12 for an English month name or its abbreviation of at least three letters."""
    prefix = name.lower()
    matches = (number for number, month in enumerate(MONTH_NAMES, start=1) if month.startswith(prefix))
    return next(matches, None) if len(prefix) >= 3 else None


def _normalize_text(cell: str) -> str:
    text = " ".join(cell[:_MAX_TEXT_LENGTH].lower().split()).removeprefix("=").strip("\"'")
    return _TIME.sub("", _WEEKDAY.sub("", text))


def _build_date(year: str, month: str, day: str) -> date | None:
    year_number = int(year) + (2000 if len(year) == 2 else 0)
    month_number = int(month) if month.isdigit() else find_month_number(month)
    if month_number is None or not _MIN_YEAR <= year_number < _MAX_YEAR:
        return None
    try:
        return date(year_number, month_number, int(day))
    except ValueError:
        return None


def _find_unambiguous_date(cell: str) -> date | None:
    if isinstance(cell, SpreadsheetCell) and not isinstance(cell.value, str | Decimal):
        return cell.value if _MIN_YEAR <= cell.value.year < _MAX_YEAR else None
    text = _normalize_text(cell)
    for pattern in _YEAR_FIRST_DATES:
        if match := pattern.fullmatch(text):
            return _build_date(match[1], match[2], match[3])
    for pattern in _NAMED_MONTH_DATES:
        if match := pattern.fullmatch(text):
            return _build_date(match["year"], match["month"], match["day"])
    return None


def is_date(cell: str) -> bool:
    """Whether the cell is a date in either order. A serial number is not: it could be an amount."""
    return _find_unambiguous_date(cell) is not None or bool(_NUMERIC_DATE.fullmatch(_normalize_text(cell)))


def is_ambiguous_date(cell: str) -> bool:
    """Whether the cell is one date day first and another month first, as 01/02/2026 is."""
    match = _NUMERIC_DATE.fullmatch(_normalize_text(cell))
    return match is not None and int(match[1]) != int(match[2]) and max(int(match[1]), int(match[2])) <= 12


class DateParser:
    def __init__(self, *, is_day_first: bool) -> None:
        self.is_day_first = is_day_first

    @classmethod
    def detect(cls, cells: Iterable[str], *, is_day_first_by_default: bool = True) -> Self:
        """Take the order of day and month from the first of `cells` that allows only one reading."""
        previous_cell = None
        for cell in cells:
            if not cell or cell == previous_cell:
                continue
            previous_cell = cell
            match = _NUMERIC_DATE.fullmatch(_normalize_text(cell))
            if match and (int(match[1]) > 12) != (int(match[2]) > 12):
                return cls(is_day_first=int(match[1]) > 12)
            if _find_unambiguous_date(cell):
                break
        return cls(is_day_first=is_day_first_by_default)

    def parse(self, cell: str) -> date | None:
        """Return the date, or None for an empty cell. Raises UnreadableValueError."""
        text = _normalize_text(cell)
        if not text:
            return None
        if match := _NUMERIC_DATE.fullmatch(text):
            day, month = (match[1], match[2]) if self.is_day_first else (match[2], match[1])
            if parsed_date := _build_date(match[3], month, day):
                return parsed_date
            order = "day, month, year" if self.is_day_first else "month, day, year"
            raise UnreadableValueError(f"{quote_value(cell)} is not a date in the file's order ({order}).")
        if match := _SERIAL_NUMBER.fullmatch(text):
            return _SERIAL_EPOCH + timedelta(days=int(match[1]))
        if parsed_date := _find_unambiguous_date(cell):
            return parsed_date
        raise UnreadableValueError(f"{quote_value(cell)} is not a date.")
