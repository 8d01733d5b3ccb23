"""Picks the parties worth following month by month, so that thousands of them cost little more than a few."""

from decimal import Decimal

from sqlalchemy import ColumnElement, and_, case, func, or_, select
from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.ledger.comparisons import Comparison
from tieout.ledger.entries import build_date_condition, build_group_condition
from tieout.ledger.models import GlGroup, LedgerAccount, LedgerEntry
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange

# For each direction. It covers every named driver.
_MAJOR_PARTY_COUNT = 10


def split_parties(
    session: Session, company: Company, gl_group: GlGroup, comparison: Comparison
) -> tuple[ColumnElement[bool], list[Decimal]]:
    """Return a condition that matches the entries of minor parties, and each one's natural-sign change."""
    party_accounts = select(LedgerAccount.id).where(
        LedgerAccount.gl_group_id == gl_group.id, LedgerAccount.is_party
    )
    # A party is an account under a debtors or creditors heading, or else the party of the entry.
    # Negating account ids keeps both kinds of id apart in one column.
    party_key = case(
        (LedgerEntry.account_id.in_(party_accounts.correlate(None)), -LedgerEntry.account_id),
        else_=LedgerEntry.party_id,
    )
    current_months, prior_months = comparison.get_entry_ranges()
    labelled_key = party_key.label("party_key")
    sign = 1 if gl_group.type.is_debit_positive else -1
    query = (
        select(
            labelled_key,
            sign * _sum_change(current_months, prior_months),
            # A balance that is settled every month is driven by its two months instead.
            _sum_change(comparison.current, comparison.prior),
        )
        .where(
            build_group_condition(company, gl_group),
            or_(build_date_condition(current_months), build_date_condition(comparison.prior)),
        )
        .group_by(labelled_key)
    )
    rows = [tuple(row) for row in session.execute(query) if row[0] is not None]
    major_keys: set[int] = set()
    for column_index in (1, 2):
        ranked_keys = [key for _, key in sorted((row[column_index], row[0]) for row in rows)]
        major_keys.update(ranked_keys[:_MAJOR_PARTY_COUNT], ranked_keys[-_MAJOR_PARTY_COUNT:])
    is_minor = and_(party_key.is_not(None), party_key.not_in(major_keys))
    return is_minor, [change for key, change, _ in rows if key not in major_keys]


def _sum_change(current_months: MonthRange, prior_months: MonthRange | None) -> ColumnElement[Decimal]:
    def sum_amounts(months: MonthRange) -> ColumnElement[Decimal]:
        return func.coalesce(func.sum(LedgerEntry.amount).filter(build_date_condition(months)), ZERO)

    return (
        sum_amounts(current_months) - sum_amounts(prior_months)
        if prior_months
        else sum_amounts(current_months)
    )
