"""Loads the word lists that recognize columns and account types."""

import re
import tomllib
from collections.abc import Iterable
from importlib.resources import files
from typing import Any


def load_vocabulary(file_name: str) -> dict[str, Any]:
    return tomllib.loads(files(__package__).joinpath("vocabularies", file_name).read_text(encoding="utf-8"))


def compile_phrases(phrases: Iterable[str]) -> re.Pattern[str]:
    """Match any of the regular expressions in `phrases` as whole words, with an optional plural s."""
    return re.compile(rf"\b(?:{'|'.join(phrases)})s?\b")
