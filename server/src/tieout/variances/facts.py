"""Everything that is known about one variance, and the figures derived from it without a database."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cached_property

from tieout.ledger.comparisons import Basis, Comparison, Variance, calculate_variance, get_amount
from tieout.ledger.entries import Entry
from tieout.ledger.history import BalanceHistory
from tieout.ledger.models import GlGroup
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, add_months
from tieout.ledger.ties import get_movement
from tieout.variances.sources import EntryTotals, Source, sum_totals

LOOKBACK_MONTH_COUNT = 6


def get_source_months(comparison: Comparison) -> MonthRange:
    """Return the months whose entries are loaded: both ranges, and a lookback before the current one."""
    lookback_start = add_months(comparison.current.first, -LOOKBACK_MONTH_COUNT)
    return MonthRange(min(lookback_start, comparison.prior.first), comparison.current.last)


@dataclass(frozen=True)
class VarianceFacts:
    gl_group: GlGroup
    currency: str
    comparison: Comparison
    history: BalanceHistory
    # They cover get_source_months(comparison).
    sources: Sequence[Source]
    # The change of each party inside the SourceKind.MINOR_PARTIES source.
    minor_party_changes: Sequence[Decimal]
    # Last year's profit that moved into this equity group, by month.
    profit_transfers: Mapping[date, Decimal]

    @cached_property
    def variance(self) -> Variance:
        return calculate_variance(self.history, self.gl_group.id, self.comparison)

    @property
    def change(self) -> Decimal:
        """The change, or 0 when an amount is missing."""
        return self.variance.change or ZERO

    @property
    def is_balance(self) -> bool:
        return self.comparison.basis is Basis.BALANCE

    @property
    def current_months(self) -> MonthRange:
        return self.comparison.get_entry_ranges()[0]

    @property
    def prior_months(self) -> MonthRange | None:
        return self.comparison.get_entry_ranges()[1]

    @cached_property
    def monthly_totals(self) -> dict[date, EntryTotals]:
        return {
            month: sum_totals(
                source.monthly_totals[month] for source in self.sources if month in source.monthly_totals
            )
            for month in get_source_months(self.comparison).list_months()
        }

    @property
    def profit_transfer(self) -> Decimal:
        return sum(self.profit_transfers.values(), ZERO)

    @cached_property
    def entry_gaps(self) -> dict[MonthRange, Decimal]:
        """The non-zero movement that no entry accounts for, by entry range."""
        ranges = [months for months in (self.prior_months, self.current_months) if months is not None]
        gaps = {
            months: (self.get_movement(months) or ZERO) - self.get_totals(months).net - self.profit_transfer
            for months in ranges
        }
        return {months: gap for months, gap in gaps.items() if gap}

    @cached_property
    def ranges_without_entries(self) -> list[MonthRange]:
        """The entry ranges that moved in a month for which the group has no entries."""
        return [
            months
            for months in self.entry_gaps
            if self.get_totals(months).count == 0
            or any(self._has_moved_without_entries(month) for month in months.list_months())
        ]

    @cached_property
    def settlement_source(self) -> Source | None:
        """The source that clears the opening balance in full in both compared months, as a tax payment does.

        Each closing balance is then one month's postings, so the drivers compare those two months.
        """
        if not self.is_balance or self.entry_gaps:
            return None
        compared_ranges = (self.comparison.prior, self.comparison.current)
        opening_balances = {months.last: self.get_amount(months.shift(-1)) for months in compared_ranges}
        if any(self.get_totals(months).net != self.get_movement(months) for months in compared_ranges):
            return None
        for source in self.sources:
            if not source.kind.has_party and all(
                balance and source.monthly_totals.get(month, EntryTotals()).net == -balance
                for month, balance in opening_balances.items()
            ):
                return source
        return None

    @property
    def driver_ranges(self) -> tuple[MonthRange, MonthRange | None]:
        """The months whose entries add to a driver, and the months whose entries subtract from it."""
        if self.settlement_source is not None:
            return self.comparison.current, self.comparison.prior
        return self.comparison.get_entry_ranges()

    def get_amount(self, months: MonthRange) -> Decimal | None:
        return get_amount(self.history, self.gl_group.id, self.comparison.basis, months)

    def get_movement(self, months: MonthRange) -> Decimal | None:
        return get_movement(self.history, self.gl_group, months)

    def get_totals(self, months: MonthRange) -> EntryTotals:
        return sum_totals(self.monthly_totals[month] for month in months.list_months())

    def list_observed_months(self, last_month: date) -> list[date]:
        """Return the unbroken run of months up to `last_month`, newest first, whose entries are known."""
        observed_months = []
        month = last_month
        while month in self.monthly_totals and (
            self.monthly_totals[month].count > 0 or self.get_movement(MonthRange(month, month)) == 0
        ):
            observed_months.append(month)
            month = add_months(month, -1)
        return observed_months

    def _has_moved_without_entries(self, month: date) -> bool:
        movement = self.get_movement(MonthRange(month, month))
        explained_movement = self.profit_transfers.get(month, ZERO)
        return self.monthly_totals[month].count == 0 and movement not in (None, explained_movement)


@dataclass(frozen=True, slots=True)
class NotableEntries:
    """Single entries that can explain a change."""

    largest_current: Entry | None = None
    largest_prior: Entry | None = None
    # The entry that moves an income or expense group furthest against its natural sign, in the
    # direction of the change, and the earlier entry that it cancels.
    reversal: Entry | None = None
    reversed_entry: Entry | None = None
