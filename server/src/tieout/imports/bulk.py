"""Writes many rows with PostgreSQL's COPY, in its text format."""

from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from typing import Any, Self, cast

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
    """Runs one COPY at a time in a thread, so that PostgreSQL stores a batch while the next is parsed.

    It uses the session's connection. Inside the `with` block, query only through `reserve_ids`.
    """

    def __init__(self, session: Session) -> None:
        self._session = session
        self._connection = cast("psycopg.Connection[Any]", session.connection().connection.driver_connection)
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._running_copy: Future[None] | None = None

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_: object) -> None:
        with self._executor:
            self._wait_for_copy()

    def copy_lines(self, table_and_columns: str, lines: list[str]) -> None:
        """Each of `lines` holds tab-separated, escaped values and ends with a line feed."""
        content = "".join(lines).encode()
        self._wait_for_copy()
        self._running_copy = self._executor.submit(self._copy, table_and_columns, content)

    def reserve_ids(self, table_name: str) -> Iterator[int]:
        """Yield unused ids of a table, so that other rows can refer to a row before it is inserted."""
        next_id = func.nextval(func.pg_get_serial_sequence(table_name, "id"))
        block_size = _MIN_ID_BLOCK_SIZE
        while True:
            self._wait_for_copy()
            yield from self._session.scalars(
                select(next_id).select_from(func.generate_series(1, block_size))
            ).all()
            block_size *= 4

    def _wait_for_copy(self) -> None:
        running_copy, self._running_copy = self._running_copy, None
        if running_copy is not None:
            running_copy.result()

    def _copy(self, table_and_columns: str, content: bytes) -> None:
        statement = f"COPY {table_and_columns} FROM STDIN (ENCODING 'UTF8')"
        try:
            with self._connection.cursor() as cursor, cursor.copy(sql.SQL(statement)) as copy:
                copy.write(content)
        except psycopg.OperationalError as error:
            # Callers handle a lost connection by SQLAlchemy's exception type.
            raise OperationalError(statement, None, error) from error
