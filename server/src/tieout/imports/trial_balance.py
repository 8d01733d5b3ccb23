"""Reads a trial balance into one balance for each account and month."""

import re
from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from tieout.imports.columns import Column
from tieout.imports.layout import Layout
from tieout.imports.months import ReportRange, find_report_range
from tieout.imports.names import (
    MAX_NAME_LENGTH,
    AccountLabel,
    LabelSplitter,
    clean_text,
    normalize_key,
    normalize_words,
    split_account_label,
)
from tieout.imports.nesting import OutlineRow
from tieout.imports.outline import list_account_rows
from tieout.imports.outline_reader import OutlineReader
from tieout.imports.problems import MAX_ROW_PROBLEM_COUNT
from tieout.imports.schemas import ColumnRole, Problem
from tieout.ledger.money import ZERO
from tieout.tables.amounts import find_side
from tieout.tables.cells import get_cell, quote_value

# Amounts of different companies or currencies must not be added up.
_ENTITY_HEADER = re.compile(r"company( code| name)?|co ?cd|entity|subsidiary|currency|crcy|curr")
_SCALED_UNIT = re.compile(r"\bin (thousands|lakhs|lacs|millions|crores)\b|['’$£₹]000s?\b", re.IGNORECASE)


@dataclass(slots=True)
class BalanceRow:
    row_number: int
    label: AccountLabel
    # Outermost first.
    headings: list[str]
    type_text: str
    gl_group_name: str
    # Debit-positive and unrounded.
    amount: Decimal
    opening_amount: Decimal


@dataclass(frozen=True, slots=True)
class TrialBalance:
    # The key is None when the file has no Period column. Empty when a row is unreadable.
    rows_by_month: dict[date | None, list[BalanceRow]]
    report_range: ReportRange | None
    has_opening_balances: bool
    is_labelled_year_to_date: bool
    # False when only plus and minus signs tell debits from credits.
    has_explicit_sides: bool
    problems: list[Problem]


def read_trial_balance(layout: Layout) -> TrialBalance:
    reader = OutlineReader(layout)
    outlines = reader.read_rows_by_month()
    problems = _check_unit(layout) + reader.problems
    rows_by_month = {}
    for month, outline in outlines.items():
        if account_rows := list_account_rows(outline):
            rows = rows_by_month[month] = [
                _build_row(layout, row, reader.split_label) for row in account_rows
            ]
            _qualify_repeated_names(rows)
            problems += _check_repeated_accounts(layout, rows, account_rows)
    closing_columns = [
        column
        for column in layout.columns
        if layout.get_role(column.index) in (ColumnRole.AMOUNT, ColumnRole.DEBIT)
    ]
    has_markers = any(find_side(value) for column in closing_columns for value in column.values)
    has_side_columns = ColumnRole.SIDE in layout.indexes or not reader.closing_columns.is_signed
    return TrialBalance(
        rows_by_month=rows_by_month,
        report_range=_select_report_range(layout, closing_columns),
        has_opening_balances=reader.opening_columns.is_present,
        is_labelled_year_to_date=any("year_to_date" in column.tags for column in closing_columns),
        has_explicit_sides=has_markers or has_side_columns,
        problems=problems[:MAX_ROW_PROBLEM_COUNT],
    )


def _select_report_range(layout: Layout, closing_columns: list[Column]) -> ReportRange | None:
    """A date over the closing balances overrides a title that ends on another day."""
    title_range = find_report_range(layout.leading_rows)
    header_day = next(filter(None, (column.closing_day for column in closing_columns)), None)
    if header_day and (title_range is None or title_range.last_day != header_day):
        return ReportRange(None, header_day)
    return title_range


def _check_unit(layout: Layout) -> list[Problem]:
    match = _SCALED_UNIT.search(" ".join(cell for cells in layout.leading_rows for cell in cells))
    if match is None:
        return []
    message = f'The title says "{match[0]}", so the amounts are scaled. Export the exact amounts.'
    return [Problem(code="scaled_amounts", message=message)]


def _build_row(layout: Layout, row: OutlineRow, split_label: LabelSplitter | None) -> BalanceRow:
    path = [split_account_label(parent).name for parent in row.text.split(":")[:-1]]
    column_heading = clean_text(layout.get_role_cell(row.cells, ColumnRole.HEADING))
    return BalanceRow(
        row_number=row.row_number,
        label=split_label(row.text) if split_label else AccountLabel(row.code, row.text),
        headings=list(filter(None, [*row.headings, column_heading, *path])),
        type_text=clean_text(layout.get_role_cell(row.cells, ColumnRole.TYPE)),
        gl_group_name=clean_text(layout.get_role_cell(row.cells, ColumnRole.GL_GROUP))[:MAX_NAME_LENGTH],
        amount=row.amount or ZERO,
        opening_amount=row.opening_amount,
    )


def _qualify_repeated_names(rows: list[BalanceRow]) -> None:
    """Name an account "Heading:Name" when it has no code and its name occurs under another heading."""
    headings_by_name = defaultdict(set)
    for row in rows:
        if not row.label.code and row.headings:
            headings_by_name[row.label.key].add(normalize_key(row.headings[-1]))
    for row in rows:
        if not row.label.code and row.headings and len(headings_by_name[row.label.key]) > 1:
            row.label = AccountLabel("", f"{row.headings[-1]}:{row.label.name}")


def _check_repeated_accounts(
    layout: Layout, rows: list[BalanceRow], outline_rows: list[OutlineRow]
) -> list[Problem]:
    problems = []
    first_rows: dict[str, OutlineRow] = {}
    for row, outline_row in zip(rows, outline_rows, strict=True):
        first_row = first_rows.setdefault(row.label.key, outline_row)
        if first_row is not outline_row and not _can_add_up(layout, first_row, outline_row):
            message = (
                f"Rows {first_row.row_number} and {row.row_number} are both account "
                f"{quote_value(row.label.code or row.label.name)}. A trial balance lists an account "
                "once, for one company and currency."
            )
            problems.append(Problem(code="repeated_account", message=message))
    return problems


def _can_add_up(layout: Layout, first_row: OutlineRow, second_row: OutlineRow) -> bool:
    """Whether two rows are parts of one account, split by a column such as a cost centre."""
    differing_columns = [
        column
        for column in layout.columns
        if layout.get_role(column.index) is ColumnRole.IGNORED
        and not column.tags
        and get_cell(first_row.cells, column.index) != get_cell(second_row.cells, column.index)
    ]
    return (
        first_row.words == second_row.words
        and bool(differing_columns)
        and not any(
            column.holds_dates or _ENTITY_HEADER.fullmatch(normalize_words(column.header))
            for column in differing_columns
        )
    )
