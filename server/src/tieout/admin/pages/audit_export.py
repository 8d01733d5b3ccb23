"""Downloads a period's workbook and evidence for auditors."""

from datetime import date

from fastapi import APIRouter, Request, Response
from sqlalchemy import func, select

from tieout.admin.access import Administrator, RequestedCompany
from tieout.admin.rendering import render_page
from tieout.audit.log import record_action
from tieout.dependencies import AppSettings, DatabaseSession
from tieout.ledger.context import LedgerContext
from tieout.ledger.periods import format_month
from tieout.reconciliations.models import Reconciliation
from tieout.reconciliations.rules import ReconciliationStatus
from tieout.workpapers.audit_export import build_audit_export_response

router = APIRouter(prefix="/companies/{company_id}/audit-export")


@router.get("")
def list_periods(request: Request, session: DatabaseSession, company: RequestedCompany) -> Response:
    approved_count = func.count().filter(Reconciliation.status == ReconciliationStatus.APPROVED)
    query = (
        select(Reconciliation.month, approved_count, func.count())
        .where(Reconciliation.company_id == company.id)
        .group_by(Reconciliation.month)
        .order_by(Reconciliation.month.desc())
    )
    return render_page(request, "audit_export.html", company=company, rows=session.execute(query).all())


@router.get("/{month}")
def download_period(
    session: DatabaseSession,
    settings: AppSettings,
    administrator: Administrator,
    company: RequestedCompany,
    month: date,
) -> Response:
    response = build_audit_export_response(session, settings, LedgerContext(company, month))
    record_action(session, administrator.email, "Downloaded audit export", company.name, format_month(month))
    return response
