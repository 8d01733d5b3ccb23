"""Converts vouchers to rows of ledger_entries, and collects their new accounts and parties."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.imports.bulk import copy_rows, reserve_ids
from tieout.imports.chart import Chart
from tieout.imports.journal import Voucher
from tieout.imports.names import MAX_NAME_LENGTH, AccountLabel, clean_text, normalize_key, split_account_label
from tieout.ledger.models import LedgerAccount, Party
from tieout.ledger.money import ZERO

ENTRY_COLUMNS = (
    "ledger_entries (account_id, entry_date, party_id, amount, voucher, narration, reference, tds_section, "
    "voucher_account_ids)"
)


@dataclass(slots=True)
class UnknownAccount:
    """An account that no trial balance lists, such as a ledger that Tally omits because it ends at zero."""

    id: int
    label: AccountLabel
    # Debit-positive.
    total: Decimal = ZERO
    # The accounts of the vouchers in which it has a line.
    counterpart_ids: set[int] = field(default_factory=set)


class EntryRowBuilder:
    def __init__(self, session: Session, company_id: UUID, chart: Chart) -> None:
        self._session = session
        self._company_id = company_id
        self._chart = chart
        stored_parties = session.execute(select(Party.name, Party.id).where(Party.company_id == company_id))
        self._party_ids = {normalize_key(name): party_id for name, party_id in stored_parties}
        self._new_parties: dict[int, str] = {}
        self._unused_party_ids = reserve_ids(session, Party.__tablename__)
        self._unused_account_ids = reserve_ids(session, LedgerAccount.__tablename__)
        self._unknown_accounts_by_key: dict[str, UnknownAccount] = {}
        self._get_party_id: Callable[[str], int | None] = cache(self._resolve_party)
        self._get_account: Callable[[AccountLabel], tuple[int, int | None]] = cache(self._resolve_account)
        self._accounts_by_loose_key: dict[str, list[LedgerAccount]] = defaultdict(list)
        for account in chart.accounts.values():
            for key in {_get_loose_key(account.code), _get_loose_key(account.name)}:
                self._accounts_by_loose_key[key].append(account)
        self.unknown_accounts: dict[int, UnknownAccount] = {}

    def build_rows(self, voucher: Voucher) -> list[tuple[Any, ...]]:
        """Return one row of ENTRY_COLUMNS for each line. It can query, so do not call it during a COPY."""
        account_ids = []
        party_ids = []
        for line in voucher.lines:
            account_id, account_party_id = self._get_account(line[0])
            account_ids.append(account_id)
            party_ids.append(account_party_id or self._get_party_id(line[1]))
        distinct_party_ids = set(party_ids) - {None}
        voucher_party_id = distinct_party_ids.pop() if len(distinct_party_ids) == 1 else None
        voucher_account_ids = f"{{{','.join(map(str, sorted(set(account_ids))))}}}"
        if self.unknown_accounts:
            self._record_unknown_account_lines(voucher, account_ids)
        day, label, voucher_narration = voucher.key[0], voucher.label, voucher.narration.strip() or None
        return [
            (
                account_id,
                day,
                party_id or voucher_party_id,
                amount,
                label,
                narration.strip() or voucher_narration,
                reference.strip() or None,
                section.strip() or None,
                voucher_account_ids,
            )
            for account_id, party_id, (_, _, amount, narration, reference, section) in zip(
                account_ids, party_ids, voucher.lines, strict=True
            )
        ]

    def store_new_parties(self) -> None:
        rows = ((party_id, self._company_id, name) for party_id, name in self._new_parties.items())
        copy_rows(self._session, "parties (id, company_id, name)", rows)

    def _record_unknown_account_lines(self, voucher: Voucher, account_ids: list[int]) -> None:
        for account_id, line in zip(account_ids, voucher.lines, strict=True):
            if account := self.unknown_accounts.get(account_id):
                account.total += line[2]
                account.counterpart_ids.update(account_ids)

    def _resolve_party(self, cell: str) -> int | None:
        name = clean_text(cell)[:MAX_NAME_LENGTH]
        if not name.strip("-"):
            return None
        key = normalize_key(name)
        if key not in self._party_ids:
            self._party_ids[key] = next(self._unused_party_ids)
            self._new_parties[self._party_ids[key]] = name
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


def _get_loose_key(text: str) -> str:
    return normalize_key(text.rpartition(":")[2]).lstrip("0")
