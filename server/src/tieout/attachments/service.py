"""Adds and removes attachments."""

import hashlib
import io
from collections.abc import Collection
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tieout.attachments.file_names import build_file_name
from tieout.attachments.models import Attachment, OwnerType
from tieout.attachments.queries import get_attachment, list_attachments
from tieout.attachments.storage import FileStore
from tieout.auth.models import User
from tieout.documents.file_types import detect_file_type
from tieout.errors import ForbiddenError, NotFoundError, RuleViolationError, TooLargeError
from tieout.jobs.queue import enqueue_job
from tieout.reconciliations.rules import ReconciliationAction
from tieout.reconciliations.service import lock_for_action, record_edit
from tieout.tables.limits import MEGABYTE

MAX_ATTACHMENT_SIZE = 20 * MEGABYTE
EXTRACT_ATTACHMENT_JOB = "extract_attachment"
DELETE_ATTACHMENT_FILES_JOB = "delete_attachment_files"


def inspect_upload(user: User, company_id: UUID, client_name: str, file: BinaryIO) -> Attachment:
    """Validate `file` and describe it as an unsaved attachment of a message that is not yet sent."""
    size_bytes = file.seek(0, io.SEEK_END)
    if size_bytes > MAX_ATTACHMENT_SIZE:
        raise TooLargeError(f"A file can be up to {MAX_ATTACHMENT_SIZE // MEGABYTE} MB.")
    if size_bytes == 0:
        raise RuleViolationError("The file is empty.", code="empty_file")
    file_type = detect_file_type(file)
    if file_type is None:
        raise RuleViolationError(
            "Attach a PDF, XLSX, XLS or CSV file, or a photo.", code="unsupported_file_type"
        )
    file.seek(0)
    return Attachment(
        id=uuid4(),
        company_id=company_id,
        owner_type=OwnerType.MESSAGE,
        file_name=build_file_name(client_name, file_type),
        mime=file_type,
        size_bytes=size_bytes,
        sha256=hashlib.sha256(file.read()).hexdigest(),
        uploaded_by=user,
    )


def save_attachment(session: Session, store: FileStore, attachment: Attachment, file: BinaryIO) -> Attachment:
    store.save_file(attachment.id, file)
    session.add(attachment)
    enqueue_job(session, EXTRACT_ATTACHMENT_JOB, {"attachment_id": str(attachment.id)})
    session.flush()
    return attachment


def save_evidence(
    session: Session, store: FileStore, attachment: Attachment, file: BinaryIO, reconciliation_id: UUID
) -> Attachment:
    """Attach the file to a reconciliation. A retry after a lost response returns the first upload."""
    maker = attachment.uploaded_by
    reconciliation = lock_for_action(session, maker, reconciliation_id, ReconciliationAction.EDIT)
    if reconciliation.company_id != attachment.company_id:
        raise NotFoundError("This reconciliation is not available.")
    for existing in list_attachments(session, OwnerType.RECONCILIATION, [reconciliation.id])[
        reconciliation.id
    ]:
        if (existing.sha256, existing.file_name) == (attachment.sha256, attachment.file_name):
            return existing
    attachment.owner_type = OwnerType.RECONCILIATION
    attachment.owner_id = reconciliation.id
    record_edit(session, reconciliation, maker)
    return save_attachment(session, store, attachment, file)


def remove_attachment(session: Session, user: User, attachment_id: UUID) -> None:
    attachment = get_attachment(session, user, attachment_id)
    if attachment.uploaded_by_id != user.id:
        raise ForbiddenError("Only the person who attached a file can remove it.")
    if attachment.owner_id is not None:
        if attachment.owner_type is OwnerType.MESSAGE:
            raise RuleViolationError("This file was sent. Delete the conversation to remove it.")
        reconciliation = lock_for_action(session, user, attachment.owner_id, ReconciliationAction.EDIT)
        record_edit(session, reconciliation, user)
    delete_attachments(session, [attachment.id])


def delete_attachments(session: Session, attachment_ids: Collection[UUID]) -> None:
    """Delete the rows. A job deletes the files, so a rollback loses none."""
    if attachment_ids:
        session.execute(delete(Attachment).where(Attachment.id.in_(attachment_ids)))
        enqueue_job(session, DELETE_ATTACHMENT_FILES_JOB, {"attachment_ids": list(map(str, attachment_ids))})
