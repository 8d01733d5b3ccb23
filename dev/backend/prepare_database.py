"""Creates and migrates the database in DATABASE_URL, and seeds it if it is empty."""

from pathlib import Path

import typer
from sqlalchemy import exists, select

from dev.backend.databases import create_database_if_missing
from dev.backend.demo.seed import seed_demo_data
from tieout.auth.models import User
from tieout.companies.models import Company
from tieout.config import DatabaseSettings
from tieout.console import load_settings, open_command_session
from tieout.migrations import apply_migrations


def prepare_database(output_directory: Path) -> None:
    """One transaction covers the migrations and the seed, so an interrupted run leaves no partial data."""
    create_database_if_missing(load_settings(DatabaseSettings).database_url)
    with open_command_session(allow_outdated_schema=True) as session:
        apply_migrations(session.connection())
        if not session.scalar(select(exists(User.id) | exists(Company.id))):
            typer.echo("Loading the demo companies...")
            seed_demo_data(session, output_directory)


if __name__ == "__main__":
    typer.run(prepare_database)
