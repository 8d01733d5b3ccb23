"""Runs `tieout` commands for the browser tests without the startup time of one process each.

Each input line is {"args": [...], "input": "..."}; each output line is {"exitCode": 0, "output": "..."}.
"""

import json
import sys

from typer.testing import CliRunner

from tieout.cli import app


def run_commands() -> None:
    runner = CliRunner()
    for line in sys.stdin:
        request = json.loads(line)
        result = runner.invoke(app, request["args"], input=request["input"], catch_exceptions=False)
        print(json.dumps({"exitCode": result.exit_code, "output": result.output}), flush=True)


if __name__ == "__main__":
    run_commands()
