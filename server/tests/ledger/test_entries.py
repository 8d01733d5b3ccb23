import pytest


@pytest.fixture(autouse=True)
def entries(books):
    books.add_account("Payables", "payables")
    books.add_account("Freight", "operating_expense")
    books.add_account("Bank", "cash_and_bank")
    books.set_balances("2026-11", {"Payables": "70", "Freight": "70"})
    books.set_balances("2026-12", {"Payables": "370", "Freight": "375"})
    books.add_voucher("2026-11-30", "B-1", {"Freight": "70", "Payables": "-70"}, "Vega")
    books.add_voucher("2026-12-01", "B-2", {"Freight": "100", "Payables": "-100"}, "Vega")
    books.add_voucher("2026-12-31", "B-3", {"Freight": "200", "Payables": "-200"}, "Sharma")
    books.add_voucher("2026-12-15", "P-1", {"Freight": "5", "Bank": "-5"})


def get_page(user, books, name, **parameters):
    defaults = {"glGroupId": str(books.groups[name].id), "firstMonth": "2026-12", "lastMonth": "2026-12"}
    return user.get("/ledger-entries", params=defaults | parameters)


def list_vouchers(response):
    return [entry["voucher"] for entry in response.json()["entries"]]


def test_entries_of_the_range_come_newest_first_in_the_natural_sign(viewer, books):
    entries = get_page(viewer, books, "Payables").json()["entries"]

    assert [(entry["partyName"], entry["amount"]) for entry in entries] == [
        ("Sharma", "200.00"),
        ("Vega", "100.00"),
    ]


def test_page_carries_the_balance_and_movement_of_the_group(viewer, books):
    page = get_page(viewer, books, "Payables").json()

    assert (page["closingBalance"], page["movement"], page["entryTotal"]) == ("370.00", "300.00", "300.00")


def test_page_reports_the_movement_that_its_entries_do_not_cover(viewer, books):
    assert get_page(viewer, books, "Bank").json()["entryGap"] == "5.00"


def test_party_filter_narrows_the_entries(viewer, books):
    response = get_page(viewer, books, "Freight", firstMonth="2026-11", partyId=books.parties["Vega"].id)

    assert list_vouchers(response) == ["B-2", "B-1"]


def test_voucher_accounts_filter_narrows_the_entries(viewer, books):
    account_ids = [books.accounts["Bank"].id, books.accounts["Freight"].id]

    assert list_vouchers(get_page(viewer, books, "Freight", voucherAccountIds=account_ids)) == ["P-1"]


def test_pages_hold_each_entry_of_one_day_once(viewer, books):
    for index in range(60):
        books.add_voucher("2026-12-10", f"R-{index:02d}", {"Bank": "1"})

    first_page = get_page(viewer, books, "Bank")
    second_page = get_page(viewer, books, "Bank", cursor=first_page.json()["nextCursor"])

    expected = ["P-1", *(f"R-{index:02d}" for index in reversed(range(60)))]
    assert list_vouchers(first_page) + list_vouchers(second_page) == expected
    assert second_page.json()["nextCursor"] is None


@pytest.mark.parametrize(
    "parameters", [{"firstMonth": "2027-01"}, {"lastMonth": "2026-13"}, {"partyId": 2**40}]
)
def test_invalid_query_is_refused(viewer, books, parameters):
    assert get_page(viewer, books, "Freight", **parameters).status_code == 422


def test_entries_of_another_company_are_not_found(create_user_client, other_company, books):
    outsider = create_user_client("Dana", "viewer", [other_company])

    assert get_page(outsider, books, "Freight").status_code == 404
