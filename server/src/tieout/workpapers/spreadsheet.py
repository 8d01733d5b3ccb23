"""Writes tables to an XLSX file, one row at a time. Text stays text and amounts stay exact."""

from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime
from decimal import Decimal
from pathlib import Path
from typing import Any

import xlsxwriter

Cell = str | int | Decimal | date | datetime | None
# A heading and a width in characters.
Column = tuple[str, int]

# A spreadsheet keeps 15 significant digits, so a larger amount with two decimals is written as text.
_MAX_NUMERIC_AMOUNT = Decimal(10) ** 13


class SpreadsheetWriter:
    def __init__(self, path: Path) -> None:
        self._workbook = xlsxwriter.Workbook(path, {"constant_memory": True, "tmpdir": path.parent})
        self._heading_format = self._add_format(bold=True, text_wrap=True, bottom=1, bg_color="#EFF0FE")
        # quote_prefix keeps the text from becoming a formula when someone edits the cell.
        self._text_format = self._add_format(text_wrap=True, quote_prefix=True)
        self._amount_format = self._add_format(num_format="#,##0.00")
        self._integer_format = self._add_format(num_format="0")
        self._date_format = self._add_format(num_format="d mmm yyyy", align="left")
        self._time_format = self._add_format(num_format="d mmm yyyy hh:mm", align="left")

    def add_sheet(self, name: str, columns: Sequence[Column], rows: Iterable[Sequence[Cell]]) -> None:
        sheet = self._workbook.add_worksheet(name)
        sheet.freeze_panes(1, 0)
        sheet.set_landscape()
        sheet.fit_to_pages(1, 0)
        for column_index, (heading, width) in enumerate(columns):
            sheet.set_column(column_index, column_index, width)
            sheet.write_string(0, column_index, heading, self._heading_format)
        row_index = 0
        for row_index, row in enumerate(rows, start=1):
            for column_index, cell in enumerate(row):
                self._write_cell(sheet, row_index, column_index, cell)
        sheet.autofilter(0, 0, row_index, len(columns) - 1)

    def close(self) -> None:
        self._workbook.close()

    def _add_format(self, **properties: object) -> Any:
        return self._workbook.add_format({"valign": "top", **properties})

    def _write_cell(self, sheet: Any, row_index: int, column_index: int, cell: Cell) -> None:
        if isinstance(cell, datetime):
            utc_time = cell.astimezone(UTC).replace(tzinfo=None)
            sheet.write_datetime(row_index, column_index, utc_time, self._time_format)
        elif isinstance(cell, date):
            sheet.write_datetime(row_index, column_index, cell, self._date_format)
        elif isinstance(cell, int):
            sheet.write_number(row_index, column_index, cell, self._integer_format)
        elif isinstance(cell, Decimal) and abs(cell) < _MAX_NUMERIC_AMOUNT:
            sheet.write_number(row_index, column_index, cell, self._amount_format)
        elif cell:
            # XlsxWriter copies a string of the form <r>...</r> into the file as unescaped XML.
            text = f"{cell} " if str(cell).endswith("</r>") else str(cell)
            sheet.write_string(row_index, column_index, text, self._text_format)
