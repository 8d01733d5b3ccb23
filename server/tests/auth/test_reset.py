from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests.support.accounts import EMAIL, NEW_PASSWORD, PASSWORD
from tieout.auth.models import ResetCode, Role
from tieout.auth.users import create_user
from tieout.database import get_current_time
from tieout.jobs.models import Job


@pytest.fixture
def receive_code(device, run_jobs, smtp_server):
    def receive(email=EMAIL):
        device.request_reset(email)
        run_jobs()
        return smtp_server.get_latest_code()

    return receive


@pytest.fixture
def code(user, receive_code):
    return receive_code()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_sets_the_new_password(device, code):
    device.confirm_reset(code)

    assert device.log_in(password=NEW_PASSWORD).status_code == 200


def test_previous_password_stops_working(device, code):
    device.confirm_reset(code)

    assert device.log_in(password=PASSWORD).status_code == 401


def test_mail_goes_to_the_account_address(user, receive_code, smtp_server):
    receive_code(" Asha.Rao@Example.com ")

    assert [message["To"] for message in smtp_server.messages] == [EMAIL]


def test_reset_ends_every_session(device, code):
    sessions = [device.log_in().json(), device.log_in().json()]

    device.confirm_reset(code)

    assert [device.list_companies(tokens).status_code for tokens in sessions] == [401, 401]


def test_code_is_single_use(device, code):
    device.confirm_reset(code)

    assert device.confirm_reset(code).json()["code"] == "invalid_code"


def test_code_is_stored_only_as_a_hash(session, code):
    stored_hash = session.scalars(select(ResetCode.code_hash)).one()

    assert len(stored_hash) == 64
    assert code not in stored_hash


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(590, 204), (601, 422)])
def test_code_is_valid_for_ten_minutes(device, code, elapsed_seconds, expected_status):
    with time_machine.travel(get_current_time() + timedelta(seconds=elapsed_seconds)):
        assert device.confirm_reset(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 204), (5, 422)])
def test_code_allows_five_attempts(device, code, wrong_guess_count, expected_status):
    for _ in range(wrong_guess_count):
        device.confirm_reset(get_wrong_code(code))

    assert device.confirm_reset(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(device, code, receive_code):
    receive_code()

    assert device.confirm_reset(code).status_code == 422


def test_code_does_not_reset_another_account(device, code, session, receive_code):
    create_user(session, "rohan@example.com", "Rohan", Role.CHECKER)
    session.commit()
    receive_code("rohan@example.com")

    assert device.confirm_reset(code, email="rohan@example.com").status_code == 422


@pytest.mark.parametrize(
    ("new_password", "expected_code"), [("7 chars", "password_too_short"), ("₹" * 25, "password_too_long")]
)
def test_unacceptable_password_is_refused(device, code, new_password, expected_code):
    assert device.confirm_reset(code, new_password=new_password).json()["code"] == expected_code


def test_unacceptable_password_does_not_use_up_the_code(device, code):
    for _ in range(5):
        device.confirm_reset(code, new_password="short")

    assert device.confirm_reset(code).status_code == 204


def test_known_and_unknown_addresses_get_the_same_reply(user, device):
    known, unknown = device.request_reset(), device.request_reset("nobody@example.com")

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_unknown_address_queues_the_same_job(device, session):
    device.request_reset("nobody@example.com")

    assert session.scalars(select(Job.name)).all() == ["send_reset_code"]


def test_wrong_code_and_unknown_address_get_the_same_refusal(device, code):
    wrong_code = device.confirm_reset(get_wrong_code(code))
    unknown_address = device.confirm_reset(code, email="nobody@example.com")

    assert wrong_code.json() == unknown_address.json()


def test_unknown_address_gets_no_mail(device, run_jobs, smtp_server):
    device.request_reset("nobody@example.com")
    run_jobs()

    assert smtp_server.messages == []


def test_deactivated_user_gets_no_mail(user, session, device, run_jobs, smtp_server):
    user.is_active = False
    session.commit()

    device.request_reset()
    run_jobs()

    assert smtp_server.messages == []


def test_mail_is_retried_after_an_smtp_outage(user, device, run_jobs, smtp_server):
    smtp_server.refusal_count = 2

    device.request_reset()
    run_jobs(should_raise=False)

    assert device.confirm_reset(smtp_server.get_latest_code()).status_code == 204


def test_mail_is_not_sent_unencrypted_when_starttls_is_unavailable(
    user, device, run_jobs, smtp_server, settings
):
    settings.smtp_security = "starttls"

    device.request_reset()
    run_jobs(should_raise=False)

    assert smtp_server.messages == []


@pytest.mark.parametrize("role", [Role.MAKER, Role.ADMIN])
def test_new_user_sets_a_first_password(session, device, receive_code, role, fast_password_hashing):
    create_user(session, EMAIL, "Asha Rao", role)
    session.commit()

    device.confirm_reset(receive_code())

    assert device.log_in(password=NEW_PASSWORD).status_code == 200
