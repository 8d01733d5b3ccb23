"""Streams the vouchers of a flat export, a journal with continuation lines, or Tally's day book."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import lru_cache
from itertools import islice, pairwise
from operator import itemgetter

from tieout.imports.amount_columns import AmountColumns, detect_amount_parser
from tieout.imports.layout import SAMPLE_ROW_COUNT, Layout
from tieout.imports.months import is_day_first_by_title
from tieout.imports.names import (
    MAX_NAME_LENGTH,
    AccountLabel,
    clean_code,
    clean_text,
    normalize_words,
    split_account_label,
)
from tieout.imports.problems import MAX_ROW_PROBLEM_COUNT, CellError, describe_cell_error
from tieout.imports.schemas import ColumnRole, Problem, ProgressCallback
from tieout.imports.totals import is_summary_label, starts_with_total
from tieout.ledger.money import ZERO
from tieout.tables.cells import NumberedRow, UnreadableValueError, get_cell, quote_value
from tieout.tables.dates import DateParser

_PROGRESS_ROW_INTERVAL = 20_000
_CACHE_SIZE = 100_000
# Tally's day book also lists these voucher types, which post nothing to the ledgers.
_NON_POSTING_TYPE = re.compile(
    r"(sales|purchase|job work (in|out)) order|(delivery|receipt) note|(rejections?|material) (in|out)"
    r"|stock journal|physical stock|memorandum|attendance"
)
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
        date_sample = layout.columns[layout.indexes[ColumnRole.DATE]].values
        date_parser = DateParser.detect(
            layout.iterate_cells([ColumnRole.DATE]),
            is_day_first_by_default=is_day_first_by_title(date_sample, layout.leading_rows),
        )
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
        self._has_continuation_lines = self._detect_continuation_lines()
        self._current: Voucher | None = None
        self._previous_voucher_cells = ("", "", "")
        # Vouchers that do not balance yet. An export sorted by account scatters their lines.
        self._open_vouchers: dict[_VoucherKey, Voucher] = {}
        self._completed: list[Voucher] = []
        self.problems: list[Problem] = []
        self.skipped_voucher_types: set[str] = set()

    def iterate_vouchers(self) -> Iterator[Voucher]:
        """Yield each voucher that has lines. Unreadable rows are added to `problems`."""
        row_count = self._layout.sheet.estimated_row_count
        for row_number, cells in self._iterate_posting_rows():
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

    def _detect_continuation_lines(self) -> bool:
        """Whether an undated line names another account than the line above, as no subtotal does."""
        lines = []
        for _, cells in islice(self._layout.iterate_data_rows(), SAMPLE_ROW_COUNT):
            day, _, _, code, name, *_ = self._get_text_cells([*cells, *[""] * self._row_width])
            if label := self._read_label(code, name):
                lines.append((label, day.strip()))
        return any(not day and label != label_above for (label_above, _), (label, day) in pairwise(lines))

    def _iterate_posting_rows(self) -> Iterator[NumberedRow]:
        rows = self._layout.iterate_data_rows()
        type_index = self._layout.indexes.get(ColumnRole.VOUCHER_TYPE)
        # In other systems, a delivery note does post the cost of its goods.
        if type_index is None or normalize_words(self._layout.columns[type_index].header) != "vch type":
            return rows
        return self._skip_non_posting_vouchers(rows, type_index)

    def _skip_non_posting_vouchers(
        self, rows: Iterator[NumberedRow], type_index: int
    ) -> Iterator[NumberedRow]:
        voucher_type = ""
        for row_number, cells in rows:
            voucher_type = get_cell(cells, type_index).strip() or voucher_type
            if _NON_POSTING_TYPE.fullmatch(voucher_type.lower()):
                self.skipped_voucher_types.add(voucher_type)
            else:
                yield row_number, cells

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
            if not (day or number) and self._is_account_subtotal(label):
                return
            voucher = self._select_voucher(row_number, day, voucher_type, number)
        voucher.lines.append((label, party, amount, narration, reference, section))
        if amount > ZERO:
            voucher.debits += amount
        else:
            voucher.credits -= amount

    def _is_account_subtotal(self, label: AccountLabel) -> bool:
        """SAP and Sage follow an account's lines with an undated row that repeats the account."""
        lines = self._current.lines if self._current else []
        return not self._has_continuation_lines and bool(lines) and lines[-1][0] == label

    def _build_label(self, code_cell: str, name_cell: str) -> AccountLabel | None:
        """Return None for cells that name no account: empty ones, rulers and totals."""
        label = AccountLabel(clean_code(code_cell), clean_text(name_cell))
        if not normalize_words(str(label)) or is_summary_label(str(label)):
            return None
        if not label.code and " · " in label.name:
            label = split_account_label(label.name)
        return AccountLabel(label.code[:MAX_NAME_LENGTH], label.name[:MAX_NAME_LENGTH])

    def _read_row_without_account(self, row_number: int, cells: list[str]) -> None:
        """Skip a total or a footer, and refuse a line that lost its account."""
        if starts_with_total(cells) or any(is_summary_label(cell) for cell in cells if cell):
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
