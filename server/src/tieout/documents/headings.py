"""The wording that marks a table's date column, and the titles of a statement's tables."""

import re

DATE_HEADING = re.compile(
    r"date|\bdt\b|^(?:(?:booking|value|posting) day|posted|posted on|completed|booked)$", re.IGNORECASE
)
_SECTION_WORD = re.compile(
    r"\b(?:deposits|credits|additions|receipts|withdrawals|debits|subtractions|che(?:ck|que)s|payments"
    r"|purchases|fees?|charges?|interest|transfers|balances?)\b",
    re.IGNORECASE,
)
_MAX_TITLE_WORD_COUNT = 8


def is_section_title(text: str) -> bool:
    """Whether `text` can name one of several tables, such as "Deposits and additions"."""
    is_short = len(text.split()) <= _MAX_TITLE_WORD_COUNT and not re.search("[0-9]", text)
    return is_short and bool(_SECTION_WORD.search(text))
