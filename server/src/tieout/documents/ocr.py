"""Reads the words of an image with Tesseract."""

import io
import os
import re
import subprocess
import warnings
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from statistics import median, mode

from PIL import Image, ImageOps, ImageSequence

from tieout.documents.scans import prepare_scan
from tieout.documents.words import Line, TextBox
from tieout.errors import TooLargeError
from tieout.tables.amounts import is_amount
from tieout.tables.cells import UnreadableFileError

MAX_PIXEL_COUNT = 50_000_000
_NUMBER_START = re.compile(r"[-(]?[0-9][0-9,]*\.?[0-9]?")
_NUMBER_END = re.compile(r"[0-9,.]+\)?")
# Two decimals and perhaps a marker. The lookahead excludes a date such as 01.12.26.
_AMOUNT = re.compile(
    r"(?![0-9]{1,2}\.[0-9]{1,2}\.[0-9]{2}$)"
    r"(?P<integer>[-(]?[0-9][0-9.,]*)(?P<separator>[.,])(?P<rest>[0-9]{2}(?:\)|[CD][Rr])?)"
)
# Mode 6 reads each table row from left to right instead of looking for columns of prose.
_TESSERACT_COMMAND = ("tesseract", "stdin", "stdout", "--psm", "6", "--dpi", "300", "tsv")


def iterate_image_pages(path: Path) -> Iterator[Image.Image]:
    """Yield the upright image, or each page of a TIFF scan."""
    too_large_error = TooLargeError(f"The image has more than {MAX_PIXEL_COUNT // 10**6} megapixels.")
    try:
        with warnings.catch_warnings(action="ignore"), Image.open(path) as image:
            for frame in ImageSequence.Iterator(image) if image.format == "TIFF" else [image]:
                if frame.width * frame.height > MAX_PIXEL_COUNT:
                    raise too_large_error
                yield ImageOps.exif_transpose(frame)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadableFileError("The image is damaged. Take or export it again.") from error


def recognize_lines(image: Image.Image) -> list[Line]:
    scan = io.BytesIO()
    prepare_scan(image).save(scan, "PPM")
    try:
        result = subprocess.run(
            _TESSERACT_COMMAND,
            input=scan.getvalue(),
            capture_output=True,
            check=True,
            env={**os.environ, "OMP_THREAD_LIMIT": "1"},
        )
    except FileNotFoundError as error:
        raise UnreadableFileError(
            "This server cannot read photos or scans. Ask your administrator to install Tesseract."
        ) from error
    lines: dict[tuple[str, ...], Line] = defaultdict(list)
    for row in result.stdout.decode().splitlines()[1:]:
        fields = row.split("\t")
        # Tesseract reads specks and the remains of rules as punctuation.
        text = fields[11].strip(' |[]_‘“"')
        if text.strip(".,;'’”~"):
            left, top, width, height = map(int, fields[6:10])
            lines[tuple(fields[2:5])].append(TextBox(text, left, left + width, top, top + height))
    return _repair_separators([_join_split_numbers(_level_line(words)) for words in lines.values()])


def _repair_separators(lines: list[Line]) -> list[Line]:
    """Tesseract confuses, drops and doubles commas and points. Use the page's usual decimal separator."""
    matches = {word: match for line in lines for word in line if (match := _AMOUNT.fullmatch(word.text))}
    separator = mode([match["separator"] for match in matches.values()] or ["."])

    def repair_word(word: TextBox) -> TextBox:
        match = matches.get(word)
        if match is None or (match["separator"] == separator and is_amount(word.text)):
            return word
        return replace(word, text=f"{re.sub('[.,]', '', match['integer'])}{separator}{match['rest']}")

    return [list(map(repair_word, line)) for line in lines]


def _join_split_numbers(words: Line) -> Line:
    """Tesseract often sees a space beside a narrow character, such as a comma or a 1, inside a number."""
    joined_words = words[:1]
    for word in words[1:]:
        previous = joined_words[-1]
        is_adjacent = word.left - previous.right < word.height / 2
        if is_adjacent and _NUMBER_START.fullmatch(previous.text) and _NUMBER_END.fullmatch(word.text):
            joined_words[-1] = replace(previous, text=previous.text + word.text, right=word.right)
        else:
            joined_words.append(word)
    return joined_words


def _level_line(words: Line) -> Line:
    """Give all words the line's position and font size. Tesseract's boxes cover only the ink."""
    middle = median(word.middle for word in words)
    half_height = max(1, median(word.height for word in words)) * 0.7
    return [
        TextBox(word.text, word.left, word.right, middle - half_height, middle + half_height)
        for word in words
    ]
