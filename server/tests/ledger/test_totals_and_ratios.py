from datetime import date
from decimal import Decimal

import pytest

from tieout.ledger.metrics.ratios import Ratio, calculate_ratio
from tieout.ledger.metrics.results import MetricUnavailableError, MissingPeriodError
from tieout.ledger.metrics.snapshot import open_ledger
from tieout.ledger.metrics.totals import STOCK_ADJUSTMENT_NOTE, Total, calculate_total
from tieout.ledger.money import round_half_up
from tieout.ledger.periods import MonthRange

APRIL = MonthRange(date(2026, 4, 1), date(2026, 4, 1))
BALANCES = {
    "cash_and_bank": 300,
    "receivables": 500,
    "inventory": 200,
    "fixed_asset": 1000,
    "payables": 300,
    "short_term_debt": 100,
    "long_term_debt": 400,
    "equity": 1000,
    "revenue": 1000,
    "other_income": 50,
    "cost_of_sales": 400,
    "operating_expense": 300,
    "depreciation": 100,
    "finance_cost": 20,
    "tax_expense": 30,
}


@pytest.fixture
def load_snapshot(books):
    """Each account is named after its type."""
    for group_type in BALANCES:
        books.add_account(group_type, group_type)

    def load(**changed_balances):
        books.set_balances("2026-04", BALANCES | changed_balances)
        return open_ledger(books.session, books.company).snapshot

    return load


def test_totals_follow_their_definitions(load_snapshot):
    snapshot = load_snapshot()
    expected = {
        Total.REVENUE: 1000,
        Total.EXPENSES: 850,
        Total.GROSS_PROFIT: 600,
        Total.EBITDA: 300,
        Total.PROFIT_BEFORE_TAX: 230,
        Total.NET_PROFIT: 200,
        Total.WORKING_CAPITAL: 600,
        Total.NET_WORTH: 1200,
    }

    assert {total: calculate_total(snapshot, total, APRIL).value for total in expected} == expected


def test_ratios_follow_their_definitions(load_snapshot):
    snapshot = load_snapshot()
    expected = {
        Ratio.NET_MARGIN: "20.00",
        Ratio.CURRENT_RATIO: "2.50",
        Ratio.QUICK_RATIO: "2.00",
        Ratio.DEBT_TO_EQUITY: "0.42",
        Ratio.RETURN_ON_EQUITY: "16.67",
        Ratio.RETURN_ON_CAPITAL: "12.50",
        Ratio.INVENTORY_TURNOVER: "2.00",
        Ratio.RECEIVABLE_DAYS: "15.00",
        Ratio.PAYABLE_DAYS: "22.50",
        Ratio.INTEREST_COVER: "10.00",
    }

    assert {
        key: str(round_half_up(calculate_ratio(snapshot, key, APRIL).value)) for key in expected
    } == expected


def test_overdrawn_bank_is_a_current_liability_in_ratios(load_snapshot):
    assert calculate_ratio(load_snapshot(cash_and_bank=-100), Ratio.CURRENT_RATIO, APRIL).value == Decimal(
        "1.4"
    )


def test_overdrawn_bank_is_debt_in_ratios(load_snapshot):
    assert calculate_ratio(load_snapshot(cash_and_bank=-100), Ratio.DEBT_TO_EQUITY, APRIL).value == Decimal(
        "0.5"
    )


@pytest.mark.parametrize("equity", [-200, -500])
def test_ratio_on_a_zero_or_negative_base_is_not_meaningful(load_snapshot, equity):
    with pytest.raises(MetricUnavailableError, match="not meaningful"):
        calculate_ratio(load_snapshot(equity=equity), Ratio.DEBT_TO_EQUITY, APRIL)


def test_month_that_was_not_imported_is_missing_rather_than_zero(load_snapshot):
    with pytest.raises(MissingPeriodError, match="May 2026"):
        calculate_total(load_snapshot(), Total.REVENUE, APRIL.shift(1))


@pytest.mark.parametrize(("opening_stock", "expected"), [(200, (STOCK_ADJUSTMENT_NOTE,)), (150, ())])
def test_margin_is_before_stock_adjustment_only_while_inventory_has_not_moved(
    books, load_snapshot, opening_stock, expected
):
    books.set_balances("2026-03", {"inventory": opening_stock})

    assert calculate_ratio(load_snapshot(), Ratio.GROSS_MARGIN, APRIL).notes == expected
