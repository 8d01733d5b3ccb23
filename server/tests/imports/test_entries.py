from datetime import date
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.imports import Importer
from tieout.imports.service import ImportRefusedError

HEADER = "Date,Voucher,Account,Party,Debit,Credit\n"
CHART = "Account,Debit,Credit\nRent,100,\nWages,0,\nCash,0,\nTrade Payables,,100"


def build_voucher(day, number, amount=100):
    return f"2026-04-{day:02},{number},Rent,,{amount},\n2026-04-{day:02},{number},Trade Payables,,,{amount}\n"


@pytest.fixture(autouse=True)
def april_balances(balances):
    balances.apply(CHART, "2026-04")


def test_line_takes_the_only_party_of_its_voucher(entries):
    entries.apply(HEADER + "2026-04-01,J1,Rent,,100,\n2026-04-01,J1,Trade Payables,Rao,,100")
    assert [entry.party for entry in entries.list_entries()] == ["Rao", "Rao"]


def test_line_takes_no_party_from_a_voucher_with_two(entries):
    entries.apply(HEADER + "2026-04-01,J1,Rent,,100,\n,,Trade Payables,Rao,,60\n,,Trade Payables,Iyer,,40")
    assert [entry.party for entry in entries.list_entries()] == [None, "Rao", "Iyer"]


def test_scattered_lines_form_one_voucher(entries):
    lines = ["J1,Rent,,5,", "J2,Rent,,7,", "J1,Cash,Rao,,5", "J2,Cash,Iyer,,7"]
    entries.apply(HEADER + "\n".join(f"2026-04-01,{line}" for line in lines))
    assert {(entry.voucher, entry.party) for entry in entries.list_entries()} == {
        ("J1", "Rao"),
        ("J2", "Iyer"),
    }


def test_number_that_repeats_across_types_and_dates_gives_separate_vouchers(entries):
    entries.apply("""
        Date,Vch Type,Vch No.,Particulars,Party,Debit,Credit
        1-Apr-26,Journal,1,Rent,Rao,5,
        ,,,Trade Payables,,,5
        1-Apr-26,Payment,1,Wages,,7,
        ,,,Cash,,,7
        2-Apr-26,Payment,1,Rent,Iyer,9,
        ,,,Cash,,,9
    """)
    assert [(entry.voucher, entry.party) for entry in entries.list_entries()[1::2]] == [
        ("Journal 1", "Rao"),
        ("Payment 1", None),
        ("Payment 1", "Iyer"),
    ]


def test_cost_centre_and_total_rows_are_not_entries(entries):
    entries.apply("""
        Date,Particulars,,,Vch No.,Debit,Credit
        1-Apr-26,Rent,,,J1,100,
        ,Head Office,100,Dr,,,
        ,Cash,,,,,100
        ,April rent,,,,,
        ,,,,,100,100
        ,Grand Total,,,,100,100
    """)
    assert [(entry.account, entry.narration) for entry in entries.list_entries()] == [
        ("Rent", "April rent"),
        ("Cash", "April rent"),
    ]


def test_date_and_voucher_need_no_header(entries):
    entries.apply(",,Account,Debits,Credits\n04/15/2026,J1,,,\n,,Rent,100,-\n,,Cash,-,100")
    assert {(entry.entry_date, entry.voucher) for entry in entries.list_entries()} == {
        (date(2026, 4, 15), "J1")
    }


def test_control_characters_in_text_are_stored_as_written(entries):
    entries.apply('Date,Account,Narration,Amount\n2026-04-01,Rent,"a\tb\n\\N",5\n2026-04-01,Cash,\\.,-5')
    assert [entry.narration for entry in entries.list_entries()] == ["a\tb\n\\N", "\\."]


def test_same_file_again_keeps_the_stored_rows(entries):
    entries.apply(HEADER + build_voucher(1, "J1"))
    stored_entries = entries.list_entries()
    assert not entries.apply(HEADER + build_voucher(1, "J1")).has_changes
    assert entries.list_entries() == stored_entries


def test_only_the_files_date_range_is_replaced(entries):
    entries.apply(HEADER + build_voucher(1, "J1") + build_voucher(9, "J2"))
    entries.apply(HEADER + build_voucher(9, "J2", amount=70))
    assert [entry.amount for entry in entries.list_entries()[::2]] == [Decimal(100), Decimal(70)]


def test_other_companys_entries_are_kept(entries, session, other_company, tmp_path):
    other_entries = Importer(session, other_company, "entries", tmp_path)
    other_entries.apply(HEADER + build_voucher(1, "X1"))
    entries.apply(HEADER + build_voucher(1, "J1"))
    assert len(other_entries.list_entries()) == 2


def test_dropping_a_stored_voucher_is_refused(entries):
    entries.apply(HEADER + build_voucher(1, "J1") + build_voucher(1, "J2"))
    with pytest.raises(ImportRefusedError, match=r"1 stored voucher .* J2 \(1 Apr 2026\)"):
        entries.apply(HEADER + build_voucher(1, "J1"))
    assert len(entries.list_entries()) == 4


def test_confirmed_drop_deletes_the_voucher(entries):
    entries.apply(HEADER + build_voucher(1, "J1") + build_voucher(1, "J2"))
    entries.apply(HEADER + build_voucher(1, "J1"), confirmations={"drop_vouchers"})
    assert {entry.voucher for entry in entries.list_entries()} == {"J1"}


def test_entries_that_do_not_tie_are_reported(entries):
    [warning] = entries.apply(HEADER + build_voucher(1, "J1", amount=70)).warnings
    assert "Rent by ₹30.00" in warning


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("31/04/2026,J2,Rent,,5,", 'Row 4, column A (Date): "31/04/2026" is not a date'),
        (",J2,Rent,,5,", "Row 4, column A (Date): the first line of a voucher has no date."),
        ("2026-04-02,J2,,,5,", 'Row 4, column C (Account): the amount "5" has no account.'),
        ("2026-04-02,J2,Rent,,5,", "1 voucher does not balance, the first at row 4."),
        ("2026-04-02,J2,Zephyr,,5,\n,,Cash,,,5", "Choose a type for 1 new account: Zephyr."),
    ],
)
def test_bad_line_is_named_and_nothing_is_written(entries, line, expected_message):
    with pytest.raises(ImportRefusedError) as refusal:
        entries.apply(HEADER + build_voucher(1, "J1") + line)
    assert expected_message in refusal.value.message
    assert entries.list_entries() == []


CELLS = [
    "",
    " ",
    "Date",
    "Account",
    "Code",
    "Debit",
    "Credit",
    "Balance",
    "Opening",
    "Period",
    "Dr",
    "Total",
    "Rent",
    "  Cash",
    "Assets",
    "2026-04-01",
    "1010",
    "5",
    "-5",
    "1.234",
    "9" * 16,
]


# The previews roll back, so the examples can share one company.
@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    st.sampled_from([HEADER, "Period,Code,Name,Debit,Credit\n", "Account,Opening,Balance\n", "Report\n"]),
    st.lists(st.lists(st.sampled_from(CELLS), max_size=6), max_size=6),
)
def test_any_table_has_totals_or_problems(balances, entries, header, rows):
    for importer in (balances, entries):
        preview = importer.preview(header + "\n".join(map(",".join, rows)), "2026-04")
        assert preview.problems or preview.total_debits == preview.total_credits
