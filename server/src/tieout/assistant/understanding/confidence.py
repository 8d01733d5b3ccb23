"""Refuses a question that asks for something unsupported or has words that could change its meaning."""

from itertools import pairwise
from math import prod

from rapidfuzz import fuzz, process, utils

from tieout.assistant.refusals import UnanswerableError, ask_for_name
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.names import NameIndex
from tieout.assistant.understanding.party_names import GUESSED
from tieout.assistant.understanding.terms import (
    OPTIONAL_NAME_WORD,
    TAX_KINDS,
    Kind,
    Term,
    has_term,
    is_measure_term,
    select_terms,
)
from tieout.assistant.understanding.vocabulary import COMMAND_WORDS, MEANINGS, NAME_ENDINGS

MIN_CONFIDENCE = 0.5
# The factor for an unknown word that stands apart from what is measured. One such word passes.
_DETACHED_WORD_FACTOR = 0.7
_INFLECTED_WORD_FACTOR = 0.85

_PREPOSITIONS = frozenset(
    {"for", "from", "to", "on", "in", "of", "with", "under", "at", "by", "towards", "about"}
)
_DETERMINERS = frozenset({"the", "our", "a", "an", "my", "this", "that", "mr", "all", "new"})
_POLITE_WORDS = frozenset(
    {"please", "pls", "plz", "kindly", "can", "could", "would", "will", "you", "ok", "okay", "now", "just"}
    | {"go", "ahead", "and", "then", "also", "hi", "hey", "hello", "i", "want", "to", "help", "me"}
    | {"let", "us", "lets"}
)
_PERIOD_QUALIFIERS = frozenset(
    {"first", "second", "third", "few", "several", "recent", "earlier", "other", "last", "previous"}
)
_UNSUPPORTED_MESSAGES = {
    "forecast": "I report what is in the books, and I do not forecast.",
    "budget": "Budgets and benchmarks are not in the books, so I cannot compare with them.",
    "advice": "I report figures from the books. I cannot give legal, tax or business advice.",
    "ageing": "The imported books have no due dates, so I cannot work out ageing or overdue amounts.",
    "segment": "The books are not split that way. I can split a figure by ledger, party or month.",
    "quantity": "The books hold amounts only, with no quantities, prices, orders or headcount.",
    "master_data": "The imported books hold no contact, registration or credit details.",
    "portal": "I can see only the books, not returns, portals or statements that are not attached.",
    "days": "I work in whole months, not days or weeks.",
    "all_time": "Name a period, such as “since April 2025” or “last year”.",
    "cash_flow": "I cannot work that out from the trial balance. I can show how cash and bank changed.",
    "classification": "The books do not classify amounts that way.",
    "threshold": "I cannot filter by amount. I can rank ledgers, parties or entries by size.",
}
_COMMAND_MESSAGE = "I can only read the books. I cannot post, change, send or approve anything."
OFF_TOPIC_MESSAGE = "I can only answer questions about this company's books."


def validate_support(terms: list[Term]) -> None:
    for term in terms:
        if term.kind is Kind.UNSUPPORTED:
            raise UnanswerableError(Outcome.UNSUPPORTED, _UNSUPPORTED_MESSAGES[term.value])
        is_verb = (
            term.text in COMMAND_WORDS and term.value != OPTIONAL_NAME_WORD and term.kind is not Kind.TOPIC
        )
        clause = [
            other for other in terms if other.clause_index == term.clause_index and other.start < term.start
        ]
        if is_verb and all(_POLITE_WORDS.issuperset(other.words) for other in clause):
            raise UnanswerableError(Outcome.UNSUPPORTED, _COMMAND_MESSAGE)


def validate_split(terms: list[Term]) -> None:
    """Refuse "by campaign" and "team wise", which would otherwise be answered with the total."""
    for first, second, third in zip(terms, terms[1:], terms[2:], strict=False):
        follows_figure = is_measure_term(first) or first.kind is Kind.TIME
        is_by_part = second.text in ("by", "per") and _is_unrecorded_part(third)
        if follows_figure and (is_by_part or (third.text == "wise" and _is_unrecorded_part(second))):
            raise UnanswerableError(Outcome.UNSUPPORTED, _UNSUPPORTED_MESSAGES["segment"])


def _is_unrecorded_part(term: Term) -> bool:
    return term.kind is Kind.TOPIC or term.matches(Kind.WORD, "context")


def validate_confidence(terms: list[Term], names: NameIndex, *, is_follow_up: bool) -> None:
    """Raise unless the words that were not understood are few and stand apart from the measure."""
    factors = {
        term: 0 if index and _is_foreign_ending(terms[index - 1], term, names) else _get_factor(terms, index)
        for index, term in enumerate(terms)
    }
    if prod(factors.values()) >= MIN_CONFIDENCE:
        return
    is_about_books = any(is_measure_term(term) and term.value != "any" for term in terms)
    if not is_about_books and not (is_follow_up and len(terms) <= 5):
        raise UnanswerableError(Outcome.UNSUPPORTED, OFF_TOPIC_MESSAGE)
    gap = _extend_to_name(terms, terms.index(min(factors, key=factors.__getitem__)))
    text = " ".join(term.text for term in gap)
    message = f"I could not find “{text}” among this company's ledgers, vendors or customers."
    raise ask_for_name(Outcome.NO_DATA, message, gap, list_similar_names(text, names))


def validate_periods(terms: list[Term]) -> None:
    """Ask about a period word that no range took, as in "the first month of Q2", instead of ignoring it."""
    has_range = has_term(terms, Kind.TIME)
    is_series = has_term(terms, Kind.OPERATION, "top", "bottom", "trend", "average", "breakdown")
    for previous, term in pairwise([None, *terms]):
        if term is None or term.kind is not Kind.WORD or term.stems[0] not in ("month", "quarter", "year"):
            continue
        is_counted = previous is not None and previous.text in _PERIOD_QUALIFIERS
        if is_counted or not (has_range or is_series or term.stems[0] == "month"):
            gap = [previous, term] if previous and is_counted else [term]
            choices = ["This month", "This quarter", "This year"]
            raise ask_for_name(Outcome.NEEDS_CLARIFICATION, "Which period do you mean?", gap, choices)


def validate_exclusions(excluded: list[Term]) -> None:
    """Ignoring something that the user wants left out would give a wrong figure."""
    if terms := [term for term in excluded if term.kind in (Kind.UNKNOWN, Kind.UNSUPPORTED, Kind.TIME)]:
        text = " ".join(term.text for term in terms)
        raise UnanswerableError(Outcome.UNSUPPORTED, f"I cannot leave “{text}” out of a figure.")


def list_similar_names(text: str, names: NameIndex) -> list[str]:
    all_names = [*names.party_phrases, *(ledger.name for ledger in names.ledgers)]
    matches = process.extract(
        text, all_names, scorer=fuzz.WRatio, processor=utils.default_process, score_cutoff=75, limit=3
    )
    return [name for name, _, _ in matches]


def _get_factor(terms: list[Term], index: int) -> float:
    term = terms[index]
    previous = terms[index - 1] if index else None
    following = terms[index + 1] if index + 1 < len(terms) else None
    if term.kind is Kind.NUMBER:
        return 1 if _is_rank_size(terms, term) else 0
    if term.kind is Kind.PARTY:
        # In "Deccan Motors", the two words belong to different parties.
        return 0 if term.value == GUESSED and _is_adjacent(previous, term, Kind.PARTY) else 1
    if term.matches(Kind.WORD, "context"):
        return 0 if _is_qualifying_total(terms, index) else 1
    if term.kind is not Kind.UNKNOWN:
        return 1
    is_object = _get_preposition(terms, index) is not None
    precedes_measure = following is not None and is_measure_term(following)
    if term.value == "name" or is_object or not any(map(is_measure_term, terms)):
        return 0
    follows_measure = previous is not None and is_measure_term(previous)
    if term.text.endswith("ly") or (
        term.text.endswith("ing") and not precedes_measure and not follows_measure
    ):
        return _INFLECTED_WORD_FACTOR
    is_specific = any(other.kind in (Kind.PARTY, Kind.TOPIC, Kind.RATIO) for other in terms)
    return _DETACHED_WORD_FACTOR if is_specific and not precedes_measure and not follows_measure else 0


def _is_foreign_ending(previous: Term, term: Term, names: NameIndex) -> bool:
    """Whether "Sunrise Exports" is asked about where the books have only "Sunrise Furnishings"."""
    if (
        not _is_adjacent(previous, term, Kind.PARTY)
        or len(previous.words) > 1
        or term.stems[0] not in NAME_ENDINGS
    ):
        return False
    return term.kind is not Kind.ROLE and not any(
        term.stems[0] in names.party_phrases[name] for name in previous.candidates
    )


def _is_adjacent(first: Term | None, second: Term, kind: Kind) -> bool:
    return first is not None and first.kind is kind and first.clause_index == second.clause_index


def _get_preposition(terms: list[Term], index: int) -> str | None:
    words = [word for term in terms[:index] for word in term.words if word not in _DETERMINERS]
    return words[-1] if words and words[-1] in _PREPOSITIONS else None


def _is_qualifying_total(terms: list[Term], index: int) -> bool:
    """Whether a person or occasion narrows the measure, as in "office expenses" and "paid to staff"."""
    if has_term(terms, Kind.PARTY) or any(
        term.kind is Kind.TOPIC and is_measure_term(term) for term in terms
    ):
        return False
    if terms[index].text in ("govt", "government") and select_terms(terms, *TAX_KINDS):
        return False
    earlier_terms = [term for term in terms[:index] if term.text not in _DETERMINERS]
    if earlier_terms and earlier_terms[-1].words[-1] in ("owe", "owed", "pay", "paid"):
        return earlier_terms[-1].clause_index == terms[index].clause_index
    following = terms[index + 1 : index + 2]
    is_followed_by_total = bool(following) and following[0].clause_index == terms[index].clause_index
    if is_followed_by_total and MEANINGS.get(following[0].stems) in (
        (Kind.TOTAL, "expenses"),
        (Kind.ACTION, "spend"),
        (Kind.ACTION, "payable"),
    ):
        return _get_preposition(terms, index) != "for"
    return _get_preposition(terms, index) in ("on", "to", "from") and has_term(terms[:index], Kind.ACTION)


def _is_rank_size(terms: list[Term], number: Term) -> bool:
    is_ranking = has_term(terms, Kind.OPERATION, "top", "bottom", "latest", "entries", "list")
    is_bare = not any(map(is_measure_term, terms))
    return number.text.isdigit() and 0 < int(number.text) <= 100 and (is_ranking or is_bare)


def _extend_to_name(terms: list[Term], index: int) -> list[Term]:
    """Return the term at `index` with the neighbours that can belong to the same name."""
    start, end = index, index + 1
    while start > 0 and terms[start - 1].kind in (Kind.UNKNOWN, Kind.PARTY):
        start -= 1
    while end < len(terms) and terms[end].kind in (Kind.UNKNOWN, Kind.PARTY):
        end += 1
    return terms[start:end]
