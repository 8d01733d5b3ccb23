"""Runs `tieout` commands as operating system processes."""

import json
import os
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import httpx2
import psutil
from sqlalchemy import text

from tests.support.waiting import wait_until

TIEOUT_PATH = Path(sys.executable).with_name("tieout")
STARTUP_TIMEOUT_SECONDS = 120


class TieoutProcess:
    """A process whose database connections are identified by their application_name."""

    def __init__(self, arguments, settings, engine, log_directory):
        self.name = f"tieout-{uuid4().hex}"
        self.engine = engine
        self.log_path = log_directory / f"{self.name}.log"
        environment = os.environ | {
            "PGAPPNAME": self.name,
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "STORAGE_DIRECTORY": str(settings.storage_directory),
            "SMTP_HOST": settings.smtp_host,
            "SMTP_PORT": str(settings.smtp_port),
            "SMTP_SECURITY": settings.smtp_security,
        }
        with self.log_path.open("wb") as log_file:
            self.popen = subprocess.Popen(
                [TIEOUT_PATH, *map(str, arguments)],
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                env=environment,
                process_group=0,
            )

    def kill(self):
        """Send SIGKILL to the process and its children."""
        if self.popen.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()

    def terminate_connections(self):
        self._query_connections("pg_terminate_backend(pid, 30000)")

    def wait_until_blocked(self):
        """Wait until one of its statements waits for a table lock."""
        self.wait_until(lambda: "relation" in self._query_connections("wait_event"))

    def wait_until_disconnected(self):
        wait_until(lambda: not self._query_connections("pid"))

    def wait_until(self, condition):
        """Fail at once, with the log, if the process exits first."""

        def check_condition():
            assert self.popen.poll() is None, self.read_log()
            return condition()

        wait_until(check_condition, STARTUP_TIMEOUT_SECONDS)

    def read_log(self):
        return self.log_path.read_text()

    def list_log_entries(self, event=None):
        # The text after the last line feed is an entry that is still being written.
        entries = [json.loads(line) for line in self.read_log().split("\n")[:-1]]
        return [entry for entry in entries if event in (None, entry["event"])]

    def wait_for_log_entry(self, event):
        self.wait_until(lambda: self.list_log_entries(event))
        return self.list_log_entries(event)[0]

    def _query_connections(self, expression):
        query = text(f"SELECT {expression} FROM pg_stat_activity WHERE application_name = :name")
        with self.engine.connect() as connection:
            return connection.scalars(query, {"name": self.name}).all()


class ApiProcess(TieoutProcess):
    def create_client(self):
        """Wait until the process listens on the port that the operating system gave it."""
        self.wait_until(self._list_ports)
        return httpx2.Client(
            base_url=f"http://127.0.0.1:{self._list_ports()[0]}",
            # A request on a kept connection can race with the server's keep-alive timeout.
            headers={"Connection": "close"},
            timeout=STARTUP_TIMEOUT_SECONDS,
            follow_redirects=True,
            trust_env=False,
        )

    def _list_ports(self):
        sockets = psutil.Process(self.popen.pid).net_connections("tcp")
        return [socket.laddr.port for socket in sockets if socket.status == psutil.CONN_LISTEN]
