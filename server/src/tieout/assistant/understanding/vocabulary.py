"""Loads the phrases of the files in data/."""

import tomllib
from collections import defaultdict
from collections.abc import Iterator, Sequence
from importlib.resources import files
from itertools import product
from typing import Any

from tieout.assistant.understanding.terms import Kind, get_stem

Phrase = tuple[str, ...]


def _read_tables() -> dict[str, Any]:
    directory = files("tieout.assistant.understanding") / "data"
    tables: dict[str, Any] = {}
    for name in ("measures", "operations", "topics", "words"):
        tables |= tomllib.loads((directory / f"{name}.toml").read_text("utf-8"))
    return tables


def expand_phrases(patterns: str) -> Iterator[Phrase]:
    """Yield the word sequences of comma-separated patterns such as "net? profit|income"."""
    for pattern in patterns.split(","):
        choices = [
            [*word.removesuffix("?").split("|"), *([""] if word.endswith("?") else [])]
            for word in pattern.split()
        ]
        for words in product(*choices):
            yield tuple(filter(None, words))


_TABLES = _read_tables()
REWRITES: dict[str, str] = _TABLES.pop("rewrites")
ENTRIES = [
    (phrase, Kind(kind), value)
    for kind, table in _TABLES.items()
    for value, patterns in table.items()
    for phrase in expand_phrases(patterns)
]


def _index_entries() -> tuple[dict[Phrase, tuple[Kind, str]], dict[Phrase, set[str]]]:
    """A phrase keeps its first meaning. A command has the lowest rank, and a name ending is no meaning."""
    meanings: dict[Phrase, tuple[Kind, str]] = {}
    topics: dict[Phrase, set[str]] = defaultdict(set)
    for phrase, kind, value in sorted(ENTRIES, key=lambda entry: entry[1] is Kind.COMMAND):
        stems = tuple(map(get_stem, phrase))
        if value != "name_ending":
            meanings.setdefault(stems, (kind, value))
        if kind in (Kind.TOPIC, Kind.PROVIDER):
            topics[stems].add(value)
    return meanings, dict(topics)


MEANINGS, TOPICS = _index_entries()
MAX_PHRASE_LENGTH = max(map(len, MEANINGS))
STOP_STEMS = frozenset(stems[0] for stems, meaning in MEANINGS.items() if meaning == (Kind.WORD, "stop"))
NAME_ENDINGS = frozenset(phrase[0] for phrase, _, value in ENTRIES if value == "name_ending")
COMMAND_WORDS = frozenset(phrase[0] for phrase, kind, _ in ENTRIES if kind is Kind.COMMAND and not phrase[1:])

_VERB_ENDINGS = (("ing", ""), ("ing", "e"), ("ed", ""), ("ed", "e"), ("ied", "y"), ("ly", ""))


def find_phrase(stems: Sequence[str], start: int, end: int) -> Phrase | None:
    """Return the longest phrase of the vocabulary that begins at `start` and stops by `end`."""
    for length in range(min(MAX_PHRASE_LENGTH, end - start), 0, -1):
        if (phrase := tuple(stems[start : start + length])) in MEANINGS:
            return phrase
    return None


def is_inflected_filler(word: str) -> bool:
    """Whether `word` is a form of a harmless word, as "checking" is of "check"."""
    bases = [
        word.removesuffix(ending) + letters for ending, letters in _VERB_ENDINGS if word.endswith(ending)
    ]
    bases += [base[:-1] for base in bases if len(base) > 3 and base[-1] == base[-2]]
    meanings = [MEANINGS.get((base,)) for base in bases if len(base) > 1]
    # "Reversing" describes the user's work, whereas "reversed" qualifies an amount.
    harmless_kinds = (Kind.WORD, Kind.COMMAND) if word.endswith("ing") else (Kind.WORD,)
    return any(meaning and meaning[0] in harmless_kinds for meaning in meanings)


def find_topics(stems: Sequence[str]) -> dict[str, set[str]]:
    """Return the topics that occur in a name, each with the stems that express it."""
    topics: dict[str, set[str]] = defaultdict(set)
    start = 0
    while start < len(stems):
        phrases = (tuple(stems[start:end]) for end in range(min(len(stems), start + 4), start, -1))
        phrase = next((phrase for phrase in phrases if phrase in TOPICS), None)
        for topic in TOPICS[phrase] if phrase else ():
            topics[topic].update(phrase or ())
        start += len(phrase) if phrase else 1
    return topics
