"""The start page, which lists the companies, and a company's settings."""

from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tieout.admin.access import Administrator, RequestedCompany
from tieout.admin.ledger_changes import has_signed_off_work, update_company
from tieout.admin.rendering import redirect_to, render_page
from tieout.audit.log import format_changes, format_fields, record_action
from tieout.auth.models import Role, User, company_access
from tieout.companies.models import Company
from tieout.companies.service import create_company, describe_company
from tieout.dependencies import DatabaseSession
from tieout.errors import RuleViolationError
from tieout.ledger.models import GlGroup, ImportedPeriod
from tieout.schemas import TextInput

router = APIRouter()


class CompanyForm(BaseModel):
    name: TextInput = ""
    currency: TextInput = "INR"
    fiscal_year_start_month: int = 4


@router.get("/")
def list_companies(request: Request, session: DatabaseSession) -> Response:
    latest_month = select(func.max(ImportedPeriod.month)).where(ImportedPeriod.company_id == Company.id)
    group_count = select(func.count()).where(GlGroup.company_id == Company.id)
    user_count = select(func.count()).where(
        company_access.c.company_id == Company.id,
        company_access.c.user_id == User.id,
        User.is_active,
        User.role != Role.ADMIN,
    )
    query = select(
        Company,
        latest_month.scalar_subquery().label("latest_month"),
        group_count.scalar_subquery().label("group_count"),
        user_count.scalar_subquery().label("user_count"),
    )
    return render_page(
        request, "companies.html", rows=session.execute(query.order_by(func.lower(Company.name))).all()
    )


@router.get("/companies/new")
def show_new_company(request: Request) -> Response:
    return render_page(request, "new_company.html", form=CompanyForm())


@router.post("/companies/new")
def add_company(
    request: Request,
    session: DatabaseSession,
    administrator: Administrator,
    form: Annotated[CompanyForm, Form()],
) -> Response:
    try:
        company = create_company(session, form.name, form.currency, form.fiscal_year_start_month)
    except RuleViolationError as error:
        return render_page(request, "new_company.html", error, form=form)
    details = format_fields(describe_company(company))
    record_action(session, administrator.email, "Created company", company.name, details)
    return redirect_to(f"/companies/{company.id}/imports", "company_created")


@router.get("/companies/{company_id}/settings")
def show_settings(request: Request, session: DatabaseSession, company: RequestedCompany) -> Response:
    return _render_settings(
        request, session, company, CompanyForm.model_validate(company, from_attributes=True)
    )


@router.post("/companies/{company_id}/settings")
def save_settings(
    request: Request,
    session: DatabaseSession,
    administrator: Administrator,
    company: RequestedCompany,
    form: Annotated[CompanyForm, Form()],
) -> Response:
    previous_fields = describe_company(company)
    try:
        update_company(
            session, company, administrator, form.name, form.currency, form.fiscal_year_start_month
        )
    except RuleViolationError as error:
        session.rollback()
        return _render_settings(request, session, company, form, error)
    if changes := format_changes(previous_fields, describe_company(company)):
        record_action(session, administrator.email, "Changed company", company.name, changes)
    return redirect_to(f"/companies/{company.id}/settings", "saved")


def _render_settings(
    request: Request,
    session: Session,
    company: Company,
    form: CompanyForm,
    error: RuleViolationError | None = None,
) -> Response:
    is_locked = has_signed_off_work(session, company)
    return render_page(
        request, "company_settings.html", error, company=company, form=form, is_locked=is_locked
    )
