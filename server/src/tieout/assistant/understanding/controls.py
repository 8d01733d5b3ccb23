"""Reads the comparison, order and limit that a question asks for."""

from tieout.assistant.query import Measure, Order
from tieout.assistant.understanding.periods import select_comparison_ranges
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.terms import Kind, list_values
from tieout.assistant.understanding.time_phrases import Clock
from tieout.ledger.comparisons import ComparisonMode
from tieout.ledger.periods import MonthRange

CHANGE_OPERATIONS = ("change", "increase", "decrease", "difference")


def get_mode(scope: Scope) -> ComparisonMode | None:
    return next((ComparisonMode(value) for value in list_values(scope.frame.controls, Kind.MODE)), None)


def get_limit(scope: Scope) -> int | None:
    return next((int(value) for value in list_values(scope.frame.controls, Kind.NUMBER)), None)


def get_order(scope: Scope) -> Order:
    for operation, order in (
        ("increase", Order.INCREASE),
        ("decrease", Order.DECREASE),
        ("bottom", Order.SMALLEST),
    ):
        if scope.has_operation(operation):
            return order
    return Order.LARGEST


def is_change(scope: Scope) -> bool:
    return scope.has_operation(*CHANGE_OPERATIONS, "explain") or get_mode(scope) is not None


def get_comparison_ranges(measure: Measure, scope: Scope, clock: Clock) -> tuple[MonthRange, MonthRange]:
    history = scope.ledger.snapshot.history
    return select_comparison_ranges(
        scope.frame.times, get_mode(scope), clock, history, is_balance=measure.is_balance
    )
