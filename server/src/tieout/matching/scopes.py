"""Decides whether a statement is for a whole GL group or for one of its accounts or parties."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tieout.ledger.balances import load_balance_history
from tieout.ledger.entries import build_date_condition, build_group_condition
from tieout.ledger.group_types import GroupType, convert_to_natural_sign
from tieout.ledger.models import AccountBalance, LedgerAccount, LedgerEntry, Party
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, add_months, get_last_day
from tieout.ledger.ties import get_movement
from tieout.matching.lines import MatchLine, sum_amounts
from tieout.matching.names import NameIndex
from tieout.matching.period import PeriodStatement, count_common_amounts
from tieout.matching.schemas import ScopeKind
from tieout.reconciliations.models import Reconciliation

GROUP_SCOPE_KEY = ""
# A bank or loan account names many parties too, but none of them has a balance in it.
_TYPES_WITH_PARTY_BALANCES = (
    GroupType.PAYABLES,
    GroupType.RECEIVABLES,
    GroupType.OTHER_CURRENT_ASSET,
    GroupType.OTHER_CURRENT_LIABILITY,
    GroupType.OTHER_NON_CURRENT_ASSET,
    GroupType.OTHER_NON_CURRENT_LIABILITY,
)


@dataclass(frozen=True, slots=True)
class Scope:
    """The part of the books that a statement is compared with, for one month and in the natural sign."""

    kind: ScopeKind
    key: str
    name: str
    entries: list[MatchLine]
    # None for a party whose opening balance was never imported.
    closing_balance: Decimal | None
    # The part of the balance's movement that has no entries. 0 when the earlier balance is unknown.
    entry_gap: Decimal = ZERO

    @property
    def opening_balance(self) -> Decimal | None:
        if self.closing_balance is None:
            return None
        return self.closing_balance - sum_amounts(self.entries) - self.entry_gap


def load_scopes(session: Session, reconciliation: Reconciliation) -> tuple[Scope, list[Scope]]:
    """Return the group's scope and those of its parts: its accounts, or else its parties."""
    month, gl_group = reconciliation.month, reconciliation.gl_group
    entries_by_account = _load_entries(session, reconciliation)
    entries = [entry for account_entries in entries_by_account.values() for entry in account_entries]
    history = load_balance_history(
        session, reconciliation.company, [add_months(month, -1), month], [gl_group.id]
    )
    movement = get_movement(history, gl_group, MonthRange(month, month))
    entry_gap = ZERO if movement is None else movement - sum_amounts(entries)
    group = Scope(
        ScopeKind.GROUP, GROUP_SCOPE_KEY, gl_group.name, entries, reconciliation.ledger_balance, entry_gap
    )
    accounts = _load_account_scopes(
        session, reconciliation, entries_by_account, has_movement=movement is not None
    )
    parts = accounts if len(accounts) > 1 else []
    if gl_group.type in _TYPES_WITH_PARTY_BALANCES and not any(
        part.kind is ScopeKind.PARTY for part in parts
    ):
        parts += _load_party_scopes(session, reconciliation, entries)
    return group, parts


def select_scope(group: Scope, parts: list[Scope], heading: str, period: PeriodStatement) -> Scope | None:
    """Return None when the group has several parts and the statement fits neither one nor all of them."""
    statement_balances = {abs(period.opening_balance), abs(period.closing_balance)} - {ZERO}

    def has_equal_balance(scope: Scope) -> bool:
        balances = (scope.opening_balance, scope.closing_balance)
        return any(balance is not None and abs(balance) in statement_balances for balance in balances)

    if not parts or (len(parts) == 1 and (parts[0].closing_balance is not None or has_equal_balance(group))):
        return group
    amounts = [abs(line.amount) for line in period.lines]
    amount_set = set(amounts)

    def count_found_entries(scope: Scope) -> int:
        entry_amounts = [abs(entry.amount) for entry in scope.entries if abs(entry.amount) in amount_set]
        return count_common_amounts(entry_amounts, amounts) if entry_amounts else 0

    mentioned_names = NameIndex(part.name for part in parts).find_names(heading)

    def rank_part(part: Scope) -> tuple[int, int]:
        """Return the number of indications that the statement is this part's, and a tiebreaker."""
        found_count = count_found_entries(part)
        indications = (
            part.name in mentioned_names,
            has_equal_balance(part),
            found_count * 2 >= max(len(amounts), 1),
        )
        return sum(indications), found_count

    best, *others = sorted(parts, key=rank_part, reverse=True)
    other_found_count = count_found_entries(group) - count_found_entries(best)
    if other_found_count > 0 and other_found_count * 2 > len(group.entries) - len(best.entries):
        return group
    # A card's few lines can mostly be one merchant's, but its balance and its other lines are the group's.
    if other_found_count > 0 and has_equal_balance(group) and best.name not in mentioned_names:
        return group
    if rank_part(best)[0] > 0 and not (others and rank_part(others[0]) == rank_part(best)):
        return best
    return group if has_equal_balance(group) else None


def _load_entries(session: Session, reconciliation: Reconciliation) -> dict[int, list[MatchLine]]:
    query = (
        select(
            LedgerEntry.account_id,
            LedgerEntry.entry_date,
            LedgerEntry.amount,
            func.coalesce(LedgerEntry.narration, ""),
            func.coalesce(LedgerEntry.reference, ""),
            func.coalesce(Party.name, ""),
            LedgerEntry.voucher,
        )
        .outerjoin(Party, Party.id == LedgerEntry.party_id)
        .where(
            build_group_condition(reconciliation.company, reconciliation.gl_group),
            build_date_condition(MonthRange(reconciliation.month, reconciliation.month)),
            LedgerEntry.amount != 0,
        )
        .order_by(LedgerEntry.entry_date, LedgerEntry.id)
    )
    group_type = reconciliation.gl_group.type
    entries_by_account = defaultdict(list)
    for account_id, day, amount, narration, reference, party, voucher in session.execute(query):
        natural_amount = convert_to_natural_sign(amount, group_type)
        entries_by_account[account_id].append(
            MatchLine(day, natural_amount, narration, reference, party, voucher)
        )
    return entries_by_account


def _load_account_scopes(
    session: Session,
    reconciliation: Reconciliation,
    entries_by_account: dict[int, list[MatchLine]],
    *,
    has_movement: bool,
) -> list[Scope]:
    """Return the accounts that have a balance or an entry."""
    month, group_type = reconciliation.month, reconciliation.gl_group.type
    query = (
        select(
            LedgerAccount,
            func.coalesce(func.sum(AccountBalance.amount).filter(AccountBalance.month == month), ZERO),
            func.coalesce(func.sum(AccountBalance.amount).filter(AccountBalance.month < month), ZERO),
        )
        .outerjoin(
            AccountBalance,
            (AccountBalance.account_id == LedgerAccount.id)
            & AccountBalance.month.between(add_months(month, -1), month),
        )
        .where(LedgerAccount.gl_group_id == reconciliation.gl_group_id)
        .group_by(LedgerAccount.id)
        .order_by(LedgerAccount.id)
    )
    scopes = []
    for account, closing_balance, opening_balance in session.execute(query):
        entries = entries_by_account.get(account.id, [])
        if entries or closing_balance or opening_balance:
            movement = convert_to_natural_sign(closing_balance - opening_balance, group_type)
            is_gap_known = has_movement and not group_type.is_profit_and_loss
            scopes.append(
                Scope(
                    kind=ScopeKind.PARTY if account.is_party else ScopeKind.ACCOUNT,
                    key=f"account:{account.id}",
                    name=account.name,
                    entries=entries,
                    closing_balance=convert_to_natural_sign(closing_balance, group_type),
                    entry_gap=movement - sum_amounts(entries) if is_gap_known else ZERO,
                )
            )
    return scopes


def _load_party_scopes(
    session: Session, reconciliation: Reconciliation, entries: list[MatchLine]
) -> list[Scope]:
    """A party's entries give its balance only when all parties sum to the group's balance."""
    query = (
        select(Party.name, func.sum(LedgerEntry.amount))
        .join(LedgerEntry, LedgerEntry.party_id == Party.id)
        .where(
            build_group_condition(reconciliation.company, reconciliation.gl_group),
            LedgerEntry.entry_date <= get_last_day(reconciliation.month),
        )
        .group_by(Party.id)
        .order_by(Party.id)
    )
    group_type = reconciliation.gl_group.type
    totals = {name: convert_to_natural_sign(total, group_type) for name, total in session.execute(query)}
    are_balances = sum(totals.values()) == reconciliation.ledger_balance
    entries_by_party = defaultdict(list)
    for entry in entries:
        entries_by_party[entry.party].append(entry)
    return [
        Scope(ScopeKind.PARTY, f"party:{name}", name, entries_by_party[name], total if are_balances else None)
        for name, total in totals.items()
    ]
