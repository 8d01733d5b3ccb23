"""The entry point for reading a statement."""

import re
from datetime import date
from decimal import Decimal
from itertools import accumulate

from tieout.documents.pages import DocumentPage, Rows
from tieout.ledger.money import ZERO
from tieout.statements import printed_facts
from tieout.statements.balancing import (
    BalancedLines,
    PrintedBalances,
    Transaction,
    balance_by_printed_balances,
    balance_by_running_balances,
)
from tieout.statements.dates import read_dates
from tieout.statements.rows import TransactionRow
from tieout.statements.sections import balance_by_sections
from tieout.statements.statement import InvalidStatementError, Statement, StatementLine
from tieout.statements.table import StatementTable, split_table
from tieout.statements.values import (
    parse_amount,
    parse_amounts_and_balances,
)
from tieout.tables.amounts import AmountParser, find_side
from tieout.tables.cells import UnreadableValueError, quote_value

_MAX_HEADING_LENGTH = 2000
_TITLE_ROW_COUNT = 15
_MAX_TEXT_LENGTH = 300
_DECIMAL_AMOUNT = re.compile(r"[0-9]\.[0-9]{2}(?![0-9.])")
_MAX_BALANCE = Decimal(10) ** 16


def read_statement(pages: list[DocumentPage]) -> Statement | None:
    """Return None for a document that is not a statement. Raises InvalidStatementError."""
    table = split_table(pages)
    try:
        statement = _read_table(table, any(page.is_scanned for page in pages)) if table.has_header else None
    except UnreadableValueError as error:
        raise InvalidStatementError(error.message) from error
    if statement is None and printed_facts.has_statement_title(
        _join_rows(table.other_rows[:_TITLE_ROW_COUNT])
    ):
        raise InvalidStatementError(
            "No table of dates, amounts and balances was found, so the file cannot be checked as a statement."
        )
    return statement


def _read_table(table: StatementTable, is_scanned: bool) -> Statement | None:
    rows = table.transactions
    dates, first_day, last_day = read_dates(rows, _join_rows(table.other_rows))
    opening_cells = printed_facts.find_labelled_amounts(table.other_rows, printed_facts.OPENING_LABELS)
    closing_cells = printed_facts.find_labelled_amounts(table.other_rows, printed_facts.CLOSING_LABELS)
    # A dormant account's statement has no lines, and only its printed range dates it.
    if not rows and not (opening_cells and closing_cells and last_day):
        return None
    if not closing_cells:
        _check_for_unread_lines(table)
    amount_parser = AmountParser.detect(
        [cell for row in rows for cell in (row.balance, row.amount, row.debit, row.credit)] + closing_cells
    )
    printed = PrintedBalances(
        _parse_printed_balances(opening_cells, amount_parser),
        _parse_printed_balances(closing_cells, amount_parser),
    )
    if rows:
        lines, is_credit_positive = _balance_rows(rows, dates, amount_parser, printed, is_scanned)
    else:
        lines = balance_by_printed_balances([], printed)
        is_credit_positive = True if find_side(closing_cells[0]) else None
    statement_lines = _build_lines(lines)
    if not statement_lines and last_day is None:
        return None
    amounts = [line.amount for line in statement_lines]
    if max(map(abs, [*amounts, *accumulate(amounts, initial=lines.opening_balance)])) >= _MAX_BALANCE:
        raise InvalidStatementError("An amount or balance of the statement has more than 16 digits.")
    return Statement(
        opening_balance=lines.opening_balance + ZERO,
        closing_balance=lines.closing_balance,
        lines=statement_lines,
        is_credit_positive=is_credit_positive,
        first_day=first_day,
        last_day=last_day,
        has_printed_closing_balance=bool(
            printed_facts.find_labelled_amounts(table.other_rows, printed_facts.FINAL_LABELS)
        ),
        account_number=printed_facts.find_account_number(_join_rows(table.heading_rows)),
        heading=_join_rows(table.heading_rows)[:_MAX_HEADING_LENGTH],
    )


def _check_for_unread_lines(table: StatementTable) -> None:
    """Without a printed closing balance, nothing else would reveal that the last lines were skipped."""
    for cells in table.other_rows[len(table.heading_rows) :]:
        text = " ".join(" ".join(cells).split())
        has_label = any(map(printed_facts.is_balance_label, cells)) or "total" in text.lower()
        if (
            printed_facts.DATE_PATTERN.match(text)
            and len(_DECIMAL_AMOUNT.findall(text)) > 1
            and not has_label
        ):
            raise InvalidStatementError(f"The line {quote_value(text)} could not be split into its columns.")


def _balance_rows(
    rows: list[TransactionRow],
    dates: list[date],
    amount_parser: AmountParser,
    printed: PrintedBalances,
    is_scanned: bool,
) -> tuple[BalancedLines, bool | None]:
    """Return the validated lines, and whether they are credit-positive."""
    amounts, balances = parse_amounts_and_balances(rows, amount_parser)
    transactions = [
        Transaction(row, day, amount or ZERO, balance)
        for row, day, amount, balance in zip(rows, dates, amounts.values, balances.values, strict=True)
    ]
    balance_count = sum(balance is not None for balance in balances.values)
    has_signs = amounts.has_sides or any(transaction.amount < 0 for transaction in transactions)
    # One running balance among many lines would validate nothing.
    if balance_count > 1 or (balance_count == 1 and (printed.openings or (has_signs and len(rows) == 1))):
        lines = balance_by_running_balances(
            transactions, printed, has_unsigned_amounts=not has_signs, is_scanned=is_scanned
        )
    elif printed.openings and printed.closings:
        section_lines = None if amounts.has_sides else balance_by_sections(transactions, printed)
        lines = section_lines or balance_by_printed_balances(transactions, printed)
    else:
        raise InvalidStatementError(
            "The file has no running balance and no opening and closing balance, so it cannot be checked "
            "as a statement."
        )
    if balances.has_sides:
        return lines, True
    return lines, (not lines.is_negated) if amounts.has_sides else None


def _parse_printed_balances(cells: list[str], parser: AmountParser) -> list[Decimal]:
    """Return credit-positive amounts where a cell has a marker. A zero counts only when it stands alone."""
    amounts = [(parse_amount(parser, cell) or ZERO) * (-1 if find_side(cell) else 1) for cell in cells]
    return list(dict.fromkeys(amount for amount in amounts if amount or not any(amounts)))


def _build_lines(lines: BalancedLines) -> list[StatementLine]:
    return [
        StatementLine(
            transaction.date,
            transaction.row.description[:_MAX_TEXT_LENGTH],
            transaction.row.reference[:_MAX_TEXT_LENGTH],
            transaction.amount,
        )
        for transaction in sorted(lines.transactions, key=lambda transaction: transaction.date)
        if transaction.amount
    ]


def _join_rows(rows: Rows) -> str:
    return "\n".join(" ".join(" ".join(cells).split()) for cells in rows)
