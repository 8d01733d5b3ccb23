import errno
import io
import tempfile
import zipfile

import pytest

from tests.support.attachments import CSV_CONTENT, read_sample, upload_file

MEGABYTE = 1024 * 1024
HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def build_zip(member_name):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr(member_name, "content")
    return output.getvalue()


def raise_disk_full(*arguments):
    raise OSError(errno.ENOSPC, "No space left on device")


def list_stored_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def test_evidence_is_listed_on_the_reconciliation(maker, bank, evidence_path):
    [attachment] = bank.get_detail(maker)["attachments"]

    assert (attachment["fileName"], attachment["sizeBytes"]) == ("ageing.csv", len(CSV_CONTENT))
    assert attachment["extractionStatus"] == "pending"


def test_evidence_starts_the_work(maker, bank, evidence_path):
    assert bank.get_detail(maker)["status"] == "in_progress"


def test_retried_upload_is_listed_once(maker, company, bank, evidence_path):
    upload_file(maker, company, reconciliation_id=bank.id)

    assert len(bank.get_detail(maker)["attachments"]) == 1


@pytest.mark.parametrize(
    ("content", "expected_mime", "expected_name"),
    [
        (read_sample("vendor-statement.pdf"), "application/pdf", "scan.html.pdf"),
        (read_sample("invoice.jpg"), "image/jpeg", "scan.html.jpg"),
        (HEIC_CONTENT, "image/heic", "scan.html.heic"),
        ("BMW,Amount\n".encode("utf-16"), "text/csv", "scan.html.csv"),
    ],
    ids=["pdf", "jpeg", "heic", "utf-16"],
)
def test_type_and_extension_follow_the_content(maker, company, content, expected_mime, expected_name):
    attachment = upload_file(maker, company, content, "scan.html").json()

    assert (attachment["mime"], attachment["fileName"]) == (expected_mime, expected_name)


@pytest.mark.parametrize(
    "content",
    [b"<html><script></script></html>", b"  <svg/>", b"MZ\x90\x00\x03", build_zip("word/document.xml")],
    ids=["html", "svg", "executable", "docx"],
)
def test_unsupported_content_is_refused_whatever_its_name(maker, company, content):
    assert upload_file(maker, company, content, "statement.pdf").json()["code"] == "unsupported_file_type"


def test_empty_file_is_refused(maker, company):
    assert upload_file(maker, company, b"").json()["code"] == "empty_file"


def test_file_name_loses_directories_and_invisible_characters(maker, company):
    assert upload_file(maker, company, file_name="../../a\u202eb.csv").json()["fileName"] == "ab.csv"


def test_file_name_field_replaces_the_encoded_name_of_the_part(maker, company):
    fields = {"companyId": str(company.id), "ownerType": "message", "fileName": "Dec 5% TDS.csv"}

    response = maker.post("/attachments", data=fields, files={"file": ("Dec%205%25%20TDS.csv", CSV_CONTENT)})

    assert response.json()["fileName"] == "Dec 5% TDS.csv"


@pytest.mark.parametrize(("size", "expected_status"), [(20 * MEGABYTE, 200), (20 * MEGABYTE + 1, 413)])
def test_size_limit_is_20_megabytes(maker, company, store, size, expected_status):
    assert upload_file(maker, company, b"a" * size).status_code == expected_status


def test_declared_size_over_the_limit_is_refused_without_reading_the_body(client):
    headers = {"Content-Length": str(30 * MEGABYTE), "Content-Type": "multipart/form-data; boundary=b"}

    assert client.post("/attachments", content=b"", headers=headers).json()["code"] == "too_large"


def test_chunked_body_over_the_limit_is_refused(client):
    chunks = iter([b"a" * MEGABYTE] * 21)
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    assert client.post("/attachments", content=chunks, headers=headers).json()["code"] == "too_large"


def test_full_storage_is_reported_and_changes_nothing(maker, company, bank, store, tmp_path, monkeypatch):
    monkeypatch.setattr("os.fsync", raise_disk_full)

    response = upload_file(maker, company, reconciliation_id=bank.id)

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert bank.get_detail(maker)["status"] == "not_started"
    assert list_stored_files(tmp_path) == []


def test_full_temporary_directory_is_reported(maker, company, monkeypatch):
    monkeypatch.setattr(tempfile.SpooledTemporaryFile, "write", raise_disk_full)

    assert upload_file(maker, company).json()["code"] == "storage_full"


def test_only_a_maker_adds_evidence(checker, company, bank):
    assert upload_file(checker, company, reconciliation_id=bank.id).status_code == 403


def test_submitted_work_takes_no_evidence(maker, company, bank):
    bank.submit_without_difference(maker)

    assert upload_file(maker, company, reconciliation_id=bank.id).json()["code"] == "already_submitted"


def test_evidence_cannot_be_filed_under_another_company(create_user_client, company, other_company, bank):
    maker = create_user_client("Ira", "maker", [company, other_company])

    assert upload_file(maker, other_company, reconciliation_id=bank.id).status_code == 404


def test_no_database_connection_is_held_while_the_body_arrives(client, maker, company):
    pool = client.app.state.session_factory.kw["bind"].pool
    fields = {"companyId": str(company.id), "ownerType": "message"}
    form = client.build_request("POST", "/attachments", data=fields, files={"file": ("a.csv", CSV_CONTENT)})
    connection_counts = []

    def iterate_body():
        connection_counts.append(pool.checkedout())
        yield form.read()

    headers = {"Authorization": f"Bearer {maker.access_token}", "Content-Type": form.headers["Content-Type"]}
    response = client.post("/attachments", content=iterate_body(), headers=headers)

    assert (response.status_code, connection_counts) == (200, [0])
