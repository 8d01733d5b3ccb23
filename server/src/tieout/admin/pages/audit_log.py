"""The audit log, newest first."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import func, select

from tieout.admin.rendering import render_page
from tieout.audit.models import AuditEntry
from tieout.dependencies import DatabaseSession
from tieout.schemas import TextInput

PAGE_SIZE = 50

router = APIRouter()


@router.get("/audit-log")
def list_audit_entries(
    request: Request,
    session: DatabaseSession,
    search: TextInput = "",
    before: Annotated[int | None, Query(ge=1, lt=2**63)] = None,
) -> Response:
    searched_text = func.concat_ws(
        " ", AuditEntry.actor_email, AuditEntry.action, AuditEntry.subject, AuditEntry.details
    )
    query = select(AuditEntry).where(searched_text.icontains(search.strip(), autoescape=True))
    if before is not None:
        query = query.where(AuditEntry.id < before)
    entries = session.scalars(query.order_by(AuditEntry.id.desc()).limit(PAGE_SIZE + 1)).all()
    return render_page(
        request,
        "audit_log.html",
        entries=entries[:PAGE_SIZE],
        has_older_entries=len(entries) > PAGE_SIZE,
        is_first_page=before is None,
        search=search,
    )
