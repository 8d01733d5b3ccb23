from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient

from tests.support.accounts import EMAIL, NEW_PASSWORD, Device
from tieout.app import create_app
from tieout.auth.rate_limits import LOGIN_LIMIT, RESET_REQUEST_LIMIT, RateLimitError, count_attempt
from tieout.database import get_current_time

pytestmark = pytest.mark.usefixtures("user")


@pytest.fixture
def create_device(settings):
    """Return devices that each call their own application instance, from the given client address."""
    with ExitStack() as stack:
        yield lambda address: Device(
            stack.enter_context(TestClient(create_app(settings), client=(address, 1)))
        )


def exhaust_email_limit(session, limit):
    for index in range(limit.per_email):
        count_attempt(session, limit, EMAIL, f"198.51.100.{index}")
    session.commit()


def fail_logins(device, attempt_count, **fields):
    return [device.log_in(password="wrong", **fields).status_code for _ in range(attempt_count)]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_ten_failed_logins_block_the_next(device, failure_count, expected_status):
    fail_logins(device, failure_count)

    assert device.log_in().status_code == expected_status


def test_refusal_says_how_long_to_wait(device):
    fail_logins(device, 10)

    assert device.log_in().json()["message"] == "Too many attempts. Try again in 15 minutes."


def test_block_ends_after_fifteen_minutes(device):
    fail_logins(device, 11)

    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        assert device.log_in().status_code == 200


def test_successful_logins_are_not_limited(device):
    assert {device.log_in().status_code for _ in range(12)} == {200}


def test_unknown_address_is_limited_like_a_known_one(device):
    assert fail_logins(device, 11, email="nobody@example.com") == fail_logins(device, 11)


def test_simultaneous_guesses_do_not_exceed_the_limit(device):
    with ThreadPoolExecutor(8) as executor:
        statuses = list(executor.map(lambda _: device.log_in(password="wrong").status_code, range(24)))

    assert statuses.count(401) == 10


def test_limit_holds_across_application_instances(create_device):
    fail_logins(create_device("192.0.2.1"), 10)

    assert create_device("192.0.2.1").log_in().status_code == 429


def test_another_client_cannot_lock_a_user_out(create_device):
    fail_logins(create_device("192.0.2.1"), 60)

    assert create_device("192.0.2.2").log_in().status_code == 200


def test_addresses_of_one_ipv6_network_share_a_limit(create_device):
    fail_logins(create_device("2001:db8::1"), 10)

    assert create_device("2001:db8::2").log_in().status_code == 429


def test_failures_of_other_users_do_not_block_a_shared_address(device):
    for index in range(30):
        fail_logins(device, 2, email=f"colleague{index}@example.com")

    assert device.log_in().status_code == 200


def test_guesses_from_many_clients_are_limited_per_email(session):
    exhaust_email_limit(session, LOGIN_LIMIT)

    with pytest.raises(RateLimitError):
        count_attempt(session, LOGIN_LIMIT, EMAIL, "192.0.2.200")


def test_many_clients_cannot_block_an_address_that_the_user_signed_in_from(create_device, session):
    device = create_device("192.0.2.1")
    device.log_in()

    exhaust_email_limit(session, LOGIN_LIMIT)

    assert device.log_in().status_code == 200


def test_many_clients_cannot_block_resets_from_an_address_that_the_app_refreshed_from(create_device, session):
    device = create_device("192.0.2.2")
    device.refresh(create_device("192.0.2.1").log_in().json())

    exhaust_email_limit(session, RESET_REQUEST_LIMIT)

    assert device.request_reset().status_code == 202


def test_password_reset_lets_a_new_address_sign_in_during_a_block(
    create_device, session, smtp_server, run_jobs
):
    device = create_device("192.0.2.1")
    exhaust_email_limit(session, LOGIN_LIMIT)

    device.request_reset()
    run_jobs()
    device.confirm_reset(smtp_server.get_latest_code())

    assert device.log_in(password=NEW_PASSWORD).status_code == 200


def test_password_reset_ends_the_block_of_the_users_own_failures(device, smtp_server, run_jobs):
    fail_logins(device, 10)

    device.request_reset()
    run_jobs()
    device.confirm_reset(smtp_server.get_latest_code())

    assert device.log_in(password=NEW_PASSWORD).status_code == 200


def test_known_address_keeps_its_own_limit(device):
    device.log_in()

    fail_logins(device, 10)

    assert device.log_in().status_code == 429


def test_guesses_at_many_emails_are_limited_per_client(session):
    limit = replace(LOGIN_LIMIT, per_client=1)
    count_attempt(session, limit, "asha@example.com", "192.0.2.1")

    with pytest.raises(RateLimitError):
        count_attempt(session, limit, "rohan@example.com", "192.0.2.1")


def test_sixth_reset_request_is_refused(device):
    assert [device.request_reset().status_code for _ in range(6)] == [202] * 5 + [429]


def test_eleventh_code_guess_is_refused(device):
    assert [device.confirm_reset("000000").status_code for _ in range(11)] == [422] * 10 + [429]
