"""Writes vouchers to ledger_entries with their new parties, and collects their unknown accounts."""

import re
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cache
from uuid import UUID

from tieout.imports.bulk import COPY_NULL, BulkWriter, escape_copy_text
from tieout.imports.chart import Chart
from tieout.imports.journal import Voucher
from tieout.imports.names import (
    MAX_NAME_LENGTH,
    AccountLabel,
    clean_code,
    clean_text,
    normalize_key,
    split_account_label,
)
from tieout.ledger.models import LedgerAccount, Party
from tieout.ledger.money import ZERO

_ENTRY_COLUMNS = (
    "ledger_entries (account_id, party_id, amount, narration, reference, tds_section, entry_date, voucher, "
    "voucher_account_ids)"
)
_BATCH_LINE_COUNT = 20_000


@dataclass(slots=True)
class UnknownAccount:
    """An account that no trial balance lists, such as a ledger that Tally omits because it ends at zero."""

    id: int
    label: AccountLabel
    # Debit-positive.
    total: Decimal = ZERO
    # The accounts on the other side of the vouchers in which it is the largest debit or credit.
    credited_counterpart_ids: set[int] = field(default_factory=set)
    debited_counterpart_ids: set[int] = field(default_factory=set)


class EntryWriter:
    def __init__(
        self, bulk_writer: BulkWriter, company_id: UUID, chart: Chart, party_ids: dict[str, int]
    ) -> None:
        """`party_ids` holds the stored parties by normalized name, and receives the new ones."""
        self._bulk_writer = bulk_writer
        self._company_id = company_id
        self._chart = chart
        self._party_ids = party_ids
        self._entry_lines: list[str] = []
        self._party_lines: list[str] = []
        self._unused_party_ids = bulk_writer.reserve_ids(Party.__tablename__)
        self._unused_account_ids = bulk_writer.reserve_ids(LedgerAccount.__tablename__)
        self._format_section: Callable[[str], str] = cache(_format_section)
        self._unknown_accounts_by_key: dict[str, UnknownAccount] = {}
        self._get_party_id: Callable[[str], int | None] = cache(self._resolve_party)
        self._get_account: Callable[[AccountLabel], tuple[int, int | None]] = cache(self._resolve_account)
        self._accounts_by_loose_key: dict[str, list[LedgerAccount]] = defaultdict(list)
        for account in chart.accounts.values():
            for key in {_get_loose_key(account.code), _get_loose_key(account.name)}:
                self._accounts_by_loose_key[key].append(account)
        self.unknown_accounts: dict[int, UnknownAccount] = {}

    def write_voucher(self, voucher: Voucher) -> None:
        get_account, get_party_id = self._get_account, self._get_party_id
        account_ids = []
        party_ids = []
        for line in voucher.lines:
            account_id, account_party_id = get_account(line[0])
            account_ids.append(account_id)
            party_ids.append(account_party_id or get_party_id(line[1]))
        if self.unknown_accounts:
            self._record_unknown_account_lines(voucher, account_ids)
        distinct_party_ids = set(party_ids)
        distinct_party_ids.discard(None)
        voucher_party_id = distinct_party_ids.pop() if len(distinct_party_ids) == 1 else COPY_NULL
        voucher_account_ids = ",".join(map(str, sorted(set(account_ids))))
        ending = (
            f"{voucher.key[0].isoformat()}\t{escape_copy_text(voucher.label)}\t{{{voucher_account_ids}}}\n"
        )
        previous_narration, narration_text = None, COPY_NULL
        for account_id, party_id, line in zip(account_ids, party_ids, voucher.lines, strict=True):
            _, _, amount, narration, reference, section = line
            if narration != previous_narration:
                previous_narration = narration
                narration_text = escape_copy_text(narration.strip() or voucher.narration.strip()) or COPY_NULL
            reference_text = (reference and escape_copy_text(reference.strip())) or COPY_NULL
            section_text = self._format_section(section) if section else COPY_NULL
            self._entry_lines.append(
                f"{account_id}\t{party_id or voucher_party_id}\t{amount!s}\t{narration_text}\t"
                f"{reference_text}\t{section_text}\t{ending}"
            )
        if len(self._entry_lines) >= _BATCH_LINE_COUNT:
            self._bulk_writer.copy_lines(_ENTRY_COLUMNS, self._entry_lines)
            self._entry_lines.clear()

    def finish(self) -> None:
        self._bulk_writer.copy_lines(_ENTRY_COLUMNS, self._entry_lines)
        self._bulk_writer.copy_lines("parties (id, company_id, name)", self._party_lines)

    def _record_unknown_account_lines(self, voucher: Voucher, account_ids: list[int]) -> None:
        lines = [(line[2], account_id) for account_id, line in zip(account_ids, voucher.lines, strict=True)]
        for amount, account_id in lines:
            if account := self.unknown_accounts.get(account_id):
                account.total += amount
        if account := self.unknown_accounts.get(max(lines)[1]):
            account.credited_counterpart_ids.update(account_id for amount, account_id in lines if amount < 0)
        if account := self.unknown_accounts.get(min(lines)[1]):
            account.debited_counterpart_ids.update(account_id for amount, account_id in lines if amount > 0)

    def _resolve_party(self, cell: str) -> int | None:
        name = clean_text(cell)[:MAX_NAME_LENGTH]
        if not name.strip("-"):
            return None
        key = normalize_key(name)
        if key not in self._party_ids:
            self._party_ids[key] = next(self._unused_party_ids)
            self._party_lines.append(
                f"{self._party_ids[key]}\t{self._company_id}\t{escape_copy_text(name)}\n"
            )
        return self._party_ids[key]

    def _resolve_account(self, label: AccountLabel) -> tuple[int, int | None]:
        """Return the account's id and, if the account is a party, the party's id."""
        account = self._chart.find_account(label) or self._find_account_loosely(label)
        if account is not None:
            return account.id, self._get_party_id(account.name) if account.is_party else None
        if label.key not in self._unknown_accounts_by_key:
            unknown_account = UnknownAccount(next(self._unused_account_ids), label)
            self._unknown_accounts_by_key[label.key] = self.unknown_accounts[unknown_account.id] = (
                unknown_account
            )
        return self._unknown_accounts_by_key[label.key].id, None

    def _find_account_loosely(self, label: AccountLabel) -> LedgerAccount | None:
        """A journal can write an account without the zeros of its code, or with another part of its path."""
        code, name = label if label.code else split_account_label(label.name)
        candidates = self._accounts_by_loose_key.get(_get_loose_key(code or name), [])
        has_other_parent = ":" in name and any(":" in account.name for account in candidates)
        return candidates[0] if len(candidates) == 1 and not has_other_parent else None


def _format_section(cell: str) -> str:
    """A numeric payment code, such as 1024, can be formatted as a number."""
    return escape_copy_text(re.sub(r"^([0-9])[., ]([0-9]{3})$", r"\1\2", clean_code(cell))) or COPY_NULL


def _get_loose_key(text: str) -> str:
    return normalize_key(text.rpartition(":")[2]).lstrip("0")
