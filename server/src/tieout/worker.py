"""Assembles the worker: every job and maintenance task is registered here."""

import signal
from threading import Event

import structlog

from tieout.admin.invitations import SEND_INVITATION_JOB, send_invitation
from tieout.admin.uploads.jobs import PROCESS_UPLOAD_JOB, mark_upload_failed, process_upload
from tieout.admin.uploads.storage import delete_expired_uploads
from tieout.attachments.cleanup import delete_attachment_files, delete_orphan_files, delete_unsent_uploads
from tieout.attachments.extraction import extract_attachment, mark_extraction_failed
from tieout.attachments.service import DELETE_ATTACHMENT_FILES_JOB, EXTRACT_ATTACHMENT_JOB
from tieout.auth.maintenance import delete_expired_credentials
from tieout.auth.reset import SEND_RESET_CODE_JOB, send_reset_code
from tieout.config import Settings
from tieout.database import create_database_engine, create_session_factory
from tieout.insights.jobs import (
    REGENERATE_INSIGHT_BATCH_JOB,
    REGENERATE_INSIGHTS_JOB,
    enqueue_insight_batches,
    regenerate_insight_batch,
)
from tieout.jobs.execution import JobType
from tieout.jobs.runner import JobRunner, MaintenanceTask
from tieout.logs import configure_logging

JOB_TYPES: dict[str, JobType] = {
    PROCESS_UPLOAD_JOB: JobType(process_upload, on_failure=mark_upload_failed, thread_count=2),
    SEND_INVITATION_JOB: JobType(send_invitation),
    SEND_RESET_CODE_JOB: JobType(send_reset_code, thread_count=2),
    EXTRACT_ATTACHMENT_JOB: JobType(extract_attachment, on_failure=mark_extraction_failed, thread_count=2),
    DELETE_ATTACHMENT_FILES_JOB: JobType(delete_attachment_files),
    REGENERATE_INSIGHTS_JOB: JobType(enqueue_insight_batches),
    REGENERATE_INSIGHT_BATCH_JOB: JobType(regenerate_insight_batch),
}

MAINTENANCE_TASKS: list[MaintenanceTask] = [
    delete_expired_credentials,
    delete_expired_uploads,
    delete_unsent_uploads,
    delete_orphan_files,
]

logger = structlog.get_logger()


def run_worker(settings: Settings) -> None:
    """Run jobs until SIGINT or SIGTERM."""
    configure_logging()
    shutdown_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _number, _frame: shutdown_event.set())
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    runner = JobRunner(session_factory, settings, JOB_TYPES, MAINTENANCE_TASKS)
    runner.start()
    logger.info("worker_started")
    shutdown_event.wait()
    runner.stop()
