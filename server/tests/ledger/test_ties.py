from datetime import date
from decimal import Decimal

import pytest

from tieout.ledger.periods import MonthRange
from tieout.ledger.ties import list_ties


@pytest.fixture(autouse=True)
def accounts(books):
    books.add_account("Bank", "cash_and_bank")
    books.add_account("Sales", "revenue")
    books.add_account("Reserves", "equity")


def get_gaps(books, month):
    ties = list_ties(books.session, books.company, MonthRange(month, month), books.groups.values())
    names = {group.id: name for name, group in books.groups.items()}
    return {names[tie.gl_group_id]: tie.gap for tie in ties}


def test_gap_is_the_movement_that_entries_do_not_cover(books):
    books.set_balances("2026-11", {"Bank": "100", "Sales": "100"})
    books.set_balances("2026-12", {"Bank": "350", "Sales": "350"})
    books.add_voucher("2026-12-31", "S-1", {"Bank": "200", "Sales": "-200"})

    assert get_gaps(books, date(2026, 12, 1)) == {"Bank": Decimal(50), "Sales": Decimal(50), "Reserves": 0}


def test_month_after_a_missing_month_is_left_out(books):
    books.set_balances("2026-12", {"Bank": "350", "Sales": "350"})

    assert get_gaps(books, date(2026, 12, 1)) == {}


def test_profit_moving_into_equity_is_not_a_gap(books):
    books.set_balances("2026-03", {"Bank": "900", "Sales": "900"})
    books.set_balances("2026-04", {"Bank": "900", "Reserves": "900"})

    assert get_gaps(books, date(2026, 4, 1)) == {"Bank": 0, "Sales": 0, "Reserves": 0}


def test_equity_movement_other_than_the_profit_is_a_gap(books):
    books.set_balances("2026-03", {"Bank": "900", "Sales": "900"})
    books.set_balances("2026-04", {"Bank": "900", "Reserves": "700"})

    assert get_gaps(books, date(2026, 4, 1))["Reserves"] == Decimal(700)


def test_closing_voucher_is_ignored(books):
    books.set_balances("2026-02", {"Bank": "900", "Sales": "900"})
    books.set_balances("2026-03", {"Bank": "900", "Sales": "900"})
    books.add_voucher("2026-03-31", "CL-1", {"Sales": "900", "Reserves": "-900"})

    assert get_gaps(books, date(2026, 3, 1)) == {"Bank": 0, "Sales": 0, "Reserves": 0}
