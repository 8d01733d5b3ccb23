"""Calendar months and fiscal periods. A month is the `date` of its first day."""

import calendar
from dataclasses import dataclass
from datetime import date


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def get_month_of(day: date) -> date:
    return day.replace(day=1)


def get_last_day(month: date) -> date:
    return month.replace(day=calendar.monthrange(month.year, month.month)[1])


def format_month(month: date) -> str:
    return f"{month:%b %Y}"


@dataclass(frozen=True, slots=True)
class MonthRange:
    """The months from `first` to `last`, inclusive."""

    first: date
    last: date

    @property
    def month_count(self) -> int:
        return (self.last.year - self.first.year) * 12 + self.last.month - self.first.month + 1

    def list_months(self) -> list[date]:
        return [add_months(self.first, offset) for offset in range(self.month_count)]

    def shift(self, month_count: int) -> "MonthRange":
        return MonthRange(add_months(self.first, month_count), add_months(self.last, month_count))


def format_month_range(months: MonthRange) -> str:
    if months.first == months.last:
        return format_month(months.last)
    if months.first.year == months.last.year:
        return f"{months.first:%b}–{format_month(months.last)}"
    return f"{format_month(months.first)}–{format_month(months.last)}"


@dataclass(frozen=True, slots=True)
class FiscalCalendar:
    """Converts between months and (fiscal year, period). A fiscal year is numbered by its start."""

    start_month: int

    def get_month(self, fiscal_year: int, period: int) -> date:
        return add_months(date(fiscal_year, self.start_month, 1), period - 1)

    def get_period(self, month: date) -> int:
        return (month.month - self.start_month) % 12 + 1

    def get_year_start(self, month: date) -> date:
        return add_months(month, 1 - self.get_period(month))

    def get_fiscal_year(self, month: date) -> int:
        return self.get_year_start(month).year

    def get_quarter(self, month: date) -> int:
        return (self.get_period(month) - 1) // 3 + 1

    def get_quarter_start(self, month: date) -> date:
        return add_months(month, -((self.get_period(month) - 1) % 3))

    def format_fiscal_year(self, fiscal_year: int) -> str:
        if self.start_month == 1:
            return f"FY {fiscal_year}"
        return f"FY {fiscal_year}-{(fiscal_year + 1) % 100:02d}"
