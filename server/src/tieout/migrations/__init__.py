"""Alembic migrations, shipped inside the package."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "tieout:migrations")
    return config


def apply_migrations(connection: Connection) -> None:
    command.upgrade(create_alembic_config(connection), "head")
