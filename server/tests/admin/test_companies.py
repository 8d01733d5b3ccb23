from tests.support.admin_site import get_text
from tests.support.reconciliations import ReconciliationClient

COMPANY_FIELDS = {"name": "Nilgiri Tea", "currency": "usd", "fiscal_year_start_month": "1"}


def test_empty_database_shows_the_setup_steps(browser):
    assert "Set up Tieout" in get_text(browser.get("/"))


def test_setup_steps_disappear_once_a_user_can_see_balances(browser, books, maker):
    books.set_balances("2026-12", {})

    assert "Set up Tieout" not in get_text(browser.get("/"))


def test_created_company_is_listed(browser):
    browser.post("/companies/new", COMPANY_FIELDS)

    assert "Nilgiri Tea USD · Fiscal year from January Nothing imported" in get_text(browser.get("/"))


def test_duplicate_name_is_refused(browser, company):
    assert "already exists" in get_text(
        browser.post("/companies/new", COMPANY_FIELDS | {"name": company.name})
    )


def test_changed_settings_reach_the_app(browser, company, maker):
    browser.post(f"/companies/{company.id}/settings", COMPANY_FIELDS)

    summary = maker.get("/companies").json()[0]
    assert (summary["name"], summary["currency"], summary["fiscalYearStartMonth"]) == (
        "Nilgiri Tea",
        "USD",
        1,
    )


def test_currency_and_fiscal_year_are_fixed_after_a_submission(browser, company, books, maker):
    books.add_account("Bank", "cash_and_bank")
    books.set_balances("2026-12", {"Bank": "1000"})
    ReconciliationClient(books.get_reconciliation_id("Bank", "2026-12")).submit_without_difference(maker)

    response = browser.post(f"/companies/{company.id}/settings", COMPANY_FIELDS)

    assert (response.status_code, maker.get("/companies").json()[0]["currency"]) == (422, "INR")
