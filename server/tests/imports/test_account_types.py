from decimal import Decimal

import pytest

from tieout.imports.account_types import AccountEvidence
from tieout.imports.code_blocks import suggest_types
from tieout.imports.names import AccountLabel


def build_account(name, amount, headings=(), code=""):
    return AccountEvidence(AccountLabel(code, name), headings, Decimal(amount))


@pytest.mark.parametrize(
    ("name", "amount", "expected"),
    [
        ("Accu Dep. P&M", -1, "fixed_asset"),
        ("Undeposited Funds", 1, "cash_and_bank"),
        ("Bank Loan", -1, "long_term_debt"),
        ("Bank Charges", 1, "operating_expense"),
        ("TDS Receivable", 1, "other_current_asset"),
        ("TDS on Rent", -1, "tds_payable"),
        ("Interest on TDS", 1, "operating_expense"),
        ("Sales Tax Payable", -1, "gst_output"),
        ("Purchase Tax Control Account", 1, "gst_input"),
        ("Creditors Control Account", -1, "payables"),
        ("Deferred Revenue", -1, "other_current_liability"),
        ("Common Stock", -1, "equity"),
        ("Sales Returns", 1, "revenue"),
        ("Interest", -1, "other_income"),
        ("Interest", 1, "finance_cost"),
        ("Corporation Tax", 1, "tax_expense"),
        ("Payroll Tax Expense", 1, "operating_expense"),
        ("Equipment Rental", 1, "operating_expense"),
        ("Receivable-TDS (FY 23-24)", 1, "other_current_asset"),
        ("Unearned Service Revenue", -1, "other_current_liability"),
        ("Indirect Incomes", -1, "other_income"),
        ("Current Assets", 1, "other_current_asset"),
        ("HDFC Bank Ltd", 1, "cash_and_bank"),
    ],
)
def test_name_gives_the_type(name, amount, expected):
    assert suggest_types([build_account(name, amount)]) == [(expected, True)]


@pytest.mark.parametrize(
    ("name", "heading", "expected"),
    [
        ("Motor Vehicles", "Overheads", "operating_expense"),
        ("Depreciation", "Indirect Expenses", "depreciation"),
        ("Opening Stock", "Current Assets", "inventory"),
        ("Sharma Transport", "Sundry Creditors", "payables"),
        ("Buildings", "Maintenance and Repair", "operating_expense"),
    ],
)
def test_heading_constrains_the_type(name, heading, expected):
    assert suggest_types([build_account(name, 1, [heading])]) == [(expected, True)]


@pytest.mark.parametrize("name", ["Suspense", "Zephyr", "Capital Vehicle Sales Ltd"])
def test_vague_name_is_not_typed_confidently(name):
    [suggestion] = suggest_types([build_account(name, 1)])
    assert not suggestion.is_confident


def test_neighboring_codes_type_an_unknown_expense():
    names = ["Rent", "Wages", "Travel", "Insurance", "Hydro"]
    accounts = [build_account(name, 1, code=f"60{index}0") for index, name in enumerate(names)]
    assert suggest_types(accounts)[-1] == ("operating_expense", True)


def test_neighboring_codes_move_a_name_to_their_statement():
    names = ["Purchases", "Freight Inward", "Customs Duty", "Direct Wages", "Closing Stock"]
    accounts = [build_account(name, 1, code=f"50{index}0") for index, name in enumerate(names)]
    assert suggest_types(accounts)[-1] == ("cost_of_sales", True)


def test_name_that_contradicts_its_neighbors_is_asked_about():
    names = ["Rent", "Wages", "Travel", "Insurance", "Petty Cash"]
    accounts = [build_account(name, 1, code=f"60{index}0") for index, name in enumerate(names)]
    assert suggest_types(accounts)[-1] == ("cash_and_bank", False)


def test_inner_heading_keeps_the_statement_of_its_parent():
    account = build_account("Surveying", 1, ["Freehold Land", "Other Costs"])
    assert suggest_types([account]) == [("fixed_asset", True)]


def test_system_type_outranks_the_name_of_a_parent():
    account = AccountEvidence(AccountLabel("", "Painting"), ["Building"], Decimal(1), system_type="Expenses")
    assert suggest_types([account]) == [("operating_expense", True)]


def test_heading_name_with_a_balance_on_the_other_side_is_asked_about():
    [suggestion] = suggest_types([build_account("Taxation", -1)])
    assert not suggestion.is_confident
