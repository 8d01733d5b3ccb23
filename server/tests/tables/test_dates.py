from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tieout.tables.cells import UnreadableValueError
from tieout.tables.dates import DateParser


def parse_date(cell):
    return DateParser.detect([cell]).parse(cell)


@pytest.mark.parametrize(
    "cell", ["1-Dec-26", "December 1st, 2026", "Tue, 01 DEC 2026", "2026-12-01T10:30:00Z", "46357"]
)
def test_reads_each_spelling(cell):
    assert parse_date(cell) == date(2026, 12, 1)


def test_day_comes_first_by_default():
    assert parse_date("01/12/2026") == date(2026, 12, 1)


def test_later_date_shows_that_the_month_comes_first():
    assert DateParser.detect(["12/01/2026", "12/13/2026"]).parse("12/01/2026") == date(2026, 12, 1)


def test_second_order_in_a_file_is_refused():
    with pytest.raises(UnreadableValueError, match="day, month, year"):
        DateParser.detect(["13/12/2026"]).parse("12/13/2026")


@pytest.mark.parametrize("cell", ["31/02/2026", "2026-13-01", "Dec 2026", "soon", "0026-12-01"])
def test_impossible_date_is_refused(cell):
    with pytest.raises(UnreadableValueError):
        parse_date(cell)


@given(
    st.dates(date(2000, 1, 1), date(2099, 12, 31)),
    st.sampled_from(
        ["%Y-%m-%d", "%Y%m%d", "%d/%m/%Y", "%d.%m.%y", "%d-%b-%y", "%B %d, %Y", "%d %B %Y 09:15"]
    ),
)
def test_formatted_date_reads_back(day, pattern):
    assert parse_date(day.strftime(pattern)) == day


@given(st.text(max_size=30) | st.text("0123456789-/. :TDecMay,", max_size=20))
def test_any_text_is_a_plausible_date_or_refused(cell):
    with suppress(UnreadableValueError):
        day = parse_date(cell)
        assert day is None or 1950 <= day.year < 2100
