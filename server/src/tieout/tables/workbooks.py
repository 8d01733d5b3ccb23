"""Reads the visible sheets of XLSX and XLS workbooks."""

import io
import math
import re
import warnings
import zipfile
from collections.abc import Callable, Iterator
from contextlib import ExitStack, closing, contextmanager
from datetime import date, datetime
from decimal import Decimal
from functools import cache, partial
from pathlib import Path
from typing import Any

import openpyxl
import xlrd

from tieout.errors import TieoutError, TooLargeError
from tieout.tables.cells import NumberedRow, Sheet, SpreadsheetCell, UnreadableFileError
from tieout.tables.limits import MAX_LOADED_PART_SIZE, MAX_UNZIPPED_SIZE, check_row_count

_CONSTANT_FORMULA = re.compile(r"=(-?[0-9]+(?:\.[0-9]+)?(?:E-?[0-9]{1,2})?)")


@contextmanager
def _translate_library_errors() -> Iterator[None]:
    """openpyxl and xlrd raise almost any exception type for a damaged file."""
    try:
        yield
    except TieoutError:
        raise
    except Exception as error:
        raise UnreadableFileError(
            "The workbook is damaged, protected by a password, or not an Excel file. "
            "Open it and save it again as XLSX or CSV."
        ) from error


def _convert_value(value: object) -> str | Decimal | date:
    if isinstance(value, datetime):
        return value.date()
    if isinstance(value, date):
        return value
    if isinstance(value, int | float) and not isinstance(value, bool) and math.isfinite(value):
        # Excel displays 15 significant digits. The digits after them are binary rounding error.
        return Decimal(f"{value:.15g}" if abs(value) < 1e13 else repr(value).removesuffix(".0"))
    return str(value).replace("\0", "")


class _XlsxSheet:
    def __init__(self, worksheet: Any, load_result_workbook: Callable[[], Any]) -> None:
        self.name: str = worksheet.title
        self.estimated_row_count: int | None = worksheet.max_row
        self._worksheet = worksheet
        self._load_result_workbook = load_result_workbook

    def iterate_rows(self) -> Iterator[NumberedRow]:
        result_rows = self._iterate_result_rows()
        # Some exporters state dimensions that are too small, and openpyxl would drop the rest.
        self._worksheet.reset_dimensions()
        with _translate_library_errors():
            for row_number, cells in enumerate(self._worksheet.iter_rows(), start=1):
                check_row_count(row_number)
                values = [cell.value for cell in cells]
                if any(cell.data_type == "f" for cell in cells):
                    results = next(row for number, row in result_rows if number == row_number)
                    values = list(map(_resolve_formula, cells, results))
                yield row_number, list(map(_convert_xlsx_cell, cells, values))

    def _iterate_result_rows(self) -> Iterator[tuple[int, tuple[object, ...]]]:
        """Stream the stored results of formulas. The workbook is parsed again only if one is needed."""
        worksheet = self._load_result_workbook()[self.name]
        worksheet.reset_dimensions()
        yield from enumerate(worksheet.iter_rows(values_only=True), start=1)


def _resolve_formula(cell: Any, stored_result: object) -> object:
    """Return the cell's value. A formula without a stored result stays text, and is never read as 0."""
    if cell.data_type != "f":
        return cell.value
    # QuickBooks Online writes each amount as a constant formula whose stored result is 0.
    if constant := _CONSTANT_FORMULA.fullmatch(str(cell.value)):
        return float(constant[1])
    if stored_result is None and '""' not in str(cell.value):
        return cell.value
    return stored_result


def _convert_xlsx_cell(cell: Any, value: object) -> str:
    if value is None:
        return ""
    return SpreadsheetCell(
        _convert_value(value), cell.number_format or "General", bool(cell.font.b), int(cell.alignment.indent)
    )


def _load_xlsx(path: Path, resources: ExitStack, *, data_only: bool) -> Any:
    # openpyxl checks the extension of a path, but not of an open file.
    file = resources.enter_context(path.open("rb"))
    with warnings.catch_warnings(action="ignore"):
        workbook = openpyxl.load_workbook(file, read_only=True, data_only=data_only, keep_links=False)
    return resources.enter_context(closing(workbook))


def _check_unzipped_size(path: Path) -> None:
    # zipfile never reads past a member's stated size, so the stated sizes are binding.
    with zipfile.ZipFile(path) as archive:
        members = archive.infolist()
    loaded_size = sum(member.file_size for member in members if "worksheets/" not in member.filename)
    if sum(member.file_size for member in members) > MAX_UNZIPPED_SIZE or loaded_size > MAX_LOADED_PART_SIZE:
        raise TooLargeError("The workbook is too large when unzipped. Export it as CSV or in parts.")


def open_xlsx_sheets(path: Path, resources: ExitStack) -> list[Sheet]:
    with _translate_library_errors():
        _check_unzipped_size(path)
        workbook = _load_xlsx(path, resources, data_only=False)
        load_result_workbook = cache(partial(_load_xlsx, path, resources, data_only=True))
        return [
            _XlsxSheet(worksheet, load_result_workbook)
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible"
        ]


class _XlsSheet:
    def __init__(self, worksheet: Any) -> None:
        self.name: str = worksheet.name
        self.estimated_row_count: int | None = worksheet.nrows
        self._worksheet = worksheet

    def iterate_rows(self) -> Iterator[NumberedRow]:
        with _translate_library_errors():
            for row_number, cells in enumerate(self._worksheet.get_rows(), start=1):
                yield row_number, [self._convert_cell(cell) for cell in cells]

    def _convert_cell(self, cell: Any) -> str:
        if cell.ctype in (xlrd.XL_CELL_EMPTY, xlrd.XL_CELL_BLANK):
            return ""
        workbook = self._worksheet.book
        value = cell.value
        if cell.ctype == xlrd.XL_CELL_DATE:
            value = xlrd.xldate_as_datetime(value, workbook.datemode)
        elif cell.ctype == xlrd.XL_CELL_ERROR:
            value = xlrd.error_text_from_code[value]
        elif cell.ctype == xlrd.XL_CELL_BOOLEAN:
            value = bool(value)
        style = workbook.xf_list[cell.xf_index]
        number_format = workbook.format_map[style.format_key].format_str or "General"
        is_bold = workbook.font_list[style.font_index].weight >= 700
        return SpreadsheetCell(_convert_value(value), number_format, is_bold, style.alignment.indent_level)


def open_xls_sheets(path: Path) -> list[Sheet]:
    with _translate_library_errors():
        workbook = xlrd.open_workbook(path, formatting_info=True, ragged_rows=True, logfile=io.StringIO())
        return [_XlsSheet(worksheet) for worksheet in workbook.sheets() if worksheet.visibility == 0]
