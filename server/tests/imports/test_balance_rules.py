import pytest
from sqlalchemy import select, update

from tieout.imports.service import ImportRefusedError, list_import_records
from tieout.ledger.models import GlGroup
from tieout.reconciliations.models import Reconciliation


def build_file(**amounts):
    """Return a trial balance of debit-positive `amounts`, balanced by a Cash account."""
    lines = [f"{name},{amount}" for name, amount in {**amounts, "Cash": -sum(amounts.values())}.items()]
    return "\n".join(["Account,Balance", *lines])


def test_preview_writes_nothing(balances):
    balances.preview(build_file(Sales=-500), "2026-04")
    assert balances.get_types() == {}


def test_refused_import_writes_nothing(balances):
    with pytest.raises(ImportRefusedError, match=r"differ by ₹0\.05"):
        balances.apply("Account,Debit,Credit\nCash,500.05,\nSales,,500", "2026-04")
    assert balances.get_types() == {}


def test_confirmed_gap_is_imported_and_recorded(balances, session, company):
    balances.apply(
        "Account,Debit,Credit\nCash,500.05,\nSales,,500", "2026-04", confirmations={"allow_unbalanced"}
    )
    [record] = list_import_records(session, company.id)
    assert (str(record.total_debits), record.confirmations) == ("500.05", ["allow_unbalanced"])


def test_same_file_again_changes_nothing(balances):
    balances.apply(build_file(Sales=-500), "2026-04")
    assert not balances.apply(build_file(Sales=-500), "2026-04").has_changes


def test_corrected_file_replaces_its_period(balances):
    balances.apply(build_file(Sales=-500, Rent=20), "2026-04")
    balances.apply(build_file(Sales=-400), "2026-04")
    assert balances.get_balances("2026-04") == {"Sales": "400.00", "Cash": "400.00"}


def test_all_zero_period_counts_as_imported(balances):
    balances.apply(build_file(Sales=0), "2026-04")
    assert balances.get_balances("2026-04") == {"Sales": "0.00", "Cash": "0.00"}


def test_missing_period_is_asked_for(balances):
    assert balances.list_problem_codes(build_file(Sales=-500)) == ["missing_period"]


@pytest.fixture
def approved_april(balances, session):
    balances.apply(build_file(Sales=-500), "2026-04")
    session.execute(update(Reconciliation).values(status="approved"))


@pytest.mark.usefixtures("approved_april")
def test_change_under_signed_off_work_is_refused(balances):
    with pytest.raises(ImportRefusedError, match=r"Cash \(Apr 2026\)"):
        balances.apply(build_file(Sales=-400), "2026-04")


@pytest.mark.usefixtures("approved_april")
def test_confirmed_change_reopens_signed_off_work(balances, session):
    balances.apply(build_file(Sales=-400), "2026-04", confirmations={"reopen"})
    assert set(session.scalars(select(Reconciliation.status))) == {"in_progress"}


def test_account_without_a_suggestion_is_asked_about(balances):
    assert balances.list_problem_codes(build_file(Zephyr=-500), "2026-04") == ["untyped_accounts"]


def test_chosen_type_is_remembered(balances):
    balances.apply(build_file(Zephyr=-500), "2026-04", account_types={"zephyr": "revenue"})
    balances.apply(build_file(Zephyr=-900), "2026-05")
    assert balances.get_types()["Zephyr"] == "revenue"


def test_unchanged_type_column_keeps_the_administrators_edit(balances, session):
    content = "Name,Type,Balance\nFees,revenue,-5\nCash,cash_and_bank,5"
    balances.apply(content, "2026-04")
    session.execute(update(GlGroup).where(GlGroup.name == "Fees").values(type="other_income"))
    balances.apply(content, "2026-05")
    assert balances.get_types()["Fees"] == "other_income"


def test_gl_group_column_rolls_accounts_up(balances):
    balances.apply("Name,GL Group,Balance\nPetty Cash,Liquid,5\nChecking,Liquid,10\nSales,,-15", "2026-04")
    assert balances.get_balances("2026-04") == {"Liquid": "15.00", "Sales": "15.00"}


def test_account_with_a_code_keeps_its_identity_under_a_new_name(balances):
    balances.apply("Code,Name,Balance\n1,Cash,5\n4,Sales,-5", "2026-04")
    balances.apply("Code,Name,Balance\n1,Cash,9\n4,Product Sales,-9", "2026-05")
    assert balances.get_balances("2026-04") == {"Cash": "5.00", "Product Sales": "5.00"}


def test_mid_year_range_without_opening_balances_is_refused(balances):
    content = (
        "1-Dec-26 to 31-Dec-26\nAccount,Opening,Closing\nCash,100,600\nShare Capital,-100,-100\nSales,,-500"
    )
    assert balances.list_problem_codes(content) == ["not_year_to_date"]


def test_totals_below_the_previous_months_are_refused(balances):
    balances.apply(build_file(Sales=-800, Rent=80, Wages=160), "2026-11")
    assert balances.list_problem_codes(build_file(Sales=-100, Rent=10, Wages=20), "2026-12") == [
        "not_year_to_date"
    ]


def test_period_12_after_closing_entries_is_refused(balances):
    balances.apply(build_file(Sales=-800), "2027-02")
    assert balances.list_problem_codes(build_file(Equity=-900), "2027-03") == ["closed_year"]


def test_vanished_expense_is_refused_mid_year(balances):
    balances.apply(build_file(Rent=80), "2026-04")
    assert balances.list_problem_codes(build_file(Rental=160), "2026-05") == ["vanished_accounts"]


def test_expense_can_vanish_in_a_new_year(balances):
    balances.apply(build_file(Rent=80), "2026-03")
    assert balances.list_problem_codes(build_file(Wages=10), "2026-04") == []


def test_renamed_account_keeps_its_history(balances):
    balances.apply(build_file(Rent=80), "2026-04")
    balances.apply(build_file(Rental=160), "2026-05", renames={"Rent": "Rental"})
    assert (balances.get_balances("2026-04")["Rental"], balances.get_balances("2026-05")["Rental"]) == (
        "80.00",
        "160.00",
    )


def test_older_file_still_imports_after_a_rename(balances):
    balances.apply(build_file(Rent=80), "2026-04")
    balances.apply(build_file(Rental=160), "2026-05", renames={"Rent": "Rental"})
    assert not balances.apply(build_file(Rent=80), "2026-04").has_changes


def test_rename_within_one_file_gives_one_account(balances):
    content = "Period,Name,Balance\n2026-04,Rent,8\n2026-04,Cash,-8\n2026-05,Rental,9\n2026-05,Cash,-9"
    assert balances.apply(content, renames={"Rent": "Rental"}).account_count == 2


def test_rename_of_an_unknown_account_is_refused(balances):
    assert balances.list_problem_codes(build_file(Rent=80), "2026-04", renames={"Lease": "Rent"}) == [
        "invalid_rename"
    ]
