"""A maker's changes to reconciling items. Each takes a reconciliation locked by lock_for_action."""

from collections.abc import Collection
from dataclasses import replace
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import Uuid, any_, delete, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tieout.auth.models import User
from tieout.errors import NotFoundError, RuleViolationError
from tieout.ledger.periods import format_month, get_last_day
from tieout.matching.items import Item, load_items, save_items
from tieout.matching.models import ClearedBy, ItemSource, ReconcilingItem
from tieout.matching.schemas import ItemRequest
from tieout.reconciliations.models import Reconciliation
from tieout.reconciliations.service import record_edit

_EARLIEST_DATE = date(1950, 1, 1)


def add_item(session: Session, reconciliation: Reconciliation, maker: User, request: ItemRequest) -> None:
    _validate_request(request, reconciliation)
    item = Item(
        id=uuid4(),
        origin_month=reconciliation.month,
        source=ItemSource.MANUAL,
        item_date=request.date,
        description=request.description.strip(),
        amount=request.amount,
    )
    save_items(session, reconciliation, [item])
    record_edit(session, reconciliation, maker)


def update_item(
    session: Session, reconciliation: Reconciliation, maker: User, item_id: UUID, request: ItemRequest
) -> None:
    _validate_request(request, reconciliation)
    item = _get_open_item(session, reconciliation, item_id)
    # With another date or amount, it is no longer the line that the ledger or the statement shows.
    is_same_line = (request.date, request.amount) == (item.item_date, item.amount)
    updated_item = replace(
        item,
        source=item.source if is_same_line else ItemSource.MANUAL,
        item_date=request.date,
        description=request.description.strip(),
        amount=request.amount,
    )
    save_items(session, reconciliation, [updated_item])
    record_edit(session, reconciliation, maker)


def remove_item(session: Session, reconciliation: Reconciliation, maker: User, item_id: UUID) -> None:
    """Delete an item of this period. A carried item is cleared here and stays in its earlier periods."""
    item = _get_open_item(session, reconciliation, item_id)
    if item.origin_month < reconciliation.month:
        save_items(session, reconciliation, [replace(item, cleared_by=ClearedBy.MAKER)])
    else:
        delete_items(session, reconciliation, [item.id])
    record_edit(session, reconciliation, maker)


def delete_items(session: Session, reconciliation: Reconciliation, item_ids: Collection[UUID]) -> None:
    # One array parameter, because a statement can yield more items than a query can have parameters.
    is_listed = ReconcilingItem.id == any_(literal(list(item_ids), ARRAY(Uuid)))
    session.execute(
        delete(ReconcilingItem).where(ReconcilingItem.reconciliation_id == reconciliation.id, is_listed)
    )


def _get_open_item(session: Session, reconciliation: Reconciliation, item_id: UUID) -> Item:
    for item in load_items(session, reconciliation):
        if item.id == item_id and not item.cleared_by:
            return item
    raise NotFoundError("This item is no longer on the reconciliation.")


def _validate_request(request: ItemRequest, reconciliation: Reconciliation) -> None:
    if not request.description.strip():
        raise RuleViolationError("Describe the item.", code="item_description_required")
    if request.amount == 0:
        raise RuleViolationError("Enter an amount other than zero.", code="item_amount_required")
    if not _EARLIEST_DATE <= request.date <= get_last_day(reconciliation.month):
        raise RuleViolationError(
            f"Enter a date up to the end of {format_month(reconciliation.month)}.", code="item_date_invalid"
        )
