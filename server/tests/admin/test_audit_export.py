from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.admin_site import get_text


@pytest.fixture
def export_path(books, company):
    books.add_account("Bank", "cash_and_bank")
    books.set_balances("2026-12", {"Bank": "1000"})
    return f"/companies/{company.id}/audit-export"


def test_periods_are_listed_with_their_sign_off(browser, export_path):
    assert "Dec 2026 0 of 1 approved" in get_text(browser.get(export_path))


def test_download_holds_the_workbook(browser, export_path):
    archive = ZipFile(BytesIO(browser.get(f"{export_path}/2026-12-01").content))

    assert "Reconciliations.xlsx" in archive.namelist()


def test_download_is_audited(browser, export_path):
    browser.get(f"{export_path}/2026-12-01")

    assert "Downloaded audit export · Kaveri Works Dec 2026" in get_text(browser.get("/audit-log"))


def test_period_that_was_not_imported_is_not_found(browser, export_path):
    assert browser.get(f"{export_path}/2026-11-01").status_code == 404
