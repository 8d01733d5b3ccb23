import pytest

ORION_BILL = ("2026-12-10", "Invoice", "-400.00")
UNBOOKED_BILL = ("2026-12-28", "Invoice", "-60.00")


@pytest.fixture
def payables(books, open_reconciliation):
    """Orion Alloys is owed 100.00 and then 500.00. Nandi Packaging is owed 250.00 more."""
    books.add_account("Payables", "payables")
    books.set_balances("2026-11", {"Payables": "100.00"})
    books.set_balances("2026-12", {"Payables": "750.00"})
    books.add_voucher("2026-11-10", "PI-1", {"Payables": "-100.00"}, party="Orion Alloys")
    books.add_voucher("2026-12-10", "PI-2", {"Payables": "-400.00"}, party="Orion Alloys")
    books.add_voucher("2026-12-11", "PI-3", {"Payables": "-250.00"}, party="Nandi Packaging")
    return open_reconciliation("Payables")


@pytest.fixture
def vendor_statement_id(payables, attach_statement):
    return attach_statement(payables, "-100.00", [ORION_BILL, UNBOOKED_BILL])


def test_vendor_statement_is_compared_with_that_vendor_alone(payables, vendor_statement_id, get_proposal):
    proposal = get_proposal(payables, vendor_statement_id)

    assert (proposal["scopeName"], proposal["ledgerBalance"], proposal["closingBalance"]) == (
        "Orion Alloys",
        "500.00",
        "560.00",
    )
    assert [item["amount"] for item in proposal["items"]] == ["-60.00"]


def test_vendor_statement_never_sets_the_groups_balance(maker, payables, vendor_statement_id):
    detail = payables.post_action(maker, "apply-statement", attachmentId=vendor_statement_id).json()

    assert (detail["supportingBalance"], detail["notes"], len(detail["reconcilingItems"])) == (None, [], 1)


def test_second_vendors_statement_keeps_the_first_ones_items(
    maker, payables, vendor_statement_id, attach_statement
):
    payables.post_action(maker, "apply-statement", attachmentId=vendor_statement_id)
    heading = "NANDI PACKAGING PVT LTD 01/12/2026 to 31/12/2026"
    attachment_id = attach_statement(payables, "0.00", [("2026-12-15", "Invoice", "-9.00")], heading)

    detail = payables.post_action(maker, "apply-statement", attachmentId=attachment_id).json()

    assert [item["amount"] for item in detail["reconcilingItems"]] == ["250.00", "-9.00", "-60.00"]


def test_vendor_balance_is_unknown_without_opening_balances(
    books, payables, vendor_statement_id, get_proposal
):
    books.set_balances("2026-12", {"Payables": "9750.00"})

    proposal = get_proposal(payables, vendor_statement_id)

    assert (proposal["ledgerBalance"], proposal["flags"][0]["code"]) == (None, "party_balance_unknown")


def test_statement_of_an_unknown_vendor_cannot_be_applied(payables, attach_statement, get_proposal):
    proposal = get_proposal(payables, attach_statement(payables, "-7.00", [UNBOOKED_BILL]))

    assert (proposal["canApply"], proposal["flags"][0]["code"]) == (False, "other_account")


def test_statement_that_covers_every_vendor_is_for_the_group(payables, attach_statement, get_proposal):
    attachment_id = attach_statement(payables, "-100.00", [ORION_BILL, ("2026-12-11", "Invoice", "-250.00")])

    assert get_proposal(payables, attachment_id)["scopeKind"] == "group"


def test_statement_for_one_of_two_bank_accounts_is_for_that_account(
    session, company, books, open_reconciliation, attach_statement, get_proposal
):
    for name in ("Banks", "ICICI"):
        books.add_account(name, "cash_and_bank")
    books.accounts["ICICI"].gl_group_id = books.groups["Banks"].id
    books.set_balances("2026-12", {"Banks": "5000.00", "ICICI": "1300.00"})
    books.add_voucher("2026-12-05", "RV-1", {"ICICI": "300.00"})
    books.add_voucher("2026-12-07", "RV-2", {"Banks": "80.00"})
    banks = open_reconciliation("Banks")

    proposal = get_proposal(banks, attach_statement(banks, "1000.00", [("2026-12-06", "NEFT", "300.00")]))

    assert (proposal["scopeKind"], proposal["scopeName"], proposal["difference"]) == (
        "account",
        "ICICI",
        "0.00",
    )


def test_card_statement_with_the_groups_balance_is_not_one_merchants(
    books, open_reconciliation, attach_statement, get_proposal
):
    books.add_account("Card", "other_current_liability")
    books.set_balances("2026-11", {"Card": "2000.00"})
    books.set_balances("2026-12", {"Card": "549.00"})
    books.add_voucher("2026-12-04", "CV-1", {"Card": "-450.00"}, party="Fuel Stop")
    books.add_voucher("2026-12-15", "PV-1", {"Card": "2000.00"})
    books.add_voucher("2026-12-30", "CV-2", {"Card": "-99.00"}, party="Cloudly")
    card = open_reconciliation("Card")
    lines = [("04/12/2026", "FUEL STOP", "-450.00"), ("16/12/2026", "PAYMENT", "2000.00")]

    proposal = get_proposal(card, attach_statement(card, "-2000.00", lines))

    assert (proposal["scopeKind"], proposal["closingBalance"]) == ("group", "450.00")
