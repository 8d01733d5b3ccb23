"""A computed figure, its sources and the reasons why it can be unavailable."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from tieout.ledger.metrics.snapshot import Counterparty
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, format_month, format_month_range


class FigureUnit(StrEnum):
    CURRENCY = "currency"
    PERCENT = "percent"
    RATIO = "ratio"
    DAYS = "days"
    COUNT = "count"


class Source(NamedTuple):
    """What one GL group contributes. A closing balance has a range of one month."""

    gl_group_id: UUID
    months: MonthRange
    amount: Decimal
    party: Counterparty | None = None


@dataclass(frozen=True, slots=True)
class MetricValue:
    # Unrounded, so that a figure derived from it is rounded only once.
    value: Decimal
    sources: tuple[Source, ...]
    unit: FigureUnit = FigureUnit.CURRENCY
    # The labelled amounts that the value was calculated from or divides into.
    parts: tuple[tuple[str, Decimal], ...] = ()
    # Sentences that qualify the value.
    notes: tuple[str, ...] = ()


class MetricUnavailableError(Exception):
    """The books cannot give the figure. `message` tells the user what is missing."""

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message


class MissingPeriodError(MetricUnavailableError):
    def __init__(self, months: Iterable[date]) -> None:
        super().__init__(f"The trial balance for {format_months(months)} has not been imported.")


def sum_sources(sources: Iterable[Source]) -> Decimal:
    return sum((source.amount for source in sources), ZERO)


def format_months(months: Iterable[date]) -> str:
    """Format months as runs: "Apr–Jun 2026 and Sep 2026"."""
    runs: list[MonthRange] = []
    for month in sorted(set(months)):
        if runs and MonthRange(runs[-1].last, month).month_count == 2:
            runs[-1] = MonthRange(runs[-1].first, month)
        else:
            runs.append(MonthRange(month, month))
    return join_words([format_month_range(run) for run in runs])


def format_month_end(month: date) -> str:
    return f"the end of {format_month(month)}"


def join_words(words: list[str], conjunction: str = "and") -> str:
    if len(words) < 2:
        return "".join(words)
    return f"{', '.join(words[:-1])} {conjunction} {words[-1]}"
