"""Decides whether a question continues the previous one, and what it inherits."""

from dataclasses import replace

from tieout.assistant.refusals import ask_for_name
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.follow_up_ranges import inherit_times, is_comparison
from tieout.assistant.understanding.frames import Frame, Segment, inherit_terms
from tieout.assistant.understanding.terms import (
    SUBJECT_KINDS,
    Kind,
    Term,
    has_term,
    is_measure_term,
    is_subject_term,
    select_terms,
)
from tieout.assistant.understanding.time_phrases import Clock
from tieout.assistant.understanding.vocabulary import MEANINGS

_SENTENCE_WORDS = frozenset({"what", "how", "which", "who", "why", "show", "give", "tell", "list", "compare"})
_RANKING_OPERATIONS = ("top", "bottom", "breakdown")
_NEUTRAL_OPERATIONS = ("sum", "greeting", "list", "separate")
_STANDALONE_OPERATIONS = ("help", "summary", "balance_sheet", "ratios")


def is_follow_up(terms: list[Term]) -> bool:
    """A full question that names its own subject and points to nothing earlier starts afresh."""
    content = [term for term in terms if term.kind is not Kind.WORD]
    if all(
        term.kind in (Kind.CONNECTIVE, Kind.REFERENCE) or term.value in ("greeting", "help")
        for term in content
    ):
        return False
    opens_with_link = content[0].matches(
        Kind.CONNECTIVE, "and", "correction", "negation", "excluding", "including"
    )
    has_pointer = any(term.matches(Kind.REFERENCE) and term.text not in ("that", "it") for term in content)
    if (
        opens_with_link
        or has_pointer
        or any(term.words[0] in ("that", "same") for term in select_terms(terms, Kind.TIME))
    ):
        return True
    is_sentence = not _SENTENCE_WORDS.isdisjoint(word for term in terms for word in term.words)
    has_actor = has_term(terms, Kind.PARTY) or has_term(terms, Kind.ROLE)
    is_complete = any(map(is_subject_term, terms)) or (has_actor and has_term(terms, Kind.ACTION))
    is_complete = (
        is_complete or has_term(terms, Kind.CLOSE) or has_term(terms, Kind.OPERATION, *_STANDALONE_OPERATIONS)
    )
    is_complete = is_complete or has_term(terms, Kind.ROLE) or has_term(terms, Kind.DIMENSION, "ledger")
    return not (is_sentence and is_complete) or has_term(terms, Kind.REFERENCE, "subject")


def complete_modifiers(terms: list[Term], previous: Frame) -> list[Term]:
    """Give "and gross?" after "net margin" the noun of the previous subject."""
    subjects = [
        term for segment in previous.segments for term in select_terms(segment, Kind.TOTAL, Kind.RATIO)
    ]
    if not subjects or any(map(is_subject_term, terms)):
        return terms
    is_margin = "margin" in subjects[-1].value
    nouns = (("margin",),) if is_margin else (subjects[-1].stems[-1:], (subjects[-1].value.split("_")[-1],))
    completed = []
    for term in terms:
        meaning = next(filter(None, (MEANINGS.get(term.stems + noun) for noun in nouns)), None)
        is_subject = meaning is not None and meaning[0] in (Kind.TOTAL, Kind.RATIO)
        completed.append(replace(term, kind=meaning[0], value=meaning[1]) if meaning and is_subject else term)
    return completed


def inherit_frame(frame: Frame, terms: list[Term], previous: Frame, clock: Clock) -> Frame:
    """Return `frame`, which was built from `terms`, with what it leaves out taken from `previous`."""
    is_standalone = has_term(terms, Kind.CLOSE) or has_term(terms, Kind.OPERATION, *_STANDALONE_OPERATIONS)
    has_own_subject = any(map(is_subject_term, terms))
    return Frame(
        segments=frame.segments if is_standalone else _inherit_segments(frame, terms, previous),
        controls=frame.controls if is_standalone else _inherit_controls(frame, terms, previous),
        times=inherit_times(frame, terms, previous, clock),
        included=frame.included or (() if has_own_subject or frame.excluded else previous.included),
        excluded=frame.excluded or (() if has_own_subject or frame.included else previous.excluded),
    )


def validate_pronouns(terms: list[Term], frame: Frame) -> None:
    """Without a party to point to, "what do we owe them?" must not become the total of all parties."""
    pronouns = [term for term in terms if term.matches(Kind.REFERENCE, "party")]
    measured = [term for segment in frame.segments for term in segment if is_measure_term(term)]
    is_possessive = any(term.text in ("their", "his", "her") for term in pronouns)
    # After "who owes the most?", "they" is one customer, so an inherited role is no referent.
    has_referent = has_term(terms, Kind.ROLE) or select_terms(
        measured, Kind.PARTY, *(() if is_possessive else SUBJECT_KINDS)
    )
    if pronouns and measured and not has_referent:
        raise ask_for_name(Outcome.NEEDS_CLARIFICATION, "Which vendor or customer do you mean?", pronouns, [])


def _inherit_segments(frame: Frame, terms: list[Term], previous: Frame) -> tuple[Segment, ...]:
    segments = tuple(segment for segment in frame.segments if any(map(is_measure_term, segment)))
    if not segments or not previous.segments:
        if previous.segments and _is_widening(terms):
            qualifiers = (Kind.PARTY, Kind.SECTION, Kind.COMPONENT)
            return (tuple(term for term in previous.segments[0] if term.kind not in qualifiers),)
        return segments or previous.segments
    inherited = tuple(
        inherit_terms(segment, previous.segments[-1], should_keep_party=_should_keep_party(segment, terms))
        for segment in segments
    )
    if _builds_on_subject(segments[0], terms):
        subjects = select_terms(previous.segments[-1], Kind.TOTAL, Kind.TOPIC)
        inherited = ((*inherited[0], *subjects), *inherited[1:])
    # "Compare that with Orion" and "as a percentage of revenue" add a second measure.
    first_start = min(term.start for term in frame.segments[0])
    is_second_measure = any(
        term.matches(Kind.CONNECTIVE, "versus", "divided")
        or (term.text == "with" and has_term(terms, Kind.OPERATION, "compare"))
        for term in terms
        if term.start < first_start
    )
    return (previous.segments[0], *inherited) if is_second_measure and len(inherited) == 1 else inherited


def _builds_on_subject(segment: Segment, terms: list[Term]) -> bool:
    """Whether the question is "GST on that?" or, after a profit, "and the margin?"."""
    if len(segment) > 1:
        return False
    is_tax_on_it = segment[0].kind is Kind.TAX and has_term(terms, Kind.REFERENCE, "subject")
    return is_tax_on_it or segment[0].matches(Kind.GENERIC, "margin")


def _is_widening(terms: list[Term]) -> bool:
    """Whether the question is only "and overall?"."""
    return any(term.text in ("overall", "all", "everyone") for term in terms) and not has_term(
        terms, Kind.TIME
    )


def _should_keep_party(segment: Segment, terms: list[Term]) -> bool:
    """After a vendor's bills, "and TDS?" is about that vendor, but "TDS this year" is about all."""
    if has_term(terms, Kind.REFERENCE, "party"):
        return True
    if any(term.text in ("overall", "all", "total", "company", "our") for term in terms):
        return False
    if has_term(segment, Kind.TAX) or has_term(segment, Kind.DIRECTION):
        is_linked = has_term(terms, Kind.REFERENCE) or has_term(terms, Kind.CONNECTIVE)
        return is_linked or not has_term(terms, Kind.TIME)
    return not select_terms(segment, *SUBJECT_KINDS) or has_term(segment, Kind.SECTION)


def _inherit_controls(frame: Frame, terms: list[Term], previous: Frame) -> tuple[Term, ...]:
    own_controls = [term for term in frame.controls if not term.matches(Kind.OPERATION, *_NEUTRAL_OPERATIONS)]
    if own_controls and all(term.kind is Kind.NUMBER for term in own_controls):
        return (*frame.controls, *(term for term in previous.controls if term.kind is not Kind.NUMBER))
    if own_controls and all(term.matches(Kind.OPERATION, "percent", "explain") for term in own_controls):
        comparisons = [term for term in previous.controls if is_comparison(term)]
        return (*frame.controls, *comparisons)
    if own_controls:
        return frame.controls
    controls = previous.controls
    is_narrowed = has_term(terms, Kind.PARTY) or any(
        term.kind is Kind.TOPIC and is_measure_term(term) for term in terms
    )
    is_single_value = any(map(is_subject_term, terms)) and not has_term(terms, Kind.REFERENCE, "continuation")
    if has_term(controls, Kind.OPERATION, *_RANKING_OPERATIONS) and (is_narrowed or is_single_value):
        return frame.controls
    if has_term(controls, Kind.CLOSE) or has_term(controls, Kind.OPERATION, *_STANDALONE_OPERATIONS):
        return frame.controls if any(map(is_measure_term, terms)) else controls
    if len(previous.segments) > 1 and frame.segments:
        return frame.controls
    if len(previous.times) > 1 and frame.times:
        return frame.controls
    return (*frame.controls, *(term for term in controls if not _is_subject_modifier(term, terms)))


def _is_subject_modifier(control: Term, terms: list[Term]) -> bool:
    """The "percent" of "GP percent" belongs to its subject, and goes when that is replaced."""
    return control.matches(Kind.OPERATION, "percent", "opening") and any(map(is_subject_term, terms))
