"""Rebuilds tables that have no ruling lines, from the positions of their headers and words."""

import re
from collections.abc import Iterator
from itertools import pairwise, takewhile

from tieout.documents.headings import DATE_HEADING, is_section_title
from tieout.documents.pages import Rows
from tieout.documents.words import Line, TextBox, group_phrases
from tieout.tables.amounts import is_amount

_AMOUNT_HEADING = re.compile(
    r"amount|\bamt|\bbal|debit|credit|withdr|deposit|\bdr\b|\bcr\b|\b(?:paid|money) (?:in|out)|payments?\b"
    r"|receipts?\b|additions|subtractions|charges|value$|total|gst\b|tds|\btax|\brate|price|qty|quantity",
    re.IGNORECASE,
)
_TEXT_HEADING = re.compile(
    r"\bdesc|narrat|particular|detail|remark|\bref|chq|che(?:que|ck)|\bno\b|number|type|item|account|\bmode"
    r"|\btext|memo|payee|transaction|activity",
    re.IGNORECASE,
)
_NON_AMOUNT_HEADING = re.compile(r"^(?:dr\W*cr|cr\W*dr)$|descr|detail|particular|\bref|\btype", re.IGNORECASE)
_LEADING_DATE = re.compile(
    r"(?:[0-9]{1,4}[-/.][0-9]{1,2}[-/.][0-9]{2,4}|[0-9]{1,2}/[0-9]{1,2}|[0-9]{1,2}[-/ ]?[a-z]{3,9}\b"
    r"(?:[-/, ]+[0-9]{4}|-[0-9]{2})?|[a-z]{3,9}\.? ?[0-9]{1,2}\b(?:,? [0-9]{4})?)",
    re.IGNORECASE,
)
# What may follow a date in its own cell: a few characters of its year, or a time.
_DATE_SUFFIX = re.compile(r".{0,5}|,? [0-9]{1,2}:[0-9:]+(?: ?[ap]m)?", re.IGNORECASE)
# Digits that wrapped, a placeholder, a currency, or a Dr or Cr marker that is set apart from its amount.
_AMOUNT_FRAGMENT = re.compile(
    r"[-+–0-9.,()₹$€£ ]*(?:\(?(?:dr|cr|od|db)\.?\)?|debit|credit|inr|rs\.?)?", re.IGNORECASE
)
_INCOMPLETE_AMOUNT = re.compile(r"[-(]?[0-9][0-9,]{5,}(?:\.[0-9]?)?")
# An amount further from a header than this many line heights is not in its column.
_MAX_AMOUNT_DISTANCE_RATIO = 8
# Lines further apart than this many line heights are not parts of one row.
_MAX_ROW_GAP_RATIO = 1.0


def align_pages(pages: list[list[Line]]) -> list[Rows]:
    """Return each page's rows. A table that continues without its header keeps the earlier columns."""
    columns: Line = []
    aligned_pages = []
    for word_lines in pages:
        rows: Rows = []
        for header, body in _split_at_headers([group_phrases(line) for line in word_lines]):
            if header:
                columns = header
                rows.append([column.text for column in columns])
            rows += _build_rows(body, columns) if columns else [[box.text for box in line] for line in body]
        aligned_pages.append(rows)
    return aligned_pages


def _split_at_headers(lines: list[Line]) -> Iterator[tuple[Line, list[Line]]]:
    header: Line = []
    body: list[Line] = []
    index = 0
    while index < len(lines):
        if not _is_header(lines[index]):
            body.append(lines[index])
            index += 1
            continue
        next_header = lines[index]
        if body and _is_header_continuation(body[-1], next_header) and not _is_title(body[-1], next_header):
            next_header = _merge_header_lines(body.pop(), next_header)
        yield header, body
        index += 1
        while index < len(lines) and _is_header_continuation(lines[index], next_header):
            next_header = _merge_header_lines(next_header, lines[index])
            index += 1
        header, body = next_header, []
    yield header, body


def _is_heading(text: str) -> bool:
    patterns = (_AMOUNT_HEADING, DATE_HEADING, _TEXT_HEADING)
    return len(text.split()) <= 6 and any(pattern.search(text) for pattern in patterns)


def _has_digits(line: Line) -> bool:
    return any(character.isdigit() for box in line for character in box.text)


def _is_header(line: Line) -> bool:
    return len(line) >= 3 and not _has_digits(line) and sum(_is_heading(box.text) for box in line) >= 3


def _is_header_continuation(line: Line, header: Line) -> bool:
    gap = max(
        line[0].top - max(box.bottom for box in header), min(box.top for box in header) - line[0].bottom
    )
    has_short_texts = all(len(box.text.split()) <= 3 for box in line)
    return gap < line[0].height / 2 and has_short_texts and not _has_digits(line)


def _is_title(line: Line, header: Line) -> bool:
    """A table's title starts at its left edge. The upper half of a wrapped heading is above its column."""
    return len(line) == 1 and line[0].left < header[0].right and is_section_title(line[0].text)


def _merge_header_lines(upper: Line, lower: Line) -> Line:
    merged = list(upper)
    for box in lower:
        index = max(range(len(merged)), key=lambda index: merged[index].measure_overlap(box))
        if merged[index].measure_overlap(box) > 0:
            merged[index] = merged[index].join(box)
        else:
            merged.append(box)
    return sorted(merged, key=lambda box: box.left)


def _is_amount_column(column: TextBox) -> bool:
    is_other_column = DATE_HEADING.search(column.text) or _NON_AMOUNT_HEADING.search(column.text)
    return bool(_AMOUNT_HEADING.search(column.text)) and not is_other_column


def _find_column_index(box: TextBox, columns: Line) -> int:
    """Return the nearest column that suits the box's content."""
    nearest_first = sorted(range(len(columns)), key=lambda index: -columns[index].measure_overlap(box))
    return next((index for index in nearest_first if _suits_column(box, columns[index])), nearest_first[0])


def _suits_column(box: TextBox, column: TextBox) -> bool:
    """A header is often centered, so the text of a wide column can be nearer to the header beside it."""
    overlap = column.measure_overlap(box)
    if DATE_HEADING.search(column.text):
        return overlap > 0 or bool(_LEADING_DATE.fullmatch(box.text))
    if _is_amount_column(column):
        is_numeric = is_amount(box.text) or _AMOUNT_FRAGMENT.fullmatch(box.text)
        return bool(is_numeric) and overlap > -_MAX_AMOUNT_DISTANCE_RATIO * box.height
    return True


def _split_leading_dates(box: TextBox, columns: Line) -> Iterator[TextBox]:
    """Separate a date from text that follows it as closely as a word does."""
    for column in columns:
        match = _LEADING_DATE.match(box.text)
        is_in_date_column = DATE_HEADING.search(column.text) and column.measure_overlap(box) > 0
        if match and is_in_date_column and not _DATE_SUFFIX.fullmatch(box.text, match.end()):
            boundary = box.left + (box.right - box.left) * match.end() / len(box.text)
            yield TextBox(match[0], box.left, boundary, box.top, box.bottom)
            box = TextBox(box.text[match.end() :].strip(), boundary, box.right, box.top, box.bottom)
    yield box


def _assign_cells(line: Line, columns: Line) -> list[str]:
    cells = [""] * len(columns)
    for phrase in line:
        for box in _split_leading_dates(phrase, columns):
            index = _find_column_index(box, columns)
            cells[index] = f"{cells[index]} {box.text}".strip()
    return cells


def _build_rows(lines: list[Line], columns: Line) -> Rows:
    """Join the lines of wrapped cells. A row has exactly one line on which its amounts start."""
    cells = [_assign_cells(line, columns) for line in lines]
    # The gap above each line, in line heights.
    gaps = [
        round((lower[0].top - max(box.bottom for box in upper)) / lower[0].height, 1)
        for upper, lower in pairwise([columns, *lines])
    ]
    date_indexes = [index for index, column in enumerate(columns) if DATE_HEADING.search(column.text)]
    date_texts = [" ".join(line[index] for index in date_indexes).strip() for line in cells]
    row_starts = {0, len(lines)} | {index for index, gap in enumerate(gaps) if gap > _MAX_ROW_GAP_RATIO}
    for previous_index, amount_index in pairwise([-1, *_list_amount_line_indexes(cells, columns)]):
        row_starts.add(_find_row_start(range(amount_index, previous_index, -1), date_texts, gaps))
    return [
        ["\n".join(filter(None, column_cells)) for column_cells in zip(*cells[start:end], strict=True)]
        for start, end in pairwise(sorted(row_starts))
    ]


def _find_row_start(indexes: range, date_texts: list[str], gaps: list[float]) -> int:
    """`indexes` runs upward from a line of amounts to just below the previous one."""
    dated_index = next((index for index in indexes if _LEADING_DATE.match(date_texts[index])), indexes[0])
    # In a row of vertically centered cells, the text starts above the date, after the widest gap.
    indexes_above = takewhile(lambda index: not date_texts[index], range(dated_index - 1, indexes.stop, -1))
    return max([dated_index, *indexes_above], key=lambda index: gaps[index])


def _list_amount_line_indexes(cells: Rows, columns: Line) -> list[int]:
    """Return the lines on which an amount starts. It may wrap to the next line in mid-number."""
    column_indexes = [index for index, column in enumerate(columns) if _is_amount_column(column)]
    return [
        line_index
        for line_index, (previous_line, line) in enumerate(pairwise([[""] * len(columns), *cells]))
        if any(_is_amount_start(line[index], previous_line[index]) for index in column_indexes)
    ]


def _is_amount_start(text: str, text_above: str) -> bool:
    is_remainder = _INCOMPLETE_AMOUNT.fullmatch(text_above) and ("." in text_above) != ("." in text)
    return bool(is_amount(text) or _INCOMPLETE_AMOUNT.fullmatch(text)) and not is_remainder
