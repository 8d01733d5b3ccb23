"""Measures of named ledgers."""

from collections.abc import Sequence

from tieout.assistant.query import Measure, Metric
from tieout.assistant.refusals import UnanswerableError, ask_for_name, ask_to_choose
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.confidence import list_similar_names
from tieout.assistant.understanding.ledger_names import list_candidates, match_ledgers
from tieout.assistant.understanding.names import LedgerName, list_significant_stems
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.terms import (
    OPTIONAL_NAME_WORD,
    SUBJECT_KINDS,
    Kind,
    Term,
    has_term,
    list_values,
    select_terms,
)
from tieout.ledger.group_types import Category, GroupType
from tieout.ledger.metrics.results import join_words

_PAYING_ACTIONS = {"paid", "paid_out", "repaid", "deposited"}
_BUYING_ACTIONS = {"purchase", "spend", "additions"}
_OWING_ACTIONS = {"payable", "receivable", "outstanding", "balance"}


def find_exact_ledger(terms: Sequence[Term], scope: Scope) -> Measure | None:
    """Return the one ledger whose whole name `terms` spell, whatever else the words can mean."""
    stems = list_significant_stems(stem for term in terms for stem in term.stems)
    candidates = scope.names.ledgers_by_stem.get(min(stems, default=""), ())
    ledgers = [ledger for ledger in candidates if ledger.stems == stems]
    if len(ledgers) != 1:
        return None
    return build_account_measure(ledgers[0].name, ledgers[0].account_ids, ledgers[0].type, ())


def resolve_ledger_measure(segment: Sequence[Term], scope: Scope) -> Measure | None:
    """Return None when the segment names no ledger."""
    ledgers = select_ledgers(segment, scope)
    if not ledgers:
        return None
    account_ids = frozenset(key for ledger in ledgers for key in ledger.account_ids)
    label = join_words([ledger.name for ledger in ledgers])
    if has_term(segment, Kind.GENERIC, "net_block") and ledgers[0].type is GroupType.FIXED_ASSET:
        return _deduct_depreciation(label, account_ids, scope)
    return build_account_measure(label, account_ids, ledgers[0].type, segment)


def select_ledgers(segment: Sequence[Term], scope: Scope) -> list[LedgerName]:
    """Return one ledger, or several of one category when the question asks for their total or ranking."""
    topics = [term for term in select_terms(segment, Kind.TOPIC) if term.value != OPTIONAL_NAME_WORD]
    ledgers = match_ledgers(segment, scope.names) if has_term(segment, Kind.TOPIC) else []
    if not ledgers and has_term(topics, Kind.TOPIC, "interest"):
        ledgers = match_ledgers(_remove_lender(segment, scope), scope.names)
    if topics and not ledgers:
        raise _report_missing_ledger(segment, topics, scope)
    is_total = scope.has_operation("sum", "top", "bottom", "breakdown")
    if len(ledgers) > 1 and not (is_total and len({ledger.type.category for ledger in ledgers}) == 1):
        raise ask_to_choose(select_terms(segment, *SUBJECT_KINDS), [ledger.name for ledger in ledgers])
    return ledgers


def _remove_lender(segment: Sequence[Term], scope: Scope) -> list[Term]:
    """With a single loan, "interest on the Axis loan" is the interest on loans."""
    loans = [ledger for ledger in scope.names.ledgers if "debt" in ledger.type]
    lender_stems = loans[0].stems - {"loan"} if len(loans) == 1 else frozenset()
    return [term for term in segment if not lender_stems.issuperset(term.stems)]


def build_account_measure(
    label: str, account_ids: frozenset[int], group_type: GroupType, segment: Sequence[Term]
) -> Measure:
    """Measure the accounts' balance or activity, or their debits or credits when an action asks for those."""
    actions = set(list_values(segment, Kind.ACTION))
    movement = None if actions & _OWING_ACTIONS else _find_movement(group_type, actions)
    if movement is None:
        return Measure(Metric.ACCOUNTS, label, not group_type.is_profit_and_loss, account_ids)
    metric, prefix = movement
    return Measure(metric, f"{prefix} {label}", account_ids=account_ids)


def _find_movement(group_type: GroupType, actions: set[str]) -> tuple[Metric, str] | None:
    if group_type is GroupType.CASH_AND_BANK:
        if actions & {"received", "deposited"}:
            return Metric.DEBITS, "Receipts into"
        if actions & {"paid", "paid_out", "spend"}:
            return Metric.CREDITS, "Payments from"
    elif group_type in (GroupType.FIXED_ASSET, GroupType.INVENTORY) and actions & _BUYING_ACTIONS:
        return Metric.DEBITS, "Additions to"
    elif group_type.category is Category.LIABILITY and actions & _PAYING_ACTIONS:
        return Metric.DEBITS, "Repayments of" if "debt" in group_type else "Payments against"
    if "debits" in actions and not group_type.is_profit_and_loss:
        return Metric.DEBITS, "Debits to"
    if "credits" in actions and not group_type.is_profit_and_loss:
        return Metric.CREDITS, "Credits to"
    return None


def _deduct_depreciation(label: str, account_ids: frozenset[int], scope: Scope) -> Measure:
    if scope.get_gross_block_account_ids() != account_ids:
        message = f"The books do not show accumulated depreciation for {label} alone."
        raise UnanswerableError(Outcome.NO_DATA, message, [f"Gross block of {label}", "Net fixed assets"])
    fixed_asset_ids = scope.get_account_ids([GroupType.FIXED_ASSET])
    return Measure(Metric.ACCOUNTS, f"{label}, net of depreciation", True, fixed_asset_ids)


def _report_missing_ledger(segment: Sequence[Term], topics: list[Term], scope: Scope) -> UnanswerableError:
    gap = [
        term for term in segment if term.kind in SUBJECT_KINDS or term.value in _OWING_ACTIONS - {"balance"}
    ]
    text = " ".join(term.text for term in gap)
    related_names = [ledger.name for term in topics for ledger in list_candidates([term], scope.names)]
    choices = list(dict.fromkeys(related_names)) or list_similar_names(text, scope.names)
    return ask_for_name(Outcome.NO_DATA, f"This company has no ledger for “{text}”.", gap, choices)
