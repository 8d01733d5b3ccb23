"""Reads a trial balance into one balance for each account and month."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal

from tieout.imports.amount_columns import AmountColumns, detect_amount_parser
from tieout.imports.layout import Layout
from tieout.imports.months import ReportRange, find_report_range, parse_month
from tieout.imports.names import (
    MAX_NAME_LENGTH,
    AccountLabel,
    clean_code,
    clean_text,
    normalize_key,
    normalize_words,
    select_label_splitter,
    split_account_label,
)
from tieout.imports.nesting import OutlineRow
from tieout.imports.outline import list_account_rows, remove_footer
from tieout.imports.problems import MAX_ROW_PROBLEM_COUNT, CellError, describe_cell_error
from tieout.imports.schemas import ColumnRole, Problem
from tieout.imports.totals import is_total_label
from tieout.ledger.money import ZERO
from tieout.tables.amounts import find_side, is_amount
from tieout.tables.cells import UnreadableValueError, get_cell, get_indent, is_bold, quote_value
from tieout.tables.dates import DateParser

# Amounts of different companies or currencies must not be added up.
_ENTITY_HEADER = re.compile(r"company( code| name)?|co ?cd|entity|subsidiary|currency|crcy|curr")
_SCALED_UNIT = re.compile(r"\bin (thousands|lakhs|lacs|millions|crores)\b|['’$£₹]000s?\b", re.IGNORECASE)
_INDENT_PER_COLUMN = 100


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


@dataclass(slots=True)
class TrialBalance:
    # The key is None when the file has no Period column.
    rows_by_month: dict[date | None, list[BalanceRow]] = field(default_factory=dict)
    report_range: ReportRange | None = None
    has_opening_balances: bool = False
    is_labelled_year_to_date: bool = False
    # False when only plus and minus signs tell debits from credits.
    has_explicit_sides: bool = True
    problems: list[Problem] = field(default_factory=list)


def read_trial_balance(layout: Layout) -> TrialBalance:
    return _TrialBalanceReader(layout).read()


class _TrialBalanceReader:
    def __init__(self, layout: Layout) -> None:
        self._layout = layout
        parser = detect_amount_parser(layout)
        self._closing_columns = AmountColumns(layout, parser)
        self._opening_columns = AmountColumns(layout, parser, "opening_")
        self._movement_columns = AmountColumns(layout, parser, "movement_")
        self._date_parser = DateParser.detect(layout.iterate_cells([ColumnRole.PERIOD]))
        self._name_indexes = _list_name_indexes(layout)
        self._split_label = (
            None
            if ColumnRole.CODE in layout.indexes
            else select_label_splitter(layout.columns[layout.indexes[ColumnRole.ACCOUNT]].values)
        )
        self._problems: list[Problem] = []

    def read(self) -> TrialBalance:
        self._check_unit()
        outlines = self._read_outlines()
        rows_by_month = {month: self._build_rows(list_account_rows(rows)) for month, rows in outlines.items()}
        closing_columns = [
            column
            for column in self._layout.columns
            if self._layout.get_role(column.index) in (ColumnRole.AMOUNT, ColumnRole.DEBIT)
        ]
        header_days = [column.closing_day for column in closing_columns if column.closing_day]
        report_range = find_report_range(self._layout.leading_rows)
        if header_days and (report_range is None or report_range.last_day != header_days[0]):
            report_range = ReportRange(None, header_days[0])
        has_markers = any(find_side(value) for column in closing_columns for value in column.values)
        has_side_column = ColumnRole.SIDE in self._layout.indexes
        return TrialBalance(
            rows_by_month={month: rows for month, rows in rows_by_month.items() if rows},
            report_range=report_range,
            has_opening_balances=self._opening_columns.is_present,
            is_labelled_year_to_date=any("year_to_date" in column.tags for column in closing_columns),
            has_explicit_sides=has_markers or has_side_column or not self._closing_columns.is_signed,
            problems=self._problems[:MAX_ROW_PROBLEM_COUNT],
        )

    def _check_unit(self) -> None:
        if match := _SCALED_UNIT.search(
            " ".join(cell for cells in self._layout.leading_rows for cell in cells)
        ):
            message = f'The title says "{match[0]}", so the amounts are scaled. Export the exact amounts.'
            self._problems.append(Problem(code="scaled_amounts", message=message))

    def _get_cell(self, cells: list[str], role: ColumnRole) -> str:
        return get_cell(cells, self._layout.indexes.get(role))

    def _read_outlines(self) -> dict[date | None, list[OutlineRow]]:
        """Return each month's rows without the footer, in which an unreadable cell is not a problem."""
        outlines: dict[date | None, list[OutlineRow]] = defaultdict(list)
        problems: dict[OutlineRow, Problem] = {}
        month = None
        for row_number, cells in self._layout.iterate_data_rows():
            if self._layout.is_repeated_header(cells):
                continue
            cells += [""] * (len(self._layout.columns) - len(cells))
            try:
                if row := self._read_row(row_number, cells):
                    month = self._read_month(row, month)
                    outlines[month].append(row)
            except CellError as error:
                code = clean_code(self._get_cell(cells, ColumnRole.CODE))
                row = OutlineRow(row_number, cells, text="", code=code if _is_code(code) else "")
                outlines[month].append(row)
                problems[row] = describe_cell_error(self._layout, row_number, error)
        bodies = {month: remove_footer(rows) for month, rows in outlines.items()}
        body_problems = [problems[row] for rows in bodies.values() for row in rows if row in problems]
        self._problems += body_problems
        return {} if body_problems else bodies

    def _read_month(self, row: OutlineRow, previous_month: date | None) -> date | None:
        """A row with an empty Period cell continues the period above it, as under a merged cell."""
        cell = self._get_cell(row.cells, ColumnRole.PERIOD)
        is_account = row.amount is not None and not is_total_label(row.text)
        if ColumnRole.PERIOD not in self._layout.indexes or (not cell.strip() and previous_month):
            return previous_month
        try:
            return parse_month(cell, self._date_parser)
        except UnreadableValueError as error:
            if is_account:
                raise CellError(ColumnRole.PERIOD, error.message) from None
            return previous_month

    def _read_row(self, row_number: int, cells: list[str]) -> OutlineRow | None:
        """Return None for an empty row or a ruler."""
        name_index = next((index for index in self._name_indexes if get_cell(cells, index).strip()), None)
        name_cell = get_cell(cells, name_index)
        code = clean_code(self._get_cell(cells, ColumnRole.CODE))
        if not name_cell and not _is_code(code):
            # Section names and totals are often written in the first column, whatever its role.
            name_cell, code = self._get_cell(cells, ColumnRole.CODE), ""
        text = clean_text(name_cell)
        if is_total_label(code):
            text, code = f"{code} {text}", ""
        if not normalize_words(code + text):
            if not any(map(is_amount, self._closing_columns.list_cells(cells))):
                return None
            text = "Total"
        is_total = not code and text.lower().startswith(("total", "grand total"))
        amount, opening_amount = self._read_amounts(cells, text, is_total=is_total)
        if len(text) + len(code) > MAX_NAME_LENGTH and amount is not None:
            role = ColumnRole.ACCOUNT if name_index is not None else ColumnRole.CODE
            raise CellError(role, f"{quote_value(code + text)} has more than {MAX_NAME_LENGTH} characters.")
        if self._split_label and not is_total:
            code = self._split_label(text).code
        indent = get_indent(name_cell) + _INDENT_PER_COLUMN * (name_index or 0)
        if name_index is None and code:
            indent = _INDENT_PER_COLUMN * self._layout.indexes.get(ColumnRole.ACCOUNT, 0)
        return OutlineRow(
            row_number,
            cells,
            text[:MAX_NAME_LENGTH],
            code[:MAX_NAME_LENGTH],
            amount,
            opening_amount,
            is_bold(name_cell),
            indent,
        )

    def _read_amounts(self, cells: list[str], text: str, *, is_total: bool) -> tuple[Decimal | None, Decimal]:
        all_columns = (self._closing_columns, self._opening_columns, self._movement_columns)
        amount_cells = [cell for columns in all_columns for cell in columns.list_cells(cells)]
        # The amounts of a total are not needed, and can be formulas that were never calculated.
        is_uncalculated = is_total and any(cell.startswith("=") for cell in amount_cells)
        if (
            not any(cell.strip() for cell in amount_cells)
            or is_uncalculated
            or (is_total and is_total_label(text))
        ):
            return None, ZERO
        opening_amount = self._opening_columns.read_amount(cells) or ZERO
        if self._closing_columns.is_present:
            return self._closing_columns.read_amount(cells) or ZERO, opening_amount
        return opening_amount + (self._movement_columns.read_amount(cells) or ZERO), opening_amount

    def _build_rows(self, outline_rows: list[OutlineRow]) -> list[BalanceRow]:
        rows = [self._build_row(row) for row in outline_rows]
        _qualify_repeated_names(rows)
        first_rows: dict[str, tuple[BalanceRow, OutlineRow]] = {}
        for row, outline_row in zip(rows, outline_rows, strict=True):
            first_row, first_outline_row = first_rows.setdefault(row.label.key, (row, outline_row))
            if first_row is not row and not self._can_add_up(first_outline_row, outline_row):
                message = (
                    f"Rows {first_row.row_number} and {row.row_number} are both account "
                    f"{quote_value(row.label.code or row.label.name)}. A trial balance lists an account "
                    "once, for one company and currency."
                )
                self._problems.append(Problem(code="repeated_account", message=message))
        return rows

    def _build_row(self, row: OutlineRow) -> BalanceRow:
        label = self._split_label(row.text) if self._split_label else AccountLabel(row.code, row.text)
        path = [split_account_label(parent).name for parent in row.text.split(":")[:-1]]
        column_heading = clean_text(self._get_cell(row.cells, ColumnRole.HEADING))
        return BalanceRow(
            row_number=row.row_number,
            label=label,
            headings=list(filter(None, [*row.headings, column_heading, *path])),
            type_text=clean_text(self._get_cell(row.cells, ColumnRole.TYPE)),
            gl_group_name=clean_text(self._get_cell(row.cells, ColumnRole.GL_GROUP))[:MAX_NAME_LENGTH],
            amount=row.amount or ZERO,
            opening_amount=row.opening_amount,
        )

    def _can_add_up(self, first_row: OutlineRow, second_row: OutlineRow) -> bool:
        """Whether two rows are parts of one account, split by a column such as a cost centre."""
        differing_columns = [
            column
            for column in self._layout.columns
            if self._layout.get_role(column.index) is ColumnRole.IGNORED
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


def _is_code(text: str) -> bool:
    return " " not in text and any(character.isdigit() for character in text)


def _list_name_indexes(layout: Layout) -> list[int]:
    """QuickBooks indents an account by moving it to a later column. Such columns have no header."""
    account_index = layout.indexes.get(ColumnRole.ACCOUNT)
    if account_index is None:
        return []
    if layout.columns[account_index].header:
        return [account_index]
    first_named_index = min(column.index for column in layout.columns if column.header)
    return [account_index] + [
        column.index
        for column in layout.columns[:first_named_index]
        if layout.get_role(column.index) is ColumnRole.IGNORED and column.holds_names
    ]


def _qualify_repeated_names(rows: list[BalanceRow]) -> None:
    """Name an account "Heading:Name" when it has no code and its name occurs under another heading."""
    headings_by_name = defaultdict(set)
    for row in rows:
        if not row.label.code and row.headings:
            headings_by_name[row.label.key].add(normalize_key(row.headings[-1]))
    for row in rows:
        if not row.label.code and row.headings and len(headings_by_name[row.label.key]) > 1:
            row.label = AccountLabel("", f"{row.headings[-1]}:{row.label.name}")
