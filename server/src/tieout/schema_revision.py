"""Compares the database's schema with this release's, without the import time of Alembic."""

from pathlib import Path

from sqlalchemy import Connection, inspect, text

_VERSIONS_DIRECTORY = Path(__file__).parent / "migrations" / "versions"


def list_revisions() -> list[str]:
    """Return the revision ids, oldest first. A migration's file name starts with its 4-digit id."""
    return sorted(path.name[:4] for path in _VERSIONS_DIRECTORY.glob("[0-9]*.py"))


def get_database_revision(connection: Connection) -> str | None:
    """Return None for a database that was never migrated."""
    if not inspect(connection).has_table("alembic_version"):
        return None
    return connection.scalars(text("SELECT version_num FROM alembic_version")).one_or_none()
