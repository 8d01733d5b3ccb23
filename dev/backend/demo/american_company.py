"""A wholesale coffee roaster with a January year."""

from dev.backend.demo import profile
from dev.backend.demo.profile import Account, CompanyProfile, LastMonthEvents, Party
from tieout.ledger.group_types import GroupType

_ACCOUNTS = (
    Account(profile.BANK, "Operating Checking", GroupType.CASH_AND_BANK),
    Account(profile.RECEIVABLES, "Accounts Receivable", GroupType.RECEIVABLES),
    Account(profile.INVENTORY, "Coffee Inventory", GroupType.INVENTORY),
    Account(profile.PREPAID_INSURANCE, "Prepaid Expenses", GroupType.OTHER_CURRENT_ASSET),
    Account(profile.FIXED_ASSETS, "Roasting Equipment", GroupType.FIXED_ASSET),
    Account(profile.ACCUMULATED_DEPRECIATION, "Accumulated Depreciation", GroupType.FIXED_ASSET),
    Account(profile.PAYABLES, "Accounts Payable", GroupType.PAYABLES),
    Account(profile.SALARIES_PAYABLE, "Accrued Payroll", GroupType.OTHER_CURRENT_LIABILITY),
    Account(profile.ACCRUED_EXPENSES, "Accrued Liabilities", GroupType.OTHER_CURRENT_LIABILITY),
    Account(profile.LOAN, "Equipment Loan", GroupType.LONG_TERM_DEBT),
    Account(profile.CAPITAL, "Common Stock", GroupType.EQUITY),
    Account(profile.RETAINED_EARNINGS, "Retained Earnings", GroupType.EQUITY),
    Account("4010", "Wholesale Sales", GroupType.REVENUE),
    Account("4020", "Private Label Sales", GroupType.REVENUE),
    Account(profile.COST_OF_SALES, "Cost of Coffee Sold", GroupType.COST_OF_SALES),
    Account(profile.SALARIES, "Payroll", GroupType.OPERATING_EXPENSE),
    Account("6020", "Rent", GroupType.OPERATING_EXPENSE),
    Account("6030", "Shipping", GroupType.OPERATING_EXPENSE),
    Account("6040", "Professional Services", GroupType.OPERATING_EXPENSE),
    Account("6050", "Equipment Repairs", GroupType.OPERATING_EXPENSE),
    Account("6060", "Marketing", GroupType.OPERATING_EXPENSE),
    Account("6070", "Software Subscriptions", GroupType.OPERATING_EXPENSE),
    Account("6080", "Utilities", GroupType.OPERATING_EXPENSE),
    Account(profile.INSURANCE, "Business Insurance", GroupType.OPERATING_EXPENSE),
    Account(profile.BANK_CHARGES, "Bank Fees", GroupType.OPERATING_EXPENSE),
    Account(profile.DEPRECIATION, "Depreciation Expense", GroupType.DEPRECIATION),
    Account(profile.INTEREST, "Interest Expense", GroupType.FINANCE_COST),
    Account(profile.INCOME_TAX, "Income Tax Expense", GroupType.TAX_EXPENSE),
)

_CUSTOMERS = (
    Party("Cascade Grocers", "4010", "Retail bags", 31_000, 4, seasonal_factors={11: 1.3, 12: 1.45}),
    Party("Juniper Hotels", "4010", "Espresso blend", 18_500, 4, 45),
    Party("Daybreak Cafes", "4010", "House blend", 14_000, 4, 15),
    Party("Fieldstone Markets", "4020", "Private label roast", 42_000, 2),
)

_VENDORS = (
    Party("Andes Green Coffee Importers", profile.INVENTORY, "Green coffee", 36_000, 3),
    Party("Rift Valley Trading", profile.INVENTORY, "Green coffee", 21_000, 2, 45),
    Party("Evergreen Packaging", profile.INVENTORY, "Bags and labels", 7_500, 2),
    Party("Pier Nine Properties", "6020", "Roastery rent", 14_500, 1, 3, is_fixed=True),
    Party("Northbound Freight", "6030", "Pallet shipping", 2_900, 4, 20),
    Party("Whitlock and Grant CPAs", "6040", "Accounting services", 3_800, seasonal_factors={3: 2.8}),
    Party("Ironside Mechanical", "6050", "Roaster maintenance", 1_900),
    Party("Bluebird Creative", "6060", "Campaigns", 6_200, seasonal_factors={11: 2.2, 12: 1.7}),
    Party("Stockwise Software", "6070", "Inventory software", 2_450, 1, 10, is_fixed=True),
    Party("Sound Gas and Electric", "6080", "Gas and power", 4_300, seasonal_factors={12: 1.5, 1: 1.6}),
)

AMERICAN_COMPANY = CompanyProfile(
    name="Tidewater Coffee Roasters",
    currency="USD",
    fiscal_year_start_month=1,
    has_gst=False,
    statement_date_format="%m/%d/%Y",
    accounts=_ACCOUNTS,
    opening_balances={
        profile.BANK: 540_000,
        profile.INVENTORY: 235_000,
        profile.FIXED_ASSETS: 960_000,
        profile.ACCUMULATED_DEPRECIATION: -216_000,
        profile.LOAN: -480_000,
        profile.CAPITAL: -400_000,
    },
    customers=_CUSTOMERS,
    vendors=_VENDORS,
    monthly_payroll=88_000,
    annual_insurance_premium=28_800,
    monthly_bank_charge=210,
    quarterly_income_tax=19_000,
    last_month_events=LastMonthEvents(
        large_bill=Party("Ironside Mechanical", "6050", "Afterburner replacement", 27_400),
        new_vendor=Party("Parcel Sprint", "6030", "Overnight shipping", 2_600, 3),
        missing_vendor_name="Stockwise Software",
        reversed_accrual=Party("Holloway Legal", "6040", "Accrual for trademark dispute", 12_000),
    ),
)
