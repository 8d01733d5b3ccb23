"""Applies "excluding …" and "including …" to a measure, or refuses when it cannot."""

from collections.abc import Sequence
from dataclasses import replace

from tieout.assistant.query import Measure, Metric
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.asides import NETTING
from tieout.assistant.understanding.ledger_names import match_ledgers
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.terms import TAX_KINDS, Kind, Term, has_term, select_terms
from tieout.ledger.group_types import Category, GroupType
from tieout.ledger.metrics.ratios import Ratio
from tieout.ledger.metrics.results import join_words
from tieout.ledger.metrics.totals import DERIVED_TOTALS, TYPE_TOTALS, Total
from tieout.ledger.metrics.vouchers import Flow

_WITH_GST = {
    Flow.SPEND: Metric.SPEND_WITH_GST,
    Flow.SALES: Metric.SALES_WITH_GST,
    Total.REVENUE: Metric.SALES_WITH_GST,
}
_GST_INCLUSIVE_METRICS = (Flow.PAID, Flow.RECEIVED, Metric.OWED_TO_VENDOR, Metric.OWED_BY_CUSTOMER)


def apply_adjustments(measure: Measure, scope: Scope) -> Measure:
    measure = _apply_tax_adjustments(measure, scope)
    for terms, is_included in ((scope.frame.included, True), (scope.frame.excluded, False)):
        if has_term(terms, Kind.PARTY) and (not is_included or measure.party_name):
            raise _build_refusal(measure, terms)
        subjects = select_terms(terms, Kind.TOTAL, Kind.TOPIC, Kind.GENERIC)
        if subjects and not select_terms(terms, *TAX_KINDS):
            measure = _adjust_accounts(measure, subjects, scope, is_included=is_included)
    return measure


def get_measure_account_ids(measure: Measure, scope: Scope) -> frozenset[int]:
    """Return the accounts whose balances make up `measure`. Empty when it comes from entries."""
    if measure.metric is Metric.ACCOUNTS:
        return measure.account_ids
    return _get_total_account_ids(measure.metric, scope) if isinstance(measure.metric, Total) else frozenset()


def _get_total_account_ids(total: Total, scope: Scope) -> frozenset[int]:
    if total in TYPE_TOTALS:
        return scope.get_account_ids(TYPE_TOTALS[total].group_types)
    parts = (*DERIVED_TOTALS[total].added, *DERIVED_TOTALS[total].subtracted)
    return frozenset(key for part in parts for key in _get_total_account_ids(part, scope))


def _apply_tax_adjustments(measure: Measure, scope: Scope) -> Measure:
    frame = scope.frame
    is_reverse_charge_counted = measure.metric is not Flow.GST_OUTPUT
    if select_terms(frame.excluded, Kind.SECTION, Kind.COMPONENT) or (
        is_reverse_charge_counted and has_term(frame.excluded, Kind.DIRECTION, "reverse_charge")
    ):
        raise _build_refusal(measure, frame.excluded)
    if measure.metric in _GST_INCLUSIVE_METRICS and has_term(frame.excluded, Kind.TAX, "gst"):
        raise _build_refusal(measure, frame.excluded)
    if measure.metric is Flow.PAID and has_term(frame.included, Kind.TAX, "tds"):
        raise _build_refusal(measure, frame.included)
    # Bills are before TDS and payments are after it. The books hold neither the other way.
    is_after_tds = has_term(frame.excluded, Kind.CONNECTIVE, NETTING)
    if has_term(frame.excluded, Kind.TAX, "tds") and measure.metric is (
        Flow.SPEND if is_after_tds else Flow.PAID
    ):
        raise _build_refusal(measure, select_terms(frame.excluded, Kind.TAX))
    if not has_term(frame.included, Kind.TAX, "gst", "any"):
        return measure
    if measure.metric in _WITH_GST and not measure.account_ids:
        return replace(measure, metric=_WITH_GST[measure.metric], label=f"{measure.label}, including GST")
    if measure.metric is Metric.ACCOUNTS and not measure.is_balance:
        raise _build_refusal(measure, frame.included)
    return measure


def _adjust_accounts(measure: Measure, subjects: list[Term], scope: Scope, *, is_included: bool) -> Measure:
    own_ids = get_measure_account_ids(measure, scope)
    named_parts = [_resolve_part(term, subjects, scope) for term in subjects]
    if not own_ids:
        # A ratio or a party's figure has a fixed definition, which such words usually restate.
        is_restated = is_included or all(term.value in ("returns", "inventory") for term in subjects)
        if is_restated and (measure.metric is not Ratio.CURRENT_RATIO or is_included):
            return measure
        raise _build_refusal(measure, subjects)
    parts = {
        label: account_ids
        for label, account_ids in named_parts
        if (not account_ids <= own_ids if is_included else account_ids & own_ids)
    }
    if not parts:
        # Revenue has no expenses to exclude, but "revenue after expenses" is another figure.
        if not is_included and has_term(scope.frame.excluded, Kind.CONNECTIVE, NETTING):
            raise _build_refusal(measure, subjects)
        return measure
    part_ids = frozenset(key for account_ids in parts.values() for key in account_ids)
    account_ids = own_ids | part_ids if is_included else own_ids - part_ids
    categories = {scope.ledger.snapshot.accounts[key].type.category for key in account_ids}
    if len(categories) != 1:
        raise _build_refusal(measure, subjects)
    label = f"{measure.label} {'including' if is_included else 'excluding'} {join_words(list(parts))}"
    return Measure(Metric.ACCOUNTS, label, measure.is_balance, account_ids)


def _resolve_part(term: Term, subjects: list[Term], scope: Scope) -> tuple[str, frozenset[int]]:
    """Return the label and accounts of one subject. Adjacent words, as in "salary cost", are one subject."""
    neighbours = [other for other in subjects if other.end == term.start or other.start == term.end]
    if term.kind is Kind.TOPIC:
        ledgers = match_ledgers([term, *neighbours], scope.names) or match_ledgers([term], scope.names)
        if len({ledger.type.category for ledger in ledgers}) > 1:
            ledgers = [ledger for ledger in ledgers if ledger.type.category is Category.EXPENSE]
        return join_words([ledger.name for ledger in ledgers]), frozenset(
            key for ledger in ledgers for key in ledger.account_ids
        )
    if term.kind is Kind.GENERIC:
        account_ids = scope.get_account_ids([GroupType.CASH_AND_BANK])
        cash_ids = account_ids & scope.get_topic_account_ids("cash_in_hand")
        return term.text, cash_ids if term.value == "cash" else account_ids - cash_ids
    if neighbours and term.value in ("expenses", "income", "revenue"):
        return term.text, frozenset()
    return term.text, _get_total_account_ids(Total(term.value), scope)


def _build_refusal(measure: Measure, terms: Sequence[Term]) -> UnanswerableError:
    words = " ".join(term.text for term in terms)
    return UnanswerableError(
        Outcome.UNSUPPORTED, f"I cannot adjust that figure for “{words}”.", [measure.label]
    )
