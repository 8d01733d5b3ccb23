"""Reads each row of a trial balance, whether it is an account, a heading or a total."""

from collections import defaultdict
from datetime import date
from decimal import Decimal

from tieout.imports.amount_columns import AmountColumns, detect_amount_parser
from tieout.imports.layout import Layout
from tieout.imports.months import parse_month
from tieout.imports.names import (
    MAX_NAME_LENGTH,
    clean_code,
    clean_text,
    normalize_words,
    select_label_splitter,
)
from tieout.imports.nesting import OutlineRow
from tieout.imports.outline import remove_footer
from tieout.imports.problems import CellError, describe_cell_error
from tieout.imports.schemas import ColumnRole, Problem
from tieout.imports.totals import is_total_label
from tieout.ledger.money import ZERO
from tieout.tables.amounts import is_amount
from tieout.tables.cells import UnreadableValueError, get_cell, get_indent, is_bold, quote_value
from tieout.tables.dates import DateParser

_INDENT_PER_COLUMN = 100


class OutlineReader:
    def __init__(self, layout: Layout) -> None:
        self._layout = layout
        parser = detect_amount_parser(layout)
        self.closing_columns = AmountColumns(layout, parser)
        self.opening_columns = AmountColumns(layout, parser, "opening_")
        self._movement_columns = AmountColumns(layout, parser, "movement_")
        self._date_parser = DateParser.detect(layout.iterate_cells([ColumnRole.PERIOD]))
        self._name_indexes = _list_name_indexes(layout)
        self.split_label = (
            None
            if ColumnRole.CODE in layout.indexes
            else select_label_splitter(layout.columns[layout.indexes[ColumnRole.ACCOUNT]].values)
        )
        self.problems: list[Problem] = []

    def read_rows_by_month(self) -> dict[date | None, list[OutlineRow]]:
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
                code = clean_code(self._layout.get_role_cell(cells, ColumnRole.CODE))
                row = OutlineRow(row_number, cells, text="", code=code if _is_code(code) else "")
                outlines[month].append(row)
                problems[row] = describe_cell_error(self._layout, row_number, error)
        bodies = {month: remove_footer(rows) for month, rows in outlines.items()}
        body_problems = [problems[row] for rows in bodies.values() for row in rows if row in problems]
        self.problems += body_problems
        return {} if body_problems else bodies

    def _read_month(self, row: OutlineRow, previous_month: date | None) -> date | None:
        """A row with an empty Period cell continues the period above it, as under a merged cell."""
        cell = self._layout.get_role_cell(row.cells, ColumnRole.PERIOD)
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
        code = clean_code(self._layout.get_role_cell(cells, ColumnRole.CODE))
        if not name_cell and not _is_code(code):
            # Section names and totals are often written in the first column, whatever its role.
            name_cell, code = self._layout.get_role_cell(cells, ColumnRole.CODE), ""
        text = clean_text(name_cell)
        if is_total_label(code):
            text, code = f"{code} {text}", ""
        if not normalize_words(code + text):
            if not any(map(is_amount, self.closing_columns.list_cells(cells))):
                return None
            text = "Total"
        is_total = not code and text.lower().startswith(("total", "grand total"))
        amount, opening_amount = self._read_amounts(cells, text, is_total=is_total)
        if len(text) + len(code) > MAX_NAME_LENGTH and amount is not None:
            role = ColumnRole.ACCOUNT if name_index is not None else ColumnRole.CODE
            raise CellError(role, f"{quote_value(code + text)} has more than {MAX_NAME_LENGTH} characters.")
        if self.split_label and not is_total:
            code = self.split_label(text).code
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
        all_columns = (self.closing_columns, self.opening_columns, self._movement_columns)
        amount_cells = [cell for columns in all_columns for cell in columns.list_cells(cells)]
        # The amounts of a total are not needed, and can be formulas that were never calculated.
        is_uncalculated = is_total and any(cell.startswith("=") for cell in amount_cells)
        if (
            not any(cell.strip() for cell in amount_cells)
            or is_uncalculated
            or (is_total and is_total_label(text))
        ):
            return None, ZERO
        opening_amount = self.opening_columns.read_amount(cells) or ZERO
        if self.closing_columns.is_present:
            return self.closing_columns.read_amount(cells) or ZERO, opening_amount
        return opening_amount + (self._movement_columns.read_amount(cells) or ZERO), opening_amount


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
