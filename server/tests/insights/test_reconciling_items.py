import pytest

from tests.support.attachments import SAMPLE_DIRECTORY, read_sample, upload_file
from tests.support.reconciliations import ReconciliationClient
from tests.support.variances import post_history


@pytest.fixture
def payables(books, maker):
    post_history(books, "Payables", "payables", [("2026-05-10", "Orion", 5000), ("2026-12-03", "Vega", 1175)])
    reconciliation = ReconciliationClient(books.get_reconciliation_id("Payables", "2026-12"))
    reconciliation.set_balance(maker, "4800")
    return reconciliation


def add_item(maker, reconciliation, amount, day="2026-12-30"):
    response = reconciliation.post_action(
        maker, "items", date=day, description="Disputed bill", amount=amount
    )
    return response.json()["insight"]["text"]


def test_hint_is_about_the_amount_that_items_leave_unexplained(maker, payables):
    assert add_item(maker, payables, "200").startswith(
        "After one reconciling item, the ledger is still ₹1,175.00 above the supporting balance. "
        "One bill is exactly that amount"
    )


def test_old_item_is_pointed_out(maker, payables):
    assert "₹1,375.00 for “Disputed bill”, is 91 days old" in add_item(maker, payables, "1375", "2026-10-01")


def test_applied_statement_names_the_lines_that_need_booking(run_cli, run_jobs, company, maker):
    run_cli("import-balances", SAMPLE_DIRECTORY / "trial-balances-2026-11-12.csv", "--company", company.name)
    run_cli("import-entries", SAMPLE_DIRECTORY / "ledger-entries-2026-12.csv", "--company", company.name)
    rows = maker.get("/reconciliations", params={"companyId": company.id, "fiscalYear": 2026, "period": 9})
    bank = ReconciliationClient(rows.json()[0]["id"])
    file_name = "bank-statement-2026-12.csv"
    attachment = upload_file(maker, company, read_sample(file_name), file_name, bank.id).json()
    run_jobs()

    text = bank.post_action(maker, "apply-statement", attachmentId=attachment["id"]).json()["insight"]["text"]

    assert text.startswith(
        "74 of 76 statement lines match the ledger. The difference is fully explained by six reconciling "
        "items: four not yet on the statement, while ₹590.00 for “SMS ALERT CHARGES INCL GST” and "
        "₹4,624.67 for “CREDIT INTEREST CAPITALISED” still need booking."
    )
