from datetime import date

import pytest

from tieout.ledger.metrics.flows import FlowFilter, calculate_flow
from tieout.ledger.metrics.gst import calculate_net_gst
from tieout.ledger.metrics.parties import PartyRole, calculate_party_balance
from tieout.ledger.metrics.results import MetricUnavailableError
from tieout.ledger.metrics.snapshot import open_ledger
from tieout.ledger.metrics.tax_codes import find_tds_section
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.periods import MonthRange

MONTH = date(2026, 12, 1)
DECEMBER = MonthRange(MONTH, MONTH)
ACCOUNTS = {
    "Bank": "cash_and_bank",
    "Overdraft": "short_term_debt",
    "Debtors": "receivables",
    "Creditors": "payables",
    "Advances": "other_current_asset",
    "Input IGST": "gst_input",
    "Output IGST": "gst_output",
    "TDS": "tds_payable",
    "TDS 194J": "tds_payable",
    "Sales": "revenue",
    "Freight": "operating_expense",
    "Bank Charges": "operating_expense",
    "Late Fees": "operating_expense",
}
BILL = {"Freight": 1000, "Input IGST": 180, "TDS": -20, "Creditors": -1160}
INVOICE = {"Debtors": 2360, "Sales": -2000, "Output IGST": -360}


@pytest.fixture(autouse=True)
def accounts(books):
    for name, group_type in ACCOUNTS.items():
        books.add_account(name, group_type)


def open_books(books):
    return open_ledger(books.session, books.company)


def post_voucher(books, amounts, party="Sharma", **fields):
    books.add_voucher("2026-12-10", "V-1", amounts, party, **fields)


def calculate(books, flow, months=DECEMBER, **filter_fields):
    return calculate_flow(open_books(books), flow, months, FlowFilter(**filter_fields))


@pytest.mark.parametrize(
    ("amounts", "expected"),
    [
        pytest.param(BILL, {"spend": 1000, "gst_input": 180, "tds_deducted": 20}, id="bill"),
        pytest.param(
            {name: -amount for name, amount in BILL.items()},
            {"spend": -1000, "gst_input": -180, "tds_deducted": -20},
            id="debit note",
        ),
        pytest.param({"Freight": 50, "Bank": -50}, {"spend": 50, "paid": 50}, id="cash purchase"),
        pytest.param({"Creditors": 500, "Overdraft": -500}, {"paid": 500}, id="payment from overdraft"),
        pytest.param(
            {"Creditors": 500, "Bank Charges": 5, "Bank": -505}, {"paid": 500}, id="payment with charge"
        ),
        pytest.param(
            {"Creditors": 500, "TDS": -10, "Bank": -490},
            {"paid": 490, "tds_deducted": 10},
            id="TDS at payment",
        ),
        pytest.param({"Advances": 300, "Bank": -300}, {"paid": 300}, id="advance"),
        pytest.param({"TDS": 20, "Bank": -20}, {"tds_deposited": 20}, id="TDS deposit"),
        pytest.param(INVOICE, {"sales": 2000, "gst_output": 360}, id="invoice"),
        pytest.param({"Bank": 900, "Debtors": -900}, {"received": 900}, id="receipt"),
        pytest.param({"Output IGST": 180, "Input IGST": -180}, {}, id="set-off"),
        pytest.param(
            {"Output IGST": 360, "Late Fees": 10, "Input IGST": -180, "Bank": -190},
            {"gst_paid": 180},
            id="GST payment with late fee",
        ),
        pytest.param(
            {"Freight": 100, "Input IGST": 5, "Output IGST": -5, "Creditors": -100},
            {"spend": 100, "gst_input": 5, "gst_reverse_charge": 5},
            id="reverse charge",
        ),
        pytest.param(
            {"Input IGST": 5, "Output IGST": -5},
            {"gst_input": 5, "gst_reverse_charge": 5},
            id="reverse-charge journal",
        ),
    ],
)
def test_voucher_counts_in_exactly_these_flows(books, amounts, expected):
    post_voucher(books, amounts)

    assert {flow: value for flow in Flow if (value := calculate(books, flow).value)} == expected


def test_net_gst_counts_reverse_charge(books):
    post_voucher(books, INVOICE)
    post_voucher(books, {"Freight": 100, "Input IGST": 5, "Output IGST": -5, "Creditors": -100})

    assert calculate_net_gst(open_books(books), DECEMBER, FlowFilter()).value == 360


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("194C", "194C"),
        ("Sec 194-I", "194I"),
        ("1024", "194C"),
        ("194J(b)", "194J"),
        ("194IA", "194IA"),
        ("TDS", None),
    ],
)
def test_section_is_read_from_either_of_its_names(text, expected):
    assert find_tds_section(text) == expected


def test_payment_code_counts_under_its_section(books):
    post_voucher(books, BILL, tds_section="1023")

    assert calculate(books, Flow.TDS_DEDUCTED, tds_section="194C").value == 20


def test_section_falls_back_to_the_account_name(books):
    post_voucher(books, {"Freight": 100, "TDS 194J": -10, "Creditors": -90})

    assert calculate(books, Flow.TDS_DEDUCTED, tds_section="194J").value == 10


def test_unrecorded_section_is_not_reported_as_zero(books):
    post_voucher(books, BILL)

    with pytest.raises(MetricUnavailableError, match="not recorded"):
        calculate(books, Flow.TDS_DEDUCTED, tds_section="194C")


def test_range_without_entries_says_what_is_missing(books):
    with pytest.raises(MetricUnavailableError, match="none have been imported for Dec 2026"):
        calculate(books, Flow.SPEND)


def test_months_without_entries_are_named(books):
    post_voucher(books, BILL)

    value = calculate(books, Flow.SPEND, MonthRange(date(2026, 10, 1), MONTH))

    assert value.notes == ("No entries have been imported for Oct–Nov 2026.",)


def test_entries_that_do_not_tie_are_reported(books):
    books.set_balances("2026-11", {"Creditors": 0})
    books.set_balances("2026-12", {"Creditors": 1200})
    post_voucher(books, BILL)

    assert (
        "Creditors do not tie to its balances in Dec 2026 (by ₹40.00)"
        in calculate(books, Flow.SPEND).notes[0]
    )


def calculate_balance(books, group_balance):
    books.set_balances("2026-12", {"Creditors": group_balance})
    ledger = open_books(books)
    return calculate_party_balance(ledger, ledger.snapshot.parties["Sharma"], PartyRole.VENDOR, MONTH).value


def test_party_balance_comes_from_entries_that_make_up_the_group(books):
    post_voucher(books, BILL)
    post_voucher(books, BILL, party="Rao")

    assert calculate_balance(books, 2320) == 1160


def test_party_balance_is_refused_when_opening_balances_are_missing(books):
    post_voucher(books, BILL)

    with pytest.raises(MetricUnavailableError, match="Opening balances are missing"):
        calculate_balance(books, 5000)


def test_party_balance_comes_from_its_trial_balance_row(books):
    books.accounts["Creditors"].name = "Sharma"
    books.accounts["Creditors"].is_party = True

    assert calculate_balance(books, 5000) == 5000
