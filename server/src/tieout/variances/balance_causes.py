"""Causes of a change in a balance sheet group."""

from decimal import Decimal

from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.results import join_words
from tieout.ledger.money import ZERO
from tieout.ledger.periods import add_months
from tieout.variances.analysis import VarianceAnalysis
from tieout.variances.drivers import Contribution, count_regular_months
from tieout.variances.facts import VarianceFacts
from tieout.variances.sources import EntryTotals
from tieout.variances.wording import (
    Cause,
    format_count,
    format_entry_count,
    format_magnitude,
    format_movement,
    format_net_amount,
    list_movements,
    locate_entry,
    name_month,
    name_origin,
    name_range,
    name_side,
    name_source,
)

# What increases and what decreases a group of each type. The other types use debits and credits.
_FLOW_NOUNS = {
    GroupType.CASH_AND_BANK: ("receipts", "payments"),
    GroupType.RECEIVABLES: ("billings", "collections and credits"),
    GroupType.PAYABLES: ("new bills", "payments and debits"),
    GroupType.INVENTORY: ("additions", "issues"),
    GroupType.SHORT_TERM_DEBT: ("borrowings", "repayments"),
    GroupType.LONG_TERM_DEBT: ("borrowings", "repayments"),
}
_ACCRUAL_NOUNS = {
    GroupType.GST_INPUT: "input tax",
    GroupType.GST_OUTPUT: "output tax",
    GroupType.TDS_PAYABLE: "TDS",
}
# A source this many times as large as the next is named alone.
_DOMINANCE_FACTOR = 2


def find_profit_transfer(analysis: VarianceAnalysis) -> Cause | None:
    facts = analysis.facts
    if not facts.profit_transfer:
        return None
    month = max(facts.profit_transfers)
    calendar = facts.history.calendar
    fiscal_year = calendar.format_fiscal_year(calendar.get_fiscal_year(month) - 1)
    result = "profit" if facts.profit_transfer > 0 else "loss"
    remainder = facts.change - facts.profit_transfer
    return Cause(
        f", as the {fiscal_year} {result} moved in at the start of the new year",
        f"Apart from that {result} of {format_magnitude(facts, facts.profit_transfer)}, the balance is "
        f"{format_movement(facts, remainder)}."
        if remainder
        else f"That transfer, in {name_month(facts, month)}, is the whole change.",
        needs_trend=False,
    )


def find_missing_posting(analysis: VarianceAnalysis) -> Cause | None:
    """Find a monthly posting without a party, such as depreciation, that the latest month lacks."""
    facts = analysis.facts
    latest_month = facts.current_months.last
    previous_month = add_months(latest_month, -1)
    for source in facts.sources:
        if source.kind.has_party or max(source.monthly_totals) != previous_month:
            continue
        amount = source.monthly_totals[previous_month].net
        month_count = count_regular_months(facts, source)
        if month_count and facts.variance.current and abs(amount) * 2 >= abs(facts.change):
            history = f"in each of the previous {format_count(month_count)} months"
            last_posting = f"{format_magnitude(facts, amount)} in {name_month(facts, previous_month)}"
            return Cause(
                detail=f"{name_source(source)} was posted {history} ({last_posting}) but not in "
                f"{name_month(facts, latest_month)}, so it may be missing.",
                needs_trend=False,
            )
    return None


def find_fixed_postings(analysis: VarianceAnalysis) -> Cause | None:
    """Find a change that consists of one equal posting in every month."""
    facts = analysis.facts
    if len(analysis.contributions) != 1 or facts.entry_gaps:
        return None
    source, month_count = analysis.contributions[0].source, facts.current_months.month_count
    amounts = {
        source.monthly_totals.get(month, EntryTotals()).net for month in facts.current_months.list_months()
    }
    if len(amounts) != 1 or analysis.contributions[0].current.count != month_count:
        return None
    if month_count == 1:
        entry = analysis.notable_entries.largest_current
        location = f", booked {locate_entry(facts, entry)}" if entry else ""
        return Cause(f", on one entry {name_origin(source)}{location}")
    return Cause(
        f", on {format_count(month_count)} monthly entries of {format_magnitude(facts, amounts.pop())} "
        f"{name_origin(source)}",
        "Nothing else was posted.",
        needs_trend=False,
    )


def find_settlement_cycle(analysis: VarianceAnalysis) -> Cause | None:
    """Explain a balance that is cleared in full every month by the postings of the two compared months."""
    facts = analysis.facts
    if facts.settlement_source is None or not analysis.contributions:
        return None
    comparison = facts.comparison
    noun = _ACCRUAL_NOUNS.get(facts.gl_group.type)
    subject = f"{'more' if facts.change > 0 else 'less'}{f' {noun}' if noun else ''}"
    is_year_apart = comparison.prior.shift(12) == comparison.current
    reference = "a year earlier" if is_year_apart else f"in {name_range(facts, comparison.prior)}"
    clause = f", as {subject} was booked in {name_range(facts, comparison.current)} than {reference}"
    if len(analysis.contributions) > 1:
        return Cause(clause, _describe_leading_postings(analysis))
    return Cause(
        clause,
        f"The balance is one month’s {name_source(analysis.contributions[0].source)}; "
        f"{name_source(facts.settlement_source)} cleared the month before in full.",
    )


def _describe_leading_postings(analysis: VarianceAnalysis) -> str:
    facts = analysis.facts
    leaders = [item for item in analysis.contributions if item.amount * facts.change > 0]
    opponents = [item for item in analysis.contributions if item.amount * facts.change < 0]
    if opponents and abs(opponents[0].amount) >= abs(facts.change):
        return f"{list_movements(facts, leaders[:2])} outweighed {list_movements(facts, opponents[:1])}."
    direction = "rise" if facts.change > 0 else "fall"
    if leaders[1:] and leaders[0].amount / leaders[1].amount < _DOMINANCE_FACTOR:
        return f"The {direction} is led by {list_movements(facts, leaders[:2])}."
    top = leaders[0]
    before, after = (format_net_amount(facts, totals) for totals in (top.prior, top.current))
    return f"The main source is {name_source(top.source)}, which went from {before} to {after}."


def describe_flows(analysis: VarianceAnalysis) -> Cause:
    """Set the increases against the decreases, and name the sources that moved most."""
    facts = analysis.facts
    totals = facts.get_totals(facts.current_months)
    if not totals.increases and not totals.decreases:
        # The company may have no entries imported, so the absence of postings is not asserted.
        return Cause()
    group_type = facts.gl_group.type
    default_nouns = (f"{name_side(group_type, Decimal(1))}s", f"{name_side(group_type, Decimal(-1))}s")
    increase_noun, decrease_noun = _FLOW_NOUNS.get(group_type, default_nouns)
    flows = sorted([(totals.increases, increase_noun), (totals.decreases, decrease_noun)], reverse=True)
    larger, smaller = (f"{noun} of {format_magnitude(facts, amount)}" for amount, noun in flows)
    if not totals.net:
        return Cause(f", as {larger} were matched by equal {flows[1][1]}", _name_offsetting_sources(analysis))
    if flows[1][0] == ZERO:
        clause = f", on {larger} in {format_entry_count(totals.count)}"
    elif format_magnitude(facts, totals.increases) == format_magnitude(facts, totals.decreases):
        clause = f", as {larger} slightly exceeded {flows[1][1]}"
    else:
        clause = f", as {larger} exceeded {smaller}"
    return Cause(clause, _name_largest_sources(analysis, smaller_flow=flows[1][0]))


def _name_offsetting_sources(analysis: VarianceAnalysis) -> str | None:
    increases = [item for item in analysis.contributions if item.amount > 0]
    decreases = [item for item in analysis.contributions if item.amount < 0]
    if not increases or not decreases:
        return None
    added, removed = (format_magnitude(analysis.facts, items[0].amount) for items in (increases, decreases))
    return (
        f"{name_source(increases[0].source)} added {added} "
        f"and {name_source(decreases[0].source)} took {removed} off."
    )


def _name_largest_sources(analysis: VarianceAnalysis, smaller_flow: Decimal) -> str | None:
    facts = analysis.facts
    leaders = [item for item in analysis.contributions if item.amount * facts.change > 0]
    opponents = [item for item in analysis.contributions if item.amount * facts.change < 0]
    if not leaders:
        return None
    if len(leaders) == 1 and not opponents:
        return f"All of it relates to {name_source(leaders[0].source)}."
    if opponents and abs(opponents[0].amount) == smaller_flow:
        # The first sentence already gave this amount.
        opponents = []
    if facts.gl_group.type is GroupType.CASH_AND_BANK:
        leading_noun, opposing_noun = (
            ("net inflow", "outflow") if facts.change > 0 else ("net outflow", "inflow")
        )
    else:
        leading_noun, opposing_noun = (
            ("increase", "decrease") if facts.change > 0 else ("decrease", "increase")
        )
    subject = f"{leading_noun}s were" if len(leaders) > 1 else f"{leading_noun} was"
    opposing = f"; the largest {opposing_noun} was {_list_amounts(facts, opponents[:1])}" if opponents else ""
    return f"The largest {subject} {_list_amounts(facts, leaders[:2])}{opposing}."


def _list_amounts(facts: VarianceFacts, contributions: list[Contribution]) -> str:
    return join_words(
        [f"{name_source(item.source)} ({format_magnitude(facts, item.amount)})" for item in contributions]
    )
