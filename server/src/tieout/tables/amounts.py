"""Reads amounts as accounting systems and banks write them. One decimal separator holds for a file."""

import re
from collections.abc import Iterable
from decimal import Decimal
from enum import Enum
from typing import Self

from tieout.tables.cells import SpreadsheetCell, UnreadableValueError, quote_value

MAX_AMOUNT = Decimal(10) ** 16 - 1
_MAX_TEXT_LENGTH = 60
_BLANK = re.compile(r"[-\s]*")
_CURRENCY = re.compile(
    r"(?:US|[ACRS]|NZ|HK)?\$|[₹€£¥]|(?<![a-z])(?:rs\.?|inr|usd|eur|gbp|aed|aud|cad|chf|nzd|sgd|zar)(?![a-z])",
    re.IGNORECASE,
)
_SIDE_MARKER = re.compile(r"\(?(?<![a-z])(dr|cr)(?![a-z])\.?\)?", re.IGNORECASE)
_SIGNED_DIGITS = re.compile(
    r"(\(-\)|[-+(])? ?([0-9.,](?:[0-9.,' ]*[0-9.])?(?:[eE][-+]?[0-9]{1,2})?) ?([-+)])?"
)
_SIGNS = {
    ("", ""): 1,
    ("+", ""): 1,
    ("", "+"): 1,
    ("-", ""): -1,
    ("", "-"): -1,
    ("(", ")"): -1,
    ("(-)", ""): -1,
}
_CHARACTER_VARIANTS = str.maketrans({"−": "-", "–": "-", "—": "-", "’": "'", "\u200e": "", "\u200f": ""})


class Side(Enum):
    DEBIT = 1
    CREDIT = -1


def _compile_digits_pattern(decimal_separator: str, group_separator: str) -> re.Pattern[str]:
    """Match digits that are ungrouped, or grouped in thousands or in lakhs and crores."""
    group = f"[{group_separator}' ]"
    integer = f"[0-9]*|[1-9][0-9]{{0,2}}(?:{group}[0-9]{{2,3}})*{group}[0-9]{{3}}"
    return re.compile(f"(?=.?[0-9])({integer})(?:[{decimal_separator}]([0-9]*)([eE][-+]?[0-9]+)?)?")


_DIGITS_PATTERNS = {".": _compile_digits_pattern(".", ","), ",": _compile_digits_pattern(",", ".")}


def _strip_decoration(cell: str) -> str:
    text = cell.translate(_CHARACTER_VARIANTS).strip().removeprefix("=").strip("\"'").removesuffix("/-")
    return " ".join(_CURRENCY.sub("", _SIDE_MARKER.sub("", text)).split())


def _split_sign(text: str) -> tuple[int, str] | None:
    match = _SIGNED_DIGITS.fullmatch(text) if len(text) <= _MAX_TEXT_LENGTH else None
    if match is None or (sign := _SIGNS.get((match[1] or "", match[3] or ""))) is None:
        return None
    return sign, match[2]


def _list_possible_separators(cell: str) -> list[str]:
    signed_digits = _split_sign(_strip_decoration(cell))
    if signed_digits is None:
        return []
    return [
        separator for separator, pattern in _DIGITS_PATTERNS.items() if pattern.fullmatch(signed_digits[1])
    ]


def _get_stored_number(cell: str) -> Decimal | None:
    return cell.value if isinstance(cell, SpreadsheetCell) and isinstance(cell.value, Decimal) else None


def is_amount(cell: str) -> bool:
    """Whether the cell is a number under either decimal separator."""
    return _get_stored_number(cell) is not None or bool(_list_possible_separators(cell))


def find_side(cell: str) -> Side | None:
    """Return the Dr or Cr marker in the cell's text or, as Tally writes it, in its number format."""
    text = cell
    if isinstance(cell, SpreadsheetCell) and isinstance(cell.value, Decimal):
        sections = cell.number_format.replace("\\", "").split(";")
        text = sections[1] if cell.value < 0 and len(sections) > 1 else sections[0]
    marker = _SIDE_MARKER.search(text)
    if marker is None:
        return None
    return Side.DEBIT if marker[1].lower() == "dr" else Side.CREDIT


class AmountParser:
    def __init__(self, decimal_separator: str) -> None:
        self.decimal_separator = decimal_separator
        self._digits_pattern = _DIGITS_PATTERNS[decimal_separator]
        # What Decimal reads directly. Nearly every cell of a large export takes this shortcut.
        self._plain_pattern = re.compile(
            r"-?[0-9]{1,15}" + (r"(?:\.[0-9]{1,6})?" if decimal_separator == "." else "")
        )

    @classmethod
    def detect(cls, cells: Iterable[str]) -> Self:
        """Take the decimal separator from the first of `cells` that allows only one reading.

        Without such a cell 1,234 is a whole number, and 1.234 raises UnreadableValueError.
        """
        ambiguous_cell = None
        for cell in cells:
            if not cell or cell.isdigit() or _get_stored_number(cell) is not None:
                continue
            separators = _list_possible_separators(cell)
            if len(separators) == 1 and ("." in cell or "," in cell):
                return cls(separators[0])
            if separators and "." in _strip_decoration(cell):
                ambiguous_cell = ambiguous_cell or cell
        if ambiguous_cell is not None:
            raise UnreadableValueError(
                f"{quote_value(ambiguous_cell)} is ambiguous: no amount in the file shows whether the point "
                "separates thousands or decimals. Export the amounts with two decimals."
            )
        return cls(".")

    def parse(self, cell: str, is_credit_column: bool = False) -> Decimal | None:
        """Return the unrounded amount, or None for an empty cell or a dash.

        An amount marked Cr is negative, and an unmarked one is negated if `is_credit_column`.
        Raises UnreadableValueError.
        """
        if type(cell) is str and self._plain_pattern.fullmatch(cell):
            return -Decimal(cell) if is_credit_column else Decimal(cell)
        amount = _get_stored_number(cell)
        if amount is None:
            amount = self._parse_text(cell)
        if amount is None:
            return None
        if abs(amount) > MAX_AMOUNT:
            raise UnreadableValueError(f"{quote_value(cell)} has more than 16 digits.")
        side = find_side(cell)
        if side is None:
            return -amount if is_credit_column else amount
        # "-500 Cr" and "(500) Cr" state the credit twice.
        return -abs(amount) if side is Side.CREDIT else amount

    def _parse_text(self, cell: str) -> Decimal | None:
        text = _strip_decoration(cell)
        if _BLANK.fullmatch(text):
            return None
        signed_digits = _split_sign(text)
        match = signed_digits and self._digits_pattern.fullmatch(signed_digits[1])
        if not signed_digits or not match:
            raise UnreadableValueError(self._describe_failure(cell))
        integer = re.sub("[^0-9]", "", match[1]) or "0"
        amount = Decimal(f"{integer}.{match[2] or ''}{match[3] or ''}")
        return -amount if signed_digits[0] < 0 else amount

    def _describe_failure(self, cell: str) -> str:
        if is_amount(cell):
            return (
                f"{quote_value(cell)} does not match the file's other amounts, "
                f'which have "{self.decimal_separator}" before the decimals.'
            )
        if cell.startswith("="):
            return f"{quote_value(cell)} is a formula without a result. Open the file in Excel and save it."
        return f"{quote_value(cell)} is not an amount."
