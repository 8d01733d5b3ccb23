"""Sums the debits or the credits of accounts, such as additions to an asset or repayments of a loan."""

from collections.abc import Collection

from sqlalchemy import func, select

from tieout.ledger.entries import build_closing_voucher_condition, build_date_condition
from tieout.ledger.metrics.coverage import describe_coverage
from tieout.ledger.metrics.results import MetricValue, Source, sum_sources
from tieout.ledger.metrics.snapshot import LedgerReader
from tieout.ledger.models import LedgerAccount, LedgerEntry
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange


def sum_postings(
    ledger: LedgerReader, account_ids: Collection[int], months: MonthRange, *, is_debit: bool
) -> MetricValue:
    snapshot = ledger.snapshot
    gl_group_ids = dict.fromkeys(snapshot.accounts[key].gl_group_id for key in account_ids)
    notes = describe_coverage(ledger, months, [snapshot.gl_groups[key] for key in gl_group_ids])
    query = (
        select(LedgerAccount.gl_group_id, func.abs(func.sum(LedgerEntry.amount)))
        .join(LedgerEntry, LedgerEntry.account_id == LedgerAccount.id)
        .where(
            LedgerAccount.id.in_(account_ids),
            build_date_condition(months),
            LedgerEntry.amount > 0 if is_debit else LedgerEntry.amount < 0,
            ~build_closing_voucher_condition(ledger.company),
        )
        .group_by(LedgerAccount.gl_group_id)
    )
    amounts = {key: amount for key, amount in ledger.session.execute(query) if amount}
    sources = tuple(Source(key, months, amounts.get(key, ZERO)) for key in gl_group_ids)
    return MetricValue(sum_sources(sources), sources, notes=tuple(notes))
