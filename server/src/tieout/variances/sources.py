"""Totals a group's entries by month and source: the party, else the account, else the kind of voucher."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from itertools import takewhile

from sqlalchemy import ColumnElement, case, func, or_, select
from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.ledger.entries import ENTRY_MONTH, EntryFilter, build_date_condition, build_group_condition
from tieout.ledger.models import GlGroup, LedgerAccount, LedgerEntry, Party
from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange

# Starts the label of entries whose narrations have nothing in common.
GENERIC_LABEL_PREFIX = "Entries "

_MAX_LABEL_WORD_COUNT = 6
_FILLER_WORDS = frozenset({"being", "by", "for", "from", "month", "of", "on", "the", "to", "towards", "-"})


class SourceKind(StrEnum):
    PARTY = "party"
    ACCOUNT = "account"
    VOUCHER_TYPE = "voucher_type"
    # All parties that are too small to be a driver, together.
    MINOR_PARTIES = "minor_parties"

    @property
    def has_party(self) -> bool:
        return self in (SourceKind.PARTY, SourceKind.MINOR_PARTIES)


@dataclass(frozen=True, slots=True)
class EntryTotals:
    """Natural-sign totals. `increases`, `decreases` and `largest` are magnitudes."""

    count: int = 0
    increases: Decimal = ZERO
    decreases: Decimal = ZERO
    largest: Decimal = ZERO

    @property
    def net(self) -> Decimal:
        return self.increases - self.decreases

    def __add__(self, other: "EntryTotals") -> "EntryTotals":
        return EntryTotals(
            self.count + other.count,
            self.increases + other.increases,
            self.decreases + other.decreases,
            max(self.largest, other.largest),
        )


@dataclass(frozen=True, slots=True)
class Source:
    kind: SourceKind
    label: str
    entry_filter: EntryFilter
    # Only months with entries.
    monthly_totals: Mapping[date, EntryTotals]

    def get_totals(self, months: MonthRange) -> EntryTotals:
        return sum_totals(
            totals for month, totals in self.monthly_totals.items() if months.first <= month <= months.last
        )


@dataclass(frozen=True, slots=True)
class _Bucket:
    month: date
    # None for the entries of minor parties.
    account_id: int | None
    party_id: int | None
    party_name: str | None
    voucher_account_ids: tuple[int, ...]
    narrations: frozenset[str]
    totals: EntryTotals


def sum_totals(totals: Iterable[EntryTotals]) -> EntryTotals:
    return sum(totals, EntryTotals())


def load_sources(
    session: Session,
    company: Company,
    gl_group: GlGroup,
    months: MonthRange,
    is_minor_party: ColumnElement[bool],
) -> list[Source]:
    buckets = _load_buckets(session, company, gl_group, months, is_minor_party)
    if not buckets:
        return []
    counterpart_ids = {account_id for bucket in buckets for account_id in bucket.voucher_account_ids}
    account_rows = session.execute(
        select(LedgerAccount.id, LedgerAccount.name, LedgerAccount.is_party, LedgerAccount.gl_group_id).where(
            or_(LedgerAccount.gl_group_id == gl_group.id, LedgerAccount.id.in_(counterpart_ids))
        )
    ).all()
    account_names = {row.id: row.name for row in account_rows}
    party_account_ids = {row.id for row in account_rows if row.is_party}
    has_several_accounts = sum(row.gl_group_id == gl_group.id for row in account_rows) > 1

    buckets_by_source: dict[tuple[SourceKind, EntryFilter], list[_Bucket]] = defaultdict(list)
    for bucket in buckets:
        if bucket.account_id is None:
            key = SourceKind.MINOR_PARTIES, EntryFilter()
        elif bucket.account_id in party_account_ids:
            key = SourceKind.PARTY, EntryFilter(account_id=bucket.account_id)
        elif bucket.party_id is not None:
            key = SourceKind.PARTY, EntryFilter(party_id=bucket.party_id)
        elif has_several_accounts:
            key = SourceKind.ACCOUNT, EntryFilter(account_id=bucket.account_id, is_without_party=True)
        else:
            entry_filter = EntryFilter(is_without_party=True, voucher_account_ids=bucket.voucher_account_ids)
            key = SourceKind.VOUCHER_TYPE, entry_filter
        buckets_by_source[key].append(bucket)
    sources = [
        Source(
            kind, _choose_label(entry_filter, members, account_names), entry_filter, _sum_by_month(members)
        )
        for (kind, entry_filter), members in buckets_by_source.items()
    ]
    return sorted(sources, key=lambda source: source.label)


def _sum_by_month(buckets: list[_Bucket]) -> dict[date, EntryTotals]:
    monthly_totals: dict[date, EntryTotals] = {}
    for bucket in buckets:
        earlier_totals = monthly_totals.get(bucket.month)
        monthly_totals[bucket.month] = earlier_totals + bucket.totals if earlier_totals else bucket.totals
    return monthly_totals


def _choose_label(entry_filter: EntryFilter, buckets: list[_Bucket], account_names: Mapping[int, str]) -> str:
    if buckets[0].account_id is None:
        return "Other"
    if entry_filter.account_id is not None:
        return account_names[entry_filter.account_id]
    if buckets[0].party_name is not None:
        return buckets[0].party_name
    if label := _find_common_opening({narration for bucket in buckets for narration in bucket.narrations}):
        return label
    counterpart_names = [
        account_names[account_id]
        for account_id in entry_filter.voucher_account_ids
        if account_id != buckets[0].account_id
    ]
    if not counterpart_names:
        return f"{GENERIC_LABEL_PREFIX}without a party"
    others = " and others" if len(counterpart_names) > 1 else ""
    return f"{GENERIC_LABEL_PREFIX}against {counterpart_names[0]}{others}"


def _find_common_opening(narrations: set[str]) -> str:
    """Return the words that all narrations start with: "Salary" for "Salary for Nov" and "Salary for Dec"."""
    columns = zip(*(narration.split() for narration in narrations), strict=False)
    words = [column[0] for column in takewhile(lambda column: len(set(column)) == 1, columns)]
    if len(narrations) == 1 and len(words) <= _MAX_LABEL_WORD_COUNT:
        return " ".join(words)
    words = words[:_MAX_LABEL_WORD_COUNT]
    while words and words[-1].lower() in _FILLER_WORDS:
        words.pop()
    return " ".join(words)


def _load_buckets(
    session: Session,
    company: Company,
    gl_group: GlGroup,
    months: MonthRange,
    is_minor_party: ColumnElement[bool],
) -> list[_Bucket]:
    has_no_party = LedgerEntry.party_id.is_(None)
    entry = (
        select(
            ENTRY_MONTH.label("month"),
            case((~is_minor_party, LedgerEntry.account_id)).label("account_id"),
            case((~is_minor_party, LedgerEntry.party_id)).label("party_id"),
            case((has_no_party & ~is_minor_party, LedgerEntry.voucher_account_ids)).label("voucher_accounts"),
            case((has_no_party, func.coalesce(LedgerEntry.narration, "").collate("C"))).label("narration"),
            LedgerEntry.amount,
        )
        .where(build_group_condition(company, gl_group), build_date_condition(months))
        .subquery()
        .c
    )
    key_columns = (entry.month, entry.account_id, entry.party_id, entry.voucher_accounts)
    bucket = (
        select(
            *key_columns,
            func.min(entry.narration).label("first_narration"),
            func.max(entry.narration).label("last_narration"),
            func.count().label("entry_count"),
            func.sum(entry.amount).filter(entry.amount > 0).label("debits"),
            func.sum(entry.amount).filter(entry.amount < 0).label("credits"),
            func.max(func.abs(entry.amount)).label("largest"),
        )
        .group_by(*key_columns)
        .subquery()
    )
    query = select(bucket, Party.name).outerjoin(Party, Party.id == bucket.c.party_id)
    buckets = []
    for row in session.execute(query):
        debits, credits = row.debits or ZERO, abs(row.credits or ZERO)
        increases, decreases = (debits, credits) if gl_group.type.is_debit_positive else (credits, debits)
        buckets.append(
            _Bucket(
                month=row.month,
                account_id=row.account_id,
                party_id=row.party_id,
                party_name=row.name,
                voucher_account_ids=tuple(sorted(row.voucher_accounts or ())),
                narrations=frozenset((row.first_narration or "", row.last_narration or "")),
                totals=EntryTotals(row.entry_count, increases, decreases, row.largest),
            )
        )
    return buckets
