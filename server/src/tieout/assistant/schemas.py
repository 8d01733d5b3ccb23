from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from tieout.assistant.models import MessageRole, MessageStatus
from tieout.ledger.metrics.results import FigureUnit
from tieout.ledger.schemas import FiscalPeriod, FiscalYearInput, PeriodInput
from tieout.schemas import ApiModel, TextInput

MAX_MESSAGE_LENGTH = 4000
MAX_ATTACHMENT_COUNT = 5


class Outcome(StrEnum):
    ANSWERED = "answered"
    NO_DATA = "no_data"
    NEEDS_CLARIFICATION = "needs_clarification"
    UNSUPPORTED = "unsupported"


class Figure(ApiModel):
    label: str
    value: Decimal
    unit: FigureUnit


class Headline(Figure):
    is_change: bool = Field(default=False, description="Whether to show a plus sign on a positive value.")


class ChartPoint(ApiModel):
    label: str
    value: Decimal | None = Field(description="Null for a period that was not imported.")


class AnswerChart(ApiModel):
    """A column chart over time, oldest first."""

    title: str
    unit: FigureUnit
    points: list[ChartPoint]


class AnswerTableRow(Figure):
    detail: str | None = Field(default=None, description="A second line under the label.")
    reconciliation_id: UUID | None = Field(default=None, description="The reconciliation that the row opens.")


class AnswerTable(ApiModel):
    title: str
    rows: list[AnswerTableRow]


class Citation(ApiModel):
    """A part of a figure. It opens the group's entries from `startPeriod` to `fiscalYear` and `period`."""

    gl_group_id: UUID
    gl_group_name: str
    fiscal_year: int
    period: int
    start_period: FiscalPeriod
    period_label: str
    amount: Decimal
    party_id: int | None = Field(default=None, description="Narrows the entries to one vendor or customer.")
    party_name: str | None = None


class AttachmentCitation(ApiModel):
    attachment_id: UUID
    file_name: str
    mime: str
    page: int | None = None
    sheet: str | None = None
    amount: Decimal | None = Field(description="Null for a quoted passage.")


class MessageAttachment(ApiModel):
    id: UUID
    file_name: str
    mime: str
    size_bytes: int


class MessageContent(ApiModel):
    """What a message shows. A question has only `text` and `attachments`, which its answer repeats."""

    text: str
    outcome: Outcome | None = None
    headline: Headline | None = None
    figures: list[Figure] = Field(default_factory=list, description="What was asked for comes first.")
    chart: AnswerChart | None = None
    table: AnswerTable | None = None
    citations: list[Citation] = Field(default_factory=list)
    suggestions: list[str] = Field(default_factory=list, description="Chips. A tap sends the chip's text.")
    attachments: list[MessageAttachment] = Field(default_factory=list)
    attachment_citations: list[AttachmentCitation] = Field(default_factory=list)


class ChatMessage(MessageContent):
    id: UUID
    client_message_id: str = Field(description="The same on a question and on its answer.")
    role: MessageRole
    status: MessageStatus
    created_at: datetime


class ConversationSummary(ApiModel):
    id: UUID
    company_id: UUID
    title: str
    preview: str = Field(description="The start of the latest answer.")
    created_at: datetime
    updated_at: datetime


class StarterQuestion(ApiModel):
    text: str
    topic: Literal["close", "summary", "variance", "vendor", "tax", "ratio", "help"]


class ConversationRequest(ApiModel):
    company_id: UUID


class MessageRequest(ApiModel):
    text: TextInput = Field(max_length=MAX_MESSAGE_LENGTH)
    attachment_ids: list[UUID] = Field(default_factory=list, max_length=MAX_ATTACHMENT_COUNT)
    fiscal_year: FiscalYearInput
    period: PeriodInput
    client_message_id: TextInput | None = Field(
        default=None, min_length=1, max_length=100, description="Makes a retried send idempotent."
    )
