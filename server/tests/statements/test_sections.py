"""Statements that print no signs, and list deposits and withdrawals apart."""

import pytest

from tests.support.statements import list_amounts, read_rows
from tieout.statements.statement import InvalidStatementError

HEADER = "Date,Description,Amount"
DEPOSITS = ["Deposits and additions", HEADER, "12/02/2026,Apex,250.50", "Total deposits,,250.50"]
WITHDRAWALS = ["Electronic withdrawals", HEADER, "12/15/2026,Orion,100.00"]


def read_sections(closing_balance, *rows):
    return read_rows("Beginning balance,1000.00", f"Ending balance,{closing_balance}", *rows)


def test_each_section_takes_the_sign_that_leads_to_the_closing_balance():
    assert list_amounts(read_sections("1150.50", *DEPOSITS, *WITHDRAWALS)) == ["250.50", "-100.00"]


def test_type_column_separates_sections():
    rows = [
        "Date,Description,Type,Amount",
        "12/02/2026,Apex,Receipt,250.50",
        "12/15/2026,Orion,Payment,100.00",
    ]

    assert list_amounts(read_sections("1150.50", *rows)) == ["250.50", "-100.00"]


def test_checks_may_be_printed_side_by_side():
    checks = ["Checks paid", "Check no.,Date paid,Amount,Check no.,Date paid,Amount"]

    statement = read_sections("1180.50", *DEPOSITS, *checks, "101,12/14/2026,30.00,102,12/16/2026,40.00")

    assert [(line.reference, str(line.amount)) for line in statement.lines[1:]] == [
        ("101", "-30.00"),
        ("102", "-40.00"),
    ]


def test_daily_balances_are_not_lines():
    balances = ["Daily ending balance", "Date,Amount", "12/02/2026,1250.50", "12/15/2026,1150.50"]

    assert list_amounts(read_sections("1150.50", *DEPOSITS, *WITHDRAWALS, *balances)) == ["250.50", "-100.00"]


def test_sections_that_add_up_under_two_choices_of_signs_are_refused():
    with pytest.raises(InvalidStatementError, match="does not lead from the opening balance"):
        read_sections("1000.00", *DEPOSITS, "Withdrawals", HEADER, "12/15/2026,Orion,250.50")
