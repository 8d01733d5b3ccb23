"""Keeps an uploaded file until it is imported, discarded or expired."""

import os
import shutil
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tieout.admin.uploads.models import Upload, UploadStatus
from tieout.attachments.storage import StorageError
from tieout.config import Settings
from tieout.database import get_current_time

UPLOAD_LIFETIME = timedelta(days=7)
# A file is written before its row is committed, so a recent file without a row can still get one.
_ORPHAN_MIN_AGE = timedelta(hours=1)


def get_upload_path(settings: Settings, upload_id: UUID) -> Path:
    return _get_upload_directory(settings) / upload_id.hex


def save_upload_file(settings: Settings, upload_id: UUID, source: BinaryIO) -> None:
    path = get_upload_path(settings, upload_id)
    try:
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        with path.open("xb") as file:
            shutil.copyfileobj(source, file)
            file.flush()
            os.fsync(file.fileno())
    except OSError as error:
        if path.exists():
            path.unlink()
        raise StorageError(error) from error


def delete_expired_uploads(session: Session, settings: Settings) -> None:
    now = get_current_time()
    idle_statuses = [status for status in UploadStatus if not status.is_busy]
    session.execute(
        delete(Upload).where(Upload.created_at < now - UPLOAD_LIFETIME, Upload.status.in_(idle_statuses))
    )
    pending_ids = set(session.scalars(select(Upload.id).where(Upload.status != UploadStatus.IMPORTED)))
    for path in _get_upload_directory(settings).glob("[0-9a-f]" * 32):
        if UUID(path.name) not in pending_ids and path.stat().st_mtime < (now - _ORPHAN_MIN_AGE).timestamp():
            path.unlink(missing_ok=True)


def _get_upload_directory(settings: Settings) -> Path:
    return settings.storage_directory / "uploads"
