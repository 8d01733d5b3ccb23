from decimal import Decimal

import pytest

from tests.support.attachments import upload_file
from tests.support.reconciliations import ReconciliationClient
from tieout.attachments import extraction
from tieout.attachments.extractor import extract_content
from tieout.documents.file_types import FileType


@pytest.fixture
def attach_statement(maker, company, run_jobs, monkeypatch):
    """Attach a statement of (date, description, credit-positive amount) lines, and return its id."""
    # The child process is tested with the attachments. Starting one for each file is slow.
    monkeypatch.setattr(
        extraction, "extract_in_child_process", lambda path, mime: extract_content(path, FileType(mime))
    )

    def attach(reconciliation, opening_balance, lines, heading="From 01/12/2026 to 31/12/2026"):
        balance = Decimal(opening_balance)
        rows = [heading, "Date,Narration,Debit,Credit,Balance"]
        for day, description, amount in lines:
            balance += Decimal(amount)
            columns = f"{amount[1:]}," if amount.startswith("-") else f",{amount}"
            rows.append(f"{day},{description},{columns},{abs(balance)} {'Dr' if balance < 0 else 'Cr'}")
        response = upload_file(maker, company, "\n".join(rows).encode(), "statement.csv", reconciliation.id)
        run_jobs()
        return response.json()["id"]

    return attach


@pytest.fixture
def get_proposal(maker):
    def get(reconciliation, attachment_id, **parameters):
        path = f"{reconciliation.path}/statement-proposal"
        return maker.get(path, params={"attachmentId": attachment_id, **parameters}).json()

    return get


@pytest.fixture
def open_reconciliation(books):
    return lambda name, month="2026-12": ReconciliationClient(books.get_reconciliation_id(name, month))


@pytest.fixture
def bank(books, open_reconciliation):
    """December opens at 1000.00, receives 300.00, pays 200.00 on the 29th, and closes at 1100.00."""
    books.add_account("Bank", "cash_and_bank")
    books.set_balances("2026-11", {"Bank": "1000.00"})
    books.set_balances("2026-12", {"Bank": "1100.00"})
    books.add_voucher("2026-12-05", "RV-1", {"Bank": "300.00"}, party="Apex Motors")
    books.add_voucher("2026-12-29", "PV-1", {"Bank": "-200.00"}, party="Orion Alloys", reference="000451")
    return open_reconciliation("Bank")
