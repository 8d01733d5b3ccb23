"""Reads ledgers and journals whose section headings state the account or the date of the lines below.

The sheet is wrapped so that each line repeats its heading in added columns, as in a flat export.
"""

import re
from collections.abc import Callable, Iterator
from dataclasses import replace
from functools import partial
from itertools import islice

from tieout.imports.columns import Column
from tieout.imports.layout import SAMPLE_ROW_COUNT, Layout
from tieout.imports.names import clean_text
from tieout.imports.schemas import ColumnRole
from tieout.imports.totals import is_summary_label, starts_with_total
from tieout.tables.amounts import is_amount
from tieout.tables.cells import NumberedRow, get_cell
from tieout.tables.dates import is_date

_ACCOUNT_ROLES = (ColumnRole.CODE, ColumnRole.ACCOUNT)
_AMOUNT_ROLES = (ColumnRole.DEBIT, ColumnRole.CREDIT, ColumnRole.AMOUNT)
_VOUCHER_ROLES = (ColumnRole.VOUCHER, ColumnRole.VOUCHER_TYPE)
_ACCOUNT_CAPTION = re.compile(r"(ledger|account|n/c) ?:", re.IGNORECASE)

# Returns the values of the added columns for a heading row, and None for any other row.
_HeadingReader = Callable[[list[str]], list[str] | None]


class _FlattenedSheet:
    """Keeps the row numbers: a row that is not a line is empty."""

    def __init__(
        self, layout: Layout, read_heading: _HeadingReader, is_line: Callable[[list[str]], bool]
    ) -> None:
        self.name = layout.sheet.name
        self.estimated_row_count = layout.sheet.estimated_row_count
        self._layout = layout
        self._read_heading = read_heading
        self._is_line = is_line

    def iterate_rows(self) -> Iterator[NumberedRow]:
        heading: list[str] = []
        for row_number, cells in self._layout.sheet.iterate_rows():
            line: list[str] = []
            if new_heading := self._read_heading(cells):
                heading = new_heading
            elif self._is_line(cells) and (
                any(map(is_amount, cells)) or not self._layout.is_repeated_header(cells)
            ):
                line = [get_cell(cells, column.index) for column in self._layout.columns] + heading
            yield row_number, line


def flatten_sections(layout: Layout) -> Layout:
    """Return `layout` unchanged unless its section headings state the accounts or the dates."""
    if not any(role in layout.indexes for role in _AMOUNT_ROLES):
        return layout
    if ColumnRole.DATE not in layout.indexes:
        return _flatten_voucher_sections(layout)
    return _flatten_account_sections(layout)


def _flatten_voucher_sections(layout: Layout) -> Layout:
    sheet = _FlattenedSheet(layout, _read_voucher_heading, partial(_has_text, layout, _ACCOUNT_ROLES))
    flattened = _add_columns(layout, sheet, [ColumnRole.DATE, ColumnRole.VOUCHER])
    # With one heading, the file could be a trial balance under a dated title.
    return flattened if len(set(flattened.columns[-1].values)) > 1 else layout


def _flatten_account_sections(layout: Layout) -> Layout:
    read_heading: _HeadingReader
    if _has_captioned_headings(layout):
        read_heading = _read_captioned_heading
    elif _lacks_accounts(layout):
        read_heading = partial(_read_account_heading, layout)
    else:
        return layout
    # The file's own account column, if it has one, names the other side of the voucher.
    indexes = {role: index for role, index in layout.indexes.items() if role not in _ACCOUNT_ROLES}
    sheet = _FlattenedSheet(layout, read_heading, partial(_is_ledger_line, layout))
    flattened = _add_columns(replace(layout, indexes=indexes), sheet, [ColumnRole.ACCOUNT])
    # The title is no heading: at least one must follow the header.
    has_headings = any(read_heading(cells) for _, cells in layout.iterate_data_rows())
    return flattened if has_headings else layout


def _add_columns(layout: Layout, sheet: _FlattenedSheet, roles: list[ColumnRole]) -> Layout:
    rows = [cells for _, cells in islice(sheet.iterate_rows(), len(layout.leading_rows), SAMPLE_ROW_COUNT)]
    columns, indexes = list(layout.columns), dict(layout.indexes)
    for index, role in enumerate(roles, start=len(layout.columns)):
        header = f"{role.capitalize()} in the heading"
        values = [value for cells in rows if (value := get_cell(cells, index))]
        columns.append(Column(index, header, header, values))
        indexes[role] = index
    return replace(layout, sheet=sheet, columns=columns, indexes=indexes)


def _has_text(layout: Layout, roles: tuple[ColumnRole, ...], cells: list[str]) -> bool:
    return any(layout.get_role_cell(cells, role).strip() for role in roles)


def _lacks_accounts(layout: Layout) -> bool:
    """Whether the sample has lines, and none of its amounts stands beside an account."""
    sample = [cells for _, cells in islice(layout.iterate_data_rows(), SAMPLE_ROW_COUNT)]
    amount_rows = [
        cells
        for cells in sample
        if _has_text(layout, _AMOUNT_ROLES, cells)
        and not starts_with_total(cells)
        and not any(map(is_summary_label, cells))
    ]
    return any(_is_ledger_line(layout, cells) for cells in amount_rows) and not any(
        _has_text(layout, _ACCOUNT_ROLES, cells) for cells in amount_rows
    )


def _is_ledger_line(layout: Layout, cells: list[str]) -> bool:
    """An opening balance can have a date, but it has no voucher."""
    if not _has_text(layout, _AMOUNT_ROLES, cells) or starts_with_total(cells):
        return False
    if _has_text(layout, _VOUCHER_ROLES, cells):
        return True
    return _has_text(layout, (ColumnRole.DATE,), cells) and not any(map(is_summary_label, cells))


def _list_texts(cells: list[str]) -> list[str]:
    return [clean_text(cell) for cell in cells if cell.strip()]


def _read_voucher_heading(cells: list[str]) -> list[str] | None:
    """Read Zoho's "01/12/2026 - Invoice 7", or Xero's "ID 388 Rent" with the date in another cell."""
    texts = _list_texts(cells)
    if not texts or any(is_amount(text) and not is_date(text) for text in texts):
        return None
    day, _, voucher = texts[0].partition(" - ")
    if is_date(day):
        return [day, voucher or get_cell(texts, 1)]
    return next(([text, texts[0]] for text in texts if is_date(text)), None)


def _read_account_heading(layout: Layout, cells: list[str]) -> list[str] | None:
    """Read a name in or before the date column. QuickBooks heads a parent's own lines "Rent - Other"."""
    texts = _list_texts(cells[: layout.indexes[ColumnRole.DATE] + 1])
    if len(texts) != 1 or _has_text(layout, _AMOUNT_ROLES, cells):
        return None
    if is_date(texts[0]) or is_summary_label(texts[0]):
        return None
    return [texts[0].removesuffix(" - Other")]


def _read_captioned_heading(cells: list[str]) -> list[str] | None:
    """Read Tally's "Ledger: | Cash", or Sage's "N/C: | 1200 | Name: | Bank"."""
    caption, *texts = _list_texts(cells) or [""]
    if not texts or not _ACCOUNT_CAPTION.fullmatch(caption):
        return None
    has_code = get_cell(texts, 1).lower() == "name:"
    return [f"{texts[0]} · {get_cell(texts, 2)}" if has_code else texts[0]]


def _has_captioned_headings(layout: Layout) -> bool:
    """The first heading precedes the header. Unless another follows, it is a filter: "Account: All"."""
    headings = list(filter(None, map(_read_captioned_heading, layout.leading_rows)))
    later_headings = (_read_captioned_heading(cells) for _, cells in layout.iterate_data_rows())
    return bool(headings) and any(heading and heading not in headings for heading in later_headings)
