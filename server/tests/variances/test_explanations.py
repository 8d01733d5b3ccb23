import pytest

from tests.support.variances import get_variance, list_monthly_entries, post_history

STEADY = [1000, 1040, 980, 1020, 960, 1010, 1000]


@pytest.fixture
def explain(viewer, books):
    def explain(name, group_type, entries, mode="MoM", **options):
        post_history(books, name, group_type, entries, **options)
        return get_variance(viewer, books, name, mode)["insight"]["text"]

    return explain


def test_one_large_bill_is_named(explain):
    entries = [*list_monthly_entries("Vega", [*STEADY, 990]), ("2026-12-05", "Vega", "9000.50")]

    assert explain("Repairs", "operating_expense", entries) == (
        "Repairs rose by ₹8,991 (899.1%) to ₹9,991, because of one bill: ₹9,000.50 from Vega on 5 Dec (V-9). "
        "Without it, December is ₹990, in line with the previous six months."
    )


def test_large_bill_of_the_prior_month_explains_a_fall(explain):
    entries = [*list_monthly_entries("Vega", [*STEADY, 990]), ("2026-11-05", "Vega", 9000)]

    text = explain("Repairs", "operating_expense", entries)

    assert "because November included one large bill: ₹9,000.00 from Vega on 5 Nov (V-9)" in text


def test_new_vendor_is_named(explain):
    entries = [*list_monthly_entries("Vega", [*STEADY, 1000]), ("2026-12-03", "Nimbus", 800)]

    assert "because of a new vendor, Nimbus (₹800)" in explain("Software", "operating_expense", entries)


def test_party_is_not_new_when_earlier_entries_are_not_imported(viewer, books):
    post_history(
        books, "Fees", "operating_expense", list_monthly_entries(None, [*STEADY, 1800]), has_entries=False
    )
    books.add_voucher("2026-11-10", "V-1", {"Fees": 1000}, "Vega")
    books.add_voucher("2026-12-10", "V-2", {"Fees": 1800}, "Nimbus")

    assert "new" not in get_variance(viewer, books, "Fees")["insight"]["text"]


def test_stopped_customer_is_named(explain):
    entries = list_monthly_entries("Apex", [*STEADY, 1000]) + list_monthly_entries("Zephyr", [*STEADY, 0])

    assert "because Zephyr has had no entries since November" in explain("Sales", "revenue", entries)


def test_missing_recurring_charge_is_a_hint(explain):
    assert explain("Rent", "operating_expense", list_monthly_entries("Lakeview", [2400] * 7 + [0])) == (
        "Rent fell from ₹2,400 in November to nil, because nothing is booked for Lakeview in December. "
        "There was a charge, typically ₹2,400, in each of the six months before, so a bill or an accrual "
        "may be missing."
    )


def test_broad_rise_counts_its_customers(explain):
    entries = [
        entry
        for party in ("Apex", "Trident", "Zephyr")
        for entry in list_monthly_entries(party, [*STEADY, 1300])
    ]

    assert "a broad rise across all three customers" in explain("Sales", "revenue", entries)


def test_offsetting_movements_name_both_sides(explain):
    entries = list_monthly_entries("Apex", [*STEADY, 1500]) + list_monthly_entries("Zephyr", [*STEADY, 550])

    assert "Apex rose ₹500, while Zephyr fell ₹450." in explain("Sales", "revenue", entries)


def test_reversal_names_the_entry_that_it_cancels(explain):
    entries = [
        *list_monthly_entries("Vega", [*STEADY, 1000]),
        ("2026-11-30", "Vega", 400),
        ("2026-12-01", "Vega", -400),
    ]

    text = explain("Freight", "operating_expense", entries)

    assert "a reversal: ₹400.00 with Vega on 1 Dec (V-10). It cancels the bill booked on 30 Nov (V-9)" in text


def test_pattern_of_earlier_years_is_seasonal(explain):
    year = [1000, 1010, 990, 1000, 1020, 1000, 980, 1000, 1010, 1000, 990, 1900]

    text = explain(
        "Power", "operating_expense", list_monthly_entries("Grid", year * 2), first_month="2024-12"
    )

    assert text.endswith("It looks seasonal: Dec 2025 showed a similar rise (₹910).")


def test_sign_flip_names_both_sides(explain):
    entries = [("2026-05-02", "Apex", 500), ("2026-12-02", "Vega", -800)]

    text = explain("Bank", "cash_and_bank", entries)

    assert text.startswith("Bank swung from a debit balance of ₹500 to a credit balance of ₹300")


def test_one_past_outlier_does_not_widen_the_usual_range(explain):
    entries = list_monthly_entries("Vega", [1000, 1000, 9000, 980, 1020, 960, 1000, 1010])

    assert "within the usual range of ₹960 to ₹1,020" in explain("Travel", "operating_expense", entries)


def test_contra_account_is_described_by_its_size(explain):
    text = explain("Accumulated Depreciation", "fixed_asset", list_monthly_entries(None, [-100] * 8))

    assert text.startswith("The credit balance of Accumulated Depreciation rose by ₹100 (14.3%) to ₹800")


def test_skipped_monthly_posting_on_a_balance_is_a_hint(explain):
    text = explain("Accumulated Depreciation", "fixed_asset", list_monthly_entries(None, [-100] * 7 + [0]))

    assert text.endswith("but not in December, so it may be missing.")


def test_balance_cleared_every_month_compares_the_postings_of_both_months(explain):
    entries = list_monthly_entries("Vega", [100] * 7 + [250]) + list_monthly_entries(None, [-100] * 7)

    assert "as more TDS was booked in December than in November" in explain("TDS", "tds_payable", entries)


def test_balances_alone_give_the_trend_and_ask_for_entries(explain):
    text = explain(
        "Repairs", "operating_expense", list_monthly_entries(None, [*STEADY, 5000]), has_entries=False
    )

    assert text == (
        "Repairs rose by ₹4,000 (400.0%) to ₹5,000, well above the typical ₹1,005 of the previous six "
        "months. Importing the ledger entries for Nov 2026 and Dec 2026 would show the drivers."
    )


def test_entries_that_do_not_tie_are_reported(viewer, books):
    post_history(books, "Repairs", "operating_expense", list_monthly_entries("Vega", [*STEADY, 1200]))
    books.add_voucher("2026-12-20", "V-99", {"Repairs": "75"}, "Vega")

    text = get_variance(viewer, books, "Repairs")["insight"]["text"]

    assert "The entries do not tie to the trial balance, by ₹75.00 in Dec 2026" in text


def test_missing_period_is_named(explain):
    text = explain("Bank", "cash_and_bank", list_monthly_entries("Apex", STEADY), mode="YoY")

    assert "the trial balance for Dec 2025 is not imported" in text


def test_quarterly_charge_is_recognized(explain):
    entries = list_monthly_entries(None, [0, 300, 0, 0, 320, 0, 0, 390])

    assert explain("Tax", "tax_expense", entries).endswith("every third month, and was ₹320 in September.")


def test_journal_is_not_called_a_bill(viewer, books):
    post_history(books, "Fees", "operating_expense", list_monthly_entries("Nair", [*STEADY, 1000]))
    books.set_balances("2026-12", {"Fees": "17010"})
    books.add_voucher("2026-12-31", "JV-1", {"Fees": 9000}, "Nair")

    assert (
        "because of one entry: ₹9,000.00 with Nair" in get_variance(viewer, books, "Fees")["insight"]["text"]
    )


@pytest.mark.parametrize(
    ("group_type", "amounts", "expected"),
    [
        ("operating_expense", [0, 0, 0, 0, 700, 0, 0, 0], "It last had activity in Sep 2026 (₹700)."),
        ("other_current_asset", [500, 0, -500, 0, 0, 0, 0, 0], "It last had a balance in Jun 2026 (₹500)."),
        (
            "other_current_asset",
            [500, 0, 0, 0, 0, 0, 200, 0],
            "It has closed at this balance every month since Nov 2026, after ₹500 the month before.",
        ),
        (
            "operating_expense",
            [900] * 8,
            "It has been ₹900 every month since Jun 2026, as far back as the imports show.",
        ),
    ],
)
def test_unchanged_group_is_set_against_its_history(explain, group_type, amounts, expected):
    text = explain("Sundry", group_type, list_monthly_entries(None, amounts), has_entries=False)

    assert expected in text


def test_balance_that_returned_to_its_level_gives_its_range(explain):
    entries = list_monthly_entries(None, [500, 0, 0, 0, 0, 300, 0, -300])

    assert explain("Deposits", "other_current_asset", entries, mode="QoQ", has_entries=False) == (
        "Deposits stayed at ₹500. From Sep 2026 on, the month-end balance ranged from ₹500 to ₹800."
    )


def test_short_history_is_not_judged(explain):
    entries = [("2026-11-02", "Vega", 500), ("2026-12-02", "Vega", 500)]

    text = explain("Deposits", "other_current_asset", entries, first_month="2026-11")

    assert text.endswith("Too few earlier periods are imported to say whether that is usual.")
