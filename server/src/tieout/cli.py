"""The `tieout` command.

The API, the worker and Alembic take about a second to load, so only their own commands import them.
"""

import json
from typing import Annotated

import typer
import uvicorn

from tieout.auth.commands import create_user_command
from tieout.companies.commands import create_company_command
from tieout.config import Settings
from tieout.console import load_settings, open_command_session
from tieout.imports.commands import import_balances_command, import_entries_command

app = typer.Typer(help="Operate a Tieout server.", no_args_is_help=True, add_completion=False)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    from tieout.migrations import apply_migrations

    with open_command_session() as session:
        apply_migrations(session.connection())
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Serve the API and the administration site."""
    load_settings(Settings)
    uvicorn.run("tieout.app:create_app", factory=True, host=host, port=port, workers=workers)


@app.command("print-openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    from tieout.app import create_app

    typer.echo(json.dumps(create_app().openapi(), indent=2))


@app.command("run-worker")
def run_worker() -> None:
    """Run background jobs until interrupted."""
    from tieout.worker import run_worker_command

    run_worker_command()


app.command("create-company")(create_company_command)
app.command("create-user")(create_user_command)
app.command("import-balances")(import_balances_command)
app.command("import-entries")(import_entries_command)
