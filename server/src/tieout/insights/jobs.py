"""Regenerates a company's insights in the worker after its ledger changed."""

from itertools import islice
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.config import Settings
from tieout.insights.models import Insight
from tieout.insights.reconciliation_insight import get_reconciliation_insight
from tieout.insights.store import get_current_insight
from tieout.insights.variance_detail import create_variance_subject
from tieout.jobs.models import JobPayload
from tieout.jobs.queue import enqueue_job
from tieout.ledger.models import GlGroup, ImportedPeriod
from tieout.reconciliations.models import Reconciliation
from tieout.variances.keys import parse_variance_key

REGENERATE_INSIGHTS_JOB = "regenerate_insights"
REGENERATE_INSIGHT_BATCH_JOB = "regenerate_insight_batch"

# A batch holds the locks on its insights until it commits, and a reader of one of them waits for that.
_BATCH_SIZE = 10


def enqueue_insight_batches(session: Session, _settings: Settings, payload: JobPayload) -> None:
    """Queue every stored insight of the company, and every reconciliation of its latest period."""
    company_id = UUID(str(payload["company_id"]))
    latest_month = select(func.max(ImportedPeriod.month)).where(ImportedPeriod.company_id == company_id)
    reconciliation_ids = session.scalars(
        select(Reconciliation.id)
        .outerjoin(Insight)
        .where(
            Reconciliation.company_id == company_id,
            or_(Insight.id.is_not(None), Reconciliation.month == latest_month.scalar_subquery()),
        )
        .order_by(Reconciliation.month.desc())
    ).all()
    variance_keys = session.scalars(
        select(Insight.variance_key).where(
            Insight.company_id == company_id, Insight.variance_key.is_not(None)
        )
    ).all()
    for field_name, keys in (("reconciliation_ids", reconciliation_ids), ("variance_keys", variance_keys)):
        texts = map(str, keys)
        while batch := list(islice(texts, _BATCH_SIZE)):
            enqueue_job(session, REGENERATE_INSIGHT_BATCH_JOB, {field_name: batch})


def regenerate_insight_batch(session: Session, _settings: Settings, payload: JobPayload) -> None:
    reconciliation_ids = [UUID(text) for text in payload.get("reconciliation_ids", [])]
    for reconciliation in session.scalars(
        select(Reconciliation).where(Reconciliation.id.in_(reconciliation_ids))
    ).all():
        get_reconciliation_insight(session, reconciliation)
    for key in map(parse_variance_key, payload.get("variance_keys", [])):
        # A change of mapping can have removed the group.
        if gl_group := session.get(GlGroup, key.gl_group_id):
            company = session.get_one(Company, gl_group.company_id)
            get_current_insight(session, create_variance_subject(session, company, gl_group, key))
