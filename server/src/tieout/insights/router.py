from fastapi import APIRouter
from sqlalchemy.orm import Session

from tieout.auth.access import CurrentUser, get_accessible_company
from tieout.auth.models import User
from tieout.companies.models import Company
from tieout.dependencies import DatabaseSession
from tieout.insights.reconciliation_insight import load_reconciliation_subject
from tieout.insights.schemas import InsightSummary, RefreshRequest, VarianceDetail
from tieout.insights.store import regenerate_insight
from tieout.insights.variance_detail import build_variance_detail, create_variance_subject
from tieout.ledger.entries import get_gl_group
from tieout.ledger.models import GlGroup
from tieout.reconciliations.queries import get_reconciliation
from tieout.variances.keys import VarianceKey, parse_variance_key

router = APIRouter(tags=["variances"])


@router.get("/variances/{variance_key}")
def get_variance(session: DatabaseSession, user: CurrentUser, variance_key: str) -> VarianceDetail:
    return build_variance_detail(session, *_resolve_variance_key(session, user, variance_key))


@router.post("/insights/refresh")
def refresh_insight(session: DatabaseSession, user: CurrentUser, request: RefreshRequest) -> InsightSummary:
    if request.reconciliation_id is not None:
        reconciliation = get_reconciliation(session, user, request.reconciliation_id)
        subject = load_reconciliation_subject(session, reconciliation)
    else:
        company, gl_group, key = _resolve_variance_key(session, user, request.variance_key or "")
        subject = create_variance_subject(session, company, gl_group, key)
    return regenerate_insight(session, subject)


def _resolve_variance_key(session: Session, user: User, text: str) -> tuple[Company, GlGroup, VarianceKey]:
    key = parse_variance_key(text)
    gl_group = get_gl_group(session, user.company_ids, key.gl_group_id)
    return get_accessible_company(user, gl_group.company_id), gl_group, key
