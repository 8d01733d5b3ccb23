"""Reads text files whose fields are separated by commas, semicolons, tabs or vertical bars."""

import csv
import re
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

import charset_normalizer

from tieout.tables.cells import NumberedRow, UnreadableFileError
from tieout.tables.limits import MEGABYTE, check_row_count

_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_SAMPLE_LINE_COUNT = 200
_QUOTED_FIELD = re.compile(r'"[^"]*"')
_NOT_A_TABLE = "The file is not a CSV, XLSX or XLS table. Export it again in one of these formats."
_MARKUP = "The file is a web page, XML or PDF, whatever its name says. Save it from Excel as XLSX or CSV."
_BINARY = f"{_NOT_A_TABLE} If it is text, it contains NUL characters: save it again as CSV UTF-8."


class DelimitedSheet:
    def __init__(self, path: Path) -> None:
        self.name = ""
        self._path = path
        line_count, byte_sample = _scan_bytes(path)
        check_row_count(line_count)
        self.estimated_row_count: int | None = line_count
        match = charset_normalizer.from_bytes(byte_sample, cp_isolation=_ENCODINGS, threshold=1).best()
        if match is None:
            raise UnreadableFileError(_NOT_A_TABLE)
        self._encoding = "utf_8_sig" if match.encoding == "utf_8" else match.encoding
        with path.open(encoding=self._encoding, errors="replace") as file:
            text_sample = "".join(islice(file, _SAMPLE_LINE_COUNT))
        if text_sample.lstrip().startswith(("<", "MIME-Version", "%PDF")):
            raise UnreadableFileError(_MARKUP)
        self._delimiter = _detect_delimiter(text_sample)
        # Leading spaces are otherwise kept, because they indent the accounts under a heading.
        self._has_padded_quotes = f'{self._delimiter} "' in _QUOTED_FIELD.sub('"', text_sample)

    def iterate_rows(self) -> Iterator[NumberedRow]:
        with self._path.open(encoding=self._encoding, newline="") as file:
            reader = csv.reader(
                file, delimiter=self._delimiter, skipinitialspace=self._has_padded_quotes, strict=True
            )
            try:
                yield from enumerate(reader, start=1)
            except csv.Error as error:
                raise UnreadableFileError(
                    f"Line {reader.line_num} cannot be read: a quotation mark on or before it is not "
                    "closed or not doubled, or a field is too long."
                ) from error
            except UnicodeDecodeError as error:
                raise UnreadableFileError(
                    "The file mixes character encodings. Save it again as CSV UTF-8."
                ) from error


def _scan_bytes(path: Path) -> tuple[int, bytes]:
    """Return the line count and the bytes that show the encoding, in one pass of bounded memory."""
    line_count = 0
    sample = b""
    with path.open("rb") as file:
        is_utf_16 = file.read(2) in (b"\xff\xfe", b"\xfe\xff")
        file.seek(0)
        while block := file.read(MEGABYTE):
            if not is_utf_16:
                # A sample that ends inside a character would not decode.
                block += file.readline(MEGABYTE)
            block_line_count = max(block.count(b"\n"), block.count(b"\r"))
            if b"\0" in block and not is_utf_16:
                raise UnreadableFileError(_BINARY)
            if block_line_count <= 1 and len(block) >= MEGABYTE:
                raise UnreadableFileError(_NOT_A_TABLE)
            line_count += block_line_count
            if not sample and not block.isascii():
                sample = block
    return line_count, sample


def _detect_delimiter(text_sample: str) -> str:
    """Prefer a rare delimiter that most lines have, because commas also occur inside amounts."""
    lines = [line for line in _QUOTED_FIELD.sub('"', text_sample).splitlines() if line.strip()]
    line_counts = {delimiter: sum(delimiter in line for line in lines) for delimiter in "\t;|,"}
    required_count = max(line_counts.values()) * 0.7
    return next((delimiter for delimiter in "\t;|" if line_counts[delimiter] > required_count), ",")
