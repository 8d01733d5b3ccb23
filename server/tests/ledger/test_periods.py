from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tieout.ledger.periods import FiscalCalendar, MonthRange, format_month_range


@pytest.mark.parametrize(
    ("start_month", "month", "expected"),
    [
        (4, date(2026, 12, 1), (2026, 9)),
        (4, date(2027, 3, 1), (2026, 12)),
        (4, date(2027, 4, 1), (2027, 1)),
        (1, date(2026, 12, 1), (2026, 12)),
    ],
)
def test_fiscal_year_is_the_calendar_year_in_which_it_starts(start_month, month, expected):
    calendar = FiscalCalendar(start_month)

    assert (calendar.get_fiscal_year(month), calendar.get_period(month)) == expected


@given(st.integers(1, 12), st.integers(2000, 2100), st.integers(1, 12))
def test_period_survives_conversion_to_a_month(start_month, fiscal_year, period):
    calendar = FiscalCalendar(start_month)

    month = calendar.get_month(fiscal_year, period)

    assert (calendar.get_fiscal_year(month), calendar.get_period(month)) == (fiscal_year, period)


def test_quarters_follow_the_fiscal_year():
    assert FiscalCalendar(2).get_quarter_start(date(2027, 1, 1)) == date(2026, 11, 1)


@pytest.mark.parametrize(("start_month", "expected"), [(4, "FY 2026-27"), (1, "FY 2026")])
def test_fiscal_year_label(start_month, expected):
    assert FiscalCalendar(start_month).format_fiscal_year(2026) == expected


@pytest.mark.parametrize(
    ("first", "expected"),
    [
        (date(2026, 3, 1), "Mar 2026"),
        (date(2026, 1, 1), "Jan–Mar 2026"),
        (date(2025, 4, 1), "Apr 2025–Mar 2026"),
    ],
)
def test_month_range_label(first, expected):
    assert format_month_range(MonthRange(first, date(2026, 3, 1))) == expected
