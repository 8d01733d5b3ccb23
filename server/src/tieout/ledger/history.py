"""Closing balances and activity of GL groups over time, as pure functions of imported balances."""

from collections.abc import Mapping, Set
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache
from uuid import UUID

from tieout.ledger.money import ZERO
from tieout.ledger.periods import FiscalCalendar, MonthRange, add_months


def list_activity_terms(calendar: FiscalCalendar, months: MonthRange) -> list[tuple[int, date]]:
    """Return the (sign, month) year-to-date balances whose signed sum is the activity in `months`."""
    return list(_calculate_activity_terms(calendar, months))


# A list of variances asks for the same terms once per GL group.
@lru_cache(maxsize=1024)
def _calculate_activity_terms(calendar: FiscalCalendar, months: MonthRange) -> tuple[tuple[int, date], ...]:
    terms = [
        (1, month)
        for month in months.list_months()
        if month == months.last or calendar.get_period(month) == 12
    ]
    if calendar.get_period(months.first) != 1:
        terms.append((-1, add_months(months.first, -1)))
    return tuple(terms)


@dataclass(frozen=True, slots=True)
class BalanceHistory:
    """Natural-sign balances. A result is None when a month that it needs was never imported."""

    calendar: FiscalCalendar
    imported_months: Set[date]
    closing_balances: Mapping[tuple[UUID, date], Decimal]

    def get_closing_balance(self, gl_group_id: UUID, month: date) -> Decimal | None:
        if month not in self.imported_months:
            return None
        return self.closing_balances.get((gl_group_id, month), ZERO)

    def get_activity(self, gl_group_id: UUID, months: MonthRange) -> Decimal | None:
        """Return the activity of an income or expense group."""
        activity = ZERO
        for sign, month in list_activity_terms(self.calendar, months):
            balance = self.get_closing_balance(gl_group_id, month)
            if balance is None:
                return None
            activity += sign * balance
        return activity

    def list_missing_activity_months(self, months: MonthRange) -> list[date]:
        terms = list_activity_terms(self.calendar, months)
        return sorted(month for _, month in terms if month not in self.imported_months)
