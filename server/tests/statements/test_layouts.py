"""Unless a test says otherwise, a statement opens at 1000.00, receives 250.50 and pays 100.00."""

from datetime import date
from decimal import Decimal

import pytest

from tests.support.statements import list_amounts, read_rows
from tieout.statements.statement import InvalidStatementError

HEADER = "Date,Narration,Debit,Credit,Balance"
RECEIPT = "02/12/2026,Apex,,250.50,1250.50"
PAYMENT = "15/12/2026,Orion,100.00,,1150.50"

LAYOUTS = {
    "zeros in the unused column, and the value date first": [
        "S No.,Value Date,Transaction Date,Cheque Number,Transaction Remarks,Withdrawal Amount (INR ),"
        "Deposit Amount (INR ),Balance (INR )",
        "1,01/12/2026,02/12/2026,-,Apex,0.00,250.50,1250.50",
        "2,14/12/2026,15/12/2026,-,Orion,100.00,0.00,1150.50",
    ],
    "abbreviated headings and labelled rows": [
        "Tran Date,CHQNO,PARTICULARS,DR,CR,BAL,SOL",
        ",,OPENING BALANCE,,,1000.00,",
        "02-12-2026,,Apex,,250.50,1250.50,248",
        "15-12-2026,,Orion,100.00,,1150.50,248",
        ",,TRANSACTION TOTAL,100.00,250.50,,",
        ",,CLOSING BALANCE,,,1150.50,",
    ],
    "markers in the cells": [
        "Date,Narration,Withdrawal (Dr) / Deposit (Cr),Balance",
        '02-Dec-2026,Apex,250.50(Cr),"1,250.50(Cr)"',
        '15-Dec-2026,Orion,100.00(Dr),"1,150.50(Cr)"',
    ],
    "marker columns before their values": [
        "Dr / Cr,Balance,Dr / Cr,Amount,Description,Date",
        "CR,1250.50,CR,250.50,Apex,02/12/2026",
        "CR,1150.50,DR,100.00,Orion,15/12/2026",
    ],
    "a type column after the balance": [
        "Date,Description,Amount,Balance,Type",
        "02/12/2026,Apex,250.50,1250.50,Credit",
        "15/12/2026,Orion,100.00,1150.50,Debit",
    ],
    "month first, signed and newest first": [
        "Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #",
        "DEBIT,12/15/2026,Orion,-100.00,ACH_DEBIT,1150.50,",
        "CREDIT,12/02/2026,Apex,250.50,ACH_CREDIT,1250.50,",
    ],
    "decimal commas": [
        "Booking date,Payee,Amount,Balance",
        '02.12.2026,Apex,"250,50","1.250,50"',
        '15.12.2026,Orion,"-100,00","1.150,50"',
    ],
    "no running balance": [
        "Opening balance,1000.00,,Closing balance,1150.50",
        "Date,Description,Paid out,Paid in",
        "2 Dec 2026,Apex,,250.50",
        "15 Dec 2026,Orion,100.00,",
    ],
    "dates without a year": [
        "Statement period: 1 December to 31 December 2026",
        "Date,Details,Payments,Receipts,Balance",
        "1 Dec,Balance brought forward,,,1000.00",
        "2 Dec,Apex,,250.50,1250.50",
        "15 Dec,Orion,100.00,,1150.50",
    ],
    "unsigned amounts": [
        "Opening Balance: 1000.00",
        "Date,Remarks,Amount,Balance",
        "02/12/2026,Apex,250.50,1250.50",
        "15/12/2026,Orion,100.00,1150.50",
    ],
    "a header of two rows": ["Date,Narration,Amount,,Balance", ",,Debit,Credit,", RECEIPT, PAYMENT],
    "signed amounts under both names": [
        "Date,Transaction Details,Debit/Credit(₹),Balance(₹)",
        "02 Dec 2026 10:15 AM,Apex,+250.50,1250.50",
        "15 Dec 2026 04:40 PM,Orion,-100.00,1150.50",
    ],
    "markers in columns without headings": [
        "Date,Narration,Amount,,Balance,",
        "02/12/2026,Apex,250.50,Cr,1250.50,Cr",
        "15/12/2026,Orion,100.00,Dr,1150.50,Cr",
    ],
    "headings in camel case": [
        "bookingDate,remittanceInformation,creditDebitIndicator,amount,balanceAfter",
        "2026-12-02,Apex,CRDT,250.50,1250.50",
        "2026-12-15,Orion,DBIT,100.00,1150.50",
    ],
    "a year only in the title": [
        "December 2026",
        "Posted,Description of charges,Subtractions,Additions,Balance",
        "Wed 2 Dec,Apex,,250.50,1250.50",
        "Tue 15 Dec,Orion,100.00,,1150.50",
    ],
    "balances forwarded between pages": [
        HEADER,
        RECEIPT,
        ",Carried forward,,,1250.50",
        HEADER,
        ",Brought forward,,,1250.50",
        PAYMENT,
    ],
    "a dated total": [HEADER, RECEIPT, PAYMENT, "31/12/2026,Total for the period,100.00,250.50,1150.50"],
    "a pending line": [f"{HEADER},Status", RECEIPT, PAYMENT, "16/12/2026,Card hold,50.00,,,Pending"],
    "negative debits": [HEADER, RECEIPT, "15/12/2026,Orion,-100.00,,1150.50"],
}


@pytest.mark.parametrize("layout", LAYOUTS)
def test_layout_gives_the_same_statement(layout):
    statement = read_rows(*LAYOUTS[layout])

    assert (statement.opening_balance, statement.closing_balance) == (Decimal("1000.00"), Decimal("1150.50"))
    assert [(line.date, line.amount) for line in statement.lines] == [
        (date(2026, 12, 2), Decimal("250.50")),
        (date(2026, 12, 15), Decimal("-100.00")),
    ]


def test_range_and_account_number_are_read_from_the_preamble():
    preamble = "Statement of Account No - XXXXXX9012 for the period (From : 01-12-2026 To : 31-12-2026)"

    statement = read_rows(preamble, HEADER, RECEIPT, PAYMENT)

    assert (statement.first_day, statement.last_day) == (date(2026, 12, 1), date(2026, 12, 31))
    assert statement.account_number == "XXXXXX9012"


def test_dates_without_a_year_cross_the_new_year():
    rows = ["15 Dec 2026 - 14 Jan 2027", HEADER, "30 Dec,Apex,,5.00,15.00", "2 Jan,Orion,1.00,,14.00"]

    assert [line.date for line in read_rows(*rows).lines] == [date(2026, 12, 30), date(2027, 1, 2)]


def test_date_and_balance_may_be_printed_once_a_day():
    statement = read_rows(HEADER, RECEIPT, "15/12/2026,Orion,100.00,,", ",Nandi,50.00,,1100.50")

    assert (statement.lines[2].date, statement.closing_balance) == (date(2026, 12, 15), Decimal("1100.50"))


def test_closing_balance_of_a_day_may_be_printed_on_each_of_its_lines():
    statement = read_rows(
        HEADER, RECEIPT, "15/12/2026,Orion,100.00,,1100.50", "15/12/2026,Nandi,50.00,,1100.50"
    )

    assert list_amounts(statement) == ["250.50", "-100.00", "-50.00"]


def test_printed_range_decides_the_order_of_day_and_month():
    rows = [HEADER, "12/02,Apex,,250.50,1250.50", "12/09,Orion,100.00,,1150.50"]

    statement = read_rows("December 1 2026 through December 31 2026", *rows)

    assert [line.date for line in statement.lines] == [date(2026, 12, 2), date(2026, 12, 9)]


def test_narration_continues_on_the_next_row():
    assert read_rows(HEADER, RECEIPT, ",Motors Ltd,,,", PAYMENT).lines[0].description == "Apex Motors Ltd"


def test_payee_whose_name_starts_with_total_is_a_line():
    assert list_amounts(read_rows(HEADER, RECEIPT, "15/12/2026,TOTAL ENERGIES,100.00,,1150.50")) == [
        "250.50",
        "-100.00",
    ]


def test_line_that_moves_the_balance_is_no_total():
    statement = read_rows(HEADER, RECEIPT, "15/12/2026,Total for bulk upload,100.00,,1150.50")

    assert list_amounts(statement) == ["250.50", "-100.00"]


def test_overdrawn_balance_is_negative():
    assert read_rows(HEADER, RECEIPT, "15/12/2026,Orion,1300.00,,49.50 OD").closing_balance == Decimal(
        "-49.50"
    )


def test_vendor_statement_rises_with_its_invoices():
    statement = read_rows(
        "Date,Transactions,Details,Amount,Payments,Balance",
        "01/12/2026,***Opening Balance***,,500.00,,500.00",
        "04/12/2026,Invoice,INV-204,300.00,,800.00",
        "09/12/2026,Payment Received,,,500.00,300.00",
        ",,,,Balance Due,300.00",
    )

    assert (list_amounts(statement), statement.is_credit_positive) == (["300.00", "-500.00"], False)


def test_party_ledger_with_balances_in_its_amount_columns_is_read():
    statement = read_rows(
        "Date,Particulars,,Vch Type,Vch No.,Debit,Credit",
        "1-Dec-26,To,Opening Balance,,,500.00,",
        "4-Dec-26,To,Sales,Sales,204,300.00,",
        "9-Dec-26,By,Bank,Receipt,77,,450.00",
        ",,,,,800.00,450.00",
        ",By,Closing Balance,,,,350.00",
    )

    assert (list_amounts(statement), statement.closing_balance) == (["300.00", "-450.00"], Decimal("350.00"))


def test_card_statement_marks_only_its_credits():
    statement = read_rows(
        "Previous Balance,Minimum Amount Due,Total Amount Due",
        "500.00,20.00,300.00",
        "Date,Description,Amount",
        "04/12/2026,Fuel,300.00",
        "09/12/2026,Payment,500.00 Cr",
    )

    assert (list_amounts(statement), statement.is_credit_positive) == (["300.00", "-500.00"], False)


def test_dormant_account_has_a_balance_and_no_lines():
    statement = read_rows(
        "01/12/2026 to 31/12/2026", HEADER, "Opening Balance: 75.00", "Closing Balance: 75.00"
    )

    assert (statement.lines, statement.closing_balance) == ([], Decimal("75.00"))


def test_table_without_dated_amounts_is_no_statement():
    assert read_rows("Vendor,Amount", "Orion,100.00") is None


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ([RECEIPT, "15/12/2026,Orion,100.00,,1000.50"], '"15/12/2026 Orion" on sheet 1 has a balance that'),
        ([RECEIPT, "15/12/2026,Orion,,,1150.50"], '"15/12/2026 Orion" on sheet 1 has a balance that'),
        (
            [RECEIPT, PAYMENT, "Closing Balance: 900.00"],
            "closing balance is 900.00, but its lines give 1,150.50",
        ),
        (["Opening Balance: 7.00", RECEIPT, PAYMENT], "opening balance is 7.00, but its lines give 1,000.00"),
        ([RECEIPT, "15/12/2026,Orion,1OO.00,,1150.50"], '"1OO.00" is not an amount'),
        ([RECEIPT, "l5/12/2026,Orion,100.00,,1150.50"], '"l5/12/2026" is not a date'),
        ([RECEIPT, PAYMENT, "16/12/2026,Nandi,5.00,,"], "no closing balance is printed"),
        ([RECEIPT, PAYMENT, "16/12/2026 Nandi 5.00 1145.50"], "could not be split into its columns"),
        (["02/12/2026,Apex,,250.50,", "15/12/2026,Orion,100.00,,"], "no running balance"),
    ],
    ids=[
        "missing-line",
        "empty-amount",
        "missing-end",
        "missing-start",
        "amount",
        "date",
        "unconfirmed-end",
        "merged",
        "no-balance",
    ],
)
def test_statement_that_does_not_add_up_is_refused_with_the_cause(rows, expected_message):
    with pytest.raises(InvalidStatementError, match=expected_message):
        read_rows(HEADER, *rows)


def test_statement_of_bills_without_balances_says_why_it_is_not_checked():
    with pytest.raises(InvalidStatementError, match="No table of dates, amounts and balances"):
        read_rows("Statement of bills", "Date,Bill No.,Taxable Value", "05-10-2026,PI-1,500.00")


def test_undated_statement_without_lines_is_no_statement():
    assert read_rows(HEADER, "02/12/2026,Enquiry,,,75.00", "03/12/2026,Enquiry,,,75.00") is None


def test_date_far_outside_the_printed_range_is_refused():
    lines = [f"0{day}/12/2026,Apex,,1.00,{day}.00" for day in range(1, 6)]

    with pytest.raises(InvalidStatementError, match="outside the statement’s date range"):
        read_rows("From 01/12/2026 To 31/12/2026", HEADER, *lines, "31/12/2028,Apex,,1.00,6.00")
