"""Rounding and formatting of amounts in generated text."""

from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_decimal, get_currency_symbol

ZERO = Decimal("0.00")


def round_half_up(value: Decimal, decimal_places: int = 2) -> Decimal:
    rounded = value.quantize(Decimal(1).scaleb(-decimal_places), ROUND_HALF_UP)
    return abs(rounded) if rounded == 0 else rounded


def format_money(amount: Decimal, currency: str) -> str:
    """Format an exact amount: ₹12,34,567.00 or −$1,234,567.00."""
    pattern = "#,##,##0.00" if currency == "INR" else "#,##0.00"
    rounded = round_half_up(amount)
    digits = format_decimal(abs(rounded), pattern, locale="en")
    symbol = get_currency_symbol(currency, locale="en")
    separator = " " if symbol[-1].isalpha() else ""
    return f"{'−' if rounded < 0 else ''}{symbol}{separator}{digits}"
