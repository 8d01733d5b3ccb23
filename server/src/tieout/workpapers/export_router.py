from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from tieout.dependencies import AppSettings, DatabaseSession
from tieout.ledger.context import RequestedContext
from tieout.workpapers.audit_export import build_audit_export_response

router = APIRouter(tags=["audit export"])


@router.get("/audit-export", response_class=StreamingResponse)
def download_audit_export(
    session: DatabaseSession, settings: AppSettings, context: RequestedContext
) -> StreamingResponse:
    """A ZIP archive of the period's workbook and evidence files."""
    return build_audit_export_response(session, settings, context)
