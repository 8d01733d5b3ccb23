import pytest

from tests.support.admin_site import get_hidden_fields, get_text
from tests.support.books import Books
from tests.support.reconciliations import ReconciliationClient
from tests.support.variances import get_variance


@pytest.fixture(autouse=True)
def ledger(books):
    books.add_account("Bank", "cash_and_bank")
    books.add_account("Cash", "cash_and_bank")
    books.set_balances("2026-12", {"Bank": "1000", "Cash": "50"})


@pytest.fixture
def list_balances(maker, company):
    def list_by_name():
        parameters = {"companyId": str(company.id), "fiscalYear": 2026, "period": 9}
        rows = maker.get("/reconciliations", params=parameters).json()
        return {row["glGroup"]["name"]: row["ledgerBalance"] for row in rows}

    return list_by_name


@pytest.fixture
def submit(books, maker):
    def submit_group(name):
        reconciliation = ReconciliationClient(books.get_reconciliation_id(name, "2026-12"))
        reconciliation.submit_without_difference(maker)
        return reconciliation

    return submit_group


@pytest.fixture
def save_bank(browser, books):
    defaults = {"name": "Bank", "type": "cash_and_bank"}
    return lambda **fields: browser.post(f"/gl-groups/{books.groups['Bank'].id}", defaults | fields)


@pytest.fixture
def move_cash(browser, books):
    defaults = {"account_ids": books.accounts["Cash"].id, "destination_id": str(books.groups["Bank"].id)}
    path = f"/gl-groups/{books.groups['Cash'].id}/move-accounts"
    return lambda **fields: browser.post(path, defaults | fields)


def test_list_shows_type_and_latest_balance(browser, company):
    assert "Bank Cash and bank 1 ₹1,000.00" in get_text(browser.get(f"/companies/{company.id}/gl-groups"))


def test_signed_off_group_is_renamed_without_confirmation(save_bank, submit, list_balances):
    submit("Bank")

    save_bank(name="HDFC")

    assert list_balances() == {"HDFC": "1000.00", "Cash": "50.00"}


def test_name_of_another_group_is_refused(save_bank):
    assert "Another GL group is named" in get_text(save_bank(name="CASH"))


def test_liability_type_reverses_the_sign(save_bank, list_balances):
    save_bank(type="short_term_debt")

    assert list_balances()["Bank"] == "-1000.00"


def test_type_change_replaces_the_cached_variances(save_bank, maker, company):
    parameters = {"companyId": str(company.id), "fiscalYear": 2026, "period": 9, "mode": "MoM"}
    maker.get("/variances", params=parameters)

    save_bank(type="short_term_debt")

    items = maker.get("/variances", params=parameters).json()["items"]
    assert {item["glGroup"]["name"]: item["current"] for item in items}["Bank"] == "-1000.00"


def test_type_change_replaces_the_explanation(save_bank, maker, books):
    books.set_balances("2026-11", {"Bank": "400", "Cash": "50"})
    get_variance(maker, books, "Bank")

    save_bank(type="short_term_debt")

    assert get_variance(maker, books, "Bank")["insight"]["text"].startswith("The debit balance of Bank rose")


def test_type_change_under_submitted_work_waits_for_confirmation(save_bank, submit, list_balances):
    submit("Bank")

    response = save_bank(type="short_term_debt")

    assert "Bank Reopens Dec 2026 ₹1,000.00 −₹1,000.00" in get_text(response)
    assert list_balances()["Bank"] == "1000.00"


def test_confirmation_reopens_the_work(move_cash, submit, maker):
    bank = submit("Bank")

    move_cash(confirmed_digest=get_hidden_fields(move_cash())["confirmed_digest"])

    detail = bank.get_detail(maker)
    assert (detail["status"], detail["ledgerBalance"]) == ("in_progress", "1050.00")


def test_confirmation_does_not_cover_work_submitted_later(move_cash, submit, maker):
    submit("Bank")
    digest = get_hidden_fields(move_cash())["confirmed_digest"]
    cash = submit("Cash")

    move_cash(confirmed_digest=digest)

    assert cash.get_detail(maker)["status"] == "submitted"


def test_emptied_group_without_work_is_removed(move_cash, list_balances, run_jobs):
    run_jobs()

    move_cash()

    assert list_balances() == {"Bank": "1050.00"}


def test_emptied_group_with_work_is_kept(move_cash, list_balances, books, maker):
    ReconciliationClient(books.get_reconciliation_id("Cash", "2026-12")).add_note(maker)

    move_cash()

    assert list_balances() == {"Bank": "1050.00", "Cash": "0.00"}


def test_accounts_move_to_a_new_group(move_cash, list_balances):
    move_cash(destination_id="", new_group_name="Petty Cash")

    assert list_balances() == {"Bank": "1000.00", "Petty Cash": "50.00"}


def test_move_without_accounts_creates_no_group(browser, company, move_cash):
    response = move_cash(account_ids=[], destination_id="", new_group_name="Petty Cash")

    assert "Select the accounts to move" in get_text(response)
    assert "Petty Cash" not in get_text(browser.get(f"/companies/{company.id}/gl-groups"))


def test_group_of_another_company_is_refused(move_cash, session, other_company):
    other_books = Books(session, other_company)
    other_books.add_account("Bank", "cash_and_bank")

    assert move_cash(destination_id=str(other_books.groups["Bank"].id)).status_code == 422
