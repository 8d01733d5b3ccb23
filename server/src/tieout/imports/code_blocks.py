"""Suggests types for a whole chart, in which accounts with neighboring codes support or contradict a name."""

from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import replace
from typing import TypeVar

from tieout.imports.account_types import (
    AccountEvidence,
    Suggestion,
    is_standard_heading,
    suggest_type,
    suggest_type_by_name,
)
from tieout.ledger.group_types import TYPES_BY_CATEGORY, GroupType, convert_to_natural_sign
from tieout.ledger.money import ZERO

_MIN_BLOCK_SIZE = 4
_MAJORITY_SHARE = 0.75
# A word such as "tools" or "bank" is too little for these, unless it is the commonest type nearby.
_SPECIFIC_TYPES = {
    GroupType.FIXED_ASSET,
    GroupType.CASH_AND_BANK,
    GroupType.LONG_TERM_DEBT,
    GroupType.RECEIVABLES,
    GroupType.PAYABLES,
}

Key = TypeVar("Key", bound=Hashable)
# The confident types of the other accounts in each block around a code, narrowest first.
_Blocks = list[Counter[GroupType]]


def suggest_types(accounts: Sequence[AccountEvidence]) -> list[Suggestion]:
    """Return one suggestion for each of `accounts`."""
    suggestions = [suggest_type(account) for account in accounts]
    for revise in (_revise_by_statement, _revise_by_category):
        blocks_by_account = _count_neighbor_types(accounts, suggestions)
        suggestions = [
            revise(account, suggestion, blocks)
            if blocks and not any(map(is_standard_heading, account.headings_and_type))
            else suggestion
            for account, suggestion, blocks in zip(accounts, suggestions, blocks_by_account, strict=True)
        ]
    return suggestions


def _count_neighbor_types(
    accounts: Sequence[AccountEvidence], suggestions: list[Suggestion]
) -> list[_Blocks]:
    own_counts = [Counter([type_] if type_ and is_confident else []) for type_, is_confident in suggestions]
    keys_by_account = [_list_block_keys(account.label.code) for account in accounts]
    type_counts: dict[tuple[int, str], Counter[GroupType]] = defaultdict(Counter)
    for keys, own_count in zip(keys_by_account, own_counts, strict=True):
        for key in keys:
            type_counts[key] += own_count
    return [
        [block for key in keys if (block := type_counts[key] - own_count).total() >= _MIN_BLOCK_SIZE]
        for keys, own_count in zip(keys_by_account, own_counts, strict=True)
    ]


def _list_block_keys(code: str) -> list[tuple[int, str]]:
    """Return the ranges that contain a numeric code, narrowest first, each as code length and prefix."""
    if not code[:1].isdigit():
        return []
    return [(len(code), code[:length]) for length in range(len(code) - 1, 0, -1)]


def _find_majority(block: Counter[GroupType], get_key: Callable[[GroupType], Key]) -> Key | None:
    [(key, count)] = Counter(map(get_key, block.elements())).most_common(1)
    return key if count >= _MAJORITY_SHARE * block.total() else None


def _revise_by_statement(account: AccountEvidence, suggestion: Suggestion, blocks: _Blocks) -> Suggestion:
    """Doubt a name that contradicts the code's first digit, such as "Closing Stock" among expenses."""
    is_profit_and_loss = _find_majority(blocks[-1], lambda type_: type_.is_profit_and_loss)
    if suggestion.type is None or is_profit_and_loss in (None, suggestion.type.is_profit_and_loss):
        return suggestion
    allowed_types = frozenset(type_ for type_ in GroupType if type_.is_profit_and_loss == is_profit_and_loss)
    contradicted_type = suggestion.type if suggestion.is_confident else None
    return Suggestion(
        suggest_type_by_name(account, allowed_types).type or contradicted_type, is_confident=False
    )


def _revise_by_category(account: AccountEvidence, suggestion: Suggestion, blocks: _Blocks) -> Suggestion:
    """The nearest codes nearly always share a category, such as 6000 to 6099 for expenses."""
    neighbor_types = blocks[0]
    category = _find_majority(neighbor_types, lambda type_: type_.category)
    if category is None:
        return suggestion
    allowed_types = frozenset(TYPES_BY_CATEGORY[category])
    [(common_type, _)] = neighbor_types.most_common(1)
    if suggestion.type and suggestion.is_confident:
        # Without a balance, the name was read without its side: "Accrued Interest" can be either.
        is_same_statement = suggestion.type.is_profit_and_loss == common_type.is_profit_and_loss
        if suggestion.type in allowed_types or (is_same_statement and account.amount):
            return suggestion
    by_name = suggest_type_by_name(account, allowed_types)
    if by_name.type is None:
        # The balance can be on the other side, as a refunded expense is.
        by_name = suggest_type_by_name(replace(account, amount=ZERO), allowed_types)
    if by_name.type:
        is_supported = by_name.type not in _SPECIFIC_TYPES or by_name.type is common_type
        return Suggestion(
            by_name.type, by_name.is_confident or (is_supported and not suggestion.is_confident)
        )
    if suggestion.type:
        return Suggestion(suggestion.type, is_confident=False)
    # Balance sheet types differ from one code to the next, so only income or an expense is taken on trust.
    is_trusted = (
        common_type.is_profit_and_loss
        and convert_to_natural_sign(account.amount, common_type) >= 0
        and _find_majority(neighbor_types, lambda type_: type_) is not None
    )
    return Suggestion(common_type, is_trusted)
