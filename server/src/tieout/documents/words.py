"""Groups positioned words, from a PDF file or from OCR, into lines and phrases."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from tieout.documents.pages import Rows

# A space is about 0.3 of the font size, and the gap between two columns is wider.
_MAX_SPACE_RATIO = 0.5
_DECIMAL_AMOUNT = re.compile(r"(?<![0-9.])[0-9][0-9,.']*[.,][0-9]{2}\)?-?$")
_AMOUNT_PREFIX = re.compile(r"[-+(₹$€£]*[0-9]")


@dataclass(frozen=True, slots=True)
class TextBox:
    text: str
    left: float
    right: float
    top: float
    bottom: float

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def middle(self) -> float:
        return (self.top + self.bottom) / 2

    def measure_overlap(self, other: "TextBox") -> float:
        """Return the width that both boxes cover, or the negated distance between them."""
        return min(self.right, other.right) - max(self.left, other.left)

    def join(self, other: "TextBox") -> "TextBox":
        return TextBox(
            f"{self.text} {other.text}",
            min(self.left, other.left),
            max(self.right, other.right),
            min(self.top, other.top),
            max(self.bottom, other.bottom),
        )


# Boxes from left to right. A line is never empty.
Line = list[TextBox]


@dataclass(frozen=True, slots=True)
class PageLayout:
    lines: list[Line]
    # None unless the page has a table with ruling lines.
    ruled_rows: Rows | None = None
    is_scanned: bool = False


def group_lines(words: Iterable[TextBox]) -> list[Line]:
    lines: list[Line] = []
    for word in sorted(words, key=lambda word: word.middle):
        if lines and word.middle - lines[-1][0].middle <= min(word.height, lines[-1][0].height) / 2:
            lines[-1].append(word)
        else:
            lines.append([word])
    return [sorted(line, key=lambda word: word.left) for line in lines]


def group_phrases(words: Line) -> Line:
    """Join the words that only a space separates. Two amounts are never one phrase."""
    phrases = [words[0]]
    for word in words[1:]:
        phrase = phrases[-1]
        is_adjacent = word.left - phrase.right <= _MAX_SPACE_RATIO * word.height
        is_next_amount = _DECIMAL_AMOUNT.search(phrase.text) and _AMOUNT_PREFIX.match(word.text)
        if is_adjacent and not is_next_amount:
            phrases[-1] = phrase.join(word)
        else:
            phrases.append(word)
    return phrases


def join_text(lines: Iterable[Line]) -> str:
    return "\n".join(" ".join(box.text for box in line) for line in lines)
