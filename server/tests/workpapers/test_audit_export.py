import io
import zipfile
from uuid import UUID

import openpyxl
import pytest

from tests.support.attachments import CSV_CONTENT, upload_file
from tests.support.reconciliations import ReconciliationClient
from tieout.attachments.storage import FileStore
from tieout.workpapers import audit_variances


@pytest.fixture
def bank(books):
    books.add_account("Bank / ../HDFC", "cash_and_bank", "0101")
    books.set_balances("2026-11", {"Bank / ../HDFC": "800.00"})
    books.set_balances("2026-12", {"Bank / ../HDFC": "1000.10"})
    return ReconciliationClient(books.get_reconciliation_id("Bank / ../HDFC", "2026-12"))


def request_export(user, company, period=9):
    return user.get("/audit-export", params={"companyId": company.id, "fiscalYear": 2026, "period": period})


@pytest.fixture
def open_archive(viewer, company):
    return lambda: zipfile.ZipFile(io.BytesIO(request_export(viewer, company).content))


@pytest.fixture
def open_sheet(open_archive):
    return lambda name: openpyxl.load_workbook(io.BytesIO(open_archive().read("Reconciliations.xlsx")))[name]


@pytest.fixture
def read_rows(open_sheet):
    def read(sheet_name):
        headings, *rows = open_sheet(sheet_name).values
        return [dict(zip(headings, row, strict=True)) for row in rows]

    return read


def test_balances_show_the_difference_and_what_explains_it(maker, bank, read_rows):
    bank.set_balance(maker, "900.00")
    bank.post_action(maker, "items", date="2026-12-30", description="Deposit", amount="60.00")

    [row] = read_rows("Balances")

    assert (row["Code"], row["Difference"], row["Open items"], row["Unexplained"]) == (
        "0101",
        100.1,
        60,
        40.1,
    )


def test_items_are_listed_with_their_age(maker, bank, read_rows):
    bank.post_action(maker, "items", date="2026-12-30", description="Deposit", amount="60.00")

    [row] = read_rows("Reconciling items")

    assert (row["Description"], row["Amount"], row["Age in days"], row["State"]) == ("Deposit", 60, 1, "Open")


def test_sign_offs_name_the_maker_and_the_checker(maker, checker, bank, read_rows):
    bank.submit_without_difference(maker)
    bank.post_action(checker, "approve")

    assert [(row["Event"], row["By"]) for row in read_rows("Sign-offs")[-2:]] == [
        ("Submitted", "Asha"),
        ("Approved", "Rohan"),
    ]


def test_variance_has_the_explanation_that_the_app_shows(viewer, company, bank, read_rows):
    parameters = {"companyId": company.id, "fiscalYear": 2026, "period": 9, "mode": "MoM"}
    variance_key = viewer.get("/variances", params=parameters).json()["items"][0]["varianceKey"]

    row = read_rows("Variances")[0]

    assert (row["Mode"], row["Change"]) == ("MoM", 200.1)
    assert row["Explanation"] == viewer.get(f"/variances/{variance_key}").json()["insight"]["text"]


def test_quarterly_variances_explain_only_the_largest_changes(books, read_rows, monkeypatch):
    monkeypatch.setattr(audit_variances, "MAX_EXPLANATION_COUNT", 1)
    books.add_account("Bank", "cash_and_bank")
    books.add_account("Loan", "long_term_debt")
    books.set_balances("2026-09", {"Bank": "100.00", "Loan": "900.00"})
    books.set_balances("2026-12", {"Bank": "110.00", "Loan": "500.00"})

    rows = [row for row in read_rows("Variances") if row["Mode"] == "QoQ"]

    assert [(row["Change"], bool(row["Explanation"])) for row in rows] == [(-400, True), (10, False)]


@pytest.mark.parametrize("text", ["=SUM(A1:A9)", "{=1+1}", "@cmd", "https://example.com", "<r><t>a&b</r>"])
def test_users_text_stays_text(maker, bank, open_sheet, text):
    bank.add_note(maker, text)

    cell = open_sheet("Notes")["F2"]

    assert (cell.data_type, cell.value.rstrip(), cell.hyperlink) == ("s", text, None)


def test_amount_beyond_a_spreadsheets_precision_keeps_every_digit(maker, bank, read_rows):
    bank.set_balance(maker, "9999999999999999.99")

    assert read_rows("Balances")[0]["Supporting balance"] == "9999999999999999.99"


def test_evidence_files_have_safe_unique_paths(maker, company, bank, open_archive):
    upload_file(maker, company, reconciliation_id=bank.id)
    upload_file(maker, company, b"Other,Content\n", reconciliation_id=bank.id)

    archive = open_archive()

    assert archive.read("Evidence/GL 0101 Bank .. HDFC/001 ageing.csv") == CSV_CONTENT
    assert archive.read("Evidence/GL 0101 Bank .. HDFC/002 ageing.csv") == b"Other,Content\n"


def test_files_of_messages_are_left_out(maker, company, bank, open_archive):
    upload_file(maker, company)

    assert open_archive().namelist() == ["Reconciliations.xlsx"]


def test_missing_evidence_file_is_reported(settings, maker, company, bank, read_rows):
    attachment_id = upload_file(maker, company, reconciliation_id=bank.id).json()["id"]
    FileStore(settings.storage_directory).delete_file(UUID(attachment_id))

    assert read_rows("Evidence")[0]["Path in this archive"] == "Missing from the server’s storage"


def test_period_without_balances_has_no_export(viewer, company, bank):
    assert request_export(viewer, company, period=1).status_code == 404


def test_other_company_cannot_export(create_user_client, company, other_company, bank):
    assert request_export(create_user_client("Ira", "viewer", [other_company]), company).status_code == 404
