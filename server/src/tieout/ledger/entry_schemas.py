from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tieout.ledger.schemas import GlGroupSummary
from tieout.schemas import ApiModel

MONTH_PATTERN = "(?:19|2[0-2])[0-9]{2}-(?:0[1-9]|1[0-2])"

_MonthInput = Annotated[str, Field(pattern=f"^{MONTH_PATTERN}$", description="A month such as 2026-12.")]
_IntegerId = Annotated[int, Field(ge=1, lt=2**31)]


class EntryFilterFields(ApiModel):
    party_id: _IntegerId | None = None
    account_id: _IntegerId | None = None
    is_without_party: bool = False
    voucher_account_ids: list[_IntegerId] = Field(default=[], max_length=1000)


class LedgerEntriesQuery(EntryFilterFields):
    gl_group_id: UUID
    first_month: _MonthInput
    last_month: _MonthInput
    cursor: int | None = Field(default=None, ge=1, lt=2**63, description="nextCursor of the previous page.")


class LedgerEntrySummary(ApiModel):
    id: int
    entry_date: date
    voucher: str
    account_name: str
    party_name: str | None
    narration: str | None
    reference: str | None
    amount: Decimal


class LedgerEntryPage(ApiModel):
    gl_group: GlGroupSummary
    currency: str
    range_label: str
    closing_balance: Decimal | None = Field(description="Null for income and expenses or a missing month.")
    movement: Decimal | None = Field(description="The group's activity or change of balance, unfiltered.")
    entry_count: int = Field(description="Of all matching entries, not of this page.")
    entry_total: Decimal
    entry_gap: Decimal | None = Field(
        description="The movement that the entries do not cover. Null with a filter or without a movement."
    )
    entries: list[LedgerEntrySummary] = Field(description="Newest first, in the group's natural sign.")
    next_cursor: int | None
