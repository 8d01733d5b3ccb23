"""Reads what a question asks of a document."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from tieout.assistant.documents.document import list_name_stems
from tieout.assistant.documents.labels import KIND_PATTERNS, AmountKind
from tieout.assistant.understanding.names import NameIndex
from tieout.assistant.understanding.spelling import correct_spelling
from tieout.assistant.understanding.tagging import tag_tokens
from tieout.assistant.understanding.terms import Kind, Term, Token, get_stem
from tieout.assistant.understanding.time_phrases import Clock
from tieout.assistant.understanding.tokens import split_tokens
from tieout.assistant.understanding.vocabulary import STOP_STEMS, Phrase
from tieout.ledger.periods import MonthRange

_DOCUMENT_NOUN = r"(?:invoice|bill|statement|sheet|report|register|receipt|list|contract|agreement|letter)s?"
_DOCUMENT_REFERENCE = re.compile(
    r"\b(?:attach(?:ed|ments?)|uploaded|files?|pdfs?|photos?|images?|pictures?|scans?|doc(?:ument)?s?"
    rf"|spreadsheets?|workbooks?|excel|csv|xlsx)\b|\b(?:this|that|the|these|those|their) {_DOCUMENT_NOUN}\b"
    r"|\b(?:in|on|from|per) (?:it|this|these)\s*(?:[?.,]|$)|\bhere\s*(?:[?.,]|$)"
    r"|\b(?:it|this) (?:says?|shows?|mentions?)\b",
    re.IGNORECASE,
)
_COMPARISON = re.compile(
    r"\b(?:agree|match|tie|tall(?:y|ie)|reconcil|verif|cross ?check|discrepanc|mismatch)\w*"
    r"|\b(?:books?|booked|ledgers?|recorded|our records)\b"
    r"|\b(?:compare|check) (?:it|this|these)\b|\b(?:with|against|to|as) (?:it|this|these)\s*(?:[?.,]|$)",
    re.IGNORECASE,
)
_ISSUER_REQUEST = re.compile(
    r"\bwho (?:sent|issued|raised)\b|\bwho(?: is|'s) (?:the (?:vendor|supplier|seller)\b"
    r"|(?:it|this)(?: \w+)? from)"
    r"|\b(?:vendor|supplier)(?:'s)? name\b",
    re.IGNORECASE,
)
_FIRST_PERSON = re.compile(r"\b(?:we|our)\b", re.IGNORECASE)
_SUMMARY = re.compile(r"\b(?:summar\w+|overview|gist|describe|explain|read|analy[sz]e|review)\b")
_CONJOINED_TOTAL = re.compile(r"\band (?:the )?total$|\btotal and\b")
_BILLED = re.compile(r"\b(?:spend|spent|billed|purchases?|purchased)\b")
_RATE = re.compile(r"\b(?:rates?|percent(?:age)?)\b")
_PARTY_NOUN = re.compile(r"\b(?:who|suppliers?|vendors?|customers?|party|parties|deductees?)\b")
_INVOICE_NOUN = re.compile(r"\b(?:invoice[sd]?|bills?)\b")
_SECTION_PREFIX = re.compile(r"\b(?:(?:under|section|sec) )+(?=19\d|10\d\d)")
_ROW_WORDS = frozenset({"row", "line", "entry", "transaction", "item", "list"})
_FILLER_TEXT = """
    a about according across add against agree agreement all also altogether amount an and any are as at
    attached attachment be between bill book booked both by can charged check combined come compare contract
    correctly could cross csv customer deduct deducted did difference discrepancy do doc document does each
    excel figure file find for from get give given had has have here how i if image in invoice invoiced is
    it its just kindly know ledger look many match matched matches me mention mentioned mismatch much need
    of ok on our out overall party pdf per photo picture please pls reconcile record recorded register
    report s same say scan see sheet show shown spreadsheet stated statement sum supplier tallies tally tell
    than that the their them there these they this those tie to total up uploaded us value vendor verify
    versus vs want was we were what whether with workbook xlsx you
"""
_FILLER_STEMS = frozenset(map(get_stem, _FILLER_TEXT.split())) | _ROW_WORDS


class Aggregate(Enum):
    SUM = auto()
    COUNT = auto()
    LARGEST = auto()
    SMALLEST = auto()


_AGGREGATE_PATTERNS = {
    Aggregate.COUNT: re.compile(r"\b(?:how many|count|number of)\b"),
    Aggregate.LARGEST: re.compile(r"\b(?:which )?(?:is the )?(?:largest|biggest|highest|maximum)\b"),
    Aggregate.SMALLEST: re.compile(r"\b(?:which )?(?:is the )?(?:smallest|lowest|minimum)\b"),
}


@dataclass(frozen=True, slots=True)
class DocumentQuestion:
    # In the order of the question.
    kinds: tuple[AmountKind, ...]
    aggregate: Aggregate
    # The parties of the books that the question can mean.
    party_candidates: tuple[str, ...]
    ranges: tuple[MonthRange, ...]
    # What is left: it can name a column, a label or some rows, or be the topic of a passage.
    other_stems: Phrase
    # The significant stems as they were typed, for finding a passage.
    keywords: Phrase
    # Whether `aggregate` applies to the parties instead of single rows.
    is_per_party: bool
    is_rate_request: bool
    is_row_request: bool
    is_issuer_request: bool
    has_document_reference: bool
    has_invoice_noun: bool
    is_comparison: bool
    is_first_person: bool

    @property
    def has_own_subject(self) -> bool:
        """Whether it names something besides a figure and a party, which the books may have too."""
        return bool(self.ranges or self.other_stems or self.is_first_person)

    @property
    def is_about_document(self) -> bool:
        """A bare "taxable value?" that a document lacks must not get the whole company's figure."""
        is_bare = bool(self.kinds) and not (self.has_own_subject or self.party_candidates)
        return self.has_document_reference or is_bare


def has_document_reference(text: str) -> bool:
    return bool(
        _DOCUMENT_REFERENCE.search(text) or re.search(r"\b(?:agree|match|tally)\b", text, re.IGNORECASE)
    )


def remove_document_references(text: str) -> str:
    """Leave the question about the books: "Rent in June? Does it agree with this?" asks for the rent."""
    sentences = re.split(r"(?<=[?.])\s+", text)
    return " ".join(sentences[:1] + [item for item in sentences[1:] if not _COMPARISON.search(item)])


def parse_document_question(
    text: str, names: NameIndex, clock: Clock, document_stems: set[str]
) -> DocumentQuestion:
    typed_tokens = split_tokens(text)
    tokens = _correct_unknown_words(typed_tokens, names, document_stems)
    terms, times = tag_tokens(tokens, names, clock)
    party_terms = _select_party_terms(terms)
    tagged_terms = [*party_terms, *(term for term in terms if term.kind is Kind.TIME)]
    tagged_indexes = {index for term in tagged_terms for index in range(term.start, term.end)}
    words = " ".join(token.text for index, token in enumerate(tokens) if index not in tagged_indexes)

    words = _SECTION_PREFIX.sub("", words)

    aggregate = Aggregate.SUM
    for candidate, pattern in _AGGREGATE_PATTERNS.items():
        if pattern.search(words):
            aggregate, words = candidate, pattern.sub(" ", words)
    is_per_party = aggregate is not Aggregate.SUM and bool(_PARTY_NOUN.search(words))
    if is_per_party:
        words = re.sub(r"\bwhich\b", " ", _PARTY_NOUN.sub(" ", words))
    kinds, remainder = _extract_kinds(words)
    is_rate_request = bool(kinds) and bool(_RATE.search(remainder))
    if is_rate_request:
        remainder = _RATE.sub(" ", remainder)
    stems = list_name_stems(_SUMMARY.sub(" ", remainder))
    return DocumentQuestion(
        kinds=kinds,
        aggregate=aggregate,
        party_candidates=party_terms[0].candidates if party_terms else (),
        ranges=tuple(time.months for time in times),
        other_stems=tuple(stem for stem in stems if stem not in _FILLER_STEMS),
        keywords=tuple(token.stem for token in typed_tokens if token.stem not in _FILLER_STEMS | STOP_STEMS),
        is_per_party=is_per_party,
        is_rate_request=is_rate_request,
        is_issuer_request=bool(_ISSUER_REQUEST.search(text)) and not is_per_party,
        is_row_request=not _ROW_WORDS.isdisjoint(stems),
        has_document_reference=bool(_DOCUMENT_REFERENCE.search(text)),
        has_invoice_noun=bool(_INVOICE_NOUN.search(words)),
        is_comparison=bool(_COMPARISON.search(text)),
        is_first_person=bool(_FIRST_PERSON.search(text)),
    )


def _select_party_terms(terms: list[Term]) -> list[Term]:
    """Return the only party term. Beside an unknown word, it is part of a name that the books lack."""
    party_terms = [term for term in terms if term.kind is Kind.PARTY]
    if len(party_terms) != 1:
        return []
    party = party_terms[0]
    is_partial = any(
        term.kind is Kind.UNKNOWN
        and term.stems[0] not in _FILLER_STEMS
        and (term.start == party.end or term.end == party.start)
        for term in terms
    )
    return [] if is_partial else party_terms


def _correct_unknown_words(tokens: list[Token], names: NameIndex, document_stems: set[str]) -> list[Token]:
    """Correct the spelling, unless that would change a word which the document itself has."""
    corrected_tokens = correct_spelling(tokens, names)
    changed_stems = {token.stem for token in tokens} - {token.stem for token in corrected_tokens}
    return corrected_tokens if changed_stems.isdisjoint(document_stems | _FILLER_STEMS) else tokens


def _extract_kinds(words: str) -> tuple[tuple[AmountKind, ...], str]:
    """Return the kinds that `words` name, and the other words."""
    positions: dict[AmountKind, int] = {}
    remainder = words
    for kind, pattern in (*KIND_PATTERNS, (AmountKind.TAXABLE, _BILLED)):
        if match := pattern.search(remainder):
            positions.setdefault(kind, match.start())
            remainder = pattern.sub(lambda found: " " * len(found[0]), remainder)
    if AmountKind.TDS in positions and not re.search(r"\b(?:gst|and)\b", words):
        # "TDS tax" is one figure.
        positions.pop(AmountKind.GST, None)
    is_total_asked = (
        _CONJOINED_TOTAL.search(words)
        if positions
        else re.search(r"\b(?:total|how much|amount|sum)\b", words)
    )
    if is_total_asked:
        positions.setdefault(AmountKind.TOTAL, is_total_asked.start())
    return tuple(sorted(positions, key=positions.__getitem__)), remainder
