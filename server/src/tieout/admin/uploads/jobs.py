"""Previews and imports an upload in the worker."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from tieout.admin.uploads.models import Upload, UploadStatus
from tieout.admin.uploads.storage import get_upload_path
from tieout.auth.models import User
from tieout.config import Settings
from tieout.errors import TieoutError
from tieout.imports.audit import record_import
from tieout.imports.schemas import ImportPreview, ProgressCallback
from tieout.imports.service import ImportRefusedError, apply_import, preview_import
from tieout.jobs.models import JobPayload
from tieout.jobs.queue import enqueue_job

PROCESS_UPLOAD_JOB = "process_upload"


def queue_upload(session: Session, upload: Upload, actor: User, status: UploadStatus) -> None:
    """Hand `upload` to the worker. `status` is PREVIEWING or IMPORTING."""
    upload.actor = actor
    upload.status = status
    upload.revision += 1
    upload.progress = None
    upload.error_message = None
    enqueue_job(session, PROCESS_UPLOAD_JOB, {"upload_id": str(upload.id)})


def process_upload(session: Session, settings: Settings, payload: JobPayload) -> None:
    # The row is changed only at the end. An earlier change would lock out the progress updates.
    upload = session.get_one(Upload, UUID(payload["upload_id"]))
    report_progress = _create_progress_callback(session, upload.id)
    report_progress(0)
    path = get_upload_path(settings, upload.id)
    try:
        if upload.status is UploadStatus.IMPORTING:
            preview = _apply_reviewed_import(session, settings, upload, report_progress)
            upload.status = UploadStatus.IMPORTED
        else:
            preview = preview_import(
                session, upload.company, upload.kind, path, upload.options, report_progress
            )
            upload.status = UploadStatus.READY
    except ImportRefusedError as error:
        preview = error.preview
        upload.status = UploadStatus.READY
        upload.error_message = "Nothing was imported. Check the updated preview, then import again."
    except TieoutError as error:
        preview = upload.preview
        upload.status = UploadStatus.FAILED
        upload.error_message = error.message
    upload.preview_json = preview.model_dump(mode="json")


def mark_upload_failed(session: Session, payload: JobPayload) -> None:
    upload = session.get_one(Upload, UUID(payload["upload_id"]))
    upload.status = UploadStatus.FAILED
    upload.error_message = "The server could not process this file. The worker’s log has the cause."


def _apply_reviewed_import(
    session: Session, settings: Settings, upload: Upload, report_progress: ProgressCallback
) -> ImportPreview:
    """Import only what was reviewed. A confirmation must not cover work that was signed off since."""
    with session.begin_nested():
        result = apply_import(
            session,
            upload.company,
            upload.kind,
            get_upload_path(settings, upload.id),
            upload.options,
            file_name=upload.file_name,
            actor=upload.actor,
            report_progress=report_progress,
        )
        if _list_consequences(result) != _list_consequences(upload.preview):
            raise ImportRefusedError(result)
    record_import(session, upload.actor.email, upload.company, upload.file_name, result)
    return result


def _list_consequences(preview: ImportPreview) -> list[object]:
    problems = preview.problems + preview.confirmed_problems
    return [
        preview.months,
        preview.total_debits,
        preview.total_credits,
        {problem.message for problem in problems if problem.confirmation},
        [change for change in preview.changed_balances if change.is_reopening],
    ]


def _create_progress_callback(session: Session, upload_id: UUID) -> ProgressCallback:
    """Write progress on another connection, because the import's transaction is invisible until it ends."""

    def report_progress(fraction: float) -> None:
        with Session(session.get_bind()) as progress_session, progress_session.begin():
            progress_session.execute(update(Upload).where(Upload.id == upload_id).values(progress=fraction))

    return report_progress
