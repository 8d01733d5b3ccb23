"""Writes a journal as the files that an accounting system and a bank would export."""

import csv
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from pathlib import Path

from dev.backend.demo import profile
from dev.backend.demo.journal import Journal, Line, Voucher, balance_lines
from tieout.ledger.periods import MonthRange, add_months, get_last_day

UNCLEARED_PAYMENT_COUNT = 2
UNCLEARED_RECEIPT_COUNT = 1


def write_trial_balances(path: Path, journal: Journal, months: MonthRange) -> None:
    rows = []
    for month in months.list_months():
        balances = journal.build_trial_balance(month)
        rows += [
            [
                f"{month:%Y-%m}",
                account.code,
                account.name,
                account.type,
                *_split_amount(balances[account.code]),
            ]
            for account in journal.company.accounts
        ]
    _write_csv(path, ["Period", "Code", "Name", "Type", "Debit", "Credit"], rows)


def write_ledger_entries(path: Path, journal: Journal, months: MonthRange) -> None:
    voucher_counts: Counter[str] = Counter()
    rows = []
    for voucher in [*_build_party_openings(journal, months.first), *_list_vouchers(journal, months)]:
        voucher_counts[voucher.prefix] += 1
        number = f"{voucher.prefix}-{voucher_counts[voucher.prefix]:05d}"
        details = [voucher.party_name, voucher.narration, voucher.reference]
        rows += [
            [voucher.day, number, line.account_code, *details, line.tds_section, *_split_amount(line.amount)]
            for line in voucher.lines
        ]
    header = ["Date", "Voucher", "Code", "Party", "Narration", "Reference", "TDS Section", "Debit", "Credit"]
    _write_csv(path, header, rows)


def write_bank_statement(path: Path, journal: Journal, month: date) -> None:
    """The statement lacks the last payments and receipt, and has one fee that the ledger lacks."""
    vouchers = [
        voucher
        for voucher in _list_vouchers(journal, MonthRange(month, month))
        if voucher.get_amount(profile.BANK)
    ]
    payments = [voucher for voucher in vouchers if voucher.get_amount(profile.PAYABLES)]
    receipts = [voucher for voucher in vouchers if voucher.get_amount(profile.RECEIVABLES)]
    uncleared_vouchers = payments[-UNCLEARED_PAYMENT_COUNT:] + receipts[-UNCLEARED_RECEIPT_COUNT:]
    fee_line = Line(profile.BANK, -Decimal(journal.company.monthly_bank_charge) / 4)
    fee = Voucher(get_last_day(month), "PV", "Wire transfer fee", (fee_line,))

    balance = journal.sum_movements(profile.BANK, add_months(month, -1))
    rows = []
    for voucher in [*vouchers, fee]:
        if voucher in uncleared_vouchers:
            continue
        amount = voucher.get_amount(profile.BANK)
        balance += amount
        day = voucher.day.strftime(journal.company.statement_date_format)
        description = (voucher.party_name or voucher.narration).upper()
        rows.append([day, description, voucher.reference, *_split_amount(-amount), f"{balance:.2f}"])
    _write_csv(path, ["Date", "Description", "Reference", "Withdrawal", "Deposit", "Balance"], rows)


def _list_vouchers(journal: Journal, months: MonthRange) -> list[Voucher]:
    last_day = get_last_day(months.last)
    vouchers = [voucher for voucher in journal.vouchers if months.first <= voucher.day <= last_day]
    return sorted(vouchers, key=lambda voucher: voucher.day)


def _build_party_openings(journal: Journal, first_month: date) -> list[Voucher]:
    """Bring each party's balance forward, so that the parties sum to receivables and payables."""
    balances: dict[tuple[str, str], Decimal] = defaultdict(Decimal)
    for voucher in journal.vouchers:
        if voucher.day < first_month:
            for code in (profile.RECEIVABLES, profile.PAYABLES):
                balances[voucher.party_name, code] += voucher.get_amount(code)
    return [
        Voucher(
            first_month,
            "OB",
            "Balance brought forward",
            balance_lines([Line(code, balance)], profile.RETAINED_EARNINGS),
            party_name,
        )
        for (party_name, code), balance in balances.items()
        if balance
    ]


def _split_amount(amount: Decimal) -> tuple[str, str]:
    """Return the debit and credit cells of a debit-positive amount."""
    return ("", f"{-amount:.2f}") if amount < 0 else (f"{abs(amount):.2f}", "")


def _write_csv(path: Path, header: list[str], rows: Iterable[Sequence[object]]) -> None:
    with path.open("w", newline="", encoding="utf-8") as file:
        csv.writer(file).writerows([header, *rows])
