"""The threads of a worker process. Each job name has its own, so a slow job delays only its own kind."""

import time
from collections.abc import Callable, Mapping, Sequence
from functools import partial
from threading import Event, Thread

import psycopg
import structlog
from sqlalchemy.orm import Session

from tieout.config import Settings
from tieout.database import SessionFactory, build_psycopg_url
from tieout.jobs.execution import JobType, run_next_job
from tieout.jobs.queue import JOBS_CHANNEL

MaintenanceTask = Callable[[Session, Settings], None]

# New jobs are announced by NOTIFY. Polling finds delayed jobs, retries and the jobs of a dead worker.
POLL_INTERVAL_SECONDS = 2
MAINTENANCE_INTERVAL_SECONDS = 3600
SHUTDOWN_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class JobRunner:
    def __init__(
        self,
        session_factory: SessionFactory,
        settings: Settings,
        job_types: Mapping[str, JobType],
        maintenance_tasks: Sequence[MaintenanceTask],
    ) -> None:
        self._session_factory = session_factory
        self._settings = settings
        self._job_types = job_types
        self._maintenance_tasks = maintenance_tasks
        self._wake_events = {name: Event() for name in job_types}
        self._stop_event = Event()
        self._threads: list[Thread] = []

    def start(self) -> None:
        steps: list[Callable[[], None]] = [self._listen_for_jobs, self._run_maintenance]
        for name, job_type in self._job_types.items():
            steps += [partial(self._run_or_wait_for_job, name)] * job_type.thread_count
        self._threads = [
            Thread(target=self._repeat_until_stopped, args=[step], daemon=True) for step in steps
        ]
        for thread in self._threads:
            thread.start()

    def stop(self) -> None:
        """Wait up to SHUTDOWN_TIMEOUT_SECONDS for running jobs. Another worker retries the rest."""
        self._stop_event.set()
        for wake_event in self._wake_events.values():
            wake_event.set()
        deadline = time.monotonic() + SHUTDOWN_TIMEOUT_SECONDS
        for thread in self._threads:
            thread.join(max(0, deadline - time.monotonic()))

    def _repeat_until_stopped(self, step: Callable[[], None]) -> None:
        while not self._stop_event.is_set():
            try:
                step()
            except Exception as error:
                # Usually a lost database connection. The next step opens a new one.
                logger.error("worker_step_failed", exc_info=error)
                self._stop_event.wait(POLL_INTERVAL_SECONDS)

    def _run_or_wait_for_job(self, name: str) -> None:
        wake_event = self._wake_events[name]
        wake_event.clear()
        has_run_job = run_next_job(self._session_factory, self._settings, name, self._job_types[name])
        if not has_run_job and not self._stop_event.is_set():
            wake_event.wait(POLL_INTERVAL_SECONDS)

    def _listen_for_jobs(self) -> None:
        with psycopg.connect(build_psycopg_url(self._settings.database_url), autocommit=True) as connection:
            connection.execute(f"LISTEN {JOBS_CHANNEL}")
            while not self._stop_event.is_set():
                for notification in connection.notifies(timeout=0.25):
                    if notification.payload in self._wake_events:
                        self._wake_events[notification.payload].set()

    def _run_maintenance(self) -> None:
        for task in self._maintenance_tasks:
            try:
                with self._session_factory.begin() as session:
                    task(session, self._settings)
            except Exception as error:
                logger.error("maintenance_failed", task_name=task.__name__, exc_info=error)
        self._stop_event.wait(MAINTENANCE_INTERVAL_SECONDS)
