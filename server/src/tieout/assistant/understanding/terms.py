"""The units that the stages pass to each other."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum


@dataclass(frozen=True, slots=True)
class Token:
    # Lower case, after rewrites and spelling correction.
    text: str
    # Counts the punctuation marks before the token.
    clause_index: int = 0
    is_capitalized: bool = False

    @property
    def stem(self) -> str:
        return get_stem(self.text)


class Kind(StrEnum):
    """The kinds up to PROVIDER are tables of the vocabulary files."""

    TOTAL = "total"
    RATIO = "ratio"
    GENERIC = "generic"
    ACTION = "action"
    TAX = "tax"
    DIRECTION = "direction"
    COMPONENT = "component"
    ROLE = "role"
    OPERATION = "operation"
    MODE = "mode"
    DIMENSION = "dimension"
    CLOSE = "close"
    CONNECTIVE = "connective"
    REFERENCE = "reference"
    UNSUPPORTED = "unsupported"
    COMMAND = "command"
    WORD = "word"
    TOPIC = "topic"
    PROVIDER = "provider"
    PARTY = "party"
    SECTION = "section"
    TIME = "time"
    NUMBER = "number"
    UNKNOWN = "unknown"


SUBJECT_KINDS = (Kind.TOTAL, Kind.RATIO, Kind.GENERIC, Kind.TOPIC)
TAX_KINDS = (Kind.TAX, Kind.DIRECTION, Kind.COMPONENT, Kind.SECTION)
MEASURE_KINDS = (*SUBJECT_KINDS, *TAX_KINDS, Kind.ACTION, Kind.ROLE, Kind.PARTY, Kind.PROVIDER)
OWED_ACTIONS = ("payable", "receivable", "outstanding")

# Values of a TOPIC term besides the topics: a word of a ledger's name, and a harmless word that can be one.
NAME_WORD = "name_word"
OPTIONAL_NAME_WORD = "optional_name_word"


@dataclass(frozen=True, slots=True)
class Term:
    """The meaning of the tokens from index `start`."""

    kind: Kind
    value: str
    words: tuple[str, ...]
    start: int = 0
    clause_index: int = 0
    # The names of the parties that a PARTY term can mean.
    candidates: tuple[str, ...] = ()

    @property
    def end(self) -> int:
        return self.start + len(self.words)

    @property
    def text(self) -> str:
        return " ".join(self.words)

    @property
    def stems(self) -> tuple[str, ...]:
        return tuple(map(get_stem, self.words))

    def matches(self, kind: Kind, *values: str) -> bool:
        return self.kind is kind and (not values or self.value in values)


def get_stem(word: str) -> str:
    """Remove a plural ending."""
    if word in ("ads", "fds"):
        return word[:-1]
    if len(word) <= 3 or not word.endswith("s") or word.endswith(("ss", "us", "is", "goods")):
        return word
    if word.endswith("ies") and len(word) > 4:
        return f"{word[:-3]}y"
    return word[:-2] if word.endswith(("xes", "ches", "sses", "shes")) else word[:-1]


def list_values(terms: Iterable[Term], kind: Kind) -> list[str]:
    """Return the distinct values of `kind`, in the order of the question."""
    return list(dict.fromkeys(term.value for term in terms if term.kind is kind))


def select_terms(terms: Iterable[Term], *kinds: Kind) -> list[Term]:
    return [term for term in terms if term.kind in kinds]


def has_term(terms: Iterable[Term], kind: Kind, *values: str) -> bool:
    return any(term.matches(kind, *values) for term in terms)


def is_measure_term(term: Term) -> bool:
    return term.kind in MEASURE_KINDS and term.value != OPTIONAL_NAME_WORD


def is_subject_term(term: Term) -> bool:
    return term.kind in (*SUBJECT_KINDS, Kind.TAX) and term.value != OPTIONAL_NAME_WORD
