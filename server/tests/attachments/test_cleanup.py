import io
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
import time_machine

from tests.support.attachments import upload_file
from tieout.attachments.cleanup import delete_orphan_files, delete_unsent_uploads
from tieout.attachments.messages import claim_message_attachments
from tieout.database import get_current_time


@pytest.fixture
def run_cleanup(session, settings, run_jobs):
    def run(elapsed_time):
        with time_machine.travel(get_current_time() + elapsed_time):
            delete_unsent_uploads(session, settings)
            delete_orphan_files(session, settings)
            session.commit()
            run_jobs()

    return run


@pytest.fixture
def upload_id(store, maker, company):
    return UUID(upload_file(maker, company).json()["id"])


def test_removal_deletes_the_file(maker, store, upload_id, run_jobs):
    maker.delete(f"/attachments/{upload_id}")
    run_jobs()

    assert not store.get_path(upload_id).exists()


@pytest.mark.parametrize(("day_count", "is_kept"), [(6, True), (8, False)])
def test_unsent_upload_is_kept_for_a_week(store, upload_id, run_cleanup, day_count, is_kept):
    run_cleanup(timedelta(days=day_count))

    assert store.get_path(upload_id).exists() is is_kept


def test_sent_upload_is_kept(session, maker, company, store, upload_id, run_cleanup):
    claim_message_attachments(session, maker.user, company.id, [upload_id], uuid4())

    run_cleanup(timedelta(days=8))

    assert store.get_path(upload_id).exists()


@pytest.mark.parametrize(("minute_count", "is_kept"), [(1, True), (61, False)])
def test_file_without_a_row_is_deleted_after_an_hour(store, run_cleanup, minute_count, is_kept):
    attachment_id = uuid4()
    store.save_file(attachment_id, io.BytesIO(b"content"))

    run_cleanup(timedelta(minutes=minute_count))

    assert store.get_path(attachment_id).exists() is is_kept


def test_confirmed_file_survives_a_database_that_lacks_its_row(store, run_cleanup):
    attachment_id = uuid4()
    store.save_file(attachment_id, io.BytesIO(b"content"))
    store.confirm_file(attachment_id)

    run_cleanup(timedelta(days=30))

    assert store.get_path(attachment_id).exists()
