"""The options and the preview of an import. Both survive a round trip through JSON."""

from collections.abc import Callable
from datetime import date
from decimal import Decimal
from enum import StrEnum

from pydantic import Field

from tieout.ledger.group_types import GroupType
from tieout.ledger.money import ZERO
from tieout.schemas import ApiModel, TextInput

# Receives the completed fraction, from 0 to 1. It must not use the import's session.
ProgressCallback = Callable[[float], None]


class ImportKind(StrEnum):
    BALANCES = "balances"
    ENTRIES = "entries"


class ColumnRole(StrEnum):
    IGNORED = "ignored"
    CODE = "code"
    ACCOUNT = "account"
    DEBIT = "debit"
    CREDIT = "credit"
    # Debit-positive, unless a Dr or Cr marker or a SIDE column states the side.
    AMOUNT = "amount"
    SIDE = "side"
    PERIOD = "period"
    TYPE = "type"
    HEADING = "heading"
    GL_GROUP = "gl_group"
    OPENING_DEBIT = "opening_debit"
    OPENING_CREDIT = "opening_credit"
    OPENING_AMOUNT = "opening_amount"
    OPENING_SIDE = "opening_side"
    MOVEMENT_DEBIT = "movement_debit"
    MOVEMENT_CREDIT = "movement_credit"
    MOVEMENT_AMOUNT = "movement_amount"
    DATE = "date"
    VOUCHER = "voucher"
    VOUCHER_TYPE = "voucher_type"
    PARTY = "party"
    NARRATION = "narration"
    REFERENCE = "reference"
    TDS_SECTION = "tds_section"


# The roles that a column can be given, with the administrator's words for them.
ROLE_LABELS: dict[ImportKind, dict[ColumnRole, str]] = {
    ImportKind.BALANCES: {
        ColumnRole.IGNORED: "Not used",
        ColumnRole.PERIOD: "Period",
        ColumnRole.CODE: "Account code",
        ColumnRole.ACCOUNT: "Account name",
        ColumnRole.TYPE: "Type",
        ColumnRole.HEADING: "Heading",
        ColumnRole.GL_GROUP: "GL group",
        ColumnRole.DEBIT: "Closing debit",
        ColumnRole.CREDIT: "Closing credit",
        ColumnRole.AMOUNT: "Closing balance",
        ColumnRole.SIDE: "Closing Dr/Cr",
        ColumnRole.OPENING_DEBIT: "Opening debit",
        ColumnRole.OPENING_CREDIT: "Opening credit",
        ColumnRole.OPENING_AMOUNT: "Opening balance",
        ColumnRole.OPENING_SIDE: "Opening Dr/Cr",
        ColumnRole.MOVEMENT_DEBIT: "Debit movement",
        ColumnRole.MOVEMENT_CREDIT: "Credit movement",
        ColumnRole.MOVEMENT_AMOUNT: "Net movement",
    },
    ImportKind.ENTRIES: {
        ColumnRole.IGNORED: "Not used",
        ColumnRole.DATE: "Date",
        ColumnRole.VOUCHER: "Voucher number",
        ColumnRole.VOUCHER_TYPE: "Voucher type",
        ColumnRole.CODE: "Account code",
        ColumnRole.ACCOUNT: "Account name",
        ColumnRole.PARTY: "Party",
        ColumnRole.NARRATION: "Narration",
        ColumnRole.REFERENCE: "Reference",
        ColumnRole.TDS_SECTION: "TDS section",
        ColumnRole.DEBIT: "Debit",
        ColumnRole.CREDIT: "Credit",
        ColumnRole.AMOUNT: "Amount",
        ColumnRole.SIDE: "Dr/Cr",
    },
}


class Confirmation(StrEnum):
    """What the administrator can accept. The CLI has a flag of the same name for each."""

    REOPEN = "reopen"
    ALLOW_UNBALANCED = "allow_unbalanced"
    CONFIRM_YEAR_TO_DATE = "confirm_year_to_date"
    CONFIRM_ZERO_YEAR_END = "confirm_zero_year_end"
    CONFIRM_VANISHED = "confirm_vanished"
    DROP_VOUCHERS = "drop_vouchers"


CONFIRMATION_LABELS = {
    Confirmation.REOPEN: "Reopen this work",
    Confirmation.ALLOW_UNBALANCED: "Import with this gap",
    Confirmation.CONFIRM_YEAR_TO_DATE: "Income and expenses in this file are year-to-date totals",
    Confirmation.CONFIRM_ZERO_YEAR_END: "Income and expenses for the year really are zero",
    Confirmation.CONFIRM_VANISHED: "The accounts that were not renamed are now zero",
    Confirmation.DROP_VOUCHERS: "Delete these vouchers",
}


class ImportOptions(ApiModel):
    """The administrator's corrections. An account is addressed by its key: its code, else its name."""

    # Any day of the month that a trial balance is for.
    period: date | None = None
    sheet: TextInput | None = None
    # By zero-based column index.
    column_roles: dict[int, ColumnRole] = Field(default_factory=dict)
    account_types: dict[TextInput, GroupType] = Field(default_factory=dict)
    # From an account's former key to its new key.
    renames: dict[TextInput, TextInput] = Field(default_factory=dict)
    confirmations: set[Confirmation] = Field(default_factory=set)


class Problem(ApiModel):
    """Something that stops the import, until it is corrected or its `confirmation` is given."""

    code: str
    message: str
    confirmation: Confirmation | None = None


class ColumnPreview(ApiModel):
    index: int
    letter: str
    header: str
    role: ColumnRole
    sample_values: list[str]


class NewAccount(ApiModel):
    key: str
    code: str
    name: str
    gl_group_name: str
    # None when nothing suggests a type.
    type: GroupType | None
    # False when `type` is missing or a guess. ImportOptions.account_types must then state it.
    is_confident: bool


class VanishedAccount(ApiModel):
    key: str
    code: str
    name: str
    # The first month without the account, and its natural-sign balance before that.
    month: date
    previous_balance: Decimal


class ChangedBalance(ApiModel):
    gl_group_name: str
    month: date
    previous_balance: Decimal
    new_balance: Decimal
    is_reopening: bool


class ImportPreview(ApiModel):
    """What an import would do or, as the result of apply_import, what it did."""

    kind: ImportKind
    sheet_names: list[str] = Field(default_factory=list)
    sheet: str = ""
    columns: list[ColumnPreview] = Field(default_factory=list)
    months: list[date] = Field(default_factory=list)
    total_debits: Decimal = ZERO
    total_credits: Decimal = ZERO
    # False when the books already hold exactly what the file holds.
    has_changes: bool = True
    new_accounts: list[NewAccount] = Field(default_factory=list)
    problems: list[Problem] = Field(default_factory=list)
    # Problems whose confirmation the options hold.
    confirmed_problems: list[Problem] = Field(default_factory=list)
    warnings: list[str] = Field(default_factory=list)

    # Trial balances only.
    account_count: int = 0
    gl_group_count: int = 0
    vanished_accounts: list[VanishedAccount] = Field(default_factory=list)
    changed_balances: list[ChangedBalance] = Field(default_factory=list)

    # Ledger entries only.
    entry_count: int = 0
    first_date: date | None = None
    last_date: date | None = None
    replaced_entry_count: int = 0
    dropped_voucher_count: int = 0
