"""Reads the words and ruled tables of a PDF file. A page without text is a scan and goes to OCR."""

from collections.abc import Iterator
from contextlib import closing
from pathlib import Path
from typing import Any

import pdfplumber
import pypdfium2
from pdfplumber.page import Page

from tieout.documents.ocr import recognize_lines
from tieout.documents.pages import Rows
from tieout.documents.scans import SCAN_LONG_SIDE
from tieout.documents.words import Line, PageLayout, TextBox, group_lines, group_phrases
from tieout.errors import TooLargeError
from tieout.tables.cells import UnreadableFileError

MAX_PAGE_COUNT = 200
# A scanner's app may stamp a few words of text on a scanned page.
_MAX_SCAN_WORD_COUNT = 10


def iterate_pdf_pages(path: Path) -> Iterator[PageLayout]:
    with closing(_open_document(path)) as document:
        if len(document) > MAX_PAGE_COUNT:
            raise TooLargeError(f"The PDF has more than {MAX_PAGE_COUNT} pages. Attach it in parts.")
        with pdfplumber.open(path) as pdf:
            for page in pdf.pages:
                lines = group_lines(_extract_words(page))
                if page.images and sum(map(len, lines)) <= _MAX_SCAN_WORD_COUNT:
                    yield PageLayout(_recognize_page(document[page.page_number - 1]), is_scanned=True)
                else:
                    yield PageLayout(lines, _extract_ruled_rows(page, lines))
                page.close()


def _open_document(path: Path) -> Any:
    try:
        return pypdfium2.PdfDocument(path)
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            message = "The PDF is protected by a password. Attach a copy without one."
        else:
            message = "The PDF is damaged. Download or export it again."
        raise UnreadableFileError(message) from error


def _extract_words(page: Page) -> set[TextBox]:
    """Return a set, because some generators print a word twice to make it bold."""
    return {
        TextBox(
            word["text"].replace("\0", ""), round(word["x0"]), round(word["x1"]), word["top"], word["bottom"]
        )
        for word in page.extract_words(x_tolerance_ratio=0.15)
        if word["upright"] and word["bottom"] > word["top"]
    }


def _recognize_page(page: Any) -> list[Line]:
    return recognize_lines(page.render(scale=SCAN_LONG_SIDE / max(page.get_size()), grayscale=True).to_pil())


def _extract_ruled_rows(page: Page, lines: list[Line]) -> Rows | None:
    """Return the rows of the ruled tables and the lines around them, from top to bottom."""
    tables = [table for table in page.find_tables() if len(table.columns) >= 3]
    if not tables:
        return None
    positioned_rows = [
        (row.bbox[1], [(cell or "").replace("\0", "") for cell in cells])
        for table in tables
        for row, cells in zip(table.rows, table.extract(x_tolerance_ratio=0.15), strict=True)
    ]
    positioned_rows += [
        (line[0].top, [phrase.text for phrase in group_phrases(line)])
        for line in lines
        if not any(table.bbox[1] <= line[0].middle <= table.bbox[3] for table in tables)
    ]
    return [cells for _, cells in sorted(positioned_rows, key=lambda row: row[0])]
