"""Says how much of a difference the applied statement and the reconciling items explain."""

from collections.abc import Sequence
from decimal import Decimal

from tieout.ledger.metrics.results import join_words
from tieout.ledger.money import ZERO, format_money
from tieout.matching.models import ItemSource
from tieout.matching.schemas import AppliedStatementSummary, ItemSummary
from tieout.text import shorten_text
from tieout.variances.wording import format_count, format_quantity

_MAX_NAMED_ITEM_COUNT = 2
_MAX_DESCRIPTION_LENGTH = 40
_STALE_AGE_DAYS = 60


def describe_statement(statement: AppliedStatementSummary) -> str:
    if statement.matched_line_count == statement.line_count:
        return "Every statement line matches the ledger."
    return f"{statement.matched_line_count:,} of {statement.line_count:,} statement lines match the ledger."


def describe_items(items: Sequence[ItemSummary], unexplained_amount: Decimal, currency: str) -> str:
    """`items` is not empty."""
    subject = format_quantity(len(items), "reconciling item", "reconciling items")
    unbooked_items = [item for item in items if item.source is ItemSource.STATEMENT]
    if unexplained_amount:
        position = "above" if unexplained_amount > 0 else "below"
        amount = format_money(abs(unexplained_amount), currency)
        sentence = f"After {subject}, the ledger is still {amount} {position} the supporting balance"
        return (
            f"{sentence}; {_describe_unbooked(unbooked_items, currency)}."
            if unbooked_items
            else f"{sentence}."
        )
    sentence = f"The difference is fully explained by {subject}"
    timing_count = sum(item.source is ItemSource.LEDGER for item in items)
    parts = [f"{format_count(timing_count)} not yet on the statement"] if timing_count else []
    if unbooked_items:
        parts.append(f"{'while ' if parts else ''}{_describe_unbooked(unbooked_items, currency)}")
    return f"{sentence}: {', '.join(parts)}." if parts else f"{sentence}."


def describe_stale_item(items: Sequence[ItemSummary], currency: str) -> str | None:
    oldest = max(items, key=lambda item: item.age_days, default=None)
    if oldest is None or oldest.age_days <= _STALE_AGE_DAYS:
        return None
    return (
        f"The oldest item, {_name_item(oldest, currency)}, is {oldest.age_days:,} days old and may no longer "
        "be a timing difference."
    )


def _describe_unbooked(items: Sequence[ItemSummary], currency: str) -> str:
    if len(items) > _MAX_NAMED_ITEM_COUNT:
        total = format_money(abs(sum((item.amount for item in items), ZERO)), currency)
        return f"{format_count(len(items))} statement lines (net {total}) still need booking"
    names = join_words([_name_item(item, currency) for item in items])
    return f"{names} still {'needs' if len(items) == 1 else 'need'} booking"


def _name_item(item: ItemSummary, currency: str) -> str:
    description = shorten_text(item.description, _MAX_DESCRIPTION_LENGTH)
    return f"{format_money(abs(item.amount), currency)}{f' for “{description}”' if description else ''}"
