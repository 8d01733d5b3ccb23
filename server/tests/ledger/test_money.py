from decimal import Decimal

import pytest

from tieout.ledger.money import format_money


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
