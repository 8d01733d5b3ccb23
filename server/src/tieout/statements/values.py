"""Parses the amounts and balances of a statement's transactions, with their Dr and Cr markers."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar

from tieout.ledger.money import ZERO, round_half_up
from tieout.statements.rows import TransactionRow
from tieout.statements.statement import InvalidStatementError
from tieout.tables.amounts import AmountParser, Side, find_side
from tieout.tables.cells import UnreadableValueError, get_cell, quote_value

_Value = TypeVar("_Value")

_SIDE_BY_WORD = {
    **dict.fromkeys(("dr", "d", "db", "dbit", "debit", "withdrawal"), Side.DEBIT),
    **dict.fromkeys(("cr", "c", "crdt", "credit", "deposit"), Side.CREDIT),
}


@dataclass(frozen=True, slots=True)
class SignedColumn:
    values: list[Decimal | None]
    # True when headers or Dr and Cr markers gave the signs. The values are then credit-positive.
    has_sides: bool


def parse_column(rows: list[TransactionRow], parse: Callable[[TransactionRow], _Value]) -> list[_Value]:
    """Parse a cell of each row. An error names the row."""
    values = []
    for row in rows:
        try:
            values.append(parse(row))
        except UnreadableValueError as error:
            raise InvalidStatementError(f"{describe_row(row)}: {error.message}") from error
    return values


def describe_row(row: TransactionRow) -> str:
    return f"The line {quote_value(f'{row.date} {row.description}')} on {row.location}"


def parse_amount(parser: AmountParser, cell: str) -> Decimal | None:
    amount = parser.parse(cell)
    return None if amount is None else round_half_up(amount)


def parse_amounts_and_balances(
    rows: list[TransactionRow], parser: AmountParser
) -> tuple[SignedColumn, SignedColumn]:
    amount_side_index, balance_side_index = _find_side_columns(rows)
    balances = _parse_marked_column(rows, parser, lambda row: row.balance, balance_side_index)
    if rows[0].columns.amount is not None:
        return _parse_marked_column(rows, parser, lambda row: row.amount, amount_side_index), balances
    debits = _remove_column_sign(parse_column(rows, lambda row: parse_amount(parser, row.debit) or ZERO))
    credits = _remove_column_sign(parse_column(rows, lambda row: parse_amount(parser, row.credit) or ZERO))
    return SignedColumn(
        [credit - debit for debit, credit in zip(debits, credits, strict=True)], True
    ), balances


def _find_side_columns(rows: list[TransactionRow]) -> tuple[int | None, int | None]:
    """Return the indexes, within a row's `sides`, of the amount's marker and of the balance's."""
    columns = rows[0].columns
    marker_indexes = [
        index
        for index in range(len(columns.sides))
        if (words := {get_cell(row.sides, index) for row in rows} - {""}) and words <= _SIDE_BY_WORD.keys()
    ]
    amounts_have_signs = columns.amount is None or any(
        "-" in row.amount or find_side(row.amount) for row in rows
    )
    if len(marker_indexes) > 1 and columns.amount is not None and columns.balance is not None:
        first_index, second_index = marker_indexes[:2]
        return (
            (first_index, second_index) if columns.amount < columns.balance else (second_index, first_index)
        )
    marker_index = marker_indexes[-1] if marker_indexes else None
    follows_balance = marker_index is not None and columns.sides[marker_index] - 1 == columns.balance
    return (None, marker_index) if follows_balance and amounts_have_signs else (marker_index, None)


def _parse_marked_column(
    rows: list[TransactionRow],
    parser: AmountParser,
    get_value_cell: Callable[[TransactionRow], str],
    side_index: int | None,
) -> SignedColumn:
    values = parse_column(rows, lambda row: parse_amount(parser, get_value_cell(row)))
    sides = [
        find_side(get_value_cell(row)) or _SIDE_BY_WORD.get(get_cell(row.sides, side_index)) for row in rows
    ]
    if not any(sides):
        return SignedColumn(values, has_sides=False)
    # A card statement marks only its credits, and a bank statement only an overdrawn balance.
    unmarked_sign = 1 if Side.DEBIT in sides else -1
    return SignedColumn(
        [
            value and (-side.value * abs(value) if side else unmarked_sign * value)
            for value, side in zip(values, sides, strict=True)
        ],
        has_sides=True,
    )


def _remove_column_sign(amounts: list[Decimal]) -> list[Decimal]:
    """Some statements print every debit as negative. Otherwise a negative amount is a reversal."""
    return [abs(amount) for amount in amounts] if max(amounts) <= 0 else amounts
