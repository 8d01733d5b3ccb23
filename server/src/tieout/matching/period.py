"""Cuts a statement to a period and converts it to the GL group's natural sign, as pure functions."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from tieout.ledger.group_types import GroupType
from tieout.ledger.money import ZERO
from tieout.ledger.periods import get_last_day
from tieout.matching.lines import MatchLine, sum_amounts
from tieout.matching.models import Direction
from tieout.statements.statement import Statement


@dataclass(frozen=True, slots=True)
class PeriodStatement:
    opening_balance: Decimal
    lines: list[MatchLine]

    @property
    def closing_balance(self) -> Decimal:
        return self.opening_balance + sum_amounts(self.lines)


def cut_to_period(statement: Statement, month: date, direction: Direction) -> PeriodStatement:
    sign = 1 if direction is Direction.AS_PRINTED else -1
    # A card lists a purchase under its own date, which can precede the statement that it is charged to.
    starts_earlier = statement.first_day is None or statement.first_day < month
    earlier_lines = [line for line in statement.lines if starts_earlier and line.date < month]
    return PeriodStatement(
        opening_balance=sign * sum((line.amount for line in earlier_lines), statement.opening_balance) + ZERO,
        lines=[
            MatchLine(line.date, sign * line.amount, line.description, line.reference)
            for line in statement.lines[len(earlier_lines) :]
            if line.date <= get_last_day(month)
        ],
    )


def count_common_amounts(first: Iterable[Decimal], second: Iterable[Decimal]) -> int:
    return (Counter(first) & Counter(second)).total()


def suggest_direction(
    statement: Statement,
    month: date,
    group_type: GroupType,
    entries: list[MatchLine],
    ledger_opening_balance: Decimal | None,
) -> Direction:
    """A credit in the issuer's books is a debit in ours, unless the amounts clearly show the opposite.

    They do for a statement in our own terms, or one whose columns are labelled the wrong way round.
    """
    is_as_printed = statement.is_credit_positive in (None, group_type.is_debit_positive)
    usual, opposite = Direction.AS_PRINTED, Direction.REVERSED
    if not is_as_printed:
        usual, opposite = opposite, usual
    period = cut_to_period(statement, month, usual)
    entry_amounts = [entry.amount for entry in entries]
    usual_count = count_common_amounts(entry_amounts, (line.amount for line in period.lines))
    opposite_count = count_common_amounts(entry_amounts, (-line.amount for line in period.lines))
    if period.opening_balance != 0 and ledger_opening_balance in (
        period.opening_balance,
        -period.opening_balance,
    ):
        return usual if ledger_opening_balance == period.opening_balance else opposite
    return opposite if opposite_count > usual_count and opposite_count * 2 >= len(period.lines) else usual
