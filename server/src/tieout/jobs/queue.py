"""Adds jobs to the queue."""

from datetime import timedelta

from sqlalchemy import func, insert, select
from sqlalchemy.orm import Session

from tieout.database import get_current_time
from tieout.jobs.models import Job, JobPayload

JOBS_CHANNEL = "tieout_jobs"


def enqueue_job(session: Session, name: str, payload: JobPayload, *, delay: timedelta | None = None) -> None:
    """Queue the job `name`. Workers see it only if the transaction of `session` commits."""
    run_at = get_current_time() + (delay or timedelta())
    session.execute(insert(Job).values(name=name, payload=payload, run_at=run_at))
    session.execute(select(func.pg_notify(JOBS_CHANNEL, name)))
