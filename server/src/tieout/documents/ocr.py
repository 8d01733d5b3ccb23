"""Reads the words of an image with Tesseract."""

import io
import os
import subprocess
import warnings
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from statistics import median

from PIL import Image, ImageOps, ImageSequence

from tieout.documents.words import Line, TextBox
from tieout.errors import TooLargeError
from tieout.tables.cells import UnreadableFileError

MAX_PIXEL_COUNT = 50_000_000
# Tesseract misreads small print below this size, and only gets slower above the next one.
_MIN_LONG_SIDE = 2400
MAX_LONG_SIDE = 3500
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
    try:
        result = subprocess.run(
            _TESSERACT_COMMAND,
            input=_encode_for_recognition(image),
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
        # Tesseract reads a table's vertical rules as characters.
        if text := fields[11].strip(" |[]_"):
            left, top, width, height = map(int, fields[6:10])
            lines[tuple(fields[2:5])].append(TextBox(text, left, left + width, top, top + height))
    return [_level_line(words) for words in lines.values()]


def _encode_for_recognition(image: Image.Image) -> bytes:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    long_side = max(image.size)
    scale = min(max(long_side, _MIN_LONG_SIDE), MAX_LONG_SIDE) / long_side
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    output = io.BytesIO()
    image.convert("L").resize(size, Image.Resampling.LANCZOS).save(output, "PPM")
    return output.getvalue()


def _level_line(words: Line) -> Line:
    """Give all words the line's position and font size. Tesseract's boxes cover only the ink."""
    middle = median(word.middle for word in words)
    half_height = max(1, median(word.height for word in words)) * 0.7
    return [
        TextBox(word.text, word.left, word.right, middle - half_height, middle + half_height)
        for word in words
    ]
