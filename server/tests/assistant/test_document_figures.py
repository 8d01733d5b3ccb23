"""Figures and passages read from differently laid-out documents."""

import io
from datetime import date

import pytest
from PIL import Image, ImageDraw, ImageFont

from tests.support.attachments import build_pdf, read_sample
from tests.support.documents import DocumentConversation, build_text_pdf, build_workbook

ITEMIZED_INVOICE = build_text_pdf(
    "Lotus Stationers",
    ["Invoice No: LS/26/88", "", "", "Invoice Date: 14-Nov-2026"],
    ["Item", "HSN", "Qty", "Rate", "Amount"],
    ["Paper", "4802", "10", "250.00", "2,500.00"],
    ["Toner", "8443", "2", "3,750.00", "7,500.00"],
    ["", "", "", "Total", "10,000.00"],
    ["", "", "", "Add: IGST @ 18%", "1,800.00"],
    ["", "", "", "Grand Total", "Rs. 11,800.00"],
    "Payment terms: 30 days from the invoice date.",
)
TWO_RATE_INVOICE = build_text_pdf(
    "Bill No. 41 dated 03/12/2026",
    "Sub Total: 3,000.00",
    "C.G.S.T. 9%: 90.00",
    "S.G.S.T. 9%: 90.00",
    "C.G.S.T. 2.5%: 50.00",
    "S.G.S.T. 2.5%: 50.00",
    "Packing charges: 120.00",
    "Amount Payable: 3,400.00",
)
REGISTER = build_workbook(
    Purchases=[
        ["Purchase register"],
        [
            "Sr No",
            "Bill Date",
            "Supplier",
            "Status",
            "Taxable Amt",
            "CGST",
            "SGST",
            "Freight",
            "Invoice Value",
        ],
        [1, date(2026, 10, 3), "Mehta Tools", "Paid", 1000, 90, 90, 10, 1190],
        [2, date(2026, 11, 4), "Mehta Paints", "Paid", 2000, 180, 180, None, 2360],
        [3, date(2026, 11, 9), "Mehta Tools", "Open", 4000, 360, 360, 25, 4745],
        [4, date(2026, 12, 1), "Total Solutions", "Open", 500, 45, 45, None, 590],
        [None, None, "Grand Total", None, 7500, 675, 675, 35, 8885],
    ]
)
SUBTOTALLED_LIST = b"""Deductee,Section,Amount Paid,TDS Rate %,TDS
Ravi Kumar,194J,"50,000",10,"5,000"
Ravi Kumar,194J,"10,000",10,"1,000"
Ravi Kumar Total,,"60,000",,"6,000"
Asha Rao,194C,"20,000",1,200
Asha Rao Total,,"20,000",,200
"""
STATEMENT = b"""Date,Particulars,Debit,Credit
01-10-2026,Sales Invoice 11,900.00,
09-10-2026,Receipt NEFT,,500.00
03-11-2026,Sales Invoice 12,700.00,
20-11-2026,Receipt NEFT,,100.00
02-12-2026,Sales Invoice 13,50.00,
"""
UNLABELLED_SUBTOTAL_INVOICE = build_text_pdf(
    ["Item", "Qty", "Rate", "Amount"],
    ["Paper", "10", "250.00", "2,500.00"],
    ["Toner", "2", "3,750.00", "7,500.00"],
    ["", "", "IGST18 (18%)", "1,800.00"],
    ["", "", "Total", "11,800.00"],
)
TWO_INVOICES = build_pdf(
    [
        [(40, 40, "Invoice No: A-17"), (40, 70, "IGST: 180.00"), (40, 100, "Total: 1,180.00")],
        [(40, 40, "Invoice No: A-18"), (40, 70, "IGST: 360.00"), (40, 100, "Total: 2,360.00")],
    ]
)
DOCUMENTS = {
    "statement.csv": STATEMENT,
    "unlabelled.pdf": UNLABELLED_SUBTOTAL_INVOICE,
    "two-invoices.pdf": TWO_INVOICES,
    "itemized.pdf": ITEMIZED_INVOICE,
    "two-rates.pdf": TWO_RATE_INVOICE,
    "register.xlsx": REGISTER,
    "accounts.csv": b"Account,Debit,Credit\nRent,900.00,\nCGST,81,\nBank,,981\nTotal,981,981\n",
    "bank.csv": b"Date,Narration,Withdrawal,Deposit\n1/12/26,ZEN TOOLS,70.00,\n2/12/26,CASH,,9\n",
    "deductions.csv": SUBTOTALLED_LIST,
}


@pytest.fixture
def conversation(maker, company, run_jobs):
    return DocumentConversation(maker, company, run_jobs)


def list_values(answer):
    return [figure["value"] for figure in answer["figures"]]


def build_photo(*lines):
    image = Image.new("L", (1200, 600), "white")
    for index, line in enumerate(lines):
        ImageDraw.Draw(image).text((60, 60 + 80 * index), line, font=ImageFont.load_default(40))
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


@pytest.mark.parametrize(
    ("file_name", "question", "expected"),
    [
        (
            "vendor-statement.pdf",
            "taxable value, GST and TDS in this",
            ["850438.08", "153078.90", "17009.00"],
        ),
        (
            "invoice.jpg",
            "What is the taxable value, GST and the total?",
            ["58296.89", "10493.44", "68790.33"],
        ),
    ],
)
def test_sample_gives_its_figures(conversation, file_name, question, expected):
    assert list_values(conversation.ask_with_files(question, {file_name: read_sample(file_name)})) == expected


@pytest.mark.parametrize(
    ("file_name", "question", "expected"),
    [
        ("itemized.pdf", "What is the total of this invoice?", "11800.00"),
        ("itemized.pdf", "amount before tax?", "10000.00"),
        ("itemized.pdf", "How much tax is charged?", "1800.00"),
        ("itemized.pdf", "How much for toner?", "7500.00"),
        ("two-rates.pdf", "CGST?", "140.00"),
        ("two-rates.pdf", "total GST", "280.00"),
        ("two-rates.pdf", "how much is this bill", "3400.00"),
        ("two-rates.pdf", "packing charges?", "120.00"),
        ("register.xlsx", "What is the total?", "8885.00"),
        ("register.xlsx", "GST for Mehta Tools", "900.00"),
        ("register.xlsx", "taxable value in November", "6000.00"),
        ("register.xlsx", "total freight in the sheet", "35.00"),
        ("register.xlsx", "largest invoice value", "4745.00"),
        ("register.xlsx", "How many bills are there?", "4"),
        ("accounts.csv", "What is the rent in this file?", "900.00"),
        ("bank.csv", "How much was paid to Zen Tools in this statement?", "70.00"),
        ("deductions.csv", "total TDS in this file", "6200.00"),
        ("deductions.csv", "TDS deducted for Ravi", "6000.00"),
        ("deductions.csv", "TDS under 194C in this file", "200.00"),
        ("register.xlsx", "Which is the largest bill here?", "4745.00"),
        ("register.xlsx", "Which supplier is the largest?", "5935.00"),
        ("register.xlsx", "How many suppliers are there?", "3"),
        ("bank.csv", "How many withdrawals?", "1"),
        ("statement.csv", "total payments", "600.00"),
        ("statement.csv", "largest payment", "500.00"),
        ("statement.csv", "How many invoices are in this statement?", "3"),
        ("statement.csv", "How much was invoiced in November in this statement?", "700.00"),
        ("unlabelled.pdf", "What is the taxable value?", "10000.00"),
        ("two-invoices.pdf", "GST on invoice A-18", "360.00"),
    ],
)
def test_question_gets_the_figure_of_the_document(conversation, file_name, question, expected):
    answer = conversation.ask_with_files(question, {file_name: DOCUMENTS[file_name]})

    assert list_values(answer) == [expected], answer["text"]


@pytest.mark.parametrize(
    ("file_name", "content", "question"),
    [
        ("short.csv", b"Vendor,TDS\nA Ltd,100.00\nB Ltd,200.00\nTotal,450.00\n", "TDS in this file?"),
        ("damaged.csv", b"Date,Vendor,TDS\n01-10-2026,A,100.00\n02-10-2026,B,#REF!\n", "TDS in this file?"),
        ("half.pdf", build_text_pdf("Taxable value: 1,000.00", "CGST 9%: 90.00"), "GST on this invoice?"),
        ("two.pdf", build_text_pdf("Total: 1,000.00", "Total: 2,500.00"), "Total of this invoice?"),
        ("dollars.pdf", build_text_pdf("Hosting", "Total: $1,000.00"), "Total of this invoice?"),
        ("misread.png", build_photo("Taxable value: 1,000.00", "IGST: 180.00", "Total: 1,780.00"), "Total?"),
        ("itemized.pdf", ITEMIZED_INVOICE, "TDS on this invoice?"),
        ("register.xlsx", REGISTER, "GST for Zenith Metals in this sheet"),
        ("register.xlsx", REGISTER, "average GST in this sheet"),
        ("register.xlsx", REGISTER, "GST in this sheet excluding Mehta Tools"),
        ("bank.csv", DOCUMENTS["bank.csv"], "largest receipt in this statement"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_doubtful_figure_is_not_given(conversation, file_name, content, question):
    answer = conversation.ask_with_files(question, {file_name: content})

    assert answer["figures"] == [], answer["text"]


def test_partial_name_of_two_parties_is_asked_back(conversation):
    answer = conversation.ask_with_files("GST for Mehta", {"register.xlsx": REGISTER})

    assert answer["outcome"] == "needs_clarification"
    assert answer["text"] == "Do you mean Mehta Paints or Mehta Tools?"


def test_rows_of_a_party_are_listed(conversation):
    answer = conversation.ask_with_files("Show the rows for Mehta Tools", {"register.xlsx": REGISTER})

    assert [row["value"] for row in answer["table"]["rows"]] == ["1190.00", "4745.00"]


def test_figure_is_cited_by_its_sheet(conversation):
    answer = conversation.ask_with_files("total", {"register.xlsx": REGISTER})

    assert [(item["sheet"], item["amount"]) for item in answer["attachmentCitations"]] == [
        ("Purchases", "8885.00")
    ]


def test_sheets_are_not_added_together(conversation):
    rows = [["Vendor", "TDS"], ["A Ltd", 100]]

    answer = conversation.ask_with_files(
        "TDS in this file", {"tds.xlsx": build_workbook(Detail=rows, Copy=rows)}
    )

    assert list_values(answer) == ["100.00", "100.00"]


def test_totals_of_several_invoices_are_added(conversation):
    answer = conversation.ask_with_files("total", {"a.pdf": ITEMIZED_INVOICE, "b.pdf": TWO_RATE_INVOICE})

    assert list_values(answer) == ["15200.00", "11800.00", "3400.00"]


def test_invoices_of_one_file_are_added(conversation):
    answer = conversation.ask_with_files("total", {"invoices.pdf": TWO_INVOICES})

    assert list_values(answer) == ["3540.00", "1180.00", "2360.00"]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (ITEMIZED_INVOICE, "18% (IGST)"),
        (TWO_RATE_INVOICE, "5% (CGST 2.5% plus SGST 2.5%) and 18% (CGST 9% plus SGST 9%)"),
    ],
    ids=["interstate", "two rates"],
)
def test_gst_rate_comes_from_its_components(conversation, content, expected):
    answer = conversation.ask_with_files("What is the GST rate?", {"bill.pdf": content})

    assert answer["text"] == f"bill.pdf shows GST at {expected}."


def test_row_is_not_quoted_for_a_sum_that_was_not_understood(conversation):
    answer = conversation.ask_with_files(
        "GST in this sheet other than Mehta Tools", {"register.xlsx": REGISTER}
    )

    assert answer["text"] == "I could not find that in register.xlsx."


def test_passage_continues_to_the_end_of_its_sentence(conversation):
    contract = build_text_pdf(
        "The Licensee has paid to the Licensor a refundable security deposit of Rs.",
        "14,40,000 in all.",
        "Rent is paid monthly.",
    )

    answer = conversation.ask_with_files("How much is the security deposit?", {"lease.pdf": contract})

    assert answer["text"].endswith("security deposit of Rs. 14,40,000 in all.”")


def test_passage_is_quoted_with_its_page(conversation):
    answer = conversation.ask_with_files("What are the payment terms?", {"bill.pdf": ITEMIZED_INVOICE})

    assert answer["text"] == "bill.pdf says: “Payment terms: 30 days from the invoice date.”"
    assert answer["attachmentCitations"][0]["page"] == 1


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("What is the invoice number?", "LS/26/88"),
        ("What is the date of this invoice?", "14-Nov-2026"),
        ("Who is the vendor?", "Lotus Stationers"),
    ],
)
def test_fact_of_the_heading_is_quoted(conversation, question, expected):
    assert expected in conversation.ask_with_files(question, {"bill.pdf": ITEMIZED_INVOICE})["text"]


def test_file_without_a_question_is_summarized(conversation):
    answer = conversation.ask_with_files("", {"bill.pdf": ITEMIZED_INVOICE})

    assert answer["text"] == (
        "bill.pdf shows taxable value of ₹10,000.00, IGST of ₹1,800.00, GST of ₹1,800.00 and total of "
        "₹11,800.00 on invoice LS/26/88 dated 14 Nov 2026."
    )


def test_unreadable_file_is_named(conversation):
    answer = conversation.ask_with_files("", {"blank.png": build_photo()})

    assert answer["text"] == "I could not read blank.png. No text was found in this file."
