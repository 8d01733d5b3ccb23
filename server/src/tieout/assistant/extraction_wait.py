"""Delays a send until its attachments have been read."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tieout.assistant.schemas import MessageRequest
from tieout.attachments.messages import count_pending_attachments
from tieout.auth.tokens import decode_access_token
from tieout.database import SessionFactory
from tieout.dependencies import AppSettings

# Leaves time to answer within the app's timeout of 60 s.
MAX_WAIT_SECONDS = 50.0
_POLL_INTERVAL_SECONDS = 0.2


async def wait_for_extraction(
    http_request: Request,
    request: MessageRequest,
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> None:
    """Run before the request's transaction opens, so that waiting holds no connection, lock or thread."""
    if not request.attachment_ids or credentials is None:
        return
    if decode_access_token(credentials.credentials, settings.secret_key) is None:
        return
    state = http_request.app.state
    loop = asyncio.get_running_loop()
    deadline = loop.time() + MAX_WAIT_SECONDS
    while loop.time() < deadline:
        async with state.connection_semaphore:
            if not await run_in_threadpool(_count_pending, state.session_factory, request.attachment_ids):
                return
        await asyncio.sleep(_POLL_INTERVAL_SECONDS)


def _count_pending(session_factory: SessionFactory, attachment_ids: list[UUID]) -> int:
    with session_factory() as session:
        return count_pending_attachments(session, attachment_ids)
