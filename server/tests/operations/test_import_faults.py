"""Faults at the end of an import, when it has replaced the stored entries but has not committed."""

import httpx2
import pytest
from sqlalchemy import func, select

from tests.support.admin_site import SiteBrowser, get_hidden_fields
from tests.support.imports import Importer
from tieout.admin.uploads.models import Upload, UploadStatus
from tieout.imports.models import ImportRecord

TRIAL_BALANCE = "Account,Debit,Credit\nRent,100,\nTrade Payables,,100"
STORED_ENTRIES = (
    "Date,Voucher,Account,Party,Debit,Credit\n2026-04-01,J1,Rent,,90,\n2026-04-01,J1,Trade Payables,Rao,,90\n"
)
CORRECTED_ENTRIES = STORED_ENTRIES.replace("90", "100")
STORED_AMOUNTS = [90, -90]
CORRECTED_AMOUNTS = [100, -100]


@pytest.fixture
def list_amounts(session, company, tmp_path):
    Importer(session, company, "balances", tmp_path).apply(TRIAL_BALANCE, "2026-04")
    importer = Importer(session, company, "entries", tmp_path)
    importer.apply(STORED_ENTRIES)
    return lambda: [entry.amount for entry in importer.list_entries()]


@pytest.fixture
def start_import_command(start_process, company, tmp_path):
    path = tmp_path / "corrected.csv"
    path.write_text(CORRECTED_ENTRIES)
    return lambda: start_process("import-entries", path, "--company", company.name)


@pytest.fixture
def confirm_upload(list_amounts, browser, company, run_jobs):
    """Upload and preview CORRECTED_ENTRIES, and return the function that confirms them in a browser."""
    files = {"file": ("corrected.csv", CORRECTED_ENTRIES)}
    response = browser.post(f"/companies/{company.id}/imports", {"kind": "entries"}, files=files)
    run_jobs()
    path = response.url.path.removeprefix("/admin")
    fields = {"revision": get_hidden_fields(browser.get(path))["revision"], "action": "import"}
    return lambda site_browser: site_browser.post(path, fields)


def get_upload_status(session):
    return session.scalars(select(Upload.status)).one()


def count_corrected_imports(session):
    return session.scalar(select(func.count()).where(ImportRecord.file_name == "corrected.csv"))


def sign_in_to(api):
    browser = SiteBrowser(api.create_client())
    browser.sign_in()
    return browser


def test_killed_command_imports_nothing(list_amounts, start_import_command, block_writes):
    with block_writes("import_records"):
        command = start_import_command()
        command.wait_until_blocked()
        command.kill()
    command.wait_until_disconnected()

    assert list_amounts() == STORED_AMOUNTS


def test_command_that_loses_its_connection_says_so_and_imports_nothing(
    list_amounts, start_import_command, block_writes
):
    with block_writes("import_records"):
        command = start_import_command()
        command.wait_until_blocked()
        command.terminate_connections()

    assert command.popen.wait() == 1
    assert command.read_log().startswith("Error: the database in DATABASE_URL is unavailable")
    assert list_amounts() == STORED_AMOUNTS


def test_import_of_a_killed_worker_is_completed_once_by_the_next(
    confirm_upload, browser, list_amounts, start_process, block_writes, session
):
    confirm_upload(browser)
    with block_writes("import_records"):
        first_worker = start_process("run-worker")
        first_worker.wait_until_blocked()
        first_worker.kill()
    first_worker.wait_until_disconnected()
    assert list_amounts() == STORED_AMOUNTS

    start_process("run-worker").wait_until(lambda: get_upload_status(session) is UploadStatus.IMPORTED)

    assert (list_amounts(), count_corrected_imports(session)) == (CORRECTED_AMOUNTS, 1)


def test_worker_that_loses_its_connections_repeats_the_import(
    confirm_upload, browser, list_amounts, start_process, block_writes, session
):
    confirm_upload(browser)
    with block_writes("import_records"):
        worker = start_process("run-worker")
        worker.wait_until_blocked()
        worker.terminate_connections()
        assert list_amounts() == STORED_AMOUNTS

    worker.wait_until(lambda: get_upload_status(session) is UploadStatus.IMPORTED)

    assert (list_amounts(), count_corrected_imports(session)) == (CORRECTED_AMOUNTS, 1)


def test_acknowledged_confirmation_survives_a_killed_api(confirm_upload, list_amounts, start_api, run_jobs):
    api = start_api()
    confirm_upload(sign_in_to(api))
    api.kill()

    run_jobs()

    assert list_amounts() == CORRECTED_AMOUNTS


def test_api_killed_during_the_confirmation_leaves_the_upload_ready(
    confirm_upload, start_api, interrupt_request, session
):
    api = start_api()
    remote_browser = sign_in_to(api)

    request = interrupt_request(api, lambda: confirm_upload(remote_browser), "jobs", api.kill)
    api.wait_until_disconnected()

    assert isinstance(request.exception(), httpx2.TransportError)
    assert get_upload_status(session) is UploadStatus.READY
