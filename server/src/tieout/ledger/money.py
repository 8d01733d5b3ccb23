"""Rounding and formatting of amounts in generated text."""

from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_decimal, get_currency_symbol

ZERO = Decimal("0.00")

# (smallest amount, unit size, decimal places, word). A unit starts where the next smaller one would
# round up to it, so that "100.00 lakh" never appears.
_INDIAN_UNITS = ((9_999_500, 10**7, 2, "crore"), (100_000, 10**5, 2, "lakh"))
_WESTERN_UNITS = ((999_995_000, 10**9, 2, "billion"), (10**6, 10**6, 2, "million"))


def round_half_up(value: Decimal, decimal_places: int = 2) -> Decimal:
    rounded = value.quantize(Decimal(1).scaleb(-decimal_places), ROUND_HALF_UP)
    return abs(rounded) if rounded == 0 else rounded


def format_money(amount: Decimal, currency: str) -> str:
    """Format an exact amount: ₹12,34,567.00 or −$1,234,567.00."""
    return _format_digits(amount, currency, 2)


def format_short_money(amount: Decimal, currency: str) -> str:
    """Format an amount for a sentence: ₹6.41 lakh, $1.25 million, $148,250, ₹69,088 or ₹590.50."""
    for threshold, unit_size, decimal_places, word in _INDIAN_UNITS if currency == "INR" else _WESTERN_UNITS:
        if abs(amount) >= threshold:
            return f"{_format_digits(amount / unit_size, currency, decimal_places)} {word}"
    has_significant_fraction = abs(amount) < 1000 and amount % 1 != 0
    return _format_digits(amount, currency, 2 if has_significant_fraction else 0)


def format_percent(percent: Decimal) -> str:
    """Format the magnitude of a percentage with one decimal: 616.3%."""
    return f"{round_half_up(abs(percent), 1):,}%"


def _format_digits(amount: Decimal, currency: str, decimal_places: int) -> str:
    grouping = "#,##,##0" if currency == "INR" else "#,##0"
    pattern = f"{grouping}.{'0' * decimal_places}" if decimal_places else grouping
    rounded = round_half_up(amount, decimal_places)
    digits = format_decimal(abs(rounded), pattern, locale="en")
    symbol = get_currency_symbol(currency, locale="en")
    separator = " " if symbol[-1].isalpha() else ""
    return f"{'−' if rounded < 0 else ''}{symbol}{separator}{digits}"
