"""Phrases that explanations and insights share."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from tieout.ledger.entries import Entry
from tieout.ledger.group_types import Category, GroupType
from tieout.ledger.metrics.results import join_words
from tieout.ledger.money import format_money, format_short_money
from tieout.ledger.periods import MonthRange, add_months, format_month_range
from tieout.text import shorten_text
from tieout.variances.drivers import Contribution
from tieout.variances.facts import VarianceFacts
from tieout.variances.sources import GENERIC_LABEL_PREFIX, EntryTotals, Source, SourceKind

_MAX_NARRATION_LENGTH = 60
_NUMBER_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")


@dataclass(frozen=True, slots=True)
class Cause:
    """`clause` continues the first sentence, with its leading punctuation. `detail` is a sentence."""

    clause: str = ""
    detail: str | None = None
    # False when the cause already accounts for how the amount compares with its history.
    needs_trend: bool = True


def format_count(count: int) -> str:
    return _NUMBER_WORDS[count] if count < len(_NUMBER_WORDS) else f"{count:,}"


def format_quantity(count: int, singular: str, plural: str) -> str:
    return f"{format_count(count)} {singular if count == 1 else plural}"


def format_entry_count(count: int) -> str:
    return format_quantity(count, "entry", "entries")


def format_magnitude(facts: VarianceFacts, amount: Decimal) -> str:
    return format_short_money(abs(amount), facts.currency)


def format_amount(facts: VarianceFacts, amount: Decimal) -> str:
    return format_short_money(amount, facts.currency)


def format_net_amount(facts: VarianceFacts, totals: EntryTotals) -> str:
    return format_amount(facts, totals.net) if totals.count else "nil"


def format_movement(facts: VarianceFacts, amount: Decimal) -> str:
    return f"{'up' if amount > 0 else 'down'} {format_magnitude(facts, amount)}"


def name_month(facts: VarianceFacts, month: date) -> str:
    """Name a month without its year when it is in the current calendar year or just before it."""
    current_month = facts.comparison.current.last
    is_recent = month.year == current_month.year or add_months(month, 1) == current_month
    return f"{month:%B}" if is_recent else f"{month:%B %Y}"


def name_range(facts: VarianceFacts, months: MonthRange) -> str:
    return name_month(facts, months.last) if months.month_count == 1 else format_month_range(months)


def name_source(source: Source) -> str:
    """Quote a label that is not a proper name, because it may be a whole narration."""
    return f"“{source.label}”" if source.kind is SourceKind.VOUCHER_TYPE else source.label


def name_origin(source: Source) -> str:
    if source.kind is SourceKind.VOUCHER_TYPE and source.label.startswith(GENERIC_LABEL_PREFIX):
        return source.label.removeprefix(GENERIC_LABEL_PREFIX)
    prepositions = {SourceKind.PARTY: "with", SourceKind.ACCOUNT: "in", SourceKind.VOUCHER_TYPE: "for"}
    return f"{prepositions[source.kind]} {name_source(source)}"


def list_movements(facts: VarianceFacts, contributions: Sequence[Contribution]) -> str:
    return join_words(
        [f"{name_source(item.source)} ({format_movement(facts, item.amount)})" for item in contributions]
    )


def name_party_role(group_type: GroupType) -> str:
    if group_type in (GroupType.REVENUE, GroupType.RECEIVABLES):
        return "customer"
    if group_type.category is Category.EXPENSE or group_type in (GroupType.PAYABLES, GroupType.INVENTORY):
        return "vendor"
    return "party"


def name_side(group_type: GroupType, amount: Decimal) -> str:
    return "debit" if (amount > 0) == group_type.is_debit_positive else "credit"


def name_entry_kind(group_type: GroupType, entry: Entry) -> str:
    role = name_party_role(group_type)
    if entry.is_trade_voucher and entry.amount > 0 and role != "party":
        return "invoice" if role == "customer" else "bill"
    if group_type is GroupType.CASH_AND_BANK:
        return "receipt" if entry.amount > 0 else "payment"
    return "entry"


def describe_entry(facts: VarianceFacts, entry: Entry) -> str:
    """Identify an entry: ₹6,76,300.93 from Vega Engineering Services on 5 Dec (PI-001123)."""
    prepositions = {"bill": "from", "invoice": "to", "receipt": "from", "payment": "to", "entry": "with"}
    if entry.party_name:
        subject = f" {prepositions[name_entry_kind(facts.gl_group.type, entry)]} {entry.party_name}"
    else:
        subject = f" for “{shorten_text(entry.narration, _MAX_NARRATION_LENGTH)}”" if entry.narration else ""
    return f"{format_money(abs(entry.amount), facts.currency)}{subject} {locate_entry(facts, entry)}"


def locate_entry(facts: VarianceFacts, entry: Entry) -> str:
    day = entry.entry_date
    year = "" if day.year == facts.comparison.current.last.year else f" {day.year}"
    return f"on {day.day} {day:%b}{year}{f' ({entry.voucher})' if entry.voucher else ''}"
