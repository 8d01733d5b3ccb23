import pytest

CHART = "Code,Account,Debit,Credit\n1200,Bank,700,\n4000,Sales,,1000\n7100,Rent,300,"
SALE_AND_RENT = [
    ("2026-04-01", "Bank", "1000.00"),
    ("2026-04-01", "Sales", "-1000.00"),
    ("2026-04-02", "Bank", "-300.00"),
    ("2026-04-02", "Rent", "300.00"),
]

LAYOUTS = {
    "account headings in the date column": """
        Date,Source,Description,Debit,Credit,Running Balance
        Bank
        Opening Balance,,,500,0,500
        1 Apr 2026,Receive Money,Goods,1000,0,1500
        2 Apr 2026,Spend Money,April,0,300,1200
        Total Bank,,,1000,300,1200
        Closing Balance,,,1200,0,1200
        Rent (7100)
        2 Apr 2026,Spend Money,April,300,0,300
        Sales
        1 Apr 2026,Receive Money,Goods,0,1000,1000
        Total,,,1300,1300,
    """,
    "nested account headings": """
        ,,Type,Date,Num,Split,Debit,Credit,Balance
        1200 · Bank,,,,,,,,500
        ,,Receipt,2026-04-01,1,Sales,1000,,1500
        ,,Check,2026-04-02,7,Rent,,300,1200
        Total 1200 · Bank,,,,,,1000,300,1200
        4000 · Sales,,,,,,,,0
        ,,Receipt,2026-04-01,1,Bank,,1000,-1000
        7000 · Premises,,,,,,,,0
        ,7100 · Rent,,,,,,,0
        ,,Check,2026-04-02,7,Bank,300,,300
    """,
    "ledger captions over the opposite accounts": """
        Ledger:,Bank,1-Apr-26 to 30-Apr-26
        Date,Particulars,,Vch Type,Vch No.,Debit,Credit
        1-Apr-26,To,Opening Balance,,,500,
        1-Apr-26,To,Sales,Sales,1,1000,
        2-Apr-26,By,Rent,Payment,1,,300
        ,,,,,1500,300
        ,By,Closing Balance,,,,1200
        Ledger:,Rent,1-Apr-26 to 30-Apr-26
        Date,Particulars,,Vch Type,Vch No.,Debit,Credit
        2-Apr-26,To,Bank,Payment,1,300,
        Ledger:,Sales,1-Apr-26 to 30-Apr-26
        Date,Particulars,,Vch Type,Vch No.,Debit,Credit
        1-Apr-26,By,Bank,Sales,1,,1000
    """,
    "code and name captions": """
        N/C:,1200,Name:,Bank
        Type,Date,Account,Details,Debit,Credit
        BR,01/04/2026,1200,Goods,1000,
        BP,02/04/2026,1200,April,,300
        ,,,History Balance:,700,
        N/C:,4000,Name:,Sales
        BR,01/04/2026,1200,Goods,,1000
        N/C:,7100,Name:,Rent
        BP,02/04/2026,1200,April,300,
    """,
    "account filter in the title": """
        Account:,All
        Date,Account,Debit,Credit
        01/04/2026,Bank,1000,
        01/04/2026,Sales,,1000
        02/04/2026,Rent,300,
        02/04/2026,Bank,,300
    """,
    "date beside the voucher heading": """
        ID 388 Goods,,1 Apr 2026
        Account,Debit,Credit
        Bank (1200),1000,
        Sales (4000),,1000
        ,1000,1000
        ID 389 April,,2 Apr 2026
        Account,Debit,Credit
        Rent (7100),300,
        Bank (1200),,300
    """,
    "date in each voucher's header": """
        01/04/2026 - Invoice 1,Debit,Credit
        Bank,1000,0
        Sales,0,1000
        02/04/2026 - Expense 7,Debit,Credit
        Rent,300,0
        Bank,0,300
    """,
    "voucher rows above undated lines": """
        ,,Account Number,Account Description,Debits,Credits
        2026-04-01,J1
        ,,1200,Bank,1000,-
        ,,4000,Sales,-,1000
        2026-04-02,J2
        ,,7100,Rent,300,-
        ,,1200,Bank,-,300
    """,
    "named voucher totals": """
        Date,Journal ID,Account,Debit,Credit
        1 Apr 2026,388,Bank,1000,
        1 Apr 2026,388,Sales,,1000
        Total ID 388 Goods,,,1000,1000
        2 Apr 2026,389,Rent,300,
        2 Apr 2026,389,Bank,,300
    """,
    "account subtotals": """
        G/L Account,Document Number,Posting Date,Amount
        1200,1,01.04.2026,1000
        1200,2,02.04.2026,300-
        1200,,,700
        4000,1,01.04.2026,1000-
        4000,,,1000-
        7100,2,02.04.2026,300
        7100,,,300
    """,
    "month first by the title's range": """
        "April 1-30, 2026"
        Date,Account,Debit,Credit
        04/01/2026,Bank,1000,
        04/01/2026,Sales,,1000
        04/02/2026,Rent,300,
        04/02/2026,Bank,,300
    """,
    "vouchers that post nothing": """
        Date,Particulars,Vch Type,Vch No.,Debit,Credit
        1-Apr-26,Bank,Sales,1,1000,
        ,Sales,,,,1000
        1-Apr-26,Rao Stores,Sales Order,1,5000,
        ,Sales,,,,5000
        2-Apr-26,Bolts,Stock Journal,1,10 Nos,
        2-Apr-26,Rent,Payment,1,300,
        ,Bank,,,,300
    """,
}


@pytest.fixture(autouse=True)
def april_balances(balances):
    balances.apply(CHART, "2026-04")


@pytest.mark.parametrize("layout_name", LAYOUTS)
def test_layout_gives_the_same_entries(entries, layout_name):
    entries.apply(LAYOUTS[layout_name])
    lines = [(str(entry.entry_date), entry.account, str(entry.amount)) for entry in entries.list_entries()]
    assert sorted(lines) == SALE_AND_RENT


def test_skipped_voucher_types_are_named(entries):
    warnings = entries.preview(LAYOUTS["vouchers that post nothing"]).warnings
    assert warnings == ["Vouchers that post nothing to the ledgers were skipped: Sales Order, Stock Journal."]


def test_continuation_lines_can_repeat_an_account(entries):
    preview = entries.preview("Date,Account,Debit,Credit\n2026-04-01,Rent,5,\n,Rent,5,\n,Bank,,10")
    assert preview.entry_count == 3


def test_unreadable_amount_under_a_heading_is_named(entries):
    preview = entries.preview(
        "Date,Source,Debit,Credit\nBank\n2026-04-01,Bill,5,\nRent\n2026-04-01,Bill,,five"
    )
    assert preview.problems[0].message == 'Row 5, column D (Credit): "five" is not an amount.'


def test_trial_balance_is_not_read_as_a_voucher(entries):
    assert entries.list_problem_codes(f"Trial Balance,30 Apr 2026\n{CHART}") == ["missing_columns"]


def test_condensed_day_book_is_refused_with_the_export_to_use(entries):
    preview = entries.preview("Date,Particulars,Vch No.,Debit,Credit\n1-Apr-26,Rent,1,5,\n1-Apr-26,Rent,2,7,")
    assert preview.problems[0].message.endswith("in Tally, export the detailed day book.")


def test_dates_that_fit_both_orders_are_read_day_first_with_a_warning(entries):
    preview = entries.preview("Date,Account,Debit,Credit\n05/04/2026,Rent,5,\n,Bank,,5")
    assert str(preview.first_date) == "2026-04-05"
    assert '"05/04/2026" was read day first' in preview.warnings[0]
