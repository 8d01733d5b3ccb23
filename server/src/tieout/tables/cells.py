"""Cells, rows and sheets, in one shape for every file format."""

from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from typing import Protocol, Self

from tieout.errors import RuleViolationError


class UnreadableFileError(RuleViolationError):
    code = "unreadable_file"


class UnreadableValueError(RuleViolationError):
    """A cell does not hold what its column should. The caller adds the row and column to the message."""

    code = "unreadable_value"


class SpreadsheetCell(str):
    """The text of a workbook's cell, with its stored value and style.

    It is a `str` so that the rows of a CSV file, the largest inputs, need no object per cell.
    String methods return a plain `str`, so pass a cell to a parser unchanged.
    """

    __slots__ = ("indent", "is_bold", "number_format", "value")

    value: str | Decimal | date
    number_format: str
    is_bold: bool
    indent: int

    def __new__(cls, value: str | Decimal | date, number_format: str, is_bold: bool, indent: int) -> Self:
        text = f"{value:f}" if isinstance(value, Decimal) else str(value)
        # A number format of zeros, such as 00000, restores the leading zeros of a code.
        if text.isdigit() and not number_format.strip("0"):
            text = text.zfill(len(number_format))
        cell = super().__new__(cls, text)
        cell.value = value
        cell.number_format = number_format
        cell.is_bold = is_bold
        cell.indent = indent
        return cell


# The one-based row number and the cells. Rows differ in length, and an empty cell is "".
NumberedRow = tuple[int, list[str]]


class Sheet(Protocol):
    # Empty for a CSV file.
    name: str
    # None when the file does not state it.
    estimated_row_count: int | None

    def iterate_rows(self) -> Iterator[NumberedRow]:
        """Stream the rows from the first one. Several iterators can be open at once."""


def get_cell(cells: list[str], column_index: int | None) -> str:
    """Return "" for a `column_index` that is None or past the end of `cells`."""
    return cells[column_index] if column_index is not None and column_index < len(cells) else ""


def is_bold(cell: str) -> bool:
    return isinstance(cell, SpreadsheetCell) and cell.is_bold


def get_indent(cell: str) -> int:
    """Return the cell's indent level plus its leading spaces. A single space is a typing slip."""
    indent_level = cell.indent if isinstance(cell, SpreadsheetCell) else 0
    return indent_level + max(len(cell) - len(cell.lstrip()) - 1, 0)


def format_column_letter(column_index: int) -> str:
    """Return a spreadsheet's name for a zero-based column: A, B, ..., AA."""
    quotient, remainder = divmod(column_index, 26)
    return (format_column_letter(quotient - 1) if quotient else "") + chr(ord("A") + remainder)


def quote_value(cell: str) -> str:
    """Quote a cell for an error message, shortened to 60 characters."""
    text = " ".join(cell.split())
    return f'"{text}"' if len(text) <= 60 else f'"{text[:59]}…"'
