from tests.support.reconciliations import ReconciliationClient


def test_insight_names_the_period_to_import(viewer, books):
    books.add_account("Bank", "cash_and_bank")
    books.set_balances("2026-12", {"Bank": "1000"})
    bank = ReconciliationClient(books.get_reconciliation_id("Bank", "2026-12"))

    assert "the trial balance for Nov 2026 is not imported" in bank.get_detail(viewer)["insight"]["text"]
