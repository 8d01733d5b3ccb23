from datetime import date

import pytest
import xlsxwriter

from tests.support.imports import SAMPLE_DIRECTORY

CASH_AND_SALES = {"Cash": "500.00", "Sales": "500.00"}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("N/C,Name,Debit,Credit\n0100,Cash,500,\n4000,Sales,,500\n,Totals:,500,500", id="Sage"),
        pytest.param(
            "Account,Description,Dr,Cr\n100,Cash,500,\n400,Sales,,500\n,,500,500", id="codes under Account"
        ),
        pytest.param("Ledger,Balance,Dr/Cr\nCash,500,Dr\nSales,500,Cr", id="side column"),
        pytest.param("Account,Balance\nCash,500\nSales,500", id="natural signs"),
        pytest.param("Account,Debit,Credit\nCash,500,\nSales,,500-", id="negative credit column"),
        pytest.param("Account,2025,2026\nCash,9,500\nSales,-9,-500", id="latest year"),
        pytest.param(
            "Account,Debit,Credit,Net Debit,Net Credit\nCash,700,200,500,\nSales,,500,,500", id="net columns"
        ),
        pytest.param(
            "Account,Opening,Debit,Credit\nCash,100,450,50\nSales,-100,,400", id="opening and movements"
        ),
        pytest.param(
            ",Period,,Year to Date,\nAccount,Debit,Credit,Debit,Credit\nCash,9,,500,\nSales,,9,,500",
            id="captions",
        ),
        pytest.param(
            "Rao Tax Services\n,Rao Tax Services,\nParticulars,1-Apr-26 to 30-Apr-26,\n,Closing Balance,\n"
            ",Debit,Credit\nCash,500,\nSales,,500",
            id="header of four rows",
        ),
        pytest.param("Account,Debit,,Credit,\nCash,,500,,\nSales,,,,500", id="amounts beside their headers"),
        pytest.param(
            "Account,Debit,Credit\nCash,500,\nAccount,Debit,Credit\nSales,,500", id="repeated header"
        ),
        pytest.param(
            "Account,Debit,Credit\nCash,500,\nSales,,500\nTotal,500,500\nChecked by,Asha,\nMargin,12,",
            id="footer",
        ),
        pytest.param(
            "Code,Name,Branch,Balance\n1,Cash,A,200\n1,Cash,B,300\n4,Sales,A,-500", id="rows by branch"
        ),
        pytest.param(
            "Particulars,Debit,Credit\nCurrent Assets,500,\nCash-in-Hand,500,\nCash,500,\n"
            "Sales Accounts,,500\nSales,,500",
            id="subtotals without indents",
        ),
        pytest.param("Account,Debit Amt,Credit Amt,Last FYE Bal\nCash,500,,9\nSales,,500,-9", id="last year"),
        pytest.param(
            "Account,AccountId,Balance\nCash,a7eb5b4c-9220-475f,500\nSales,a7eb5b4c-9220-4760,-500",
            id="internal ids",
        ),
        pytest.param("Code,Account,Description,Balance\n10,10,Cash,500\n40,40,Sales,-500", id="code twice"),
        pytest.param(
            "Company Code,Account,Opening,Change\n1710,Cash,100,400\n1710,Sales,-100,-400", id="company code"
        ),
        pytest.param(
            "Code,Name,Balance\n110,Cash,500\n,Funds,500\n400,Sales,-500\n,Turnover,-500\n,Profit,-500",
            id="subtotals without codes",
        ),
        pytest.param(
            "Rao Stores\nAccount,Debit,Credit\nCash,500,\nCarried Over,500,\n,,continued ...\n"
            "Rao Stores,,Page 2\nBrought Forward,500,\nSales,,500",
            id="page break",
        ),
        pytest.param(
            "Code,Name,Debit,Credit\n10,Cash,500,\n40,Sales,,500\n,Total,500,500\n,Income statement\n,,Note\n"
            "40,Sales,,500\n,Total,,500",
            id="income statement below",
        ),
    ],
)
def test_layout_gives_the_same_balances(balances, content):
    balances.apply(content, "2026-04")
    assert balances.get_balances("2026-04") == CASH_AND_SALES


@pytest.mark.parametrize(
    "title",
    [
        "As at 30 April 2026",
        "1-Apr-26 to 30-Apr-26",
        "Date:,11/01/2027\nFor the month ended 04/30/2026",
        "April 2026",
        'From:,"Month 1, April 2026"\nTo:,"Month 1, April 2026"',
    ],
)
def test_period_comes_from_the_title(balances, title):
    preview = balances.preview(f"Trial Balance\n{title}\nAccount,Debit,Credit\nCash,5,\nSales,,5")
    assert preview.months == [date(2026, 4, 1)]


def test_stale_subtotal_is_ignored(balances, tmp_path):
    path = tmp_path / "tally.xlsx"
    with xlsxwriter.Workbook(path) as workbook:
        sheet = workbook.add_worksheet()
        bold, indented = workbook.add_format({"bold": True}), workbook.add_format({"indent": 2})
        sheet.write_row(0, 0, ["Particulars", "Debit", "Credit"])
        sheet.write_row(1, 0, ["Current Assets", 480], bold)
        sheet.write_row(2, 0, ["Cash", 500], indented)
        sheet.write_row(3, 0, ["Sales", None, 500], bold)
    balances.apply(path, "2026-04")
    assert balances.get_balances("2026-04") == CASH_AND_SALES


def test_parent_keeps_its_own_balance_when_its_total_follows(balances):
    balances.apply(
        "Account,Debit,Credit\nTravel,100,\n   Meals,400,\nTotal Travel,500,\nSales,,500", "2026-04"
    )
    assert balances.get_balances("2026-04") == {"Travel": "100.00", "Meals": "400.00", "Sales": "500.00"}


def test_accounts_under_a_creditors_heading_roll_up(balances):
    content = (
        "Account,Debit,Credit\nSundry Creditors,,500\n  Total Logistics,,300\n  Rao & Co,,200\nRent,500,"
    )
    balances.apply(content, "2026-04")
    assert balances.get_balances("2026-04") == {"Sundry Creditors": "500.00", "Rent": "500.00"}


def test_ledger_after_a_subgroup_is_not_one_of_its_parties(balances):
    content = """
        Particulars,Debit,Credit
        Current Assets,500,
          Sundry Debtors,300,
              Apex Motors,300,
            Prepaid Rent,200,
        Sales,,500
    """
    balances.apply(content, "2026-04")
    assert balances.get_balances("2026-04") == {
        "Sundry Debtors": "300.00",
        "Prepaid Rent": "200.00",
        "Sales": "500.00",
    }


def test_collapsed_subgroup_is_an_account(balances):
    content = """
        Particulars,Debit,Credit
        Current Assets,500,
          Sundry Debtors,300,
            Prepaid Rent,200,
        Sales,,500
    """
    balances.apply(content, "2026-04")
    assert balances.get_balances("2026-04") == {
        "Sundry Debtors": "300.00",
        "Prepaid Rent": "200.00",
        "Sales": "500.00",
    }


def test_equal_names_under_different_headings_stay_separate(balances):
    balances.apply(
        "Account,Group,Debit,Credit\nFreight,Direct Expenses,5,\nFreight,Direct Incomes,,5", "2026-04"
    )
    assert balances.get_types() == {
        "Direct Expenses:Freight": "cost_of_sales",
        "Direct Incomes:Freight": "revenue",
    }


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        ("Account,Debit,Credit,Debit,Credit\nCash,1,,5,\nSales,,1,,5", "ambiguous_columns"),
        ("Account,Balance\nCash,-500\nRent,-100\nSales,600", "reversed_signs"),
        ("Account,Balance\nCash,500\nSales,300", "missing_sides"),
        ("Amounts in lakhs\nAccount,Debit,Credit\nCash,5,\nSales,,5", "scaled_amounts"),
        ("Code,Name,Debit,Credit\n1,Cash,5,\n1,Cash,5,\n4,Sales,,10", "repeated_account"),
        ("CoCd,Code,Name,Balance\nA,1,Cash,5\nB,1,Cash,5\nA,4,Sales,-10", "repeated_account"),
        ("Konto,Soll,Haben\nCash,5,\nSales,,5", "missing_columns"),
    ],
)
def test_ambiguous_file_is_refused(balances, content, expected_code):
    assert balances.list_problem_codes(content, "2026-04") == [expected_code]


def test_unreadable_amount_names_row_column_and_value(balances):
    [problem] = balances.preview("Account,Debit,Credit\nCash,5,\nSales,,5O", "2026-04").problems
    assert problem.message == 'Row 3, column C (Credit): "5O" is not an amount.'


def test_column_corrections_are_remembered(balances):
    balances.apply("Konto,Soll,Haben\nCash,5,\nSales,,5", "2026-04", column_roles={1: "debit", 2: "credit"})
    balances.apply("Konto,Soll,Haben\nCash,500,\nSales,,500", "2026-05")
    assert balances.get_balances("2026-05") == CASH_AND_SALES


def test_sheets_with_the_same_columns_need_a_choice(balances, tmp_path):
    path = tmp_path / "months.xlsx"
    with xlsxwriter.Workbook(path) as workbook:
        for name in ("April", "May"):
            sheet = workbook.add_worksheet(name)
            for index, row in enumerate([["Account", "Balance"], ["Cash", 5], ["Sales", -5]]):
                sheet.write_row(index, 0, row)
    assert balances.list_problem_codes(path, "2026-04") == ["ambiguous_sheet"]
    assert balances.list_problem_codes(path, "2026-04", sheet="April") == []


def test_coded_parents_are_subtotals(balances):
    balances.apply(
        "Code,Name,Balance\n1000,Assets,500\n1100,Cash,200\n1200,Stock,300\n4000,Income,-500\n4100,Sales,-500",
        "2026-04",
    )
    assert balances.get_balances("2026-04") == {"Cash": "200.00", "Stock": "300.00", "Sales": "500.00"}


def test_equal_coded_neighbors_are_accounts(balances):
    content = "Code,Name,Balance\n1000,Cash,5\n1100,Stock,5\n3000,Capital,-5\n3100,Reserves,-5"
    assert balances.preview(content, "2026-04").account_count == 4


def test_sums_nest_subgroups_that_share_the_indent_of_their_ledgers(balances):
    balances.apply(
        """
        Particulars,Debit,Credit
        Current Assets,500,
          Sundry Debtors,400,
          Rao Mills,150,
          Iyer Mills,250,
          Cash-in-Hand,100,
          Cash,100,
        Sales Accounts,,500
          Sales,,500
        """,
        "2026-04",
    )
    assert balances.get_balances("2026-04") == {
        "Sundry Debtors": "400.00",
        "Cash": "100.00",
        "Sales": "500.00",
    }


def test_codes_that_trail_most_names_are_the_codes(balances):
    preview = balances.preview("Account,Balance\nA101 - Till (610),5\nA101 - Safe (620),5\nSales (200),-10")
    assert [account.code for account in preview.new_accounts] == ["610", "620", "200"]


def test_table_with_two_sides_is_refused(balances):
    content = "Particulars,Debit,Particulars,Credit\nCash,500,Sales,400\nRent,100,Capital,200"
    assert balances.list_problem_codes(content, "2026-04") == ["ambiguous_columns"]


def test_xls_gives_its_period_and_the_sides_in_its_number_formats(balances):
    balances.apply(SAMPLE_DIRECTORY / "small-trial-balance.xls")
    assert balances.get_balances("2026-04") == {"Cash": "500.10", "Sales": "500.10"}


def test_subgroup_of_one_ledger_is_found_without_indents(balances):
    balances.apply(
        "Particulars,Debit,Credit\nFixed Assets,500,\nVan,200,\nKitchen Items,300,\nOven,300,\n"
        "Sales Accounts,,500\nLocal Sales,,500\nMeals,,500",
        "2026-04",
    )
    assert balances.get_types() == {"Van": "fixed_asset", "Oven": "fixed_asset", "Meals": "revenue"}
