"""Extracts and compares the reference numbers of lines."""

import re

from tieout.matching.lines import MatchLine

# A shorter number can be equal by chance, and two shorter numbers need not be of one series.
MIN_DISTINCTIVE_LENGTH = 6
_NUMBERED_WORD = re.compile(r"[A-Z0-9]*[0-9]{3}[A-Z0-9]*")
_PREFIXED_NUMBER = re.compile(r"\b[A-Z]{2,4}[-/][0-9]{3,}\b")
_SEPARATORS = re.compile(r"[^A-Z0-9]")
_YEAR = re.compile(r"20[0-9]{2}")
_DIGITS_TO_NINES = str.maketrans("012345678", "9" * 9)


def list_reference_tokens(line: MatchLine) -> set[str]:
    """Return the line's numbers without leading zeros. Banks print them in the description too."""
    reference, description = line.reference.upper(), line.description.upper()
    candidates = {
        *map(_remove_separators, [reference, line.voucher.upper(), *_PREFIXED_NUMBER.findall(description)]),
        *_NUMBERED_WORD.findall(reference),
        *(word for word in _NUMBERED_WORD.findall(description) if len(word) >= 4),
    }
    return {
        token
        for candidate in candidates
        if re.search("[0-9]{3}", candidate)
        and not _YEAR.fullmatch(candidate)
        and (token := candidate.lstrip("0"))
    }


def have_conflicting_references(book_line: MatchLine, statement_line: MatchLine) -> bool:
    """Whether the lines carry different numbers of one series, such as two cheque numbers."""
    book_reference = _remove_separators(book_line.reference.upper())
    if len(book_reference) < MIN_DISTINCTIVE_LENGTH:
        return False
    # Digits alone in a description may be an account or a telephone number.
    numbers = [
        word for word in _NUMBERED_WORD.findall(statement_line.description.upper()) if not word.isdigit()
    ]
    numbers.append(_remove_separators(statement_line.reference.upper()))
    series = book_reference.translate(_DIGITS_TO_NINES)
    return (
        any(number.strip("0") and number.translate(_DIGITS_TO_NINES) == series for number in numbers)
        and book_reference not in numbers
        and book_reference.lstrip("0") not in list_reference_tokens(statement_line)
    )


def _remove_separators(text: str) -> str:
    return _SEPARATORS.sub("", text)
