"""Finds the lines of a document that a question is about."""

from dataclasses import dataclass

from tieout.assistant.documents.document import Document
from tieout.assistant.documents.labels import normalize_text
from tieout.assistant.understanding.terms import get_stem
from tieout.assistant.understanding.vocabulary import Phrase
from tieout.text import shorten_text

_MAX_PASSAGE_LENGTH = 400
_MAX_LINE_COUNT = 3
# Words that agree in this many letters count as one, as "terminate" and "termination" do.
_PREFIX_LENGTH = 6
_FUNCTION_WORDS = {"a", "an", "the", "is", "are", "of", "in", "on", "for", "from", "to", "this", "that"}
_SYNONYMS = {"number": "no", "num": "no", "dated": "date"}


@dataclass(frozen=True, slots=True)
class Passage:
    document: Document
    page_label: str
    text: str


def find_passage(documents: list[Document], keywords: Phrase, context_words: Phrase) -> Passage | None:
    """Return the first line with the most `keywords`, if it has at least half. `context_words` break ties."""
    keys, context_keys = _list_keys(keywords), _list_keys(context_words) - _FUNCTION_WORDS
    best_score, best_passage = (0, 0), None
    for document in documents:
        for page in document.pages:
            lines = page.text.splitlines()
            for index, line in enumerate(lines):
                line_keys = _list_keys(tuple(normalize_text(line).split()))
                score = (len(keys & line_keys), len(context_keys & line_keys))
                if score > best_score:
                    best_score, best_passage = (
                        score,
                        Passage(document, page.label, _quote_lines(lines, index)),
                    )
    return best_passage if keys and best_score[0] * 2 >= len(keys) else None


def quote_opening(document: Document) -> Passage:
    page = next(page for page in document.pages if page.text.strip())
    return Passage(document, page.label, shorten_text(page.text, _MAX_PASSAGE_LENGTH))


def _list_keys(words: Phrase) -> set[str]:
    return {get_stem(_SYNONYMS.get(word, word))[:_PREFIX_LENGTH] for word in words}


def _quote_lines(lines: list[str], index: int) -> str:
    """Continue to the end of the sentence, or from a heading into its text."""
    quoted = [lines[index].strip()]
    for line in map(str.strip, lines[index + 1 : index + _MAX_LINE_COUNT]):
        is_heading = len(quoted) == 1 and len(quoted[0].split()) <= 4 and ":" not in quoted[0].rstrip(":")
        if not is_heading and not line[:1].islower():
            break
        quoted.append(line)
    return shorten_text(" ".join(quoted), _MAX_PASSAGE_LENGTH)
