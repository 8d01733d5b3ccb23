"""Finds the tables of a document, and separates their rows from their totals."""

import re
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal

from tieout.assistant.documents.labels import AmountKind, classify_label, find_rate, normalize_text
from tieout.documents.pages import DocumentPage
from tieout.ledger.money import ZERO
from tieout.tables.amounts import AmountParser, is_amount
from tieout.tables.cells import UnreadableValueError, get_cell
from tieout.tables.dates import DateParser, is_date

# Printed totals are often rounded to whole units.
ROUNDING_TOLERANCE = Decimal(1)

# Columns that hold numbers but no amounts.
_NON_AMOUNT_HEADING = re.compile(
    r"\b(?:no|nos|number|num|sl|sr|sn|id|code|ref|reference|chq|cheque|gstin|pan|hsn|sac|qty|quantity|units?|rate"
    r"|price|date|dt|days?|year|month|period|section|phone|mobile|pin|count|percent|hours?|hrs|age)\b|^$"
    r"|^(?:invoice|bill|voucher|account|item)$"
)
_ACCOUNT_HEADING = re.compile(r"account|ledger", re.IGNORECASE)
_PARTY_HEADING = re.compile(r"party|vendor|supplier|customer|name|deductee|payee|client", re.IGNORECASE)
_TOTAL_LABEL = re.compile(
    r"(?:grand |sub ?|page |net )?totals?(?: (?:for|of|amount|value)\b.*)?|.* (?:sub ?)?total"
)


@dataclass(frozen=True, slots=True)
class Row:
    page_label: str
    day: date | None
    # Both are keyed by column index. An empty cell is absent.
    amounts: dict[int, Decimal]
    text_cells: dict[int, str]

    @property
    def texts(self) -> list[str]:
        return list(self.text_cells.values())


@dataclass(frozen=True, slots=True)
class Column:
    index: int
    heading: str
    kind: AmountKind | None


@dataclass(slots=True)
class Table:
    """The rows under one header. A table continues over pages, but not over sheets."""

    headings: list[str]
    page_label: str
    rows: list[Row] = field(default_factory=list)
    total_rows: list[Row] = field(default_factory=list)
    # The number of rows such as "CGST 9%", which are neither items nor their total.
    summary_row_count: int = 0

    @property
    def has_party_column(self) -> bool:
        return any(map(_PARTY_HEADING.search, self.headings))

    def find_party_column_index(self) -> int | None:
        """Return None unless exactly one heading names the parties, leaving out "Supplier Invoice No"."""
        indexes = [
            index
            for index, heading in enumerate(self.headings)
            if _PARTY_HEADING.search(heading) and not _NON_AMOUNT_HEADING.search(normalize_text(heading))
        ]
        return indexes[0] if len(indexes) == 1 else None

    def list_columns(self) -> list[Column]:
        """Return the columns that can be added up."""
        indexes = sorted({index for row in self.rows for index in row.amounts})
        columns = [
            Column(index, " ".join(self.headings[index].split()), classify_label(self.headings[index]))
            for index in indexes
        ]
        has_running_balance = any(row.day for row in self.rows)
        return [
            column
            for column in columns
            if not (has_running_balance and "balance" in column.heading.lower().split()[-2:])
        ]

    def is_column_reliable(self, column: Column) -> bool:
        """Whether every cell was read, and the rows add up to a printed total where there is one."""
        if any(column.index in row.text_cells for row in self.rows):
            return False
        printed_totals = [row.amounts[column.index] for row in self.total_rows if column.index in row.amounts]
        if not printed_totals:
            return self.summary_row_count == 0
        total = sum_column(self.rows, column)
        return any(
            abs(printed_total - total) <= ROUNDING_TOLERANCE
            for printed_total in (*printed_totals, sum(printed_totals, ZERO))
        )


@dataclass(frozen=True, slots=True)
class Line:
    """A row outside the tables' items, without its quantity and rate cells."""

    page_label: str
    cells: list[str]


def sum_column(rows: list[Row], column: Column) -> Decimal:
    return sum((row.amounts.get(column.index, ZERO) for row in rows), ZERO)


def split_tables(
    pages: list[DocumentPage], amount_parser: AmountParser, date_parser: DateParser
) -> tuple[list[Table], list[Line]]:
    tables: list[Table] = []
    lines: list[Line] = []
    table = None
    for page in pages:
        if page.label.startswith("sheet"):
            table = None
        for cells in page.rows:
            if _is_header(cells, table):
                if table is None or cells != table.headings:
                    table = Table(cells, page.label)
                    tables.append(table)
                lines.append(Line(page.label, cells))
            elif table is None:
                lines.append(Line(page.label, cells))
            elif not _add_row(
                table, _parse_row(table.headings, page.label, cells, amount_parser, date_parser)
            ):
                lines.append(Line(page.label, _drop_quantities(cells, table)))
    return [table for table in tables if table.rows], lines


def _is_header(cells: list[str], current_table: Table | None) -> bool:
    texts = [cell for cell in cells if cell.strip()]
    if len(texts) < 2 or any(is_amount(text) or is_date(text) or ":" in text for text in texts):
        return False
    if current_table is None or not current_table.rows:
        return (
            current_table is None
            or len(texts) >= sum(map(bool, current_table.headings))
            or _names_amount(texts)
        )
    # Inside a table, a row of names with empty amounts is an item.
    return cells == current_table.headings or (len(texts) > 2 and _names_amount(texts))


def _names_amount(texts: list[str]) -> bool:
    return any(classify_label(text) or normalize_text(text).startswith("amount") for text in texts[1:])


def _is_amount_heading(heading: str) -> bool:
    is_rate = "%" in heading and find_rate(heading) is None
    return not is_rate and not _NON_AMOUNT_HEADING.search(normalize_text(heading))


def _drop_quantities(cells: list[str], table: Table) -> list[str]:
    """Keep the last cell, which holds the line's amount wherever it is aligned."""
    last_index = max((index for index, cell in enumerate(cells) if cell.strip()), default=0)
    return [
        cell
        for index, cell in enumerate(cells)
        if index == last_index or not is_amount(cell) or _is_amount_heading(get_cell(table.headings, index))
    ]


def _parse_row(
    headings: list[str],
    page_label: str,
    cells: list[str],
    amount_parser: AmountParser,
    date_parser: DateParser,
) -> Row:
    amounts: dict[int, Decimal] = {}
    texts: dict[int, str] = {}
    day = None
    for index, cell in enumerate(cells):
        if not cell.strip():
            continue
        try:
            if is_date(cell):
                day = day or date_parser.parse(cell)
            elif not _is_amount_heading(get_cell(headings, index)):
                texts[index] = cell
            elif (amount := amount_parser.parse(cell)) is not None:
                amounts[index] = amount
        except UnreadableValueError:
            texts[index] = cell
    return Row(page_label, day, amounts, {index: " ".join(text.split()) for index, text in texts.items()})


def _add_row(table: Table, row: Row) -> bool:
    """Return whether `row` is an item of `table`."""
    has_error_cell = any(text.startswith(("#", "=")) for text in row.texts)
    if not row.amounts and not has_error_cell and (row.day is None or len(row.texts) < 2):
        return False
    labels = [normalize_text(text) for text in row.texts if re.search(r"[^\W\d]{2}", text)]
    kinds = [classify_label(label) for label in labels]
    if AmountKind.OPENING_BALANCE in kinds or AmountKind.CLOSING_BALANCE in kinds:
        return False
    if row.day is None and (not row.texts or any(map(_TOTAL_LABEL.fullmatch, labels))):
        table.total_rows.append(row)
        return False
    # In a list of accounts, "Input CGST" is an item like any other.
    is_account_list = any(map(_ACCOUNT_HEADING.search, table.headings))
    is_summary = kinds and kinds[-1] is not None and (len(kinds) == 1 or table.total_rows)
    if row.day is None and is_summary and not is_account_list:
        table.summary_row_count += 1
        return False
    table.rows.append(row)
    return True
