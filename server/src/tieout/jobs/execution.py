"""Claims and runs one job.

An attempt is counted in a transaction of its own, so it also counts when the handler kills the process.
The handler then runs in a second transaction that locks the job's row and deletes it on success.
PostgreSQL releases that lock when the worker dies, which makes the job available again.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.config import Settings
from tieout.database import SessionFactory, get_current_time
from tieout.jobs.models import Job, JobPayload

MAX_ATTEMPT_COUNT = 5
# The delay after each attempt. The last one only postpones on_failure after the worker died.
_RETRY_DELAYS_SECONDS = (2, 8, 30, 120, 2)

logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class JobType:
    """How to run the jobs of one name. Neither callback may commit or roll back its session."""

    handler: Callable[[Session, Settings, JobPayload], None]
    # Called once, when the last attempt has failed.
    on_failure: Callable[[Session, JobPayload], None] | None = None
    thread_count: int = 1


def run_next_job(session_factory: SessionFactory, settings: Settings, name: str, job_type: JobType) -> bool:
    """Make one attempt at the oldest due job called `name`. Return False if none is due."""
    with session_factory.begin() as session:
        claimed_job = _claim_job(session, name)
    if claimed_job is None:
        return False
    with session_factory.begin() as session:
        # No row matches if this process stalled for so long that another worker claimed the job.
        query = select(Job).filter_by(id=claimed_job.id, attempt_count=claimed_job.attempt_count)
        job = session.scalar(query.with_for_update())
        if job is not None:
            _attempt_job(session, settings, job, job_type)
    return True


def _claim_job(session: Session, name: str) -> Job | None:
    query = select(Job).where(Job.name == name, Job.run_at <= get_current_time()).order_by(Job.run_at, Job.id)
    job = session.scalar(query.limit(1).with_for_update(skip_locked=True))
    if job is not None:
        job.attempt_count += 1
        job.run_at = _get_retry_time(job.attempt_count)
    return job


def _get_retry_time(attempt_count: int) -> datetime:
    delay_seconds = _RETRY_DELAYS_SECONDS[min(attempt_count, MAX_ATTEMPT_COUNT) - 1]
    return get_current_time() + timedelta(seconds=delay_seconds)


def _attempt_job(session: Session, settings: Settings, job: Job, job_type: JobType) -> None:
    # attempt_count exceeds the maximum when the worker died during the last attempt.
    can_run = job.attempt_count <= MAX_ATTEMPT_COUNT
    if can_run and _run_in_savepoint(session, job, lambda: job_type.handler(session, settings, job.payload)):
        logger.info("job_finished", job_name=job.name, job_id=job.id)
        session.delete(job)
    elif job.attempt_count < MAX_ATTEMPT_COUNT:
        job.run_at = _get_retry_time(job.attempt_count)
    else:
        logger.error("job_abandoned", job_name=job.name, job_id=job.id)
        if on_failure := job_type.on_failure:
            _run_in_savepoint(session, job, lambda: on_failure(session, job.payload))
        session.delete(job)


def _run_in_savepoint(session: Session, job: Job, callback: Callable[[], None]) -> bool:
    """Return whether `callback` succeeded. A failure discards its writes but keeps the lock on `job`."""
    job_logger = logger.bind(job_name=job.name, job_id=job.id, attempt_count=job.attempt_count)
    try:
        with session.begin_nested():
            callback()
    except Exception as error:
        job_logger.error("job_failed", exc_info=error)
        return False
    return True
