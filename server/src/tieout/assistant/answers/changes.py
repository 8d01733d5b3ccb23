"""Answers that set one measure in two ranges side by side, or explain the change between them."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from tieout.assistant.answers.evaluation import evaluate_measure
from tieout.assistant.answers.splits import split_measure
from tieout.assistant.answers.writer import (
    AnswerWriter,
    build_figure,
    build_table,
    count_nouns,
    describe_range,
    format_label,
    format_range,
)
from tieout.assistant.query import Dimension, Measure, Metric, Operation, Query
from tieout.assistant.schemas import AnswerTable, Figure, MessageContent
from tieout.ledger.comparisons import Basis, Comparison, ComparisonMode, Variance
from tieout.ledger.group_types import Category
from tieout.ledger.metrics.ratios import RATIOS, Ratio
from tieout.ledger.metrics.results import FigureUnit, MetricValue, join_words
from tieout.ledger.metrics.totals import DERIVED_TOTALS, PROFIT_TOTALS, Total
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.models import GlGroup
from tieout.ledger.money import format_percent
from tieout.ledger.periods import MonthRange
from tieout.variances.analysis import analyze_variance
from tieout.variances.explanation import list_explanation_sentences

_MAX_DRIVER_COUNT = 5


@dataclass(frozen=True, slots=True)
class Change:
    measure: Measure
    current_months: MonthRange
    prior_months: MonthRange
    current: MetricValue
    prior: MetricValue

    @property
    def amount(self) -> Decimal:
        return self.current.value - self.prior.value

    @property
    def percent(self) -> Decimal | None:
        """None for a prior of 0, and for a ratio, whose change is in points."""
        is_amount = self.current.unit is FigureUnit.CURRENCY
        return Variance(self.current.value, self.prior.value).change_percent if is_amount else None


def answer_change(writer: AnswerWriter, query: Query) -> MessageContent:
    measure = query.measures[0]
    prior_months, current_months = sorted(query.ranges, key=lambda months: (months.last, months.first))
    current, prior = (evaluate_measure(writer.ledger, measure, key) for key in (current_months, prior_months))
    change = Change(measure, current_months, prior_months, current, prior)
    ranges = f"{format_range(measure, current_months)} vs {format_range(measure, prior_months)}"
    headline = build_figure(f"Change in {measure.label} · {ranges}", change.amount, current.unit)
    values = {current_months: current, prior_months: prior}
    value_figures = [
        build_figure(format_label(measure, key), values[key].value, current.unit) for key in query.ranges
    ]
    sentences = _state_change(writer, change)
    table = build_table(
        measure.label,
        [build_figure(format_range(measure, key), value.value, value.unit) for key, value in values.items()],
    )
    if query.operation is Operation.EXPLAIN:
        sentences, table = _explain_change(writer, change, sentences, table)
    return writer.build_answer(
        [*sentences, *current.notes, *prior.notes],
        _order_figures(query, change, headline, value_figures),
        (*current.sources, *prior.sources),
        headline=headline,
        is_change=True,
        table=table,
    )


def _order_figures(query: Query, change: Change, amount: Figure, values: list[Figure]) -> list[Figure]:
    percents = [] if change.percent is None else [build_figure("Change", change.percent, FigureUnit.PERCENT)]
    if query.is_percent:
        return [*percents, amount, *values]
    return (
        [*values, amount, *percents] if query.operation is Operation.COMPARE else [amount, *values, *percents]
    )


def _state_change(writer: AnswerWriter, change: Change) -> list[str]:
    measure, unit = change.measure, change.current.unit
    before, after = (
        f"{writer.format_value(value.value, unit)} {describe_range(measure, months)}"
        for value, months in ((change.prior, change.prior_months), (change.current, change.current_months))
    )
    if change.amount == 0:
        return [f"{measure.label} did not change: {before} and {after}."]
    amount = writer.format_value(abs(change.amount), unit).replace("%", " percentage points")
    verb = "rose" if change.amount > 0 else "fell"
    percent = "" if change.percent is None else f" ({format_percent(change.percent)})"
    sentences = [f"{measure.label} {verb} by {amount}{percent}, from {before} to {after}."]
    current_count, prior_count = change.current_months.month_count, change.prior_months.month_count
    if current_count != prior_count and not measure.is_balance:
        sentences.append(f"This compares {count_nouns(current_count, 'month')} with {prior_count}.")
    return sentences


def _explain_change(
    writer: AnswerWriter, change: Change, sentences: list[str], table: AnswerTable
) -> tuple[list[str], AnswerTable]:
    """One group is explained as its variance is; a total by its groups; a tax by its parties."""
    gl_group = _find_only_group(writer, change)
    if gl_group is not None and change.prior_months.last < change.current_months.first:
        analysis = analyze_variance(
            writer.ledger.session, writer.ledger.company, gl_group, _build_comparison(change)
        )
        figures = [build_figure(driver.label, driver.amount) for driver in analysis.drivers]
        return list_explanation_sentences(analysis), build_table(
            "What drove it", figures
        ) if figures else table
    drivers = sorted(_list_drivers(writer, change).items(), key=lambda driver: -abs(driver[1]))
    drivers = [driver for driver in drivers if driver[1]]
    if not drivers:
        return sentences, table
    movements = [
        f"{label} ({'+' if amount > 0 else ''}{writer.format_value(amount)})" for label, amount in drivers[:3]
    ]
    if isinstance(change.measure.metric, Ratio):
        return [*sentences, f"Its inputs moved: {join_words(movements)}."], table
    figures = [build_figure(label, amount) for label, amount in drivers[:_MAX_DRIVER_COUNT]]
    if remainder := change.amount - sum(amount for _, amount in drivers[:_MAX_DRIVER_COUNT]):
        figures.append(build_figure("Other", remainder))
    return [*sentences, f"The largest effects came from {join_words(movements)}."], build_table(
        "What drove it", figures
    )


def _find_only_group(writer: AnswerWriter, change: Change) -> GlGroup | None:
    measure, snapshot = change.measure, writer.ledger.snapshot
    if len(change.current.sources) != 1:
        return None
    gl_group_id = change.current.sources[0].gl_group_id
    is_whole_group = measure.metric is Metric.ACCOUNTS and measure.account_ids == snapshot.get_account_ids(
        gl_group_id
    )
    return snapshot.gl_groups[gl_group_id] if is_whole_group or isinstance(measure.metric, Total) else None


def _build_comparison(change: Change) -> Comparison:
    current, prior = change.current_months, change.prior_months
    if change.measure.is_balance:
        current, prior = (MonthRange(months.last, months.last) for months in (current, prior))
    mode = ComparisonMode.MOM if current.month_count == 1 and prior == current.shift(-1) else None
    return Comparison(Basis.BALANCE if change.measure.is_balance else Basis.ACTIVITY, current, prior, mode)


def _list_drivers(writer: AnswerWriter, change: Change) -> dict[str, Decimal]:
    """Return the effect of each part on the change."""
    measure = change.measure
    effects: dict[str, Decimal] = defaultdict(Decimal)
    for sign, months, value in (
        (1, change.current_months, change.current),
        (-1, change.prior_months, change.prior),
    ):
        if isinstance(measure.metric, Flow):
            dimension = Dimension.LEDGER if measure.party_name else Dimension.PARTY
            amounts = [
                (part.label, part.amount) for part in split_measure(writer.ledger, measure, months, dimension)
            ]
        elif measure.metric in RATIOS:
            amounts = list(value.parts)
        elif measure.party_name:
            amounts = []
        else:
            amounts = [
                _get_group_effect(writer, measure, row.gl_group_id, row.amount) for row in value.sources
            ]
        for label, amount in amounts:
            effects[label] += sign * amount
    return effects


def _get_group_effect(
    writer: AnswerWriter, measure: Measure, gl_group_id: UUID, amount: Decimal
) -> tuple[str, Decimal]:
    gl_group = writer.ledger.snapshot.gl_groups[gl_group_id]
    if measure.metric in (*PROFIT_TOTALS, Total.NET_WORTH):
        is_subtracted = gl_group.category is Category.EXPENSE
    elif measure.metric in (Metric.NET_GST, Metric.NET_GST_BALANCE, Total.NET_DEBT):
        is_subtracted = gl_group.category is Category.ASSET
    else:
        is_subtracted = measure.metric in DERIVED_TOTALS and gl_group.category is Category.LIABILITY
    return gl_group.name, -amount if is_subtracted else amount
