from decimal import Decimal

import pytest

from tieout.ledger.money import format_money, format_short_money


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("1234567", "INR", "₹12,34,567.00"),
        ("-1234567.5", "USD", "−$1,234,567.50"),
        ("9999999999999999.99", "INR", "₹9,99,99,99,99,99,99,999.99"),
        ("0.005", "INR", "₹0.01"),
        ("-0.001", "INR", "₹0.00"),
        ("10", "AED", "AED 10.00"),
    ],
)
def test_format_money(amount, currency, expected):
    assert format_money(Decimal(amount), currency) == expected


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("641321.74", "INR", "₹6.41 lakh"),
        ("-48043067.58", "INR", "−₹4.80 crore"),
        ("9999600", "INR", "₹1.00 crore"),
        ("69088.36", "INR", "₹69,088"),
        ("590.50", "INR", "₹590.50"),
        ("500.00", "INR", "₹500"),
        ("148250", "USD", "$148,250"),
        ("1000000", "USD", "$1.00 million"),
        ("2500000000", "USD", "$2.50 billion"),
    ],
)
def test_format_short_money(amount, currency, expected):
    assert format_short_money(Decimal(amount), currency) == expected
