"""Ratios of two totals. Balances are closing balances, and no ratio is annualised."""

from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum

from tieout.ledger.metrics.results import FigureUnit, MetricUnavailableError, MetricValue
from tieout.ledger.metrics.snapshot import LedgerSnapshot
from tieout.ledger.metrics.totals import Total, calculate_total, get_total_label, is_balance_total
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, get_last_day


class Ratio(StrEnum):
    GROSS_MARGIN = "gross_margin"
    EBITDA_MARGIN = "ebitda_margin"
    OPERATING_MARGIN = "operating_margin"
    PRETAX_MARGIN = "pretax_margin"
    NET_MARGIN = "net_margin"
    CURRENT_RATIO = "current_ratio"
    QUICK_RATIO = "quick_ratio"
    CASH_RATIO = "cash_ratio"
    DEBT_TO_EQUITY = "debt_to_equity"
    RETURN_ON_EQUITY = "return_on_equity"
    RETURN_ON_CAPITAL = "return_on_capital"
    RETURN_ON_ASSETS = "return_on_assets"
    ASSET_TURNOVER = "asset_turnover"
    INVENTORY_TURNOVER = "inventory_turnover"
    RECEIVABLES_TURNOVER = "receivables_turnover"
    PAYABLES_TURNOVER = "payables_turnover"
    INVENTORY_DAYS = "inventory_days"
    RECEIVABLE_DAYS = "receivable_days"
    PAYABLE_DAYS = "payable_days"
    INTEREST_COVER = "interest_cover"


@dataclass(frozen=True, slots=True)
class RatioDefinition:
    label: str
    numerator: Total
    denominator: Total
    unit: FigureUnit = FigureUnit.RATIO

    @property
    def is_balance(self) -> bool:
        return is_balance_total(self.numerator) and is_balance_total(self.denominator)


RATIOS = {
    Ratio.GROSS_MARGIN: RatioDefinition(
        "Gross margin", Total.GROSS_PROFIT, Total.REVENUE, FigureUnit.PERCENT
    ),
    Ratio.EBITDA_MARGIN: RatioDefinition("EBITDA margin", Total.EBITDA, Total.REVENUE, FigureUnit.PERCENT),
    Ratio.OPERATING_MARGIN: RatioDefinition(
        "Operating margin", Total.EBIT, Total.REVENUE, FigureUnit.PERCENT
    ),
    Ratio.PRETAX_MARGIN: RatioDefinition(
        "Pre-tax margin", Total.PROFIT_BEFORE_TAX, Total.REVENUE, FigureUnit.PERCENT
    ),
    Ratio.NET_MARGIN: RatioDefinition("Net margin", Total.NET_PROFIT, Total.REVENUE, FigureUnit.PERCENT),
    Ratio.CURRENT_RATIO: RatioDefinition("Current ratio", Total.CURRENT_ASSETS, Total.CURRENT_LIABILITIES),
    Ratio.QUICK_RATIO: RatioDefinition("Quick ratio", Total.CURRENT_ASSETS, Total.CURRENT_LIABILITIES),
    Ratio.CASH_RATIO: RatioDefinition("Cash ratio", Total.CASH_AND_BANK, Total.CURRENT_LIABILITIES),
    Ratio.DEBT_TO_EQUITY: RatioDefinition("Debt to equity", Total.DEBT, Total.NET_WORTH),
    Ratio.RETURN_ON_EQUITY: RatioDefinition(
        "Return on equity", Total.NET_PROFIT, Total.NET_WORTH, FigureUnit.PERCENT
    ),
    Ratio.RETURN_ON_CAPITAL: RatioDefinition(
        "Return on capital employed", Total.EBIT, Total.CAPITAL_EMPLOYED, FigureUnit.PERCENT
    ),
    Ratio.RETURN_ON_ASSETS: RatioDefinition(
        "Return on assets", Total.NET_PROFIT, Total.ASSETS, FigureUnit.PERCENT
    ),
    Ratio.ASSET_TURNOVER: RatioDefinition("Asset turnover", Total.REVENUE, Total.ASSETS),
    Ratio.INVENTORY_TURNOVER: RatioDefinition("Inventory turnover", Total.COST_OF_SALES, Total.INVENTORY),
    Ratio.RECEIVABLES_TURNOVER: RatioDefinition("Receivables turnover", Total.REVENUE, Total.RECEIVABLES),
    Ratio.PAYABLES_TURNOVER: RatioDefinition("Payables turnover", Total.COST_OF_SALES, Total.PAYABLES),
    Ratio.INVENTORY_DAYS: RatioDefinition(
        "Inventory days", Total.INVENTORY, Total.COST_OF_SALES, FigureUnit.DAYS
    ),
    Ratio.RECEIVABLE_DAYS: RatioDefinition(
        "Receivable days", Total.RECEIVABLES, Total.REVENUE, FigureUnit.DAYS
    ),
    Ratio.PAYABLE_DAYS: RatioDefinition("Payable days", Total.PAYABLES, Total.COST_OF_SALES, FigureUnit.DAYS),
    Ratio.INTEREST_COVER: RatioDefinition("Interest cover", Total.EBIT, Total.FINANCE_COST),
}

# An overdrawn bank balance moves from cash to short-term debt, which raises each of these by its amount.
_TOTALS_RAISED_BY_OVERDRAFT = (
    Total.CASH_AND_BANK,
    Total.CURRENT_ASSETS,
    Total.ASSETS,
    Total.CURRENT_LIABILITIES,
    Total.DEBT,
)
_OVERDRAFT_NOTE = "An overdrawn bank balance is counted as short-term debt."


def calculate_ratio(snapshot: LedgerSnapshot, ratio: Ratio, months: MonthRange) -> MetricValue:
    definition = RATIOS[ratio]
    numerator = _calculate_input(snapshot, definition.numerator, months)
    numerator_label = get_total_label(definition.numerator)
    if ratio is Ratio.QUICK_RATIO:
        inventory = calculate_total(snapshot, Total.INVENTORY, months)
        sources = tuple(source for source in numerator.sources if source not in inventory.sources)
        numerator = replace(numerator, value=numerator.value - inventory.value, sources=sources)
        numerator_label = "Current assets less inventory"
    denominator = _calculate_input(snapshot, definition.denominator, months)
    quotient = divide_values(
        (numerator_label, numerator), (get_total_label(definition.denominator), denominator), definition.unit
    )
    if definition.unit is FigureUnit.DAYS:
        return replace(quotient, value=quotient.value * count_days(months))
    return quotient


def divide_values(
    numerator: tuple[str, MetricValue], denominator: tuple[str, MetricValue], unit: FigureUnit
) -> MetricValue:
    """Divide two labelled values. A zero or negative base is refused as not meaningful."""
    numerator_label, dividend = numerator
    denominator_label, divisor = denominator
    if divisor.value <= 0:
        state = "zero" if divisor.value == 0 else "negative"
        raise MetricUnavailableError(
            f"The ratio is not meaningful: its base, {denominator_label}, is {state}."
        )
    scale = Decimal(100 if unit is FigureUnit.PERCENT else 1)
    return MetricValue(
        value=scale * dividend.value / divisor.value,
        sources=tuple(dict.fromkeys((*dividend.sources, *divisor.sources))),
        unit=unit,
        parts=((numerator_label, dividend.value), (denominator_label, divisor.value)),
        notes=tuple(dict.fromkeys((*dividend.notes, *divisor.notes))),
    )


def count_days(months: MonthRange) -> int:
    return (get_last_day(months.last) - months.first).days + 1


def _calculate_input(snapshot: LedgerSnapshot, total: Total, months: MonthRange) -> MetricValue:
    value = calculate_total(snapshot, total, months)
    if total not in _TOTALS_RAISED_BY_OVERDRAFT:
        return value
    cash_sources = calculate_total(snapshot, Total.CASH_AND_BANK, months).sources
    overdrawn_sources = [source for source in cash_sources if source.amount < 0]
    if not overdrawn_sources:
        return value
    return replace(
        value,
        value=value.value - sum((source.amount for source in overdrawn_sources), ZERO),
        sources=(*value.sources, *overdrawn_sources),
        notes=(*value.notes, _OVERDRAFT_NOTE),
    )
