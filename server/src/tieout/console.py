"""What CLI commands share: settings, one transaction, and refusals as exit code 1."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, OperationalError
from sqlalchemy.orm import Session

from tieout.config import DatabaseSettings, Settings
from tieout.database import create_database_engine, create_session_factory
from tieout.errors import TieoutError
from tieout.schema_revision import get_database_revision, list_revisions

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        exit_with_error(f"invalid environment variables. {'; '.join(problems)}")


def load_process_settings() -> Settings:
    """Return the settings of the API or the worker, after checking that its database is usable."""
    settings = load_settings(Settings)
    with open_command_session():
        return settings


@contextmanager
def open_command_session(*, allow_outdated_schema: bool = False) -> Iterator[Session]:
    """Run a command in one transaction, which is committed unless the command is refused."""
    try:
        engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    except (ArgumentError, ValueError):
        exit_with_error("DATABASE_URL is not of the form postgresql://user:password@host:port/database")
    try:
        with create_session_factory(engine)() as session:
            _verify_schema(session, allow_outdated_schema)
            yield session
            session.commit()
    except TieoutError as error:
        exit_with_error(error.message)
    except OperationalError as error:
        exit_with_error(f"the database in DATABASE_URL is unavailable: {error.orig}")
    finally:
        engine.dispose()


def _verify_schema(session: Session, allow_outdated_schema: bool) -> None:
    revision, known_revisions = get_database_revision(session.connection()), list_revisions()
    if revision is not None and revision not in known_revisions:
        exit_with_error(
            f"the database in DATABASE_URL has schema revision {revision}, from a later release. "
            f"This release knows revisions up to {known_revisions[-1]}. Upgrade Tieout."
        )
    if revision != known_revisions[-1] and not allow_outdated_schema:
        state = "has no Tieout tables" if revision is None else f"has the outdated schema revision {revision}"
        exit_with_error(f"the database in DATABASE_URL {state}. Run `tieout migrate` first.")
