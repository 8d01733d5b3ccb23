"""A manufacturer with an April year, GST and TDS."""

from decimal import Decimal

from dev.backend.demo import profile
from dev.backend.demo.profile import Account, CompanyProfile, LastMonthEvents, Party, Tds
from tieout.ledger.group_types import GroupType

_CONTRACTOR_TDS = Tds("194C", Decimal("0.02"))
_RENT_TDS = Tds("194I", Decimal("0.10"))
_PROFESSIONAL_TDS = Tds("194J", Decimal("0.10"))

_ACCOUNTS = (
    Account(profile.BANK, "ICICI Bank Current Account", GroupType.CASH_AND_BANK),
    Account(profile.RECEIVABLES, "Trade Receivables", GroupType.RECEIVABLES),
    Account(profile.INVENTORY, "Inventory", GroupType.INVENTORY),
    Account(profile.PREPAID_INSURANCE, "Prepaid Insurance", GroupType.OTHER_CURRENT_ASSET),
    Account(profile.INPUT_CGST, "Input CGST", GroupType.GST_INPUT),
    Account(profile.INPUT_SGST, "Input SGST", GroupType.GST_INPUT),
    Account(profile.INPUT_IGST, "Input IGST", GroupType.GST_INPUT),
    Account(profile.FIXED_ASSETS, "Plant and Machinery", GroupType.FIXED_ASSET),
    Account(profile.ACCUMULATED_DEPRECIATION, "Accumulated Depreciation", GroupType.FIXED_ASSET),
    Account(profile.PAYABLES, "Trade Payables", GroupType.PAYABLES),
    Account(profile.OUTPUT_CGST, "Output CGST", GroupType.GST_OUTPUT),
    Account(profile.OUTPUT_SGST, "Output SGST", GroupType.GST_OUTPUT),
    Account(profile.OUTPUT_IGST, "Output IGST", GroupType.GST_OUTPUT),
    Account(profile.TDS_PAYABLE, "TDS Payable", GroupType.TDS_PAYABLE),
    Account(profile.SALARIES_PAYABLE, "Salaries Payable", GroupType.OTHER_CURRENT_LIABILITY),
    Account(profile.ACCRUED_EXPENSES, "Provision for Expenses", GroupType.OTHER_CURRENT_LIABILITY),
    Account(profile.LOAN, "Term Loan", GroupType.LONG_TERM_DEBT),
    Account(profile.CAPITAL, "Share Capital", GroupType.EQUITY),
    Account(profile.RETAINED_EARNINGS, "Reserves and Surplus", GroupType.EQUITY),
    Account("4010", "Valve Sales", GroupType.REVENUE),
    Account("4020", "Service Revenue", GroupType.REVENUE),
    Account("4900", "Scrap Sales", GroupType.OTHER_INCOME),
    Account(profile.COST_OF_SALES, "Cost of Goods Sold", GroupType.COST_OF_SALES),
    Account(profile.SALARIES, "Salaries and Wages", GroupType.OPERATING_EXPENSE),
    Account("6020", "Factory Rent", GroupType.OPERATING_EXPENSE),
    Account("6030", "Freight Outward", GroupType.OPERATING_EXPENSE),
    Account("6040", "Legal and Professional Fees", GroupType.OPERATING_EXPENSE),
    Account("6050", "Repairs and Maintenance", GroupType.OPERATING_EXPENSE),
    Account("6060", "Advertising", GroupType.OPERATING_EXPENSE),
    Account("6070", "Security Charges", GroupType.OPERATING_EXPENSE),
    Account("6080", "Power and Fuel", GroupType.OPERATING_EXPENSE),
    Account(profile.INSURANCE, "Insurance", GroupType.OPERATING_EXPENSE),
    Account(profile.BANK_CHARGES, "Bank Charges", GroupType.OPERATING_EXPENSE),
    Account(profile.DEPRECIATION, "Depreciation", GroupType.DEPRECIATION),
    Account(profile.INTEREST, "Interest on Term Loan", GroupType.FINANCE_COST),
    Account(profile.INCOME_TAX, "Income Tax", GroupType.TAX_EXPENSE),
)

_CUSTOMERS = (
    Party("Konkan Refineries Ltd", "4010", "Gate valves", 390_000, 5, 45, is_interstate=True),
    Party("Nilgiri Dairy Equipment", "4010", "Sanitary valves", 210_000, 5),
    Party("Godavari Fertilisers", "4010", "Control valves", 320_000, 4, 60, is_interstate=True),
    Party("Periyar Water Projects", "4010", "Butterfly valves", 260_000, 4, seasonal_factors={3: 1.6}),
    Party("Southern Boiler Company", "4020", "Valve overhaul", 180_000, 4),
    Party("Metro Metal Recyclers", "4900", "Brass and steel scrap", 42_000, 1, 7),
)

_VENDORS = (
    Party("Salem Alloy Castings", profile.INVENTORY, "Castings", 340_000, 5, 40, is_interstate=True),
    Party("Cochin Forge and Fasteners", profile.INVENTORY, "Forgings", 190_000, 4),
    Party("Anand Seals", profile.INVENTORY, "Seals and gaskets", 105_000, 3, is_interstate=True),
    Party("Menon Estates", "6020", "Factory rent", 275_000, 1, 5, is_fixed=True, tds=_RENT_TDS),
    Party("Gill Roadways", "6030", "Freight", 52_000, 4, 20, is_interstate=True, tds=_CONTRACTOR_TDS),
    Party("Iyer and Kurian Associates", "6040", "Audit and tax retainer", 95_000, tds=_PROFESSIONAL_TDS),
    Party("Trinity Machine Care", "6050", "Machine servicing", 44_000, 2, tds=_CONTRACTOR_TDS),
    Party("Lighthouse Media", "6060", "Trade advertising", 70_000, seasonal_factors={10: 3.2, 11: 1.8}),
    Party("Falcon Security", "6070", "Security guards", 88_000, 1, 15, is_fixed=True, tds=_CONTRACTOR_TDS),
    Party("Coastal Energy", "6080", "Furnace gas", 150_000, 1, 12, seasonal_factors={12: 1.45, 1: 1.4}),
)

INDIAN_COMPANY = CompanyProfile(
    name="Malabar Valve Works",
    currency="INR",
    fiscal_year_start_month=4,
    has_gst=True,
    statement_date_format="%d/%m/%Y",
    accounts=_ACCOUNTS,
    opening_balances={
        profile.BANK: 12_400_000,
        profile.INVENTORY: 4_600_000,
        profile.FIXED_ASSETS: 26_400_000,
        profile.ACCUMULATED_DEPRECIATION: -5_280_000,
        profile.LOAN: -14_400_000,
        profile.CAPITAL: -12_000_000,
    },
    customers=_CUSTOMERS,
    vendors=_VENDORS,
    monthly_payroll=1_380_000,
    annual_insurance_premium=420_000,
    monthly_bank_charge=3_600,
    quarterly_income_tax=390_000,
    last_month_events=LastMonthEvents(
        large_bill=Party("Trinity Machine Care", "6050", "CNC spindle rebuild", 585_000, tds=_CONTRACTOR_TDS),
        new_vendor=Party("Swift Cargo Movers", "6030", "Express freight", 61_000, 3, tds=_CONTRACTOR_TDS),
        missing_vendor_name="Falcon Security",
        reversed_accrual=Party("Nair Legal LLP", "6040", "Provision for arbitration fees", 240_000),
    ),
)
