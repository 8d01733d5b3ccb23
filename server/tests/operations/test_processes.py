"""The API and the worker as `tieout serve` and `tieout run-worker` run them."""

import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.accounts import Device

TIMEOUT_SECONDS = 60


@contextmanager
def open_socket(user):
    url = user.client.base_url.copy_with(scheme="ws", path="/updates")
    with connect(str(url), proxy=None, open_timeout=TIMEOUT_SECONDS) as websocket:
        websocket.send(json.dumps({"type": "authenticate", "accessToken": user.access_token}))
        assert receive_type(websocket) == "ready"
        yield websocket


def receive_type(websocket):
    while (message_type := json.loads(websocket.recv(TIMEOUT_SECONDS))["type"]) == "heartbeat":
        pass
    return message_type


def test_requests_succeed_after_all_connections_are_terminated(start_api, bank, maker):
    api = start_api()
    remote_maker = maker.connect_to(api)
    bank.add_note(remote_maker, "Before")

    api.terminate_connections()

    assert [note["body"] for note in bank.add_note(remote_maker, "After").json()["notes"]] == [
        "Before",
        "After",
    ]


def test_live_updates_resume_after_all_connections_are_terminated(start_api, bank, maker, checker):
    api = start_api()
    remote_checker = checker.connect_to(api)
    with open_socket(remote_checker) as websocket:
        api.terminate_connections()
        with pytest.raises(ConnectionClosed, match="1013"):
            receive_type(websocket)

    with open_socket(remote_checker) as websocket:
        bank.add_note(maker)

        assert receive_type(websocket) == "reconciliation_changed"


def test_oversized_socket_message_closes_the_socket(start_api, checker):
    with open_socket(checker.connect_to(start_api())) as websocket:
        websocket.send("a" * 20_000)

        with pytest.raises(ConnectionClosed, match="1009"):
            receive_type(websocket)


def test_rate_limit_follows_the_forwarded_address_across_processes(start_api):
    first_client, second_client = [api.create_client() for api in (start_api(), start_api())]
    first_client.headers["X-Forwarded-For"] = second_client.headers["X-Forwarded-For"] = "192.0.2.1"
    for _ in range(5):
        Device(first_client).request_reset()

    first_client.headers["X-Forwarded-For"] = "192.0.2.2"

    assert Device(second_client).request_reset().status_code == 429
    assert Device(first_client).request_reset().status_code == 202


def test_several_processes_serve_and_stop_on_sigterm(start_api):
    api = start_api("--workers", 2)
    assert api.create_client().get("/health").status_code == 200

    api.popen.terminate()

    assert api.popen.wait(TIMEOUT_SECONDS) == 0
    assert len(api.list_log_entries("request_finished")) == 1


def test_worker_stops_on_sigterm(start_process):
    worker = start_process("run-worker")
    worker.wait_for_log_entry("worker_started")

    worker.popen.terminate()

    assert worker.popen.wait(TIMEOUT_SECONDS) == 0
