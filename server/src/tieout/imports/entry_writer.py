"""Writes vouchers to ledger_entries with their new parties, and collects their unknown accounts."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import cache, lru_cache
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
_CACHE_SIZE = 10_000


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
        self._party_lines: list[str] = []
        self._unused_party_ids = bulk_writer.reserve_ids(Party.__tablename__)
        self._unused_account_ids = bulk_writer.reserve_ids(LedgerAccount.__tablename__)
        self._unknown_accounts_by_key: dict[str, UnknownAccount] = {}
        self._get_account_id = cache(self._resolve_account)
        self._get_party_field = cache(self._resolve_party)
        self._get_account_party_field = cache(self._resolve_account_party)
        self._accounts_by_loose_key: dict[str, list[LedgerAccount]] = defaultdict(list)
        for account in chart.accounts.values():
            for key in {_get_loose_key(account.code), _get_loose_key(account.name)}:
                self._accounts_by_loose_key[key].append(account)
        self.unknown_accounts: dict[int, UnknownAccount] = {}

    def write_vouchers(self, vouchers: list[Voucher]) -> None:
        """Convert a batch column by column, so that most of the work per line is a cached lookup."""
        lines = [line for voucher in vouchers for line in voucher.lines]
        labels, party_cells, amounts, narration_cells, references, sections = zip(*lines, strict=True)
        account_ids = tuple(map(self._get_account_id, labels))
        party_fields = [
            account_party or named_party
            for account_party, named_party in zip(
                map(self._get_account_party_field, labels),
                map(self._get_party_field, party_cells),
                strict=True,
            )
        ]
        narrations = list(narration_cells)
        voucher_fields: list[str] = []
        for voucher in vouchers:
            line_count = len(voucher.lines)
            span = slice(len(voucher_fields), len(voucher_fields) + line_count)
            if "" in (parties := party_fields[span]):
                party_fields[span] = _inherit_party(parties)
            if voucher.narration:
                narrations[span] = [text.strip() or voucher.narration for text in narrations[span]]
            if self.unknown_accounts:
                self._record_unknown_account_lines(voucher, account_ids[span])
            day, label = _format_date(voucher.key[0]), escape_copy_text(voucher.label)
            voucher_fields += [f"{day}\t{label}\t{_format_id_array(account_ids[span])}"] * line_count
        rows = zip(
            map(str, account_ids),
            party_fields,
            map(str, amounts),
            map(_format_text, narrations),
            map(_format_text, references),
            map(_format_section, sections),
            voucher_fields,
            strict=True,
        )
        self._bulk_writer.copy_lines(_ENTRY_COLUMNS, map("\t".join, rows))

    def write_new_parties(self) -> None:
        self._bulk_writer.copy_lines("parties (id, company_id, name)", self._party_lines)

    def _record_unknown_account_lines(self, voucher: Voucher, account_ids: tuple[int, ...]) -> None:
        lines = [(line[2], account_id) for account_id, line in zip(account_ids, voucher.lines, strict=True)]
        for amount, account_id in lines:
            if account := self.unknown_accounts.get(account_id):
                account.total += amount
        if account := self.unknown_accounts.get(max(lines)[1]):
            account.credited_counterpart_ids.update(account_id for amount, account_id in lines if amount < 0)
        if account := self.unknown_accounts.get(min(lines)[1]):
            account.debited_counterpart_ids.update(account_id for amount, account_id in lines if amount > 0)

    def _resolve_party(self, cell: str) -> str:
        """Return the party's id as text, or "" for a cell that names no party."""
        name = clean_text(cell)[:MAX_NAME_LENGTH]
        if not name.strip("-"):
            return ""
        key = normalize_key(name)
        if key not in self._party_ids:
            self._party_ids[key] = next(self._unused_party_ids)
            self._party_lines.append(f"{self._party_ids[key]}\t{self._company_id}\t{escape_copy_text(name)}")
        return str(self._party_ids[key])

    def _resolve_account_party(self, label: AccountLabel) -> str:
        account = self._chart.accounts.get(self._get_account_id(label))
        return self._get_party_field(account.name) if account and account.is_party else ""

    def _resolve_account(self, label: AccountLabel) -> int:
        if account := self._chart.find_account(label) or self._find_account_loosely(label):
            return account.id
        if label.key not in self._unknown_accounts_by_key:
            unknown_account = UnknownAccount(next(self._unused_account_ids), label)
            self._unknown_accounts_by_key[label.key] = unknown_account
            self.unknown_accounts[unknown_account.id] = unknown_account
        return self._unknown_accounts_by_key[label.key].id

    def _find_account_loosely(self, label: AccountLabel) -> LedgerAccount | None:
        """A journal can write an account without the zeros of its code, or with another part of its path."""
        code, name = label if label.code else split_account_label(label.name)
        candidates = self._accounts_by_loose_key.get(_get_loose_key(code or name), [])
        has_other_parent = ":" in name and any(":" in account.name for account in candidates)
        return candidates[0] if len(candidates) == 1 and not has_other_parent else None


def _inherit_party(party_fields: list[str]) -> list[str]:
    """A line without a party takes its voucher's party, when the voucher has exactly one."""
    parties = set(party_fields) - {""}
    voucher_party = parties.pop() if len(parties) == 1 else COPY_NULL
    return [party or voucher_party for party in party_fields]


_format_date = lru_cache(_CACHE_SIZE)(date.isoformat)


@lru_cache(_CACHE_SIZE)
def _format_id_array(account_ids: tuple[int, ...]) -> str:
    return f"{{{','.join(map(str, sorted(set(account_ids))))}}}"


@lru_cache(_CACHE_SIZE)
def _format_text(cell: str) -> str:
    return escape_copy_text(cell.strip()) or COPY_NULL


@lru_cache(_CACHE_SIZE)
def _format_section(cell: str) -> str:
    """A numeric payment code, such as 1024, can be formatted as a number."""
    return escape_copy_text(re.sub(r"^([0-9])[., ]([0-9]{3})$", r"\1\2", clean_code(cell))) or COPY_NULL


def _get_loose_key(text: str) -> str:
    return normalize_key(text.rpartition(":")[2]).lstrip("0")
