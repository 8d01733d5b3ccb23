"""The `tieout` command. The API, the worker and Alembic are imported only by the commands that run them."""

import json
from typing import Annotated

import typer

from tieout.auth.commands import create_user_command
from tieout.companies.commands import create_company_command
from tieout.console import load_process_settings, open_command_session
from tieout.imports.commands import import_balances_command, import_entries_command

app = typer.Typer(
    help="Operate a Tieout server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    from tieout.migrations import apply_migrations

    with open_command_session(allow_outdated_schema=True) as session:
        apply_migrations(session.connection())
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Serve the API and the administration site."""
    load_process_settings()
    from tieout.server import run_server

    run_server(host, port, workers)


@app.command("run-worker")
def run_jobs() -> None:
    """Run background jobs until interrupted."""
    settings = load_process_settings()
    from tieout.worker import run_worker

    run_worker(settings)


@app.command("print-openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    from tieout.app import create_app

    typer.echo(json.dumps(create_app().openapi(), indent=2))


app.command("create-company")(create_company_command)
app.command("create-user")(create_user_command)
app.command("import-balances")(import_balances_command)
app.command("import-entries")(import_entries_command)
