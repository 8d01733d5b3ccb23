import io

import pypdfium2
import pytest
from PIL import Image
from reportlab.platypus import SimpleDocTemplate, Table

from tests.support.attachments import build_pdf, read_sample
from tieout.attachments.extractor import extract_content
from tieout.documents.file_types import FileType

# Every heading is centered over its column.
HEADER = [
    (45, 50, "Date"),
    (190, 50, "Narration"),
    (355, 50, "Debit"),
    (435, 50, "Credit"),
    (515, 50, "Balance"),
]
EXPECTED_LINES = [
    ("2026-12-02", "NEFT APEX MOTORS 4411 INVOICE", "250.50"),
    ("2026-12-15", "ORION", "-100.00"),
]


@pytest.fixture
def read_lines(tmp_path):
    def read(content):
        path = tmp_path / "statement.pdf"
        path.write_bytes(content)
        extraction = extract_content(path, FileType.PDF)
        assert extraction.statement, extraction.statement_error
        return [(str(line.date), line.description, str(line.amount)) for line in extraction.statement.lines]

    return read


def build_receipt(date_y, text_y, amount_y):
    texts = [
        (85, text_y + index * 10, text) for index, text in enumerate(["NEFT APEX MOTORS", "4411", "INVOICE"])
    ]
    return [(30, date_y, "02/12/2026"), *texts, (-480, amount_y, "250.50"), (-570, amount_y, "1,250.50")]


def build_payment(y):
    return [(30, y, "15/12/2026"), (85, y, "ORION"), (-400, y, "100.00"), (-570, y, "1,150.50")]


@pytest.mark.parametrize(
    ("date_y", "amount_y"), [(65, 65), (75, 75), (65, 85)], ids=["top", "centered", "amount-last"]
)
def test_wrapped_narration_stays_with_its_line(read_lines, date_y, amount_y):
    assert (
        read_lines(build_pdf([HEADER + build_receipt(date_y, 65, amount_y) + build_payment(99)]))
        == EXPECTED_LINES
    )


def test_table_continues_on_a_page_without_a_header(read_lines):
    footer = [(30, 760, "Printed on 04/01/2027"), (-570, 760, "Page 1")]

    assert (
        read_lines(build_pdf([HEADER + build_receipt(65, 65, 65) + footer, build_payment(40)]))
        == EXPECTED_LINES
    )


def test_date_and_amount_may_wrap_in_an_unruled_table(read_lines):
    receipt = [(30, 65, "02 Dec"), (30, 75, "2026"), (-480, 65, "1,00,00,2"), (-480, 75, "50.50")]
    receipt += [(-570, 65, "1,00,01,250."), (-570, 75, "50")]
    payment = [
        (30, 90, "15 Dec"),
        (30, 100, "2026"),
        (-400, 90, "100.00"),
        (-570, 90, "1,00,01,150.5"),
        (-570, 100, "0"),
    ]

    assert read_lines(build_pdf([HEADER + receipt + payment])) == [
        ("2026-12-02", "", "10000250.50"),
        ("2026-12-15", "", "-100.00"),
    ]


@pytest.mark.parametrize(
    "rules",
    [
        [("GRID", (0, 0), (-1, -1), 0.5, "black")],
        [
            ("BOX", (0, 0), (-1, -1), 0.5, "black"),
            ("LINEBEFORE", (0, 0), (-1, -1), 0.5, "black"),
            ("LINEBELOW", (0, 0), (-1, 0), 0.5, "black"),
        ],
    ],
    ids=["grid", "columns-only"],
)
def test_ruled_table_with_wrapped_cells_is_read(read_lines, rules):
    rows = [
        ["Txn\nDate", "Description", "Withdrawal\nAmount", "Deposit\nAmount", "Balance"],
        ["02/12/2026", "NEFT APEX MOTORS\n4411 INVOICE", "", "250.50", "1,00,01,25\n0.50"],
        ["15/12/2026", "ORION", "100.00", "", "1,00,01,150\n.50"],
    ]
    output = io.BytesIO()
    SimpleDocTemplate(output).build([Table(rows, style=[*rules, ("VALIGN", (0, 0), (-1, -1), "TOP")])])

    assert read_lines(output.getvalue()) == EXPECTED_LINES


def test_title_just_above_a_header_is_not_part_of_it(read_lines):
    def build_section(y, title, day, description, amount):
        header = [(30, y + 11, "Date"), (85, y + 11, "Description"), (-570, y + 11, "Amount")]
        return [(30, y, title), *header, (30, y + 25, day), (85, y + 25, description), (-570, y + 25, amount)]

    texts = [(30, 20, "Beginning balance 1,000.00"), (30, 35, "Ending balance 1,150.50")]
    texts += build_section(
        70, "DEPOSITS AND ADDITIONS", "12/02/2026", "NEFT APEX MOTORS 4411 INVOICE", "250.50"
    )
    texts += build_section(130, "WITHDRAWALS", "12/15/2026", "ORION", "100.00")

    assert read_lines(build_pdf([texts])) == EXPECTED_LINES


def test_slanted_image_of_a_ruled_page_is_read(tmp_path):
    page = pypdfium2.PdfDocument(read_sample("bank-statement-ruled.pdf"))[0].render(scale=200 / 72).to_pil()
    page.rotate(1.2, Image.Resampling.BICUBIC, fillcolor="white").save(tmp_path / "page.png")

    statement = extract_content(tmp_path / "page.png", FileType.PNG).statement

    assert (len(statement.lines), str(statement.closing_balance)) == (33, "47163029.73")


def build_scan(texts):
    scan = io.BytesIO()
    pypdfium2.PdfDocument(build_pdf([texts]))[0].render(scale=3).to_pil().save(scan, "PDF", resolution=216)
    return scan.getvalue()


def test_scanned_statement_gives_the_same_amounts_as_its_original(read_lines):
    scan = build_scan(HEADER + build_receipt(65, 65, 65) + build_payment(99))

    assert [amount for _, _, amount in read_lines(scan)] == ["250.50", "-100.00"]


def test_comma_for_a_decimal_point_is_repaired_in_a_scan(read_lines):
    payment = [(30, 99, "15/12/2026"), (85, 99, "ORION"), (-400, 99, "100,00"), (-570, 99, "1,150.50")]

    scan = build_scan(HEADER + build_receipt(65, 65, 65) + payment)

    assert [amount for _, _, amount in read_lines(scan)] == ["250.50", "-100.00"]
