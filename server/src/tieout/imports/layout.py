"""Finds the sheet, the title and the header of an export."""

import hashlib
import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date
from functools import cached_property
from itertools import islice

from tieout.imports.columns import Column, ColumnIndexes, assign_roles, has_amount_words
from tieout.imports.names import clean_text, normalize_words
from tieout.imports.schemas import ColumnRole, ImportKind
from tieout.tables.amounts import is_amount
from tieout.tables.cells import NumberedRow, Sheet, get_cell
from tieout.tables.dates import is_date

_MAX_HEADER_ROW_INDEX = 50
SAMPLE_ROW_COUNT = 200
_SAMPLE_VALUE_COUNT = 40
_MAX_COLUMN_COUNT = 200
_REPORT_TITLES = {
    ImportKind.BALANCES: re.compile(r"\b(trial balance|tb)\b"),
    ImportKind.ENTRIES: re.compile(r"\b(journal|day ?book|entries|transactions|general ledger)\b"),
}
_DATE_PART = re.compile(r"[0-9]+|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*")
_PAGE_BREAK = re.compile(r"page(:|:? [0-9]+( of [0-9]+)?)|continued ?\.+", re.IGNORECASE)
_YEAR = re.compile(r"20[0-9]{2}")
_DEBIT_HEADER = re.compile(r"(debit|dr)s?( amount)?")
_CREDIT_HEADER = re.compile(r"(credit|cr)s?( amount)?")
_MOVEMENT_ROLES = {ColumnRole.MOVEMENT_AMOUNT, ColumnRole.MOVEMENT_DEBIT, ColumnRole.MOVEMENT_CREDIT}
_OPENING_ROLES = {ColumnRole.OPENING_AMOUNT, ColumnRole.OPENING_DEBIT, ColumnRole.OPENING_CREDIT}


@dataclass(frozen=True)
class Layout:
    kind: ImportKind
    sheet: Sheet
    # The title rows and the header rows. The data follows them.
    leading_rows: list[list[str]]
    columns: list[Column]
    indexes: ColumnIndexes

    @property
    def header_hash(self) -> str:
        """Identify the header across months, although its dates change."""
        headers = [_DATE_PART.sub("", normalize_words(column.own_header)) for column in self.columns]
        return hashlib.sha256("|".join(headers).rstrip("|").encode()).hexdigest()

    @property
    def is_titled(self) -> bool:
        """Whether the sheet's name or title says that it is the kind of report being imported."""
        texts = [self.sheet.name, *(cell for cells in self.leading_rows[:-1] for cell in cells)]
        return any(_REPORT_TITLES[self.kind].search(normalize_words(text)) for text in texts)

    @cached_property
    def _leading_texts(self) -> set[str]:
        return {cell.strip() for cells in self.leading_rows for cell in cells}

    def get_role(self, column_index: int) -> ColumnRole:
        roles = (role for role, index in self.indexes.items() if index == column_index)
        return next(roles, ColumnRole.IGNORED)

    def get_role_cell(self, cells: list[str], role: ColumnRole) -> str:
        """Return "" when no column has `role`."""
        return get_cell(cells, self.indexes.get(role))

    def correct_roles(self, corrections: dict[int, ColumnRole]) -> "Layout":
        indexes = {role: index for role, index in self.indexes.items() if index not in corrections}
        indexes |= {role: index for index, role in corrections.items() if role is not ColumnRole.IGNORED}
        return replace(self, indexes=indexes)

    def iterate_data_rows(self) -> Iterator[NumberedRow]:
        return islice(self.sheet.iterate_rows(), len(self.leading_rows), None)

    def iterate_cells(self, roles: list[ColumnRole]) -> Iterator[str]:
        indexes = [self.indexes[role] for role in roles if role in self.indexes]
        if indexes:
            for _, cells in self.iterate_data_rows():
                yield from (get_cell(cells, index) for index in indexes)

    def is_repeated_header(self, cells: list[str]) -> bool:
        """Whether `cells` repeats the title or the header, as a printed report does on each page."""
        texts = {cell.strip() for cell in cells if cell.strip()}
        return texts <= self._leading_texts or any(map(_PAGE_BREAK.fullmatch, texts))

    def list_missing_columns(self) -> list[str]:
        roles = self.indexes.keys()
        has_amounts = bool(roles & {ColumnRole.AMOUNT, ColumnRole.DEBIT, ColumnRole.CREDIT})
        requirements = {"the account": bool(roles & {ColumnRole.CODE, ColumnRole.ACCOUNT})}
        if self.kind is ImportKind.ENTRIES:
            requirements |= {"the date": ColumnRole.DATE in roles, "the amount": has_amounts}
        else:
            can_derive = bool(roles & _OPENING_ROLES and roles & _MOVEMENT_ROLES)
            requirements["the closing balance"] = has_amounts or can_derive
        return [name for name, is_met in requirements.items() if not is_met]


def list_layouts(kind: ImportKind, sheets: list[Sheet], month: date | None) -> list[Layout]:
    """Return the most complete reading of each sheet that has a header."""
    layouts = []
    for sheet in sheets:
        rows = [cells[:_MAX_COLUMN_COUNT] for _, cells in islice(sheet.iterate_rows(), SAMPLE_ROW_COUNT)]
        candidates = [
            _build_layout(kind, sheet, rows, row_index, month)
            for row_index, cells in enumerate(rows[:_MAX_HEADER_ROW_INDEX])
            if _can_start_header(kind, cells)
        ]
        if candidates:
            layouts.append(max(candidates, key=score_layout))
    return layouts


def score_layout(layout: Layout) -> tuple[int, int, int]:
    named_role_count = sum(bool(layout.columns[index].header) for index in layout.indexes.values())
    # When no header is recognized, the widest row is offered for correction.
    width = sum(bool(column.own_header) for column in layout.columns) if layout.list_missing_columns() else 0
    return -len(layout.list_missing_columns()), named_role_count, width


def _can_start_header(kind: ImportKind, cells: list[str]) -> bool:
    """Dates head the columns of a trial balance, but in a journal they start a voucher."""
    is_voucher = kind is ImportKind.ENTRIES and any(map(is_date, cells))
    return _is_header_like(cells) and sum(bool(cell.strip()) for cell in cells) >= 2 and not is_voucher


def _is_header_like(cells: list[str]) -> bool:
    has_amounts = any(is_amount(cell) and not _YEAR.fullmatch(cell.strip()) for cell in cells)
    return not has_amounts and any(cell.strip() for cell in cells[1:])


def _is_header_continuation(cells: list[str]) -> bool:
    """Whether `cells` is a lower row of a header, such as "Debit | Credit" or "Balance | Balance"."""
    texts = [cell for cell in cells if cell.strip()]
    matching_count = sum(has_amount_words(text) and len(text.split()) <= 3 for text in texts)
    has_only_amount_words = all(has_amount_words(word) for text in texts for word in text.split())
    return _is_header_like(cells) and (matching_count >= 2 or has_only_amount_words)


def _build_layout(
    kind: ImportKind, sheet: Sheet, rows: list[list[str]], row_index: int, month: date | None
) -> Layout:
    first_index, end_index = row_index, row_index + 1
    while end_index < len(rows) and end_index - row_index < 4 and _is_header_continuation(rows[end_index]):
        end_index += 1
    if row_index > 0 and _is_header_like(rows[row_index - 1]) and not rows[row_index - 1][0].strip():
        first_index -= 1
    header_rows, data_rows = rows[first_index:end_index], rows[end_index:]
    column_count = max(map(len, rows[first_index:]))
    # Tally repeats the company's name, which can hold any word, above the amount columns.
    titles = {clean_text(cell) for cells in rows[:first_index] for cell in cells[:1]}
    header_cells = [
        [
            text
            for cells in header_rows
            if (text := clean_text(get_cell(cells, index)))
            and (cells is header_rows[-1] or text not in titles)
        ]
        for index in range(column_count)
    ]
    values = [_sample_values(data_rows, index) for index in range(column_count)]
    _align_amount_headers(header_cells, values)
    _share_captions(header_cells)
    columns = [
        Column(index, " ".join(texts), texts[-1] if texts else "", values[index])
        for index, texts in enumerate(header_cells)
    ]
    return Layout(kind, sheet, rows[:end_index], columns, assign_roles(kind, columns, month))


def _sample_values(rows: list[list[str]], column_index: int) -> list[str]:
    values = (get_cell(cells, column_index) for cells in rows)
    return list(islice((value for value in values if value.strip(" -")), _SAMPLE_VALUE_COUNT))


def _align_amount_headers(header_cells: list[list[str]], values: list[list[str]]) -> None:
    """Merged cells can leave a header one column beside its amounts, as in Sage's reports."""
    for index, texts in enumerate(header_cells):
        if not texts or values[index] or not has_amount_words(texts[-1]):
            continue
        for neighbor in (index + 1, index - 1):
            is_free = 0 < neighbor < len(values) and not header_cells[neighbor]
            if is_free and values[neighbor] and all(map(is_amount, values[neighbor])):
                header_cells[neighbor], header_cells[index] = texts, []
                break


def _share_captions(header_cells: list[list[str]]) -> None:
    """Give a Debit and Credit pair the caption, such as "Closing Balance", that is merged over both."""
    debit_index = None
    for index, texts in enumerate(header_cells):
        own_words = normalize_words(texts[-1]) if texts else ""
        if _DEBIT_HEADER.fullmatch(own_words):
            debit_index = index
        elif _CREDIT_HEADER.fullmatch(own_words) and debit_index is not None:
            debit_texts = header_cells[debit_index]
            captions = list(dict.fromkeys([*debit_texts[:-1], *texts[:-1]]))
            debit_texts[:-1] = texts[:-1] = captions
            debit_index = None
