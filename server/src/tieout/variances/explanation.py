"""Writes the explanation of a variance: the conclusion, its cause, then how it compares with history."""

from collections.abc import Callable
from decimal import Decimal

from tieout.ledger.comparisons import Basis, ComparisonMode, list_missing_months
from tieout.ledger.group_types import Category
from tieout.ledger.metrics.results import join_words
from tieout.ledger.money import format_money, format_percent
from tieout.ledger.periods import format_month, format_month_range
from tieout.variances import activity_causes, balance_causes, entry_causes
from tieout.variances.analysis import VarianceAnalysis
from tieout.variances.drivers import DriverKind
from tieout.variances.facts import VarianceFacts
from tieout.variances.statistics import find_usual_range
from tieout.variances.trend import describe_trend, list_earlier_movements
from tieout.variances.wording import (
    Cause,
    format_amount,
    format_magnitude,
    format_movement,
    name_month,
    name_range,
    name_side,
)

_CauseFinder = Callable[[VarianceAnalysis], Cause | None]

# The most specific cause comes first.
_ACTIVITY_FINDERS: tuple[_CauseFinder, ...] = (
    entry_causes.find_reversal,
    activity_causes.find_absent_source,
    activity_causes.find_new_source,
    entry_causes.find_large_current_entry,
    entry_causes.find_large_prior_entry,
)
_BALANCE_FINDERS: tuple[_CauseFinder, ...] = (
    balance_causes.find_missing_posting,
    balance_causes.find_settlement_cycle,
    entry_causes.find_large_current_entry,
    balance_causes.find_fixed_postings,
)
# Outside these bounds a percentage tells the reader nothing.
_MIN_PERCENT, _MAX_PERCENT = Decimal("0.05"), 1000
_SHORT_HISTORY_SENTENCE = "Too few earlier periods are imported to say whether that is usual."


def write_explanation(analysis: VarianceAnalysis) -> str:
    return " ".join(list_explanation_sentences(analysis))


def list_explanation_sentences(analysis: VarianceAnalysis) -> list[str]:
    """Return two or three sentences. The first can stand alone."""
    facts = analysis.facts
    current, prior = facts.variance.current, facts.variance.prior
    if current is None or prior is None:
        return _describe_missing_months(facts)
    cause = _find_cause(analysis)
    caveat = describe_entry_coverage(facts)
    details = list(filter(None, [cause.detail, activity_causes.describe_revenue_share(analysis)]))
    clause = cause.clause
    trend = describe_trend(facts) if cause.needs_trend else None
    if trend is not None and trend.clause and not clause and (details or caveat):
        # Without a specific cause, the conclusion is how the amount compares with history.
        clause = trend.clause
    elif trend is not None:
        details.append(trend.sentence)
    headline = f"{_write_headline(facts, current, prior)}{clause}."
    if caveat:
        return [headline, *details[:1], caveat]
    return [headline, *(details[:2] or [_SHORT_HISTORY_SENTENCE])]


def describe_entry_coverage(facts: VarianceFacts) -> str | None:
    """Return a sentence when the entries are missing or do not tie to the balances."""
    if facts.ranges_without_entries:
        labels = join_words([format_month_range(months) for months in facts.ranges_without_entries])
        return f"Importing the ledger entries for {labels} would show the drivers."
    if not facts.entry_gaps:
        return None
    gaps = [
        f"{format_money(abs(gap), facts.currency)} in {format_month_range(months)}"
        for months, gap in facts.entry_gaps.items()
    ]
    return f"The entries do not tie to the trial balance, by {join_words(gaps)}, so this may be incomplete."


def _describe_missing_months(facts: VarianceFacts) -> list[str]:
    months = [format_month(month) for month in list_missing_months(facts.history, facts.comparison)]
    subject = (
        f"trial balances for {join_words(months)} are" if months[1:] else f"trial balance for {months[0]} is"
    )
    prior_label = facts.comparison.format_range(facts.comparison.prior)
    return [
        f"{facts.gl_group.name} cannot be compared with {prior_label} because the {subject} not imported.",
        f"Ask your administrator to import {'them' if months[1:] else 'it'}.",
    ]


def _find_cause(analysis: VarianceAnalysis) -> Cause:
    facts = analysis.facts
    if cause := balance_causes.find_profit_transfer(analysis):
        return cause
    if facts.ranges_without_entries:
        return _describe_balances_only(analysis)
    if facts.is_balance:
        finders = _BALANCE_FINDERS if facts.change else _BALANCE_FINDERS[:1]
        return _run_finders(analysis, finders) or balance_causes.describe_flows(analysis)
    if not facts.change:
        return activity_causes.describe_unchanged_activity(analysis)
    return _run_finders(analysis, _ACTIVITY_FINDERS) or activity_causes.describe_composition(analysis)


def _run_finders(analysis: VarianceAnalysis, finders: tuple[_CauseFinder, ...]) -> Cause | None:
    return next(filter(None, (find(analysis) for find in finders)), None)


def _describe_balances_only(analysis: VarianceAnalysis) -> Cause:
    facts = analysis.facts
    if facts.gl_group.category is Category.EXPENSE and facts.variance.current == 0:
        usual = find_usual_range(list_earlier_movements(facts, facts.current_months))
        if usual is not None and usual.low > 0:
            typical = format_amount(facts, usual.typical)
            return Cause(detail=f"It is typically {typical}, so a bill or an accrual may be missing.")
    accounts = [driver for driver in analysis.drivers if driver.kind is DriverKind.ACCOUNT_BALANCE]
    leaders = [driver for driver in accounts if driver.amount * facts.change > 0]
    if not leaders or (len(accounts) == 1 and accounts[0].label == facts.gl_group.name):
        return Cause()
    movements = [f"{driver.label} ({format_movement(facts, driver.amount)})" for driver in leaders[:2]]
    return Cause(f", led by {join_words(movements)}")


def _write_headline(facts: VarianceFacts, current: Decimal, prior: Decimal) -> str:
    name, group_type, comparison = facts.gl_group.name, facts.gl_group.type, facts.comparison
    if comparison.basis is Basis.YEAR_TO_DATE:
        name = f"{name} for the year to date"
    if current == prior:
        if current == 0:
            return f"{name} had {'no balance' if facts.is_balance else 'no net activity'} in either period"
        side = f" {name_side(group_type, current)}" if current < 0 else ""
        return f"{name} stayed at {format_magnitude(facts, current)}{side}"
    if current * prior < 0:
        noun = "a {} balance" if facts.is_balance else "a net {}"
        before, after = (
            f"{noun.format(name_side(group_type, amount))} of {format_magnitude(facts, amount)}"
            for amount in (prior, current)
        )
        return f"{name} swung from {before} to {after}"
    if min(current, prior) < 0:
        # A contra account is read by its size: accumulated depreciation grows, although its amount falls.
        side = name_side(group_type, min(current, prior))
        name = f"The {side} balance of {name}" if facts.is_balance else f"The net {side} on {name}"
    prior_name = name_range(facts, comparison.prior)
    if prior == 0:
        return f"{name} went from nil in {prior_name} to {format_magnitude(facts, current)}"
    if current == 0:
        return f"{name} fell from {format_magnitude(facts, prior)} in {prior_name} to nil"
    percent = facts.change * 100 / prior
    percent_text = f" ({format_percent(percent)})" if _MIN_PERCENT <= abs(percent) < _MAX_PERCENT else ""
    return (
        f"{name} {'rose' if percent > 0 else 'fell'} by {format_magnitude(facts, facts.change)}{percent_text}"
        f"{_name_reference(facts)} to {format_magnitude(facts, current)}"
    )


def _name_reference(facts: VarianceFacts) -> str:
    comparison = facts.comparison
    if comparison.mode is ComparisonMode.MOM:
        return ""
    if facts.is_balance:
        return f" since {name_month(facts, comparison.prior.last)}"
    if comparison.mode is None:
        return f" compared with {name_range(facts, comparison.prior)},"
    return " quarter on quarter" if comparison.mode is ComparisonMode.QOQ else " year on year"
