"""Lists and counts the vouchers behind a flow or in some accounts."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, and_, case, func, select, tuple_

from tieout.ledger.entries import build_closing_voucher_condition, build_date_condition
from tieout.ledger.metrics.flows import FlowLine
from tieout.ledger.metrics.snapshot import LedgerReader
from tieout.ledger.models import LedgerEntry, Party
from tieout.ledger.periods import MonthRange


@dataclass(frozen=True, slots=True)
class VoucherTotal:
    """What one voucher posts to the selected accounts."""

    entry_date: date
    voucher: str
    party_name: str | None
    narration: str | None
    account_id: int
    amount: Decimal


@dataclass(frozen=True, slots=True)
class EntrySelection:
    condition: ColumnElement[bool]
    # 1 when debits count as positive, -1 when credits do.
    sign: int


def select_account_entries(
    ledger: LedgerReader, account_ids: Collection[int], *, is_debit: bool | None = None
) -> EntrySelection:
    """Select all entries in the accounts' natural sign, or with `is_debit` one side as positive."""
    condition = and_(
        LedgerEntry.account_id.in_(account_ids), ~build_closing_voucher_condition(ledger.company)
    )
    if is_debit is None:
        is_debit_positive = ledger.snapshot.accounts[min(account_ids)].type.is_debit_positive
        return EntrySelection(condition, 1 if is_debit_positive else -1)
    sign = 1 if is_debit else -1
    return EntrySelection(and_(condition, sign * LedgerEntry.amount > 0), sign)


def select_flow_entries(lines: Collection[FlowLine], party_id: int | None, sign: int) -> EntrySelection:
    """Select the entries that were summed into `lines`, by their account and their voucher's accounts."""
    keys = {(line.account.id, ",".join(map(str, line.voucher_account_ids))) for line in lines}
    entry_key = tuple_(LedgerEntry.account_id, func.array_to_string(LedgerEntry.voucher_account_ids, ","))
    conditions: list[ColumnElement[bool]] = [
        LedgerEntry.account_id.in_({key[0] for key in keys}),
        entry_key.in_(keys),
    ]
    if party_id is not None:
        conditions.append(LedgerEntry.party_id == party_id)
    return EntrySelection(and_(*conditions), sign)


def list_voucher_totals(
    ledger: LedgerReader, selection: EntrySelection, months: MonthRange, size_order: int, limit: int
) -> tuple[list[VoucherTotal], int, int]:
    """Return the first vouchers, and how many of all raise and lower the total.

    `size_order` is 1 for the smallest first, -1 for the largest first and 0 for the latest first.
    """
    amount = selection.sign * func.sum(LedgerEntry.amount)
    # Grouping sorts the voucher numbers, which is much faster bytewise.
    voucher = LedgerEntry.voucher.collate("C")
    totals = (
        select(
            LedgerEntry.entry_date,
            voucher.label("voucher"),
            LedgerEntry.party_id,
            func.min(LedgerEntry.narration).label("narration"),
            func.min(LedgerEntry.account_id).label("account_id"),
            amount.label("amount"),
            func.count(case((amount > 0, 1))).over().label("increase_count"),
            func.count(case((amount <= 0, 1))).over().label("decrease_count"),
        )
        .where(selection.condition, build_date_condition(months))
        .group_by(LedgerEntry.entry_date, voucher, LedgerEntry.party_id)
        .order_by(size_order * func.abs(amount), LedgerEntry.entry_date.desc(), voucher.desc())
        .limit(limit)
        .subquery()
    )
    query = (
        select(totals, Party.name)
        .outerjoin(Party, Party.id == totals.c.party_id)
        .order_by(size_order * func.abs(totals.c.amount), totals.c.entry_date.desc(), totals.c.voucher.desc())
    )
    rows = ledger.session.execute(query).all()
    vouchers = [
        VoucherTotal(row.entry_date, row.voucher, row.name, row.narration, row.account_id, row.amount)
        for row in rows
    ]
    return (vouchers, rows[0].increase_count, rows[0].decrease_count) if rows else ([], 0, 0)
