"""Likely causes of a reconciliation's difference, as pure functions. Each is worded as a hint."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import combinations

from tieout.ledger.entries import Entry
from tieout.ledger.group_types import GroupType
from tieout.ledger.money import format_money
from tieout.ledger.periods import add_months
from tieout.variances.facts import VarianceFacts
from tieout.variances.wording import describe_entry, locate_entry, name_entry_kind, name_month, name_side

_MAX_HINT_COUNT = 2
_MAX_DAYS_BETWEEN_DUPLICATES = 10
_CONTRA_ACCOUNT_PATTERN = re.compile(
    r"accum|depreciation|amorti[sz]|provision|allowance|impairment|returns?\b|discount|rebate|drawing|treasury",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Difference:
    # The group's month-on-month variance.
    facts: VarianceFacts
    ledger_balance: Decimal
    supporting_balance: Decimal
    # The difference less the reconciling items. Never 0.
    unexplained_amount: Decimal
    previous_difference: Decimal | None
    # The applied statement's opening balance against the ledger's.
    opening_gap: Decimal | None
    # Recent entries whose magnitude is that of `unexplained_amount` or half of it, newest first.
    candidate_entries: Sequence[Entry]


def list_hints(difference: Difference) -> list[str]:
    """Return the strongest hints, or else what can be said without one."""
    hints = [
        _find_opening_gap(difference),
        _find_wrong_supporting_figure(difference),
        _find_transposed_digits(difference),
        _find_recurring_difference(difference),
        _find_duplicate(difference) or _find_exact_entry(difference) or _find_reversed_entry(difference),
    ]
    if found_hints := [hint for hint in hints if hint]:
        return found_hints[:_MAX_HINT_COUNT]
    # This holds by chance one time in nine, so it is the last resort.
    if difference.unexplained_amount * 100 % 9 == 0:
        return ["It is divisible by 9, which can mean that two digits were transposed somewhere."]
    if not difference.facts.sources:
        return []
    return ["No single recent entry matches it, so it may be several items or one that is not booked."]


def describe_abnormal_side(facts: VarianceFacts, ledger_balance: Decimal) -> str | None:
    group_type = facts.gl_group.type
    if ledger_balance >= 0 or _CONTRA_ACCOUNT_PATTERN.search(facts.gl_group.name):
        return None
    explanations = {
        GroupType.CASH_AND_BANK: "it may be overdrawn, or a receipt may be missing",
        GroupType.RECEIVABLES: "it may hold customer advances or unapplied receipts",
        GroupType.PAYABLES: "it may hold vendor advances, or a bill may be missing",
        GroupType.EQUITY: "it may hold accumulated losses",
    }
    explanation = explanations.get(group_type, "check for an entry on the wrong side or in the wrong account")
    side = name_side(group_type, ledger_balance)
    return f"A {side} balance is the abnormal side for this group: {explanation}."


def _find_opening_gap(difference: Difference) -> str | None:
    if not difference.opening_gap:
        return None
    gap = format_money(abs(difference.opening_gap), difference.facts.currency)
    return f"The opening balances already differ by {gap}, so the cause may lie in an earlier period."


def _find_wrong_supporting_figure(difference: Difference) -> str | None:
    facts, supporting_balance = difference.facts, difference.supporting_balance
    month = facts.comparison.current.last
    previous_month = add_months(month, -1)
    if not supporting_balance:
        return None
    if supporting_balance == -difference.ledger_balance:
        return "The supporting balance is the exact opposite of the ledger’s, so its sign may be reversed."
    if supporting_balance == facts.history.get_closing_balance(facts.gl_group.id, previous_month):
        return (
            f"The supporting balance equals {name_month(facts, previous_month)}’s ledger balance, "
            "so it may come from last month’s support."
        )
    if not facts.is_balance and supporting_balance == facts.variance.current:
        return (
            f"The supporting balance equals {name_month(facts, month)} alone, while the ledger balance is "
            "the year to date, so it may cover the wrong range."
        )
    return None


def _find_transposed_digits(difference: Difference) -> str | None:
    ledger_digits, supporting_digits = (
        f"{difference.ledger_balance:.2f}",
        f"{difference.supporting_balance:.2f}",
    )
    if len(ledger_digits) != len(supporting_digits) or sorted(ledger_digits) != sorted(supporting_digits):
        return None
    indexes = [index for index, digit in enumerate(ledger_digits) if digit != supporting_digits[index]]
    is_only_difference = (
        difference.ledger_balance - difference.supporting_balance == difference.unexplained_amount
    )
    if not is_only_difference or len(indexes) != 2 or indexes[1] - indexes[0] != 1:
        return None
    pair = slice(indexes[0], indexes[1] + 1)
    return (
        f"Two digits may be transposed: the ledger has “{ledger_digits[pair]}” where the supporting balance "
        f"has “{supporting_digits[pair]}”."
    )


def _find_recurring_difference(difference: Difference) -> str | None:
    if difference.previous_difference != difference.unexplained_amount:
        return None
    facts = difference.facts
    return (
        f"{name_month(facts, facts.comparison.prior.last)} had the same difference, so it may be an older "
        "item that was never corrected."
    )


def _find_duplicate(difference: Difference) -> str | None:
    facts = difference.facts
    entries = [
        entry for entry in difference.candidate_entries if entry.amount == difference.unexplained_amount
    ]
    for later, earlier in combinations(entries, 2):
        has_same_reference = later.reference is not None and later.reference == earlier.reference
        is_nearby = (later.entry_date - earlier.entry_date).days <= _MAX_DAYS_BETWEEN_DUPLICATES
        if later.party_name == earlier.party_name and (has_same_reference or is_nearby):
            return (
                f"It may be a duplicate: {describe_entry(facts, earlier)} appears again "
                f"{locate_entry(facts, later)}."
            )
    return None


def _find_exact_entry(difference: Difference) -> str | None:
    facts, amount = difference.facts, difference.unexplained_amount
    entries = [entry for entry in difference.candidate_entries if entry.amount == amount] or [
        entry for entry in difference.candidate_entries if entry.amount == -amount
    ]
    if not entries:
        return None
    entry = entries[0]
    kind = name_entry_kind(facts.gl_group.type, entry)
    subject = (
        f"One {kind} is exactly that amount"
        if len(entries) == 1
        else "Several entries are exactly that amount, most recently"
    )
    suspicion = "the support may leave it out" if entry.amount == amount else "the support may count it twice"
    return f"{subject}: {describe_entry(facts, entry)}; {suspicion}."


def _find_reversed_entry(difference: Difference) -> str | None:
    facts = difference.facts
    for entry in difference.candidate_entries:
        if abs(entry.amount) * 2 == abs(difference.unexplained_amount):
            return (
                f"It is exactly twice one {name_entry_kind(facts.gl_group.type, entry)}, "
                f"{describe_entry(facts, entry)}, whose sign may be reversed on one side."
            )
    return None
