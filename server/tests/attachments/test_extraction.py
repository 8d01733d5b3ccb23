import io
from uuid import UUID

import pytest
from PIL import Image

from tests.support.attachments import SAMPLE_DIRECTORY, build_pdf, read_sample, upload_file
from tieout.attachments.extractor import extract_in_child_process
from tieout.attachments.queries import load_pages


@pytest.fixture
def extract_file(maker, company, run_jobs):
    def extract(content):
        attachment_id = upload_file(maker, company, content).json()["id"]
        run_jobs()
        return maker.get(f"/attachments/{attachment_id}").json()

    return extract


def encode_image(image, image_format):
    output = io.BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def test_unruled_pdf_table_is_stored_as_rows(session, extract_file):
    [page] = load_pages(session, UUID(extract_file(read_sample("vendor-statement.pdf"))["id"]))

    assert page.label == "page 1"
    assert page.rows[-1] == ["Total", "", "8,50,438.08", "1,53,078.90", "17,009.00"]


def test_photo_is_read_by_ocr(session, extract_file):
    [page] = load_pages(session, UUID(extract_file(read_sample("invoice.jpg"))["id"]))

    assert "68,790.33" in page.text


def test_scanned_pdf_is_read_by_ocr(session, extract_file):
    scan = encode_image(Image.open(SAMPLE_DIRECTORY / "invoice.jpg"), "PDF")

    [page] = load_pages(session, UUID(extract_file(scan)["id"]))

    assert "68,790.33" in page.text


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (build_pdf([[(50, 50, "Secret")]], encrypt="password"), "protected by a password"),
        (b"%PDF-1.7 truncated", "damaged"),
        (build_pdf([[]] * 201), "more than 200 pages"),
        (encode_image(Image.new("1", (8000, 7000)), "PNG"), "more than 50 megapixels"),
        (read_sample("invoice.jpg")[:2000], "damaged"),
        (b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", "HEIC"),
    ],
    ids=["password", "corrupt", "pages", "pixels", "truncated-photo", "heic"],
)
def test_unreadable_file_is_kept_and_says_why(extract_file, content, expected_cause):
    attachment = extract_file(content)

    assert attachment["extractionStatus"] == "failed"
    assert expected_cause in attachment["extractionError"]


def test_extraction_stops_at_the_timeout():
    extraction = extract_in_child_process(
        SAMPLE_DIRECTORY / "invoice.jpg", "image/jpeg", timeout_seconds=0.01
    )

    assert "took too long" in extraction.error


def test_job_that_always_fails_marks_the_file_as_failed(maker, company, store, run_jobs):
    attachment_id = upload_file(maker, company).json()["id"]
    store.get_path(UUID(attachment_id)).unlink()

    run_jobs(should_raise=False)

    assert maker.get(f"/attachments/{attachment_id}").json()["extractionStatus"] == "failed"


def test_extraction_does_not_raise_the_version(maker, bank, evidence_path, run_jobs):
    version = bank.get_detail(maker)["version"]

    run_jobs()

    assert bank.get_detail(maker)["version"] == version


def test_finished_extraction_sends_a_live_update(client, maker, bank, evidence_path, run_jobs):
    with client.websocket_connect("/updates") as socket:
        socket.send_json({"type": "authenticate", "accessToken": maker.access_token})
        assert socket.receive_json() == {"type": "ready"}

        run_jobs()

        assert socket.receive_json()["reconciliationId"] == str(bank.id)
