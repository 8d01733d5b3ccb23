"""Suggests an account's type from its headings and its name."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, NamedTuple

from tieout.imports.names import AccountLabel, normalize_words
from tieout.imports.vocabulary import compile_phrases, load_vocabulary
from tieout.ledger.group_types import GroupType, convert_to_natural_sign

_ALL_TYPES = frozenset(GroupType)
_TYPES_BY_WORDS = {normalize_words(group_type): group_type for group_type in GroupType}
_PARTY_HEADING = re.compile(r"(sundry |trade )?(debtors|creditors)|trade (receivables|payables)")
# A name that is only a company's, unlike "Loan from Rao Ltd" or "Rent - Rao Ltd".
_COMPANY_NAME = re.compile(
    r"(?!.*([-_:]| (to|from|on|in|with|by) ))(m/s\b.*|.*\b(ltd|limited|llp|llc|inc|plc|corp|company|co"
    r"|associates|enterprises?|traders|brothers|sons|agency|agencies|industries)\.?)",
    re.IGNORECASE,
)
_LENDER_TYPES = frozenset({GroupType.CASH_AND_BANK, GroupType.SHORT_TERM_DEBT, GroupType.LONG_TERM_DEBT})


class Suggestion(NamedTuple):
    type: GroupType | None
    is_confident: bool


@dataclass(frozen=True, slots=True)
class AccountEvidence:
    label: AccountLabel
    # Outermost first.
    headings: Sequence[str]
    # Debit-positive.
    amount: Decimal
    # The accounting system's own type, such as "Overhead".
    system_type: str = ""

    @property
    def headings_and_type(self) -> list[str]:
        return [*self.headings, self.system_type] if self.system_type else list(self.headings)


@dataclass(frozen=True, slots=True)
class _HeadingRule:
    pattern: re.Pattern[str]
    default_type: GroupType | None
    allowed_types: frozenset[GroupType]

    @property
    def statements(self) -> set[bool]:
        """The values of `is_profit_and_loss` among the allowed types."""
        return {group_type.is_profit_and_loss for group_type in self.allowed_types}


@dataclass(frozen=True, slots=True)
class _NameRule:
    pattern: re.Pattern[str]
    type: GroupType
    side: str | None
    is_guess: bool

    def is_match(self, words: str, amount: Decimal) -> bool:
        is_on_other_side = (self.side == "debit" and amount < 0) or (self.side == "credit" and amount > 0)
        return not is_on_other_side and self.pattern.search(words) is not None


def _build_heading_rule(entry: dict[str, Any]) -> _HeadingRule:
    default_type = GroupType(entry["type"]) if "type" in entry else None
    names = {*entry.get("allows", []), default_type}
    allowed_types = frozenset(type_ for type_ in GroupType if type_ in names or type_.category in names)
    return _HeadingRule(compile_phrases(entry["phrases"]), default_type, allowed_types)


_VOCABULARY = load_vocabulary("account_types.toml")
_ABBREVIATIONS: dict[str, str] = _VOCABULARY["abbreviations"]
_HEADING_RULES = [_build_heading_rule(entry) for entry in _VOCABULARY["headings"]]
_NAME_RULES = [
    _NameRule(
        compile_phrases(entry["phrases"]), GroupType(entry["type"]), entry.get("side"), "is_guess" in entry
    )
    for entry in _VOCABULARY["names"]
]


def find_stated_type(text: str) -> GroupType | None:
    """Return the type that `text` names, as "cash_and_bank" or "Cash and bank" does."""
    return _TYPES_BY_WORDS.get(normalize_words(text))


def _find_heading_rule(heading: str) -> _HeadingRule | None:
    words = re.sub(r"^[0-9 ]+", "", normalize_words(heading))
    return next((rule for rule in _HEADING_RULES if rule.pattern.fullmatch(words)), None)


def is_standard_heading(text: str) -> bool:
    return _find_heading_rule(text) is not None


def find_party_heading(account: AccountEvidence) -> str | None:
    """Return the debtors or creditors heading under which the account is a party."""
    for heading in account.headings:
        match = _PARTY_HEADING.fullmatch(normalize_words(heading))
        # In a UK chart, a bare "Debtors" also heads coded accounts such as prepayments.
        if match and (match[1] or not account.label.code):
            return heading
    return None


def suggest_type(account: AccountEvidence) -> Suggestion:
    party_heading = find_party_heading(account)
    if party_heading and (party_rule := _find_heading_rule(party_heading)):
        return Suggestion(party_rule.default_type, is_confident=True)
    heading_rule = _select_heading_rule(account)
    allowed_types = heading_rule.allowed_types if heading_rule else _ALL_TYPES
    by_name = suggest_type_by_name(account, allowed_types)
    if heading_rule and heading_rule.default_type and not by_name.is_confident:
        return Suggestion(heading_rule.default_type, is_confident=True)
    if heading_rule and by_name.type:
        return Suggestion(by_name.type, is_confident=True)
    return by_name


def suggest_type_by_name(account: AccountEvidence, allowed_types: frozenset[GroupType]) -> Suggestion:
    if _COMPANY_NAME.fullmatch(account.label.name) and all(map(is_standard_heading, account.headings)):
        return _suggest_company_type(account, allowed_types)
    rule = _find_name_rule(account, allowed_types)
    if rule and not rule.is_guess:
        return Suggestion(rule.type, is_confident=True)
    # A condensed trial balance lists headings, such as "Direct Expenses", in place of their accounts.
    own_rule = _find_heading_rule(account.label.name)
    own_type = own_rule.default_type if own_rule else None
    if own_type and own_type in allowed_types and convert_to_natural_sign(account.amount, own_type) >= 0:
        return Suggestion(own_type, is_confident=True)
    return Suggestion(rule.type if rule else None, is_confident=False)


def _suggest_company_type(account: AccountEvidence, allowed_types: frozenset[GroupType]) -> Suggestion:
    """The words of "Capital Vehicle Sales Ltd" say nothing about its account, unless it is a bank."""
    if rule := _find_name_rule(account, allowed_types & _LENDER_TYPES):
        return Suggestion(rule.type, is_confident=not rule.is_guess)
    party_types = [type_ for type_ in (GroupType.RECEIVABLES, GroupType.PAYABLES) if type_ in allowed_types]
    if not party_types:
        return Suggestion(None, is_confident=False)
    return Suggestion(party_types[0] if account.amount > 0 else party_types[-1], is_confident=False)


def _select_heading_rule(account: AccountEvidence) -> _HeadingRule | None:
    """Return the innermost standard heading that stays in the statement of the headings above it."""
    type_rule = _find_heading_rule(account.system_type)
    statements = type_rule.statements if type_rule else {True, False}
    selected_rule = None
    for heading in account.headings_and_type:
        if rule := _find_heading_rule(heading):
            if rule.statements & statements:
                selected_rule, statements = rule, rule.statements
        elif len(statements) > 1:
            # "Other Costs" under "Land Held for Investment" are no expense.
            parent = AccountEvidence(AccountLabel("", heading), [], account.amount)
            parent_type, is_confident = suggest_type_by_name(parent, _ALL_TYPES)
            if parent_type and is_confident:
                statements = {parent_type.is_profit_and_loss}
    return selected_rule


def _find_name_rule(account: AccountEvidence, allowed_types: frozenset[GroupType]) -> _NameRule | None:
    """Try the account's own name, then its parents that are not standard headings, innermost first."""
    parents = [heading for heading in reversed(account.headings_and_type) if not is_standard_heading(heading)]
    leaf_name = account.label.name.rpartition(":")[2]
    matches = []
    for name in [leaf_name, *parents]:
        words = " ".join(_ABBREVIATIONS.get(word, word) for word in normalize_words(name).split())
        rules = (
            rule
            for rule in _NAME_RULES
            if rule.type in allowed_types and rule.is_match(words, account.amount)
        )
        if rule := next(rules, None):
            matches.append(rule)
    # A child shares its parent's category: under "Maintenance and Repair", "Building" is an expense.
    certain_matches = [rule for rule in matches if not rule.is_guess] or matches
    return next(
        (rule for rule in certain_matches if rule.type.category is certain_matches[-1].type.category), None
    )
