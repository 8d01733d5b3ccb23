"""The description of a demo company, from which its vouchers are generated. Amounts are whole units."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from decimal import Decimal

from tieout.ledger.group_types import GroupType

# The accounts that the generator posts to by itself. The GST and TDS ones exist only in India.
BANK = "1010"
RECEIVABLES = "1100"
INVENTORY = "1200"
PREPAID_INSURANCE = "1300"
INPUT_CGST, INPUT_SGST, INPUT_IGST = INPUT_GST = ("1410", "1420", "1430")
FIXED_ASSETS = "1500"
ACCUMULATED_DEPRECIATION = "1590"
PAYABLES = "2010"
OUTPUT_CGST, OUTPUT_SGST, OUTPUT_IGST = OUTPUT_GST = ("2110", "2120", "2130")
TDS_PAYABLE = "2200"
SALARIES_PAYABLE = "2300"
ACCRUED_EXPENSES = "2400"
LOAN = "2500"
CAPITAL = "3010"
RETAINED_EARNINGS = "3100"
COST_OF_SALES = "5010"
SALARIES = "6010"
INSURANCE = "6100"
BANK_CHARGES = "6110"
DEPRECIATION = "7010"
INTEREST = "7100"
INCOME_TAX = "8010"


@dataclass(frozen=True)
class Account:
    code: str
    name: str
    type: GroupType


@dataclass(frozen=True)
class Tds:
    section: str
    rate: Decimal


@dataclass(frozen=True)
class Party:
    """A customer or vendor, with the account that its invoices or bills are booked to."""

    name: str
    account_code: str
    narration: str
    typical_amount: int
    count_per_month: int = 1
    credit_days: int = 30
    # The same amount on the first day of every month.
    is_fixed: bool = False
    is_interstate: bool = False
    tds: Tds | None = None
    # Multiplies the amounts of a calendar month.
    seasonal_factors: Mapping[int, float] = field(default_factory=dict)


@dataclass(frozen=True)
class LastMonthEvents:
    """What makes the last month differ from the others."""

    # Vendors that bill in the last month only: a one-off bill, and a vendor never used before.
    large_bill: Party
    new_vendor: Party
    # A recurring vendor whose bill was not booked.
    missing_vendor_name: str
    # Accrued in the month before, and reversed in the last month.
    reversed_accrual: Party


@dataclass(frozen=True)
class CompanyProfile:
    name: str
    currency: str
    fiscal_year_start_month: int
    has_gst: bool
    statement_date_format: str
    accounts: tuple[Account, ...]
    # Debit-positive. Retained earnings take the balancing amount.
    opening_balances: Mapping[str, int]
    customers: tuple[Party, ...]
    vendors: tuple[Party, ...]
    monthly_payroll: int
    annual_insurance_premium: int
    monthly_bank_charge: int
    quarterly_income_tax: int
    last_month_events: LastMonthEvents
