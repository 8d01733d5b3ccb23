"""Recognizes the labels of rows that total other rows."""

import re

from tieout.imports.names import normalize_words

_TOTAL = re.compile(
    r"((grand|sub|report|net|overall|final|page) ?)?totals?"
    r"( (for .*|trial balance|amount|balance|debits?|credits?))?"
    r"|(carried|brought) (over|forward)|(overall )?result|sum|difference|out of balance|check( ?sum)?"
)
_LEDGER_SUMMARY = re.compile(
    r"(opening|closing|beginning|ending|history) balance|current (total|period change)|net movement"
)


def is_total_label(text: str) -> bool:
    return _TOTAL.fullmatch(normalize_words(text)) is not None


def is_summary_label(text: str) -> bool:
    """Whether `text` labels a total, or a ledger's opening or closing balance."""
    return is_total_label(text) or _LEDGER_SUMMARY.fullmatch(normalize_words(text)) is not None


def starts_with_total(cells: list[str]) -> bool:
    """Whether the row's first text starts with the word "Total", as "Total Rent" does."""
    first_text = next((cell for cell in cells if cell.strip()), "")
    return normalize_words(first_text).partition(" ")[0] in ("total", "totals")
