"""Faults during the upload and extraction of evidence."""

import errno
import tempfile
from datetime import timedelta
from unittest.mock import Mock

import httpx2
import pytest
import time_machine

from tests.support.admin_site import get_text
from tests.support.attachments import CSV_CONTENT, upload_file
from tieout.attachments.cleanup import delete_orphan_files
from tieout.database import get_current_time


@pytest.fixture
def upload_evidence(company, bank):
    return lambda user: upload_file(user, company, reconciliation_id=bank.id)


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]


def test_acknowledged_upload_survives_a_killed_api(start_api, upload_evidence, maker):
    api = start_api()

    attachment_id = upload_evidence(maker.connect_to(api)).json()["id"]
    api.kill()

    assert maker.get(f"/attachments/{attachment_id}/content").content == CSV_CONTENT


def test_api_killed_during_an_upload_leaves_no_row_and_no_file(
    start_api, interrupt_request, upload_evidence, bank, maker, session, settings
):
    api = start_api()
    remote_maker = maker.connect_to(api)
    request = interrupt_request(api, lambda: upload_evidence(remote_maker), "attachments", api.kill)
    api.wait_until_disconnected()
    assert isinstance(request.exception(), httpx2.TransportError)
    assert list_stored_files(settings) != []

    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        delete_orphan_files(session, settings)

    detail = bank.get_detail(maker)
    assert (detail["status"], detail["attachments"], list_stored_files(settings)) == ("not_started", [], [])


def test_upload_that_loses_its_connection_is_refused_and_can_be_repeated(
    start_api, interrupt_request, upload_evidence, bank, maker
):
    api = start_api()
    remote_maker = maker.connect_to(api)

    request = interrupt_request(
        api, lambda: upload_evidence(remote_maker), "attachments", api.terminate_connections
    )

    assert request.result().status_code == 503
    assert upload_evidence(remote_maker).status_code == 200
    assert len(bank.get_detail(maker)["attachments"]) == 1


def test_extraction_resumes_after_the_worker_is_killed(
    start_process, block_writes, upload_evidence, maker, run_jobs
):
    path = f"/attachments/{upload_evidence(maker).json()['id']}"
    with block_writes("attachments"):
        worker = start_process("run-worker")
        worker.wait_until_blocked()
        worker.kill()
    worker.wait_until_disconnected()
    assert maker.get(path).json()["extractionStatus"] == "pending"

    run_jobs()

    assert maker.get(path).json()["extractionStatus"] == "done"


def test_site_reports_a_full_temporary_directory(browser, company, monkeypatch):
    monkeypatch.setattr(tempfile.SpooledTemporaryFile, "write", Mock(side_effect=OSError(errno.ENOSPC, "")))

    response = browser.post(
        f"/companies/{company.id}/imports", {"kind": "balances"}, files={"file": ("tb.csv", CSV_CONTENT)}
    )

    assert response.status_code == 507
    assert "storage is full" in get_text(response)
