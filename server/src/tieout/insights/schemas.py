from datetime import datetime
from decimal import Decimal
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tieout.ledger.comparisons import ComparisonMode
from tieout.ledger.entry_schemas import EntryFilterFields
from tieout.schemas import ApiModel
from tieout.variances.drivers import DriverKind, DriverPattern
from tieout.variances.schemas import ComparisonSummary, VarianceSummary


class InsightSummary(ApiModel):
    text: str
    model: str
    generated_at: datetime
    is_outdated: bool = Field(description="Its inputs changed and regenerating it failed.")


class RefreshRequest(ApiModel):
    reconciliation_id: UUID | None = None
    variance_key: str | None = None

    @model_validator(mode="after")
    def require_one_subject(self) -> Self:
        if (self.reconciliation_id is None) == (self.variance_key is None):
            raise ValueError("expected exactly one of reconciliationId and varianceKey")
        return self


class RangeSummary(ApiModel):
    label: str
    first_month: str = Field(description="A month such as 2026-12.")
    last_month: str


class PeriodAmount(RangeSummary):
    amount: Decimal | None = Field(description="Null when a month that it needs was never imported.")


class DriverRange(RangeSummary):
    entry_count: int
    amount: Decimal


class DriverSummary(ApiModel):
    kind: DriverKind
    label: str
    amount: Decimal
    pattern: DriverPattern | None
    entry_filter: EntryFilterFields | None = Field(description="For GET /ledger-entries.")
    current: DriverRange | None = Field(description="Null when the driver does not come from entries.")
    prior: DriverRange | None = Field(description="Null when `current` is the whole amount.")


class VarianceDetail(VarianceSummary):
    mode: ComparisonMode
    comparison: ComparisonSummary
    period_amounts: list[PeriodAmount] = Field(description="Six comparable periods, oldest first.")
    drivers: list[DriverSummary] = Field(description="They sum to `change`.")
    entry_range: RangeSummary | None = Field(description="The current side's entries, if it has any.")
    reconciliation_id: UUID | None
    insight: InsightSummary | None = Field(description="Null when generating it has never succeeded.")
