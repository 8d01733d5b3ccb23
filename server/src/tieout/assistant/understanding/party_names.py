"""Finds the vendors and customers that some tokens can name."""

from tieout.assistant.understanding.names import LEGAL_FORM_STEMS, NameIndex
from tieout.assistant.understanding.terms import Kind, Term, Token
from tieout.assistant.understanding.vocabulary import MEANINGS, STOP_STEMS, TOPICS, Phrase, find_topics
from tieout.ledger.group_types import GroupType

# The values of a PARTY term. A GUESSED name is only an inner word, as "steel" is of "Deccan Steel".
NAMED = "named"
GUESSED = "guessed"

_HONORIFICS = ("sri", "shri", "shree", "sree", "new", "om", "dr", "mr", "mrs", "ca", "adv")


def match_party_name(tokens: list[Token], start: int, names: NameIndex) -> Term | None:
    """Match two or more consecutive words of one name."""
    candidates = names.parties_by_stem.get(tokens[start].stem, [])
    stems = [tokens[start].stem]
    end = start + 1
    for index in range(start + 1, len(tokens)):
        stem = tokens[index].stem
        if stem in LEGAL_FORM_STEMS:
            continue
        remaining = [name for name in candidates if stem in names.party_phrases[name]]
        if not remaining or stem in stems:
            break
        candidates = remaining
        stems.append(stem)
        end = index + 1
    if len(stems) < 2 or _is_part_of_ledger_name(stems, names):
        return None
    exact_candidates = [name for name in candidates if names.party_phrases[name] == tuple(stems)]
    is_leading = any(_is_leading_stem(stems[0], names.party_phrases[name]) for name in candidates)
    has_own_word = any((stem,) not in MEANINGS for stem in stems)
    if not exact_candidates and not has_own_word and (not is_leading or not STOP_STEMS.isdisjoint(stems)):
        return None
    return _build_party_term(tokens, start, end, NAMED, exact_candidates or candidates)


def match_party_word(tokens: list[Token], start: int, names: NameIndex, *, must_lead: bool) -> Term | None:
    stem = tokens[start].stem
    candidates = names.parties_by_stem.get(stem, [])
    is_leading = stem not in _HONORIFICS and any(
        _is_leading_stem(stem, names.party_phrases[name]) for name in candidates
    )
    if not candidates or (must_lead and not is_leading):
        return None
    return _build_party_term(tokens, start, start + 1, NAMED if is_leading else GUESSED, candidates)


def describes_party(term: Term, party_name: str, names: NameIndex) -> bool:
    """Whether `term` is in the name or shares a topic with it, as "transporter" does with "Roadways"."""
    phrase = names.party_phrases[party_name]
    return set(term.stems) <= set(phrase) or not TOPICS.get(term.stems, set()).isdisjoint(find_topics(phrase))


def _is_leading_stem(stem: str, phrase: Phrase) -> bool:
    """Whether only honorifics and initials come before `stem` in the name."""
    return all(word in _HONORIFICS or len(word) <= 2 for word in phrase[: phrase.index(stem)])


def _is_part_of_ledger_name(stems: list[str], names: NameIndex) -> bool:
    """A bank that is both a party and a ledger is asked about as the ledger."""
    return any(
        ledger.stems.issuperset(set(stems) - STOP_STEMS) and ledger.type is GroupType.CASH_AND_BANK
        for ledger in names.ledgers_by_stem.get(stems[0], ())
    )


def _build_party_term(tokens: list[Token], start: int, end: int, value: str, candidates: list[str]) -> Term:
    words = tuple(token.text for token in tokens[start:end])
    return Term(Kind.PARTY, value, words, start, tokens[start].clause_index, tuple(candidates))
