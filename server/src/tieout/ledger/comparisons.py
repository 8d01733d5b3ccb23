"""Which two amounts a variance compares, as pure functions of the fiscal calendar and the balances."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from tieout.ledger.group_types import Category
from tieout.ledger.history import BalanceHistory, list_activity_terms
from tieout.ledger.money import round_half_up
from tieout.ledger.periods import FiscalCalendar, MonthRange, add_months, format_month_range


class ComparisonMode(StrEnum):
    MOM = "MoM"
    QOQ = "QoQ"
    YOY = "YoY"


class Basis(StrEnum):
    """What is measured. BALANCE reads the last month of a range; the others sum activity over it."""

    BALANCE = "balance"
    ACTIVITY = "activity"
    YEAR_TO_DATE = "year_to_date"


_STEP_MONTH_COUNTS = {ComparisonMode.MOM: 1, ComparisonMode.QOQ: 3, ComparisonMode.YOY: 12}


@dataclass(frozen=True, slots=True)
class Comparison:
    basis: Basis
    current: MonthRange
    prior: MonthRange
    # None for two freely chosen ranges.
    mode: ComparisonMode | None = None

    @property
    def step_month_count(self) -> int:
        """The number of months from one comparable period to the next."""
        if self.mode is not None:
            return _STEP_MONTH_COUNTS[self.mode]
        return MonthRange(self.prior.last, self.current.last).month_count - 1

    def list_comparable_ranges(self, range_count: int) -> list[MonthRange]:
        """Return `range_count` ranges, oldest first, that end with `prior` and `current`."""
        step_indexes = reversed(range(range_count - 1))
        return [*(self.prior.shift(-index * self.step_month_count) for index in step_indexes), self.current]

    def get_entry_ranges(self) -> tuple[MonthRange, MonthRange | None]:
        """Return the months whose entries add to the change, and those whose entries subtract from it."""
        if self.basis is Basis.BALANCE:
            return MonthRange(add_months(self.prior.last, 1), self.current.last), None
        return self.current, self.prior

    def format_range(self, months: MonthRange) -> str:
        label = format_month_range(months)
        return f"{label} (year to date)" if self.basis is Basis.YEAR_TO_DATE else label


@dataclass(frozen=True, slots=True)
class Variance:
    """Two natural-sign amounts. An amount is None when a month that it needs was never imported."""

    current: Decimal | None
    prior: Decimal | None

    @property
    def change(self) -> Decimal | None:
        if self.current is None or self.prior is None:
            return None
        return self.current - self.prior

    @property
    def change_percent(self) -> Decimal | None:
        """change ÷ |prior| × 100, or None when `prior` is 0 or an amount is missing."""
        change = self.change
        if change is None or not self.prior:
            return None
        return round_half_up(change * 100 / abs(self.prior))


def select_comparison(
    history: BalanceHistory, month: date, mode: ComparisonMode, *, is_profit_and_loss: bool
) -> Comparison:
    """Choose the basis and both ranges. Only the imported months of `history` are read."""
    if not is_profit_and_loss:
        return _select_balance_comparison(history.calendar, month, mode)
    first_month = history.calendar.get_quarter_start(month) if mode is ComparisonMode.QOQ else month
    current = MonthRange(first_month, month)
    comparison = Comparison(Basis.ACTIVITY, current, current.shift(-_STEP_MONTH_COUNTS[mode]), mode)
    if mode is ComparisonMode.YOY and list_missing_months(history, comparison):
        year_to_date = MonthRange(history.calendar.get_year_start(month), month)
        return Comparison(Basis.YEAR_TO_DATE, year_to_date, year_to_date.shift(-12), mode)
    return comparison


def _select_balance_comparison(calendar: FiscalCalendar, month: date, mode: ComparisonMode) -> Comparison:
    if mode is ComparisonMode.QOQ:
        prior_month = add_months(calendar.get_quarter_start(month), -1)
    else:
        prior_month = add_months(month, -_STEP_MONTH_COUNTS[mode])
    return Comparison(Basis.BALANCE, MonthRange(month, month), MonthRange(prior_month, prior_month), mode)


def get_amount(
    history: BalanceHistory, gl_group_id: UUID, basis: Basis, months: MonthRange
) -> Decimal | None:
    if basis is Basis.BALANCE:
        return history.get_closing_balance(gl_group_id, months.last)
    return history.get_activity(gl_group_id, months)


def calculate_variance(history: BalanceHistory, gl_group_id: UUID, comparison: Comparison) -> Variance:
    return Variance(
        current=get_amount(history, gl_group_id, comparison.basis, comparison.current),
        prior=get_amount(history, gl_group_id, comparison.basis, comparison.prior),
    )


def list_required_months(calendar: FiscalCalendar, comparison: Comparison) -> list[date]:
    """Return the months whose balances give both amounts of `comparison`, oldest first."""
    ranges = (comparison.prior, comparison.current)
    if comparison.basis is Basis.BALANCE:
        return sorted({months.last for months in ranges})
    return sorted({month for months in ranges for _, month in list_activity_terms(calendar, months)})


def list_missing_months(history: BalanceHistory, comparison: Comparison) -> list[date]:
    required_months = list_required_months(history.calendar, comparison)
    return [month for month in required_months if month not in history.imported_months]


def is_favourable_change(category: Category, change: Decimal | None) -> bool | None:
    """Whether `change` raises profit. None for no change and for balance sheet categories."""
    if not change or category not in (Category.INCOME, Category.EXPENSE):
        return None
    return (change > 0) == (category is Category.INCOME)
