"""Completes an earlier question with the user's reply to "Do you mean …?"."""

from collections.abc import Sequence

from tieout.assistant.refusals import Clarification
from tieout.assistant.understanding.names import LEGAL_FORM_STEMS
from tieout.assistant.understanding.terms import Kind, Term, Token, has_term, is_measure_term, select_terms
from tieout.assistant.understanding.tokens import split_tokens
from tieout.assistant.understanding.vocabulary import STOP_STEMS, TOPICS, find_topics

_POSITIONS = {"first": 0, "1st": 0, "1": 0, "former": 0, "second": 1, "2nd": 1, "2": 1, "third": 2, "3rd": 2}
_POSITIONS |= {"3": 2, "last": -1, "latter": -1}
_AGREEMENT_WORDS = frozenset({"yes", "yeah", "yep", "yup", "correct", "right", "sure", "ok", "okay", "haan"})
_NAME_KINDS = (Kind.PARTY, Kind.TOPIC, Kind.PROVIDER, Kind.UNKNOWN)


def build_clarification(tokens: list[Token], gap: Sequence[Term], choices: Sequence[str]) -> Clarification:
    """`gap` can hold terms of an earlier turn, which are not in `tokens`."""
    words = [token.text for token in tokens]
    token_indexes = {
        index
        for term in gap
        if tuple(words[term.start : term.end]) == term.words
        for index in range(term.start, term.end)
    }
    punctuated: list[str] = []
    gap_indexes = []
    for index, token in enumerate(tokens):
        if index and token.clause_index != tokens[index - 1].clause_index:
            punctuated.append(",")
        if index in token_indexes:
            gap_indexes.append(len(punctuated))
        punctuated.append(token.text)
    return Clarification(tuple(punctuated), tuple(gap_indexes), tuple(choices))


def complete_question(clarification: Clarification, reply: list[Term]) -> str | None:
    """Return the earlier question with its gap filled, or None when `reply` is a question of its own."""
    filling = _find_filling(clarification.choices, [term for term in reply if term.kind is not Kind.TIME])
    times = [term.text for term in select_terms(reply, Kind.TIME)]
    if filling is None and times and " ".join(times).capitalize() in clarification.choices:
        filling = ""
    if filling is None and times and not any(map(is_measure_term, reply)):
        # "And last month?" keeps the unresolved name, instead of continuing an earlier question.
        filling = " ".join(clarification.words[index] for index in clarification.gap_indexes)
    if filling is None:
        return None
    first_index = min(clarification.gap_indexes, default=len(clarification.words))
    later_words = [
        word
        for index, word in enumerate(clarification.words)
        if index > first_index and index not in clarification.gap_indexes
    ]
    correction = ["i meant", *times] if times else []
    return " ".join([*clarification.words[:first_index], filling, *later_words, *correction])


def _find_filling(choices: Sequence[str], reply: list[Term]) -> str | None:
    words = {word for term in reply for word in term.words}
    content = [term for term in reply if term.kind not in (Kind.WORD, Kind.REFERENCE, Kind.CONNECTIVE)]
    if words.intersection(("both", "all")) and len(content) <= 1 and len(choices) > 1:
        return " and ".join(choices)
    positions = [_POSITIONS[word] for word in words if word in _POSITIONS]
    is_only_position = len(positions) == 1 and all(term.text in _POSITIONS for term in content)
    if is_only_position and choices[positions[0] :]:
        return choices[positions[0]]
    if not content and len(choices) == 1 and not words.isdisjoint(_AGREEMENT_WORDS):
        return choices[0]
    is_negated = has_term(reply, Kind.CONNECTIVE, "negation")
    matches = [choice for choice in choices if _is_described(choice, content or reply) != is_negated]
    if len(matches) == 1:
        return matches[0]
    if content and not is_negated and all(term.kind in _NAME_KINDS for term in content):
        return " ".join(term.text for term in content)
    return None


def _is_described(choice: str, terms: list[Term]) -> bool:
    """Whether each of `terms` is in the name `choice` or shares a topic with it."""
    stems = [token.stem for token in split_tokens(choice)]
    topics = find_topics(stems)
    described_terms = [term for term in terms if set(term.stems) - STOP_STEMS - LEGAL_FORM_STEMS]
    return bool(described_terms) and all(
        (set(term.stems) - LEGAL_FORM_STEMS).issubset(stems)
        or not TOPICS.get(term.stems, set()).isdisjoint(topics)
        for term in described_terms
    )
