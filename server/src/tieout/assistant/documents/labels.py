"""Recognizes what a label or a column heading says about its amount."""

import re
from enum import StrEnum


class AmountKind(StrEnum):
    """A value is how an answer names the amount."""

    TAXABLE = "Taxable value"
    CGST = "CGST"
    SGST = "SGST"
    IGST = "IGST"
    CESS = "Cess"
    GST = "GST"
    TDS = "TDS"
    DISCOUNT = "Discount"
    ROUND_OFF = "Round-off"
    TOTAL = "Total"
    DUE = "Amount due"
    PAID = "Payments"
    OPENING_BALANCE = "Opening balance"
    DEBIT = "Debits"
    CREDIT = "Credits"
    CLOSING_BALANCE = "Closing balance"


GST_COMPONENTS = (AmountKind.CGST, AmountKind.SGST, AmountKind.IGST, AmountKind.CESS)

_TAX = r"(?:gst|tax(?:es)?|vat)"
# Questions are read with the same phrases. The first match wins, so longer phrases come first.
KIND_PATTERNS = [
    (kind, re.compile(rf"\b(?:{pattern})\b"))
    for kind, pattern in (
        (
            AmountKind.TAXABLE,
            rf"taxable|assessable|basic|base|sub ?total|(?:before|excl|excluding|ex|pre|without) {_TAX}",
        ),
        (
            AmountKind.TDS,
            r"tds(?: deducted| withheld)?|tax (?:deducted|withheld)(?: at source)?|withholding(?: tax)?",
        ),
        (AmountKind.DUE, r"(?:net|balance) (?:due|payable)|due|net amount payable|to pay|after tds"),
        (
            AmountKind.TOTAL,
            rf"grand total|(?:invoice|bill) (?:total|value|amount)|total (?:invoice|bill)|gross|payable"
            rf"|(?:after|incl|including|inc|inclusive of|with) {_TAX}",
        ),
        (AmountKind.CGST, r"cgst\d*|central (?:gst|tax)"),
        (AmountKind.SGST, r"sgst\d*(?: utgst)?|utgst|state(?: ut)? (?:gst|tax)"),
        (AmountKind.IGST, r"igst\d*|integrated (?:gst|tax)"),
        (AmountKind.CESS, r"cess"),
        (AmountKind.GST, rf"(?:sales )?{_TAX}"),
        (AmountKind.DISCOUNT, r"discount"),
        (AmountKind.ROUND_OFF, r"round(?:ed|ing)? ?off|rounding"),
        (
            AmountKind.OPENING_BALANCE,
            r"(?:opening|beginning|previous) balance|(?:balance )?(?:b f|brought forward)",
        ),
        (
            AmountKind.CLOSING_BALANCE,
            r"(?:closing |ending |outstanding )?balance(?: c f| outstanding)?|carried forward|outstanding",
        ),
        (AmountKind.PAID, r"paid|payments?(?: made| received)?|received|receipts?"),
        (AmountKind.DEBIT, r"debits?(?! note)|dr|withdrawals?|money out"),
        (AmountKind.CREDIT, r"credits?(?! note)|cr|deposits?|money in"),
    )
]
# Words that a label can have besides the phrase of its kind.
_NEUTRAL_WORDS = re.compile(
    r"\b(?:total|amount|amt|value|add|less|output|input|in|of|at|rs|inr|usd|eur|gbp"
    r"|u s|sec|section|19\d\w*|\d+)\b"
)
_PLAIN_TOTAL = re.compile(
    r"(?:net |gross )?total(?: amount| amt| value)?(?: in)?(?: rs| inr| usd| eur| gbp)?"
)
_RATE = re.compile(r"(\d+(?:\.\d+)?) ?%")


def normalize_text(text: str) -> str:
    """Return the lower-case words of `text`. An abbreviation loses its full stops: C.G.S.T. is cgst."""
    return " ".join(re.findall(r"[^\W_]+", re.sub(r"(?<=\b[a-z])\.(?=[a-z]\b)", "", text.lower())))


def classify_label(label: str) -> AmountKind | None:
    """Return None unless every word of `label` is accounted for, so "GST rate" has no kind."""
    text = normalize_text(_RATE.sub(" ", label))
    if _PLAIN_TOTAL.fullmatch(text):
        return AmountKind.TOTAL
    for kind, pattern in KIND_PATTERNS:
        remainder, match_count = pattern.subn(" ", text)
        if match_count and not _NEUTRAL_WORDS.sub("", remainder).strip():
            return kind
    return None


def find_rate(text: str) -> str | None:
    """Return the percentage in `text`, such as "9" for "CGST @ 9.00%"."""
    match = _RATE.search(text)
    return f"{float(match[1]):g}" if match else None
