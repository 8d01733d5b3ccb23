from contextlib import ExitStack

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from tests.support.accounts import EMAIL, PASSWORD, Device
from tests.support.reconciliations import ReconciliationClient
from tieout.app import create_app
from tieout.auth.models import Role
from tieout.auth.users import create_user, deactivate_user, update_user
from tieout.live_updates import router
from tieout.notifications.publish import LiveUpdate, publish_update


@pytest.fixture
def open_socket(settings, session):
    """Connect to a second application instance, which shares only the database with `client`."""
    with ExitStack() as stack:
        other_instance = stack.enter_context(TestClient(create_app(settings)))
        yield lambda: stack.enter_context(other_instance.websocket_connect("/updates"))


@pytest.fixture
def subscribe(open_socket):
    def authenticate(access_token):
        socket = open_socket()
        socket.send_json({"type": "authenticate", "accessToken": access_token})
        assert socket.receive_json() == {"type": "ready"}
        return socket

    return authenticate


@pytest.fixture
def log_in(client, session, company, fast_password_hashing):
    create_user(session, EMAIL, "Asha Rao", Role.MAKER, [company], PASSWORD)
    session.commit()
    return lambda: Device(client).log_in().json()


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def publish_ledger_change(session, company):
    publish_update(session, LiveUpdate(type="ledger_changed", company_id=company.id))
    session.commit()


def test_submission_reaches_the_checker_on_another_instance(books, company, maker, checker, subscribe):
    books.add_account("Bank", "cash_and_bank")
    books.set_balances("2026-12", {"Bank": "1000"})
    bank = ReconciliationClient(books.get_reconciliation_id("Bank", "2026-12"))
    bank.set_balance(maker, "1000")
    socket = subscribe(checker.access_token)

    bank.post_action(maker, "submit")

    update = socket.receive_json()
    assert (update["type"], update["reconciliationId"]) == ("reconciliation_changed", str(bank.id))


def test_socket_carries_only_the_companies_of_its_user(session, company, other_company, maker, subscribe):
    socket = subscribe(maker.access_token)

    publish_ledger_change(session, other_company)
    publish_ledger_change(session, company)

    assert socket.receive_json()["companyId"] == str(company.id)


@pytest.mark.parametrize("message", ['{"type": "authenticate", "accessToken": "forged"}', "{}", "not JSON"])
def test_invalid_first_message_closes_the_socket(open_socket, message):
    socket = open_socket()

    socket.send_text(message)

    assert receive_close_code(socket) == 4401


def test_socket_that_never_authenticates_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.01)

    assert receive_close_code(open_socket()) == 4401


def test_administrator_is_refused(open_socket, create_user_client):
    socket = open_socket()

    socket.send_json({"type": "authenticate", "accessToken": create_user_client("Dev", "admin").access_token})

    assert receive_close_code(socket) == 4403


def test_idle_socket_receives_heartbeats(maker, subscribe, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    assert subscribe(maker.access_token).receive_json() == {"type": "heartbeat"}


def test_logout_closes_the_socket(client, log_in, subscribe):
    tokens = log_in()
    socket = subscribe(tokens["accessToken"])

    Device(client).log_out(tokens)

    assert receive_close_code(socket) == 4401


def test_logout_on_another_device_keeps_the_socket(client, session, company, log_in, subscribe):
    socket = subscribe(log_in()["accessToken"])

    Device(client).log_out(log_in())
    publish_ledger_change(session, company)

    assert socket.receive_json()["type"] == "ledger_changed"


def test_deactivation_closes_the_socket(session, maker, subscribe):
    socket = subscribe(maker.access_token)

    deactivate_user(session, maker.user)
    session.commit()

    assert receive_close_code(socket) == 4401


def test_removed_access_closes_the_socket_before_the_next_update(session, company, maker, subscribe):
    socket = subscribe(maker.access_token)

    update_user(session, maker.user, maker.user.email, "Asha", Role.MAKER, [])
    publish_ledger_change(session, company)

    assert receive_close_code(socket) == 4409


def terminate_listeners(session):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
    )


def test_lost_database_connection_closes_the_socket(session, maker, subscribe):
    socket = subscribe(maker.access_token)

    terminate_listeners(session)

    assert receive_close_code(socket) == 1013


def test_updates_resume_after_a_lost_database_connection(session, company, maker, subscribe):
    first_socket = subscribe(maker.access_token)
    terminate_listeners(session)
    receive_close_code(first_socket)
    second_socket = subscribe(maker.access_token)

    publish_ledger_change(session, company)

    assert second_socket.receive_json()["type"] == "ledger_changed"
