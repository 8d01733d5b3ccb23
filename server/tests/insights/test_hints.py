import pytest

from tests.support.reconciliations import ReconciliationClient
from tests.support.variances import post_history

# The ledger balance is 50,000.00 in November and 52,615.00 in December.
ENTRIES = [
    ("2026-05-10", "Orion", 50000),
    ("2026-12-03", "Vega", 1175),
    ("2026-12-08", "Sharma", 720),
    ("2026-12-09", "Sharma", 720),
]


@pytest.fixture
def get_insight(maker, books):
    post_history(books, "Payables", "payables", ENTRIES)

    def get_insight(supporting_balance, month="2026-12"):
        reconciliation = ReconciliationClient(books.get_reconciliation_id("Payables", month))
        return reconciliation.set_balance(maker, supporting_balance).json()["insight"]["text"]

    return get_insight


@pytest.mark.parametrize(
    ("supporting_balance", "expected"),
    [
        ("52615", "The ledger agrees with the supporting balance. Payables rose by ₹2,615"),
        (
            "51440",
            "One bill is exactly that amount: ₹1,175.00 from Vega on 3 Dec (V-2); the support may leave",
        ),
        ("51895", "It may be a duplicate: ₹720.00 from Sharma on 8 Dec (V-3) appears again on 9 Dec (V-4)."),
        ("50265", "exactly twice one bill, ₹1,175.00 from Vega on 3 Dec (V-2), whose sign may be reversed"),
        ("-52615", "so its sign may be reversed"),
        ("56215", "Two digits may be transposed: the ledger has “26” where the supporting balance has “62”."),
        ("50000", "equals November’s ledger balance, so it may come from last month’s support"),
        ("52534", "It is divisible by 9"),
        ("52465", "The ledger is ₹150.00 above the supporting balance. No single recent entry matches it"),
    ],
)
def test_insight_suggests_the_cause_of_the_difference(get_insight, supporting_balance, expected):
    assert expected in get_insight(supporting_balance)


def test_difference_of_the_previous_period_is_recognized(get_insight):
    get_insight("49850", month="2026-11")

    assert "November had the same difference" in get_insight("52465")


def test_abnormal_balance_side_is_pointed_out(viewer, books):
    post_history(books, "Receivables", "receivables", [("2026-12-03", "Apex", -400)])

    detail = ReconciliationClient(books.get_reconciliation_id("Receivables", "2026-12")).get_detail(viewer)

    assert detail["insight"]["text"].startswith("A credit balance is the abnormal side for this group")


def test_contra_account_is_not_abnormal(viewer, books):
    post_history(books, "Accumulated Depreciation", "fixed_asset", [("2026-12-31", None, -400)])
    reconciliation_id = books.get_reconciliation_id("Accumulated Depreciation", "2026-12")

    assert "abnormal" not in ReconciliationClient(reconciliation_id).get_detail(viewer)["insight"]["text"]
