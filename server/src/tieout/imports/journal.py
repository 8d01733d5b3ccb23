"""Streams the vouchers of a flat export, a journal with continuation lines, or Tally's day book."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import lru_cache
from operator import itemgetter

from tieout.imports.amount_columns import AmountColumns, detect_amount_parser
from tieout.imports.layout import Layout
from tieout.imports.names import (
    MAX_NAME_LENGTH,
    AccountLabel,
    clean_code,
    clean_text,
    normalize_words,
    split_account_label,
)
from tieout.imports.outline import is_total_label
from tieout.imports.problems import MAX_ROW_PROBLEM_COUNT, CellError, describe_cell_error
from tieout.imports.schemas import ColumnRole, Problem, ProgressCallback
from tieout.ledger.money import ZERO
from tieout.tables.cells import UnreadableValueError, get_cell, quote_value
from tieout.tables.dates import DateParser

_PROGRESS_ROW_INTERVAL = 20_000
_CACHE_SIZE = 100_000
_SUMMARY_LABEL = re.compile(r"(opening|closing|beginning|ending) balance|current total")
_TEXT_ROLES = (
    ColumnRole.DATE,
    ColumnRole.VOUCHER,
    ColumnRole.VOUCHER_TYPE,
    ColumnRole.CODE,
    ColumnRole.ACCOUNT,
    ColumnRole.PARTY,
    ColumnRole.NARRATION,
    ColumnRole.REFERENCE,
    ColumnRole.TDS_SECTION,
)

# Account, party, debit-positive amount, narration, reference and TDS section. A plain tuple, because a
# file has millions of lines.
Line = tuple[AccountLabel, str, Decimal, str, str, str]
# Date, voucher type and number. Numbers restart each day or for each type in some systems.
_VoucherKey = tuple[date, str, str]


@dataclass(slots=True)
class Voucher:
    key: _VoucherKey
    first_row_number: int
    # From a row of its own. It applies to the lines that have none.
    narration: str = ""
    debits: Decimal = ZERO
    credits: Decimal = ZERO
    lines: list[Line] = field(default_factory=list)

    @property
    def label(self) -> str:
        """The number, after the type when the number alone could belong to any type."""
        _, voucher_type, number = self.key
        return number if number[:1].isalpha() else f"{voucher_type} {number}".strip()


class JournalReader:
    def __init__(self, layout: Layout, report_progress: ProgressCallback) -> None:
        self._layout = layout
        self._report_progress = report_progress
        self._amount_columns = AmountColumns(layout, detect_amount_parser(layout))
        date_parser = DateParser.detect(layout.iterate_cells([ColumnRole.DATE]))
        self._parse_date: Callable[[str], date | None] = lru_cache(_CACHE_SIZE)(date_parser.parse)
        self._read_label: Callable[[str, str], AccountLabel | None] = lru_cache(_CACHE_SIZE)(
            self._build_label
        )
        # Each row gets an empty cell appended, which a role without a column reads at index -1.
        self._get_text_cells = itemgetter(*(layout.indexes.get(role, -1) for role in _TEXT_ROLES))
        self._row_width = max(layout.indexes.values()) + 1
        # Tally writes the amounts of cost centres, bills and stock items in columns without a header.
        self._detail_indexes = [
            column.index
            for column in layout.columns[: self._row_width]
            if not column.header and column.index not in layout.indexes.values()
        ]
        self._account_role = ColumnRole.ACCOUNT if ColumnRole.ACCOUNT in layout.indexes else ColumnRole.CODE
        self._current: Voucher | None = None
        self._previous_voucher_cells = ("", "", "")
        # Vouchers that do not balance yet. An export sorted by account scatters their lines.
        self._open_vouchers: dict[_VoucherKey, Voucher] = {}
        self._completed: list[Voucher] = []
        self.problems: list[Problem] = []

    def iterate_vouchers(self) -> Iterator[Voucher]:
        """Yield each voucher that has lines. Unreadable rows are added to `problems`."""
        row_count = self._layout.sheet.estimated_row_count
        for row_number, cells in self._layout.iterate_data_rows():
            try:
                self._read_row(row_number, cells)
            except CellError as error:
                if not self._layout.is_repeated_header(cells):
                    self.problems.append(describe_cell_error(self._layout, row_number, error))
                if len(self.problems) >= MAX_ROW_PROBLEM_COUNT:
                    return
            if self._completed:
                yield self._completed.pop()
            if row_count and row_number % _PROGRESS_ROW_INTERVAL == 0:
                self._report_progress(min(row_number / row_count, 1))
        self._close_current_voucher()
        yield from self._completed
        yield from self._open_vouchers.values()

    def _read_row(self, row_number: int, cells: list[str]) -> None:
        if len(cells) < self._row_width:
            cells += [""] * (self._row_width - len(cells))
        cells.append("")
        day, number, voucher_type, code, name, party, narration, reference, section = self._get_text_cells(
            cells
        )
        label = self._read_label(code, name)
        if label is None:
            self._read_row_without_account(row_number, cells)
            return
        amount = self._amount_columns.read_amount(cells)
        if amount is None:
            self._read_row_without_amount(row_number, cells)
            return
        voucher = self._current
        # Most lines of a flat export repeat the voucher cells of the line above.
        if voucher is None or not number or (day, voucher_type, number) != self._previous_voucher_cells:
            voucher = self._select_voucher(row_number, day, voucher_type, number)
        voucher.lines.append((label, party, amount, narration, reference, section))
        if amount > ZERO:
            voucher.debits += amount
        else:
            voucher.credits -= amount

    def _build_label(self, code_cell: str, name_cell: str) -> AccountLabel | None:
        """Return None for cells that name no account: empty ones, rulers and totals."""
        label = AccountLabel(clean_code(code_cell), clean_text(name_cell))
        words = normalize_words(str(label))
        if not words or is_total_label(words) or _SUMMARY_LABEL.fullmatch(words):
            return None
        if not label.code and " · " in label.name:
            label = split_account_label(label.name)
        return AccountLabel(label.code[:MAX_NAME_LENGTH], label.name[:MAX_NAME_LENGTH])

    def _read_row_without_account(self, row_number: int, cells: list[str]) -> None:
        """Skip a total or a footer, and refuse a line that lost its account."""
        if any(
            is_total_label(cell) or _SUMMARY_LABEL.fullmatch(normalize_words(cell)) for cell in cells if cell
        ):
            return
        amount_cells = [cell for cell in self._amount_columns.list_cells(cells) if re.search("[1-9]", cell)]
        day, number, *_ = self._get_text_cells(cells)
        if not amount_cells:
            self._read_row_without_amount(row_number, cells)
        # QuickBooks ends each voucher with an unlabelled row that totals both sides.
        elif day.strip() or number.strip() or (len(amount_cells) == 1 and not self._amount_columns.is_signed):
            raise CellError(self._account_role, f"the amount {quote_value(amount_cells[0])} has no account.")

    def _read_row_without_amount(self, row_number: int, cells: list[str]) -> None:
        """Read a voucher's heading or narration. Cost-centre and stock rows have further cells."""
        day, number, voucher_type, _, name, _, narration, _, _ = self._get_text_cells(cells)
        try:
            is_dated = self._parse_date(day) is not None
        except UnreadableValueError:
            return
        if is_dated:
            voucher = self._select_voucher(row_number, day, voucher_type, number)
            voucher.narration = voucher.narration or narration
        elif self._current and not any(get_cell(cells, index).strip() for index in self._detail_indexes):
            text = narration or name
            self._current.narration = text if normalize_words(text) else self._current.narration

    def _select_voucher(self, row_number: int, date_cell: str, voucher_type: str, number: str) -> Voucher:
        try:
            day = self._parse_date(date_cell)
        except UnreadableValueError as error:
            raise CellError(ColumnRole.DATE, error.message) from None
        self._previous_voucher_cells = (date_cell, voucher_type, number)
        voucher_type, number = voucher_type.strip(), number.strip()
        current = self._current
        if current is not None and _is_continuation(current, day, voucher_type, number):
            return current
        if day is None:
            raise CellError(ColumnRole.DATE, "the first line of a voucher has no date.")
        self._close_current_voucher()
        key = (day, voucher_type, number)
        self._current = self._open_vouchers.pop(key, None) or Voucher(key, row_number)
        return self._current

    def _close_current_voucher(self) -> None:
        voucher = self._current
        if voucher is None or not voucher.lines:
            return
        if voucher.debits != voucher.credits:
            self._open_vouchers[voucher.key] = voucher
        else:
            self._completed.append(voucher)


def _is_continuation(voucher: Voucher, day: date | None, voucher_type: str, number: str) -> bool:
    voucher_day, current_type, current_number = voucher.key
    if (day and day != voucher_day) or (voucher_type and voucher_type != current_type):
        return False
    if number:
        return number == current_number
    # Without a number, a dated line starts a new voucher once the previous one balances.
    return day is None or voucher.debits != voucher.credits or not voucher.lines
