"""Alembic migrations, shipped inside the package."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, func, select


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "tieout:migrations")
    return config


def apply_migrations(connection: Connection) -> None:
    """Upgrade in the transaction of `connection`. Concurrent callers run one after the other."""
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("tieout migrate"))))
    command.upgrade(create_alembic_config(connection), "head")
