"""The entry point for reading a document."""

from dataclasses import replace
from pathlib import Path

from tieout.documents.alignment import align_pages
from tieout.documents.file_types import FileType
from tieout.documents.ocr import iterate_image_pages, recognize_lines
from tieout.documents.pages import DocumentPage, Rows
from tieout.documents.pdf import iterate_pdf_pages
from tieout.documents.words import PageLayout, join_text
from tieout.errors import TooLargeError
from tieout.tables.cells import UnreadableFileError
from tieout.tables.reader import open_table

MAX_ROW_COUNT = 200_000


def read_document(path: Path, file_type: FileType) -> list[list[DocumentPage]]:
    """Return the possible readings of the file, the most reliable first.

    A PDF file with ruling lines has two: by those lines, and by the positions of its words. Some banks
    rule only the columns, or only the header. Raises UnreadableFileError or TooLargeError.
    """
    if file_type is FileType.HEIC:
        raise UnreadableFileError("HEIC photos cannot be read. Attach a JPEG or PDF copy to have it read.")
    if file_type is FileType.PDF:
        readings = _build_readings(list(iterate_pdf_pages(path)))
    elif file_type.is_image:
        images = iterate_image_pages(path)
        readings = _build_readings([PageLayout(recognize_lines(image), is_scanned=True) for image in images])
    else:
        readings = [_read_sheets(path)]
    if not any(page.text.strip() for page in readings[0]):
        raise UnreadableFileError("No text was found in this file.")
    return readings


def _build_readings(layouts: list[PageLayout]) -> list[list[DocumentPage]]:
    aligned_rows = align_pages([layout.lines for layout in layouts])
    aligned_pages = [
        DocumentPage(f"page {index + 1}", join_text(layout.lines), aligned_rows[index], layout.is_scanned)
        for index, layout in enumerate(layouts)
    ]
    ruled_pages = [
        replace(page, rows=layout.ruled_rows or page.rows)
        for page, layout in zip(aligned_pages, layouts, strict=True)
    ]
    return [aligned_pages] if ruled_pages == aligned_pages else [ruled_pages, aligned_pages]


def _read_sheets(path: Path) -> list[DocumentPage]:
    pages = []
    row_count = 0
    with open_table(path) as sheets:
        for sheet in sheets:
            rows: Rows = []
            for _, cells in sheet.iterate_rows():
                if any(cell.strip() for cell in cells):
                    rows.append(cells)
                    row_count += 1
                if row_count > MAX_ROW_COUNT:
                    raise TooLargeError(f"The file has more than {MAX_ROW_COUNT:,} rows. Attach it in parts.")
            text = "\n".join(" ".join(" ".join(cells).split()) for cells in rows)
            pages.append(DocumentPage(f'sheet "{sheet.name}"' if sheet.name else "sheet 1", text, rows))
    return pages
