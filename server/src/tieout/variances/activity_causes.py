"""Causes of a change in income or expenses that lie in its parties and accounts."""

from collections.abc import Sequence
from decimal import Decimal
from statistics import median

from tieout.ledger.group_types import Category
from tieout.ledger.metrics.results import join_words
from tieout.ledger.money import ZERO, format_percent
from tieout.ledger.periods import add_months
from tieout.variances.analysis import VarianceAnalysis
from tieout.variances.drivers import Contribution, count_regular_months, is_new
from tieout.variances.facts import VarianceFacts
from tieout.variances.sources import SourceKind
from tieout.variances.wording import (
    Cause,
    format_amount,
    format_count,
    format_entry_count,
    format_magnitude,
    format_movement,
    format_net_amount,
    list_movements,
    locate_entry,
    name_month,
    name_origin,
    name_party_role,
    name_range,
    name_source,
)

_MATERIAL_SHARE = Decimal("0.5")
_DOMINANT_SHARE = Decimal("0.6")


def find_absent_source(analysis: VarianceAnalysis) -> Cause | None:
    """Find a source that had entries every month and has none in the latest one."""
    facts = analysis.facts
    latest_month = facts.current_months.last
    for contribution in analysis.contributions:
        source = contribution.source
        last_month = max(source.monthly_totals)
        if last_month == latest_month or contribution.amount / facts.change < _MATERIAL_SHARE:
            continue
        if not (month_count := count_regular_months(facts, source)):
            continue
        typical = format_magnitude(facts, median(totals.net for totals in source.monthly_totals.values()))
        history = f"typically {typical}, in each of the {format_count(month_count)} months"
        if facts.gl_group.category is Category.EXPENSE and add_months(last_month, 1) == latest_month:
            return Cause(
                f", because nothing is booked for {name_source(source)} in {name_month(facts, latest_month)}",
                f"There was a charge, {history} before, so a bill or an accrual may be missing.",
                needs_trend=False,
            )
        last_month_name = name_month(facts, last_month)
        return Cause(
            f", mainly because {name_source(source)} has had no entries since {last_month_name}",
            f"There were entries, {history} up to then.",
        )
    return None


def find_new_source(analysis: VarianceAnalysis) -> Cause | None:
    facts = analysis.facts
    for contribution in analysis.contributions:
        if contribution.amount / facts.change < _MATERIAL_SHARE or not is_new(facts, contribution):
            continue
        source = contribution.source
        role = f"{name_party_role(facts.gl_group.type)}, " if source.kind is SourceKind.PARTY else "item, "
        first_month = min(source.monthly_totals)
        quiet_month_count = len(facts.list_observed_months(add_months(first_month, -1)))
        remainder = facts.change - contribution.amount
        rest = f"; the rest of the group is {format_movement(facts, remainder)}" if remainder else ""
        return Cause(
            f", because of a new {role}{name_source(source)} ({format_amount(facts, contribution.amount)})",
            f"Its first entry came in {name_month(facts, first_month)}, after none in the "
            f"{format_count(quiet_month_count)} months before{rest}.",
            needs_trend=facts.variance.prior != 0,
        )
    return None


def describe_composition(analysis: VarianceAnalysis) -> Cause:
    """Say how the change divides among its sources: one, offsetting, concentrated or broad."""
    facts = analysis.facts
    if len(analysis.contributions) == 1:
        return _describe_only_source(analysis)
    leaders = [item for item in analysis.contributions if item.amount * facts.change > 0]
    opponents = [item for item in analysis.contributions if item.amount * facts.change < 0]
    if not leaders:
        return Cause()
    changes = [*(item.amount for item in analysis.contributions), *facts.minor_party_changes]
    leading_changes = [change for change in changes if change * facts.change > 0]
    leading_total = sum(leading_changes, ZERO)
    if opponents and abs(sum(changes, ZERO) - leading_total) >= abs(leading_total) * _MATERIAL_SHARE:
        return Cause(
            ", the net of larger movements in both directions",
            f"{_describe_side(facts, leaders)}, while {_describe_side(facts, opponents)}.",
        )
    offset = f", partly offset by {list_movements(facts, opponents[:1])}" if opponents else ""
    top = leaders[0]
    if top.amount / leading_total >= _DOMINANT_SHARE:
        return _describe_dominant_source(facts, leaders, opponents)
    if len(leaders) == 2:
        return Cause(detail=f"The change comes from {list_movements(facts, leaders)}{offset}.")
    is_all_parties = all(item.source.kind is SourceKind.PARTY for item in analysis.contributions)
    role = name_party_role(facts.gl_group.type)
    plural = "items" if not is_all_parties else "parties" if role == "party" else f"{role}s"
    total_count = format_count(len(changes))
    share = "all" if len(leading_changes) == len(changes) else f"{format_count(len(leading_changes))} of"
    return Cause(
        f", a broad {'rise' if facts.change > 0 else 'fall'} across {share} {total_count} {plural}",
        f"It is led by {list_movements(facts, leaders[:2])}{offset}.",
    )


def describe_revenue_share(analysis: VarianceAnalysis) -> str | None:
    revenue, variance = analysis.revenue, analysis.variance
    if revenue is None or variance.current is None or variance.prior is None:
        return None
    if not revenue.current or not revenue.prior or min(revenue.current, revenue.prior) < 0:
        return None
    if min(variance.current, variance.prior) < 0:
        return None
    prior_name = name_range(analysis.facts, analysis.facts.comparison.prior)
    return (
        f"The cost is {format_percent(variance.current * 100 / revenue.current)} of revenue, against "
        f"{format_percent(variance.prior * 100 / revenue.prior)} in {prior_name}."
    )


def describe_unchanged_activity(analysis: VarianceAnalysis) -> Cause:
    facts = analysis.facts
    rises = [item for item in analysis.contributions if item.amount > 0]
    falls = [item for item in analysis.contributions if item.amount < 0]
    if rises and falls:
        return Cause(
            ", but only because movements offset each other",
            f"{_describe_side(facts, rises)}, while {_describe_side(facts, falls)}.",
        )
    if len(analysis.contributions) == 1 and facts.variance.current:
        return Cause(f", all of it {name_origin(analysis.contributions[0].source)}")
    return Cause()


def _describe_only_source(analysis: VarianceAnalysis) -> Cause:
    facts, contribution = analysis.facts, analysis.contributions[0]
    current, prior = contribution.current, contribution.prior
    origin = name_origin(contribution.source)
    if not current.count or not prior.count:
        months = facts.comparison.current if current.count else facts.comparison.prior
        entries = format_entry_count(current.count or prior.count)
        return Cause(detail=f"{name_range(facts, months)} had {entries} {origin}; the other period had none.")
    if current.count != prior.count:
        entries = f"{format_entry_count(current.count)} {origin} against {format_count(prior.count)}"
        return Cause(f", on {entries} in {name_range(facts, facts.comparison.prior)}")
    entry = analysis.notable_entries.largest_current
    if current.count == 1 and entry is not None:
        return Cause(detail=f"It is a single entry {origin}, booked {locate_entry(facts, entry)}.")
    is_monthly = current.count == facts.current_months.month_count
    pattern = (
        "It is one entry a month" if is_monthly else f"Both periods have {format_entry_count(current.count)}"
    )
    return Cause(
        detail=f"{pattern} {origin}, averaging {format_amount(facts, current.net / current.count)} "
        f"against {format_amount(facts, prior.net / prior.count)} before."
    )


def _describe_dominant_source(
    facts: VarianceFacts, leaders: Sequence[Contribution], opponents: Sequence[Contribution]
) -> Cause:
    top = leaders[0]
    before, after = (format_net_amount(facts, totals) for totals in (top.prior, top.current))
    counts = ""
    if top.current.count and top.prior.count and top.current.count != top.prior.count:
        counts = f" ({format_entry_count(top.current.count)} against {format_count(top.prior.count)})"
    qualifier = "entirely" if top.amount == facts.change else "mainly"
    clause = f", {qualifier} because {name_source(top.source)} went from {before} to {after}{counts}"
    additions = [f"{list_movements(facts, leaders[1:2])} added to it"] if leaders[1:] else []
    offsets = [f"{list_movements(facts, opponents[:1])} partly offset it"] if opponents else []
    return Cause(clause, f"{', while '.join([*additions, *offsets])}." if additions or offsets else None)


def _describe_side(facts: VarianceFacts, contributions: Sequence[Contribution]) -> str:
    """Describe contributions that all have one sign, naming at most two."""
    first, *others = contributions[:2]
    verb = "rose" if first.amount > 0 else "fell"
    return join_words(
        [
            f"{name_source(first.source)} {verb} {format_magnitude(facts, first.amount)}",
            *(f"{name_source(item.source)} {format_magnitude(facts, item.amount)}" for item in others),
        ]
    )
