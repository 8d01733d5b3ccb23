from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import select

from tests.support.jobs import make_oldest_job_due, run_queued_jobs
from tieout.companies.service import create_company, find_company_by_name
from tieout.database import get_current_time
from tieout.jobs.execution import JobType, run_next_job
from tieout.jobs.models import Job
from tieout.jobs.queue import enqueue_job


@pytest.fixture
def queued_job(session):
    enqueue_job(session, "example", {"value": 1})
    session.commit()


@pytest.fixture
def run_once(session_factory, settings):
    return lambda job_type: run_next_job(session_factory, settings, "example", job_type)


@pytest.fixture
def run_all(session_factory, settings):
    return lambda job_type: run_queued_jobs(
        session_factory, settings, {"example": job_type}, should_raise=False
    )


def test_job_runs_once_with_its_payload(queued_job, run_all):
    handler = Mock()

    run_all(JobType(handler))

    assert [call.args[2] for call in handler.call_args_list] == [{"value": 1}]


def test_job_of_a_rolled_back_transaction_does_not_run(session, run_once):
    enqueue_job(session, "example", {})
    session.rollback()

    assert not run_once(JobType(Mock()))


@pytest.mark.parametrize(("elapsed_seconds", "is_expected_to_run"), [(30, False), (61, True)])
def test_delayed_job_runs_after_its_delay(session, run_once, elapsed_seconds, is_expected_to_run):
    enqueue_job(session, "example", {}, delay=timedelta(minutes=1))
    session.commit()

    with time_machine.travel(get_current_time() + timedelta(seconds=elapsed_seconds)):
        assert run_once(JobType(Mock())) == is_expected_to_run


def test_failed_attempt_writes_nothing(queued_job, run_once, session):
    def write_and_fail(job_session, _settings, _payload):
        create_company(job_session, "Nilgiri Tea", "INR", 4)
        raise OSError

    run_once(JobType(write_and_fail))

    assert find_company_by_name(session, "Nilgiri Tea") is None


def test_retry_delay_grows(queued_job, run_once, session, session_factory):
    delays = []
    with time_machine.travel(get_current_time(), tick=False):
        for _ in range(4):
            make_oldest_job_due(session_factory, ["example"])
            run_once(JobType(Mock(side_effect=OSError)))
            delays.append((session.scalar(select(Job.run_at)) - get_current_time()).total_seconds())

    assert delays == [2, 8, 30, 120]


def test_job_that_always_fails_stops_after_five_attempts(queued_job, run_all):
    job_type = JobType(Mock(side_effect=OSError), on_failure=Mock())

    run_all(job_type)

    assert (job_type.handler.call_count, job_type.on_failure.call_count) == (5, 1)


def test_failing_on_failure_callback_is_not_retried(queued_job, run_all):
    job_type = JobType(Mock(side_effect=OSError), on_failure=Mock(side_effect=OSError))

    run_all(job_type)

    assert job_type.on_failure.call_count == 1


def test_job_that_terminates_the_worker_stops_after_five_attempts(queued_job, run_once, session_factory):
    job_type = JobType(Mock(side_effect=SystemExit), on_failure=Mock())

    while make_oldest_job_due(session_factory, ["example"]):
        with suppress(SystemExit):
            run_once(job_type)

    assert (job_type.handler.call_count, job_type.on_failure.call_count) == (5, 1)


def test_running_job_is_not_claimed_again_after_its_retry_time(queued_job, run_once):
    claim_results = []

    def claim_concurrently(*_):
        with time_machine.travel(get_current_time() + timedelta(hours=1)):
            claim_results.append(run_once(JobType(Mock())))

    run_once(JobType(claim_concurrently))

    assert claim_results == [False]
