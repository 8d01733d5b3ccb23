import pytest

from tests.support.reconciliations import ReconciliationClient


@pytest.fixture
def bank(books):
    """December's reconciliation of a bank account with a ledger balance of 1000.00."""
    books.add_account("Bank", "cash_and_bank", "1010")
    books.set_balances("2026-12", {"Bank": "1000.00"})
    return ReconciliationClient(books.get_reconciliation_id("Bank", "2026-12"))
