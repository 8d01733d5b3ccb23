from datetime import timedelta
from unittest.mock import Mock

import bcrypt
import pytest
import time_machine

from tests.support.accounts import EMAIL, PASSWORD
from tieout.auth.models import Role
from tieout.auth.users import create_user, deactivate_user
from tieout.database import get_current_time


def test_login_returns_the_profile(user, device, company):
    assert device.log_in().json()["user"] == {
        "id": str(user.id),
        "displayName": "Asha Rao",
        "email": EMAIL,
        "role": "maker",
        "companyIds": [str(company.id)],
    }


def test_email_ignores_case_and_surrounding_spaces(user, device):
    assert device.log_in(" ASHA.RAO@example.com ").status_code == 200


@pytest.mark.parametrize("password", ["", "First password", PASSWORD + "x" * 72])
def test_wrong_password_is_refused(user, device, password):
    response = device.log_in(password=password)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_unknown_address_gets_the_refusal_of_a_wrong_password(user, device):
    assert device.log_in("nobody@example.com").json() == device.log_in(password="wrong").json()


def test_unknown_address_also_costs_one_password_hash(device, monkeypatch):
    monkeypatch.setattr(bcrypt, "hashpw", Mock())

    device.log_in("nobody@example.com")

    assert bcrypt.hashpw.call_count == 1


def test_password_check_holds_no_database_connection(user, device, client, monkeypatch):
    pool = client.app.state.session_factory.kw["bind"].pool
    connection_counts = []
    monkeypatch.setattr(bcrypt, "checkpw", lambda *_: connection_counts.append(pool.checkedout()))

    device.log_in()

    assert connection_counts == [0]


def test_password_replaced_during_the_check_is_refused(user, device, session, monkeypatch):
    def replace_password(*_):
        user.password_hash = "another hash"
        session.commit()
        return True

    monkeypatch.setattr(bcrypt, "checkpw", replace_password)

    assert device.log_in().status_code == 401


def test_user_without_a_password_cannot_log_in(session, device, fast_password_hashing):
    create_user(session, EMAIL, "Asha Rao", Role.MAKER)
    session.commit()

    assert device.log_in(password="").status_code == 401


def test_deactivated_user_cannot_log_in(user, session, device):
    deactivate_user(session, user)
    session.commit()

    assert device.log_in().status_code == 401


def test_administrator_can_log_in_and_refresh(user, session, device):
    user.role = Role.ADMIN
    session.commit()

    assert device.refresh(device.log_in().json()).json()["user"]["role"] == "admin"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (16, 401)])
def test_access_token_is_valid_for_fifteen_minutes(user, device, elapsed_minutes, expected_status):
    tokens = device.log_in().json()

    with time_machine.travel(get_current_time() + timedelta(minutes=elapsed_minutes)):
        assert device.list_companies(tokens).status_code == expected_status
