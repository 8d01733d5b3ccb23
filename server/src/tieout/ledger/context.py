"""The company and period that a request is about."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from tieout.auth.access import CurrentUser, get_accessible_company
from tieout.companies.models import Company
from tieout.ledger.periods import FiscalCalendar
from tieout.ledger.schemas import FiscalYearInput, PeriodInput


@dataclass(frozen=True, slots=True)
class LedgerContext:
    company: Company
    month: date

    @property
    def calendar(self) -> FiscalCalendar:
        return FiscalCalendar(self.company.fiscal_year_start_month)


def create_context(company: Company, fiscal_year: int, period: int) -> LedgerContext:
    month = FiscalCalendar(company.fiscal_year_start_month).get_month(fiscal_year, period)
    return LedgerContext(company, month)


async def parse_context_query(
    user: CurrentUser,
    company_id: Annotated[UUID, Query(alias="companyId")],
    fiscal_year: Annotated[FiscalYearInput, Query(alias="fiscalYear")],
    period: Annotated[PeriodInput, Query()],
) -> LedgerContext:
    return create_context(get_accessible_company(user, company_id), fiscal_year, period)


RequestedContext = Annotated[LedgerContext, Depends(parse_context_query)]
