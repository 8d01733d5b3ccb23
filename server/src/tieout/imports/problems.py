"""Builds the problems that both kinds of import report."""

from collections.abc import Sequence
from decimal import Decimal

from tieout.imports.layout import Layout
from tieout.imports.schemas import ColumnRole, Confirmation, Problem
from tieout.ledger.money import format_money
from tieout.tables.cells import format_column_letter

MAX_ROW_PROBLEM_COUNT = 20
_MAX_LISTED_NAME_COUNT = 10


class CellError(Exception):
    """The cell in the column of `role` cannot be used."""

    def __init__(self, role: ColumnRole, cause: str) -> None:
        super().__init__(cause)
        self.role = role
        self.cause = cause


def describe_cell_error(layout: Layout, row_number: int, error: CellError) -> Problem:
    column = layout.columns[layout.indexes[error.role]]
    header = f" ({column.own_header})" if column.own_header else ""
    location = f"Row {row_number}, column {format_column_letter(column.index)}{header}"
    return Problem(code="unreadable_value", message=f"{location}: {error.cause}")


def describe_imbalance(subject: str, debits: Decimal, credits: Decimal, currency: str, hint: str) -> Problem:
    message = (
        f"{subject}: debits of {format_money(debits, currency)} and credits of "
        f"{format_money(credits, currency)} differ by {format_money(abs(debits - credits), currency)}. {hint}"
    )
    return Problem(code="unbalanced", message=message.strip(), confirmation=Confirmation.ALLOW_UNBALANCED)


def join_names(names: Sequence[str]) -> str:
    listed_names = ", ".join(names[:_MAX_LISTED_NAME_COUNT])
    remaining_count = len(names) - _MAX_LISTED_NAME_COUNT
    return f"{listed_names} and {remaining_count:,} more" if remaining_count > 0 else listed_names


def format_count(count: int, singular: str, plural: str) -> str:
    return f"{count:,} {singular if count == 1 else plural}"
