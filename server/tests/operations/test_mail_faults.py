"""Faults while a reset code is mailed."""

import socket

import pytest
from sqlalchemy import func, select

from tests.support.accounts import EMAIL, Device
from tests.support.smtp import run_smtp_server
from tieout.auth.models import Role
from tieout.auth.users import create_user
from tieout.jobs.models import Job


@pytest.fixture
def device(client, session, fast_password_hashing):
    create_user(session, EMAIL, "Asha Rao", Role.MAKER)
    session.commit()
    return Device(client)


@pytest.fixture
def closed_smtp_socket(smtp_server, settings, monkeypatch):
    """Reserves the port in SMTP_PORT without listening, so connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        monkeypatch.setattr(settings, "smtp_port", bound_socket.getsockname()[1])
        yield bound_socket


def count_jobs(session):
    return session.scalar(select(func.count(Job.id)))


def test_acknowledged_request_is_mailed_after_the_api_is_killed(device, start_api, smtp_server, run_jobs):
    api = start_api()
    Device(api.create_client()).request_reset()
    api.kill()

    run_jobs()

    assert device.confirm_reset(smtp_server.get_latest_code()).status_code == 204


def test_mail_of_a_killed_worker_is_sent_by_the_next(device, start_process, smtp_server):
    device.request_reset()
    smtp_server.greeting_event.clear()
    first_worker = start_process("run-worker")
    first_worker.wait_until(smtp_server.connection_event.is_set)

    first_worker.kill()
    smtp_server.greeting_event.set()

    start_process("run-worker").wait_until(lambda: smtp_server.messages)
    assert device.confirm_reset(smtp_server.get_latest_code()).status_code == 204


def test_worker_that_loses_its_connections_during_a_mail_sends_a_valid_code(
    device, start_process, smtp_server, session
):
    device.request_reset()
    smtp_server.greeting_event.clear()
    worker = start_process("run-worker")
    worker.wait_until(smtp_server.connection_event.is_set)

    worker.terminate_connections()
    smtp_server.greeting_event.set()

    worker.wait_until(lambda: count_jobs(session) == 0)
    # The interrupted attempt also delivers a mail, whose code the next attempt replaces.
    assert [device.confirm_reset(code).status_code for code in smtp_server.list_codes()].count(204) == 1


def test_mail_is_sent_once_the_smtp_server_is_up(device, closed_smtp_socket, start_process, settings):
    device.request_reset()
    worker = start_process("run-worker")
    failure = worker.wait_for_log_entry("job_failed")

    closed_smtp_socket.close()
    with run_smtp_server(settings.smtp_port) as restarted_server:
        worker.wait_until(lambda: restarted_server.messages)

    assert failure["exceptions"][0]["reason"] == "Connection refused"
    assert device.confirm_reset(restarted_server.get_latest_code()).status_code == 204


def test_mail_is_abandoned_when_the_smtp_server_stays_down(device, closed_smtp_socket, run_jobs, session):
    device.request_reset()

    run_jobs(should_raise=False)

    assert count_jobs(session) == 0
