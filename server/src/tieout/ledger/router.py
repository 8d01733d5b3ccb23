from collections import defaultdict
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from tieout.auth.access import CurrentUser
from tieout.dependencies import DatabaseSession
from tieout.ledger.models import ImportedPeriod
from tieout.ledger.periods import FiscalCalendar
from tieout.ledger.schemas import CompanySummary, FiscalPeriod

router = APIRouter(tags=["ledger"])


@router.get("/companies")
def list_companies(session: DatabaseSession, user: CurrentUser) -> list[CompanySummary]:
    calendars = {company.id: FiscalCalendar(company.fiscal_year_start_month) for company in user.companies}
    query = select(ImportedPeriod.company_id, ImportedPeriod.month).where(
        ImportedPeriod.company_id.in_(calendars)
    )
    periods_by_company: dict[UUID, list[FiscalPeriod]] = defaultdict(list)
    for company_id, month in session.execute(query.order_by(ImportedPeriod.month)):
        calendar = calendars[company_id]
        period = FiscalPeriod(fiscal_year=calendar.get_fiscal_year(month), period=calendar.get_period(month))
        periods_by_company[company_id].append(period)
    return [
        CompanySummary(
            id=company.id,
            name=company.name,
            currency=company.currency,
            fiscal_year_start_month=company.fiscal_year_start_month,
            imported_periods=periods_by_company[company.id],
        )
        for company in user.companies
    ]
