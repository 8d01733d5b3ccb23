"""Identifies a file's type by its content. The client's file name and media type are not trusted."""

import zipfile
from enum import StrEnum
from typing import BinaryIO

import filetype

_SAMPLE_SIZE = 8192
_COMPOUND_DOCUMENT_SIGNATURE = b"\xd0\xcf\x11\xe0"
_UTF_16_BYTE_ORDER_MARKS = (b"\xff\xfe", b"\xfe\xff")
_HEIF_BRANDS = (b"ftypheic", b"ftypheix", b"ftypmif1", b"ftypmsf1")


class FileType(StrEnum):
    PDF = "application/pdf"
    XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    XLS = "application/vnd.ms-excel"
    CSV = "text/csv"
    JPEG = "image/jpeg"
    PNG = "image/png"
    WEBP = "image/webp"
    GIF = "image/gif"
    TIFF = "image/tiff"
    HEIC = "image/heic"

    @property
    def is_image(self) -> bool:
        return self.startswith("image/")

    @property
    def extensions(self) -> tuple[str, ...]:
        """The preferred extension first."""
        return _ALTERNATIVE_EXTENSIONS.get(self, (f".{self.name.lower()}",))


_ALTERNATIVE_EXTENSIONS = {
    FileType.CSV: (".csv", ".tsv", ".txt"),
    FileType.JPEG: (".jpg", ".jpeg"),
    FileType.TIFF: (".tiff", ".tif"),
    FileType.HEIC: (".heic", ".heif"),
}


def detect_file_type(file: BinaryIO) -> FileType | None:
    """Return None for an unsupported type, which includes HTML, SVG and XML."""
    file.seek(0)
    sample = file.read(_SAMPLE_SIZE)
    if sample.startswith(b"PK\x03\x04"):
        return FileType.XLSX if _is_workbook_archive(file, sample) else None
    if sample.startswith(_COMPOUND_DOCUMENT_SIGNATURE):
        return _detect_compound_document_type(sample + file.read())
    if sample[4:12] in _HEIF_BRANDS:
        return FileType.HEIC
    # The PDF specification allows up to 1024 bytes before the header.
    if b"%PDF-" in sample[:1024]:
        return FileType.PDF
    if _is_plain_text(sample):
        return FileType.CSV
    image_type = filetype.image_match(sample)
    return next((member for member in FileType if image_type and member == image_type.mime), None)


def _is_workbook_archive(file: BinaryIO, sample: bytes) -> bool:
    try:
        with zipfile.ZipFile(file) as archive:
            return "xl/workbook.xml" in archive.namelist()
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        # A truncated workbook has no central directory, but it is still evidence.
        return b"xl/" in sample


def _detect_compound_document_type(content: bytes) -> FileType | None:
    """Look for a stream name. A password-protected XLSX file is a compound document too."""
    if "EncryptedPackage".encode("utf-16-le") in content:
        return FileType.XLSX
    has_workbook = any(name.encode("utf-16-le") in content for name in ("Workbook\0", "Book\0"))
    return FileType.XLS if has_workbook else None


def _is_plain_text(sample: bytes) -> bool:
    if sample.startswith(_UTF_16_BYTE_ORDER_MARKS):
        sample = sample[2:].replace(b"\0", b"")
    elif b"\0" in sample:
        return False
    text = sample.removeprefix(b"\xef\xbb\xbf").lstrip()
    return bool(text) and not text.startswith((b"<", b"#!", b"{"))
