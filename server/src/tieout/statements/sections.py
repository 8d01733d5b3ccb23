"""Signs the amounts of a statement that lists deposits and withdrawals apart and prints no signs."""

from collections import defaultdict
from dataclasses import replace
from decimal import Decimal
from itertools import product

from tieout.statements.balancing import BalancedLines, PrintedBalances, Transaction

# Each further section doubles the sign combinations, and so the chance that a wrong one adds up.
_MAX_SECTION_COUNT = 10


def balance_by_sections(transactions: list[Transaction], printed: PrintedBalances) -> BalancedLines | None:
    """Give each section one sign. Return None unless exactly one choice leads to the closing balance.

    The titles do not decide: "Purchases" lower a bank account's balance, but raise a card's.
    """
    totals: dict[str, Decimal] = defaultdict(Decimal)
    for transaction in transactions:
        totals[transaction.row.section] += transaction.amount
    totals = {section: total for section, total in totals.items() if total}
    if not 0 < len(totals) <= _MAX_SECTION_COUNT:
        return None
    solutions = [
        (opening_balance, dict(zip(totals, signs, strict=True)))
        for opening_balance, signs in product(printed.openings, product((1, -1), repeat=len(totals)))
        if opening_balance + sum(sign * total for sign, total in zip(signs, totals.values(), strict=True))
        in printed.closings
    ]
    if len(solutions) != 1:
        return None
    [(opening_balance, signs_by_section)] = solutions
    signed_transactions = [
        replace(transaction, amount=signs_by_section.get(transaction.row.section, 1) * transaction.amount)
        for transaction in transactions
    ]
    return BalancedLines(opening_balance, signed_transactions, is_negated=False)
