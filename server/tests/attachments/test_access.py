from uuid import UUID, uuid4

import pytest

from tests.support.attachments import CSV_CONTENT, upload_file
from tieout.attachments.messages import claim_message_attachments
from tieout.errors import NotFoundError, RuleViolationError


def test_viewer_downloads_evidence(viewer, evidence_path):
    assert viewer.get(f"{evidence_path}/content").content == CSV_CONTENT


def test_download_is_never_rendered_by_a_browser(maker, evidence_path):
    headers = maker.get(f"{evidence_path}/content").headers

    assert headers["content-disposition"] == 'attachment; filename="ageing.csv"'
    assert headers["x-content-type-options"] == "nosniff"
    assert "sandbox" in headers["content-security-policy"]


def test_download_needs_a_session(client, evidence_path):
    assert client.get(f"{evidence_path}/content").status_code == 401


def test_other_company_cannot_download_evidence(create_user_client, other_company, evidence_path):
    outsider = create_user_client("Ira", "maker", [other_company])

    assert outsider.get(f"{evidence_path}/content").status_code == 404


def test_message_file_is_private_to_its_uploader(viewer, maker, company):
    path = f"/attachments/{upload_file(viewer, company).json()['id']}/content"

    assert (viewer.get(path).status_code, maker.get(path).status_code) == (200, 404)


def test_uploader_removes_evidence(maker, bank, evidence_path):
    maker.delete(evidence_path)

    assert bank.get_detail(maker)["attachments"] == []


def test_another_maker_cannot_remove_evidence(create_user_client, bank, evidence_path):
    other_maker = create_user_client("Ira", "maker")

    assert bank.get_detail(other_maker)["attachments"][0]["canRemove"] is False
    assert other_maker.delete(evidence_path).status_code == 403


def test_evidence_cannot_be_removed_after_submission(maker, bank, evidence_path):
    bank.submit_without_difference(maker)

    assert maker.delete(evidence_path).json()["code"] == "already_submitted"


def test_message_cannot_claim_another_users_upload(session, maker, viewer, company):
    attachment_id = UUID(upload_file(viewer, company).json()["id"])

    with pytest.raises(NotFoundError):
        claim_message_attachments(session, maker.user, company.id, [attachment_id], uuid4())


def test_message_takes_at_most_five_files(session, maker, company):
    with pytest.raises(RuleViolationError, match="up to 5 files"):
        claim_message_attachments(session, maker.user, company.id, [uuid4() for _ in range(6)], uuid4())
