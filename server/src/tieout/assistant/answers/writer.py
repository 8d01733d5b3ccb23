"""Formats the figures, ranges and sources of one answer."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from tieout.assistant.answers.evaluation import get_default_range
from tieout.assistant.query import Measure, Query
from tieout.assistant.schemas import (
    AnswerChart,
    AnswerTable,
    AnswerTableRow,
    Citation,
    Figure,
    Headline,
    MessageContent,
    Outcome,
)
from tieout.ledger.metrics.results import FigureUnit, Source, format_month_end
from tieout.ledger.metrics.snapshot import LedgerReader
from tieout.ledger.money import format_money, round_half_up
from tieout.ledger.periods import MonthRange, format_month, format_month_range
from tieout.ledger.schemas import FiscalPeriod

MAX_TABLE_ROW_COUNT = 12
# A longer list of citations starts with the largest.
_MAX_UNSORTED_CITATION_COUNT = 12


def build_figure(label: str, value: Decimal, unit: FigureUnit = FigureUnit.CURRENCY) -> Figure:
    return Figure(label=label, value=round_half_up(value, 0 if unit is FigureUnit.COUNT else 2), unit=unit)


def build_table(title: str, figures: Iterable[Figure], details: Iterable[str] = ()) -> AnswerTable:
    detail_iterator = iter(details)
    rows = [AnswerTableRow(**dict(figure), detail=next(detail_iterator, None)) for figure in figures]
    return AnswerTable(title=title, rows=rows)


def format_range(measure: Measure, months: MonthRange) -> str:
    return format_month(months.last) if measure.is_balance else format_month_range(months)


def describe_range(measure: Measure, months: MonthRange) -> str:
    return f"at {format_month_end(months.last)}" if measure.is_balance else f"in {format_month_range(months)}"


def format_label(measure: Measure, months: MonthRange) -> str:
    return f"{measure.label} · {format_range(measure, months)}"


def count_nouns(count: int, noun: str, plural: str | None = None) -> str:
    return f"{count:,} {noun if count == 1 else plural or f'{noun}s'}"


@dataclass(frozen=True, slots=True)
class AnswerWriter:
    ledger: LedgerReader
    # The active month.
    month: date

    def list_ranges(self, query: Query) -> Sequence[MonthRange]:
        return query.ranges or [get_default_range(self.ledger, self.month)]

    def format_value(self, value: Decimal, unit: FigureUnit = FigureUnit.CURRENCY) -> str:
        if unit is FigureUnit.CURRENCY:
            return format_money(value, self.ledger.company.currency)
        suffix = {FigureUnit.PERCENT: "%", FigureUnit.DAYS: " days"}.get(unit, "")
        return f"{round_half_up(value):,}{suffix}".replace("-", "−")

    def build_answer(
        self,
        sentences: Iterable[str],
        figures: list[Figure],
        sources: Iterable[Source],
        *,
        headline: Figure | None,
        is_change: bool = False,
        table: AnswerTable | None = None,
        chart: AnswerChart | None = None,
    ) -> MessageContent:
        return MessageContent(
            text=" ".join(dict.fromkeys(sentences)),
            outcome=Outcome.ANSWERED,
            headline=Headline(**dict(headline), is_change=is_change) if headline else None,
            figures=figures,
            table=table,
            chart=chart,
            citations=[self._build_citation(source) for source in _select_sources(sources)],
        )

    def _build_citation(self, source: Source) -> Citation:
        calendar = self.ledger.snapshot.history.calendar
        first, last = source.months.first, source.months.last
        return Citation(
            gl_group_id=source.gl_group_id,
            gl_group_name=self.ledger.snapshot.gl_groups[source.gl_group_id].name,
            fiscal_year=calendar.get_fiscal_year(last),
            period=calendar.get_period(last),
            start_period=FiscalPeriod(
                fiscal_year=calendar.get_fiscal_year(first), period=calendar.get_period(first)
            ),
            period_label=format_month_range(source.months),
            amount=round_half_up(source.amount),
            party_id=source.party.party_id if source.party else None,
            party_name=source.party.name if source.party else None,
        )


def _select_sources(sources: Iterable[Source]) -> list[Source]:
    """Drop repeats and empty sources. A figure of zero keeps one, to show where it was looked for."""
    distinct_sources = list(dict.fromkeys(sources))
    selected = [source for source in distinct_sources if source.amount] or distinct_sources[:1]
    if len(selected) > _MAX_UNSORTED_CITATION_COUNT:
        return sorted(selected, key=lambda source: -abs(source.amount))
    return selected
