"""The entry point for reading a tabular file."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

from tieout.errors import TooLargeError
from tieout.tables.cells import Sheet, UnreadableFileError
from tieout.tables.delimited import DelimitedSheet
from tieout.tables.limits import MAX_FILE_SIZE, MEGABYTE
from tieout.tables.workbooks import open_xls_sheets, open_xlsx_sheets

_ZIP_SIGNATURE = b"PK\x03\x04"
_COMPOUND_DOCUMENT_SIGNATURE = b"\xd0\xcf\x11\xe0"


@contextmanager
def open_table(path: Path) -> Iterator[list[Sheet]]:
    """Open the visible sheets of a CSV, XLSX or XLS file. The content decides the format, not the name.

    Opening and iterating raise UnreadableFileError or TooLargeError.
    """
    if path.stat().st_size > MAX_FILE_SIZE:
        raise TooLargeError(f"The file is larger than {MAX_FILE_SIZE // MEGABYTE} MB. Export it in parts.")
    with path.open("rb") as file:
        signature = file.read(4)
    if not signature:
        raise UnreadableFileError("The file is empty.")
    with ExitStack() as resources:
        if signature == _ZIP_SIGNATURE:
            yield open_xlsx_sheets(path, resources)
        elif signature == _COMPOUND_DOCUMENT_SIGNATURE:
            yield open_xls_sheets(path)
        else:
            yield [DelimitedSheet(path)]
