"""The output of real processes, which includes whatever uvicorn and other libraries write."""

import pytest

from tests.support.accounts import EMAIL, PASSWORD, Device
from tieout.auth.models import Role
from tieout.auth.users import create_user

NOTE = "Cheque to Orion Alloys for 7654321.09"


@pytest.fixture
def refuse_notes(engine, session):
    """PostgreSQL's error for a violated constraint quotes the whole row."""
    with engine.begin() as connection:
        connection.exec_driver_sql("ALTER TABLE reconciliation_notes ADD CONSTRAINT refuse_all CHECK (false)")
    yield
    with engine.begin() as connection:
        connection.exec_driver_sql("ALTER TABLE reconciliation_notes DROP CONSTRAINT refuse_all")


def test_request_is_logged_with_the_id_of_its_response(start_api, bank, maker):
    api = start_api()

    response = maker.connect_to(api).get(bank.path)

    entry = api.wait_for_log_entry("request_finished")
    assert (entry["request_id"], entry["method"], entry["route"], entry["status"]) == (
        response.headers["x-request-id"],
        "GET",
        "/reconciliations/{reconciliation_id}",
        200,
    )


def test_log_holds_no_credentials_paths_or_query_strings(start_api, session, fast_password_hashing):
    create_user(session, EMAIL, "Asha Rao", Role.MAKER, password=PASSWORD)
    session.commit()
    api = start_api()
    client = api.create_client()

    tokens = Device(client).log_in().json()
    Device(client).list_companies(tokens)
    client.get("/admin/sign-in", params={"search": "Orion"})
    client.get("/Orion")

    api.wait_until(lambda: len(api.list_log_entries("request_finished")) == 4)
    private_values = [EMAIL, PASSWORD, tokens["accessToken"], tokens["refreshToken"], "Orion"]
    assert [value for value in private_values if value in api.read_log()] == []
    assert "/admin/sign-in" in api.read_log()


def test_database_error_is_logged_with_its_cause_and_without_its_row(start_api, bank, maker, refuse_notes):
    api = start_api()

    response = bank.add_note(maker.connect_to(api), NOTE)

    entry = api.wait_for_log_entry("Exception in ASGI application")
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert entry["request_id"] == response.headers["x-request-id"]
    assert entry["exceptions"][1]["constraint"] == "refuse_all"
    assert "Orion" not in api.read_log()
    assert "7654321" not in api.read_log()


def test_worker_logs_a_mail_without_its_address_or_code(start_process, client, session):
    create_user(session, EMAIL, "Asha Rao", Role.MAKER)
    session.commit()
    Device(client).request_reset()

    entry = start_process("run-worker").wait_for_log_entry("job_finished")

    assert entry.keys() == {"event", "level", "timestamp", "job_name", "job_id"}
