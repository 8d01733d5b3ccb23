"""Generates a company's journal. The same profile and months always give the same vouchers."""

from datetime import date
from decimal import Decimal
from random import Random

from dev.backend.demo import profile
from dev.backend.demo.journal import Journal, Line, Voucher, balance_lines
from dev.backend.demo.profile import CompanyProfile
from dev.backend.demo.trading import draw_amount, post_bills, post_invoices
from tieout.ledger.money import round_half_up
from tieout.ledger.periods import FiscalCalendar, MonthRange, add_months, get_last_day

MONTHLY_GROWTH = 1.006
MONTHLY_INTEREST_RATE = Decimal("0.0075")
LOAN_MONTH_COUNT = 96
ASSET_LIFE_MONTH_COUNT = 120


def generate_journal(company: CompanyProfile, months: MonthRange) -> Journal:
    """The journal starts with the fiscal year of `months.first`, so that year-to-date totals are whole."""
    random = Random(company.name)
    journal = Journal(company)
    first_month = FiscalCalendar(company.fiscal_year_start_month).get_year_start(months.first)
    opening_lines = [Line(code, Decimal(amount)) for code, amount in company.opening_balances.items()]
    journal.post_voucher(
        Voucher(
            get_last_day(add_months(first_month, -1)),
            "JV",
            "Opening balances",
            balance_lines(opening_lines, profile.RETAINED_EARNINGS),
        )
    )
    _post_last_month_events(journal, random, months.last)
    for index, month in enumerate(MonthRange(first_month, months.last).list_months()):
        growth = MONTHLY_GROWTH**index
        for customer in company.customers:
            post_invoices(journal, random, customer, month, growth)
        for vendor in company.vendors:
            if month != months.last or vendor.name != company.last_month_events.missing_vendor_name:
                post_bills(journal, random, vendor, month, growth)
        _post_payments(journal, random, month)
        _post_month_end_journals(journal, random, month, growth)
        if company.has_gst:
            _post_gst_and_tds_payments(journal, month)
    return journal


def _post_transfer(
    journal: Journal, day: date, narration: str, debit_code: str, credit_code: str, amount: Decimal | int
) -> None:
    prefix = "PV" if credit_code == profile.BANK else "JV"
    lines = balance_lines([Line(debit_code, round_half_up(Decimal(amount)))], credit_code)
    journal.post_voucher(Voucher(day, prefix, narration, lines))


def _post_last_month_events(journal: Journal, random: Random, month: date) -> None:
    events = journal.company.last_month_events
    post_bills(journal, random, events.large_bill, month, growth=1)
    post_bills(journal, random, events.new_vendor, month, growth=1)
    accrual = events.reversed_accrual
    for day, narration, amount in (
        (get_last_day(add_months(month, -1)), accrual.narration, accrual.typical_amount),
        (month.replace(day=18), f"Reversal: {accrual.narration}", -accrual.typical_amount),
    ):
        lines = balance_lines([Line(accrual.account_code, Decimal(amount))], profile.ACCRUED_EXPENSES)
        journal.post_voucher(Voucher(day, "JV", narration, lines, accrual.name))


def _post_payments(journal: Journal, random: Random, month: date) -> None:
    company = journal.company
    period = FiscalCalendar(company.fiscal_year_start_month).get_period(month)
    previous_month = add_months(month, -1)
    loan_balance = -journal.sum_movements(profile.LOAN, previous_month)
    salaries_due = -journal.sum_movements(profile.SALARIES_PAYABLE, previous_month)
    payments: list[tuple[int, str, str, Decimal | int]] = [
        (3, "Salaries paid", profile.SALARIES_PAYABLE, salaries_due),
        (10, "Loan repayment", profile.LOAN, -company.opening_balances[profile.LOAN] // LOAN_MONTH_COUNT),
        (10, "Loan interest", profile.INTEREST, loan_balance * MONTHLY_INTEREST_RATE),
        (25, "Account charges", profile.BANK_CHARGES, draw_amount(random, company.monthly_bank_charge, 0.15)),
    ]
    if period == 1:
        payments.append((2, "Insurance premium", profile.PREPAID_INSURANCE, company.annual_insurance_premium))
    if period % 3 == 0:
        payments.append((15, "Advance income tax", profile.INCOME_TAX, company.quarterly_income_tax))
    for day, narration, account_code, amount in payments:
        _post_transfer(journal, month.replace(day=day), narration, account_code, profile.BANK, amount)


def _post_month_end_journals(journal: Journal, random: Random, month: date, growth: float) -> None:
    company = journal.company
    counted_stock = draw_amount(random, company.opening_balances[profile.INVENTORY] * growth, 0.04)
    stock_consumed = journal.sum_movements(profile.INVENTORY, month) - counted_stock
    payroll = round_half_up(draw_amount(random, company.monthly_payroll * growth, 0.02), 0)
    insurance = Decimal(company.annual_insurance_premium) / 12
    depreciation = Decimal(company.opening_balances[profile.FIXED_ASSETS]) / ASSET_LIFE_MONTH_COUNT
    for narration, debit_code, credit_code, amount in (
        ("Stock consumed", profile.COST_OF_SALES, profile.INVENTORY, stock_consumed),
        ("Payroll for the month", profile.SALARIES, profile.SALARIES_PAYABLE, payroll),
        ("Insurance for the month", profile.INSURANCE, profile.PREPAID_INSURANCE, insurance),
        ("Depreciation for the month", profile.DEPRECIATION, profile.ACCUMULATED_DEPRECIATION, depreciation),
    ):
        _post_transfer(journal, get_last_day(month), narration, debit_code, credit_code, amount)


def _post_gst_and_tds_payments(journal: Journal, month: date) -> None:
    """Clear the balances that the previous month closed with."""
    for day, narration, account_codes in (
        (7, "TDS deposited", (profile.TDS_PAYABLE,)),
        (20, "GST set-off and payment", profile.OUTPUT_GST + profile.INPUT_GST),
    ):
        lines = [Line(code, -journal.sum_movements(code, add_months(month, -1))) for code in account_codes]
        voucher = Voucher(month.replace(day=day), "TX", narration, balance_lines(lines, profile.BANK))
        journal.post_voucher(voucher)
