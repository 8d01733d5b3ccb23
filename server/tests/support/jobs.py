"""Runs queued jobs in the test's own thread."""

from sqlalchemy import select, update
from structlog.testing import capture_logs

from tieout.database import get_current_time
from tieout.jobs.execution import run_next_job
from tieout.jobs.models import Job


def run_queued_jobs(session_factory, settings, job_types, *, should_raise=True):
    """Run jobs until none is left, without their delays. `should_raise` re-raises a handler's exception."""
    while name := make_oldest_job_due(session_factory, job_types):
        with capture_logs() as log_entries:
            run_next_job(session_factory, settings, name, job_types[name])
        errors = [entry["exc_info"] for entry in log_entries if entry["event"] == "job_failed"]
        if errors and should_raise:
            raise errors[0]


def make_oldest_job_due(session_factory, job_types):
    """Return the job's name, or None if the queue has no job of `job_types`."""
    oldest_job_id = select(Job.id).where(Job.name.in_(job_types)).order_by(Job.id).limit(1).scalar_subquery()
    statement = update(Job).where(Job.id == oldest_job_id).values(run_at=get_current_time())
    with session_factory.begin() as session:
        return session.scalar(statement.returning(Job.name))
