from contextlib import suppress
from decimal import Decimal

import pytest
from babel.numbers import format_decimal
from hypothesis import given
from hypothesis import strategies as st

from tieout.tables.amounts import AmountParser
from tieout.tables.cells import SpreadsheetCell, UnreadableValueError


def parse_amount(cell):
    return AmountParser.detect([cell]).parse(cell)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("12,34,567.80", "1234567.80"),
        ("1.234.567,80", "1234567.80"),
        ("1\u00a0234,5", "1234.5"),
        ("1,234", "1234"),
        ("(1,200.50)", "-1200.50"),
        ("1200.50-", "-1200.50"),
        ("−1200.50", "-1200.50"),
        ("(-)1,200.50", "-1200.50"),
        ("1,200.50 Cr", "-1200.50"),
        ("1,200.50 Dr", "1200.50"),
        ("-$1,200.50", "-1200.50"),
        ("Rs. 1,200/-", "1200"),
        ("=4010.00", "4010.00"),
        ("10.1234", "10.1234"),
    ],
)
def test_reads_each_spelling(cell, expected):
    assert parse_amount(cell) == Decimal(expected)


@pytest.mark.parametrize("cell", ["", " ", "-", "–", "$ -"])
def test_empty_cell_or_dash_has_no_amount(cell):
    assert parse_amount(cell) is None


@pytest.mark.parametrize(
    "cell", ["NaN", "n/a", "#REF!", "12abc", "1,2,3", "(5", "5%", "1" * 17, "=SUM(A1:A2)"]
)
def test_unreadable_amount_is_refused(cell):
    with pytest.raises(UnreadableValueError):
        parse_amount(cell)


def test_side_is_read_from_the_number_format():
    cell = SpreadsheetCell(Decimal("250"), '""0.00" Cr"', is_bold=False, indent=0)
    assert parse_amount(cell) == Decimal("-250")


def test_marker_in_a_credit_column_is_not_negated_twice():
    assert AmountParser(".").parse("250.00 Cr", is_credit_column=True) == Decimal("-250")


def test_later_amount_settles_an_ambiguous_one():
    assert AmountParser.detect(["1.234", "12,50"]).parse("1.234") == Decimal("1234")


def test_only_ambiguous_amounts_are_refused():
    with pytest.raises(UnreadableValueError, match="ambiguous"):
        AmountParser.detect(["500", "1.234"])


def test_second_decimal_separator_in_a_file_is_refused():
    with pytest.raises(UnreadableValueError, match="does not match the file's other amounts"):
        AmountParser.detect(["12.50"]).parse("12,50")


@given(
    st.decimals(min_value=-(10**15), max_value=10**15, places=2),
    st.sampled_from(["en_US", "de_DE", "fr_FR", "de_CH"]),
    st.sampled_from(["0.00", "#,##0.00", "#,##,##0.00", "#,##0.00;(#,##0.00)", "#,##0.00;#,##0.00-"]),
)
def test_formatted_amount_reads_back(amount, locale, pattern):
    assert parse_amount(format_decimal(amount, pattern, locale=locale)) == amount


@given(st.text(max_size=30) | st.text("0123456789.,-+()eE CrD$'=", max_size=24))
def test_any_text_is_a_storable_amount_or_refused(cell):
    with suppress(UnreadableValueError):
        assert abs(parse_amount(cell) or 0) < 10**16
