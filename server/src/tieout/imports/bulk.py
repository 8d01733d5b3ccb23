"""Writes many rows with PostgreSQL's COPY."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, cast

import psycopg
from psycopg import sql
from sqlalchemy import func, select
from sqlalchemy.orm import Session

_ID_BLOCK_SIZE = 256


def copy_rows(session: Session, table_and_columns: str, rows: Iterable[Sequence[Any]]) -> None:
    """Run COPY in the session's transaction. `rows` must not use the session while it is iterated."""
    connection = cast("psycopg.Connection[Any]", session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(sql.SQL(f"COPY {table_and_columns} FROM STDIN")) as copy:
        for row in rows:
            copy.write_row(row)


def reserve_ids(session: Session, table_name: str) -> Iterator[int]:
    """Yield unused ids of a table, so that other rows can refer to a row before it is inserted."""
    next_id = func.nextval(func.pg_get_serial_sequence(table_name, "id"))
    while True:
        yield from session.scalars(select(next_id).select_from(func.generate_series(1, _ID_BLOCK_SIZE))).all()
