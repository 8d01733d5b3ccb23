import pytest

from tests.support.attachments import upload_file
from tests.support.reconciliations import ReconciliationClient
from tieout.attachments.storage import FileStore


@pytest.fixture
def bank(books):
    books.add_account("Bank", "cash_and_bank", "1010")
    books.set_balances("2026-12", {"Bank": "1000.00"})
    return ReconciliationClient(books.get_reconciliation_id("Bank", "2026-12"))


@pytest.fixture
def evidence_path(maker, company, bank):
    """The API path of a file that the maker attached to `bank`."""
    return f"/attachments/{upload_file(maker, company, reconciliation_id=bank.id).json()['id']}"


@pytest.fixture
def store(settings, tmp_path, monkeypatch):
    """An empty file store that the API and the jobs use."""
    monkeypatch.setattr(settings, "storage_directory", tmp_path)
    return FileStore(tmp_path)
