"""Small books with one vendor, and documents to ask about."""

import io

from openpyxl import Workbook

from tests.support.attachments import build_pdf, upload_file
from tests.support.conversations import ConversationClient


class DocumentConversation(ConversationClient):
    def __init__(self, user, company, run_jobs):
        super().__init__(user, company)
        self.company = company
        self.run_jobs = run_jobs

    def upload(self, file_name, content):
        return upload_file(self.user, self.company, content, file_name).json()["id"]

    def ask_with_files(self, text, files):
        """`files` maps a file name to its content."""
        attachment_ids = [self.upload(file_name, content) for file_name, content in files.items()]
        self.run_jobs()
        return self.send(text, attachmentIds=attachment_ids).json()


def add_vendor_books(books):
    """Sharma Transport bills 1,000 in September, 58,296.89 in October and 20,000 in November."""
    for name, group_type in (
        ("Freight", "operating_expense"),
        ("Input CGST", "gst_input"),
        ("Input SGST", "gst_input"),
        ("TDS Payable", "tds_payable"),
        ("Trade Payables", "payables"),
    ):
        books.add_account(name, group_type)
    for day, voucher, amounts in (
        ("2026-09-10", "PI-000900", ("1000", "90", "90", "-20", "-1160")),
        ("2026-10-05", "PI-001047", ("58296.89", "5246.72", "5246.72", "-1166", "-67624.33")),
        ("2026-11-12", "PI-001080", ("20000", "1800", "1800", "-400", "-23200")),
    ):
        books.add_voucher(day, voucher, dict(zip(books.accounts, amounts, strict=True)), "Sharma Transport")
    for month, freight in (("2026-11", "79296.89"), ("2026-12", "84296.89")):
        books.set_balances(month, {"Freight": freight})


def build_text_pdf(*rows, column_width=90):
    """Lay each row's cells out in columns. A row that is a string is one cell."""
    cell_rows = [[row] if isinstance(row, str) else row for row in rows]
    return build_pdf(
        [
            [
                (40 + column_width * column_index, 40 + 22 * row_index, cell)
                for row_index, cells in enumerate(cell_rows)
                for column_index, cell in enumerate(cells)
                if cell
            ]
        ]
    )


def build_workbook(**sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
