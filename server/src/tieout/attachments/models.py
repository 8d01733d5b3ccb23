from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tieout.auth.models import User
from tieout.database import Base, CreationTime, UuidPrimaryKey


class OwnerType(StrEnum):
    RECONCILIATION = "reconciliation"
    MESSAGE = "message"


class ExtractionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class Attachment(Base):
    """An uploaded file. Its path in STORAGE_DIRECTORY follows from its id."""

    __tablename__ = "attachments"

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    owner_type: Mapped[OwnerType]
    # None until a message that carries the file is sent.
    owner_id: Mapped[UUID | None] = mapped_column(index=True)
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    uploaded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
    extraction_status: Mapped[ExtractionStatus] = mapped_column(default=ExtractionStatus.PENDING)
    extraction_error: Mapped[str | None]
    # A list of DocumentPage.
    pages: Mapped[list[Any] | None] = mapped_column(JSONB(none_as_null=True), deferred=True)
    # Why a readable file that looks like a statement was not accepted as one.
    statement_error: Mapped[str | None]

    uploaded_by: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    statement: Mapped["AttachmentStatement | None"] = relationship(
        lazy="joined", cascade="all, delete-orphan", passive_deletes=True
    )


class AttachmentStatement(Base):
    """The statement that an attachment holds. Lists read the totals without loading the lines."""

    __tablename__ = "attachment_statements"

    attachment_id: Mapped[UUID] = mapped_column(
        ForeignKey("attachments.id", ondelete="CASCADE"), primary_key=True
    )
    opening_balance: Mapped[Decimal]
    closing_balance: Mapped[Decimal]
    line_count: Mapped[int]
    # A Statement.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True)
