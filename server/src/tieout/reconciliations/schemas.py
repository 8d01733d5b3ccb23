from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from tieout.auth.schemas import UserReference
from tieout.ledger.schemas import GlGroupSummary
from tieout.reconciliations.models import EventKind
from tieout.reconciliations.rules import ReconciliationStatus
from tieout.schemas import AmountInput, ApiModel, TextInput

MAX_NOTE_LENGTH = 2000


class ReconciliationSummary(ApiModel):
    id: UUID
    gl_group: GlGroupSummary
    status: ReconciliationStatus
    ledger_balance: Decimal
    supporting_balance: Decimal | None
    difference: Decimal | None
    maker: UserReference | None
    checker: UserReference | None
    return_reason: str | None
    is_waiting_for_user: bool
    version: int


class NoteSummary(ApiModel):
    id: UUID
    author: UserReference
    body: str
    explained_difference: Decimal | None
    created_at: datetime


class EventSummary(ApiModel):
    id: int
    kind: EventKind
    actor: UserReference | None
    from_status: ReconciliationStatus
    to_status: ReconciliationStatus
    ledger_balance: Decimal
    supporting_balance: Decimal | None
    previous_balance: Decimal | None
    note: str | None
    at: datetime


class VersionedRequest(ApiModel):
    version: int


class SupportingBalanceRequest(VersionedRequest):
    supporting_balance: AmountInput | None


class ReturnRequest(VersionedRequest):
    reason: TextInput = Field(max_length=MAX_NOTE_LENGTH)


class NoteRequest(ApiModel):
    body: TextInput = Field(max_length=MAX_NOTE_LENGTH)
