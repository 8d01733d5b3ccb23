"""Deletes files that nothing refers to."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.attachments.models import Attachment
from tieout.attachments.service import delete_attachments
from tieout.attachments.storage import FileStore
from tieout.config import Settings
from tieout.database import get_current_time
from tieout.jobs.models import JobPayload

# Long enough for a draft that was written offline or before a weekend.
UNSENT_UPLOAD_LIFETIME = timedelta(days=7)
UNCONFIRMED_FILE_LIFETIME = timedelta(hours=1)


def delete_attachment_files(session: Session, settings: Settings, payload: JobPayload) -> None:
    store = FileStore(settings.storage_directory)
    for attachment_id in payload["attachment_ids"]:
        store.delete_file(UUID(attachment_id))


def delete_unsent_uploads(session: Session, settings: Settings) -> None:
    query = select(Attachment.id).where(
        Attachment.owner_id.is_(None), Attachment.created_at < get_current_time() - UNSENT_UPLOAD_LIFETIME
    )
    delete_attachments(session, session.scalars(query.with_for_update(skip_locked=True)).all())


def delete_orphan_files(session: Session, settings: Settings) -> None:
    """Delete the files of uploads that failed between writing the file and committing the row."""
    store = FileStore(settings.storage_directory)
    unconfirmed_ids = store.list_unconfirmed_ids(get_current_time() - UNCONFIRMED_FILE_LIFETIME)
    stored_ids = set(session.scalars(select(Attachment.id).where(Attachment.id.in_(unconfirmed_ids))))
    for attachment_id in unconfirmed_ids:
        if attachment_id in stored_ids:
            store.confirm_file(attachment_id)
        else:
            store.delete_file(attachment_id)
