"""The input and output of matching."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from tieout.ledger.money import ZERO


@dataclass(frozen=True, slots=True, eq=False)
class MatchLine:
    """A ledger entry, a statement line or a carried item. Lines with equal fields are still distinct."""

    date: date
    # In the GL group's natural sign.
    amount: Decimal
    description: str = ""
    reference: str = ""
    party: str = ""
    voucher: str = ""
    # Set for a reconciling item of an earlier period.
    carried_item_id: UUID | None = None


def sum_amounts(lines: Iterable[MatchLine]) -> Decimal:
    return sum((line.amount for line in lines), ZERO)


class MatchRule(StrEnum):
    REFERENCE = "reference"
    PARTY_AND_DATE = "party_and_date"
    AMOUNT_AND_DATE = "amount_and_date"
    COMBINATION = "combination"


@dataclass(frozen=True, slots=True)
class Match:
    """Both sides have the same total, and at least one side is a single line."""

    rule: MatchRule
    book_lines: tuple[MatchLine, ...]
    statement_lines: tuple[MatchLine, ...]


@dataclass(frozen=True, slots=True)
class Window:
    """The allowed number of days from a book line's date to its statement line's date."""

    min_lag: int
    max_lag: int

    def includes(self, book_date: date, statement_date: date) -> bool:
        return self.min_lag <= (statement_date - book_date).days <= self.max_lag


# A transfer reaches the bank within days, but a receipt is often booked after it arrives.
USUAL_WINDOW = Window(-3, 10)
TIGHT_WINDOW = Window(0, 5)
WIDE_WINDOW = Window(-10, 31)
UNLIMITED_WINDOW = Window(-100_000, 100_000)
