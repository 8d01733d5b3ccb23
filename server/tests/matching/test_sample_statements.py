import pytest

from tests.support.attachments import SAMPLE_DIRECTORY, read_sample, upload_file
from tests.support.reconciliations import ReconciliationClient


@pytest.fixture
def sample_bank(run_cli, company, maker):
    run_cli("import-balances", SAMPLE_DIRECTORY / "trial-balances-2026-11-12.csv", "--company", company.name)
    run_cli("import-entries", SAMPLE_DIRECTORY / "ledger-entries-2026-12.csv", "--company", company.name)
    rows = maker.get(
        "/reconciliations", params={"companyId": company.id, "fiscalYear": 2026, "period": 9}
    ).json()
    return ReconciliationClient(next(row["id"] for row in rows if row["glGroup"]["code"] == "1010"))


@pytest.mark.parametrize(
    "file_name",
    [
        "bank-statement-2026-12.csv",
        "bank-statement-newest-first.csv",
        "bank-statement-preamble.xlsx",
        "bank-statement.xls",
        "bank-statement-ruled.pdf",
        "bank-statement-unruled.pdf",
    ],
)
def test_every_layout_gives_the_balance_and_the_six_items(maker, company, sample_bank, run_jobs, file_name):
    attachment = upload_file(maker, company, read_sample(file_name), file_name, sample_bank.id).json()
    run_jobs()

    detail = sample_bank.post_action(maker, "apply-statement", attachmentId=attachment["id"]).json()

    assert (detail["supportingBalance"], detail["unexplainedAmount"]) == ("47981903.90", "0.00")
    assert sorted((item["source"], item["amount"]) for item in detail["reconcilingItems"]) == [
        ("ledger", "-110902.01"),
        ("ledger", "-82517.95"),
        ("ledger", "-92863.21"),
        ("ledger", "351481.52"),
        ("statement", "-4624.67"),
        ("statement", "590.00"),
    ]
