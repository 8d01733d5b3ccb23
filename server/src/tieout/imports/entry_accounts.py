"""Creates the accounts that entries name and that no trial balance lists."""

from collections.abc import Collection

from tieout.imports.account_types import AccountEvidence, Suggestion
from tieout.imports.chart import AccountDraft, Chart
from tieout.imports.code_blocks import suggest_types
from tieout.imports.entry_writer import UnknownAccount
from tieout.ledger.group_types import GroupType

_PURCHASE_TYPES = {GroupType.INVENTORY, GroupType.GST_INPUT, GroupType.COST_OF_SALES}
_TRADE_NAME_TYPES = {GroupType.OPERATING_EXPENSE, GroupType.FIXED_ASSET}
# A bank or a provision is credited with these too, so they mark a vendor only beside a company's name.
_COMPANY_BILL_TYPES = _PURCHASE_TYPES | {GroupType.OPERATING_EXPENSE, GroupType.FIXED_ASSET}
_PARTY_GROUP_NAMES = {GroupType.PAYABLES: "Sundry Creditors", GroupType.RECEIVABLES: "Sundry Debtors"}


def create_unknown_accounts(chart: Chart, accounts: Collection[UnknownAccount]) -> bool:
    """Return whether one of the accounts became a party."""
    evidence = [
        AccountEvidence(account.label, account.label.name.split(":")[:-1], account.total)
        for account in accounts
    ]
    suggestions = dict(zip((account.id for account in accounts), suggest_types(evidence), strict=True))
    types = {account_id: suggestion.type for account_id, suggestion in suggestions.items()}
    types |= {account_id: chart.get_group(account).type for account_id, account in chart.accounts.items()}
    drafts = [_build_draft(chart, account, suggestions[account.id], types) for account in accounts]
    chart.create_accounts(drafts)
    return any(draft.is_party for draft in drafts)


def _build_draft(
    chart: Chart, account: UnknownAccount, suggestion: Suggestion, types: dict[int, GroupType | None]
) -> AccountDraft:
    # A trading name can read like an expense, as "Sharma Transport" does.
    is_typed_by_name = suggestion.is_confident and suggestion.type not in _TRADE_NAME_TYPES
    if account.label.code or is_typed_by_name:
        return AccountDraft(account.label, suggestion, reserved_id=account.id)
    is_company = suggestion.type in _PARTY_GROUP_NAMES
    bill_types = _COMPANY_BILL_TYPES if is_company else _PURCHASE_TYPES
    party_type = chart.find_chosen_type(account.label) or _infer_party_type(account, types, bill_types)
    if party_type not in (GroupType.PAYABLES, GroupType.RECEIVABLES):
        return AccountDraft(account.label, suggestion, reserved_id=account.id)
    control_groups = [group for group in chart.groups.values() if group.type is party_type]
    return AccountDraft(
        account.label,
        Suggestion(party_type, is_confident=True),
        gl_group_name=control_groups[0].name if len(control_groups) == 1 else _PARTY_GROUP_NAMES[party_type],
        is_party=True,
        reserved_id=account.id,
    )


def _infer_party_type(
    account: UnknownAccount, types: dict[int, GroupType | None], bill_types: set[GroupType]
) -> GroupType | None:
    """A ledger credited with a bill is a vendor, and one debited with a sale is a customer."""
    is_vendor = any(types[account_id] in bill_types for account_id in account.debited_counterpart_ids)
    is_customer = any(
        types[account_id] is GroupType.REVENUE for account_id in account.credited_counterpart_ids
    )
    if is_customer == is_vendor:
        return None
    return GroupType.RECEIVABLES if is_customer else GroupType.PAYABLES
