"""Suggests an account's type from its headings, its name and the accounts with neighboring codes."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, NamedTuple

from tieout.imports.names import AccountLabel, normalize_words
from tieout.imports.vocabulary import compile_phrases, load_vocabulary
from tieout.ledger.group_types import TYPES_BY_CATEGORY, Category, GroupType

_ALL_TYPES = frozenset(GroupType)
_TYPES_BY_WORDS = {normalize_words(group_type): group_type for group_type in GroupType}
_PARTY_HEADING = re.compile(r"(sundry |trade )?(debtors|creditors)|trade (receivables|payables)")
_MIN_CODE_BLOCK_SIZE = 4
_MAJORITY_SHARE = 0.75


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


@dataclass(frozen=True, slots=True)
class _HeadingRule:
    pattern: re.Pattern[str]
    default_type: GroupType | None
    allowed_types: frozenset[GroupType]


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


def suggest_types(accounts: Sequence[AccountEvidence]) -> list[Suggestion]:
    """Return one suggestion for each of `accounts`."""
    suggestions = [_suggest_type(account) for account in accounts]
    codes = [account.label.code for account in accounts]
    type_counts: dict[tuple[int, str], Counter[GroupType]] = defaultdict(Counter)
    for code, (group_type, is_confident) in zip(codes, suggestions, strict=True):
        if group_type and is_confident:
            for block in _list_code_blocks(code):
                type_counts[block][group_type] += 1
    revised_suggestions = []
    for account, suggestion in zip(accounts, suggestions, strict=True):
        own_count = Counter([suggestion.type] if suggestion.type and suggestion.is_confident else [])
        blocks = (type_counts[block] - own_count for block in _list_code_blocks(account.label.code))
        neighbor_types = next((counts for counts in blocks if counts.total() >= _MIN_CODE_BLOCK_SIZE), None)
        if neighbor_types and not any(map(is_standard_heading, account.headings)):
            suggestion = _revise_by_neighbors(account, suggestion, neighbor_types)
        revised_suggestions.append(suggestion)
    return revised_suggestions


def _list_code_blocks(code: str) -> list[tuple[int, str]]:
    """Return the ranges that contain a numeric code, narrowest first, each as code length and prefix."""
    return (
        [(len(code), code[:length]) for length in range(len(code) - 1, 0, -1)] if code[:1].isdigit() else []
    )


def _suggest_type(account: AccountEvidence) -> Suggestion:
    party_heading = find_party_heading(account)
    if party_heading and (party_rule := _find_heading_rule(party_heading)):
        return Suggestion(party_rule.default_type, is_confident=True)
    heading_rule = None
    for rule in filter(None, map(_find_heading_rule, account.headings)):
        # An inner heading narrows the outer one. It cannot move the account to another statement.
        if heading_rule is None or _get_statements(rule) & _get_statements(heading_rule):
            heading_rule = rule
    allowed_types = heading_rule.allowed_types if heading_rule else _ALL_TYPES
    name_rule = _find_name_rule(account, allowed_types)
    if heading_rule and heading_rule.default_type and (name_rule is None or name_rule.is_guess):
        return Suggestion(heading_rule.default_type, is_confident=True)
    if name_rule:
        return Suggestion(name_rule.type, is_confident=heading_rule is not None or not name_rule.is_guess)
    return Suggestion(None, is_confident=False)


def _get_statements(rule: _HeadingRule) -> set[bool]:
    return {group_type.is_profit_and_loss for group_type in rule.allowed_types}


def _find_name_rule(account: AccountEvidence, allowed_types: frozenset[GroupType]) -> _NameRule | None:
    """Try the account's own name, then its parents that are not standard headings, innermost first."""
    parents = [heading for heading in reversed(account.headings) if not is_standard_heading(heading)]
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


def _revise_by_neighbors(
    account: AccountEvidence, suggestion: Suggestion, neighbor_types: Counter[GroupType]
) -> Suggestion:
    """Neighboring codes nearly always share a category, such as 6000 to 6999 for expenses."""
    category, count = Counter(group_type.category for group_type in neighbor_types.elements()).most_common(1)[
        0
    ]
    if count < _MAJORITY_SHARE * neighbor_types.total():
        return suggestion
    if suggestion.type and suggestion.type.category is category:
        return Suggestion(suggestion.type, is_confident=True)
    is_profit_and_loss = category in (Category.INCOME, Category.EXPENSE)
    if (
        suggestion.type
        and suggestion.is_confident
        and suggestion.type.is_profit_and_loss == is_profit_and_loss
    ):
        return suggestion
    if rule := _find_name_rule(account, frozenset(TYPES_BY_CATEGORY[category])):
        return Suggestion(rule.type, is_confident=not suggestion.is_confident or not rule.is_guess)
    if suggestion.is_confident:
        return Suggestion(suggestion.type, is_confident=False)
    # Balance sheet types differ from one code to the next, so only an expense is taken on trust.
    common_type, type_count = neighbor_types.most_common(1)[0]
    is_plain_expense = category is Category.EXPENSE and account.amount >= 0
    return Suggestion(
        common_type, is_plain_expense and type_count >= _MAJORITY_SHARE * neighbor_types.total()
    )
