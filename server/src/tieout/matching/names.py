"""Finds names in a statement's text, where banks shorten them and drop their spaces and punctuation."""

import re
from collections import defaultdict
from collections.abc import Iterable
from itertools import accumulate
from os.path import commonprefix

_INDEX_KEY_LENGTH = 3
# Fewer letters of a longer name do not identify it: many vendors share a surname.
_MIN_PARTIAL_LENGTH = 8
_IGNORED_WORDS = frozenset(
    {"and", "the", "mr", "mrs", "ms", "pvt", "private", "ltd", "limited", "llp", "llc", "inc", "plc", "co"}
)
_WORD = re.compile(r"[^\W_]+")


def _split_words(text: str) -> list[str]:
    return [word for word in _WORD.findall(text.lower().removeprefix("m/s")) if word not in _IGNORED_WORDS]


class NameIndex:
    def __init__(self, names: Iterable[str]) -> None:
        self._names_by_key: dict[str, list[tuple[str, str]]] = defaultdict(list)
        for name in set(names):
            letters = "".join(_split_words(name))
            if len(letters) >= _INDEX_KEY_LENGTH:
                self._names_by_key[letters[:_INDEX_KEY_LENGTH]].append((letters, name))

    def find_names(self, text: str) -> set[str]:
        """Return the names that `text` mentions. Of those that start at one word, the longest match wins."""
        words = _split_words(text)
        letters = "".join(words)
        boundaries = [0, *accumulate(map(len, words))]
        names: set[str] = set()
        matched_end = 0
        for start in boundaries:
            names_by_end = defaultdict(list)
            for name_letters, name in self._names_by_key.get(letters[start : start + _INDEX_KEY_LENGTH], ()):
                length = len(commonprefix([name_letters, letters[start : start + len(name_letters)]]))
                is_whole, is_long = length == len(name_letters), length >= _MIN_PARTIAL_LENGTH
                if (is_whole and is_long) or ((is_whole or is_long) and start + length in boundaries):
                    names_by_end[start + length].append(name)
            # A match inside a longer one, such as "Steel Traders" in "Deccan Steel Traders", is no mention.
            if names_by_end and max(names_by_end) > matched_end:
                matched_end = max(names_by_end)
                names.update(names_by_end[matched_end])
        return names
