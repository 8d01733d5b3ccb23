"""What CLI commands share: settings, one transaction, and refusals as exit code 1."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, OperationalError
from sqlalchemy.orm import Session

from tieout.config import DatabaseSettings
from tieout.database import create_database_engine, create_session_factory
from tieout.errors import TieoutError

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


@contextmanager
def open_command_session() -> Iterator[Session]:
    """Run a command in one transaction, which is committed unless the command is refused."""
    try:
        engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    except ArgumentError:
        exit_with_error("DATABASE_URL is not of the form postgresql://user:password@host:port/database")
    try:
        with create_session_factory(engine)() as session:
            yield session
            session.commit()
    except TieoutError as error:
        exit_with_error(error.message)
    except OperationalError as error:
        exit_with_error(f"the database in DATABASE_URL is unavailable: {error.orig}")
    finally:
        engine.dispose()
