import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tieout.matching.lines import MatchRule
from tieout.matching.models import Direction, ItemSource
from tieout.reconciliations.schemas import VersionedRequest
from tieout.schemas import AmountInput, ApiModel, TextInput

MAX_DESCRIPTION_LENGTH = 500


class ItemKind(StrEnum):
    PAYMENT_NOT_CLEARED = "payment_not_cleared"
    DEPOSIT_IN_TRANSIT = "deposit_in_transit"
    NOT_ON_STATEMENT = "not_on_statement"
    NOT_IN_BOOKS = "not_in_books"
    OTHER = "other"


class ItemSummary(ApiModel):
    id: UUID
    source: ItemSource
    kind: ItemKind
    date: datetime.date
    description: str
    party: str = Field(description="Empty when unknown.")
    reference: str = Field(description="The reference or else the voucher. Empty when unknown.")
    amount: Decimal = Field(description="The item's contribution to the difference.")
    age_days: int = Field(description="At the end of the period.")
    is_carried_forward: bool


class ItemRequest(VersionedRequest):
    date: datetime.date
    description: TextInput = Field(max_length=MAX_DESCRIPTION_LENGTH)
    amount: AmountInput


class ScopeKind(StrEnum):
    GROUP = "group"
    ACCOUNT = "account"
    PARTY = "party"


class FlagCode(StrEnum):
    OTHER_PERIOD = "other_period"
    ENDS_EARLY = "ends_early"
    STARTS_LATE = "starts_late"
    END_DATE_ASSUMED = "end_date_assumed"
    OTHER_ACCOUNT = "other_account"
    NO_ENTRIES = "no_entries"
    ENTRIES_DO_NOT_TIE = "entries_do_not_tie"
    OPENING_GAP = "opening_gap"
    PARTY_BALANCE_UNKNOWN = "party_balance_unknown"


class ProposalFlag(ApiModel):
    code: FlagCode
    message: str = Field(description="Shown to the user.")
    is_blocking: bool = Field(default=False, description="Whether it prevents applying the statement.")


class MatchedLine(ApiModel):
    date: datetime.date
    description: str
    party: str
    reference: str
    amount: Decimal
    is_carried_forward: bool


class MatchSummary(ApiModel):
    """`statementLines` is empty for a carried item that a later entry reversed or booked."""

    rule: MatchRule
    amount: Decimal
    statement_lines: list[MatchedLine]
    book_lines: list[MatchedLine]


class StatementProposal(ApiModel):
    """What applying a statement would do. Amounts are in the group's natural sign and cut to the period."""

    attachment_id: UUID
    file_name: str
    direction: Direction
    scope_kind: ScopeKind = Field(description="Only a statement for the group sets the supporting balance.")
    scope_name: str
    can_apply: bool = Field(description="False when a flag is blocking. The role and status are not checked.")
    flags: list[ProposalFlag]
    opening_balance: Decimal
    closing_balance: Decimal | None = Field(description="Null when it cannot be applied.")
    ledger_balance: Decimal | None = Field(description="Of the scope. Null when a party's is unknown.")
    difference: Decimal | None
    opening_gap: Decimal | None
    unexplained_amount: Decimal | None
    line_count: int
    matched_line_count: int
    matches: list[MatchSummary]
    items: list[ItemSummary] = Field(description="The scope's open items after applying.")
    cleared_items: list[ItemSummary] = Field(description="The carried items that the statement clears.")


class ApplyStatementRequest(VersionedRequest):
    attachment_id: UUID
    direction: Direction | None = Field(default=None, description="Defaults to the proposal's.")


class AppliedStatementSummary(ApiModel):
    attachment_id: UUID
    file_name: str
    is_for_group: bool
    scope_name: str
    direction: Direction
    closing_balance: Decimal
    opening_gap: Decimal | None
    line_count: int
    matched_line_count: int
    is_outdated: bool = Field(description="Whether a balance or carried item has changed since applying.")
