"""Stores the files of attachments.

A file is written before its row is committed. A marker is written before the file and removed once the
row is known to exist. So the clean-up examines only markers, and cannot delete older evidence even when
it runs against the wrong database.
"""

import errno
import os
import shutil
from datetime import datetime
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from tieout.errors import TieoutError


class StorageError(TieoutError):
    status_code = 507
    code = "storage_unavailable"

    def __init__(self, cause: OSError) -> None:
        is_full = cause.errno in (errno.ENOSPC, errno.EDQUOT)
        reason = "The server’s storage is full" if is_full else "The server cannot write to its storage"
        super().__init__(
            f"{reason}, so the file was not saved. Tell your administrator, then try again.",
            code="storage_full" if is_full else None,
        )


class FileStore:
    def __init__(self, storage_directory: Path) -> None:
        self._directory = storage_directory / "attachments"
        self._marker_directory = self._directory / "unconfirmed"

    def get_path(self, attachment_id: UUID) -> Path:
        return self._directory / attachment_id.hex[:2] / attachment_id.hex

    def save_file(self, attachment_id: UUID, source: BinaryIO) -> None:
        """Return only when the content and its directory entries are on disk. Raises StorageError."""
        path = self.get_path(attachment_id)
        try:
            self._directory.mkdir(mode=0o700, parents=True, exist_ok=True)
            self._marker_directory.mkdir(exist_ok=True)
            path.parent.mkdir(exist_ok=True)
        except OSError as error:
            raise StorageError(error) from error
        try:
            (self._marker_directory / attachment_id.hex).touch()
            with path.open("xb") as file:
                source.seek(0)
                shutil.copyfileobj(source, file)
            for written_path in (path, path.parent, self._directory, self._directory.parent):
                _flush_to_disk(written_path)
        except OSError as error:
            self.delete_file(attachment_id)
            raise StorageError(error) from error

    def confirm_file(self, attachment_id: UUID) -> None:
        (self._marker_directory / attachment_id.hex).unlink(missing_ok=True)

    def delete_file(self, attachment_id: UUID) -> None:
        self.get_path(attachment_id).unlink(missing_ok=True)
        self.confirm_file(attachment_id)

    def list_unconfirmed_ids(self, saved_before: datetime) -> list[UUID]:
        return [
            UUID(marker.name)
            for marker in self._marker_directory.glob("[0-9a-f]" * 32)
            if marker.stat().st_mtime < saved_before.timestamp()
        ]


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
