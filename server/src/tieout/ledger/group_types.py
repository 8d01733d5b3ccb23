"""GL group types, their categories and their natural signs."""

from decimal import Decimal
from enum import StrEnum


class Category(StrEnum):
    ASSET = "asset"
    LIABILITY = "liability"
    EQUITY = "equity"
    INCOME = "income"
    EXPENSE = "expense"


class GroupType(StrEnum):
    CASH_AND_BANK = "cash_and_bank"
    RECEIVABLES = "receivables"
    INVENTORY = "inventory"
    GST_INPUT = "gst_input"
    OTHER_CURRENT_ASSET = "other_current_asset"
    FIXED_ASSET = "fixed_asset"
    OTHER_NON_CURRENT_ASSET = "other_non_current_asset"
    PAYABLES = "payables"
    GST_OUTPUT = "gst_output"
    TDS_PAYABLE = "tds_payable"
    SHORT_TERM_DEBT = "short_term_debt"
    OTHER_CURRENT_LIABILITY = "other_current_liability"
    LONG_TERM_DEBT = "long_term_debt"
    OTHER_NON_CURRENT_LIABILITY = "other_non_current_liability"
    EQUITY = "equity"
    REVENUE = "revenue"
    OTHER_INCOME = "other_income"
    COST_OF_SALES = "cost_of_sales"
    OPERATING_EXPENSE = "operating_expense"
    DEPRECIATION = "depreciation"
    FINANCE_COST = "finance_cost"
    TAX_EXPENSE = "tax_expense"

    @property
    def category(self) -> Category:
        return _CATEGORY_BY_TYPE[self]

    @property
    def is_debit_positive(self) -> bool:
        return self.category in (Category.ASSET, Category.EXPENSE)

    @property
    def is_profit_and_loss(self) -> bool:
        """Whether a trial balance holds the group as a year-to-date total."""
        return self.category in (Category.INCOME, Category.EXPENSE)


TYPES_BY_CATEGORY: dict[Category, tuple[GroupType, ...]] = {
    Category.ASSET: (
        GroupType.CASH_AND_BANK,
        GroupType.RECEIVABLES,
        GroupType.INVENTORY,
        GroupType.GST_INPUT,
        GroupType.OTHER_CURRENT_ASSET,
        GroupType.FIXED_ASSET,
        GroupType.OTHER_NON_CURRENT_ASSET,
    ),
    Category.LIABILITY: (
        GroupType.PAYABLES,
        GroupType.GST_OUTPUT,
        GroupType.TDS_PAYABLE,
        GroupType.SHORT_TERM_DEBT,
        GroupType.OTHER_CURRENT_LIABILITY,
        GroupType.LONG_TERM_DEBT,
        GroupType.OTHER_NON_CURRENT_LIABILITY,
    ),
    Category.EQUITY: (GroupType.EQUITY,),
    Category.INCOME: (GroupType.REVENUE, GroupType.OTHER_INCOME),
    Category.EXPENSE: (
        GroupType.COST_OF_SALES,
        GroupType.OPERATING_EXPENSE,
        GroupType.DEPRECIATION,
        GroupType.FINANCE_COST,
        GroupType.TAX_EXPENSE,
    ),
}

_CATEGORY_BY_TYPE = {
    group_type: category for category, group_types in TYPES_BY_CATEGORY.items() for group_type in group_types
}


def convert_to_natural_sign(debit_positive_amount: Decimal, group_type: GroupType) -> Decimal:
    return debit_positive_amount if group_type.is_debit_positive else -debit_positive_amount
