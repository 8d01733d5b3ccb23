from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager

import pytest

from tests.support.processes import ApiProcess, TieoutProcess
from tests.support.reconciliations import ReconciliationClient


@pytest.fixture(autouse=True)
def empty_storage(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "storage_directory", tmp_path / "storage")


@pytest.fixture
def start_process(settings, engine, session, smtp_server, tmp_path):
    with ExitStack() as stack:

        def start(*arguments, process_class=TieoutProcess):
            process = process_class(arguments, settings, engine, tmp_path)
            stack.callback(process.wait_until_disconnected)
            stack.callback(process.kill)
            return process

        yield start


@pytest.fixture
def start_api(start_process):
    return lambda *options: start_process("serve", "--port", 0, *options, process_class=ApiProcess)


@pytest.fixture
def block_writes(engine):
    """Stop other transactions at their first write to a table, so that a fault hits an exact point."""

    @contextmanager
    def block(table_name):
        with engine.begin() as connection:
            connection.exec_driver_sql(f"LOCK TABLE {table_name} IN SHARE MODE")
            yield

    return block


@pytest.fixture
def interrupt_request(block_writes):
    def interrupt(api, send_request, table_name, inject_fault):
        """Call `inject_fault` when the request is about to write to `table_name`. Return its Future."""
        with ThreadPoolExecutor(1) as executor, block_writes(table_name):
            future = executor.submit(send_request)
            api.wait_until_blocked()
            inject_fault()
        return future

    return interrupt


@pytest.fixture
def bank(books):
    books.add_account("Bank", "cash_and_bank")
    books.set_balances("2026-12", {"Bank": "1000.00"})
    return ReconciliationClient(books.get_reconciliation_id("Bank", "2026-12"))
