from typing import Annotated
from uuid import UUID

from pydantic import Field

from tieout.ledger.group_types import Category, GroupType
from tieout.schemas import ApiModel

FiscalYearInput = Annotated[int, Field(ge=1900, le=2200)]
PeriodInput = Annotated[int, Field(ge=1, le=12)]


class FiscalPeriod(ApiModel):
    fiscal_year: int
    period: int


class GlGroupSummary(ApiModel):
    id: UUID
    code: str
    name: str
    type: GroupType
    category: Category


class CompanySummary(ApiModel):
    id: UUID
    name: str
    currency: str
    fiscal_year_start_month: int
    imported_periods: list[FiscalPeriod] = Field(description="Oldest first.")
