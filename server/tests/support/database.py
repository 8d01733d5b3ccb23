"""Creates and empties the PostgreSQL databases that tests run in."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url, text

from tieout.database import Base, create_database_engine
from tieout.migrations import apply_migrations

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://tieout:tieout@localhost:5432/tieout_dev"))


def build_database_url(database_name):
    return SERVER_URL.set(drivername="postgresql", database=database_name).render_as_string(
        hide_password=False
    )


@contextmanager
def create_empty_database():
    database_name = f"tieout_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield build_database_url(database_name)
    finally:
        with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
            # WITH (FORCE) fails for an ordinary role while autovacuum is connected.
            connection.execute(
                "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity "
                "WHERE datname = %s AND usename = user",
                [database_name],
            )
            connection.execute(f"DROP DATABASE {database_name}")


@contextmanager
def create_migrated_database():
    with create_empty_database() as database_url:
        engine = create_database_engine(database_url)
        with engine.begin() as connection:
            apply_migrations(connection)
        engine.dispose()
        yield database_url


def delete_all_rows(engine):
    """Empty every table. The append-only triggers are disabled only inside this transaction."""
    with engine.begin() as connection:
        protected_tables = connection.scalars(
            text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname = 'refuse_history_change'")
        ).all()
        statements = [
            *(f"ALTER TABLE {name} DISABLE TRIGGER refuse_history_change" for name in protected_tables),
            *(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)),
            *(f"ALTER TABLE {name} ENABLE TRIGGER refuse_history_change" for name in protected_tables),
        ]
        connection.exec_driver_sql(";".join(statements))
