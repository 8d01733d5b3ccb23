"""Expands an unknown abbreviation when a neighbouring word leaves only one meaning for it."""

import re

from tieout.assistant.understanding.names import NameIndex, is_pair_in_ledger_name
from tieout.assistant.understanding.terms import MEASURE_KINDS, Token, get_stem
from tieout.assistant.understanding.vocabulary import ENTRIES, MEANINGS, STOP_STEMS, Phrase

_MIN_SHORTENED_LENGTH = 3
_MEASURE_WORDS = sorted({word for phrase, kind, _ in ENTRIES if kind in MEASURE_KINDS for word in phrase})


def expand_abbreviation(tokens: list[Token], index: int, names: NameIndex) -> list[str]:
    """Return the words that the token at `index` stands for, or else its own text."""
    text = tokens[index].text
    previous = tokens[index - 1].stem if index else ""
    following = tokens[index + 1].stem if index + 1 < len(tokens) else ""
    expansions = _list_full_words(text, previous, following, names) or _list_initialed_words(
        text, following, names
    )
    return list(expansions[0]) if len(expansions) == 1 else [text]


def _list_full_words(text: str, previous: str, following: str, names: NameIndex) -> list[Phrase]:
    """Find "finance" for the "fin" of "fin cost". Words that give the same meaning count once."""
    if len(text) < _MIN_SHORTENED_LENGTH:
        return []
    # Matches a word that starts with `text`, with any vowels between its letters.
    pattern = re.compile("[aeiou]*".join(text))
    words_by_meaning: dict[Phrase, str] = {}
    for word in filter(pattern.match, [*names.words, *_MEASURE_WORDS]):
        for pair in ((previous, get_stem(word)), (get_stem(word), following)):
            if STOP_STEMS.isdisjoint(pair) and (pair in MEANINGS or is_pair_in_ledger_name(*pair, names)):
                words_by_meaning.setdefault(MEANINGS.get(pair, pair), word)
    return [(word,) for word in words_by_meaning.values()]


def _list_initialed_words(text: str, following: str, names: NameIndex) -> list[Phrase]:
    """Find "bank guarantee" for the "BG" of "BG charges", in the ledger "Bank Guarantee Charges"."""
    length = len(text)
    return [
        ledger.phrase[:length]
        for ledger in names.ledgers_by_stem.get(following, ())
        if ledger.phrase[length : length + 1] == (following,)
        and "".join(stem[0] for stem in ledger.phrase[:length]) == text
    ]
