"""Changes the meaning of a term when its neighbours call for another one."""

from dataclasses import replace
from itertools import pairwise

from tieout.assistant.understanding.names import (
    NameIndex,
    is_pair_in_ledger_name,
    list_significant_stems,
)
from tieout.assistant.understanding.terms import (
    NAME_WORD,
    OPTIONAL_NAME_WORD,
    OWED_ACTIONS,
    SUBJECT_KINDS,
    Kind,
    Term,
    has_term,
    select_terms,
)
from tieout.assistant.understanding.vocabulary import (
    MEANINGS,
    STOP_STEMS,
)

_PROFIT_LEVELS = ("gross", "operating", "net")


def retag_terms(terms: list[Term], names: NameIndex) -> list[Term]:
    terms = _mark_ranked_periods(_attach_profit_level(terms))
    return _promote_name_words(_mark_account_names(terms, names), names)


def _mark_ranked_periods(terms: list[Term]) -> list[Term]:
    """In "top 3 months", the months are what is ranked."""
    if not has_term(terms, Kind.OPERATION, "top", "bottom"):
        return terms
    number_ends = {term.end for term in select_terms(terms, Kind.NUMBER)}
    return [
        replace(term, kind=Kind.DIMENSION, value=term.stems[0])
        if term.start in number_ends and term.text in ("months", "quarters")
        else term
        for term in terms
    ]


def _mark_account_names(terms: list[Term], names: NameIndex) -> list[Term]:
    """In "Yes Bank" and "collection account", a word of the vocabulary tells one account from the others."""
    name_starts = {
        term.start
        for term, following in pairwise(terms)
        if term.kind in (Kind.WORD, Kind.ACTION)
        and following.words[0] in ("bank", "account")
        and following.clause_index == term.clause_index
        and len(term.words) == 1
        and is_pair_in_ledger_name(term.stems[0], following.stems[0], names)
        and term.stems[0] not in STOP_STEMS
        and term.value not in OWED_ACTIONS
    }
    return [
        replace(term, kind=Kind.TOPIC, value=NAME_WORD) if term.start in name_starts else term
        for term in terms
    ]


def _attach_profit_level(terms: list[Term]) -> list[Term]:
    """Read "margin at the gross level" as "gross margin"."""
    level = next((term for term in terms if term.text in _PROFIT_LEVELS), None)
    noun = next((term for term in terms if term.stems in (("margin",), ("profit",))), None)
    if level is None or noun is None:
        return terms
    kind, value = MEANINGS[level.stems + noun.stems]
    return [
        replace(term, kind=kind, value=value) if term is noun else term for term in terms if term is not level
    ]


def _promote_name_words(terms: list[Term], names: NameIndex) -> list[Term]:
    """Let a harmless word select a ledger, as "office" does in "office rent" and in "spend on office"."""
    has_subject = bool(select_terms(terms, *SUBJECT_KINDS, Kind.TAX, Kind.PARTY, Kind.ROLE))
    has_subject = has_subject or has_term(terms, Kind.CLOSE) or has_term(terms, Kind.OPERATION, "summary")
    neighbours = [term for term in terms if term.text not in ("of", "on", "to", "from", "and", "the")]
    anchors = [term.kind in (*SUBJECT_KINDS, Kind.ACTION) for term in neighbours]
    promoted_starts = {
        term.start
        for index, term in enumerate(neighbours)
        if term.kind in (Kind.WORD, Kind.COMMAND, Kind.PROVIDER)
        and len(list_significant_stems(term.stems)) == len(term.words) == 1
        and term.stems[0] in names.ledgers_by_stem
        and (not has_subject or any(anchors[max(index - 1, 0) : index + 2]))
    }
    return [
        replace(term, kind=Kind.TOPIC, value=OPTIONAL_NAME_WORD) if term.start in promoted_starts else term
        for term in terms
    ]
