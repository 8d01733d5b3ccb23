from contextlib import ExitStack
from threading import Event
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from tests.support.database import create_migrated_database
from tests.support.waiting import wait_until
from tieout.database import create_database_engine, create_session_factory
from tieout.jobs import runner
from tieout.jobs.execution import JobType
from tieout.jobs.queue import enqueue_job

OTHER_CONNECTIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
)


@pytest.fixture(scope="module")
def settings(settings):
    """Use a separate database, because one test terminates its connections."""
    with create_migrated_database() as database_url:
        yield settings.model_copy(update={"database_url": database_url})


@pytest.fixture(scope="module")
def engine(settings):
    engine = create_database_engine(settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def start_runner(engine, settings, session):
    with ExitStack() as stack:

        def start(job_types, maintenance_tasks=()):
            job_runner = runner.JobRunner(
                create_session_factory(engine), settings, job_types, maintenance_tasks
            )
            job_runner.start()
            stack.callback(job_runner.stop)
            wait_until(lambda: is_listening(engine))

        yield start


def is_listening(engine):
    with engine.connect() as connection:
        query = f"SELECT count(*) {OTHER_CONNECTIONS} AND query = 'LISTEN tieout_jobs' AND state = 'idle'"
        return connection.scalar(text(query)) > 0


def queue_job(session, name):
    enqueue_job(session, name, {})
    session.commit()


def test_notification_wakes_an_idle_worker(start_runner, session, monkeypatch):
    monkeypatch.setattr(runner, "POLL_INTERVAL_SECONDS", 3600)
    handler = Mock()
    start_runner({"mail": JobType(handler)})

    queue_job(session, "mail")

    wait_until(lambda: handler.called)


def test_long_jobs_do_not_delay_another_kind(start_runner, session):
    mail_sent = Event()
    start_runner(
        {"import": JobType(lambda *_: mail_sent.wait(60)), "mail": JobType(lambda *_: mail_sent.set())}
    )

    for name in ["import"] * 5 + ["mail"]:
        queue_job(session, name)

    assert mail_sent.wait(30)


def test_worker_continues_after_its_connections_are_terminated(start_runner, session):
    handler = Mock()
    start_runner({"mail": JobType(handler)})

    session.execute(text(f"SELECT pg_terminate_backend(pid) {OTHER_CONNECTIONS}"))
    queue_job(session, "mail")

    wait_until(lambda: handler.called)


def test_failing_maintenance_task_does_not_skip_the_next(start_runner):
    next_task = Mock()

    start_runner({}, [Mock(side_effect=OSError, __name__="fail"), next_task])

    wait_until(lambda: next_task.called)
