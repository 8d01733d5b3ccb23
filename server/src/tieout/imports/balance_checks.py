"""Recognizes the exports that would corrupt the activity of income and expenses. Pure functions."""

from collections.abc import Iterator, Mapping, Set
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import pairwise

from tieout.imports.schemas import Confirmation, Problem
from tieout.ledger.money import ZERO
from tieout.ledger.periods import FiscalCalendar, format_month

_MIN_SHRUNK_ACCOUNT_COUNT = 3

# Debit-positive balances by account id.
Balances = dict[int, Decimal]


@dataclass(frozen=True, slots=True)
class Timeline:
    """The balances of income and expense accounts, as they would stand after the import."""

    calendar: FiscalCalendar
    balances_by_month: Mapping[date, Balances]
    changed_months: Set[date]

    def iterate_changed_pairs(self) -> Iterator[tuple[date, date]]:
        """Yield neighboring imported months of one fiscal year, of which the file changes at least one."""
        for earlier, later in pairwise(sorted(self.balances_by_month)):
            is_same_year = self.calendar.get_year_start(earlier) == self.calendar.get_year_start(later)
            if is_same_year and {earlier, later} & self.changed_months:
                yield earlier, later


def describe_partial_year(month: date, evidence: str, calendar: FiscalCalendar) -> Problem:
    message = (
        f"{evidence}, so income and expenses for {format_month(month)} do not seem to cover the year to "
        f"date. Export the trial balance again, starting on 1 {format_month(calendar.get_year_start(month))}."
    )
    return Problem(code="not_year_to_date", message=message, confirmation=Confirmation.CONFIRM_YEAR_TO_DATE)


def describe_closed_year(month: date) -> Problem:
    message = (
        f"All income and expenses are zero in {format_month(month)}, the last period of the year, so the "
        "file seems to have been exported after the closing entries. Export it again without them."
    )
    return Problem(code="closed_year", message=message, confirmation=Confirmation.CONFIRM_ZERO_YEAR_END)


def list_closed_year_ends(timeline: Timeline) -> list[date]:
    """Return each changed period 12 in which all income and expenses dropped to zero."""
    return [
        later
        for earlier, later in timeline.iterate_changed_pairs()
        if later in timeline.changed_months
        and timeline.calendar.get_period(later) == 12
        and any(timeline.balances_by_month[earlier].values())
        and not any(timeline.balances_by_month[later].values())
    ]


def list_shrunk_months(timeline: Timeline) -> list[date]:
    """Return each changed month in which most year-to-date totals fell, as a single month's would."""
    months = []
    for earlier, later in timeline.iterate_changed_pairs():
        earlier_balances, later_balances = (timeline.balances_by_month[month] for month in (earlier, later))
        have_shrunk = [
            abs(later_balances[account_id]) < abs(amount)
            for account_id, amount in earlier_balances.items()
            if amount and later_balances.get(account_id)
        ]
        is_shrunk = sum(have_shrunk) >= max(_MIN_SHRUNK_ACCOUNT_COUNT, 0.75 * len(have_shrunk))
        if is_shrunk and later in timeline.changed_months:
            months.append(later)
    return months


def list_vanished_accounts(timeline: Timeline) -> list[tuple[int, date, Decimal]]:
    """Return the id, the month of absence and the previous balance of accounts that vanish mid-year."""
    closed_year_ends = list_closed_year_ends(timeline)
    return [
        (account_id, later, amount)
        for earlier, later in timeline.iterate_changed_pairs()
        if later not in closed_year_ends
        for account_id, amount in timeline.balances_by_month[earlier].items()
        if amount != ZERO and account_id not in timeline.balances_by_month[later]
    ]
