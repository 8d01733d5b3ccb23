"""The result of reading a statement."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from tieout.errors import RuleViolationError


class InvalidStatementError(RuleViolationError):
    """The document looks like a statement, but its lines cannot be accepted."""

    code = "invalid_statement"


@dataclass(frozen=True, slots=True)
class StatementLine:
    date: date
    description: str
    reference: str
    # The change of the statement's balance.
    amount: Decimal


@dataclass(frozen=True, slots=True)
class Statement:
    """A validated statement: `opening_balance` plus the lines equals `closing_balance`."""

    opening_balance: Decimal
    closing_balance: Decimal
    # Oldest first.
    lines: list[StatementLine]
    # Whether a positive amount is a credit in the issuer's books. None when no column or marker says.
    is_credit_positive: bool | None
    # The range that the statement prints. None when it prints none.
    first_day: date | None
    last_day: date | None
    # Without one, a file that lacks its last pages still adds up.
    has_printed_closing_balance: bool
    account_number: str | None
    # The text above the lines. It names the issuer and the account.
    heading: str
