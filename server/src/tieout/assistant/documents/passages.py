"""Finds the lines of a document that a question is about."""

import re
from collections import Counter
from dataclasses import dataclass

from tieout.assistant.documents.document import Document
from tieout.assistant.documents.labels import normalize_text
from tieout.assistant.understanding.terms import get_stem
from tieout.assistant.understanding.vocabulary import Phrase
from tieout.documents.pages import DocumentPage
from tieout.text import shorten_text

_MAX_PASSAGE_LENGTH = 400
_MAX_LINE_COUNT = 3
_MIN_WRAPPED_WORD_COUNT = 12
_UNFINISHED_ENDING = re.compile(r"\s(?:[a-z]+,?|Rs\.?|INR|₹)\s*$")
# Words that agree in this many letters count as one, as "terminate" and "termination" do.
_PREFIX_LENGTH = 6
_INSIGNIFICANT_TEXT = "a an the is are of in on for from to this that agreement contract"
_SYNONYMS = {"number": "no", "num": "no", "dated": "date"}


@dataclass(frozen=True, slots=True)
class Passage:
    document: Document
    page_label: str
    text: str


@dataclass(frozen=True, slots=True)
class _Line:
    document: Document
    page: DocumentPage
    index: int
    keys: set[str]


def find_passage(
    documents: list[Document], keywords: Phrase, context_words: Phrase, *, needs_all_keywords: bool
) -> Passage | None:
    """Return the first line with the most `keywords`, if it has at least half.

    The rarer keywords break a tie, and then `context_words`.
    """
    keys, context_keys = (
        _list_keys(keywords),
        _list_keys(context_words) - _list_keys(tuple(_INSIGNIFICANT_TEXT.split())),
    )
    candidates = [
        _Line(document, page, index, line_keys)
        for document in documents
        for page in document.pages
        for index, line in enumerate(page.text.splitlines())
        if keys & (line_keys := _list_keys(tuple(normalize_text(line).split())))
    ]
    line_counts = Counter(key for line in candidates for key in keys & line.keys)

    def get_score(line: _Line) -> tuple[int, int, int]:
        matched_keys = keys & line.keys
        return (
            len(matched_keys),
            -sum(line_counts[key] for key in matched_keys),
            len(context_keys & line.keys),
        )

    best = max(candidates, key=get_score, default=None)
    if best is None or len(keys & best.keys) < (len(keys) if needs_all_keywords else len(keys) / 2):
        return None
    return Passage(best.document, best.page.label, _quote_lines(best.page.text.splitlines(), best.index))


def quote_opening(document: Document) -> Passage:
    page = next(page for page in document.pages if page.text.strip())
    return Passage(document, page.label, shorten_text(page.text, _MAX_PASSAGE_LENGTH))


def _list_keys(words: Phrase) -> set[str]:
    return {get_stem(_SYNONYMS.get(word, word))[:_PREFIX_LENGTH] for word in words}


def _is_wrapped(line: str, next_line: str) -> bool:
    is_unfinished = len(line.split()) >= _MIN_WRAPPED_WORD_COUNT and bool(_UNFINISHED_ENDING.search(line))
    return is_unfinished or next_line.lstrip()[:1].islower()


def _quote_lines(lines: list[str], index: int) -> str:
    """Quote the whole sentence, or continue from a heading into its text."""
    if index and _is_wrapped(lines[index - 1], lines[index]):
        index -= 1
    quoted = [lines[index].strip()]
    for line in map(str.strip, lines[index + 1 : index + _MAX_LINE_COUNT]):
        is_heading = len(quoted) == 1 and len(quoted[0].split()) <= 4 and ":" not in quoted[0].rstrip(":")
        if not is_heading and not _is_wrapped(quoted[-1], line):
            break
        quoted.append(line)
    return shorten_text(" ".join(quoted), _MAX_PASSAGE_LENGTH)
