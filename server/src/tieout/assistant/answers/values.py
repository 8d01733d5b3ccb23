"""Answers that state figures: one, several, or their sum, difference, share or average."""

from dataclasses import replace
from decimal import Decimal

from tieout.assistant.answers.evaluation import evaluate_measure, find_value
from tieout.assistant.answers.sentences import state_formula, state_value
from tieout.assistant.answers.splits import split_measure
from tieout.assistant.answers.writer import (
    MAX_TABLE_ROW_COUNT,
    AnswerWriter,
    build_figure,
    build_table,
    count_nouns,
    describe_range,
    format_label,
    format_range,
)
from tieout.assistant.query import Dimension, Measure, Metric, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import AnswerChart, ChartPoint, Figure, MessageContent, Outcome
from tieout.ledger.metrics.coverage import list_entry_months
from tieout.ledger.metrics.ratios import RATIOS, Ratio, divide_values
from tieout.ledger.metrics.results import FigureUnit, MetricValue, join_words
from tieout.ledger.metrics.totals import TYPE_TOTALS
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, format_month_range

_MAX_PART_COUNT = 6
_DEFAULT_SPLITS: dict[str, Dimension] = {
    Flow.TDS_DEDUCTED: Dimension.SECTION,
    Flow.GST_OUTPUT: Dimension.COMPONENT,
    Flow.GST_INPUT: Dimension.COMPONENT,
}

_Item = tuple[Measure, MonthRange, MetricValue]


def answer_values(writer: AnswerWriter, query: Query) -> MessageContent:
    items = _evaluate_items(writer, query)
    if len(items) == 1:
        content = _answer_single_value(writer, *items[0])
        content.chart = _build_monthly_chart(writer, *items[0]) if query.ranges else None
        return content
    figures = _list_figures(items)
    sentences = [state_value(writer, *item) for item in items[:MAX_TABLE_ROW_COUNT]]
    first, second = items[0][2], items[1][2]
    if len(items) == 2 and first.unit is second.unit is FigureUnit.CURRENCY:
        figures.append(build_figure("Difference", first.value - second.value))
        sentences.append(f"They differ by {writer.format_value(abs(first.value - second.value))}.")
    return _build_combined_answer(writer, items, sentences, figures, headline=None)


def answer_sum(writer: AnswerWriter, query: Query) -> MessageContent:
    items = _evaluate_items(writer, query)
    total = sum((value.value for _, _, value in items), ZERO)
    labels = join_words([measure.label for measure in query.measures])
    ranges = join_words([format_range(query.measures[0], months) for months in writer.list_ranges(query)])
    headline = build_figure(f"{labels} · {ranges}", total)
    when = describe_range(*items[0][:2]) if len(query.ranges) <= 1 else f"in {ranges}"
    sentence = f"{labels} came to a total of {writer.format_value(total)} {when}."
    return _build_combined_answer(writer, items, [sentence], [headline, *_list_figures(items)], headline)


def answer_difference(writer: AnswerWriter, query: Query) -> MessageContent:
    items = _evaluate_items(writer, query)
    (first, months, minuend), (second, _, subtrahend) = items
    label = f"{first.label} less {second.label}"
    headline = build_figure(f"{label} · {format_range(first, months)}", minuend.value - subtrahend.value)
    sentence = f"{label} came to {writer.format_value(headline.value)} {describe_range(first, months)}."
    return _build_combined_answer(writer, items, [sentence], [headline, *_list_figures(items)], headline)


def answer_share(writer: AnswerWriter, query: Query) -> MessageContent:
    items = _evaluate_items(writer, query)
    (part, months, part_value), (base, _, base_value) = items
    share = divide_values((part.label, part_value), (base.label, base_value), FigureUnit.PERCENT)
    label = f"{part.label} as a share of {base.label} · {format_range(part, months)}"
    headline = build_figure(label, share.value, share.unit)
    sentence = (
        f"{part.label} came to {writer.format_value(share.value, share.unit)} of {base.label} "
        f"{describe_range(part, months)}."
    )
    return _build_combined_answer(writer, items, [sentence], [headline, *_list_figures(items)], headline)


def answer_average(writer: AnswerWriter, query: Query) -> MessageContent:
    measure, months = query.measures[0], get_single_range(writer, query)
    if isinstance(measure.metric, Ratio):
        return answer_values(writer, query)
    value = evaluate_measure(writer.ledger, measure, months)
    month_count = months.month_count
    if measure.is_balance:
        values = [
            evaluate_measure(writer.ledger, measure, MonthRange(key, key)) for key in months.list_months()
        ]
        sources = tuple(source for month_value in values for source in month_value.sources)
        value = replace(
            value, value=sum((month_value.value for month_value in values), ZERO), sources=sources
        )
    elif isinstance(measure.metric, Flow | Metric) and measure.metric is not Metric.ACCOUNTS:
        month_count = len(list_entry_months(writer.ledger, months))
    span = format_month_range(months)
    headline = build_figure(f"{measure.label}, monthly average · {span}", value.value / month_count)
    basis = count_nouns(month_count, "month end" if measure.is_balance else "month")
    sentence = f"{measure.label} averaged {writer.format_value(headline.value)} over {basis} in {span}."
    return writer.build_answer([sentence, *value.notes], [headline], value.sources, headline=headline)


def get_single_range(writer: AnswerWriter, query: Query) -> MonthRange:
    ranges = writer.list_ranges(query)
    if len(ranges) > 1:
        labels = [format_month_range(months) for months in ranges]
        raise UnanswerableError(
            Outcome.NEEDS_CLARIFICATION, "I can do that for one period at a time. Which first?", labels
        )
    return ranges[0]


def _evaluate_items(writer: AnswerWriter, query: Query) -> list[_Item]:
    return [
        (measure, months, evaluate_measure(writer.ledger, measure, months))
        for measure in query.measures
        for months in writer.list_ranges(query)
    ]


def _list_figures(items: list[_Item]) -> list[Figure]:
    return [
        build_figure(format_label(measure, months), value.value, value.unit)
        for measure, months, value in items
    ]


def _build_combined_answer(
    writer: AnswerWriter,
    items: list[_Item],
    sentences: list[str],
    figures: list[Figure],
    headline: Figure | None,
) -> MessageContent:
    return writer.build_answer(
        [*sentences, *(note for _, _, value in items for note in value.notes)],
        figures,
        (source for _, _, value in items for source in value.sources),
        headline=headline,
        table=build_table("Made up of" if headline else "Side by side", _list_figures(items)),
    )


def _answer_single_value(
    writer: AnswerWriter, measure: Measure, months: MonthRange, value: MetricValue
) -> MessageContent:
    headline = build_figure(format_label(measure, months), value.value, value.unit)
    sentences = [state_value(writer, measure, months, value)]
    if isinstance(measure.metric, Ratio):
        sentences.append(state_formula(writer, months, value))
        sentences.extend(_describe_ratio_basis(measure.metric, months))
    elif measure.metric is Flow.TDS_DEDUCTED and measure.party_name and not measure.tds_section:
        bills = find_value(writer.ledger, replace(measure, metric=Flow.SPEND), months)
        if bills is not None and bills.value:
            sentences.append(f"Their bills came to {writer.format_value(bills.value)} before GST.")
    part_figures = [
        build_figure(label, amount) for label, amount in value.parts or _list_parts(writer, measure, months)
    ]
    return writer.build_answer(
        [*sentences, *value.notes],
        [headline, *part_figures],
        value.sources,
        headline=headline,
        table=build_table("Made up of", part_figures)
        if part_figures and value.unit is FigureUnit.CURRENCY
        else None,
    )


def _build_monthly_chart(
    writer: AnswerWriter, measure: Measure, months: MonthRange, value: MetricValue
) -> AnswerChart | None:
    """Chart a ledger or a small total over a range of several months."""
    is_from_balances = measure.metric is Metric.ACCOUNTS or measure.metric in TYPE_TOTALS
    if not is_from_balances or not 3 < months.month_count <= 12 or len(value.sources) > _MAX_PART_COUNT:
        return None
    values = {key: find_value(writer.ledger, measure, MonthRange(key, key)) for key in months.list_months()}
    points = [ChartPoint(label=f"{key:%b}", value=row.value if row else None) for key, row in values.items()]
    return AnswerChart(title=f"{measure.label} by month", unit=value.unit, points=points)


def _describe_ratio_basis(ratio: Ratio, months: MonthRange) -> list[str]:
    definition = RATIOS[ratio]
    is_mixed = "return" in ratio or "turnover" in ratio
    if not is_mixed:
        return ["It uses the closing balance."] if definition.unit is FigureUnit.DAYS else []
    return ["It uses the closing balance" + ("." if months.month_count == 12 else " and is not annualised.")]


def _list_parts(writer: AnswerWriter, measure: Measure, months: MonthRange) -> list[tuple[str, Decimal]]:
    """Split a tax by section or component, when that says more than the total does."""
    dimension = _DEFAULT_SPLITS.get(measure.metric)
    if dimension is None:
        return []
    parts = [(part.label, part.amount) for part in split_measure(writer.ledger, measure, months, dimension)]
    if measure.metric is Flow.GST_OUTPUT:
        reverse_charge = find_value(writer.ledger, replace(measure, metric=Flow.GST_REVERSE_CHARGE), months)
        if reverse_charge is not None and reverse_charge.value:
            parts.append(("Reverse charge (not included)", reverse_charge.value))
    return parts if 1 < len(parts) <= _MAX_PART_COUNT else []
