import os
import socket
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path
from threading import Event
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from tests.support.database import create_migrated_database
from tests.support.waiting import wait_until
from tieout.auth.models import Role
from tieout.auth.reset import request_password_reset
from tieout.auth.users import create_user
from tieout.database import create_database_engine, create_session_factory
from tieout.jobs import runner
from tieout.jobs.execution import JobType
from tieout.jobs.queue import enqueue_job

OTHER_CONNECTIONS = "FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"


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


@pytest.fixture
def start_worker_process(settings, session):
    with ExitStack() as stack:

        def start(smtp_port):
            environment = os.environ | {
                "DATABASE_URL": settings.database_url,
                "SECRET_KEY": settings.secret_key.get_secret_value(),
                "STORAGE_DIRECTORY": str(settings.storage_directory),
                "SMTP_HOST": "127.0.0.1",
                "SMTP_PORT": str(smtp_port),
                "SMTP_SECURITY": "none",
            }
            command = [Path(sys.executable).with_name("tieout"), "run-worker"]
            process = stack.enter_context(subprocess.Popen(command, env=environment))
            stack.callback(process.kill)
            return process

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


def test_job_resumes_after_the_worker_is_killed(start_worker_process, session, smtp_server):
    create_user(session, "asha@example.com", "Asha", Role.MAKER)
    request_password_reset(session, "asha@example.com", "192.0.2.1")
    session.commit()
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        unresponsive_server.settimeout(30)
        worker = start_worker_process(unresponsive_server.getsockname()[1])
        with unresponsive_server.accept()[0]:
            worker.kill()

    start_worker_process(smtp_server.port)

    wait_until(lambda: len(smtp_server.messages) == 1)


def test_worker_exits_cleanly_on_sigterm(start_worker_process, engine, smtp_server):
    wait_until(lambda: not is_listening(engine))
    worker = start_worker_process(smtp_server.port)
    wait_until(lambda: is_listening(engine))

    worker.terminate()

    assert worker.wait(30) == 0
