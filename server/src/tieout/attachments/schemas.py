from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from tieout.attachments.models import ExtractionStatus
from tieout.auth.schemas import UserReference
from tieout.schemas import ApiModel


class StatementSummary(ApiModel):
    opening_balance: Decimal
    closing_balance: Decimal
    line_count: int


class AttachmentSummary(ApiModel):
    id: UUID
    file_name: str
    mime: str
    size_bytes: int
    uploaded_by: UserReference
    created_at: datetime
    extraction_status: ExtractionStatus
    extraction_error: str | None = Field(description="Why the file could not be read. Shown to the user.")
    statement: StatementSummary | None = Field(description="The whole statement, in its own sign.")
    statement_error: str | None = Field(
        description="Why a file that looks like a statement was not accepted as one. Shown to the user."
    )


class EvidenceSummary(AttachmentSummary):
    can_remove: bool
