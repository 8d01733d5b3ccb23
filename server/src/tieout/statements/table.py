"""Separates a statement's transactions from its headers, totals, preamble and footers."""

import re
from dataclasses import dataclass, field
from itertools import zip_longest

from tieout.documents.pages import DocumentPage, Rows
from tieout.statements.columns import Columns, find_columns
from tieout.statements.printed_facts import DATE_PATTERN, YEARLESS_DATE_PATTERN, is_balance_label
from tieout.tables.amounts import is_amount
from tieout.tables.cells import get_cell
from tieout.tables.dates import is_date

_TOTAL_LABEL = re.compile(
    r"(?:(?:sub|grand|page|transactions?)[- ]?)?totals?\b(?: debits| credits)?", re.IGNORECASE
)
_PLACEHOLDER = re.compile(r"[-–—\s]*|n\.?/?a\.?|nil|null", re.IGNORECASE)
_OVERDRAWN_MARKER = re.compile(r"(?<=[0-9 ])(?:OD|DB)$")
_GROUPED_AMOUNT = re.compile(r"[0-9]+,[0-9,]+\.[0-9]{2}")
_SERIAL_DATE = re.compile(r"[45][0-9]{4}")


@dataclass(slots=True)
class TransactionRow:
    """The unparsed cells of a transaction. A cell is "" when its column is missing."""

    # For messages: the page or sheet.
    location: str
    columns: Columns
    date: str
    amount: str
    debit: str
    credit: str
    balance: str
    sides: list[str]
    reference: str
    description: str


@dataclass(slots=True)
class StatementTable:
    has_header: bool = False
    transactions: list[TransactionRow] = field(default_factory=list)
    # The rows above the first header.
    heading_rows: Rows = field(default_factory=list)
    # Every row that is neither a header nor a part of a transaction.
    other_rows: Rows = field(default_factory=list)


def split_table(pages: list[DocumentPage]) -> StatementTable:
    table = StatementTable()
    columns = None
    # The transaction that a row without a date may continue or share its date with.
    previous: TransactionRow | None = None
    for page in pages:
        is_after_transaction = False
        for cells, next_cells in zip_longest(page.rows, page.rows[1:], fillvalue=[""]):
            if header_columns := _find_header(cells, next_cells):
                columns, table.has_header, is_after_transaction = header_columns, True, False
                continue
            row = _read_row(page.label, cells, columns) if columns else None
            if row and _is_transaction(row, cells, previous):
                row.date = row.date or (previous.date if previous else "")
                table.transactions.append(row)
                previous, is_after_transaction = row, True
            elif row and previous and is_after_transaction and _is_continuation(row):
                previous.description = f"{previous.description} {row.description}".strip()
                previous.reference = f"{previous.reference} {row.reference}".strip()
            else:
                is_after_transaction = False
                table.other_rows.append(_condense_balance_row(row) or cells)
                if columns is None:
                    table.heading_rows.append(cells)
    return table


def _condense_balance_row(row: TransactionRow | None) -> list[str] | None:
    """Reduce an opening or closing row of the table to its label and its balance."""
    is_balance_row = row and is_amount(row.balance) and is_balance_label(row.description)
    return [row.description, row.balance] if row and is_balance_row else None


def _find_header(cells: list[str], next_cells: list[str]) -> Columns | None:
    """A header may continue on the next row, as "Amount" does above "Debit" and "Credit"."""
    if len(cells) < 2 or not any(re.search(r"date|\bdt\b", cell, re.IGNORECASE) for cell in cells):
        return None
    has_second_row = sum(bool(re.search("[a-zA-Z]", cell)) for cell in next_cells) >= 2
    if has_second_row and not any(re.search("[0-9]", cell) for cell in next_cells):
        merged_cells = [f"{upper} {lower}" for upper, lower in zip_longest(cells, next_cells, fillvalue="")]
        if not find_columns(next_cells) and (columns := find_columns(merged_cells)):
            return columns
    return find_columns(cells)


def _read_row(location: str, cells: list[str], columns: Columns) -> TransactionRow:
    def join_cells(indexes: tuple[int, ...]) -> str:
        texts = (get_cell(cells, index) for index in indexes)
        return " ".join(word for text in texts if not _PLACEHOLDER.fullmatch(text) for word in text.split())

    return TransactionRow(
        location=location,
        columns=columns,
        date=_clean_date(get_cell(cells, columns.date)),
        amount=_clean_amount(get_cell(cells, columns.amount)),
        debit=_clean_amount(get_cell(cells, columns.debit)),
        credit=_clean_amount(get_cell(cells, columns.credit)),
        balance=_clean_amount(get_cell(cells, columns.balance)),
        sides=[get_cell(cells, index).strip().lower().rstrip(".") for index in columns.sides],
        reference=join_cells(columns.references),
        description=join_cells(columns.descriptions),
    )


def _clean_date(cell: str) -> str:
    """Join a date that wrapped, and drop a time or value date that is printed after it."""
    if is_date(cell):
        return cell
    for text in (cell.replace("\n", ""), cell.replace("\n", " ")):
        if is_date(text):
            return text
    match = DATE_PATTERN.match(" ".join(cell.split()))
    return match[0] if match else cell.strip()


def _clean_amount(cell: str) -> str:
    """Join an amount that wrapped in mid-number. A workbook's cell stays as it is, with its format."""
    if _PLACEHOLDER.fullmatch(cell.strip()):
        return ""
    if "\n" in cell or _OVERDRAWN_MARKER.search(cell):
        return _OVERDRAWN_MARKER.sub("Dr", cell.replace("\n", ""))
    if _GROUPED_AMOUNT.fullmatch(cell) and not is_amount(cell):
        # OCR drops commas. The running balance still checks the digits.
        return cell.replace(",", "")
    return cell


def _is_transaction(row: TransactionRow, cells: list[str], previous: TransactionRow | None) -> bool:
    """Two readable cells among date, amount and balance suffice. The third is then parsed, or is an error."""
    amounts = [cell for cell in (row.amount, row.debit, row.credit) if cell]
    if any(is_balance_label(cell) for cell in cells if cell):
        return False
    has_amount = any(is_amount(cell) for cell in amounts)
    if is_date(row.date) or YEARLESS_DATE_PATTERN.fullmatch(row.date) or _SERIAL_DATE.fullmatch(row.date):
        return (has_amount or is_amount(row.balance)) and not _TOTAL_LABEL.fullmatch(row.description)
    if not has_amount or not row.description or any(_TOTAL_LABEL.match(cell.strip()) for cell in cells):
        return False
    if row.date:
        return bool(re.search("[0-9]", row.date)) and not is_amount(row.date) and is_amount(row.balance)
    # Some banks print the date only on a day's first line. A sum of both columns is not such a line.
    is_sum = len([cell for cell in amounts if re.search("[1-9]", cell)]) > 1
    return previous is not None and not is_sum and all(is_amount(cell) for cell in amounts)


def _is_continuation(row: TransactionRow) -> bool:
    has_other_cells = any((row.date, row.amount, row.debit, row.credit, row.balance))
    return not has_other_cells and not is_balance_label(row.description)
