"""Answers about a period as a whole: its summary and the GL groups that changed most."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from tieout.assistant.answers.evaluation import evaluate_measure, get_default_range
from tieout.assistant.answers.writer import AnswerWriter, build_figure, build_table
from tieout.assistant.query import Order, Query
from tieout.assistant.schemas import MessageContent
from tieout.ledger.comparisons import Variance
from tieout.ledger.metrics.results import (
    MetricUnavailableError,
    MissingPeriodError,
    Source,
    format_months,
    join_words,
)
from tieout.ledger.metrics.snapshot import LedgerSnapshot
from tieout.ledger.metrics.totals import Total, calculate_total, get_total_label, sum_groups
from tieout.ledger.money import format_percent, format_short_money
from tieout.ledger.periods import MonthRange, format_month_range

_DEFAULT_MOVER_COUNT = 5
_SUMMARY_TOTALS = (
    Total.REVENUE,
    Total.GROSS_PROFIT,
    Total.EBITDA,
    Total.NET_PROFIT,
    Total.CASH_AND_BANK,
    Total.RECEIVABLES,
    Total.PAYABLES,
)


class Mover(NamedTuple):
    name: str
    current: Source
    prior: Source

    @property
    def change(self) -> Decimal:
        return self.current.amount - self.prior.amount


def answer_movers(writer: AnswerWriter, query: Query) -> MessageContent:
    prior_months, current_months = sorted(query.ranges, key=lambda months: months.last)
    snapshot = writer.ledger.snapshot
    if query.measures:
        current, prior = (
            evaluate_measure(writer.ledger, query.measures[0], key).sources
            for key in (current_months, prior_months)
        )
        movers = _pair_sources(snapshot, current, prior)
    else:
        movers = [
            mover
            for is_balance in (False, True)
            for mover in list_movers(snapshot, current_months, prior_months, is_balance=is_balance)
        ]
    direction = {Order.INCREASE: 1, Order.DECREASE: -1}.get(query.order, 0)
    movers = [mover for mover in movers if mover.change * direction >= 0]
    movers.sort(key=lambda mover: abs(mover.change), reverse=query.order is not Order.SMALLEST)
    movers = movers[: query.limit or _DEFAULT_MOVER_COUNT]
    ranges = f"{format_month_range(current_months)} against {format_month_range(prior_months)}"
    if not movers:
        raise MetricUnavailableError(
            f"No ledger {({1: 'rose', -1: 'fell'}).get(direction, 'changed')} in {ranges}."
        )
    figures = [build_figure(mover.name, mover.change) for mover in movers]
    details = [
        f"{writer.format_value(row.prior.amount)} to {writer.format_value(row.current.amount)}"
        for row in movers
    ]
    return writer.build_answer(
        [f"In {ranges}, {_describe_movers(writer, movers[:3])}."],
        figures,
        (source for mover in movers for source in (mover.current, mover.prior)),
        headline=None,
        table=build_table("Changes", figures, details),
    )


def answer_summary(writer: AnswerWriter, query: Query) -> MessageContent:
    snapshot = writer.ledger.snapshot
    months = query.ranges[0] if query.ranges else MonthRange(writer.month, writer.month)
    missing_months = snapshot.history.list_missing_activity_months(months)
    if missing_months and months.month_count == 1:
        # One trial balance is enough for the year to date.
        months = get_default_range(writer.ledger, months.last)
    values = {total: calculate_total(snapshot, total, months) for total in _SUMMARY_TOTALS}
    revenue, profit = values[Total.REVENUE].value, values[Total.NET_PROFIT].value
    currency = writer.ledger.company.currency
    label = format_month_range(months)
    sentences = [
        f"In {label} revenue was {format_short_money(revenue, currency)} and the net "
        f"{'loss' if profit < 0 else 'profit'} {format_short_money(abs(profit), currency)}.",
        *_compare_with_previous(writer, months, revenue),
    ]
    if missing_months:
        sentences.append(f"The month alone needs the trial balance for {format_months(missing_months)}.")
    figures = [build_figure(get_total_label(total), value.value) for total, value in values.items()]
    return writer.build_answer(
        [*sentences, *values[Total.NET_PROFIT].notes],
        figures,
        (source for value in values.values() for source in value.sources),
        headline=build_figure(f"Net profit · {label}", profit),
        table=build_table(label, figures),
    )


def list_movers(
    snapshot: LedgerSnapshot, current_months: MonthRange, prior_months: MonthRange, *, is_balance: bool
) -> list[Mover]:
    """Return the balance sheet groups, or the income and expense groups, that changed, largest first."""
    gl_group_ids = [
        key for key, row in snapshot.gl_groups.items() if row.type.is_profit_and_loss != is_balance
    ]
    current, prior = (
        sum_groups(snapshot.history, gl_group_ids, months, is_balance=is_balance).sources
        for months in (current_months, prior_months)
    )
    return _pair_sources(snapshot, current, prior)


def _pair_sources(
    snapshot: LedgerSnapshot, current: Sequence[Source], prior: Sequence[Source]
) -> list[Mover]:
    movers = [
        Mover(snapshot.gl_groups[later.gl_group_id].name, later, earlier)
        for later, earlier in zip(current, prior, strict=True)
        if later.amount != earlier.amount
    ]
    return sorted(movers, key=lambda mover: -abs(mover.change))


def _describe_movers(writer: AnswerWriter, movers: list[Mover]) -> str:
    currency = writer.ledger.company.currency
    return join_words(
        [
            f"{mover.name} {'rose' if mover.change > 0 else 'fell'} "
            f"by {format_short_money(abs(mover.change), currency)}"
            for mover in movers
        ]
    )


def _compare_with_previous(writer: AnswerWriter, months: MonthRange, revenue: Decimal) -> list[str]:
    snapshot = writer.ledger.snapshot
    prior_months = months.shift(-months.month_count if months.month_count <= 3 else -12)
    try:
        movers = list_movers(snapshot, months, prior_months, is_balance=False)
    except MissingPeriodError:
        return []
    percent = Variance(revenue, calculate_total(snapshot, Total.REVENUE, prior_months).value).change_percent
    prior_label = format_month_range(prior_months)
    sentences = []
    if percent:
        sentences.append(
            f"Revenue is {format_percent(percent)} {'above' if percent > 0 else 'below'} {prior_label}."
        )
    if movers:
        sentences.append(f"Against {prior_label}, {_describe_movers(writer, movers[:2])}.")
    return sentences
