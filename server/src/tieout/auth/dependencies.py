"""FastAPI dependencies of the routes that take credentials."""

from collections.abc import AsyncIterator, Iterator
from ipaddress import IPv6Address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

# At most the connection pool's overflow, which these requests may draw on.
MAX_CONCURRENT_PASSWORD_REQUESTS = 4


async def get_client_address(request: Request) -> str:
    """Return the caller's address for rate limits. One IPv6 subscriber has a whole /64 network."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ip_network((address, 64), strict=False))


async def reserve_password_slot(request: Request) -> AsyncIterator[None]:
    async with request.app.state.password_semaphore:
        yield


def open_password_session(
    request: Request, _reservation: Annotated[None, Depends(reserve_password_slot, scope="function")]
) -> Iterator[Session]:
    with request.app.state.session_factory() as session:
        yield session
        session.commit()


ClientAddress = Annotated[str, Depends(get_client_address)]
# Replaces DatabaseSession in routes that run bcrypt. They have their own queue, so that a burst of
# sign-ins does not delay other requests.
PasswordSession = Annotated[Session, Depends(open_password_session, scope="function")]
