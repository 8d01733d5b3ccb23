"""Splits a change into drivers that sum to it exactly."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from tieout.ledger.entries import EntryFilter
from tieout.ledger.money import ZERO
from tieout.ledger.periods import add_months
from tieout.variances.facts import LOOKBACK_MONTH_COUNT, VarianceFacts
from tieout.variances.sources import EntryTotals, Source, SourceKind
from tieout.variances.statistics import find_usual_range

MAX_NAMED_DRIVER_COUNT = 8
# A source is new or regular only when at least this many earlier months show it.
MINIMUM_OBSERVED_MONTH_COUNT = 3


class DriverKind(StrEnum):
    ENTRIES = "entries"
    ACCOUNT_BALANCE = "account_balance"
    PROFIT_TRANSFER = "profit_transfer"
    OTHER = "other"
    ENTRY_GAP = "entry_gap"


class DriverPattern(StrEnum):
    NEW = "new"
    STOPPED = "stopped"
    UNUSUAL = "unusual"


@dataclass(frozen=True, slots=True)
class Driver:
    kind: DriverKind
    label: str
    amount: Decimal
    # Set for DriverKind.ENTRIES. `entry_filter` selects the entries behind `amount`.
    entry_filter: EntryFilter | None = None
    current: EntryTotals | None = None
    prior: EntryTotals | None = None
    pattern: DriverPattern | None = None


@dataclass(frozen=True, slots=True)
class Contribution:
    """One source's part of a change. `prior` is empty when the change is all in `current`."""

    source: Source
    current: EntryTotals
    prior: EntryTotals

    @property
    def amount(self) -> Decimal:
        return self.current.net - self.prior.net


def list_contributions(facts: VarianceFacts) -> list[Contribution]:
    """Return the named sources with entries in either range, largest absolute contribution first."""
    contributions = [
        _measure_source(facts, source)
        for source in facts.sources
        if source is not facts.settlement_source and source.kind is not SourceKind.MINOR_PARTIES
    ]
    active_contributions = [item for item in contributions if item.current.count or item.prior.count]
    return sorted(active_contributions, key=lambda item: -abs(item.amount))


def list_entry_drivers(facts: VarianceFacts, contributions: Sequence[Contribution]) -> list[Driver]:
    moving_contributions = [item for item in contributions if item.amount]
    drivers = [
        Driver(
            DriverKind.ENTRIES,
            item.source.label,
            item.amount,
            item.source.entry_filter,
            item.current,
            item.prior if facts.driver_ranges[1] else None,
            find_pattern(facts, item),
        )
        for item in moving_contributions[:MAX_NAMED_DRIVER_COUNT]
    ]
    other_contributions = [
        *moving_contributions[MAX_NAMED_DRIVER_COUNT:],
        *(
            _measure_source(facts, source)
            for source in facts.sources
            if source.kind is SourceKind.MINOR_PARTIES
        ),
    ]
    return _complete_drivers(facts, drivers, [item.amount for item in other_contributions])


def _measure_source(facts: VarianceFacts, source: Source) -> Contribution:
    current_months, prior_months = facts.driver_ranges
    prior_totals = source.get_totals(prior_months) if prior_months else EntryTotals()
    return Contribution(source, source.get_totals(current_months), prior_totals)


def list_account_drivers(
    facts: VarianceFacts, account_changes: Sequence[tuple[str, Decimal]]
) -> list[Driver]:
    """Return drivers from (account name, change) pairs, for a variance that has no entries."""
    if facts.profit_transfer:
        return _complete_drivers(facts, [], [])
    ranked_changes = sorted((pair for pair in account_changes if pair[1]), key=lambda pair: -abs(pair[1]))
    drivers = [
        Driver(DriverKind.ACCOUNT_BALANCE, name, amount)
        for name, amount in ranked_changes[:MAX_NAMED_DRIVER_COUNT]
    ]
    return _complete_drivers(
        facts, drivers, [amount for _, amount in ranked_changes[MAX_NAMED_DRIVER_COUNT:]]
    )


def _complete_drivers(
    facts: VarianceFacts, drivers: list[Driver], other_amounts: list[Decimal]
) -> list[Driver]:
    """Add last year's profit, the total of the unnamed drivers, and whatever is then left of the change."""
    if facts.profit_transfer:
        drivers = [Driver(DriverKind.PROFIT_TRANSFER, "Last year’s profit", facts.profit_transfer), *drivers]
    if other_total := sum(other_amounts, ZERO):
        drivers = [*drivers, Driver(DriverKind.OTHER, "Other", other_total)]
    if gap := facts.change - sum((driver.amount for driver in drivers), ZERO):
        drivers = [*drivers, Driver(DriverKind.ENTRY_GAP, "Not covered by entries", gap)]
    return drivers


def find_pattern(facts: VarianceFacts, contribution: Contribution) -> DriverPattern | None:
    if is_new(facts, contribution):
        return DriverPattern.NEW
    if contribution.current.count == 0:
        return DriverPattern.STOPPED if count_regular_months(facts, contribution.source) else None
    months = facts.driver_ranges[0]
    earlier_months = facts.list_observed_months(add_months(months.first, -1))[:LOOKBACK_MONTH_COUNT]
    monthly_totals = contribution.source.monthly_totals
    usual_range = find_usual_range([monthly_totals.get(month, EntryTotals()).net for month in earlier_months])
    is_unusual = (
        usual_range is not None
        and usual_range.typical != 0
        and usual_range.is_outlier(contribution.current.net / months.month_count)
    )
    return DriverPattern.UNUSUAL if is_unusual else None


def is_new(facts: VarianceFacts, contribution: Contribution) -> bool:
    """Whether the source has no entries in the prior range, nor in the known months before it began."""
    first_month = min(contribution.source.monthly_totals)
    if contribution.prior.count or first_month <= facts.comparison.prior.last:
        return False
    return len(facts.list_observed_months(add_months(first_month, -1))) >= MINIMUM_OBSERVED_MONTH_COUNT


def count_regular_months(facts: VarianceFacts, source: Source) -> int:
    """Count the known months up to the source's last entry if it has entries in each, else return 0."""
    observed_months = facts.list_observed_months(max(source.monthly_totals))[:LOOKBACK_MONTH_COUNT]
    is_regular = len(observed_months) >= MINIMUM_OBSERVED_MONTH_COUNT and all(
        month in source.monthly_totals for month in observed_months
    )
    return len(observed_months) if is_regular else 0
