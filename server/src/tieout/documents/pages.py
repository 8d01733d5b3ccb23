"""The content of a document, in one shape for every file type."""

from dataclasses import dataclass

Rows = list[list[str]]


@dataclass(frozen=True, slots=True)
class DocumentPage:
    """A page or a sheet. `rows` holds every line, and a table's rows are aligned to its columns."""

    # How a citation names it: page 2, or sheet "December".
    label: str
    text: str
    rows: Rows
    # Whether OCR read it.
    is_scanned: bool = False
