"""Writes many rows with PostgreSQL's COPY, in its text format."""

from collections.abc import Iterable, Iterator
from contextlib import ExitStack, contextmanager
from typing import Any, cast

import psycopg
from psycopg import sql
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

COPY_NULL = "\\N"
_ESCAPES = str.maketrans({"\\": "\\\\", "\t": "\\t", "\n": "\\n", "\r": "\\r"})
_MIN_ID_BLOCK_SIZE = 64


def escape_copy_text(text: str) -> str:
    return text if text.isprintable() and "\\" not in text else text.translate(_ESCAPES)


class BulkWriter:
    """Keeps a COPY open between batches, so that PostgreSQL stores one while the next is parsed."""

    def __init__(self, session: Session, copy_scope: ExitStack) -> None:
        self._session = session
        self._connection = cast("psycopg.Connection[Any]", session.connection().connection.driver_connection)
        self._copy_scope = copy_scope
        self._open_copies: dict[str, psycopg.Copy] = {}

    def copy_lines(self, table_and_columns: str, lines: Iterable[str]) -> None:
        """Each of `lines` holds tab-separated, escaped values."""
        content = "\n".join([*lines, ""]).encode()
        if table_and_columns not in self._open_copies:
            self._end_copy()
            cursor = self._copy_scope.enter_context(self._connection.cursor())
            statement = sql.SQL(f"COPY {table_and_columns} FROM STDIN (ENCODING 'UTF8')")
            self._open_copies[table_and_columns] = self._copy_scope.enter_context(cursor.copy(statement))
        self._open_copies[table_and_columns].write(content)

    def reserve_ids(self, table_name: str) -> Iterator[int]:
        """Yield unused ids of a table, so that other rows can refer to a row before it is inserted."""
        next_id = func.nextval(func.pg_get_serial_sequence(table_name, "id"))
        block_size = _MIN_ID_BLOCK_SIZE
        while True:
            self._end_copy()
            query = select(next_id).select_from(func.generate_series(1, block_size))
            yield from self._session.scalars(query).all()
            block_size *= 4

    def _end_copy(self) -> None:
        self._open_copies.clear()
        self._copy_scope.close()


@contextmanager
def open_bulk_writer(session: Session) -> Iterator[BulkWriter]:
    """The writer occupies the session's connection, so do not use the session inside the block."""
    try:
        with ExitStack() as copy_scope:
            yield BulkWriter(session, copy_scope)
    except psycopg.OperationalError as error:
        # Callers recognize a lost connection by SQLAlchemy's exception type.
        raise OperationalError("COPY", None, error) from error
