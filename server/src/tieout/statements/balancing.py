"""Finds the order and signs under which a statement's lines lead from its opening to its closing balance."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from itertools import pairwise, product

from tieout.ledger.money import ZERO
from tieout.statements.rows import TransactionRow
from tieout.statements.statement import InvalidStatementError
from tieout.statements.values import describe_row


@dataclass(frozen=True, slots=True)
class Transaction:
    row: TransactionRow
    date: date
    amount: Decimal
    balance: Decimal | None


@dataclass(frozen=True, slots=True)
class PrintedBalances:
    """The amounts that are labelled as the opening or the closing balance. Their signs are unreliable."""

    openings: list[Decimal]
    closings: list[Decimal]


@dataclass(frozen=True, slots=True)
class BalancedLines:
    opening_balance: Decimal
    # Oldest first. Each amount is a change of the balance.
    transactions: list[Transaction]
    # Whether the amounts had to be negated: the balance rises with the debits.
    is_negated: bool

    @property
    def closing_balance(self) -> Decimal:
        return self.opening_balance + _sum_amounts(self.transactions)


def balance_by_running_balances(
    transactions: list[Transaction], printed: PrintedBalances, *, has_unsigned_amounts: bool, is_scanned: bool
) -> BalancedLines:
    """Every running balance must follow from the one before it. Raises InvalidStatementError."""
    candidates = [
        _derive_opening_balance(_multiply_amounts(ordered, sign), is_negated=sign < 0)
        for sign, ordered in product((1, -1), _iterate_orders(transactions))
    ]
    if is_scanned:
        candidates = list(map(_drop_misread_balances, candidates))
    if has_unsigned_amounts:
        candidates += _iterate_inferred_signs(transactions, printed)
    consistent = [lines for lines in candidates if _count_consistent_lines(lines) == len(transactions)]
    if not consistent:
        raise _describe_break(max(candidates, key=_count_consistent_lines), has_unsigned_amounts)
    for lines in consistent:
        if _is_printed(lines.opening_balance, printed.openings) and _is_printed(
            lines.closing_balance, printed.closings
        ):
            _check_last_lines(lines, printed)
            return lines
    lines = consistent[0]
    name, balance, printed_balances = "closing", lines.closing_balance, printed.closings
    if _is_printed(balance, printed_balances):
        name, balance, printed_balances = "opening", lines.opening_balance, printed.openings
    raise InvalidStatementError(
        f"The statement’s {name} balance is {abs(printed_balances[0]):,}, but its lines give "
        f"{abs(balance):,}. A page or line may be missing."
    )


def balance_by_printed_balances(transactions: list[Transaction], printed: PrintedBalances) -> BalancedLines:
    """The lines must sum to the change between the printed balances. Raises InvalidStatementError."""
    total = _sum_amounts(transactions)
    # The printed signs are tried first. An opening balance that is not printed is not assumed to be 0.
    for opening_sign, sign, opening, closing in product((1, -1), (1, -1), printed.openings, printed.closings):
        if opening_sign * opening + sign * total == closing:
            return BalancedLines(opening_sign * opening, _multiply_amounts(transactions, sign), sign < 0)
    raise InvalidStatementError(
        f"The lines total {abs(total):,}, which does not lead from the opening balance of "
        f"{printed.openings[-1]:,} to the closing balance of {printed.closings[-1]:,}. "
        "A page or line may be missing or unreadable."
    )


def _check_last_lines(lines: BalancedLines, printed: PrintedBalances) -> None:
    """Only a printed closing balance can confirm a line after the last running balance."""
    last = lines.transactions[-1]
    if last.balance is None and last.amount and not printed.closings:
        raise InvalidStatementError(
            f"{describe_row(last.row)} has no balance, and no closing balance is printed to check it."
        )


def _iterate_orders(transactions: list[Transaction]) -> Iterator[list[Transaction]]:
    """Some banks list the newest day first but each day's lines oldest first."""
    for ordered in (transactions, transactions[::-1]):
        if ordered[0].date <= ordered[-1].date:
            yield ordered
    by_date = sorted(transactions, key=lambda transaction: transaction.date)
    yield by_date
    # Others repeat the day's closing balance on each of its lines.
    yield [
        replace(line, balance=None) if (line.date, line.balance) == (later.date, later.balance) else line
        for line, later in pairwise(by_date)
    ] + by_date[-1:]


def _derive_opening_balance(transactions: list[Transaction], *, is_negated: bool) -> BalancedLines:
    total = ZERO
    for transaction in transactions:
        total += transaction.amount
        if transaction.balance is not None:
            return BalancedLines(transaction.balance - total, transactions, is_negated)
    raise ValueError("transactions must have at least one balance")


def _drop_misread_balances(lines: BalancedLines) -> BalancedLines:
    """Drop a wrong balance when the next one confirms the amounts. A misread amount is never corrected."""
    transactions = list(lines.transactions)
    balance = lines.opening_balance
    for index, (transaction, following) in enumerate(pairwise(lines.transactions)):
        balance += transaction.amount
        if transaction.balance != balance and following.balance == balance + following.amount:
            transactions[index] = replace(transaction, balance=None)
    return replace(lines, transactions=transactions)


def _iterate_inferred_signs(
    transactions: list[Transaction], printed: PrintedBalances
) -> Iterator[BalancedLines]:
    """Sign each amount by the way that its running balance moves, starting from a printed opening balance."""
    for ordered, opening_balance in product(_iterate_orders(transactions), printed.openings):
        signed_transactions = []
        balance = opening_balance
        for transaction in ordered:
            is_decrease = transaction.balance is not None and transaction.balance < balance
            amount = -transaction.amount if is_decrease else transaction.amount
            signed_transactions.append(replace(transaction, amount=amount))
            balance += amount
        yield BalancedLines(opening_balance, signed_transactions, is_negated=False)


def _count_consistent_lines(lines: BalancedLines) -> int:
    """Count the lines before the first one whose running balance is wrong."""
    balance = lines.opening_balance
    for index, transaction in enumerate(lines.transactions):
        balance += transaction.amount
        if transaction.balance not in (None, balance):
            return index
    return len(lines.transactions)


def _describe_break(lines: BalancedLines, has_unsigned_amounts: bool) -> InvalidStatementError:
    row = lines.transactions[_count_consistent_lines(lines)].row
    cause = "A line may be missing or unreadable, or the file may hold several accounts."
    if has_unsigned_amounts:
        cause += " Amounts without a sign or Dr/Cr also need a printed opening balance."
    return InvalidStatementError(
        f"{describe_row(row)} has a balance that does not follow from the line before it. {cause}"
    )


def _is_printed(balance: Decimal, printed_balances: list[Decimal]) -> bool:
    return not printed_balances or abs(balance) in map(abs, printed_balances)


def _multiply_amounts(transactions: list[Transaction], sign: int) -> list[Transaction]:
    return [replace(transaction, amount=sign * transaction.amount) for transaction in transactions]


def _sum_amounts(transactions: list[Transaction]) -> Decimal:
    return sum((transaction.amount for transaction in transactions), ZERO)
