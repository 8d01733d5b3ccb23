"""Says when entries are missing for a range or do not tie to its balances."""

from collections.abc import Collection, Iterable
from datetime import date
from decimal import Decimal
from functools import partial

from sqlalchemy import select

from tieout.ledger.metrics.results import MetricUnavailableError, format_months
from tieout.ledger.metrics.snapshot import LedgerReader
from tieout.ledger.models import GlGroup, LedgerAccount, LedgerEntry
from tieout.ledger.money import ZERO, format_money
from tieout.ledger.periods import MonthRange, format_month_range, get_month_of
from tieout.ledger.ties import list_ties


def list_entry_months(ledger: LedgerReader, months: MonthRange) -> list[date]:
    """Return those of `months` in which the company has entries. Raise if there are none."""
    all_months = ledger.snapshot.get_derived_value("entry_months", partial(_load_entry_months, ledger))
    if entry_months := [month for month in all_months if months.first <= month <= months.last]:
        return entry_months
    raise MetricUnavailableError(
        f"This needs ledger entries, and none have been imported for {format_month_range(months)}."
    )


def describe_coverage(ledger: LedgerReader, months: MonthRange, gl_groups: Iterable[GlGroup]) -> list[str]:
    """Return notes on the months without entries and on `gl_groups` whose entries do not tie."""
    entry_months = list_entry_months(ledger, months)
    notes = []
    if missing_months := set(months.list_months()).difference(entry_months):
        notes.append(f"No entries have been imported for {format_months(missing_months)}.")
    notes.extend(note for group in gl_groups if (note := _describe_gaps(ledger, group, entry_months)))
    return notes


def _describe_gaps(ledger: LedgerReader, gl_group: GlGroup, months: Collection[date]) -> str | None:
    all_gaps = ledger.snapshot.get_derived_value(("gaps", gl_group.id), partial(_load_gaps, ledger, gl_group))
    gaps = {month: gap for month, gap in all_gaps.items() if month in months}
    if not gaps:
        return None
    amount = format_money(sum(map(abs, gaps.values()), ZERO), ledger.company.currency)
    return (
        f"The entries of {gl_group.name} do not tie to its balances in {format_months(gaps)} "
        f"(by {amount}), so this may be incomplete."
    )


def _load_entry_months(ledger: LedgerReader) -> list[date]:
    account_ids = select(LedgerAccount.id).where(LedgerAccount.company_id == ledger.company.id)
    query = select(LedgerEntry.entry_date).where(LedgerEntry.account_id.in_(account_ids)).distinct()
    return sorted({get_month_of(day) for day in ledger.session.scalars(query)})


def _load_gaps(ledger: LedgerReader, gl_group: GlGroup) -> dict[date, Decimal]:
    imported_months = ledger.snapshot.history.imported_months
    if not imported_months:
        return {}
    months = MonthRange(min(imported_months), max(imported_months))
    ties = list_ties(ledger.session, ledger.company, months, [gl_group])
    return {tie.month: tie.gap for tie in ties if tie.gap}
