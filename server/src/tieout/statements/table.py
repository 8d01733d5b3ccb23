"""Separates a statement's transactions from its headers, totals, preamble and footers."""

import re
from dataclasses import dataclass, field
from itertools import zip_longest

from tieout.documents.headings import DATE_HEADING, is_section_title
from tieout.documents.pages import DocumentPage, Rows
from tieout.statements.columns import Columns, find_columns
from tieout.statements.printed_facts import is_balance_label, is_forwarded_balance
from tieout.statements.rows import TransactionRow, is_continuation, is_transaction, read_row
from tieout.tables.amounts import is_amount

_DAILY_BALANCES_TITLE = re.compile(r"daily (?:\w+ )?balance|balances? (?:summary|by date)")


@dataclass(slots=True)
class StatementTable:
    has_header: bool = False
    transactions: list[TransactionRow] = field(default_factory=list)
    # The rows above the first header.
    heading_rows: Rows = field(default_factory=list)
    # Every row that is neither a header nor a part of a transaction.
    other_rows: Rows = field(default_factory=list)


def split_table(pages: list[DocumentPage]) -> StatementTable:
    splitter = _TableSplitter()
    for page in pages:
        splitter.add_page(page)
    return splitter.table


class _TableSplitter:
    def __init__(self) -> None:
        self.table = StatementTable()
        self._columns: Columns | None = None
        self._section_title = ""
        # The number of columns of each of several tables that are printed side by side. 0 for one table.
        self._repeated_width = 0
        # The transaction that a row of text alone would continue.
        self._open_transaction: TransactionRow | None = None
        # The number of other rows above the last transaction.
        self._checked_row_count = 0

    def add_page(self, page: DocumentPage) -> None:
        self._open_transaction = None
        for cells, next_cells in zip_longest(page.rows, page.rows[1:], fillvalue=[""]):
            repeated_width = _find_repeated_width(cells)
            if columns := _find_header(cells[: repeated_width or None], next_cells):
                self._start_table(columns, repeated_width)
            elif self._repeated_width and not _find_title(cells):
                for start in range(0, len(cells), self._repeated_width):
                    self._add_row(page.label, cells[start : start + self._repeated_width])
            else:
                self._add_row(page.label, cells, is_above_header=bool(_find_header(next_cells, [""])))

    def _start_table(self, columns: Columns, repeated_width: int) -> None:
        # A table of daily balances looks like one of transactions without descriptions.
        is_of_balances = _DAILY_BALANCES_TITLE.match(self._section_title) and not columns.descriptions
        self._columns = None if is_of_balances else columns
        self._repeated_width, self._open_transaction = repeated_width, None
        self.table.has_header = True

    def _add_row(self, location: str, cells: list[str], *, is_above_header: bool = False) -> None:
        row = read_row(location, cells, self._columns, self._section_title) if self._columns else None
        previous = self.table.transactions[-1] if self.table.transactions else None
        title = _find_title(cells)
        if row and is_transaction(row, cells, previous):
            self._add_transaction(row, previous)
        elif row and self._open_transaction and is_continuation(row) and not (title and is_above_header):
            transaction = self._open_transaction
            transaction.description = f"{transaction.description} {row.description}".strip()
            transaction.reference = f"{transaction.reference} {row.reference}".strip()
        else:
            self._open_transaction = None
            self._section_title = title or self._section_title
            if _DAILY_BALANCES_TITLE.match(title) and row and row.columns.balance is None:
                self._columns = None
            self.table.other_rows.append(_condense_balance_row(row) or cells)
            if not self.table.has_header:
                self.table.heading_rows.append(cells)

    def _add_transaction(self, row: TransactionRow, previous: TransactionRow | None) -> None:
        other_rows, start = self.table.other_rows, self._checked_row_count
        if previous:
            row.date = row.date or previous.date
            # A balance that is carried or brought forward between two transactions is only a page's.
            other_rows[start:] = [cells for cells in other_rows[start:] if not is_forwarded_balance(cells)]
        self._checked_row_count = len(other_rows)
        self.table.transactions.append(row)
        self._open_transaction = row


def _find_title(cells: list[str]) -> str:
    """Return the row's section title in lower case, or "". A table's later pages give the same title."""
    texts = [cell for cell in cells if cell.strip()]
    if len(texts) != 1 or not is_section_title(texts[0]):
        return ""
    return " ".join(word for word in re.findall("[a-z]+", texts[0].lower()) if not word.startswith("cont"))


def _find_repeated_width(cells: list[str]) -> int:
    """Return the number of headings that the row repeats from left to right, or 0."""
    for width in (2, 3, 4):
        if len(cells) > width and all(cells) and cells == cells[:width] * (len(cells) // width):
            return width
    return 0


def _condense_balance_row(row: TransactionRow | None) -> list[str] | None:
    """Reduce an opening or closing row of the table to its label and its balance."""
    is_balance_row = row and is_amount(row.balance) and is_balance_label(row.description)
    return [row.description, row.balance] if row and is_balance_row else None


def _find_header(cells: list[str], next_cells: list[str]) -> Columns | None:
    """A header may continue on the next row, as "Amount" does above "Debit" and "Credit"."""
    if len(cells) < 2 or not any(DATE_HEADING.search(cell.strip()) for cell in cells):
        return None
    has_second_row = sum(bool(re.search("[a-zA-Z]", cell)) for cell in next_cells) >= 2
    if has_second_row and not any(re.search("[0-9]", cell) for cell in next_cells):
        merged_cells = [f"{upper} {lower}" for upper, lower in zip_longest(cells, next_cells, fillvalue="")]
        if not find_columns(next_cells) and (columns := find_columns(merged_cells)):
            return columns
    return find_columns(cells)
