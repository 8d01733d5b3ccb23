"""Runs the command in a pseudo-terminal, the only place where it prompts and shows progress."""

import os
import pty
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

import pytest

COMMAND = Path(sys.executable).with_name("tieout")


@pytest.fixture
def import_in_terminal(settings, balances, company):
    def run(content, typed_text=""):
        arguments = ["import-balances", balances.write_file(content), "--company", company.name]
        environment = os.environ | {"DATABASE_URL": settings.database_url, "TERM": "xterm"}
        controller, terminal = pty.openpty()
        with (
            os.fdopen(controller, "r+b", buffering=0) as screen,
            subprocess.Popen(
                [COMMAND, *arguments], stdin=terminal, stdout=terminal, stderr=terminal, env=environment
            ),
        ):
            os.close(terminal)
            screen.write(typed_text.encode())
            output = b""
            # Linux raises OSError once the command has closed the terminal.
            with suppress(OSError):
                while block := screen.read(4096):
                    output += block
        return output.decode()

    return run


def test_prompt_repeats_until_the_answer_is_a_type(import_in_terminal, balances):
    import_in_terminal("Period,Account,Balance\n2026-04,Cash,5\n2026-04,Zephyr,-5", "sales\nrevenue\n")
    assert balances.get_types() == {"Cash": "cash_and_bank", "Zephyr": "revenue"}


def test_progress_bar_reaches_100_percent(import_in_terminal):
    output = import_in_terminal("Period,Account,Balance\n2026-04,Cash,5\n2026-04,Sales,-5")
    assert "100%" in output
