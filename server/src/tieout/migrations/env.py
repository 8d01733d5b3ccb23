"""Alembic's entry point, for both `tieout migrate` and the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

import tieout.app  # noqa: F401  (registers the tables of every domain in Base.metadata)
from tieout.config import DatabaseSettings
from tieout.database import Base, create_database_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)
