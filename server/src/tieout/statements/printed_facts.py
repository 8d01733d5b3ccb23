"""Finds what a statement prints around its lines: balances, the date range and the account number."""

import re
from collections.abc import Iterator
from itertools import zip_longest

from tieout.documents.pages import Rows
from tieout.tables.amounts import is_amount
from tieout.tables.cells import get_cell
from tieout.tables.dates import is_date

_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}"
_DAY_AND_MONTH = rf"(?:[0-9]{{1,2}}(?:st|nd|rd|th)?[-/ ]?{_MONTH}|{_MONTH}\.? ?[0-9]{{1,2}}(?:st|nd|rd|th)?)"
_NUMERIC_DATE = r"[0-9]{1,4}[-/.][0-9]{1,2}[-/.][0-9]{2,4}"
_YEAR = r"(?:[0-9]{4}|[0-9]{2})"
DATE_PATTERN = re.compile(
    rf"(?<![0-9])(?:{_NUMERIC_DATE}|{_DAY_AND_MONTH}[-/, ]{{1,2}}{_YEAR})(?![0-9]|[.,][0-9])",
    re.IGNORECASE,
)
YEARLESS_DATE_PATTERN = re.compile(rf"{_DAY_AND_MONTH}|[0-9]{{1,2}}[-/][0-9]{{1,2}}", re.IGNORECASE)
_DATE_RANGE = re.compile(
    rf"({DATE_PATTERN.pattern}|{_DAY_AND_MONTH})\W{{0,4}}(?:to|till|through|thru|and|-|–)"
    rf"(?: date)?\W{{0,4}}({DATE_PATTERN.pattern})",
    re.IGNORECASE,
)
_MONTH_AND_YEAR = re.compile(rf"\b{_MONTH}[-, ]{{1,2}}20[0-9]{{2}}\b", re.IGNORECASE)
_STATEMENT_TITLE = re.compile(
    r"statement of (?:account|bills|transactions)|(?:account|bank|card|supplier|vendor) statement",
    re.IGNORECASE,
)
_ACCOUNT_NUMBER = re.compile(
    r"\b(?:account|a/c|acct)\.? ?(?:no|number|num|#)?\W{0,5}((?:[0-9x*]{2,}-?){1,4}[0-9]{2})\b", re.IGNORECASE
)

_BROUGHT_FORWARD = re.compile(r"brought forward|balance forward|\bb/(?:f|d|fwd)\b", re.IGNORECASE)
_CARRIED_FORWARD = re.compile(r"carried forward|\bc/(?:f|d|fwd)\b", re.IGNORECASE)
_BALANCE = r"bal(?:ance)?\b"
# Each list is in order of preference: "brought forward" may be only a page's opening balance.
OPENING_LABELS = (
    re.compile(
        r"\b(?:opening|beginning|starting|start|previous|prior|old|last month.s|last statement) "
        rf"(?:\w+ )?{_BALANCE}",
        re.IGNORECASE,
    ),
    _BROUGHT_FORWARD,
)
FINAL_LABELS = (
    re.compile(rf"\b(?:closing|ending|end|new) (?:\w+ )?{_BALANCE}", re.IGNORECASE),
    re.compile(rf"\b(?:current|this) statement {_BALANCE}", re.IGNORECASE),
    re.compile(r"(?:balance|total amount|(?<!minimum )amount|total) (?:due|outstanding)", re.IGNORECASE),
)
CLOSING_LABELS = (*FINAL_LABELS, _CARRIED_FORWARD)
# A quick test that spares most cells the patterns above.
_LABEL_WORD = re.compile(r"bal|forward|[bc]/[fd]|due|outstanding", re.IGNORECASE)
_LABEL_FILLER = re.compile(
    r"\b(?:as|on|at|of|in|to|by|is|balance|inr|rs|usd)\b\.?|[:*]|\(\W*\)", re.IGNORECASE
)
_LEADING_AMOUNT = re.compile(r"[-(]?[₹$€£]? ?-?[0-9][0-9,.']*[.,][0-9]{2}(?![0-9%])")
_MAX_LABEL_CELL_LENGTH = 200


def is_balance_label(text: str) -> bool:
    """Whether `text` is only a label such as "Opening balance as on 01/12/2026"."""
    if len(text) > _MAX_LABEL_CELL_LENGTH or not _LABEL_WORD.search(text):
        return False
    text = " ".join(text.split())
    return any(
        label.search(text) and not re.search("[a-z]{3}", _strip_filler(label.sub("", text)), re.IGNORECASE)
        for label in OPENING_LABELS + CLOSING_LABELS
    )


def is_forwarded_balance(cells: list[str]) -> bool:
    return any(_BROUGHT_FORWARD.search(cell) or _CARRIED_FORWARD.search(cell) for cell in cells)


def find_labelled_amounts(rows: Rows, labels: tuple[re.Pattern[str], ...]) -> list[str]:
    """Return the amounts beside or below the first of `labels` that has any."""
    for label in labels:
        if amounts := list(_iterate_labelled_amounts(rows, label)):
            return amounts
    return []


def _iterate_labelled_amounts(rows: Rows, label: re.Pattern[str]) -> Iterator[str]:
    for cells, next_cells in zip_longest(rows, rows[1:], fillvalue=[""]):
        for index, cell in enumerate(cells):
            text = " ".join(cell[:_MAX_LABEL_CELL_LENGTH].split())
            if match := label.search(text):
                amounts = list(_iterate_leading_amounts([text[match.end() :], *cells[index + 1 :]]))
                if not amounts and is_balance_label(text) and is_amount(get_cell(next_cells, index)):
                    amounts = [next_cells[index]]
                yield from amounts


def _iterate_leading_amounts(cells: list[str]) -> Iterator[str]:
    for cell in cells:
        text = _strip_filler(cell)
        if is_amount(cell):
            yield cell
        elif is_amount(text):
            yield text
        elif text.strip("-"):
            if match := _LEADING_AMOUNT.match(text):
                yield match[0]
            return


def _strip_filler(text: str) -> str:
    return _LABEL_FILLER.sub("", _LABEL_FILLER.sub("", DATE_PATTERN.sub("", text))).strip()


def list_printed_dates(text: str) -> list[str]:
    """Return the whole dates or, without any, the first day of each month that is printed with its year."""
    dates = DATE_PATTERN.findall(text) or [f"1 {month}" for month in _MONTH_AND_YEAR.findall(text)]
    return list(filter(is_date, dates))


def list_date_ranges(text: str) -> list[tuple[str, str]]:
    """Return the first and last day of each printed range. The first day may lack its year."""
    return [(first, last) for first, last in _DATE_RANGE.findall(text) if is_date(last)]


def has_statement_title(text: str) -> bool:
    return bool(_STATEMENT_TITLE.search(text))


def find_account_number(text: str) -> str | None:
    numbers = (match[1].replace("-", "") for match in _ACCOUNT_NUMBER.finditer(text))
    return next((number for number in numbers if len(number) >= 6 and number[-4:].isdigit()), None)
