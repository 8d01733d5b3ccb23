from decimal import Decimal
from uuid import uuid4

from tests.support.books import parse_month
from tieout.ledger.history import BalanceHistory
from tieout.ledger.periods import FiscalCalendar, MonthRange

SALES_ID = uuid4()


def build_history(year_to_date_sales):
    balances = {
        (SALES_ID, parse_month(month)): Decimal(amount) for month, amount in year_to_date_sales.items()
    }
    return BalanceHistory(FiscalCalendar(4), {month for _, month in balances}, balances)


def build_range(first, last):
    return MonthRange(parse_month(first), parse_month(last))


def test_activity_is_the_change_in_the_year_to_date_balance():
    history = build_history({"2026-04": 100, "2026-05": 230})

    assert history.get_activity(SALES_ID, build_range("2026-05", "2026-05")) == 130


def test_activity_in_period_one_is_the_closing_balance():
    history = build_history({"2026-03": 1200, "2026-04": 100})

    assert history.get_activity(SALES_ID, build_range("2026-04", "2026-04")) == 100


def test_activity_spans_a_year_end():
    history = build_history({"2026-01": 1000, "2026-03": 1200, "2026-05": 230})

    assert history.get_activity(SALES_ID, build_range("2026-02", "2026-05")) == 430


def test_activity_is_missing_without_the_previous_period():
    history = build_history({"2026-05": 230})

    assert history.get_activity(SALES_ID, build_range("2026-05", "2026-05")) is None


def test_group_absent_from_an_imported_period_is_zero():
    history = build_history({"2026-05": 230})

    assert history.get_closing_balance(uuid4(), parse_month("2026-05")) == 0
