"""Answers that rank or count the parts of a measure."""

from decimal import Decimal

from tieout.assistant.answers.evaluation import evaluate_measure
from tieout.assistant.answers.sentences import state_value
from tieout.assistant.answers.splits import UNALLOCATED_LABEL, Part, split_measure
from tieout.assistant.answers.trends import PERIOD_LENGTHS, describe_missing_periods, list_period_values
from tieout.assistant.answers.values import get_single_range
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
from tieout.assistant.query import Dimension, Order, Query
from tieout.assistant.schemas import MessageContent
from tieout.ledger.metrics.results import FigureUnit, MetricUnavailableError, MetricValue, join_words
from tieout.ledger.money import format_percent
from tieout.ledger.periods import MonthRange, format_month_range


def answer_ranking(writer: AnswerWriter, query: Query) -> MessageContent:
    if query.dimension in PERIOD_LENGTHS:
        return _rank_periods(writer, query)
    measure, months = query.measures[0], get_single_range(writer, query)
    total = evaluate_measure(writer.ledger, measure, months)
    parts = _list_parts(writer, query, months)
    ranked = [part for part in parts if part.label != UNALLOCATED_LABEL]
    if query.order is Order.SMALLEST:
        ranked.reverse()
    shown = ranked[query.rank_offset :][: query.limit or MAX_TABLE_ROW_COUNT]
    if not shown:
        raise MetricUnavailableError(f"{measure.label} has only {count_nouns(len(ranked), 'part')}.")
    unallocated = [part for part in parts if part.label == UNALLOCATED_LABEL]
    rows = [*shown, *(unallocated if len(shown) == len(ranked) else [])]
    figures = [build_figure(part.label, part.amount) for part in rows]
    shares = [
        f"{format_percent(part.amount * 100 / total.value)} of the total"
        for part in rows
        if _has_shares(total, parts)
    ]
    sentences = _describe_ranking(writer, query, months, total, shown)
    if len(ranked) > len(shown) == MAX_TABLE_ROW_COUNT:
        sentences.append(f"These are {len(shown)} of {len(ranked)}.")
    return writer.build_answer(
        [*sentences, *total.notes],
        [*figures, build_figure(format_label(measure, months), total.value, total.unit)],
        (source for part in rows for source in part.sources),
        headline=None,
        table=build_table(format_label(measure, months), figures, shares),
    )


def answer_party_count(writer: AnswerWriter, query: Query) -> MessageContent:
    measure, months = query.measures[0], get_single_range(writer, query)
    parts = [part for part in _list_parts(writer, query, months) if part.label != UNALLOCATED_LABEL]
    amount = count_nouns(len(parts), "party", "parties")
    headline = build_figure(format_label(measure, months), Decimal(len(parts)), FigureUnit.COUNT)
    sentence = f"{measure.label}: {amount} {describe_range(measure, months)}."
    sources = evaluate_measure(writer.ledger, measure, months).sources
    return writer.build_answer([sentence], [headline], sources, headline=headline)


def _list_parts(writer: AnswerWriter, query: Query, months: MonthRange) -> list[Part]:
    measure = query.measures[0]
    parts = split_measure(writer.ledger, measure, months, query.dimension or Dimension.LEDGER)
    if all(part.label == UNALLOCATED_LABEL for part in parts):
        reason = "names no party" if parts else "has nothing to list"
        raise MetricUnavailableError(f"{measure.label} {describe_range(measure, months)} {reason}.")
    return parts


def _has_shares(total: MetricValue, parts: list[Part]) -> bool:
    return total.value > 0 and not total.parts and all(part.amount > 0 for part in parts)


def _describe_ranking(
    writer: AnswerWriter, query: Query, months: MonthRange, total: MetricValue, shown: list[Part]
) -> list[str]:
    measure = query.measures[0]
    sentences = [state_value(writer, measure, months, total)]
    if not total.parts:
        first, *others = (f"{part.label} at {writer.format_value(part.amount)}" for part in shown[:3])
        superlative = "smallest" if query.order is Order.SMALLEST else "largest"
        ordinal = ("", "second ", "third ")[query.rank_offset]
        following = f", followed by {join_words(others)}" if others else ""
        sentences.append(f"The {ordinal}{superlative} is {first}{following}.")
    return sentences


def _rank_periods(writer: AnswerWriter, query: Query) -> MessageContent:
    measure = query.measures[0]
    all_periods = list_period_values(writer, query)
    periods = [(months, value) for months, value in all_periods if value is not None]
    span = format_month_range(MonthRange(periods[0][0].first, periods[-1][0].last))
    is_ascending = query.order is Order.SMALLEST
    periods.sort(key=lambda period: period[1].value, reverse=not is_ascending)
    shown = periods[: query.limit or 3]
    figures = [
        build_figure(format_range(measure, months), value.value, value.unit) for months, value in shown
    ]
    months, value = shown[0]
    sentence = (
        f"Within {span}, the {'low' if is_ascending else 'high'} for {measure.label} was "
        f"{writer.format_value(value.value, value.unit)} {describe_range(measure, months)}."
    )
    return writer.build_answer(
        [sentence, *describe_missing_periods(measure, all_periods), *value.notes],
        figures,
        (source for _, value in shown for source in value.sources),
        headline=build_figure(format_label(measure, months), value.value, value.unit),
        table=build_table("Lowest" if is_ascending else "Highest", figures),
    )
