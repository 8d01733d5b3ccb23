"""Reads the cells of a row by its columns, and decides whether it is a transaction."""

import re
from dataclasses import dataclass

from tieout.statements.columns import Columns
from tieout.statements.printed_facts import (
    DATE_PATTERN,
    YEARLESS_DATE_PATTERN,
    is_balance_label,
)
from tieout.tables.amounts import is_amount
from tieout.tables.cells import get_cell
from tieout.tables.dates import is_date

_TOTAL_LABEL = re.compile(
    r"(?:(?:sub|grand|page|transactions?)[- ]?)?totals?\b(?: debits| credits| for .*)?", re.IGNORECASE
)
_PLACEHOLDER = re.compile(r"[-–—\s]*|n\.?/?a\.?|nil|null", re.IGNORECASE)
_UNPOSTED_STATUS = re.compile(r"pending|declined|failed|rejected|reverted|cancell?ed", re.IGNORECASE)
_WEEKDAY = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? ", re.IGNORECASE)
_OVERDRAWN_MARKER = re.compile(r"(?<=[0-9 ])(?:OD|DB)$")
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
    # The title of its table, and its type. Amounts that have no sign take one sign for each section.
    section: str


def read_row(location: str, cells: list[str], columns: Columns, section_title: str) -> TransactionRow:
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
        section=f"{section_title} {join_cells(columns.sides).lower()}",
    )


def _clean_date(cell: str) -> str:
    """Join a date that wrapped, and drop a time or value date that is printed after it."""
    if is_date(cell):
        return cell
    for text in (cell.replace("\n", ""), cell.replace("\n", " ")):
        if is_date(text):
            return text
    match = DATE_PATTERN.match(" ".join(cell.split()))
    return match[0] if match else _WEEKDAY.sub("", cell.strip())


def _clean_amount(cell: str) -> str:
    """Join an amount that wrapped in mid-number. A workbook's cell stays as it is, with its format."""
    if _PLACEHOLDER.fullmatch(cell.strip()):
        return ""
    if "\n" in cell or _OVERDRAWN_MARKER.search(cell):
        return _OVERDRAWN_MARKER.sub("Dr", cell.replace("\n", ""))
    return cell


def is_transaction(row: TransactionRow, cells: list[str], previous: TransactionRow | None) -> bool:
    """Two readable cells among date, amount and balance suffice. The third is then parsed, or is an error."""
    amounts = [cell for cell in (row.amount, row.debit, row.credit) if cell]
    if any(is_balance_label(cell) for cell in cells if cell):
        return False
    if not row.balance and any(_UNPOSTED_STATUS.fullmatch(cell.strip()) for cell in cells):
        return False
    has_amount = any(is_amount(cell) for cell in amounts)
    is_sum = len([cell for cell in amounts if re.search("[1-9]", cell)]) > 1
    if is_date(row.date) or YEARLESS_DATE_PATTERN.fullmatch(row.date) or _SERIAL_DATE.fullmatch(row.date):
        # A narration can read like a total too, but its line moves the balance.
        moves_balance = previous is not None and row.balance not in ("", previous.balance) and not is_sum
        is_total = _TOTAL_LABEL.fullmatch(row.description) and not moves_balance
        return (has_amount or is_amount(row.balance)) and not is_total
    if not has_amount or not row.description or any(_TOTAL_LABEL.match(cell.strip()) for cell in cells):
        return False
    if row.date:
        return bool(re.search("[0-9]", row.date)) and not is_amount(row.date) and is_amount(row.balance)
    # Some banks print the date only on a day's first line. A sum of both columns is not such a line.
    return previous is not None and not is_sum and all(is_amount(cell) for cell in amounts)


def is_continuation(row: TransactionRow) -> bool:
    has_other_cells = any((row.date, row.amount, row.debit, row.credit, row.balance))
    return not has_other_cells and not is_balance_label(row.description)
