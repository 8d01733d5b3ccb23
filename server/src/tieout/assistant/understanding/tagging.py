"""Gives every token a meaning: a name, a time, a phrase of the vocabulary or unknown."""

import re
from collections.abc import Callable
from dataclasses import replace

from tieout.assistant.understanding.names import (
    TAX_TYPES,
    LedgerName,
    NameIndex,
    list_significant_stems,
)
from tieout.assistant.understanding.party_names import match_party_name, match_party_word
from tieout.assistant.understanding.ranges import TimeReference, find_time_references
from tieout.assistant.understanding.retagging import retag_terms
from tieout.assistant.understanding.terms import (
    NAME_WORD,
    OPTIONAL_NAME_WORD,
    Kind,
    Term,
    Token,
)
from tieout.assistant.understanding.time_patterns import TIME_WORDS
from tieout.assistant.understanding.time_phrases import Clock
from tieout.assistant.understanding.vocabulary import (
    MEANINGS,
    STOP_STEMS,
    TOPICS,
    find_phrase,
    is_inflected_filler,
)
from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.tax_codes import SECTION_BY_PAYMENT_CODE, find_tds_section
from tieout.ledger.metrics.totals import TYPE_TOTALS, Total

_CONTROL_TYPES = (GroupType.PAYABLES, GroupType.RECEIVABLES)
_MAX_NAME_LENGTH = 9
_SECTION_PATTERN = re.compile(r"19[2-6][a-z]{0,3}")
_NAME_LIKE_KINDS = (Kind.OPERATION, Kind.UNSUPPORTED, Kind.TOPIC, Kind.PROVIDER)
_PARTY_INTRODUCERS = frozenset(
    {"to", "from", "with", "on", "for", "by", "about", "pay", "paid", "owe", "did", "does", "has"}
)
_CODE_INTRODUCERS = ("gl", "account", "ledger", "code", "group")

_Matcher = Callable[[list[Token], int, NameIndex], Term | None]


def tag_tokens(tokens: list[Token], names: NameIndex, clock: Clock) -> tuple[list[Term], list[TimeReference]]:
    """Whole names are found first, because they can contain a month or a word of the vocabulary."""
    terms = _scan_tokens(
        tokens, names, [], (match_party_name, _match_company_name, _match_ledger_name, _match_code)
    )
    taken_indexes = {index for term in terms for index in range(term.start, term.end)}
    words = ["_" if index in taken_indexes else token.text for index, token in enumerate(tokens)]
    _mask_phrases_with_time_words(words, tokens)
    times = find_time_references(words, clock)
    terms += [_build_term(tokens, time.start, time.end, Kind.TIME, "") for time in times]
    terms = _scan_tokens(tokens, names, terms, (_match_section, _match_phrase, _match_word))
    return retag_terms([part for term in terms for part in _split_ledger_name(term)], names), times


def _scan_tokens(
    tokens: list[Token], names: NameIndex, terms: list[Term], matchers: tuple[_Matcher, ...]
) -> list[Term]:
    """Add to `terms` the longest match at each free token. Among equals, the first matcher wins."""
    terms_by_start = {term.start: term for term in terms}
    result = []
    index = 0
    while index < len(tokens):
        term = terms_by_start.get(index)
        if term is None:
            end = min((start for start in terms_by_start if start > index), default=len(tokens))
            matches = filter(None, (match(tokens[:end], index, names) for match in matchers))
            term = max(matches, key=lambda match: len(match.words), default=None)
        if term is not None:
            result.append(term)
        index = term.end if term else index + 1
    return result


def _build_term(tokens: list[Token], start: int, end: int, kind: Kind, value: str) -> Term:
    words = tuple(token.text for token in tokens[start:end])
    return Term(kind, value, words, start, tokens[start].clause_index)


def _mask_phrases_with_time_words(words: list[str], tokens: list[Token]) -> None:
    """Keep "month on month" and "month end close" from being read as ranges."""
    stems = [token.stem for token in tokens]
    for start in range(len(words)):
        phrase = find_phrase(stems, start, len(stems))
        is_range_word = start > 0 and words[start - 1] in ("this", "last", "current", "previous")
        if phrase and MEANINGS[phrase][0] in (Kind.MODE, Kind.UNSUPPORTED) and not is_range_word:
            words[start : start + len(phrase)] = ["_"] * len(phrase)


def _match_company_name(tokens: list[Token], start: int, names: NameIndex) -> Term | None:
    length = 0
    for token, stem in zip(tokens[start:], names.company_phrase, strict=False):
        if token.stem != stem:
            break
        length += 1
    stem = tokens[start].stem
    has_other_meaning = (stem,) in MEANINGS or stem in names.parties_by_stem or stem in names.ledgers_by_stem
    if length == 0 or (length == 1 and has_other_meaning):
        return None
    return _build_term(tokens, start, start + length, Kind.WORD, "filler")


def _match_ledger_name(tokens: list[Token], start: int, names: NameIndex) -> Term | None:
    """Match all the words of a name that has several, in any order."""
    ledgers = [
        ledger
        for ledger in names.ledgers_by_stem.get(tokens[start].stem, ())
        if len(ledger.stems) > 1 and not _is_plain_tax_name(ledger)
    ]
    if not ledgers:
        return None
    stems = [token.stem for token in tokens]
    for end in range(min(len(tokens), start + _MAX_NAME_LENGTH), start + 1, -1):
        span_stems = list_significant_stems(stems[start:end])
        ledger = next((ledger for ledger in ledgers if ledger.stems == span_stems), None)
        if ledger is None or stems[end - 1] not in span_stems:
            continue
        if _is_vocabulary_preferred(stems, start, end, ledger.type, names):
            return None
        return _build_term(tokens, start, end, Kind.TOPIC, ledger.name)
    return None


def _is_plain_tax_name(ledger: LedgerName) -> bool:
    """A name such as "Input CGST" is read as the tax, whose figure comes from entries."""
    return ledger.type in TAX_TYPES and all(
        (stem,) in MEANINGS or _SECTION_PATTERN.fullmatch(stem) for stem in ledger.stems
    )


def _is_vocabulary_preferred(
    stems: list[str], start: int, end: int, group_type: GroupType, names: NameIndex
) -> bool:
    """The vocabulary wins with a longer phrase, and when the ledger is the whole of a total."""
    for phrase_start in range(max(start - 3, 0), end):
        phrase = find_phrase(stems, phrase_start, len(stems)) or ()
        phrase_end = phrase_start + len(phrase)
        is_longer = phrase_end > start and (phrase_start < start or phrase_end > end)
        if is_longer and MEANINGS[phrase][0] in (Kind.TOTAL, Kind.RATIO):
            return True
    kind, value = MEANINGS.get(tuple(stems[start:end]), (Kind.UNKNOWN, ""))
    is_only_ledger = sum(ledger.type is group_type for ledger in names.ledgers) == 1
    if kind is Kind.TOTAL and Total(value) in TYPE_TOTALS:
        return is_only_ledger or value == Total.REVENUE
    return group_type in _CONTROL_TYPES and is_only_ledger


def _split_ledger_name(term: Term) -> list[Term]:
    """Split a whole name into its topics and words, so that a longer name can match them too."""
    if term.kind is not Kind.TOPIC or term.value in (NAME_WORD, OPTIONAL_NAME_WORD) or term.stems in TOPICS:
        return [term]
    stems = term.stems
    significant_stems = list_significant_stems(stems)
    parts = []
    index = 0
    while index < len(stems):
        end = next((end for end in range(len(stems), index, -1) if stems[index:end] in TOPICS), index + 1)
        if stems[index] in significant_stems:
            parts.append(
                replace(term, value=NAME_WORD, words=term.words[index:end], start=term.start + index)
            )
        index = end
    return parts


def _match_code(tokens: list[Token], start: int, names: NameIndex) -> Term | None:
    word = tokens[start].text
    if len(word) < 3 or not any(ledger.code == word for ledger in names.ledgers_by_stem.get(word, ())):
        return None
    words = [token.text for token in tokens]
    previous = words[start - 1] if start else ""
    is_year = re.fullmatch(r"20[2-3]\d", word) and any(
        other in TIME_WORDS or other == "fy" for other in words
    )
    is_section = find_tds_section(word) and not {"tds", "section", "sec", "deducted"}.isdisjoint(words)
    if is_section or (is_year and previous not in _CODE_INTRODUCERS):
        return None
    return _build_term(tokens, start, start + 1, Kind.TOPIC, NAME_WORD)


def _match_section(tokens: list[Token], start: int, names: NameIndex) -> Term | None:
    word = tokens[start].text
    word = f"1{word}" if re.fullmatch(r"94[a-z]", word) else word
    if word not in SECTION_BY_PAYMENT_CODE and not _SECTION_PATTERN.fullmatch(word):
        return None
    return _build_term(tokens, start, start + 1, Kind.SECTION, find_tds_section(word) or word)


def _match_phrase(tokens: list[Token], start: int, names: NameIndex) -> Term | None:
    phrase = find_phrase([token.stem for token in tokens], start, len(tokens))
    if phrase is None:
        return None
    term = _build_term(tokens, start, start + len(phrase), *MEANINGS[phrase])
    is_harmless = term.kind in (Kind.WORD, Kind.COMMAND) and len(phrase) == 1 and phrase[0] not in STOP_STEMS
    can_be_party = is_harmless or (len(phrase) == 1 and _is_used_as_name(tokens, term, names))
    return (can_be_party and match_party_word(tokens, start, names, must_lead=True)) or term


def _is_used_as_name(tokens: list[Token], term: Term, names: NameIndex) -> bool:
    """Whether a word of the vocabulary stands where a party would, as in "sales to Delta"."""
    has_ledger = not TOPICS.get(term.stems, set()).isdisjoint(names.ledgers_by_topic)
    if term.kind not in _NAME_LIKE_KINDS or has_ledger:
        return False
    following_kind = MEANINGS.get(tuple(token.stem for token in tokens[term.end : term.end + 1]), (None,))[0]
    is_introduced = term.start > 0 and tokens[term.start - 1].text in _PARTY_INTRODUCERS
    is_ranking = term.value in ("top", "bottom") and following_kind is not None
    return tokens[term.start].is_capitalized or (
        not is_ranking and (is_introduced or following_kind in (Kind.ACTION, Kind.TAX))
    )


def _match_word(tokens: list[Token], start: int, names: NameIndex) -> Term:
    token = tokens[start]
    ledgers = names.ledgers_by_stem.get(token.stem, ())
    party = match_party_word(tokens, start, names, must_lead=False)
    if party and all(ledger.type in _CONTROL_TYPES for ledger in ledgers):
        return party
    if token.text[0].isdigit():
        kind, value = Kind.NUMBER, token.text
    elif ledgers:
        kind, value = Kind.TOPIC, NAME_WORD
    elif is_inflected_filler(token.text):
        kind, value = Kind.WORD, "filler"
    else:
        kind, value = Kind.UNKNOWN, "name" if token.is_capitalized else "word"
    return _build_term(tokens, start, start + 1, kind, value)
