"""Measures of the whole company: totals, ratios and the flows of all parties."""

from tieout.assistant.query import Measure, Metric
from tieout.assistant.refusals import UnanswerableError, ask_for_name, ask_to_choose
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.frames import Segment
from tieout.assistant.understanding.ledger_measures import build_account_measure, find_exact_ledger
from tieout.assistant.understanding.ledger_names import list_candidates
from tieout.assistant.understanding.party_measures import get_named_role
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.terms import (
    OPTIONAL_NAME_WORD,
    SUBJECT_KINDS,
    Kind,
    has_term,
    list_values,
    select_terms,
)
from tieout.assistant.understanding.vocabulary import MEANINGS
from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.parties import PartyRole
from tieout.ledger.metrics.ratios import RATIOS, Ratio
from tieout.ledger.metrics.totals import PROFIT_TOTALS, TYPE_TOTALS, Total, get_total_label, is_balance_total
from tieout.ledger.metrics.vouchers import Flow

MARGINS = {definition.numerator: ratio for ratio, definition in RATIOS.items() if "margin" in ratio}

_PROFIT_AND_LOSS_TOTALS = [total for total in Total if not is_balance_total(total)]

VENDOR_SPEND = Measure(Flow.SPEND, "Billed by vendors")
_VENDOR_PAYMENTS = Measure(Flow.PAID, "Paid to vendors")
_CUSTOMER_RECEIPTS = Measure(Flow.RECEIVED, "Received from customers")
_CHOICES_BY_ROLE = {
    PartyRole.VENDOR: ["Vendor spend", "Payments to vendors", "Payables"],
    PartyRole.CUSTOMER: ["Revenue", "Receipts from customers", "Receivables"],
}


def build_total_measure(total: Total) -> Measure:
    return Measure(total, get_total_label(total), is_balance_total(total))


def build_ratio_measure(ratio: Ratio) -> Measure:
    return Measure(ratio, RATIOS[ratio].label, RATIOS[ratio].is_balance)


def resolve_total_measure(segment: Segment, scope: Scope) -> Measure:
    if ratios := list_values(segment, Kind.RATIO):
        return build_ratio_measure(Ratio(ratios[0]))
    _validate_qualifiers(segment)
    generics = list_values(segment, Kind.GENERIC)
    total = _select_total(segment)
    if total in _PROFIT_AND_LOSS_TOTALS and _has_account_qualifier(segment):
        raise UnanswerableError(Outcome.UNSUPPORTED, "The books do not split that figure by cash and bank.")
    if "margin" in generics:
        if total in MARGINS:
            return build_ratio_measure(MARGINS[total])
        raise ask_to_choose(
            select_terms(segment, Kind.GENERIC), ["Gross margin", "EBITDA margin", "Net margin"]
        )
    if "gross_block" in generics or (total is Total.FIXED_ASSETS and _is_at_cost(segment, scope)):
        return _build_accounts(
            "Gross block", scope.get_gross_block_account_ids(), GroupType.FIXED_ASSET, segment
        )
    if "net_block" in generics and total in (None, Total.FIXED_ASSETS, Total.ASSETS):
        return build_total_measure(Total.FIXED_ASSETS)
    if total is Total.DEPRECIATION and (
        measure := find_exact_ledger(select_terms(segment, Kind.TOTAL), scope)
    ):
        # Books that keep amortisation apart have a ledger for each word.
        return measure
    if total is not None:
        return _apply_actions(total, segment, scope)
    if generics and not has_term(segment, Kind.ROLE, "vendor", "customer", "creditor", "debtor"):
        return _resolve_cash_or_bank(segment, scope)
    return _resolve_action(segment, scope)


def _validate_qualifiers(segment: Segment) -> None:
    """A provider or a person that selects no ledger and no party would otherwise be ignored."""
    action_ends = {term.end for term in select_terms(segment, Kind.ACTION)}
    for term in segment:
        kind, value = MEANINGS.get(term.stems, (Kind.WORD, ""))
        is_person = kind is Kind.PROVIDER or (value == "context" and term.start in action_ends)
        if term.kind is Kind.PROVIDER or (term.value == OPTIONAL_NAME_WORD and is_person):
            raise ask_for_name(Outcome.NEEDS_CLARIFICATION, f"Which {term.text} do you mean?", [term], [])


def _has_account_qualifier(segment: Segment) -> bool:
    """Whether the question says "bank income" or "sales in cash", and not "the bank wants our sales"."""
    generics = [term for term in segment if term.matches(Kind.GENERIC, "bank", "cash")]
    totals = select_terms(segment, Kind.TOTAL)
    return any(term.value == "cash" or term.end == total.start for term in generics for total in totals)


def _select_total(segment: Segment) -> Total | None:
    """Of "depreciation expense" and "profit on sales", only the more specific total is asked for."""
    totals = [Total(value) for value in list_values(segment, Kind.TOTAL)]
    specific_totals = [total for total in totals if not any(_is_implied(total, other) for other in totals)]
    if len(specific_totals) > 1:
        raise ask_to_choose(
            select_terms(segment, Kind.TOTAL), [get_total_label(total) for total in specific_totals]
        )
    return next(iter(specific_totals), None)


def _is_implied(total: Total, other: Total) -> bool:
    if other in PROFIT_TOTALS:
        is_plain_profit = total is Total.NET_PROFIT and other is not total
        return is_plain_profit or total in (Total.REVENUE, Total.EXPENSES, Total.INCOME)
    if total not in TYPE_TOTALS or other not in TYPE_TOTALS or total is other:
        return False
    is_wider = set(TYPE_TOTALS[other].group_types) < set(TYPE_TOTALS[total].group_types)
    is_cost_of_asset = total is Total.EXPENSES and other in (Total.INVENTORY, Total.FIXED_ASSETS)
    is_depreciated = other is Total.DEPRECIATION and total in (Total.FIXED_ASSETS, Total.ASSETS)
    return is_wider or is_cost_of_asset or is_depreciated


def _is_at_cost(segment: Segment, scope: Scope) -> bool:
    is_bought = has_term(segment, Kind.ACTION, "purchase", "spend", "additions")
    is_before_depreciation = any(term.value == "depreciation" for term in scope.frame.excluded)
    return is_bought or has_term(segment, Kind.TOTAL, "expenses") or is_before_depreciation


def _build_accounts(
    label: str, account_ids: frozenset[int], group_type: GroupType, segment: Segment
) -> Measure:
    if not account_ids:
        raise UnanswerableError(Outcome.NO_DATA, f"The books have no ledger for {label.lower()}.")
    return build_account_measure(label, account_ids, group_type, segment)


def _apply_actions(total: Total, segment: Segment, scope: Scope) -> Measure:
    actions = set(list_values(segment, Kind.ACTION))
    role = get_named_role(segment)
    if total is Total.REVENUE and "received" in actions:
        return _CUSTOMER_RECEIPTS
    if total is Total.EXPENSES and (role is PartyRole.VENDOR or "purchase" in actions):
        return _resolve_action(segment, scope) if actions else VENDOR_SPEND
    if not is_balance_total(total) and actions & {"payable", "receivable", "outstanding"}:
        gap = select_terms(segment, *SUBJECT_KINDS, Kind.ACTION)
        raise ask_to_choose(
            gap, [get_total_label(total), "Receivables" if total is Total.REVENUE else "Payables"]
        )
    if total not in TYPE_TOTALS:
        return build_total_measure(total)
    group_types = TYPE_TOTALS[total].group_types
    account_ids = scope.get_account_ids(group_types)
    measure = _build_accounts(get_total_label(total), account_ids, group_types[0], segment)
    return build_total_measure(total) if measure.metric is Metric.ACCOUNTS else measure


def _resolve_cash_or_bank(segment: Segment, scope: Scope) -> Measure:
    generics = list_values(segment, Kind.GENERIC)
    if has_term(segment, Kind.ACTION, "payable", "repaid"):
        return _apply_actions(Total.DEBT, segment, scope)
    account_ids = scope.get_account_ids([GroupType.CASH_AND_BANK])
    cash_ids = account_ids & scope.get_topic_account_ids("cash_in_hand")
    if generics == ["bank"] and cash_ids:
        return _build_accounts("Bank accounts", account_ids - cash_ids, GroupType.CASH_AND_BANK, segment)
    if generics == ["cash"] and cash_ids and _names_bank_account(scope):
        return _build_accounts("Cash in hand", cash_ids, GroupType.CASH_AND_BANK, segment)
    if generics == ["cash"] and cash_ids and cash_ids != account_ids and not scope.frame.controls:
        if measure := find_exact_ledger(select_terms(segment, Kind.GENERIC), scope):
            return build_account_measure(measure.label, measure.account_ids, GroupType.CASH_AND_BANK, segment)
        raise ask_to_choose(select_terms(segment, Kind.GENERIC), ["Cash in hand", "Cash and bank"])
    return _apply_actions(Total.CASH_AND_BANK, segment, scope)


def _names_bank_account(scope: Scope) -> bool:
    """Beside a bank, as in "HDFC plus cash", cash does not include the banks."""
    terms = [term for segment in scope.frame.segments for term in segment]
    return has_term(terms, Kind.GENERIC, "bank") or any(
        ledger.type is GroupType.CASH_AND_BANK
        for term in select_terms(terms, Kind.TOPIC)
        for ledger in list_candidates([term], scope.names)
    )


def _resolve_action(segment: Segment, scope: Scope) -> Measure:
    """Resolve a segment that has no subject, such as "collections" or "what do we owe suppliers"."""
    actions = set(list_values(segment, Kind.ACTION))
    role = get_named_role(segment)
    if balance := _find_party_balance(segment, actions, role):
        return build_total_measure(balance)
    if role is not None and not actions and not scope.frame.controls:
        raise ask_to_choose(segment, _CHOICES_BY_ROLE[role])
    if "received" in actions or (actions & {"paid", "paid_out"} and role is PartyRole.CUSTOMER):
        return _CUSTOMER_RECEIPTS
    if actions & {"paid", "paid_out"} and (has_term(segment, Kind.ROLE) or scope.has_operation("top")):
        return _VENDOR_PAYMENTS
    if role is PartyRole.CUSTOMER or "invoiced" in actions or (actions == {"billed"} and role is None):
        return build_total_measure(Total.REVENUE)
    if role is PartyRole.VENDOR or (has_term(segment, Kind.ROLE) and actions & {"spend", "purchase"}):
        return VENDOR_SPEND
    return _resolve_action_without_role(segment, actions, scope)


def _resolve_action_without_role(segment: Segment, actions: set[str], scope: Scope) -> Measure:
    if "purchase" in actions:
        return _resolve_purchases(scope)
    if "spend" in actions:
        return build_total_measure(Total.EXPENSES)
    if "repaid" in actions:
        return _apply_actions(Total.DEBT, segment, scope)
    if "additions" in actions:
        return _build_accounts(
            "fixed assets", scope.get_gross_block_account_ids(), GroupType.FIXED_ASSET, segment
        )
    raise ask_to_choose(segment, _list_choices(actions))


def _find_party_balance(segment: Segment, actions: set[str], role: PartyRole | None) -> Total | None:
    if any(term.stems == ("liability",) for term in segment) and role is None:
        return Total.LIABILITIES
    if "payable" in actions and role is not PartyRole.CUSTOMER:
        return Total.PAYABLES
    if "receivable" in actions:
        return Total.RECEIVABLES
    is_implied = not actions and has_term(segment, Kind.ROLE, "creditor", "debtor")
    if role is not None and (is_implied or actions & {"outstanding", "balance", "payable"}):
        return Total.PAYABLES if role is PartyRole.VENDOR else Total.RECEIVABLES
    return None


def _resolve_purchases(scope: Scope) -> Measure:
    """Books that keep purchase ledgers mean those; otherwise purchases are the vendors' bills."""
    ledgers = [
        ledger
        for ledger in scope.names.ledgers_by_stem.get("purchase", ())
        if ledger.type is GroupType.COST_OF_SALES
    ]
    if not ledgers:
        return VENDOR_SPEND
    account_ids = frozenset(key for ledger in ledgers for key in ledger.account_ids)
    return Measure(
        Metric.ACCOUNTS, ledgers[0].name if len(ledgers) == 1 else "Purchases", account_ids=account_ids
    )


def _list_choices(actions: set[str]) -> list[str]:
    if actions & {"paid", "paid_out", "deposited"}:
        return ["Payments to vendors", "TDS deposited", "GST deposited"]
    if "earned" in actions:
        return ["Revenue", "Net profit"]
    if actions:
        return ["Receivables", "Payables", "Cash and bank"]
    return ["Vendors", "Customers"]
