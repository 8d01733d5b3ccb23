from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tieout.auth.models import User
from tieout.companies.models import Company
from tieout.database import Base, CreationTime, UuidPrimaryKey
from tieout.imports.schemas import ImportKind, ImportOptions, ImportPreview


class UploadStatus(StrEnum):
    PREVIEWING = "previewing"
    READY = "ready"
    IMPORTING = "importing"
    IMPORTED = "imported"
    FAILED = "failed"

    @property
    def is_busy(self) -> bool:
        """Whether a job owns the upload. Requests must then leave it unchanged."""
        return self in (UploadStatus.PREVIEWING, UploadStatus.IMPORTING)

    @property
    def is_editable(self) -> bool:
        return self in (UploadStatus.READY, UploadStatus.FAILED)


class Upload(Base):
    __tablename__ = "uploads"

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    # The administrator who last acted on it.
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ImportKind]
    file_name: Mapped[str]
    status: Mapped[UploadStatus]
    # Counts the upload's jobs. A form from an earlier preview is refused.
    revision: Mapped[int] = mapped_column(default=0)
    # From 0 to 1. None until a worker has started the job.
    progress: Mapped[float | None]
    options_json: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    preview_json: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    error_message: Mapped[str | None]
    created_at: Mapped[CreationTime]

    company: Mapped[Company] = relationship()
    actor: Mapped[User] = relationship()

    @property
    def options(self) -> ImportOptions:
        return ImportOptions.model_validate(self.options_json)

    @property
    def preview(self) -> ImportPreview:
        """The latest preview or, once imported, the result. It is empty before the first job ends."""
        return ImportPreview.model_validate(self.preview_json or {"kind": self.kind})
