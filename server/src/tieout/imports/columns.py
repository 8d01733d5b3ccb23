"""Assigns roles to columns by what they are called and what they hold."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from itertools import zip_longest

from tieout.imports.months import find_month, list_date_spans
from tieout.imports.names import normalize_words
from tieout.imports.schemas import ColumnRole, ImportKind
from tieout.imports.vocabulary import compile_phrases, load_vocabulary
from tieout.ledger.periods import get_month_of
from tieout.tables.amounts import is_amount
from tieout.tables.dates import is_date

_VOCABULARY = load_vocabulary("columns.toml")
_ROLE_PATTERNS = {
    ImportKind(kind): {ColumnRole(role): list(map(re.compile, patterns)) for role, patterns in roles.items()}
    for kind, roles in _VOCABULARY["roles"].items()
}
_AMOUNT_WORDS = {tag: compile_phrases(phrases) for tag, phrases in _VOCABULARY["amounts"].items()}
_CODE_VALUE = re.compile(r"[A-Za-z]{0,4}[-_]?[0-9][0-9A-Za-z./_-]*")
_SIDE_VALUE = re.compile(r"(dr?|cr?|debit|credit|s|h|to|by)\.?", re.IGNORECASE)
_DECIMAL_ENDING = re.compile(r"[0-9][.,][0-9]{2}\)?-?$")
_YEAR = re.compile(r"\b(?:fy ?)?(20[0-9]{2})\b|\bfy ?([0-9]{2})\b")
_MAX_CODE_LENGTH = 14

ColumnIndexes = dict[ColumnRole, int]


@dataclass(frozen=True)
class Column:
    index: int
    # The header's cells from top to bottom, and the cell that names the column itself.
    header: str
    own_header: str
    # The column's first non-empty values.
    values: list[str]

    @cached_property
    def tags(self) -> set[str]:
        """The names of the amount vocabularies that occur in the header."""
        words = normalize_words(self.header)
        tags = {tag for tag, pattern in _AMOUNT_WORDS.items() if pattern.search(words)}
        # Tally heads one column with both "Debit Amount" and "Inwards Qty".
        if "quantity" in tags and "amount" not in tags:
            tags.add("excluded")
        return tags - {"debit", "credit"} if {"debit", "credit"} <= tags else tags

    @cached_property
    def closing_day(self) -> date | None:
        """The last date that the header mentions."""
        spans = list_date_spans(self.header)
        return spans[-1][1] if spans else None

    @cached_property
    def year(self) -> int | None:
        match = _YEAR.search(normalize_words(self.header))
        return None if match is None else int(match[1] or f"20{match[2]}")

    def holds_mostly(self, predicate: Callable[[str], object]) -> bool:
        return sum(bool(predicate(value)) for value in self.values) * 2 > len(self.values)

    @cached_property
    def holds_amounts(self) -> bool:
        """A debit or credit column can be empty, and an unreadable value must not disqualify a column."""
        if self.tags & {"debit", "credit"} and not self.holds_sides:
            return True
        return any(map(is_amount, self.values)) and not self.holds_dates

    @cached_property
    def holds_dates(self) -> bool:
        return self.holds_mostly(is_date)

    @cached_property
    def holds_sides(self) -> bool:
        return self.holds_mostly(lambda value: _SIDE_VALUE.fullmatch(value.strip()))

    @cached_property
    def holds_codes(self) -> bool:
        return self.holds_mostly(lambda value: _CODE_VALUE.fullmatch(value.strip()))

    @cached_property
    def holds_names(self) -> bool:
        has_letters = self.holds_mostly(lambda value: re.search(r"[^\W\d]{2}", value))
        return has_letters and not (self.holds_codes or self.holds_sides or self.holds_mostly(is_amount))


def has_amount_words(cell: str) -> bool:
    words = normalize_words(cell)
    return any(pattern.search(words) for pattern in _AMOUNT_WORDS.values())


def assign_roles(kind: ImportKind, columns: list[Column], month: date | None) -> ColumnIndexes:
    """Among dated amount columns, the one of `month` is taken, else the latest."""
    indexes = _assign_named_roles(kind, columns)
    unassigned = [column for column in columns if column.index not in indexes.values()]
    amount_columns = [
        column for column in unassigned if column.holds_amounts and "excluded" not in column.tags
    ]
    if kind is ImportKind.BALANCES:
        indexes |= _assign_balance_roles(amount_columns, month)
    else:
        indexes |= _assign_entry_amount_roles(amount_columns)
    indexes |= _assign_side_roles(kind, unassigned, indexes)
    _correct_account_roles(kind, columns, indexes)
    if kind is ImportKind.ENTRIES and ColumnRole.DATE not in indexes:
        indexes |= _find_unnamed_voucher_columns(columns, indexes)
    return indexes


def _find_unnamed_voucher_columns(columns: list[Column], indexes: ColumnIndexes) -> ColumnIndexes:
    """Sage's journal has no header over the date and the voucher number that follows it."""
    unassigned = [column for column in columns if column.index not in indexes.values()]
    for column, next_column in zip_longest(unassigned, unassigned[1:]):
        if column.holds_dates:
            has_number = (
                ColumnRole.VOUCHER not in indexes
                and next_column
                and not next_column.header
                and next_column.holds_codes
            )
            return {ColumnRole.DATE: column.index} | (
                {ColumnRole.VOUCHER: next_column.index} if has_number else {}
            )
    return {}


def _assign_named_roles(kind: ImportKind, columns: list[Column]) -> ColumnIndexes:
    indexes: ColumnIndexes = {}
    for role, patterns in _ROLE_PATTERNS[kind].items():
        matches = (
            column.index
            for pattern in patterns
            for column in columns
            if column.index not in indexes.values()
            and any(pattern.fullmatch(normalize_words(text)) for text in (column.header, column.own_header))
            and _can_hold_role(column, role)
        )
        if (index := next(matches, None)) is not None:
            indexes[role] = index
    return indexes


def _can_hold_role(column: Column, role: ColumnRole) -> bool:
    if role is ColumnRole.PERIOD:
        # "Period" also heads the period's movement, or SAP's number of the one period that was exported.
        is_movement = (
            column.holds_mostly(lambda value: _DECIMAL_ENDING.search(value) and not find_month(value))
            and not column.holds_dates
        )
        is_period_number = len(set(column.values)) == 1 and len(column.values[0]) <= 3
        return not is_movement and not is_period_number
    if role is ColumnRole.CODE:
        words = normalize_words(column.header)
        is_row_counter = words in ("no", "number") and column.values[:3] == ["1", "2", "3"]
        is_internal_id = words.endswith("id") and column.holds_mostly(
            lambda value: len(value) > _MAX_CODE_LENGTH
        )
        return not is_row_counter and not is_internal_id
    return not column.holds_sides


def _select_amount_roles(columns: list[Column], prefix: str) -> ColumnIndexes:
    """Take a pair of debit and credit columns if `columns` has one, else its first signed column."""
    debit = next((column for column in columns if "debit" in column.tags), None)
    credit = next((column for column in columns if "credit" in column.tags), None)
    if debit and credit:
        return {ColumnRole(f"{prefix}debit"): debit.index, ColumnRole(f"{prefix}credit"): credit.index}
    signed = next((column for column in columns if not column.tags & {"debit", "credit"}), None)
    return {ColumnRole(f"{prefix}amount"): signed.index} if signed else {}


def _assign_entry_amount_roles(columns: list[Column]) -> ColumnIndexes:
    candidates = [
        column
        for column in columns
        if column.tags & {"debit", "credit", "amount", "side"} and "balance" not in column.tags
    ]
    local_currency_columns = [column for column in candidates if "local" in column.tags]
    return _select_amount_roles(local_currency_columns, "") or _select_amount_roles(candidates, "")


def _rank_closing_column(column: Column, has_opening: bool) -> int:
    """Rank the evidence that `column` holds closing balances. 0 means that it does not."""
    if "closing" in column.tags:
        return 6
    if "year_to_date" in column.tags:
        return 5
    if "balance" in column.tags and "movement" not in column.tags:
        return 4
    if has_opening:
        return 0
    if "movement" in column.tags:
        return 1 if "balance" in column.tags else 0
    if column.tags & {"debit", "credit"}:
        return 3
    return 2 if column.tags & {"amount", "side"} or column.closing_day or column.year else 0


def _assign_balance_roles(columns: list[Column], month: date | None) -> ColumnIndexes:
    current_columns = [column for column in columns if "prior" not in column.tags]
    opening_columns = [column for column in current_columns if "opening" in column.tags]
    other_columns = [column for column in current_columns if "opening" not in column.tags]
    indexes = _select_amount_roles(opening_columns, "opening_")
    ranks = {column.index: _rank_closing_column(column, bool(indexes)) for column in other_columns}
    for rank in sorted(set(ranks.values()) - {0}, reverse=True):
        candidates = [column for column in other_columns if ranks[column.index] == rank]
        if closing_indexes := _select_amount_roles(_sort_by_recency(candidates, month), ""):
            indexes |= closing_indexes
            break
    if opening_columns:
        movement_columns = [column for column in other_columns if ranks[column.index] == 0 and column.tags]
        indexes |= _select_amount_roles(movement_columns, "movement_")
    return indexes


def _sort_by_recency(columns: list[Column], month: date | None) -> list[Column]:
    def get_recency(column: Column) -> tuple[bool, bool, date, int, bool]:
        is_requested = column.closing_day is not None and get_month_of(column.closing_day) == month
        return (
            is_requested,
            "local" in column.tags,
            column.closing_day or date.min,
            column.year or 0,
            "net" in column.tags,
        )

    return sorted(columns, key=get_recency, reverse=True)


def _assign_side_roles(kind: ImportKind, columns: list[Column], indexes: ColumnIndexes) -> ColumnIndexes:
    """A Dr/Cr column belongs to the amount column on its left or, if it is the only one, to the amount."""
    side_indexes = [column.index for column in columns if column.holds_sides]
    roles = {}
    for amount_role, side_role in (
        (ColumnRole.OPENING_AMOUNT, ColumnRole.OPENING_SIDE),
        (ColumnRole.AMOUNT, ColumnRole.SIDE),
    ):
        if amount_role in indexes and indexes[amount_role] + 1 in side_indexes:
            roles[side_role] = indexes[amount_role] + 1
    if ColumnRole.AMOUNT in indexes and not roles and side_indexes:
        roles[ColumnRole.SIDE] = side_indexes[0 if kind is ImportKind.ENTRIES else -1]
    return roles


def _correct_account_roles(kind: ImportKind, columns: list[Column], indexes: ColumnIndexes) -> None:
    """Use the values to settle which columns hold the account's code and name."""
    account_index = indexes.get(ColumnRole.ACCOUNT)
    if account_index is not None and columns[account_index].holds_codes:
        indexes.setdefault(ColumnRole.CODE, indexes.pop(ColumnRole.ACCOUNT))
    unassigned = [column for column in columns if column.index not in indexes.values()]
    if kind is ImportKind.ENTRIES:
        # Tally can put "To" and "By" under Particulars, and the account in the next column, which has no
        # header. Zoho heads the accounts with the first voucher's date.
        unassigned = [column for column in unassigned if not column.header or column.closing_day]
    name_columns = [column for column in unassigned if column.holds_names]
    if ColumnRole.ACCOUNT not in indexes and name_columns:
        indexes[ColumnRole.ACCOUNT] = max(name_columns, key=lambda column: len(set(column.values))).index
    if kind is ImportKind.BALANCES and ColumnRole.CODE not in indexes and ColumnRole.ACCOUNT in indexes:
        left_column = columns[max(indexes[ColumnRole.ACCOUNT] - 1, 0)]
        if not left_column.header and left_column.holds_codes:
            indexes[ColumnRole.CODE] = left_column.index
