"""Groups terms into the measures of a question, and fills in what a follow-up leaves out."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from tieout.assistant.understanding.asides import NETTING, Focus
from tieout.assistant.understanding.ledger_names import list_candidates, match_ledgers
from tieout.assistant.understanding.names import NameIndex
from tieout.assistant.understanding.ranges import TimeReference
from tieout.assistant.understanding.terms import (
    MEASURE_KINDS,
    SUBJECT_KINDS,
    TAX_KINDS,
    Kind,
    Term,
    has_term,
    is_measure_term,
    is_subject_term,
    list_values,
    select_terms,
)

# The terms of one measure.
Segment = tuple[Term, ...]

_JOINING_CONNECTIVES = ("and", "versus", "plus", "minus", "divided")
_QUALIFIER_KINDS = (Kind.PARTY, Kind.SECTION, Kind.COMPONENT, Kind.DIRECTION, Kind.ROLE)
_CONTROL_KINDS = (Kind.OPERATION, Kind.MODE, Kind.DIMENSION, Kind.CLOSE, Kind.CONNECTIVE, Kind.NUMBER)
_TAX_ACTIONS = ("deducted", "deposited")
_GST_TERM = Term(Kind.TAX, "gst", ("gst",))
_DIFFERENCE_TERM = Term(Kind.OPERATION, "difference", ("difference",))
_HOW_MUCH_MORE_PATTERN = re.compile(
    r"how much (more|less|extra|higher|lower|bigger) .*\b(than|vs|versus|compared)\b"
)
_TOTAL_ACTIONS = ("purchase", "payable", "receivable")


@dataclass(frozen=True, slots=True)
class Frame:
    """A question's terms by their function. It is stored with the conversation for the next turn."""

    segments: tuple[Segment, ...] = ()
    # Operations, dimensions and connectives.
    controls: tuple[Term, ...] = ()
    times: tuple[TimeReference, ...] = ()
    included: tuple[Term, ...] = ()
    excluded: tuple[Term, ...] = ()


def build_frame(focus: Focus, times: Sequence[TimeReference], names: NameIndex) -> Frame:
    terms = _mark_split(_mark_ratio_connective(_infer_tax_from_purpose(focus.terms)))
    segments, connectives = _split_segments(terms, names)
    first_measure = next(filter(is_measure_term, terms), None)
    division = next((term for term in terms if term.matches(Kind.CONNECTIVE, "divided")), None)
    if division and first_measure and division.start < first_measure.start and len(segments) == 1:
        # "What percent of revenue is rent" names the base first.
        segments, connectives = [segments[0][1:], segments[0][:1]], [division]
    controls = [
        term
        for term in select_terms(terms, *_CONTROL_KINDS)
        if term.kind is not Kind.CONNECTIVE
        or term in connectives
        or term.value in ("versus", "divided", "plus")
    ]
    if _asks_by_how_much(terms):
        controls.append(_DIFFERENCE_TERM)
    time_starts = {term.start for term in select_terms(terms, Kind.TIME)}
    return Frame(
        segments=_share_terms([segment for segment in segments if segment]),
        controls=tuple(controls),
        times=tuple(time for time in times if time.start in time_starts),
        included=tuple(filter(is_measure_term, focus.included)),
        excluded=tuple(term for term in focus.excluded if is_measure_term(term) or term.value == NETTING),
    )


def inherit_terms(segment: Segment, source: Segment, *, should_keep_party: bool) -> Segment:
    """Add to `segment` the terms of `source` that it neither replaces nor contradicts."""
    kinds = {term.kind for term in segment if is_measure_term(term)}
    actions = list_values(segment, Kind.ACTION)
    has_subject = any(map(is_subject_term, segment))
    is_tax = not kinds.isdisjoint(TAX_KINDS)
    has_party = has_term((*segment, *source), Kind.PARTY)
    is_source_tax = bool(select_terms(source, *TAX_KINDS)) or has_term(source, Kind.ACTION, "deducted")
    # After "TDS on Sharma", "what do we owe them?" is no longer about tax.
    is_new_action = bool(actions) and not set(actions) <= set(_TAX_ACTIONS) and not is_tax
    leaves_subject = is_new_action and (
        has_party or (actions[0] in _TOTAL_ACTIONS and not _takes_action(source, actions[0]))
    )
    leaves_subject = leaves_subject or (is_tax and not is_source_tax) or _names_balance_of_role(segment)
    inherited_kinds = (
        {Kind.PARTY, Kind.PROVIDER} - kinds if should_keep_party and Kind.PARTY not in kinds else set()
    )
    if not has_subject and not leaves_subject:
        inherited_kinds |= {*SUBJECT_KINDS, *TAX_KINDS, Kind.ACTION, Kind.ROLE} - kinds
        if Kind.DIRECTION in kinds:
            inherited_kinds -= {*SUBJECT_KINDS, Kind.ACTION}
            segment = segment if Kind.COMPONENT in kinds else (*segment, _GST_TERM)
        if Kind.SECTION in kinds:
            inherited_kinds -= {*SUBJECT_KINDS}
    elif is_tax and is_source_tax and list_values(segment, Kind.TAX) in (["gst"], ["any"]):
        inherited_kinds |= {Kind.DIRECTION} - kinds if not actions else set()
    elif is_new_action:
        inherited_kinds |= {Kind.ROLE} - kinds
    if Kind.ROLE in kinds:
        inherited_kinds -= {Kind.PARTY, Kind.PROVIDER}
        if not is_source_tax:
            inherited_kinds -= {*SUBJECT_KINDS}
    return (*segment, *(term for term in source if term.kind in inherited_kinds))


def _asks_by_how_much(terms: list[Term]) -> bool:
    """Whether the question is "how much more than in May", and not "how much more do we owe"."""
    return bool(_HOW_MUCH_MORE_PATTERN.search(" ".join(term.text for term in terms)))


def _takes_action(source: Segment, action: str) -> bool:
    """Whether "and payable?" asks about the subject of `source`, as it does after "TDS" or "salaries"."""
    return action != "purchase" and bool(select_terms(source, Kind.TOPIC, *TAX_KINDS))


def _names_balance_of_role(segment: Segment) -> bool:
    return has_term(segment, Kind.ROLE, "creditor", "debtor")


def _infer_tax_from_purpose(terms: list[Term]) -> list[Term]:
    """In "for Form 16A, how much for Meridian?", only the purpose names the tax."""
    tax_actions = {*_TAX_ACTIONS, *(() if select_terms(terms, Kind.PARTY, Kind.ROLE) else ("payable",))}
    if any(map(is_subject_term, terms)) or not tax_actions.issuperset(list_values(terms, Kind.ACTION)):
        return terms
    return [
        replace(term, kind=Kind.TAX, value=term.value.removesuffix("_filing"))
        if term.matches(Kind.WORD, "gst_filing", "tds_filing")
        else term
        for term in terms
    ]


def _mark_split(terms: list[Term]) -> list[Term]:
    """Read the "by" of "by vendor" as a breakdown, unlike that of "by vendors"."""
    marked = list(terms)
    for index, (term, following) in enumerate(pairwise(terms)):
        is_singular_part = following.kind in (Kind.ROLE, Kind.DIMENSION) and not following.text.endswith("s")
        if term.text in ("by", "per", "every") and is_singular_part and not has_term(terms, Kind.PARTY):
            marked[index] = replace(term, kind=Kind.OPERATION, value="breakdown")
    return marked


def _mark_ratio_connective(terms: list[Term]) -> list[Term]:
    """Read the "to" of "rent to sales ratio" as a division."""
    if not has_term(terms, Kind.OPERATION, "percent") or has_term(terms, Kind.CONNECTIVE, "divided"):
        return terms
    for index, term in enumerate(terms):
        is_between_subjects = all(any(map(is_subject_term, side)) for side in (terms[:index], terms[index:]))
        if term.text in ("to", "in", "on", "over", "by") and is_between_subjects:
            following = next(other for other in terms[index + 1 :] if other.kind is not Kind.WORD)
            if following.kind is Kind.TOTAL or following.matches(Kind.OPERATION, "sum"):
                return [
                    *terms[:index],
                    replace(term, kind=Kind.CONNECTIVE, value="divided"),
                    *terms[index + 1 :],
                ]
    return terms


def _split_segments(terms: list[Term], names: NameIndex) -> tuple[list[Segment], list[Term]]:
    """Return the segments and the connectives that separate them."""
    chunks: list[tuple[Term | None, list[Term]]] = []
    connective = None
    previous = None
    for term in terms:
        if term.matches(Kind.CONNECTIVE, *_JOINING_CONNECTIVES):
            connective = term
        elif term.words[-1] in ("with", "than") and has_term(terms, Kind.OPERATION, "compare") and chunks:
            connective = replace(term, kind=Kind.CONNECTIVE, value="versus")
        elif term.kind in MEASURE_KINDS:
            if previous is None or connective or _is_list_item(previous, term):
                chunks.append((connective, []))
            chunks[-1][1].append(term)
            connective, previous = None, term
    segments: list[Segment] = []
    connectives = []
    for connective, chunk in chunks:
        if segments and not _is_other_measure(segments[-1], chunk, connective, names):
            segments[-1] += tuple(chunk)
            continue
        if segments and connective:
            connectives.append(connective)
        segments.append(tuple(chunk))
    return segments, connectives


def _is_list_item(previous: Term, term: Term) -> bool:
    """Whether a comma, or in a list of qualifiers nothing, separates two measures."""
    is_same_qualifier = previous.kind is term.kind and term.kind in (Kind.SECTION, Kind.COMPONENT, Kind.PARTY)
    return is_same_qualifier or previous.clause_index != term.clause_index


def _is_other_measure(segment: Segment, chunk: list[Term], connective: Term | None, names: NameIndex) -> bool:
    is_arithmetic = connective is not None and connective.value in ("plus", "minus", "divided")
    directions = list_values([*segment, *chunk], Kind.DIRECTION)
    is_netting = "net" in directions or directions == ["output", "input"]
    if is_netting and connective and connective.value == "minus":
        return False
    if any(_differ(segment, chunk, kind) for kind in _QUALIFIER_KINDS):
        return True
    first_topics, second_topics = (
        [term for term in select_terms(terms, Kind.TOPIC) if is_measure_term(term)]
        for terms in (segment, chunk)
    )
    if first_topics and second_topics:
        is_tax = bool(select_terms(segment, *TAX_KINDS)) and not select_terms(chunk, *TAX_KINDS)
        return not is_tax and not _is_one_ledger(first_topics, second_topics, connective, names)
    if connective is None:
        return _differ(segment, chunk, Kind.RATIO) or _differ(segment, chunk, Kind.TOTAL)
    if is_arithmetic or _differ(segment, chunk, Kind.ACTION):
        return True
    return _can_stand_alone(segment) and _can_stand_alone(chunk) and _differ_in_meaning(segment, chunk)


def _differ(first: Sequence[Term], second: Sequence[Term], kind: Kind) -> bool:
    first_values, second_values = (
        {term.candidates or term.value for term in select_terms(terms, kind)} - {"any"}
        for terms in (first, second)
    )
    return bool(first_values and second_values) and first_values != second_values


def _differ_in_meaning(first: Sequence[Term], second: Sequence[Term]) -> bool:
    return not {(term.kind, term.value) for term in second} <= {(term.kind, term.value) for term in first}


def _can_stand_alone(terms: Sequence[Term]) -> bool:
    is_total = has_term(terms, Kind.ACTION, *_TOTAL_ACTIONS, "received") or _names_balance_of_role(
        tuple(terms)
    )
    return is_total or any(map(is_subject_term, terms)) or has_term(terms, Kind.DIRECTION, "input", "output")


def _is_one_ledger(first: list[Term], second: list[Term], connective: Term | None, names: NameIndex) -> bool:
    """Whether "electricity and fuel" is the one ledger "Power and Fuel"."""
    if (connective and connective.value != "and") or not list_candidates([*first, *second], names):
        return False
    first_ledgers, second_ledgers = match_ledgers(first, names), match_ledgers(second, names)
    return any(ledger in second_ledgers for ledger in first_ledgers) or any(
        not ledger.stems.isdisjoint(first[-1].stems) and not ledger.stems.isdisjoint(second[0].stems)
        for ledger in list_candidates([*first, *second], names)
    )


def _share_terms(segments: list[Segment]) -> tuple[Segment, ...]:
    """In "Deccan vs Orion spend", each measure takes from its neighbours what it lacks."""
    for index in range(1, len(segments)):
        segments[index] = _inherit_from_neighbour(segments[index], segments[index - 1])
    for index in reversed(range(len(segments) - 1)):
        segments[index] = _inherit_from_neighbour(segments[index], segments[index + 1])
    return tuple(segments)


def _inherit_from_neighbour(segment: Segment, neighbour: Segment) -> Segment:
    should_keep_party = not select_terms(segment, *SUBJECT_KINDS)
    return inherit_terms(segment, neighbour, should_keep_party=should_keep_party)
