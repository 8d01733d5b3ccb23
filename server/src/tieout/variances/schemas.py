from decimal import Decimal

from pydantic import Field

from tieout.ledger.comparisons import Basis, ComparisonMode
from tieout.ledger.schemas import GlGroupSummary
from tieout.schemas import ApiModel


class ComparisonSummary(ApiModel):
    basis: Basis
    current_label: str
    prior_label: str
    missing_months: list[str] = Field(description='The months to import, such as "Nov 2026".')


class VarianceSummary(ApiModel):
    variance_key: str
    gl_group: GlGroupSummary
    current: Decimal | None = Field(description="Null when a month that it needs was never imported.")
    prior: Decimal | None
    change: Decimal | None
    change_pct: Decimal | None = Field(description="Null when prior is 0 or an amount is missing.")
    is_favourable: bool | None = Field(description="Null for no change and for balance sheet groups.")


class VarianceList(ApiModel):
    mode: ComparisonMode
    balance_sheet: ComparisonSummary
    profit_and_loss: ComparisonSummary
    items: list[VarianceSummary] = Field(description="Largest absolute change first.")
