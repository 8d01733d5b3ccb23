"""Measures of one vendor or customer."""

from dataclasses import replace
from itertools import pairwise

from tieout.assistant.query import Measure, Metric
from tieout.assistant.refusals import UnanswerableError, ask_to_choose
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.frames import Segment
from tieout.assistant.understanding.ledger_measures import select_ledgers
from tieout.assistant.understanding.names import NameIndex
from tieout.assistant.understanding.party_names import GUESSED, describes_party
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.terms import (
    Kind,
    Term,
    has_term,
    is_measure_term,
    list_values,
    select_terms,
)
from tieout.assistant.understanding.vocabulary import TOPICS
from tieout.ledger.metrics.parties import PartyRole, list_party_roles
from tieout.ledger.metrics.vouchers import Flow

_BALANCE, _SETTLEMENT, _TRADE = "balance", "settlement", "trade"
# What each term asks for and the role that it implies. The first one present decides.
_REQUESTS: list[tuple[Kind, str, str, PartyRole | None]] = [
    (Kind.ACTION, "payable", _BALANCE, PartyRole.VENDOR),
    (Kind.ACTION, "receivable", _BALANCE, PartyRole.CUSTOMER),
    (Kind.ACTION, "outstanding", _BALANCE, None),
    (Kind.ACTION, "balance", _BALANCE, None),
    (Kind.ACTION, "received", _SETTLEMENT, PartyRole.CUSTOMER),
    (Kind.ACTION, "paid_out", _SETTLEMENT, PartyRole.VENDOR),
    (Kind.ACTION, "paid", _SETTLEMENT, None),
    (Kind.ACTION, "deposited", _SETTLEMENT, None),
    (Kind.TOTAL, "revenue", _TRADE, PartyRole.CUSTOMER),
    (Kind.TOTAL, "income", _TRADE, PartyRole.CUSTOMER),
    (Kind.ACTION, "earned", _TRADE, PartyRole.CUSTOMER),
    (Kind.ACTION, "invoiced", _TRADE, PartyRole.CUSTOMER),
    (Kind.ACTION, "purchase", _TRADE, PartyRole.VENDOR),
    (Kind.ACTION, "spend", _TRADE, None),
    (Kind.TOTAL, "expenses", _TRADE, PartyRole.VENDOR),
    (Kind.ACTION, "billed", _TRADE, None),
    (Kind.ROLE, "creditor", _BALANCE, PartyRole.VENDOR),
    (Kind.ROLE, "debtor", _BALANCE, PartyRole.CUSTOMER),
]
_METRICS: dict[tuple[str, PartyRole], tuple[Flow | Metric, str]] = {
    (_BALANCE, PartyRole.VENDOR): (Metric.OWED_TO_VENDOR, "Owed to"),
    (_BALANCE, PartyRole.CUSTOMER): (Metric.OWED_BY_CUSTOMER, "Owed by"),
    (_SETTLEMENT, PartyRole.VENDOR): (Flow.PAID, "Paid to"),
    (_SETTLEMENT, PartyRole.CUSTOMER): (Flow.RECEIVED, "Received from"),
    (_TRADE, PartyRole.VENDOR): (Flow.SPEND, "Billed by"),
    (_TRADE, PartyRole.CUSTOMER): (Flow.SALES, "Sales to"),
}
_PARTY_TOTALS = ("revenue", "income", "expenses", "inventory", "cash_and_bank")


def select_party(segment: Segment, names: NameIndex) -> tuple[str | None, Segment]:
    """Return the party's name and the segment without the words that only identify it."""
    mentions = select_terms(segment, Kind.PARTY)
    if not mentions:
        return None, segment
    candidates = [
        name for name in mentions[0].candidates if all(name in term.candidates for term in mentions)
    ]
    if not candidates:
        raise ask_to_choose(
            mentions, list(dict.fromkeys(name for term in mentions for name in term.candidates))
        )
    descriptions = select_terms(segment, Kind.PROVIDER, Kind.TOPIC)
    described = [
        name for name in candidates if any(describes_party(term, name, names) for term in descriptions)
    ]
    candidates = described or candidates
    if len(candidates) > 1 or (all(term.value == GUESSED for term in mentions) and not described):
        raise ask_to_choose(mentions, candidates)
    name = candidates[0]
    is_tax = has_term(segment, Kind.TAX)
    return name, tuple(
        term
        for term in segment
        if term.kind not in (Kind.PARTY, Kind.PROVIDER)
        and not (term.kind is Kind.TOPIC and (is_tax or describes_party(term, name, names)))
    )


def resolve_party_measure(segment: Segment, party_name: str, scope: Scope) -> Measure:
    for term in select_terms(segment, Kind.TOTAL, Kind.RATIO, Kind.GENERIC):
        if term.value not in (*_PARTY_TOTALS, "bank", "cash"):
            message = f"The books do not show “{term.text}” for a single party."
            raise UnanswerableError(Outcome.NO_DATA, message, list_party_questions(party_name, scope))
    request, implied_role = _find_request(segment, party_name, scope)
    role = select_role(party_name, implied_role or get_named_role(segment), scope)
    metric, prefix = _METRICS[request, role]
    measure = Measure(metric, f"{prefix} {party_name}", request == _BALANCE, party_name=party_name)
    topics = [term for term in select_terms(segment, Kind.TOPIC) if is_measure_term(term)]
    if request != _TRADE or not topics:
        _validate_harmless_topics(topics, party_name, scope)
        return measure
    ledgers = select_ledgers([*topics, *select_terms(segment, Kind.ACTION)], scope)
    return replace(
        measure,
        label=f"{measure.label} in {ledgers[0].name}" if len(ledgers) == 1 else measure.label,
        account_ids=frozenset(key for ledger in ledgers for key in ledger.account_ids),
    )


def get_named_role(segment: Segment) -> PartyRole | None:
    roles = set(list_values(segment, Kind.ROLE))
    if roles & {"vendor", "creditor"}:
        return PartyRole.VENDOR
    return PartyRole.CUSTOMER if roles & {"customer", "debtor"} else None


def select_role(party_name: str, implied_role: PartyRole | None, scope: Scope) -> PartyRole:
    roles = list_party_roles(scope.ledger, scope.ledger.snapshot.parties[party_name])
    if implied_role is not None and implied_role in roles:
        return implied_role
    if implied_role is None and len(roles) == 1:
        return roles[0]
    questions = list_party_questions(party_name, scope)
    if implied_role is None:
        message = f"{party_name} is both a vendor and a customer. Which side do you mean?"
        raise UnanswerableError(Outcome.NEEDS_CLARIFICATION, message, questions)
    message = f"{party_name} is a {roles[0]} in these books, not a {implied_role}."
    raise UnanswerableError(Outcome.NO_DATA, message, questions)


def list_party_questions(party_name: str, scope: Scope) -> list[str]:
    templates = {
        PartyRole.VENDOR: ("Purchases from {}", "Payments to {}", "What do we owe {}?"),
        PartyRole.CUSTOMER: ("Sales to {}", "Receipts from {}", "What does {} owe us?"),
    }
    roles = list_party_roles(scope.ledger, scope.ledger.snapshot.parties[party_name])
    return [template.format(party_name) for role in roles for template in templates[role]]


def _find_request(segment: Segment, party_name: str, scope: Scope) -> tuple[str, PartyRole | None]:
    for kind, value, request, role in _REQUESTS:
        if has_term(segment, kind, value):
            return request, None if _is_party_the_actor(scope) else role
    if any(term.kind is Kind.TOPIC and is_measure_term(term) for term in segment) or scope.frame.controls:
        return _TRADE, None
    if any(time.is_cumulative for time in scope.frame.times):
        return _BALANCE, None
    if scope.frame.times:
        return _TRADE, None
    message = f"What would you like to know about {party_name}?"
    raise UnanswerableError(Outcome.NEEDS_CLARIFICATION, message, list_party_questions(party_name, scope))


def _is_party_the_actor(scope: Scope) -> bool:
    """In "Apex is yet to pay" and "what did Apex buy", the verb does not make the party a vendor."""
    return any(
        party.kind is Kind.PARTY and action.text.endswith(("to pay", "buy")) and party.start < action.start
        for segment in scope.frame.segments
        for party, action in pairwise(segment)
    )


def _validate_harmless_topics(topics: list[Term], party_name: str, scope: Scope) -> None:
    """Payments and balances cover the whole party: "rent paid to" is fine, but "advance paid to" is not."""
    for term in topics:
        if not TOPICS.get(term.stems, set()).isdisjoint(
            ("advance", "deposit", "loan", "interest", "discount")
        ):
            message = f"The books do not show “{term.text}” separately for {party_name}."
            raise UnanswerableError(Outcome.NO_DATA, message, list_party_questions(party_name, scope))
