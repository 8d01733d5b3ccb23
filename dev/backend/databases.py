"""Creates or drops a database. As a program, it takes `create` or `drop` and reads DATABASE_URL."""

import os
import sys

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url

CONNECT_TIMEOUT_SECONDS = 5


def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url)
    with _connect_to_server(url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        try:
            connection.execute(statement.format(sql.Identifier(str(url.database))))
        except psycopg.errors.InsufficientPrivilege:
            sys.exit(
                f"The role {url.username} is not allowed to create the database {url.database}.\n"
                f"Run ALTER ROLE {url.username} CREATEDB as a PostgreSQL superuser, or set DATABASE_URL."
            )


def drop_database(database_url: str) -> None:
    url = make_url(database_url)
    with _connect_to_server(url) as connection:
        # WITH (FORCE) fails for an ordinary role while autovacuum is connected.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s AND usename = user",
            [url.database],
        )
        statement = sql.SQL("DROP DATABASE IF EXISTS {}")
        connection.execute(statement.format(sql.Identifier(str(url.database))))


def _connect_to_server(url: URL) -> psycopg.Connection:
    """Connect to the maintenance database of `url`'s server, or exit with the cause and the remedy."""
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed:")[2].strip()
        sys.exit(
            f"Cannot connect to PostgreSQL at {url.render_as_string()} ({cause}).\n"
            "Start PostgreSQL with this role and CREATEDB, or set DATABASE_URL to a server that you can use."
        )


if __name__ == "__main__":
    {"create": create_database_if_missing, "drop": drop_database}[sys.argv[1]](os.environ["DATABASE_URL"])
