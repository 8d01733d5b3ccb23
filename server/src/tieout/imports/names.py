"""Normalizes labels, and splits an account's label into its code and name."""

import re
import unicodedata
from collections.abc import Callable
from typing import NamedTuple

MAX_NAME_LENGTH = 300
_INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\ufeff]|_x000[49AD]_")
_CODE = r"[A-Za-z]{0,3}-?[0-9][0-9A-Za-z./-]*"
# A bare space separates a code only from four digits on, because "401 K Plan" has no code.
_LEADING_NUMBER = re.compile(r"(?P<code>(?:[0-9]{4,}|[0-9]-[0-9]{4})(?:[.-][0-9]+)*) (?P<name>.+)")
_TRAILING_CODE = re.compile(r"(?P<name>.+) [\[(](?P<code>[A-Z]{0,3}-?[0-9]{3,}(?:[./-][0-9]+)*[A-Z]?)[\])]")
_CODED_LABELS = (
    re.compile(r"(?P<code>[^\s·]+) ?· ?(?P<name>.+)"),
    re.compile(rf"(?P<code>(?=\S{{3}}){_CODE}) [-–] (?P<name>.+)"),
    re.compile(rf"[\[(](?P<code>{_CODE})[\])] (?P<name>.+)"),
    _LEADING_NUMBER,
    _TRAILING_CODE,
)


class AccountLabel(NamedTuple):
    code: str
    name: str

    @property
    def key(self) -> str:
        """An account's identity: its code, else its name."""
        return normalize_key(self.code or self.name)

    def __str__(self) -> str:
        return f"{self.code} {self.name}".strip()


LabelSplitter = Callable[[str], AccountLabel]


def clean_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", text)).split())


def clean_code(text: str) -> str:
    """Remove what spreadsheets add to a code: ="0100", '0100 and 1010.0."""
    return re.sub(r"^([0-9]+)\.0$", r"\1", clean_text(text).removeprefix("=").strip("\"'"))


def normalize_key(text: str) -> str:
    return clean_text(text).casefold()


def normalize_words(text: str) -> str:
    """Reduce a header or a name to lower-case words, for matching against a vocabulary."""
    spaced = re.sub(r"(?<=[a-z]{2})(?=[A-Z][a-z]|[A-Z]{2}$)", " ", clean_text(text)).casefold()
    spelled = spaced.replace("&", " and ").replace("#", " no ").replace("%", " percent ")
    return " ".join(re.findall(r"[^\W_]+", re.sub("['’]", "", spelled)))


def split_account_label(text: str) -> AccountLabel:
    """Split "1010 · Bank", "1010 - Bank" or "Bank (1010)". In a Parent:Child path the last code counts."""
    label = clean_text(text)
    leaf = label.rpartition(":")[2].strip()
    for pattern in _CODED_LABELS:
        if match := pattern.fullmatch(leaf):
            return AccountLabel(match["code"], match["name"])
    if leaf == label:
        return AccountLabel("", label)
    # QuickBooks Online writes a child's code before the whole path.
    match = _LEADING_NUMBER.fullmatch(label)
    if match and "·" not in label:
        return AccountLabel(match["code"], match["name"])
    return AccountLabel("", label)


def _split_trailing_code(text: str) -> AccountLabel:
    match = _TRAILING_CODE.fullmatch(text)
    return AccountLabel(match["code"], match["name"]) if match else AccountLabel("", text)


def select_label_splitter(sample_labels: list[str]) -> LabelSplitter | None:
    """Return the function that splits a file's labels, or None when they hold no codes.

    A number in only a few labels, as in "Citi Bank (528828019)", is not a code.
    """
    labels = [clean_text(label) for label in sample_labels]
    has_dots = any(" · " in label for label in labels)
    trailing_count = sum(bool(_TRAILING_CODE.fullmatch(label)) for label in labels)
    coded_count = sum(bool(split_account_label(label).code) for label in labels)
    if not has_dots and coded_count * 3 <= len(labels):
        return None
    # Where codes trail, as in Xero, the start of "A101 - Fit-out (710)" belongs to the name.
    return _split_trailing_code if trailing_count >= coded_count and not has_dots else split_account_label
