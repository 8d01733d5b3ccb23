"""A company's names and balances, cached in the process until its ledger revision changes."""

from collections import defaultdict
from collections.abc import Callable, Collection, Hashable
from dataclasses import dataclass, field
from typing import Any, TypeVar, cast
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.caching import SingleFlightCache
from tieout.companies.models import Company
from tieout.ledger.balances import list_imported_months, load_balance_history
from tieout.ledger.group_types import GroupType
from tieout.ledger.history import BalanceHistory
from tieout.ledger.models import GlGroup, LedgerAccount, Party

MAX_CACHED_COMPANY_COUNT = 16

_Value = TypeVar("_Value")


@dataclass(frozen=True, slots=True)
class Account:
    id: int
    code: str
    name: str
    gl_group_id: UUID
    type: GroupType
    is_party: bool


@dataclass(frozen=True, slots=True)
class Counterparty:
    """A vendor or customer, known from entries (`party_id`), trial balance rows (`account_ids`) or both."""

    name: str
    party_id: int | None
    account_ids: tuple[int, ...] = ()


@dataclass(frozen=True, slots=True)
class LedgerSnapshot:
    """Threads share a snapshot, so its GlGroup objects belong to no session and are never changed."""

    gl_groups: dict[UUID, GlGroup]
    accounts: dict[int, Account]
    parties: dict[str, Counterparty]
    history: BalanceHistory
    _derived_values: SingleFlightCache[Any] = field(default_factory=lambda: SingleFlightCache(max_size=None))

    def get_derived_value(self, key: Hashable, compute_value: Callable[[], _Value]) -> _Value:
        """Return the value for `key`, computing it once for this revision."""
        return cast(_Value, self._derived_values.get_value(key, compute_value))

    def list_groups(self, group_types: Collection[GroupType]) -> list[GlGroup]:
        return self.get_derived_value(
            ("groups", frozenset(group_types)),
            lambda: [gl_group for gl_group in self.gl_groups.values() if gl_group.type in group_types],
        )

    def list_accounts(self, group_types: Collection[GroupType]) -> list[Account]:
        return self.get_derived_value(
            ("accounts", frozenset(group_types)),
            lambda: [account for account in self.accounts.values() if account.type in group_types],
        )

    def get_account_ids(self, gl_group_id: UUID) -> frozenset[int]:
        account_ids = self.get_derived_value("account_ids", self._group_account_ids)
        return account_ids.get(gl_group_id, frozenset())

    def _group_account_ids(self) -> dict[UUID, frozenset[int]]:
        account_ids: dict[UUID, list[int]] = defaultdict(list)
        for account in self.accounts.values():
            account_ids[account.gl_group_id].append(account.id)
        return {gl_group_id: frozenset(keys) for gl_group_id, keys in account_ids.items()}


@dataclass(frozen=True, slots=True)
class LedgerReader:
    """One request's access to a company's books."""

    session: Session
    company: Company
    snapshot: LedgerSnapshot


_snapshots = SingleFlightCache[LedgerSnapshot](MAX_CACHED_COMPANY_COUNT)


def open_ledger(session: Session, company: Company) -> LedgerReader:
    snapshot = _snapshots.get_value(
        company.id, lambda: _load_snapshot(session, company), company.ledger_revision
    )
    return LedgerReader(session, company, snapshot)


def _load_snapshot(session: Session, company: Company) -> LedgerSnapshot:
    group_query = (
        select(GlGroup.id, GlGroup.company_id, GlGroup.code, GlGroup.name, GlGroup.type)
        .where(GlGroup.company_id == company.id)
        .order_by(GlGroup.code, GlGroup.name)
    )
    account_query = (
        select(
            LedgerAccount.id,
            LedgerAccount.code,
            LedgerAccount.name,
            LedgerAccount.gl_group_id,
            GlGroup.type,
            LedgerAccount.is_party,
        )
        .join(GlGroup)
        .where(LedgerAccount.company_id == company.id)
        .order_by(LedgerAccount.id)
    )
    accounts = [Account(*row) for row in session.execute(account_query)]
    return LedgerSnapshot(
        gl_groups={row["id"]: GlGroup(**row) for row in session.execute(group_query).mappings()},
        accounts={account.id: account for account in accounts},
        parties=_load_parties(session, company, accounts),
        history=load_balance_history(session, company, list_imported_months(session, company.id)),
    )


def _load_parties(session: Session, company: Company, accounts: list[Account]) -> dict[str, Counterparty]:
    query = select(Party.name, Party.id).where(Party.company_id == company.id).order_by(Party.name)
    parties = {name: Counterparty(name, party_id) for name, party_id in session.execute(query)}
    names_by_key = {name.casefold(): name for name in parties}
    for account in accounts:
        if account.is_party:
            name = names_by_key.setdefault(account.name.casefold(), account.name)
            party = parties.get(name, Counterparty(name, None))
            parties[name] = Counterparty(name, party.party_id, (*party.account_ids, account.id))
    return parties
