import errno
import re
import shutil
from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import select

from tests.support.admin_site import get_text
from tests.support.reconciliations import ReconciliationClient
from tieout.admin.uploads import jobs
from tieout.admin.uploads.storage import delete_expired_uploads, get_upload_path
from tieout.database import get_current_time
from tieout.imports.models import ImportRecord

HEADER = "Period,Name,Type,Debit,Credit\n"
DECEMBER = HEADER + "2026-12,Bank,cash_and_bank,1000,\n2026-12,Capital,equity,,1000\n"
CORRECTED_DECEMBER = DECEMBER.replace("1000", "1200")


class UploadPage:
    def __init__(self, browser, run_jobs, path):
        self.browser = browser
        self.run_jobs = run_jobs
        self.path = path

    def get_text(self):
        return get_text(self.browser.get(self.path))

    def submit(self, action="import", **fields):
        page = self.browser.get(self.path)
        shown_fields = dict(re.findall(r'name="(period|revision)" value="([^"]*)"', page.text))
        response = self.browser.post(self.path, shown_fields | {"action": action} | fields)
        self.run_jobs()
        return response


@pytest.fixture
def send_file(browser, company):
    def send(content, kind="balances"):
        return browser.post(
            f"/companies/{company.id}/imports", {"kind": kind}, files={"file": ("tb.csv", content)}
        )

    return send


@pytest.fixture
def upload(browser, send_file, run_jobs):
    def upload_and_preview(content, kind="balances"):
        path = send_file(content, kind).url.path.removeprefix("/admin")
        run_jobs()
        return UploadPage(browser, run_jobs, path)

    return upload_and_preview


@pytest.fixture
def list_rows(maker, company):
    def list_by_name():
        parameters = {"companyId": str(company.id), "fiscalYear": 2026, "period": 9}
        return {
            row["glGroup"]["name"]: row for row in maker.get("/reconciliations", params=parameters).json()
        }

    return list_by_name


def test_page_waits_for_the_worker(send_file):
    assert "Waiting for the worker" in get_text(send_file(DECEMBER))


def test_page_shows_the_progress_of_a_running_job(browser, send_file, run_jobs, monkeypatch):
    path = send_file(DECEMBER).url.path.removeprefix("/admin")
    page_texts = []
    preview_import = jobs.preview_import

    def preview_and_observe(*arguments):
        arguments[-1](0.4)
        page_texts.append(get_text(browser.get(path)))
        return preview_import(*arguments)

    monkeypatch.setattr(jobs, "preview_import", preview_and_observe)
    run_jobs()

    assert "40%" in page_texts[0]


def test_preview_shows_period_and_totals(upload):
    expected_text = "Period Dec 2026 Accounts 2 GL groups 2 Total debits ₹1,000.00 Total credits ₹1,000.00"

    assert expected_text in upload(DECEMBER).get_text()


def test_preview_imports_nothing(upload, list_rows):
    upload(DECEMBER)

    assert list_rows() == {}


def test_confirmed_import_reaches_the_app(upload, list_rows):
    upload(DECEMBER).submit()

    assert list_rows()["Bank"]["ledgerBalance"] == "1000.00"


def test_import_is_listed_in_the_history(upload, browser, company):
    upload(DECEMBER).submit()

    page_text = get_text(browser.get(f"/companies/{company.id}/imports"))

    assert "tb.csv Trial balance · 2 accounts Dec 2026 ₹1,000.00" in page_text


def test_import_is_audited(upload, browser):
    upload(DECEMBER).submit()

    assert "Imported trial balance · Kaveri Works File: tb.csv" in get_text(browser.get("/audit-log"))


def test_repeated_confirmation_imports_once(upload, browser, run_jobs, session):
    page = upload(DECEMBER)

    for _ in range(2):
        browser.post(page.path, {"revision": 1, "action": "import"})
    run_jobs()

    assert len(session.scalars(select(ImportRecord)).all()) == 1


def test_form_of_an_earlier_preview_is_ignored(upload, list_rows):
    page = upload(DECEMBER)
    page.submit("preview")

    page.submit(revision=1)

    assert list_rows() == {}


def test_corrected_period_is_previewed_before_it_is_imported(upload, list_rows):
    page = upload("Name,Type,Debit,Credit\nBank,cash_and_bank,1000,\nCapital,equity,,1000\n")

    page.submit(period="2026-12")

    assert "Period Dec 2026" in page.get_text()
    assert list_rows() == {}


def test_malformed_period_is_explained(upload):
    assert "such as 2026-12" in get_text(upload(DECEMBER).submit(period="December"))


def test_corrected_columns_are_imported(upload, list_rows):
    page = upload(DECEMBER)

    page.submit(column_3="credit", column_4="debit")
    page.submit()

    assert list_rows()["Bank"]["ledgerBalance"] == "-1000.00"


def test_unknown_column_role_is_refused(upload):
    assert upload(DECEMBER).submit(column_3="unknown").status_code == 422


def test_account_without_a_type_stops_the_import(upload, list_rows):
    page = upload(DECEMBER.replace("Bank,cash_and_bank", "Zeta,"))

    page.submit()

    assert "Nothing was imported" in page.get_text()
    assert list_rows() == {}


def test_chosen_type_is_imported(upload, list_rows):
    upload(DECEMBER.replace("Bank,cash_and_bank", "Zeta,")).submit(type_0="inventory")

    assert list_rows()["Zeta"]["glGroup"]["type"] == "inventory"


def test_renamed_account_continues_its_gl_group(upload, list_rows):
    november = HEADER + "2026-11,Rent,operating_expense,800,\n2026-11,Capital,equity,,800\n"
    upload(november).submit()
    page = upload(november.replace("2026-11", "2026-12").replace("Rent", "Office Rent"))

    page.submit(rename_0="office rent")
    page.submit()

    assert sorted(list_rows()) == ["Capital", "Office Rent"]


@pytest.fixture
def submit_work(upload, list_rows, maker):
    upload(DECEMBER).submit()
    return lambda name: ReconciliationClient(list_rows()[name]["id"]).submit_without_difference(maker)


def test_preview_shows_the_work_that_would_reopen(upload, submit_work):
    submit_work("Bank")

    assert "Bank Reopens Dec 2026 ₹1,000.00 ₹1,200.00" in upload(CORRECTED_DECEMBER).get_text()


@pytest.mark.parametrize(
    ("confirmations", "expected_status"), [([], "submitted"), (["reopen"], "in_progress")]
)
def test_work_reopens_only_with_confirmation(upload, submit_work, list_rows, confirmations, expected_status):
    submit_work("Bank")

    upload(CORRECTED_DECEMBER).submit(confirmations=confirmations)

    assert list_rows()["Bank"]["status"] == expected_status


def test_confirmation_does_not_cover_work_submitted_after_the_preview(upload, submit_work, list_rows):
    submit_work("Bank")
    page = upload(CORRECTED_DECEMBER)
    submit_work("Capital")

    page.submit(confirmations="reopen")

    assert {row["status"] for row in list_rows().values()} == {"submitted"}
    assert "Capital Reopens" in page.get_text()


def test_unreadable_amount_is_shown_with_its_row_and_column(upload):
    assert "Row 2, column D (Debit)" in upload(DECEMBER.replace("1000,\n", "1O00,\n")).get_text()


def test_file_that_is_not_a_table_fails(upload):
    assert "Nothing was imported" in upload(b"\x89PNG\r\n\x1a\n" + bytes(100)).get_text()


def test_job_that_always_fails_can_be_retried(browser, send_file, run_jobs, monkeypatch):
    path = send_file(DECEMBER).url.path.removeprefix("/admin")
    with monkeypatch.context() as patch:
        patch.setattr(jobs, "preview_import", Mock(side_effect=OSError))
        run_jobs(should_raise=False)

    browser.post(f"{path}/retry")
    run_jobs()

    assert "Confirm import" in get_text(browser.get(path))


def test_full_storage_is_reported_and_leaves_no_upload(send_file, monkeypatch):
    monkeypatch.setattr(shutil, "copyfileobj", Mock(side_effect=OSError(errno.ENOSPC, "No space")))

    page_text = get_text(send_file(DECEMBER))

    assert ("storage is full" in page_text, "tb.csv" in page_text) == (True, False)


def test_discarded_upload_is_gone(upload, browser):
    page = upload(DECEMBER)

    browser.post(f"{page.path}/discard")

    assert browser.get(page.path).status_code == 404


def test_downloaded_templates_import(upload, browser):
    upload(browser.get("/import-templates/balances").content).submit()
    page = upload(browser.get("/import-templates/entries").content, "entries")

    page.submit()

    assert "Import complete" in page.get_text()


@pytest.mark.parametrize(
    ("is_imported", "elapsed_days", "is_expected_kept"),
    [(False, 6, True), (False, 8, False), (True, 1, False)],
)
def test_maintenance_keeps_only_files_that_await_review(
    upload, session, settings, is_imported, elapsed_days, is_expected_kept
):
    page = upload(DECEMBER)
    if is_imported:
        page.submit()

    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        delete_expired_uploads(session, settings)

    assert get_upload_path(settings, UUID(page.path.removeprefix("/uploads/"))).exists() == is_expected_kept
