"""Measures of GST and TDS."""

from dataclasses import replace

from tieout.assistant.query import Measure, Metric
from tieout.assistant.refusals import UnanswerableError, ask_to_choose
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.frames import Segment
from tieout.assistant.understanding.ledger_measures import build_account_measure, select_ledgers
from tieout.assistant.understanding.ledger_names import match_ledgers
from tieout.assistant.understanding.names import TAX_TYPES
from tieout.assistant.understanding.party_measures import get_named_role, select_role
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.terms import (
    NAME_WORD,
    TAX_KINDS,
    Kind,
    Term,
    has_term,
    is_measure_term,
    list_values,
    select_terms,
)
from tieout.assistant.understanding.vocabulary import TOPICS
from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.parties import PartyRole
from tieout.ledger.metrics.tax_codes import GstComponent, find_gst_component, find_tds_section
from tieout.ledger.metrics.vouchers import Flow

# The nature of payment that accountants use as the name of a section.
_SECTIONS_BY_TOPIC = {
    "salary": "192",
    "interest": "194A",
    "contract": "194C",
    "commission": "194H",
    "rent": "194I",
    "professional": "194J",
    "technical": "194J",
    "goods": "194Q",
}
_OWING_ACTIONS = {"payable", "outstanding", "balance"}
_PAYING_ACTIONS = {"deposited", "paid", "paid_out"}
_GST_FLOWS: dict[str, tuple[Flow | Metric, str]] = {
    "output": (Flow.GST_OUTPUT, "Output {}"),
    "input": (Flow.GST_INPUT, "Input {}"),
    "reverse_charge": (Flow.GST_REVERSE_CHARGE, "Reverse-charge {}"),
    "paid": (Flow.GST_PAID, "{} paid to the government"),
    "net": (Metric.NET_GST, "Net {}"),
}


def is_tax_segment(segment: Segment) -> bool:
    has_tax_term = any(term.kind in TAX_KINDS and term.value != "net" for term in segment)
    return has_tax_term or has_term(segment, Kind.ACTION, "deducted")


def resolve_tax_measure(segment: Segment, party_name: str | None, scope: Scope) -> Measure:
    for term in select_terms(segment, Kind.TOTAL, Kind.RATIO):
        if term.value not in ("revenue", "expenses", "liabilities", "inventory", "fixed_assets"):
            raise ask_to_choose([term, *select_terms(segment, *TAX_KINDS)], [term.text, "GST", "TDS"])
    if party_name is None and (measure := _resolve_other_tax_ledger(segment, scope)):
        return measure
    taxes = list_values(segment, Kind.TAX)
    is_tds = "tds" in taxes or has_term(segment, Kind.SECTION) or has_term(segment, Kind.ACTION, "deducted")
    if is_tds and "gst" not in taxes:
        return _resolve_tds(segment, party_name, scope)
    if (
        taxes == ["any"]
        and not select_terms(segment, Kind.DIRECTION, Kind.COMPONENT)
        and not _find_side(segment)
    ):
        raise ask_to_choose(select_terms(segment, Kind.TAX), ["Net GST", "TDS", "Income tax"])
    return _resolve_gst(segment, party_name, scope)


def _resolve_other_tax_ledger(segment: Segment, scope: Scope) -> Measure | None:
    """Find a ledger such as "TDS Receivable" or "Interest on GST", which is not a tax account itself."""
    is_claim = has_term(segment, Kind.TAX, "tds") and (
        has_term(segment, Kind.ACTION, "receivable") or get_named_role(segment) is PartyRole.CUSTOMER
    )
    if is_claim:
        terms = [Term(Kind.TOPIC, NAME_WORD, ("tds",)), Term(Kind.ACTION, "receivable", ("receivable",))]
        ledgers = select_ledgers(terms, scope)
    elif any(term.kind is Kind.TOPIC and is_measure_term(term) for term in segment):
        ledgers = [ledger for ledger in match_ledgers(segment, scope.names) if ledger.type not in TAX_TYPES]
    else:
        return None
    if len(ledgers) != 1 or not has_term(segment, Kind.TAX):
        return None
    return build_account_measure(ledgers[0].name, ledgers[0].account_ids, ledgers[0].type, ())


def _resolve_tds(segment: Segment, party_name: str | None, scope: Scope) -> Measure:
    actions = set(list_values(segment, Kind.ACTION))
    topics = [term for term in select_terms(segment, Kind.TOPIC, Kind.PROVIDER) if is_measure_term(term)]
    sections = list_values(segment, Kind.SECTION) or [
        section
        for topic, section in _SECTIONS_BY_TOPIC.items()
        if any(topic in TOPICS.get(term.stems, ()) for term in topics)
    ]
    section = sections[0] if sections else None
    suffix = f" under {section}" if section else ""
    if party_name is not None:
        select_role(party_name, PartyRole.VENDOR, scope)
        if actions & {"payable", "outstanding", "deposited"} and "deducted" not in actions:
            message = "TDS is deposited in total, so the books do not show that for one party."
            raise UnanswerableError(Outcome.NO_DATA, message, [f"TDS deducted from {party_name}"])
        label = f"TDS deducted from {party_name}{suffix}"
        return Measure(Flow.TDS_DEDUCTED, label, party_name=party_name, tds_section=section)
    own_ledgers = [
        ledger for ledger in _match_tax_ledgers(topics, "tds", scope) if not find_tds_section(ledger[0])
    ]
    if actions & _OWING_ACTIONS:
        return _resolve_tds_payable(section, topics, scope)
    is_deposit = "deposited" in actions or (
        actions & _PAYING_ACTIONS and "deducted" not in actions and not topics
    )
    flow, label = (Flow.TDS_DEPOSITED, "TDS deposited") if is_deposit else (Flow.TDS_DEDUCTED, "TDS deducted")
    if len(own_ledgers) == 1 and not has_term(segment, Kind.SECTION):
        return Measure(flow, f"{label} in {own_ledgers[0][0]}", account_ids=own_ledgers[0][1])
    measure = Measure(flow, label + suffix, tds_section=section)
    return measure if section else _narrow_to_bills(measure, segment, scope)


def _match_tax_ledgers(topics: list[Term], tax: str, scope: Scope) -> list[tuple[str, frozenset[int]]]:
    """Return the name and accounts of tax ledgers such as "TDS on Rent"."""
    if not topics:
        return []
    terms = [*(replace(term, kind=Kind.TOPIC) for term in topics), Term(Kind.TAX, tax, (tax,))]
    ledgers = match_ledgers(terms, scope.names)
    return [(ledger.name, ledger.account_ids) for ledger in ledgers if ledger.type in TAX_TYPES]


def _resolve_tds_payable(section: str | None, topics: list[Term], scope: Scope) -> Measure:
    accounts = scope.ledger.snapshot.list_accounts([GroupType.TDS_PAYABLE])
    account_ids = frozenset(row.id for row in accounts if section in (None, find_tds_section(row.name)))
    label = f"TDS payable under {section}" if section else "TDS payable"
    if topics and (not account_ids or section is None):
        label, account_ids = next(iter(_match_tax_ledgers(topics, "tds", scope)), (label, frozenset()))
    if not account_ids:
        message = (
            "The books do not keep TDS payable that way." if accounts else "The books have no TDS ledger."
        )
        suggestions = [f"TDS deducted under {section} this month"] if section else []
        raise UnanswerableError(Outcome.NO_DATA, message, [*suggestions, "TDS payable"] if accounts else [])
    return Measure(Metric.ACCOUNTS, label, True, account_ids)


def _find_side(segment: Segment) -> str | None:
    """Tell output from input tax by what the tax is on."""
    actions = set(list_values(segment, Kind.ACTION))
    role = get_named_role(segment)
    if (
        has_term(segment, Kind.TOTAL, "revenue")
        or actions & {"invoiced", "received"}
        or role is PartyRole.CUSTOMER
    ):
        return "output"
    is_on_cost = has_term(segment, Kind.TOTAL, "expenses", "inventory", "fixed_assets")
    if is_on_cost or actions & {"purchase", "spend", "credits", "receivable"} or role is PartyRole.VENDOR:
        return "input"
    return None


def _find_gst_kind(segment: Segment, party_name: str | None, scope: Scope) -> str:
    directions = set(list_values(segment, Kind.DIRECTION))
    actions = set(list_values(segment, Kind.ACTION))
    if "reverse_charge" in directions:
        return "reverse_charge"
    is_net_of_input = has_term(scope.frame.excluded, Kind.DIRECTION, "input")
    if is_net_of_input or directions >= {"input", "output"} or ("net" in directions and "payable" in actions):
        return "net"
    if sides := directions - {"net"}:
        is_set_off = any(term.value == "net" and len(term.words) > 1 for term in segment)
        return "net" if is_set_off else sides.pop()
    if party_name is not None:
        implied_role = {"output": PartyRole.CUSTOMER, "input": PartyRole.VENDOR}.get(
            _find_side(segment) or ""
        )
        return "input" if select_role(party_name, implied_role, scope) is PartyRole.VENDOR else "output"
    return _find_side(segment) or _infer_gst_kind(segment, scope)


def _infer_gst_kind(segment: Segment, scope: Scope) -> str:
    """Decide when neither a direction, a party nor a side is named."""
    actions = set(list_values(segment, Kind.ACTION))
    if "deposited" in actions:
        return "paid"
    if has_term(segment, Kind.DIRECTION) or actions & _OWING_ACTIONS:
        return "output" if _names_output_ledger(segment, scope) else "net"
    if any(term.kind is Kind.TOPIC and is_measure_term(term) for term in segment):
        ledgers = select_ledgers(select_terms(segment, Kind.TOPIC), scope)
        return "input" if ledgers[0].type.is_debit_positive else "output"
    if "billed" in actions:
        return "output"
    tax = next(iter(list_values(segment, Kind.COMPONENT)), "GST")
    choices = [f"Output {tax}", f"Input {tax}", f"Net {tax}"]
    if actions & _PAYING_ACTIONS:
        choices = [f"{tax} deposited", f"Input {tax}"]
    raise ask_to_choose(select_terms(segment, *TAX_KINDS, Kind.ACTION), choices)


def _names_output_ledger(segment: Segment, scope: Scope) -> bool:
    """Whether the books have a ledger such as "CGST Payable" and the question uses its name."""
    stems = {stem for term in segment for stem in term.stems}
    return not has_term(segment, Kind.DIRECTION) and any(
        ledger.type is GroupType.GST_OUTPUT and ledger.stems <= stems
        for stem in ("payable", "liability")
        for ledger in scope.names.ledgers_by_stem.get(stem, ())
    )


def _resolve_gst(segment: Segment, party_name: str | None, scope: Scope) -> Measure:
    kind = _find_gst_kind(segment, party_name, scope)
    component = next((GstComponent(value) for value in list_values(segment, Kind.COMPONENT)), None)
    metric, template = _GST_FLOWS[kind]
    label = template.format(component or "GST")
    if party_name is not None:
        if kind in ("input", "output"):
            select_role(party_name, PartyRole.VENDOR if kind == "input" else PartyRole.CUSTOMER, scope)
        return Measure(metric, f"{label} for {party_name}", party_name=party_name, gst_component=component)
    if not _is_gst_balance(segment, kind, scope):
        return _narrow_to_bills(Measure(metric, label, gst_component=component), segment, scope)
    if kind == "net":
        return Measure(Metric.NET_GST_BALANCE, f"{label} payable", True, gst_component=component)
    accounts = scope.ledger.snapshot.list_accounts(
        [GroupType.GST_INPUT if kind == "input" else GroupType.GST_OUTPUT]
    )
    account_ids = frozenset(row.id for row in accounts if component in (None, find_gst_component(row.name)))
    if not account_ids:
        raise UnanswerableError(Outcome.NO_DATA, f"The books have no ledger for {label}.")
    return Measure(Metric.ACCOUNTS, f"{label} balance", True, account_ids)


def _is_gst_balance(segment: Segment, kind: str, scope: Scope) -> bool:
    """Read "GST payable for November" as that month's tax, but "GST payable" and "as on" as the balance."""
    actions = set(list_values(segment, Kind.ACTION))
    if kind in ("reverse_charge", "paid"):
        return False
    if "balance" in actions or scope.has_operation("opening"):
        return True
    is_at_date = all(time.is_cumulative for time in scope.frame.times)
    is_plain_payable = not has_term(segment, Kind.DIRECTION, "net") or bool(scope.frame.times)
    return bool(actions & {"payable", "outstanding", "receivable"}) and is_at_date and is_plain_payable


def _narrow_to_bills(measure: Measure, segment: Segment, scope: Scope) -> Measure:
    """Narrow "GST on freight" to the vouchers that post to the freight ledger."""
    topics = [replace(term, kind=Kind.TOPIC) for term in select_terms(segment, Kind.TOPIC, Kind.PROVIDER)]
    if not any(map(is_measure_term, topics)):
        return measure
    ledgers = select_ledgers([*topics, *select_terms(segment, Kind.TOTAL)], scope)
    account_ids = frozenset(key for ledger in ledgers for key in ledger.account_ids)
    names = " and ".join(ledger.name for ledger in ledgers)
    return replace(measure, label=f"{measure.label} on {names}", account_ids=account_ids)
