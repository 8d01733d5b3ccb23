"""Creates the accounts that entries name and that no trial balance lists."""

from collections.abc import Collection

from tieout.imports.account_types import AccountEvidence, Suggestion, suggest_types
from tieout.imports.chart import AccountDraft, Chart
from tieout.imports.entry_rows import UnknownAccount
from tieout.imports.names import AccountLabel
from tieout.ledger.group_types import Category, GroupType

_PURCHASE_TYPES = {GroupType.INVENTORY, GroupType.GST_INPUT, GroupType.TDS_PAYABLE, GroupType.COST_OF_SALES}
_PARTY_TYPES = (GroupType.PAYABLES, GroupType.RECEIVABLES)


def create_unknown_accounts(chart: Chart, accounts: Collection[UnknownAccount]) -> bool:
    """Return whether one of the accounts became a party."""
    evidence = [
        AccountEvidence(account.label, account.label.name.split(":")[:-1], account.total)
        for account in accounts
    ]
    suggestions = dict(zip((account.id for account in accounts), suggest_types(evidence), strict=True))
    types = {account_id: chart.get_group(account).type for account_id, account in chart.accounts.items()}
    types |= {
        account_id: type_
        for account_id, (type_, is_confident) in suggestions.items()
        if type_ and is_confident
    }
    drafts = []
    for account in accounts:
        counterpart_types = {types[id_] for id_ in account.counterpart_ids - {account.id} if id_ in types}
        party_type = _infer_party_type(account.label, suggestions[account.id], counterpart_types)
        suggestion = Suggestion(party_type, is_confident=True) if party_type else suggestions[account.id]
        chosen_type = chart.find_chosen_type(account.label) or party_type
        is_party = (
            chosen_type in _PARTY_TYPES
            and suggestions[account.id].type not in _PARTY_TYPES
            and not account.label.code
        )
        control_groups = [group for group in chart.groups.values() if is_party and group.type is chosen_type]
        gl_group_name = control_groups[0].name if len(control_groups) == 1 else ""
        drafts.append(
            AccountDraft(
                account.label,
                suggestion,
                gl_group_name=gl_group_name,
                is_party=is_party,
                reserved_id=account.id,
            )
        )
    chart.create_accounts(drafts)
    return any(draft.is_party for draft in drafts)


def _infer_party_type(
    label: AccountLabel, suggestion: Suggestion, counterpart_types: set[GroupType]
) -> GroupType | None:
    """A ledger that completes a bill is a vendor, and one that completes a sale is a customer."""
    is_named_like_expense = suggestion.type is not None and suggestion.type.category is Category.EXPENSE
    has_expense = any(type_.category is Category.EXPENSE for type_ in counterpart_types)
    # "Sharma Transport" reads as an expense, unless its bills already have one.
    is_typed_by_name = suggestion.is_confident and not (is_named_like_expense and has_expense)
    if label.code or is_typed_by_name or counterpart_types.intersection(_PARTY_TYPES):
        return None
    is_customer = GroupType.REVENUE in counterpart_types
    is_vendor = bool(counterpart_types & _PURCHASE_TYPES)
    if is_customer == is_vendor:
        return None
    return GroupType.RECEIVABLES if is_customer else GroupType.PAYABLES
