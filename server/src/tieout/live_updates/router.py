"""The live-update WebSocket.

The client sends one message, `{"type": "authenticate", "accessToken": ...}`. The server answers
`{"type": "ready"}`, then sends the LiveUpdates of the user's companies, and `{"type": "heartbeat"}` when
there is none. It closes the socket with a CloseCode whenever the client has to reload.
"""

import asyncio
from contextlib import suppress
from enum import IntEnum
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from tieout.auth.access import find_session_user
from tieout.auth.models import Role
from tieout.auth.tokens import decode_access_token
from tieout.config import Settings
from tieout.database import SessionFactory
from tieout.dependencies import AppSettings
from tieout.live_updates.hub import Signal, SocketAccess, Subscription, UpdateHub
from tieout.schemas import ApiModel, TextInput

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25

router = APIRouter()


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    FORBIDDEN = 4403
    ACCESS_CHANGED = 4409


class AuthenticationMessage(ApiModel):
    type: Literal["authenticate"]
    access_token: TextInput


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, settings: AppSettings) -> None:
    await websocket.accept()
    hub: UpdateHub = websocket.app.state.update_hub
    with suppress(WebSocketDisconnect):
        auth_session_id = await _receive_credentials(websocket, settings)
        access = await _authorize_socket(websocket, auth_session_id)
        await _wait_until_listening(hub)
        with hub.subscribe(access) as subscription:
            sender = asyncio.create_task(_send_events(websocket, auth_session_id, subscription))
            receiver = asyncio.create_task(_wait_for_disconnect(websocket))
            try:
                finished_tasks, _ = await asyncio.wait(
                    [sender, receiver], return_when=asyncio.FIRST_COMPLETED
                )
                await asyncio.gather(*finished_tasks)
            finally:
                sender.cancel()
                receiver.cancel()


async def _receive_credentials(websocket: WebSocket, settings: Settings) -> UUID:
    """Return the AuthSession id that the first message proves."""
    try:
        message = await asyncio.wait_for(websocket.receive(), HANDSHAKE_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        credentials = AuthenticationMessage.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError) as error:
        raise WebSocketException(CloseCode.UNAUTHENTICATED) from error
    auth_session_id = decode_access_token(credentials.access_token, settings.secret_key)
    if auth_session_id is None:
        raise WebSocketException(CloseCode.UNAUTHENTICATED)
    return auth_session_id


async def _authorize_socket(websocket: WebSocket, auth_session_id: UUID) -> SocketAccess:
    state = websocket.app.state
    try:
        async with state.connection_semaphore:
            access = await run_in_threadpool(_load_access, state.session_factory, auth_session_id)
    except OperationalError as error:
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER) from error
    if access is None:
        raise WebSocketException(CloseCode.UNAUTHENTICATED)
    if access.role is Role.ADMIN:
        raise WebSocketException(CloseCode.FORBIDDEN)
    return access


def _load_access(session_factory: SessionFactory, auth_session_id: UUID) -> SocketAccess | None:
    with session_factory() as session:
        user = find_session_user(session, auth_session_id)
        return SocketAccess(user.id, user.role, frozenset(user.company_ids)) if user else None


async def _wait_until_listening(hub: UpdateHub) -> None:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            await hub.listening_event.wait()
    except TimeoutError as error:
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER) from error


async def _send_events(websocket: WebSocket, auth_session_id: UUID, subscription: Subscription) -> None:
    async def verify_access() -> None:
        if await _authorize_socket(websocket, auth_session_id) != subscription.access:
            raise WebSocketException(CloseCode.ACCESS_CHANGED)

    # Access can have changed between the first check and the subscription.
    await verify_access()
    await websocket.send_json({"type": "ready"})
    while True:
        try:
            event = await asyncio.wait_for(subscription.events.get(), HEARTBEAT_INTERVAL_SECONDS)
        except TimeoutError:
            # A session that expires publishes no notification.
            await verify_access()
            await websocket.send_json({"type": "heartbeat"})
            continue
        if event is Signal.UPDATES_LOST:
            raise WebSocketException(CloseCode.TRY_AGAIN_LATER)
        if event is Signal.ACCESS_CHANGED:
            await verify_access()
        else:
            await websocket.send_text(event.model_dump_json(by_alias=True))


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
