from datetime import date
from decimal import Decimal
from random import Random

import pytest
from sqlalchemy import event

from tests.support.books import Books
from tests.support.variances import get_variance, list_monthly_entries, post_history
from tieout.companies.service import create_company
from tieout.ledger.comparisons import ComparisonMode
from tieout.ledger.periods import MonthRange
from tieout.variances.analysis import analyze_mode
from tieout.variances.drivers import DriverKind
from tieout.variances.explanation import list_explanation_sentences


def list_drivers(variance):
    return [(driver["label"], driver["amount"]) for driver in variance["drivers"]]


@pytest.mark.parametrize("start_month", range(1, 13))
@pytest.mark.parametrize("group_type", ["revenue", "payables"])
def test_entry_drivers_sum_to_the_change(session, start_month, group_type):
    random = Random(start_month)
    books = Books(session, create_company(session, "Seeded", "USD", start_month))
    parties = [None, *(f"Party {index}" for index in range(11))]
    entries = [
        (f"{month:%Y-%m}-15", random.choice(parties), Decimal(random.randint(-50_000, 99_999)) / 100)
        for month in MonthRange(date(2025, 8, 1), date(2026, 12, 1)).list_months()
        for _ in range(random.randint(0, 4))
    ]
    post_history(books, "Group", group_type, entries, first_month="2025-07")

    for month in (date(2026, 10, 1), date(2026, 11, 1), date(2026, 12, 1)):
        for mode in ComparisonMode:
            analysis = analyze_mode(session, books.company, books.groups["Group"], month, mode)
            drivers = [driver for driver in analysis.drivers if driver.kind is not DriverKind.ENTRY_GAP]
            assert sum(driver.amount for driver in drivers) == analysis.variance.change
            assert 1 <= len(list_explanation_sentences(analysis)) <= 3


def test_drivers_beyond_the_largest_eight_are_totalled_as_other(viewer, books):
    post_history(books, "Sales", "revenue", [("2026-12-10", f"Party {size}", size) for size in range(1, 11)])

    assert list_drivers(get_variance(viewer, books, "Sales"))[-2:] == [
        ("Party 3", "3.00"),
        ("Other", "3.00"),
    ]


def test_many_small_parties_count_in_the_total_and_in_the_breadth(viewer, books):
    entries = [
        (f"2026-{month}-10", f"Party {size}", size * factor)
        for size in range(1, 31)
        for month, factor in ((11, 1), (12, 2))
    ]
    post_history(books, "Sales", "revenue", entries, first_month="2026-10")

    variance = get_variance(viewer, books, "Sales")

    assert list_drivers(variance)[-2:] == [("Party 23", "23.00"), ("Other", "253.00")]
    assert "a broad rise across all 30 customers" in variance["insight"]["text"]


def test_accounts_under_a_debtors_heading_are_the_parties(viewer, books):
    post_history(books, "Debtors", "receivables", [("2026-12-10", None, 100)])
    books.accounts["Debtors"].name, books.accounts["Debtors"].is_party = "Apex Motors", True
    books.session.commit()

    assert list_drivers(get_variance(viewer, books, "Debtors")) == [("Apex Motors", "100.00")]


@pytest.mark.parametrize(
    ("narrations", "expected"),
    [
        (("Salary for Nov 2026", "Salary for Dec 2026"), "Salary"),
        (("Being wages paid", "Being bonus accrued"), "Entries against Trade Control"),
    ],
)
def test_entries_without_a_party_are_labelled_by_what_they_share(viewer, books, narrations, expected):
    post_history(
        books, "Payroll", "operating_expense", list_monthly_entries(None, [10, 15]), has_entries=False
    )
    for day, amount, narration in zip(("2026-11-30", "2026-12-31"), (10, 15), narrations, strict=True):
        books.add_voucher(day, "JV", {"Payroll": amount, "Trade Control": -amount}, narration=narration)

    assert list_drivers(get_variance(viewer, books, "Payroll")) == [(expected, "5.00")]


def test_query_count_does_not_depend_on_the_number_of_entries(session, books):
    post_history(books, "Sales", "revenue", list_monthly_entries("Apex", [10, 15]))

    def count_queries():
        statements = []
        event.listen(
            session.connection(), "before_cursor_execute", lambda *details: statements.append(details)
        )
        analyze_mode(session, books.company, books.groups["Sales"], date(2026, 12, 1), ComparisonMode.MOM)
        return len(statements)

    initial_count = count_queries()
    for index in range(30):
        books.add_voucher("2026-12-20", f"S-{index}", {"Sales": -1}, f"Party {index}")

    assert count_queries() == initial_count


def test_movement_without_entries_is_its_own_driver(viewer, books):
    post_history(books, "Sales", "revenue", [("2026-12-10", "Apex", 100)])
    books.set_balances("2026-12", {"Sales": "130"})

    assert list_drivers(get_variance(viewer, books, "Sales")) == [
        ("Apex", "100.00"),
        ("Not covered by entries", "30.00"),
    ]


def test_profit_of_last_year_drives_equity_in_period_one(viewer, books):
    books.add_account("Sales", "revenue")
    books.add_account("Reserves", "equity")
    books.set_balances("2026-03", {"Sales": "900", "Reserves": "100"})
    books.set_balances("2026-04", {"Reserves": "1000"})

    variance = get_variance(viewer, books, "Reserves", month="2026-04")

    assert list_drivers(variance) == [("Last year’s profit", "900.00")]


def test_driver_opens_exactly_its_entries(viewer, books):
    post_history(books, "Sales", "revenue", [("2026-12-10", None, 100), ("2026-12-11", "Apex", 40)])
    driver = get_variance(viewer, books, "Sales")["drivers"][0]
    entry_filter = {name: value for name, value in driver["entryFilter"].items() if value}
    months = {name: driver["current"][name] for name in ("firstMonth", "lastMonth")}

    page = viewer.get(
        "/ledger-entries", params={"glGroupId": str(books.groups["Sales"].id), **months, **entry_filter}
    )

    assert page.json()["entryTotal"] == driver["amount"] == "100.00"


def test_drivers_are_marked_new_stopped_or_unusual(viewer, books):
    entries = [
        *list_monthly_entries("Apex", [100] * 7 + [900]),
        *list_monthly_entries("Trident", [100] * 7 + [101]),
        *list_monthly_entries("Zephyr", [100] * 7 + [0]),
        ("2026-12-10", "Nimbus", 50),
    ]
    post_history(books, "Sales", "revenue", entries)

    patterns = {
        driver["label"]: driver["pattern"] for driver in get_variance(viewer, books, "Sales")["drivers"]
    }

    assert patterns == {"Apex": "unusual", "Zephyr": "stopped", "Nimbus": "new", "Trident": None}


def test_six_comparable_periods_leave_missing_ones_empty(viewer, books):
    post_history(books, "Sales", "revenue", list_monthly_entries("Apex", [5, 6, 7, 8]), first_month="2026-09")

    periods = get_variance(viewer, books, "Sales")["periodAmounts"]

    assert [period["amount"] for period in periods] == [None, None, None, "6.00", "7.00", "8.00"]
