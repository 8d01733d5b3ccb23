"""Causes that are a single entry: one large entry or a reversal."""

from decimal import Decimal
from statistics import median

from tieout.ledger.entries import Entry
from tieout.ledger.periods import MonthRange, get_month_of
from tieout.variances.analysis import VarianceAnalysis
from tieout.variances.facts import LOOKBACK_MONTH_COUNT, VarianceFacts
from tieout.variances.statistics import find_usual_range
from tieout.variances.trend import list_earlier_movements, name_sample
from tieout.variances.wording import (
    Cause,
    describe_entry,
    format_amount,
    format_movement,
    locate_entry,
    name_entry_kind,
    name_range,
    name_side,
)

_MINIMUM_SHARE = Decimal("0.6")
# An entry far larger than the change was offset by others, so it does not explain the change.
_MAXIMUM_SHARE = Decimal("1.7")
_OUTSIZED_FACTOR = Decimal("2.5")


def find_large_current_entry(analysis: VarianceAnalysis) -> Cause | None:
    facts, entry = analysis.facts, analysis.notable_entries.largest_current
    if entry is None or not _explains_change(facts, entry.amount) or not _is_outsized(facts, entry):
        return None
    kind = name_entry_kind(facts.gl_group.type, entry)
    qualifier = "because of" if entry.amount / facts.change >= Decimal("0.9") else "mostly because of"
    clause = f", {qualifier} one {kind}: {describe_entry(facts, entry)}"
    remainder = facts.change - entry.amount
    if not remainder:
        return Cause(clause)
    if facts.is_balance:
        return Cause(clause, f"Without it, the balance would be {format_movement(facts, remainder)}.")
    return Cause(clause, _describe_remainder(facts, entry), needs_trend=False)


def find_large_prior_entry(analysis: VarianceAnalysis) -> Cause | None:
    facts, entry = analysis.facts, analysis.notable_entries.largest_prior
    if entry is None or not _explains_change(facts, -entry.amount) or not _is_outsized(facts, entry):
        return None
    kind = name_entry_kind(facts.gl_group.type, entry)
    prior_name = name_range(facts, facts.comparison.prior)
    remainder = facts.change + entry.amount
    return Cause(
        f", because {prior_name} included one large {kind}: {describe_entry(facts, entry)}",
        f"Leaving it out, the group is {format_movement(facts, remainder)}." if remainder else None,
    )


def find_reversal(analysis: VarianceAnalysis) -> Cause | None:
    facts, notable_entries = analysis.facts, analysis.notable_entries
    reversal, original = notable_entries.reversal, notable_entries.reversed_entry
    if reversal is None:
        return None
    is_in_current_range = facts.change < 0
    months = facts.comparison.current if is_in_current_range else facts.comparison.prior
    if original is not None and _contains_entry(months, original):
        # Booked and cancelled in the same range, so the pair has no effect.
        return None
    # An accrual booked in one range and reversed in the other counts twice in the change.
    other_months = facts.comparison.prior if is_in_current_range else facts.comparison.current
    factor = 2 if original is not None and _contains_entry(other_months, original) else 1
    if not _explains_change(facts, reversal.amount * factor * (1 if is_in_current_range else -1)):
        return None
    noun = "reversal" if original else name_side(facts.gl_group.type, reversal.amount)
    reason = "of" if is_in_current_range else f"{name_range(facts, months)} included"
    clause = f", mainly because {reason} a {noun}: {describe_entry(facts, reversal)}"
    if original is None:
        return Cause(clause)
    kind = name_entry_kind(facts.gl_group.type, original)
    effect = ", so the same amount raises one period and lowers the other" if factor == 2 else ""
    return Cause(clause, f"It cancels the {kind} booked {locate_entry(facts, original)}{effect}.")


def _contains_entry(months: MonthRange, entry: Entry) -> bool:
    return months.first <= get_month_of(entry.entry_date) <= months.last


def _explains_change(facts: VarianceFacts, amount: Decimal) -> bool:
    return _MINIMUM_SHARE <= amount / facts.change <= _MAXIMUM_SHARE


def _is_outsized(facts: VarianceFacts, entry: Entry) -> bool:
    """Whether `entry` is far larger than the largest entry of a typical other month."""
    entry_month = get_month_of(entry.entry_date)
    other_maxima = [
        totals.largest
        for month, totals in facts.monthly_totals.items()
        if month != entry_month and totals.count > 0
    ]
    return not other_maxima or abs(entry.amount) >= median(other_maxima) * _OUTSIZED_FACTOR


def _describe_remainder(facts: VarianceFacts, entry: Entry) -> str:
    months = facts.current_months
    remainder = facts.get_totals(months).net - entry.amount
    if not remainder:
        return f"It is the only entry in {name_range(facts, months)}."
    opening = f"Without it, {name_range(facts, months)} is {format_amount(facts, remainder)}"
    sample = list_earlier_movements(facts, months)[:LOOKBACK_MONTH_COUNT]
    if find_usual_range(sample) is None:
        return f"{opening}, {format_movement(facts, facts.change - entry.amount)}."
    if min(sample) <= remainder <= max(sample):
        return f"{opening}, in line with {name_sample(months, len(sample))}."
    position = "below" if remainder < min(sample) else "still above"
    return f"{opening}, {position} each of {name_sample(months, len(sample))}."
