"""The hub merges and spaces out updates, so that a busy close does not flood the API with reloads."""

import asyncio
from uuid import uuid4

from tieout.auth.models import Role
from tieout.live_updates.hub import SocketAccess, UpdateHub
from tieout.notifications.publish import LiveUpdate

COMPANY_ID, OTHER_COMPANY_ID = uuid4(), uuid4()
ACCESS = SocketAccess(uuid4(), Role.MAKER, frozenset([COMPANY_ID, OTHER_COMPANY_ID]))


def create_edit(company_id=COMPANY_ID):
    return LiveUpdate(type="reconciliation_changed", company_id=company_id, reconciliation_id=uuid4())


def deliver_first_turn(*updates):
    """Return the events of two subscriptions once the first has had its turn."""

    async def deliver():
        hub = UpdateHub()
        with hub.subscribe(ACCESS) as first, hub.subscribe(ACCESS) as second:
            for update in updates:
                hub.route_update(update)
            delivery = asyncio.create_task(hub.deliver_updates())
            await asyncio.sleep(0)
            delivery.cancel()
            queues = (first.events, second.events)
            event_lists = [[queue.get_nowait() for _ in range(queue.qsize())] for queue in queues]
            return sorted(event_lists, key=len, reverse=True)

    return asyncio.run(deliver())


def test_sockets_receive_an_update_one_at_a_time():
    edit = create_edit()

    assert deliver_first_turn(edit) == [[edit], []]


def test_waiting_edits_of_one_company_become_one_update():
    events, _ = deliver_first_turn(create_edit(), create_edit())

    assert events == [LiveUpdate(type="reconciliation_changed", company_id=COMPANY_ID)]


def test_edit_does_not_hide_a_waiting_ledger_change():
    ledger_change = LiveUpdate(type="ledger_changed", company_id=COMPANY_ID)

    events, _ = deliver_first_turn(ledger_change, create_edit())

    assert events == [ledger_change]


def test_updates_of_two_companies_stay_separate():
    edits = [create_edit(), create_edit(OTHER_COMPANY_ID)]

    events, _ = deliver_first_turn(*edits)

    assert events == edits
