"""Selects the ledger entries of GL groups."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Integer, Select, and_, cast, exists, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, TIMESTAMP
from sqlalchemy.orm import Session, aliased

from tieout.companies.models import Company
from tieout.errors import NotFoundError
from tieout.ledger.group_types import GroupType, convert_to_natural_sign
from tieout.ledger.models import GlGroup, LedgerAccount, LedgerEntry, Party
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, get_last_day

# The cast selects the variant of date_trunc that needs no time zone conversion for each row.
ENTRY_MONTH = cast(func.date_trunc("month", cast(LedgerEntry.entry_date, TIMESTAMP)), Date)

_VoucherAccount = aliased(LedgerAccount)
_PROFIT_AND_LOSS_TYPES = [group_type for group_type in GroupType if group_type.is_profit_and_loss]


@dataclass(frozen=True, slots=True)
class EntryFilter:
    """Narrows a group's entries. The default matches all of them."""

    party_id: int | None = None
    account_id: int | None = None
    is_without_party: bool = False
    # When not empty, matches vouchers that post to exactly these accounts.
    voucher_account_ids: tuple[int, ...] = ()


@dataclass(frozen=True, slots=True)
class Entry:
    """A ledger entry with its names resolved and `amount` in its group's natural sign."""

    id: int
    entry_date: date
    voucher: str
    account_name: str
    party_name: str | None
    narration: str | None
    reference: str | None
    amount: Decimal
    # Its voucher posts to receivables or payables, as an invoice or a bill does and a journal does not.
    is_trade_voucher: bool


def get_gl_group(session: Session, company_ids: Collection[UUID], gl_group_id: UUID) -> GlGroup:
    query = select(GlGroup).where(GlGroup.id == gl_group_id, GlGroup.company_id.in_(company_ids))
    gl_group = session.scalar(query)
    if gl_group is None:
        raise NotFoundError("This GL group is not available.")
    return gl_group


def build_closing_voucher_condition(company: Company) -> ColumnElement[bool]:
    """Match the entries of year-end vouchers that only move income and expenses into equity.

    Trial balances are imported before closing, so every total of entries must leave them out.
    """
    return _build_closing_voucher_condition(company.id, company.fiscal_year_start_month)


# The expression holds no ledger data, and building it takes longer than most queries that use it.
@lru_cache(maxsize=256)
def _build_closing_voucher_condition(company_id: UUID, start_month: int) -> ColumnElement[bool]:
    voucher_account_ids = LedgerEntry.voucher_account_ids
    return and_(
        # date_part returns a float, and is several times as fast as EXTRACT, which returns a numeric.
        func.date_part("month", LedgerEntry.entry_date + 1) == start_month,
        func.date_part("day", LedgerEntry.entry_date + 1) == 1,
        voucher_account_ids.overlap(_select_account_id_array(company_id, [GroupType.EQUITY])),
        voucher_account_ids.overlap(_select_account_id_array(company_id, _PROFIT_AND_LOSS_TYPES)),
        voucher_account_ids.contained_by(
            _select_account_id_array(company_id, [GroupType.EQUITY, *_PROFIT_AND_LOSS_TYPES])
        ),
    )


def _select_account_id_array(company_id: UUID, group_types: list[GroupType]) -> ColumnElement[list[int]]:
    query = (
        select(LedgerAccount.id)
        .join(GlGroup)
        .where(GlGroup.company_id == company_id, GlGroup.type.in_(group_types))
        .correlate(None)
    )
    return func.array(query.scalar_subquery(), type_=ARRAY(Integer))


def build_date_condition(months: MonthRange) -> ColumnElement[bool]:
    return LedgerEntry.entry_date.between(months.first, get_last_day(months.last))


def build_group_condition(company: Company, gl_group: GlGroup) -> ColumnElement[bool]:
    """Match the entries of `gl_group`, without closing vouchers."""
    account_ids = select(LedgerAccount.id).where(LedgerAccount.gl_group_id == gl_group.id).correlate(None)
    condition = LedgerEntry.account_id == func.any(func.array(account_ids.scalar_subquery()))
    if gl_group.type.is_profit_and_loss or gl_group.type is GroupType.EQUITY:
        return and_(condition, ~build_closing_voucher_condition(company))
    return condition


def build_filter_conditions(entry_filter: EntryFilter) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if entry_filter.party_id is not None:
        conditions.append(LedgerEntry.party_id == entry_filter.party_id)
    if entry_filter.account_id is not None:
        conditions.append(LedgerEntry.account_id == entry_filter.account_id)
    if entry_filter.is_without_party:
        conditions.append(LedgerEntry.party_id.is_(None))
    if account_ids := list(entry_filter.voucher_account_ids):
        conditions.append(LedgerEntry.voucher_account_ids.contains(account_ids))
        conditions.append(LedgerEntry.voucher_account_ids.contained_by(account_ids))
    return conditions


def load_entries(session: Session, gl_group: GlGroup, query: Select[LedgerEntry]) -> list[Entry]:
    """Run `query`, a limited selection of `gl_group`'s entries, and return them newest first."""
    entry = query.subquery().c
    is_trade_voucher = exists().where(
        _VoucherAccount.id == func.any(entry.voucher_account_ids),
        _VoucherAccount.gl_group_id == GlGroup.id,
        GlGroup.type.in_([GroupType.RECEIVABLES, GroupType.PAYABLES]),
    )
    rows = session.execute(
        select(
            *entry,
            LedgerAccount.name.label("account_name"),
            Party.name.label("party_name"),
            is_trade_voucher.label("is_trade_voucher"),
        )
        .join(LedgerAccount, LedgerAccount.id == entry.account_id)
        .outerjoin(Party, Party.id == entry.party_id)
        .order_by(entry.entry_date.desc(), entry.id.desc())
    )
    return [
        Entry(
            id=row.id,
            entry_date=row.entry_date,
            voucher=row.voucher,
            account_name=row.account_name,
            party_name=row.party_name,
            narration=row.narration,
            reference=row.reference,
            amount=convert_to_natural_sign(row.amount, gl_group.type),
            is_trade_voucher=row.is_trade_voucher,
        )
        for row in rows
    ]


def load_entry_page(
    session: Session,
    gl_group: GlGroup,
    condition: ColumnElement[bool],
    page_size: int,
    previous_entry_id: int | None,
) -> list[Entry]:
    """Return up to `page_size` entries, newest first, that follow the entry `previous_entry_id`."""
    query = select(LedgerEntry).where(condition)
    if previous_entry_id is not None:
        previous_date = select(LedgerEntry.entry_date).where(condition, LedgerEntry.id == previous_entry_id)
        position = tuple_(previous_date.correlate(None).scalar_subquery(), previous_entry_id)
        query = query.where(tuple_(LedgerEntry.entry_date, LedgerEntry.id) < position)
    query = query.order_by(LedgerEntry.entry_date.desc(), LedgerEntry.id.desc()).limit(page_size)
    return load_entries(session, gl_group, query)


def sum_entries(session: Session, gl_group: GlGroup, condition: ColumnElement[bool]) -> tuple[int, Decimal]:
    """Return the number of matching entries and their natural-sign total."""
    query = select(func.count(), func.coalesce(func.sum(LedgerEntry.amount), ZERO)).where(condition)
    entry_count, total = session.execute(query).one()
    return entry_count, convert_to_natural_sign(total, gl_group.type)
