"""The roles and outstanding balances of vendors and customers."""

from dataclasses import replace
from datetime import date
from decimal import Decimal
from enum import StrEnum
from functools import partial

from sqlalchemy import func, select

from tieout.ledger.entries import build_group_condition
from tieout.ledger.group_types import GroupType, convert_to_natural_sign
from tieout.ledger.metrics.results import (
    MetricUnavailableError,
    MetricValue,
    MissingPeriodError,
    Source,
    sum_sources,
)
from tieout.ledger.metrics.snapshot import Counterparty, LedgerReader
from tieout.ledger.metrics.totals import sum_accounts
from tieout.ledger.models import AccountBalance, GlGroup, LedgerEntry
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, get_last_day


class PartyRole(StrEnum):
    VENDOR = "vendor"
    CUSTOMER = "customer"


CONTROL_TYPES = {PartyRole.VENDOR: GroupType.PAYABLES, PartyRole.CUSTOMER: GroupType.RECEIVABLES}


def list_party_roles(ledger: LedgerReader, party: Counterparty) -> list[PartyRole]:
    """A party can have both roles. One without a payable or receivable is judged by its other entries."""
    account_types = {ledger.snapshot.accounts[key].type for key in _get_account_ids(ledger, party)}
    roles = [role for role, control_type in CONTROL_TYPES.items() if control_type in account_types]
    return roles or [PartyRole.CUSTOMER if GroupType.REVENUE in account_types else PartyRole.VENDOR]


def calculate_party_balance(
    ledger: LedgerReader, party: Counterparty, role: PartyRole, month: date
) -> MetricValue:
    """Return what is owed to a vendor or by a customer. A negative value is an advance."""
    accounts = ledger.snapshot.accounts
    months = MonthRange(month, month)
    if row_ids := [key for key in party.account_ids if accounts[key].type is CONTROL_TYPES[role]]:
        value = sum_accounts(ledger, row_ids, months, is_balance=True)
        return replace(value, sources=tuple(source._replace(party=party) for source in value.sources))
    gl_group_ids = {accounts[key].gl_group_id for key in _get_account_ids(ledger, party)}
    sources = [
        Source(group.id, months, _get_entry_balances(ledger, group, month).get(party.party_id, ZERO), party)
        for group in ledger.snapshot.list_groups([CONTROL_TYPES[role]])
        if group.id in gl_group_ids
    ]
    if not sources:
        raise MetricUnavailableError(f"{party.name} has no entries in {CONTROL_TYPES[role]}.")
    return MetricValue(sum_sources(sources), tuple(sources))


def list_party_balances(ledger: LedgerReader, role: PartyRole, month: date) -> list[Source]:
    """Return the balance of each party in each control group."""
    snapshot = ledger.snapshot
    if month not in snapshot.history.imported_months:
        raise MissingPeriodError([month])
    months = MonthRange(month, month)
    parties_by_row = {key: party for party in snapshot.parties.values() for key in party.account_ids}
    rows = [row for row in snapshot.list_accounts([CONTROL_TYPES[role]]) if row.id in parties_by_row]
    query = select(AccountBalance.account_id, AccountBalance.amount).where(
        AccountBalance.account_id.in_([row.id for row in rows]), AccountBalance.month == month
    )
    amounts = {key: amount for key, amount in ledger.session.execute(query) if amount}
    sources = [
        Source(row.gl_group_id, months, convert_to_natural_sign(amount, row.type), parties_by_row[row.id])
        for row in rows
        if (amount := amounts.get(row.id))
    ]
    parties_by_id = {party.party_id: party for party in snapshot.parties.values()}
    groups_with_rows = {row.gl_group_id for row in rows}
    for gl_group in snapshot.list_groups([CONTROL_TYPES[role]]):
        if gl_group.id not in groups_with_rows and _sum_entries_by_party(ledger, gl_group, month):
            sources.extend(
                Source(gl_group.id, months, amount, parties_by_id[party_id])
                for party_id, amount in _get_entry_balances(ledger, gl_group, month).items()
            )
    return sources


def _get_entry_balances(ledger: LedgerReader, gl_group: GlGroup, month: date) -> dict[int | None, Decimal]:
    """Entries give the balances of parties only when together they make up the group's balance."""
    group_balance = ledger.snapshot.history.get_closing_balance(gl_group.id, month)
    if group_balance is None:
        raise MissingPeriodError([month])
    balances = _sum_entries_by_party(ledger, gl_group, month)
    if sum(balances.values(), ZERO) != group_balance:
        raise MetricUnavailableError(
            f"Opening balances are missing: the parties' entries do not add up to the balance of "
            f"{gl_group.name}. Import a trial balance with a row for each party, or the earlier entries."
        )
    return balances


def _sum_entries_by_party(ledger: LedgerReader, gl_group: GlGroup, month: date) -> dict[int | None, Decimal]:
    def load_totals() -> dict[int | None, Decimal]:
        query = select(LedgerEntry.party_id, func.sum(LedgerEntry.amount)).where(
            build_group_condition(ledger.company, gl_group),
            LedgerEntry.party_id.is_not(None),
            LedgerEntry.entry_date <= get_last_day(month),
        )
        rows = ledger.session.execute(query.group_by(LedgerEntry.party_id))
        return {party_id: convert_to_natural_sign(amount, gl_group.type) for party_id, amount in rows}

    return ledger.snapshot.get_derived_value(("party_totals", gl_group.id, month), load_totals)


def _get_account_ids(ledger: LedgerReader, party: Counterparty) -> set[int]:
    """Return the accounts in which `party` has a trial balance row or entries."""
    return ledger.snapshot.get_derived_value(
        ("party_accounts", party.name), partial(_load_account_ids, ledger, party)
    )


def _load_account_ids(ledger: LedgerReader, party: Counterparty) -> set[int]:
    if party.party_id is None:
        return set(party.account_ids)
    query = select(LedgerEntry.account_id).where(LedgerEntry.party_id == party.party_id).distinct()
    return {*party.account_ids, *ledger.session.scalars(query)}
