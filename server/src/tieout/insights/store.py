"""Keeps each insight in step with its inputs, and keeps the old text when generating fails."""

from collections.abc import Callable
from dataclasses import dataclass
from hashlib import sha256
from importlib.metadata import version
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from tieout.companies.models import Company
from tieout.database import get_current_time
from tieout.errors import TieoutError
from tieout.insights.models import Insight
from tieout.insights.schemas import InsightSummary

# Part of every input hash, so that a release with new wording regenerates the stored texts.
MODEL_NAME = f"tieout-rules-{version('tieout')}"

logger = structlog.get_logger()


class InsightFailedError(TieoutError):
    status_code = 500
    code = "insight_failed"


@dataclass(frozen=True, slots=True)
class InsightSubject:
    company: Company
    key_column: InstrumentedAttribute[UUID | None] | InstrumentedAttribute[str | None]
    key: UUID | str
    # Whatever the text depends on besides the ledger. Its repr must be equal for equal values.
    inputs: object
    write_text: Callable[[], str]

    @property
    def input_hash(self) -> str:
        inputs = (MODEL_NAME, self.company.ledger_revision, self.company.currency, self.inputs)
        return sha256(repr(inputs).encode()).hexdigest()


def get_current_insight(session: Session, subject: InsightSubject) -> InsightSummary | None:
    """Return the stored insight, regenerating it first when its inputs changed."""
    query = select(Insight.text, Insight.model, Insight.generated_at, Insight.input_hash)
    stored = session.execute(query.where(subject.key_column == subject.key)).one_or_none()
    is_outdated = stored is None or stored.input_hash != subject.input_hash
    if is_outdated and (insight := _try_to_generate(session, subject)):
        return insight
    if stored is None:
        return None
    return InsightSummary(
        text=stored.text, model=stored.model, generated_at=stored.generated_at, is_outdated=is_outdated
    )


def regenerate_insight(session: Session, subject: InsightSubject) -> InsightSummary:
    insight = _try_to_generate(session, subject)
    if insight is None:
        raise InsightFailedError("This could not be refreshed. Try again in a moment.")
    return insight


def _try_to_generate(session: Session, subject: InsightSubject) -> InsightSummary | None:
    # Flushing first keeps a failure of the caller's own writes from passing as a failed insight.
    session.flush()
    try:
        with session.begin_nested():
            return _store_text(session, subject, subject.write_text())
    except Exception:
        # An insight is advisory: no failure of it may fail the edit or sign-off that shows it.
        logger.exception("insight_generation_failed", subject=str(subject.key))
        return None


def _store_text(session: Session, subject: InsightSubject, text: str) -> InsightSummary:
    generated_at = get_current_time()
    values = {
        "text": text,
        "model": MODEL_NAME,
        "input_hash": subject.input_hash,
        "generated_at": generated_at,
    }
    statement = insert(Insight).values(
        {"company_id": subject.company.id, subject.key_column.key: subject.key, **values}
    )
    session.execute(statement.on_conflict_do_update(index_elements=[subject.key_column], set_=values))
    return InsightSummary(text=text, model=MODEL_NAME, generated_at=generated_at, is_outdated=False)
