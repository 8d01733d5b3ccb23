"""Checks whether the entries of GL groups tie to the movement of their balances."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.ledger.balances import load_balance_history
from tieout.ledger.entries import ENTRY_MONTH, build_closing_voucher_condition, build_date_condition
from tieout.ledger.group_types import Category, GroupType, convert_to_natural_sign
from tieout.ledger.history import BalanceHistory
from tieout.ledger.models import GlGroup, LedgerAccount, LedgerEntry
from tieout.ledger.money import ZERO
from tieout.ledger.periods import FiscalCalendar, MonthRange, add_months

# The number of entries and their natural-sign total, by GL group and month.
_EntryTotals = dict[tuple[UUID, date], tuple[int, Decimal]]


@dataclass(frozen=True, slots=True)
class Tie:
    """One group's month, in its natural sign."""

    gl_group_id: UUID
    month: date
    movement: Decimal
    entry_total: Decimal
    entry_count: int
    # The share of last year's profit that moved into this equity group without an entry.
    profit_transfer: Decimal

    @property
    def gap(self) -> Decimal:
        """The part of the movement that no entry accounts for. 0 when the entries tie."""
        return self.movement - self.entry_total - self.profit_transfer


def list_ties(
    session: Session, company: Company, months: MonthRange, gl_groups: Collection[GlGroup]
) -> list[Tie]:
    """Return a Tie for each of `gl_groups` in each of `months` whose movement can be derived."""
    gl_group_ids = [gl_group.id for gl_group in gl_groups]
    balance_months = MonthRange(add_months(months.first, -1), months.last).list_months()
    history = load_balance_history(session, company, balance_months, gl_group_ids)
    entry_totals = _load_entry_totals(session, company, months, gl_groups)
    has_equity = any(gl_group.type is GroupType.EQUITY for gl_group in gl_groups)
    transfers = _load_profit_transfers(session, company, months) if has_equity else {}
    return [
        Tie(gl_group.id, month, movement, total, count, transfers.get((gl_group.id, month), ZERO))
        for month in months.list_months()
        for gl_group in gl_groups
        if (movement := get_movement(history, gl_group, MonthRange(month, month))) is not None
        for count, total in [entry_totals.get((gl_group.id, month), (0, ZERO))]
    ]


def get_movement(history: BalanceHistory, gl_group: GlGroup, months: MonthRange) -> Decimal | None:
    """Return what the entries of `months` should sum to, or None when a needed month is missing."""
    if gl_group.type.is_profit_and_loss:
        return history.get_activity(gl_group.id, months)
    opening_balance = history.get_closing_balance(gl_group.id, add_months(months.first, -1))
    closing_balance = history.get_closing_balance(gl_group.id, months.last)
    if opening_balance is None or closing_balance is None:
        return None
    return closing_balance - opening_balance


def load_group_profit_transfers(
    session: Session, company: Company, gl_group: GlGroup, months: MonthRange
) -> dict[date, Decimal]:
    """Return last year's profit that moved into `gl_group`, by month. Empty unless it is equity."""
    if gl_group.type is not GroupType.EQUITY:
        return {}
    transfers = _load_profit_transfers(session, company, months)
    return {month: amount for (gl_group_id, month), amount in transfers.items() if gl_group_id == gl_group.id}


def _load_profit_transfers(
    session: Session, company: Company, months: MonthRange
) -> dict[tuple[UUID, date], Decimal]:
    """Find last year's profit in each period 1 of `months`, by equity group and month.

    It is the movement of equity that has no entries, provided that this equals the profit.
    """
    calendar = FiscalCalendar(company.fiscal_year_start_month)
    year_starts = [month for month in months.list_months() if calendar.get_period(month) == 1]
    if not year_starts:
        return {}
    gl_groups = session.scalars(select(GlGroup).where(GlGroup.company_id == company.id)).all()
    equity_groups = [gl_group for gl_group in gl_groups if gl_group.type is GroupType.EQUITY]
    year_ends = [add_months(month, -1) for month in year_starts]
    history = load_balance_history(session, company, [*year_starts, *year_ends])
    entry_totals = _load_entry_totals(session, company, months, equity_groups)
    transfers: dict[tuple[UUID, date], Decimal] = {}
    for month, year_end in zip(year_starts, year_ends, strict=True):
        gaps = {
            (gl_group.id, month): movement - entry_totals.get((gl_group.id, month), (0, ZERO))[1]
            for gl_group in equity_groups
            if (movement := get_movement(history, gl_group, MonthRange(month, month))) is not None
        }
        profit = _sum_profit(history, gl_groups, year_end)
        if sum(gaps.values()) == profit:
            transfers |= gaps
        elif key := next((key for key, gap in gaps.items() if gap == profit), None):
            transfers[key] = profit
    return transfers


def _sum_profit(history: BalanceHistory, gl_groups: Collection[GlGroup], year_end: date) -> Decimal:
    signs = {Category.INCOME: 1, Category.EXPENSE: -1}
    amounts = (
        signs[gl_group.category] * (history.get_closing_balance(gl_group.id, year_end) or ZERO)
        for gl_group in gl_groups
        if gl_group.category in signs
    )
    return sum(amounts, ZERO)


def _load_entry_totals(
    session: Session, company: Company, months: MonthRange, gl_groups: Collection[GlGroup]
) -> _EntryTotals:
    group_types = {gl_group.id: gl_group.type for gl_group in gl_groups}
    query = (
        select(LedgerAccount.gl_group_id, ENTRY_MONTH, func.count(), func.sum(LedgerEntry.amount))
        .join(LedgerEntry, LedgerEntry.account_id == LedgerAccount.id)
        .where(
            LedgerAccount.gl_group_id.in_(group_types),
            build_date_condition(months),
            ~build_closing_voucher_condition(company),
        )
        .group_by(LedgerAccount.gl_group_id, ENTRY_MONTH)
    )
    return {
        (gl_group_id, month): (entry_count, convert_to_natural_sign(total, group_types[gl_group_id]))
        for gl_group_id, month, entry_count, total in session.execute(query)
    }
