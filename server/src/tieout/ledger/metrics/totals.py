"""Totals of GL groups, from trial balances alone."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from tieout.ledger.group_types import TYPES_BY_CATEGORY, Category, GroupType, convert_to_natural_sign
from tieout.ledger.history import BalanceHistory, list_activity_terms
from tieout.ledger.metrics.results import MetricValue, MissingPeriodError, Source, sum_sources
from tieout.ledger.metrics.snapshot import LedgerReader, LedgerSnapshot
from tieout.ledger.models import AccountBalance
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange


class Total(StrEnum):
    REVENUE = "revenue"
    OTHER_INCOME = "other_income"
    INCOME = "income"
    EXPENSES = "expenses"
    COST_OF_SALES = "cost_of_sales"
    OPERATING_EXPENSES = "operating_expenses"
    DEPRECIATION = "depreciation"
    FINANCE_COST = "finance_cost"
    TAX_EXPENSE = "tax_expense"
    GROSS_PROFIT = "gross_profit"
    EBITDA = "ebitda"
    EBIT = "ebit"
    PROFIT_BEFORE_TAX = "profit_before_tax"
    NET_PROFIT = "net_profit"
    CASH_AND_BANK = "cash_and_bank"
    RECEIVABLES = "receivables"
    INVENTORY = "inventory"
    CURRENT_ASSETS = "current_assets"
    FIXED_ASSETS = "fixed_assets"
    NON_CURRENT_ASSETS = "non_current_assets"
    ASSETS = "assets"
    PAYABLES = "payables"
    CURRENT_LIABILITIES = "current_liabilities"
    NON_CURRENT_LIABILITIES = "non_current_liabilities"
    LIABILITIES = "liabilities"
    SHORT_TERM_DEBT = "short_term_debt"
    LONG_TERM_DEBT = "long_term_debt"
    DEBT = "debt"
    EQUITY = "equity"
    NET_WORTH = "net_worth"
    NET_DEBT = "net_debt"
    WORKING_CAPITAL = "working_capital"
    CAPITAL_EMPLOYED = "capital_employed"


@dataclass(frozen=True, slots=True)
class TypeTotal:
    """The sum of all groups of some types."""

    label: str
    group_types: tuple[GroupType, ...]


@dataclass(frozen=True, slots=True)
class DerivedTotal:
    """The sum of some totals less others."""

    label: str
    added: tuple[Total, ...]
    subtracted: tuple[Total, ...] = ()


_CURRENT_ASSET_TYPES = (
    GroupType.CASH_AND_BANK,
    GroupType.RECEIVABLES,
    GroupType.INVENTORY,
    GroupType.GST_INPUT,
    GroupType.OTHER_CURRENT_ASSET,
)
_CURRENT_LIABILITY_TYPES = (
    GroupType.PAYABLES,
    GroupType.GST_OUTPUT,
    GroupType.TDS_PAYABLE,
    GroupType.SHORT_TERM_DEBT,
    GroupType.OTHER_CURRENT_LIABILITY,
)

TYPE_TOTALS = {
    Total.REVENUE: TypeTotal("Revenue", (GroupType.REVENUE,)),
    Total.OTHER_INCOME: TypeTotal("Other income", (GroupType.OTHER_INCOME,)),
    Total.INCOME: TypeTotal("Total income", TYPES_BY_CATEGORY[Category.INCOME]),
    Total.EXPENSES: TypeTotal("Total expenses", TYPES_BY_CATEGORY[Category.EXPENSE]),
    Total.COST_OF_SALES: TypeTotal("Cost of sales", (GroupType.COST_OF_SALES,)),
    Total.OPERATING_EXPENSES: TypeTotal("Operating expenses", (GroupType.OPERATING_EXPENSE,)),
    Total.DEPRECIATION: TypeTotal("Depreciation", (GroupType.DEPRECIATION,)),
    Total.FINANCE_COST: TypeTotal("Finance cost", (GroupType.FINANCE_COST,)),
    Total.TAX_EXPENSE: TypeTotal("Tax expense", (GroupType.TAX_EXPENSE,)),
    Total.CASH_AND_BANK: TypeTotal("Cash and bank", (GroupType.CASH_AND_BANK,)),
    Total.RECEIVABLES: TypeTotal("Receivables", (GroupType.RECEIVABLES,)),
    Total.INVENTORY: TypeTotal("Inventory", (GroupType.INVENTORY,)),
    Total.CURRENT_ASSETS: TypeTotal("Current assets", _CURRENT_ASSET_TYPES),
    Total.FIXED_ASSETS: TypeTotal("Net fixed assets", (GroupType.FIXED_ASSET,)),
    Total.NON_CURRENT_ASSETS: TypeTotal(
        "Non-current assets", (GroupType.FIXED_ASSET, GroupType.OTHER_NON_CURRENT_ASSET)
    ),
    Total.ASSETS: TypeTotal("Total assets", TYPES_BY_CATEGORY[Category.ASSET]),
    Total.PAYABLES: TypeTotal("Payables", (GroupType.PAYABLES,)),
    Total.CURRENT_LIABILITIES: TypeTotal("Current liabilities", _CURRENT_LIABILITY_TYPES),
    Total.NON_CURRENT_LIABILITIES: TypeTotal(
        "Non-current liabilities", (GroupType.LONG_TERM_DEBT, GroupType.OTHER_NON_CURRENT_LIABILITY)
    ),
    Total.LIABILITIES: TypeTotal("Total liabilities", TYPES_BY_CATEGORY[Category.LIABILITY]),
    Total.SHORT_TERM_DEBT: TypeTotal("Short-term debt", (GroupType.SHORT_TERM_DEBT,)),
    Total.LONG_TERM_DEBT: TypeTotal("Long-term debt", (GroupType.LONG_TERM_DEBT,)),
    Total.DEBT: TypeTotal("Debt", (GroupType.SHORT_TERM_DEBT, GroupType.LONG_TERM_DEBT)),
    Total.EQUITY: TypeTotal("Equity accounts", (GroupType.EQUITY,)),
}

DERIVED_TOTALS = {
    Total.GROSS_PROFIT: DerivedTotal("Gross profit", (Total.REVENUE,), (Total.COST_OF_SALES,)),
    Total.EBITDA: DerivedTotal("EBITDA", (Total.GROSS_PROFIT,), (Total.OPERATING_EXPENSES,)),
    Total.EBIT: DerivedTotal("Operating profit (EBIT)", (Total.EBITDA,), (Total.DEPRECIATION,)),
    Total.PROFIT_BEFORE_TAX: DerivedTotal(
        "Profit before tax", (Total.EBIT, Total.OTHER_INCOME), (Total.FINANCE_COST,)
    ),
    Total.NET_PROFIT: DerivedTotal("Net profit", (Total.INCOME,), (Total.EXPENSES,)),
    Total.NET_WORTH: DerivedTotal("Net worth", (Total.EQUITY, Total.NET_PROFIT)),
    Total.NET_DEBT: DerivedTotal("Net debt", (Total.DEBT,), (Total.CASH_AND_BANK,)),
    Total.WORKING_CAPITAL: DerivedTotal(
        "Working capital", (Total.CURRENT_ASSETS,), (Total.CURRENT_LIABILITIES,)
    ),
    Total.CAPITAL_EMPLOYED: DerivedTotal("Capital employed", (Total.ASSETS,), (Total.CURRENT_LIABILITIES,)),
}

PROFIT_TOTALS = (Total.GROSS_PROFIT, Total.EBITDA, Total.EBIT, Total.PROFIT_BEFORE_TAX, Total.NET_PROFIT)

STOCK_ADJUSTMENT_NOTE = "This is before stock adjustment: inventory has not moved this year."


def get_total_label(total: Total) -> str:
    return TYPE_TOTALS[total].label if total in TYPE_TOTALS else DERIVED_TOTALS[total].label


def is_balance_total(total: Total) -> bool:
    if total in TYPE_TOTALS:
        return not TYPE_TOTALS[total].group_types[0].is_profit_and_loss
    return total not in PROFIT_TOTALS


def calculate_total(snapshot: LedgerSnapshot, total: Total, months: MonthRange) -> MetricValue:
    """Return the activity in `months`, or for a balance sheet total the balance at their end."""
    if total in TYPE_TOTALS:
        gl_group_ids = [gl_group.id for gl_group in snapshot.list_groups(TYPE_TOTALS[total].group_types)]
        return sum_groups(snapshot.history, gl_group_ids, months, is_balance=is_balance_total(total))
    if is_balance_total(total):
        # A profit inside a balance is the year's profit so far.
        months = MonthRange(snapshot.history.calendar.get_year_start(months.last), months.last)
    definition = DERIVED_TOTALS[total]
    values = {
        part: calculate_total(snapshot, part, months) for part in (*definition.added, *definition.subtracted)
    }
    added_amount = sum((values[part].value for part in definition.added), ZERO)
    subtracted_amount = sum((values[part].value for part in definition.subtracted), ZERO)
    is_unadjusted = total in PROFIT_TOTALS and _is_before_stock_adjustment(snapshot, months.last)
    return MetricValue(
        value=added_amount - subtracted_amount,
        sources=tuple(source for value in values.values() for source in value.sources),
        parts=tuple((get_total_label(part), value.value) for part, value in values.items()),
        notes=(STOCK_ADJUSTMENT_NOTE,) if is_unadjusted else (),
    )


def sum_groups(
    history: BalanceHistory, gl_group_ids: Iterable[UUID], months: MonthRange, *, is_balance: bool
) -> MetricValue:
    terms = _list_terms(history, months, is_balance)
    if missing_months := [month for _, month in terms if month not in history.imported_months]:
        raise MissingPeriodError(missing_months)
    source_months = MonthRange(months.last, months.last) if is_balance else months
    balances = history.closing_balances
    sources = tuple(
        Source(
            gl_group_id,
            source_months,
            sum((sign * balances.get((gl_group_id, month), ZERO) for sign, month in terms), ZERO),
        )
        for gl_group_id in gl_group_ids
    )
    return MetricValue(sum_sources(sources), sources)


def sum_accounts(
    ledger: LedgerReader, account_ids: Collection[int], months: MonthRange, *, is_balance: bool
) -> MetricValue:
    """Sum trial balance rows. Each source is the accounts' share of their GL group."""
    history = ledger.snapshot.history
    gl_group_ids = dict.fromkeys(ledger.snapshot.accounts[key].gl_group_id for key in sorted(account_ids))
    if len(account_ids) == sum(len(ledger.snapshot.get_account_ids(key)) for key in gl_group_ids):
        return sum_groups(history, gl_group_ids, months, is_balance=is_balance)
    query = select(AccountBalance.account_id, AccountBalance.month, AccountBalance.amount).where(
        AccountBalance.account_id.in_(account_ids),
        AccountBalance.month.in_([month for _, month in _list_terms(history, months, is_balance)]),
    )
    balances: dict[tuple[UUID, date], Decimal] = {}
    for account_id, month, amount in ledger.session.execute(query):
        account = ledger.snapshot.accounts[account_id]
        key = (account.gl_group_id, month)
        balances[key] = balances.get(key, ZERO) + convert_to_natural_sign(amount, account.type)
    account_history = BalanceHistory(history.calendar, history.imported_months, balances)
    return sum_groups(account_history, gl_group_ids, months, is_balance=is_balance)


def _list_terms(history: BalanceHistory, months: MonthRange, is_balance: bool) -> Sequence[tuple[int, date]]:
    return [(1, months.last)] if is_balance else list_activity_terms(history.calendar, months)


def _is_before_stock_adjustment(snapshot: LedgerSnapshot, month: date) -> bool:
    """Whether inventory has stood still in the fiscal year up to `month` while cost of sales moved."""
    history = snapshot.history
    year_to_date = MonthRange(history.calendar.get_year_start(month), month)
    candidates = [year_to_date.shift(-1).first, *year_to_date.list_months()]
    stock_values = [
        calculate_total(snapshot, Total.INVENTORY, MonthRange(candidate, candidate)).value
        for candidate in candidates
        if candidate in history.imported_months
    ]
    is_constant = len(stock_values) > 1 and len(set(stock_values)) == 1 and stock_values[0] != 0
    return is_constant and calculate_total(snapshot, Total.COST_OF_SALES, year_to_date).value != 0
