"""Reads and stores reconciling items.

An open item is carried forward when it is read: a period has the items of the periods before it, unless
it stores its own row for one. Submitting stores a row for each, so frozen work no longer follows them.
"""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import asdict, dataclass, fields
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from tieout.ledger.context import LedgerContext
from tieout.ledger.group_types import GroupType, convert_to_natural_sign
from tieout.ledger.models import GlGroup
from tieout.ledger.money import ZERO
from tieout.ledger.periods import get_last_day
from tieout.matching.models import ClearedBy, ItemSource, ReconcilingItem
from tieout.matching.schemas import ItemKind, ItemSummary
from tieout.reconciliations.models import Reconciliation
from tieout.reconciliations.rules import FROZEN_STATUSES

_BANK_TYPES = (GroupType.CASH_AND_BANK, GroupType.SHORT_TERM_DEBT)


@dataclass(frozen=True, slots=True)
class Item:
    """A ReconcilingItem as one period sees it. It is immutable because its row may be an earlier period's."""

    id: UUID
    origin_month: date
    source: ItemSource
    item_date: date
    description: str
    amount: Decimal
    reference: str = ""
    party: str = ""
    voucher: str = ""
    scope_key: str = ""
    cleared_by: ClearedBy | None = None


_ITEM_COLUMNS = [getattr(ReconcilingItem, field.name) for field in fields(Item)]
_FrozenReconciliation = aliased(Reconciliation)
_LAST_FROZEN_MONTH_QUERY = select(func.max(_FrozenReconciliation.month)).where(
    _FrozenReconciliation.gl_group_id == Reconciliation.gl_group_id,
    _FrozenReconciliation.month <= bindparam("month"),
    _FrozenReconciliation.status.in_(FROZEN_STATUSES),
)
# Built once, because building it takes several times as long as running it.
_ITEMS_QUERY = (
    select(Reconciliation.gl_group_id, Reconciliation.month, GlGroup.type, *_ITEM_COLUMNS)
    .select_from(ReconcilingItem)
    .join(Reconciliation)
    .join(GlGroup)
    .where(
        Reconciliation.gl_group_id.in_(bindparam("gl_group_ids")),
        Reconciliation.month.between(
            func.coalesce(_LAST_FROZEN_MONTH_QUERY.scalar_subquery(), date.min), bindparam("month")
        ),
    )
    .order_by(Reconciliation.month)
)


def load_items_by_group(
    session: Session, context: LedgerContext, gl_group_ids: Collection[UUID]
) -> dict[UUID, list[Item]]:
    """Return each group's open items and those that cleared in the month, oldest first."""
    rows = session.execute(_ITEMS_QUERY, {"gl_group_ids": list(gl_group_ids), "month": context.month})
    year_start = context.calendar.get_year_start(context.month)
    items: dict[UUID, dict[UUID, Item]] = defaultdict(dict)
    for gl_group_id, month, group_type, *values in rows:
        item = Item(*values)
        # Income and expenses start each year at zero, and so does their difference.
        has_expired = group_type.is_profit_and_loss and month < year_start
        if has_expired or (item.cleared_by and month < context.month):
            items[gl_group_id].pop(item.id, None)
        else:
            items[gl_group_id][item.id] = item
    return {gl_group_id: sort_items(items[gl_group_id].values()) for gl_group_id in gl_group_ids}


def load_items(session: Session, reconciliation: Reconciliation) -> list[Item]:
    context = LedgerContext(reconciliation.company, reconciliation.month)
    return load_items_by_group(session, context, [reconciliation.gl_group_id])[reconciliation.gl_group_id]


def sort_items(items: Iterable[Item]) -> list[Item]:
    return sorted(items, key=lambda item: (item.item_date, item.voucher, item.description, item.id))


def save_items(session: Session, reconciliation: Reconciliation, items: Collection[Item]) -> None:
    """Insert or replace the rows of `items` in this reconciliation only."""
    if not items:
        return
    statement = insert(ReconcilingItem)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["reconciliation_id", "id"],
            set_={column.key: statement.excluded[column.key] for column in _ITEM_COLUMNS},
        ),
        [{"reconciliation_id": reconciliation.id, **asdict(item)} for item in items],
    )


def store_carried_items(session: Session, reconciliation: Reconciliation) -> None:
    """Call this before the work is frozen."""
    items = load_items(session, reconciliation)
    save_items(session, reconciliation, [item for item in items if item.origin_month < reconciliation.month])


def summarize_open_items(items: Iterable[Item], reconciliation: Reconciliation) -> list[ItemSummary]:
    return summarize_items([item for item in items if not item.cleared_by], reconciliation)


def summarize_items(items: Iterable[Item], reconciliation: Reconciliation) -> list[ItemSummary]:
    return [
        ItemSummary(
            id=item.id,
            source=item.source,
            kind=_classify_item(item, reconciliation.gl_group.type),
            date=item.item_date,
            description=item.description,
            party=item.party,
            reference=item.reference or item.voucher,
            amount=item.amount,
            age_days=(get_last_day(reconciliation.month) - item.item_date).days,
            is_carried_forward=item.origin_month < reconciliation.month,
        )
        for item in items
    ]


def calculate_unexplained_amount(
    difference: Decimal | None, open_items: Iterable[ItemSummary]
) -> Decimal | None:
    return None if difference is None else difference - sum((item.amount for item in open_items), ZERO)


def _classify_item(item: Item, group_type: GroupType) -> ItemKind:
    if item.source is ItemSource.MANUAL:
        return ItemKind.OTHER
    if item.source is ItemSource.STATEMENT:
        return ItemKind.NOT_IN_BOOKS
    if group_type not in _BANK_TYPES:
        return ItemKind.NOT_ON_STATEMENT
    # The conversion is its own inverse, so this is the debit-positive amount.
    is_debit = convert_to_natural_sign(item.amount, group_type) > 0
    return ItemKind.DEPOSIT_IN_TRANSIT if is_debit else ItemKind.PAYMENT_NOT_CLEARED
