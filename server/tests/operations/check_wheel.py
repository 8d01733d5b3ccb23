"""Builds the wheel of the checked-out commit from its git URL, and runs it in a new virtual environment.

It needs the package index, so pytest collects it only when it is named, as .ci/run does.
"""

import subprocess
import sys
import zipfile
from pathlib import Path

import pytest

from tests.support import processes
from tests.support.database import create_empty_database
from tests.support.imports import SAMPLE_DIRECTORY

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_program(*arguments, cwd=None):
    return subprocess.run(arguments, check=True, stdout=subprocess.PIPE, text=True, cwd=cwd).stdout


@pytest.fixture(scope="module")
def environment_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("environment")
    run_program(sys.executable, "-m", "venv", directory)
    return directory


@pytest.fixture(scope="module")
def wheel_path(environment_directory, tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    commit = run_program("git", "rev-parse", "HEAD", cwd=SERVER_DIRECTORY).strip()
    url = f"git+{SERVER_DIRECTORY.parent.as_uri()}@{commit}#subdirectory=server"
    run_program(environment_directory / "bin/pip", "wheel", "--no-deps", "--wheel-dir", output_directory, url)
    return next(output_directory.glob("*.whl"))


@pytest.fixture
def install_wheel(environment_directory, wheel_path, settings, monkeypatch):
    """Make processes run the installed command, on an empty database."""
    pip_path, lock_path = environment_directory / "bin/pip", SERVER_DIRECTORY / "requirements.txt"
    run_program(pip_path, "install", "--no-compile", "--constraint", lock_path, wheel_path)
    monkeypatch.setattr(processes, "TIEOUT_PATH", environment_directory / "bin/tieout")
    with create_empty_database() as database_url:
        monkeypatch.setattr(settings, "database_url", database_url)
        yield


def test_wheel_holds_every_file_of_the_package(wheel_path):
    tracked_names = run_program("git", "ls-tree", "-r", "--name-only", "HEAD", cwd=SERVER_DIRECTORY / "src")

    with zipfile.ZipFile(wheel_path) as wheel:
        assert set(tracked_names.splitlines()) - set(wheel.namelist()) == set()


def test_installed_server_migrates_imports_and_serves(install_wheel, start_process, start_api):
    for arguments in (
        ["migrate"],
        ["create-company", "Kaveri", "--currency", "INR", "--fiscal-year-start-month", 4],
        ["import-balances", SAMPLE_DIRECTORY / "trial-balance-tally.xlsx", "--company", "Kaveri"],
    ):
        command = start_process(*arguments)
        assert command.popen.wait() == 0, command.read_log()

    api, worker = start_api(), start_process("run-worker")

    client = api.create_client()
    paths = ["/health", "/admin/sign-in", "/admin/static/base.css"]
    assert [client.get(path).status_code for path in paths] == [200, 200, 200]
    worker.wait_for_log_entry("job_finished")
