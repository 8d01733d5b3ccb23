"""Answers that show a measure month by month, quarter by quarter or year by year."""

from itertools import groupby

from tieout.assistant.answers.evaluation import evaluate_measure, find_value
from tieout.assistant.answers.values import get_single_range
from tieout.assistant.answers.writer import (
    AnswerWriter,
    build_figure,
    describe_range,
    format_label,
    format_range,
)
from tieout.assistant.query import Dimension, Measure, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import AnswerChart, ChartPoint, MessageContent, Outcome
from tieout.ledger.metrics.results import MetricValue, join_words
from tieout.ledger.money import round_half_up
from tieout.ledger.periods import MonthRange, add_months, format_month_range

PERIOD_LENGTHS = {Dimension.MONTH: 1, Dimension.QUARTER: 3, Dimension.YEAR: 12}
MAX_PERIOD_COUNT = 36
# Without a range, a trend covers the year to date and reaches back at least this many months.
_MIN_DEFAULT_MONTH_COUNTS = {1: 6, 3: 6, 12: 36}


def answer_trend(writer: AnswerWriter, query: Query) -> MessageContent:
    measure = query.measures[0]
    all_periods = list_period_values(writer, query)
    periods = [(months, value) for months, value in all_periods if value is not None]
    span = MonthRange(all_periods[0][0].first, all_periods[-1][0].last)

    def describe_period(period: tuple[MonthRange, MetricValue]) -> str:
        return f"{writer.format_value(period[1].value, period[1].unit)} {describe_range(measure, period[0])}"

    highest, lowest = (select(periods, key=lambda period: period[1].value) for select in (max, min))
    if highest[1].value == lowest[1].value:
        amount = writer.format_value(highest[1].value, highest[1].unit)
        sentences = [
            f"{measure.label} stayed at {amount} each {query.dimension} in {format_month_range(span)}."
        ]
    else:
        sentences = [
            f"{measure.label} went from {describe_period(periods[0])} to {describe_period(periods[-1])}.",
            f"The high was {describe_period(highest)} and the low {describe_period(lowest)}.",
        ]
    sentences.extend(describe_missing_periods(measure, all_periods))
    points = [
        ChartPoint(
            label=_format_point_label(writer, query, months), value=value and round_half_up(value.value)
        )
        for months, value in all_periods
    ]
    # With many groups, one citation for each group and period would bury the answer.
    whole_value = find_value(writer.ledger, measure, span) if len(periods[0][1].sources) > 3 else None
    sources = whole_value.sources if whole_value else [row for _, value in periods for row in value.sources]
    return writer.build_answer(
        [*sentences, *(note for _, value in periods for note in value.notes)],
        [build_figure(format_label(measure, months), value.value, value.unit) for months, value in periods],
        sources,
        headline=None,
        chart=AnswerChart(
            title=f"{measure.label} · {format_month_range(span)}", unit=highest[1].unit, points=points
        ),
    )


def list_period_values(writer: AnswerWriter, query: Query) -> list[tuple[MonthRange, MetricValue | None]]:
    """Evaluate each period of the query's range. At least one has a value."""
    length = PERIOD_LENGTHS[query.dimension or Dimension.MONTH]
    periods = _split_range(writer, _get_span(writer, query, length), length)
    if len(periods) > MAX_PERIOD_COUNT:
        raise UnanswerableError(Outcome.UNSUPPORTED, f"I can show up to {MAX_PERIOD_COUNT} periods at once.")
    values = [find_value(writer.ledger, query.measures[0], months) for months in periods]
    if not any(values):
        # Raises the error that says what is missing.
        evaluate_measure(writer.ledger, query.measures[0], periods[-1])
    return list(zip(periods, values, strict=True))


def describe_missing_periods(
    measure: Measure, periods: list[tuple[MonthRange, MetricValue | None]]
) -> list[str]:
    labels = [format_range(measure, months) for months, value in periods if value is None]
    return [f"There is no figure for {join_words(labels)}."] if labels else []


def _get_span(writer: AnswerWriter, query: Query, length: int) -> MonthRange:
    months = get_single_range(writer, query)
    if query.ranges:
        return months
    history = writer.ledger.snapshot.history
    earliest_month = add_months(writer.month, 1 - _MIN_DEFAULT_MONTH_COUNTS[length])
    first_month = max(earliest_month, min(history.imported_months, default=writer.month))
    if length > 1:
        first_month = add_months(first_month, -((history.calendar.get_period(first_month) - 1) % length))
    return MonthRange(min(months.first, first_month), writer.month)


def _split_range(writer: AnswerWriter, months: MonthRange, length: int) -> list[MonthRange]:
    calendar = writer.ledger.snapshot.history.calendar
    runs = groupby(
        months.list_months(),
        lambda key: (calendar.get_fiscal_year(key), (calendar.get_period(key) - 1) // length),
    )
    return [MonthRange(run[0], run[-1]) for _, group in runs for run in [list(group)]]


def _format_point_label(writer: AnswerWriter, query: Query, months: MonthRange) -> str:
    calendar = writer.ledger.snapshot.history.calendar
    if query.dimension is Dimension.YEAR:
        return calendar.format_fiscal_year(calendar.get_fiscal_year(months.first))
    return (
        f"Q{calendar.get_quarter(months.first)}"
        if query.dimension is Dimension.QUARTER
        else f"{months.first:%b}"
    )
