"""Loads what explains one group's variance. The number of queries is bounded."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tieout.caching import SingleFlightCache
from tieout.companies.models import Company
from tieout.ledger.balances import load_balance_history
from tieout.ledger.comparisons import (
    Comparison,
    ComparisonMode,
    Variance,
    calculate_variance,
    list_required_months,
    select_comparison,
)
from tieout.ledger.entries import Entry, build_date_condition, build_group_condition, load_entries
from tieout.ledger.group_types import GroupType, convert_to_natural_sign
from tieout.ledger.history import BalanceHistory
from tieout.ledger.models import AccountBalance, GlGroup, LedgerAccount, LedgerEntry
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, add_months
from tieout.ledger.ties import load_group_profit_transfers
from tieout.variances.drivers import (
    Contribution,
    Driver,
    list_account_drivers,
    list_contributions,
    list_entry_drivers,
)
from tieout.variances.facts import NotableEntries, VarianceFacts, get_source_months
from tieout.variances.major_parties import split_parties
from tieout.variances.sources import load_sources

# Six comparable years, and the month before them that their activity needs.
_HISTORY_MONTH_COUNT = 6 * 12 + 1
_MAX_CACHED_ANALYSIS_COUNT = 1000


@dataclass(frozen=True, slots=True)
class VarianceAnalysis:
    """Requests share an analysis until the ledger changes, so it is never modified."""

    facts: VarianceFacts
    # They sum to the change. Empty when an amount is missing.
    drivers: Sequence[Driver] = ()
    # Empty when the drivers do not come from entries.
    contributions: Sequence[Contribution] = ()
    notable_entries: NotableEntries = field(default_factory=NotableEntries)
    # The company's revenue in both ranges, for a cost of sales group.
    revenue: Variance | None = None

    @property
    def variance(self) -> Variance:
        return self.facts.variance


_analyses = SingleFlightCache[VarianceAnalysis](_MAX_CACHED_ANALYSIS_COUNT)


def analyze_mode(
    session: Session, company: Company, gl_group: GlGroup, month: date, mode: ComparisonMode
) -> VarianceAnalysis:
    def analyze() -> VarianceAnalysis:
        history = _load_group_history(session, company, gl_group, MonthRange(month, month))
        comparison = select_comparison(
            history, month, mode, is_profit_and_loss=gl_group.type.is_profit_and_loss
        )
        return analyze_comparison(session, company, gl_group.create_transient_copy(), comparison, history)

    return _analyses.get_value((gl_group.id, month, mode), analyze, company.ledger_revision)


def analyze_variance(
    session: Session, company: Company, gl_group: GlGroup, comparison: Comparison
) -> VarianceAnalysis:
    """Analyze any two ranges. `comparison.prior` must end before `comparison.current` does."""

    def analyze() -> VarianceAnalysis:
        months = MonthRange(comparison.prior.first, comparison.current.last)
        history = _load_group_history(session, company, gl_group, months)
        return analyze_comparison(session, company, gl_group.create_transient_copy(), comparison, history)

    return _analyses.get_value((gl_group.id, comparison), analyze, company.ledger_revision)


def load_company_history(session: Session, company: Company, month: date) -> BalanceHistory:
    """Load what analyze_comparison needs for any group and mode of `month`."""
    history_months = MonthRange(add_months(month, -_HISTORY_MONTH_COUNT), month)
    return load_balance_history(session, company, history_months.list_months())


def _load_group_history(
    session: Session, company: Company, gl_group: GlGroup, months: MonthRange
) -> BalanceHistory:
    history_months = MonthRange(add_months(months.first, -_HISTORY_MONTH_COUNT), months.last)
    return load_balance_history(session, company, history_months.list_months(), [gl_group.id])


def analyze_comparison(
    session: Session, company: Company, gl_group: GlGroup, comparison: Comparison, history: BalanceHistory
) -> VarianceAnalysis:
    """Analyze without the cache, which a caller of hundreds of analyses would empty."""
    if calculate_variance(history, gl_group.id, comparison).change is None:
        return VarianceAnalysis(VarianceFacts(gl_group, company.currency, comparison, history, (), (), {}))
    is_minor_party, minor_party_changes = split_parties(session, company, gl_group, comparison)
    facts = VarianceFacts(
        gl_group,
        company.currency,
        comparison,
        history,
        load_sources(session, company, gl_group, get_source_months(comparison), is_minor_party),
        minor_party_changes,
        load_group_profit_transfers(session, company, gl_group, comparison.get_entry_ranges()[0]),
    )
    revenue = _load_revenue(session, company, facts) if gl_group.type is GroupType.COST_OF_SALES else None
    if facts.ranges_without_entries:
        drivers = list_account_drivers(facts, _load_account_changes(session, facts))
        return VarianceAnalysis(facts, drivers, revenue=revenue)
    contributions = list_contributions(facts)
    notable_entries = _load_notable_entries(session, company, facts)
    return VarianceAnalysis(
        facts, list_entry_drivers(facts, contributions), contributions, notable_entries, revenue
    )


def _load_revenue(session: Session, company: Company, facts: VarianceFacts) -> Variance:
    query = select(GlGroup.id).where(GlGroup.company_id == company.id, GlGroup.type == GroupType.REVENUE)
    gl_group_ids = session.scalars(query).all()
    months = list_required_months(facts.history.calendar, facts.comparison)
    history = load_balance_history(session, company, months, gl_group_ids)
    variances = [calculate_variance(history, gl_group_id, facts.comparison) for gl_group_id in gl_group_ids]
    return Variance(
        current=sum((variance.current or ZERO for variance in variances), ZERO),
        prior=sum((variance.prior or ZERO for variance in variances), ZERO),
    )


def _load_account_changes(session: Session, facts: VarianceFacts) -> list[tuple[str, Decimal]]:
    """Return the name and change of each account of the group, from the trial balances."""
    gl_group, calendar = facts.gl_group, facts.history.calendar
    query = (
        select(LedgerAccount.id, LedgerAccount.name, AccountBalance.month, AccountBalance.amount)
        .join(AccountBalance)
        .where(
            LedgerAccount.gl_group_id == gl_group.id,
            AccountBalance.month.in_(list_required_months(calendar, facts.comparison)),
        )
        .order_by(LedgerAccount.name)
    )
    balances: dict[tuple[int, str], dict[tuple[UUID, date], Decimal]] = defaultdict(dict)
    for account_id, name, month, amount in session.execute(query):
        balances[account_id, name][gl_group.id, month] = convert_to_natural_sign(amount, gl_group.type)
    changes = []
    for (_, name), account_balances in balances.items():
        history = BalanceHistory(calendar, facts.history.imported_months, account_balances)
        changes.append((name, calculate_variance(history, gl_group.id, facts.comparison).change or ZERO))
    return changes


def _load_notable_entries(session: Session, company: Company, facts: VarianceFacts) -> NotableEntries:
    def find_largest(months: MonthRange, *conditions: ColumnElement[bool]) -> Entry | None:
        query = (
            select(LedgerEntry)
            .where(build_group_condition(company, facts.gl_group), build_date_condition(months), *conditions)
            .order_by(func.abs(LedgerEntry.amount).desc(), LedgerEntry.entry_date.desc(), LedgerEntry.id)
        )
        return next(iter(load_entries(session, facts.gl_group, query.limit(1))), None)

    def find_largest_if_material(months: MonthRange | None) -> Entry | None:
        # The monthly totals already show when no entry is large enough to explain the change.
        if months is None or facts.get_totals(months).largest * 2 < abs(facts.change):
            return None
        return find_largest(months)

    if not facts.change:
        return NotableEntries()
    reversal = reversed_entry = None
    reversal_months = facts.current_months if facts.change < 0 else facts.prior_months
    if not facts.is_balance and reversal_months and facts.get_totals(reversal_months).decreases:
        is_debit_positive = facts.gl_group.type.is_debit_positive
        reversal = find_largest(
            reversal_months, LedgerEntry.amount < 0 if is_debit_positive else LedgerEntry.amount > 0
        )
    if reversal is not None:
        reversal_party_id = select(LedgerEntry.party_id).where(LedgerEntry.id == reversal.id).correlate(None)
        reversed_entry = find_largest(
            get_source_months(facts.comparison),
            LedgerEntry.amount == convert_to_natural_sign(-reversal.amount, facts.gl_group.type),
            LedgerEntry.entry_date <= reversal.entry_date,
            LedgerEntry.party_id.is_not_distinct_from(reversal_party_id.scalar_subquery()),
        )
    return NotableEntries(
        find_largest_if_material(facts.current_months),
        find_largest_if_material(facts.prior_months),
        reversal,
        reversed_entry,
    )
