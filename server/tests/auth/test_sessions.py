from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select, text

from tieout.auth.maintenance import delete_expired_credentials
from tieout.auth.models import AuthSession
from tieout.database import get_current_time


@pytest.fixture
def tokens(user, device):
    return device.log_in().json()


def test_refresh_rotates_the_refresh_token(device, tokens):
    assert device.refresh(tokens).json()["refreshToken"] != tokens["refreshToken"]


def test_refresh_issues_a_working_access_token(device, tokens):
    assert device.list_companies(device.refresh(tokens).json()).status_code == 200


def test_refresh_token_is_not_stored_in_plain_text(session, tokens):
    assert tokens["refreshToken"] not in session.scalar(
        text("SELECT refresh_tokens::text FROM refresh_tokens")
    )


def test_token_stays_valid_while_its_responses_are_lost(device, tokens):
    assert [device.refresh(tokens).status_code for _ in range(3)] == [200, 200, 200]


@pytest.mark.parametrize("received_index", [0, 1])
def test_either_response_to_simultaneous_refreshes_continues_the_session(device, tokens, received_index):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(device.refresh, [tokens, tokens]))

    assert device.refresh(responses[received_index].json()).status_code == 200


def test_token_is_refused_once_its_successor_was_used(device, tokens):
    device.refresh(device.refresh(tokens).json())

    assert device.refresh(tokens).status_code == 401


def test_reuse_ends_the_session(device, tokens):
    latest_tokens = device.refresh(device.refresh(tokens).json()).json()

    device.refresh(tokens)

    assert device.refresh(latest_tokens).status_code == 401
    assert device.list_companies(latest_tokens).status_code == 401


def test_only_one_of_two_successors_can_be_used(device, tokens):
    first_successor, second_successor = device.refresh(tokens).json(), device.refresh(tokens).json()

    device.refresh(first_successor)

    assert device.refresh(second_successor).status_code == 401


def test_unknown_refresh_token_is_refused(device):
    assert device.refresh({"refreshToken": "unknown"}).status_code == 401


def test_session_expires_after_thirty_idle_days(device, tokens):
    with time_machine.travel(get_current_time() + timedelta(days=31)):
        assert device.refresh(tokens).status_code == 401


def test_refresh_extends_the_session(device, tokens):
    with time_machine.travel(get_current_time() + timedelta(days=29)):
        renewed_tokens = device.refresh(tokens).json()

    with time_machine.travel(get_current_time() + timedelta(days=58)):
        assert device.refresh(renewed_tokens).status_code == 200


def test_logout_takes_effect_on_the_next_call(device, tokens):
    device.log_out(tokens)

    assert (device.list_companies(tokens).status_code, device.refresh(tokens).status_code) == (401, 401)


def test_logout_keeps_the_sessions_of_other_devices(device, tokens):
    device.log_out(device.log_in().json())

    assert device.list_companies(tokens).status_code == 200


def test_logout_can_be_repeated(device, tokens):
    device.log_out(tokens)

    assert device.log_out(tokens).status_code == 204


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(29, 1), (31, 0)])
def test_maintenance_deletes_only_expired_sessions(session, settings, tokens, elapsed_days, expected_count):
    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        delete_expired_credentials(session, settings)

    assert session.scalar(select(func.count(AuthSession.id))) == expected_count
