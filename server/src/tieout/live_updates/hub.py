"""Receives PostgreSQL notifications on one connection and routes them to this process's sockets."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass, field
from enum import Enum, auto
from uuid import UUID

import psycopg
import structlog

from tieout.auth.models import Role
from tieout.database import build_psycopg_url
from tieout.notifications.publish import ACCESS_CHANNEL, UPDATES_CHANNEL, LiveUpdate

# An app reloads its screen for each update. Without this pause between sockets, one edit would make
# every connected app reload at the same instant, and the reloads would grow with the square of the users.
DELIVERY_INTERVAL_SECONDS = 0.25
MAX_PENDING_EVENT_COUNT = 1000
RECONNECT_DELAY_SECONDS = 1
CONNECTION_CHECK_INTERVAL_SECONDS = 30

logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class SocketAccess:
    user_id: UUID
    role: Role
    company_ids: frozenset[UUID]


class Signal(Enum):
    ACCESS_CHANGED = auto()
    UPDATES_LOST = auto()


@dataclass(eq=False, slots=True)
class Subscription:
    access: SocketAccess
    events: asyncio.Queue[LiveUpdate | Signal] = field(default_factory=asyncio.Queue)
    # By company id. They move to `events` when it is this subscription's turn.
    waiting_updates: dict[UUID, LiveUpdate] = field(default_factory=dict)


class UpdateHub:
    def __init__(self) -> None:
        self.listening_event = asyncio.Event()
        self._subscriptions: set[Subscription] = set()
        self._delivery_queue: asyncio.Queue[Subscription] = asyncio.Queue()

    @contextmanager
    def subscribe(self, access: SocketAccess) -> Iterator[Subscription]:
        subscription = Subscription(access)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.discard(subscription)

    async def listen(self, database_url: str) -> None:
        """Route notifications until cancelled, and reconnect after a failure."""
        while True:
            try:
                await self._receive_notifications(database_url)
            except Exception as error:
                logger.warning("update_listener_failed", exc_info=error)
            self.listening_event.clear()
            for subscription in list(self._subscriptions):
                self._drop_subscription(subscription)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def deliver_updates(self) -> None:
        """Release the waiting updates of one subscription per interval, until cancelled."""
        while True:
            subscription = await self._delivery_queue.get()
            if subscription in self._subscriptions:
                for update in subscription.waiting_updates.values():
                    subscription.events.put_nowait(update)
                subscription.waiting_updates.clear()
                await asyncio.sleep(DELIVERY_INTERVAL_SECONDS)

    async def _receive_notifications(self, database_url: str) -> None:
        url = build_psycopg_url(database_url)
        async with await psycopg.AsyncConnection.connect(url, autocommit=True) as connection:
            while True:
                # Repeating LISTEN has no effect, except that it fails on a connection that was lost silently.
                await connection.execute(f"LISTEN {UPDATES_CHANNEL}; LISTEN {ACCESS_CHANNEL}")
                self.listening_event.set()
                async for notification in connection.notifies(timeout=CONNECTION_CHECK_INTERVAL_SECONDS):
                    if notification.channel == ACCESS_CHANNEL:
                        self._route_access_change(UUID(notification.payload))
                    else:
                        self.route_update(LiveUpdate.model_validate_json(notification.payload))

    def _route_access_change(self, user_id: UUID) -> None:
        for subscription in self._subscriptions:
            if subscription.access.user_id == user_id:
                subscription.events.put_nowait(Signal.ACCESS_CHANGED)

    def route_update(self, update: LiveUpdate) -> None:
        for subscription in list(self._subscriptions):
            if subscription.events.qsize() >= MAX_PENDING_EVENT_COUNT:
                self._drop_subscription(subscription)
            elif update.company_id in subscription.access.company_ids:
                self._add_waiting_update(subscription, update)

    def _add_waiting_update(self, subscription: Subscription, update: LiveUpdate) -> None:
        if not subscription.waiting_updates:
            self._delivery_queue.put_nowait(subscription)
        earlier_update = subscription.waiting_updates.get(update.company_id, update)
        subscription.waiting_updates[update.company_id] = merge_updates(earlier_update, update)

    def _drop_subscription(self, subscription: Subscription) -> None:
        self._subscriptions.discard(subscription)
        subscription.events.put_nowait(Signal.UPDATES_LOST)


def merge_updates(first: LiveUpdate, second: LiveUpdate) -> LiveUpdate:
    """Return one update that covers two of the same company. A ledger change covers everything."""
    if first == second:
        return first
    update_type = first.type if first.type == second.type else "ledger_changed"
    return LiveUpdate(type=update_type, company_id=first.company_id)


@asynccontextmanager
async def run_update_hub(database_url: str) -> AsyncIterator[UpdateHub]:
    hub = UpdateHub()
    tasks = [asyncio.create_task(hub.listen(database_url)), asyncio.create_task(hub.deliver_updates())]
    try:
        yield hub
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
