"""A single time phrase, and the active month that it is resolved against."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from tieout.ledger.periods import FiscalCalendar, MonthRange, add_months


class TimeUnit(StrEnum):
    MONTH = "month"
    QUARTER = "quarter"
    HALF = "half"
    YEAR = "year"
    YEAR_TO_DATE = "year_to_date"
    SPAN = "span"
    # "Now" and "so far", which end a span and otherwise add nothing.
    NOW = "now"
    # "That month" and "the same period", which point to another range.
    SAME = "same"


MONTH_COUNTS = {
    TimeUnit.MONTH: 1,
    TimeUnit.QUARTER: 3,
    TimeUnit.HALF: 6,
    TimeUnit.YEAR: 12,
    TimeUnit.YEAR_TO_DATE: 12,
}


@dataclass(frozen=True, slots=True)
class TimePhrase:
    unit: TimeUnit
    months: MonthRange
    # False for "March" and "Q2", whose year a neighbouring phrase can set.
    has_year: bool = True
    day: int | None = None
    # For "the previous month" and "a year ago": the months to go back from another range, if there is one.
    step_month_count: int = 0
    # For "the whole quarter": the unit that contains the previous question's range, if there is one.
    is_enclosing: bool = False
    start: int = 0
    end: int = 0


@dataclass(frozen=True, slots=True)
class Clock:
    """Resolves phrases against the active month."""

    calendar: FiscalCalendar
    month: date

    def get_unit_range(self, length: int, offset: int = 0) -> MonthRange:
        """Return the fiscal month, quarter, half or year that is `offset` units from the active one."""
        return self.get_enclosing_range(add_months(self.month, offset * length), length)

    def get_enclosing_range(self, month: date, length: int) -> MonthRange:
        """Return the fiscal unit of `length` months that contains `month`."""
        first = add_months(month, -((self.calendar.get_period(month) - 1) % length))
        return self.clip_range(MonthRange(first, add_months(first, length - 1)))

    def get_year_range(self, fiscal_year: int) -> MonthRange:
        first = self.calendar.get_month(fiscal_year, 1)
        return self.clip_range(MonthRange(first, add_months(first, 11)))

    def get_year_to_date(self, month: date) -> MonthRange:
        return MonthRange(self.calendar.get_year_start(month), month)

    def clip_range(self, months: MonthRange) -> MonthRange:
        """A range that is still running ends with the active month."""
        return MonthRange(months.first, self.month) if months.first <= self.month < months.last else months


def find_latest_month(month_number: int, limit: date) -> date:
    return add_months(limit, -((limit.month - month_number) % 12))
