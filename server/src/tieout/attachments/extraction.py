"""The job that reads an uploaded file and stores its content."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.attachments.extractor import UNREADABLE_MESSAGE, Extraction, extract_in_child_process
from tieout.attachments.models import Attachment, AttachmentStatement, ExtractionStatus, OwnerType
from tieout.attachments.queries import PAGES_ADAPTER, STATEMENT_ADAPTER
from tieout.attachments.storage import FileStore
from tieout.config import Settings
from tieout.jobs.models import JobPayload
from tieout.notifications.publish import LiveUpdate, publish_update


def extract_attachment(session: Session, settings: Settings, payload: JobPayload) -> None:
    attachment_id = UUID(payload["attachment_id"])
    mime = session.scalar(select(Attachment.mime).where(Attachment.id == attachment_id))
    if mime is None:
        return
    store = FileStore(settings.storage_directory)
    store.confirm_file(attachment_id)
    # A missing file raises here, so the job is retried instead of calling the file damaged.
    path = store.get_path(attachment_id).resolve(strict=True)
    _save_extraction(session, attachment_id, extract_in_child_process(path, mime))


def mark_extraction_failed(session: Session, payload: JobPayload) -> None:
    _save_extraction(session, UUID(payload["attachment_id"]), Extraction(error=UNREADABLE_MESSAGE))


def _save_extraction(session: Session, attachment_id: UUID, extraction: Extraction) -> None:
    attachment = session.get(Attachment, attachment_id, with_for_update={"of": Attachment, "key_share": True})
    # The uploader can remove the file while it is being read.
    if attachment is None or attachment.extraction_status is not ExtractionStatus.PENDING:
        return
    attachment.extraction_status = ExtractionStatus.FAILED if extraction.error else ExtractionStatus.DONE
    attachment.extraction_error = extraction.error
    attachment.pages = PAGES_ADAPTER.dump_python(extraction.pages, mode="json")
    attachment.statement_error = extraction.statement_error
    if statement := extraction.statement:
        attachment.statement = AttachmentStatement(
            opening_balance=statement.opening_balance,
            closing_balance=statement.closing_balance,
            line_count=len(statement.lines),
            content=STATEMENT_ADAPTER.dump_python(statement, mode="json"),
        )
    if attachment.owner_type is OwnerType.RECONCILIATION:
        update = LiveUpdate(
            type="reconciliation_changed",
            company_id=attachment.company_id,
            reconciliation_id=attachment.owner_id,
        )
        publish_update(session, update)
