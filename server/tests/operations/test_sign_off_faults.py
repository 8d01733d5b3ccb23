"""Faults during an approval. The in-process API stands for a second API process that stays up."""

import httpx2
import pytest


@pytest.fixture(autouse=True)
def submit_bank(bank, maker):
    bank.submit_without_difference(maker)


def get_sign_off_state(bank, user):
    detail = bank.get_detail(user)
    return detail["status"], [event["kind"] for event in detail["events"]].count("approved")


def test_acknowledged_approval_survives_a_killed_api(start_api, bank, checker):
    api = start_api()

    response = bank.post_action(checker.connect_to(api), "approve")
    api.kill()

    assert response.status_code == 200
    assert get_sign_off_state(bank, checker) == ("approved", 1)


def test_api_killed_during_an_approval_changes_nothing(start_api, interrupt_request, bank, checker):
    api = start_api()
    remote_checker = checker.connect_to(api)

    request = interrupt_request(
        api, lambda: bank.post_action(remote_checker, "approve"), "reconciliation_events", api.kill
    )
    api.wait_until_disconnected()

    assert isinstance(request.exception(), httpx2.TransportError)
    assert get_sign_off_state(bank, checker) == ("submitted", 0)


def test_approval_that_loses_its_connection_is_refused_and_can_be_repeated(
    start_api, interrupt_request, bank, checker
):
    api = start_api()
    remote_checker = checker.connect_to(api)

    def approve():
        return bank.post_action(remote_checker, "approve")

    request = interrupt_request(api, approve, "reconciliation_events", api.terminate_connections)

    assert (request.result().status_code, request.result().json()["code"]) == (503, "database_unavailable")
    assert approve().status_code == 200
    assert get_sign_off_state(bank, checker) == ("approved", 1)


def test_approval_whose_commit_fails_is_not_acknowledged(engine, bank, checker):
    with engine.begin() as connection:
        connection.exec_driver_sql(
            """
            CREATE FUNCTION end_connection() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(60); RETURN NULL; END $$;
            CREATE CONSTRAINT TRIGGER end_connection_at_commit AFTER INSERT ON reconciliation_events
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION end_connection()
            """
        )
    try:
        response = bank.post_action(checker, "approve")
    finally:
        with engine.begin() as connection:
            connection.exec_driver_sql("DROP FUNCTION end_connection CASCADE")

    assert response.status_code == 503
    assert get_sign_off_state(bank, checker) == ("submitted", 0)
