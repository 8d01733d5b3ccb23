"""Corrects typos and dictated spellings against the vocabulary and the company's names."""

import re
from dataclasses import replace

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tieout.assistant.understanding.abbreviations import expand_abbreviation
from tieout.assistant.understanding.names import NameIndex
from tieout.assistant.understanding.numbers import NUMBER_WORDS, WORDS_BY_NUMBER
from tieout.assistant.understanding.terms import Kind, Token, get_stem
from tieout.assistant.understanding.time_patterns import TIME_WORDS
from tieout.assistant.understanding.vocabulary import (
    ENTRIES,
    MEANINGS,
    NAME_ENDINGS,
    is_inflected_filler,
)

_HARMLESS_KINDS = (Kind.WORD, Kind.COMMAND, Kind.UNSUPPORTED, Kind.REFERENCE)
_TERM_WORDS = TIME_WORDS | {
    word for phrase, kind, _ in ENTRIES if kind not in _HARMLESS_KINDS for word in phrase
}
_VOCABULARY_WORDS = sorted(_TERM_WORDS | {word for phrase, _, _ in ENTRIES for word in phrase})
_KNOWN_STEMS = frozenset(map(get_stem, [*_VOCABULARY_WORDS, *NUMBER_WORDS]))

_MIN_CORRECTED_LENGTH = 4
_MIN_LENGTH_FOR_TWO_EDITS = 8
_SOUND_SUBSTITUTIONS = (
    ("ph", "f"),
    ("ksh|ks", "x"),
    ("c(?=[eiy])|z", "s"),
    ("ck|c(?!h)|q", "k"),
    ("w", "v"),
    ("(?<=[bdgjkst])h", ""),
    ("ee|y", "i"),
    ("oo", "u"),
    ("(?<=.)[aeiou]+", "a"),
    (r"(.)\1", r"\1"),
)


def correct_spelling(tokens: list[Token], names: NameIndex) -> list[Token]:
    corrected: list[Token] = []
    for token in _join_split_words(tokens, names):
        is_correctable = token.text.isalpha() and not _is_known(token.text, names)
        words = _correct_word(token, names) if is_correctable else [token.text]
        corrected.extend(replace(token, text=word) for word in words)
    return [
        replace(token, text=word)
        for index, token in enumerate(corrected)
        for word in (
            expand_abbreviation(corrected, index, names) if _is_meaningless(token, names) else [token.text]
        )
    ]


def _is_meaningless(token: Token, names: NameIndex) -> bool:
    """A name ending such as "lab" is known, but means nothing unless a name or a phrase has it."""
    if token.stem in NAME_ENDINGS:
        return (token.stem,) not in MEANINGS and not _is_name_word(token.text, names)
    return token.text.isalpha() and not _is_known(token.text, names)


def _is_name_word(word: str, names: NameIndex) -> bool:
    stem = get_stem(word)
    return stem in names.parties_by_stem or stem in names.ledgers_by_stem or stem in names.company_phrase


def _is_known(word: str, names: NameIndex) -> bool:
    return get_stem(word) in _KNOWN_STEMS or _is_name_word(word, names) or is_inflected_filler(word)


def _join_split_words(tokens: list[Token], names: NameIndex) -> list[Token]:
    """Join "lake view" when a name has "Lakeview", and "re pairs" because a half means nothing."""
    joined: list[Token] = []
    for token in tokens:
        previous = joined[-1].text if joined else ""
        word = previous + WORDS_BY_NUMBER.get(token.text, token.text)
        has_unknown_half = not (_is_known(previous, names) and _is_known(token.text, names))
        is_name = get_stem(word) in names.parties_by_stem and (get_stem(word),) not in MEANINGS
        if previous and word.isalpha() and (is_name or (has_unknown_half and _is_known(word, names))):
            joined[-1] = replace(joined[-1], text=word)
        else:
            joined.append(token)
    return joined


def _correct_word(token: Token, names: NameIndex) -> list[str]:
    word = token.text
    if len(word) < _MIN_CORRECTED_LENGTH:
        return [word]
    if correction := _find_near_word(token, names) or _find_name_by_sound(word, names):
        return [correction]
    if halves := _split_joined_words(word, names):
        return halves
    completions = [name_word for name_word in names.words if name_word.startswith(word)]
    return completions if len(completions) == 1 else [word]


def _find_near_word(token: Token, names: NameIndex) -> str | None:
    """Prefer fewer edits, then the company's names, then terms, then harmless words."""
    max_distance = 2 if len(token.text) >= _MIN_LENGTH_FOR_TWO_EDITS else 1
    candidates = [
        (distance, rank + (candidate not in _TERM_WORDS and rank), candidate[0] != word[0], candidate)
        for rank, words in enumerate((names.words, _VOCABULARY_WORDS))
        for word in {token.text, token.stem}
        for candidate, distance, _ in process.extract(
            word, words, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        if _is_plausible_typo(word, candidate, distance)
    ]
    if not candidates:
        return None
    _, rank, _, candidate = min(candidates)
    # An unknown name must not vanish by turning into a harmless word.
    is_harmless = rank == 2
    is_substitution = len(candidate) == len(token.text) and sorted(candidate) != sorted(token.text)
    if is_harmless and (token.is_capitalized or (is_substitution and len(candidate) <= 5)):
        return None
    return candidate


def _is_plausible_typo(word: str, candidate: str, distance: int) -> bool:
    """Short words are one substitution away from many other real words, so they need more evidence."""
    if sorted(word) == sorted(candidate):
        return True
    if word[0] != candidate[0]:
        return distance == 1 and len(word) >= 7
    if len(candidate) <= 4:
        return re.sub(r"(.)\1", r"\1", word) == candidate
    return True


def _find_name_by_sound(word: str, names: NameIndex) -> str | None:
    sound = _encode_sound(get_stem(word))
    if len(word) < 5:
        return None
    near_words = process.extract(word, names.words, scorer=OSA.distance, score_cutoff=3, limit=20)
    return next((name_word for name_word, _, _ in near_words if _encode_sound(name_word) == sound), None)


def _encode_sound(word: str) -> str:
    for pattern, replacement in _SOUND_SUBSTITUTIONS:
        word = re.sub(pattern, replacement, word)
    return word


def _split_joined_words(word: str, names: NameIndex) -> list[str] | None:
    """Split "netprofit" and "bluearrow", whose halves make a phrase or belong to one name."""
    for index in range(2, len(word) - 1):
        first, second = word[:index], word[index:]
        stems = (get_stem(first), get_stem(second))
        is_party = any(
            stems[1] in names.party_phrases[name] for name in names.parties_by_stem.get(stems[0], ())
        )
        is_ledger = any(stems[1] in ledger.stems for ledger in names.ledgers_by_stem.get(stems[0], ()))
        is_time = first in ("this", "last", "how") and second in ("month", "quarter", "year", "much")
        if stems in MEANINGS or is_party or is_ledger or is_time:
            return [first, second]
    return None
