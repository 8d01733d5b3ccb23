"""Reads a file in a child process, so that a parser that hangs, crashes or exhausts memory harms nothing.

The child is this module: python -m tieout.attachments.extractor PATH MIME. It prints an Extraction as JSON.
"""

import os
import resource
import signal
import subprocess
import sys
from dataclasses import dataclass, field
from pathlib import Path

from pydantic import TypeAdapter

from tieout.documents.file_types import FileType
from tieout.documents.pages import DocumentPage
from tieout.documents.reader import read_document
from tieout.errors import TieoutError
from tieout.statements.reader import read_statement
from tieout.statements.statement import InvalidStatementError, Statement

TIMEOUT_SECONDS = 120
MEMORY_LIMIT_BYTES = 2 * 1024**3
UNREADABLE_MESSAGE = "The file could not be read. It may be damaged or too complex."


@dataclass(frozen=True, slots=True)
class Extraction:
    """The error texts are shown to the user."""

    error: str | None = None
    pages: list[DocumentPage] = field(default_factory=list)
    statement: Statement | None = None
    statement_error: str | None = None


_EXTRACTION_ADAPTER = TypeAdapter(Extraction)


def extract_in_child_process(path: Path, mime: str, timeout_seconds: float = TIMEOUT_SECONDS) -> Extraction:
    # The child parses untrusted files, so it does not inherit the database address or the secret key.
    environment = {
        name: value
        for name, value in os.environ.items()
        if name.startswith(("PATH", "PYTHON", "TESS", "LANG"))
    }
    with subprocess.Popen(
        [sys.executable, "-P", "-m", __name__, path, mime],
        stdin=subprocess.DEVNULL,
        stdout=subprocess.PIPE,
        # A parser's traceback can quote the file's figures, which must stay out of the logs.
        stderr=subprocess.DEVNULL,
        env=environment,
        process_group=0,
    ) as process:
        try:
            output, _ = process.communicate(timeout=timeout_seconds)
        except subprocess.TimeoutExpired:
            # The process group includes Tesseract.
            os.killpg(process.pid, signal.SIGKILL)
            return Extraction(
                error="Reading the file took too long. Attach fewer pages, or a CSV or XLSX copy."
            )
    if process.returncode != 0:
        return Extraction(error=UNREADABLE_MESSAGE)
    return _EXTRACTION_ADAPTER.validate_json(output)


def extract_content(path: Path, file_type: FileType) -> Extraction:
    try:
        readings = read_document(path, file_type)
    except TieoutError as error:
        return Extraction(error=error.message)
    return max(map(_extract_statement, readings), key=_rank_extraction)


def _extract_statement(pages: list[DocumentPage]) -> Extraction:
    try:
        return Extraction(pages=pages, statement=read_statement(pages))
    except InvalidStatementError as error:
        return Extraction(pages=pages, statement_error=error.message)


def _rank_extraction(extraction: Extraction) -> tuple[int, bool]:
    """A reading that misses a page can still add up, so the one with the most lines wins."""
    line_count = len(extraction.statement.lines) if extraction.statement else -1
    return line_count, extraction.statement_error is not None


def _run_child_process(path: str, mime: str) -> None:
    # The CPU limit ends a child whose worker was killed. macOS does not enforce an address space limit.
    resource.setrlimit(resource.RLIMIT_CPU, (TIMEOUT_SECONDS, TIMEOUT_SECONDS))
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
    sys.stdout.buffer.write(_EXTRACTION_ADAPTER.dump_json(extract_content(Path(path), FileType(mime))))


if __name__ == "__main__":
    _run_child_process(*sys.argv[1:])
