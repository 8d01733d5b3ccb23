import pytest


@pytest.fixture(autouse=True)
def accounts(books):
    books.add_account("Bank", "cash_and_bank", "1010")
    books.add_account("Sales", "revenue", "4010")
    books.add_account("Rent", "operating_expense", "6020")


def get_variances(user, company, mode):
    parameters = {"companyId": str(company.id), "fiscalYear": 2026, "period": 9, "mode": mode}
    return user.get("/variances", params=parameters)


def get_items(user, company, mode):
    return {item["glGroup"]["name"]: item for item in get_variances(user, company, mode).json()["items"]}


@pytest.fixture
def last_quarter(books):
    books.set_balances("2026-10", {"Bank": "500", "Sales": "700", "Rent": "70"})
    books.set_balances("2026-11", {"Bank": "600", "Sales": "800", "Rent": "80"})
    books.set_balances("2026-12", {"Bank": "570", "Sales": "950", "Rent": "95"})


def test_income_compares_monthly_activity(viewer, company, last_quarter):
    sales = get_items(viewer, company, "MoM")["Sales"]

    assert [sales[field] for field in ("current", "prior", "change", "changePct")] == [
        "150.00",
        "100.00",
        "50.00",
        "50.00",
    ]


def test_items_are_ranked_by_absolute_change(viewer, company, last_quarter):
    assert list(get_items(viewer, company, "MoM")) == ["Sales", "Bank", "Rent"]


def test_only_income_and_expenses_are_favourable_or_not(viewer, company, last_quarter):
    items = get_items(viewer, company, "MoM")

    assert {name: item["isFavourable"] for name, item in items.items()} == {
        "Sales": True,
        "Bank": None,
        "Rent": False,
    }


def test_missing_period_gives_no_amount(viewer, company, last_quarter):
    bank = get_items(viewer, company, "QoQ")["Bank"]

    assert (bank["current"], bank["prior"], bank["change"]) == ("570.00", None, None)


def test_missing_periods_are_named(viewer, company, last_quarter):
    variances = get_variances(viewer, company, "QoQ").json()

    assert variances["profitAndLoss"]["missingMonths"] == ["Jun 2026", "Sep 2026"]


def test_group_absent_from_an_imported_period_has_a_prior_of_zero(viewer, company, books):
    books.set_balances("2025-12", {"Sales": "10"})
    books.set_balances("2026-12", {"Bank": "500"})

    bank = get_items(viewer, company, "YoY")["Bank"]

    assert (bank["prior"], bank["change"], bank["changePct"]) == ("0.00", "500.00", None)


def test_group_first_known_in_a_later_period_is_not_listed(viewer, company, books):
    books.set_balances("2026-12", {"Bank": "500"})
    books.set_balances("2027-01", {"Bank": "500", "Rent": "10"})

    assert list(get_items(viewer, company, "MoM")) == ["Bank"]


def test_variances_of_another_company_are_not_found(viewer, other_company):
    assert get_variances(viewer, other_company, "MoM").status_code == 404
