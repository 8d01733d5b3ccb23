"""FastAPI dependencies for the settings and the request's transaction."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from tieout.config import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def reserve_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    """Queue in the event loop until a pooled connection is free.

    Otherwise waiting requests could occupy every worker thread, and the requests that hold
    connections would have no thread to finish on.
    """
    async with connection.app.state.connection_semaphore:
        yield


def open_transaction(
    connection: HTTPConnection, _reservation: Annotated[None, Depends(reserve_connection, scope="function")]
) -> Iterator[Session]:
    with connection.app.state.session_factory() as session:
        yield session
        session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
# scope="function" commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]
