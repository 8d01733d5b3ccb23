import csv
import io
import zipfile
from contextlib import suppress

import pytest
import xlsxwriter
from hypothesis import given
from hypothesis import strategies as st

from tests.support.imports import SAMPLE_DIRECTORY
from tieout.errors import TooLargeError
from tieout.tables import limits
from tieout.tables.cells import UnreadableFileError, get_indent, is_bold
from tieout.tables.reader import open_table


@pytest.fixture(scope="module")
def path(tmp_path_factory):
    return tmp_path_factory.mktemp("tables") / "upload"


def read_rows(path, content=None):
    if content is not None:
        path.write_bytes(content)
    with open_table(path) as sheets:
        return [cells for _, cells in sheets[0].iterate_rows()]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_reads_each_encoding(path, encoding):
    content = "Name,Debit\r\n1010 · Café,£5.00\r\n".encode(encoding)
    assert read_rows(path, content) == [["Name", "Debit"], ["1010 · Café", "£5.00"]]


def test_encoding_is_taken_from_late_non_ascii_text(path):
    content = ("Rent,1\n" * 200_000 + "Café,2\n").encode("cp1252")
    assert read_rows(path, content)[-1] == ["Café", "2"]


def test_decimal_commas_are_not_taken_for_delimiters(path):
    assert read_rows(path, b"Name;Debit\nRent;1,50\nTax;2,50\n")[1] == ["Rent", "1,50"]


def test_unclosed_quotation_mark_is_refused(path):
    with pytest.raises(UnreadableFileError, match="quotation mark"):
        read_rows(path, b'Name,Debit\n"Rent,1\nTax,2\n')


def test_web_page_is_refused(path):
    with pytest.raises(UnreadableFileError, match="web page"):
        read_rows(path, b"<html><table></table></html>")


def test_workbook_cell_keeps_its_style(path):
    with xlsxwriter.Workbook(path) as workbook:
        workbook.add_worksheet().write(
            0, 0, 90, workbook.add_format({"bold": True, "indent": 2, "num_format": "000"})
        )
    [[cell]] = read_rows(path)
    assert (cell, is_bold(cell), get_indent(cell)) == ("090", True, 2)


@pytest.mark.parametrize(
    ("formula", "stored_result", "expected"), [("=4010.50", 0, "4010.5"), ("=1+2", 3, "3")]
)
def test_formula_gives_its_value(path, formula, stored_result, expected):
    with xlsxwriter.Workbook(path) as workbook:
        workbook.add_worksheet().write_formula(0, 0, formula, None, stored_result)
    assert read_rows(path) == [[expected]]


def test_oversized_file_is_refused(path):
    with path.open("wb") as file:
        file.truncate(limits.MAX_FILE_SIZE + 1)
    with pytest.raises(TooLargeError, match="200 MB"):
        read_rows(path)


def test_too_many_rows_are_refused(path):
    with pytest.raises(TooLargeError, match="3,000,000 rows"):
        read_rows(path, b"a,1\n" * (limits.MAX_ROW_COUNT + 1))


def test_workbook_that_unzips_past_the_limit_is_refused(path):
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(limits.MAX_LOADED_PART_SIZE + 1))
    with pytest.raises(TooLargeError, match="unzipped"):
        read_rows(path)


@given(
    st.lists(st.lists(st.text('ab1é₹ ,;"\n', max_size=6), min_size=3, max_size=3), max_size=5),
    st.sampled_from(",;\t|"),
)
def test_written_rows_read_back(path, data_rows, delimiter):
    rows = [["Code", "Name", "Debit"], *data_rows]
    text = io.StringIO(newline="")
    csv.writer(text, delimiter=delimiter, quoting=csv.QUOTE_ALL).writerows(rows)
    assert read_rows(path, text.getvalue().encode("utf-8-sig")) == rows


@given(st.sampled_from([b"", b"PK\x03\x04", b"\xd0\xcf\x11\xe0", b"\xff\xfe"]), st.binary(max_size=200))
def test_any_bytes_give_storable_cells_or_are_refused(path, signature, content):
    with suppress(UnreadableFileError):
        assert not any("\0" in cell for cells in read_rows(path, signature + content) for cell in cells)


def test_xls_cells_keep_their_values_and_styles():
    [title, _, heading, account, *_] = read_rows(SAMPLE_DIRECTORY / "small-trial-balance.xls")
    assert (title[1], account[1]) == ("2026-04-30", "500.1")
    assert (is_bold(heading[0]), get_indent(account[0])) == (True, 2)


def test_truncated_xls_is_refused(path):
    with pytest.raises(UnreadableFileError, match="damaged"):
        read_rows(path, (SAMPLE_DIRECTORY / "small-trial-balance.xls").read_bytes()[:600])
