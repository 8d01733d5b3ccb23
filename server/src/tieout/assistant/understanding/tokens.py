"""Splits text into tokens and undoes shorthand and dictation artefacts."""

import re
import unicodedata

from tieout.assistant.understanding.numbers import join_spoken_numbers
from tieout.assistant.understanding.terms import Token
from tieout.assistant.understanding.time_patterns import MONTH_NUMBERS
from tieout.assistant.understanding.vocabulary import REWRITES

_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*"
_PERIOD_START = rf"(?:the )?(?:last|previous|prior|same|[qh][1-4]|fy|{'|'.join(MONTH_NUMBERS)})\b"
_SUBSTITUTIONS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        (rf"\b({_MONTH})(?:[-/]| ?'|)(2[0-7])\b(?![-/, ]+20\d\d)", r"\1 20\2"),
        (r"\b(q[1-4]|h[12]) ?'(\d\d)\b", r"\1 fy \2"),
        (r"n't\b", " not"),
        (r"\b(what|how|who|where|that|it|there|here|he|she)'s\b", r"\1 is"),
        (r"'re\b", " are"),
        (r"'ve\b", " have"),
        (r"'m\b", " am"),
        (r"'(?:s|d|ll)\b|'", ""),
        (r"\b(?:[a-z]\.){2,}(?:[a-z]\b)?", lambda match: match[0].replace(".", "")),
        (r"\b(vs|sec|rs|pvt|ltd|co|mr|no|incl|excl|approx|dep|prof)\.", r"\1 "),
        (rf"\b({_MONTH})\.(?= ?\d)", r"\1 "),
        (rf"\b({_MONTH}(?: \d{{4}})?) ?- ?(?={_MONTH}\b)", r"\1 to "),
        (r"\b(q[1-4]|h[12])(?=fy)", r"\1 "),
        (r"\b([1-4])q(?=\b|fy)", r"q\1 "),
        (rf"\b(fy|cy|ay|top|sec|section|last|{_MONTH})(?=\d)", r"\1 "),
        (rf"(?<=\d)(?={_MONTH})", " "),
        (r"\b(19[46])[- ]?\(?([a-z])\)?(?: ?\([ab]\))?(?![a-z])", r"\1\2"),
        (r"\bquarter too?\W*$", "quarter 2"),
        (r"\bthis (month|quarter|year)\b(.* last)(?=\W*$|,)", r"this \1\2 \1"),
        (rf"\b(?:ahead of|behind|up on|down on)(?= {_PERIOD_START})", "change vs"),
        (rf"\b(?:prior to|post)(?= {_PERIOD_START})", "before"),
        (r"\b(where (?:did|does|do) .+) land\b", r"\1 stand"),
        (r"&", " and "),
        (r"%", " percent "),
        (r"\+", " plus "),
    )
]
_REWRITE_PATTERN = re.compile(
    rf"(?<![\w/'])({'|'.join(map(re.escape, sorted(REWRITES, key=len, reverse=True)))})(?![\w/])",
    re.IGNORECASE,
)
_TOKEN_PATTERN = re.compile(r"(?P<word>\d+(?:[-/.,]\d+)+|[^\W_]+)|[,;:.?!()\n]| - ")
_TYPOGRAPHY = str.maketrans({"’": "'", "‘": "'", "–": "-", "—": " - ", "−": "-"})
_LETTER_PREFIXES = ("q", "h", "p")


def split_tokens(text: str) -> list[Token]:
    text = unicodedata.normalize("NFKD", text.translate(_TYPOGRAPHY))
    text = "".join(character for character in text if not unicodedata.combining(character))
    has_mixed_case = not text.isupper() and not text.istitle()
    text = _REWRITE_PATTERN.sub(lambda match: REWRITES.get(match[0].lower(), match[0]), text)
    for pattern, replacement in _SUBSTITUTIONS:
        text = pattern.sub(replacement, text)
    tokens: list[Token] = []
    clause_index = 0
    for match in _TOKEN_PATTERN.finditer(text):
        if word := match["word"]:
            is_capitalized = has_mixed_case and word[0].isupper() and bool(tokens)
            tokens.append(Token(word.lower(), clause_index, is_capitalized))
        else:
            clause_index += 1
    return _join_letters(join_spoken_numbers(tokens))


def _join_letters(tokens: list[Token]) -> list[Token]:
    """Join what dictation separates: "t d s", "q 2", "194 c" and "3 b"."""
    joined: list[Token] = []
    is_spelling = False
    for token in tokens:
        previous = joined[-1].text if joined else ""
        is_letter = len(token.text) == 1 and token.text.isalpha()
        is_spelling = is_letter and (is_spelling or (len(previous) == 1 and previous.isalpha()))
        is_period = previous in _LETTER_PREFIXES and token.text in ("1", "2", "3", "4")
        suffix = {"see": "c", "sea": "c", "jay": "j", "eye": "i"}.get(token.text, token.text)
        is_code = (previous == "194" and len(suffix) == 1) or previous + suffix in ("3b", "2b", "16a", "26q")
        if joined and (is_spelling or is_period or is_code):
            text = previous + suffix
            joined[-1] = Token(REWRITES.get(text, text) or text, joined[-1].clause_index)
        else:
            joined.append(token)
    return joined
