"""Reads and derives the balances of GL groups."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import case, delete, func, insert, select
from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.ledger.group_types import GroupType
from tieout.ledger.history import BalanceHistory
from tieout.ledger.models import AccountBalance, GlGroup, ImportedPeriod, LedgerAccount, LedgerBalance
from tieout.ledger.periods import FiscalCalendar


def list_imported_months(session: Session, company_id: UUID) -> list[date]:
    query = select(ImportedPeriod.month).where(ImportedPeriod.company_id == company_id)
    return list(session.scalars(query.order_by(ImportedPeriod.month)))


def load_balance_history(
    session: Session,
    company: Company,
    months: Collection[date],
    gl_group_ids: Collection[UUID] | None = None,
) -> BalanceHistory:
    """Load the balances of `months`, for `gl_group_ids` or else all groups. Other months read as missing."""
    query = select(LedgerBalance.gl_group_id, LedgerBalance.month, LedgerBalance.closing_balance).where(
        LedgerBalance.company_id == company.id, LedgerBalance.month.in_(months)
    )
    if gl_group_ids is not None:
        query = query.where(LedgerBalance.gl_group_id.in_(gl_group_ids))
    return BalanceHistory(
        calendar=FiscalCalendar(company.fiscal_year_start_month),
        imported_months=set(list_imported_months(session, company.id)).intersection(months),
        closing_balances={(group_id, month): balance for group_id, month, balance in session.execute(query)},
    )


def rebuild_ledger_balances(session: Session, company_id: UUID) -> None:
    """Derive group balances again after account balances, mappings or group types changed."""
    debit_positive_types = [group_type for group_type in GroupType if group_type.is_debit_positive]
    sign = case((GlGroup.type.in_(debit_positive_types), 1), else_=-1)
    group_totals = (
        select(GlGroup.id, AccountBalance.month, GlGroup.company_id, sign * func.sum(AccountBalance.amount))
        .join(LedgerAccount, LedgerAccount.gl_group_id == GlGroup.id)
        .join(AccountBalance, AccountBalance.account_id == LedgerAccount.id)
        .where(GlGroup.company_id == company_id)
        .group_by(GlGroup.id, AccountBalance.month)
    )
    session.flush()
    session.execute(delete(LedgerBalance).where(LedgerBalance.company_id == company_id))
    session.execute(
        insert(LedgerBalance).from_select(
            ["gl_group_id", "month", "company_id", "closing_balance"], group_totals
        )
    )
