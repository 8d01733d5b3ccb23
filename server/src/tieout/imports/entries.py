"""Imports ledger entries. They replace the stored entries from the file's first date to its last."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from itertools import islice

from sqlalchemy import ColumnElement, delete, func, select, text

from tieout.imports.bulk import open_bulk_writer
from tieout.imports.chart import Chart
from tieout.imports.entry_accounts import create_unknown_accounts
from tieout.imports.entry_writer import EntryWriter, UnknownAccount
from tieout.imports.journal import JournalReader, Voucher
from tieout.imports.layout import Layout
from tieout.imports.months import find_report_range
from tieout.imports.names import normalize_key
from tieout.imports.problems import describe_imbalance, format_count, join_names
from tieout.imports.run import ImportRun
from tieout.imports.schemas import ColumnRole, Confirmation
from tieout.imports.ties import list_tie_warnings
from tieout.ledger.models import LedgerEntry, Party
from tieout.ledger.money import ZERO, round_half_up
from tieout.ledger.periods import MonthRange, format_month, get_month_of
from tieout.tables.cells import quote_value
from tieout.tables.dates import is_ambiguous_date

# A larger batch is slower, because its lines survive garbage collections.
_BATCH_VOUCHER_COUNT = 25
_ANALYZE_ENTRY_COUNT = 5_000
_READING_PROGRESS_SHARE = 0.85


@dataclass(slots=True)
class _Summary:
    entry_count: int = 0
    debits: Decimal = ZERO
    credits: Decimal = ZERO
    dates: set[date] = field(default_factory=set)
    # The first row of each voucher that does not balance.
    unbalanced_row_numbers: list[int] = field(default_factory=list)

    def add_vouchers(self, vouchers: list[Voucher]) -> None:
        for voucher in vouchers:
            self.entry_count += len(voucher.lines)
            self.debits += voucher.debits
            self.credits += voucher.credits
            self.dates.add(voucher.key[0])
            if voucher.debits != voucher.credits and round_half_up(voucher.debits - voucher.credits):
                self.unbalanced_row_numbers.append(voucher.first_row_number)


def import_entries(run: ImportRun) -> None:
    chart = Chart(run.session, run.company.id, run.options)
    # Ids only grow, so this id separates the stored entries from the file's.
    last_stored_id = run.session.scalar(select(func.max(LedgerEntry.id))) or 0
    with run.session.begin_nested() as savepoint:
        summary, unknown_accounts = _copy_entries(run, chart)
        if run.preview.problems:
            return
        if create_unknown_accounts(chart, unknown_accounts):
            # Some of the new accounts are parties, which the other lines of their vouchers inherit.
            is_new = (LedgerEntry.id > last_stored_id) & LedgerEntry.account_id.in_(chart.accounts)
            run.session.execute(
                delete(LedgerEntry).where(is_new).execution_options(synchronize_session=False)
            )
            _copy_entries(run, chart)
        _report_summary(run, summary)
        run.preview.warnings += _list_date_order_warnings(run.layout, summary.dates)
        run.preview.new_accounts = chart.new_accounts
        run.preview.problems += chart.problems
        _replace_stored_entries(run, chart, last_stored_id)
        if not run.preview.has_changes:
            savepoint.rollback()
    if run.preview.has_changes and summary.entry_count >= _ANALYZE_ENTRY_COUNT:
        # SKIP_LOCKED: another company's import holds this lock until it commits.
        run.session.execute(text("ANALYZE (SKIP_LOCKED) ledger_entries, ledger_accounts, parties"))
    months = MonthRange(get_month_of(min(summary.dates)), get_month_of(max(summary.dates)))
    run.preview.months = months.list_months()
    run.preview.warnings += list_tie_warnings(run.session, run.company, months, chart.groups.values())


def _copy_entries(run: ImportRun, chart: Chart) -> tuple[_Summary, list[UnknownAccount]]:
    reader = JournalReader(
        run.layout, lambda fraction: run.report_progress(fraction * _READING_PROGRESS_SHARE)
    )
    parties = run.session.execute(select(Party.name, Party.id).where(Party.company_id == run.company.id))
    party_ids = {normalize_key(name): party_id for name, party_id in parties}
    summary = _Summary()
    with open_bulk_writer(run.session) as bulk_writer:
        entry_writer = EntryWriter(bulk_writer, run.company.id, chart, party_ids)
        vouchers = reader.iterate_vouchers()
        while batch := list(islice(vouchers, _BATCH_VOUCHER_COUNT)):
            summary.add_vouchers(batch)
            entry_writer.write_vouchers(batch)
        entry_writer.write_new_parties()
    run.preview.problems += reader.problems
    if not reader.problems and not summary.entry_count:
        run.add_problem("no_rows", "The file has a header, but no entries.")
    if reader.skipped_voucher_types:
        types = join_names(sorted(reader.skipped_voucher_types))
        run.preview.warnings = [f"Vouchers that post nothing to the ledgers were skipped: {types}."]
    return summary, list(entry_writer.unknown_accounts.values())


def _report_summary(run: ImportRun, summary: _Summary) -> None:
    preview = run.preview
    preview.entry_count, preview.first_date, preview.last_date = (
        summary.entry_count,
        min(summary.dates),
        max(summary.dates),
    )
    preview.total_debits, preview.total_credits = (
        round_half_up(summary.debits),
        round_half_up(summary.credits),
    )
    unbalanced_note = _describe_unbalanced_vouchers(run, summary)
    if preview.total_debits != preview.total_credits:
        preview.problems.append(
            describe_imbalance(
                "The file", preview.total_debits, preview.total_credits, run.company.currency, unbalanced_note
            )
        )
    elif unbalanced_note:
        preview.warnings.append(unbalanced_note)


def _list_date_order_warnings(layout: Layout, dates: set[date]) -> list[str]:
    """Warn when neither a day after the 12th nor the title shows that the day comes first."""
    cell = next(filter(is_ambiguous_date, layout.columns[layout.indexes[ColumnRole.DATE]].values), None)
    if cell is None or any(day.day > 12 for day in dates) or find_report_range(layout.leading_rows):
        return []
    return [
        f"No date shows whether the day or the month comes first. {quote_value(cell)} was read day first. "
        "If that is wrong, write the dates as 2026-12-31 and import again."
    ]


def _describe_unbalanced_vouchers(run: ImportRun, summary: _Summary) -> str:
    row_numbers = summary.unbalanced_row_numbers
    if not row_numbers:
        return ""
    subject = format_count(len(row_numbers), "voucher does", "vouchers do")
    note = f"{subject} not balance, the first at row {min(row_numbers)}."
    if len(row_numbers) > max(1, 0.9 * summary.entry_count):
        return f"{note} The file shows one line of each voucher; in Tally, export the detailed day book."
    if ColumnRole.AMOUNT in run.layout.indexes and ColumnRole.SIDE not in run.layout.indexes:
        return f"{note} If the amounts are not debit-positive, export Debit and Credit columns."
    return note


def _replace_stored_entries(run: ImportRun, chart: Chart, last_stored_id: int) -> None:
    preview = run.preview
    in_range = LedgerEntry.account_id.in_(chart.accounts) & LedgerEntry.entry_date.between(
        preview.first_date, preview.last_date
    )
    is_stored, is_new = (
        in_range & (LedgerEntry.id <= last_stored_id),
        in_range & (LedgerEntry.id > last_stored_id),
    )
    preview.replaced_entry_count = run.session.execute(select(func.count()).where(is_stored)).scalar_one()
    if not preview.replaced_entry_count:
        return
    if preview.replaced_entry_count == preview.entry_count and _sum_hashes(run, is_stored) == _sum_hashes(
        run, is_new
    ):
        preview.has_changes, preview.replaced_entry_count = False, 0
        return
    vouchers = select(LedgerEntry.entry_date, LedgerEntry.voucher)
    dropped_vouchers = sorted(run.session.execute(vouchers.where(is_stored).except_(vouchers.where(is_new))))
    preview.dropped_voucher_count = len(dropped_vouchers)
    if dropped_vouchers:
        names = [
            f"{voucher or 'no number'} ({day.day} {format_month(day)})" for day, voucher in dropped_vouchers
        ]
        run.add_problem(
            "dropped_vouchers",
            f"The file lacks {format_count(len(names), 'stored voucher', 'stored vouchers')} within its "
            f"dates, which the import would delete: {join_names(names)}.",
            Confirmation.DROP_VOUCHERS,
        )
    run.session.execute(delete(LedgerEntry).where(is_stored).execution_options(synchronize_session=False))


def _sum_hashes(run: ImportRun, condition: ColumnElement[bool]) -> Decimal:
    """Return a checksum of the entries' content that does not depend on their ids or order."""
    content = func.row(*(column for column in LedgerEntry.__table__.columns if column.name != "id"))
    query = select(func.sum(func.hash_record_extended(content, 0))).where(condition)
    return Decimal(run.session.execute(query).scalar_one())
