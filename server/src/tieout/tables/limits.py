"""Limits on the size of tabular files."""

from tieout.errors import TooLargeError

MEGABYTE = 1024 * 1024
MAX_FILE_SIZE = 200 * MEGABYTE
MAX_UNZIPPED_SIZE = 1024 * MEGABYTE
# Worksheets are streamed, but a workbook's other parts (shared strings, styles) are held in memory.
MAX_LOADED_PART_SIZE = 100 * MEGABYTE
MAX_ROW_COUNT = 3_000_000


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise TooLargeError(f"The file has more than {MAX_ROW_COUNT:,} rows. Export a shorter date range.")
