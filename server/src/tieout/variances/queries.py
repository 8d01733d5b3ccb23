"""Lists the variances of all GL groups of a company."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, exists, func, select
from sqlalchemy.orm import Session, aliased

from tieout.caching import SingleFlightCache
from tieout.ledger.balances import list_imported_months
from tieout.ledger.comparisons import (
    Comparison,
    ComparisonMode,
    Variance,
    calculate_variance,
    is_favourable_change,
    list_missing_months,
    list_required_months,
    select_comparison,
)
from tieout.ledger.context import LedgerContext
from tieout.ledger.history import BalanceHistory
from tieout.ledger.models import GlGroup, LedgerBalance
from tieout.ledger.money import ZERO
from tieout.ledger.periods import format_month
from tieout.ledger.schemas import GlGroupSummary
from tieout.variances.keys import VarianceKey
from tieout.variances.schemas import ComparisonSummary, VarianceList, VarianceSummary

_MAX_CACHED_LIST_COUNT = 32

_EarlierBalance = aliased(LedgerBalance)
_variance_lists = SingleFlightCache[VarianceList](_MAX_CACHED_LIST_COUNT)


def list_variances(session: Session, context: LedgerContext, mode: ComparisonMode) -> VarianceList:
    """Requests share the list until the ledger changes, so callers must not modify it."""
    return _variance_lists.get_value(
        (context.company.id, context.month, mode),
        lambda: _calculate_variances(session, context, mode),
        context.company.ledger_revision,
    )


def _calculate_variances(session: Session, context: LedgerContext, mode: ComparisonMode) -> VarianceList:
    imported_months = set(list_imported_months(session, context.company.id))
    empty_history = BalanceHistory(context.calendar, imported_months, {})
    balance_sheet = select_comparison(empty_history, context.month, mode, is_profit_and_loss=False)
    profit_and_loss = select_comparison(empty_history, context.month, mode, is_profit_and_loss=True)
    required_months = {
        *list_required_months(context.calendar, balance_sheet),
        *list_required_months(context.calendar, profit_and_loss),
    }
    gl_groups, closing_balances = _load_groups_and_balances(session, context, required_months)
    history = BalanceHistory(context.calendar, imported_months, closing_balances)
    items = [
        build_variance_summary(
            VarianceKey(gl_group.id, context.month, mode),
            gl_group,
            calculate_variance(
                history, gl_group.id, profit_and_loss if gl_group.type.is_profit_and_loss else balance_sheet
            ),
        )
        for gl_group in gl_groups
    ]
    # The sort is stable, so equal changes stay in code order.
    items.sort(key=lambda item: (item.change is None, -abs(item.change or ZERO)))
    return VarianceList(
        mode=mode,
        balance_sheet=build_comparison_summary(history, balance_sheet),
        profit_and_loss=build_comparison_summary(history, profit_and_loss),
        items=items,
    )


def build_variance_summary(key: VarianceKey, gl_group: GlGroupSummary, variance: Variance) -> VarianceSummary:
    change = variance.change
    return VarianceSummary(
        variance_key=str(key),
        gl_group=gl_group,
        current=variance.current,
        prior=variance.prior,
        change=change,
        change_pct=variance.change_percent,
        is_favourable=is_favourable_change(gl_group.category, change),
    )


def build_comparison_summary(history: BalanceHistory, comparison: Comparison) -> ComparisonSummary:
    return ComparisonSummary(
        basis=comparison.basis,
        current_label=comparison.format_range(comparison.current),
        prior_label=comparison.format_range(comparison.prior),
        missing_months=[format_month(month) for month in list_missing_months(history, comparison)],
    )


def _load_groups_and_balances(
    session: Session, context: LedgerContext, months: Collection[date]
) -> tuple[list[GlGroupSummary], dict[tuple[UUID, date], Decimal]]:
    """Load the groups known by the context's month, in one row each with a column for each of `months`."""
    is_known = exists().where(
        _EarlierBalance.gl_group_id == GlGroup.id, _EarlierBalance.month <= context.month
    )
    balance_columns = [
        func.max(LedgerBalance.closing_balance).filter(LedgerBalance.month == month) for month in months
    ]
    query = (
        select(GlGroup.id, GlGroup.code, GlGroup.name, GlGroup.type, *balance_columns)
        .outerjoin(
            LedgerBalance,
            and_(
                LedgerBalance.gl_group_id == GlGroup.id,
                LedgerBalance.company_id == context.company.id,
                LedgerBalance.month.in_(months),
            ),
        )
        .where(GlGroup.company_id == context.company.id, is_known)
        .group_by(GlGroup.id)
        .order_by(GlGroup.code, GlGroup.name)
    )
    gl_groups = []
    closing_balances = {}
    for gl_group_id, code, name, group_type, *balances in session.execute(query):
        gl_groups.append(
            GlGroupSummary(
                id=gl_group_id, code=code, name=name, type=group_type, category=group_type.category
            )
        )
        for month, balance in zip(months, balances, strict=True):
            if balance is not None:
                closing_balances[gl_group_id, month] = balance
    return gl_groups, closing_balances
